import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { atanDeg, toWorld } from "../../modules/basics/index.js";
import { imagesOf, imagingOf, lensReport } from "../../modules/instruments/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import {
  assertNear,
  carried,
  FRAMES,
  indexOf,
  laser,
  lens,
  mainPath,
  medium,
  mirror,
  prism,
  slit,
} from "../support/optics.js";
import { assertAt, ideal, objectAt, preset } from "./support/bench.js";

const lampAt = (x, y, fields) => preset("lamp", x, { y, ...fields });
const stagesOf = (...elements) => imagingOf(elements.map(withDefaults))[0].chains[0];
const figuresOf = ({ x, y, magnification }) => [x, y, magnification];

function onlyImageOf(...elements) {
  const images = imagesOf(elements);
  assert.equal(images.length, 1);
  return images[0];
}

test("a lamp has its paraxial image in the Biconvex, however few of its rays meet the lens", () => {
  const biconvex = preset("biconvex", 0);
  for (const rayCount of [1, 2, 9]) {
    const image = onlyImageOf(lampAt(-200, 5, { rayCount }), biconvex);
    assertNear(image.x, 86.5, 0.1);
    assert.deepEqual([image.sourceId, image.isReal], ["lamp", true]);
  }
  assertNear(onlyImageOf(lampAt(-300, 5), biconvex).magnification, -0.249, 0.0005);
  const [[focusX]] = lensReport([lampAt(-200, 5), biconvex]).foci;
  for (const x of [focusX, -61]) assert.deepEqual(imagesOf([lampAt(x, 5), biconvex]), []);
});

test("any thick lens images as its two surfaces do in turn, on a bench at any angle", () => {
  const radius = fc.constantFrom(-200, -45, 30, 80, null);
  const benches = fc.record({
    r1Mm: radius,
    r2Mm: radius,
    objectMm: fc.integer({ min: 20, max: 900 }),
    heightMm: fc.integer({ min: -8, max: 8 }),
    frame: fc.constantFrom(...FRAMES),
  });
  const imagesRightly = ({ r1Mm, r2Mm, objectMm, heightMm, frame }) => {
    // n₁/u + n₂/v = (n₂ − n₁)/R, with m = −n₁v / n₂u.
    const v1 = 1.6 / (0.6 / (r1Mm ?? Infinity) - 1 / (objectMm + 0.5));
    const v2 = 1 / (-0.6 / (r2Mm ?? Infinity) - 1.6 / (12 - v1));
    const m = (v1 / (objectMm + 0.5)) * (v2 / (12 - v1));
    const optic = lens("lens", { r1Mm, r2Mm, thicknessMm: 12, widthMm: 16, glass: indexOf(1.6) });
    const bulb = preset("bare-bulb", -objectMm - 6.5, { y: heightMm });
    fc.pre(Math.abs(m) < 100);
    const image = onlyImageOf(...carried([bulb, optic], frame));
    assertAt(figuresOf(image), [...toWorld(frame, [6 + v2, m * heightMm]), m], 1e-5);
    assert.equal(image.isReal, v2 > 0);
  };
  fc.assert(fc.property(benches, imagesRightly), { seed: 3, numRuns: 150 });
});

test("an image is found through a pinhole, past a cover, from far off, and in the colour that passes", () => {
  const bulb = preset("bare-bulb", -300, { y: 6, wavelengthsNm: [450, 590] });
  const optic = ideal("lens", 100);
  for (const obstacle of [
    slit("before", { x: -50, y: 9, widthMm: 0.01, lengthMm: 90 }),
    slit("behind", { x: 60, y: 3, widthMm: 0.01, lengthMm: 90 }),
    slit("cover", { x: -5, y: 3, count: 0 }),
    preset("double-slit", -20),
    preset("blue-filter", -20),
  ]) {
    assertAt(figuresOf(onlyImageOf(bulb, obstacle, optic)), [150, -3, -0.5]);
  }
  assertNear(onlyImageOf({ ...bulb, x: -50_100 }, optic).x, 100.2, 1e-6);
  const tiny = ideal("tiny", 50, { x: 650, y: 21, widthMm: 0.5 });
  assertNear(imagesOf([bulb, optic, tiny])[1].x, 650 + 500 / 9, 1e-6);
  for (const x of [-20, 20]) assert.deepEqual(imagesOf([bulb, optic, preset("wall", x)]), []);
});

test("a spherical mirror gives the textbook's image of a tall object, and a plane one an upright twin", () => {
  const imageIn = (curvatureMm) =>
    figuresOf(onlyImageOf(objectAt(-90, 30), mirror("mirror", { curvatureMm })));
  assertAt(imageIn(-60), [-45, -15, -0.5]);
  assertAt(imageIn(60), [22.5, 7.5, 0.25]);
  assertAt(imageIn(null), [90, 30, 1]);
});

