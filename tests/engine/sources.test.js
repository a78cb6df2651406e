import assert from "node:assert/strict";
import { test } from "node:test";

import { spreadOf } from "../../modules/basics/index.js";
import { trace } from "../../modules/engine/index.js";
import { PRESETS } from "../../modules/studio/index.js";
import {
  assertBalanced,
  assertNear,
  detector,
  headingOf,
  laser,
  mirror,
} from "../support/optics.js";

const preset = (kind, id, place) => ({
  ...PRESETS[kind].find((one) => one.id === id).element,
  ...place,
});

test("a source's power scales its readings and the account, and not the cut-off", () => {
  const sources = [laser({ power: 3 }), laser({ id: "faint", y: 2, power: 0.0001 })];
  const result = trace([...sources, mirror("m", { reflectance: 0.25 }), detector("d", { x: 20 })]);
  assertNear(result.hits[0].intensity, 0.75 * 3.0001);
  assertNear(result.power.emitted, 3.0001);
  assertBalanced(result);
});

test("an extended lamp draws the rays asked for, with the four that bound umbra and penumbra", () => {
  for (const rayCount of [4, 7, 64]) {
    const { segments } = trace([
      laser({ mode: "extended", rayCount, beamWidthMm: 20, spreadDeg: 40 }),
    ]);
    const rays = segments.map((ray) => `${ray.y1} ${Math.round(100 * headingOf(ray)) / 100}`);
    assert.equal(new Set(rays).size, rayCount);
    for (const corner of ["-10 -20", "-10 20", "10 -20", "10 20"]) assert.ok(rays.includes(corner));
  }
});

test("the Sun is 0.53° wide from every point of its beam", () => {
  const { segments } = trace([preset("source", "sun")]);
  for (const y of [-15, 0, 15]) {
    assertNear(spreadOf(segments.filter(({ y1 }) => y1 === y).map(headingOf)), 0.53);
  }
});

test("two secondary filters pass the primary that they share, and all three pass nothing", () => {
  function passed(...colours) {
    const filters = colours.map((colour, x) => preset("filter", `${colour}-filter`, { x }));
    const { segments } = trace([laser({ wavelengthsNm: [460, 532, 635] }), ...filters]);
    return segments.filter(({ x2 }) => x2 > 10).map(({ wavelengthNm }) => wavelengthNm);
  }
  assert.deepEqual(passed("magenta"), [460, 635]);
  assert.deepEqual(passed("cyan", "magenta"), [460]);
  assert.deepEqual(passed("cyan", "yellow"), [532]);
  assert.deepEqual(passed("magenta", "yellow"), [635]);
  assert.deepEqual(passed("cyan", "magenta", "yellow"), []);
});
