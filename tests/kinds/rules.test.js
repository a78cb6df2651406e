import assert from "node:assert/strict";
import { test } from "node:test";

import { abbeOfGlass, GLASSES, glassFromAbbe } from "../../modules/materials/index.js";
import { findProblem, KIND_NAMES, withDefaults } from "../../modules/kinds/index.js";
import { say } from "../../modules/text/index.js";

const problemOf = (kind, props) => findProblem(withDefaults({ id: "a", kind, props }));

test("each of the ten kinds is valid at its defaults", () => {
  assert.equal(KIND_NAMES.length, 10);
  for (const kind of KIND_NAMES) assert.equal(problemOf(kind), null, kind);
});

test("a slit's pitch defaults to twice its opening", () => {
  assert.equal(withDefaults({ id: "a", kind: "slit", props: { widthMm: 3 } }).props.pitchMm, 6);
});

test("a lens needs thickness, radii of at least 1 mm, and a width within its radii", () => {
  assert.equal(problemOf("lens", { thicknessMm: 0 }).field, "thicknessMm");
  assert.equal(problemOf("lens", { r1Mm: -0.5, widthMm: 0.5 }).field, "r1Mm");
  assert.equal(problemOf("lens", { r2Mm: -19, widthMm: 40 }).field, "widthMm");
  assert.equal(problemOf("lens", { r1Mm: null, r2Mm: -20, widthMm: 40 }), null);
});

test("the 65th ray is refused with the reason", () => {
  assert.equal(problemOf("source", { rayCount: 64 }), null);
  assert.equal(say(problemOf("source", { rayCount: 65 }).phrase), "Rays must be at most 64.");
});

test("a polygon may be concave but may not cross itself", () => {
  const polygon = (...vertices) => problemOf("medium", { shape: "polygon", vertices });
  assert.equal(polygon([0, 0], [10, 0], [2, 2], [0, 10]), null);
  assert.match(say(polygon([0, 0], [10, 10], [10, 0], [0, 20]).phrase), /cross itself/);
});

test("index and Abbe number give each catalogued glass's Cauchy terms, and back", () => {
  for (const { name, nd, vd, A, B } of GLASSES) {
    const glass = glassFromAbbe(nd, vd);
    assert.ok(Math.abs(glass.A - A) < 1e-5 && Math.abs(glass.B - B) < 1e-5, name);
    assert.ok(Math.abs(abbeOfGlass(glass).vd - vd) < 1e-9, name);
  }
});
