import assert from "node:assert/strict";
import { test } from "node:test";

import { isDrawable, scatterPlot } from "../../modules/drawing/index.js";
import { fitLine, formsOf, graphOf } from "../../modules/results/index.js";
import { phrase } from "../../modules/text/index.js";
import { frameOf } from "../drawing/support/picture.js";
import { assertNear } from "../support/optics.js";

const axis = (name, unit, form) => ({ label: phrase("kinds:ownName", { name }), unit, form });
const pairs = (xs, yOf) => xs.map((x, i) => [x, yOf(x, i)]);

test("the line through Anscombe's first set is his y = 3 + 0.5x, and the points are scattered", () => {
  const ys = [8.04, 6.95, 7.58, 8.81, 8.33, 9.96, 7.24, 4.26, 10.84, 4.82, 5.68];
  const line = fitLine(pairs([10, 8, 13, 9, 11, 14, 6, 4, 12, 7, 5], (_, i) => ys[i]));
  assertNear(line.gradient, 0.5, 1e-3);
  assertNear(line.intercept, 3, 1e-3);
  assert.equal(line.isStraight, false);
});

test("the gradient and intercept have the units of the axes, as the reader has set them", () => {
  const points = pairs([100, 150, 300], (u) => 1 / (1 / 50 - 1 / u));
  const lens = { points, x: axis("u", "mm", "reciprocal"), y: axis("v", "mm", "reciprocal") };
  assert.deepEqual(graphOf(lens).figures, { gradient: "−1", intercept: "0.02 mm⁻¹" });
  const inCm = graphOf(lens, { lengthUnit: "cm" });
  assert.deepEqual([inCm.figures.intercept, inCm.titles.x], ["0.2 cm⁻¹", "1/u (cm⁻¹)"]);

  const fringes = graphOf({
    points: pairs([0.2, 0.5], (s) => 0.6 / s),
    x: axis("Slit separation", "fineMm", "reciprocal"),
    y: axis("w", "fineMm"),
  });
  assert.deepEqual(fringes.figures, { gradient: "0.6 mm²", intercept: "0 mm" });
  assert.equal(fringes.titles.x, "1/(Slit separation) (mm⁻¹)");

  const ramp = {
    points: pairs([0, 10], (a) => a / 50),
    x: axis("θ", "deg"),
    y: axis("I", "share"),
  };
  assert.equal(graphOf(ramp).figures.gradient, "2 %/°");
  assert.equal(graphOf(ramp, { angleUnit: "rad" }).figures.gradient, "114.6 %/rad");
});

test("only angles have a sine or cos², and a sine is the same in radians", () => {
  assert.deepEqual(formsOf("deg"), ["plain", "sine", "cosineSquared"]);
  assert.deepEqual(formsOf("mm"), ["plain", "reciprocal"]);
  const graph = {
    points: [[30, 60]],
    x: axis("i", "deg", "sine"),
    y: axis("r", "deg", "cosineSquared"),
  };
  const [[x, y]] = graphOf(graph, { angleUnit: "rad" }).points;
  assertNear(x, 0.5);
  assertNear(y, 0.25);
});

test("empty cells, 1/0, one point and level or upright points can all be drawn", () => {
  // prettier-ignore
  const cases = [
    [[], 0, false],
    [[[0, 1], [null, 2], [3, null]], 0, false],
    [[[2, 0]], 1, false],
    [[[2, 1], [2, 5]], 2, false],
    [[[1, 7], [2, 7]], 2, true],
  ];
  for (const [points, count, hasLine] of cases) {
    const graph = graphOf({ points, x: axis("x", "mm", "reciprocal"), y: axis("y", "") });
    assert.deepEqual([graph.points.length, graph.line !== null], [count, hasLine]);
    assert.ok(scatterPlot(graph, frameOf()).every(isDrawable));
  }
});

test("values too close together to square give no line", () => {
  assert.equal(fitLine(pairs([0, Number.MIN_VALUE], (_, i) => 90 * i)), null);
});
