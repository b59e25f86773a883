import { API_BASE_PATH } from "@orloj/common";
import { expect, test } from "vitest";
import { SAMPLE_ZONES } from "../../../dev/sample-city/parking";
import { backendForFile } from "../support/backend-for-file";
import { mailWith, pdfText } from "../support/documents";
import { registerDriver, TEST_CARDS } from "../support/driver";

const backend = await backendForFile({ environment: { VAT_BY_OPERATOR: "sample-centres=none" } });
const { settings } = backend.server.cradle;

const COMPANY = { name: "Řehoř Ďurďa", address: "Žďár", ico: "00006947", dic: "CZ00006947" };
const PATIENTLY = { timeout: 60_000 };

const invoicesOf = async (driver, query = "") => (await driver.get(`/invoices${query}`)).body;
const pdfOf = async (driver, { pdfUrl }) =>
  (await driver.get(pdfUrl.replace(backend.url + API_BASE_PATH, ""))).body;
const textOf = async (driver, invoice) => pdfText(await pdfOf(driver, invoice));
const serialOf = ({ number }) => Number(number.slice(-6));

async function received(address, count) {
  await expect.poll(() => mailWith(backend, "pdf", address).length, PATIENTLY).toBe(count);
  return mailWith(backend, "pdf", address);
}

test("an invoice goes to the card's address and holds what a tax document must", async () => {
  const card = { purpose: "business", invoiceEmail: "acc@example.test", company: COMPANY };
  const driver = await registerDriver(backend, { card, locale: "cs" });
  await driver.park({ minutes: 90 });

  const [invoice] = await invoicesOf(driver);
  expect(invoice).toMatchObject({ kind: "invoice", email: "acc@example.test", amountMinor: 6000 });
  const text = await textOf(driver, invoice);
  for (const fact of [
    invoice.number,
    "Zjednodušený daňový doklad",
    "Dodavatel Orloj (ukázka) s.r.o. Ukázková 1, 110 00 Praha 1 IČO 12345679 DIČ CZ12345679",
    "Odběratel Řehoř Ďurďa Žďár IČO 00006947 DIČ CZ00006947",
    "Datum vystavení 11. 1. 2027 Datum zdanitelného plnění 11. 1. 2027",
    "Parkovné 49,59 Kč 21 % 10,41 Kč 60,00 Kč",
    "1AB2345",
    "11. 1. 2027 10:00–11:30",
  ]) {
    expect(text).toContain(fact);
  }
  expect(text).not.toContain("Seller");

  const [letter] = await received("acc@example.test", 1);
  expect(letter.subject).toBe(`Faktura ${invoice.number}`);
  expect(letter.attachments[0].content.equals(await pdfOf(driver, invoice))).toBe(true);
  expect(mailWith(backend, "pdf", driver.email)).toEqual([]);
});

test("a refund split over two payments gives a credit note for each original", async () => {
  const driver = await registerDriver(backend);
  const session = await driver.park();
  await driver.extend(session, { minutes: 30 });
  await backend.clock.moveTo(new Date("2027-01-11T10:40:00+01:00"));
  await driver.end(session);

  const [charge, extension, ...notes] = (await invoicesOf(driver)).reverse();
  expect(await textOf(driver, extension)).toMatch(/Parking extension.*11:00–11:30/);
  expect(Object.fromEntries(notes.map((note) => [note.originalNumber, note.amountMinor]))).toEqual({
    [extension.number]: 2000,
    [charge.number]: 1000,
  });
  const text = await textOf(
    driver,
    notes.find(({ amountMinor }) => amountMinor === 2000),
  );
  expect(text).toContain("Opravný daňový doklad / Corrective tax document");
  expect(text).toContain(`Original document: ${extension.number}`);
  expect(text).toContain("Refund of unused parking time -16,53 Kč 21 % -3,47 Kč -20,00 Kč");
});

test("a charge that the registry refuses is invoiced and credited in full", async () => {
  const driver = await registerDriver(backend);
  backend.setSwitches({ registryRefuses: true });
  await driver.start();

  const [note, invoice] = await invoicesOf(driver);
  expect(note).toMatchObject({ originalNumber: invoice.number, amountMinor: 4000 });
  expect(await textOf(driver, note)).toContain("Refund for parking not provided");
});

