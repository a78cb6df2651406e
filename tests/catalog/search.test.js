import assert from "node:assert/strict";
import { test } from "node:test";

import { CATEGORIES, examples } from "../../app/content/index.js";
import { catalogSections, sortExamples } from "../../app/utils/catalog/catalog.js";

const sectionsFor = (query, order = "category") => catalogSections(examples, { order, query });
const found = (query, order) => sectionsFor(query, order).flatMap(({ items }) => items);

test("search ignores case, accents, stray spaces and the kind of apostrophe", () => {
  for (const query of ["plossl", " PLÖSSL  ", "eyepiece plo\u0308ssl"]) {
    assert.equal(found(query)[0].title, "Plössl eyepiece");
  }
  for (const query of ["kepler's", "kepler’s", "keplers"])
    assert.match(found(query)[0].title, /^Kepler/);
});

test("search finds a whole category by its name", () => {
  const telescopes = examples.filter(({ category }) => category === "Telescopes");
  assert.deepEqual(sectionsFor("telescopes")[0].items, telescopes);
});

test("search knows the syllabus's terms, in British or American spelling", () => {
  const expected = {
    "Snell’s law": "glass-block",
    "total internal reflection": "optical-fibre",
    "chromatic aberration": "colour-fringes",
    "beer-lambert": "tinted-liquid",
    TIR: "critical-angle",
    diffraction: "grating",
    myopia: "short-sight",
    "color fringes": "colour-fringes",
    fiber: "optical-fibre",
    polariser: "crossed-polarizers",
  };
  for (const [query, id] of Object.entries(expected)) {
    assert.ok(
      sectionsFor(query)[0].items.some((example) => example.id === id),
      query,
    );
  }
  assert.ok(!found("TIR").some(({ id }) => id === "diverging-lens"));
});

test("search reaches into the notes", () => {
  const [section] = sectionsFor("Bertele");
  assert.equal(section.title, "Mentioned in the note");
  assert.ok(section.items.some(({ id }) => id === "sonnar"));
});

test("a query is text, never a pattern", () => {
  assert.deepEqual(found("[a-z]+("), []);
});

test("the catalog's sections run in the order of Studio's row, under either sort", () => {
  for (const order of ["category", "title"])
    assert.deepEqual(found("", order), sortExamples(examples, order));
  assert.deepEqual(
    sectionsFor("").map(({ title }) => title),
    CATEGORIES,
  );
});

test("A–Z agrees with English collation", () => {
  const titles = sortExamples(examples, "title").map(({ title }) => title);
  assert.deepEqual(titles, [...titles].sort(new Intl.Collator("en").compare));
});
