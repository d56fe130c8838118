import { sql } from "kysely";
import { fieldsWhere, foldText } from "@tow/rules";

const SEARCHED = fieldsWhere(({ isSearched }) => isSearched);

/** Text with no case, accents or separators, so that "abc 123" is "ABC-123". */
const searchKey = (text) => foldText(text).replace(/[\p{Pd}\p{Cf}\s.,#]/gu, "");

/** One line a field, and the reference first. */
export const searchTextOf = (job) =>
  SEARCHED.map((field) => searchKey(job[field] ?? "")).join("\n");

const literal = (text) => searchKey(text).replace(/[!%_]/g, "!$&");
const isLike = (pattern) => sql`"searchText" like ${pattern} escape '!'`;

export const mentions = (text) => isLike(`%${literal(text)}%`);
export const hasReference = (reference) => isLike(`${literal(reference)}\n%`);
