import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@tow/rules";
import { expectFields, expectOutcome, pluck, sharedServer, times } from "./checks.js";
import { AS_PDF, PDF, announceBody } from "../../testing/client.js";
import { listen } from "../../testing/socket.js";

const { url, dispatch } = await sharedServer();

const PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==",
  "base64",
);
const JPEG = Buffer.from("ffd8ffe000104a46494600010100000100010000ffd9", "hex");

const upload = (job, bytes, type) =>
  dispatch.send(
    "POST",
    `/dispatch/jobs/${job.id}/waybills`,
    bytes,
    type && { "content-type": type },
  );

test("each upload is the next version, reaches the driver, and comes back unchanged", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const phone = await listen(url, driver);
  const files = Object.entries({ "application/pdf": PDF, "image/png": PNG, "image/jpeg": JPEG });
  const issued = [];
  for (const [mimeType, bytes] of files) {
    const { body: waybill } = await expectOutcome(upload(job, bytes, mimeType), "201");
    issued.unshift(waybill);
    const version = issued.length;
    expectFields(waybill, { jobId: job.id, version, mimeType, sizeBytes: bytes.length });
    assert.deepEqual(await phone.next("waybill:issued"), waybill);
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
  const largest = Buffer.concat([PDF], LIMITS.waybillBytes);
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
