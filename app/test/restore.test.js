// The server is restored from a backup while trucks are on the road.
import assert from "node:assert/strict";
import { test } from "node:test";
import { cancelRequestBody } from "@tow/rules";
import {
  selectActiveJob,
  selectJob,
  selectLostJobs,
  selectThread,
  selectWaybills,
} from "../src/store/selectors/index.js";
import { NO_SIGNAL, slow } from "./support/link.js";
import { codesOn, noticesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal, shownStatus, switchNetwork, unsent } from "./support/world.js";

const world = await sharedWorld();
const { server, edit } = world;

const YARD_B = { dropAddress: "Yard B", dropLat: 19.45, dropLng: -99.11 };
const ROADSIDE = {
  service: "roadside",
  dropAddress: undefined,
  dropLat: undefined,
  dropLng: undefined,
};

const recordOf = async (job) => ({
  steps: (await world.stepsOf(job)).map(({ toStatus, at, lat, timeUncertain }) => [
    toStatus,
    at,
    lat,
    timeUncertain,
  ]),
  comments: (await server.comments(job)).map(({ id, body, sentAt }) => [id, body, sentAt]),
  receivedBy: (await server.job(job)).receivedBy,
});

const restore = async (backup) => {
  await server.restore(backup);
  await world.pass(20_000);
};

test("steps and comments since the backup are sent again with their times, and a change shows", async () => {
  const { phone, job } = await world.onJob({ status: "en_route" });
  const backup = server.backUp();
  await world.locate(phone, 2000);
  await phone.app.sendComment(job.id, cancelRequestBody("Unsafe scene"));
  await world.advanceTo(phone, job, "loaded");
  const record = await recordOf(job);
  await server.restore(backup);
  await edit(job, { dropAddress: "Yard B" });
  await world.pass(20_000);
  assert.deepEqual(await recordOf(job), record);
  assert.match(noticesOn(phone).join("\n"), /^[^\n]*drop-off.*Yard B$/);
  assert.equal((await server.job(job)).undeliveredSince, null);
  assert.deepEqual(
    selectThread(phone.state(), job.id).map(({ state }) => state),
    ["sent"],
  );
  await world.advanceTo(phone, job, "in_transit");
  assert.equal((await server.job(job)).status, "in_transit");
});

test("a finished job is completed again, and never comes back on screen", async () => {
  const { phone, job } = await world.onJob({ status: "en_route" });
  const backup = server.backUp();
  await world.advanceTo(phone, job, "in_transit");
  await phone.app.advance(job.id, "delivered", { receivedBy: "Rosa" });
  await world.advanceTo(phone, job, "completed");
  const laterBackup = server.backUp();
  await phone.app.sendComment(job.id, "Keys are with the guard");
  await world.moment();
  const [record, shown] = [await recordOf(job), new Set()];
  phone.app.store.subscribe(() => shown.add(shownStatus(phone, job)));
  for (const each of [laterBackup, backup]) {
    await restore(each);
    assert.deepEqual(
      [await recordOf(job), [...shown], codesOn(phone)],
      [record, ["completed"], []],
    );
  }
});

test("a phone whose clock is set a day ahead keeps a finished job, to complete it again", async () => {
  const { phone, job } = await world.onJob({ status: "delivered" });
  const backup = server.backUp();
  await world.advanceTo(phone, job, "completed");
  phone.link.weather = slow(1000);
  phone.app.loadTrucks();
  await world.moment();
  phone.setClockError(24 * 60 * MINUTE);
  await world.pass(MINUTE);
  await restore(backup);
  assert.equal((await server.job(job)).status, "completed");
});

test("a roadside job that was completed before its drop-off was heard of ends so again", async () => {
  const { phone, job } = await world.onJob({ fields: ROADSIDE });
  loseSignal(phone);
  await edit(job, YARD_B);
  const backup = server.backUp();
  await world.advanceTo(phone, job, "completed");
  await world.regainSignal(phone);
  await restore(backup);
  const { status, service } = await server.job(job);
  assert.deepEqual([status, service], ["completed", "roadside"]);
  assert.ok((await world.flagsOf(job)).includes("missed_change"));
});

