import assert from "node:assert/strict";
import { after, afterEach } from "node:test";
import { AS_PNG, PNG } from "../../../testing/files.js";
import { selectNotices } from "../../src/store/selectors/index.js";
import { wordsFor } from "../../src/words/index.js";
import { openWorld } from "./world.js";

/** One world for a file's tests. A test fails if the app reported an error during it. */
export const sharedWorld = async (options) => {
  const world = await openWorld(options);
  afterEach(() => assert.deepEqual(world.reset(), []));
  after(() => world.server.close());

  /** The driver's own steps, as dispatch has them. */
  const stepsOf = async (job) => (await world.server.job(job)).events.slice(1);
  const statusesOf = async (job) => (await stepsOf(job)).map((event) => event.toStatus);

  /** Dispatch comments on the job. */
  const write = ({ id }, body) =>
    world.server.dispatch(`POST /dispatch/jobs/${id}/comments`, { body });

  /** Dispatch edits the job. A new address keeps its pin unless it is given another. */
  const edit = async (job, fields) => {
    const { dropLat, dropLng } = await world.server.job(job);
    const pin = fields.dropAddress && { dropLat, dropLng };
    return world.server.dispatch(`PATCH /dispatch/jobs/${job.id}`, { ...pin, ...fields });
  };

  const issueWaybill = ({ id }, file = PNG) =>
    world.server.dispatch(`POST /dispatch/jobs/${id}/waybills`, file, AS_PNG);

  const flagsOf = async (job) => (await world.server.job(job)).attention.map(({ kind }) => kind);

  /** Runs `story(interrupt)` again and again; `interrupt(phone, work)` kills one await later each time. */
  const atEveryAwait = async (story) => {
    let awaits = 0;
    for (let wasKilled = true; wasKilled; awaits += 1) {
      await story(async (phone, work) => {
        phone.killAfter(awaits);
        const result = await phone.finish(work());
        await world.moment();
        wasKilled = !phone.isRunning();
        phone.kill();
        return result;
      });
      assert.deepEqual(world.reset(), []);
    }
    assert.ok(awaits > 2, "the app was never killed");
  };

  return { ...world, stepsOf, statusesOf, flagsOf, write, edit, issueWaybill, atEveryAwait };
};

export const noticesOn = (phone) =>
  selectNotices(phone.state()).map((notice) => wordsFor("en").notice(notice, false));

export const codesOn = (phone) => selectNotices(phone.state()).map(({ code }) => code);

/** The phone knows the server's time to within half a round trip. */
export const assertTime = (actual, expectedMs) => {
  const errorMs = new Date(actual) - expectedMs;
  assert.ok(Math.abs(errorMs) <= 300, `${actual} is off by ${errorMs} ms`);
};
