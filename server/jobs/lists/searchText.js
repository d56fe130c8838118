import { sql } from "kysely";
import { fieldsWhere, foldText } from "@tow/rules";
import { loadAssignments } from "../assignments/views.js";
import { asAssigned } from "../queries.js";
import { loadEvents } from "../views/related.js";
import { workedTo } from "../views/worked.js";

const SEARCHED = fieldsWhere(({ isSearched }) => isSearched);

/** Text with no case, accents or separators, so that "abc 123" is "ABC-123". */
const searchKey = (text) => foldText(text).replace(/[\p{Pd}\p{Cf}\s.,#()+]/gu, "");
const wordsOf = (text) =>
  text
    .split(/[\s,]+/)
    .map(searchKey)
    .filter(Boolean);
// A caller's display has the country's code, which a dispatcher seldom typed.
const COUNTRY_CODE = /^\+(?:\W*\d){3}(?=(?:\W*\d){7,}$)/;

const shortNumbersIn = (text) => text.match(/(?<!\d)\d\d?(?!\d)/g) ?? [];

/**
 * One line a value, and the reference first; then one for each short number in them. A truck is
 * kept as it was, and so is an earlier stop.
 */
export const searchTextOf = (job, { assignments = [], events = [] } = {}) => {
  const values = [
    ...[job, workedTo(job, events)].flatMap((details) => SEARCHED.map((field) => details?.[field])),
    ...assignments.flatMap((held) => [
      held.unitNumber,
      held.plate,
      asAssigned(job, held).pickupAddress,
    ]),
  ].filter(Boolean);
  return [...new Set([...values.map(searchKey), ...values.flatMap(shortNumbersIn)]), ""].join("\n");
};

export const loadSearchText = async ({ tx }, job) =>
  searchTextOf(job, {
    assignments: (await loadAssignments(tx, [job])).get(job.id),
    events: (await loadEvents(tx, [job])).get(job.id),
  });

const literal = (key) => key.replace(/[!%_]/g, "!$&");
const isLike = (pattern) => sql`"searchText" like ${pattern} escape '!'`;

export const hasReference = (reference) => isLike(`${literal(searchKey(reference))}\n%`);

const holds = (key) => isLike(`%${literal(key)}%`);

// The 5 of "Calle 5" is in most phone numbers, so it must stand alone, or beside its neighbour.
const holdsWord = (words, index) => {
  const [before, word, after] = [words[index - 1], words[index], words[index + 1]];
  if (words.length === 1 || shortNumbersIn(word)[0] !== word) return holds(word);
  const keys = [`\n${word}\n`, before && before + word, after && word + after];
  return sql`(${sql.join(keys.filter(Boolean).map(holds), sql` or `)})`;
};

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
  const words = wordsOf(text.trim().replace(COUNTRY_CODE, ""));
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
  return words.map((word, index) => {
    const named = drivers.filter(({ names }) => names.some((name) => name.startsWith(word)));
    const isInText = holdsWord(words, index);
    return named.length > 0 ? sql`(${isInText} or ${wasHeldBy(named)})` : isInText;
  });
};
