import { designElements } from "../../app/content/designElements.js";
import { cookeTriplet } from "../../app/content/designs/index.js";
import { WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import {
  detector,
  filter,
  laser,
  lens,
  linear,
  mirror,
  radians,
  screen,
  slit,
} from "../support/optics.js";
import { expectAccessible } from "./support/accessibility.js";
import { board, boardView, dragOnBoard, pinch, tapBoard, touchDrag } from "./support/board.js";
import { openScheme, press, readout } from "./support/editor.js";
import { instrument, metric, openInstrument, readMetric, runSweep } from "./support/measure.js";
import { SCREENS } from "./support/screens.js";
import { button, expect, test } from "./support/test.js";

const CAMERA = [
  laser({ wavelengthsNm: WHITE_LIGHT_NM, rayCount: 7, beamWidthMm: 10 }),
  ...designElements(cookeTriplet).lenses,
  screen("screen", { x: 80 }),
];
const POLARIMETER = [
  laser(linear(0)),
  filter("analyzer", { mode: "polarizer" }),
  detector("meter", { x: 50 }),
];

const onBoard = (page, text) => board(page).getByText(text, { exact: true }).last();

test("a protractor snaps to the rays, takes a name, is saved, and can be undone", async ({
  page,
}) => {
  await openScheme(page, {
    elements: [
      laser(),
      mirror("mirror", { angleDeg: -45 }),
      screen("top", { y: 50, angleDeg: 90 }),
    ],
  });
  await openInstrument(page, "Rulers");
  await press(button(page, "Fit all"));
  await press(button(page, "Add Protractor"));
  // prettier-ignore
  for (const point of [[-30, 2], [1, -1], [-2, 30]]) await tapBoard(page, point);
  await instrument(page).getByRole("textbox", { name: "Name" }).fill("<b>turn");
  await expect(onBoard(page, "<b>turn = 90°")).toBeVisible();
  await press(button(page, "Undo"));
  await expect(onBoard(page, "90°")).toBeVisible();

  await press(button(page, "Save"));
  await expect(page.getByText("On this device", { exact: true })).toBeVisible();
  await page.reload();
  await expect(onBoard(page, "90°")).toBeVisible();
});

test("the lens report measures a camera lens, and brings its screen into focus", async ({
  page,
}) => {
  await openScheme(page, { elements: CAMERA });
  await openInstrument(page, "Screen");
  expect(await readMetric(page, "RMS spot")).toBeGreaterThan(1);

  await openInstrument(page, "Lens");
  expect(await readMetric(page, "Focal length")).toBeCloseTo(cookeTriplet.eflMm, 2);
  expect(await readMetric(page, "Back focal length")).toBeCloseTo(cookeTriplet.bflMm, 2);
  await expect(onBoard(page, "H′")).toBeVisible();
  await press(button(page, "Move Screen to best focus"));
  await expect(page.getByText("Screen is at best focus").first()).toBeVisible();

  await openInstrument(page, "Screen");
  expect(await readMetric(page, "RMS spot")).toBeLessThan(0.02);
});

test("scrubbing a curve turns the element with it, as one undo step", async ({ page }) => {
  await openScheme(page, { elements: POLARIMETER });
  await runSweep(page, { Vary: "Axis" });
  await expect(button(page, "Export CSV")).toBeVisible();
  const curve = instrument(page).getByRole("img", {
    name: "Detector intensity against Filter axis",
  });
  const { x, y, width, height } = await curve.boundingBox();
  const across = (part) => ({ x: x + part * width, y: y + height / 2 });
  await touchDrag(page, across(0.2), across(0.4));

  const axisDeg = await readMetric(page, "Filter axis");
  expect(axisDeg).toBeGreaterThan(40);
  const shown = `Detector: ${(100 * Math.cos(radians(axisDeg)) ** 2).toFixed(1)}%`;
  await expect(readout(page)).toHaveAccessibleName(shown);
  await expect(page.locator("[aria-live]").filter({ hasText: shown.split(" ")[1] })).toHaveCount(1);
  await press(button(page, "Undo"));
  await expect(readout(page)).toHaveAccessibleName("Detector: 100.0%");
});

test("Profile shows a double slit's fringes, zooms, and reads the path difference at a tap", async ({
  page,
}) => {
  const pair = slit("pair", { count: 2, widthMm: 0.04, pitchMm: 0.5 });
  await openScheme(page, { elements: [laser(), pair, screen("screen", { x: 500 })] });
  await openInstrument(page, "Screen");
  expect(await readMetric(page, "Fringe spacing")).toBe(0.55);
  await press(button(page, "Zoom in on the profile"));
  const plot = instrument(page).getByRole("img", { name: /^Profile from −2\.\d+ mm to 2\.\d+ mm/ });
  await plot.tap({ position: { x: 260, y: 80 } });
  const wavelengths = await readMetric(page, "In wavelengths");
  const cursor = instrument(page).getByRole("textbox", { name: "Cursor position" });
  expect(wavelengths).toBeCloseTo(Number(await cursor.inputValue()) / 0.55, 1);
});

test("a detector's reading follows a drag, and is that of the continuous light", async ({
  page,
}) => {
  const bulb = laser({ x: 0, rayCount: 4, spreadDeg: 360 });
  const reads = (x) => `Detector: ${((100 * Math.atan(10 / x)) / Math.PI).toFixed(2)}%`;
  await openScheme(page, { elements: [bulb, detector("meter", { x: 100 })] });
  await expect(readout(page)).toHaveAccessibleName(reads(100));
  const during = () => expect(readout(page)).toHaveAccessibleName(reads(60));
  await dragOnBoard(page, [100, 0], [60, 0], { during });
  await expect(onBoard(page, "5.26%")).toBeVisible();
});

test("a long sweep shows progress, leaves the board free, and can be cancelled", async ({
  page,
}) => {
  const train = Array.from({ length: 8 }, (_, i) => lens(`lens-${i}`, { x: 20 * i }));
  const lamp = laser({ wavelengthsNm: WHITE_LIGHT_NM, rayCount: 32, beamWidthMm: 10 });
  await openScheme(page, { elements: [lamp, ...train, detector("meter", { x: 170 })] });
  await runSweep(page, {}, { Steps: 2000 });
  await expect(page.getByRole("progressbar", { name: "Sweep" })).not.toHaveAttribute(
    "aria-valuenow",
    "0",
  );

  const { zoom } = await boardView(page);
  await pinch(page, 0.5);
  expect((await boardView(page)).zoom).toBeLessThan(zoom);
  await press(button(page, "Cancel"));
  await expect(button(page, "Run sweep")).toBeVisible();
});

test.describe("on a desktop", () => {
  test.use(SCREENS.desktop);

  test("every instrument works from the keyboard, and axe finds nothing serious", async ({
    page,
  }) => {
    const key = (name) => button(page, name).press("Enter");
    const open = (name) =>
      page.getByRole("tablist", { name: "Instruments" }).getByRole("tab", { name }).press("Space");
    async function expectUsable(shown) {
      await expect(shown).toBeVisible();
      await expectAccessible(page);
    }

    await openScheme(page, { elements: CAMERA });
    await openInstrument(page, "Rulers");
    await key("Add Ruler");
    await key("Place in the middle");
    await expectUsable(instrument(page).getByRole("button", { name: /^Ruler.* mm$/ }));
    await open("Probe");
    await key("Start at the source");
    await key("On along the ray");
    await expectUsable(metric(page, "Refractive index n₂"));
    await open("Screen");
    await expectUsable(instrument(page).getByRole("img", { name: /^Spectrum: 410 nm/ }));
    await key("Where the light went");
    await expect(metric(page, "Detected")).toHaveAccessibleName("Detected: 100.0%");
    await expectUsable(metric(page, "Untraced"));
    await open("Lens");
    await expectUsable(metric(page, "f-number"));
    await open("Results");
    await key("Sweep");
    await expectUsable(button(page, "Run sweep"));
    await key("Run sweep");
    await expectUsable(button(page, "Export CSV"));
    await key("Change the sweep");
    await key("Table");
    await expect(button(page, "Record")).toBeVisible();
    await key("Overlays");
    await page.getByRole("switch", { name: "Image points" }).press("Space");
    await expectUsable(onBoard(page, "Real image"));
  });
});
