import { STATUS_NAMES } from "@tow/rules";
import Section from "../ui/Section.js";
import { formatSpan, formatTime, msSince } from "../time.js";

const LATE_MS = 60_000;

const Arrival = ({ at, receivedAt, now }) => {
  const delayMs = msSince(at, Date.parse(receivedAt));
  if (delayMs < LATE_MS) return <td className="muted">{formatTime(receivedAt, now)}</td>;
  return (
    <td>
      {formatTime(receivedAt, now)} <small>{formatSpan(delayMs / 1000)} later</small>
    </td>
  );
};

/** A step confirmed with no signal reaches dispatch later, so both times are shown. */
const Timeline = ({ job, now }) => (
  <Section title="Timeline">
    <table className="timeline">
      <thead>
        <tr>
          <th>Step</th>
          <th>Time</th>
          <th>Received</th>
        </tr>
      </thead>
      <tbody>
        <tr>
          <th scope="row">Created</th>
          <td colSpan={2}>{formatTime(job.createdAt, now)}</td>
        </tr>
        {job.events.map(({ id, toStatus, at, receivedAt }) => (
          <tr key={id}>
            <th scope="row">{STATUS_NAMES[toStatus]}</th>
            <td>{formatTime(at, now)}</td>
            <Arrival at={at} receivedAt={receivedAt} now={now} />
          </tr>
        ))}
      </tbody>
    </table>
  </Section>
);

export default Timeline;
