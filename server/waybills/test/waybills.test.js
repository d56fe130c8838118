import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import { LIMITS } from "@tow/rules";
import { sweepExpired } from "../../housekeeping.js";
import { DAY_MS } from "../../http/times.js";
import { expectFields, expectOutcome, pluck, sharedServer, times } from "../../test/checks.js";
import { announceBody } from "../../../testing/client.js";
import { AS_PDF, AS_PNG, PDF, PNG, pdfOfSize } from "../../../testing/files.js";
import { eventually, listen } from "../../../testing/socket.js";
import { createWaybillFiles } from "../files.js";

const { app, url, dispatch } = await sharedServer();

const JPEG = Buffer.from("ffd8ffe000104a46494600010100000100010000ffd9", "hex");

const upload = (job, bytes, type) =>
  dispatch.send(
    "POST",
    `/dispatch/jobs/${job.id}/waybills`,
    bytes,
    type && { "content-type": type },
  );

const countPieces = async () =>
  (await app.services.db.selectFrom("waybillPieces").select("start").execute()).length;

test("each upload is the next version, reaches the driver, and comes back unchanged", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const [phone, desk] = [await listen(url, driver), await listen(url, dispatch)];
  const files = Object.entries({ "application/pdf": PDF, "image/png": PNG, "image/jpeg": JPEG });
  const issued = [];
  for (const [mimeType, bytes] of files) {
    const { body: waybill } = await expectOutcome(upload(job, bytes, mimeType), "201");
    issued.unshift(waybill);
    const version = issued.length;
    expectFields(waybill, { jobId: job.id, version, mimeType, sizeBytes: bytes.length });
    assert.deepEqual(await phone.next("waybill:issued"), waybill);
    assert.deepEqual(await desk.next("waybill:issued"), waybill);
    const file = await driver.send("GET", `/waybills/${waybill.id}/file`);
    assert.deepEqual([file.body, file.headers.get("content-type")], [bytes, mimeType]);
    assert.deepEqual(await dispatch.get(`/dispatch/waybills/${waybill.id}/file`), bytes);
  }
  assert.deepEqual(await driver.get(`/jobs/${job.id}/waybills`), issued);
  assert.deepEqual(await dispatch.get(`/dispatch/jobs/${job.id}/waybills`), issued);
});

test("uploads that arrive together get a version each", async () => {
  const { job } = await dispatch.driverOnJob();
  await Promise.all(times(4, () => upload(job, PDF, "Application/PDF; name=a.pdf")));
  const waybills = await dispatch.get(`/dispatch/jobs/${job.id}/waybills`);
  assert.deepEqual(pluck(waybills, "version"), [4, 3, 2, 1]);
});

test("a file that is not a PDF, PNG or JPEG, or not the one it claims, is refused", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const page = Buffer.from("<html><script>alert(1)</script></html>");
  const refused = [
    [page, "application/pdf"],
    [page, "text/html"],
    [PNG, "image/jpeg"],
    [PNG.subarray(0, 12), "image/png"],
    [PDF, "application/octet-stream"],
    [PDF, "pdf"],
    [PDF, undefined],
    [Buffer.alloc(0), "application/pdf"],
    [{ file: "a.pdf" }, undefined],
  ];
  for (const [bytes, type] of refused) {
    await expectOutcome(upload(job, bytes, type), "415 unsupported_type");
  }
  assert.deepEqual(await driver.get(`/jobs/${job.id}/waybills`), []);
});

test("20 MB is taken, and one byte more is refused before it is sent", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const largest = pdfOfSize(LIMITS.waybillBytes);
  const { body } = await expectOutcome(upload(job, largest, "application/pdf"), "201");
  assert.ok(largest.equals(await driver.get(`/waybills/${body.id}/file`)));

  const address = `${url}/dispatch/jobs/${job.id}/waybills`;
  const { answer } = announceBody(address, dispatch.dispatchKey, largest.length + 1, AS_PDF);
  await expectOutcome(answer, "413 too_large");
});

test("a waybill uploaded during the offer is for whoever then takes the job", async () => {
  const driver = await dispatch.driverOnDuty();
  const job = await dispatch.offer(driver);
  const { body } = await upload(job, PDF, "application/pdf");
  const download = () => driver.send("GET", `/waybills/${body.id}/file`);
  await expectOutcome(download(), "404 not_found");
  await driver.post(`/jobs/${job.id}/accept`);
  await expectOutcome(download(), "200");
});

test("a file sent with no length is cut off at the limit", async () => {
  const { job } = await dispatch.driverOnJob();
  const before = await countPieces();
  const { status } = await fetch(`${url}/dispatch/jobs/${job.id}/waybills`, {
    method: "POST",
    headers: { authorization: `Bearer ${dispatch.dispatchKey}`, ...AS_PNG },
    body: new Blob([PNG, Buffer.alloc(LIMITS.waybillBytes)]).stream(),
    duplex: "half",
  });
  assert.deepEqual([status, await countPieces()], [413, before]);
});

