import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { sumOf, withValueAt } from "../../modules/basics/index.js";
import { createTracer, ENDED, startOnSource } from "../../modules/engine/index.js";
import { measure, measureInSlices } from "../../modules/instruments/index.js";
import {
  assertBalanced,
  carried,
  detector,
  lens,
  medium,
  mirror,
  slit,
} from "../support/optics.js";
import { frames, gridBenches, looseBenches, within } from "../support/randomBenches.js";
import { assertWithin, beam, bulb, meter, michelson, ray, read } from "./support/benches.js";

const holds = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: 18, numRuns, endOnFailure: true });

const withProp = (name, value) => (element) => withValueAt(element, ["props", name], value);

const METERS = [meter(90, 60, 10), detector("above", { x: -15, y: 95, angleDeg: 80, lengthMm: 8 })];

const PLAIN = {
  fluorescent: false,
  scatterPerMm: 0,
  roughness: 0,
  indexSlopePerMm: 0,
  indexFallPerMm2: 0,
  power: 1,
};

/** Without what takes too long to try by the dozen: wide or spread light, gratings and traps. */
const plainBenches = looseBenches.map(([source, ...rest]) =>
  [withProp("mode", "beam")(source), ...rest.slice(0, 4), ...METERS]
    .filter(
      ({ kind, props }) => !(props.count > 100) && (kind !== "crystal" || props.shape === "box"),
    )
    .map((element) => ({ ...element, props: { ...element.props, ...PLAIN } })),
);

function assertSameReadings(actual, expected, part) {
  actual.hits.forEach(({ intensity, isCut, elementId }, i) => {
    if (!isCut && !expected.hits[i].isCut)
      assertWithin(intensity, expected.hits[i].intensity, part, 4e-4, elementId);
  });
}

test("no figure depends on the number of rays", () => {
  holds(2, plainBenches, fc.integer({ min: 1, max: 64 }), ([source, ...rest], rays) =>
    assert.deepEqual(
      measure([withProp("rayCount", rays)(source), ...rest]),
      measure([source, ...rest]),
    ),
  );
});

test("readings are the same wherever the bench stands, and in any order of the list", () => {
  holds(8, plainBenches, frames, (bench, frame) => {
    const moved = measure(carried(bench, frame).reverse());
    assertSameReadings({ hits: moved.hits.reverse() }, measure(bench), 0.01);
  });
});

/** The readings of many evenly spaced rays, each traced by itself. */
function countRays(bench, rays) {
  const tracer = createTracer(bench);
  const [{ element }] = tracer.sources;
  const { wavelengthsNm } = element.props;
  const readings = bench.map(() => 0);
  for (let i = 0; i < rays; i++) {
    const start = {
      ...startOnSource(element, (i + 0.5) / rays - 0.5),
      wavelengthNm: wavelengthsNm[0],
    };
    for (const segment of tracer.launch(start, {
      cutOff: 1e-4,
      bounces: 60,
      mostSegments: 400,
      hasPhase: false,
    }).segments) {
      if (segment.ended === ENDED.DETECTED)
        readings[segment.element] += segment.endIntensity / rays;
    }
  }
  return readings;
}

test("incoherent light reads as thousands of single rays do", () => {
  holds(4, plainBenches, ([source, ...rest]) => {
    const light = withProp("wavelengthsNm", [550])(withProp("coherenceMm", 1e-9)(source));
    const bench = [light, ...rest.filter(({ kind }) => kind !== "slit" && kind !== "crystal")];
    const counted = countRays(bench, 4000);
    for (const { elementId, intensity } of measure(bench).hits) {
      assertWithin(
        intensity,
        counted[bench.findIndex(({ id }) => id === elementId)],
        0.005,
        5e-4,
        elementId,
      );
    }
  });
});

test("every figure is a number, and the account balances, on any bench", () => {
  const check = (bench) => {
    const patterns = [{ elementId: METERS[0].id, cells: 30 }];
    const result = measure([...bench, ...METERS], { isDraft: true, patterns });
    assertBalanced(result);
    for (const { intensity, centroidMm, spotMm, stokes } of result.hits) {
      assert.ok(intensity >= 0 && intensity < 1.05 * result.power.emitted, `${intensity}`);
      assert.ok(intensity === 0 || [centroidMm, spotMm, ...stokes].every(Number.isFinite));
    }
    assert.ok(result.patterns[0].powers.every((power) => power >= 0));
  };
  holds(5, looseBenches, check);
  holds(12, gridBenches, check);
});

