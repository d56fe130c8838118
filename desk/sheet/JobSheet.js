import { asWorked, PALETTE, stopsOf } from "@tow/rules";
import { describeChanges, factOf } from "../jobs/details.js";
import { localTimeZone } from "../days.js";
import Report, { StepTime } from "../jobs/page/Report.js";
import { api } from "../store/api.js";
import DeskMap from "../ui/DeskMap.js";
import Facts from "../ui/Facts.js";
import Section from "../ui/Section.js";
import { useWords } from "../words/useWords.js";

const PRINTED = [
  "vehicleDesc",
  "client",
  "requestedAt",
  "dueAt",
  "holdUntil",
  "receivedBy",
  "cancelCode",
];
const INKS = Object.fromEntries(
  Object.entries(PALETTE.day).map(([name, ink]) => [`--${name}`, ink]),
);
const ON_PAPER = { dark: false, zoomButtons: false, blankNote: null, padding: undefined };

/** Where the vehicle really went: from its first pickup, by way of a hand-over, to where it was left. */
const stopsWorked = (job, words) => {
  const [pickup, ...rest] = stopsOf(job);
  if (!job.firstPickup) return [pickup, ...rest];
  return [{ ...pickup, ...job.firstPickup }, { ...pickup, label: words.sheet.handover }, ...rest];
};

const Assignment = ({ job, held, log }) => {
  const words = useWords();
  const steps = log.filter(
    ({ kind, assignmentSeq }) => kind === "step" && assignmentSeq === held.seq,
  );
  const facts = [
    ...steps.map((step) => [
      words.status[step.toStatus],
      <StepTime key={step.id} job={job} step={step} />,
    ]),
    [words.sheet.handover, held.handedOverAt && words.time(held.handedOverAt, job.requestedAt)],
  ];
  return (
    <div>
      <p>
        <strong>{held.driverName}</strong> · {held.unitNumber}, {held.plate}
      </p>
      <Facts className="sheet-steps" facts={facts} />
    </div>
  );
};

// The notes are the company's own, so the sheet says only that they were corrected.
const Correction = ({ entry: { at, by, reason, changes } }) => {
  const words = useWords();
  const { notes, ...printed } = changes;
  const lines = [...describeChanges(printed, words), notes && words.fields.notes];
  return (
    <p>
      {lines.filter(Boolean).join("; ")}{" "}
      <small className="muted">
        {words.dayAndTime(at)}, {by.name}: {reason}
      </small>
    </p>
  );
};

/** The page that goes with an invoice. It is paper, so it stays light at night. */
const JobSheet = ({ job, log, track }) => {
  const words = useWords();
  const { data: company } = api.useCompanyQuery();
  const stops = stopsWorked(asWorked(job), words);
  const corrections = log.filter(({ kind }) => kind === "corrected");

  return (
    <article className="sheet stack" style={INKS} aria-labelledby="job-title">
      <header className="line">
        <div>
          <h2 id="job-title">{job.reference}</h2>
          {words.sheet.title} · {words.date(job.requestedAt)} · {words.service[job.service]} ·{" "}
          {words.status[job.status]}
        </div>
        <p className="figure">
          <b>{company.name}</b> <small>{company.phone}</small>
        </p>
      </header>
      <Facts
        className="sheet-facts"
        facts={[
          ...stops.map(({ kind, label, address }) => [label ?? words.stop[kind], address]),
          ...PRINTED.map((field) => factOf(job, field, words)),
          [words.job.cancelledBecause, job.cancelReason],
        ]}
      />
      <DeskMap {...ON_PAPER} label={words.job.route} stops={stops} track={track} />
      <Report job={job} />
      {job.assignments.length > 0 && (
        <Section title={words.sheet.trucks}>
          {job.assignments.map((held) => (
            <Assignment key={held.seq} job={job} held={held} log={log} />
          ))}
        </Section>
      )}
      {corrections.length > 0 && (
        <Section title={words.sheet.corrections}>
          {corrections.map((entry, index) => (
            <Correction key={index} entry={entry} />
          ))}
        </Section>
      )}
      <small className="muted">
        {words.sheet.key(localTimeZone())} {track.length === 0 && words.sheet.noTrack}
      </small>
    </article>
  );
};

export default JobSheet;
