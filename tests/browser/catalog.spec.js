import { examples } from "../../app/content/index.js";
import { degrees } from "../support/optics.js";
import { boardView, rayPaths } from "./support/board.js";
import { openExample, openInStudio } from "./support/catalog.js";
import { readField, selectElement, setField } from "./support/editor.js";
import { button, expect, openTab, test } from "./support/test.js";

/** Scrolls through a list that draws only what is near, and names each card as it comes. */
async function cardsIn(list) {
  const cards = list.getByTestId("example-card");
  const names = new Set();
  await list.evaluate((node) => Object.assign(node, { scrollTop: 0, scrollLeft: 0 }));
  await expect(async () => {
    const drawn = await cards.evaluateAll((nodes) => {
      nodes.at(-1)?.scrollIntoView({ block: "nearest", inline: "nearest" });
      return nodes.map((node) => node.ariaLabel);
    });
    for (const name of drawn) names.add(name);
    expect(names.size).toBe(examples.length);
  }).toPass({ intervals: [100] });
  return [...names];
}

for (const sort of ["Category", "A–Z"]) {
  test(`Acceptance check 2: Catalog, sorted by ${sort}`, async ({ page }) => {
    await page.goto("./");
    await page.getByRole("radio", { name: sort }).tap();
    const inCatalog = await cardsIn(page.getByTestId("example-grid"));
    await openTab(page, "Studio");
    expect(await cardsIn(page.getByTestId("example-row"))).toEqual(inCatalog);
    expect(inCatalog[0]).toMatch(sort === "A–Z" ? /^A / : /^Principal focus/);
  });
}

test("Acceptance check 3: Open an example", async ({ page }) => {
  await page.goto("./");
  await page.getByRole("textbox", { name: "Search examples" }).fill("Cooke");
  await button(page, "Cooke triplet, Lenses").tap();
  await button(page, "Open in Studio").tap();
  await expect(page.getByText("Unsaved", { exact: true })).toBeVisible();
  await boardView(page);
  expect((await rayPaths(page)).length).toBeGreaterThan(0);
  await button(page, "Element list").tap();
  await expect(page.getByRole("dialog").getByRole("button", { name: /^Lens \d,/ })).toHaveCount(3);
});

/** The colour and heading of the longest straight piece of each path that the board has drawn. */
async function drawnBeams(page) {
  return (await rayPaths(page)).map(({ d, stroke }) => {
    const pieces = d
      .split("M")
      .slice(1)
      .map((piece) => {
        const [x1, y1, x2, y2] = piece.match(/-?[\d.]+/g).map(Number);
        return {
          length: Math.hypot(x2 - x1, y2 - y1),
          headingDeg: degrees(Math.atan((y1 - y2) / (x2 - x1))),
        };
      });
    const [r, g, b] = stroke.match(/\w\w/g).map((hex) => parseInt(hex, 16));
    return { r, g, b, ...pieces.sort((p, q) => q.length - p.length)[0] };
  });
}

test("Acceptance check 8: Prism with a white source", async ({ page }) => {
  await openInStudio(page, "white-light");
  const beams = (await drawnBeams(page)).sort((p, q) => q.length - p.length);
  const white = beams.find(({ r, g, b }) => Math.min(r, g, b) > 220);
  const red = beams.find(({ r, g, b }) => g < r / 2 && b < r / 2);
  const violet = beams.find(({ r, g, b }) => b > r && r > g);
  const deviation = (beam) => Math.abs(beam.headingDeg - white.headingDeg);
  expect(deviation(red)).toBeGreaterThan(40);
  expect(deviation(violet)).toBeGreaterThan(deviation(red) + 1.68);
});

test("search ignores accents, and says when it finds nothing", async ({ page }) => {
  await page.goto("./");
  const search = page.getByRole("textbox", { name: "Search examples" });
  await search.fill("plossl");
  await expect(page.getByTestId("example-card").first()).toContainText("Plössl eyepiece");
  await search.fill("xylophone");
  await expect(page.getByText("No examples found")).toBeVisible();
  await button(page, "Show all examples").tap();
  await expect(page.getByTestId("example-card").first()).toContainText("Principal focus");
});

test("editing an opened example never changes the bundled one", async ({ page }) => {
  await openExample(page, "cooke-triplet");
  await button(page, "Open in Studio").tap();
  await selectElement(page, "Lens 1");
  await setField(page, "Y", 7);
  await button(page, "Back").tap();
  await button(page, "Discard").tap();

  await button(page, "Open in Studio").tap();
  await selectElement(page, "Lens 1");
  expect(await readField(page, "Y")).toBe(0);
});
