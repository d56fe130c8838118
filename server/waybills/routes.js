import { routesFor } from "../http/route.js";
import { integer, listOf, oneOf, orNull, record, string, time } from "../http/schemas.js";
import { sendWaybill } from "./download.js";
import { MIME_TYPES, screenHeaders, uploadWaybill } from "./upload.js";
import { listWaybills, markWaybillsUnsaved } from "./waybills.js";

const FILE = { type: "string", format: "binary" };

const Waybill = record({
  id: string,
  jobId: string,
  version: integer,
  issuedAt: time,
  savedAt: {
    ...orNull(time),
    description: "When the driver's phone first held the file. A hand-over clears it",
  },
  fileKey: string,
  mimeType: oneOf(MIME_TYPES),
  sizeBytes: integer,
  localPath: { ...orNull(string), description: "Always null here; set on the phone" },
});

export default async (app, services) => {
  const { readCtx } = services;
  const driverRoute = routesFor(app, "driver", "Driver: jobs");
  const dispatchRoute = routesFor(app, "dispatch", "Dispatch: jobs");
  services.hooks.handingOver = markWaybillsUnsaved;
  // The upload reads the request itself, as it comes.
  app.addContentTypeParser(MIME_TYPES, (_request, _body, done) => done(null));

  dispatchRoute(
    "POST /dispatch/jobs/:id/waybills",
    {
      summary: "Upload the next version of a job's waybill, of up to 20 MB",
      creates: true,
      onRequest: screenHeaders,
      body: FILE,
      schema: {
        consumes: MIME_TYPES,
        description:
          "A file that a driver could not open gets 422, whose `reason` is `password`, `damaged` or `too_complex`. A job has at most 20",
      },
      checkedAs: {},
      answer: Waybill,
      refusals: {
        409: "roadside_job, too_many_waybills",
        415: "unsupported_type",
        422: "unreadable",
      },
    },
    (request) => uploadWaybill(services, request),
  );

  const list = { summary: "A job's waybills, newest first", answer: listOf(Waybill) };
  const sendList = ({ caller, params }) => listWaybills(readCtx(caller), caller, params.id);
  driverRoute("GET /jobs/:id/waybills", list, sendList);
  dispatchRoute("GET /dispatch/jobs/:id/waybills", list, sendList);

  const file = {
    summary: "A waybill's file, or with `Range` a part of it (206)",
    answer: FILE,
    schema: { produces: MIME_TYPES },
    refusals: { 416: "out_of_range" },
    compress: false,
  };
  const sendFile = (request, reply) => sendWaybill(services, request, reply);
  driverRoute("GET /waybills/:id/file", file, sendFile);
  dispatchRoute("GET /dispatch/waybills/:id/file", file, sendFile);
};
