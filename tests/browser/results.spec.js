// The three practicals of docs/teaching.md, by touch on a phone, with the presets as they come.

import { expectAccessible } from "./support/accessibility.js";
import { board, centreOf, dragOnBoard, tapBoard, touchDrag } from "./support/board.js";
import { addPreset, openEmptyEditor, press, savedElements } from "./support/editor.js";
import { dialog, downloadFrom, storedSchemes } from "./support/library.js";
import { instrument, openInstrument } from "./support/measure.js";
import { button, expect, test } from "./support/test.js";

async function setUp(page, ...presets) {
  await openEmptyEditor(page);
  for (const [kind, preset] of presets) await addPreset(page, kind, preset);
  await openInstrument(page, "Results");
}

async function record(page, number) {
  await press(button(page, "Record"));
  await expect(button(page, `Delete row ${number}`)).toBeAttached();
}

async function recordAlongRuler(page) {
  await record(page, 1);
  for (const number of [2, 3]) {
    const { x, y } = await centreOf(instrument(page).getByRole("slider"));
    await touchDrag(page, { x: x + 90, y }, { x: x - 90, y });
    await record(page, number);
  }
}

async function openGraph(page) {
  await press(button(page, "Graph"));
  return dialog(page, "Graph");
}

test("Snell's law gives the refractive index", async ({ page }) => {
  await setUp(page, ["Source", "Ray box"], ["Medium", "Block"]);
  await recordAlongRuler(page);
  await expectAccessible(page);
  const graph = await openGraph(page);
  await expect(graph.getByLabel("Gradient: 1.517")).toBeVisible();
  await expectAccessible(page);
  await press(graph.getByLabel("Form of the vertical axis").getByRole("radio", { name: "cos² i" }));
  await expect(graph).toContainText("These points do not lie on a straight line.");
});

test("the lens equation gives f, and a ruler follows the image", async ({ page }) => {
  await setUp(page, ["Source", "Object"], ["Lens", "Converging lens"]);
  const [object, lens] = await savedElements(page);
  const at = (mm) => [lens.x + mm, lens.y];
  const u = lens.x - object.x;
  await openInstrument(page, "Rulers");
  await press(button(page, "Add Ruler"));
  await tapBoard(page, at(1));
  await tapBoard(page, at((60 * u) / (u - 60)));

  await openInstrument(page, "Results");
  await record(page, 1);
  await dragOnBoard(page, at(-u), at(-120), {
    during: () => expect(board(page)).toContainText("120 mm"),
  });
  await record(page, 2);
  await press(button(page, "Delete row 1"));
  await expect(button(page, "Delete row 2")).toBeHidden();
  await press(button(page, "Undo"));
  await press(button(page, "Save"));
  await expect
    .poll(async () => (await storedSchemes(page))[0].results?.rows[1])
    .toEqual([120, 120, -1, 120]);

  const graph = await openGraph(page);
  await expect(graph.getByLabel("Intercept: 0.01667 mm⁻¹")).toBeVisible();
  await expect(graph).toContainText("the focal length is 60 mm");
});

test("Malus's law gives half of the light, and exports as CSV", async ({ page }) => {
  const polarizer = ["Filter", "Polarizer"];
  await setUp(page, ["Source", "Laser"], polarizer, polarizer, ["Detector", "Detector"]);
  await recordAlongRuler(page);
  const graph = await openGraph(page);
  await expect(graph.getByLabel("Gradient: 50%")).toBeVisible();
  const { name, text } = await downloadFrom(button(graph, "Export CSV"));
  expect(name).toMatch(/results\.csv$/);
  expect(text).toContain("Axis (Filter 2) θ (deg),Intensity I (fraction)\r\n0,0.5\r\n");
});
