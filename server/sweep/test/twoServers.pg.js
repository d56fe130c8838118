import assert from "node:assert/strict";
import { after, test } from "node:test";
import { eventually } from "../../../testing/socket.js";
import { pluck, times } from "../../test/checks.js";
import { startPair } from "../../test/cluster/pair.js";

const { a, dispatch, onB, close } = await startPair();
after(close);

test("two servers ask each driver once for each job, and one finishes when the other is killed", async () => {
  const drivers = await Promise.all(times(4, () => dispatch.driverOnDuty()));
  const jobs = await Promise.all(times(6, () => dispatch.offer([], { autoOffer: true })));
  const declineSome = async (phone) => {
    for (let count = 0; count < jobs.length / 2; count++) {
      const offers = await eventually(async () => {
        const open = await phone.get("/jobs");
        return open.length > 0 && open;
      });
      assert.equal(offers.length, 1);
      await phone.post(`/jobs/${offers[0].id}/decline`, { ifOpen: true });
    }
  };
  await Promise.all(drivers.map((driver, n) => declineSome(n % 2 ? driver : onB(driver))));
  await a.stop("SIGKILL");
  await Promise.all(drivers.map(onB).map(declineSome));

  for (const job of jobs) {
    const log = await onB(dispatch).get(`/dispatch/jobs/${job.id}/log`);
    assert.deepEqual(pluck(log, "kind"), [
      "created",
      ...drivers.flatMap(() => ["offered", "declined"]),
    ]);
    const asked = log.flatMap((entry) => entry.drivers ?? []);
    assert.deepEqual(pluck(asked, "id").sort(), pluck(drivers, "id").sort());
  }
});
