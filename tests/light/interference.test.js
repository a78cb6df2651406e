import assert from "node:assert/strict";
import { test } from "node:test";

import { sumOf } from "../../modules/basics/index.js";
import { measure } from "../../modules/instruments/index.js";
import {
  crystal,
  degrees,
  filter,
  indexOf,
  lens,
  linear,
  medium,
  mirror,
  prism,
  radians,
  slit,
} from "../support/optics.js";
import {
  assertPattern,
  assertReading,
  assertWithin,
  beam,
  bulb,
  hitOf,
  meter,
  michelson,
  patternOf,
  ray,
  WAVE_MM,
} from "./support/benches.js";
import { integral } from "./support/sums.js";

const { abs, asin, atan, cos, exp, hypot, PI, sin, sqrt } = Math;

const LIGHTS = [ray, (fields) => beam(6, fields)];

const airy = (R, phase) => 1 / (1 + ((4 * R) / (1 - R) ** 2) * sin(phase / 2) ** 2);
const cells =
  (irradianceAt, count = 40) =>
  (from, to) =>
    integral(irradianceAt, from, to, count);
const polarizer = (x, axisDeg) => filter(`polarizer ${x}`, { x, mode: "polarizer", axisDeg });

test("a Michelson's output is cos²(2πΔ/λ)", () => {
  for (const light of LIGHTS) {
    for (const waves of [0, 0.1, 0.25, 3.4]) {
      assertReading(michelson(light(), waves * WAVE_MM), cos(2 * PI * waves) ** 2, 0, 1e-5);
    }
  }
});

test("its fringes fade over the coherence length", () => {
  for (const waves of [100, 200, 400, 2000]) {
    const contrast = exp((-PI / 2) * ((2 * waves * WAVE_MM) / 0.2) ** 2);
    assertReading(michelson(beam(6, { coherenceMm: 0.2 }), waves * WAVE_MM), (1 + contrast) / 2);
  }
});

test("it works as well behind a lens, at the focus and near it", () => {
  const ideal = lens("lens", { y: -40, angleDeg: -90, idealFocalMm: 40 });
  const real = lens("lens", {
    y: -40,
    angleDeg: -90,
    r1Mm: 40,
    r2Mm: -40,
    thicknessMm: 3,
    widthMm: 16,
    coated: true,
    glass: indexOf(1.5),
  });
  for (const each of [ideal, { ...ideal, y: -40.01 }, { ...ideal, y: -45 }, real]) {
    assertReading([...michelson(beam(6), 0.2 * WAVE_MM), each], cos(0.4 * PI) ** 2, 0.005);
  }
});

test("light from a slit or an iris interferes as a free beam does", () => {
  for (const widthMm of [0.1, 0.5, 3]) {
    const iris = slit("iris", { x: -30, widthMm });
    for (const waves of [0.1, 0.25]) {
      const bench = [...michelson(beam(6), waves * WAVE_MM), iris];
      assertReading(bench, (widthMm / 6) * cos(2 * PI * waves) ** 2, 0.015, 1e-6);
    }
  }
});

test("a tilted mirror makes straight fringes, and too fine ones leave an even half", () => {
  const patternAt = (tiltDeg, count) =>
    patternOf(michelson(beam(6), 0, { tiltDeg }), {
      elementId: "output",
      fromMm: -1,
      toMm: 1,
      cells: count,
    });
  const turn = sin(radians(0.04));
  const fringes = patternAt(0.02, 50);
  // The tilted beam's path to the middle of the screen is shorter by 130·(1 − cos 2α).
  const differenceAt = (v) => v * turn - 130 * (1 - cos(radians(0.04)));
  assertPattern(
    fringes,
    cells((v) => cos((PI * differenceAt(-v)) / WAVE_MM) ** 2 / 6),
  );
  assertWithin(abs(fringes.pathDifferenceMm[49] - fringes.pathDifferenceMm[0]), 1.96 * turn, 1e-4);
  assertPattern(patternAt(0.4, 2), (from, to) => (to - from) / 12, 0.02);
});

test("a point source makes the fringes of its two images", () => {
  const bench = michelson(bulb({ x: -40, spreadDeg: 6, coherenceMm: 20 }), 1);
  const irradianceAt = (v) => {
    const [near, far] = [220, 222].map((d) => d / (d * d + v * v) / radians(6) / 4);
    const difference = hypot(222, v) - hypot(220, v);
    const contrast = exp((-PI / 2) * (difference / 20) ** 2);
    return near + far + 2 * sqrt(near * far) * contrast * cos((2 * PI * difference) / WAVE_MM);
  };
  assertPattern(patternOf(bench, { elementId: "output", cells: 80 }), cells(irradianceAt));
  assertReading(bench, integral(irradianceAt, -10, 10, 2000), 0.003);
});

