import assert from "node:assert/strict";
import { test } from "node:test";

import { defineKind } from "../../modules/kinds/defineKind.js";
import { abbeOfGlass, GLASSES, glassFromAbbe } from "../../modules/materials/index.js";
import {
  canFlip,
  elementName,
  findProblem,
  flipped,
  KIND_NAMES,
  modeOf,
  shapeOf,
  withDefaults,
  worldOutlineOf,
} from "../../modules/kinds/index.js";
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

test("an unknown role or mode fails at once", () => {
  assert.throws(() => defineKind("lens", { fields: {}, role: undefined }), /unknown role/);
  const filter = withDefaults({ id: "a", kind: "filter", props: { mode: "hologram" } });
  assert.throws(() => modeOf(filter), /no mode filter\.hologram/);
});

test("an element goes by its own name, unless that is blank", () => {
  const [named, blank] = [" Objective ", " "].map((name) =>
    withDefaults({ id: "a", kind: "lens", name }),
  );
  assert.equal(elementName(named, [named]), "Objective");
  assert.equal(elementName(blank, [blank]), "Lens");
});

test("a flipped element is its mirror image, front to back, and a prism turns over", () => {
  const pointsOf = (element, [xSign, ySign]) =>
    worldOutlineOf(element)
      .flat()
      .map(([x, y]) => [xSign * x, ySign * y].map((mm) => Math.round(mm * 1e6)).join())
      .sort();
  for (const [kind, props, signs = [-1, 1]] of [
    ["lens", { r2Mm: null }],
    ["mirror", { curvatureMm: -60 }],
    ["medium", { shape: "polygon", vertices: [[0, 0], [20, 0], [0, 10]] }], // prettier-ignore
    ["prism", {}, [1, -1]],
  ]) {
    const element = withDefaults({ id: "a", kind, props });
    assert.deepEqual(pointsOf(flipped(element), [1, 1]), pointsOf(element, signs), kind);
  }
  assert.equal(flipped(withDefaults({ id: "a", kind: "crystal" })).props.axisDeg, -45);
  assert.equal(canFlip(withDefaults({ id: "a", kind: "screen" })), false);
});

test("a free outline that a script changes in place gets a new shape", () => {
  const wall = withDefaults({ id: "wall", kind: "slit", props: { path: [[0, 0], [0, 10]] } }); // prettier-ignore
  assert.equal(shapeOf(wall), shapeOf(wall));
  wall.props.arcsDeg = [90];
  assert.ok(Math.abs(Math.abs(shapeOf(wall).curves[0].curvature) - Math.SQRT2 / 10) < 1e-12);
  wall.props.path[1][1] = 20;
  assert.ok(Math.abs(Math.abs(shapeOf(wall).curves[0].curvature) - Math.SQRT2 / 20) < 1e-12);
});
