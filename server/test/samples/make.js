// Saves a small database made by this release, with what its API answered. Run it once a release
// and keep the earlier samples: samples.test.js opens them all.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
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
const server = await startTestServer({ prepare, databaseUrl: undefined, accessSeconds: 3600, hashCost: undefined });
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
await eventually(() => db.selectFrom("lessons").selectAll().executeTakeFirst());

const colleague = await dispatch.driverOnDuty({ displayName: "Luis Peña" }, { type: "heavy" });
const dropped = await dispatch.offer([driver, colleague]);
await colleague.post(`/jobs/${dropped.id}/decline`, { reason: "Too far" });
await dispatch.post(`/dispatch/jobs/${dropped.id}/cancel`, { reason: "Car started" });
await dispatch.patch(`/dispatch/drivers/${colleague.id}`, { active: false });

await dispatch.patch("/dispatch/company", { phone: "55 5555 0100" });
const contact = { contactName: "Sra. Núñez", contactPhone: "55 5555 0142" };
const { driver: stranded, job: handedOver } = await dispatch.driverOnJob(contact);
const { id } = handedOver;
await dispatch.post(`/dispatch/jobs/${id}/steps`, { toStatus: "en_route", reason: "Phoned in" });
await dispatch.post(`/dispatch/jobs/${id}/reassign`, { reason: "Flat tyre", offerTo: [driver.id] });
await driver.post(`/jobs/${id}/accept`);
await dispatch.patch(`/dispatch/jobs/${id}`, { notes: "Keys at the gate" });
await driver.post(`/jobs/${id}/eta`, { etaSeconds: 600, approximate: true });
await driver.post("/locations/batch", { points: [pointAt(server.now(), { jobId: id })] });
await dispatch.post(
  `/dispatch/jobs/${id}/comments`,
  { body: "Gate 2" },
  { "idempotency-key": "1" },
);
await driver.post(`/jobs/${id}/comments`, { id: "c1", body: "[CANCEL REQUEST] Grúa averiada 🚚" });
const waybill = await dispatch.post(`/dispatch/jobs/${id}/waybills`, PDF, AS_PDF);
await driver.post(`/jobs/${id}/receipts`, { savedWaybillIds: [waybill.id] });
const link = await dispatch.post(`/dispatch/jobs/${id}/share`);
const logIn = { username: driver.username, password: driver.password, deviceKey: randomUUID() };
await anyone.post("/auth/login", logIn);
await anyone.send("POST", "/auth/login", { ...logIn, password: "wrong" });

const answersTo = async (client, paths) =>
  Object.fromEntries(await Promise.all(paths.map(async (at) => [at, await client.get(at)])));
const papers = [`/jobs/${id}/comments`, `/jobs/${id}/waybills`];
const records = [`/jobs/${id}/log`, `/jobs/${done.id}/report`];
const lists = ["/company", "/jobs", "/drivers", "/trucks", "/estimates/accuracy"];
const tracks = [`/jobs/${done.id}/track`, `/drivers/${driver.id}/track`];
const { username, password, accessToken, refreshToken, dataToken } = driver;
const sample = {
  madeAt: server.now(),
  dispatchKey: dispatch.dispatchKey,
  driver: { username, password, accessToken, refreshToken, dataToken },
  otherTokens: { stranded: stranded.accessToken },
  jobId: id,
  waybillId: waybill.id,
  answers: {
    anyone: await answersTo(anyone, [`${link.path}/state`]),
    driver: await answersTo(driver, ["/me", "/trucks", "/jobs", "/jobs?scope=history", ...papers]),
    stranded: await answersTo(stranded, ["/jobs?scope=history", "/jobs?scope=undelivered"]),
    dispatch: await answersTo(
      dispatch,
      [...lists, ...records, ...tracks, ...papers].map((at) => `/dispatch${at}`),
    ),
  },
};

const EMPTY_AT_REST = ["diskProbes", "waybillUploads"];
for (const { name } of await db.introspection.getTables()) {
  if (EMPTY_AT_REST.includes(name)) continue;
  assert.ok(await db.selectFrom(name).selectAll().executeTakeFirst(), `Put something in ${name}`);
}
const copy = path.join(dataDir, "copy.sqlite");
backUp(dataDir, copy);
writeFileSync(new URL(`${VERSION}.sqlite.gz`, import.meta.url), gzipSync(readFileSync(copy)));
writeFileSync(new URL(`${VERSION}.json`, import.meta.url), `${JSON.stringify(sample)}\n`);
await server.close();
