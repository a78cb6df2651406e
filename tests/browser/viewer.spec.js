import { screen } from "../support/optics.js";
import { board, centreOf, rayPaths, touchscreen } from "./support/board.js";
import { toggle } from "./support/editor.js";
import { button, test } from "./support/test.js";
import {
  benchCanvas,
  benchDrawn,
  benchFrame,
  expect,
  exportedPicture,
  FOCUS,
  isGreenLight,
  openIn3D,
  PATIENCE_MS,
  pictureOf,
  shareOf,
  viewChoice,
} from "./support/viewer.js";

test.use({ actionTimeout: PATIENCE_MS });
test.describe.configure({ timeout: 4 * PATIENCE_MS });

const TILES_ACROSS = 24;

/** Rows of square tiles, each as its median brightness, in which the bench's holes do not show. */
function tilesOf({ width, height, pixels }) {
  const side = width / TILES_ACROSS;
  const rows = Array.from({ length: height / side }, () =>
    Array.from({ length: TILES_ACROSS }, () => []),
  );
  pixels.forEach(([r, g, b, x, y]) =>
    rows[Math.floor(y / side)]?.[Math.floor(x / side)].push(r + g + b),
  );
  return rows.map((row) => row.map((values) => values.sort((a, b) => a - b)[values.length >> 1]));
}

/** Lamplight falls off steadily from its middle, so a bare bench has no tile in a trough. */
const troughsIn = (tiles) =>
  tiles.flatMap((row) =>
    row.filter(
      (tile, i) => tile + 3 < Math.min(Math.max(...row.slice(0, i)), Math.max(...row.slice(i))),
    ),
  ).length;

/** The box around the green light on screen, in points. */
async function lightOnScreen(page) {
  const lit = pictureOf(await benchFrame(page).screenshot()).pixels.filter(isGreenLight);
  const [left, right] = [Math.min, Math.max].map((pick) => pick(...lit.map(([, , , x]) => x)));
  return { left, top: lit[0]?.[4], width: right - left };
}

test("Acceptance check 12: 3D viewer", async ({ page }) => {
  await openIn3D(page, { name: "Shadows", elements: [screen("screen", { angleDeg: 90 })] });
  const shown = tilesOf(await exportedPicture(button(page, "Export image")));
  await toggle(page, "Hide elements").click();
  const hidden = tilesOf(await exportedPicture(button(page, "Export image")));

  // The screen is paler than the bench, and its mounts alone would darken about 50 tiles.
  const bare = hidden.flat();
  const shaded = shown.flat().filter((tile, i) => tile < 0.7 * bare[i]);
  expect(shaded.length).toBeGreaterThan(120);
  expect(troughsIn(shown)).toBeGreaterThan(20);
  expect(troughsIn(hidden)).toBe(0);
});

test("hiding the elements leaves their light, on screen and in the picture", async ({ page }) => {
  await openIn3D(page, FOCUS);
  await expect.poll(async () => (await lightOnScreen(page)).width).toBeGreaterThan(100);
  const atFirst = await benchFrame(page).screenshot();
  await toggle(page, "Hide elements").click();
  const changedTiles = async () => {
    const [before, after] = [atFirst, await benchFrame(page).screenshot()].map((bytes) =>
      tilesOf(pictureOf(bytes)).flat(),
    );
    return after.filter((tile, i) => Math.abs(tile - before[i]) > 15).length;
  };
  await expect.poll(changedTiles).toBeGreaterThan(50);
  const picture = await exportedPicture(button(page, "Export image"));
  expect(picture.name).toBe("Focus 3D.png");
  expect(shareOf(picture, isGreenLight)).toBeGreaterThan(0.002);
});

test("an example opens in 3D, in a sandbox, and switches to 2D and back", async ({ page }) => {
  await page.goto("?page=examples/cooke-triplet");
  await benchDrawn(page);
  await expect(viewChoice(page, "3D")).toBeChecked();
  await expect(benchFrame(page)).toHaveAttribute("sandbox", "allow-scripts");

  await viewChoice(page, "2D").click();
  await expect.poll(async () => (await rayPaths(page)).length).toBeGreaterThan(0);
  await expect(benchFrame(page)).toHaveCount(0);
  await viewChoice(page, "3D").click();
  await benchDrawn(page);

  await button(page, "Open in Studio").click();
  await expect(benchFrame(page)).toHaveCount(0);
});

