import assert from "node:assert/strict";
import { test } from "node:test";

import { ENDED, traceRays } from "../../modules/engine/index.js";
import { build } from "./support/bench.js";

test("a screen lands on a concave mirror's image, and lets the light past to the mirror", () => {
  const elements = build(["Object", "Concave mirror", "Screen"]);
  const [, mirror, screen] = elements;
  // u = 150 mm and f = 60 mm give v = 100 mm, and −20 mm for an object of 30 mm.
  assert.deepEqual([mirror.x - screen.x, screen.y], [100, -20]);
  const rays = traceRays(elements);
  const heights = [...rays.y2].filter((_, i) => Math.abs(rays.x2[i] - screen.x) < 1e-6);
  assert.deepEqual(heights.map(Math.round), [-20, -20, -20]);
  assert.ok(!rays.ended.includes(ENDED.ESCAPED));
});
