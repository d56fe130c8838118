// A real server for the Jest tests, which cannot load it themselves. It ends with its parent.
import { AS_PDF, PDF } from "../../../testing/files.js";
import { startTestServer } from "../../../testing/server.js";

const server = await startTestServer();
const { dispatch } = server;

const ASKS = {
  scene: async () => ({
    url: server.url,
    driver: await dispatch.addDriver(),
    truck: await dispatch.addTruck(),
  }),
  offer: dispatch.offer,
  get: dispatch.get,
  passTime: server.travel,
  post: dispatch.post,
  waybill: (jobId) => dispatch.post(`/dispatch/jobs/${jobId}/waybills`, PDF, AS_PDF),
};

process.on("message", async ({ id, name, args }) =>
  process.send({ id, answer: await ASKS[name](...args) }),
);
process.on("disconnect", server.close);
