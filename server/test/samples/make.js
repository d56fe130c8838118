// Saves a small database made by this release, with what its API answered. Run it once a release
// and keep the earlier samples: samples.test.js opens them all.
import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { STEPS } from "@tow/rules";
import { backUp } from "../../db/backup.js";
import { samplePlaces, writeTown } from "../../../demo/town.js";
import { MINUTE_MS } from "../../http/times.js";
import { importMap } from "../../routing/importMap.js";
import { VERSION } from "../../version.js";
import { AS_PDF, PDF, pointAt } from "../../../testing/client.js";
import { startTestServer } from "../../../testing/server.js";
import { eventually } from "../../../testing/socket.js";

const prepare = (dataDir) => {
  const file = path.join(dataDir, "town.osm");
  writeTown(file);
  return importMap({ file, dataDir });
};
const server = await startTestServer({ prepare, databaseUrl: undefined, accessSeconds: 3600 });
const { dispatch, anyone, dataDir } = server;
const { db } = server.app.services;

const { yard, breakdowns, garages } = samplePlaces();
const [[pickup], [drop]] = [breakdowns, garages];
const stops = {
  pickupLat: pickup.lat,
  pickupLng: pickup.lng,
  dropLat: drop.lat,
  dropLng: drop.lng,
};
const { driver, job: done } = await dispatch.driverOnJob(stops);
for (const [n, { lat, lng }] of [yard, pickup, pickup, pickup, drop, drop].entries()) {
  server.travel(6 * MINUTE_MS);
  const points = [pointAt(server.now(), { lat, lng, jobId: done.id })];
  await driver.post("/locations/batch", { points });
  await driver.step(done.id, STEPS[n + 1], { lat, lng });
}
await eventually(async () => (await dispatch.get("/dispatch/estimates/accuracy")).legs === 2);

const colleague = await dispatch.driverOnDuty({ displayName: "Luis Peña" }, { type: "heavy" });
const dropped = await dispatch.offer([driver, colleague]);
await colleague.post(`/jobs/${dropped.id}/decline`, { reason: "Too far" });
await dispatch.post(`/dispatch/jobs/${dropped.id}/cancel`, { reason: "Car started" });
await dispatch.patch(`/dispatch/drivers/${colleague.id}`, { active: false });

const { id } = await driver.post(`/jobs/${(await dispatch.offer(driver)).id}/accept`);
await driver.post(`/jobs/${id}/eta`, { etaSeconds: 600, approximate: true });
await driver.post("/locations/batch", { points: [pointAt(server.now(), { jobId: id })] });
await dispatch.post(
  `/dispatch/jobs/${id}/comments`,
  { body: "Gate 2" },
  { "idempotency-key": "1" },
);
await driver.post(`/jobs/${id}/comments`, { id: "c1", body: "[CANCEL REQUEST] Grúa averiada 🚚" });
const waybill = await dispatch.post(`/dispatch/jobs/${id}/waybills`, PDF, AS_PDF);
const link = await dispatch.post(`/dispatch/jobs/${id}/share`);
await anyone.send("POST", "/auth/login", { username: driver.username, password: "wrong" });

const answersTo = async (client, paths) =>
  Object.fromEntries(await Promise.all(paths.map(async (at) => [at, await client.get(at)])));
const papers = [`/jobs/${id}/comments`, `/jobs/${id}/waybills`];
const lists = ["/jobs", "/drivers", "/trucks", "/estimates/accuracy"];
const tracks = [`/jobs/${done.id}/track`, `/drivers/${driver.id}/track`];
const { username, password, accessToken, refreshToken, dataToken } = driver;
const sample = {
  madeAt: server.now(),
  dispatchKey: dispatch.dispatchKey,
  driver: { username, password, accessToken, refreshToken, dataToken },
  jobId: id,
  waybillId: waybill.id,
  answers: {
    anyone: await answersTo(anyone, [`${link.path}/state`]),
    driver: await answersTo(driver, ["/me", "/trucks", "/jobs", "/jobs?scope=history", ...papers]),
    dispatch: await answersTo(
      dispatch,
      [...lists, ...tracks, ...papers].map((at) => `/dispatch${at}`),
    ),
  },
};

for (const { name } of await db.introspection.getTables()) {
  assert.ok(await db.selectFrom(name).selectAll().executeTakeFirst(), `Put something in ${name}`);
}
const copy = path.join(dataDir, "copy.sqlite");
backUp(dataDir, copy);
writeFileSync(new URL(`${VERSION}.sqlite.gz`, import.meta.url), gzipSync(readFileSync(copy)));
writeFileSync(new URL(`${VERSION}.json`, import.meta.url), `${JSON.stringify(sample)}\n`);
await server.close();
