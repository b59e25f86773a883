import { expect } from "@playwright/test";

/** Opens the sheet of the zone that the phone stands in. */
export async function parkHere(page, zone) {
  await page.getByRole("button", { name: /^Park here/ }).click();
  return page.getByRole("dialog", { name: zone.code });
}

/** Opens the only running session from the map. */
export const openRunningSession = (page) => page.getByRole("timer").click();

/** A tile of the session in front, with its label and all that it holds. */
export const fact = (page, label) =>
  page.getByText(label, { exact: true }).filter({ visible: true }).locator("..");

export const expectTimeLeft = (page, time) => expect(page.getByRole("timer")).toHaveText(time);

/** From now on, what the gateway charges (positive) and refunds (negative), in crowns. */
export function watchLedger(backend) {
  const before = backend.ledger().movements.length;
  return () =>
    backend
      .ledger()
      .movements.slice(before)
      .map(({ type, amountMinor }) => (type === "refund" ? -amountMinor : amountMinor) / 100);
}

/** Lets the same time pass on the server and on a phone whose `page.clock` is installed. */
export async function passMinutes(page, backend, minutes) {
  // An answer between the two jumps would set the phone's clock wrong, so requests wait for both.
  let release;
  const bothMoved = new Promise((resolve) => (release = resolve));
  await page.route(`${backend.url}/api/**`, (route) => bothMoved.then(() => route.fallback()));
  await page.clock.fastForward(minutes * 60_000);
  await backend.clock.advance(minutes);
  release();
}
