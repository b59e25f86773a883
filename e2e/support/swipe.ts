/** Swipes with a finger. A swipe with the mouse would also press what it started on. */
export async function swipeLeft(locator) {
  const page = locator.page();
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    screen.send("Input.dispatchTouchEvent", { type, touchPoints });
  const at = (step) => [{ x: x + width - 20 * step, y: y + height / 2 }];

  await touch("touchStart", at(1));
  for (let step = 2; step <= 8; step++) await touch("touchMove", at(step));
  await touch("touchEnd", []);
}