test("a tow that is a roadside job again has its steps back once it has its drop-off", async () => {
  const { phone, job } = await world.onJob({ status: "on_scene", fields: ROADSIDE });
  const backup = server.backUp();
  await edit(job, YARD_B);
  await world.moment();
  await world.advanceTo(phone, job, "completed");
  const record = await recordOf(job);
  const refusals = () => codesOn(phone).filter((code) => code === "stepRefused").length;
  await restore(backup);
  assert.equal(refusals(), 3);
  assert.equal(shownStatus(phone, job), "on_scene");
  await edit(job, YARD_B);
  await world.moment();
  assert.equal(refusals(), 0);
  assert.deepEqual([shownStatus(phone, job), await recordOf(job)], ["completed", record]);
});

test("killed at any await of it, a step that waited follows those that were lost", () =>
  world.atEveryAwait(async (interrupt) => {
    const { phone, job } = await world.onJob();
    const backup = server.backUp();
    await world.advanceTo(phone, job, "en_route");
    loseSignal(phone);
    await world.advanceTo(phone, job, "on_scene");
    await server.restore(backup);
    phone.link.mend();
    await interrupt(phone, () => switchNetwork(phone));
    await phone.launch();
    await world.moment();
    assert.deepEqual([await world.statusesOf(job), codesOn(phone)], [["en_route", "on_scene"], []]);
  }));

test("a step that dispatch had recorded goes back too, with its time marked", async () => {
  const { phone, job } = await world.onJob();
  const backup = server.backUp();
  await server.dispatch(`POST /dispatch/jobs/${job.id}/steps`, {
    toStatus: "en_route",
    reason: "Phoned",
  });
  await world.moment();
  await world.advanceTo(phone, job, "on_scene");
  await restore(backup);
  assert.deepEqual(
    (await world.stepsOf(job)).map(({ timeUncertain }) => timeUncertain),
    [true, false],
  );
});

test("a tap that waits goes in place of the step that dispatch had recorded", async () => {
  const { phone, job } = await world.onJob();
  const backup = server.backUp();
  phone.link.when(/status/, NO_SIGNAL);
  await world.advanceTo(phone, job, "en_route");
  await server.dispatch(`POST /dispatch/jobs/${job.id}/steps`, {
    toStatus: "en_route",
    reason: "Phoned",
  });
  await world.moment();
  await restore(backup);
  await world.regainSignal(phone);
  const [{ toStatus, timeUncertain }] = await world.stepsOf(job);
  assert.deepEqual([toStatus, timeUncertain, codesOn(phone)], ["en_route", false, []]);
});

test("a job that the server has lost stays to be read, and the truck's points still arrive", async () => {
  const { driver, phone } = await world.onDuty();
  const backup = server.backUp();
  const job = await server.offer(driver, { contactName: "Marta Ruiz" });
  await phone.finish(phone.app.accept(job.id));
  await world.issueWaybill(job);
  await world.advanceTo(phone, job, "on_scene");
  loseSignal(phone);
  await world.locate(phone);
  await world.advanceTo(phone, job, "loaded");
  await restore(backup);
  phone.lock();
  await world.regainSignal(phone);
  assert.deepEqual([codesOn(phone), phone.alerts.sounded.length], [["jobLost"], 1]);
  assert.deepEqual([unsent(phone).total, (await server.track(driver)).length], [0, 1]);

  await phone.launch();
  await world.moment();
  const [{ status, contactName, dropAddress }] = selectLostJobs(phone.state());
  assert.deepEqual([status, contactName, dropAddress], ["loaded", "Marta Ruiz", job.dropAddress]);
  assert.ok(await phone.finish(phone.app.openWaybill(selectWaybills(phone.state(), job.id)[0])));
  assert.equal(selectActiveJob(phone.state()), undefined);
  assert.equal(await world.advance(phone, job, "in_transit"), false);

  await phone.app.dismissLostJob(job.id);
  await world.moment();
  assert.deepEqual(
    [selectLostJobs(phone.state()), codesOn(phone), phone.files.saved.size],
    [[], [], 0],
  );
});

