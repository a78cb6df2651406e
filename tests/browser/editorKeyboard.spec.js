import { board } from "./support/board.js";
import {
  inspector,
  numberField,
  openEmptyEditor,
  openScheme,
  readField,
  readout,
} from "./support/editor.js";
import { SCREENS } from "./support/screens.js";
import { button, expect, test } from "./support/test.js";

test.use(SCREENS.desktop);

async function keys(page, ...pressed) {
  for (const key of pressed) await page.keyboard.press(key);
}

async function tabTo(locator, key = "Tab") {
  for (let stops = 0; stops < 80; stops++) {
    if (await locator.evaluate((node) => node === document.activeElement)) return;
    await locator.page().keyboard.press(key);
  }
  throw new Error(`${key} never reaches ${locator}`);
}

test("shortcuts move, turn, duplicate, delete, undo, redo, save and deselect", async ({ page }) => {
  await openScheme(page, {
    elements: [
      { id: "a", kind: "source", x: -60 },
      { id: "b", kind: "lens" },
    ],
  });
  await keys(page, "n", "n", "ArrowRight", "Shift+ArrowRight", "Alt+ArrowUp", "r");
  const read = (label) => readField(page, label);
  const place = async () => [await read("X"), await read("Y"), await read("Angle")];
  await expect.poll(place).toEqual([11, 0.1, 15]);
  await keys(page, "Control+z", "Control+z");
  await expect.poll(place).toEqual([0, 0, 0]);
  await keys(page, "Control+Shift+z");
  await expect.poll(place).toEqual([11, 0.1, 0]);

  await keys(page, "Control+d");
  await expect(board(page)).toHaveAccessibleName("Board with 3 elements");
  await keys(page, "Delete");
  await expect(board(page)).toHaveAccessibleName("Board with 2 elements");
  await keys(page, "Control+a");
  await expect(inspector(page).getByRole("heading")).toHaveText("2 items");
  await keys(page, "Escape", "Control+s");
  await expect(inspector(page)).toBeHidden();
  await expect(page.getByText("On this device", { exact: true })).toBeVisible();
});

test("keys meant for a field, a ruler or a sheet leave the board alone", async ({ page }) => {
  await openScheme(page, { elements: [{ id: "a", kind: "lens" }] });
  await keys(page, "n");
  const width = await numberField(page, "Width");
  await width.focus();
  await keys(page, "ArrowUp", "ArrowLeft", "Delete", "Backspace", "Escape");
  await expect(width).toHaveValue("40.5");
  await page.getByRole("slider", { name: "Width" }).press("ArrowRight");
  await expect(width).toHaveValue("41");

  await button(page, "Element list").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await keys(page, "Delete", "Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
  expect([await readField(page, "X"), await readField(page, "Y")]).toEqual([0, 0]);
});

test("an experiment is built, set and renamed by keyboard alone", async ({ page }) => {
  await openEmptyEditor(page);
  for (const [kind, preset] of [
    ["Source", "Laser"],
    ["Filter", "Polarizer"],
    ["Detector", "Detector"],
  ]) {
    await tabTo(page.getByRole("tab", { name: kind }), kind === "Source" ? "Tab" : "Shift+Tab");
    await keys(page, "Space");
    await tabTo(button(page, `Add ${preset}`));
    await keys(page, "Enter");
  }
  await keys(page, "Shift+n");
  await tabTo(await numberField(page, "Transmittance"));
  await page.keyboard.insertText("40%");
  await keys(page, "Tab");
  await expect(readout(page)).toHaveAccessibleName("Detector: 20.0%");

  await tabTo(page.getByRole("button", { name: /^Rename/ }), "Shift+Tab");
  await keys(page, "Enter");
  await tabTo(page.getByRole("textbox", { name: "Name" }));
  await keys(page, "Control+a");
  await page.keyboard.insertText("Sunglasses");
  await keys(page, "Enter");
  await expect(button(page, "Rename Sunglasses, Unsaved")).toBeVisible();
});
