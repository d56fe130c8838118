import assert from "node:assert/strict";
import { test } from "node:test";
import { isFreshFix, nextStep, reminderOf, watchTruck } from "../index.js";
import { north } from "./places.js";
import { truckAt } from "./truck.js";

const pickupAt = (metres) => ({ pickupLat: north(metres).lat, pickupLng: north(metres).lng });
const dropoffAt = (metres) => ({ dropLat: north(metres).lat, dropLng: north(metres).lng });
const ROADSIDE = { dropLat: null, dropLng: null, dropAddress: null };

/**
 * A phone 2 km from the pickup, which restarts after every point. Each thing that happens to it
 * returns the step that it then asks for, if any. `sounded` has every step that it sounded for.
 */
const phoneOn = (fields, startM = -2000) => {
  const job = {
    id: "a",
    assignmentSeq: 1,
    status: "en_route",
    ...pickupAt(0),
    ...dropoffAt(3000),
    ...fields,
  };
  const truck = truckAt(startM);
  const sounded = [];
  let [stored, soundedKey] = ["null", null];
  const look = () => {
    const reminder = reminderOf(JSON.parse(stored), job, truck.now());
    if (reminder && reminder.key !== soundedKey) sounded.push(reminder.toStatus);
    soundedKey = reminder?.key ?? soundedKey;
    return reminder?.toStatus;
  };
  const recording = (move) => (amount) => {
    for (const point of move(amount)) {
      stored = JSON.stringify(watchTruck(JSON.parse(stored), job, [point]));
      if (reminderOf(JSON.parse(stored), job, point.recordedAt)) look();
    }
    return look();
  };
  const change = (changes) => Object.assign(job, changes) && look();
  return {
    sounded,
    change,
    tap: () => change({ status: nextStep(job) }),
    driveTo: recording(truck.driveTo),
    stand: recording(truck.stand),
    keepSilent: recording(truck.keepSilent),
    storedBytes: () => stored.length,
  };
};

const assertAsks = (answers, expected) =>
  assert.equal(answers.map((step) => step ?? "-").join(" "), expected);

test("each forgotten step is asked for once the truck has done it, and sounds once", () => {
  const { stand, driveTo, tap, sounded } = phoneOn({ status: "accepted" });
  assertAsks([stand(600), driveTo(-1900), driveTo(-1500), tap()], "- - en_route -");
  assertAsks([driveTo(0), stand(60), stand(30), stand(600), tap()], "- - on_scene on_scene -");
  assertAsks([stand(300), driveTo(100), driveTo(600), tap(), tap()], "- - loaded in_transit -");
  assertAsks([driveTo(3000), stand(90), tap()], "- delivered -");
  assertAsks([stand(300), driveTo(3600), tap()], "- completed -");
  assertAsks(sounded, "en_route on_scene loaded in_transit delivered completed");
});

test("a driver who taps in time, or a little early, hears nothing", () => {
  for (const earlyM of [0, 450]) {
    const { stand, driveTo, tap, sounded } = phoneOn({ status: "accepted" });
    const work = (metres) => [driveTo(metres - earlyM), tap(), driveTo(metres), stand(600), tap()];
    assert.ok([stand(60), tap(), ...work(0), tap(), ...work(3000)].every((step) => !step));
    assert.deepEqual(sounded, []);
  }
});

test("a driver who has tapped nothing is led through the steps one at a time", () => {
  const { stand, driveTo, tap } = phoneOn({ status: "accepted" });
  assertAsks([driveTo(0), stand(600), driveTo(3000), stand(120)], "en_route ".repeat(4).trim());
  assertAsks(
    [tap(), tap(), stand(15), tap(), tap(), tap()],
    "on_scene loaded loaded in_transit delivered -",
  );
});

test("driving past asks nothing, and a long red light's question ends when the truck goes on", () => {
  const { stand, driveTo, sounded } = phoneOn();
  assertAsks([driveTo(1000), ...sounded], "-");
  assertAsks([driveTo(100), stand(105), driveTo(-500)], "- on_scene -");
});

test("a roadside job is completed on leaving its one stop, however short the call", () => {
  const { stand, driveTo, tap } = phoneOn(ROADSIDE);
  assertAsks([driveTo(0), tap(), stand(30), driveTo(500)], "- - - completed");
});

test("with a wrong pin, arriving takes longer to tell, and leaving goes by where the truck stood", () => {
  const near = phoneOn(pickupAt(280));
  assertAsks([near.driveTo(0), near.stand(120), near.stand(45)], "- - on_scene");
  const { stand, driveTo, tap } = phoneOn(pickupAt(1500));
  assertAsks([driveTo(0), stand(300), tap(), stand(300), driveTo(500)], "- - - - loaded");
});

test("a stop that dispatch moves ends its reminder, and the new one sounds again", () => {
  const { stand, driveTo, change, sounded } = phoneOn();
  assertAsks([driveTo(0), stand(300), change(pickupAt(1000))], "- on_scene -");
  assertAsks([driveTo(1500), stand(300), change(pickupAt(1500))], "- - on_scene");
  assertAsks(sounded, "on_scene on_scene");
});

test("a parked phone that gives no fixes still asks, and one that lost them while moving does not", () => {
  const { stand, driveTo, keepSilent } = phoneOn();
  assertAsks([driveTo(0), stand(15), keepSilent(45), keepSilent(30)], "- - - on_scene");
  const moving = phoneOn();
  assertAsks([moving.driveTo(0), moving.keepSilent(600)], "- -");
});

test("standing at the pickup is not arriving at a drop-off next to it", () => {
  for (const parkedM of [0, 70]) {
    const { stand, driveTo, tap } = phoneOn(dropoffAt(120));
    assertAsks(
      [driveTo(parkedM), stand(600), tap(), tap(), tap(), stand(300)],
      "- on_scene - - - -",
    );
    assertAsks([driveTo(140), stand(90), tap(), stand(300)], "- delivered - -");
  }
});

test("a car that is brought back to where it was loaded has reached its drop-off", () => {
  const { stand, driveTo, tap } = phoneOn(dropoffAt(40));
  assertAsks([driveTo(0), tap(), stand(300), tap(), tap(), driveTo(1500)], "- - - - - -");
  assertAsks([driveTo(0), stand(90), stand(600)], "- delivered delivered");
});

test("setting out from the yard is not a delivery to it", () => {
  const { stand, driveTo, tap } = phoneOn({ status: "accepted", ...dropoffAt(-2000) });
  assertAsks([stand(600), tap(), driveTo(0), tap(), tap(), tap(), driveTo(-2000)], "- - - - - - -");
  assertAsks([stand(90)], "delivered");
});

test("the next job, or the same one after a hand-over, starts with no evidence", () => {
  for (const next of [{ id: "b" }, { assignmentSeq: 3 }]) {
    const { stand, driveTo, change } = phoneOn();
    assertAsks([driveTo(0), stand(300), driveTo(900)], "- on_scene on_scene");
    assertAsks([change(next), stand(15)], "- -");
  }
});

test("what a phone keeps stays small through a day of stops", () => {
  const { stand, driveTo, storedBytes } = phoneOn();
  for (let stop = 1; stop <= 50; stop++)
    assertAsks([driveTo(-2000 - 300 * stop), stand(180)], "- -");
  assert.ok(storedBytes() < 1500);
});

test("a fix places a step for a minute", () => {
  const answers = [60_000, 60_001].map((now) => isFreshFix({ recordedAt: 0 }, now));
  assert.deepEqual([...answers, isFreshFix(null, 0)], [true, false, false]);
});
