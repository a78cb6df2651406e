import assert from "node:assert/strict";
import { test } from "node:test";

import { CATEGORIES, examples } from "../../app/content/index.js";
import { catalogSections, sortExamples } from "../../app/utils/catalog/catalog.js";
import { matcherFor } from "../../app/utils/search.js";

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

test("search puts the examples that it names first", () => {
  const titles = found("mirror").map(({ title }) => title);
  const named = titles.filter((title) => /mirror/i.test(title));
  assert.ok(named.length > 2 && titles.includes("Newtonian"));
  assert.deepEqual(titles.slice(0, named.length), named);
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
    gratings: "grating",
    "concave mirrors": "concave-mirror",
    "fiber optics": "optical-fibre",
    "rainbow.": "rainbow",
    "“rainbows”?": "rainbow",
    "converging lens": "real-image",
    "concave lenses": "diverging-lens",
    nearsightedness: "short-sight",
    waveplates: "half-wave-plate",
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

test("a match is never lost while its words are being typed", () => {
  const pairs = [
    ...examples.map(({ title }) => [title, title]),
    ["fiber lab", "Fibre lab"],
    ["colour centre", "Center of color"],
    ["polarisation", "Polarization"],
    ["L'éclat", "L’éclat du diamant"],
    ["prisme d'air", "Un prisme d’air"],
    ["air", "Dans l’air"],
  ];
  for (const [query, text] of pairs) {
    for (let end = 1; end <= query.length; end += 1) {
      assert.ok(matcherFor(query.slice(0, end))(text), `“${query.slice(0, end)}” in “${text}”`);
    }
  }
});

test("a name is found by what it holds, in any script, and by nothing else", () => {
  const names = ["Fiber lab", "Prism test", "Year-9", "Réfraction 5µm", "凸透镜成像", "Линза 🌈"];
  const expected = {
    fibe: ["Fiber lab"],
    "tests, prisms": ["Prism test"],
    z: [],
    "-": ["Year-9"],
    ＹＥＡＲ９: ["Year-9"],
    "refraction 5 μm": ["Réfraction 5µm"],
    透镜: ["凸透镜成像"],
    "成像，凸透镜。": ["凸透镜成像"],
    镜透: [],
    ЛИН: ["Линза 🌈"],
    "🌈": ["Линза 🌈"],
  };
  for (const [query, matching] of Object.entries(expected)) {
    assert.deepEqual(names.filter(matcherFor(query)), matching, query);
  }
  assert.equal(matcherFor("lens")("Focal length"), false);
  assert.equal(matcherFor("  "), null);
});

test("a topic chip narrows the catalog and the search", () => {
  const idsFor = (query) =>
    catalogSections(examples, { order: "title", query, tag: "shadows" }).flatMap(({ items }) =>
      items.map(({ id }) => id),
    );
  assert.deepEqual(idsFor(""), ["pinhole-camera", "shadow", "eclipse"]);
  assert.deepEqual(idsFor("inverted"), ["pinhole-camera"]);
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
