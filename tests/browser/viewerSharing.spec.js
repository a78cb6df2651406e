import { mkdir, readFile, writeFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";

import { embedCode, viewerFile } from "../../modules/viewer/index.js";
import { serveFolder } from "../../scripts/serveFolder.js";
import { translationCodes } from "../../scripts/text/catalogues.js";
import { expectAccessible } from "./support/accessibility.js";
import { board, centreOf } from "./support/board.js";
import { openScheme } from "./support/editor.js";
import { SCREENS } from "./support/screens.js";
import { button, test } from "./support/test.js";
import {
  expect,
  FOCUS,
  FULL_OF_MARKUP,
  isGreenLight,
  MARKUP,
  PATIENCE_MS,
  pictureOf,
  sharedPicture,
  shareOf,
  viewerPath,
} from "./support/viewer.js";

test.use({ ...SCREENS.desktop, viewport: { width: 800, height: 600 } });
test.use({ actionTimeout: PATIENCE_MS });
test.describe.configure({ timeout: 4 * PATIENCE_MS });

const expectLight = (locator) =>
  expect
    .poll(async () => shareOf(pictureOf(await locator.screenshot()), isGreenLight))
    .toBeGreaterThan(0.002);

/** Serves files from another origin, as a school's own site would, and opens its index.html. */
async function visitLesson(page, files, check) {
  const folder = test.info().outputPath("lesson");
  await mkdir(folder, { recursive: true });
  for (const name in files) await writeFile(`${folder}/${name}`, files[name]);
  const site = await serveFolder(folder);
  try {
    await page.goto(site.url);
    await check(page.locator("iframe").contentFrame());
  } finally {
    site.close();
  }
}

test("the share sheet gives the bench and the board as PNG", async ({ page }) => {
  await openScheme(page, { ...FULL_OF_MARKUP, name: "Focus" });
  await button(page, "Share").click();
  for (const [row, name] of Object.entries({
    "3D image": "Focus 3D.png",
    "Board image": "Focus.png",
  })) {
    const picture = await sharedPicture(page, row);
    expect([picture.name, picture.width, picture.height]).toEqual([name, 1920, 1200]);
    expect(shareOf(picture, isGreenLight)).toBeGreaterThan(0.002);
  }
});

test("the embed code works in another site's page, where a name stays text", async ({
  page,
  context,
}) => {
  await openScheme(page, FULL_OF_MARKUP);
  await button(page, "Share").click();
  await page.getByRole("button", { name: "Copy embed code" }).click();
  const code = await page.getByRole("textbox", { name: "Embed code" }).inputValue();

  const lesson = await context.newPage();
  await visitLesson(lesson, { "index.html": code }, async (viewer) => {
    await expect(lesson.locator("iframe")).toHaveAttribute("title", MARKUP);
    await expect(viewer.getByRole("heading")).toHaveText(MARKUP);
    for (const view of ["2D", "3D"]) {
      await button(viewer, view).click();
      const label = viewer.locator("text").filter({ visible: true, hasText: "boom" });
      await expect(label.last()).toHaveText(MARKUP);
      await expectLight(lesson.locator("iframe"));
    }
    expect(await lesson.locator("img").count()).toBe(0);
    expect(await viewer.locator("img").count()).toBe(0);
  });
});

test("the viewer that a phone hands over works beside its code, and leaves the wheel to the page", async ({
  page,
}) => {
  const { name, text } = viewerFile(await readFile("dist/viewer.html", "utf8"), "sundog://#");
  const lesson = `${embedCode("Focus", viewerPath(FOCUS))}<p style="height: 300vh"></p>`;
  const files = { [name]: text, "index.html": lesson };
  await visitLesson(page, files, async (viewer) => {
    await expect(viewer.getByRole("link")).toHaveAttribute("href", /^sundog:\/\/#[\w-]+$/);
    await expectLight(page.locator("iframe"));
    const { x, y } = await centreOf(page.locator("iframe"));
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, 200);
    await expect.poll(() => page.evaluate(() => window.scrollY)).toBeGreaterThan(50);
  });
});

test("the static viewer is one small file that asks for nothing else", async ({ page }) => {
  const requested = [];
  page.on("request", (request) => requested.push(new URL(request.url()).pathname));
  const response = await page.goto(viewerPath(FOCUS));
  for (const name of ["Hide elements", "Reset view", "2D", "3D"]) await button(page, name).click();
  await expectLight(page.locator("canvas"));

  expect(requested).toEqual(["/viewer.html"]);
  const mostBytes = 402_000 + 9000 * translationCodes().length;
  expect(gzipSync(await response.body()).length).toBeLessThan(mostBytes);
  await expect(page.evaluate(() => fetch("manifest.json"))).rejects.toThrow("Failed to fetch");
  await expectAccessible(page);
});

test("Open in Sundog opens the scheme in the editor", async ({ page, context }) => {
  await page.goto(viewerPath(FOCUS));
  const [app] = await Promise.all([
    context.waitForEvent("page"),
    page.getByRole("link", { name: "Open in Sundog" }).click(),
  ]);
  await expect(board(app)).toHaveAccessibleName(/3 elements/);
});

test("a full stop after the viewer's address does no harm", async ({ page }) => {
  await page.goto(`${viewerPath({ ...FOCUS, name: "Homework" })}.`);
  await expect(page).toHaveTitle("Homework · Sundog");
});

test("a damaged or missing fragment is explained", async ({ page }) => {
  await page.goto("viewer.html");
  await expect(page.getByRole("alert")).toContainText("no scheme in it");
  await page.evaluate((path) => window.location.assign(path), viewerPath(FOCUS).slice(0, -20));
  await expect(page.getByRole("alert")).toContainText("damaged");
  await expect(page.getByRole("link")).toHaveCount(0);
});
