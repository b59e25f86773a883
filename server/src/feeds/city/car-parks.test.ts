import { expect, test } from "vitest";
import { CAR_PARK_HEADER as HEADER } from "../../../test/support/city-files";
import { readCarParks } from "./car-parks";

const ROW = "P+R Háje,pr,P+R Háje,50.03,14.52,1100,tsk,49.50,1440,,,";
const sheet = (...rows) => [HEADER, ...rows].join("\n");
const withPrice = (price) => sheet(ROW.replace("49.50", price));

test.each([
  ["as it should be", sheet(ROW)],
  ["with semicolons and decimal commas", sheet(ROW).replaceAll(",", ";").replaceAll(".", ",")],
  ["with tabs", sheet(ROW).replaceAll(",", "\t")],
  ["with a title and empty rows", `Parkoviště, leden\r\n\r\n${HEADER}\r\n,,,\n${ROW}\n\n`],
  ["with its header repeated", sheet(ROW, HEADER)],
  ["with a header in words", `${HEADER.toUpperCase().replaceAll("_", " ")}\n${ROW}`],
  ["with its columns reversed", [HEADER, ROW].map((row) => row.split(",").reverse()).join("\n")],
  ["typed by hand", sheet('P+R  Háje , P+R,,50.03,14.52,1\u00a0100,,"49,5 Kč",1440')],
])("a spreadsheet %s is read", (_form, text) => {
  expect(readCarParks(text)).toEqual([
    {
      code: "P+R Háje",
      type: "pr",
      name: "P+R Háje",
      lat: 50.03,
      lon: 14.52,
      polygon: { type: "Point", coordinates: [14.52, 50.03] },
      tariff: { kind: "carPark", priceMinor: 4950, blockMin: 1440, freeMin: 0 },
      maxStayMin: 1440,
      spaces: 1100,
      operatorId: "tsk",
    },
  ]);
});

test("an empty price is unknown, and 0 is free", () => {
  expect(readCarParks(withPrice(""))[0].tariff).toBeNull();
  expect(readCarParks(withPrice("0"))[0].tariff.priceMinor).toBe(0);
});

test.each([
  ['Row 2: price_czk is "1.200"', withPrice("1.200")],
  ['Row 2: price_czk is "-50"', withPrice("-50")],
  ['Row 2: price_czk is "2 EUR"', withPrice("2 EUR")],
  ["Row 2: it has more cells than the header", withPrice("49,50")],
  ['Row 2: type is "garage"', sheet(ROW.replace(",pr,", ",garage,"))],
  ['Row 2: lat and lon are "14.52" and "50.03"', sheet(ROW.replace("50.03,14.52", "14.52,50.03"))],
  ['Row 2: day_cap_czk is "0"', sheet(ROW.replace(",,,", ",,0,"))],
  ["Row 4: row 2 has the same code", sheet(ROW, "", ROW.toLowerCase())],
  ["Row 2: a quotation mark is not closed", sheet(`"${ROW}`, ROW)],
  ["Row 3: the file seems cut off", sheet(ROW, "P+R Luka,pr,,50.04,14.32,,,5")],
  ["The header row lacks: per_minutes", sheet(ROW).replace("per_minutes", "per_min")],
  ["two columns named lat", sheet(ROW).replace("capacity", "lat")],
  ["no rows under its header", sheet()],
])("the refusal says: %s", (message, text) => {
  expect(() => readCarParks(text)).toThrow(message);
});
