/** Types into a search field and takes the first suggestion with that name. */
export async function typePlace(page, field, typed, name) {
  await page.getByRole("textbox", { name: field }).fill(typed);
  await page.getByRole("button", { name }).first().click();
}

/** From the Map to the results for a place. */
export async function chooseDestination(page, typed, name) {
  await page.getByRole("button", { name: "Where to?" }).click();
  await typePlace(page, "Where to?", typed, name);
}
