import { expect, test } from "./support/fixtures";

test.use({ locale: "cs-CZ" });

test("a Czech phone gets the four tabs in Czech", async ({ page, openApp }) => {
  await openApp({ as: "guest" });
  for (const name of ["Parkování", "Doprava", "Účet", "Mapa"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page.getByRole("tab", { name })).toHaveAttribute("aria-selected", "true");
  }
});
