import { randomUUID } from "node:crypto";
import { PASSWORD } from "../server/test/support/backend";
import { linkMailedTo } from "../server/test/support/links";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const controlsOf = (page) => ({
  button: (name) => page.getByRole("button", { name, exact: true }),
  field: (name) => page.getByRole("textbox", { name, exact: true }),
  tab: (name) => page.getByRole("tab", { name }),
  agree: (name) => page.getByRole("alertdialog").getByRole("button", { name }).click(),
});

const expectMap = (page) =>
  expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
const storedOn = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test("a newcomer looks around, registers, signs out leaving nothing, and signs in", async ({
  page,
  openApp,
}) => {
  const { button, field, tab, agree } = controlsOf(page);
  const email = `${randomUUID()}@example.test`;
  await openApp();
  await button("Continue as guest").click();
  await expectMap(page);
  await page.reload();
  await tab("Account").click();
  await button("Sign in").click();

  await tab("Register").click();
  await field("E-mail").fill(email);
  await field("Password").fill("short");
  await button("Create account").click();
  await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
  await expectAccessible(page);
  await field("Password").fill(PASSWORD);
  await button("Create account").click();
  await expectMap(page);
  await expect.poll(() => storedOn(page)).toContain(email);

  await tab("Account").click();
  await expect(page.getByText(email)).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(true);
  await button("Sign out").click();
  await agree("Sign out");
  await expect.poll(() => storedOn(page)).not.toMatch(new RegExp(`${email}|Token|"personal"`));
  await page.context().setOffline(false);

  await field("E-mail").fill(email);
  await field("Password").fill("not my password");
  await button("Sign in").click();
  await expect(page.getByText("The e-mail or password is wrong.")).toBeVisible();
  await field("Password").fill(PASSWORD);
  await field("Password").press("Enter");
  await expectMap(page);
});

test("a mailed link opens the app and signs in, once", async ({ page, openApp, backend }) => {
  const { button, field } = controlsOf(page);
  const { email } = await backend.register();
  await openApp();
  await field("E-mail").fill(email);
  await button("E-mail me a link").click();
  const { url } = await linkMailedTo(backend, email, () => button("Send link").click());
  await expect(page.getByText("Check your e-mail")).toBeVisible();
  await expectAccessible(page);

  await page.goto(url);
  await expectAccessible(page);
  await page.getByRole("link", { name: "Open Orloj" }).click();
  await field("Current password").fill(PASSWORD);
  await expectAccessible(page);
  await button("Sign in").click();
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
  const { button, field, tab, agree } = controlsOf(page);
  const { email } = await backend.register();
  await openApp();
  await button("Forgot password?").click();
  await field("E-mail").fill(email);
  await page.goto((await linkMailedTo(backend, email, () => button("Send link").click())).url);
  await page.getByRole("link", { name: "Open Orloj" }).click();
  await field("New password").fill("my second password");
  await button("Save password").click();
  await agree("Remove them and continue");
  await expectMap(page);

  await tab("Account").click();
  await button("Change password").click();
  await field("Current password").fill("my second password");
  await field("New password").fill("my third password");
  await expectAccessible(page);
  await button("Save password").click();
  await expect(button("Change password")).toBeVisible();
  const login = await backend.guest.post("/auth/login", { email, password: "my third password" });
  expect(login.status).toBe(200);
});

test("a sign-in that was ended elsewhere leads back to the sign-in page", async ({
  page,
  openApp,
  backend,
}) => {
  const { button, field, tab } = controlsOf(page);
  const user = await backend.register();
  await openApp({ as: user });
  await tab("Account").click();
  await button("Vehicles").click();
  await button("Add vehicle").click();
  await field("Number plate").fill("1AB2345");

  await user.put("/me/password", { password: PASSWORD, newPassword: "changed elsewhere" });
  await button("Save").click();
  await expect(page.getByText("You were signed out on this phone.")).toBeVisible();
  await button("Continue as guest").click();
  await expectMap(page);
});

test("a language chosen offline reaches the account later", async ({ page, openApp, backend }) => {
  const { tab } = controlsOf(page);
  const user = await backend.register();
  await openApp({ as: user });
  await tab("Account").click();
  await expect(page.getByText(user.email)).toBeVisible();

  backend.setSwitches({ apiDown: true });
  await tab("Čeština").click();
  await page.reload();
  await expect(tab("Účet")).toBeVisible();
  backend.setSwitches();
  await expect.poll(async () => (await user.get("/me")).body.locale).toBe("cs");
});

test("an account is exported and deleted", async ({ page, openApp, backend }) => {
  const { button, tab, agree } = controlsOf(page);
  const user = await backend.register();
  await openApp({ as: user });
  await tab("Account").click();
  await button("Delete account").click();
  await expect(page.getByText("Tax law has us keep them")).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export my data" }).click();
  expect((await download).suggestedFilename()).toBe("orloj-data.zip");

  await button("Delete my account").click();
  await agree("Delete for good");
  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await expect(button("Continue as guest")).toBeVisible();
  expect((await user.get("/me")).status).toBe(401);
});
