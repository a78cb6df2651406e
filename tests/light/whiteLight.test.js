// White is twelve wavelengths that stand for a continuous band, from 397.5 to 697.5 nm.
import assert from "node:assert/strict";
import { test } from "node:test";

import { runToEnd, sumOf } from "../../modules/basics/index.js";
import { readPower } from "../../modules/light/index.js";
import { detector, filter, lens, prism, slit } from "../support/optics.js";
import { assertWithin, beam, hitOf, meter, ray, read } from "./support/benches.js";

const WHITE = Array.from({ length: 12 }, (_, i) => 410 + 25 * i);
const BAND = { fromNm: 397.5, widthNm: 300 };
const white = { wavelengthsNm: WHITE, coherenceMm: 0.2 };

/** The reading in a narrow band, as the mean of those of many single wavelengths. */
function meanOver([source, ...others], fromNm, toNm, count) {
  const readAt = (_, i) => {
    const wavelengthsNm = [fromNm + ((i + 0.5) * (toNm - fromNm)) / count];
    return read([{ ...source, props: { ...source.props, wavelengthsNm } }, ...others]);
  };
  return ((sumOf(Array.from({ length: count }, readAt)) / count) * (toNm - fromNm)) / BAND.widthNm;
}

const grating = slit("grating", { count: 20_000, pitchMm: 0.002, widthMm: 0.001, lengthMm: 40 });
const sineOf = (nm) => (nm * 1e-6) / 0.002;

/** A detector that spans the first order of some wavelengths, from `x` mm behind a point. */
function spanning(fromNm, toNm, x, behind = 0) {
  const [low, high] = [fromNm, toNm].map((nm) => x * Math.tan(Math.asin(sineOf(nm))));
  return meter(behind + x, high - low, (low + high) / 2);
}

// Openings of half the pitch send 1/π² of the light into a first order.
const inFirstOrder = (widthNm) => widthNm / BAND.widthNm / Math.PI ** 2;

test("a small detector in a grating's spectrum reads its part of the band, wherever it stands", () => {
  for (const [fromNm, toNm] of [
    [520, 522],
    [534, 536],
    [515, 530],
    [440, 600],
  ]) {
    const bench = [ray(white), grating, spanning(fromNm, toNm, 300)];
    const expected = meanOver(bench, fromNm, toNm, 20);
    assertWithin(expected, inFirstOrder(toNm - fromNm), 0.05);
    assertWithin(read(bench), expected, 0.01);
    assertWithin(runToEnd(readPower(bench, bench[2].id)).intensity, expected, 0.01);
  }
});

test("so it does in a beam, whether that is focused or wider than the detector", () => {
  const focusing = lens("lens", { x: 10, idealFocalMm: 200, widthMm: 60 });
  const focused = [beam(6, white), grating, focusing, spanning(516, 520, 200, 10)];
  assertWithin(read(focused), meanOver(focused, 516, 520, 10), 0.01);
  const wide = [beam(2, white), grating, spanning(520, 521, 600)];
  assert.ok(read(wide) > 0);
  assertWithin(read(wide), meanOver(wide, 515, 526, 110), 0.02);
});

test("a prism's spectrum has no gaps, and its light is booked to the nearest wavelength", () => {
  const glass = prism("prism", { angleDeg: -20, glass: { A: 1.6, B: 0.012 } });
  const screenAt = (y, lengthMm) => detector("meter", { x: 400, y, lengthMm });
  const benchAt = (wavelengthsNm, y, lengthMm) => [
    ray({ wavelengthsNm }),
    glass,
    screenAt(y, lengthMm),
  ];
  const [from, to] = [540, 544].map((nm) => hitOf(benchAt([nm], 0, 2000)).centroidMm);
  const bench = benchAt(WHITE, (from + to) / 2, Math.abs(to - from));
  const { intensity, spectrum } = hitOf(bench);
  assertWithin(intensity, meanOver(bench, 540, 544, 4), 0.01);
  assert.deepEqual(spectrum, [{ wavelengthNm: 535, intensity }]);
});

test("a filter still passes just the wavelengths in its band, and separate lines stay lines", () => {
  const green = filter("green", { x: -20, passBandNm: [500, 540] });
  const passed = (fromNm, toNm) => read([ray(white), green, grating, spanning(fromNm, toNm, 300)]);
  assert.ok(passed(520, 522) > 0);
  assert.equal(passed(542, 546), 0);
  assert.equal(
    read([ray({ wavelengthsNm: [436, 546, 579] }), grating, spanning(520, 522, 300)]),
    0,
  );
});
