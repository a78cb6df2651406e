import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { test } from "node:test";

const manual = readdirSync("docs", { recursive: true }).filter((name) => name.endsWith(".md"));
const PAGES = ["README.md", "CHANGELOG.md", "LOOK.md", ...manual.map((name) => join("docs", name))];

const matchesIn = (page, pattern) => [...readFileSync(page, "utf8").matchAll(pattern)];

const anchorsOf = (page) =>
  matchesIn(page, /^#+ (.+)$/gm).map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\w -]/g, "")
      .replaceAll(" ", "-"),
  );

function brokenLinksOf(page) {
  return matchesIn(page, /\]\((?!https:)([^)#]*)#?([^)]*)\)/g).flatMap(([link, path, anchor]) => {
    const target = path ? join(dirname(page), path) : page;
    const isFound = existsSync(target) && (!anchor || anchorsOf(target).includes(anchor));
    return isFound ? [] : [`${page}: ${link}`];
  });
}

test("every link in the manual leads to a page and a heading", () => {
  assert.deepEqual(PAGES.flatMap(brokenLinksOf), []);
});
