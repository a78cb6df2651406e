import assert from "node:assert/strict";
import { test } from "node:test";

import { sumOf } from "../../modules/basics/index.js";
import {
  degrees,
  detector,
  filter,
  indexOf,
  lens,
  medium,
  mirror,
  radians,
  slit,
} from "../support/optics.js";
import {
  assertPattern,
  assertReading,
  assertWithin,
  beam,
  bulb,
  meter,
  patternOf,
  ray,
  read,
  WAVE_MM,
} from "./support/benches.js";
import {
  across,
  behind,
  integral,
  openings,
  powerOf,
  sinc,
  throughLens,
  wave,
} from "./support/sums.js";

const { abs, atan, cos, hypot, PI, sin, sqrt } = Math;

const slits = (widthMm, count = 1, pitchMm = undefined, fields = {}) =>
  slit(`slit ${fields.x}`, { widthMm, count, pitchMm, ...fields });

const sineTo = (y, x) => y / hypot(x, y);

/** The part of one slit's far pattern between two sines. */
const farPart = (widthMm, from, to) =>
  integral((x) => sinc(x) ** 2, (from * widthMm) / WAVE_MM, (to * widthMm) / WAVE_MM, 4000);

function assertAsSummed(bench, x, field, places, count) {
  for (const [y, lengthMm] of places) {
    const expected = powerOf(field, count)(y - lengthMm / 2, y + lengthMm / 2);
    assertReading([...bench, meter(x, lengthMm, y)], expected, 0.008, 1e-6);
  }
}

test("a narrow slit passes its width of a beam, and spreads it as sinc²", () => {
  const reach = sineTo(30, 100);
  assertReading(
    [beam(18), slits(0.004), meter(100, 60)],
    (0.004 / 18) * farPart(0.004, -reach, reach),
  );
  const pattern = patternOf([ray(), slits(0.004), meter(100, 120)], { cells: 60 });
  assertPattern(pattern, (from, to) => farPart(0.004, sineTo(from, 100), sineTo(to, 100)), 0.004);
});

test("one slit agrees with a direct sum from the near field to the far", () => {
  for (const [widthMm, x] of [
    [0.25, 2000],
    [0.25, 30],
    [0.5, 8],
    [0.5, 7],
    [2, 50],
    [0.02, 0.5],
  ]) {
    const field = behind(wave(1 / 4), openings(widthMm), across(x), 600);
    const scale = Math.max(widthMm, (2 * WAVE_MM * x) / widthMm);
    const places = [
      [0, scale / 8],
      [0.3 * scale, scale / 20],
      [0.55 * scale, scale / 4],
    ];
    assertAsSummed([beam(4), slits(widthMm)], x, field, places);
  }
});

test("a straight edge has Fresnel's fringes, and a quarter of the light at its shadow", () => {
  const bench = [beam(18), slits(20, 1, undefined, { y: 10, lengthMm: 60 })];
  const zone = sqrt((WAVE_MM * 500) / 2);
  // Born and Wolf, Principles of Optics, 8.7.3.
  for (const [w, brightness] of [
    [0, 0.25],
    [1.2172, 1.3704],
    [1.8725, 0.7783],
  ]) {
    assertReading([...bench, meter(500, 0.002, w * zone)], (brightness * 0.002) / 18);
  }
});

test("two slits agree with a direct sum, close behind their bar and far away", () => {
  const near = behind(wave(1), openings(0.1, 2, 0.5), across(5));
  assertAsSummed(
    [beam(1), slits(0.1, 2, 0.5)],
    5,
    near,
    [
      [0, 0.2],
      [0.25, 0.03],
    ],
    600,
  );
  const far = behind(wave(1), openings(0.04, 2, 0.5), across(1000), 300);
  const bench = [beam(1), slits(0.04, 2, 0.5), meter(1000, 120)];
  assertPattern(patternOf(bench, { fromMm: -2, toMm: 2, cells: 80 }), powerOf(far, 10), 0.003);
  assertPattern(patternOf(bench, { fromMm: 44, toMm: 48, cells: 80 }), powerOf(far, 10));
});

test("fringes finer than a cell are averaged, and show no false ones", () => {
  const field = behind(wave(1), openings(0.04, 2, 0.5), across(500), 40);
  const pattern = patternOf([beam(1), slits(0.04, 2, 0.5), meter(500, 60)], { cells: 120 });
  assertPattern(pattern, powerOf(field, 30), 0.003);
  assertWithin(abs(pattern.pathDifferenceMm[70]), 0.5 * sineTo(5.25, 500), 1e-4);
});

