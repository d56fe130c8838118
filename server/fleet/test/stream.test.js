import assert from "node:assert/strict";
import { test } from "node:test";
import { signIn } from "../../../testing/client.js";
import { listen } from "../../../testing/socket.js";
import { expectFields, sharedServer } from "../../test/checks.js";

const { url, newCompany } = await sharedServer();

/** A phone that fetches once, and from then on has only its events. */
const follow = async (session) => {
  const { socket, rest } = await listen(url, session);
  const [me, offers] = [await session.get("/me"), new Set()];
  const skipped = [];
  socket.onAny((event, payload, mark) => {
    if (mark.syncVersion !== me.syncVersion + 1) skipped.push(event);
    Object.assign(me, mark, event === "resync" && payload);
    if (event === "job:offered") offers.add(payload.id);
    else if (event === "offer:closed") offers.delete(payload.jobId);
    else if (payload.status === "accepted" || !me.onDuty) offers.clear();
  });
  return async () => {
    await rest();
    const offered = (await session.get("/jobs")).filter(({ status }) => status === "offered");
    assert.deepEqual(
      [me, offers, skipped],
      [await session.get("/me"), new Set(offered.map(({ id }) => id)), []],
    );
  };
};

test("events alone keep both of a driver's phones right about the shift and its offers", async () => {
  const dispatch = await newCompany();
  const first = await dispatch.driverOnDuty();
  const second = await signIn(url, first);
  const checks = [await follow(first), await follow(second)];
  const truck = `/trucks/${first.truck.id}`;
  const [taken, declined] = [await dispatch.offer(first), await dispatch.offer(first)];
  for (const change of [
    () => second.put("/me/duty", { onDuty: true }),
    () => second.put("/me/duty", { onDuty: false }),
    () => first.put("/me/duty", { onDuty: true }),
    () => first.post(`/jobs/${taken.id}/accept`),
    () => dispatch.post(`/dispatch/jobs/${taken.id}/reassign`, { reason: "Too far" }),
    () => second.post(`/jobs/${declined.id}/decline`),
    () => dispatch.patch("/dispatch/company", { phone: "555 0100" }),
    () => dispatch.patch(`/dispatch${truck}`, { plate: "NEW-1" }),
    () => dispatch.patch(`/dispatch/drivers/${first.id}`, { displayName: "Ana María" }),
    () => dispatch.post(`/dispatch/drivers/${first.id}/end-duty`),
    () => dispatch.post(`/dispatch${truck}/release`),
    () => second.post(`${truck}/attach`),
    () => first.post(`${truck}/detach`),
  ]) {
    await change();
    for (const check of checks) await check();
  }
});

test("the answer to each of a driver's writes has the number of its event", async () => {
  const dispatch = await newCompany();
  const driver = await dispatch.driverOnDuty();
  const [declined, taken] = [await dispatch.offer(driver), await dispatch.offer(driver)];
  for (const call of [
    ["POST", `/trucks/${driver.truck.id}/detach`],
    ["POST", `/trucks/${driver.truck.id}/attach`],
    ["PUT", "/me/duty", { onDuty: true }],
    ["POST", `/jobs/${declined.id}/decline`],
    ["POST", `/jobs/${taken.id}/accept`],
  ]) {
    const { epoch, syncVersion } = await driver.post("/locations/batch", { points: [] });
    expectFields(Object.fromEntries((await driver.send(...call)).headers), {
      "towing-epoch": epoch,
      "towing-sync-version": `${syncVersion + 1}`,
    });
  }
});
