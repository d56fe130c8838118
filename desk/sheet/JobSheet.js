import { asWorked, PALETTE, STEPS, stopsOf } from "@tow/rules";
import { useLayoutEffect, useRef } from "react";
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
const TYPE_SIZES_PX = [13, 12, 11, 10];
const ON_PAPER = { dark: false, zoomButtons: false, blankNote: null, padding: undefined };

/** Where the vehicle really went: from its first pickup, by way of a hand-over, to where it was left. */
const stopsWorked = (job, words) => {
  const [pickup, ...rest] = stopsOf(job);
  if (!job.firstPickup) return [pickup, ...rest];
  return [{ ...pickup, ...job.firstPickup }, { ...pickup, label: words.sheet.handover }, ...rest];
};

/** A row for each truck that had the job, and a column for each step that any of them took. */
const Trucks = ({ job, log }) => {
  const words = useWords();
  const steps = log.filter(({ kind }) => kind === "step");
  const columns = STEPS.filter((status) => steps.some(({ toStatus }) => toStatus === status));
  const rowOf = ({ seq, driverName, unitNumber, plate, handedOverAt }) => (
    <tr key={seq}>
      <th scope="row">
        {driverName}{" "}
        <small className="note">
          {unitNumber}, {plate}
          {handedOverAt &&
            ` · ${words.sheet.handover}: ${words.time(handedOverAt, job.requestedAt)}`}
        </small>
      </th>
      {columns.map((status) => {
        const step = steps.find((it) => it.assignmentSeq === seq && it.toStatus === status);
        return <td key={status}>{step && <StepTime job={job} step={step} />}</td>;
      })}
    </tr>
  );
  return (
    <table className="timeline">
      <thead>
        <tr>
          <td />
          {columns.map((status) => (
            <th key={status}>{words.status[status]}</th>
          ))}
        </tr>
      </thead>
      <tbody>{job.assignments.map(rowOf)}</tbody>
    </table>
  );
};

/** A long job is set in smaller type, down to the least that prints well, to stay on one page. */
const fitToPage = (sheet) => {
  const style = getComputedStyle(sheet);
  for (const size of TYPE_SIZES_PX) {
    sheet.style.fontSize = `${size}px`;
    if (parseFloat(style.height) < parseFloat(style.minHeight) + 1) return;
  }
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
  const sheet = useRef(null);
  useLayoutEffect(() => fitToPage(sheet.current));

  return (
    <article ref={sheet} className="sheet stack" style={INKS} aria-labelledby="job-title">
      <header>
        <div className="line">
          <h2 id="job-title">{job.reference}</h2>
          <p className="figure">
            <b>{company.name}</b>
          </p>
        </div>
        <div className="line">
          {words.sheet.title} · {words.date(job.requestedAt)} · {words.service[job.service]} ·{" "}
          {words.status[job.status]}
          <p className="figure">{company.phone}</p>
        </div>
      </header>
      <div className="sheet-trip">
        <Facts
          facts={[
            ...stops.map(({ kind, label, address }) => [label ?? words.stop[kind], address]),
            ...PRINTED.map((field) => factOf(job, field, words)),
            [words.status.cancelled, job.cancelReason && words.dayAndTime(job.endedAt)],
            [words.job.cancelledBecause, job.cancelReason],
          ]}
        />
        <DeskMap {...ON_PAPER} label={words.job.route} stops={stops} track={track} />
      </div>
      <Report job={job} />
      {job.assignments.length > 0 && (
        <Section title={words.sheet.trucks}>
          <Trucks job={job} log={log} />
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