test("slits lit aslant by a point source agree with a direct sum", () => {
  const light = bulb({ x: -100, y: -10, spreadDeg: 30, coherenceMm: 20 });
  const arriving = wave(100 / 10_100 / radians(30), (y) => hypot(100, y + 10));
  const field = behind(arriving, openings(0.02, 5, 0.1), across(200), 30);
  const pattern = patternOf([light, slits(0.02, 5, 0.1), meter(200, 60)], {
    fromMm: 16,
    toMm: 26,
    cells: 100,
  });
  assertPattern(pattern, powerOf(field, 10));
});

test("many slits make sharp orders, on both sides of the count at which they become a grating", () => {
  for (const count of [19, 20, 60]) {
    const field = behind(wave(1 / (count * 0.008)), openings(0.002, count, 0.008), across(400), 8);
    const bench = [ray(), slits(0.002, count, 0.008), meter(400, 120)];
    assertPattern(patternOf(bench, { fromMm: 22, toMm: 32, cells: 50 }), powerOf(field, 8), 0.02);
  }
});

test("a lone ray carries width/pitch through a grating, and all of itself through one slit", () => {
  assertReading([ray(), slits(0.03, 20, 1), meter(20, 400)], 0.03, 0.006);
  assertReading([ray(), slits(0.25), meter(2000, 1)], farPart(0.25, -0.00025, 0.00025));
  const order = 100 * Math.tan(Math.asin(WAVE_MM / 0.002));
  for (const light of [ray(), beam(4)]) {
    assertReading([light, slits(0.001, 10_000, 0.002), meter(100, 6, order)], 1 / PI ** 2);
  }
});

test("a polarizer over each slit, crossed, leaves no fringes; a plate over one moves them", () => {
  const bench = [beam(1), slits(0.04, 2, 0.5)];
  const cover = (y, fields) => filter(`cover ${y}`, { x: 0.5, y, lengthMm: 0.5, ...fields });
  const alone = 0.04 * farPart(0.04, -1e-5, 1e-5);
  const crossed = [
    cover(0.25, { mode: "polarizer" }),
    cover(-0.25, { mode: "polarizer", axisDeg: 90 }),
  ];
  assertReading([...bench, ...crossed, meter(1000, 0.02)], alone);
  const gas = medium("gas", {
    x: -1,
    y: 0.25,
    thicknessMm: 1,
    widthMm: 0.4,
    glass: indexOf(1 + WAVE_MM / 3),
  });
  assertReading([...bench, gas, meter(1000, 0.02)], 4 * alone * cos(PI / 3) ** 2, 0.005);
});

test("slits before a lens agree with a direct sum, in its focal plane and out of it", () => {
  for (const afterMm of [200, 120, 330]) {
    const field = behind(wave(1 / 2), openings(0.1, 2, 0.6), throughLens(30, 200, afterMm), 60);
    const bench = [
      beam(2),
      slits(0.1, 2, 0.6),
      lens("lens", { x: 30, idealFocalMm: 200 }),
      meter(30 + afterMm),
    ];
    assertPattern(patternOf(bench, { fromMm: -1.5, toMm: 1.5, cells: 90 }), powerOf(field, 10));
  }
});

test("in an ideal lens's focal plane, orders lie at f·tan θ", () => {
  const bench = [
    ray(),
    slits(0.002, 2, 0.008),
    lens("lens", { x: 20, idealFocalMm: 60 }),
    meter(80, 30),
  ];
  const irradianceAt = (sine) =>
    (sinc((sine * 0.002) / WAVE_MM) * cos((PI * sine * 0.008) / WAVE_MM)) ** 2 * (0.001 / WAVE_MM);
  assertPattern(patternOf(bench, { cells: 90 }), (from, to) =>
    integral(irradianceAt, sineTo(from, 60), sineTo(to, 60), 20),
  );
});

test("a slit's image holds the light that the lens catches", () => {
  for (const widthMm of [0.004, 0.02, 0.1]) {
    for (const x of [240, 240.05, 241, 250]) {
      const bench = [
        ray(),
        slits(widthMm),
        lens("lens", { x: 120, idealFocalMm: 60, widthMm: 20 }),
        meter(x),
      ];
      assertReading(bench, farPart(widthMm, -sineTo(10, 120), sineTo(10, 120)), 0.005);
    }
  }
});

test("a real lens loses none of a slit's light near its image", () => {
  const glass = lens("lens", {
    x: 120,
    r1Mm: 60,
    r2Mm: -60,
    thicknessMm: 4,
    widthMm: 20,
    coated: true,
    glass: indexOf(1.5),
  });
  for (const widthMm of [0.004, 0.03, 0.1, 0.5]) {
    const caught = farPart(widthMm, -sineTo(10, 120.4), sineTo(10, 120.4));
    for (const x of [236, 240, 243, 244.4, 246])
      assertReading([ray(), slits(widthMm), glass, meter(x)], caught, 0.01);
  }
});

