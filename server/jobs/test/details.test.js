// These walk the table, so a new row is tested as soon as it is written.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DETAILS, changedDetails, fieldsWhere } from "@tow/rules";
import { TRIP } from "../../../testing/client.js";
import { listen } from "../../../testing/socket.js";
import { expectFields, expectOutcome, pluck, sharedServer } from "../../test/checks.js";

const server = await sharedServer();
const { url, dispatch } = server;

/** By type: a value that the row must take, and those that it must refuse. */
const SAMPLES = {
  text: ({ field, limit }) => [
    `New ${field}`.padEnd(limit, "x"),
    ["x".repeat(limit + 1), "a\0", 5],
  ],
  phone: ({ limit }) => ["55 9876".padEnd(limit, "5"), ["5".repeat(limit + 1), "ask"]],
  lat: () => [19.5, [90.1, "19"]],
  lng: () => [-99.5, [-180.1, "-99"]],
  time: () => ["2024-05-01T10:00:00.000Z", ["tomorrow", "0001-01-01T00:00:00Z", 5]],
  choice: ({ values }) => [values.at(-1), ["unheard_of", 5]],
};

const withRestOfStop = (row, value) => ({
  ...Object.fromEntries(
    fieldsWhere(({ stop }) => stop && stop === row.stop).map((field) => [field, TRIP[field]]),
  ),
  [row.field]: value,
});

const expectRefused = async (row, send) => {
  const [, bad] = SAMPLES[row.type](row);
  for (const value of [...bad, ...(row.isRequired ? ["", null] : [])]) {
    const { body } = await expectOutcome(send(withRestOfStop(row, value)), "400 invalid");
    assert.equal(body.field, row.field);
  }
};

const { driver, job } = await dispatch.driverOnJob();
const [own, path] = [`/jobs/${job.id}`, `/dispatch/jobs/${job.id}`];
const ended = `/dispatch/jobs/${(await dispatch.offer([])).id}`;
await dispatch.post(`${ended}/cancel`, { reason: "Car started" });

for (const row of DETAILS.filter(({ isEditable }) => isEditable)) {
  const { field } = row;

  test(`${field} is validated, logged, searched, exported and announced as its row says`, async (t) => {
    const [value] = SAMPLES[row.type](row);
    const order = { ...TRIP, reference: "J" };
    await expectRefused(row, (bad) =>
      dispatch.send("POST", "/dispatch/jobs", { ...order, ...bad }),
    );
    await expectRefused(row, (bad) => dispatch.send("PATCH", path, bad));

    const [known, before] = [await driver.get(own), await dispatch.get(path)];
    const phone = await listen(url, driver);
    t.after(() => phone.socket.close());
    const edited = await dispatch.patch(path, withRestOfStop(row, value));
    assert.equal(edited[field], value);
    const { changes } = (await dispatch.get(`${path}/log`)).at(-1);
    assert.deepEqual(changes[field], { old: before[field], new: value });
    const found = await dispatch.get(`/dispatch/jobs?q=${String(value).slice(0, 30)}`);
    assert.deepEqual(pluck(found, "id").includes(job.id), row.isSearched);
    const csv = String(await dispatch.get("/dispatch/jobs.csv"));
    assert.equal(csv.includes(field) && csv.includes(value), row.isExported);

    if (row.driverSees === "never") {
      assert.deepEqual([await phone.rest(), edited.undeliveredSince], [[], null]);
      assert.ok(!(field in (await driver.get(own))));
      return;
    }
    const told = await phone.next("job:updated");
    assert.equal(told[field], value);
    assert.ok(pluck(changedDetails(known, told), "detail").includes(row.notice), "has no notice");
    assert.equal(edited.undeliveredSince, edited.updatedAt);
    await driver.post(`${own}/receipts`, { revision: told.revision });
  });
}

for (const row of DETAILS) {
  const { field, isCorrectable } = row;

  test(`${field} ${isCorrectable ? "can" : "cannot"} be corrected`, async () => {
    const [value] = SAMPLES[row.type](row);
    const correct = (fields) =>
      dispatch.send("POST", `${ended}/corrections`, { reason: "Mistyped", ...fields });
    const { [field]: old } = await dispatch.get(ended);
    const { body } = await expectOutcome(
      correct({ [field]: value }),
      isCorrectable ? "200" : "400 invalid",
    );
    if (!isCorrectable) return;
    assert.equal(body[field], value);
    await expectRefused(row, correct);
    expectFields((await dispatch.get(`${ended}/log`)).at(-1), {
      kind: "corrected",
      reason: "Mistyped",
      changes: { [field]: { old, new: value } },
    });
  });
}

test("a job that was handed over before a column existed reads it as empty", async () => {
  await dispatch.post(`${path}/reassign`, { reason: "Broke down" });
  const { db } = server.app.services;
  const held = db.selectFrom("assignments").select("frozenJob").where("jobId", "=", job.id);
  const frozen = JSON.parse((await held.executeTakeFirst()).frozenJob);
  const newer = fieldsWhere((row) => !row.isRequired && row.driverSees !== "never");
  for (const column of [...newer, "offeredAt"]) delete frozen[column];
  const older = { frozenJob: JSON.stringify(frozen) };
  await db.updateTable("assignments").set(older).where("jobId", "=", job.id).execute();

  const [listed] = await driver.get("/jobs?scope=history");
  expectFields(listed, { id: job.id, handedOver: true, offeredAt: null });
  for (const field of newer) assert.equal(listed[field], null);
});
