import assert from "node:assert/strict";
import { test } from "node:test";
import { sharedServer } from "./checks.js";
import { testRaces } from "./races.js";

const { app, url, dispatch } = await sharedServer();

testRaces(dispatch, [url]);

test("the database itself refuses a second truck, a second active job and a repeated step", async () => {
  const { db } = app.services;
  const { driver, job } = await dispatch.driverOnJob();
  const [spare, second] = [await dispatch.addTruck(), await dispatch.offer(driver)];
  const refused = (query) => assert.rejects(query.execute(), /unique constraint/i);
  const update = (table, { id }, changes) =>
    db.updateTable(table).set(changes).where("id", "=", id);

  await refused(update("trucks", spare, { attachedDriverId: driver.id }));
  await refused(update("jobs", second, { assignedDriverId: driver.id, status: "accepted" }));
  const [event] = await db.selectFrom("events").selectAll().where("jobId", "=", job.id).execute();
  for (const changes of [{ clientEventId: "another" }, { toStatus: "en_route" }]) {
    await refused(db.insertInto("events").values({ ...event, seq: 2, ...changes }));
  }
});
