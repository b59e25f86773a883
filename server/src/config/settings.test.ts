import { readFileSync } from "node:fs";
import { parse } from "dotenv";
import { expect, test } from "vitest";
import { readSettings, settingRules } from "./settings";

const example = readFileSync(new URL("../../../.env.example", import.meta.url), "utf8");
const uncommented = parse(example.replace(/^# (?=[A-Z_]+=)/gm, ""));

const filledIn = {
  JWT_SECRET: "3f9a1c7e5b2d8046f1e3a5c7b9d0e2f4",
  GATEWAY_KEY: "0123456789abcdef",
  REGISTRY_KEY: "0123456789abcdef",
  SELLER_NAME: "Orloj s.r.o.",
  SELLER_ADDRESS: "Praha",
  SELLER_ICO: "12345679",
  SELLER_DIC: "CZ12345679",
};
const complete = { ...parse(example), ...filledIn };

test("the example file names every setting and shows the true defaults", () => {
  expect(Object.keys(uncommented).sort()).toEqual(Object.keys(settingRules).sort());
  expect(readSettings({ ...uncommented, ...filledIn })).toEqual(readSettings(complete));
});

test("lists every missing or weak setting at once, without its value", () => {
  const read = () =>
    readSettings({
      ...complete,
      JWT_SECRET: "ab".repeat(20),
      SMTP_URL: "hunter2",
      GATEWAY_KEY: "",
    });
  expect(read).toThrow(/JWT_SECRET is too easy.*\n.*SMTP_URL must.*\n.*GATEWAY_KEY is required/);
  expect(read).not.toThrow(/abab|hunter2/);
});

test("reads several feeds, each with its own header", () => {
  const GBFS_FEEDS =
    "https://a.example/gbfs.json?x=1,2 | Authorization: Token a,b, https://b.example/gbfs.json";
  expect(readSettings({ ...complete, GBFS_FEEDS }).GBFS_FEEDS).toEqual([
    { url: "https://a.example/gbfs.json?x=1,2", headers: { Authorization: "Token a,b" } },
    { url: "https://b.example/gbfs.json" },
  ]);
});

test.each([
  ["orloj://", "orloj://link"],
  ["https://app.example/", "https://app.example/link"],
  ["https://app.example", "https://app.example/link"],
])("a path put after APP_URL=%s stays within the app", (APP_URL, address) => {
  expect(`${readSettings({ ...complete, APP_URL }).APP_URL}link`).toBe(address);
});
