import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { straightLineSeconds } from "@tow/rules";
import { askEta, NEEDS_ENGINE, uploadTrack } from "../../../testing/routing.js";
import { startTestServer } from "../../../testing/server.js";
import { corner, importWays } from "../../../testing/smallMap.js";
import { MINUTE_MS } from "../../http/times.js";

// On the east bank, by the low bridge.
const PICKUP = corner(9, 0);

describe("GET /dispatch/nearest", NEEDS_ENGINE, () => {
  let server;
  before(async () => (server = await startTestServer({ prepare: importWays })));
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

    const [{ driverId, truck, approximate, positionAt, lat, lng, ...estimate }] = await rank();
    assert.deepEqual(estimate, (await askEta(low, corner(5, 0), PICKUP)).body);
    assert.deepEqual(
      [driverId, truck.id, approximate, { lat, lng }],
      [low.id, low.truck.id, false, corner(5, 0)],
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
