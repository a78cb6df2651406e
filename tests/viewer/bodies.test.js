import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";
import { Raycaster, Vector3 } from "three";

import { filter, lens, medium, mirror, prism, slit } from "../../app/content/examples/parts.js";
import { KIND_NAMES } from "../../modules/kinds/index.js";
import { canShowIn3D } from "../../modules/viewer/index.js";
import { openingView } from "../../modules/viewer/plan/framing.js";
import { arbitraryScheme } from "../support/arbitrarySchemes.js";
import { assertNear, degrees, laser } from "../support/optics.js";
import { brightVertices, partsOf, sceneOf, verticesOf } from "../support/viewerScene.js";

function isBlocked(group, y, z) {
  const sight = new Raycaster(new Vector3(-30, y, z), new Vector3(1, 0, 0));
  const solid = group.getObjectByName("solid");
  solid.geometry.computeBoundingSphere();
  return sight.intersectObject(solid).length > 0;
}

test("each of the ten kinds is offered in 3D, and stands on the bench", () => {
  for (const kind of KIND_NAMES) {
    const scheme = { elements: [{ id: kind, kind }] };
    const { elements, benchZ } = sceneOf(scheme);
    const heights = ["solid", "glass"]
      .flatMap((layer) => verticesOf(elements, layer))
      .map(([, , z]) => z);
    assert.ok(canShowIn3D(scheme));
    assert.ok(Math.max(...heights) > 0, kind);
    assertNear(Math.min(...heights), benchZ, 1e-4, kind);
  }
  assert.ok(!canShowIn3D({ elements: [] }));
});

test("a lens has spherical faces of its own radii", () => {
  const glass = verticesOf(partsOf(lens("a", { r1Mm: 50, r2Mm: -80, thicknessMm: 10 })), "glass");
  for (const [x, y, z] of glass) {
    const misses = [Math.hypot(x - 45, y, z) - 50, Math.hypot(x + 75, y, z) - 80];
    assertNear(Math.min(...misses.map(Math.abs)), 0, 1e-4);
  }
  assertNear(Math.max(...glass.map(([, , z]) => z)), 20, 1e-4);
});

test("a parabolic mirror is a paraboloid with its hole", () => {
  const dish = mirror("a", { curvatureMm: -60, conic: -1, holeMm: 8, opaqueBack: true });
  const face = verticesOf(partsOf(dish), "mirror");
  for (const [x, y, z] of face) assertNear(x, -(y ** 2 + z ** 2) / 120, 1e-4);
  assertNear(Math.min(...face.map(([, y, z]) => Math.hypot(y, z))), 4, 1e-4);
});

test("a prism is its triangle, drawn upward", () => {
  const glass = verticesOf(partsOf(prism("a", { apexDeg: 60, sideMm: 30 })), "glass");
  for (const [x, y] of glass) assertNear(Math.hypot(x, y), 30 / Math.sqrt(3), 1e-4);
  assert.equal(new Set(glass.map(([, , z]) => z)).size, 2);
});

test("one can look through each opening of a slit, and nowhere else", () => {
  const plate = partsOf(slit("a", { count: 3, widthMm: 4, pitchMm: 10 }));
  const open = [-15, -10, -5, 0, 5, 10, 15].filter((y) => !isBlocked(plate, y, 0.1));
  assert.deepEqual(open, [-10, 0, 10]);
});

test("no mount reaches into the aperture that it holds", () => {
  const parts = partsOf(
    lens("a"),
    filter("b", { x: 60 }),
    lens("c", { x: 120, idealFocalMm: -50 }),
  );
  for (let angle = 0; angle < 6.3; angle += 0.1) {
    assert.ok(!isBlocked(parts, 19.8 * Math.cos(angle), 19.8 * Math.sin(angle)));
  }
});

test("a polarizer's arrow lies along its axis, from the board toward the viewer", () => {
  const parts = partsOf(filter("a", { mode: "polarizer", axisDeg: 30 }));
  const [[, y, z]] = brightVertices(parts, "thread", 0, 0.9);
  assertNear(degrees(Math.atan(z / y)), 30, 1e-3);
});

test("a body inside another is enclosed by it, and has no mount of its own", () => {
  const tank = medium("tank", { thicknessMm: 100, widthMm: 60 });
  const [empty, filled] = [partsOf(tank), partsOf(tank, lens("a"))];
  const corners = verticesOf(filled, "glass").filter(([x]) => Math.abs(x) === 50);
  assert.ok(corners.length > 0 && corners.every(([, , z]) => Math.abs(z) > 20));
  assert.equal(verticesOf(filled, "solid").length, verticesOf(empty, "solid").length);
});

test("an element that is switched off is left out", () => {
  assert.deepEqual(verticesOf(partsOf(laser(), lens("a", { enabled: false })), "glass"), []);
});

test("any valid scheme gives finite geometry and a finite camera", () => {
  const isFiniteThroughout = (scheme) => {
    const { elements, light, subject } = sceneOf(scheme);
    const { position, target } = openingView(subject, { width: 400, height: 300 });
    const arrays = [...elements.children, ...light.children].flatMap(({ geometry }) =>
      Object.values(geometry.attributes).map(({ array }) => array),
    );
    return [position, target, ...arrays].every((values) => values.every(Number.isFinite));
  };
  fc.assert(fc.property(arbitraryScheme, isFiniteThroughout), {
    seed: 6,
    numRuns: 80,
    endOnFailure: true,
  });
});
