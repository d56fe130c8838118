import assert from "node:assert/strict";
import { test } from "node:test";
import { listen } from "../../../testing/socket.js";
import { DAY_MS } from "../../http/times.js";
import { advance, expectFields, expectOutcome, pluck, sharedServer } from "../../test/checks.js";

const server = await sharedServer({ accessSeconds: 30 * 86_400 });
const REQUEST = "[CANCEL REQUEST] Flat tyre";
const LOST = "[SYSTEM] Location is off";

const onJob = async (dispatch = server.dispatch) => {
  const { driver, job } = await dispatch.driverOnJob();
  const [own, path] = [`/jobs/${job.id}`, `/dispatch/jobs/${job.id}`];
  const flags = async () => (await dispatch.get(path)).attention;
  return {
    ...{ dispatch, driver, job, own, path, flags },
    kinds: async () => pluck(await flags(), "kind"),
    say: (body, fields) =>
      driver.post(`${own}/comments`, {
        id: body,
        body,
        system: body === LOST ? { code: "tracking_lost" } : null,
        ...fields,
      }),
    reply: (fields) => dispatch.post(`${path}/comments`, { body: "Understood", ...fields }),
    settle: ({ id }) => dispatch.send("DELETE", `${path}/attention/${id}`),
  };
};

test("each cause has its own flag, which stands until it is settled", async () => {
  const { dispatch, driver, own, path, flags, kinds, say, reply, settle } = await onJob();
  const comments = [await say(REQUEST), await say(LOST), await say("Anyone?")];
  const [request, lost, question] = await flags();
  assert.deepEqual(await kinds(), ["cancel_request", "tracking_lost", "comment"]);
  assert.deepEqual(pluck([request, lost, question], "comment"), comments);

  await reply({ settles: [] });
  await reply({ settles: [lost.id] });
  for (let sent = 0; sent < 2; sent++) await expectOutcome(settle(question), "204");
  expectFields(await dispatch.get(path), { attention: [request], unanswered: comments[0] });
  expectFields(await driver.get(own), { cancelRequestId: comments[0].id });

  const [phone, desk] = [await listen(server.url, driver), await listen(server.url, dispatch)];
  await say("Still there?");
  await settle((await flags()).at(-1));
  assert.deepEqual(await phone.rest(), ["comment"]);
  await desk.rest();
  await settle(request);
  expectFields(await phone.next("job:updated"), { cancelRequestId: null });
  expectFields(await desk.next("job:updated"), { attention: [], unanswered: null });
});

test("a reply that names no flags settles those of plain comments, and no others", async () => {
  const { driver, job, kinds, say, reply } = await onJob();
  await advance(driver, job, "en_route");
  await driver.step(job.id, "on_scene", { lat: 19.5, lng: -99.1 });
  for (const body of [REQUEST, LOST, "Anyone?"]) await say(body);
  await reply();
  assert.deepEqual(await kinds(), ["wrong_place", "cancel_request", "tracking_lost"]);
});

test("a flag of one job cannot be settled through another", async () => {
  const [mine, other] = [await onJob(), await onJob()];
  await other.say(REQUEST);
  const [flag] = await other.flags();
  await mine.settle(flag);
  await mine.reply({ settles: [flag.id] });
  assert.deepEqual(await other.flags(), [flag]);
});

test("a cancel request ends with its job, whichever arrives first", async () => {
  const [early, late] = [await onJob(), await onJob()];
  await early.say(REQUEST);
  for (const { driver, job } of [early, late]) await advance(driver, job, "completed");
  await late.say(REQUEST);
  for (const { dispatch, path } of [early, late]) {
    expectFields(await dispatch.get(path), { attention: [], unanswered: null });
  }
});

test("cancelling answers what was said, and leaves the flags that nobody has opened", async () => {
  const { dispatch, path, kinds, say } = await onJob();
  for (const body of [REQUEST, LOST, "Anyone?"]) await say(body);
  expectFields(await dispatch.post(`${path}/cancel`, { reason: "Agreed" }), { unanswered: null });
  assert.deepEqual(await kinds(), ["tracking_lost", "comment"]);
});

test("flagged jobs are listed whatever their age", async () => {
  const dispatch = await server.newCompany();
  const [flagged] = [await onJob(dispatch), await onJob(dispatch)];
  await advance(flagged.driver, flagged.job, "completed");
  await flagged.say("Left the keys at the desk");
  server.travel(3 * DAY_MS);
  const listed = async () => pluck(await dispatch.get("/dispatch/jobs?attention=true"), "id");
  assert.deepEqual(await listed(), [flagged.job.id]);
  await flagged.reply();
  assert.deepEqual(await listed(), []);
});

test("a system comment has a code, and its prefix alone makes none", async () => {
  const { kinds, say } = await onJob();
  const system = { code: "tracking_lost", cause: "servicesOff" };
  expectFields(await say("[SYSTEM] Se apagó", { system }), { system });
  expectFields(await say(LOST), { body: LOST, system: { code: "tracking_lost", cause: null } });
  expectFields(await say("[SYSTEM] Typed by hand", { system: undefined }), { system: null });
  assert.deepEqual(await kinds(), ["tracking_lost", "tracking_lost", "comment"]);
  await assert.rejects(say("Forged", { system: { code: "late_steps" } }), /400.*system.code/);
});

test("a job keeps the latest flags of each kind, so a flood of comments hides no request", async () => {
  const { flags, say } = await onJob();
  for (const body of [REQUEST, ..."abcdefgh"]) await say(body);
  assert.deepEqual(pluck(pluck(await flags(), "comment"), "body"), [REQUEST, ..."defgh"]);
});
