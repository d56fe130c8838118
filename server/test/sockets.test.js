import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { PHONE_PATH, eventually, openSocket } from "../../testing/socket.js";
import { sharedServer, times } from "./checks.js";

const { url, newCompany } = await sharedServer();

test("both paths carry the same events, and the phone's pings are rarer and more patient", async () => {
  const dispatch = await newCompany();
  const driver = await dispatch.driverOnDuty();
  const sockets = await Promise.all(
    [undefined, PHONE_PATH].map((path) => openSocket(url, driver.dataToken, path)),
  );
  const heartbeats = sockets.map(({ io }) => [io.engine._pingInterval, io.engine._pingTimeout]);
  assert.deepEqual(heartbeats, [
    [5000, 7000],
    [25_000, 60_000],
  ]);
  const heard = Promise.all(sockets.map((socket) => once(socket, "job:offered")));
  const { id } = await dispatch.offer(driver);
  for (const [job] of await heard) assert.equal(job.id, id);
});

test("a session's eleventh socket takes the place of its oldest", async () => {
  const driver = await (await newCompany()).driverOnDuty();
  const sockets = [];
  while (sockets.length < 11) sockets.push(await openSocket(url, driver.dataToken, PHONE_PATH));
  await eventually(() => sockets[0].disconnected);
  assert.equal(sockets.filter((socket) => socket.connected).length, 10);
});

test("dispatch has 200 sockets, and one more once another has closed", async () => {
  const [{ dispatchKey }, other] = [await newCompany(), await newCompany()];
  const tries = await Promise.allSettled(times(201, () => openSocket(url, dispatchKey)));
  const refusals = tries.flatMap(({ reason }) => reason?.data.code ?? []);
  assert.deepEqual(refusals, ["too_many_sockets"]);
  await openSocket(url, other.dispatchKey);
  tries.find(({ value }) => value).value.close();
  await eventually(() => openSocket(url, dispatchKey).catch(() => null));
});
