import { SAMPLE_ZONES } from "../dev/sample-city/parking";
import { PASSWORD } from "../server/test/support/backend";
import { newFleetNumber, registerDriver, TEST_CARDS } from "../server/test/support/driver";
import { expectAccessible } from "./support/accessibility";
import { button, field, showTab } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { moveMap, tapMap } from "./support/map";
import {
  expectTimeLeft,
  fact,
  openRunningSession,
  parkHere,
  passMinutes,
  watchLedger,
} from "./support/parking";

const { roundTheClock, twoHourLimit, daytimeOnly, unpriced, dayParkAndRide, mallWithFreeMinutes } =
  SAMPLE_ZONES;

async function tapZone(page, zone) {
  const sheet = page.getByRole("dialog", { name: zone.code });
  await moveMap(page, zone, 17);
  // The zone's outline may still be on its way.
  await expect(async () => {
    if (await sheet.isHidden()) await tapMap(page, zone);
    await expect(sheet).toBeVisible({ timeout: 500 });
  }).toPass();
  return sheet;
}

test("a new account has no parking yet", async ({ page, openApp, backend }) => {
  await openApp({ as: await backend.register() });
  await showTab(page, "Parking");
  await expect(page.getByText("No parking yet — pick a zone on the map.")).toBeVisible();
  await expect(page.getByRole("timer").or(button(page, "Park again"))).toHaveCount(0);
});

test("a newcomer registers, adds a plate and a card, pays, extends and ends", async ({
  page,
  openApp,
  backend,
}) => {
  const moved = watchLedger(backend);
  await openApp({ as: "guest", at: twoHourLimit });
  const sheet = await parkHere(page, twoHourLimit);
  await button(sheet, "15 minutes more").dblclick();
  await button(sheet, "Pay 60 Kč").click();

  await showTab(page, "Register");
  await field(page, "E-mail").fill(`${crypto.randomUUID()}@example.test`);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Create account").click();

  await button(sheet, "Add a vehicle to pay").click();
  await field(page, "Number plate").fill("1ab 2345");
  await button(page, "Save").click();

  await button(sheet, "Add a card to pay").click();
  await addFleetCard(page);

  await button(sheet, "Pay 60 Kč · 1AB2345").click();
  await expectTimeLeft(page, "1:30");

  await test.step("an extension stops at the max stay", async () => {
    await button(page, "Extend").click();
    const extension = page.getByRole("dialog", { name: "Extend parking" });
    await expect(button(extension, "Pay 10 Kč and extend")).toBeEnabled();
    await button(extension, "15 minutes more").click();
    await expect(button(extension, "15 minutes more")).toBeDisabled();
    await expectAccessible(page);
    await button(extension, "Pay 20 Kč and extend").click();
    await expectTimeLeft(page, "2:00");
    await expect(page.getByText(/Move the car by 12:0\d/)).toBeVisible();
    await expect(button(page, "Extend")).toBeDisabled();
  });

  await button(page, "End now").click();
  await expect(page.getByRole("alertdialog")).toContainText("You'll get 70 Kč back.");
  await button(page, "End parking").click();
  await expect(fact(page, "Paid")).toContainText("80 Kč70 Kč refunded");
  expect(moved().sort((a, b) => b - a)).toEqual([60, 20, -20, -50]);
});

async function addFleetCard(page) {
  await showTab(page, "CCS fleet card");
  await field(page, "Card number").fill(newFleetNumber());
  await field(page, "PIN").fill("1234");
  await button(page, "Save card").click();
}

test("a declined card starts nothing, and another card then buys 90 minutes for 60 Kč", async ({
  page,
  openApp,
  backend,
}) => {
  const driver = await registerDriver(backend, { card: { number: TEST_CARDS.declines } });
  const moved = watchLedger(backend);
  await openApp({ as: driver });

  const sheet = await tapZone(page, roundTheClock);
  await expect(sheet).toContainText("Blue · residential");
  await expect(sheet).toContainText("40 Kč / hMax stay 3 h");
  await button(sheet, "Pay 40 Kč · 1AB2345").click();
  await expect(sheet.getByRole("alert")).toContainText(
    "The card was declined: insufficient funds.",
  );
  await expectAccessible(page);
  expect((await driver.get("/sessions")).body).toEqual([]);

  await button(sheet, "15 minutes more").dblclick();
  await sheet.getByRole("button", { name: "0002" }).click();
  await button(page, "Add a card").click();
  await addFleetCard(page);
  await expect(sheet.getByRole("button", { name: "1234" })).toBeVisible();
  await button(sheet, "Pay 60 Kč · 1AB2345").dblclick();

  await expect(page.getByText("Active", { exact: true })).toBeVisible();
  await expectTimeLeft(page, "1:30");
  await expect(fact(page, "Paid")).toContainText("60 Kč");
  await expectAccessible(page);
  expect(moved()).toEqual([60]);
});

