import { SAMPLE_ZONES } from "../dev/sample-city/parking";
import { registerDriver } from "../server/test/support/driver";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { drawnOn, tapMap } from "./support/map";
import { chooseDestination, typePlace } from "./support/search";

const button = (scope, name) => scope.getByRole("button", { name });
const optionsOn = (page) =>
  page.getByRole("list", { name: "Parking within 1 km" }).getByRole("listitem");

test("a guest finds parking by car, is asked to sign in, and keeps the zone and duration", async ({
  backend,
  page,
  openApp,
}) => {
  const driver = await registerDriver(backend);
  await openApp({ as: "guest" });
  await chooseDestination(page, "estates theatre", "Stavovské divadlo");
  await page.getByRole("tab", { name: "By car" }).click();

  const option = optionsOn(page).filter({ hasText: SAMPLE_ZONES.twoHourLimit.code });
  await expect(option).toContainText(/\d+\sm · \d+\smin walk40\sKč \/ hMax 2\sh/);
  await page.getByRole("radio", { name: "2 h", exact: true }).click();
  await expect(option).toContainText("80 Kč");
  await expectAccessible(page);

  await button(option, /^Železná/).click();
  const sheet = page.getByRole("dialog", { name: SAMPLE_ZONES.twoHourLimit.code });
  await button(sheet, "Pay 80 Kč").click();
  await page.getByRole("textbox", { name: "E-mail" }).fill(driver.email);
  await page.getByRole("textbox", { name: "Password" }).fill(driver.password);
  await button(page, /^Sign in$/).click();

  await expect(button(sheet, `Pay 80 Kč · ${driver.vehicle.plate}`)).toBeEnabled();
});

test("by car, options are compared for a stay, on a list and a map, above park and ride", async ({
  backend,
  page,
  openApp,
}) => {
  await backend.clock.moveTo(new Date("2027-01-11T21:00:00+01:00"));
  await openApp({ as: "guest", at: { lat: 50.04, lon: 14.2 } });
  await chooseDestination(page, "orloj", "Pražský orloj");
  await page.getByRole("tab", { name: "By car" }).click();
  await expect(button(page, /^P\+R Zličín/)).toContainText("50 Kč");

  await page.getByRole("radio", { name: "3 h" }).click();
  await page.getByRole("radio", { name: "Cheapest" }).click();
  await button(page, /^Show \d+ more options/).click();
  const options = optionsOn(page);
  await expect(options.first()).toContainText(/walk0\sKč.*Free until tomorrow 08:00/);
  await expect(options.nth(-2)).toContainText("Too short: max 2 h");
  await expect(options.last()).toContainText("Price unknown");

  await button(options.first(), /more zones like this/).click();
  const folded = button(options.first(), /min walk$/).first();
  const [code] = /P\d+-\d{4}/.exec(await folded.textContent());
  await folded.click();
  await button(page.getByRole("dialog", { name: code }), "Close").click();

  const pinNumbers = async () => (await drawnOn(page, "option-pins")).map(({ number }) => number);
  await expect.poll(async () => new Set(await pinNumbers()).size).toBe(await options.count());
  await tapMap(page, SAMPLE_ZONES.centralMall);
  await expect(page.getByRole("dialog", { name: "Palladium" })).toBeVisible();
});

test("the code on a street sign opens its zone, but half a code opens none", async ({
  page,
  openApp,
}) => {
  await openApp({ as: "guest" });
  await button(page, "Where to?").click();
  const field = page.getByRole("textbox", { name: "Where to?" });

  await field.fill("p1 9999");
  await expect(page.getByText("Nothing found")).toBeVisible();
  await field.fill("p1 010");
  await expect(button(page, /^P1-0101 Pařížská · Blue/)).toBeVisible();
  await field.press("Enter");
  await expectAccessible(page);

  await field.fill("p1 0102");
  await field.press("Enter");
  await expect(page.getByRole("dialog", { name: "P1-0102" })).toContainText("Železná");
});

test("home and recent places outlast a restart, and serve as an origin", async ({
  backend,
  page,
  openApp,
}) => {
  await openApp({ as: "guest" });
  await button(page, "Where to?").click();
  await button(page, /^Home/).click();
  await typePlace(page, "Home address", "korunni 3", /^Korunní \d+\/3 /);
  await typePlace(page, "Where to?", "rudolfinm", "Rudolfinum");

  await button(page, "From City centre").click();
  await expectAccessible(page);
  await button(page, /^Home Korunní/).click();
  await expect(button(page, /^From Korunní/)).toBeVisible();
  await button(page, "Swap start and destination").click();
  await expect(button(page, "From Rudolfinum")).toBeVisible();

  await page.goto(backend.webUrl);
  await button(page, "Where to?").click();
  await expect(button(page, "Rudolfinum")).toBeVisible();
  await button(page, "Clear recent places").click();
  await expect(button(page, "Rudolfinum")).toBeHidden();
  await button(page, "Change home").click();
  await button(page, /^Remove home Korunní/).click();
  await expect(button(page, "Home Add an address")).toBeVisible();
});
