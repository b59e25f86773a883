import { addMinutes, CITY_CENTRE } from "@orloj/common";
import { SAMPLE_ZONES } from "../dev/sample-city/parking";
import { registerDriver } from "../server/test/support/driver";
import { expectAccessible } from "./support/accessibility";
import { showTab } from "./support/controls";
import { expect, storedState, test } from "./support/fixtures";
import { cameraOf, drawnOn, moveMap, tapMap, waitForMap } from "./support/map";
import { parkHere, passMinutes } from "./support/parking";

const SKIPPED = 1;
const CANCELLED = 3;

const button = (scope, name) => scope.getByRole("button", { name });

async function openStop(page, typed, name) {
  await showTab(page, "Transport");
  await page.getByRole("textbox", { name: "Search lines and stops" }).fill(typed);
  await button(page, new RegExp(`^${name}`))
    .first()
    .click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

const departures = (page, line = "(Metro|Tram) \\w+") =>
  button(page, new RegExp(`^${line} .*\\d\\d:\\d\\d`));

const fail = (route) =>
  route.fulfill({
    status: 500,
    headers: { "Access-Control-Allow-Origin": "*" },
    json: { status: "error", code: "INTERNAL", message: "Failed" },
  });

test.afterEach(({ backend }) => backend.standIns.transitFeeds.publish());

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
  await passMinutes(page, backend, 0.5);
  await backend.standIns.transitFeeds.publish();
  const hasMoved = (tram) => before.some(({ id, lat }) => id === tram.id && lat !== tram.lat);
  await expect.poll(async () => (await trams()).some(hasMoved)).toBe(true);

  const sheet = page.getByRole("dialog", { name: /^(Tram|Metro|Bus) \w+$/ });
  await expect(async () => {
    const [tram] = await trams();
    await moveMap(page, tram, 14.5);
    await tapMap(page, tram);
    await expect(sheet).toBeVisible({ timeout: 3000 });
  }).toPass();
  await expect(sheet).toContainText(/Towards .*(On time|min late|min early|No live data)/);
  await button(sheet, "Close").click();

  backend.setSwitches({ apiDown: true });
  await expect(async () => {
    await page.clock.fastForward(61_000);
    expect(await drawnOn(page, "vehicle-icons")).toEqual([]);
  }).toPass();
});

test("a tapped tram tells its own line and delay", async ({ page, backend, openApp }) => {
  // A place and a trip that no other test reports, since the server remembers a vehicle for a minute.
  const [lat, lon] = [50.08, 14.53];
  const [stop] = (await backend.guest.get("/stops?q=klamovka")).body;
  const { body: day } = await backend.guest.get(`/stops/${stop.id}/timetable`);
  const { tripId, lineCode } = day.departures.find(
    ({ departAt }) => new Date(departAt) > addMinutes(backend.clock.now(), 90),
  );
  const trip = { tripId, startDate: "20270111" };
  await openApp({ as: "guest", layers: { vehicles: true } });
  await backend.standIns.transitFeeds.publish({
    positions: [{ id: "late", vehicle: { trip, position: { latitude: lat, longitude: lon } } }],
    updates: [{ id: "late", tripUpdate: { trip, delay: 3 * 60 } }],
  });
  await moveMap(page, { lat, lon });
  await waitForMap(page, "vehicle-icons");

  await tapMap(page, { lat, lon });
  await expect(page.getByRole("dialog", { name: `Tram ${lineCode}` })).toContainText("3 min late");
});

test("a vehicle glides between two reports", async ({ page, backend, openApp }) => {
  // Far from the tests in the centre, since the server remembers a vehicle for a minute.
  const { lat, lon } = SAMPLE_ZONES.dayParkAndRide;
  const STEP = 0.001;
  async function report(latitude) {
    const vehicle = {
      trip: { tripId: "extra", routeId: "L23" },
      position: { latitude, longitude: lon },
    };
    await backend.standIns.transitFeeds.publish({ positions: [{ id: "1", vehicle }] });
    await page.clock.fastForward(5000);
  }
  async function percentOfTheWay() {
    const tram = (await drawnOn(page, "vehicle-icons")).find(({ id }) => id.includes("extra"));
    return tram && Math.round((100 * Math.abs(tram.lat - lat)) / STEP);
  }

  await page.emulateMedia({ reducedMotion: "no-preference" });
  await page.clock.install();
  await openApp({ as: "guest", layers: { vehicles: true } });
  await moveMap(page, { lat, lon });
  await report(lat);
  await expect.poll(percentOfTheWay).toBe(0);
  let reports = 0;
  await expect(async () => {
    await report(lat + (++reports % 2) * STEP);
    await expect
      .poll(async () => (await percentOfTheWay()) % 100, { timeout: 5000 })
      .toBeGreaterThan(0);
  }).toPass({ timeout: 30_000 });
});