test("two stars at Rayleigh's limit have a dip to 8/π² between them", () => {
  const apart = WAVE_MM / 5;
  const stars = [-0.5, 0.5].map((side) =>
    beam(18, { id: `star ${side}`, angleDeg: degrees(side * apart) }),
  );
  const bench = [...stars, slits(5), lens("lens", { x: 5, idealFocalMm: 200 })];
  const [dip, peak] = [0, 100 * apart].map((y) => read([...bench, meter(205, 0.001, y)]));
  assertWithin(dip / peak, 8 / PI ** 2, 0.005);
  assertWithin(peak, ((5 / 18) * 0.001) / (200 * apart), 0.005);
});

test("a spherical mirror's focus agrees with a direct sum over its aberration", () => {
  const dish = mirror("dish", { x: 10, curvatureMm: -200 });
  const way = (y, to) => {
    const depth = 200 - sqrt(200 ** 2 - y * y);
    return { path: hypot(99.95 - depth, to - y) - depth, size: 1 / sqrt(WAVE_MM * 100) };
  };
  const bench = [beam(30, { x: -1 }), slits(16), dish, meter(-89.95)];
  const field = behind(wave(1 / 30), openings(16), way);
  assertPattern(patternOf(bench, { fromMm: -0.02, toMm: 0.02, cells: 40 }), powerOf(field, 10));
});

test("an iris's focus holds only the light that gets past what stands behind the iris", () => {
  const focusing = [lens("lens", { x: 30, idealFocalMm: 100 }), meter(130)];
  const card = (y, lengthMm) => slit("card", { x: 10, y, count: 0, lengthMm });
  assertReading([beam(18), slits(10), ...focusing], 10 / 18);
  assertReading([beam(18), slits(10), card(2, 1.5), ...focusing], 8.5 / 18, 0.004);
  assertReading([beam(18), slits(10), card(4, 10), ...focusing], 4 / 18, 0.004);
  assertReading([beam(60), slits(50, 1, undefined, { lengthMm: 80 }), ...focusing], 40 / 60, 0.004);
});

test("a pattern is the same behind a mirror, and narrower under water", () => {
  const field = behind(wave(1), openings(0.05, 2, 0.2), across(300), 40);
  const folded = [
    mirror("fold", { x: 100, angleDeg: -45 }),
    detector("end", { x: 100, y: 200, angleDeg: 90 }),
  ];
  assertPattern(
    patternOf([beam(1), slits(0.05, 2, 0.2), ...folded], { cells: 100 }),
    powerOf(field, 10),
  );
  const tank = medium("tank", { thicknessMm: 800, widthMm: 200, glass: indexOf(1.333) });
  const reach = 1.333 * sin(atan(1 / 300));
  assertReading([ray(), tank, slits(0.05), meter(300, 2)], farPart(0.05, -reach, reach), 0.004);
});

test("slits in series agree with a direct sum over both", () => {
  const cases = [
    [[0.02], 100, [0.04, 2, 0.4], 500],
    [[0.1], 200, [1.5], 300],
    [[0.9], 40, [0.85], 200],
    [[0.6], 100, [0.7], 150],
    [[0.05, 2, 0.3], 150, [0.4], 400],
  ];
  for (const [first, gapMm, second, afterMm] of cases) {
    const between = behind(wave(1), openings(...first), across(gapMm));
    const field = behind(between, openings(...second), across(afterMm));
    const bench = [
      beam(1),
      slits(...first),
      slits(second[0], second[1], second[2], { x: gapMm }),
      meter(gapMm + afterMm),
    ];
    assertPattern(patternOf(bench, { fromMm: -3, toMm: 3, cells: 60 }), powerOf(field, 10));
  }
});

test("a reading falls steadily as a slit narrows, through every change of method", () => {
  let before = Infinity;
  for (let widthMm = 0.99; widthMm > 0.003; widthMm *= 0.85) {
    const reading = read([beam(1), slits(widthMm), meter(10, 60)]);
    assert.ok(reading < before);
    assertWithin(
      reading / widthMm,
      farPart(Math.min(widthMm, 0.1), -0.9487, 0.9487),
      0.003,
      0,
      `${widthMm}`,
    );
    before = reading;
  }
});

test("a pattern's cells add up to the reading, and its layers to its cells", () => {
  const bench = [beam(1, { wavelengthsNm: [450, 650] }), slits(0.04, 3, 0.2), meter(300)];
  const { powers, layers } = patternOf(bench, { cells: 77 });
  assertWithin(sumOf(powers), read(bench), 0.001);
  assert.deepEqual(
    layers.map(({ wavelengthNm }) => wavelengthNm),
    [450, 650],
  );
  powers.forEach((power, i) =>
    assertWithin(layers[0].powers[i] + layers[1].powers[i], power, 1e-12),
  );
});
