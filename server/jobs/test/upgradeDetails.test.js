// The sample of release 2.0.0 has a job with a contact, a hand-over, a comment and a waybill.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { clientFor } from "../../../testing/client.js";
import { serveSample } from "../../../testing/released.js";
import { expectFields, pluck } from "../../test/checks.js";

const { server, sample } = await serveSample("2.0.0");
after(server.close);

const dispatch = clientFor(server.url, sample.dispatchKey);
const driver = clientFor(server.url, sample.driver.accessToken);
const [own, address] = [`/jobs/${sample.jobId}`, `/dispatch/jobs/${sample.jobId}`];

test("a released job is a tow, called in when it was created, with its log as it was", async () => {
  const job = await dispatch.get(address);
  const [{ dropLat, dropLng, dropAddress }] = sample.answers.driver["/jobs"];
  expectFields(job, { service: "tow", requestedAt: job.createdAt, dropLat, dropLng, dropAddress });
  const [log, then] = [
    await dispatch.get(`${address}/log`),
    sample.answers.dispatch[`${address}/log`],
  ];
  assert.deepEqual(pluck(log, "kind"), pluck(then, "kind"));
  for (const [index, entry] of then.entries()) expectFields(log[index], entry);
});

test("it is found by its contact and its trucks", async () => {
  for (const q of ["nunez 0142", "tow4821 sra", "nunez 12"]) {
    assert.deepEqual(pluck(await dispatch.get(`/dispatch/jobs?q=${q}`), "id"), [sample.jobId], q);
  }
});

test("its comment has its addressee, whose receipt counts", async () => {
  const [{ id, addresseeId }] = await driver.get(`${own}/comments`);
  assert.equal(addresseeId, (await driver.get("/me")).driver.id);
  await driver.post(`${own}/receipts`, { readCommentIds: [id] });
  assert.ok((await driver.get(`${own}/comments`))[0].readAt);
});

test("its contact can be erased, also from the copy of the driver who lost it", async () => {
  await dispatch.delete(`${address}/contact`);
  for (const table of ["jobs", "assignments"]) {
    const rows = await server.app.services.db.selectFrom(table).selectAll().execute();
    assert.doesNotMatch(JSON.stringify(rows), /Núñez|nunez|5555 ?0142/);
  }
});
