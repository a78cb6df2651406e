import assert from "node:assert/strict";
import { test } from "node:test";

import { filter, lens, medium, mirror, slit, wall } from "../../app/content/examples/parts.js";
import {
  distance,
  headingDeg,
  remainder,
  segmentsCross,
  sinDeg,
} from "../../modules/basics/index.js";
import { LAMP_LINES_NM, WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import { say } from "../../modules/text/index.js";
import { assertWithin, beam, bulb, ray, WAVE_MM } from "../light/support/benches.js";
import { crestsAt, paint } from "./support/painted.js";

// As the test below finds stated for this view.
const DRAWN_MM = 10_000 * WAVE_MM;
const WITHIN_MM = 0.12;
const BRIGHT = 0.5;

const glass = (fields) => medium("glass", { glass: { A: 1.5, B: 0 }, widthMm: 90, ...fields });

function assertWholeWaves(lengthsMm, waveMm = DRAWN_MM) {
  assert.ok(lengthsMm.length >= 3);
  for (const mm of lengthsMm) assertWithin(remainder(mm, waveMm), 0, 0, WITHIN_MM);
}

test("it states its enlargement, which follows the zoom", () => {
  const noteAt = (zoom) =>
    say(paint("waves", [beam(18)], { view: { zoom, cx: 0, cy: 0 } }).notes[0]);
  assert.equal(noteAt(2), "Wavelengths are drawn 10000× longer");
  assert.equal(noteAt(50), "Wavelengths are drawn 500× longer");
});

test("crests are λ apart in air and λ/n in glass, where they also move n times more slowly", () => {
  const painted = paint("waves", [beam(18, { x: -90 }), glass({ x: 40, thicknessMm: 80 })]);
  for (const part of [0, 0.25, 0.5]) {
    const places = crestsAt(painted, part, BRIGHT).map(([[x]]) => x);
    const pathsIn = (from, to, pathAt) =>
      places.filter((x) => x > from && x < to).map((x) => pathAt(x) - part * DRAWN_MM);
    assertWholeWaves(pathsIn(-90, 0, (x) => x + 90));
    const inGlass = pathsIn(0, 80, (x) => 90 + 1.5 * x);
    assertWholeWaves(inGlass);
    assertWithin(inGlass.length, (1.5 * 80) / DRAWN_MM, 0, 1);
  }
});

test("the fronts of one ray turn at a face by Snell's law, and at a mirror by twice its angle", () => {
  const normalsDeg = (elements, isBeyond) =>
    crestsAt(paint("waves", elements), 0, BRIGHT)
      .filter((line) => line.every(isBeyond) && distance(line[0], line.at(-1)) > 6)
      .map((line) => remainder(headingDeg(line[0], line.at(-1)) - 90, 180));
  const refracted = normalsDeg(
    [ray({ x: -95 }), glass({ angleDeg: 40, thicknessMm: 80, widthMm: 300 })],
    ([x]) => Math.abs(x) < 25,
  );
  assert.ok(refracted.length >= 3);
  for (const deg of refracted) assertWithin(sinDeg(40) / sinDeg(40 - deg), 1.5, 0.02);
  const reflected = normalsDeg([ray(), mirror("mirror", { angleDeg: -30 })], ([, y]) => y > 17);
  assert.ok(reflected.length >= 2);
  for (const deg of reflected) assertWithin(deg, -60, 0, 0.6);
});

test("crests shift by half a wave at a mirror or a higher index, and not at a lower one", () => {
  // Each face is at 45° through the origin, and sends the light up the board.
  const face = (A, side) => {
    const mm = (side * 60) / Math.SQRT2;
    return glass({
      x: mm,
      y: -mm,
      angleDeg: -45,
      thicknessMm: 120,
      widthMm: 300,
      glass: { A, B: 0 },
    });
  };
  const flat = mirror("mirror", { angleDeg: -45 });
  const end = wall("end", { y: 50, angleDeg: 90 });
  const inBoard = filter("polarizer", { x: -30, mode: "polarizer", axisDeg: 0 });
  const total = -Math.atan(Math.sqrt(0.5 - 1 / 2 ** 2) / Math.SQRT1_2) / Math.PI;
  const cases = [
    { parts: [flat], shift: 0.5 },
    { parts: [inBoard, flat], shift: 0.5 },
    { parts: [face(2, 1)], shift: 0.5 },
    { parts: [face(1.35, -1)], index: 1.35, shift: 0 },
    { parts: [face(2, -1)], index: 2, shift: total },
  ];
  for (const { parts, index = 1, shift } of cases) {
    for (const light of [ray(), beam(10)]) {
      const heights = crestsAt(paint("waves", [light, ...parts, end]))
        .flat()
        .flatMap(([x, y]) => (Math.abs(x) < 12 && y > 15 && y < 45 ? y : []));
      assertWholeWaves(
        heights.map((y) => 40 + y + (shift * DRAWN_MM) / index),
        DRAWN_MM / index,
      );
    }
  }
});

test("crests keep a mirror's shift through a slit", () => {
  const painted = paint("waves", [
    ray({ x: -30, y: -40, angleDeg: 90 }),
    mirror("mirror", { x: -30, angleDeg: -45 }),
    slit("slits", { count: 2, widthMm: 0.0002, pitchMm: 0.0012, lengthMm: 90 }),
  ]);
  const points = crestsAt(painted)
    .flat()
    .filter(([x]) => x > 1);
  const offsetOf = (point, y) =>
    Math.abs(remainder(70 + DRAWN_MM / 2 + distance(point, [0, y]), DRAWN_MM));
  assertWholeWaves(points.map((point) => Math.min(offsetOf(point, 6), offsetOf(point, -6))));
});

test("a lens turns circles about an object into circles about its image", () => {
  const [u, f] = [90, 40];
  const v = 1 / (1 / f - 1 / u);
  const painted = paint("waves", [
    bulb({ x: -u, spreadDeg: 40 }),
    lens("lens", { idealFocalMm: f, widthMm: 70, r1Mm: null, r2Mm: null }),
  ]);
  const points = crestsAt(painted).flat();
  assertWholeWaves(points.filter(([x]) => x < -1).map((point) => distance(point, [-u, 0])));
  const closing = points.filter(([x]) => x > 1 && x < v - 5);
  assertWholeWaves(closing.map((point) => u + v - distance(point, [v, 0])));
});

test("beyond a focus, crests are a quarter of a wave ahead, and stay so through the next lens", () => {
  const ideal = (x) => lens(`lens ${x}`, { x, idealFocalMm: 40, widthMm: 70 });
  const points = crestsAt(paint("waves", [beam(30, { x: -90 }), ideal(-60), ideal(20)])).flat();
  const toFocus = 70 - DRAWN_MM / 4;
  const opening = points.filter(([x]) => x > -15 && x < 19);
  assertWholeWaves(opening.map((point) => toFocus + distance(point, [-20, 0])));
  assertWholeWaves(points.filter(([x]) => x > 21).map(([x]) => toFocus + 20 + x));
});

test("whichever one wavelength a filter passes, it has crests", () => {
  for (const wavelengthsNm of [WHITE_LIGHT_NM, LAMP_LINES_NM.mercury]) {
    for (const nm of wavelengthsNm) {
      const narrow = filter("filter", { passBandNm: [nm - 1, nm + 1] });
      const points = crestsAt(paint("waves", [beam(18, { wavelengthsNm }), narrow])).flat();
      assertWholeWaves(
        points.filter(([x]) => x > 1).map(([x]) => 40 + x),
        nm / 100,
      );
    }
  }
});

test("in a graded medium, crests lie at whole waves along the curving rays", () => {
  const slope = 0.004;
  const tank = glass({ thicknessMm: 180, indexSlopePerMm: slope });
  const points = crestsAt(
    paint("waves", [beam(16, { x: -95 }), tank, wall("end", { x: 70, lengthMm: 90 })]),
    0,
    BRIGHT,
  ).flat();
  // A ray that enters level where the index is n₀ has n = n₀ cosh(slope · depth / n₀).
  function pathTo([x, y]) {
    const depth = x + 90;
    let n0 = 1.5;
    for (let round = 0; round < 20; round++)
      n0 = (1.5 + slope * y) / Math.cosh((slope * depth) / n0);
    return 5 + (n0 / 2) * (depth + (n0 / (2 * slope)) * Math.sinh((2 * slope * depth) / n0));
  }
  assertWholeWaves(points.filter(([x]) => x > -90).map(pathTo));
});

test("circles spread from each of two slits, and cross", () => {
  const slits = slit("slits", { count: 2, widthMm: 0.0002, pitchMm: 0.0024, lengthMm: 90 });
  const painted = paint("waves", [beam(40), slits]);
  const arcs = crestsAt(painted).filter((line) => line.every(([x]) => x > 0.1));
  const offsetsFrom = (y, line) =>
    line.map((point) => remainder(40 + distance(point, [0, y]), DRAWN_MM));
  const [upper, lower] = [12, -12].map((y) =>
    arcs.filter((line) => offsetsFrom(y, line).every((mm) => Math.abs(mm) < WITHIN_MM)),
  );
  assert.ok(arcs.every((line) => upper.includes(line) || lower.includes(line)));
  const sidesOf = (lines) =>
    lines.flatMap((line) => line.slice(1).map((point, i) => [line[i], point]));
  assert.ok(sidesOf(upper).some((a) => sidesOf(lower).some((b) => segmentsCross(...a, ...b))));
  assert.equal(painted.notes.length, 1);
});

test("slits that would not fit on their plate are enlarged less, and it says so", () => {
  const { notes } = paint("waves", [
    ray(),
    slit("slits", { count: 2, widthMm: 0.002, pitchMm: 0.008 }),
  ]);
  assert.equal(say(notes[1]), "Slit separation is drawn only 1750× larger");
});
