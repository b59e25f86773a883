import { CITY_CENTRE, distanceM } from "@orloj/common";
import { SAMPLE_ZONES } from "../dev/sample-city/parking";
import { registerDriver } from "../server/test/support/driver";
import { expectAccessible } from "./support/accessibility";
import { showTab } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { cameraOf, drawnOn, moveMap, tapMap, waitForMap } from "./support/map";

const { purpleBesideBlue: purple, blueBesidePurple: blue, dayParkAndRide, unpriced } = SAMPLE_ZONES;

const button = (page, name) => page.getByRole("button", { name });
const sheet = (page, name) => page.getByRole("dialog", { name });
const codesOn = async (page, layer) => (await drawnOn(page, layer)).map(({ code }) => code);
const expectCentredOn = (page, place) =>
  expect.poll(async () => distanceM(await cameraOf(page), place)).toBeLessThan(1);

async function close(dialog) {
  await button(dialog, "Close").click();
  await expect(dialog).toBeHidden();
}

test("a returning driver with a fix pays in two taps", async ({ page, backend, openApp }) => {
  const driver = await registerDriver(backend);
  await openApp({ as: driver, at: purple });
  const offer = page.getByRole("region", { name: "Parking where you are" });
  await expect(offer).toContainText(purple.code);
  await expect(button(offer, blue.code)).toBeVisible();
  await expectAccessible(page);

  await button(offer, "Park here").click();
  await button(page, /^Pay /).click();

  await expect
    .poll(async () => (await driver.get("/sessions")).body)
    .toMatchObject([{ zoneCode: purple.code, state: "active" }]);
});

test("the map follows the driver, and a vague fix asks which zone", async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ as: "guest", at: unpriced });
  await waitForMap(page, "position-dot");
  await expectCentredOn(page, unpriced);
  await expect.poll(() => codesOn(page, "unpriced-zone-edges")).toContain(unpriced.code);

  await context.setGeolocation({ latitude: purple.lat, longitude: purple.lon, accuracy: 60 });
  await expectCentredOn(page, purple);
  await moveMap(page, CITY_CENTRE);
  await button(page, "Show my position").click();
  await expectCentredOn(page, purple);

  await button(page, "Park here").click();
  await expect(button(sheet(page, "Which zone?"), purple.code)).toBeVisible();
  await button(sheet(page, "Which zone?"), blue.code).click();
  await expect(sheet(page, blue.code)).toBeVisible();
  await expect.poll(() => codesOn(page, "open-zone-fill")).toContain(blue.code);
  const bottomUp = await page
    .getByTestId("map")
    .evaluate(({ maplibre }) => maplibre.getLayersOrder());
  expect(bottomUp.indexOf("zone-codes")).toBeGreaterThan(bottomUp.indexOf("open-zone-fill"));
});

test("a guest who denies location gets the centre and a banner, and taps tell strips 8 m apart", async ({
  page,
  openApp,
}) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (_allow, refuse) => {
      window.prompts = (window.prompts ?? 0) + 1;
      refuse({ code: 1, PERMISSION_DENIED: 1 });
    };
  });
  const prompts = () => page.evaluate(() => window.prompts ?? 0);
  await openApp();
  await expect(button(page, "Continue as guest")).toBeVisible();
  expect(await prompts()).toBe(0);
  await button(page, "Continue as guest").click();

  const banner = page.getByRole("region", { name: "Location isn't allowed" });
  await expect(banner).toContainText("finds the zone you are standing in");
  await waitForMap(page, "zone-fills");
  await expectCentredOn(page, CITY_CENTRE);
  await expect(page.getByText(/^Sample city/)).toBeVisible();
  await button(banner, "Hide this notice").click();
  await expect(banner).toBeHidden();
  expect(await prompts()).toBe(1);

  await expect.poll(() => codesOn(page, "zone-fills")).toContain(purple.code);
  for (const zone of [purple, blue]) {
    await tapMap(page, zone);
    await close(sheet(page, zone.code));
  }

  await tapMap(page, { lat: (purple.lat + blue.lat) / 2, lon: (purple.lon + blue.lon) / 2 });
  await expect(button(sheet(page, "Which zone?"), /^P1-/)).toHaveCount(2);
  await expectAccessible(page);
});

test("far out the map shows car parks, and leads back to the zones", async ({ page, openApp }) => {
  await openApp({ as: "guest" });
  await moveMap(page, dayParkAndRide, 13.9);
  await expect.poll(() => codesOn(page, "car-park-pins")).toContain(dayParkAndRide.code);
  await tapMap(page, dayParkAndRide);
  await close(sheet(page, dayParkAndRide.name));

  await moveMap(page, CITY_CENTRE, 13.9);
  await button(page, "Zoom in to see zones").click();
  await waitForMap(page, "zone-fills");
  await page.emulateMedia({ colorScheme: "dark" });
  await waitForMap(page, "zone-fills", "zone-codes");

  await button(page, "Legend").click();
  await expect(sheet(page, "Legend")).toContainText("Purple · mixed");
  await button(page, "Data credits").click();
  await expect(page.getByText("TSK Praha and IPR Praha")).toBeVisible();
  await expectAccessible(page);
});

test("with no server, the app starts on the zones that it saved", async ({ page, openApp }) => {
  await openApp({ as: "guest", at: purple });
  const saved = () => page.evaluate(() => localStorage.getItem("orloj.queries") ?? "");
  await expect(button(page, "Park here")).toBeVisible();
  await expect.poll(saved).toContain(`["zone","${purple.code}"]`);

  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Offline — showing saved zones")).toBeVisible();
  await expect.poll(() => codesOn(page, "zone-fills")).toContain(purple.code);

  await moveMap(page, dayParkAndRide);
  await expect(page.getByText("Offline — zones may be missing here")).toBeVisible();
});

test("fixes are precise on the map, and spare the battery on other tabs", async ({
  page,
  context,
  openApp,
}) => {
  const [BALANCED, HIGHEST] = [3, 5];
  await page.addInitScript(() => {
    const { watchPosition, clearWatch } = Geolocation.prototype;
    window.watchers = new Map();
    Geolocation.prototype.watchPosition = function (receive, fail, options) {
      const id = watchPosition.call(this, receive, fail, options);
      window.watchers.set(id, options.accuracy);
      return id;
    };
    Geolocation.prototype.clearWatch = function (id) {
      window.watchers.delete(id);
      clearWatch.call(this, id);
    };
  });
  const accuracies = () => page.evaluate(() => [...window.watchers.values()]);
  await openApp({ as: "guest", at: unpriced });
  await expect.poll(accuracies).toEqual([HIGHEST]);

  await showTab(page, "Account");
  await expect.poll(accuracies).toEqual([BALANCED]);

  await showTab(page, "Map");
  await expect.poll(accuracies).toEqual([HIGHEST]);
  await context.setGeolocation({ latitude: purple.lat, longitude: purple.lon, accuracy: 5 });
  await expectCentredOn(page, purple);
});
