import { test as base, expect } from "@playwright/test";
import { startTestServer } from "../testing/server.js";

/** `server` is a real one, shared by a worker's tests; `dispatch` is a company of the test's own. */
export const test = base.extend({
  serverOptions: [{}, { option: true, scope: "worker" }],
  server: [
    async ({ serverOptions }, provide) => {
      const server = await startTestServer(serverOptions);
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  dispatch: async ({ server }, provide) => provide(await server.newCompany()),
  page: async ({ page }, provide) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    await provide(page);
    expect(faults, "errors thrown in the page").toEqual([]);
  },
});

export { expect };
