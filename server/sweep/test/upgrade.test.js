import assert from "node:assert/strict";
import { test } from "node:test";
import { clientFor, pointAt } from "../../../testing/client.js";
import { serveSample } from "../../../testing/released.js";
import { MINUTE_MS } from "../../http/times.js";
import { pluck } from "../../test/checks.js";

for (const release of ["1.0.0", "2.0.0"]) {
  test(`a job and a duty from release ${release} are watched like new ones`, async (t) => {
    let time = 0;
    const { server, sample } = await serveSample(release, { now: () => time });
    t.after(server.close);
    time = sample.madeAt + 6 * MINUTE_MS;
    const dispatch = clientFor(server.url, sample.dispatchKey);
    const before = await dispatch.get(`/dispatch/jobs/${sample.jobId}`);
    await server.app.services.sweep.run();
    const { attention, autoOffer } = await dispatch.get(`/dispatch/jobs/${sample.jobId}`);
    assert.deepEqual(
      [attention.pop().kind, attention, autoOffer],
      ["truck_silent", before.attention, false],
    );
    const flags = pluck(await dispatch.get("/dispatch/jobs?attention=true"), "attention").flat();
    for (const { comment, assignmentSeq } of flags.filter((flag) => flag.comment)) {
      assert.equal(assignmentSeq, comment.assignmentSeq);
    }

    await dispatch.post(`/dispatch/drivers/${before.assignedDriverId}/end-duty`);
    const points = [pointAt(time - 1000), pointAt(time + 1000)];
    const { rejected } = await clientFor(server.url, sample.driver.accessToken).post(
      "/locations/batch",
      { points },
    );
    assert.deepEqual(rejected, [{ id: points[1].id, code: "not_on_duty" }]);
  });
}
