import { PNG } from "pngjs";

import { readFixture } from "../support/fixtures.js";
import { board } from "./support/board.js";
import { addPreset, openEmptyEditor } from "./support/editor.js";
import {
  chooseAction,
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

test("Acceptance check 6: Edit a scheme", async ({ launchOnDisk }) => {
  const firstRun = await launchOnDisk();
  const editor = await firstRun.newPage();
  await startWork(editor);
  await save(editor);
  await firstRun.close();

  const secondRun = await launchOnDisk();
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
  await expect(board(next)).toBeVisible();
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

test("a second Back while the question is up asks nothing more", async ({ page }) => {
  await startWork(page);
  for (let i = 0; i < 2; i++) {
    await page.evaluate(
      () =>
        new Promise((resolve) => (addEventListener("popstate", () => resolve()), history.back())),
    );
    await expect(question(page)).toBeVisible();
    await expect(page).toHaveURL(/page=editor$/);
  }
  await button(question(page), "Discard").click();
  await expect(page.getByText("No schemes yet")).toBeVisible();
  await expect(question(page).or(page.getByRole("alert"))).toBeHidden();
});

test("an editor follows another tab's save, and closes when that tab deletes", async ({
  context,
  page,
}) => {
  await openStudioWith(page, recordsOf([{ ...SAMPLE, elements: [] }]));
  const other = await openSecondTab(context);
  for (const tab of [page, other]) await schemeCards(tab).click();
  await addLens(other);
  await save(other);
  await expect(board(page)).toHaveAccessibleName(/1 element/);
  await button(other, "Back").click();
  await chooseAction(other, SAMPLE.name, "Delete");
  await button(dialog(other, "Delete this scheme?"), "Delete").click();
  await expect(page.getByRole("alert")).toContainText("deleted in another tab");
  for (const tab of [page, other]) await expect(tab.getByText("No schemes yet")).toBeVisible();
  await button(other, "New scheme").click();
  await expect(board(other)).toBeVisible();
});

test("without Web Locks, a second tab does not offer the first one's live work", async ({
  context,
  page,
}) => {
  await context.addInitScript(() => delete Navigator.prototype.locks);
  const left = { scheme: SAMPLE, saved: false, changed: true, keptAt: 1, offered: true };
  await openStudioWith(page, { "sundog:drafts": JSON.stringify({ left }) });
  await button(page, "New scheme").click();
  await addLens(page);
  await expect
    .poll(async () => (await storageDump(page))["sundog:drafts"])
    .toMatch(/Untitled.*lens/);
  const other = await openSecondTab(context);
  await expect(button(other, `Restore ${SAMPLE.name}`)).toBeVisible();
  await expect(other.getByText("Untitled 1")).toBeHidden();
});

for (const [whose, goBack] of Object.entries({
  "the app's": (page) => button(page, "Back").click(),
  "the browser's": (page) => page.goBack(),
})) {
  test(`after saving a received link, ${whose} Back leads to Studio`, async ({ page }) => {
    await page.goto(`#${readFixture("version-1-link.txt").trim().split("#")[1]}`);
    await save(page);
    await goBack(page);
    await expect(schemeCards(page)).toBeVisible();
    await expect(page).toHaveURL(/page=studio$/);
  });
}

test("with storage full, the editor stays open, says so and offers the file", async ({
  baseURL,
  context,
  page,
}) => {
  const session = await context.newCDPSession(page);
  const { origin } = new URL(baseURL);
  await page.goto("manifest.json");
  await session.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 });
  await startWork(page);
  await expect(page.getByRole("alert").filter({ hasText: "not stored yet" })).toBeVisible();
  await button(page, "Back").click();
  await button(question(page), "Save").click();
  const failure = page.getByRole("alert").filter({ hasText: "Could not save" });
  const { text } = await downloadFrom(button(failure, "Export"));
  expect(JSON.parse(text).elements).toMatchObject([{ kind: "lens" }]);
  await expect(page.getByText("Unsaved", { exact: true })).toBeVisible();
  await button(page, "Increase Focal length").click();
  // Long enough for the draft of that change to be refused too.
  await page.waitForTimeout(1500);
  await expect(page.getByRole("alert")).toHaveText([/not stored yet/, /Could not save/]);

  await session.send("Storage.overrideQuotaForOrigin", { origin });
  await save(page);
  await expect(failure.or(page.getByText("not stored yet"))).toHaveCount(0);
  expect(await elementCounts(page)).toEqual([1]);
});
