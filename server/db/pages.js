import { setImmediate as nextTurn } from "node:timers/promises";

const PAGE_ROWS = 500;

/**
 * Reads a long result as pages of rows, and lets other requests run between them.
 * `queryAfter(lastRow)` gives the ordered query for what follows that row, or for all of it.
 */
export async function* inPages(queryAfter, pageRows = PAGE_ROWS) {
  for (let last; ; await nextTurn()) {
    const rows = await queryAfter(last).limit(pageRows).execute();
    if (rows.length > 0) yield rows;
    if (rows.length < pageRows) return;
    last = rows.at(-1);
  }
}
