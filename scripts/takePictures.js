// Takes the README's pictures from the built site.
import { chromium } from "@playwright/test";

import { findLesson } from "../app/content/course/index.js";
import { rightAnswer } from "../modules/steps/index.js";
import { openInStudio } from "../tests/browser/support/catalog.js";
import { press, selectElement } from "../tests/browser/support/editor.js";
import { SCREENS } from "../tests/browser/support/screens.js";
import { enterAnswer, mainButton, takeSteps } from "../tests/browser/support/steps.js";
import { button, expect } from "../tests/browser/support/test.js";
import { benchDrawn } from "../tests/browser/support/viewer.js";
import { findChromium } from "./findChromium.js";
import { serveFolder } from "./serveFolder.js";

// Long enough for a draft of Glow or of a picture to give way to the final one.
const SETTLE_MS = 3000;

const pick = (page, name) => press(page.getByRole("radio", { name, exact: true }));

async function lesson(page) {
  const [first, drawing] = findLesson("real-images").steps;
  await page.goto("?page=course/real-images");
  await takeSteps(page, [first]);
  await enterAnswer(page, drawing, await rightAnswer(drawing));
  await press(mainButton(page));
}

async function picture(page) {
  await openInStudio(page, "real-image");
  await press(button(page, "Open the picture"));
  await pick(page, "Candle");
  await expect(page.getByTestId("picture")).toHaveAttribute("aria-busy", "false");
}

async function glow(page) {
  await openInStudio(page, "white-light");
  await pick(page, "Glow");
  await expect(page.getByTestId("board-glow")).toBeVisible();
}

async function bench(page) {
  await page.goto("?page=examples/cooke-triplet");
  await benchDrawn(page);
}

async function studio(page) {
  await openInStudio(page, "real-image");
  await selectElement(page, "Lens");
}

const site = await serveFolder("dist");
const browser = await chromium.launch({ executablePath: findChromium() });

async function photograph(screen, scene, options) {
  const page = await browser.newPage({ ...screen, baseURL: site.url, deviceScaleFactor: 1.5 });
  await scene(page);
  await page.waitForTimeout(SETTLE_MS);
  const image = await page.screenshot(options);
  await page.close();
  return image;
}

let phones = "";
for (const scene of [lesson, picture, glow, bench]) {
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
await photograph(SCREENS.desktop, studio, jpeg("desktop"));

await browser.close();
site.close();
