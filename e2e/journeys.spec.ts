import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { drawnOn, waitForMap } from "./support/map";
import { passMinutes } from "./support/parking";
import { chooseDestination } from "./support/search";

const NEAR_KLAMOVKA = { lat: 50.0712, lon: 14.378 };
const CANCELLED = 3;

const button = (page, name) => page.getByRole("button", { name });
const optionsOn = (page) => button(page, /^\d\d:\d\d – \d\d:\d\d/);

test.beforeEach(({ backend }) => backend.standIns.transitFeeds.publish({}));
test.afterEach(({ backend }) => backend.standIns.transitFeeds.publish());

test("a guest plans a journey, opens it and learns when a ride is cancelled", async ({
  backend,
  page,
  openApp,
}) => {
  const { transitFeeds } = backend.standIns;
  const from = `${NEAR_KLAMOVKA.lat},${NEAR_KLAMOVKA.lon}`;
  const [{ sections }] = (await backend.guest.get(`/journeys?from=${from}&to=Kolbenova`)).body;
  const trip = { tripId: sections[1].tripId, startDate: "20270111" };
  const report = (tripUpdate) => transitFeeds.publish({ updates: [{ id: "1", tripUpdate }] });
  await report({ trip, delay: 60 });

  await page.clock.install();
  await openApp({ as: "guest", at: NEAR_KLAMOVKA });
  await chooseDestination(page, "kolbenova", "Kolbenova");
  const first = optionsOn(page).first();
  await expect(first).toContainText(/from Klamovka1 min late1 transfer.*Leaves (now|in \d min)/);
  await expect(first).toHaveAccessibleName(/Walk \d min Tram 9 .*Metro B/);
  await expectAccessible(page);

  await first.click();
  await expect(button(page, /Klamovka Platform A$/)).toBeVisible();
  await expect(button(page, /Tram 9 Towards Želivského 1 min late/)).toBeVisible();
  await expect(button(page, /Metro B Towards Černý Most No live data/)).toBeVisible();
  await expect(page.getByText(/^Walk 180\sm/)).toBeVisible();
  await expect(page.getByText("Bertramka")).toBeHidden();
  await button(page, /^\d+ stops/)
    .first()
    .click();
  await expect(page.getByText("Bertramka")).toBeVisible();
  await waitForMap(page, "line-route");
  const colours = (await drawnOn(page, "line-route")).map(({ colour }) => colour);
  expect(new Set(colours)).toEqual(new Set(["#7A0603", "#F8B322"]));
  await expectAccessible(page);

  await report({ trip: { ...trip, scheduleRelationship: CANCELLED } });
  await page.clock.fastForward("00:16");
  await expect(page.getByRole("alert")).toContainText("Tram 9 from Klamovka has been cancelled.");
  await expect(page.getByText(/^Leaves /).filter({ visible: true })).toHaveCount(0);
  const cancelledTimes = await page.getByRole("heading").innerText();
  await button(page, "Find another journey").click();
  await expect(first).not.toContainText(cancelledTimes.slice(-5));
});

test("journeys can be later, arrive by a time, or be step-free", async ({ page, openApp }) => {
  await openApp({ as: "guest", at: NEAR_KLAMOVKA });
  await chooseDestination(page, "haje", "Háje");
  await expect(optionsOn(page).last()).toContainText(/^10:5\d/);
  await button(page, "Later options").click();
  await expect(optionsOn(page).last()).toContainText(/^11:[45]\d/);

  await page.getByRole("radio", { name: "Arrive by" }).click();
  await page.getByRole("textbox", { name: "Choose a time" }).fill("15:00");
  await button(page, "Done").click();
  await expect(optionsOn(page).first()).toContainText(/– (14:5\d|15:00)/);
  await expect(button(page, "Earlier options")).toBeVisible();

  const withAnyTram = await optionsOn(page).count();
  await page.getByRole("checkbox", { name: "Step-free" }).click();
  await expect(page.getByText(/^Avoids stairs/)).toBeVisible();
  expect(await optionsOn(page).count()).toBeLessThan(withAnyTram);

  await page.route("**/journeys?*stepFree=true*", (route) => route.fulfill({ json: [] }));
  await page.getByRole("radio", { name: "Leave now" }).click();
  await expect(page.getByText("No step-free journey found")).toBeVisible();
  await button(page, "Show all journeys").click();
  await expect(optionsOn(page).first()).toContainText(/^10:0\d/);
});

test("a journey that leaves just after midnight names its day until that day comes", async ({
  backend,
  page,
  openApp,
}) => {
  await backend.clock.moveTo(new Date("2027-01-11T23:50:00+01:00"));
  await page.clock.install();
  await openApp({ as: "guest" });
  await chooseDestination(page, "krizikova", "Křižíkova");
  await expect(optionsOn(page).first()).toContainText(/^23:5\d/);
  await expect(optionsOn(page).first()).not.toContainText("Tomorrow");
  const afterMidnight = button(page, /^00:\d\d – /).first();
  await expect(afterMidnight).toContainText(/Tomorrow · Leaves in \d+ min/);

  await afterMidnight.click();
  const tomorrow = page.getByText("Tomorrow").filter({ visible: true });
  await expect(tomorrow).toHaveCount(1);
  await passMinutes(page, backend, 10);
  await expect(tomorrow).toHaveCount(0);
});
