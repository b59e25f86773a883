import { picture } from "../server/test/support/picture";
import { expectAccessible } from "./support/accessibility";
import { agree, button, openFromAccount } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { swipeLeft } from "./support/swipe";

async function openVehicles({ page, openApp }, user) {
  await openApp({ as: user });
  await openFromAccount(page, "Vehicles");
}

test("a plate is tidied, saved once, and deleted by a swipe or from its form", async ({
  page,
  openApp,
  backend,
}) => {
  const plate = page.getByRole("textbox", { name: "Number plate" });
  const user = await backend.register();
  await openVehicles({ page, openApp }, user);
  await expect(page.getByText("No vehicles yet")).toBeVisible();

  await button(page, "Add vehicle").click();
  await plate.pressSequentially("1ab 2345");
  await page.getByRole("textbox", { name: "Description" }).fill("Blue Octavia");
  await button(page, "Save").click();
  await expect(button(page, "1AB2345 Blue Octavia")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Add vehicle").click();
  await plate.fill("1ab\u00a02345");
  await button(page, "Save").click();
  await expect(page.getByText("You already have a vehicle with this plate.")).toBeVisible();
  await expectAccessible(page);

  await plate.fill("M-AB 1234");
  await expect(plate).toHaveValue("MAB1234");
  await plate.fill("1AB 2O45");
  await expect(plate).toHaveValue("1AB2O45");
  await button(page, "Use 1AB2045").click();
  await button(page, "Save").click();

  await swipeLeft(button(page, "1AB2045"));
  await button(page, "Delete 1AB2045").click();
  await agree(page, "Delete");
  await expect(page.getByText("1AB2045")).toBeHidden();

  await button(page, "1AB2345 Blue Octavia").click();
  await button(page, "Delete vehicle").click();
  await agree(page, "Delete");
  await expect(page.getByText("No vehicles yet")).toBeVisible();
  expect((await user.get("/vehicles")).body).toEqual([]);
});

test("a photo whose upload failed stays in the form, and is sent on the next try", async ({
  page,
  openApp,
  backend,
}) => {
  const user = await backend.register();
  const shot = await picture(2000, 1500).png().toBuffer();
  await openVehicles({ page, openApp }, user);
  await button(page, "Add vehicle").click();
  await page.getByRole("textbox", { name: "Number plate" }).fill("EL123AB");
  const choose = (source, buffer) => {
    page.once("filechooser", (chooser) =>
      chooser.setFiles({ name: "car.png", mimeType: "image/png", buffer }),
    );
    return button(page, source).click();
  };
  await choose("Gallery", Buffer.from("not a picture"));
  await expect(page.getByText("We couldn't get that photo.")).toBeVisible();
  await choose("Camera", shot);
  await expect(button(page, "Remove photo")).toBeVisible();

  await page.route("**/photo", (route) => route.abort(), { times: 1 });
  await button(page, "Save").click();
  await expect(page.getByText("The vehicle is saved, but its photo isn't.")).toBeVisible();
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Vehicles" })).toBeVisible();

  await openVehicles({ page, openApp }, user);
  await expect(page.getByRole("img", { name: "Photo of the vehicle" })).toHaveJSProperty(
    "naturalWidth",
    960,
  );
  expect((await user.get("/vehicles")).body).toHaveLength(1);
});
