import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { askEta, assertNear, NEEDS_ENGINE } from "../../../testing/routing.js";
import { startTestServer } from "../../../testing/server.js";
import { importWays, townWays } from "../../../testing/smallMap.js";

/** Metres east and north of the town's south-east corner. */
const at = (east, north) => ({
  lat: Number((10.1 + north / 111_195).toFixed(7)),
  lng: Number((20.127 + east / 109_472).toFixed(7)),
});
const way = (tags, ...places) => ({
  line: places.map((place) => at(...place)),
  tags: { highway: "residential", maxspeed: 30, ...tags },
});
const MOTORWAY = { highway: "motorway", oneway: "yes", maxspeed: 80 };

// A motorway runs east from the town, with its sides 14 m apart and one place to turn, 7 km out.
const OUTSKIRTS = [
  way(MOTORWAY, [0, 0], [100, 0], [7000, 0]),
  way({ ...MOTORWAY, highway: "motorway_link" }, [7000, 0], [7050, 7], [7000, 14]),
  way(MOTORWAY, [7000, 14], [100, 14], [0, 0]),
  // A lane beside it, which passes under it and ends.
  way({}, [0, 0], [100, -16], [3000, -16], [3000, 300]),

  // South of that, a street with a tunnel under its gardens and a flyover above it.
  way({}, [0, 0], [0, -1000], [1000, -1000], [2000, -1000], [3000, -1000]),
  way({ highway: "primary" }, [3000, -1000], [3000, -1030]),
  way({ highway: "primary", tunnel: "yes" }, [3000, -1030], [500, -1030], [500, -1800]),
  way({ highway: "primary", bridge: "yes" }, [3000, -1000], [1500, -800], [1500, -1400]),

  // Further south: limits at the ends of roads, past a low bridge that has a way around.
  way({}, [0, -1000], [0, -3000], [400, -3000]),
  way({ maxheight: 3 }, [400, -3000], [500, -3000]),
  way({}, [400, -3000], [400, -3500], [500, -3500], [500, -3000], [900, -3000]),
  way({ highway: "service", maxheight: 2.1 }, [900, -3000], [950, -3000]),
  way({ highway: "service" }, [950, -3000], [1000, -3000], [1100, -3000]),
  way({ highway: "service" }, [1000, -3000], [1000, -2950]),
  way({ maxweight: 3.5 }, [0, -3000], [-200, -3000], [-400, -3000], [-600, -3000]),
  way({ maxweight: 3.5 }, [-200, -3000], [-200, -3100]),
  way({ maxweight: 3.5 }, [-400, -3000], [-400, -3100]),
];

describe("the road that a truck or a stop is on", NEEDS_ENGINE, () => {
  let server, driver;
  before(async () => {
    const prepare = (dataDir) => importWays(dataDir, [...townWays(), ...OUTSKIRTS]);
    server = await startTestServer({ prepare });
    driver = await server.dispatch.driverOnDuty();
  });
  after(() => server.close());

  const assertMetres = async (from, to, metres, course) => {
    const { status, body } = await askEta(driver, at(...from), at(...to), course);
    assert.equal(status, 200);
    assertNear(body.distanceM, metres, 0.03);
  };
  const EAST = { heading: 90, speed: 22 };

  it("is the carriageway that a truck is heading along, wherever its fix falls", async () => {
    for (const north of [-4, 0, 7, 13]) await assertMetres([2000, north], [1000, 14], 11_100, EAST);
    await assertMetres([2000, 2], [1000, 14], 1000, { heading: 268, speed: 22 });
  });

  it("is the carriageway under a truck that has no heading, or stands still", async () => {
    for (const course of [{}, { heading: -1, speed: -1 }, { heading: 270, speed: 0 }]) {
      await assertMetres([2000, 0], [1000, 14], 11_100, course);
    }
  });

  it("is the motorway for a fast truck, and the lane beside it for a slow one", async () => {
    await assertMetres([2000, -9], [3000, 300], 15_400, EAST);
    await assertMetres([2000, -12], [3000, 300], 1316, { heading: 90, speed: 8 });
  });

  it("is not the road that crosses above or below a moving truck", async () => {
    await assertMetres([3000, 0], [3000, 300], 14_400, EAST);
    await assertMetres([3000, 0], [3000, 300], 300, { heading: 0, speed: 8 });
    await assertMetres([1500, -1000], [1000, -1000], 500, { heading: 270, speed: 8 });
  });

  it("is the two-way road that a truck can turn round on, for a stop that it has passed", async () => {
    await assertMetres([0, -2000], [0, -1800], 200, { heading: 180, speed: 8 });
  });

  it("is the lane for a truck parked there, a few metres from the motorway", async () => {
    await assertMetres([2000, -9], [3000, 300], 1316, { speed: 0 });
  });

  it("is the street for an address over a tunnel, under a flyover or behind a motorway", async () => {
    await assertMetres([0, -1000], [1000, -1029], 1000);
    await assertMetres([1000, -1029], [0, -1000], 1000);
    await assertMetres([0, -1000], [1500, -1006], 1500);
    await assertMetres([0, -1000], [1520, -1060], 1520);
    await assertMetres([0, 0], [2950, 45], 3060);
  });

  it("is the tunnel, the flyover or the motorway for a car that stopped on it", async () => {
    await assertMetres([3000, -1000], [500, -1500], 3000);
    await assertMetres([3000, -1000], [1502, -1060], 1773);
    await assertMetres([0, 0], [2000, -5], 2000);
  });

  it("reaches a low car park and leaves it, still going around the low bridge", async () => {
    await assertMetres([0, -3000], [1080, -3000], 2080);
    await assertMetres([1080, -3000], [0, -3000], 2080);
  });

  it("reaches a street with a weight limit and leaves it, also for the car park", async () => {
    await assertMetres([0, -2000], [-550, -3000], 1550);
    await assertMetres([-550, -3000], [0, -2000], 1550);
    await assertMetres([-550, -3000], [1080, -3000], 2630);
    await assertMetres([-550, -3000], [-200, -3080], 430);
  });
});
