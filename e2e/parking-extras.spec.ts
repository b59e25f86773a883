import { readFile } from "node:fs/promises";
import { SAMPLE_ZONES } from "../dev/sample-city/parking";
import { registerDriver } from "../server/test/support/driver";
import { expectAccessible } from "./support/accessibility";
import { button, field, showTab } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { drawnOn, waitForMap } from "./support/map";
import { fact, openRunningSession, parkHere, passMinutes, watchLedger } from "./support/parking";

const { roundTheClock, twoHourLimit, blueBesidePurple, purpleBesideBlue, dayParkAndRide } =
  SAMPLE_ZONES;

test.describe("in Czech", () => {
  test.use({ locale: "cs-CZ" });

  test("history comes in pages by month, and a plate and date lead to the proof and a note", async ({
    page,
    openApp,
    backend,
  }) => {
    const driver = await registerDriver(backend, { locale: "cs" });
    const van = await driver.addVehicle({ plate: "5CD6789" });
    const fined = await driver.park({ vehicleId: van.id });
    await driver.end(fined);
    await driver.end(await driver.park());
    await backend.clock.moveTo(new Date("2027-02-08T10:00:00+01:00"));
    await driver.end(await driver.park({ vehicleId: van.id }));
    for (let count = 0; count < 30; count++) await driver.end(await driver.park({ minutes: 15 }));

    await openApp({ as: driver });
    await showTab(page, "Parkování");
    await page.getByRole("heading", { name: "únor 2027" }).hover();
    await expectAccessible(page);
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(page.getByRole("heading", { name: "leden 2027" })).toBeInViewport({
        timeout: 200,
      });
    }).toPass({ intervals: [50] });

    const found = page.getByRole("button", { name: roundTheClock.code });
    await button(page, "Hledat v historii").click();
    await field(page, "SPZ").fill("5cd 67");
    await expect(found).toHaveCount(2);
    await button(page, "Datum").click();
    await field(page, "Datum").fill("2027-01-11");
    await button(page, "Hotovo").click();
    await expect(found).toHaveCount(1);
    await found.click();

    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: "Potvrzení o zaplacení" }).click();
    expect(await readFile(await (await download).path(), "latin1")).toMatch(/^%PDF/);

    await button(page, "Přidat poznámku").click();
    await field(page, "Zakázka nebo klient").fill("Kotel u Nováků");
    await expectAccessible(page);
    await button(page, "Uložit").click();
    await expect(button(page, "Poznámka Kotel u Nováků")).toBeVisible();
    expect((await driver.session(fined.id)).note).toBe("Kotel u Nováků");

    await button(page, "Parkovat znovu").click();
    await expect(button(page, "Zaplatit 40 Kč · 5CD6789")).toBeEnabled();
  });

  test("a wrong plate and zone are put right by paying first and ending second", async ({
    page,
    openApp,
    backend,
  }) => {
    const driver = await registerDriver(backend, { locale: "cs" });
    await driver.addVehicle({ plate: "5CD6789" });
    const wrong = await driver.park({ zoneCode: blueBesidePurple.code });
    const moved = watchLedger(backend);
    await openApp({ as: driver });
    await openRunningSession(page);

    await button(page, "Špatná SPZ nebo zóna?").click();
    await button(page, "1AB2345").click();
    await page.getByRole("radio", { name: "5CD6789" }).click();
    await page.getByRole("button", { name: "Změnit zónu" }).click();
    await page.getByRole("radio", { name: purpleBesideBlue.code }).click();
    await button(page, "Zaplatit 60 Kč · 5CD6789").click();

    const offer = page.getByRole("alertdialog", { name: "Ukončit chybné parkování?" });
    await expect(offer).toContainText("Vrátíme vám 30 Kč.");
    expect((await driver.session(wrong.id)).state).toBe("active");
    await button(offer, "Ukončit původní").click();
    await expect.poll(moved).toEqual([60, -30]);
    await expect(fact(page, "Zóna")).toContainText(purpleBesideBlue.code);
  });
});

test("a moved car's old parking is ended, and a driver far away is told when to leave", async ({
  page,
  context,
  openApp,
  backend,
}) => {
  const driver = await registerDriver(backend);
  await driver.park({ zoneCode: twoHourLimit.code });
  const moved = watchLedger(backend);
  const car = { lat: Number((roundTheClock.lat + 0.00003).toFixed(5)), lon: roundTheClock.lon };
  await page.clock.install();
  await openApp({ as: driver, at: car });
  const sheet = await parkHere(page, roundTheClock);

  const sent = [];
  page.on("request", (request) => sent.push(request.url() + request.postData()));
  await sheet.getByRole("radio", { name: "2 h" }).click();
  await button(sheet, "Pay 80 Kč · 1AB2345").click();
  const offer = page.getByRole("alertdialog", { name: "Moved the car?" });
  await expect(offer).toContainText(twoHourLimit.code);
  await expect(offer).toContainText("You'll get 30 Kč back.");
  await button(offer, "End the old parking").click();
  await expect.poll(moved).toEqual([80, -30]);

  const wayBack = page.getByRole("button", { name: "Back to the car" });
  await expect(wayBack).toContainText("You're by the car");
  await context.setGeolocation({ latitude: dayParkAndRide.lat, longitude: dayParkAndRide.lon });
  await expect(wayBack).toContainText(/Leave by 11:[0-3]\d · \d+\smin by transit/);
  await wayBack.click();
  await waitForMap(page, "parked-car");
  expect((await drawnOn(page, "parked-car"))[0].lat).toBeCloseTo(car.lat, 3);
  await expectAccessible(page);
  expect(sent.join()).toContain("/journeys");
  expect(sent.join()).not.toContain(String(car.lat));

  const alerts = page.getByRole("log", { name: "System notifications" });
  await passMinutes(page, backend, 100);
  await expect(alerts).toContainText("Leave now to reach your car");
  await expect(button(alerts, "Extend")).toHaveCount(1);
  await expect(button(page, /^11:[45]\d\s*–\s*12:\d\d/), "the next ride").toBeVisible();

  await page.route("**/journeys?*", (route) => route.abort());
  await passMinutes(page, backend, 10);
  await expect(button(alerts, "Extend")).toHaveCount(2);
  await expect(page.getByText("The last ride that arrives in time has left.")).toBeVisible();
  await expect(button(page, /^(11:5|12:0)\d\s*–\s*12:\d\d/), "a later ride").toBeVisible();
});