test("a Mach–Zehnder's outputs swap as a plate delays one arm", () => {
  for (const waves of [0, 0.3, 0.5]) {
    const bench = [
      beam(4),
      ...[
        [0, 0, 0.5],
        [60, 0, 1],
        [0, 60, 1],
        [60, 60, 0.5],
      ].map(([x, y, reflectance]) =>
        mirror(`mirror ${x} ${y}`, { x, y, angleDeg: -45, reflectance, lengthMm: 20 }),
      ),
      medium("gas", {
        x: 30,
        thicknessMm: 10,
        widthMm: 10,
        glass: indexOf(1 + (waves * WAVE_MM) / 10),
      }),
      meter(100, 20, 60),
    ];
    assertReading(bench, cos(PI * waves) ** 2, 0, 1e-5);
  }
});

test("a Fabry–Pérot follows Airy's function, and reflects the rest", () => {
  for (const light of LIGHTS) {
    for (const [reflectance, waves] of [
      [0.5, 20.1],
      [0.9, 20],
      [0.9, 20.01],
      [0.9, 20.25],
      [0.98, 20.001],
    ]) {
      const plates = [0, waves * WAVE_MM].map((x) => mirror(`plate ${x}`, { x, reflectance }));
      const { hits } = measure([light({ coherenceMm: 1000 }), ...plates, meter(40), meter(-60)]);
      const passed = airy(reflectance, 4 * PI * waves);
      assertWithin(hits[0].intensity, passed, 0.003);
      assertWithin(hits[1].intensity, 1 - passed, 0.003, 1e-4);
    }
  }
});

test("a Fabry–Pérot makes rings in a lens's focal plane", () => {
  const plates = [0, 2].map((x) => mirror(`plate ${x}`, { x, reflectance: 0.8 }));
  const light = bulb({ x: -20, spreadDeg: 4, coherenceMm: 10_000 });
  const bench = [light, ...plates, lens("lens", { x: 20, idealFocalMm: 400 }), meter(420)];
  const irradianceAt = (v) =>
    (airy(0.8, (8 * PI * cos(atan(v / 400))) / WAVE_MM) * 400) / (400 ** 2 + v * v) / radians(4);
  assertPattern(patternOf(bench, { fromMm: -7, toMm: 7, cells: 100 }), cells(irradianceAt), 0.015);
});

test("a Fabry–Pérot before a point source adds the fields of all its images", () => {
  const plates = [0, 0.5].map((x) => mirror(`plate ${x}`, { x, reflectance: 0.7 }));
  const images = Array.from({ length: 40 }, (_, n) => ({
    size: 0.3 * 0.7 ** n,
    distance: 220 + n,
  }));
  const partAt = (v, part) =>
    sumOf(images, ({ size, distance }) => {
      const path = hypot(distance, v);
      return ((size * sqrt(distance / radians(6))) / path) * part((2 * PI * path) / WAVE_MM);
    });
  const light = bulb({ x: -20, spreadDeg: 6, coherenceMm: 10_000 });
  const irradianceAt = (v) => partAt(v, cos) ** 2 + partAt(v, sin) ** 2;
  assertPattern(patternOf([light, ...plates, meter(200)], { cells: 60 }), cells(irradianceAt, 10));
});

test("a thin pane reflects by Airy's formula, with all of its echoes", () => {
  for (const waves of [10, 10.1, 10.25]) {
    const pane = medium("pane", { thicknessMm: (waves * WAVE_MM) / 1.5, glass: indexOf(1.5) });
    assertReading([beam(6), pane, meter(-60)], 1 - airy(0.04, 4 * PI * waves), 0.002, 1e-6);
  }
});

test("a soap film colours white light", () => {
  const wavelengthsNm = [450, 532, 600, 665];
  const film = filter("film", { mode: "film", filmNm: 400, filmIndex: 1.33 });
  const { spectrum } = hitOf([beam(6, { wavelengthsNm }), film, meter(60)]);
  wavelengthsNm.forEach((nm, i) =>
    assertWithin(
      4 * spectrum[i].intensity,
      airy((0.33 / 2.33) ** 2, (4 * PI * 1.33 * 400) / nm),
      1e-6,
    ),
  );
});

const flat = (id, x, fields) => medium(id, { x, thicknessMm: 10, glass: indexOf(1.5), ...fields });

