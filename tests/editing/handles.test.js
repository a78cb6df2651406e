import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { lens, medium, mirror, prism } from "../../app/content/examples/parts.js";
import { distance } from "../../modules/basics/index.js";
import { HANDLE_SIZE, isOnScreen, toScreen } from "../../modules/drawing/index.js";
import { handlesOf } from "../../modules/editing/index.js";
import { findProblem, KIND_NAMES } from "../../modules/kinds/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { arbitraryScheme } from "../support/arbitrarySchemes.js";
import { dragHandle, frameAt } from "./support/bench.js";

const handlesAt = (element, zoom, mode) =>
  handlesOf(createScheme({ elements: [element] }), [element.id], frameAt(zoom), mode);
const typesAt = (...how) => [...new Set(handlesAt(...how).map(({ type }) => type))].sort();

test("under 40 points of width a lens keeps only its move and rotate handles", () => {
  const element = lens("lens", { widthMm: 40 });
  assert.deepEqual(typesAt(element, 1), ["curvature", "move", "rotate", "vertex", "width"]);
  assert.deepEqual(typesAt(element, 0.99), ["move", "rotate"]);
});

test("the turning handle keeps out from under the controls at the top of the board", () => {
  const scheme = createScheme({ elements: [lens("lens", { widthMm: 40 })] });
  const frame = frameAt(1);
  const heightUnder = (headroom) => handlesOf(scheme, ["lens"], { ...frame, headroom })[0].point[1];
  assert.ok(heightUnder(0) > 0);
  assert.ok(heightUnder(frame.height / 2 - 50) < 0);
});

test("so does the handle of a corner that lies under them", () => {
  const scheme = createScheme({ elements: [prism("prism", {})] });
  const highest = (frame) =>
    handlesOf(scheme, ["prism"], frame)
      .filter(({ grip }) => grip)
      .sort((a, b) => b.anchor[1] - a.anchor[1])[0];
  const open = frameAt(4);
  const { anchor } = highest(open);
  const covered = { ...open, headroom: toScreen(open, anchor)[1] + 10 };
  assert.ok(toScreen(covered, highest(covered).point)[1] >= covered.headroom + HANDLE_SIZE / 2);
  assert.deepEqual(highest(covered).anchor, anchor);
});

test("a puzzle piece only moves and turns, and a locked element has no handles", () => {
  assert.deepEqual(typesAt(prism("prism", {}), 4, "move-turn"), ["move", "rotate"]);
  assert.deepEqual(typesAt({ ...prism("prism", {}), locked: true }, 4), []);
});

test("no two handles of an element overlap, at any zoom", () => {
  for (const kind of KIND_NAMES) {
    for (const zoom of [0.1, 1, 1.01, 1.5, 2, 5, 40]) {
      const handles = handlesAt({ id: kind, kind, angleDeg: 20 }, zoom);
      for (const [i, a] of handles.entries()) {
        for (const b of handles.slice(i + 1)) {
          assert.ok(distance(a.point, b.point) * zoom >= HANDLE_SIZE, `${kind}: ${a.id}, ${b.id}`);
        }
      }
    }
  }
});

test("the rotate handle stays on screen at the edge and in a close-up", () => {
  for (const [y, zoom] of [
    [140, 2],
    [0, 100],
  ]) {
    const { point } = handlesAt(mirror("mirror", { y }), zoom).find(({ id }) => id === "rotate");
    assert.ok(isOnScreen(frameAt(zoom), toScreen(frameAt(zoom), point)));
  }
});

test("a width handle follows the finger on a turned element", () => {
  const turned = lens("lens", { angleDeg: 90, widthMm: 40, thicknessMm: 10 });
  assert.equal(dragHandle([turned], "width", [5.03, 9]).element.props.widthMm, 50.1);
});

test("a lens's width stops where its faces meet", () => {
  const thin = lens("lens", { widthMm: 40, thicknessMm: 6, r1Mm: 100, r2Mm: -100 });
  const { widthMm } = dragHandle([thin], "width", [0, -20]).element.props;
  assert.ok(Math.abs(widthMm - 2 * Math.sqrt(100 ** 2 - 97 ** 2)) < 0.1);
});

test("a lens's width stops at twice its radius, and the handle with it", () => {
  const ball = lens("lens", { widthMm: 40, thicknessMm: 60, r1Mm: 30, r2Mm: -30 });
  const [near, far] = [-20, -200].map((dy) => dragHandle([ball], "width", [0, dy]));
  assert.equal(far.element.props.widthMm, 60);
  assert.equal(far.snap.target, "limit");
  assert.ok(distance(near.handle.point, far.handle.point) < 0.1);
});

test("a curvature handle bends one face through flat to hollow and leaves the other in place", () => {
  const start = lens("lens", { widthMm: 40, thicknessMm: 10, r1Mm: 101, r2Mm: -101 });
  const bent = [-6, 6, 14].map((dx) => dragHandle([start], "curvature-front", [dx, 0]).element);
  const [rounder, flat, hollow] = bent.map(({ props }) => props.r1Mm);
  assert.ok(rounder > 0 && rounder < 101 && flat === null && hollow < 0);
  for (const { x, props } of bent) {
    assert.equal(props.r2Mm, -101);
    assert.ok(Math.abs(x + props.thicknessMm / 2 - 5) < 1e-7);
  }
});

test("a prism's apex catches at a right angle", () => {
  // Half its base is 20, so it is right-angled at a height of 20, from 34.6.
  const start = prism("prism", { apexDeg: 60, sideMm: 40 });
  assert.equal(dragHandle([start], "vertex-apex", [0, -9.6]).element.props.apexDeg, 90);
});

test("a polygon's vertex stops before the outline crosses itself", () => {
  // prettier-ignore
  const square = medium("block", { shape: "polygon", vertices: [[-20, -20], [20, -20], [20, 20], [-20, 20]] });
  const [[u]] = dragHandle([square], "vertex-0", [80, 30]).element.props.vertices;
  assert.ok(u > 19 && u <= 20);
});

test("no drag of any handle makes an element invalid", () => {
  const coordinate = fc.oneof(fc.integer({ min: -80, max: 80 }), fc.constantFrom(-3e5, 3e5));
  const property = fc.property(
    arbitraryScheme,
    fc.tuple(coordinate, coordinate),
    fc.boolean(),
    ({ elements }, shift, snapping) => {
      for (const { id } of elements.length > 0 ? handlesAt(elements[0], 2) : []) {
        assert.equal(findProblem(dragHandle(elements, id, shift, { snapping }).element), null);
      }
    },
  );
  fc.assert(property, { seed: 11, numRuns: 300 });
});
