import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { openDatabase } from "../db/open.js";
import { expectWholeFeed, times } from "./checks.js";
import { dispatchFor } from "../../testing/client.js";
import { addCompanyTo, serve } from "../../testing/command.js";
import { keepWorking } from "./shifts.js";
import { scratchStore } from "../../testing/stores.js";

test("killing the server in mid-write, twenty times, loses no acknowledged step or event", async (t) => {
  const store = await scratchStore();
  let server = await serve(store.args);
  t.after(() => server.stop().then(store.remove));
  const dispatch = dispatchFor(server.url, await addCompanyTo(store));
  const drivers = await Promise.all(times(6, () => dispatch.driverOnDuty()));

  const current = () => dispatchFor(server.url, dispatch);
  const shift = keepWorking(dispatch, drivers, () => server.url);
  const followed = [];
  for (let kill = 0; kill < 20; kill++) {
    await shift.steps(5 + kill);
    const after = followed.at(-1)?.id ?? "";
    followed.push(...(await current().get(`/dispatch/events?after=${after}&limit=1000`)).events);
    await server.stop("SIGKILL");
    server = await serve(store.args);
  }
  await shift.finish();
  assert.ok(shift.progress.retries >= 20);
  await expectWholeFeed(current(), followed);
});

test("SQLite syncs each commit to disk, which is what survives a power cut", async (t) => {
  const store = await scratchStore(null);
  const { db } = await openDatabase(store);
  t.after(() => db.destroy().then(store.remove));
  const FULL = 2;
  assert.deepEqual((await sql`pragma synchronous`.execute(db)).rows, [{ synchronous: FULL }]);
});
