import assert from "node:assert/strict";
import test from "node:test";

import { lessons, practicals } from "../../app/content/course/index.js";
import { searchLessons } from "../../app/utils/course/searchLessons.js";

const titlesFor = (query) =>
  searchLessons([...lessons, ...practicals.lessons], query).map(({ title }) => title);

test("a search puts first the lesson that is named for a term, or that defines it", () => {
  assert.equal(titlesFor("snells law")[0], "Snell’s law");
  assert.equal(titlesFor("total internal reflection")[0], "Critical angle");
  assert.equal(titlesFor("polarisation")[0], "Polarization");
  assert.deepEqual(titlesFor("Tessar"), []);
  assert.deepEqual(titlesFor(" "), []);
});
