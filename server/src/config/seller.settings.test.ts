import Joi from "joi";
import { expect, test } from "vitest";
import { sellerSettings, vatRateOf } from "./seller.settings";

const SELLER = {
  SELLER_NAME: "Orloj s.r.o.",
  SELLER_ADDRESS: "Praha",
  SELLER_ICO: "12345679",
  SELLER_DIC: "CZ12345679",
};

const read = (given) => Joi.attempt({ ...SELLER, ...given }, Joi.object(sellerSettings));

test("VAT is 21 % unless a setting says otherwise", () => {
  expect(vatRateOf(read(), "city")).toBe(21);
  expect(vatRateOf(read({ VAT_RATE: "none" }), "city")).toBeNull();
});

test("an operator's own treatment wins, however it is spaced or capitalised", () => {
  const settings = read({ VAT_BY_OPERATOR: "City = None; Big Mall=12 %, zero=0," });
  const rates = ["city", "BIG MALL", "zero", "other"].map((id) => vatRateOf(settings, id));
  expect(rates).toEqual([null, 12, 0, 21]);
});

test.each([
  ["VAT_RATE", "0.21"],
  ["VAT_BY_OPERATOR", "city"],
  ["VAT_BY_OPERATOR", "city=12,5"],
  ["SELLER_ICO", "12345678"],
  ["SELLER_DIC", "CZ1"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`"${name}" must be`);
});