test("a job whose accept was lost carries on where it was, once the driver accepts it again", async () => {
  const { driver, phone } = await world.onDuty();
  const job = await server.offer(driver);
  const backup = server.backUp();
  await phone.finish(phone.app.accept(job.id));
  await phone.app.sendComment(job.id, "On my way");
  await world.advanceTo(phone, job, "on_scene");
  await restore(backup);
  assert.deepEqual(codesOn(phone), ["jobLost"]);
  await phone.finish(phone.app.accept(job.id));
  await world.moment();
  assert.deepEqual([await world.statusesOf(job), codesOn(phone)], [["en_route", "on_scene"], []]);
  assert.deepEqual([selectLostJobs(phone.state()), (await server.comments(job)).length], [[], 1]);
});

test("so do its comments, though its thread was refused before it was known to be lost", async () => {
  const { driver, phone } = await world.onDuty();
  const job = await server.offer(driver);
  const backup = server.backUp();
  await phone.finish(phone.app.accept(job.id));
  await phone.app.sendComment(job.id, cancelRequestBody("Unsafe scene"));
  await world.moment();
  const { comments } = await recordOf(job);
  phone.link.when(/GET \/(me|jobs(\/[^/]*)?)$/, slow(1000));
  await server.restore(backup);
  await phone.finish(phone.app.loadThread(job.id));
  await world.pass(20_000);
  await phone.finish(phone.app.accept(job.id));
  await world.pass(20_000);
  assert.deepEqual([(await recordOf(job)).comments, codesOn(phone)], [comments, []]);
});

test("a job whose cancellation was lost is back, and a second cancellation is told", async () => {
  const { phone, job } = await world.onJob();
  const backup = server.backUp();
  await world.advanceTo(phone, job, "en_route");
  await server.cancel(job);
  await world.moment();
  await restore(backup);
  assert.deepEqual([codesOn(phone), shownStatus(phone, job)], [["jobBack"], "en_route"]);
  await server.cancel(job, "Still gone");
  await world.moment();
  assert.match(noticesOn(phone).join("\n"), /^[^\n]*Still gone$/);
});

test("a waybill issued after a restore is the newest, whatever version the phone had", async () => {
  const { phone, job } = await world.onJob();
  const backup = server.backUp();
  for (let version = 1; version <= 2; version += 1) await world.issueWaybill(job);
  await world.moment();
  await restore(backup);
  const { id } = await world.issueWaybill(job);
  await world.moment();
  const [newest] = selectWaybills(phone.state(), job.id);
  assert.deepEqual([newest.id, Boolean(newest.localPath), codesOn(phone)], [id, true, ["waybill"]]);
});

test("the driver's latest choice of duty, and what they have read, are sent again", async () => {
  const { driver, phone, job } = await world.onJob();
  await world.write(job, "Use the north gate");
  await world.moment();
  for (const onDuty of [false, true]) {
    const backup = server.backUp();
    await phone.app.setDuty(onDuty);
    await phone.app.markRead(job.id);
    await world.moment();
    await restore(backup);
    assert.deepEqual(
      [(await server.driver(driver)).onDuty, phone.location.isRunning],
      [onDuty, onDuty],
    );
    assert.deepEqual([Boolean((await server.comments(job))[0].readAt), codesOn(phone)], [true, []]);
  }
});

test("a driver whose truck the server has lost is told that they are off duty", async () => {
  const { phone } = await world.signedIn();
  const truck = await server.addTruck();
  const backup = server.backUp();
  await phone.finish(phone.app.attach(truck.id));
  await phone.app.setDuty(true);
  await world.moment();
  await restore(backup);
  assert.deepEqual([codesOn(phone), phone.location.isRunning], [["shiftLost"], false]);
});

test("a session that the server has lost sends its steps again at the next sign-in", async () => {
  const { driver, phone: first, job } = await world.onJob();
  first.kill();
  const backup = server.backUp();
  const { phone } = await world.signedIn({ driver });
  await world.advanceTo(phone, job, "en_route");
  await restore(backup);
  assert.equal(phone.state().session.reason, "expired");
  await world.signIn(phone, driver);
  await world.moment();
  assert.deepEqual(await world.statusesOf(job), ["en_route"]);
});

test("a plain restart has nothing sent again, and nothing told", async () => {
  const { phone, job } = await world.onJob({ status: "loaded" });
  await phone.app.sendComment(job.id, "Hi");
  await world.moment();
  phone.link.requests.length = 0;
  await server.restart(0);
  await world.pass(MINUTE);
  assert.deepEqual([phone.link.sent(/^(POST \/jobs|PUT)/), codesOn(phone)], [[], []]);
});

