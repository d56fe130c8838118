import { fieldsWhere } from "@tow/rules";
import { useSelector } from "react-redux";
import { api } from "../../store/api.js";
import { selectFleet } from "../../store/selectors.js";
import State from "../../ui/State.js";
import { useWords } from "../../words/useWords.js";
import { holderOf, nameOf } from "../holder.js";

const TOLD_TO_DRIVER = fieldsWhere(({ notice }) => notice);

const isEditForDriver = ({ kind, changes }) =>
  kind === "edited" && TOLD_TO_DRIVER.some((field) => field in changes);

const wasChanged = (job, held, log) =>
  held.handedOverAt ||
  job.status === "cancelled" ||
  log.some((entry) => isEditForDriver(entry) && entry.at >= held.acceptedAt);

const changeFor = (job, held) => {
  if (held.handedOverAt) return "handover";
  return job.status === "cancelled" ? "cancellation" : "edit";
};

/** Whether the job's edits, hand-overs and cancellation have reached each driver's phone. */
const Receipts = ({ job }) => {
  const words = useWords();
  const { drivers, now } = useSelector(selectFleet);
  const { data: log = [] } = api.useLogQuery(job.id);
  const isShown = (held) =>
    held.undeliveredSince || (held === holderOf(job) && wasChanged(job, held, log));

  return job.assignments.filter(isShown).map((held) => {
    const { seq, undeliveredSince } = held;
    const driverName = nameOf(held, drivers);
    const change = words.receipts.changes[changeFor(job, held)];
    return undeliveredSince ? (
      <State key={seq} of="undelivered">
        {words.receipts.lacks(driverName, change, words.time(undeliveredSince, now))}
      </State>
    ) : (
      <State key={seq} of="onPhone">
        {words.receipts.has(driverName, change)}
      </State>
    );
  });
};

export default Receipts;
