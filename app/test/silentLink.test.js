// In real time, over real HTTP and a real socket.
import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import axios from "axios";
import { AS_PDF, PDF } from "../../testing/client.js";
import { startTestServer } from "../../testing/server.js";
import { eventually } from "../../testing/socket.js";
import { connectSocket } from "../src/services/api/socket.js";
import { selectWaybills } from "../src/store/selectors/index.js";
import { createFakePhone } from "./fakes/fakePhone.js";
import { shownStatus } from "./support/world.js";

const realTime = {
  now: Date.now,
  after: (ms, run) => setTimeout(run, ms).unref(),
  cancel: clearTimeout,
  finish: (work) => work,
};

/** A relay to the server. `silence` leaves its connections open, carrying nothing. */
const openRelay = async (t, url) => {
  const ends = [];
  const relay = net.createServer((near) => {
    const far = net.connect(new URL(url).port, "127.0.0.1");
    near.pipe(far).pipe(near);
    for (const end of [near, far]) ends.push(end.on("error", () => {}));
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  t.after(() => {
    relay.close();
    ends.forEach((end) => end.destroy());
  });
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    silence: () => ends.forEach((end) => end.unpipe().resume()),
  };
};

test("the socket looks connected but carries nothing; dispatch cancels", async (t) => {
  const server = await startTestServer();
  const relay = await openRelay(t, server.url);
  const sockets = [];
  const openSocket = (token) => sockets[sockets.push(connectSocket(relay.url, token)) - 1];
  const link = { serverUrl: server.url, adapter: axios.getAdapter("http"), openSocket };
  const phone = createFakePhone({ timeline: realTime, link });
  t.after(() => {
    phone.kill();
    return server.close();
  });

  // The server's heartbeat sets how soon a phone notices. It is checked, then run four times as fast.
  const heartbeat = server.app.services.io.engine.opts;
  assert.ok(heartbeat.pingInterval + heartbeat.pingTimeout <= 13_000);
  heartbeat.pingInterval /= 4;
  heartbeat.pingTimeout /= 4;

  const { dispatch } = server;
  const { driver, job } = await dispatch.driverOnJob();
  await phone.launch();
  await phone.app.signIn(driver.username, driver.password);
  await phone.app.tick();
  assert.equal(shownStatus(phone, job), "accepted");

  const silent = sockets.at(-1);
  const noticed = once(silent, "disconnect");
  relay.silence();
  await dispatch.post(`/dispatch/jobs/${job.id}/waybills`, PDF, AS_PDF);
  await dispatch.post(`/dispatch/jobs/${job.id}/comments`, { body: "Wait there" });
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Customer left" });

  assert.equal((await noticed)[0], "ping timeout");
  await eventually(() => sockets.at(-1).connected);
  await phone.app.tick();
  assert.equal(shownStatus(phone, job), "cancelled");
  assert.equal(phone.state().persisted.threads[job.id].comments[0].body, "Wait there");
  assert.equal(selectWaybills(phone.state(), job.id).length, 1);
  assert.deepEqual(phone.reports, []);
});
