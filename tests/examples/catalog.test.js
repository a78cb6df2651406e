import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { TAGS } from "../../app/content/examples/index.js";
import { CATEGORIES, examples } from "../../app/content/index.js";
import { BEGAN, traceRays } from "../../modules/engine/index.js";
import {
  decodeFragment,
  encodeFragment,
  parseScheme,
  serializeScheme,
} from "../../modules/scheme/index.js";
import { schemeContent } from "../support/schemeContent.js";

const SITE = "https://physics.a-school-with-a-long-name.example/year-11/optics/sundog/viewer.html#";
const MOST_SEGMENTS = 1500;
const FANS = [BEGAN.DIFFRACTED, BEGAN.FLUORESCED, BEGAN.SCATTERED, BEGAN.DIFFUSED];

const wordsOf = (text) => text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word));
const repeated = (items) => items.filter((item, i) => items.indexOf(item) !== i);

describe("the catalog", () => {
  test("has 85 examples or more, in six categories", () => {
    assert.ok(examples.length >= 85);
    assert.equal(CATEGORIES.join(), "Lenses,Telescopes,Prisms,Polarization,Fluorescence,Other");
  });

  test("repeats no id, title or idea", () => {
    for (const field of ["id", "title", "idea"]) {
      assert.deepEqual(repeated(examples.map((example) => example[field])), []);
    }
  });

  test("is numbered in order, one category after another", () => {
    examples.forEach((example, i) => assert.equal(example.sortIndex, i));
    const runs = examples.map(({ category }) => category).filter((c, i, all) => c !== all[i - 1]);
    assert.deepEqual(runs, CATEGORIES);
  });

  test("opens on basics, and has examples for every topic chip", () => {
    assert.ok(examples.slice(0, 4).every(({ tags }) => tags.includes("basics")));
    assert.deepEqual(new Set(examples.flatMap(({ tags }) => tags)), new Set(TAGS));
  });
});

for (const { id, title, idea, note, scheme } of examples) {
  test(`${title} is a valid, light scheme with a short link and a note of the right length`, () => {
    assert.match(id, /^[a-z\d]+(-[a-z\d]+)*$/);
    assert.ok(idea.length <= 52, "The idea must fit a card.");
    const words = [wordsOf(note).length, note.split(/\s+/).length];
    assert.ok(words[0] >= 150 && words[1] <= 400, `The note has ${words[0]} words.`);

    assert.deepEqual(repeated(scheme.elements.map((element) => element.id)), []);
    const fragment = encodeFragment(scheme);
    for (const copy of [parseScheme(serializeScheme(scheme)), decodeFragment(fragment)]) {
      assert.deepEqual(schemeContent(copy.scheme), schemeContent(scheme));
    }
    assert.ok((SITE + fragment).length < 2000, `Its fragment has ${fragment.length} characters.`);

    // Glows and fringes are sampled coarsely during a drag, so only they may need more segments.
    const { count, began, power, thinned } = traceRays(scheme.elements);
    const hasFans = FANS.some((kind) => began.includes(kind));
    assert.ok(hasFans ? !thinned : count <= MOST_SEGMENTS, `It has ${count} segments.`);
    assert.ok(power.truncated < 0.02 * power.emitted, `${power.truncated} is truncated.`);
  });
}
