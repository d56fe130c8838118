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
import { DAY_MS, MINUTE_MS, toIso } from "../../http/times.js";
import { importMap } from "../../routing/importMap.js";
import { VERSION } from "../../version.js";
import { addWebhook } from "../../webhooks/webhooks.js";
import { AS_PDF, PDF, TRIP, clientFor, pointAt } from "../../../testing/client.js";
import { startTestServer } from "../../../testing/server.js";

const prepare = (dataDir) => {
  const file = path.join(dataDir, "town.osm");
  writeTown(file);
  return importMap({ file, dataDir });
};
const server = await startTestServer({ prepare, databaseUrl: undefined, accessSeconds: 86_400, hashCost: undefined, isSweeping: false });
const { anyone, dataDir } = server;
const { db, estimator, sweep } = server.app.services;
const dispatch = await server.dispatch.addKey("Rosa Peña", "owner");
const reader = await dispatch.addKey("Accounts", "read");
// Nothing is posted there, since neither this server nor those that open the sample sweep by themselves.
await addWebhook(db, dispatch.id, `${server.url}/webhook`);

const { yard, breakdowns, garages } = samplePlaces();
const [[pickup], [drop]] = [breakdowns, garages];
const stops = {
  pickupLat: pickup.lat,
  pickupLng: pickup.lng,
  dropLat: drop.lat,
  dropLng: drop.lng,
};
const driver = await dispatch.driverOnDuty();
const tow = async (fields) => {
  const { id } = await dispatch.offer(driver, { ...stops, ...fields });
  await driver.post(`/jobs/${id}/accept`);
  for (const [n, { lat, lng }] of [yard, pickup, pickup, pickup, drop, drop].entries()) {
    server.travel(6 * MINUTE_MS);
    const points = [pointAt(server.now(), { lat, lng, jobId: id })];
    await driver.post("/locations/batch", { points });
    await driver.step(id, STEPS[n + 1], { lat, lng, receivedBy: "Sr. Ibáñez" });
    await driver.post(`/jobs/${id}/eta`, { etaSeconds: 300 });
  }
  server.travel(5 * MINUTE_MS);
  await sweep.run();
  return { id };
};

// The first tow's legs are kept only as a lesson, and the second's as observations too.
await tow();
await estimator.forgetBefore(dispatch.id, server.now() + 1);
const done = await tow({ contactName: "Luz", externalId: "O-1" });
assert.equal(await estimator.legsLearned(dispatch.id), 4);
await dispatch.post(`/dispatch/jobs/${done.id}/corrections`, { reason: "Payer", client: "AXA" });
await dispatch.delete(`/dispatch/jobs/${done.id}/contact`);

const colleague = await dispatch.driverOnDuty({ displayName: "Luis Peña", externalId: "E-2" }, { type: "heavy", externalId: "T-2" });
const dropped = await dispatch.offer([driver, colleague]);
await colleague.post(`/jobs/${dropped.id}/decline`, { reason: "Too far" });
await dispatch.post(`/dispatch/jobs/${dropped.id}/cancel`, { reason: "Car started", code: "customer" });
await dispatch.patch(`/dispatch/drivers/${colleague.id}`, { active: false });

await dispatch.patch("/dispatch/company", { phone: "55 5555 0100", country: "MX", keepPositionsDays: 90, keepContactsDays: 30 });
const { pickupLat, pickupLng, pickupAddress, vehicleDesc } = TRIP;
const roadside = { service: "roadside", pickupLat, pickupLng, pickupAddress, vehicleDesc };
const tomorrow = toIso(server.now() + DAY_MS);
const booking = { reference: "B-1", holdUntil: tomorrow, dueAt: tomorrow, truckType: "heavy" };
await dispatch.post("/dispatch/jobs", { ...roadside, ...booking, autoOffer: true });
await dispatch.post("/dispatch/jobs", { ...roadside, reference: "B-2", dueAt: done.createdAt });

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
const second = await anyone.post("/auth/login", logIn, { "towing-app-version": VERSION });
await clientFor(server.url, second.accessToken).put("/me/duty", { onDuty: true });
await anyone.send("POST", "/auth/login", { ...logIn, password: "wrong" });
await sweep.run();
const late = pointAt(server.now() - 2 * MINUTE_MS, { jobId: id });
await driver.post("/locations/batch", { points: [late] });

const answersTo = async (client, paths) =>
  Object.fromEntries(await Promise.all(paths.map(async (at) => [at, await client.get(at)])));
const papers = [`/jobs/${id}/comments`, `/jobs/${id}/waybills`];
const records = [`/jobs/${id}/log`, `/jobs/${done.id}/log`, `/jobs/${done.id}/report`];
const lists = ["/company", "/jobs", "/drivers", "/trucks", "/estimates/accuracy", "/keys"];
const tracks = [`/jobs/${done.id}/track`, `/drivers/${driver.id}/track`];
const { username, password, accessToken, refreshToken, dataToken } = driver;
const sample = {
  madeAt: server.now(),
  dispatchKey: dispatch.dispatchKey,
  driver: { username, password, accessToken, refreshToken, dataToken },
  otherTokens: { stranded: stranded.accessToken, reader: reader.dispatchKey },
  jobId: id,
  waybillId: waybill.id,
  answers: {
    anyone: await answersTo(anyone, [`${link.path}/state`]),
    driver: await answersTo(driver, ["/me", "/trucks", "/jobs", "/jobs?scope=history", ...papers]),
    stranded: await answersTo(stranded, ["/jobs?scope=history", "/jobs?scope=undelivered"]),
    reader: await answersTo(reader, ["/dispatch/me", "/dispatch/events?limit=1000"]),
    dispatch: await answersTo(
      dispatch,
      [...lists, ...records, ...tracks, ...papers].map((at) => `/dispatch${at}`),
    ),
  },
};

// Every start begins a new one.
delete sample.answers.driver["/me"].epoch;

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
