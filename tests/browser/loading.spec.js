import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";

import { createScheme, encodeFragment } from "../../modules/scheme/index.js";
import { board } from "./support/board.js";
import { SAMPLE } from "./support/library.js";
import { button, expect, openTab, test } from "./support/test.js";

// 1.0.0 loaded 828 KB before its catalog.
const MOST_FIRST_KB = 720;
const PARTS = "**/parts-*.js";

test("the first download stays small", () => {
  const scripts = readFileSync("dist/index.html", "utf8").match(/(?<=src=")[^"]+\.js/g);
  const sizes = scripts.map((path) => gzipSync(readFileSync(`dist/${path}`)).length);
  expect(sizes.reduce((sum, size) => sum + size) / 1000).toBeLessThan(MOST_FIRST_KB);
});

test("the tabs work without the second script, and a screen that needs it can try again", async ({
  page,
}) => {
  await page.route(PARTS, (route) => route.abort());
  const preloading = page.waitForEvent("requestfailed");
  await page.goto("./");
  await expect(page.getByTestId("scheme-preview").first()).toBeVisible();
  await preloading;

  await openTab(page, "Studio");
  await button(page, "New scheme").first().click();
  await expect(button(page, "Try again")).toBeVisible();
  await page.unroute(PARTS);
  await button(page, "Try again").click();
  await expect(board(page)).toBeVisible();
});

test("a link fetches the second script once, beside the first, and passes over the catalog", async ({
  page,
}) => {
  const asked = [];
  page.on("request", (request) => request.url().includes("/parts-") && asked.push(request));
  const firstScript = "**/index-*.js";
  await page.route(firstScript, async (route) => {
    await expect.poll(() => asked.length).toBe(1);
    await route.continue();
  });
  await page.goto(`./#${encodeFragment(createScheme(SAMPLE))}`);
  await expect(board(page)).toBeVisible();
  await expect(page.getByTestId("example-card")).toHaveCount(0);
  expect(asked).toHaveLength(1);
});
