import assert from "node:assert/strict";
import { test } from "node:test";
import { dropoffOf, pickupOf } from "@tow/rules";
import { dispatchFor } from "../../../testing/client.js";
import { serveSample, storeAsReleased } from "../../../testing/released.js";
import { askEta, assertNear, NEEDS_ENGINE } from "../../../testing/routing.js";
import { startTestServer } from "../../../testing/server.js";
import { corner, importWays } from "../../../testing/smallMap.js";
import { scratchStore } from "../../../testing/stores.js";
import { hashSecret } from "../../auth/secrets.js";
import { HOUR_MS } from "../../http/times.js";
import { settleReports } from "../../reports/settle.js";

const LEGS = 1000;

// A street in the south of the town took 1.5 times the engine's time, and one in the north 2.5.
const STREETS = [
  { trip: [corner(1, 1), corner(5, 1)], row: 2525, factor: 1.5 },
  { trip: [corner(1, 8), corner(5, 8)], row: 2531, factor: 2.5 },
];

const releasedLeg = (index) => {
  const { row, factor } = STREETS[index % 2];
  const drivenSeconds = 158 * factor * (0.9 + (index % 5) / 20);
  const endedAt = Date.now() - (LEGS - index) * HOUR_MS;
  const outline = {
    seconds: 158,
    highwayShare: 0,
    metres: 1314,
    lineMetres: 1314,
    squares: { [`${row},5025`]: 2, [`${row},5026`]: 8, [`${row},5027`]: 8, [`${row},5028`]: 6 },
    district: "505,1005",
    sunHours: 1.34,
    truck: "flatbed empty",
  };
  return {
    companyId: "c",
    // The release had dropped the legs before these.
    seq: 501 + index,
    startedAt: endedAt - Math.round(1000 * drivenSeconds),
    endedAt,
    receivedAt: endedAt,
    drivenSeconds,
    estimatedSeconds: Math.round(drivenSeconds * 1.2),
    outline: JSON.stringify(outline),
  };
};

test("legs stored by release 1.0.0 give times, ranges and accuracy", NEEDS_ENGINE, async (t) => {
  const { dataDir, databaseUrl, remove } = await scratchStore();
  await storeAsReleased(
    { dataDir, databaseUrl },
    {
      companies: [{ id: "c", name: "Harbour Towing", keyHash: hashSecret("key") }],
      legs: Array.from({ length: LEGS }, (_, index) => releasedLeg(index)),
    },
  );
  await importWays(dataDir);
  const server = await startTestServer({ dataDir, databaseUrl });
  t.after(() => server.close().then(remove));
  const dispatch = dispatchFor(server.url, { id: "c", dispatchKey: "key" });
  const driver = await dispatch.driverOnDuty();
  const { estimator, roads } = server.app.services;

  const assertLearned = async () => {
    for (const { trip, factor } of STREETS) {
      const { etaSeconds, lowSeconds, highSeconds } = (await askEta(driver, ...trip)).body;
      assertNear(etaSeconds, factor * (await roads.route({ stops: trip })).seconds, 0.1);
      assert.ok(lowSeconds < etaSeconds && etaSeconds < highSeconds);
    }
  };
  await assertLearned();
  assert.equal((await dispatch.get("/dispatch/estimates/accuracy")).medianErrorPercent, 20);

  const [from, to] = STREETS[0].trip;
  const [startedAt, endedAt] = [server.now() - 240_000, server.now()];
  assert.ok(await estimator.learnFrom({ companyId: "c", from, to, startedAt, endedAt }));
  await server.stop();
  await server.resume();
  await assertLearned();
});

test("release 2's saved lesson is learned again from its legs, and its old jobs are settled", async (t) => {
  const { server, sample } = await serveSample("2.0.0");
  t.after(server.close);
  const { db, estimator } = server.app.services;
  await settleReports({ ...server.app.services, now: () => sample.madeAt + HOUR_MS });
  const job = await db
    .selectFrom("jobs")
    .selectAll()
    .where("status", "=", "completed")
    .executeTakeFirst();
  assert.ok(JSON.parse(job.measures).metresLoaded > 0);

  // The sample has two legs of six minutes, so the third from now is the fifth.
  const driver = await dispatchFor(server.url, sample).driverOnDuty();
  const [from, to, endedAt] = [pickupOf(job), dropoffOf(job), server.now()];
  for (let leg = 0; leg < 3; leg++) {
    assert.equal((await askEta(driver, from, to)).status, 503);
    await estimator.learnFrom({
      companyId: job.companyId,
      from,
      to,
      startedAt: endedAt - 360_000,
      endedAt,
    });
  }
  assertNear((await askEta(driver, from, to)).body.etaSeconds, 360, 0.1);
});
