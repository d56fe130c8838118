import { sql } from "kysely";
import { fieldsWhere, foldText } from "@tow/rules";
import { loadAssignments } from "../assignments/views.js";
import { asAssigned } from "../queries.js";
import { loadEvents } from "../views/related.js";
import { workedTo } from "../views/worked.js";

const SEARCHED = fieldsWhere(({ isSearched }) => isSearched);

/** Text with no case, accents or separators, so that "abc 123" is "ABC-123". */
const searchKey = (text) => foldText(text).replace(/[\p{Pd}\p{Cf}\s.,#()+]/gu, "");
const wordsOf = (text) => [...new Set(text.split(/[\s,]+/).map(searchKey))].filter(Boolean);

/** One line a value, and the reference first. A truck is kept as it was, and so is an earlier stop. */
export const searchTextOf = (job, { assignments = [], events = [] } = {}) =>
  [
    ...[job, workedTo(job, events)].flatMap((details) => SEARCHED.map((field) => details?.[field])),
    ...assignments.flatMap((held) => [
      held.unitNumber,
      held.plate,
      asAssigned(job, held).pickupAddress,
    ]),
  ]
    .filter((text, index, all) => text && all.indexOf(text) === index)
    .map((text) => `${searchKey(text)}\n`)
    .join("");

export const loadSearchText = async ({ tx }, job) =>
  searchTextOf(job, {
    assignments: (await loadAssignments(tx, [job])).get(job.id),
    events: (await loadEvents(tx, [job])).get(job.id),
  });

const literal = (key) => key.replace(/[!%_]/g, "!$&");
const isLike = (pattern) => sql`"searchText" like ${pattern} escape '!'`;

export const hasReference = (reference) => isLike(`${literal(searchKey(reference))}\n%`);

// Few jobs change hands, so few need their assignments read. Ids are written out, since a large
// fleet's would pass the limit on parameters.
const wasHeldBy = (drivers) => {
  const ids = sql.join(drivers.map(({ id }) => sql.lit(id)));
  return sql`"assignedDriverId" in (${ids}) or "assignmentSeq" > 1 and
    (select count(*) from assignments where "jobId" = jobs.id and "driverId" in (${ids})) > 0`;
};

/**
 * Resolves to a condition for each word: that the job's text holds it, or that a name of one of
 * its drivers starts with it. Drivers are looked up now, so that a renamed one is still found.
 */
export const wordConditions = async ({ tx, companyId }, text = "") => {
  const words = wordsOf(text);
  if (words.length === 0) return [];
  const rows = await tx
    .selectFrom("drivers")
    .select(["id", "displayName", "username"])
    .where("companyId", "=", companyId)
    .execute();
  const drivers = rows.map(({ id, displayName, username }) => ({
    id,
    names: wordsOf(`${displayName} ${displayName.replace(/\p{Pd}/gu, " ")} ${username}`),
  }));
  return words.map((word) => {
    const named = drivers.filter(({ names }) => names.some((name) => name.startsWith(word)));
    const isInText = isLike(`%${literal(word)}%`);
    return named.length > 0 ? sql`(${isInText} or ${wasHeldBy(named)})` : isInText;
  });
};
