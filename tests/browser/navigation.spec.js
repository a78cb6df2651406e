import { addPreset, openEmptyEditor } from "./support/editor.js";
import { button, expect, openTab, test } from "./support/test.js";

const expectPage = (page, title) => expect(page).toHaveTitle(`${title} · Sundog`);

test("back, forward and reload keep their place", async ({ page }) => {
  await page.goto("./");
  await expectPage(page, "Examples");
  await openTab(page, "Puzzles");
  await button(page, "Play").tap();
  await expectPage(page, "First light");

  await page.goBack();
  await expectPage(page, "Puzzles");
  await page.goBack();
  await expectPage(page, "Examples");
  await page.goForward();
  await expectPage(page, "Puzzles");
  await page.goForward();
  await expectPage(page, "First light");
  await page.reload();
  await expect(button(page, "Fire beam")).toBeVisible();
  await button(page, "Back").tap();
  await expectPage(page, "Puzzles");
});

test("Back from a page that was opened by its address leads to its own tab", async ({ page }) => {
  await page.goto("?page=puzzles/first-light");
  await expectPage(page, "First light");
  await button(page, "Back").tap();
  await expectPage(page, "Puzzles");
});

test("the last tab is restored", async ({ page }) => {
  await page.goto("./");
  await openTab(page, "Puzzles");
  await expect(button(page, "Play")).toBeVisible();
  await page.goto("./");
  await expect(page.getByRole("tab", { selected: true })).toHaveAccessibleName("Puzzles");
});

test("a mistyped address leads somewhere", async ({ page }) => {
  await page.goto("?page=examples/nothing");
  await expect(page.getByText("No such example")).toBeVisible();
  for (const address of ["?page=nowhere", "?page=examples/%E0%"]) {
    await page.goto(address);
    await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
  }
});

test("a screen that fails keeps the draft", async ({ page }) => {
  await openEmptyEditor(page);
  await addPreset(page, "Lens", "Biconvex");
  // Whatever the board draws next finds that the browser refuses to make it.
  await page.evaluate(() => {
    document.createElementNS = () => {
      throw new Error("Out of memory");
    };
  });
  await page.keyboard.press("Control+d");
  await expect(page.getByText("Something went wrong")).toBeVisible();

  await page.evaluate(() => delete document.createElementNS);
  await button(page, "Go to Studio").tap();
  await button(page, "Restore Untitled 1").tap();
  await expect(page.getByRole("img", { name: "Board with 2 elements" })).toBeVisible();
});
