import assert from "node:assert/strict";
import { test } from "node:test";

import { lens, medium, mirror, prism, source } from "../../app/content/examples/parts.js";
import { distance, originOf, toWorld } from "../../modules/basics/index.js";
import { movableItems, moveItems, turnItems } from "../../modules/editing/index.js";
import { traceRays } from "../../modules/engine/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { dragHandle, swing } from "./support/bench.js";

const placeAfter = (elements, shift, options) =>
  originOf(dragHandle(elements, "move", shift, options).element);
const angleAfter = (elements, degrees, options) =>
  dragHandle(elements, "rotate", swing(degrees), options).element.angleDeg;

/** The ids of the bodies that the first ray runs through, with null for air. */
function mediaAlong(parts) {
  const { elements } = createScheme({ elements: parts });
  const { medium: media, parent } = traceRays(elements);
  const length = parent.findIndex((from, i) => from !== i - 1);
  return Array.from(
    length < 0 ? media : media.slice(0, length),
    (index) => elements[index]?.id ?? null,
  );
}

test("without snapping a drag is rounded to what the zoom can show", () => {
  const elements = [mirror("mirror", {})];
  assert.deepEqual(placeAfter(elements, [10.4321, -0.7654], { snapping: false }), [10.4, -0.8]);
  assert.deepEqual(
    placeAfter(elements, [10.4321, -0.7654], { snapping: false, zoom: 50 }),
    [10.43, -0.77],
  );
  assert.equal(angleAfter(elements, 43.4, { snapping: false }), 43.5);
});

test("the grid catches a near coordinate and leaves a far one free", () => {
  assert.deepEqual(placeAfter([mirror("mirror", {})], [28.5, 14.33]), [30, 14.3]);
});

test("a nearly straight drag keeps the other coordinate to its last digit", () => {
  assert.deepEqual(placeAfter([mirror("mirror", { y: 100 / 7 })], [20, 1]), [20, 100 / 7]);
});

test("an element snaps onto a beam, also after the beam has been folded", () => {
  const elements = [
    lens("lens", { y: 60 }),
    source("laser", { x: -80, y: 3.7 }),
    mirror("fold", { x: 44.4, y: 3.7, angleDeg: -45 }),
  ];
  assert.deepEqual(placeAfter(elements, [-20.5, -53]), [-20, 3.7]);
  assert.deepEqual(placeAfter(elements, [41, 21]), [44.4, 80]);
});

test("a turn catches at 15° steps, and square to a slanting beam", () => {
  assert.equal(angleAfter([mirror("mirror", {})], 43.4), 45);
  assert.equal(angleAfter([mirror("mirror", {})], 37.4), 37.5);
  const [x, y] = toWorld({ x: 0, y: 0, angleDeg: 23 }, [-80, 0]);
  assert.equal(angleAfter([lens("lens", {}), source("laser", { x, y, angleDeg: 23 })], 21.5), 23);
});

test("fixed steps hold everywhere", () => {
  const snapping = { gridMm: 5, angleStepDeg: 7.5 };
  assert.deepEqual(placeAfter([mirror("mirror", {})], [12.4, -12.6], { snapping }), [10, -15]);
  assert.equal(angleAfter([mirror("mirror", {})], 19, { snapping }), 22.5);
});

test("matching lenses are cemented exactly, at any angle and either way round", () => {
  for (const angleDeg of [0, 37, -122.5]) {
    for (const flip of [0, 180]) {
      const axis = { x: 3.21, y: -7.65, angleDeg };
      const place = (u, v) => ({ x: toWorld(axis, [u, v])[0], y: toWorld(axis, [u, v])[1] });
      const crown = lens("crown", {
        ...axis,
        thicknessMm: 9.13,
        widthMm: 30,
        r1Mm: 61,
        r2Mm: -44.2,
      });
      const radii = flip ? { r1Mm: 129, r2Mm: 44.2 } : { r1Mm: -44.2, r2Mm: -129 };
      const flint = lens("flint", {
        ...place(8, 1.5),
        angleDeg: angleDeg + flip + 3,
        thicknessMm: 2.57,
        widthMm: 30,
        ...radii,
      });
      const laser = source("laser", { ...place(-50, 9), angleDeg });
      const { element, snap } = dragHandle([flint, crown], "move", [0.3, 0.2]);
      assert.equal(snap.target, "cemented");
      assert.deepEqual(mediaAlong([laser, crown, element]), [null, "crown", "flint", null]);
    }
  }
});

test("lenses that do not match touch without overlapping", () => {
  const hollow = { thicknessMm: 2, widthMm: 28, r1Mm: -50, r2Mm: 50 };
  const { element, snap } = dragHandle(
    [lens("b", { x: 20, ...hollow }), lens("a", hollow)],
    "move",
    [-15, 0],
  );
  // Each face is 50 − √(50² − 14²) = 2 deep at its rim.
  assert.deepEqual([snap.target, element.x], ["touching", 6]);
});

test("a prism lies down on a block's face", () => {
  const block = medium("block", { y: -30.3, thicknessMm: 100, widthMm: 20 });
  const { element } = dragHandle([prism("prism", { angleDeg: 4 }), block], "move", [13, -7]);
  assert.equal(element.angleDeg, 0);
  const laser = source("laser", { x: element.x + 5, y: -80, angleDeg: 90 });
  assert.deepEqual(mediaAlong([laser, block, element]).slice(0, 3), [null, "block", "prism"]);
});

test("a group moves and turns as one, and a joint within it holds", () => {
  const parts = [
    lens("crown", { thicknessMm: 8, widthMm: 20, r2Mm: -40 }),
    lens("flint", { x: 5.5, thicknessMm: 3, widthMm: 20, r1Mm: -40 }),
    source("laser", { x: -50, y: 4 }),
  ];
  const selection = parts.map(({ id }) => id);
  const moved = dragHandle(parts, "move", [13.37, 24.2], { selection }).changes.elements;
  const turned = dragHandle(moved, "rotate", swing(29), { selection }).changes.elements;
  assert.deepEqual(
    turned.map(({ angleDeg }) => angleDeg),
    [30, 30, 30],
  );
  assert.deepEqual(mediaAlong(turned), [null, "crown", "flint", null]);
});

test("nudges leave no rounding noise, skip locked elements and stop at the board's end", () => {
  const scheme = createScheme({
    elements: [mirror("free", { x: 0.1 }), { ...mirror("fixed", {}), locked: true }],
  });
  const items = movableItems(scheme, ["free", "fixed"]);
  assert.deepEqual(
    moveItems(items, [0.2, 0]).elements.map(({ id, x }) => [id, x]),
    [["free", 0.3]],
  );
  assert.equal(moveItems(items, [100_000, 0]), items);
  assert.equal(turnItems(items, 190).elements[0].angleDeg, -170);
});

test("a ruler's end snaps to a focus that is shown", () => {
  const elements = [
    source("beam", { x: -50, rayCount: 5, beamWidthMm: 10 }),
    lens("lens", { idealFocalMm: 73.21 }),
  ];
  // prettier-ignore
  const annotations = [{ id: "ruler", kind: "ruler", points: [[0, 0], [40, 30]], text: "" }];
  const { changes } = dragHandle(elements, "point-1", [31, -28], {
    annotations,
    overlays: { axis: true },
    selection: ["ruler"],
  });
  assert.ok(distance(changes.annotations[0].points[1], [73.21, 0]) < 1e-4);
});
