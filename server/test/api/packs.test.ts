import { expect, test } from "vitest";
import { backendForFile } from "../support/backend-for-file";
import { csvRows, mailWith, openPack, pdfText } from "../support/documents";
import { registerDriver } from "../support/driver";
import { copyInvoice } from "../support/many-invoices";

const backend = await backendForFile();

const PATIENTLY = { timeout: 60_000 };
const ACCOUNTANT = "ucetni@example.test";

const totalOf = (rows) =>
  rows.reduce((sum, row) => sum + Number(row["Celkem (Kč)"].replace(",", "")), 0);

// In January 40 - 20 Kč on the private card and 60 Kč on the business one, whose extension
// for 10 Kč falls in Prague's February, though in UTC it is still January.
const driver = await registerDriver(backend, { locale: "cs" });
const business = await driver.addCard({
  label: "Firma",
  purpose: "business",
  invoiceEmail: ACCOUNTANT,
});
const errand = await driver.park();
await backend.clock.moveTo(new Date("2027-01-11T10:20:00+01:00"));
await driver.end(errand);
await backend.clock.moveTo(new Date("2027-01-31T23:30:00+01:00"));
const job = await driver.park({ cardId: business.id, minutes: 90 });
await driver.patch(`/sessions/${job.id}`, { note: "=1+1" });
await backend.clock.moveTo(new Date("2027-02-01T00:10:00+01:00"));
await driver.extend(job);
await driver.delete(`/cards/${driver.card.id}`);
const { movements } = structuredClone(backend.ledger());

const exported = (query, user = driver) => user.get(`/invoices/export?${query}`);
const rowsOf = async (query, user) => csvRows((await exported(`format=csv&${query}`, user)).body);

test("the tables add up to what the gateway moved, by Prague's months", async () => {
  const totals = [totalOf(await rowsOf("month=2027-01")), totalOf(await rowsOf("month=2027-02"))];
  const moved = movements.reduce(
    (sum, { type, amountMinor }) => sum + (type === "refund" ? -amountMinor : amountMinor),
    0,
  );
  expect(totals).toEqual([8000, 1000]);
  expect(totals[0] + totals[1]).toBe(moved);
});

test("each card has its own months and pack, even once it is deleted", async () => {
  expect((await driver.get("/invoices/months")).body).toMatchObject([
    { month: "2027-02", cardId: business.id, documents: 1, totalMinor: 1000 },
    { month: "2027-01", cardId: driver.card.id, documents: 2, totalMinor: 2000 },
    { month: "2027-01", cardId: business.id, documents: 1, totalMinor: 6000 },
  ]);
  expect(totalOf(await rowsOf(`month=2027-01&cardId=${driver.card.id}`))).toBe(2000);
  expect(await rowsOf(`month=2027-01&cardId=${business.id}`)).toMatchObject([
    { "Celkem (Kč)": "60,00", Poznámka: "'=1+1", "Název karty": "Firma" },
  ]);
});

test("the ZIP holds the table and the PDF of each of its rows", async () => {
  const { headers, body } = await exported("month=2027-01&format=zip");
  expect(headers.get("Content-Disposition")).toContain("orloj-2027-01.zip");
  const { pdfs, rows } = openPack(body);
  expect(rows).toHaveLength(3);
  expect(Object.keys(pdfs)).toEqual(rows.map((row) => row.Soubor));
  for (const row of rows) expect(await pdfText(pdfs[row.Soubor])).toContain(row["Číslo dokladu"]);
});

test("a pack of all cards is mailed apart, so no address sees another card's documents", async () => {
  const answer = await driver.post("/invoices/export/mail", { month: "2027-01" });
  expect(answer).toMatchObject({ status: 202, body: { emails: [driver.email, ACCOUNTANT] } });

  const letters = () => answer.body.emails.flatMap((to) => mailWith(backend, "zip", to));
  await expect.poll(() => letters().length, PATIENTLY).toBe(2);
  const packs = letters().map(({ attachments }) => openPack(attachments[0].content));
  expect(packs.map(({ rows }) => totalOf(rows))).toEqual([2000, 6000]);
  expect(packs.map(({ pdfs }) => Object.keys(pdfs).length)).toEqual([2, 1]);
  expect(letters()[1].subject).toBe("Doklady za parkování: leden 2027");
});

test("a month without documents gives an empty table and no mail", async () => {
  expect(await rowsOf("month=2026-12")).toEqual([]);
  const { body } = await driver.post("/invoices/export/mail", { month: "2026-12" });
  expect(body.code).toBe("PACK_EMPTY");
});

test.each(["", "month=2027-13", "month=01/2027"])("the query %j names the month", async (query) => {
  expect(await exported(query)).toMatchObject({ status: 400, body: { field: "month" } });
});

test("someone else's card has no pack", async () => {
  const stranger = await backend.register();
  const choice = { month: "2027-01", cardId: business.id };
  expect((await exported(new URLSearchParams(choice), stranger)).status).toBe(404);
  expect((await stranger.post("/invoices/export/mail", choice)).status).toBe(404);
  expect(await rowsOf("month=2027-01", stranger)).toEqual([]);
});

test("a pack can be mailed thirty times a day", async () => {
  const eager = await registerDriver(backend);
  await eager.park();
  const mail = () => eager.post("/invoices/export/mail", { month: "2027-01" });
  const answers = await Promise.all(Array.from({ length: 31 }, mail));
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(30).fill(202), 429]);
});

test("a pack too large to mail can be downloaded, up to a limit of its own", async () => {
  const fleet = await registerDriver(backend);
  await fleet.park();
  const [{ id }] = (await fleet.get("/invoices")).body;

  await copyInvoice(backend.db, id, 1000);
  const { body } = await fleet.post("/invoices/export/mail", { month: "2027-01" });
  expect(body.code).toBe("PACK_TOO_LARGE_TO_MAIL");
  expect(await rowsOf("month=2027-01", fleet)).toHaveLength(1001);

  await copyInvoice(backend.db, id, 4000);
  expect((await exported("month=2027-01", fleet)).body.code).toBe("PACK_TOO_LARGE");
});

test("a long table states its own length, so that a phone can tell if it broke off", async () => {
  const fleet = await registerDriver(backend);
  await fleet.park();
  await copyInvoice(backend.db, (await fleet.get("/invoices")).body[0].id, 50);
  const { headers, body } = await exported("format=csv&month=2027-01", fleet);
  expect(Number(headers.get("Content-Length"))).toBe(body.length);
});
