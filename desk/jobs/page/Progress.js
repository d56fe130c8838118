import { expectedArrival, isActive, nextStop } from "@tow/rules";
import { useSelector } from "react-redux";
import { describePosition } from "../../fleet/describe.js";
import { selectFleet } from "../../store/selectors.js";
import PhoneLink from "../../ui/PhoneLink.js";
import { useWords } from "../../words/useWords.js";
import { holderOf, nameOf } from "../holder.js";

const Estimate = ({ job, target, position, now }) => {
  const words = useWords();
  const arrival = expectedArrival({ job, position, now });
  if (!arrival) {
    const why = job.etaSeconds === null ? words.job.noEstimate : words.job.oldEstimate;
    return <p className="figure muted">{why}</p>;
  }
  const range = words.range(arrival);
  return (
    <p className="figure">
      <b>{words.estimate(arrival.seconds, arrival.approximate)}</b> {range && `(${range}) `}
      <small className="muted">
        {words.job.estimatedTo[target](words.age(job.etaUpdatedAt, now))}
      </small>
    </p>
  );
};

/** Who has the job, and how long until the next stop. */
const Progress = ({ job }) => {
  const words = useWords();
  const { drivers, positions, now } = useSelector(selectFleet);
  const holder = holderOf(job);
  if (!holder) return null;
  const position = positions[holder.driverId];
  const phone = drivers[holder.driverId]?.phone;
  const stop = nextStop(job);
  return (
    <div className="row spread progress">
      <p className="grows">
        <strong>{nameOf(holder, drivers)}</strong> ·{" "}
        <span className="whole">
          {holder.unitNumber}, {holder.plate}
        </span>{" "}
        {phone && <PhoneLink phone={phone} />}{" "}
        {isActive(job.status) && (
          <small className="muted">{describePosition(position, now, words)}</small>
        )}
      </p>
      {stop && <Estimate job={job} target={stop.target} position={position} now={now} />}
    </div>
  );
};

export default Progress;
