import { expectedArrival } from "@tow/rules";
import { memo } from "react";
import { useSelector } from "react-redux";
import { jobLink } from "../../hashRoute.js";
import { selectFleet } from "../../store/selectors.js";
import Icon from "../../ui/Icon.js";
import State from "../../ui/State.js";
import { useWords } from "../../words/useWords.js";
import { holderOf, nameOf, uninformedOf } from "../holder.js";
import JobStatus from "../JobStatus.js";
import { countdownOf, describeWait } from "../waiting.js";

const figureOf = (job, { positions, now }, words) => {
  if (job.endedAt) return words.time(job.endedAt, now);
  if (job.status === "offered") {
    const countdown = countdownOf(job, now);
    return countdown && words.list.left(countdown);
  }
  const arrival = expectedArrival({ job, position: positions[job.assignedDriverId], now });
  return arrival && words.estimate(arrival.seconds, arrival.approximate);
};

const Wait = ({ job }) => {
  const words = useWords();
  const wait = useSelector((state) => describeWait(job, selectFleet(state).now, words));
  const due = useSelector((state) => job.dueAt && words.time(job.dueAt, selectFleet(state).now));
  return (
    <span className="row spread wait">
      <span>{wait}</span> {due && <b>{words.list.due(due)}</b>}
    </span>
  );
};

const JobCard = ({ id, isCurrent }) => {
  const words = useWords();
  const job = useSelector((state) => state.jobs[id]);
  const figure = useSelector((state) => figureOf(job, selectFleet(state), words));
  const holder = holderOf(job);
  const name = useSelector(({ drivers }) => holder && nameOf(holder, drivers));
  const kinds = [...new Set(job.attention.map(({ kind }) => kind))];
  return (
    <a className="job-card" href={jobLink(job)} aria-current={isCurrent}>
      <span className="row spread">
        <strong>{job.reference}</strong>
        <JobStatus job={job} />
      </span>
      <span className="line muted">
        <span className="clipped">{name ?? job.pickupAddress}</span>
        <span className="figure">{figure}</span>
      </span>
      {job.status === "offered" && <Wait job={job} />}
      <span className="row">
        {kinds.map((kind) => (
          <span key={kind} className="flag">
            <Icon name="alert" />
            {words.flags[kind]}
          </span>
        ))}
      </span>
      {uninformedOf(job).length > 0 && <State of="undelivered" />}
    </a>
  );
};

export default memo(JobCard);
