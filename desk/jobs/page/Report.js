import { stepsOf } from "@tow/rules";
import { api } from "../../store/api.js";
import Facts from "../../ui/Facts.js";
import Loaded from "../../ui/Loaded.js";
import Section from "../../ui/Section.js";
import { useWords } from "../../words/useWords.js";

/** When a step of the log was taken. It says so if that is no driver's tap, or may be wrong. */
export const StepTime = ({ job, step: { at, recordedBy, tappedAt, timeUncertain } }) => {
  const { report, log, time } = useWords();
  return (
    <>
      {time(at, job.requestedAt)}{" "}
      {recordedBy === "dispatch" && tappedAt !== at && <small>{report.byDispatch}</small>}
      {timeUncertain && <small className="error">{log.uncertain}</small>}
    </>
  );
};

/** The report's observed times, each with the step that a driver confirms at that moment. */
const momentsOf = (job) => {
  const steps = stepsOf(job);
  const [onScene, delivered] = steps.filter(({ arrivesAt }) => arrivesAt);
  const leaving = steps.findLast(({ headsFor }) => headsFor === "dropoff") ?? steps.at(-1);
  const moments = { reachedPickupAt: onScene, leftPickupAt: leaving, reachedDropoffAt: delivered };
  return Object.entries(moments).filter(([, step]) => step);
};

const Times = ({ job, report, log }) => {
  const { report: words, time, estimate } = useWords();
  const span = (seconds) => (seconds === null ? words.unknown : estimate(seconds));
  const rowOf = ([name, { status }]) => {
    const step = log.find(({ toStatus }) => toStatus === status);
    return (
      <tr key={name}>
        <th scope="row">{words[name]}</th>
        <td>{step ? <StepTime job={job} step={step} /> : words.notTapped}</td>
        <td>{report[name] ? time(report[name], job.requestedAt) : words.unknown}</td>
      </tr>
    );
  };
  return (
    <table className="timeline">
      <thead>
        <tr>
          <td />
          <th>{words.tapped}</th>
          <th>{words.observed}</th>
        </tr>
      </thead>
      <tbody>
        <tr>
          <th scope="row">{words.secondsToContact}</th>
          <td>{span(report.secondsToContact)}</td>
          <td>{span(report.observedSecondsToContact)}</td>
        </tr>
        {momentsOf(job).map(rowOf)}
      </tbody>
    </table>
  );
};

const Figures = ({ job, report }) => {
  const { report: words, distance, estimate } = useWords();
  const driven = (metres, estimated) => {
    if (metres === null) return words.unknown;
    if (!estimated) return distance(metres);
    const [whole, part] = [metres, estimated].map(distance);
    return whole === part ? words.allEstimated(whole) : words.partEstimated(whole, part);
  };
  const { metresToPickup, metresLoaded, firstEtaSeconds: firstEta } = report;
  const isTow = job.service === "tow";
  const facts = [
    [words.metresToPickup, driven(metresToPickup, report.estimatedMetresToPickup)],
    [words.metresLoaded, isTow && driven(metresLoaded, report.estimatedMetresLoaded)],
    [words.firstEtaSeconds, firstEta === null ? words.unknown : estimate(firstEta)],
  ];
  return (
    <>
      <Facts className="pair" facts={facts} />
      {report.timeUncertain && <small className="error">{words.timeUncertain}</small>}
      {report.distanceUncertain && <small className="error">{words.distanceUncertain}</small>}
    </>
  );
};

/** The figures that an insurer asks for. */
const Report = ({ job }) => {
  const words = useWords();
  const [report, log] = [api.useReportQuery(job.id), api.useLogQuery(job.id)];
  return (
    <Section title={words.report.title}>
      <Loaded queries={[report, log]}>
        <div className="report columns">
          <Times job={job} report={report.data} log={log.data} />
          <div className="stack">
            <Figures job={job} report={report.data} />
          </div>
        </div>
      </Loaded>
    </Section>
  );
};

export default Report;
