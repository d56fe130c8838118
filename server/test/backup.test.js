import assert from "node:assert/strict";
import { copyFileSync, readFileSync, statSync } from "node:fs";
import { test } from "node:test";
import { STEPS } from "@tow/rules";
import { sqliteFile } from "../db/sqlite.js";
import { AS_PDF, PDF, clientFor, signIn } from "../../testing/client.js";
import { towing } from "../../testing/command.js";
import { startTestServer } from "../../testing/server.js";
import { keepWorking } from "./shifts.js";

test("a backup of a busy server restores whole, and is never written over", async (t) => {
  const live = await startTestServer({ databaseUrl: undefined });
  t.after(live.close);
  const { dispatch } = live;
  const { driver, job } = await dispatch.driverOnJob();
  const waybill = await dispatch.post(`/dispatch/jobs/${job.id}/waybills`, PDF, AS_PDF);
  const shift = keepWorking(dispatch, [await dispatch.driverOnDuty()], () => live.url);
  await shift.steps(10);

  const file = `${live.dataDir}/monday.sqlite`;
  const backUp = () => towing(["backup", file, "--data", live.dataDir]);
  assert.equal((await backUp()).code, 0);
  await shift.finish();
  assert.equal(statSync(file).mode & 0o077, 0);
  const saved = readFileSync(file);
  assert.match((await backUp()).stderr, /already exists/);
  assert.ok(saved.equals(readFileSync(file)));

  const prepare = (dataDir) => copyFileSync(file, sqliteFile(dataDir));
  const restored = await startTestServer({ databaseUrl: undefined, prepare });
  t.after(restored.close);
  assert.deepEqual(await clientFor(restored.url, driver.accessToken).get("/jobs"), [job]);
  const again = await signIn(restored.url, driver);
  assert.deepEqual(await again.get(`/waybills/${waybill.id}/file`), PDF);
  assert.equal((await again.step(job.id, "en_route")).status, "en_route");
  const jobs = await clientFor(restored.url, dispatch.dispatchKey).get("/dispatch/jobs");
  assert.ok(jobs.length >= 3);
  for (const { status, events } of jobs) assert.equal(events.length, STEPS.indexOf(status) + 1);
});
