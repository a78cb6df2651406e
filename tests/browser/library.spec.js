import { PNG } from "pngjs";

import { createScheme, LIMITS } from "../../modules/scheme/index.js";
import { WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import { schemeContent } from "../support/schemeContent.js";
import { expectAccessible } from "./support/accessibility.js";
import { board, centreOf, touchscreen } from "./support/board.js";
import {
  chooseAction,
  dialog,
  downloadFrom,
  importFile,
  openStudioWith,
  recordsOf,
  SAMPLE,
  schemeCards,
  storageDump,
  storedSchemes,
} from "./support/library.js";
import { button, expect, openTab, test } from "./support/test.js";

test("Acceptance check 1: Fresh install, no schemes", async ({ page }) => {
  await page.goto("");
  await openTab(page, "Studio");
  await expect(page.getByText("No schemes yet")).toBeInViewport();
  await expect(button(page, "New")).toBeInViewport();
  await button(page, "New").click();
  await expect(page.getByText("Untitled 1")).toBeVisible();
  await expect(board(page)).toBeVisible();
});

test("Acceptance check 7: Export and import", async ({ page }) => {
  await openStudioWith(page, recordsOf([SAMPLE]));
  await chooseAction(page, SAMPLE.name, "Share");
  const file = await downloadFrom(page.getByRole("button", { name: "JSON file" }));
  expect(file.name).toBe(`${SAMPLE.name}.json`);
  await button(page, "Close").click();

  await importFile(page, file.path);
  await expect(dialog(page, "Import JSON")).toBeHidden();
  await expect(board(page)).toBeVisible();
  await button(page, "Back").click();
  await expect(schemeCards(page)).toHaveCount(2);
  const copy = (await storedSchemes(page)).find(({ id }) => id !== SAMPLE.id);
  expect(schemeContent(copy)).toEqual(schemeContent(SAMPLE));

  // The editor's last view is written to the drafts a moment after it was left.
  const stored = async () => ({ ...(await storageDump(page)), "sundog:drafts": null });
  const before = await stored();
  const refusals = [
    [file.text.slice(0, 1500), "not valid JSON"],
    ["", "it is empty"],
    [file.text.replace('"schemaVersion": 2', '"schemaVersion": 3'), "Made with a newer version"],
    [file.text.replace('"r1Mm": 51.68', '"r1Mm": 0.5'), "Element 6 (lens “objective”), r1Mm"],
    [file.text.padEnd(LIMITS.schemeBytes + 1), "too large"],
  ];
  for (const [text, message] of refusals) {
    await importFile(page, { text });
    await expect(page.getByRole("alert")).toContainText(message);
  }
  expect(await stored()).toEqual(before);
});

test("pasted text is kept when the sheet closes, and unknown kinds are counted", async ({
  page,
}) => {
  const text = JSON.stringify({ ...SAMPLE, elements: [...SAMPLE.elements, { kind: "fibre" }] });
  await openStudioWith(page, {});
  await button(page, "Import JSON").click();
  await page.getByRole("textbox").fill(text);
  await button(page, "Close").click();
  expect(await storageDump(page)).toEqual({});

  await button(page, "Import JSON").click();
  await button(page, "Import").click();
  await expect(board(page)).toBeVisible();
  await expect(page.getByText("Skipped 1 element")).toBeVisible();
  await button(page, "Back").click();
  await expect(schemeCards(page)).toContainText("10 elements");
});

test("a long press offers rename, duplicate, export, share and delete", async ({ page }) => {
  await openStudioWith(page, recordsOf([SAMPLE]));
  const touch = await touchscreen(page);
  await touch.down(await centreOf(schemeCards(page)));
  const actions = dialog(page, SAMPLE.name).getByRole("button");
  await expect(actions).toContainText(["Rename", "Duplicate", "Export", "Share", "Delete"]);
  await touch.up();

  const name = 'f/2 <b>"lens"</b>';
  await button(page, "Rename").click();
  await page.getByRole("textbox", { name: "Name" }).fill(" ");
  await expect(page.getByRole("alert")).toHaveText("Name must not be empty.");
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.keyboard.press("Enter");
  await chooseAction(page, name, "Duplicate");
  await expect(schemeCards(page)).toHaveCount(2);

  await chooseAction(page, name, "Delete");
  await button(page, "Cancel").click();
  expect((await downloadFrom(button(page, "Export"))).name).toBe("f 2 b lens b.json");
  expect(await storedSchemes(page)).toHaveLength(2);
  await button(page, "Delete").click();
  await button(dialog(page, "Delete this scheme?"), "Delete").click();
  await expect(schemeCards(page)).toHaveCount(1);
  expect(await storedSchemes(page)).toMatchObject([{ name: `${name} (copy)` }]);
});

test("Studio home and its sheets are accessible, and work by keyboard", async ({ page }) => {
  await openStudioWith(page, { ...recordsOf([SAMPLE]), "sundog:scheme:cut": "{" });
  await expect(schemeCards(page).first()).toBeVisible();
  await expectAccessible(page);
  for (const opener of ["Import JSON", `Actions for ${SAMPLE.name}`]) {
    await button(page, opener).press("Enter");
    await expect(page.getByRole("dialog")).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press("Escape");
    await expect(button(page, opener)).toBeFocused();
  }
});

test("a library that is being read is never called empty", async ({ page }) => {
  const schemes = Array.from({ length: 30 }, (_, i) => ({ ...SAMPLE, id: `scheme-${i}` }));
  await openStudioWith(page, recordsOf(schemes));
  await expect(schemeCards(page).first()).toBeVisible();
  await page.addInitScript(() =>
    new MutationObserver(() => {
      window.seemedEmpty ||= document.documentElement.textContent.includes("No schemes yet");
    }).observe(document, { subtree: true, childList: true }),
  );
  await page.reload();
  await expect(schemeCards(page).first()).toBeVisible();
  expect(await page.evaluate(() => window.seemedEmpty)).toBe(false);
});

test("Today becomes Yesterday at midnight, and the time a date", async ({ page }) => {
  const time = new Date(2027, 2, 9, 23, 50);
  await page.clock.install({ time });
  await openStudioWith(page, recordsOf([{ ...SAMPLE, updatedAt: time.toISOString() }]));
  await expect(page.getByText("Today")).toBeVisible();
  await expect(schemeCards(page)).toContainText("11:50");
  await page.clock.fastForward("15:00");
  await expect(page.getByText("Yesterday")).toBeVisible();
  await expect(schemeCards(page)).toContainText("Mar 9");
});

test("white and yellow rays show on a preview's light background", async ({ page }) => {
  const beamOf = ([id, wavelengthsNm]) =>
    createScheme({
      id,
      elements: [
        { id: "a", kind: "source", x: -100, props: { wavelengthsNm } },
        { id: "b", kind: "screen", x: 100 },
      ],
    });
  const beams = Object.entries({ white: WHITE_LIGHT_NM, yellow: [578] }).map(beamOf);
  await openStudioWith(page, recordsOf(beams));
  for (const index of beams.keys()) {
    const preview = schemeCards(page).nth(index).getByTestId("scheme-preview");
    const { data, width, height } = PNG.sync.read(await preview.screenshot());
    const greenAt = (y) => data[4 * (y * width + (width >> 1)) + 1];
    const acrossBeam = Array.from({ length: height - 10 }, (_, y) => greenAt(y + 5));
    expect(acrossBeam[0]).toBeGreaterThan(240);
    expect(Math.min(...acrossBeam)).toBeLessThan(205);
  }
});

test("damaged records are reported, hide nothing, and stay as they are", async ({ page }) => {
  const records = {
    ...recordsOf([SAMPLE]),
    "sundog:scheme:cut": '{"name":"Pri',
    "sundog:settings": "{oops",
    "sundog:drafts": "[",
  };
  await openStudioWith(page, records);
  await expect(page.getByRole("alert")).toContainText("could not read some of your settings");
  await expect(schemeCards(page)).toContainText(["Cannot be opened", SAMPLE.name]);
  await schemeCards(page).first().click();
  expect((await downloadFrom(button(page, "Export"))).text).toBe(records["sundog:scheme:cut"]);
  await page.reload();
  await expect(schemeCards(page)).toHaveCount(2);
  expect(await storageDump(page)).toEqual(records);
});
