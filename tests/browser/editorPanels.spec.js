import { LENS } from "../tasks/support/tasks.js";
import { board, boardView, centreOf, pinch, touchDrag } from "./support/board.js";
import {
  inspector,
  numberField,
  openEmptyEditor,
  openScheme,
  press,
  readField,
  readout,
  selectElement,
  setField,
  toggle,
} from "./support/editor.js";
import { openInstrument } from "./support/measure.js";
import { SCREENS } from "./support/screens.js";
import { button, expect, test } from "./support/test.js";

const BENCH = {
  elements: [
    { id: "a", kind: "source", x: -60 },
    { id: "b", kind: "lens" },
    { id: "c", kind: "detector", x: 60 },
  ],
};

test("a finger moves an element by nanometres", async ({ page }) => {
  await openScheme(page, { elements: [{ id: "a", kind: "mirror", x: 100 }] });
  await selectElement(page, "Mirror");
  const x = await numberField(page, "X");
  await press(button(page, "Fine scale for X"));
  await press(button(page, "Fine scale for X, in µm"));
  await press(button(page, "Increase X"));
  await expect(x).toHaveValue("100.000001");

  const ruler = await centreOf(page.getByRole("slider", { name: "X ruler" }));
  await touchDrag(page, ruler, { ...ruler, x: ruler.x - 60 });
  await expect.poll(() => readField(page, "X")).toBeGreaterThan(100.00005);
  expect(await readField(page, "X")).toBeLessThan(100.0002);
});

test("undoing a far move brings the bench back to its size, and redoing follows it", async ({
  page,
}) => {
  const zoom = async () => (await boardView(page)).zoom;
  await openScheme(page, BENCH);
  await selectElement(page, "Detector");
  const before = await zoom();
  await setField(page, "X", "5000");
  await expect.poll(zoom).toBeLessThan(before / 10);
  await press(button(page, "Undo"));
  await expect.poll(zoom).toBeGreaterThan(before / 2);
  await press(button(page, "Redo"));
  await expect.poll(zoom).toBeLessThan(before / 10);
});

test("a preset is found by name, named, and set by a fraction from the keypad", async ({
  page,
}) => {
  await openEmptyEditor(page);
  await press(button(page, "Find an element"));
  await page.getByRole("textbox", { name: "Search the palette" }).fill("wide det");
  await press(page.getByRole("dialog").getByRole("button", { name: /^Add / }));

  await press(button(page, "Change the name of Detector"));
  await page.getByRole("textbox", { name: "Name" }).fill("Light meter");
  await press(button(page, "Rename"));
  await expect(readout(page, "Light meter")).toBeVisible();

  await (await numberField(page, "Length")).fill("1");
  await press(button(page, "Divide by"));
  await page.keyboard.type("8\n");
  await expect(button(page, "Length: 0.125 mm")).toBeVisible();
});

test("turning the phone keeps the zoom, and a tool's sheet", async ({ page }) => {
  await openScheme(page, BENCH);
  await openInstrument(page, "Results");
  await pinch(page, 2);
  const { zoom } = await boardView(page);
  await press(button(page, "Table options"));
  await page.setViewportSize(SCREENS.sidewaysPhone.viewport);
  await expect.poll(async () => (await board(page).boundingBox()).x).toBeGreaterThan(44);
  await press(button(page.getByRole("dialog"), "Close"));
  expect((await boardView(page)).zoom).toBeCloseTo(zoom, 3);
});

test("turning the phone keeps a half-typed search", async ({ page }) => {
  await openScheme(page, BENCH);
  await press(button(page, "Find an element"));
  const search = page.getByRole("textbox", { name: "Search the palette" });
  await search.fill("pri");
  await page.setViewportSize(SCREENS.sidewaysPhone.viewport);
  await expect.poll(async () => (await board(page).boundingBox()).x).toBeGreaterThan(44);
  await expect(search).toHaveValue("pri");
});

const LENS_DIAGRAM = {
  elements: [...LENS.elements, BENCH.elements[2]],
  overlays: { equation: true },
};

test.describe("on a small phone", () => {
  test.use(SCREENS.smallPhone);

  test("the board keeps 40% of the height beside a readout and the instruments", async ({
    page,
  }) => {
    const share = async () => (await board(page).boundingBox()).height / 640;
    await openScheme(page, BENCH);
    await press(toggle(page, "Measure"));
    await expect(page.getByRole("tablist", { name: "Instruments" })).toBeVisible();
    await expect(readout(page)).toBeInViewport({ ratio: 1 });
    expect(await share()).toBeGreaterThanOrEqual(0.4);
  });

  test("with large text it keeps 40% over the equation and a readout, and the first hint takes none", async ({
    page,
  }) => {
    await page.goto("?page=settings");
    await page.getByRole("radio", { name: "Large" }).check();
    await openScheme(page, LENS_DIAGRAM);
    const hint = page.getByText("Drag an element, or tap it to change it.");
    await expect(hint).toBeVisible();
    const { height } = await board(page).boundingBox();
    expect(height / 640).toBeGreaterThanOrEqual(0.4);
    await selectElement(page, "Lens");
    await expect(hint).toBeHidden();
    expect((await board(page).boundingBox()).height).toBe(height);
  });
});

test.describe("on an upright tablet", () => {
  test.use(SCREENS.tablet);

  test("the reason for a refusal is clear of the ruler", async ({ page }) => {
    await openScheme(page, BENCH);
    await selectElement(page, "Lens");
    const field = await numberField(page, "Thickness");
    await field.evaluate((input) => input.scrollIntoView({ block: "end" }));
    await setField(page, "Thickness", "0");
    await expect(inspector(page).getByRole("alert")).toBeInViewport({ ratio: 1 });
  });
});

test.describe("at a desk", () => {
  test.use(SCREENS.desktop);

  test("the inspector keeps all but the essentials under More, and both panels fold away", async ({
    page,
  }) => {
    await openScheme(page, { elements: [{ id: "a", kind: "prism" }] });
    await selectElement(page, "Prism");
    const abbeNumber = inspector(page).getByRole("textbox", { name: "Abbe number" });
    await expect(abbeNumber).toBeHidden();
    await press(button(page, "More"));
    await expect(abbeNumber).toBeVisible();

    await press(button(page, "Hide the left panel"));
    await press(button(page, "Hide the right panel"));
    expect((await board(page).boundingBox()).width).toBeGreaterThan(1400);
    await press(toggle(page, "Measure"));
    await expect(page.getByRole("tablist", { name: "Instruments" })).toBeVisible();
    await press(button(page, "Show the inspector"));
    await expect(abbeNumber).toBeVisible();
  });
});
