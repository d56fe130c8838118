import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { straightLineSeconds } from "@tow/rules";
import { askEta, NEEDS_ENGINE, stopsAt, uploadTrack } from "../../../testing/routing.js";
import { startTestServer } from "../../../testing/server.js";
import { corner, importWays } from "../../../testing/smallMap.js";
import { MINUTE_MS } from "../../http/times.js";
import { advance } from "../../test/checks.js";

// On the east bank, by the low bridge.
const PICKUP = corner(9, 0);

describe("GET /dispatch/nearest", NEEDS_ENGINE, () => {
  let server;
  before(
    async () => (server = await startTestServer({ prepare: importWays, accessSeconds: 86_400 })),
  );
  after(() => server.close());

  const newFleet = async () => {
    const company = await server.newCompany();
    const park = async (unitNumber, place, { type = "flatbed", agoMs = 0 } = {}) => {
      const driver = await company.driverOnDuty({}, { unitNumber, type });
      if (place) await uploadTrack(driver, null, [[place, server.now() - agoMs]]);
      return driver;
    };
    const rank = (query = "", { lat, lng } = PICKUP) =>
      company.get(`/dispatch/nearest?lat=${lat}&lng=${lng}${query}`);
    const units = async (...ask) => (await rank(...ask)).map(({ truck }) => truck.unitNumber);
    return { company, park, rank, units };
  };

  it("ranks by road for each truck's type, with the time that its driver would get", async () => {
    const { park, rank, units } = await newFleet();
    await park("tall across", corner(6, 0));
    const low = await park("low across", corner(5, 0), { type: "wheel_lift" });
    await park("same bank", corner(9, 5));
    assert.deepEqual(await units(), ["low across", "same bank", "tall across"]);
    assert.deepEqual(await units("&type=flatbed&limit=1"), ["same bank"]);

    const [{ driverId, truck, freeInSeconds, positionAt, lat, lng, ...estimate }] = await rank();
    assert.deepEqual(estimate, (await askEta(low, corner(5, 0), PICKUP)).body);
    assert.deepEqual(
      [driverId, truck.id, freeInSeconds, { lat, lng }],
      [low.id, low.truck.id, 0, corner(5, 0)],
    );
    assert.ok(server.now() - Date.parse(positionAt) < MINUTE_MS);
  });

  it("finds the quickest truck behind a dozen nearer ones that are across the river", async () => {
    const { park, units } = await newFleet();
    for (let truck = 0; truck < 12; truck++)
      await park(`across ${truck}`, corner(4 + (truck % 3), truck >> 2));
    await park("same bank", corner(9, 6));
    assert.deepEqual(await units("&limit=1"), ["same bank"]);
    assert.equal((await units()).length, 5);
  });

  it("leaves out drivers who are busy, off duty, silent, unplaced or another company's", async () => {
    const { company, park, units } = await newFleet();
    const busy = await park("busy", PICKUP);
    await busy.post(`/jobs/${(await company.offer(busy)).id}/accept`);
    await (await park("off duty", PICKUP)).put("/me/duty", { onDuty: false });
    await company.patch(`/dispatch/drivers/${(await park("disabled", PICKUP)).id}`, {
      active: false,
    });
    await park("silent", PICKUP, { agoMs: 5 * MINUTE_MS });
    await park("unplaced");
    await (await newFleet()).park("rival", PICKUP);
    await park("free", corner(9, 9), { agoMs: 4 * MINUTE_MS });
    assert.deepEqual(await units(), ["free"]);
  });

  it("falls back to the straight line, with no range, where there is no route", async () => {
    const { park, rank } = await newFleet();
    await park("far", corner(1, 1));
    await park("near", corner(1, 9));
    const offMap = corner(1, 40);
    const found = (await rank("", offMap)).map((it) => [
      it.etaSeconds,
      it.approximate,
      it.lowSeconds,
      it.highSeconds,
    ]);
    const expected = [9, 1].map((north) => [
      straightLineSeconds(corner(1, north), offMap),
      true,
      null,
      null,
    ]);
    assert.deepEqual(found, expected);
  });

  it("with busy, ranks trucks about to finish by their time left, the usual drop-off and the drive", async () => {
    const { company, park, rank, units } = await newFleet();
    const GARAGE = corner(9, 2);
    const tow = async (unitNumber, status) => {
      const driver = await park(unitNumber, status === "delivered" ? GARAGE : corner(9, 8));
      const { id } = await company.offer(driver, stopsAt(corner(9, 9), GARAGE));
      return {
        driver,
        job: await advance(driver, await driver.post(`/jobs/${id}/accept`), status),
      };
    };
    const earlier = await tow("gone quiet", "delivered");
    server.travel(6 * MINUTE_MS);
    await earlier.driver.step(earlier.job.id, "completed");
    await tow("unloading", "delivered");
    server.travel(2 * MINUTE_MS);
    await tow("loading", "on_scene");
    await tow("routed", "in_transit");
    await park("free", corner(9, 5));
    const { driver, job } = await tow("reported", "in_transit");
    await driver.post(`/jobs/${job.id}/eta`, { etaSeconds: 900 });

    const secondsFor = async (...trip) => (await askEta(driver, ...trip)).body.etaSeconds;
    const rows = await rank("&busy=true");
    assert.deepEqual(
      rows.map(
        ({ truck, freeInSeconds }) => `${truck.unitNumber} ${Math.round(freeInSeconds / 60)}`,
      ),
      [
        "free 0",
        "unloading 4",
        `routed ${6 + Math.round((await secondsFor(corner(9, 8), GARAGE)) / 60)}`,
        "reported 21",
      ],
    );
    assert.equal(rows[3].etaSeconds - rows[3].freeInSeconds, await secondsFor(GARAGE, PICKUP));
    assert.deepEqual(await units(), ["free"]);
  });

  it("names the field that is wrong", async () => {
    const queries = {
      "lng=20": "lat",
      "lat=10&lng=200": "lng",
      "lat=10&lng=20&limit=51": "limit",
      "lat=10&lng=20&type=van": "type",
      "lat=0&lng=0": "lat",
    };
    for (const [query, field] of Object.entries(queries)) {
      const { status, body } = await server.dispatch.send("GET", `/dispatch/nearest?${query}`);
      assert.deepEqual([status, body.field], [400, field]);
    }
  });
});
