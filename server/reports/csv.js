import { Readable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";
import { stringify } from "csv-stringify/sync";
import { inPages } from "../db/pages.js";
import { invalid } from "../http/refusal.js";
import { toIso } from "../http/times.js";
import { timeOf } from "./legs.js";
import { loadTimelines, measureJob } from "./report.js";

const JOBS_A_PAGE = 50;

const DETAILS = ["reference", "status", "vehicleDesc", "contactName", "contactPhone", "notes"];
const STOPS = ["pickupAddress", "pickupLat", "pickupLng", "dropAddress", "dropLat", "dropLng"];
const CREW = ["driverName", "unitNumber", "plate"];
const TIMES = ["createdAt", "reachedPickupAt", "onSceneAt", "loadedAt", "deliveredAt", "endedAt"];
const FIGURES = ["firstEtaSeconds", "secondsToContact", "metresToPickup", "metresLoaded"];

const FORMAT = {
  columns: [...DETAILS, ...STOPS, ...CREW, ...TIMES, "timeZone", ...FIGURES, "cancelReason", "id"],
  record_delimiter: "windows",
  escape_formulas: true,
  // A spreadsheet that is set to split at these would otherwise begin a new cell, and a formula.
  quoted_match: /[;\t\r\n]/,
};

/** Writes times as ISO 8601 in UTC, or given a zone as the local times that a spreadsheet reads. */
const createClock = (timeZone) => {
  if (!timeZone) return { timeZone: "UTC", format: toIso };
  try {
    const local = new Intl.DateTimeFormat("sv", {
      timeZone,
      dateStyle: "short",
      timeStyle: "medium",
    });
    return { timeZone, format: (ms) => (ms === null ? null : local.format(ms)) };
  } catch {
    const details = { field: "timeZone", reason: "not_allowed" };
    throw invalid("timeZone must be a name such as America/Mexico_City", details);
  }
};

const rowOf = (job, { events, assignments }, report, { timeZone, format }) => ({
  ...job,
  ...report,
  // After a hand-over there are several, in order.
  ...Object.fromEntries(
    CREW.map((field) => [field, assignments.map((held) => held[field]).join(" / ")]),
  ),
  createdAt: format(job.createdAt),
  reachedPickupAt: format(report.reachedPickupAt && Date.parse(report.reachedPickupAt)),
  onSceneAt: format(timeOf(events, "on_scene")),
  loadedAt: format(timeOf(events, "loaded")),
  deliveredAt: format(timeOf(events, "delivered")),
  endedAt: format(job.endedAt),
  timeZone,
});

const jobPages = ({ tx, companyId }, { from, to }) =>
  inPages(
    (last) =>
      tx
        .selectFrom("jobs")
        .selectAll()
        .where("companyId", "=", companyId)
        .where("createdAt", ">=", last?.createdAt ?? from)
        .where("createdAt", "<=", to)
        .$if(Boolean(last), (query) =>
          query.where((eb) => eb("createdAt", ">", last.createdAt).or("seq", ">", last.seq)),
        )
        .orderBy("createdAt")
        .orderBy("seq"),
    JOBS_A_PAGE,
  );

async function* lines(ctx, span, clock) {
  // Without the byte order mark, Excel reads the accents wrong.
  yield stringify([], { ...FORMAT, header: true, bom: true });
  for await (const jobs of jobPages(ctx, span)) {
    const timelineOf = await loadTimelines(ctx.tx, jobs);
    const rows = [];
    for (const job of jobs) {
      const timeline = timelineOf(job);
      rows.push(rowOf(job, timeline, await measureJob(ctx.tx, job, timeline), clock));
      await nextTurn();
    }
    yield stringify(rows, FORMAT);
  }
}

/** The jobs created in a span, oldest first, with their reports. It is read as fast as it is taken. */
export const jobsCsv = (ctx, span, timeZone) =>
  Readable.from(lines(ctx, span, createClock(timeZone)), { objectMode: false });
