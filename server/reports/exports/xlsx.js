import { once } from "node:events";
import { PassThrough } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";
import { COLUMNS, isTime, rowPages } from "./table.js";

const AS_TEXT = { numFmt: "@" };
const AS_TIME = { numFmt: "yyyy-mm-dd hh:mm:ss" };
const AS_IT_IS = {};

// The library looks a style up by identity, which is far quicker than by its fields.
const styleOf = (value) => {
  if (value instanceof Date) return AS_TIME;
  return typeof value === "string" ? AS_TEXT : AS_IT_IS;
};

// The library drops control characters, but not these two, of which one makes the whole file unreadable.
const cellOf = (value) =>
  typeof value === "string" ? value.replace(/[\ufffe\uffff]/g, "") : (value ?? undefined);

const writeWorkbook = async (stream, wanted) => {
  // Loading holds up every request, so it waits until needed, and takes only the streaming writer.
  const { default: WorkbookWriter } = await import("exceljs/lib/stream/xlsx/workbook-writer.js");
  const workbook = new WorkbookWriter({ stream, useStyles: true });
  const sheet = workbook.addWorksheet("jobs", { views: [{ state: "frozen", ySplit: 1 }] });
  sheet.columns = COLUMNS.map((header) => ({
    header,
    width: Math.max(header.length + 2, isTime(header) ? 20 : 14),
  }));

  for await (const rows of rowPages(wanted, (ms) => new Date(ms))) {
    for (const values of rows) {
      const row = sheet.addRow(values.map(cellOf));
      row.eachCell((cell) => (cell.style = styleOf(cell.value)));
      row.commit();
      // The library buffers without limit, so the rows wait for the zip and for the reader.
      await (stream.writableNeedDrain ? once(stream, "drain") : nextTurn());
      if (stream.destroyed) return;
    }
  }
  await workbook.commit();
};

/** The CSV's rows as a workbook, in which text stays text whatever it looks like. */
export const jobsXlsx = (wanted) => {
  const stream = new PassThrough();
  writeWorkbook(stream, wanted).catch((error) => stream.destroy(error));
  return stream;
};
