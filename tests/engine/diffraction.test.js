import assert from "node:assert/strict";
import { test } from "node:test";

import { roundToDecimals } from "../../modules/basics/index.js";
import { trace } from "../../modules/engine/index.js";
import {
  assertNear,
  beyond,
  detector,
  headingOf,
  indexOf,
  laser,
  lens,
  medium,
  radians,
  screen,
  slit,
  totalShare,
} from "../support/optics.js";

const { abs, PI, sin } = Math;

const sineOf = (segment) => sin(radians(headingOf(segment)));
const sincSquared = (x) => (x === 0 ? 1 : (sin(PI * x) / (PI * x)) ** 2);

/** What leaves the plate, from the lowest direction to the highest. */
const fanOf = (elements) =>
  trace(elements)
    .segments.filter(({ x1 }) => abs(x1) < 1e-6)
    .sort((a, b) => sineOf(a) - sineOf(b));

const GREEN = { wavelengthsNm: [532] };
const RED = { wavelengthsNm: [633] };
const YOUNG = slit("young", { count: 2, widthMm: 0.01, pitchMm: 0.05 });
const PITCH_MM = 1 / 600;
const GRATING = slit("grating", { count: 6000, pitchMm: PITCH_MM, widthMm: 0.4 * PITCH_MM });

function assertOrders(fan, orders, sineOfOrder) {
  assert.equal(fan.length, orders.length);
  orders.forEach((m, i) => {
    assertNear(sineOf(fan[i]), sineOfOrder(m));
    assertNear(fan[i].intensity, 0.4 ** 2 * sincSquared(0.4 * m));
  });
}

test("a grating sends each order at its angle, with an amplitude grating's power", () => {
  const fan = fanOf([laser(GREEN), GRATING]);
  assertOrders(fan, [-3, -2, -1, 0, 1, 2, 3], (m) => m * 0.3192);
  assertNear(headingOf(fan[4]), 18.61, 0.005);
  const tilted = fanOf([laser({ ...GREEN, ...beyond([0, 0], 30, -50) }), GRATING]);
  assertOrders(tilted, [-4, -3, -2, -1, 0, 1], (m) => 0.5 + m * 0.3192);
});

test("under water the wavelength is shorter, and the orders closer", () => {
  const tank = medium("tank", { shape: "disc", widthMm: 200, glass: indexOf(1.333) });
  const fan = fanOf([laser(GREEN), GRATING, tank, screen("s", { x: 10, lengthMm: 150 })]);
  assertOrders(fan, [-4, -3, -2, -1, 0, 1, 2, 3, 4], (m) => (m * 0.3192) / 1.333);
});

test("narrow openings diffract what lands in their window, and the plate stops the rest", () => {
  const escaped = (y, plate) => trace([laser({ y }), plate]).power.escaped;
  assert.ok(escaped(4.9, GRATING) > 0.3);
  assert.equal(escaped(5.1, GRATING), 0);
  assertNear(escaped(0.49, slit("s", { widthMm: 0.2 })), 1);
  assert.equal(escaped(0.51, slit("s", { widthMm: 0.2 })), 0);
  assert.equal(trace([laser(), slit("s", { widthMm: 0.201 })]).segments.length, 1);
});

test("a double slit's fringes are λL/d apart, with at least eight rays each", () => {
  const fan = fanOf([laser(RED), YOUNG, screen("screen", { x: 200 })]);
  const isDarkest = ({ share }, i) => share < fan[i - 1]?.share && share < fan[i + 1]?.share;
  const dark = fan.filter(isDarkest).filter(({ y2 }) => abs(y2) < 10);
  assert.equal(dark.length, 8);
  assertNear((dark[7].y2 - dark[0].y2) / 7, 2.53, 0.02);
  assert.ok(fan.indexOf(dark[1]) - fan.indexOf(dark[0]) >= 8);
  assertNear(totalShare(fan), 0.2);
  fan.forEach(({ intensity }) => assertNear(intensity, 0.2));
});

