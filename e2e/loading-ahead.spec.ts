import { CITY_CENTRE } from "@orloj/common";
import { registerDriver } from "../server/test/support/driver";
import { button, field, showTab } from "./support/controls";
import { expect, test } from "./support/fixtures";

/** Waits until `act` has had `route` answer, and leaves all later calls of it unanswered. */
async function loadOnce(page, route, act) {
  const [answer] = await Promise.all([page.waitForResponse(route), act()]);
  await answer.finished();
  await page.route(route, () => undefined);
}

async function pressUntilLoaded(page, control, route) {
  await control.hover();
  await loadOnce(page, route, () => page.mouse.down());
  await page.mouse.up();
}

async function brushLine(page, name) {
  await button(page, name).hover();
  await page.mouse.down();
  await expect(button(page, name)).not.toHaveCSS("opacity", "1");
  await page.getByRole("heading", { name: "Transport" }).hover();
  await page.mouse.up();
}

async function keptLines(page) {
  const saved = await page.evaluate(() => JSON.parse(localStorage.getItem("orloj.queries")));
  return saved.clientState.queries
    .filter(({ queryKey }) => queryKey[0] === "line")
    .map(({ state }) => state.data.code);
}

test("a page's data is on its way before the finger lifts", async ({ page, backend, openApp }) => {
  await openApp({ as: await registerDriver(backend), at: CITY_CENTRE });
  const back = () => button(page, "Back").click();

  await button(page, /Where to\?/).click();
  await loadOnce(page, /\/journeys\?/, () => field(page, "Where to?").fill("kolbenova"));
  await button(page, /^Kolbenova/)
    .first()
    .click();
  await expect(button(page, /^\d\d:\d\d – \d\d:\d\d/).first()).toBeVisible();
  await back();
  await back();

  await loadOnce(page, /\/invoices\?/, () => showTab(page, "Account"));
  await button(page, "Invoices").click();
  await expect(page.getByText(/^No invoices/)).toBeVisible();
  await back();

  await showTab(page, "Transport");
  await pressUntilLoaded(page, button(page, "Metro B"), /\/lines\/\w+$/);
  await pressUntilLoaded(page, button(page, /^Anděl/), /\/departures\?/);
  await expect(button(page, /^Metro B .*\d\d:\d\d/).first()).toBeVisible();
});

test("a line is kept on the phone once opened, and not when only touched", async ({
  page,
  openApp,
}) => {
  await openApp({ as: "guest" });
  await showTab(page, "Transport");
  await Promise.all([page.waitForResponse(/\/lines\/\w+$/), brushLine(page, "Metro A")]);

  await pressUntilLoaded(page, button(page, "Metro B"), /\/lines\/\w+$/);
  await expect.poll(() => keptLines(page)).toEqual(["B"]);
});

test("a kept line stays on the phone when it is touched later", async ({ page, openApp }) => {
  await openApp({ as: "guest" });
  await showTab(page, "Transport");
  await button(page, "Metro A").click();
  await expect.poll(() => keptLines(page)).toEqual(["A"]);

  await page.reload();
  await showTab(page, "Transport");
  await brushLine(page, "Metro A");
  await button(page, "Metro B").click();
  await expect.poll(async () => (await keptLines(page)).sort()).toEqual(["A", "B"]);
});
