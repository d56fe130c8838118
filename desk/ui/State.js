import { STATUS_NAMES } from "@tow/rules";
import Icon from "./Icon.js";

const LOOKS = {
  offered: { icon: "clock", tone: "muted" },
  completed: { icon: "check", tone: "good" },
  cancelled: { icon: "cross", tone: "error" },
  free: { icon: "check", tone: "good", word: "Free" },
  busy: { word: "On a job" },
  off: { icon: "pause", tone: "muted", word: "Off duty" },
  disabled: { icon: "cross", tone: "error", word: "Disabled" },
};

/** A job's status or a driver's duty, as a word, an icon and a colour. */
const State = ({ of }) => {
  const { icon = "moving", tone = "busy", word = STATUS_NAMES[of] } = LOOKS[of] ?? {};
  return (
    <span className={`state ${tone}`}>
      <Icon name={icon} />
      {word}
    </span>
  );
};

export default State;
