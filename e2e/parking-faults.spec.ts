import { SAMPLE_ZONES } from "../dev/sample-city/parking";
import { registerDriver, submitGatewayPage, TEST_CARDS } from "../server/test/support/driver";
import { button, showTab } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  expectTimeLeft,
  fact,
  openRunningSession,
  parkHere,
  passMinutes,
  watchLedger,
} from "./support/parking";

const { roundTheClock, twoHourLimit } = SAMPLE_ZONES;
const API = "**/api/v1/**";
const PAY = "Pay 40 Kč · 1AB2345";
const OFFLINE = "No connection — payment unavailable";

/** A driver with the sheet open, about to pay for an hour. */
async function atTheKerb({ page, openApp, backend }, account = {}) {
  const driver = await registerDriver(backend, account);
  await driver.addCard({ label: "Company" });
  await page.clock.install();
  await openApp({ as: driver, at: roundTheClock });
  const sheet = await parkHere(page, roundTheClock);
  await expect(sheet.getByRole("button", { name: "· 1AB2345" })).toBeEnabled();
  return { driver, sheet, moved: watchLedger(backend) };
}

async function extendByQuarter(page) {
  await button(page, "Extend").click();
  await button(page, "Pay 10 Kč and extend").click();
}

test("a changed price is shown first, a refusal is refunded, and a slow payment is checked", async ({
  page,
  openApp,
  backend,
}) => {
  const withOldTariff = async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll(":4000", ":3000") });
  };
  await page.route(`**/zones/${roundTheClock.code}`, withOldTariff);
  const { sheet, moved } = await atTheKerb({ page, openApp, backend });
  await page.unrouteAll({ behavior: "wait" });

  await button(sheet, "Pay 30 Kč · 1AB2345").click();
  await expect(sheet.getByRole("alert")).toContainText("The price has changed from 30 Kč to 40 Kč");
  await expect(sheet).toContainText("40 Kč / h");
  expect(moved()).toEqual([]);

  backend.setSwitches({ registryRefuses: true });
  await button(sheet, PAY).click();
  await expect(sheet.getByRole("alert")).toContainText("refunded in full. 1AB2345 isn't covered.");
  await expect.poll(moved).toEqual([40, -40]);

  backend.setSwitches({ gatewayDown: true });
  await page.route("**/sessions", (route) => void route.fetch().catch(() => undefined));
  await button(sheet, PAY).click();
  await expect(button(sheet, "Paying… not covered yet")).toBeDisabled();
  await expect(sheet.getByRole("alert")).toBeHidden();
  await page.clock.fastForward(20_000);
  await expect(sheet).toContainText("Checking payment…1AB2345 isn't covered yet.");

  backend.setSwitches();
  await expect(fact(page, "Paid")).toContainText("40 Kč");
  expect(moved()).toEqual([40, -40, 40]);
});

test("a history that the phone has kept takes in new sessions after a restart", async ({
  page,
  openApp,
  backend,
}) => {
  const driver = await registerDriver(backend);
  await driver.end(await driver.park());
  await openApp({ as: driver });
  await showTab(page, "Parking");
  await expect(button(page, "Park again")).toHaveCount(1);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("orloj.queries")))
    .toContain('"past"');

  await driver.end(await driver.park());
  await page.reload();
  await showTab(page, "Parking");
  await expect(button(page, "Park again")).toHaveCount(2);
});

test("one retry loads the whole tab, which then tells a server's fault from a lost connection", async ({
  page,
  context,
  openApp,
  backend,
}) => {
  const driver = await registerDriver(backend);
  await driver.park();
  const breakServer = () =>
    page.route("**/sessions?*", (route) =>
      route.fulfill({ status: 500, json: { code: "INTERNAL" } }),
    );
  await breakServer();
  await page.clock.install();
  await openApp({ as: driver });
  await showTab(page, "Parking");
  await expect(page.getByText("This didn't load")).toBeVisible();
  await page.clock.runFor(1000);
  await page.unrouteAll({ behavior: "wait" });
  await button(page, "Try again").click();
  await expect(button(page, "Extend")).toBeEnabled();

  await breakServer();
  await page.clock.fastForward(30_000);
  await expect(page.getByRole("alert")).toContainText("Couldn't refresh");

  await showTab(page, "Account");
  await context.setOffline(true);
  await showTab(page, "Parking");
  await expect(page.getByRole("alert")).toContainText("Offline");
  await expect(button(page, "Extend")).toBeDisabled();
});

test("a lost reply and a restart charge once, for Pay and for Extend", async ({
  page,
  openApp,
  backend,
}) => {
  const { sheet, moved } = await atTheKerb({ page, openApp, backend });
  // Only from the payment on: a read that failed before the tap would disable Pay.
  function loseReplies() {
    let isDown = false;
    return page.route(API, async (route) => {
      if (route.request().method() === "POST") {
        isDown = true;
        await route.fetch();
      }
      await (isDown ? route.abort() : route.continue());
    });
  }
  async function restartUnanswered() {
    await expect(page.getByRole("dialog")).toContainText("Checking payment…");
    await page.reload();
    await expect(page.getByRole("button", { name: "Checking payment…" })).toBeVisible();
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.clock.fastForward(2000);
  }

  await loseReplies();
  await button(sheet, PAY).click();
  await restartUnanswered();
  await expectTimeLeft(page, "1:00");

  await openRunningSession(page);
  await button(page, "Extend").click();
  await expect(button(page, "Pay 10 Kč and extend")).toBeEnabled();
  await loseReplies();
  await button(page, "Pay 10 Kč and extend").click();
  await restartUnanswered();
  await expectTimeLeft(page, "1:15");
  expect(moved()).toEqual([40, 10]);
});

