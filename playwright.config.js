import { defineConfig } from "@playwright/test";
import { browserOptions } from "./scripts/browser.js";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: { launchOptions: browserOptions(), actionTimeout: 15_000, screenshot: "only-on-failure" },
});
