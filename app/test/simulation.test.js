import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { createDriverApp } from "../src/services/driverApp.js";
import { simulateShift } from "./simulation/shift.js";
import { openWorld } from "./support/world.js";

const SHIFTS = 80;

const worldFor = async (t) => {
  const world = await openWorld();
  t.after(world.server.close);
  return world;
};

/** Resolves to what was wrong with the first shift that fails, or to nothing. */
const firstFailure = async (world, options) => {
  for (let seed = 1; seed <= SHIFTS; seed += 1) {
    const wrongs = await simulateShift(world, seed, options);
    if (wrongs.length > 0) return `Seed ${seed}: ${wrongs.join("; ")}`;
  }
  return "";
};

test(`${SHIFTS} shifts meet every kind of fault, and lose, double and mistime nothing`, async (t) => {
  const seen = new Set();
  const count = (name, number = 1) => number > 0 && seen.add(name);
  assert.equal(await firstFailure(await worldFor(t), { count }), "");
  const expected = `steps comments points jobsEnded requestsLost answersLost answersCutOff duplicates
    delays portalAnswers busyAnswers noSignal kills failedWrites serverRestarts serverOutages
    tokenExpiries cancellations sleeps`;
  assert.deepEqual([...seen].sort(), expected.split(/\s+/).sort());
});

// Each makes the server forget the phone's id as it stores a row, so that it knows no duplicates.
const FORGETFUL = {
  events: ["clientEventId", /already marked .* from another phone/],
  comments: ["id", /comment was doubled/],
  points: ["id", /point was doubled/],
};
for (const [table, [column, wrong]] of Object.entries(FORGETFUL)) {
  test(`it catches a server that has no duplicate check for ${table}`, async (t) => {
    const world = await worldFor(t);
    const trigger = `create trigger forget after insert on ${table} begin
      update ${table} set ${column} = hex(randomblob(8)) where ${column} = new.${column}; end`;
    await sql.raw(trigger).execute(world.server.app().services.db);
    assert.match(await firstFailure(world), wrong);
  });
}

test("it catches a step that is shown before it is stored", async (t) => {
  const createApp = (phone) => {
    const setItem = async (key, text) => {
      const write = () => phone.storage.setItem(key, text);
      if (!key.includes("/steps/")) return write();
      phone.timers.setTimeout(() => void write().catch(() => {}), 0);
    };
    return createDriverApp({ ...phone, storage: { ...phone.storage, setItem } });
  };
  assert.match(await firstFailure(await worldFor(t), { createApp }), /screen went back|was lost/);
});
