import assert from "node:assert/strict";
import { test } from "node:test";

import { along } from "../../app/content/course/parts.js";
import { between, legsOf, plus, seededRandom } from "../../modules/basics/index.js";
import { drawnAfter, judge, sayText, sketchOf } from "../../modules/steps/index.js";
import { blockAt, diagram, said, stepOf } from "./support/steps.js";

/** About that of a small phone. */
const ZOOM = 1.2;

const ray = (aim) => ({ id: aim, kind: "ray", of: "object", aim });
const IMAGE = { id: "image", kind: "image", of: "optic" };
const diagramStep = (optic, objectMm) =>
  stepOf({
    kind: "draw",
    scheme: diagram(optic, objectMm),
    parts: [...["parallel", "centre", "focal"].map(ray), IMAGE],
  });

// By the rules in any textbook, with the image from 1/u + 1/v = 1/f.
// prettier-ignore
const DIAGRAMS = [
  ["converging-lens", 120, [[[0, 20], [60, 0]], [[0, 0], [60, -10]], [[-60, 0], [90, -20]], [[120, -20]]]],
  ["converging-lens", 30, [[[0, 20], [60, 0]], [[0, 0], [30, -20]], [[0, 40], [90, 40]], [[-60, 40]]]],
  ["diverging-lens", 60, [[[0, 20], [60, 40]], [[0, 0], [60, -20]], [[60, 0], [90, 10]], [[-30, 10]]]],
  ["concave-mirror", 180, [[[0, 20], [-60, 0]], [[0, 0], [-90, -10]], [[-60, 0], [-90, -10]], [[-90, -10]]]],
  ["convex-mirror", 60, [[[0, 20], [-60, 40]], [[0, 0], [-60, -20]], [[60, 0], [-90, 10]], [[30, 10]]]],
];

for (const [optic, objectMm, parts] of DIAGRAMS) {
  test(`the textbook’s diagram passes for a ${optic} at ${objectMm} mm`, async () => {
    assert.equal(await said(diagramStep(optic, objectMm), { parts }), "right");
  });
}

test("a diagram is marked ray by ray, with its image", async () => {
  const [optic, objectMm, [, centre, focal]] = DIAGRAMS[0];
  // prettier-ignore
  const parts = [[[0, 20], [120, 0]], centre, focal.slice(0, 1), [[120, 20]]];
  const { marks } = await judge(diagramStep(optic, objectMm), { parts });
  const feedback = marks.map((mark) => (mark.isRight ? "right" : sayText(mark.feedback)));
  [/parallel to the axis should pass through F/, /^right$/, /not finished/, /other side/].forEach(
    (expected, i) => assert.match(feedback[i], expected),
  );
});

test("a refraction is told apart from no turn, a wrong turn and too small a turn", async () => {
  const step = stepOf({
    kind: "draw",
    scheme: blockAt(60),
    parts: [{ id: "in", kind: "ray", of: "ray", legs: 1 }],
  });
  const expected = [
    [35, /^right$/],
    [60, /towards the normal/],
    [75, /towards the normal/],
    [50, /larger angle/],
    [10, /smaller angle/],
  ];
  for (const [heading, feedback] of expected) {
    assert.match(await said(step, { parts: [[along([0, 0], heading, 30)]] }), feedback);
  }
});

test("an arrow has a direction, and a line has none", async () => {
  const ends = { from: [-60, 0], to: [0, 40] };
  const reversed = (kind) =>
    said(stepOf({ kind: "draw", scheme: blockAt(0), parts: [{ id: kind, kind, ...ends }] }), {
      parts: [[ends.to, ends.from]],
    });
  assert.match(await reversed("arrow"), /other way/);
  assert.equal(await reversed("line"), "right");
});

test("a shaky finger draws a whole diagram, in one stroke a ray or one a leg", async () => {
  const step = diagramStep("converging-lens", 120);
  const routes = [20, 0, -20].map((height) => [
    [-120, 20],
    [0, height],
    [120, -20],
  ]);
  for (let seed = 1; seed <= 40; seed++) {
    const random = seededRandom(seed);
    const off = (points) => (point) =>
      plus(
        point,
        [0, 1].map(() => random.between(-points, points) / ZOOM),
      );
    const strokeAlong = (route) =>
      legsOf(route.map(off(4))).flatMap((leg) =>
        Array.from({ length: 13 }, (_, i) => off(1)(between(...leg, i / 12))),
      );
    const strokes = [
      ...routes.map((route) => (seed % 2 ? [route] : legsOf(route)).map(strokeAlong)),
      [[off(10)([120, -20])]],
    ];
    const parts = strokes.map(() => []);
    strokes.forEach((own, i) =>
      own.forEach((stroke) => (parts[i] = drawnAfter(sketchOf(step), parts, i, stroke, ZOOM))),
    );
    assert.equal(await said(step, { parts }), "right", `seed ${seed}`);
  }
});

test("a wavelet is marked by its radius, wherever its rim is touched", async () => {
  const parts = [{ id: "wavelet", kind: "wavelet", from: [0, 0], to: [40, 0], within: 3 }];
  const step = stepOf({ kind: "draw", scheme: blockAt(0), parts });
  assert.equal(await said(step, { parts: [[[24, 32]]] }), "right");
  assert.match(await said(step, { parts: [[[50, 0]]] }), /radius of a wavelet/);
});