test("fingers and keys orbit, zoom and pan, and Reset view undoes each", async ({ page }) => {
  await openIn3D(page, FOCUS);
  const look = () => lightOnScreen(page);
  await expect.poll(async () => (await look()).width).toBeGreaterThan(100);
  const opening = await look();
  const { x, y } = await centreOf(benchFrame(page));
  const fingers = (gap, down = 0) => [-gap, gap].map((dx) => ({ x: x + dx, y: y + down }));
  const touch = await touchscreen(page);
  const drag = (from, to) => async () => {
    await touch.down(...from);
    await touch.moveTo(to, 3);
    await touch.up();
  };

  const moves = [
    [drag([{ x, y }], [{ x: x - 120, y }]), ({ width }) => width > 1.2 * opening.width],
    [drag(fingers(100), fingers(50)), ({ width }) => width < 0.65 * opening.width],
    [drag(fingers(60), fingers(60, 80)), ({ top }) => top > opening.top + 40],
    [() => benchCanvas(page).press("-"), ({ width }) => width < 0.95 * opening.width],
  ];
  for (const [move, hasWorked] of moves) {
    await move();
    await expect.poll(async () => hasWorked(await look())).toBe(true);
    await button(page, "Reset view").click();
    await expect.poll(look).toEqual(opening);
  }
});

test("it draws only on a change, and frees the bench that it replaces", async ({ page }) => {
  await page.addInitScript(() => {
    window.calls = {};
    window.addEventListener("message", ({ data }) => (window.firstRequest ??= data));
    for (const name of [
      "clear",
      "createBuffer",
      "deleteBuffer",
      "createTexture",
      "deleteTexture",
    ]) {
      const real = WebGL2RenderingContext.prototype[name];
      WebGL2RenderingContext.prototype[name] = function (...given) {
        window.calls[name] = (window.calls[name] ?? 0) + 1;
        return real.apply(this, given);
      };
    }
  });
  await openIn3D(page, FOCUS);
  const calls = () => benchCanvas(page).evaluate(() => window.calls);
  const held = (count) => [
    count.createBuffer - count.deleteBuffer,
    count.createTexture - count.deleteTexture,
  ];
  const atFirst = await calls();
  await benchCanvas(page).evaluate(async () => {
    for (let frame = 0; frame < 30; frame++) await new Promise(requestAnimationFrame);
  });
  expect(await calls()).toEqual(atFirst);

  // The same request again, delivered as Android's WebView delivers it.
  await benchCanvas(page).evaluate(() =>
    document.dispatchEvent(new MessageEvent("message", { data: window.firstRequest })),
  );
  await expect.poll(async () => (await calls()).createBuffer).toBeGreaterThan(atFirst.createBuffer);
  await benchDrawn(page);
  expect(held(await calls())).toEqual(held(atFirst));
});

test("a page that does not answer gives way to 2D with a note", async ({ page }) => {
  await page.addInitScript(() => {
    if (window.parent === window) return;
    window.addEventListener("message", (event) => event.stopImmediatePropagation());
  });
  await page.goto("?page=examples/tessar");
  await expect(page.getByRole("note").getByText("did not answer in time")).toBeVisible();
  await expect(board(page)).toBeVisible();
  await expect(viewChoice(page, "2D")).toBeChecked();
});

test("a renderer that dies gives way to 2D with a note, and can be tried again", async ({
  page,
}) => {
  await openIn3D(page, FOCUS);
  await benchCanvas(page).evaluate((canvas) => {
    const extension = canvas.getContext("webgl2").getExtension("WEBGL_lose_context");
    setTimeout(() => extension.loseContext(), 100);
  });
  const note = page.getByRole("note").getByText("stopped working");
  await expect(note).toBeVisible();
  await expect(board(page)).toBeVisible();

  await viewChoice(page, "3D").click();
  await benchDrawn(page);
  await expect(note).toBeHidden();
});