test("a declined payment and free time leave no document", async () => {
  const driver = await registerDriver(backend, { card: { number: TEST_CARDS.declines } });
  expect((await driver.start()).status).toBe(402);
  await driver.park({ zoneCode: SAMPLE_ZONES.mallWithFreeMinutes.code });
  expect(await invoicesOf(driver)).toEqual([]);
});

test("thirty payments at once get thirty consecutive numbers, and page without loss", async () => {
  const drivers = await Promise.all(Array.from({ length: 5 }, () => registerDriver(backend)));
  const starts = [];
  for (const driver of drivers) {
    for (let car = 0; car < 6; car++) {
      const { id } = await driver.addVehicle({ plate: `9ZZ000${car}` });
      starts.push(() => driver.park({ vehicleId: id }));
    }
  }
  await Promise.all(starts.map((start) => start()));

  const lists = await Promise.all(drivers.map((driver) => invoicesOf(driver)));
  const serials = lists
    .flat()
    .map(serialOf)
    .sort((a, b) => a - b);
  expect(serials).toEqual(Array.from({ length: 30 }, (_, index) => serials[0] + index));

  const first = await invoicesOf(drivers[0], "?limit=4");
  const rest = await invoicesOf(drivers[0], `?limit=4&before=${first[3].id}`);
  expect([...first, ...rest].map(serialOf)).toEqual(lists[0].map(serialOf));
  expect(await invoicesOf(drivers[0], `?sessionId=${rest[0].sessionId}`)).toHaveLength(1);
  expect(await invoicesOf(drivers[1], `?sessionId=${rest[0].sessionId}`)).toEqual([]);
});

test("numbers start again at midnight in Prague on New Year's Eve", async () => {
  await backend.clock.moveTo(new Date("2028-12-31T23:50:00+01:00"));
  const driver = await registerDriver(backend);
  const session = await driver.park();
  await backend.clock.moveTo(new Date("2029-01-01T00:01:00+01:00"));
  await driver.end(session);

  expect(await invoicesOf(driver)).toMatchObject([
    { number: "OR-2029-000001", originalNumber: "OR-2028-000001" },
    { number: "OR-2028-000001" },
  ]);
});

test("an operator's parking can be outside VAT", async () => {
  const driver = await registerDriver(backend);
  await driver.park({ zoneCode: SAMPLE_ZONES.mallWithFreeMinutes.code, minutes: 135 });

  const [invoice] = await invoicesOf(driver);
  expect(invoice).toMatchObject({ amountMinor: 5000, vatMinor: 0 });
  const text = await textOf(driver, invoice);
  expect(text).toContain("Není předmětem DPH Not subject to VAT");
  expect(text).not.toMatch(/daňový doklad|%/);
});

test("a credit note keeps its original's VAT, parties and recipient", async ({
  onTestFinished,
}) => {
  const driver = await registerDriver(backend, { card: { purpose: "business", company: COMPANY } });
  const session = await driver.park();
  const { VAT_RATE, SELLER_NAME } = settings;
  onTestFinished(() => void Object.assign(settings, { VAT_RATE, SELLER_NAME }));
  Object.assign(settings, { VAT_RATE: 12, SELLER_NAME: "Nový prodejce a.s." });
  const company = { ...COMPANY, name: "Jiná firma" };
  await driver.patch(`/cards/${driver.card.id}`, { company, invoiceEmail: "jina@example.test" });
  await driver.end(session);
  await driver.park();

  const [later, note] = await invoicesOf(driver);
  expect([note.email, later.email]).toEqual([driver.email, "jina@example.test"]);
  expect(await textOf(driver, note)).toMatch(/Orloj \(ukázka\).*Řehoř Ďurďa.*21 %/);
  expect(await textOf(driver, later)).toMatch(/Nový prodejce.*Jiná firma.*12 %/);
});

test("the database refuses to change or remove a document or its PDF", async () => {
  const driver = await registerDriver(backend);
  await driver.park();
  await pdfOf(driver, (await invoicesOf(driver))[0]);

  for (const statement of [
    "update invoices set amount_minor = amount_minor + 1",
    `update invoices set particulars = particulars || '{"plate": "X"}'`,
    "update invoices set email = 'other@example.test'",
    "delete from invoices",
    "truncate invoices cascade",
    "update invoice_files set pdf = ''",
    "delete from invoice_files",
  ]) {
    await expect(backend.db.run(statement)).rejects.toThrow("An issued document never changes");
  }
});

