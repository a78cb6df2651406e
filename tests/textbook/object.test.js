import assert from "node:assert/strict";
import { test } from "node:test";

import { toWorld } from "../../modules/basics/index.js";
import { ENDED, traceRays } from "../../modules/engine/index.js";
import { imagesOf } from "../../modules/instruments/index.js";
import { assertAt, preset } from "../instruments/support/bench.js";
import { assertBalanced, assertNear, carried, FRAMES, radians } from "../support/optics.js";
import { lens, mirror, object } from "./support/diagram.js";

const indicesOf = (rays, isWanted) => [...rays.parent.keys()].filter(isWanted);
const landings = (rays) => indicesOf(rays, (i) => rays.parent[i] < 0).map((i) => rays.y2[i]);

/** Every ray ends up on a line through `point`. */
function assertMeetAt(elements, [x, y], count = 3, tolerance = 1e-6) {
  const rays = traceRays(elements);
  const leaving = indicesOf(
    rays,
    (i) => rays.ended[i] === ENDED.ESCAPED && rays.intensity[i] > 0.5,
  );
  assert.equal(leaving.length, count);
  for (const i of leaving) {
    const [dx, dy] = [rays.x2[i] - rays.x1[i], rays.y2[i] - rays.y1[i]];
    assertNear(((x - rays.x1[i]) * dy - (y - rays.y1[i]) * dx) / Math.hypot(dx, dy), 0, tolerance);
  }
  assertBalanced(rays);
}

test("an Object aims one ray parallel to the axis, one at the centre and one through F", () => {
  assertAt(landings(traceRays([object(-150), lens(0, 60)])), [30, 0, -20]);
  assertAt(landings(traceRays([object(-120), lens(0, -60)])), [30, 0, 10]);
  assertAt(landings(traceRays([object(-150), mirror(60)])), [30, 0, -20]);
});

test("its rays meet where 1/u + 1/v = 1/f says, however tall it is and however the bench lies", () => {
  for (const [f, u, heightMm] of [
    [60, 150, 30],
    [60, 40, 200],
    [-60, 90, -500],
    [25, 30, 8],
  ]) {
    const v = 1 / (1 / f - 1 / u);
    for (const [optic, way] of [
      [lens(0, f), 1],
      [mirror(f), -1],
    ]) {
      for (const frame of FRAMES) {
        const elements = carried([object(-u, { heightMm }), optic], frame);
        const tip = toWorld(frame, [way * v, (-v / u) * heightMm]);
        assertMeetAt(elements, tip);
        const [{ x, y, magnification, isReal }, ...others] = imagesOf(elements);
        assertAt([x, y, magnification], [...tip, -v / u]);
        assert.deepEqual([isReal, others], [v > 0, []]);
      }
    }
  }
});

test("principal rays go on through later lenses, however narrow, and lenses in contact", () => {
  const narrow = { widthMm: 4 };
  // The first image is at 100 and 20 tall, 30 before a lens of 40: v = −120, and m = +4.
  assertMeetAt([object(-150), lens(0, 60, narrow), lens(130, 40, narrow)], [10, -80]);
  for (const [a, b] of [
    [narrow, narrow],
    [narrow, {}],
    [{}, narrow],
  ]) {
    assertMeetAt([object(-150), lens(0, 30, a), lens(0, -60, { ...b, id: "b" })], [100, -20]);
  }
});

test("other light passes outside a lens whose plane is extended", () => {
  const rays = traceRays([
    object(-150, { heightMm: 90 }),
    lens(0, 60),
    preset("laser", -50, { y: 60 }),
  ]);
  assert.deepEqual(
    indicesOf(rays, (i) => rays.source[i] === 2).map((i) => rays.element[i]),
    [-1],
  );
});

test("at F a lens has two principal rays, and a mirror's third goes through C", () => {
  assertAt(landings(traceRays([object(-60), mirror(60)])), [30, 0, 60]);
  assert.equal(landings(traceRays([object(-60), lens(0, 60)])).length, 2);
  assert.deepEqual(imagesOf([object(-60), lens(0, 60)]), []);
});

test("an Object at infinity is imaged in the focal plane, f tan θ from the axis", () => {
  const elements = [object(-100, { atInfinity: true, angularSizeDeg: 8 }), lens(0, 60)];
  const tip = [60, -60 * Math.tan(radians(8))];
  assertMeetAt(elements, tip);
  const [{ x, y, magnification }] = imagesOf(elements);
  assertAt([x, y, magnification], [...tip, 0]);
});

test("a fan fills the optic, and none of it misses", () => {
  const fan = { objectRays: "fan", rayCount: 9 };
  assertMeetAt([object(-150, fan), lens(0, 60)], [100, -20], 9);
  const heights = landings(traceRays([object(-150, fan), lens(0, 60)]));
  assert.ok(Math.min(...heights) < -31 && Math.max(...heights) > 31);
});

test("a plane mirror shorter than the Object images it as far behind as it stands in front", () => {
  const elements = [object(-70, { heightMm: 50 }), preset("plane-mirror", 0, { angleDeg: 0 })];
  assertMeetAt(elements, [70, 50]);
  const [{ x, y, magnification, isReal }] = imagesOf(elements);
  assertAt([x, y, magnification, Number(isReal)], [70, 50, 1, 0]);
});

test("an Object turns to a lens that is behind it, and finds a pinhole", () => {
  assertMeetAt([object(150), lens(0, 60)], [-100, -20]);
  assertMeetAt([object(-100), preset("iris", 0, { widthMm: 1 })], [50, -15], 3, 0.75);
});

test("near the axis, a glass lens sends the ray through F on parallel", () => {
  const rays = traceRays([object(-150, { heightMm: 0.05 }), preset("plano-convex", 0)]);
  const last = indicesOf(rays, (i) => rays.element[i] < 0 && rays.intensity[i] > 0.5).at(-1);
  assertNear((rays.y2[last] - rays.y1[last]) / (rays.x2[last] - rays.x1[last]), 0, 1e-7);
});

test("an Object whose tip lies on a mirror still has rays with a direction", () => {
  const { x2, y2 } = traceRays([object(0), preset("plane-mirror", 0, { y: 30 })]);
  assert.ok([...x2, ...y2].every(Number.isFinite));
});
