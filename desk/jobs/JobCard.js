import { formatEstimate } from "@tow/rules";
import Icon from "../ui/Icon.js";
import State from "../ui/State.js";
import { jobLink } from "../hashRoute.js";
import { formatTime } from "../time.js";
import { offerCountdown } from "./figures.js";

const figureOf = (job, now) => {
  if (job.endedAt) return formatTime(job.endedAt, now);
  if (job.etaSeconds !== null) return formatEstimate(job.etaSeconds, job.etaApproximate);
  const countdown = offerCountdown(job, now);
  return countdown && `${countdown} left`;
};

const JobCard = ({ job, now, isCurrent }) => (
  <li>
    <a className="job-card" href={jobLink(job)} aria-current={isCurrent}>
      <span className="row spread">
        <strong>{job.reference}</strong>
        <State of={job.status} />
      </span>
      <span className="line muted">
        <span className="clipped">{job.driver?.displayName ?? job.pickupAddress}</span>
        <span className="figure">{figureOf(job, now)}</span>
      </span>
      {job.flags.map(({ title }) => (
        <span key={title} className="flag">
          <Icon name="alert" />
          {title}
        </span>
      ))}
      {job.hasUnread && job.flags.length === 0 && <span className="flag news">New comment</span>}
    </a>
  </li>
);

export default JobCard;
