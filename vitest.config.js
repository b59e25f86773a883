import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("mobile/src", import.meta.url)) } },
  test: {
    // Far from Prague, so that nothing passes by leaning on the machine's own zone.
    env: { TZ: "America/New_York" },
    // An API test file holds up to ten connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 6),
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
    projects: Object.entries({
      unit: "{common,server,mobile}/src/**/*.test.ts",
      api: "server/test/api/**/*.test.ts",
      city: "server/test/city/**/*.test.ts",
    }).map(([name, files]) => ({
      extends: true,
      // Loading the server's code outlasts most files' tests, and each file starts its own instance.
      test: { name, include: [files], isolate: name !== "api" },
    })),
  },
});