test("mail being down delays the mail and nothing else", async () => {
  const driver = await registerDriver(backend);
  backend.setSwitches({ mailDown: true });
  expect((await driver.park()).state).toBe("active");
  const [invoice] = await invoicesOf(driver);
  expect(await textOf(driver, invoice)).toContain(invoice.number);

  const failedOnce = "state = 'retry' and data->>'invoiceId' = $1";
  const waiting = () => backend.db.run(`select from pgboss.job where ${failedOnce}`, [invoice.id]);
  await expect.poll(waiting, PATIENTLY).toBe(1);
  expect(await invoicesOf(driver)).toMatchObject([{ sentAt: null }]);

  backend.setSwitches();
  // The queue paces retries by the database's clock, which a test can't move.
  await backend.db.run(`update pgboss.job set start_after = now() where ${failedOnce}`, [
    invoice.id,
  ]);
  await received(driver.email, 1);
  await expect.poll(async () => (await invoicesOf(driver))[0].sentAt, PATIENTLY).not.toBeNull();
});

test("a resend goes to the card's mended address, three times an hour at most", async () => {
  const driver = await registerDriver(backend, { card: { invoiceEmail: "tpyo@example.test" } });
  await driver.park();
  await driver.patch(`/cards/${driver.card.id}`, { invoiceEmail: "typo@example.test" });
  const [invoice] = await invoicesOf(driver);
  expect(invoice).toMatchObject({ email: "tpyo@example.test", resendTo: "typo@example.test" });

  const resend = async () => (await driver.post(`/invoices/${invoice.id}/resend`)).status;
  const statuses = await Promise.all(Array.from({ length: 4 }, resend));
  expect(statuses.sort()).toEqual([202, 202, 202, 429]);
  await received("typo@example.test", 3);
});

test("someone else's document can be neither opened nor resent", async () => {
  const [owner, stranger] = await Promise.all([registerDriver(backend), backend.register()]);
  await owner.park();
  const [{ id }] = await invoicesOf(owner);
  expect((await stranger.get(`/invoices/${id}/pdf`)).status).toBe(404);
  expect((await stranger.post(`/invoices/${id}/resend`)).status).toBe(404);
});

test("a proof shows the plate, zone, period, payments and the registry's reference", async () => {
  const driver = await registerDriver(backend);
  const session = await driver.park();
  const proof = async () => pdfText((await driver.get(`/sessions/${session.id}/proof`)).body);
  await driver.extend(session, { minutes: 30 });
  expect(await proof()).toContain("Valid until 11. 1. 2027 11:30 Parkování dosud trvá");

  await backend.clock.moveTo(new Date("2027-01-11T11:10:00+01:00"));
  await driver.end(session);
  await driver.delete(`/vehicles/${driver.vehicle.id}`);
  const text = await proof();
  for (const fact of [
    "Number plate 1AB2345",
    session.zoneCode,
    "Valid from 11. 1. 2027 10:00",
    "Valid until 11. 1. 2027 11:10 Předčasně ukončeno",
    session.registryRef,
    "Total paid 50,00 Kč",
    ...(await invoicesOf(driver)).map(({ number }) => number),
  ]) {
    expect(text).toContain(fact);
  }
  expect(text).toMatch(/40,00 Kč.* 20,00 Kč.* -10,00 Kč/);
});

test("there is no proof of failed parking, or of someone else's", async () => {
  const [driver, stranger] = await Promise.all([registerDriver(backend), backend.register()]);
  backend.setSwitches({ registryRefuses: true });
  const path = `/sessions/${(await driver.park()).id}/proof`;
  expect(await driver.get(path)).toMatchObject({ status: 409, body: { code: "NOTHING_TO_PROVE" } });
  expect((await stranger.get(path)).status).toBe(404);
});

test("documents outlive the account, but the addresses they went to don't", async () => {
  const driver = await registerDriver(backend);
  await driver.end(await driver.park());
  const [note, invoice] = await invoicesOf(driver);
  const pdf = await pdfOf(driver, invoice);
  await driver.delete("/me");

  const kept = "select number, email from invoices where user_id = $1 order by number";
  expect(await backend.db.rows(kept, [driver.id])).toEqual([
    { number: invoice.number, email: null },
    { number: note.number, email: null },
  ]);
  const { file } = await backend.server.cradle.invoicePdfService.open(invoice.id);
  expect(file.content.equals(pdf)).toBe(true);
});
