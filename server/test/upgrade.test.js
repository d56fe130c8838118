import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { after, test } from "node:test";
import { TRIP, clientFor } from "../../testing/client.js";
import { AS_PNG, PNG } from "../../testing/files.js";
import { storeAsReleased } from "../../testing/released.js";
import { startTestServer } from "../../testing/server.js";
import { scratchStore } from "../../testing/stores.js";
import { hashSecret } from "../auth/secrets.js";
import { toIso } from "../http/times.js";
import { expectFields, pluck } from "./checks.js";

const now = Date.now();
const files = [randomBytes(700_000), randomBytes(256 * 1024), randomBytes(1)];
const firstAnswer = {
  id: "w1",
  jobId: "j",
  version: 1,
  issuedAt: toIso(now),
  fileKey: "w1",
  mimeType: "image/png",
  sizeBytes: files[0].length,
  localPath: null,
};

const driver = (id) => ({
  id,
  companyId: "c",
  username: id,
  usernameKey: id,
  displayName: id,
  passwordHash: "",
  active: 1,
});
const point = (id, agoMs) => ({
  driverId: "ana",
  id,
  lat: 19.4,
  lng: -99.1,
  heading: 90,
  accuracyM: 5,
  recordedAt: now - agoMs,
});

const { dataDir, databaseUrl, remove } = await scratchStore();
await storeAsReleased(
  { dataDir, databaseUrl },
  {
    companies: [{ id: "c", name: "Harbour Towing", keyHash: hashSecret("key") }],
    drivers: ["ana", "luis"].map(driver),
    points: [point("older", 9000), point("latest", 1000), point("oldest", 20_000)],
    jobs: [
      {
        ...TRIP,
        id: "j",
        companyId: "c",
        seq: 1,
        revision: 1,
        reference: "J-1",
        status: "offered",
        notes: "",
        offerExpiresAt: now,
        createdAt: now,
        updatedAt: now,
      },
    ],
    waybills: files.map((bytes, n) => ({
      id: `w${n + 1}`,
      jobId: "j",
      version: n + 1,
      issuedAt: now,
      mimeType: "image/png",
      sizeBytes: bytes.length,
      bytes,
    })),
    firstAnswers: [
      {
        companyId: "c",
        key: JSON.stringify(["/dispatch/jobs", null, "1"]),
        answer: JSON.stringify({ id: "j", contactName: "Sra. Núñez" }),
        createdAt: now,
      },
      {
        companyId: "c",
        key: JSON.stringify(["/dispatch/jobs/:id/waybills", "j", "1"]),
        answer: JSON.stringify(firstAnswer),
        createdAt: now,
      },
    ],
  },
);
const server = await startTestServer({ dataDir, databaseUrl });
after(() => server.close().then(remove));
const dispatch = clientFor(server.url, "key");

test("the release's waybills come back byte for byte, whole or in part", async () => {
  for (const [n, file] of files.entries()) {
    assert.ok(file.equals(await dispatch.get(`/dispatch/waybills/w${n + 1}/file`)));
  }
  const rest = await dispatch.get("/dispatch/waybills/w1/file", undefined, {
    range: "bytes=300000-",
  });
  assert.ok(rest.equals(files[0].subarray(300_000)));
  assert.deepEqual(pluck(await dispatch.get("/dispatch/jobs/j/waybills"), "savedAt"), [
    null,
    null,
    null,
  ]);
});

test("each truck is where the release last saw it", async () => {
  const [ana, luis] = await dispatch.get("/dispatch/drivers");
  expectFields(ana.position, {
    ...point("latest", 1000),
    speed: null,
    recordedAt: toIso(now - 1000),
  });
  assert.equal(luis.position, null);
});

test("a call repeated across the upgrade gets its first answer, which lacks the new fields", async () => {
  const headers = { ...AS_PNG, "idempotency-key": "1" };
  assert.deepEqual(await dispatch.post("/dispatch/jobs/j/waybills", PNG, headers), firstAnswer);
});

test("an answer that was kept before the upgrade loses an erased contact too", async () => {
  const order = { ...TRIP, reference: "J-1", contactName: "Sra. Núñez" };
  const repeat = () => dispatch.post("/dispatch/jobs", order, { "idempotency-key": "1" });
  await dispatch.patch("/dispatch/jobs/j", order);
  assert.equal((await repeat()).contactName, order.contactName);
  await dispatch.delete("/dispatch/jobs/j/contact");
  assert.deepEqual(await repeat(), { id: "j", contactName: null });
});
