import assert from "node:assert/strict";
import { test } from "node:test";

import { librarySections } from "../../app/utils/library/listing.js";

const NOW = new Date(2027, 2, 10, 0, 30);

const entry = (name, ...date) => ({ name, updatedAt: new Date(...date).toISOString() });

const ENTRIES = [
  entry("Untitled 10", 2027, 2, 10, 0, 5),
  entry("Untitled 9", 2027, 2, 9, 23, 55),
  entry("Plössl eyepiece", 2027, 2, 4),
  entry("prism", 2027, 1, 20),
  entry("Eye", 2027, 1, 2),
  entry("Rainbow", 2026, 1, 2),
];

const sections = (order, query = "") => librarySections(ENTRIES, { order, query }, NOW);
const names = ({ items }) => items.map(({ name }) => name).join();

test("recent schemes are grouped by local day, and older ones by month", () => {
  const recent = sections("recent");
  assert.deepEqual(recent.map(({ title }) => title).slice(0, 3), [
    "Today",
    "Yesterday",
    "Past week",
  ]);
  assert.deepEqual(recent.map(names).slice(3), ["prism,Eye", "Rainbow"]);
});

test("names sort as people count, and a search ignores case, accents and word order", () => {
  assert.deepEqual(sections("name").map(names), [
    "Eye,Plössl eyepiece,prism,Rainbow,Untitled 9,Untitled 10",
  ]);
  assert.deepEqual(sections("recent", "EYE plossl").map(names), ["Plössl eyepiece"]);
});
