import { formatEstimate, isActive, nextStop } from "@tow/rules";
import { describePosition, describeTruck } from "../fleet/words.js";
import { formatAge } from "../time.js";
import { offerCountdown } from "./figures.js";

const TARGET_NAMES = { pickup: "pickup", dropoff: "drop-off" };
const OFFER_NAMES = { open: "waiting", declined: "declined", expired: "no answer" };

const describeOffer = ({ name, state, available }) =>
  `${name} (${state === "open" && !available ? "not free" : OFFER_NAMES[state]})`;

const Offers = ({ job, now }) => {
  const countdown = offerCountdown(job, now);
  const offers = job.offers.filter((offer) => offer.state in OFFER_NAMES);
  return (
    <div className="line">
      <p>Offered to {offers.map(describeOffer).join(", ")}</p>
      {countdown && (
        <p className="figure">
          <b>{countdown}</b> <small className="muted">left to answer</small>
        </p>
      )}
    </div>
  );
};

const Estimate = ({ job, target, now }) => {
  if (job.etaSeconds === null) return <p className="figure muted">No estimate yet</p>;
  return (
    <p className="figure">
      <b>{formatEstimate(job.etaSeconds, job.etaApproximate)}</b>{" "}
      <small className="muted">
        to {TARGET_NAMES[target]}, estimated {formatAge(job.etaUpdatedAt, now)}
      </small>
    </p>
  );
};

/** Who has the job, or who is being asked, and how long until the next stop. */
const Progress = ({ job, now }) => {
  if (job.status === "offered") return <Offers job={job} now={now} />;
  if (!job.driver) return null;
  const stop = nextStop(job);
  return (
    <div className="line">
      <p>
        <strong>{job.driver.displayName}</strong>
        {job.truck && ` · ${describeTruck(job.truck)}`}{" "}
        {isActive(job.status) && (
          <small className="muted">{describePosition(job.driver.position, now)}</small>
        )}
      </p>
      {stop && <Estimate job={job} target={stop.target} now={now} />}
    </div>
  );
};

export default Progress;
