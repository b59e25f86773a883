import { readFile } from "node:fs/promises";
import { SAMPLE_ZONES } from "../dev/sample-city/parking";
import { mailWith, openPack, pdfText } from "../server/test/support/documents";
import { registerDriver } from "../server/test/support/driver";
import { expectAccessible } from "./support/accessibility";
import { button, showTab } from "./support/controls";
import { expect, test } from "./support/fixtures";

const press = (page, name) => button(page, name).click();

async function download(page, buttonName) {
  const started = page.waitForEvent("download");
  await press(page, buttonName);
  return readFile(await (await started).path());
}

test("a business card's invoice goes to its own address, and can be opened and resent", async ({
  page,
  openApp,
  backend,
}) => {
  const driver = await registerDriver(backend);
  await openApp({ as: driver, at: SAMPLE_ZONES.roundTheClock });
  await showTab(page, "Account");
  await press(page, "Cards");
  await press(page, /^CCS/);
  await showTab(page, "Business");
  await page.getByRole("switch", { name: "Same as account e-mail" }).click();
  await page.getByLabel("Invoice e-mail").fill("acc@example.test");
  await press(page, "Save");
  await expect(page.getByRole("heading", { name: "Payment cards" })).toBeVisible();
  await press(page, "Back");

  await showTab(page, "Map");
  await press(page, /^Park here/);
  await press(page, /^Pay 40/);
  await press(page, /^Invoices/);
  await press(page, /^Invoice 40/);
  await expect(page.getByText(/^Sent to acc@example.test/)).toBeVisible();
  await expectAccessible(page);
  const [invoice] = (await driver.get("/invoices")).body;
  expect(invoice.email).toBe("acc@example.test");

  expect(await pdfText(await download(page, "Open PDF"))).toContain(invoice.number);
  await press(page, "Resend");
  await expect(page.getByText("The e-mail is on its way")).toBeVisible();
  await expect.poll(() => mailWith(backend, "pdf", "acc@example.test")).toHaveLength(2);
  expect(mailWith(backend, "pdf", driver.email)).toEqual([]);
});

test.describe("in Czech", () => {
  test.use({ locale: "cs-CZ" });

  test("last month's pack is downloaded for all cards, and mailed for one", async ({
    page,
    openApp,
    backend,
  }) => {
    const driver = await registerDriver(backend, { locale: "cs" });
    const invoiceEmail = `ucetni.${driver.email}`;
    const business = await driver.addCard({ label: "Firma", purpose: "business", invoiceEmail });
    await driver.park({ zoneCode: SAMPLE_ZONES.dayParkAndRide.code });
    await driver.park({ cardId: business.id, minutes: 90 });
    await backend.clock.moveTo(new Date("2027-02-02T09:00:00+01:00"));
    await driver.end(await driver.park());

    await openApp({ as: driver });
    await showTab(page, "Účet");
    await press(page, "Faktury");
    await expect(page.getByRole("button", { name: /^Faktura/ })).toHaveCount(3);
    await expect(page.getByRole("button", { name: /^Dobropis/ })).toHaveCount(1);
    await expectAccessible(page);

    await press(page, "Podklady pro účetní");
    await page.getByRole("radio", { name: "Leden 2027" }).click();
    await expect(page.getByText("Leden 2027 · 2 doklady")).toBeVisible();
    await expect(page.getByText("110 Kč")).toBeVisible();
    await expectAccessible(page);
    const totalsIn = (zip) => openPack(zip).rows.map((row) => row["Celkem (Kč)"]);
    expect(totalsIn(await download(page, "Stáhnout ZIP"))).toEqual(["50,00", "60,00"]);

    await page.getByRole("radio", { name: /^Firma/ }).click();
    await press(page, "Poslat e-mailem");
    await expect(page.getByRole("dialog")).toContainText(invoiceEmail);
    await press(page.getByRole("dialog"), "Poslat");
    const letters = () => mailWith(backend, "zip", invoiceEmail);
    await expect.poll(letters).toHaveLength(1);
    expect(totalsIn(letters()[0].attachments[0].content)).toEqual(["60,00"]);
  });
});
