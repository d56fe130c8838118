import { useWords } from "../words/useWords.js";
import Icon from "./Icon.js";

const LOOKS = {
  saved: { icon: "pause", tone: "muted" },
  booked: { icon: "pause", tone: "muted" },
  offered: { icon: "clock", tone: "muted" },
  completed: { icon: "check", tone: "good" },
  cancelled: { icon: "cross", tone: "error" },
  free: { icon: "check", tone: "good" },
  deciding: { icon: "clock", tone: "muted" },
  declined: { icon: "cross", tone: "error" },
  handed_over: { icon: "alert", tone: "error" },
  silent: { icon: "alert", tone: "error" },
  off: { icon: "pause", tone: "muted" },
  disabled: { icon: "cross", tone: "error" },
  outOfService: { icon: "cross", tone: "error" },
  undelivered: { icon: "clock", tone: "error" },
  onPhone: { icon: "check", tone: "muted" },
  read: { icon: "check", tone: "good" },
};

/** A job's status, a driver's duty or a receipt, as a word, an icon and a colour. */
const State = ({ of, children }) => {
  const words = useWords();
  const { icon = "moving", tone = "busy" } = LOOKS[of] ?? {};
  return (
    <span className={`state ${tone}`}>
      <Icon name={icon} />
      {children ?? words.states[of] ?? words.status[of]}
    </span>
  );
};

export default State;
