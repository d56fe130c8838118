import { fileTypeFromBuffer } from "file-type";
import { LIMITS, WAYBILL_EXTENSIONS } from "@tow/rules";
import { Refusal } from "../http/refusal.js";
import { routesFor } from "../http/route.js";
import { integer, listOf, oneOf, orNull, record, string, time } from "../http/schemas.js";
import { issueWaybill, listWaybills, readWaybill } from "./waybills.js";

const MIME_TYPES = Object.keys(WAYBILL_EXTENSIONS);
const FILE = { type: "string", format: "binary" };

const Waybill = record({
  id: string,
  jobId: string,
  version: integer,
  issuedAt: time,
  savedAt: { ...orNull(time), description: "When the driver's phone first held the file" },
  fileKey: string,
  mimeType: oneOf(MIME_TYPES),
  sizeBytes: integer,
  localPath: { ...orNull(string), description: "Always null here; set on the phone" },
});

const unsupportedType = () =>
  new Refusal(
    415,
    "unsupported_type",
    "A waybill must be a PDF, PNG or JPEG file, sent with its own Content-Type",
  );

const refuseOtherTypes = async ({ mediaType }) => {
  if (!MIME_TYPES.includes(mediaType)) throw unsupportedType();
};

const uploadedFile = async ({ body: bytes, mediaType: mimeType }) => {
  if ((await fileTypeFromBuffer(bytes))?.mime !== mimeType) throw unsupportedType();
  return { bytes, mimeType };
};

export default async (app, { idempotent, readCtx }) => {
  const driverRoute = routesFor(app, "driver", "Driver: jobs");
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");
  app.addContentTypeParser(MIME_TYPES, { parseAs: "buffer" }, (_request, body, done) =>
    done(null, body),
  );

  dispatchRoute(
    "POST /dispatch/jobs/:id/waybills",
    {
      summary: "Upload the next version of a job's waybill, of up to 20 MB",
      creates: true,
      bodyLimit: LIMITS.waybillBytes,
      onRequest: refuseOtherTypes,
      body: FILE,
      schema: { consumes: MIME_TYPES },
      checkedAs: {},
      answer: Waybill,
      refusals: { 415: "unsupported_type" },
    },
    async (request) => {
      const file = await uploadedFile(request);
      return idempotent(request, (ctx) =>
        issueWaybill(ctx, request.caller, request.params.id, file),
      );
    },
  );

  const list = { summary: "A job's waybills, newest first", answer: listOf(Waybill) };
  const sendList = ({ caller, params }) => listWaybills(readCtx(caller), caller, params.id);
  driverRoute("GET /jobs/:id/waybills", list, sendList);
  dispatchRoute("GET /dispatch/jobs/:id/waybills", list, sendList);

  const file = { summary: "A waybill's file", answer: FILE, schema: { produces: MIME_TYPES } };
  const sendFile = async ({ caller, params }, reply) => {
    const { version, mimeType, bytes } = await readWaybill(readCtx(caller), caller, params.id);
    const name = `waybill-${version}.${WAYBILL_EXTENSIONS[mimeType]}`;
    reply.type(mimeType).header("Content-Disposition", `attachment; filename="${name}"`);
    return bytes;
  };
  driverRoute("GET /waybills/:id/file", file, sendFile);
  dispatchRoute("GET /dispatch/waybills/:id/file", file, sendFile);
};
