import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";

import { board } from "./support/board.js";
import { button, expect, openTab, test } from "./support/test.js";

// What 1.0.0 loaded before its catalog.
const MOST_FIRST_KB = 828;
const PARTS = "**/parts-*.js";

test("the first download stays small", () => {
  const scripts = readFileSync("dist/index.html", "utf8").match(/_expo[^"]+\.js/g);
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
