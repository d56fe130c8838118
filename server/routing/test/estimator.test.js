import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { DAY_MS, MINUTE_MS, toIso } from "../../http/times.js";
import { settleReports } from "../../reports/settle.js";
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
      .select("body")
      .where("companyId", "=", id)
      .orderBy("seq")
      .execute();

  const msLearned = async (company) =>
    (await observationsOf(company))
      .map(({ body }) => 1000 * JSON.parse(body).examples[0].drivenSeconds)
      .sort((a, b) => a - b);

  /** A new company and its one driver, who works jobs from the yard. */
  const newShift = async () => {
    const company = await server.newCompany();
    const driver = await company.driverOnDuty();
    const drives = async () =>
      (await observationsOf(company)).filter(({ body }) => JSON.parse(body).examples.length > 0)
        .length;

    const work = async (script, pickup = PICKUP) => {
      const { id } = await company.offer(driver, stopsAt(pickup, GARAGE));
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
    const stored = (legs) =>
      eventually(async () => (await observationsOf(company)).length === legs);
    const repeat = async (times, job) => {
      const { length: legs } = await observationsOf(company);
      for (let done = 1; done <= times; done++) await job().then(() => stored(legs + done));
    };
    const factorTo = async (to, from = YARD) =>
      (1000 * (await askEta(driver, from, to)).body.etaSeconds) / (await engineMs(from, to));
    return { company, driver, drives, work, drive, stored, repeat, factorTo };
  };

  it("corrects the company's city legs, and neither its highway runs nor another's", async () => {
    const [slow, other] = [await newShift(), await newShift()];
    await slow.repeat(8, () => slow.drive(3));
    assertNear(await slow.factorTo(PICKUP), 3, 0.05);
    assertNear(await slow.factorTo(NEAR_EXIT, corner(8, 9)), 1, 0.1);
    assertNear(await slow.factorTo(FAR_EXIT), 1, 0.1);
    assertNear(await other.factorTo(PICKUP), 1, 0.01);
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
    const [shorter, longer] = await msLearned(shift.company);
    assertNear(shorter, 2 * Math.min(out, back), 0.001);
    assertNear(longer, 2 * Math.max(out, back), 0.001);
  });

  const learnFrom = async ({ company }, legs, estimator = server.app.services.estimator) => {
    const ms = await engineMs(YARD, CAFE);
    for (let leg = 0; leg < legs; leg++) {
      const endedAt = server.now() - (legs - leg) * 60 * MINUTE_MS;
      const startedAt = endedAt - Math.round(ms * (1.6 + (leg % 5) / 5));
      await estimator.learnFrom({
        companyId: company.id,
        from: YARD,
        to: CAFE,
        startedAt,
        endedAt,
      });
    }
  };

  it("knows what another process has learned", async () => {
    const shift = await newShift();
    assertNear(await shift.factorTo(CAFE), 1, 0.01);
    await learnFrom(shift, 15, createEstimator(server.app.services));
    assertNear(await shift.factorTo(CAFE), 2, 0.1);
  });

  it("learns the straight line from legs with no route, for the phone and the ranking", async () => {
    const shift = await newShift();
    const offMap = corner(1, 20);
    const drive = async ({ tap }) => {
      assert.equal((await askEta(shift.driver, YARD, offMap)).body.code, "no_route");
      await tap("en_route", YARD);
      server.travel(20 * MINUTE_MS);
      return tap("on_scene", offMap);
    };
    await shift.repeat(5, () => shift.work(drive, offMap));
    await uploadTrack(shift.driver, null, [[YARD, server.now()]]);
    const [ranked] = await shift.company.get(
      `/dispatch/nearest?lat=${offMap.lat}&lng=${offMap.lng}`,
    );
    for (const { etaSeconds, approximate } of [
      (await askEta(shift.driver, YARD, offMap)).body,
      ranked,
    ]) {
      assertNear(etaSeconds, 1200, 0.05);
      assert.equal(approximate, true);
    }
    assertNear(await shift.factorTo(PICKUP), 1, 0.01);
  });

  it("ends a leg when the truck stopped, though the tap came from far along the tow", async () => {
    const shift = await newShift();
    await shift.repeat(1, () =>
      shift.work(async ({ tap, report }) => {
        await report(YARD);
        await tap("en_route");
        for (const place of [PICKUP, PICKUP, GARAGE]) {
          server.travel(10 * MINUTE_MS);
          await report(place);
        }
        return tap("on_scene", GARAGE);
      }),
    );
    assertNear((await msLearned(shift.company))[0], 10 * MINUTE_MS, 0.01);
  });

  it("learns nothing from steps tapped at once, far from the stop, from nowhere or after a detour", async () => {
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
    await shift.work(async ({ id, tap }) => {
      await tap("en_route", YARD);
      server.travel(10 * MINUTE_MS);
      const moved = { pickupLat: CAFE.lat, pickupLng: CAFE.lng, pickupAddress: "The café" };
      const { revision } = await shift.company.patch(`/dispatch/jobs/${id}`, moved);
      server.travel(10 * MINUTE_MS);
      return tap("on_scene", CAFE, { revision });
    });
    await shift.drive(2);
    await server.stop();
    await server.resume();
    assert.equal(await shift.drives(), 1);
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
    assert.equal(await shift.drives(), 1);
  });

  it("times a job that was handed over from the second driver's own start", async () => {
    const { company, driver, stored } = await newShift();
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
    assertNear((await msLearned(company))[0], 2 * (await engineMs(GARAGE, PICKUP)), 0.01);
  });

  it("learns a burst of legs in the order of their steps, however long each takes to route", async (t) => {
    const shift = await newShift();
    const { roads } = server.app.services;
    const { routeInBackground } = roads;
    let release;
    const held = new Promise((resolve) => (release = resolve));
    t.mock.method(roads, "routeInBackground", (trip) => held.then(() => routeInBackground(trip)), {
      times: 1,
    });
    for (const factor of [1, 2, 3]) await shift.drive(factor);
    release();
    await shift.stored(3);
    const ends = (await observationsOf(shift.company)).map(({ body }) => JSON.parse(body).endedAt);
    assert.deepEqual(ends, ends.toSorted());
  });

  it("keeps simulated jobs out", async () => {
    const shift = await newShift();
    server.app.services.estimator.ignoreJobs((job) => job.companyId === shift.company.id);
    await shift.drive(2);
    await server.stop();
    await server.resume();
    assert.equal(await shift.drives(), 0);
  });

  it("does not charge a moving truck for setting off, and learns the same from late points", async () => {
    const [prompt, late] = [await newShift(), await newShift()];
    const [start, blockMs] = [corner(1, 4), (await engineMs(corner(1, 4), PICKUP)) / 5];
    const backlog = [];
    for (let leg = 0; leg < 12; leg++) {
      // Both drive one street together, at the engine's pace once four minutes have gone on setting off.
      const startedAt = server.now() + MINUTE_MS;
      const timeAt = (blocks) => Math.round(startedAt + 4 * MINUTE_MS + blocks * blockMs);
      const track = Array.from({ length: 20 }, (_, step) => [
        { ...corner(1 + step / 4, 4), speed: 8, heading: 90 },
        timeAt(step / 4),
      ]);
      const drive = async ({ tap }) => {
        await tap("en_route", start, { at: toIso(startedAt) });
        return tap("on_scene", PICKUP, { at: toIso(timeAt(5)) });
      };
      await late.work(async (lateJob) => {
        await prompt.work(async (job) => {
          server.travel(20 * MINUTE_MS);
          await uploadTrack(prompt.driver, job.id, track);
          return drive(job);
        });
        backlog.push([lateJob.id, track]);
        return drive(lateJob);
      });
      for (const shift of [prompt, late]) await shift.stored(leg + 1);
    }
    for (const [id, track] of backlog) await uploadTrack(late.driver, id, track);
    while (await settleReports(server.app.services));

    const secondsOf = async ({ driver }) => [
      (await askEta(driver, start, PICKUP)).body.etaSeconds,
      (await askEta(driver, corner(3, 4), PICKUP, { underWay: true, speed: 8, heading: 90 })).body
        .etaSeconds,
    ];
    const [whole, rest] = await secondsOf(prompt);
    assertNear(whole, (5 * blockMs) / 1000 + 240, 0.1);
    assert.ok(rest < (1.15 * (await engineMs(corner(3, 4), PICKUP))) / 1000);
    assert.deepEqual(await secondsOf(late), [whole, rest]);
  });

  it("gives the same after a restart: on a new map, from another version, and once its legs are forgotten", async () => {
    const shift = await newShift();
    const companyId = shift.company.id;
    await learnFrom(shift, 310);
    const ask = async () => (await askEta(shift.driver, YARD, CAFE)).body;
    const { approximate, ...before } = await ask();
    assertNear(await shift.factorTo(CAFE), 2, 0.1);
    assert.ok(before.lowSeconds < before.etaSeconds && before.etaSeconds < before.highSeconds);
    const assertSameAfter = async (change) => {
      await change(server.app.services);
      await server.stop();
      await server.resume();
      const after = await ask();
      for (const field of Object.keys(before)) assertNear(after[field], before[field], 0.01);
    };

    // Every way and junction gets another id.
    await assertSameAfter(() => importWays(server.dataDir, townWays().reverse()));
    await assertSameAfter(({ db }) =>
      db
        .updateTable("lessons")
        .set({ version: 99, notes: "unreadable" })
        .where("companyId", "=", companyId)
        .returning("seq")
        .executeTakeFirstOrThrow(),
    );
    await assertSameAfter(({ estimator }) =>
      estimator.forgetBefore(companyId, server.now() + DAY_MS),
    );
    assert.equal(await shift.drives(), 0);
  });
});
