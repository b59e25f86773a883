import { randomUUID } from "node:crypto";
import { PASSWORD } from "../server/test/support/backend";
import { linkMailedTo } from "../server/test/support/links";
import { expectAccessible } from "./support/accessibility";
import { agree, button, field, openFromAccount, showTab } from "./support/controls";
import { expect, test } from "./support/fixtures";

const expectMap = (page) =>
  expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
const storedOn = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test("a newcomer looks around, registers, signs out leaving nothing, and signs in", async ({
  page,
  openApp,
}) => {
  const email = `${randomUUID()}@example.test`;
  await openApp();
  await button(page, "Continue as guest").click();
  await expectMap(page);
  await page.reload();
  await openFromAccount(page, "Sign in");

  await showTab(page, "Register");
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill("short");
  await button(page, "Create account").click();
  await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Create account").click();
  await expectMap(page);
  await expect.poll(() => storedOn(page)).toContain(email);

  await showTab(page, "Account");
  await expect(page.getByText(email)).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(true);
  await button(page, "Sign out").click();
  await agree(page, "Sign out");
  await expect.poll(() => storedOn(page)).not.toMatch(new RegExp(`${email}|Token|"personal"`));
  await page.context().setOffline(false);

  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill("not my password");
  await button(page, "Sign in").click();
  await expect(page.getByText("The e-mail or password is wrong.")).toBeVisible();
  await button(page, "Čeština").click();
  await expect(page.getByText("The e-mail or password is wrong.")).toBeHidden();
  await button(page, "English").click();
  await field(page, "Password").fill(PASSWORD);
  await field(page, "Password").press("Enter");
  await expectMap(page);
});

test("a mailed link opens the app and signs in, once", async ({ page, openApp, backend }) => {
  const { email } = await backend.register();
  await openApp();
  await field(page, "E-mail").fill(email);
  await button(page, "E-mail me a link").click();
  const { url } = await linkMailedTo(backend, email, () => button(page, "Send link").click());
  await expect(page.getByText("Check your e-mail")).toBeVisible();
  await expectAccessible(page);

  await page.goto(url);
  await expectAccessible(page);
  await page.getByRole("link", { name: "Open Orloj" }).click();
  await field(page, "Current password").fill(PASSWORD);
  await expectAccessible(page);
  await button(page, "Sign in").click();
  await expectMap(page);

  await page.goto(url);
  await page.getByRole("link", { name: "Open Orloj" }).click();
  await expect(page.getByText("This link no longer works")).toBeVisible();
});

test("a forgotten password is reset by link, and then changed", async ({
  page,
  openApp,
  backend,
}) => {
  const { email } = await backend.register();
  await openApp();
  await button(page, "Forgot password?").click();
  await field(page, "E-mail").fill(email);
  await page.goto(
    (await linkMailedTo(backend, email, () => button(page, "Send link").click())).url,
  );
  await page.getByRole("link", { name: "Open Orloj" }).click();
  await field(page, "New password").fill("my second password");
  await button(page, "Save password").click();
  await agree(page, "Remove them and continue");
  await expectMap(page);

  await openFromAccount(page, "Change password");
  await field(page, "Current password").fill("my second password");
  await field(page, "New password").fill("my third password");
  await expectAccessible(page);
  await button(page, "Save password").click();
  await expect(button(page, "Change password")).toBeVisible();
  const login = await backend.guest.post("/auth/login", { email, password: "my third password" });
  expect(login.status).toBe(200);
});

test("a sign-in that was ended elsewhere leads back to the sign-in page", async ({
  page,
  openApp,
  backend,
}) => {
  const user = await backend.register();
  await openApp({ as: user });
  await openFromAccount(page, "Vehicles");
  await button(page, "Add vehicle").click();
  await field(page, "Number plate").fill("1AB2345");

  await user.put("/me/password", { password: PASSWORD, newPassword: "changed elsewhere" });
  await button(page, "Save").click();
  await expect(page.getByText("You were signed out on this phone.")).toBeVisible();
  await button(page, "Continue as guest").click();
  await expectMap(page);
});

test("a language chosen offline reaches the account later", async ({ page, openApp, backend }) => {
  const user = await backend.register();
  await openApp({ as: user });
  await showTab(page, "Account");
  await expect(page.getByText(user.email)).toBeVisible();

  backend.setSwitches({ apiDown: true });
  await showTab(page, "Čeština");
  await page.reload();
  await expect(page.getByRole("tab", { name: "Účet" })).toBeVisible();
  backend.setSwitches();
  await expect.poll(async () => (await user.get("/me")).body.locale).toBe("cs");
});

test("an account is exported and deleted", async ({ page, openApp, backend }) => {
  const user = await backend.register();
  await openApp({ as: user });
  await openFromAccount(page, "Delete account");
  await expect(page.getByText("Tax law has us keep them")).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export my data" }).click();
  expect((await download).suggestedFilename()).toBe("orloj-data.zip");

  await button(page, "Delete my account").click();
  await agree(page, "Delete for good");
  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await expect(button(page, "Continue as guest")).toBeVisible();
  expect((await user.get("/me")).status).toBe(401);
});

test("the smallest phone shows the ways in without scrolling", async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp();
  await expect(button(page, "Continue as guest")).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Sign in")).toBeInViewport({ ratio: 1 });
});
