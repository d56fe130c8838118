import { Readable } from "node:stream";
import { stringify } from "csv-stringify/sync";
import { toIso } from "../../http/times.js";
import { COLUMNS, rowPages } from "./table.js";

const FORMAT = {
  record_delimiter: "windows",
  escape_formulas: true,
  // A spreadsheet that is set to split at these would otherwise begin a new cell, and a formula.
  quoted_match: /[;\t\r\n]/,
  cast: { boolean: String },
};

const asSpreadsheetsRead = (ms) => toIso(ms).slice(0, 19).replace("T", " ");

async function* lines(wanted) {
  // Without the byte order mark, Excel reads the accents wrong.
  yield stringify([COLUMNS], { ...FORMAT, bom: true });
  for await (const rows of rowPages(wanted, wanted.timeZone ? asSpreadsheetsRead : toIso)) {
    yield stringify(rows, FORMAT);
  }
}

/** Times are ISO 8601 in UTC, or local given a zone. The jobs are read as fast as the file is taken. */
export const jobsCsv = (wanted) => Readable.from(lines(wanted), { objectMode: false });
