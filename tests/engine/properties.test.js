import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { trace, traceRays } from "../../modules/engine/index.js";
import { findLeak } from "../support/leaks.js";
import {
  assertBalanced,
  assertNear,
  carried,
  headingOf,
  mainPath,
  radians,
} from "../support/optics.js";
import { frames, gridBenches, looseBenches, reversibleBenches } from "../support/randomBenches.js";

// Shrinking a whole bench takes minutes.
const check = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: 1704, numRuns, endOnFailure: true });

test("the power account balances, and every number is finite and in range", () => {
  check(
    300,
    fc.oneof(looseBenches, gridBenches),
    fc.integer({ min: 1, max: 8000 }),
    (elements, budget) => {
      const rays = traceRays(elements, { budget });
      assertBalanced(rays);
      assert.ok(rays.count <= budget);
      const columns = Object.values(rays).filter(ArrayBuffer.isView);
      assert.ok(columns.every((column) => column.every(Number.isFinite)));
      assert.ok(rays.intensity.every((value) => value > 0.000999 && value < 1 + 1e-12));
      assert.ok(rays.s1.every((s1, i) => Math.hypot(s1, rays.s2[i], rays.s3[i]) < 1 + 1e-9));
      assert.ok(rays.parent.every((parent, i) => parent < i));
    },
  );
});

test("moving and turning a scene leaves its readings alone", () => {
  check(100, looseBenches, frames, (elements, frame) => {
    const [here, there] = [elements, carried(elements, frame)].map((bench) => traceRays(bench));
    here.hits.forEach(({ intensity }, i) => assertNear(there.hits[i].intensity, intensity, 1e-7));
    assertNear(there.power.escaped, here.power.escaped, 1e-6);
  });
});

test("the order of the list changes nothing", () => {
  const shuffled = (elements) =>
    fc.tuple(fc.constant(elements), fc.shuffledSubarray(elements, { minLength: elements.length }));
  check(150, fc.oneof(looseBenches, gridBenches).chain(shuffled), (orders) => {
    const [first, second] = orders.map((elements) => {
      const { x2, y2, share, power, hits } = traceRays(elements, { budget: 3000 });
      return { x2, y2, share, power, hits: new Set(hits) };
    });
    assert.deepEqual(second, first);
  });
});

test("no ray is in the wrong medium or passes a sheet, even where everything coincides", () => {
  check(250, fc.oneof(gridBenches, reversibleBenches), frames, (elements, frame) => {
    assert.equal(findLeak(traceRays(carried(elements, frame), { budget: 400 })), null);
  });
});

test("a reversed ray retraces its path, and is passed as well as it was", () => {
  check(400, reversibleBenches, ([light, ...pieces]) => {
    const path = mainPath([light, ...pieces]);
    const last = path.at(-1);
    const middle = { x: (last.x1 + last.x2) / 2, y: (last.y1 + last.y2) / 2 };
    const { segments } = trace([
      { ...light, ...middle, angleDeg: headingOf(last) + 180 },
      ...pieces,
    ]);
    const reverseOf = (forth) =>
      segments.find(
        (back) =>
          Math.hypot(back.x1 - forth.x2, back.y1 - forth.y2) < 1e-5 &&
          Math.cos(radians(headingOf(back) - headingOf(forth))) < -1 + 1e-10,
      );
    assert.ok(path.slice(0, -1).every(reverseOf));
    if (path.length > 1) assertNear(reverseOf(path[0]).intensity, last.intensity, 1e-6);
  });
});
