import { expect, test } from "vitest";
import { returnAddress } from "./return-address";

test.each([
  ["orloj://", undefined, "orloj://"],
  ["orloj://", "orloj://cards?entry=1", "orloj://cards?entry=1"],
  ["http://localhost:8081/", "http://localhost:8081", "http://localhost:8081/"],
  ["https://example.test/app", "https://example.test/app", "https://example.test/app"],
])("with the app at %s, %s leads back into it", (appUrl, wanted, address) => {
  expect(returnAddress(appUrl, wanted)).toBe(address);
});

test.each([
  ["https://example.test", "https://example.test.other.test/"],
  ["https://example.test", "https://example.test@other.test/"],
  ["https://example.test/app", "https://example.test/app/../other"],
  ["https://example.test/app", "https://example.test/apple"],
  ["orloj://", "https://other.test/orloj://"],
  ["orloj://", "cards"],
])("with the app at %s, %s is refused", (appUrl, wanted) => {
  expect(() => returnAddress(appUrl, wanted)).toThrow("returnUrl");
});
