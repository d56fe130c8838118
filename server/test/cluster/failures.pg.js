import assert from "node:assert/strict";
import { after, test } from "node:test";
import { expectFields, expectOutcome, times } from "../checks.js";
import { clientFor, dispatchFor } from "../../../testing/client.js";
import { keepWorking } from "../shifts.js";
import { eventually, listen } from "../../../testing/socket.js";
import { queryPostgres } from "../../../testing/stores.js";
import { startPair } from "./pair.js";
import { startCluster } from "../../../testing/postgres.js";

// These tests stop PostgreSQL, so they have one of their own.
const cluster = await startCluster();
after(cluster.remove);

const pairFor = async (t) => {
  const pair = await startPair(cluster.url);
  t.after(pair.close);
  const driver = await pair.dispatch.driverOnDuty();
  const run = (text) => queryPostgres(pair.store.databaseUrl, text);
  return { ...pair, driver, run, phone: await listen(pair.b.url, driver) };
};

const expectOneOffer = async (dispatch, driver, phone) => {
  await phone.rest();
  const { id } = await dispatch.offer(driver);
  expectFields(await phone.next("job:offered"), { id });
  assert.ok(!(await phone.rest()).includes("job:offered"));
};

test("after a gap in listening, sockets refetch and those revoked meanwhile are closed", async (t) => {
  const { b, dispatch, driver, phone, run } = await pairFor(t);
  const dismissed = await dispatch.driverOnDuty();
  const [lostPhone, desk] = [await listen(b.url, dismissed), await listen(b.url, dispatch)];
  const cut = await run(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where query like 'LISTEN%' and datname = current_database()`);
  assert.equal(cut.length, 2);
  await dispatch.patch(`/dispatch/drivers/${dismissed.id}`, { active: false });

  assert.equal(await lostPhone.next("disconnect"), "io server disconnect");
  await Promise.all([phone.next("resync"), desk.next("resync")]);
  await expectOneOffer(dispatch, driver, phone);
});

test("an event that could not be published makes the other server's sockets refetch", async (t) => {
  const { dispatch, driver, phone, run } = await pairFor(t);
  await run("alter table socket_io_attachments add check (payload is null)");
  await dispatch.offer(driver, { notes: "🚚".repeat(2000) });
  await phone.next("resync");
  assert.deepEqual(await phone.rest(), []);
});

test("killing a server loses nothing, and the other's sockets refetch", async (t) => {
  const { a, b, dispatch, driver, phone } = await pairFor(t);
  const drivers = await Promise.all(times(4, () => dispatch.driverOnDuty()));
  let calls = 0;
  const shift = keepWorking(dispatch, drivers, () => [a, b][calls++ % 2].url);
  await shift.steps(30);
  await a.stop("SIGKILL");
  await shift.steps(30);
  await shift.finish();
  await phone.next("resync");
  const { id, dispatchKey } = dispatch;
  await expectOneOffer(dispatchFor(b.url, { id, dispatchKey }), driver, phone);
});

test("PostgreSQL restarting, or crashing, loses nothing and stops no server", async (t) => {
  const { a, b, dispatch, driver, phone } = await pairFor(t);
  const drivers = await Promise.all(times(4, () => dispatch.driverOnDuty()));
  let calls = 0;
  const shift = keepWorking(dispatch, drivers, () => [a, b][calls++ % 2].url);
  await shift.steps(30);
  await cluster.restart();
  await phone.next("resync");
  await shift.steps(30);

  await cluster.crash();
  await expectOutcome(clientFor(a.url).send("GET", "/health"), "503 database_unavailable");
  await expectOutcome(driver.send("GET", "/jobs"), "503 database_unavailable");
  await cluster.start();
  await shift.steps(30);
  await shift.finish();

  const listeners = "select from pg_stat_activity where query like 'LISTEN%'";
  await eventually(async () => (await queryPostgres(cluster.url, listeners)).length === 2);
  await phone.next("resync");
  await expectOneOffer(dispatch, driver, phone);
});

test("servers stop cleanly while PostgreSQL is down", async (t) => {
  const { a, b } = await pairFor(t);
  await cluster.crash();
  const endings = await Promise.all([a.stop(), b.stop()]);
  await cluster.start();
  for (const ending of endings) expectFields(ending, { code: 0, stderr: "" });
});