test("only the server decides what came of the bank's approval", async ({
  page,
  openApp,
  backend,
}) => {
  const account = { card: { number: TEST_CARDS.asksApproval } };
  const { sheet, moved } = await atTheKerb({ page, openApp, backend }, account);
  async function bankPageAfter(act) {
    const [bank] = await Promise.all([page.waitForEvent("popup"), act()]);
    await expect(button(bank, "Approve")).toBeVisible();
    return bank;
  }
  async function approveWithoutReturning(bank) {
    await submitGatewayPage(bank.url(), { decision: "approve" });
    await bank.close();
  }
  const pay = () => button(sheet, PAY).click();

  await test.step("the driver backs out", async () => {
    await (await bankPageAfter(pay)).close();
    await expect(sheet).toContainText("with your bank1AB2345 isn't covered yet.");
    await button(sheet, "Cancel the payment").click();
    await expect(sheet).toContainText("The payment was cancelled");
    expect(moved()).toEqual([]);
  });

  await test.step('the browser reports "cancelled" after a success', async () => {
    await approveWithoutReturning(await bankPageAfter(pay));
    await expect(fact(page, "Paid")).toContainText("40 Kč");
  });

  await test.step("the bank's page returns to the app", async () => {
    await button(await bankPageAfter(() => extendByQuarter(page)), "Approve").click();
    await expect(fact(page, "Paid")).toContainText("50 Kč");
  });

  await test.step("the app is killed meanwhile", async () => {
    const bank = await bankPageAfter(() => extendByQuarter(page));
    await page.goto("about:blank");
    await approveWithoutReturning(bank);
    await page.goto(backend.webUrl);
    await expectTimeLeft(page, /1:(30|29)/);
  });
  expect(moved()).toEqual([40, 10, 10]);
});

test("a payment approved while its tab is hidden moves from the list to the running ones", async ({
  page,
  openApp,
  backend,
}) => {
  const driver = await registerDriver(backend, { card: { number: TEST_CARDS.asksApproval } });
  const { payments } = await driver.park();
  await openApp({ as: driver });
  await showTab(page, "Parking");
  await expect(button(page, /Not covered yet$/)).toBeVisible();

  await showTab(page, "Map");
  await submitGatewayPage(payments[0].approvalUrl, { decision: "approve" });
  await expect(page.getByRole("timer")).toBeVisible();
  await showTab(page, "Parking");
  await expect(page.getByRole("heading", { name: "Running" })).toBeVisible();
  await expect(button(page, /Not covered yet$/)).toBeHidden();
});

test("offline, nothing can be paid or is sent later, and a session counts down from the cache", async ({
  page,
  context,
  openApp,
  backend,
}) => {
  const { driver, sheet, moved } = await atTheKerb({ page, openApp, backend });

  await context.setOffline(true);
  await expect(sheet.getByText(OFFLINE)).toBeVisible();
  await expect(button(sheet, PAY)).toBeDisabled();
  const van = await driver.addVehicle({ plate: "5CD6789" });
  await driver.park({ zoneCode: twoHourLimit.code, vehicleId: van.id, minutes: 120 });
  await context.setOffline(false);
  await button(sheet, /^CCS/).click();
  await page.getByRole("radio", { name: "Company" }).click();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("orloj.queries")))
    .toContain('"plateSnapshot":"5CD6789"');

  await test.step("the connection drops just as Pay is tapped", async () => {
    let isDown = false;
    await page.route(API, (route) => {
      isDown ||= route.request().method() === "POST";
      return isDown ? route.abort() : route.continue();
    });
    await button(sheet, PAY).click();
    await expect(sheet).toContainText("Checking payment…");
  });

  await test.step("a cold start an hour later, with no server", async () => {
    await passMinutes(page, backend, 60);
    await page.reload();
    await showTab(page, "Parking");
    await expectTimeLeft(page, "1:00");
    await openRunningSession(page);
    await passMinutes(page, backend, 5);
    await expectTimeLeft(page, "0:55");
    await expect(page.getByText(OFFLINE)).toBeVisible();
    await expect(button(page, "Extend")).toBeDisabled();
    await button(page, "Back").click();
  });

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.clock.fastForward(2000);
  await expect(page.getByRole("alert").filter({ hasText: "never reached us" })).toContainText(
    "Nothing was charged. 1AB2345 isn't covered.",
  );
  expect(moved()).toEqual([80]);

  await button(page.getByRole("alert"), "Try again").click();
  await expect(button(sheet, /^Company/), "the card that was chosen").toBeVisible();
});
