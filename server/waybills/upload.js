import { createHash } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { fileTypeFromBuffer } from "file-type";
import { LIMITS, WAYBILL_EXTENSIONS } from "@tow/rules";
import { Refusal, invalid, tooLarge } from "../http/refusal.js";
import { findJob } from "../jobs/queries.js";
import { checkPdf } from "./checkPdf.js";
import { checkPicture } from "./checkPicture.js";
import { issueWaybill, nextWaybillVersion } from "./waybills.js";

export const MIME_TYPES = Object.keys(WAYBILL_EXTENSIONS);
const PDF = "application/pdf";
// PDF readers look this far for the header.
const PDF_HEADER_WITHIN = 1024;
const HEAD_BYTES = 64 * 1024;

const unsupportedType = () =>
  new Refusal(
    415,
    "unsupported_type",
    "A waybill must be a PDF, PNG or JPEG file, sent with its own Content-Type",
  );

/** Refuses what can be refused before the file is sent. */
export const screenHeaders = async ({ mediaType, headers }) => {
  if (!MIME_TYPES.includes(mediaType)) throw unsupportedType();
  if (Number(headers["content-length"]) > LIMITS.waybillBytes) throw tooLarge(LIMITS.waybillBytes);
};

async function* withinLimit(request, onChunk) {
  let size = 0;
  try {
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      size += chunk.length;
      if (size > LIMITS.waybillBytes) throw tooLarge(LIMITS.waybillBytes);
      await onChunk(chunk);
      yield chunk;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : invalid("The upload was broken off");
  } finally {
    // Many clients read no refusal until they have sent everything.
    request.resume();
  }
}

const isOfType = async (head, mimeType) =>
  mimeType === PDF
    ? head.subarray(0, PDF_HEADER_WITHIN).includes("%PDF-")
    : (await fileTypeFromBuffer(head))?.mime === mimeType;

/** Stores the request's file, checks that a driver could open it, and issues it. */
export const uploadWaybill = async ({ waybillFiles, idempotent, readCtx, limits }, request) => {
  const { caller, params, mediaType: mimeType, raw } = request;
  const job = await findJob(readCtx(caller), params.id);
  // A full job is refused before the file is read, unless this may be a repeat of its last upload.
  if (!request.headers["idempotency-key"]) await nextWaybillVersion(readCtx(caller), job);
  const hash = createHash("sha256");
  const chunks = withinLimit(raw, (chunk) => {
    hash.update(chunk);
    return limits.spendUpload(caller, chunk.length);
  });
  return waybillFiles.withUpload(chunks, async ({ id, sizeBytes }) => {
    const firstBytes = (count) => waybillFiles.read(id, { start: 0, end: count - 1 });
    const head = await buffer(firstBytes(Math.min(sizeBytes, HEAD_BYTES)));
    if (!(await isOfType(head, mimeType))) throw unsupportedType();
    if (mimeType === PDF) await checkPdf(firstBytes(sizeBytes), sizeBytes);
    else await checkPicture(firstBytes(sizeBytes), mimeType);
    const issue = (ctx) => issueWaybill(ctx, params.id, { id, mimeType, sizeBytes });
    return idempotent(request, issue, { mimeType, sha256: hash.digest("hex") });
  });
};
