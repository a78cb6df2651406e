import { board, dragOnBoard, tapBoard, turnSelection } from "./support/board.js";
import {
  addPreset,
  choose,
  inspector,
  openEmptyEditor,
  openScheme,
  press,
  readField,
  readout,
  savedElements,
  selectElement,
  setField,
  toggle,
} from "./support/editor.js";
import { button, expect, test } from "./support/test.js";
import { trace } from "../../modules/engine/index.js";

test("Acceptance check 9: Two linear polarizers at 90°", async ({ page }) => {
  await openEmptyEditor(page);
  await addPreset(page, "Source", "Laser");
  await addPreset(page, "Filter", "Polarizer");
  await addPreset(page, "Filter", "Polarizer");
  await addPreset(page, "Detector", "Detector");
  await expect(readout(page)).toHaveAccessibleName("Detector: 50.0%");

  await selectElement(page, "Filter 2");
  await setField(page, "Axis", "60");
  await expect(readout(page)).toHaveAccessibleName("Detector: 12.5%");
  await setField(page, "Axis", "90");
  await expect(readout(page)).toHaveAccessibleName("Detector: 0.0%");
});

test("a finger builds a two-lens telescope from an empty board", async ({ page }) => {
  await openEmptyEditor(page);
  await addPreset(page, "Source", "Beam");
  await setField(page, "Beam width", "6");
  await addPreset(page, "Lens", "Biconvex");
  await setField(page, "Focal length", "6 cm");
  const objectiveX = await readField(page, "X");
  await addPreset(page, "Lens", "Biconvex");
  await setField(page, "Width", "12");
  await setField(page, "Thickness", "2,5");
  await setField(page, "Focal length", "20");

  // Thick lenses stand a little further apart than the sum of their focal lengths.
  await dragOnBoard(page, [await readField(page, "X"), 0], [objectiveX + 81, 3]);
  expect(await readField(page, "X")).toBe(objectiveX + 80);
  for (let tenths = 0; tenths < 15; tenths++) await press(button(page, "Increase X"));

  const elements = await savedElements(page);
  const eyepiece = elements.at(-1);
  expect(eyepiece.y).toBe(0);
  const leaving = trace(elements).segments.filter(({ x2 }) => x2 > eyepiece.x + 10);
  expect(leaving).toHaveLength(7);
  // The outer rays meet the eyepiece at a slope of 0.05, and leave it parallel but for aberration.
  const slopes = leaving.map(({ x1, y1, x2, y2 }) => Math.abs((y2 - y1) / (x2 - x1)));
  expect(Math.max(...slopes)).toBeLessThan(0.002);
  const heights = leaving.map(({ y1 }) => y1);
  expect(6 / (Math.max(...heights) - Math.min(...heights))).toBeCloseTo(60 / 20, 1);
});

test("a finger cements a flint lens to a crown lens", async ({ page }) => {
  await openEmptyEditor(page);
  await addPreset(page, "Source", "Beam");
  await addPreset(page, "Lens", "Biconvex");
  const crownX = await readField(page, "X");
  await addPreset(page, "Lens", "Plano-concave");
  await choose(page, "Material", "F2");
  await dragOnBoard(page, [await readField(page, "X"), 0], [crownX + 8, 1], {
    during: () => expect(board(page).getByText("Cemented")).toBeVisible(),
  });
  await expect(inspector(page).getByText("Cemented · Plano-concave")).toBeVisible();

  const elements = await savedElements(page);
  const [, crown, flint] = elements;
  expect(flint.x - crown.x).toBe((crown.props.thicknessMm + flint.props.thicknessMm) / 2);
  expect(flint.props.glass.A).toBeCloseTo(1.594, 3);
  // Air, crown, flint and air again, with no gap in between.
  expect(trace(elements).segments).toHaveLength(7 * 4);
});

const PAIR = {
  elements: [
    { id: "a", kind: "lens", x: -40 },
    { id: "b", kind: "lens", x: 40 },
    { id: "c", kind: "screen", x: 100 },
    { id: "d", kind: "source", x: -100 },
  ],
};

test("several elements move and turn together, each gesture being one undo step", async ({
  page,
}) => {
  const places = async () =>
    (await savedElements(page)).map(({ x, y, angleDeg }) => [x, y, angleDeg]);
  await openScheme(page, PAIR);
  await press(toggle(page, "Select several"));
  await tapBoard(page, [-40, 0]);
  await tapBoard(page, [40, 0]);
  await expect(inspector(page).getByRole("heading")).toHaveText("2 items");

  await setField(page, "Y", "10");
  await turnSelection(page, 90);
  // prettier-ignore
  expect(await places()).toEqual([[0, -30, 90], [0, 50, 90], [100, 0, 0], [-100, 0, 0]]);
  await press(button(page, "Undo"));
  // prettier-ignore
  expect(await places()).toEqual([[-40, 10, 0], [40, 10, 0], [100, 0, 0], [-100, 0, 0]]);
});

test("an element is duplicated, switched off, locked and deleted", async ({ page }) => {
  await openScheme(page, {
    elements: [
      { id: "a", kind: "source", x: -80 },
      { id: "b", kind: "filter", x: -30, props: { transmittance: 0.5 } },
      { id: "c", kind: "detector", x: 80 },
    ],
  });
  await selectElement(page, "Filter");
  await press(button(page, "Duplicate"));
  await expect(readout(page)).toHaveAccessibleName("Detector: 25.0%");
  await press(toggle(page, "Switch off"));
  await expect(readout(page)).toHaveAccessibleName("Detector: 50.0%");

  await selectElement(page, "Filter 1");
  await press(toggle(page, "Lock"));
  await dragOnBoard(page, [-30, 0], [-50, 0]);
  expect(await readField(page, "X")).toBe(-30);
  await expect(button(page, "Delete")).toBeDisabled();
  await press(toggle(page, "Lock"));
  await press(button(page, "Delete"));
  await expect(readout(page)).toHaveAccessibleName("Detector: 100.0%");
});