test("a download goes on from any byte", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const file = Buffer.concat([PNG, randomBytes(900_000)]);
  const { id, sizeBytes: size } = (await upload(job, file, "image/png")).body;
  const get = (headers) => driver.send("GET", `/waybills/${id}/file`, undefined, headers);
  const etag = (await get()).headers.get("etag");

  const parts = {
    "0-0": [0, 0],
    "5-700000": [5, 700_000],
    "400000-": [400_000, size - 1],
    "-10": [size - 10, size - 1],
    "9-99999999": [9, size - 1],
  };
  for (const [range, [start, end]] of Object.entries(parts)) {
    const { status, headers, body } = await get({ range: `bytes=${range}`, "if-range": etag });
    assert.deepEqual(
      [status, headers.get("content-range")],
      [206, `bytes ${start}-${end}/${size}`],
    );
    assert.ok(body.equals(file.subarray(start, end + 1)), range);
  }
  const wholeFor = [
    { range: "bytes=0-1,5-6" },
    { range: "pages=1-2" },
    { range: "bytes=0-1", "if-range": '"other"' },
  ];
  for (const headers of wholeFor)
    assert.ok((await expectOutcome(get(headers), "200")).body.equals(file));

  const { headers } = await expectOutcome(get({ range: `bytes=${size}-` }), "416 out_of_range");
  assert.equal(headers.get("content-range"), `bytes */${size}`);
  const forDesk = dispatch.send("GET", `/dispatch/waybills/${id}/file`, undefined, {
    range: "bytes=1-3",
  });
  assert.equal(String((await expectOutcome(forDesk, "206")).body), "PNG");
});

test("an upload that is refused, repeated or broken off leaves nothing behind", async () => {
  const { job } = await dispatch.driverOnJob();
  const path = `/dispatch/jobs/${job.id}/waybills`;
  const send = () => dispatch.post(path, PNG, { ...AS_PNG, "idempotency-key": "1" });
  const first = await send();
  const before = await countPieces();
  assert.deepEqual(await send(), first);
  await expectOutcome(upload(job, PDF.subarray(0, 200), "application/pdf"), "422 unreadable");
  await expectOutcome(upload({ id: "unknown" }, PNG, "image/png"), "404 not_found");
  assert.equal(await countPieces(), before);

  const { request, answer } = announceBody(url + path, dispatch.dispatchKey, 2_000_000, AS_PNG);
  request.write(Buffer.concat([PNG], 1_000_000));
  await eventually(async () => (await countPieces()) > before);
  request.destroy();
  await assert.rejects(answer);
  await eventually(async () => (await countPieces()) === before);
  assert.deepEqual(await dispatch.get(path), [first]);
});

test("an upload that a dead server left is cleared after a day, and waybills stay", async () => {
  const { db } = app.services;
  const before = await countPieces();
  await db
    .insertInto("waybillUploads")
    .values({ waybillId: "left", startedAt: Date.now() - DAY_MS + 60_000 })
    .execute();
  await db
    .insertInto("waybillPieces")
    .values({ waybillId: "left", start: 0, bytes: PNG })
    .execute();
  await sweepExpired(app.services, Date.now());
  assert.equal(await countPieces(), before + 1);
  await sweepExpired(app.services, Date.now() + 60_000);
  assert.equal(await countPieces(), before);
});

test("a file that would take the last of the disk is refused, and gives its room back", async () => {
  const megabytesLeft = [17, 16, 15];
  const freeBytes = () => megabytesLeft.shift() * 1024 * 1024;
  const files = createWaybillFiles({ ...app.services, freeBytes, giveWay: () => {} });
  const before = await countPieces();
  await assert.rejects(files.withUpload([Buffer.alloc(1_000_000)], assert.fail), {
    code: "disk_full",
  });
  assert.deepEqual([megabytesLeft, await countPieces()], [[], before]);
});

test("a cancelled job still gets waybills, up to 20, and one too many leaves nothing behind", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Unpaid" });
  for (let n = 0; n < 20; n++) await expectOutcome(upload(job, PNG, "image/png"), "201");
  const pieces = await countPieces();
  const { body } = await expectOutcome(upload(job, PNG, "image/png"), "409 too_many_waybills");
  assert.deepEqual([body.limit, await countPieces()], [20, pieces]);
  const [{ id }] = await driver.get(`/jobs/${job.id}/waybills`);
  assert.deepEqual(await driver.get(`/waybills/${id}/file`), PNG);
});
