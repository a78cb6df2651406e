// What a careless newcomer does: double taps, and numbers left half typed.
import { board, centreOf, dragOnBoard, tapBoard, touchDrag } from "./support/board.js";
import {
  addPreset,
  inspector,
  numberField,
  openEmptyEditor,
  press,
  readField,
} from "./support/editor.js";
import { openStudioWith, recordsOf, SAMPLE, schemeCards } from "./support/library.js";
import { runSweep } from "./support/measure.js";
import { SCREENS } from "./support/screens.js";
import { doubleTap } from "./support/taps.js";
import { button, expect, openTab, test } from "./support/test.js";

test("a double tap on a row of the list selects its element, and does no more", async ({
  page,
}) => {
  await page.clock.install();
  await openEmptyEditor(page);
  await addPreset(page, "Source", "Laser");
  await addPreset(page, "Lens", "Biconvex");
  await doubleTap(button(page, "Element list"));
  await doubleTap(page.getByRole("dialog").getByRole("button", { name: /^Source,/ }));
  await expect(inspector(page).getByRole("heading")).toHaveText("Source");
  await expect(board(page)).toHaveAccessibleName("Board with 2 elements");

  await doubleTap(button(page, "Undo"));
  await expect(board(page)).toHaveAccessibleName("Board with 0 elements");
});

test("a double tap in a sheet opens nothing beneath it, and Back strands no sheet", async ({
  page,
}) => {
  await page.clock.install();
  await openStudioWith(page, recordsOf([SAMPLE]));
  await openTab(page, "Settings");
  await openTab(page, "Studio");
  await doubleTap(button(page, `Actions for ${SAMPLE.name}`));
  await doubleTap(button(page, "Duplicate"));
  await expect(schemeCards(page)).toHaveCount(2);

  await press(button(page, "Import JSON"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("Text size")).toBeVisible();
});

test.describe("a number being typed", () => {
  test.beforeEach(async ({ page }) => {
    await openEmptyEditor(page);
    await addPreset(page, "Lens", "Biconvex");
  });

  test("is refused with its reason before a chip or the board acts", async ({ page }) => {
    const width = await numberField(page, "Width");
    const chip = inspector(page).getByRole("button", { name: /^Focal length:/ });
    for (const leave of [() => press(chip), () => tapBoard(page, [-50, 50])]) {
      await width.fill("500");
      await leave();
      await expect(inspector(page).getByRole("alert")).toContainText("twice the radius");
      await expect(width).toHaveValue("40");
    }
  });

  test("holds back a sweep with the reason", async ({ page }) => {
    await addPreset(page, "Source", "Beam");
    await runSweep(page, {}, { Steps: 5000 });
    await expect(page.getByRole("alert")).toContainText("Steps must be at most");
    await expect(button(page, "Run sweep")).toBeVisible();
  });

  test("counts before a drag or a scrub, and not after", async ({ page }) => {
    const x = await numberField(page, "X");
    await x.fill("-1");
    await dragOnBoard(page, [-1, 0], [60, 0]);
    await expect(x).toHaveValue("60");

    await x.fill("-10");
    const ruler = await centreOf(page.getByRole("slider", { name: "X ruler" }));
    await touchDrag(page, ruler, { ...ruler, x: ruler.x - 30 });
    await numberField(page, "Width");
    expect(await readField(page, "X")).toBeGreaterThan(-10);
    expect(await readField(page, "X")).toBeLessThan(0);
  });

  test("keeps its digits when ± is pressed, until others are typed", async ({ page }) => {
    const focalLength = await numberField(page, "Focal length");
    const digits = await focalLength.inputValue();
    await press(focalLength);
    await press(button(page, "Change sign of Focal length"));
    await expect(focalLength).toHaveValue(`−${digits}`);
    await page.keyboard.type("80");
    await expect(focalLength).toHaveValue("−80");
  });

  test.describe("at a desk", () => {
    test.use(SCREENS.desktop);

    test("keeps the keys after a refusal, and is undone with its lens", async ({ page }) => {
      const width = await numberField(page, "Width");
      await width.fill("500");
      for (const key of ["Enter", "Backspace"]) await page.keyboard.press(key);
      await expect(board(page)).toHaveAccessibleName("Board with 1 element");

      await width.fill("30");
      for (const key of ["Tab", "Control+z"]) await page.keyboard.press(key);
      await expect(width).toHaveValue("40");
      await press(button(page, "Redo"));
      await expect(width).toHaveValue("30");
    });
  });
});
