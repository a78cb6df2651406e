import assert from "node:assert/strict";
import { test } from "node:test";

import { sumOf } from "../../modules/basics/index.js";
import { findGlass, substanceOf } from "../../modules/glasses/index.js";
import { benchOf, createSurface, SURFACE } from "../../modules/prescriptions/index.js";
import {
  beam,
  eye,
  idealLens,
  lens,
  mirror,
  object,
  screen,
  slit,
} from "../imaging/support/bench.js";
import { assertNear, carried, FRAMES, indexOf, radians } from "../support/optics.js";
import { example, judge } from "./support/lenses.js";

/** Rows of [radius, thickness, substance], lit on the axis with the stop at the first. */
const benchFrom = (rows, pupilMm, wavelengthNm) =>
  benchOf({
    surfaces: [
      ...rows.map(([radiusMm, thicknessMm, substance = null], i) =>
        createSurface({
          radiusMm,
          thicknessMm,
          substance,
          widthMm: 1.08 * pupilMm,
          isStop: i === 0,
        }),
      ),
      createSurface({ role: SURFACE.IMAGE }),
    ],
    objectMm: Infinity,
    objectSubstance: null,
    aperture: { kind: "pupil", value: pupilMm },
    fields: { kind: "angle", values: [0] },
    wavelengthsNm: [wavelengthNm],
  }).elements;

// The lenses and figures of optiland's tests/test_analysis.py.
test("optiland's distortion and field curvature of a triplet objective", () => {
  const [crown, flint] = ["N-BK7", "SF1"].map((name) => substanceOf(findGlass(name).glass));
  const rows = [
    [50.098, 4.5, crown], [-983.42, 0.1], [56.671, 4.5, crown],
    [-171.15, 5.571], [-97.339, 3.5, flint], [81.454, 75.132],
  ]; // prettier-ignore
  const judged = (nm, edge) => judge(benchFrom(rows, 30, nm), { edge });
  for (const [nm, percent] of [[486.1, 0.0059505], [587.6, 0.0057863], [656.3, 0.0057204]]) {
    assertNear(100 * judged(nm, 1).curves.at(-1).distortion, percent, 2e-7);
  } // prettier-ignore
  for (const [nm, step, way, mm] of [
    [486.1, 127, "tangentialMm", -0.0415531],
    [486.1, 40, "tangentialMm", 0.0296982],
    [486.1, 112, "sagittalMm", 0.0125021],
    [587.6, 93, "sagittalMm", -0.0155955],
  ]) {
    const { curves, defocusMm } = judged(nm, step / 127);
    assertNear(defocusMm + curves.at(-1)[way], mm, 2e-6);
  }
});

test("optiland's Airy disc of a Cooke triplet, and its spot on the axis", () => {
  const [crown, flint] = [1.62260856, 1.62365512].map((n) => ({ glass: indexOf(n) }));
  const rows = [
    [22.01359, 3.25896, crown], [-435.76044, 6.00755], [-22.21328, 0.99997, flint],
    [20.29192, 4.75041], [79.6836, 2.95208, crown], [-18.39533, 42.20778],
  ]; // prettier-ignore
  const { airyMm, rmsMm } = judge(benchFrom(rows, 10, 550), { edge: 0 });
  assertNear(1000 * airyMm, 3.34037, 1e-4);
  assertNear(1000 * rmsMm, 4.1806, 0.01);
});

test("a mirror's astigmatic foci follow Coddington's equations", () => {
  const bench = [
    beam({ x: -150, beamWidthMm: 10 }),
    mirror({ curvatureMm: -200 }),
    screen({ x: -100, lengthMm: 2 }),
  ];
  for (const frame of FRAMES.slice(0, 3)) {
    const { curves } = judge(carried(bench, frame), { edge: 10 });
    assert.equal(curves.at(-1).at, 10);
    for (const { at, distortion, tangentialMm, sagittalMm } of curves) {
      assertNear(tangentialMm, -100 * Math.sin(radians(at)) ** 2, 1e-5);
      assertNear(sagittalMm, 0, 1e-5);
      assertNear(distortion, 0, 1e-6);
    }
  }
});

