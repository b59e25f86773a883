import Papa from "papaparse";
import { expect, test } from "vitest";
import { packCsv } from "./pack-csv";

const entry = ({ plate = "1AB2345", ...changes } = {}) => ({
  number: "OR-2027-000001",
  kind: "invoice",
  issuedAt: new Date("2027-01-31T23:30:00Z"),
  amountMinor: 192_050,
  vatRate: 21,
  vatMinor: 33_331,
  cardLabel: "Firemní",
  note: null,
  particulars: {
    seller: { name: "Orloj s.r.o.", dic: "CZ12345679" },
    buyer: null,
    subject: "parking",
    plate,
    zoneCode: "P1-0101",
    zoneName: "Dlouhá",
    from: "2027-01-31T23:30:00Z",
    until: "2027-02-01T00:30:00Z",
    cardLast4: "0002",
  },
  ...changes,
});

const rowOf = (changes) =>
  Papa.parse(packCsv([entry(changes)]).toString(), { header: true, delimiter: ";" }).data[0];

test("the table has a byte order mark, semicolons, decimal commas and Prague's dates", () => {
  const csv = packCsv([entry()]);
  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csv.toString()).toContain(
    "\r\nOR-2027-000001;Faktura;;01.02.2027;1587,19;21;333,31;1920,50;",
  );
});

test("a credit note's amounts are plain negative numbers", () => {
  expect(rowOf({ kind: "creditNote", amountMinor: 50, vatRate: null, vatMinor: 0 })).toMatchObject({
    "Základ (Kč)": "-0,50",
    "DPH (Kč)": "0,00",
    "Celkem (Kč)": "-0,50",
  });
});

test.each(["=1+1", "+420 777", "-cmd", "@SUM(A1)", " =1+1", "007", "1/2", "12:30", "3.4."])(
  "the note or card label %j stays text",
  (typed) => {
    expect(rowOf({ note: typed, cardLabel: typed })).toMatchObject({
      Poznámka: `'${typed}`,
      "Název karty": `'${typed}`,
    });
  },
);

test.each(['Klient "Žďár"; 2. etapa', "2027 Novák", "a=b"])("the note %j is unchanged", (note) => {
  expect(rowOf({ note })).toMatchObject({ Poznámka: note, Soubor: "OR-2027-000001.pdf" });
});

test("no plate or card ending can be taken for a number", () => {
  const plates = ["1AB2345", "1E23456", "012345"];
  expect(plates.map((plate) => rowOf({ plate })["Registrační značka"])).toEqual([
    "1AB2345",
    "'1E23456",
    "'012345",
  ]);
  expect(rowOf().Karta).toBe("•••• 0002");
});