test("a slit that is 1% narrower changes a reading by about as little", () => {
  holds(40, within(-2.5, 0.5), within(0.5, 3.3), within(0.05, 3), (logWidth, logDistance, size) => {
    const [widthMm, x] = [10 ** logWidth, 10 ** logDistance];
    const lengthMm = size * Math.max(widthMm, (532e-6 * x) / widthMm);
    const [wide, narrow] = [1, 0.99].map((part) =>
      read([beam(4), slit("slit", { widthMm: widthMm * part }), meter(x, lengthMm)]),
    );
    assertWithin(narrow, wide, 0.05);
  });
});

test("diffraction moves the light behind an iris, and neither makes nor loses any", () => {
  const light = fc.oneof(
    fc.constant(beam(24)),
    within(-500, -40).map((x) => bulb({ x, y: 1, spreadDeg: 40 })),
  );
  const optic = fc.constantFrom(
    { idealFocalMm: 60 },
    { r1Mm: 60, r2Mm: -60, thicknessMm: 9, coated: true },
    { r1Mm: 31, r2Mm: null, thicknessMm: 9 },
    { idealFocalMm: -60 },
  );
  const gaps = fc.tuple(within(6, 130), fc.oneof(within(55, 65), within(10, 200)));
  holds(50, light, within(-0.3, 1.3), optic, gaps, (source, logWidth, props, [x, gapMm]) => {
    const widthMm = 10 ** logWidth;
    const jaws = [-1, 1].map((side) =>
      slit(`jaw ${side}`, { count: 0, y: (side * (widthMm + 400.0002)) / 2, lengthMm: 400 }),
    );
    const rest = [source, lens("lens", { x, ...props }), meter(x + gapMm, 400)];
    assertWithin(
      read([slit("iris", { widthMm, lengthMm: 800 }), ...rest]),
      read([...jaws, ...rest]),
      0.006,
    );
  });
});

const lights = fc.oneof(
  fc.constant(ray()),
  within(1, 8).map((widthMm) => beam(widthMm, { coherenceMm: 0.2, wavelengthsNm: [480, 633] })),
  within(0.5, 3).map((spreadDeg) =>
    bulb({ x: -40, spreadDeg, coherenceMm: 20, polarization: "circular" }),
  ),
);

const totalOf = (bench) => sumOf(measure(bench).hits, ({ intensity }) => intensity);

test("a Michelson's outputs add up to its input", () => {
  holds(
    40,
    lights,
    within(-0.05, 0.05),
    within(0.1, 0.9),
    within(0, 0.002),
    fc.boolean(),
    (light, shiftMm, reflectance, tiltDeg, hasLens) => {
      const focusing = hasLens ? [lens("lens", { y: -40, angleDeg: -90, idealFocalMm: 40 })] : [];
      assertWithin(
        totalOf([...michelson(light, shiftMm, { reflectance, tiltDeg }), ...focusing]),
        1,
        0.005,
      );
    },
  );
});

test("what a stack of partial mirrors passes and reflects adds up to its input", () => {
  holds(
    15,
    lights,
    within(0.001, 0.05),
    within(0.1, 0.85),
    within(0.1, 0.85),
    (light, gapMm, first, second) => {
      const plates = [
        mirror("first", { reflectance: first }),
        mirror("second", { x: gapMm, reflectance: second }),
      ];
      assertWithin(totalOf([light, ...plates, meter(40), meter(-60)]), 1, 0.003);
    },
  );
});

test("a measurement in slices is plain data, and a draft is close to it", () => {
  const bench = [
    beam(18),
    slit("slits", { widthMm: 0.04, count: 2, pitchMm: 0.3 }),
    medium("block", { x: 30 }),
    meter(400),
  ];
  const options = { patterns: [{ elementId: bench.at(-1).id }, { elementId: "gone" }] };
  const steps = measureInSlices(bench, options);
  let step;
  let pauses = -1;
  do [step, pauses] = [steps.next(), pauses + 1];
  while (!step.done && measure([ray(), meter(40)]));
  assert.ok(pauses > 0);
  assert.deepEqual(structuredClone(step.value), measure(bench, options));
  assert.equal(step.value.patterns[1], null);
  assertWithin(
    measure(bench, { isDraft: true }).hits[0].intensity,
    step.value.hits[0].intensity,
    0.01,
  );
});

test("a reading that the limit on work has spoilt says so, and its light still arrives", () => {
  const lenses = Array.from({ length: 40 }, (_, i) => lens(`lens ${i}`, { x: 12 * i }));
  const lamps = Array.from({ length: 6 }, (_, i) =>
    beam(6, { id: `lamp ${i}`, wavelengthsNm: [450, 500, 550, 600, 650] }),
  );
  const result = measure([...lamps, ...lenses, meter(480, 60)], { isDraft: true });
  assertBalanced(result);
  assert.deepEqual([result.isCut, result.hits[0].isCut], [true, true]);
  assert.ok(result.hits[0].intensity > 6 * 0.95 ** 80, `${result.hits[0].intensity}`);
});
