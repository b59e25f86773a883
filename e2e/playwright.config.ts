import { defineConfig } from "@playwright/test";
import { chromiumOptions, PHONE } from "../dev/chromium";

export default defineConfig({
  globalSetup: "./support/export-app.ts",
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: chromiumOptions,
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
