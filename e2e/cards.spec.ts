import { newFleetNumber, registerDriver, submitGatewayPage } from "../server/test/support/driver";
import { expectAccessible } from "./support/accessibility";
import { agree, button, field, openFromAccount, showTab } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { swipeLeft } from "./support/swipe";

async function openGateway(page) {
  const opened = page.waitForEvent("popup");
  await button(page, "Continue to card entry").click();
  return opened;
}

test("only the server decides whether the gateway's page saved a bank card", async ({
  page,
  openApp,
  backend,
}) => {
  const user = await backend.register();
  await openApp({ as: user });
  await openFromAccount(page, "Cards");
  await expect(page.getByText("No cards yet")).toBeVisible();
  await button(page, "Add card").click();

  await page.evaluate(() => {
    const open = window.open;
    window.open = () => ((window.open = open), null);
  });
  await button(page, "Continue to card entry").click();
  await expect(page.getByText("The browser blocked the payment service's page.")).toBeVisible();

  await (
    await openGateway(page)
  )
    .getByRole("link", { name: "Cancel" })
    .click({ noWaitAfter: true });
  await expect(page.getByText("No card was entered.")).toBeVisible();

  // The card is entered, but the first question about it gets no answer.
  const silence = { status: 503, json: { code: "GATEWAY_UNAVAILABLE" } };
  await page.route("**/finish", (route) => route.fulfill(silence), { times: 1 });
  const gateway = await openGateway(page);
  await gateway.getByLabel("Card number").fill("4242 4242 4242 4242");
  await gateway.getByLabel("Expiry").fill("12/30");
  await gateway.getByLabel("Security code").fill("123");
  await button(gateway, "Save card").click({ noWaitAfter: true });
  await expect(page.getByRole("alert")).toContainText("The payment service isn't answering");
  await field(page, /^Label/).fill("Visa");
  await button(page, "Continue to card entry").click();

  await expect(button(page, /^Visa.*4242 · Private/)).toContainText(user.email);
  expect((await user.get("/cards")).body).toMatchObject([{ kind: "card", label: "Visa" }]);
  await expectAccessible(page);
});

test("a card entered after the form stopped waiting is saved, even across a restart", async ({
  page,
  openApp,
  backend,
}) => {
  // As on Android, where any return to the app is reported as the page's closing.
  async function enterLate(number) {
    await button(page, "Add card").click();
    const gateway = await openGateway(page);
    await gateway.waitForURL("**/card/*");
    await gateway.close();
    await expect(page.getByText("No card was entered.")).toBeVisible();
    await submitGatewayPage(gateway.url(), { number, expiry: "12/30", code: "123" });
  }
  const user = await backend.register();
  await openApp({ as: user });
  await openFromAccount(page, "Cards");

  await enterLate("4242424242424242");
  await field(page, /^Label/).fill("Visa");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(button(page, /^Visa.*4242/)).toBeVisible();

  await enterLate("5555555555554444");
  await page.reload();
  await openFromAccount(page, "Cards");
  await expect(button(page, /^My card.*4444/)).toBeVisible();
  expect((await user.get("/cards")).body).toHaveLength(2);
});

test("a fleet card takes checked company details, and its PIN is kept nowhere", async ({
  page,
  openApp,
  backend,
}) => {
  const user = await backend.register();
  const number = newFleetNumber();
  await openApp({ as: user });
  await openFromAccount(page, "Cards");
  await button(page, "Add card").click();

  await showTab(page, "CCS fleet card");
  await field(page, "Card number").fill(number);
  await field(page, "PIN").fill("0000");
  await showTab(page, "Business");
  await page.getByRole("switch", { name: "Same as account e-mail" }).click();
  await field(page, "Invoice e-mail").fill("fleet@");
  await page.getByRole("switch", { name: "Invoice a company" }).click();
  await field(page, "Company name").fill("Řehoř Ďurďa");
  await field(page, "Registered address").fill("Žďár");
  await field(page, /IČO/).fill("12345678");
  await button(page, "Save card").click();
  await expect(page.getByRole("alert")).toHaveText([/Enter an address/, /isn't a valid IČO/]);
  await expectAccessible(page);

  await field(page, "Invoice e-mail").fill(" Fleet@Example.test");
  await field(page, /IČO/).fill("123 45 679");
  await button(page, "Save card").click();
  await expect(page.getByRole("alert")).toHaveText("The card's number or PIN is wrong.");
  await field(page, "PIN").fill("918273");
  await button(page, "Save card").click();

  await expect(button(page, /^Company CCS card/)).toContainText("fleet@example.test");
  expect((await user.get("/cards")).body).toMatchObject([
    { kind: "fleet", purpose: "business", company: { name: "Řehoř Ďurďa", ico: "12345679" } },
  ]);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain("fleet@example.test");
  expect(await stored()).not.toMatch(new RegExp(`\\b918273\\b|${number}`));
});

test("a card is deleted by a swipe or a button, but not while it pays for parking", async ({
  page,
  openApp,
  backend,
}) => {
  const driver = await registerDriver(backend, { card: { label: "Fuel" } });
  const session = await driver.park();
  await openApp({ as: driver });
  await openFromAccount(page, "Cards");

  await swipeLeft(button(page, /^Fuel/));
  await button(page, "Delete Fuel").click();
  await agree(page, "Delete");
  await expect(page.getByText("This card is paying for parking right now.")).toBeVisible();

  await driver.end(session);
  await button(page, /^Fuel/).click();
  await button(page, "Delete card").click();
  await agree(page, "Delete");
  await expect(page.getByText("No cards yet")).toBeVisible();
  expect((await driver.get("/cards")).body).toEqual([]);
});
