import { test as base, expect } from "@playwright/test";
import { serveWebExport } from "../../dev/expo";
import { MONDAY_MORNING, startTestBackend } from "../../server/test/support/backend";

export { expect };

export const test = base.extend({
  /** The real server, its stand-ins and the exported app, one set for each worker. */
  backend: [
    async ({}, provide) => {
      const web = await serveWebExport(() => backend.url);
      const backend = await startTestBackend({
        webUrl: web.url,
        cityData: process.env.BROWSER_CITY_DATA,
      });
      await provide({ ...backend, webUrl: web.url });
      await web.close();
      await backend.stop();
    },
    { scope: "worker", timeout: 300_000 },
  ],

  /**
   * Opens the app `as` a registered user or "guest", or as a newcomer if neither is given.
   * With `at`, the phone has a location fix there.
   */
  openApp: async ({ backend, page, context }, provide) => {
    backend.setSwitches();
    await backend.clock.moveTo(MONDAY_MORNING);
    const complaints = [];
    page.on("pageerror", (error) => complaints.push(error.stack));
    page.on("console", (message) => {
      // The browser itself logs every refused or failed request.
      const isOurs = !message.text().startsWith("Failed to load resource");
      // Only a script's warnings have arguments. The others are the graphics driver's.
      const isWarning = message.type() === "warning" && message.args().length > 0;
      if (isWarning || (message.type() === "error" && isOurs)) complaints.push(message.text());
    });

    await provide(async ({ as, at, layers, stored, path = "/" } = {}) => {
      if (at) {
        await context.grantPermissions(["geolocation"]);
        await context.setGeolocation({ latitude: at.lat, longitude: at.lon, accuracy: 5 });
        // The browser stamps an emulated fix once, where a phone keeps sending fresh ones.
        await page.addInitScript(() =>
          Object.defineProperty(GeolocationPosition.prototype, "timestamp", {
            get: () => Date.now(),
          }),
        );
      }
      await page.addInitScript(storeOnce, {
        // Moving vehicles keep a software renderer busy, so only tests about them show them.
        "orloj.map-layers": storedState({ vehicles: false, ...layers }),
        ...(as && (await storedIdentity(backend, as))),
        ...stored,
      });
      await page.goto(backend.webUrl + path);
    });
    expect(complaints).toEqual([]);
  },
});

export const storedState = (state) => ({ version: 1, state });

async function storedIdentity(backend, user) {
  if (user === "guest") return { "orloj.identity": storedState({ userId: null, isGuest: true }) };
  // A sign-in of its own: a refresh token shared with the test's client would look stolen.
  const { body } = await backend.guest.post("/auth/login", {
    email: user.email,
    password: user.password,
  });
  return {
    "orloj.identity": storedState({ userId: user.id, isGuest: false }),
    "orloj.tokens": { accessToken: body.accessToken, refreshToken: body.refreshToken },
  };
}

function storeOnce(entries) {
  if (location.protocol !== "http:" || localStorage.getItem("orloj.map-layers")) return;
  for (const [key, value] of Object.entries(entries))
    localStorage.setItem(key, JSON.stringify(value));
}
