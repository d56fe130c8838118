import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { openDatabase } from "../db/open.js";
import { times } from "./checks.js";
import { dispatchFor } from "../../testing/client.js";
import { addCompanyTo, serve } from "../../testing/command.js";
import { keepWorking } from "./shifts.js";
import { scratchStore } from "../../testing/stores.js";

test("killing the server in mid-write, twenty times, loses no acknowledged step", async (t) => {
  const store = await scratchStore();
  let server = await serve(store.args);
  t.after(() => server.stop().then(store.remove));
  const dispatch = dispatchFor(server.url, await addCompanyTo(store));
  const drivers = await Promise.all(times(6, () => dispatch.driverOnDuty()));

  const shift = keepWorking(dispatch, drivers, () => server.url);
  for (let kill = 0; kill < 20; kill++) {
    await shift.steps(5 + kill);
    await server.stop("SIGKILL");
    server = await serve(store.args);
  }
  await shift.finish();
  assert.ok(shift.progress.retries >= 20);
});

test("SQLite syncs each commit to disk, which is what survives a power cut", async (t) => {
  const store = await scratchStore(null);
  const { db } = await openDatabase(store);
  t.after(() => db.destroy().then(store.remove));
  const FULL = 2;
  assert.deepEqual((await sql`pragma synchronous`.execute(db)).rows, [{ synchronous: FULL }]);
});
