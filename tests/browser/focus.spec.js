import { openStudioWith, recordsOf, SAMPLE } from "./support/library.js";
import { SCREENS } from "./support/screens.js";
import { button, expect, test } from "./support/test.js";

test.use(SCREENS.desktop);

test("a screen takes the keyboard's focus, and gives it back", async ({ page }) => {
  await page.goto("?page=settings");
  const about = page.getByRole("button", { name: /^About/ });
  await about.press("Enter");
  await expect(page.locator(":focus")).toHaveText(/About$/);
  await page.keyboard.press("Tab");
  await expect(button(page, "Back")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(about).toBeFocused();
});

test("the Tab key passes over hidden tabs and the row of examples", async ({ page }) => {
  await openStudioWith(page, recordsOf([SAMPLE]));
  await page.getByRole("tab", { name: "Examples" }).press("Enter");
  await expect(page.getByLabel("Search examples")).toBeVisible();
  await page.getByRole("tab", { name: "Studio" }).press("Enter");
  await page.getByRole("tab", { name: "Settings" }).press("Tab");
  await expect(button(page, "Tasks")).toBeFocused();
  await page.keyboard.press("Tab");
  await expect(button(page, "New scheme")).toBeFocused();

  await button(page, "Principal focus, Lenses").press("ArrowRight");
  await expect(button(page, "A real image, Lenses")).toBeFocused();
  await page.keyboard.press("Tab");
  await expect(button(page, "Export all")).toBeFocused();
});

test("a second Enter does not confirm a deletion", async ({ page }) => {
  await openStudioWith(page, recordsOf([SAMPLE]));
  await button(page, `Actions for ${SAMPLE.name}`).press("Enter");
  await expect(button(page, "Close")).toBeFocused();
  await button(page, "Delete").press("Enter");
  await expect(button(page, "Cancel")).toBeFocused();
});
