import { Readable } from "node:stream";
import parseRange from "range-parser";
import { WAYBILL_EXTENSIONS } from "@tow/rules";
import { Refusal } from "../http/refusal.js";
import { findWaybill } from "./waybills.js";

const UNSATISFIABLE = -1;

/** The one range that is asked for. HTTP lets any other request for ranges get the whole file. */
const rangeOf = ({ range = "", "if-range": ifRange }, sizeBytes, etag) => {
  if (!range.startsWith("bytes=") || (ifRange && ifRange !== etag)) return null;
  const ranges = parseRange(sizeBytes, range, { combine: true });
  if (ranges !== UNSATISFIABLE) return ranges.length === 1 ? ranges[0] : null;
  throw new Refusal(416, "out_of_range", `The file has ${sizeBytes} bytes`, {
    headers: { "Content-Range": `bytes */${sizeBytes}` },
  });
};

export const sendWaybill = async (
  { waybillFiles, readCtx },
  { caller, params, headers },
  reply,
) => {
  const { id, version, mimeType, sizeBytes } = await findWaybill(
    readCtx(caller),
    caller,
    params.id,
  );
  const etag = `"${id}"`;
  const range = rangeOf(headers, sizeBytes, etag);
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
  if (range) reply.code(206).header("Content-Range", `bytes ${start}-${end}/${sizeBytes}`);
  reply.type(mimeType).headers({
    "Accept-Ranges": "bytes",
    "Content-Disposition": `attachment; filename="waybill-${version}.${WAYBILL_EXTENSIONS[mimeType]}"`,
    "Content-Length": end + 1 - start,
    ETag: etag,
  });
  return Readable.from(waybillFiles.read(id, { start, end }), { objectMode: false });
};
