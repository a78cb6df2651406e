import { SCREENS } from "./support/screens.js";
import { expect, test } from "./support/test.js";

const fontSizeOf = (locator) =>
  locator.evaluate((node) => parseFloat(getComputedStyle(node).fontSize));

test("text is larger on a tablet, and text and controls larger again on a desktop", async ({
  browser,
}) => {
  const measured = [];
  for (const screen of [SCREENS.phone, SCREENS.tablet, SCREENS.desktop]) {
    const page = await browser.newPage(screen);
    await page.goto("?page=settings");
    const text = await fontSizeOf(page.getByText("Text size"));
    const { height } = await page.getByRole("radio", { name: "Large" }).boundingBox();
    measured.push({ text, height });
    await page.close();
  }
  const [phone, tablet, desktop] = measured;
  expect(tablet.text).toBeGreaterThan(phone.text);
  expect(desktop.text).toBeGreaterThan(tablet.text);
  expect(desktop.height).toBeGreaterThan(tablet.height);
});
