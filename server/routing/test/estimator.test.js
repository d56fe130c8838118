import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "../../http/times.js";
import { startTestServer } from "../../../testing/server.js";
import { createEstimator } from "../estimator.js";
import { addLeg } from "../legs.js";
import { corner, FAR_EXIT, importWays, NEAR_EXIT } from "../../../testing/smallMap.js";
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

  /** A new company and its one driver, who works jobs from the yard. */
  const newShift = async () => {
    const company = await server.newCompany();
    const driver = await company.driverOnDuty();
    const accuracy = () => company.get("/dispatch/estimates/accuracy");

    const work = async (script) => {
      const { id } = await company.offer(driver, stopsAt(PICKUP, GARAGE));
      await driver.post(`/jobs/${id}/accept`);
      const job = await script({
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
      for (let tries = 0; tries < 500 && (await accuracy()).legs < legs; tries++) await sleep(10);
      assert.equal((await accuracy()).legs, legs);
    };
    const repeat = async (times, job) => {
      const { legs } = await accuracy();
      for (let done = 1; done <= times; done++) await job().then(() => stored(legs + done));
    };
    const factorTo = async (to, from = YARD) =>
      (1000 * (await askEta(driver, from, to)).body.etaSeconds) / (await engineMs(from, to));
    return { company, accuracy, work, drive, stored, repeat, factorTo };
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

  it("keeps a company's last thousand legs", async () => {
    const shift = await newShift();
    await shift.repeat(1, () => shift.drive(2));
    const { db, inCompanyTx } = server.app.services;
    const legs = db.selectFrom("legs").where("companyId", "=", shift.company.id);
    const leg = await legs.selectAll().executeTakeFirst();
    await inCompanyTx(shift.company.id, async (ctx) => {
      const copy = { ...leg, outline: JSON.parse(leg.outline) };
      for (let count = 0; count < 1004; count++) await addLeg(ctx, copy);
    });
    const kept = await legs.select("seq").orderBy("seq").execute();
    assert.deepEqual([kept.length, kept[0].seq], [1000, 6]);
    assertNear(await shift.factorTo(PICKUP), 2, 0.02);
  });
});