test("a board counts down to a late tram, and marks one cancelled and one passing by", async ({
  page,
  backend,
  openApp,
}) => {
  await openApp({ as: "guest" });
  const [stop] = (await backend.guest.get("/stops?q=klamovka")).body;
  const { body: day } = await backend.guest.get(`/stops/${stop.id}/timetable`);
  const [late, cancelled, passing] = day.departures.filter(
    ({ departAt }) => new Date(departAt) > backend.clock.now(),
  );
  const update = ({ tripId }, news, trip) => ({
    id: tripId,
    tripUpdate: { trip: { tripId, ...trip }, ...news },
  });
  await backend.clock.moveTo(addMinutes(late.departAt, 1.5));
  await backend.standIns.transitFeeds.publish({
    updates: [
      update(late, { delay: 6 * 60 }),
      update(cancelled, {}, { scheduleRelationship: CANCELLED }),
      update(passing, {
        stopTimeUpdate: [{ stopId: passing.stopId, scheduleRelationship: SKIPPED }],
      }),
    ],
  });

  await openStop(page, "klamovka", "Klamovka");
  await expect(departures(page).nth(0)).toContainText(/4\smin.*6 min late/);
  await expect(departures(page).nth(1)).toContainText("Cancelled");
  await expect(departures(page).nth(2)).toContainText("Won't stop here");
});

test("a line leads to a stop's board, its other days and the favourites", async ({
  page,
  backend,
  openApp,
}) => {
  await openApp({ as: "guest" });
  await backend.standIns.transitFeeds.publish();
  await showTab(page, "Transport");
  await expect(button(page, /^Tram/)).toContainText(["3", "8", "9", "11"]);
  await expect(page.getByRole("heading", { name: "Trams at night" })).toBeVisible();
  await expectAccessible(page);

  await button(page, "Tram 22").click();
  await waitForMap(page, "line-route", "vehicle-icons");
  await expect(button(page, "Delays in Malá Strana")).toBeVisible();
  const wholeLine = await cameraOf(page);
  await button(page, "Opposite direction").click();
  await expect(page.getByText("Towards Malostranská")).toBeVisible();
  await waitForMap(page, "line-route");
  expect(await cameraOf(page)).toEqual(wholeLine);
  await expectAccessible(page);
  await button(page, /\d+\smin$/)
    .first()
    .click();
  await expect(departures(page, "Tram 22").first()).toContainText(/min|Now/);
  await button(page, "Add to favourites").click();
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await expect(departures(page).first()).toContainText(/0[0-5]:\d\d/);
  await button(page, "From 00:00").click();
  await page.getByRole("textbox", { name: "Choose a time" }).fill("17:30");
  await button(page, "Done").click();
  await expect(departures(page).first()).toContainText(/17:3\d/);
  await button(page, "Date").click();
  await page.getByRole("textbox", { name: "Choose a date" }).fill("2099-01-01");
  await button(page, "Done").click();
  await expect(page.getByText("The timetable doesn't cover this date")).toBeVisible();

  await page.reload();
  await showTab(page, "Transport");
  await expect(button(page, /Tram \d+ .*10:\d\d/)).toBeVisible();
});

test("a place's English name finds the stops near it, but a line's number means the line", async ({
  page,
  openApp,
}) => {
  await openApp({ as: "guest" });
  await showTab(page, "Transport");
  const search = page.getByRole("textbox", { name: "Search lines and stops" });
  await search.fill("airport");
  await expect(page.getByText("Stops near Václav Havel Airport")).toBeVisible();
  await expect(button(page, /^Letiště/)).toBeVisible();

  // No place in the sample city has a line's number in its name.
  await page.route("**/stops?q=22", (route) =>
    route.continue({ url: route.request().url().replace("q=22", "q=airport") }),
  );
  await Promise.all([page.waitForResponse(/\/stops\?/), search.fill("22")]);
  await expect(button(page, /^Tram 22/)).toBeVisible();
  await expect(button(page, /^Letiště/)).toBeHidden();
});

