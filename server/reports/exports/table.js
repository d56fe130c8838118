import { tzOffset } from "@date-fns/tz";
import { LRUCache } from "lru-cache";
import { fieldsWhere, serviceOf, STEPS } from "@tow/rules";
import { inPages } from "../../db/pages.js";
import { DAY_MS, MINUTE_MS } from "../../http/times.js";
import { loadRecords, OBSERVED_TIMES, timeOf } from "../report.js";
import { FIGURES } from "../schemas.js";

const JOBS_A_PAGE = 50;

const STEP_TIMES = STEPS.map((status) => [
  `${status.replace(/_(.)/g, (_gap, letter) => letter.toUpperCase())}At`,
  status,
]);
const CREW = ["driverName", "unitNumber", "plate"];

// Spreadsheets refer to a column by its place, so these keep theirs and new ones follow.
const FIRST_COLUMNS = `
  reference status vehicleDesc contactName contactPhone notes
  pickupAddress pickupLat pickupLng dropAddress dropLat dropLng driverName unitNumber plate
  createdAt reachedPickupAt onSceneAt loadedAt deliveredAt endedAt timeZone
  firstEtaSeconds secondsToContact metresToPickup metresLoaded cancelReason id`.match(/\w+/g);

const TIMES = new Set([
  "createdAt",
  "endedAt",
  ...STEP_TIMES.map(([column]) => column),
  ...OBSERVED_TIMES,
  ...fieldsWhere(({ type, isExported }) => isExported && type === "time"),
]);

export const COLUMNS = [
  ...new Set([
    ...FIRST_COLUMNS,
    "service",
    ...Object.keys(FIGURES),
    ...STEP_TIMES.map(([column]) => column),
    ...fieldsWhere(({ isExported }) => isExported),
  ]),
];

export const isTime = (column) => TIMES.has(column);

/** Returns `local(ms)`, which reads in UTC as the zone's clocks did. Asking a zone is slow, so it asks by the day. */
const createLocalClock = (timeZone) => {
  // The library keeps a formatter for each spelling of a name.
  const offsetAt = (ms) => tzOffset(timeZone.toLowerCase(), new Date(ms)) * MINUTE_MS;
  const days = new LRUCache({ max: 100, memoMethod: (day) => offsetAt(day * DAY_MS) });
  return (ms) => {
    const day = Math.floor(ms / DAY_MS);
    const offset = days.memo(day);
    return ms + (offset === days.memo(day + 1) ? offset : offsetAt(ms));
  };
};

const rowOf = ({ job, events, assignments, report }, timeZone, writeTime) => {
  const values = { service: serviceOf(job), timeZone, ...report };
  for (const [column, status] of STEP_TIMES) values[column] = timeOf(events, status);
  // After a hand-over there are several, in order.
  for (const column of CREW) values[column] = assignments.map((held) => held[column]).join(" / ");
  return COLUMNS.map((column) => {
    const value = column in values ? values[column] : job[column];
    return value !== null && isTime(column) ? writeTime(value) : value;
  });
};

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

/**
 * The jobs created in a span, oldest first, as pages of rows under `COLUMNS`. `writeTime` is given
 * each time as the milliseconds that read, in UTC, as the clock did in `timeZone`.
 */
export async function* rowPages({ ctx, roads, span, timeZone = "UTC" }, writeTime) {
  const local = createLocalClock(timeZone);
  for await (const jobs of jobPages(ctx, span)) {
    const records = await loadRecords(ctx, roads, jobs);
    yield records.map((record) => rowOf(record, timeZone, (ms) => writeTime(local(ms))));
  }
}
