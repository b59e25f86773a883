import { SAMPLE_ZONES } from "../dev/sample-city/parking";
import { registerDriver } from "../server/test/support/driver";
import { expectAccessible } from "./support/accessibility";
import { agree, button, openFromAccount, showTab } from "./support/controls";
import { expect, storedState, test } from "./support/fixtures";
import { moveMap, tapMap, waitForMap } from "./support/map";
import { passMinutes } from "./support/parking";

const PUSH = "orloj.stand-in.push";
const withPermission = (permission) => ({ [PUSH]: storedState({ permission }) });
const readStored = (page, key) =>
  page.evaluate((name) => JSON.parse(localStorage.getItem(name))?.state, key);
const scheduled = async (page) =>
  ((await readStored(page, PUSH))?.pending ?? []).map(({ content }) => content.title).sort();
const shown = (page) => page.getByRole("log", { name: "System notifications" });

test("the expiry warning comes ten minutes ahead, and extending moves it", async ({
  page,
  backend,
  openApp,
}) => {
  const driver = await registerDriver(backend);
  await driver.park({ minutes: 15 });
  await page.clock.install();
  await openApp({ as: driver, stored: withPermission("granted") });
  await expect
    .poll(() => scheduled(page))
    .toEqual(["Parking ended at 10:15", "Parking ends at 10:15"]);

  await passMinutes(page, backend, 3);
  await expect(shown(page)).toBeEmpty();
  await passMinutes(page, backend, 2);
  await expect(shown(page)).toContainText("Parking ends at 10:15");

  await shown(page).getByRole("button", { name: "Extend", exact: true }).click();
  await page.getByRole("button", { name: /^Pay 10\sKč and extend/ }).click();
  await expect
    .poll(() => scheduled(page))
    .toEqual(["Parking ended at 10:30", "Parking ends at 10:30"]);

  await button(page, "End now").click();
  await button(page, "End parking").click();
  await expect.poll(() => scheduled(page)).toEqual([]);
});

test("signing out takes away the alerts that were shown and those still to come", async ({
  page,
  backend,
  openApp,
}) => {
  const driver = await registerDriver(backend);
  await driver.park({ minutes: 15 });
  await page.clock.install();
  await openApp({ as: driver, stored: withPermission("granted") });
  await showTab(page, "Account");
  await expect.poll(() => scheduled(page)).toHaveLength(2);
  await passMinutes(page, backend, 5);
  await expect(shown(page)).toContainText("1AB2345");

  await button(page, "Sign out").click();
  await agree(page, "Sign out");
  await expect(shown(page)).toBeEmpty();
  await expect.poll(() => scheduled(page)).toEqual([]);
});

test("an alert tapped while the app is closed opens its session", async ({
  page,
  backend,
  openApp,
}) => {
  const driver = await registerDriver(backend);
  const { id } = await driver.park();
  const tapped = { subjectId: id, kind: "expiry" };
  await openApp({ as: driver, stored: { [PUSH]: storedState({ permission: "denied", tapped }) } });
  await expect(button(page, "End now")).toBeVisible();

  await button(page, "Back").click();
  await openFromAccount(page, "Notifications");
  await expect(page.getByRole("alert")).toContainText("Notifications are off for Orloj");
  await expectAccessible(page);
});

test("changing the settings re-plans a running session's alerts", async ({
  page,
  backend,
  openApp,
}) => {
  const driver = await registerDriver(backend);
  const { endAt } = await driver.park();
  await openApp({ as: driver });
  await openFromAccount(page, "Notifications");
  await button(page, "Allow notifications").click();
  await page.getByRole("switch", { name: "Session ended" }).click();
  await page.getByRole("tab", { name: /^15/ }).click();

  const leads = async () =>
    (await readStored(page, PUSH)).pending.map(
      ({ content }) => (Date.parse(endAt) - content.dueAt) / 60_000,
    );
  await expect.poll(leads).toEqual([15]);
});

test("arriving in a paid zone reminds once, and not again after a restart", async ({
  page,
  context,
  backend,
  openApp,
}) => {
  const zone = SAMPLE_ZONES.roundTheClock;
  const watchedLat = async () => (await readStored(page, "orloj.arrival"))?.watched?.lat;
  await openApp({ as: await backend.register(), at: { lat: 50.2, lon: 14.2 } });
  await openFromAccount(page, "Notifications");
  await page.getByRole("switch", { name: "Zone reminder on arrival", checked: false }).click();
  await page
    .getByRole("alertdialog", { name: "Use location in the background?" })
    .getByRole("button", { name: "Continue" })
    .click();
  await expect.poll(watchedLat).toBe(50.2);
  await expect(shown(page)).toBeEmpty();

  await context.setGeolocation({ latitude: zone.lat, longitude: zone.lon });
  await expect(shown(page)).toContainText(`${zone.code} is a paid zone`);

  await context.setGeolocation({ latitude: 50.0755, longitude: 14.437 });
  await page.reload();
  await expect.poll(watchedLat).toBe(50.0755);
  const { calls } = await readStored(page, PUSH);
  expect(calls.filter((call) => call.startsWith("schedule arrival"))).toHaveLength(1);

  await shown(page).getByRole("button", { name: "Don't remind me here" }).click();
  await openFromAccount(page, "Notifications");
  await expect(page.getByText(`Around ${zone.code}`)).toBeVisible();
});

test("a zone that is free now offers a reminder before its paid hours", async ({
  page,
  backend,
  openApp,
}) => {
  const zone = SAMPLE_ZONES.daytimeOnly;
  await backend.clock.advance(13 * 60);
  await page.clock.install();
  await openApp({ as: "guest" });
  await moveMap(page, zone, 18);
  await waitForMap(page, "zone-fills");
  await tapMap(page, zone);
  await button(page, "Remind me").click();
  await expect(page.getByRole("status")).toContainText("Reminder set for tomorrow 07:45");
  await button(page, "Close").click();

  await passMinutes(page, backend, 8 * 60 + 45);
  await shown(page).getByRole("button", { name: "Paid parking starts at 08:00" }).click();
  await expect(page.getByRole("dialog")).toContainText(zone.code);
});
