import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { STEPS } from "@tow/rules";
import { pluck } from "./checks.js";
import { TRIP, clientFor } from "../../testing/client.js";
import { eventually } from "../../testing/socket.js";

/**
 * Keeps drivers working job after job as phones do: a call that gets no answer, or a 5xx, is sent
 * again to `currentUrl()`. `finish()` checks that each acknowledged step is stored once, in order.
 */
export const keepWorking = (dispatch, drivers, currentUrl) => {
  const acknowledged = new Map();
  const progress = { steps: 0, retries: 0 };
  let isOver = false;

  const insist = async (token, ...call) => {
    const { status, body } = await eventually(
      async () => {
        const answer = await clientFor(currentUrl(), token)
          .send(...call)
          .catch(() => null);
        if (answer?.status < 500) return answer;
        progress.retries += 1;
      },
      call[1],
      60_000,
    );
    assert.ok(status < 300, `${call[1]}: ${body.code}`);
    return body;
  };

  const work = async ({ id, accessToken }) => {
    while (!isOver) {
      const order = { ...TRIP, reference: "J", offerTo: [id] };
      const key = { "idempotency-key": randomUUID() };
      const job = await insist(dispatch.dispatchKey, "POST", "/dispatch/jobs", order, key);
      await insist(accessToken, "POST", `/jobs/${job.id}/accept`);
      acknowledged.set(job.id, []);
      for (const toStatus of STEPS.slice(1)) {
        const clientEventId = randomUUID();
        await insist(accessToken, "POST", `/jobs/${job.id}/status`, { clientEventId, toStatus });
        acknowledged.get(job.id).push(clientEventId);
        progress.steps += 1;
      }
    }
  };
  const working = Promise.all(drivers.map(work));

  return {
    progress,
    /** Resolves once `count` more steps have been acknowledged. */
    steps: (count) => {
      const goal = progress.steps + count;
      return Promise.race([working, eventually(() => progress.steps >= goal)]);
    },
    finish: async () => {
      isOver = true;
      await working;
      for (const [jobId, sent] of acknowledged) {
        const { events } = await insist(dispatch.dispatchKey, "GET", `/dispatch/jobs/${jobId}`);
        assert.deepEqual(pluck(events.slice(1), "clientEventId"), sent);
      }
      const doubled = await insist(dispatch.dispatchKey, "GET", "/dispatch/jobs?status=offered");
      assert.deepEqual(doubled, []);
    },
  };
};
