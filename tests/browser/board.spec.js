import { lens, mirror, screen, source } from "../../app/content/examples/parts.js";
import { examples } from "../../app/content/index.js";
import { WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import {
  board,
  boardView,
  centreOf,
  dragOnBoard,
  handle,
  pinch,
  rayPaths,
  tapBoard,
  touchDrag,
  touchscreen,
  turnSelection,
} from "./support/board.js";
import { openScheme, press, readField } from "./support/editor.js";
import { SCREENS } from "./support/screens.js";
import { button, expect, test } from "./support/test.js";

const BENCH = {
  name: "Bench",
  elements: [
    source("beam", { x: -60, rayCount: 5, beamWidthMm: 20 }),
    lens("lens", { widthMm: 40, thicknessMm: 10, r1Mm: 60, r2Mm: -60 }),
    screen("screen", { x: 60 }),
  ],
};
const SHAPE_HANDLES = /^handle-(width|vertex|curvature)/;

const disc = (page, id) => handle(page, id).locator("path").first();
const discWidth = (page, id) =>
  disc(page, id).evaluate((path) => path.getBoundingClientRect().width);
const expectField = (page, label, value) => expect.poll(() => readField(page, label)).toBe(value);
const magnifier = (page) => page.getByTestId("magnifier");

async function dragHandleBy(page, id, dx, dy, options) {
  await boardView(page);
  const from = await centreOf(handle(page, id));
  await touchDrag(page, from, { x: from.x + dx, y: from.y + dy }, options);
}

/** The page point at the magnifier's centre, and how much it enlarges. */
async function magnified(page) {
  const corner = await board(page).boundingBox();
  const { x, y, scale } = await magnifier(page)
    .locator("svg > g")
    .first()
    .evaluate((group) => {
      const half = group.ownerSVGElement.clientWidth / 2;
      const { x, y } = new DOMPoint(half, half).matrixTransform(group.getCTM().inverse());
      return { x, y, scale: group.getScreenCTM().a };
    });
  return { x: corner.x + x, y: corner.y + y, scale };
}

test("Acceptance check 4: Editor with a lens", async ({ page }) => {
  await openScheme(page, BENCH);
  const { toPage } = await boardView(page);
  const finger = await touchscreen(page);
  await finger.down(toPage([0, 0]));
  for (const x of [5, 10]) {
    const before = await rayPaths(page);
    await finger.moveTo(toPage([x, 0]));
    await expect(magnifier(page)).toContainText(`${x} mm`);
    await expect.poll(() => rayPaths(page)).not.toEqual(before);
  }

  await expect(disc(page, "move")).toHaveCSS("fill", "rgb(168, 85, 247)");
  const [held, shown] = [await centreOf(handle(page, "move")), await magnified(page)];
  expect(shown.scale).toBeCloseTo(2);
  expect(Math.hypot(shown.x - held.x, shown.y - held.y)).toBeLessThan(1);
  const box = await magnifier(page).boundingBox();
  expect(held.x < box.x || held.x > box.x + box.width).toBe(true);

  await finger.up();
  await expect(magnifier(page)).toBeHidden();
  await expectField(page, "X", 10);
  await press(button(page, "Undo"));
  await expectField(page, "X", 0);
});

test("Acceptance check 5: Zoom out", async ({ page }) => {
  await openScheme(page, BENCH);
  await tapBoard(page, [0, 0]);
  await expect(handle(page, SHAPE_HANDLES)).toHaveCount(4);
  const lensWidth = async () => 40 * (await boardView(page)).zoom;

  await pinch(page, 44 / (await lensWidth()));
  await expect.poll(lensWidth).toBeLessThan(46);
  await expect(handle(page, SHAPE_HANDLES)).toHaveCount(4);
  expect(await discWidth(page, "width")).toBeCloseTo(24, 0);

  await pinch(page, 0.8);
  await expect.poll(lensWidth).toBeLessThan(40);
  await expect(handle(page, SHAPE_HANDLES)).toHaveCount(0);
  expect(await discWidth(page, "move")).toBeCloseTo(24, 0);

  await dragOnBoard(page, [0, 0], [20, 40]);
  await expectField(page, "Y", 40);
  await turnSelection(page, 30);
  await expectField(page, "Angle", 30);
});

test("the Cooke triplet's rays follow a lens in the middle of a drag", async ({ page }) => {
  const { elements } = examples.find(({ id }) => id === "cooke-triplet").scheme;
  const { x, y } = elements.findLast(({ kind }) => kind === "lens");
  await openScheme(page, { name: "Triplet", elements });
  const before = await rayPaths(page);
  const during = () => expect.poll(() => rayPaths(page)).not.toEqual(before);
  await dragOnBoard(page, [x, y], [x + 10, y], { during });
});

/** In painting order, how each path and text on the board looks, but for handles and their guides. */
const drawnOn = (page) =>
  page.getByTestId("board-stage").evaluate((stage) => {
    const look = ["fillOpacity", "stroke", "strokeWidth", "strokeOpacity", "strokeDasharray"];
    const nodes = [...stage.querySelectorAll("path, text")];
    const firstHandle = nodes.findIndex((node) => node.closest("[data-testid^=handle]"));
    const guides = document.querySelector("[data-testid=magnifier]") ? 2 : 1;
    return nodes
      .slice(0, firstHandle - guides)
      .filter((node) => node.getAttribute("d") || node.textContent)
      .map((node) => {
        const style = getComputedStyle(node);
        const { x, y } = node.getBoundingClientRect();
        const fill = style.fill.startsWith("url") ? "sheen" : style.fill;
        const content = node.getAttribute("d") ?? `${node.textContent} in ${style.font}`;
        return [
          content,
          x.toFixed(1),
          y.toFixed(1),
          fill,
          ...look.map((name) => style[name]),
        ].join();
      });
  });

// The second has so many rays that the other thread draws them.
for (const id of ["real-image", "rainbow"]) {
  test(`what a drag in ${id} has drawn step by step is what its release draws afresh`, async ({
    page,
  }) => {
    const { scheme } = examples.find((example) => example.id === id);
    const { x, y } = scheme.elements.find(({ kind }) => kind !== "source");
    await openScheme(page, scheme);
    const from = (await boardView(page)).toPage([x, y]);
    async function dragAbout() {
      const finger = await touchscreen(page);
      await finger.down(from);
      await finger.moveTo({ x: from.x + 40, y: from.y - 20 });
      await finger.moveTo({ x: from.x - 90, y: from.y }, 12);
      return finger;
    }
    await (await dragAbout()).up();
    await expect(magnifier(page)).toBeHidden();
    await expect(page.locator("[aria-busy=true]")).toHaveCount(0);
    const afresh = await drawnOn(page);
    await press(button(page, "Undo"));
    expect(await drawnOn(page)).not.toEqual(afresh);
    await dragAbout();
    await expect.poll(() => drawnOn(page)).toEqual(afresh);
  });
}

test("handles reshape a lens, and stop at the limit of what is valid", async ({ page }) => {
  await openScheme(page, BENCH);
  await tapBoard(page, [0, 0]);
  await dragHandleBy(page, "curvature-back", 50, 0);
  await expect.poll(() => readField(page, "Back radius")).toBeGreaterThan(-35);
  const radius = await readField(page, "Back radius");
  const during = () => expect(magnifier(page)).toContainText("At its limit");
  await dragHandleBy(page, "width", 0, 100, { during });
  // Its faces meet where their two sagittas add up to its thickness.
  const half = (await readField(page, "Width")) / 2;
  const sagitta = (r) => r - Math.sqrt(r ** 2 - half ** 2);
  const rimMm = (await readField(page, "Thickness")) - sagitta(60) - sagitta(-radius);
  expect(Math.abs(rimMm)).toBeLessThan(0.15);
});

test("a second finger leaves a drag alone, and a cancelled touch takes it back", async ({
  page,
}) => {
  await openScheme(page, BENCH);
  await tapBoard(page, [0, 0]);
  await expect(handle(page, "move")).toBeVisible();
  const { toPage, zoom } = await boardView(page);
  const fingers = await touchscreen(page);
  await fingers.down(toPage([0, 0]));
  await fingers.moveTo(toPage([20, 0]));
  await fingers.down(toPage([-30, -30]));
  await fingers.moveTo([toPage([30, 0]), toPage([-55, -40])]);
  await expect(magnifier(page)).toContainText("30 mm");
  expect((await boardView(page)).zoom).toBeCloseTo(zoom);

  await fingers.cancel();
  await expectField(page, "X", 0);
  await expect(button(page, "Undo")).toBeDisabled();
});

test("a heavy scene is drawn in full at rest, and as a draft while it moves", async ({ page }) => {
  const beam = source("beam", {
    x: -60,
    rayCount: 64,
    beamWidthMm: 30,
    wavelengthsNm: WHITE_LIGHT_NM,
  });
  const lenses = [0, 30, 60].map((x) => lens(`lens-${x}`, { x, coated: true }));
  await openScheme(page, { name: "Heavy", elements: [beam, ...lenses] });
  const lineCount = async () =>
    (await rayPaths(page))
      .map(({ d }) => d)
      .join("")
      .split("M").length - 1;
  // Without dispersion each ray's colours stay one white line, in seven stretches.
  await expect.poll(lineCount).toBeGreaterThan(0.95 * 64 * 7);
  const during = () => expect.poll(lineCount).toBeLessThan(0.6 * 64 * 7);
  await dragOnBoard(page, [0, 0], [-10, 0], { during });
  await expect.poll(lineCount).toBeGreaterThan(0.95 * 64 * 7);
});

for (const count of [3, 40]) {
  test(`a drag among ${count} mirrors changes nothing of theirs`, async ({ page }) => {
    const mirrors = Array.from({ length: count }, (_, i) =>
      mirror(`mirror-${i}`, { x: 3 * i - 60, y: -70, lengthMm: 10 }),
    );
    await openScheme(page, { elements: [...BENCH.elements, ...mirrors] });
    await tapBoard(page, [0, 15]);
    const { toPage } = await boardView(page);
    const watch = await board(page).evaluateHandle(
      (root, belowY) => {
        const paths = [...root.querySelectorAll("path")];
        const theirs = paths.filter((path) => path.getBoundingClientRect().top > belowY);
        const changed = new Set();
        new MutationObserver((records) =>
          records.forEach(({ target }) => changed.add(target)),
        ).observe(root, { subtree: true, attributes: true });
        return { theirs, changed };
      },
      toPage([0, -60]).y,
    );

    await touchDrag(page, await centreOf(handle(page, "move")), toPage([20, 0]));
    const found = await watch.evaluate(({ theirs, changed }) => ({
      watched: theirs.length,
      touched: theirs.filter((path) => changed.has(path) || !path.isConnected).length,
    }));
    expect(await readField(page, "X")).toBeCloseTo(20, 0);
    expect(found.watched).toBeGreaterThanOrEqual(count);
    expect(found.touched).toBe(0);
  });
}

test("light that meets the bounce limit is marked with its share", async ({ page }) => {
  const elements = [source("laser"), mirror("left", { x: -50 }), mirror("right", { x: 50 })];
  await openScheme(page, { name: "Cavity", elements });
  await expect(board(page)).toContainText("100% not traced");
});

test.describe("with a mouse", () => {
  test.use(SCREENS.desktop);

  test("the wheel zooms about the pointer, and a drag on the bare board pans", async ({ page }) => {
    await openScheme(page, BENCH);
    const before = await boardView(page);
    const { x, y } = before.toPage([30, 25]);
    const drift = async (dx) => {
      const now = (await boardView(page)).toPage([30, 25]);
      return Math.hypot(now.x - x - dx, now.y - y);
    };
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, -200);
    await expect.poll(async () => (await boardView(page)).zoom).toBeGreaterThan(1.3 * before.zoom);
    expect(await drift(0)).toBeLessThan(2);
    await page.mouse.down();
    await page.mouse.move(x - 120, y, { steps: 4 });
    await page.mouse.up();
    await expect.poll(() => drift(-120)).toBeLessThan(2);
  });
});
