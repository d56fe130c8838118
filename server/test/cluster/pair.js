import assert from "node:assert/strict";
import { clientFor, dispatchFor } from "../../../testing/client.js";
import { addCompanyTo, serve } from "../../../testing/command.js";
import { scratchStore } from "../../../testing/stores.js";

/**
 * Two server processes, `a` and `b`, started together on an empty database. `dispatch` calls `a`.
 * `close()` checks that those still running stop cleanly.
 */
export const startPair = async (clusterUrl) => {
  const store = await scratchStore(clusterUrl);
  assert.ok(store.databaseUrl, "Run these tests with: node scripts/postgres.js");
  const [a, b] = await Promise.all([serve(store.args), serve(store.args)]);
  const dispatch = dispatchFor(a.url, await addCompanyTo(store));
  // A server's start makes the others tell their sockets to refetch, up to a second later.
  await new Promise((resolve) => setTimeout(resolve, 1500));
  return {
    store,
    a,
    b,
    dispatch,
    onB: ({ accessToken, dispatchKey }) => clientFor(b.url, accessToken ?? dispatchKey),
    close: async () => {
      const endings = await Promise.all([a.stop(), b.stop()]);
      await store.remove();
      for (const { code, stderr } of endings) assert.ok(!code && !stderr, stderr);
    },
  };
};
