import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { distanceM, placeBetween } from "@tow/rules";
import { pointAt } from "../../../testing/client.js";
import { assertNear, NEEDS_ENGINE, stopsAt } from "../../../testing/routing.js";
import { corner, importWays } from "../../../testing/smallMap.js";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "../../http/times.js";
import { expectFields, pluck, sharedServer, times } from "../../test/checks.js";

let now = Date.parse("2027-03-01T18:00:00Z");
const server = await sharedServer({
  now: () => now,
  prepare: importWays,
  accessSeconds: 10 * 86_400,
});
const sweep = () => server.app.services.sweep.run();

// Far off the map, so a gap here is filled by the straight line.
const north = (metres) => ({ lat: 19.4 + metres / 111_195, lng: -99.1 });
const ROADSIDE = {
  service: "roadside",
  dropLat: undefined,
  dropLng: undefined,
  dropAddress: undefined,
};

/** A driver's phone, which records a point every 15 s and sends it if it `hasSignal`. */
const phoneOf = (driver, jobId, start) => {
  let place = start;
  const waiting = [];
  const phone = {
    hasSignal: true,
    send: async () => {
      while (waiting.length > 0)
        await driver.post("/locations/batch", { points: waiting.splice(0, 50) });
    },
    record: async (places, speed) => {
      for (place of places)
        waiting.push(pointAt((now += 15_000), { ...place, speed, heading: null, jobId }));
      if (phone.hasSignal) await phone.send();
      return toIso(now);
    },
    driveTo: (goal) => {
      const hops = Math.round(distanceM(place, goal) / 100);
      return phone.record(
        times(hops, (n) => placeBetween(place, goal, (n + 1) / hops)),
        7,
      );
    },
    stand: (minutes) => phone.record(Array(4 * minutes).fill(place), 0),
    reappearAt: (goal) => {
      now += 3 * MINUTE_MS;
      return phone.record([goal], 7);
    },
    tap: async (...steps) => {
      for (const step of steps) await driver.step(jobId, step, place);
    },
  };
  return phone;
};

/** A job in a company of its own, accepted a minute ago 2 km from the pickup of a 3 km tow. */
const onJob = async (fields, start = north(-2000)) => {
  const company = await server.newCompany();
  const { driver, job } = await company.driverOnJob({
    ...stopsAt(north(0), north(3000)),
    ...fields,
  });
  const path = `/dispatch/jobs/${job.id}`;
  const phone = phoneOf(driver, job.id, start);
  await phone.stand(1);
  await phone.tap("en_route");
  return {
    company,
    job,
    path,
    phone,
    report: () => company.get(`${path}/report`),
    flags: async () => pluck((await company.get(path)).attention, "kind"),
    row: async () =>
      parse(await company.get("/dispatch/jobs.csv"), { bom: true, columns: true })[0],
    phoneIn: async (...steps) => {
      for (const toStatus of steps)
        await company.post(`${path}/steps`, { toStatus, reason: "By phone" });
    },
  };
};

const tow = async (phone) => {
  await phone.driveTo(north(0));
  await phone.tap("on_scene");
  await phone.stand(10);
  await phone.tap("loaded", "in_transit");
  await phone.driveTo(north(3000));
  await phone.stand(5);
  await phone.tap("delivered", "completed");
};

const ALL_MEASURED = {
  metresToPickup: 2000,
  estimatedMetresToPickup: 0,
  metresLoaded: 3000,
  estimatedMetresLoaded: 0,
};

test("a report has the tapped and the observed times, and late taps move no metres", async () => {
  const { job, phone, report, flags, row } = await onJob({
    requestedAt: toIso(now - 4 * MINUTE_MS),
  });
  const reachedPickupAt = await phone.driveTo(north(0));
  expectFields(await report(), {
    reachedPickupAt: null,
    secondsToContact: null,
    metresToPickup: null,
  });
  const leftPickupAt = await phone.stand(10);
  expectFields(await report(), { reachedPickupAt, leftPickupAt: null });
  await phone.driveTo(north(1200));
  await phone.tap("on_scene", "loaded", "in_transit");
  const reachedDropoffAt = await phone.driveTo(north(3000));
  await phone.stand(5);
  await phone.driveTo(north(4000));
  await phone.tap("delivered", "completed");
  assert.deepEqual(await report(), {
    ...ALL_MEASURED,
    firstEtaSeconds: null,
    observedSecondsToContact: 10 * 60,
    secondsToContact: 23 * 60,
    reachedPickupAt,
    leftPickupAt,
    reachedDropoffAt,
    timeUncertain: false,
    distanceUncertain: false,
    pickup: { address: job.pickupAddress, ...north(0) },
  });
  assert.deepEqual(await flags(), []);
  expectFields(await row(), {
    leftPickupAt,
    observedSecondsToContact: "600",
    completedAt: toIso(now),
  });
});

