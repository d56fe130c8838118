// Saves a phone's storage, as today's app writes it, in the middle of a job with no signal.
// Make one whenever the stored format changes, and keep the old ones: a test opens them all.
// Usage: node app/test/samples/make.js NAME
import { writeFileSync } from "node:fs";
import { AS_PDF, PDF } from "../../../testing/files.js";
import { loseSignal, openWorld, queuePoints } from "../support/world.js";

const [name] = process.argv.slice(2);
if (!name) throw new Error("Usage: node app/test/samples/make.js NAME");

const world = await openWorld();
const { server } = world;
const { driver, phone, job: earlier } = await world.onJob();
await server.cancel(earlier);
const job = await server.offer(driver);
await world.moment();
await phone.finish(phone.app.accept(job.id));
await server.dispatch(`POST /dispatch/jobs/${job.id}/comments`, { body: "Use the north gate" });
const waybill = await server.dispatch(`POST /dispatch/jobs/${job.id}/waybills`, PDF, AS_PDF);
await world.moment();
await phone.finish(phone.app.openWaybill(waybill));
await world.locate(phone);
await world.advanceTo(phone, job, "en_route");
await phone.finish(Promise.all([phone.app.loadHistory(), phone.app.loadTrucks()]));

loseSignal(phone);
await phone.launch();
await queuePoints(phone, 3);
await world.advanceTo(phone, job, "loaded");
await phone.app.sendComment(job.id, "Keys are with the guard");
await world.moment();

const sample = {
  savedAt: world.now(),
  ids: { driver: driver.id, job: job.id },
  // Without the spaces that pad short values.
  storage: Object.fromEntries([...phone.storage.values].map(([key, text]) => [key, text.trimEnd()])),
  files: [...phone.files.saved.keys()],
};
writeFileSync(new URL(`${name}.json`, import.meta.url), `${JSON.stringify(sample, null, 2)}\n`);
await server.close();
