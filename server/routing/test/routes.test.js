import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { distanceM, STEPS } from "@tow/rules";
import { startTestServer } from "../../../testing/server.js";
import {
  BETWEEN_CARRIAGEWAYS,
  CLOSED_TO_LORRIES,
  corner,
  FAR_EXIT,
  importWays,
  ISLAND,
  ACROSS_LOW_BRIDGE,
} from "../../../testing/smallMap.js";
import {
  askEta,
  assertNear,
  NEEDS_ENGINE,
  stopsAt,
  uploadTrack,
} from "../../../testing/routing.js";

const [YARD, PICKUP, GARAGE] = [corner(1, 1), corner(5, 2), corner(2, 7)];
const BLOCK_M = 331;

const refusalOf = ({ status, body }) => `${status} ${body.code}`;
const passes = (points, place) => points.some((point) => distanceM(point, place) < 10);
const assertRuns = (points, from, to) =>
  assert.ok(passes(points.slice(0, 1), from) && passes(points.slice(-1), to));

describe("with a map", NEEDS_ENGINE, () => {
  let server, driver;
  before(async () => {
    server = await startTestServer({ prepare: importWays });
    driver = await server.dispatch.driverOnDuty();
  });
  after(() => server.close());

  describe("POST /route/eta", () => {
    it("follows the roads, and with no history gives the engine's time", async () => {
      const { body } = await askEta(driver, YARD, PICKUP);
      const engine = await server.app.services.roads.route({ stops: [YARD, PICKUP] });
      assertNear(body.distanceM, 5 * BLOCK_M, 0.02);
      assert.equal(body.etaSeconds, Math.round(engine.seconds));
    });

    it("is zero at the stop", async () => {
      const { body } = await askEta(driver, YARD, YARD);
      assert.deepEqual([body.etaSeconds, body.distanceM], [0, 0]);
    });

    it("obeys one-way streets", async () => {
      const along = await askEta(driver, corner(0, 2), corner(0, 3));
      const against = await askEta(driver, corner(0, 3), corner(0, 2));
      assertNear(against.body.distanceM, 3 * along.body.distanceM, 0.02);
    });

    it("does not put a truck on the wrong carriageway for a few metres of GPS error", async () => {
      const { body } = await askEta(driver, BETWEEN_CARRIAGEWAYS, corner(9, 5));
      assertNear(body.distanceM, 2 * BLOCK_M, 0.02);
    });

    it("sends only the low truck under the low bridge", async () => {
      const blocksFor = async (type) => {
        const holder = await server.dispatch.driverOnDuty({}, { type });
        return Math.round((await askEta(holder, ...ACROSS_LOW_BRIDGE)).body.distanceM / BLOCK_M);
      };
      const blocks = await Promise.all(["wheel_lift", "flatbed", "heavy"].map(blocksFor));
      assert.deepEqual(blocks, [3, 21, 21]);
    });

    it("reaches a car on a street closed to lorries", async () => {
      const { body } = await askEta(driver, corner(0, 5), CLOSED_TO_LORRIES);
      assertNear(body.distanceM, 2 * BLOCK_M, 0.02);
      assert.ok(body.etaSeconds < 180);
    });

    it("finds no route to or from a place off the map or cut off from it", async () => {
      const places = [corner(3, 11), corner(3, 60), ISLAND, { lat: -90, lng: 180 }];
      for (const place of places) {
        assert.equal(refusalOf(await askEta(driver, YARD, place)), "422 no_route");
        assert.equal(refusalOf(await askEta(driver, place, YARD)), "422 no_route");
      }
    });

    it("names a malformed field, and is closed to strangers", async () => {
      for (const lat of [null, "10.1", 91, undefined]) {
        const answer = await askEta(driver, { ...YARD, lat }, PICKUP);
        assert.equal(refusalOf(answer), "400 invalid");
        assert.match(answer.body.message, /fromLat/);
      }
      assert.equal(refusalOf(await askEta(server.anyone, YARD, PICKUP)), "401 unauthorized");
    });

    it("refuses what it cannot queue, and recovers", async () => {
      const { roads } = server.app.services;
      const flood = Array.from({ length: 300 }, () => roads.route({ stops: [YARD, PICKUP] }));
      const settled = Promise.allSettled(flood);
      const firstOut = await Promise.race(flood).catch((error) => error);
      assert.deepEqual([firstOut.status, firstOut.code], [503, "routing_unavailable"]);
      assert.equal((await settled)[0].status, "fulfilled");
      assert.equal((await askEta(driver, YARD, PICKUP)).status, 200);
    });
  });

  describe("GET /jobs/:id/route", () => {
    it("shows what is still ahead at each step, to the driver and the desk", async () => {
      const { driver, job } = await server.dispatch.driverOnJob(stopsAt(PICKUP, GARAGE));
      const look = () => driver.get(`/jobs/${job.id}/route`);
      assertRuns((await look()).points, PICKUP, GARAGE);

      const start = server.now();
      await uploadTrack(driver, job.id, [
        [YARD, start],
        [corner(2, 1), start - 15_000],
      ]);
      const setOff = await look();
      assertRuns(setOff.points, YARD, GARAGE);
      assert.ok(passes(setOff.points, PICKUP));
      assert.deepEqual(setOff.track, [corner(2, 1), YARD]);
      assert.deepEqual(await server.dispatch.get(`/dispatch/jobs/${job.id}/route`), setOff);
      const lean = { points: setOff.points };
      assert.deepEqual(await driver.get(`/jobs/${job.id}/route?track=false`), lean);
      assert.deepEqual(
        await server.dispatch.get(`/dispatch/jobs/${job.id}/route?track=false`),
        lean,
      );

      for (const step of STEPS.slice(1, 5)) await driver.step(job.id, step);
      await uploadTrack(driver, job.id, [[corner(4, 4), start + 15_000]]);
      const towing = await look();
      assertRuns(towing.points, corner(4, 4), GARAGE);
      assert.ok(!passes(towing.points, PICKUP));

      await driver.step(job.id, "delivered");
      assert.deepEqual(await look(), { points: [], track: towing.track });
    });

    it("follows a stop that dispatch moves", async () => {
      const { driver, job } = await server.dispatch.driverOnJob(stopsAt(PICKUP, GARAGE));
      const look = async () => (await driver.get(`/jobs/${job.id}/route`)).points;
      assertRuns(await look(), PICKUP, GARAGE);
      await server.dispatch.patch(`/dispatch/jobs/${job.id}`, stopsAt(PICKUP, YARD));
      assertRuns(await look(), PICKUP, YARD);
      await server.dispatch.patch(`/dispatch/jobs/${job.id}`, stopsAt(GARAGE, YARD));
      assertRuns(await look(), GARAGE, YARD);
    });

    it("gives a straight road as its two ends", async () => {
      const { driver, job } = await server.dispatch.driverOnJob(stopsAt(corner(9, 9), FAR_EXIT));
      assert.deepEqual((await driver.get(`/jobs/${job.id}/route`)).points, [
        corner(9, 9),
        FAR_EXIT,
      ]);
    });

    it("starts from each driver offered the job, only while the offer is open", async () => {
      const offered = await server.dispatch.driverOnDuty();
      await uploadTrack(offered, null, [[YARD, server.now()]]);
      const { id } = await server.dispatch.offer(offered, stopsAt(PICKUP, GARAGE));
      assertRuns((await offered.get(`/jobs/${id}/route`)).points, YARD, GARAGE);
      assertRuns((await server.dispatch.get(`/dispatch/jobs/${id}/route`)).points, PICKUP, GARAGE);

      await offered.post(`/jobs/${id}/decline`);
      const otherCompany = await server.newCompany("Rival Towing");
      const answers = await Promise.all([
        offered.send("GET", `/jobs/${id}/route`),
        driver.send("GET", `/jobs/${id}/route`),
        otherCompany.send("GET", `/dispatch/jobs/${id}/route`),
      ]);
      assert.deepEqual(answers.map(refusalOf), Array(3).fill("404 not_found"));
    });

    it("has no road for a cancelled job, or for one off the map", async () => {
      const away = await server.dispatch.driverOnJob();
      const cancelled = await server.dispatch.driverOnJob(stopsAt(PICKUP, GARAGE));
      await server.dispatch.post(`/dispatch/jobs/${cancelled.job.id}/cancel`, { reason: "Gone" });
      for (const { driver, job } of [away, cancelled]) {
        assert.deepEqual(await driver.get(`/jobs/${job.id}/route`), { points: [], track: [] });
      }
    });
  });
});

it("with no map, refuses estimates while jobs and tracks still work", async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const { driver, job } = await server.dispatch.driverOnJob(stopsAt(PICKUP, GARAGE));
  assert.equal(refusalOf(await askEta(driver, YARD, PICKUP)), "503 routing_unavailable");

  await uploadTrack(driver, job.id, [[YARD, server.now()]]);
  await driver.step(job.id, "en_route", YARD);
  assert.equal((await driver.step(job.id, "on_scene", PICKUP)).status, "on_scene");
  assert.deepEqual(await driver.get(`/jobs/${job.id}/route`), { points: [], track: [YARD] });
});
