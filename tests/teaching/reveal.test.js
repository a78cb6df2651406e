import assert from "node:assert/strict";
import { test } from "node:test";

import { examples, findExample } from "../../app/content/examples/index.js";
import { drawScheme, isDrawable } from "../../modules/drawing/index.js";
import { traceRays } from "../../modules/engine/index.js";
import { legCountOf, revealedTo, stageCountOf } from "../../modules/reveal/index.js";
import { RAY_DIAGRAM } from "./support/schemes.js";

const lit = (scheme) => ({ ...scheme, rays: traceRays(scheme.elements, { budget: 1000 }) });

function shapesAt(whole, legs) {
  const shown = legs === undefined ? whole : { ...whole, ...revealedTo(whole, legs) };
  return drawScheme(shown, { width: 1024, height: 768, rays: shown.rays });
}

const wordsAt = (whole, legs) => shapesAt(whole, legs).flatMap(({ text }) => text ?? []);

test("a ray diagram shows its rays up to the lens, then beyond it, and only then its image", () => {
  const whole = lit(RAY_DIAGRAM);
  assert.equal(stageCountOf(whole), 3);
  assert.deepEqual(
    [0, 1, 2].map((legs) => revealedTo(whole, legs).rays.count),
    [0, 3, 6],
  );
  assert.ok(revealedTo(whole, 1).rays.x2.every((x) => Math.abs(x) < 1e-9));
  assert.deepEqual(wordsAt(whole, 2).sort(), ["2F", "2F", "F", "F"]);
  assert.ok(wordsAt(whole).includes("Real image, 0.67×"));
});

test("light that waits at a surface shows its angle of incidence, and not that of refraction", () => {
  const whole = lit(findExample("snells-law").scheme);
  assert.deepEqual(wordsAt(whole, 1), ["40°"]);
  // sin 40° = 1.5 sin 25.4°
  assert.deepEqual(wordsAt(whole, 2), ["40°", "25.4°"]);
});

test("an eye says nothing before the light has reached it", () => {
  const whole = lit(findExample("periscope").scheme);
  const speaks = (legs) => wordsAt(whole, legs).some((words) => words.startsWith("Seen"));
  assert.deepEqual([speaks(1), speaks()], [false, true]);
});

test("neither the faint reflections in a block nor the steps of a curve count as legs", () => {
  assert.equal(legCountOf(lit(findExample("snells-law").scheme).rays), 3);
  assert.ok(legCountOf(lit(findExample("graded-fibre").scheme).rays) <= 3);
});

test("in every example, each shown segment still follows its parent, and can be drawn", () => {
  for (const { id, scheme } of examples) {
    const whole = lit(scheme);
    const { parent, source } = revealedTo(whole, 2).rays;
    assert.ok(
      parent.every((from, i) => from < 0 || (from < i && source[from] === source[i])),
      id,
    );
    for (const legs of [0, 2]) assert.ok(shapesAt(whole, legs).every(isDrawable), id);
  }
});