test("an answer from before a restore that arrives after it does not count", async () => {
  const { phone, job } = await world.onJob();
  const backup = server.backUp();
  await edit(job, { notes: "Forgotten" });
  await world.moment();
  phone.link.when(/status/, slow(20, 1900), 1);
  await world.advance(phone, job, "en_route");
  await world.pass(30);
  await server.restore(backup);
  await world.pass(MINUTE);
  assert.equal(selectJob(phone.state(), job.id).notes, job.notes);
  assert.deepEqual(
    [shownStatus(phone, job), await world.statusesOf(job)],
    ["en_route", ["en_route"]],
  );
});

test("a job that was accepted and cancelled since the backup can be offered and cancelled anew", async () => {
  const { driver, phone } = await world.onDuty();
  const job = await server.offer([]);
  const backup = server.backUp();
  for (const reason of ["Gone", "Still gone"]) {
    await server.dispatch(`POST /dispatch/jobs/${job.id}/offer`, { offerTo: [driver.id] });
    await world.moment();
    assert.equal(shownStatus(phone, job), "offered");
    await phone.finish(phone.app.accept(job.id));
    await server.cancel(job, reason);
    await world.moment();
    assert.deepEqual(noticesOn(phone), [`Dispatch cancelled job ${job.reference}: ${reason}`]);
    await restore(backup);
  }
});

test("a driver who has signed out with no signal still completes a job again", async () => {
  const { phone, job } = await world.onJob({ status: "delivered" });
  const backup = server.backUp();
  await world.advanceTo(phone, job, "completed");
  loseSignal(phone);
  await phone.finish(phone.app.signOut({}));
  await restore(backup);
  await world.regainSignal(phone);
  assert.deepEqual([(await server.job(job)).status, phone.tokenStore.text], ["completed", null]);
});

const ENDINGS = {
  cancelled: (job) => server.cancel(job, "Truck broke down"),
  "handed back": server.reassign,
};
for (const [name, end] of Object.entries(ENDINGS)) {
  test(`steps from before and after a job was ${name} count once a restore has undone that`, async () => {
    const { driver, phone, job } = await world.onJob();
    const backup = server.backUp();
    await world.advanceTo(phone, job, "en_route");
    loseSignal(phone);
    await world.advanceTo(phone, job, "on_scene");
    await end(job, driver);
    await world.regainSignal(phone);
    await restore(backup);
    assert.deepEqual(
      [await world.statusesOf(job), codesOn(phone)],
      [["en_route", "on_scene"], ["jobBack"]],
    );
  });

  test(`a job that is ${name} before the phone hears of the restore is told, and so are its steps`, async () => {
    const { driver, phone, job } = await world.onJob();
    const backup = server.backUp();
    await world.advanceTo(phone, job, "loaded");
    await server.cancel(job);
    await world.moment();
    loseSignal(phone);
    await server.restore(backup);
    await end(job, driver);
    await world.regainSignal(phone);
    assert.equal((await server.comments(job))[0].system.toStatus, "loaded");
    assert.match(noticesOn(phone).join("\n"), /^[^\n]*Truck broke down$/);
  });
}

for (const [name, told] of Object.entries({ offered: [], accepted: ["jobLost"] })) {
  test(`dispatch hears again of work that came after a hand-over, with the job ${name} anew`, async () => {
    const { driver, phone, job } = await world.onJob();
    loseSignal(phone);
    await server.reassign(job, driver);
    const backup = server.backUp();
    await world.advanceTo(phone, job, "loaded");
    await phone.app.sendComment(job.id, "I have the car");
    await world.regainSignal(phone);
    await world.until(() => unsent(phone).total === 0);
    if (name === "accepted") await phone.finish(phone.app.accept(job.id));
    await restore(backup);
    const reports = (await server.comments(job)).map(
      ({ system, body }) => system?.toStatus ?? body,
    );
    assert.deepEqual(reports.sort(), ["I have the car", "loaded"]);
    assert.deepEqual(codesOn(phone), [...told, "handedOver"]);
  });
}
