// In real time, over real HTTP and a real socket.
import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import axios from "axios";
import { AS_PNG, PNG } from "../../testing/files.js";
import { startTestServer } from "../../testing/server.js";
import { eventually } from "../../testing/socket.js";
import { connectSocket } from "../src/services/api/socket.js";
import { selectWaybills } from "../src/store/selectors/index.js";
import { createFakePhone } from "./fakes/fakePhone.js";
import { fixAt, shownStatus } from "./support/world.js";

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

test("a socket that looks connected but carries nothing is found out by an upload, and replaced", async (t) => {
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

  const { dispatch } = server;
  const { driver, job } = await dispatch.driverOnJob();
  await phone.launch();
  await phone.app.signIn(driver.username, driver.password);
  await phone.app.setDuty(true);
  await eventually(() => phone.state().live.isSocketOpen);
  assert.equal(shownStatus(phone, job), "accepted");
  await eventually(() => phone.state().persisted.stream.syncVersion >= 0);

  const silent = sockets.at(-1);
  relay.silence();
  await dispatch.post(`/dispatch/jobs/${job.id}/waybills`, PNG, AS_PNG);
  await dispatch.post(`/dispatch/jobs/${job.id}/comments`, { body: "Wait there" });
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Customer left" });

  await phone.deliver([fixAt(phone)]);
  await eventually(() => sockets.at(-1) !== silent && sockets.at(-1).connected);
  assert.equal(shownStatus(phone, job), "cancelled");
  assert.equal(phone.state().persisted.threads[job.id].comments[0].body, "Wait there");
  assert.equal(selectWaybills(phone.state(), job.id).length, 1);
  assert.deepEqual(phone.reports, []);
});