test("an air wedge has a dark fringe for each half wavelength of its gap", () => {
  const slope = 2e-4;
  const bench = [
    beam(8, { x: -4, coherenceMm: 0.2 }),
    flat("front", -5),
    flat("back", 5.005, { angleDeg: -degrees(slope) }),
    meter(5),
    meter(-6),
  ];
  const irradianceAt = (v) => (1 - airy(0.04, (4 * PI * (0.005 + slope * v)) / WAVE_MM)) / 8;
  assertPattern(patternOf(bench, { fromMm: -3, toMm: 3, cells: 60 }), cells(irradianceAt));
});

test("Newton's rings have radii of √(mλR)", () => {
  const convex = lens("lens", {
    x: -5,
    thicknessMm: 10,
    r1Mm: null,
    r2Mm: -2000,
    glass: indexOf(1.5),
  });
  const bench = [
    beam(10, { x: -4, coherenceMm: 0.2 }),
    convex,
    flat("flat", 5),
    meter(5),
    meter(-4.001),
  ];
  // The detector is 4 mm from the gap, over which the two reflections converge a little.
  const differenceAt = (v) => (1.5 * v * v) / (2000 - 8) - (0.5 * v * v) / (2000 - 8 / 3);
  const irradianceAt = (v) => (1 - airy(0.04, (2 * PI * differenceAt(v)) / WAVE_MM)) / 10;
  assertPattern(patternOf(bench, { fromMm: 0.7, toMm: 3, cells: 60 }), cells(irradianceAt), 0.02);
});

test("a biprism's fringes are λ/(2·sin δ) apart", () => {
  const biprism = prism("biprism", {
    apexDeg: 179,
    angleDeg: -90,
    sideMm: 10,
    coated: true,
    glass: indexOf(1.5),
  });
  const turn = sin(asin(1.5 * sin(radians(0.5))) - radians(0.5));
  const pattern = patternOf([beam(8), biprism, meter(300)], { fromMm: -0.2, toMm: 0.2, cells: 60 });
  assertPattern(
    pattern,
    cells((v) => cos((2 * PI * v * turn) / WAVE_MM) ** 2 / 2),
  );
});

test("Lloyd's mirror is dark along the mirror, in light of any polarization", () => {
  for (const polarization of [linear(90), linear(0), {}]) {
    const bench = [
      bulb({ y: 0.2, spreadDeg: 4, ...polarization }),
      mirror("mirror", { x: 250, angleDeg: 90, lengthMm: 500 }),
      meter(500),
    ];
    assertPattern(
      patternOf(bench, { fromMm: 0.01, toMm: 3, cells: 50 }),
      cells((v) => (4 * sin((PI * 0.4 * v) / 500 / WAVE_MM) ** 2) / 500 / radians(4)),
    );
  }
});

test("calcite along its optic axis passes nothing between crossed polarizers", () => {
  for (const light of LIGHTS) {
    const bench = [
      light(),
      polarizer(-30, 45),
      crystal("calcite", { axisDeg: 0 }),
      polarizer(30, 135),
      meter(50),
    ];
    assertReading(bench, 0, 0, 2e-5);
  }
});

test("a slice of quartz is a wave plate", () => {
  const [ordinaryN, extraordinaryN] = [1.5443, 1.5534];
  const [o, e] = [ordinaryN, extraordinaryN].map((n) => 1 - ((n - 1) / (n + 1)) ** 2);
  const slice = (waves) =>
    crystal("quartz", {
      ordinaryN,
      extraordinaryN,
      axisDeg: 90,
      thicknessMm: (waves * WAVE_MM) / (extraordinaryN - ordinaryN),
    });
  const light = beam(6, { coherenceMm: 0.2, ...linear(45) });
  for (const waves of [8.25, 8.4, 8.5]) {
    const crossed = (o * o + e * e - 2 * o * e * cos(2 * PI * waves)) / 4;
    assertReading([light, slice(waves), polarizer(30, 135), meter(50)], crossed, 0.004);
  }
  const plate = filter("plate", { mode: "waveplate", axisDeg: 90, retardanceDeg: 90 });
  const [{ stokes }, ideal] = [slice(8.25), plate].map((each) => hitOf([light, each, meter(50)]));
  assert.ok(sumOf(stokes.map((part, i) => abs(part - ideal.stokes[i]))) < 0.01, `${stokes}`);
});

test("the two halves of a holed mirror put no more light in their focus than they reflect", () => {
  const dish = mirror("dish", { curvatureMm: -60, conic: -1, holeMm: 6 });
  for (const x of [-30, -30.0001, -30.01])
    assertReading([beam(18, { x: -10 }), dish, meter(x)], 12 / 18);
});