test("a truck that passes the pickup and comes round reached it when it stopped", async () => {
  const { phone, report } = await onJob();
  await phone.driveTo(north(800));
  expectFields(await report(), { reachedPickupAt: null });
  await phone.driveTo(north(400));
  await phone.tap("on_scene");
  const reachedPickupAt = await phone.driveTo(north(0));
  await phone.stand(3);
  expectFields(await report(), { reachedPickupAt, metresToPickup: 3600 });
});

test("a queue opposite the pickup, on the way round to it or away, is no part of the visit", async () => {
  const { phone, report } = await onJob();
  const goRound = () => phone.driveTo(north(800)).then(() => phone.driveTo(north(0)));
  await phone.driveTo(north(0));
  await phone.stand(4);
  const reachedPickupAt = await goRound();
  await phone.tap("on_scene");
  const leftPickupAt = await phone.stand(10);
  await goRound();
  await phone.stand(4);
  await phone.driveTo(north(3000));
  await phone.tap("loaded", "in_transit", "delivered");
  expectFields(await report(), {
    reachedPickupAt,
    leftPickupAt,
    metresToPickup: 3600,
    metresLoaded: 4600,
  });
});

test("a car that is towed away and back was still towed, and its two stops are told apart", async () => {
  const { phone, report } = await onJob(stopsAt(north(0), north(100)));
  const reachedPickupAt = await phone.driveTo(north(100));
  await phone.tap("on_scene");
  const leftPickupAt = await phone.stand(5);
  await phone.tap("loaded", "in_transit");
  await phone.driveTo(north(1000));
  const reachedDropoffAt = await phone.driveTo(north(0));
  await phone.stand(10);
  await phone.tap("delivered");
  expectFields(await report(), {
    reachedPickupAt,
    leftPickupAt,
    reachedDropoffAt,
    metresLoaded: 1900,
  });
});

test("a phone that dies before each stop and wakes beyond it adds only the way to the stop", async () => {
  const { phone, report, phoneIn } = await onJob();
  await phone.driveTo(north(-1500));
  now += HOUR_MS;
  await phone.reappearAt(north(800));
  await phone.tap("on_scene", "loaded", "in_transit");
  await phone.driveTo(north(1200));
  now += HOUR_MS;
  await phone.reappearAt(north(-2000));
  await phoneIn("delivered");
  await phone.stand(3);
  await phone.driveTo(north(-2500));
  expectFields(await report(), {
    ...ALL_MEASURED,
    estimatedMetresToPickup: 1500,
    estimatedMetresLoaded: 2600,
    reachedPickupAt: null,
  });
});

test("the rest of a tow whose phone died is estimated, and no arrival is claimed", async () => {
  const { phone, report, phoneIn } = await onJob();
  await phone.driveTo(north(0));
  await phone.tap("on_scene", "loaded", "in_transit");
  await phone.driveTo(north(400));
  await phoneIn("delivered", "completed");
  expectFields(await report(), {
    ...ALL_MEASURED,
    estimatedMetresLoaded: 2600,
    reachedDropoffAt: null,
  });
});

test("a gap is filled by the road between its ends", NEEDS_ENGINE, async () => {
  const BLOCK_M = 331;
  const { phone, report, phoneIn } = await onJob(stopsAt(corner(5, 4), corner(2, 8)), corner(1, 1));
  await phone.driveTo(corner(2, 1));
  await phone.reappearAt(corner(4, 4));
  await phone.driveTo(corner(5, 4));
  await phone.tap("on_scene");
  now += HOUR_MS;
  await phoneIn("loaded", "in_transit", "delivered");
  const found = await report();
  const blocks = {
    metresToPickup: 7,
    estimatedMetresToPickup: 5,
    metresLoaded: 7,
    estimatedMetresLoaded: 7,
  };
  for (const [field, count] of Object.entries(blocks))
    assertNear(found[field], count * BLOCK_M, 0.02);
});

test("a pin that is far from where the truck was tracked to adds no metres", async () => {
  const { phone, report } = await onJob(stopsAt(north(-900), north(5000)));
  await tow(phone);
  expectFields(await report(), { ...ALL_MEASURED, reachedPickupAt: null, reachedDropoffAt: null });
});

test("points that come after a job was settled mend its report, and clear a tap that was only late", async () => {
  const { phone, report, flags } = await onJob();
  phone.hasSignal = false;
  const reachedPickupAt = await phone.driveTo(north(0));
  await phone.stand(10);
  await phone.driveTo(north(3000));
  await phone.tap("on_scene", "loaded", "in_transit", "delivered", "completed");
  now += HOUR_MS;
  await sweep();
  expectFields(await report(), {
    reachedPickupAt: null,
    estimatedMetresToPickup: 2000,
    estimatedMetresLoaded: 3000,
  });
  assert.deepEqual(await flags(), ["wrong_place"]);

  await phone.send();
  expectFields(await report(), { ...ALL_MEASURED, reachedPickupAt });
  await sweep();
  expectFields(await report(), { ...ALL_MEASURED, reachedPickupAt });
  assert.deepEqual(await flags(), []);
});

