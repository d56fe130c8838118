import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { MINUTE_MS } from "../../http/times.js";
import { startTestServer } from "../../../testing/server.js";
import { eventually } from "../../../testing/socket.js";
import { createEstimator } from "../estimator.js";
import { corner, FAR_EXIT, importWays, NEAR_EXIT, townWays } from "../../../testing/smallMap.js";
import {
  askEta,
  assertNear,
  NEEDS_ENGINE,
  stopsAt,
  uploadTrack,
} from "../../../testing/routing.js";

const [YARD, CAFE, PICKUP, GARAGE] = [corner(1, 1), corner(3, 1), corner(6, 4), corner(2, 8)];

describe("estimates that learn from finished jobs", NEEDS_ENGINE, () => {
  let server;
  before(async () => {
    server = await startTestServer({ prepare: importWays, accessSeconds: 30 * 86_400 });
  });
  after(() => server.close());

  const engineMs = async (...stops) =>
    Math.round(1000 * (await server.app.services.roads.route({ stops })).seconds);

  const observationsOf = ({ id }) =>
    server.app.services.db
      .selectFrom("observations")
      .select("seq")
      .where("companyId", "=", id)
      .execute();

  /** A new company and its one driver, who works jobs from the yard. */
  const newShift = async () => {
    const company = await server.newCompany();
    const driver = await company.driverOnDuty();
    const accuracy = () => company.get("/dispatch/estimates/accuracy");

    const work = async (script) => {
      const { id } = await company.offer(driver, stopsAt(PICKUP, GARAGE));
      await driver.post(`/jobs/${id}/accept`);
      const job = await script({
        id,
        tap: (step, place, fields) => driver.step(id, step, { ...place, ...fields }),
        report: (place) => uploadTrack(driver, id, [[place, server.now()]]),
      });
      await company.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Done" });
    };
    const drive = (factor) =>
      work(async ({ tap }) => {
        await tap("en_route", YARD);
        server.travel(factor * (await engineMs(YARD, PICKUP)));
        return tap("on_scene", PICKUP);
      });
    // Legs are stored after their step is answered.
    const stored = async (legs) => {
      await eventually(async () => (await accuracy()).legs >= legs);
      assert.equal((await accuracy()).legs, legs);
    };
    const repeat = async (times, job) => {
      const { legs } = await accuracy();
      for (let done = 1; done <= times; done++) await job().then(() => stored(legs + done));
    };
    const factorTo = async (to, from = YARD) =>
      (1000 * (await askEta(driver, from, to)).body.etaSeconds) / (await engineMs(from, to));
    return { company, driver, accuracy, work, drive, stored, repeat, factorTo };
  };

  it("corrects the company's city legs, and neither its highway runs nor another's", async () => {
    const [slow, other] = [await newShift(), await newShift()];
    await slow.repeat(8, () => slow.drive(3));
    assertNear(await slow.factorTo(PICKUP), 3, 0.05);
    assertNear(await slow.factorTo(NEAR_EXIT, corner(8, 9)), 1, 0.1);
    assertNear(await slow.factorTo(FAR_EXIT), 1, 0.1);
    assertNear(await other.factorTo(PICKUP), 1, 0.01);
    const none = { legs: 0, medianErrorPercent: null, medianErrorSeconds: null };
    assert.deepEqual(await other.accuracy(), none);
  });

  it("times both legs of a job replayed offline by its taps", async () => {
    const shift = await newShift();
    const [out, back] = [await engineMs(YARD, PICKUP), await engineMs(PICKUP, GARAGE)];
    await shift.work(async ({ tap }) => {
      let time = server.now();
      const later = (ms) => ({ at: new Date((time += ms)).toISOString() });
      server.travel(180 * MINUTE_MS);
      await tap("en_route", YARD, later(MINUTE_MS));
      await tap("on_scene", PICKUP, later(2 * out));
      await tap("loaded", PICKUP, later(20 * MINUTE_MS));
      await tap("in_transit", PICKUP, later(MINUTE_MS));
      return tap("delivered", GARAGE, later(2 * back));
    });
    await shift.stored(2);
    const { medianErrorPercent, medianErrorSeconds } = await shift.accuracy();
    assert.equal(medianErrorPercent, 50);
    assertNear(medianErrorSeconds, (out + back) / 2000, 0.01);
  });

  it("scores a leg by what was known when it began", async () => {
    const shift = await newShift();
    const estimator = createEstimator(server.app.services);
    const startedAt = server.now();
    const endedAt = startedAt + 2 * (await engineMs(YARD, PICKUP));
    server.travel(endedAt - startedAt);
    const trip = { companyId: shift.company.id, from: YARD, to: PICKUP, startedAt, endedAt };
    for (let truck = 0; truck < 15; truck++) await estimator.learnFrom(trip);
    assert.equal((await shift.accuracy()).medianErrorPercent, 50);

    // That estimator shares only the database with the server's, as another process would.
    assertNear(await shift.factorTo(PICKUP), 2, 0.05);
    await shift.repeat(16, () => shift.drive(2));
    assert.ok((await shift.accuracy()).medianErrorPercent <= 5);
  });

  it("learns nothing from steps tapped at once, far from the stop or from nowhere", async () => {
    const shift = await newShift();
    const tapTwice = (first, minutes, second) =>
      shift.work(async ({ tap }) => {
        await tap("en_route", first);
        server.travel(minutes * MINUTE_MS);
        return tap("on_scene", second);
      });
    await tapTwice(PICKUP, 0, PICKUP);
    await tapTwice(YARD, 0, PICKUP);
    await tapTwice(PICKUP, 10, PICKUP);
    await tapTwice(YARD, 40, GARAGE);
    await tapTwice(null, 10, PICKUP);
    await tapTwice({ lat: 0, lng: 0 }, 10, PICKUP);
    await shift.drive(2);
    await server.stop();
    await server.resume();
    assert.equal((await shift.accuracy()).legs, 1);
  });

  it("leaves out the lunch and the late tap of a driver who does both every time", async () => {
    const shift = await newShift();
    const half = Math.round(0.75 * (await engineMs(YARD, PICKUP)));
    const dawdle = async ({ tap, report }) => {
      await tap("en_route", YARD);
      const day = [half, 35 * MINUTE_MS, half];
      for (const [index, place] of [CAFE, CAFE, PICKUP].entries()) {
        server.travel(day[index]);
        await report(place);
      }
      server.travel(4 * MINUTE_MS);
      return tap("on_scene", PICKUP);
    };
    await shift.repeat(6, () => shift.work(dawdle));
    assertNear(await shift.factorTo(PICKUP), 1.5, 0.05);
    assert.ok((await shift.accuracy()).medianErrorPercent > 70, "customers did wait that long");
  });

  it("learns nothing from a step that dispatch recorded, or whose time is uncertain", async () => {
    const shift = await newShift();
    const record = (id, toStatus) =>
      shift.company.post(`/dispatch/jobs/${id}/steps`, { toStatus, reason: "Phoned in" });
    const tap = (step, place, fields) => (job) => job.tap(step, place, fields);
    const unsure = { timeUncertain: true };
    const legs = [
      [({ id }) => record(id, "en_route"), tap("en_route", YARD), tap("on_scene", PICKUP)],
      [tap("en_route", YARD), ({ id }) => record(id, "on_scene"), tap("on_scene", PICKUP)],
      [tap("en_route", YARD, unsure), tap("on_scene", PICKUP)],
      [tap("en_route", YARD), tap("on_scene", PICKUP, unsure)],
    ];
    for (const steps of legs) {
      await shift.work(async (job) => {
        for (const step of steps) await step(job).then(() => server.travel(10 * MINUTE_MS));
        return job;
      });
    }
    await shift.drive(2);
    await server.stop();
    await server.resume();
    assert.equal((await shift.accuracy()).legs, 1);
  });

  it("times a job that was handed over from the second driver's own start", async () => {
    const { company, driver, accuracy, stored } = await newShift();
    const relief = await company.driverOnDuty();
    const { id } = await company.offer(driver, stopsAt(PICKUP, GARAGE));
    await driver.post(`/jobs/${id}/accept`);
    await driver.step(id, "en_route", YARD);
    server.travel(30 * MINUTE_MS);
    await company.post(`/dispatch/jobs/${id}/reassign`, {
      reason: "Puncture",
      offerTo: [relief.id],
    });
    await relief.post(`/jobs/${id}/accept`);
    await relief.step(id, "en_route", GARAGE);
    server.travel(2 * (await engineMs(GARAGE, PICKUP)));
    await relief.step(id, "on_scene", PICKUP);
    await stored(1);
    assert.equal((await accuracy()).medianErrorPercent, 50);
  });

  it("keeps simulated jobs out", async () => {
    const shift = await newShift();
    server.app.services.estimator.ignoreJobs((job) => job.companyId === shift.company.id);
    await shift.drive(2);
    await server.stop();
    await server.resume();
    assert.equal((await shift.accuracy()).legs, 0);
  });

  /** Works a leg along one street, at the engine's pace once four minutes have gone on setting off. */
  const slowStart = async (shift, { arePointsLate }) => {
    const blockMs = (await engineMs(corner(1, 4), PICKUP)) / 5;
    await shift.work(async ({ id, tap }) => {
      await tap("en_route", corner(1, 4));
      const leftAt = server.now() + 4 * MINUTE_MS;
      const track = Array.from({ length: 20 }, (_, step) => [
        { ...corner(1 + step / 4, 4), speed: 8, heading: 90 },
        Math.round(leftAt + (step * blockMs) / 4),
      ]);
      server.travel(4 * MINUTE_MS + Math.round(5 * blockMs));
      if (!arePointsLate) await uploadTrack(shift.driver, id, track);
      const { legs } = await shift.accuracy();
      const job = await tap("on_scene", PICKUP);
      await shift.stored(legs + 1);
      if (arePointsLate) {
        // As on a real shift, the points are learned before the next leg is driven.
        const { length } = await observationsOf(shift.company);
        await uploadTrack(shift.driver, id, track);
        await eventually(async () => (await observationsOf(shift.company)).length > length);
      }
      return job;
    });
  };

  for (const arePointsLate of [false, true]) {
    const when = arePointsLate ? "after" : "before";
    it(`does not charge a moving truck for setting off, from points sent ${when} the step`, async () => {
      const shift = await newShift();
      for (let leg = 0; leg < 12; leg++) await slowStart(shift, { arePointsLate });
      const secondsFrom = async (from, fields) =>
        (await askEta(shift.driver, from, PICKUP, fields)).body.etaSeconds;
      const [whole, rest] = [
        await engineMs(corner(1, 4), PICKUP),
        await engineMs(corner(3, 4), PICKUP),
      ];
      const moving = { underWay: true, speed: 8, heading: 90 };
      assert.ok((await secondsFrom(corner(3, 4), moving)) < (1.15 * rest) / 1000);
      assertNear(await secondsFrom(corner(1, 4)), whole / 1000 + 240, 0.1);
    });
  }

  it("gives the same estimate and range from a saved lesson, on a map imported again", async () => {
    const shift = await newShift();
    const { estimator } = server.app.services;
    const [companyId, ms] = [shift.company.id, await engineMs(YARD, CAFE)];
    for (let leg = 0; leg < 610; leg++) {
      const endedAt = server.now() - (610 - leg) * 60 * MINUTE_MS;
      const startedAt = endedAt - Math.round(ms * (1.6 + (leg % 5) / 5));
      await estimator.learnFrom({ companyId, from: YARD, to: CAFE, startedAt, endedAt });
    }
    const kept = await observationsOf(shift.company);
    assert.ok(kept.length <= 600 && (await shift.accuracy()).legs === 100);

    const ask = async () => (await askEta(shift.driver, YARD, CAFE)).body;
    const before = await ask();
    assertNear(before.etaSeconds, ms / 500, 0.1);
    assert.ok(before.lowSeconds < before.etaSeconds && before.etaSeconds < before.highSeconds);
    await server.stop();
    // Every way and junction gets another id.
    await importWays(server.dataDir, townWays().reverse());
    await server.resume();
    const after = await ask();
    for (const field of Object.keys(before)) assertNear(after[field], before[field], 0.01);
  });
});
