import { PNG } from "pngjs";

import { board } from "./support/board.js";
import { addPreset, openEmptyEditor } from "./support/editor.js";
import {
  dialog,
  downloadFrom,
  openSecondTab,
  openStudioWith,
  recordsOf,
  SAMPLE,
  schemeCards,
  storageDump,
  storedSchemes,
} from "./support/library.js";
import { button, expect, test } from "./support/test.js";

const question = (page) => dialog(page, "Save changes?");
const addLens = (page) => addPreset(page, "Lens", "Biconvex");
const elementCounts = async (page) =>
  (await storedSchemes(page)).map(({ elements }) => elements.length).sort();

async function startWork(page) {
  await openEmptyEditor(page);
  await addLens(page);
}

async function save(page) {
  await button(page, "Save").click();
  await expect(page.getByText("On this device", { exact: true })).toBeVisible();
}

test("Acceptance check 6: Edit a scheme", async ({
  playwright,
  launchOptions,
  baseURL,
}, testInfo) => {
  const launch = () =>
    playwright.chromium.launchPersistentContext(testInfo.outputPath("profile"), {
      ...launchOptions,
      baseURL,
    });

  const firstRun = await launch();
  const editor = await firstRun.newPage();
  await startWork(editor);
  await save(editor);
  await firstRun.close();

  const secondRun = await launch();
  const card = schemeCards(await openSecondTab(secondRun));
  await expect(card).toHaveText(/Untitled 1.*1 element/);
  const { data } = PNG.sync.read(await card.getByTestId("scheme-preview").screenshot());
  const reds = data.filter((_, i) => i % 4 === 0);
  const share = (holds) => reds.filter(holds).length / reds.length;
  expect(share((red) => red > 240)).toBeGreaterThan(0.7);
  expect(share((red) => red > 40 && red <= 240)).toBeGreaterThan(0.01);
  await secondRun.close();
});

test("Back asks first, and then stays, discards or saves", async ({ page }) => {
  const answer = async (choice) => {
    await button(page, "Back").click();
    await button(question(page), choice).click();
  };
  await startWork(page);
  await answer("Cancel");
  await answer("Discard");
  await expect(page.getByText("No schemes yet")).toBeVisible();
  await expect.poll(() => storageDump(page)).toMatchObject({ "sundog:drafts": "{}" });

  await button(page, "New scheme").click();
  await addLens(page);
  await answer("Save");
  await expect(schemeCards(page)).toHaveText(/Untitled 1.*1 element/);
  await button(page, "New scheme").click();
  await expect(page.getByText("Untitled 2")).toBeVisible();
});

test("the browser's Back asks first, also after a reload, and Forward returns", async ({
  page,
}) => {
  const answer = async (choice) => {
    await page.evaluate(() => history.back());
    await button(question(page), choice).click();
  };
  await startWork(page);
  await answer("Cancel");
  await expect(page).toHaveURL(/page=editor$/);
  await answer("Save");
  await expect(schemeCards(page)).toBeVisible();
  await expect(page).toHaveURL(/page=studio$/);

  await page.goForward();
  await addLens(page);
  await page.reload();
  await expect(board(page)).toBeVisible();
  await answer("Cancel");
  await expect(page).toHaveURL(/page=editor$/);
  await save(page);
  expect(await elementCounts(page)).toEqual([2]);
});

test("closing the tab asks first", async ({ page }) => {
  await startWork(page);
  const asking = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  const prompt = await asking;
  expect(prompt.type()).toBe("beforeunload");
  await prompt.dismiss();
  await save(page);
});

test("a reload keeps each tab's own place and work", async ({ context, page }) => {
  await startWork(page);
  const other = await context.newPage();
  await startWork(other);
  await addLens(other);
  await button(other, "3D view").click();
  await expect(other).toHaveURL(/3d$/);
  for (const tab of [page, other]) await tab.reload();
  await button(other, "Back").click();
  for (const tab of [page, other]) await save(tab);
  expect(await storedSchemes(other)).toMatchObject([
    { name: "Untitled 1", elements: [{}] },
    { name: "Untitled 2", elements: [{}, {}] },
  ]);
});

test("work left in a tab that has gone is offered again", async ({ context, page }) => {
  await startWork(page);
  await expect.poll(async () => (await storageDump(page))["sundog:drafts"]).toContain("lens");
  const next = await openSecondTab(context);
  await expect(next.getByText("No schemes yet")).toBeVisible();
  await expect(next.getByText("Unsaved work")).toBeHidden();

  await page.close();
  await expect
    .poll(() => next.evaluate(async () => (await navigator.locks.query()).held.length))
    .toBe(1);
  await next.reload();
  await button(dialog(next, "Restore unsaved work?"), "Keep for later").click();
  await next.reload();
  await button(next, "Restore Untitled 1").click();
  await button(next, "Back").click();
  await button(question(next), "Save").click();
  await expect(schemeCards(next)).toHaveText(/Untitled 1.*1 element/);
  await expect(next.getByText("Unsaved work")).toBeHidden();
});

test("the editor's address with nothing open leads to Studio home", async ({ page }) => {
  await page.goto("?page=editor");
  await expect(page.getByText("No schemes yet")).toBeVisible();
  await expect(page).toHaveURL(/page=studio$/);
});

test("two tabs that save the same scheme lose nothing", async ({ context, page }) => {
  await openStudioWith(page, recordsOf([{ ...SAMPLE, elements: [] }]));
  const other = await openSecondTab(context);
  for (const tab of [page, other]) await schemeCards(tab).click();
  for (const tab of [page, other, other]) await addLens(tab);
  for (const tab of [page, other]) await save(tab);
  await expect(other.getByRole("alert")).toContainText(`saved as “${SAMPLE.name} (copy)”`);
  await button(page, "Back").click();
  await expect(schemeCards(page)).toHaveCount(2);
  expect(await elementCounts(page)).toEqual([1, 2]);
});

test("with storage full, the editor stays open, says so and offers the file", async ({ page }) => {
  await startWork(page);
  await page.evaluate(() => {
    let filling = "";
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filling", filling + "x".repeat(size));
        filling += "x".repeat(size);
      } catch {
        // It did not fit, so half as much is tried.
      }
    }
  });
  await button(page, "Back").click();
  await button(question(page), "Save").click();
  const failure = page.getByRole("alert").filter({ hasText: "Could not save" });
  const { text } = await downloadFrom(button(failure, "Export"));
  expect(JSON.parse(text).elements).toMatchObject([{ kind: "lens" }]);
  await expect(page.getByText("Unsaved", { exact: true })).toBeVisible();

  await page.evaluate(() => localStorage.removeItem("filling"));
  await save(page);
  await expect(failure).toBeHidden();
  expect(await elementCounts(page)).toEqual([1]);
});