/** 2·J₁(x)/x, by Poisson's integral. */
function discTransform(x) {
  const angles = Array.from({ length: 200 }, (_, i) => (Math.PI * (i + 0.5)) / 200);
  return sumOf(angles, (angle) => Math.cos(x * Math.cos(angle)) * Math.sin(angle) ** 2) / 100;
}

test("a perfect lens out of focus has a disc for a spot, and that disc's MTF", () => {
  const bench = [beam({ x: -20, beamWidthMm: 12 }), idealLens(), screen({ x: 60.5 })];
  const { spots, mtf, defocusMm, fNumber } = judge(bench);
  const radiusMm = 0.05;
  assertNear(defocusMm, -0.5, 1e-6);
  assertNear(fNumber, 1 / (2 * Math.sin(Math.atan(0.1))), 1e-3);
  spots.forEach(({ rmsMm }) => assertNear(rmsMm, radiusMm / Math.SQRT2, 1e-4));
  mtf.perMm.forEach((perMm, i) => {
    const expected = Math.abs(discTransform(2 * Math.PI * radiusMm * perMm));
    for (const contrasts of Object.values(mtf.fields[0])) assertNear(contrasts[i], expected, 0.005);
  });
});

test("the diffraction limit is 39.1% at half of the cut-off frequency", () => {
  const beamWidthMm = 120 * Math.tan(Math.asin(0.05));
  const { mtf } = judge([
    beam({ x: -20, beamWidthMm, wavelengthsNm: [500] }),
    idealLens(),
    screen({ x: 60 }),
  ]);
  assertNear(mtf.limit[mtf.perMm.indexOf(100)], 0.391, 1e-4);
  assertNear(mtf.limit[mtf.perMm.indexOf(200)], 0, 1e-4);
});

test("a singlet blurs the colours that it is not focused for", () => {
  const singlet = lens({ r1Mm: 51.68, r2Mm: null, thicknessMm: 3, widthMm: 20, material: "N-BK7" });
  const focusX = 1.5 + 100 - 3 / 1.5168;
  const { spots } = judge([beam({ x: -20, beamWidthMm: 2 }), singlet, screen({ x: focusX })], {
    isWhite: true,
  });
  // Schott's indices at the F and C lines move the focus by f·Δn/(n − 1).
  [0, 1.52238 - 1.5168, 1.5168 - 1.51432].forEach((rise, i) =>
    assertNear(spots[0].colours[i].rmsMm, rise / 0.5168 / Math.SQRT2, 1.5e-4),
  );
});

test("the field is the sources', is measured from the lens's axis, and ends where the light does", () => {
  assert.deepEqual(
    judge(example("cooke-triplet")).spots.map(({ at }) => at),
    [0, 14, 20],
  );
  const { edge } = judge(example("cooke-triplet"), { edge: 70 });
  assert.ok(edge > 20 && edge < 50);

  const optics = [
    slit({ x: -20, widthMm: 6, lengthMm: 60 }),
    lens(),
    screen({ x: 200, lengthMm: 90 }),
  ];
  const [standing, raised] = [0, 5].map((y) =>
    judge([object({ x: -200, y, heightMm: 20 - y }), ...optics]),
  );
  assert.deepEqual([raised.isFar, raised.edge], [false, 20]);
  assertNear(raised.rmsMm, standing.rmsMm, 1e-4);
  // A stop in front of a converging lens gives barrel distortion.
  assert.ok(standing.curves.at(-1).distortion < 0);
  assertNear(raised.curves.at(-1).distortion, standing.curves.at(-1).distortion, 1e-7);
});

test("without an image it says why", () => {
  const light = beam({ x: -20 });
  const problemOf = (...parts) => judge([light, ...parts]).problem;
  assert.equal(problemOf(screen({ x: 60 })), "noLens");
  assert.equal(problemOf(idealLens()), "noScreen");
  assert.equal(problemOf(idealLens(), eye({ x: 40 })), "noScreen");
  assert.equal(problemOf(idealLens({ idealFocalMm: -60 }), screen({ x: 60 })), "noImage");
  assert.deepEqual(judge(example("kepler")), { problem: "noImage", focalMm: Infinity });
});
