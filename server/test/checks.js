import assert from "node:assert/strict";
import { after } from "node:test";
import { STEPS } from "@tow/rules";
import { startTestServer } from "../../testing/server.js";

/** A server that a file's tests share, each with a company of its own. It sweeps only when asked. */
export const sharedServer = async (options) => {
  const server = await startTestServer({ isSweeping: false, ...options });
  after(() => server.close());
  return server;
};

/** Reads like "200" or "409 truck_taken". */
export const outcomeOf = ({ status, body }) => [status, body.code].filter(Boolean).join(" ");

export const expectOutcome = async (call, expected) => {
  const answer = await call;
  assert.equal(outcomeOf(answer), expected, answer.body.message);
  return answer;
};

export const expectInvalid = async (call, field) => {
  const { body } = await expectOutcome(call, "400 invalid");
  assert.ok(body.message.includes(field), `"${body.message}" should name ${field}`);
};

/** How often each outcome came up among calls made together. */
export const tally = async (calls) => {
  const counts = {};
  for (const outcome of (await Promise.all(calls)).map(outcomeOf)) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
};

export const expectFields = (actual, expected) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((field) => [field, actual[field]])),
    expected,
  );

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
export const pluck = (rows, field) => rows.map((row) => row[field]);

/** Takes a driver's job from where it stands to `status`. */
export const advance = async (driver, job, status) => {
  const steps = STEPS.slice(STEPS.indexOf(job.status) + 1, STEPS.indexOf(status) + 1);
  for (const step of steps) job = await driver.step(job.id, step);
  return job;
};

/** What a reader `followed` is how the feed begins, and the feed has each revision of each job once. */
export const expectWholeFeed = async (dispatch, followed) => {
  const events = await dispatch.events();
  assert.deepEqual(events.slice(0, followed.length), followed);
  for (const { id, revision } of await dispatch.get("/dispatch/jobs?limit=1000")) {
    const revisions = events.filter(({ type, jobId }) => type.startsWith("job:") && jobId === id);
    assert.equal(revisions.length, revision);
  }
};
