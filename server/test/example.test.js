import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { advance, expectFields, sharedServer } from "./checks.js";
import { PDF } from "../../testing/client.js";
import { eventually, listen } from "../../testing/socket.js";

const EXAMPLE = fileURLToPath(new URL("../../examples/dispatchOneJob.js", import.meta.url));

const server = await sharedServer({ isSweeping: true });
const { url, dispatch, dataDir } = server;

test("the worked example sends a job and follows it to its end, through a restart", async (t) => {
  const driver = await dispatch.driverOnDuty();
  const phone = await listen(url, driver);
  await writeFile(`${dataDir}/waybill.pdf`, PDF);
  const run = promisify(execFile)(process.execPath, [EXAMPLE, `${dataDir}/waybill.pdf`], {
    env: { ...process.env, TOWING_URL: url, TOWING_DISPATCH_KEY: dispatch.dispatchKey },
    timeout: 60_000,
  });
  t.after(() => run.child.kill());

  const { id } = await phone.next("job:offered");
  const loaded = await advance(driver, await driver.post(`/jobs/${id}/accept`), "loaded");
  await eventually(async () => (await driver.get(`/jobs/${id}/waybills`)).length === 1);
  await server.stop();
  await server.resume();
  const { events } = await advance(driver, loaded, "completed");

  const [offered, link, ...steps] = (await run).stdout.trim().split("\n");
  assert.match(offered, /^Sent ORDER-\w+, /);
  const state = await server.anyone.get(`${link.split(url)[1]}/state`);
  expectFields(state, { status: "completed" });
  assert.deepEqual(
    steps,
    events.map(({ at, toStatus }) => `${at} ${toStatus}`),
  );
});
