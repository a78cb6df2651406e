/** Waits until a touch at a page point would not be a second tap. A locator's tap waits unasked. */
export const untilTouchable = (page, point) =>
  page.waitForFunction(
    ({ x, y }) => document.elementFromPoint(x, y)?.dataset.testid !== "second-tap-cover",
    point,
  );

const BETWEEN_TAPS_MS = 120;

/** Two taps in one place. It needs `page.clock.install()`, so that no load can draw them apart. */
export async function doubleTap(locator) {
  const page = locator.page();
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await tap();
  await page.clock.runFor(BETWEEN_TAPS_MS);
  await tap();
  await page.clock.resume();
}