test("in airplane mode a timetable viewed earlier opens with its age, and Pay is disabled", async ({
  page,
  context,
  backend,
  openApp,
}) => {
  const zone = SAMPLE_ZONES.roundTheClock;
  const pay = button(page, "Pay 40 Kč · ");
  await page.clock.install();
  await openApp({ as: await registerDriver(backend), at: zone });
  await parkHere(page, zone);
  await expect(pay).toBeEnabled();
  await button(page, "Close").click();
  await openStop(page, "andel", "Anděl");
  await expect(departures(page).first()).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("orloj.queries")))
    .toContain("stop timetable");
  await button(page, "Back").click();

  await context.setOffline(true);
  await page.clock.fastForward("02:00:00");
  await openStop(page, "and", "Anděl");
  await expect(page.getByRole("alert")).toHaveText(/saved 2 h ago/);
  await expect(departures(page).first()).toContainText(/12:0\d.*No live data/);
  await button(page, "Back").click();
  await showTab(page, "Map");
  await waitForMap(page, "zone-fills");
  await tapMap(page, zone);
  await expect(page.getByText("No connection — payment unavailable")).toBeVisible();
  await expect(pay).toBeDisabled();

  backend.setSwitches({ apiDown: true });
  await context.setOffline(false);
  await page.reload();
  await showTab(page, "Transport");
  await expect(button(page, "Tram 22")).toBeVisible();
  await openStop(page, "andel", "Anděl");
  await expect(departures(page).first()).toContainText(/12:0\d/);
});

test("a line's map fits its route again in a smaller window", async ({ page, openApp }) => {
  const stopsInView = async () => (await drawnOn(page, "line-stops")).map(({ name }) => name);
  const bothEnds = expect.arrayContaining(["Zličín", "Černý Most"]);
  await page.setViewportSize({ width: 800, height: 900 });
  await openApp({ as: "guest" });
  await showTab(page, "Transport");
  await button(page, "Metro B").click();
  await expect.poll(stopsInView).toEqual(bothEnds);
  const { zoom } = await cameraOf(page);

  await page.setViewportSize({ width: 320, height: 640 });
  await expect.poll(async () => (await cameraOf(page)).zoom).toBeLessThan(zoom);
  await expect.poll(stopsInView).toEqual(bothEnds);
});

test("the list of lines keeps its place under a line's page", async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 420 });
  await openApp({ as: "guest" });
  await showTab(page, "Transport");
  const tram = button(page, "Tram 22");
  await tram.evaluate((element) => element.scrollIntoView());
  await expect(button(page, "Metro A")).not.toBeInViewport();

  await tram.click();
  await button(page, /^Back$/).click();

  await expect(tram).toBeInViewport();
  await expect(button(page, "Metro A")).not.toBeInViewport();
});

test("trying a stop again brings back its live board too", async ({ page, openApp }) => {
  await openApp({ as: "guest" });
  await page.route("**/stops/*/*", fail);
  await openStop(page, "andel", "Anděl");
  await expect(button(page, "Try again")).toBeVisible();

  await page.unrouteAll();
  const asked = [];
  page.on("request", (request) => asked.push(request.url().match(/departures|timetable/)?.[0]));
  await button(page, "Try again").click();
  await expect(departures(page).first()).toBeVisible();
  expect(asked).toEqual(expect.arrayContaining(["departures", "timetable"]));
});

test("a failed search can be tried again, and a stop with no live board keeps its lines and star", async ({
  page,
  openApp,
}) => {
  await openApp({ as: "guest" });
  await page.route("**/stops?*", fail, { times: 1 });
  await page.route("**/departures?*", fail);
  await showTab(page, "Transport");
  await page.getByRole("textbox", { name: "Search lines and stops" }).fill("andel");
  await expect(button(page, "Try again")).toBeVisible();
  await expect(page.getByText("No such line or stop")).toBeHidden();

  await button(page, "Try again").click();
  await button(page, /^Anděl/).click();
  await expect(departures(page).first()).toContainText("No live data");
  await expect(page.getByRole("radio", { name: "Tram 9", exact: true })).toBeVisible();
  await expect(button(page, "Add to favourites")).toBeVisible();
});

test("a favourite that has left the timetable says so and can be removed, even if the lines fail", async ({
  page,
  openApp,
}) => {
  const stops = [{ id: "closed", name: "Old Depot" }];
  await page.route("**/lines", fail);
  await openApp({ as: "guest", stored: { "orloj.favourite-stops": storedState({ stops }) } });
  await showTab(page, "Transport");
  await button(page, "Old Depot This stop isn't in the current timetable.").click();
  await button(page, "Remove from favourites").click();
  await button(page, /^Back$/).click();
  await expect(page.getByText(/^Tap the star on a stop/)).toBeVisible();
});