test("a tap long before the truck got there stays in the wrong place", async () => {
  const { phone, flags } = await onJob();
  await phone.driveTo(north(-1200));
  await phone.tap("on_scene");
  await phone.driveTo(north(0));
  await phone.stand(5);
  await sweep();
  assert.deepEqual(await flags(), ["wrong_place"]);
});

test("a job handed over loaded keeps its real pickup, and adds up both trucks while each had it", async () => {
  const { company, job, path, phone, report, row } = await onJob();
  const reachedPickupAt = await phone.driveTo(north(0));
  const leftPickupAt = await phone.stand(5);
  await phone.tap("on_scene", "loaded", "in_transit");
  await phone.driveTo(north(1000));
  const relief = await company.driverOnDuty({ displayName: "Luis" });
  const moved = { pickupLat: north(1000).lat, pickupLng: north(1000).lng, pickupAddress: "Km 1" };
  await company.post(`${path}/reassign`, { reason: "Fire", offerTo: [relief.id], ...moved });
  await relief.post(`/jobs/${job.id}/accept`);
  await phone.driveTo(north(1900));

  const second = phoneOf(relief, job.id, north(500));
  await second.stand(1);
  await second.driveTo(north(1000));
  await second.stand(5);
  await second.tap("en_route", "on_scene", "loaded", "in_transit");
  await second.driveTo(north(3000));
  await second.tap("delivered");
  expectFields(await report(), {
    ...ALL_MEASURED,
    metresToPickup: 2500,
    reachedPickupAt,
    leftPickupAt,
  });
  expectFields(await row(), { pickupAddress: job.pickupAddress, driverName: "Ana López / Luis" });
});

test("a car that was loaded with no signal before a cancellation was still towed", async () => {
  const { company, path, phone, report } = await onJob();
  phone.hasSignal = false;
  await phone.driveTo(north(0));
  await phone.stand(5);
  await phone.driveTo(north(1500));
  await company.post(`${path}/cancel`, { reason: "Insurer withdrew" });
  await assert.rejects(phone.tap("loaded"), /job_cancelled/);
  await phone.send();
  expectFields(await report(), { ...ALL_MEASURED, metresLoaded: 1500 });
});

test("a cancelled job's distance ends when it did, whatever the phone goes on to record", async () => {
  const { company, path, phone, report } = await onJob();
  await phone.driveTo(north(-1000));
  await company.post(`${path}/cancel`, { reason: "Car started" });
  await phone.driveTo(north(0));
  await phone.stand(5);
  expectFields(await report(), { metresToPickup: 1000, reachedPickupAt: null, metresLoaded: null });
});

test("a roadside job has nothing loaded, and one that was booked counts from its time", async () => {
  const { company, path, phone, report, row } = await onJob(ROADSIDE);
  await company.patch(path, { holdUntil: toIso(now + 6 * MINUTE_MS) });
  await phone.driveTo(north(0));
  await phone.stand(3);
  await phone.tap("on_scene", "completed");
  expectFields(await report(), {
    secondsToContact: 120,
    observedSecondsToContact: 0,
    metresToPickup: 2000,
  });
  expectFields(await row(), {
    service: "roadside",
    dropAddress: "",
    metresLoaded: "",
    reachedDropoffAt: "",
  });
});

test("a report outlives its points and its contact, and follows a corrected time of call", async () => {
  const { company, job, path, phone, report, row } = await onJob({ contactName: "Rosa" });
  await tow(phone);
  const before = await report();
  await company.patch("/dispatch/company", { keepPositionsDays: 1, keepContactsDays: 1 });
  now += 2 * DAY_MS;
  await sweep();
  await sweep();
  assert.deepEqual(await company.get(`${path}/track`), []);
  assert.deepEqual(await report(), before);

  const requestedAt = toIso(Date.parse(job.createdAt) - MINUTE_MS);
  await company.post(`${path}/corrections`, { reason: "Call log", requestedAt });
  expectFields(await row(), {
    contactName: "",
    metresLoaded: "3000",
    observedSecondsToContact: String(before.observedSecondsToContact + 60),
  });
});

test("after the server's clock goes back, times say so and distances are only estimated", async () => {
  const { phone, report } = await onJob();
  await phone.driveTo(north(-1000));
  await sweep();
  now -= HOUR_MS;
  await sweep();
  await tow(phone);
  expectFields(await report(), {
    ...ALL_MEASURED,
    estimatedMetresToPickup: 2000,
    estimatedMetresLoaded: 3000,
    reachedPickupAt: null,
    timeUncertain: true,
    distanceUncertain: true,
  });
});
