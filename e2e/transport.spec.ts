import { CITY_CENTRE } from "@orloj/common";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { drawnOn, moveMap, tapMap, waitForMap } from "./support/map";

async function openStop(page, typed, name) {
  await page.getByRole("tab", { name: "Transport" }).click();
  await page.getByRole("textbox", { name: "Search lines and stops" }).fill(typed);
  await page
    .getByRole("button", { name: new RegExp(`^${name}`) })
    .first()
    .click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

const departures = (page, line = "(Metro|Tram) \\w+") =>
  page.getByRole("button", { name: new RegExp(`^${line} .*\\d\\d:\\d\\d`) });

test("trams move on the map, tell their line and delay, and hide when updates stop", async ({
  page,
  backend,
  openApp,
}) => {
  await page.clock.install();
  await openApp({ as: "guest", layers: { vehicles: true } });
  await backend.standIns.transitFeeds.publish();
  await moveMap(page, CITY_CENTRE, 14.5);
  await waitForMap(page, "vehicle-icons", "vehicle-numbers", "vehicle-bearings");

  const trams = async () =>
    (await drawnOn(page, "vehicle-icons")).filter(({ mode }) => mode === "tram");
  const before = await trams();
  await backend.clock.advance(0.5);
  await backend.standIns.transitFeeds.publish();
  await page.clock.fastForward(30_000);
  const hasMoved = (tram) => before.some(({ id, lat }) => id === tram.id && lat !== tram.lat);
  await expect.poll(async () => (await trams()).some(hasMoved)).toBe(true);

  const sheet = page.getByRole("dialog", { name: /^(Tram|Metro) \w+$/ });
  await expect(async () => {
    const [tram] = await trams();
    await moveMap(page, tram, 14.5);
    await tapMap(page, tram);
    await expect(sheet).toBeVisible({ timeout: 3000 });
  }).toPass();
  await expect(sheet).toContainText(/Towards .*(On time|min late|min early|No live data)/);
  await sheet.getByRole("button", { name: "Close" }).click();

  backend.setSwitches({ apiDown: true });
  await expect(async () => {
    await page.clock.fastForward(61_000);
    expect(await drawnOn(page, "vehicle-icons")).toEqual([]);
  }).toPass();
});

test("a line leads to a stop's board, its other days and the favourites", async ({
  page,
  backend,
  openApp,
}) => {
  await openApp({ as: "guest" });
  await backend.standIns.transitFeeds.publish();
  await page.getByRole("tab", { name: "Transport" }).click();
  await expect(page.getByRole("button", { name: /^Tram/ })).toContainText(["3", "8", "9", "11"]);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Tram 22" }).click();
  await waitForMap(page, "line-route", "vehicle-icons");
  await expect(page.getByRole("button", { name: "Delays in Malá Strana" })).toBeVisible();
  await page.getByRole("tab", { selected: false }).click();
  await expectAccessible(page);
  await page
    .getByRole("button", { name: /\d+\smin$/ })
    .first()
    .click();
  await expect(departures(page, "Tram 22").first()).toContainText(/min|Now/);
  await page.getByRole("button", { name: "Add to favourites" }).click();
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await expect(departures(page).first()).toContainText(/0[0-5]:\d\d/);
  await page.getByRole("button", { name: "Date" }).click();
  await page.getByRole("textbox", { name: "Choose a date" }).fill("2099-01-01");
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByText("The timetable doesn't cover this date")).toBeVisible();

  await page.reload();
  await page.getByRole("tab", { name: "Transport" }).click();
  await expect(page.getByRole("button", { name: /Tram \d+ .*10:\d\d/ })).toBeVisible();
});

test("a timetable viewed earlier opens in airplane mode with its age, also after a restart", async ({
  page,
  context,
  backend,
  openApp,
}) => {
  await page.clock.install();
  await openApp({ as: "guest" });
  await openStop(page, "andel", "Anděl");
  await expect(departures(page).first()).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("orloj.queries")))
    .toContain("stop timetable");
  await page.getByRole("button", { name: "Back" }).click();

  await context.setOffline(true);
  await page.clock.fastForward("02:00:00");
  await openStop(page, "and", "Anděl");
  await expect(page.getByRole("alert")).toHaveText(/saved 2 h ago/);
  await expect(departures(page).first()).toContainText(/12:0\d.*No live data/);

  backend.setSwitches({ apiDown: true });
  await context.setOffline(false);
  await page.reload();
  await page.getByRole("tab", { name: "Transport" }).click();
  await expect(page.getByRole("button", { name: "Tram 22" })).toBeVisible();
  await openStop(page, "andel", "Anděl");
  await expect(departures(page).first()).toContainText(/12:0\d/);
});
