import assert from "node:assert/strict";
import { test } from "node:test";

import { Vector3 } from "three";

import { examples } from "../../app/content/index.js";
import { openingCamera, sceneOf, verticesOf } from "../support/viewerScene.js";

const FRAMES = {
  square: { width: 374, height: 374 },
  tall: { width: 374, height: 720 },
  wide: { width: 1420, height: 780 },
};

/** How far points reach toward the left, right, bottom and top of the frame, which lie at 1. */
function reachesOf(points, camera) {
  const seen = points.map((point) => new Vector3(...point).project(camera));
  return ["x", "y"].flatMap((axis) =>
    [-1, 1].map((side) => seen.reduce((most, point) => Math.max(most, side * point[axis]), -1)),
  );
}

for (const { title, scheme } of examples) {
  test(`${title} opens whole, at an angle, and fills every frame`, () => {
    const { elements, subject } = sceneOf(scheme);
    const points = [
      ...verticesOf(elements, "solid"),
      ...verticesOf(elements, "glass"),
      ...subject.points,
    ];
    for (const [name, size] of Object.entries(FRAMES)) {
      const { camera } = openingCamera(subject, size);
      const [left, right, bottom, top] = reachesOf(points, camera);
      const { x, y, z } = camera.getWorldDirection(new Vector3());
      assert.ok(Math.max(left, right, bottom, top) <= 1, `it is cut off in a ${name} frame`);
      assert.ok(Math.max(left + right, bottom + top) / 2 > 0.88, `it is small in a ${name} frame`);
      assert.ok(Math.min(Math.abs(x), Math.abs(y), -z) > 0.1, `it is square-on in a ${name} frame`);
    }
  });
}
