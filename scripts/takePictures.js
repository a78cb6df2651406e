// Takes the README's pictures from the built site.
import { chromium } from "@playwright/test";

import { openExample, openInStudio } from "../tests/browser/support/catalog.js";
import { press, selectElement } from "../tests/browser/support/editor.js";
import { openInstrument } from "../tests/browser/support/measure.js";
import { openPuzzle, placePiece, puzzleById } from "../tests/browser/support/puzzles.js";
import { SCREENS } from "../tests/browser/support/screens.js";
import { button } from "../tests/browser/support/test.js";
import { benchDrawn } from "../tests/browser/support/viewer.js";
import { findChromium } from "./findChromium.js";
import { serveFolder } from "./serveFolder.js";

const SETTLE_MS = 1500;

async function inspect(page, example, element) {
  await openInStudio(page, example);
  await selectElement(page, element);
}

const PHONE_SCENES = [
  (page) => page.goto("?page=examples"),
  async (page) => {
    await openExample(page, "cooke-triplet");
    await benchDrawn(page);
  },
  (page) => inspect(page, "white-light", "Prism"),
  async (page) => {
    const puzzle = puzzleById("leftover-green");
    await openPuzzle(page, puzzle);
    for (const piece of puzzle.solution) await placePiece(page, puzzle, piece);
    await press(button(page, "Fire beam"));
  },
];

async function desktopScene(page) {
  await inspect(page, "cooke-triplet", "Lens 1");
  await openInstrument(page, "Lens");
}

const site = await serveFolder("dist");
const browser = await chromium.launch({ executablePath: findChromium() });

async function photograph(screen, scene, options) {
  const page = await browser.newPage({ ...screen, baseURL: site.url, deviceScaleFactor: 1.5 });
  await scene(page);
  await page.waitForTimeout(SETTLE_MS);
  const picture = await page.screenshot(options);
  await page.close();
  return picture;
}

let phones = "";
for (const scene of PHONE_SCENES) {
  const png = (await photograph(SCREENS.phone, scene)).toString("base64");
  phones += `<img width="390" style="border-radius:22px" src="data:image/png;base64,${png}">`;
}
const row = `<body style="display:flex;gap:20px;margin:20px;background:#2b2b2b">${phones}`;
const jpeg = (name) => ({ path: `docs/pictures/${name}.jpg`, quality: 85 });
await photograph(
  { viewport: { width: 1660, height: 884 } },
  (page) => page.setContent(row),
  jpeg("phone"),
);
await photograph(SCREENS.desktop, desktopScene, jpeg("desktop"));

await browser.close();
site.close();