/** The share that a fan of red light has between two heights, 200 mm from its plate. */
function farField({ props: { count, widthMm, pitchMm } }, y, lengthMm) {
  function powerBetween(from, to, steps) {
    let sum = 0;
    for (let step = 0.37; step < steps; step++) {
      const perMm = (from + ((to - from) * step) / steps) / 633e-6;
      const phase = PI * pitchMm * perMm;
      sum += sincSquared(widthMm * perMm) * (sin(count * phase) / sin(phase)) ** 2;
    }
    return (sum * (to - from)) / steps;
  }
  const [from, to] = [y - lengthMm / 2, y + lengthMm / 2].map((h) => h / Math.hypot(h, 200));
  return ((widthMm / pitchMm) * powerBetween(from, to, 4000)) / powerBetween(-1, 1, 20_000);
}

test("a fan's rays carry the far-field pattern of any few openings", () => {
  for (const [count, widthMm, pitchMm] of [
    [1, 0.05, 0.05],
    [1, 0.001, 0.001],
    [2, 0.02, 0.1],
    [5, 0.01, 0.03],
    [19, 0.004, 0.008],
  ]) {
    const plate = slit("s", { count, widthMm, pitchMm });
    const fan = fanOf([laser(RED), plate]);
    const heightBefore = (i) =>
      200 * Math.tan(Math.asin((sineOf(fan[i - 1]) + sineOf(fan[i])) / 2));
    for (const [y, lengthMm] of [
      [0, 1],
      [0.633, 0.25],
      [1.3, 2],
      [16, 5],
      [90, 60],
    ]) {
      const [first, last] = [y - lengthMm / 2, y + lengthMm / 2].map((end) =>
        fan.findIndex((ray) => sineOf(ray) > end / Math.hypot(end, 200)),
      );
      const [from, to] = [heightBefore(first), heightBefore(last)];
      const expected = farField(plate, (from + to) / 2, to - from);
      assertNear(
        totalShare(fan.slice(first, last)) / expected,
        1,
        0.02,
        `${count} openings, at ${y}:`,
      );
    }
  }
});

test("a fan is drawn whenever light reaches a narrow slit, by moving one ray at most", () => {
  const lights = [
    { beamWidthMm: 18 },
    { beamWidthMm: 18, y: 3.7 },
    { spreadDeg: 360, x: -900, angleDeg: 3 },
    { mode: "extended", beamWidthMm: 10, spreadDeg: 40, angleDeg: 7 },
  ];
  for (const light of lights) {
    for (const optics of [[], [lens("l", { x: -25, y: 2, widthMm: 400, idealFocalMm: 150 })]]) {
      for (const rayCount of [1, 2, 7, 8]) {
        const source = laser({ ...light, rayCount });
        assert.ok(fanOf([source, ...optics, YOUNG]).length > 1000, JSON.stringify(source));
      }
    }
  }
  const heights = (rayCount, ...rest) =>
    trace([laser({ beamWidthMm: 18, rayCount }), ...rest])
      .segments.filter(({ x1 }) => x1 === -50)
      .map(({ y1 }) => roundToDecimals(y1, 10));
  assert.deepEqual(heights(7, YOUNG), heights(7));
  assert.equal(heights(8, YOUNG).filter((y, i) => y !== heights(8)[i]).length, 1);
  assert.deepEqual(heights(8, YOUNG, slit("card", { x: -10, count: 0, lengthMm: 2 })), heights(8));
});

test("light that narrow slits diffract in turn all reaches the screen", () => {
  const [one, many] = [1, 16].map((rayCount) =>
    trace([
      laser({ ...RED, rayCount }),
      slit("first", { x: -40, widthMm: 0.1 }),
      slit("second", { x: -20, widthMm: 0.1 }),
      YOUNG,
      detector("d", { x: 200, lengthMm: 10 }),
    ]),
  );
  assert.deepEqual([one.power.truncated, many.power.truncated], [0, 0]);
  assertNear(many.hits[0].intensity / one.hits[0].intensity, 1, 0.02);
});
