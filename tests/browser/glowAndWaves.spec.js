import { lens, source, wall } from "../../app/content/examples/parts.js";
import { board, dragOnBoard, pagePoint, pinch, rayPaths, tapBoard } from "./support/board.js";
import { openScheme, press } from "./support/editor.js";
import { storedSchemes } from "./support/library.js";
import { button, expect, test } from "./support/test.js";
import { pictureOf, viewerPath } from "./support/viewer.js";

const BEAM = source("beam", { x: -60, beamWidthMm: 20, rayCount: 5, wavelengthsNm: [532] });
const SHADOW = [BEAM, wall("card", { y: 30, lengthMm: 30 }), wall("end", { x: 60, lengthMm: 100 })];
const WAVES = { elements: [BEAM, lens("lens", {})], overlays: { light: "waves" } };

const choice = (page, name) =>
  page.getByRole("radiogroup", { name: "Show light as" }).getByRole("radio", { name });

/** How opaque the glow is, from 0 to 255, at a world point. */
const glowAt = async (page, point) =>
  board(page)
    .locator("canvas")
    .evaluate(
      (canvas, { x, y }) => {
        const { left, top, width, height } = canvas.getBoundingClientRect();
        const pixel = [((x - left) * canvas.width) / width, ((y - top) * canvas.height) / height];
        return canvas.getContext("2d").getImageData(...pixel, 1, 1).data[3];
      },
      await pagePoint(page, point),
    );

const crest = (page) => board(page).getByTestId("board-waves").locator("path").last();

/** How many shapes a path takes in the next dozen frames. */
const shapesTaken = (path) =>
  path.evaluate(async (node) => {
    const seen = new Set();
    for (let frame = 0; frame < 12; frame++) {
      await new Promise(requestAnimationFrame);
      seen.add(node.getAttribute("d"));
    }
    return seen.size;
  });

test("Glow takes the rays' place, follows a drag and a zoom, and is saved", async ({ page }) => {
  await openScheme(page, { elements: SHADOW });
  await press(choice(page, "Glow"));
  await expect.poll(() => glowAt(page, [30, 0])).toBeGreaterThan(150);
  expect(await rayPaths(page)).toEqual([]);

  await tapBoard(page, [0, 30]);
  const during = () => expect.poll(() => glowAt(page, [30, 0])).toBeLessThan(10);
  await dragOnBoard(page, [0, 30], [0, 0], { during });
  await pinch(page, 0.5);
  await expect.poll(() => glowAt(page, [-30, 7])).toBeGreaterThan(150);
  expect(await glowAt(page, [30, 0])).toBeLessThan(40);

  await press(button(page, "Save"));
  await expect.poll(async () => (await storedSchemes(page))[0]?.overlays.light).toBe("glow");
  await press(choice(page, "Rays"));
  await expect(board(page).getByTestId("board-glow")).toHaveCount(0);
  expect(await rayPaths(page)).not.toEqual([]);
});

test("waves move, pause, and are back in place after four steps", async ({ page }) => {
  await openScheme(page, WAVES);
  await expect(page.getByText(/Wavelengths are drawn \d+× longer/)).toBeVisible();
  await expect.poll(() => shapesTaken(crest(page))).toBeGreaterThan(2);

  await press(button(page, "Pause the waves"));
  const step = () => press(button(page, "Move the waves on by a quarter of a period"));
  await step();
  await expect.poll(() => shapesTaken(crest(page))).toBe(1);
  const paused = await crest(page).getAttribute("d");
  await step();
  await expect(crest(page)).not.toHaveAttribute("d", paused);
  for (let quarter = 1; quarter < 4; quarter++) await step();
  await expect(crest(page)).toHaveAttribute("d", paused);
});

test("under reduced motion waves stand still until they are played", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openScheme(page, WAVES);
  await expect.poll(() => shapesTaken(crest(page))).toBe(1);
  await press(button(page, "Play the waves"));
  await expect.poll(() => shapesTaken(crest(page))).toBeGreaterThan(2);
});

test("an embed opens in its scheme's glow", async ({ page }) => {
  await page.goto(viewerPath({ elements: SHADOW, overlays: { light: "glow" } }));
  await expect(page.locator("#board image")).toBeVisible();
  const { pixels } = pictureOf(await page.locator("#board").screenshot());
  expect(pixels.filter(([r, g]) => g > 150 && g > 2 * r).length).toBeGreaterThan(
    0.03 * pixels.length,
  );
});

test("an embed's waves move until they are paused", async ({ page }) => {
  await page.goto(viewerPath(WAVES));
  const embedded = page.locator("#board [data-layer]").last();
  await expect.poll(() => shapesTaken(embedded)).toBeGreaterThan(2);
  await press(button(page, "Pause the waves"));
  await expect.poll(() => shapesTaken(embedded)).toBe(1);
  await expect(button(page, "Play the waves")).toBeVisible();
});
