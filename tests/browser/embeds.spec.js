import { copyFile, writeFile } from "node:fs/promises";
import { pathToFileURL } from "node:url";

import { protractor } from "../../app/content/examples/parts.js";
import {
  createScheme,
  decodeFragment,
  encodeFragment,
  findFragment,
} from "../../modules/scheme/index.js";
import { embedCode, viewerAddress } from "../../modules/viewer/index.js";
import { findChromium } from "../../scripts/findChromium.js";
import { detector, filter, laser } from "../support/optics.js";
import { expectAccessible } from "./support/accessibility.js";
import { centreOf, touchscreen } from "./support/board.js";
import { downloadFrom } from "./support/library.js";
import { button, expect, test } from "./support/test.js";

// These are about the 2D view, and software 3D is slow.
test.use({ launchOptions: { executablePath: findChromium(), args: ["--disable-3d-apis"] } });

/** Its filter is in the middle of the picture. */
const DIMMED = createScheme({
  name: "Dimmed",
  elements: [
    { ...laser({ wavelengthsNm: [633] }), locked: true },
    filter("filter", { transmittance: 0.25, lengthMm: 20 }),
    detector("detector", { x: 50 }),
  ],
  annotations: [{ id: "angle", ...protractor([-20, 8], [-28, 0], [-20, -8]) }],
});

async function openLocalPage(page, code, viewerPath) {
  const lesson = test.info().outputPath("lesson.html");
  const fitsPhone = '<meta name="viewport" content="width=device-width">';
  await writeFile(lesson, `<!doctype html>${fitsPhone}${code}<p style="height: 300vh"></p>`);
  await copyFile(viewerPath, test.info().outputPath("viewer.html"));
  await page.goto(pathToFileURL(lesson).href);
  return page.locator("iframe").contentFrame();
}

async function openEmbed(page, options) {
  const code = embedCode("Dimmed", viewerAddress(null, encodeFragment(DIMMED), options));
  const viewer = await openLocalPage(page, code, "dist/viewer.html");
  const board = viewer.getByRole("img", { name: /^Dimmed/ });
  const words = (text) => board.getByText(text).last();
  await expect(words("25.0%")).toBeVisible();
  return { viewer, board, words, ...(await centreOf(board)) };
}

const scrolled = (page) => expect.poll(() => page.evaluate(() => window.scrollY));

async function swipe(page, from, to) {
  const touch = await touchscreen(page);
  await touch.down(...from);
  await touch.moveTo(to, 5);
  await touch.up();
}

test("an example's embed works offline, in a local file beside the viewer page", async ({
  page,
  context,
}) => {
  await page.goto("?page=examples/third-polarizer");
  await button(page, "Share").click();
  await button(page, "More options").click();
  await page.getByRole("switch", { name: /Let readers drag/ }).click();
  const { path } = await downloadFrom(page.getByRole("button", { name: "Viewer page" }));
  const code = await page.getByRole("textbox", { name: "Code for the viewer page" }).inputValue();

  await context.setOffline(true);
  const viewer = await openLocalPage(page, code, path);
  await expect(viewer.getByText("12.5%").last()).toBeVisible();
  await expect(button(viewer, "Start again")).toBeVisible();
});

test("the wheel scrolls the page, and zooms the embed only with Ctrl", async ({ page }) => {
  const { viewer, words, x, y } = await openEmbed(page, {
    angleUnit: "rad",
    wavelengthLabels: true,
  });
  for (const text of [/^1\.57\d*\srad$/, /^633\snm$/, /^20\smm$/])
    await expect(words(text)).toBeVisible();
  await page.mouse.move(x, y);
  await page.keyboard.down("Control");
  for (let notch = 0; notch < 2; notch++) await page.mouse.wheel(0, -200);
  await page.keyboard.up("Control");
  await expect(words(/^10\smm$/)).toBeVisible();
  await scrolled(page).toBe(0);

  await page.mouse.wheel(0, 300);
  await scrolled(page).toBeGreaterThan(50);
  await expect(words(/^10\smm$/)).toBeVisible();
  await button(viewer, "Reset view").click();
  await expect(words(/^20\smm$/)).toBeVisible();
});

test("a finger pans sideways and scrolls the page upward, and two fingers zoom", async ({
  page,
}) => {
  const { words, x, y } = await openEmbed(page);
  const { x: before } = await centreOf(words("25.0%"));
  // This author has not allowed dragging, so the finger leaves the filter where it is.
  await swipe(page, [{ x, y }], [{ x: x - 100, y: y + 60 }]);
  await expect.poll(async () => (await words("25.0%").boundingBox())?.x).toBeLessThan(before - 90);

  const fingers = (gap) => [-gap, gap].map((dy) => ({ x, y: y + dy }));
  await swipe(page, fingers(40), fingers(80));
  await expect(words(/^10\smm$/)).toBeVisible();
  await scrolled(page).toBe(0);

  await swipe(page, [{ x, y }], [{ x, y: y - 120 }]);
  await scrolled(page).toBeGreaterThan(50);
});

test("where the author allows, a finger drags an element and the reading follows", async ({
  page,
}) => {
  const { viewer, words, x, y } = await openEmbed(page, { allowsDragging: true });
  await swipe(page, [{ x, y }], [{ x, y: y - 80 }]);
  await expect(words(/^100(\.0)?%$/)).toBeVisible();
  await scrolled(page).toBe(0);
  const { scheme } = decodeFragment(
    findFragment(await viewer.getByRole("link").getAttribute("href")),
  );
  expect(scheme.elements[1].y).toBeGreaterThan(15);

  await button(viewer, "Start again").click();
  await expect(words("25.0%")).toBeVisible();
});

test("keys move an element too, and pass over a locked one", async ({ page }) => {
  await page.goto(viewerAddress(null, encodeFragment(DIMMED), { allowsDragging: true }));
  const board = page.getByRole("img", { name: /^Dimmed/ });
  await board.press("Enter");
  await expect(page.getByText("Filter", { exact: true })).toBeVisible();
  for (let nudge = 0; nudge < 12; nudge++) await board.press("ArrowUp");
  await expect(board.getByText(/^100(\.0)?%$/).last()).toBeVisible();
  await expectAccessible(page);
});
