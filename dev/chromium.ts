import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

const onPath = (process.env.PATH ?? "")
  .split(delimiter)
  .flatMap((folder) => ["chromium", "chromium-browser"].map((name) => join(folder, name)))
  .find((path) => existsSync(path));

const executablePath = process.env.CHROMIUM_PATH ?? onPath;

/** `CHROMIUM_PATH`, else Chromium on the PATH, else an installed Chrome. */
export const chromiumOptions: LaunchOptions = executablePath
  ? { executablePath }
  : { channel: "chrome" };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-GB",
  // Far from Prague, to show that the app tells Prague's time on any phone.
  timezoneId: "America/New_York",
} satisfies BrowserContextOptions;