test("a second payment for the same car offers Extend, and ending with 40 minutes left refunds 20 Kč", async ({
  page,
  openApp,
  backend,
}) => {
  const driver = await registerDriver(backend);
  const moved = watchLedger(backend);
  await page.clock.install();
  await openApp({ as: driver, at: roundTheClock });
  const sheet = await parkHere(page, roundTheClock);
  await expect(button(sheet, "Pay 40 Kč · 1AB2345")).toBeEnabled();

  await driver.park();
  await button(sheet, "Pay 40 Kč · 1AB2345").click();
  await expect(sheet).toContainText("1AB2345 is already parked here until 11:0");
  await button(sheet, "Extend").click();
  const extension = page.getByRole("dialog", { name: "Extend parking" });
  await button(extension, "Close").click();

  await test.step("a double tap on Extend doesn't reach the Pay button that opens under it", async () => {
    await button(page, "Extend").hover();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
    for (let tap = 0; tap < 2; tap++) {
      await page.mouse.down();
      await page.mouse.up();
      await expect(extension).toBeAttached();
      await page.clock.runFor(400);
    }
    await page.clock.resume();
    await button(extension, "Close").click();
  });

  await test.step("a refund that shrank while the question was open is stated again", async () => {
    const question = page.getByRole("alertdialog");
    await button(page, "End now").click();
    await expect(question).toContainText("You'll get 30 Kč back.");
    await passMinutes(page, backend, 20);
    await button(question, "End parking").click();
    await expect(question).toContainText("You'll get 20 Kč back.");
  });

  backend.setSwitches({ gatewayDown: true });
  await button(page, "End parking").click();
  await expect(page.getByText("Ended", { exact: true })).toBeVisible();
  await expect(fact(page, "Paid")).toContainText("20 Kč refund pending");

  backend.setSwitches();
  await passMinutes(page, backend, 1);
  await expect(fact(page, "Paid")).toContainText("20 Kč refunded");
  expect(moved()).toEqual([40, -20]);
});

test("the sheet says when there is nothing to pay, no price, no refund or no need for a card", async ({
  page,
  openApp,
  backend,
}) => {
  const driver = await registerDriver(backend);
  await driver.delete(`/cards/${driver.card.id}`);
  await backend.clock.moveTo(new Date("2027-01-11T23:00:00+01:00"));
  await openApp({ as: driver });

  for (const [zone, says, offersPayment] of [
    [daytimeOnly, "Free nowThere is nothing to pay until tomorrow 08:00.", false],
    [unpriced, "can't be paid in Orloj. Follow the sign.", false],
    [dayParkAndRide, "Ending early refunds nothing here.", true],
  ]) {
    const sheet = await tapZone(page, zone);
    await expect(sheet).toContainText(says);
    await expect(sheet.getByRole("button", { name: "pay" })).toHaveCount(Number(offersPayment));
    await button(sheet, "Close").click();
  }

  await button(await tapZone(page, mallWithFreeMinutes), "Park for free · 1AB2345").click();
  await expectTimeLeft(page, "2:00");
  await expect(fact(page, "Paid")).toHaveText("Paid0 Kč");
});

test("once the cap is reached, extending is free", async ({ page, openApp, backend }) => {
  await backend.clock.moveTo(new Date("2027-01-11T21:00:00+01:00"));
  const driver = await registerDriver(backend);
  const moved = watchLedger(backend);
  await driver.park({ zoneCode: SAMPLE_ZONES.nightCap.code, minutes: 60 });
  await openApp({ as: driver });

  await openRunningSession(page);
  await button(page, "Extend").click();
  await button(page, "Extend for free").click();
  await expect(fact(page, "End")).toContainText("22:15");
  expect(moved()).toEqual([50]);
});
