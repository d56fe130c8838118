import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LIMITS } from "@tow/rules";
import { kindOf } from "../src/services/api/outcomes.js";
import { itemsOf, outbox, queued, settled } from "../src/store/persisted/outbox.js";

const move = fc.record({ isQueueing: fc.boolean(), count: fc.oneof(fc.nat(60), fc.nat(3000)) });

for (const [lane, cap] of [
  ["steps", Infinity],
  ["points", LIMITS.pointsWaiting],
]) {
  test(`the chunks of ${lane} behave as one plain queue`, () => {
    const property = fc.property(fc.array(move, { maxLength: 25 }), (moves) => {
      let [state, plain, made] = [outbox.getInitialState(), [], 0];
      for (const { isQueueing, count } of moves) {
        if (isQueueing) {
          const items = Array.from({ length: count }, () => ({ id: (made += 1) }));
          state = outbox.reducer(state, queued({ lane, items }));
          plain = [...plain, ...items].slice(-cap);
        } else if (plain[count]) {
          state = outbox.reducer(state, settled({ lane, id: plain[count].id }));
          plain = plain.slice(count + 1);
        }
        const idsOf = (items) => items.map(({ id }) => id).join();
        assert.equal(idsOf(itemsOf(lane, state[lane])), idsOf(plain));
        assert.ok(state[lane].length <= plain.length / 50 + 3);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
}

test("what each status means for a queued item", () => {
  const VERDICTS = {
    success: [200, 201, 204],
    later: [302, 408, 429, 500, 502, 503],
    unauthorized: [401],
    refused: [400, 403, 404, 409, 410, 413, 422],
  };
  for (const [verdict, statuses] of Object.entries(VERDICTS)) {
    for (const status of statuses) assert.equal(kindOf(status), verdict, `${status}`);
  }
  assert.equal(kindOf(403, "account_disabled"), "disabled");
});
