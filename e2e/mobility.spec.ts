import { CITY_CENTRE } from "@orloj/common";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { cameraOf, drawnOn, moveMap, tapMap, waitForMap } from "./support/map";

async function find(backend, path, matches) {
  const place = async () => (await backend.guest.get(path)).body.find(matches);
  await expect.poll(place).toBeDefined();
  return place();
}

async function openPin(page, place) {
  await moveMap(page, place, 17);
  await expect
    .poll(async () => (await drawnOn(page, "mobility-pins")).map(({ id }) => id))
    .toContain(place.id);
  await tapMap(page, place);
  return page.getByRole("dialog");
}

test("the chargers layer shows pins with their connectors, and is remembered", async ({
  page,
  backend,
  openApp,
}) => {
  await openApp({ as: "guest", at: CITY_CENTRE });
  const hub = await find(backend, "/chargers", ({ title }) => title === "Mariánské náměstí");
  await waitForMap(page, "position-dot");
  expect(await drawnOn(page, "mobility-pins")).toEqual([]);

  await page.getByRole("checkbox", { name: "Chargers" }).click();
  const sheet = await openPin(page, hub);
  for (const fact of [
    /CCS\s*1 connector\s*150 kW/,
    /CHAdeMO\s*1 connector\s*50 kW/,
    /Type 2\s*2 connectors\s*22 kW/,
    /Distance\s*130\sm/,
    "Sample Energy",
    "2 of 3 free",
    "Updated just now",
  ])
    await expect(sheet).toContainText(fact);
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole("checkbox", { name: "Chargers" })).toBeChecked();
  await moveMap(page, CITY_CENTRE, 13);
  await waitForMap(page, "mobility-clusters");
  const [cluster] = await drawnOn(page, "mobility-clusters");
  await moveMap(page, cluster, 13);
  await tapMap(page, cluster);
  await expect.poll(async () => (await cameraOf(page)).zoom).toBe(15);
});

test("a closed station says so, and an old count isn't shown as current", async ({
  page,
  backend,
  openApp,
}) => {
  await page.clock.install();
  await openApp({ as: "guest", layers: { bikes: true, cars: true } });
  async function close() {
    await page.getByRole("button", { name: "Close" }).click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  const shared = (matches) => find(backend, "/shared", matches);

  const car = await shared(({ kind }) => kind === "car");
  await expect(await openPin(page, car)).toContainText(car.model);
  await expect(page.getByRole("button", { name: /Sample Cars$/ })).toBeVisible();
  await close();

  const closed = await shared(({ renting }) => !renting);
  await expect(await openPin(page, closed)).toContainText("Not renting");
  await close();

  const sheet = await openPin(page, await shared(({ available }) => available === 5));
  await expect(sheet).toContainText("5 bikes");
  backend.setSwitches({ apiDown: true });
  await page.clock.fastForward("11:00");
  await expect(sheet).toContainText("The last count is too old");
  await expect(sheet).toContainText(/Updated 1\d min ago/);
  await expect(sheet).not.toContainText("5 bikes");
});
