import { expectAccessible } from "./support/accessibility.js";
import {
  board,
  centreOf,
  dragOnBoard,
  pagePoint,
  touchDrag,
  touchscreen,
} from "./support/board.js";
import {
  addPreset,
  choose,
  inspector,
  numberField,
  openScheme,
  pickParameter,
  press,
  readField,
  savedElements,
  selectElement,
  setField,
  toggle,
} from "./support/editor.js";
import { SCREENS } from "./support/screens.js";
import { untilTouchable } from "./support/taps.js";
import { button, expect, test } from "./support/test.js";

const BENCH = {
  elements: [
    { id: "a", kind: "source", x: -60 },
    { id: "b", kind: "lens" },
    { id: "c", kind: "medium", x: 60, y: -150, props: { shape: "polygon" } },
  ],
};

const problem = (page) => inspector(page).getByRole("alert");

async function inspect(page, name) {
  await openScheme(page, BENCH);
  await selectElement(page, name);
}

test("invalid input keeps the last valid value and says why", async ({ page }) => {
  await inspect(page, "Lens");
  const refusals = [
    ["Thickness", "0", 6, /at least/],
    ["Front radius", "0,5", 100, /at least 1 mm/],
    ["Width", "201", 40, /must not exceed twice the radius/],
    ["Focal length", "12", 101.01, /Narrow it first/],
    ["X", "1,000", 0, /could be 1000 or 1.000/],
    ["Y", "3 kg", 0, /is in mm/],
  ];
  for (const [label, typed, kept, reason] of refusals) {
    await setField(page, label, typed);
    await expect(problem(page)).toHaveText(reason);
    expect(await readField(page, label)).toBe(kept);
  }
  await expect(button(page, "Undo")).toBeDisabled();
  await setField(page, "Y", " −12 mm");
  await expect(problem(page)).toBeHidden();
  expect(await readField(page, "Y")).toBe(-12);
});

test("the sign and flat buttons stand in for keys that a keypad lacks", async ({ page }) => {
  await inspect(page, "Lens");
  await press(await numberField(page, "Front radius"));
  await press(button(page, "Change sign of Front radius"));
  await page.keyboard.type("75\n");
  await pickParameter(page, "Back radius");
  await press(toggle(page, "Back radius: Flat"));
  expect((await savedElements(page))[1].props).toMatchObject({ r1Mm: -75, r2Mm: null });
});

test("a number that is still being typed is saved too", async ({ page }) => {
  await inspect(page, "Lens");
  await (await numberField(page, "X")).fill("12.3456789");
  expect((await savedElements(page))[1].x).toBe(12.3456789);
});

test("the 65th ray and the 101st element are refused with the reason", async ({ page }) => {
  const walls = Array.from({ length: 99 }, (_, i) => ({ id: `${i}`, kind: "screen", x: 20 + i }));
  await openScheme(page, { elements: [BENCH.elements[0], ...walls] });
  await selectElement(page, "Source");
  await setField(page, "Rays", "65");
  await expect(problem(page)).toHaveText("Rays must be at most 64.");
  await setField(page, "Rays", "64");
  await expect(problem(page)).toBeHidden();
  await press(button(page, "Increase Rays"));
  await expect(problem(page)).toHaveText("Rays must be at most 64.");

  await addPreset(page, "Lens", "Biconvex");
  await expect(page.getByRole("alert")).toContainText("at most 100 elements");
  await expect(board(page)).toHaveAccessibleName("Board with 100 elements");
});

test("an element added to a crowd is selected, and can be set and undone", async ({ page }) => {
  const walls = Array.from({ length: 98 }, (_, i) => ({ id: `${i}`, kind: "screen", x: 20 + i }));
  await openScheme(page, { elements: [BENCH.elements[0], ...walls] });
  await addPreset(page, "Lens", "Biconvex");
  await expect(board(page)).toHaveAccessibleName("Board with 100 elements");
  await setField(page, "Front radius", "45");
  await press(button(page, "Undo"));
  await expect(board(page)).toHaveAccessibleName("Board with 100 elements");
  await press(button(page, "Undo"));
  await expect(board(page)).toHaveAccessibleName("Board with 99 elements");
});

test("a scrub of the ruler is one undo step, and stops at what is valid", async ({ page }) => {
  await inspect(page, "Lens");
  await setField(page, "Front radius", "45");
  const { x, y } = await centreOf(page.getByRole("slider", { name: "Front radius" }));
  await untilTouchable(page, { x: x + 60, y });
  await page.touchscreen.tap(x + 60, y);
  expect(await readField(page, "Front radius")).toBe(45);

  await touchDrag(page, { x: x - 110, y }, { x: x + 130, y });
  await expect.poll(() => readField(page, "Front radius")).toBe(20);
  await press(button(page, "Undo"));
  await expect.poll(() => readField(page, "Front radius")).toBe(45);

  const touch = await touchscreen(page);
  await touch.down({ x, y });
  await touch.moveTo({ x: x - 90, y });
  await expect.poll(() => readField(page, "Front radius")).toBeGreaterThan(50);
  await touch.cancel();
  await expect.poll(() => readField(page, "Front radius")).toBe(45);
  await expect(button(page, "Redo")).toBeEnabled();
});

test("the inspector follows a drag", async ({ page }) => {
  await inspect(page, "Lens");
  const field = await numberField(page, "X");
  await dragOnBoard(page, [0, 0], [20, 0], { during: () => expect(field).toHaveValue("20") });
});

test("lists of wavelengths and vertices, and dyes by name, are edited", async ({ page }) => {
  await inspect(page, "Source");
  await pickParameter(page, "Wavelengths");
  await press(button(page, "Add wavelength"));
  await setField(page, "Wavelength", "0,45 µm");

  await selectElement(page, "Medium");
  await choose(page, "Dye", "Rhodamine 6G");
  await pickParameter(page, "Vertices");
  await press(button(page, "Add vertex"));
  await setField(page, "Vertex across", "90");
  await expect(problem(page)).toHaveText("The outline must not cross itself.");
  await setField(page, "Vertex across", "-5");

  const [source, , medium] = await savedElements(page);
  expect(source.props.wavelengthsNm).toEqual([550, 450]);
  expect(medium.props).toMatchObject({ fluorescent: true, emissionNm: 552 });
  expect(medium.props.vertices[1]).toEqual([0, -5]);
});

test("the selection stays in sight when the keyboard takes half the screen", async ({ page }) => {
  await inspect(page, "Medium");
  await setField(page, "X", "50");
  const field = await numberField(page, "Y");
  await press(field);
  // This is what an on-screen keyboard does to the page.
  await page.setViewportSize({ width: 390, height: 440 });
  await expect(button(page, "Fit all")).toBeHidden();
  await expect(field).toBeFocused();
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const { y, height } = await board(page).boundingBox();
    expect((await pagePoint(page, [50, -130])).y).toBeGreaterThan(y);
    expect((await pagePoint(page, [50, -170])).y).toBeLessThan(y + height);
  }).toPass();
});

for (const [name, screen] of Object.entries(SCREENS)) {
  test.describe(name, () => {
    test.use(screen);
    test("the inspector is clear of the board, and axe finds nothing serious", async ({ page }) => {
      await openScheme(page, BENCH);
      await addPreset(page, "Source", "White light");
      const [a, b] = await Promise.all(
        [board(page), inspector(page)].map((part) => part.boundingBox()),
      );
      expect(b.x >= a.x + a.width || b.y >= a.y + a.height).toBe(true);
      expect(a.width).toBeGreaterThan(screen.viewport.width / 2);
      await expectAccessible(page);
    });
  });
}
