import assert from "node:assert/strict";
import { test } from "node:test";

import { directionOf, times } from "../../modules/basics/index.js";
import { trace } from "../../modules/engine/index.js";
import { enclosedArea, flipped, shapeOf, withDefaults } from "../../modules/kinds/index.js";
import { parametersOf } from "../../modules/studio/index.js";
import { assertNear } from "../support/optics.js";

const LAMP = { id: "lamp", kind: "source", x: -70, y: 3, props: { rayCount: 31, spreadDeg: 30 } };
const onCircle = (angles) => angles.map((degrees) => times(directionOf(degrees), 20));
const part = (kind, props, angleDeg = 0) => withDefaults({ id: "part", kind, angleDeg, props });
const areaOf = (element) => enclosedArea(shapeOf(element).curves);

function assertSameLight(element, other) {
  const [found, expected] = [element, other].map((each) => trace([LAMP, each]).segments);
  assert.equal(found.length, expected.length);
  found.forEach(({ x1, y1 }, i) =>
    assertNear(Math.hypot(x1 - expected[i].x1, y1 - expected[i].y1), 0, 1e-6),
  );
}

test("three arcs of one circle are a disc, whichever way round they are listed", () => {
  const disc = part("medium", { shape: "disc", widthMm: 40 });
  const forward = { vertices: onCircle([10, 50, 300]), arcsDeg: [40, 250, 70] };
  const backward = { vertices: onCircle([300, 50, 10]), arcsDeg: [-250, -40, -70] };
  for (const outline of [forward, backward]) {
    const body = part("medium", { shape: "polygon", ...outline }, 77);
    assertNear(areaOf(body), 400 * Math.PI, 1e-4);
    assertSameLight(body, disc);
    assertSameLight(flipped(body), disc);
  }
});

test("a mirror along two arcs of one circle is a spherical mirror", () => {
  const sphere = { ...part("mirror", { curvatureMm: -20, lengthMm: 20 }), x: 20 };
  assertSameLight(part("mirror", { path: onCircle([30, -7, -30]), arcsDeg: [-37, -23] }), sphere);
});

test("a closed wall lets no light out, even at its corners", () => {
  const lamp = { id: "lamp", kind: "source", props: { rayCount: 64, spreadDeg: 360 } };
  const wall = part("slit", { path: onCircle([0, 90, 180, 0]), arcsDeg: [0, -30, 180] });
  assert.equal(trace([lamp, wall]).power.escaped, 0);
});

test("a new corner leaves the other edges' arcs where they were", () => {
  const body = part("medium", {
    shape: "polygon",
    vertices: onCircle([0, 90, 180]),
    arcsDeg: [0, 0, 180],
  });
  const corners = parametersOf(body).find(({ id }) => id === "vertices");
  const [edited] = corners.set(body, onCircle([0, 45, 90, 180])).elements;
  assert.deepEqual(edited.props.arcsDeg, [0, 0, 0, 180]);
});