test("a block brings an object nearer by t(1 − 1/n), and pushes a real image back as far", () => {
  const block = (x) => medium("block", { x, thicknessMm: 30, widthMm: 200, glass: indexOf(1.5) });
  assertAt(figuresOf(onlyImageOf(lampAt(-100, 5, { angleDeg: 9 }), block(0))), [-90, 5, 1]);
  assertAt(figuresOf(onlyImageOf(objectAt(-200, 9), ideal("lens", 100), block(80))), [210, -9, -1]);
});

test("the image in a prism is where neighbouring rays seem to come from", () => {
  const glass = prism("prism", { angleDeg: -10 });
  const [a, b] = [-1e-4, 1e-4].map((angleDeg) => mainPath([laser({ angleDeg }), glass]).at(-1));
  const [slopeA, slopeB] = [a, b].map(({ x1, y1, x2, y2 }) => (y2 - y1) / (x2 - x1));
  const x = (b.y1 - a.y1 + slopeA * a.x1 - slopeB * b.x1) / (slopeA - slopeB);
  const image = onlyImageOf(laser({ spreadDeg: 2 }), glass);
  assertAt([image.x, image.y], [x, a.y1 + slopeA * (x - a.x1)], 1e-3);
});

test("an image that a second lens intercepts is that lens's virtual object", () => {
  const bench = [objectAt(-150, 10), ideal("first", 100), ideal("second", -200, { x: 200 })];
  const [first, second] = stagesOf(...bench);
  assertAt(
    [first.objectMm, first.imageMm, first.focalMm, first.magnification],
    [150, 300, 100, -2],
  );
  assertAt(
    [second.objectMm, second.imageMm, second.focalMm, second.magnification],
    [-100, 200, -200, 2],
  );
  assert.deepEqual([first.isFormed, second.object.isReal, second.isFormed], [false, false, true]);
  assertAt(second.object.foot, [300, 0]);
  assertAt(figuresOf(onlyImageOf(...bench)), [400, -40, -4]);
});

test("a thick lens obeys 1/u + 1/v = 1/f from its principal planes", () => {
  const [{ objectMm, imageMm, focalMm, magnification }] = stagesOf(
    lampAt(-200, 5),
    preset("positive-meniscus", 0),
  );
  assertNear(1 / objectMm + 1 / imageMm, 1 / focalMm);
  assertNear(magnification, -imageMm / objectMm);
});

test("an image at infinity is left out, and the next lens still makes one of it", () => {
  const bench = [objectAt(-100, 4), ideal("first", 100), ideal("second", 50, { x: 70 })];
  const [first, second] = stagesOf(...bench);
  assert.deepEqual([first.imageMm, first.image.point, first.magnification], [Infinity, null, null]);
  assertNear(first.image.direction[1] / first.image.direction[0], -0.04);
  assert.equal(second.objectMm, Infinity);
  assertAt(figuresOf(onlyImageOf(...bench)), [120, -2, -0.5]);
});

test("an Object is imaged though it is taller than the lenses, or a star", () => {
  const telescope = [ideal("first", 200), ideal("second", 25, { x: 225 })];
  function imagingOfObject(props) {
    const arrow = { id: "arrow", kind: "source", x: -300, props: { mode: "object", ...props } };
    return imagingOf([arrow, ...telescope].map(withDefaults))[0];
  }
  const tall = imagingOfObject({ heightMm: 500 });
  assertAt(tall.object.foot, [-300, 0]);
  assertAt(tall.chains[0][0].image.point, [600, -1000]);
  assertNear(tall.chains[0][1].totalMagnification, -25 / 200);

  const star = imagingOfObject({ atInfinity: true, angularSizeDeg: atanDeg(0.01) });
  const [inner, seen] = star.chains[0];
  assertAt(inner.image.point, [200, -2]);
  assertNear(seen.image.direction[1] / seen.image.direction[0], 0.08);
});

test("a search that runs out of work gives no image, and never one by only some of the lenses", () => {
  const row = (count, make) => Array.from({ length: count }, (_, i) => withDefaults(make(i)));
  const weak = { r1Mm: 5000, r2Mm: null };
  const lenses = row(50, (i) => ({ id: `lens ${i}`, kind: "lens", x: 10 * i, props: weak }));
  const lamp = (i) => ({ id: `lamp ${i}`, kind: "source", x: -20 - i, props: { spreadDeg: 1 } });
  const stageCounts = (lamps) =>
    imagingOf([...row(lamps, lamp), ...lenses]).flatMap(({ chains }) =>
      chains.map((it) => it.length),
    );
  assert.deepEqual(stageCounts(1), [50]);
  assert.ok(stageCounts(50).every((count) => count === 50));
});
