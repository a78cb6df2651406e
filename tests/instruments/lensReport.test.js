import assert from "node:assert/strict";
import { test } from "node:test";

import { designElements } from "../../app/content/designElements.js";
import * as designs from "../../app/content/designs/index.js";
import { lensReport } from "../../modules/instruments/index.js";
import { glassFromAbbe, LINE_NM } from "../../modules/materials/index.js";
import {
  assertNear,
  carried,
  filter,
  FRAMES,
  indexOf,
  laser,
  lens,
  medium,
  mirror,
  prism,
  screen,
  slit,
} from "../support/optics.js";
import { assertAt, exampleElements, ideal, objectAt, preset } from "./support/bench.js";

const singlet = (fields) => lens("singlet", { r1Mm: 100, r2Mm: -100, thicknessMm: 5, ...fields });
const planoConvex = (fields) =>
  singlet({ r1Mm: 50, r2Mm: null, thicknessMm: 4, widthMm: 20, ...fields });

function lensmaker(n, r1, r2, thickness) {
  const eflMm = 1 / ((n - 1) * (1 / r1 - 1 / r2 + ((n - 1) * thickness) / (n * r1 * r2)));
  return { eflMm, bflMm: eflMm * (1 - ((n - 1) * thickness) / (n * r1)) };
}

function assertFocus(report, { eflMm, bflMm }, tolerance = 1e-4) {
  assert.equal(report.reason, null);
  assertNear(report.eflMm, eflMm, tolerance, "focal length");
  assertNear(report.bflMm, bflMm, tolerance, "back focus");
}

for (const design of Object.values(designs)) {
  test(`${design.title} has its focal length and back focus on a bench at any angle`, () => {
    const bench = [laser(), ...designElements(design, { coated: false }).lenses];
    for (const frame of FRAMES)
      assertFocus(lensReport(carried(bench, frame), LINE_NM.d), design, 0.001);
  });
}

test("a thick lens follows the lensmaker's equation at the wavelength asked for", () => {
  const bench = [laser(), singlet({ glass: { A: 1.5, B: 0.01 } })];
  assertFocus(lensReport(bench, 400), lensmaker(1.5 + 0.01 / 0.16, 100, -100, 5));
  assertFocus(lensReport(bench), lensmaker(1.5 + 0.01 / 0.3025, 100, -100, 5));
});

test("a diverging lens has a virtual focus", () => {
  const report = lensReport([laser(), singlet({ r1Mm: -30, r2Mm: 60 })]);
  assertFocus(report, lensmaker(1.5, -30, 60, 5));
});

test("lenses that touch at their vertices add their powers", () => {
  const first = planoConvex({ angleDeg: 180 });
  for (const r1Mm of [50, null, -52]) {
    const second = lens("second", { ...first.props, x: 4, r1Mm });
    const eflMm = 1 / (0.5 / 50 + 0.5 / (r1Mm ?? Infinity));
    for (const frame of FRAMES) {
      const report = lensReport(carried([laser(), first, second], frame));
      assertFocus(report, { eflMm, bflMm: eflMm - 4 / 1.5 }, 1e-4 * eflMm);
    }
  }
});

test("turning a lens round keeps its focal length and moves its planes and its aberration", () => {
  const [curvedFirst, flatFirst] = [0, 180].map((angleDeg) =>
    lensReport([laser(), planoConvex({ angleDeg })]),
  );
  assertFocus(curvedFirst, { eflMm: 100, bflMm: 100 - 4 / 1.5 });
  assertFocus(flatFirst, { eflMm: 100, bflMm: 100 });
  assertNear(curvedFirst.frontPrincipalMm, 0, 1e-5);
  assertNear(curvedFirst.backPrincipalMm, -4 / 1.5, 1e-5);
  assertNear(flatFirst.frontPrincipalMm, 4 / 1.5, 1e-5);

  // Flat side first, the ray at 10 mm is bent once, at the sphere.
  const [inside, outside] = [Math.asin(10 / 50), Math.asin((1.5 * 10) / 50)];
  const crossing = 10 / Math.tan(outside - inside) - 50 * (1 - Math.cos(inside));
  assertNear(flatFirst.sphericalMm, crossing - 100, 1e-3);
  assertNear(curvedFirst.sphericalMm, -1.17, 0.005);
});

test("a thin singlet's blue focus falls short of its red one by f/V", () => {
  const glass = glassFromAbbe(1.5168, 64.17);
  const report = lensReport([laser(), singlet({ glass, thicknessMm: 0.5, widthMm: 5 })], LINE_NM.d);
  assertNear(report.colourMm, -report.eflMm / 64.17, 0.02);
});

test("under water the index ratio takes the place of the index", () => {
  const reportIn = (thicknessMm) =>
    lensReport([
      laser(),
      medium("tank", { thicknessMm, widthMm: 80, glass: indexOf(1.333) }),
      singlet(),
    ]);
  const { eflMm, bflMm } = lensmaker(1.5 / 1.333, 100, -100, 5);
  assertFocus(reportIn(1000), { eflMm, bflMm });
  // Beyond a wall 27.5 mm behind the lens, the rest of the way is 1/n as long.
  assertFocus(reportIn(60), { eflMm, bflMm: 27.5 + (bflMm - 27.5) / 1.333 });
});

test("two ideal lenses combine as 1/f = 1/f₁ + 1/f₂ − d/f₁f₂, in whatever order they are listed", () => {
  const report = lensReport([ideal("back", -50, { x: 70 }), laser(), ideal("front", 100)]);
  assertFocus(report, { eflMm: 250, bflMm: 75 });
  assert.deepEqual(report.lensIds, ["front", "back"]);
  assertNear(report.sphericalMm, 0, 1e-6);
});

test("the f-number is set by whichever rim or stop narrows the beam most", () => {
  const fNumberWith = (...stops) => lensReport([laser(), ideal("lens", 100), ...stops]).fNumber;
  assertNear(fNumberWith(), 2.5, 1e-4);
  assertNear(fNumberWith(slit("before", { x: -10, widthMm: 25, lengthMm: 60 })), 4, 1e-4);
  assertNear(fNumberWith(slit("behind", { x: 20, widthMm: 10, lengthMm: 60 })), 8, 1e-4);
});

test("screens, filters, and lenses that are off, behind or aside change nothing", () => {
  const bench = [
    objectAt(-80, 12),
    singlet(),
    screen("in-the-way", { x: -20 }),
    filter("dark", { x: 10, transmittance: 0 }),
    ideal("off", 20, { x: 30, enabled: false }),
    ideal("behind", 20, { x: -120 }),
    ideal("aside", 20, { x: 30, y: 90 }),
  ];
  assertFocus(lensReport(bench), lensmaker(1.5, 100, -100, 5));
});

test("a telescope is afocal, and magnifies angles by −f₁/f₂", () => {
  for (const eyepieceMm of [25, -50]) {
    const report = lensReport([
      laser(),
      ideal("a", 200),
      ideal("b", eyepieceMm, { x: 200 + eyepieceMm }),
    ]);
    assert.equal(report.eflMm, Infinity);
    assertNear(report.angularMagnification, -200 / eyepieceMm, 1e-6);
  }
});

test("where there is no report, it says why", () => {
  const reasonFor = (...elements) => lensReport(elements).reason;
  assert.match(reasonFor(singlet()), /Add a source/);
  assert.match(reasonFor(laser(), singlet({ y: 50 })), /light of Source meets no lens/);
  assert.match(
    reasonFor(laser(), singlet(), ideal("b", 50, { x: 40, y: 5 })),
    /Lens 2 is tilted or off/,
  );
  assert.match(
    reasonFor(laser(), singlet(), ideal("b", 50, { x: 40, angleDeg: 10 })),
    /Lens 2 is tilted/,
  );
  const wedge = prism("wedge", { x: 20, apexDeg: 10 });
  assert.match(
    reasonFor(laser(), singlet(), wedge, ideal("b", 50, { x: 40 })),
    /Prism turns the light off/,
  );
});

test("a fold between two lenses changes nothing but where the focus lies", () => {
  const bench = [
    preset("beam", -40),
    preset("ideal-lens", 0),
    preset("plane-mirror", 40),
    preset("ideal-lens", 40, { id: "second", y: 40, angleDeg: 90 }),
  ];
  for (const frame of FRAMES)
    assertFocus(lensReport(carried(bench, frame)), { eflMm: 90, bflMm: -30 });
  assertAt(lensReport(bench).foci[1], [40, 10]);
  assertAt(lensReport(bench.slice(0, 3)).foci[1], [40, 20]);
});

test("a block before the focus moves it back by t(1 − 1/n), and one beyond it does not", () => {
  const reportWith = (block) => lensReport([preset("beam", -100), preset("ideal-lens", 0), block]);
  assertFocus(reportWith(preset("block", 30)), { eflMm: 60, bflMm: 66.84 }, 0.005);
  assertFocus(reportWith(preset("block", 90)), { eflMm: 60, bflMm: 60 });
  assertNear(reportWith(medium("front", { x: -30, glass: indexOf(2) })).fflMm, 70);
});

test("an iris limits the beam anywhere before the focus, also round a fold", () => {
  const fNumberOf = (...more) => lensReport([preset("beam", -100), ...more]).fNumber;
  const lensAt0 = preset("ideal-lens", 0);
  assertNear(fNumberOf(lensAt0, preset("iris", 31)), 2.9, 1e-4);
  assertNear(fNumberOf(lensAt0, preset("iris", 120)), 1.5, 1e-4);
  const folded = [preset("plane-mirror", 0), preset("ideal-lens", 0, { y: 50, angleDeg: 90 })];
  assertNear(fNumberOf(preset("iris", -50), ...folded), 6, 1e-4);
});

test("a mirror focuses at R/2, and only a sphere has spherical aberration", () => {
  const reportOn = (id) => lensReport([preset("beam", -100), preset(id, 0)]);
  assertFocus(reportOn("spherical-mirror"), { eflMm: 30, bflMm: 30 });
  assertFocus(reportOn("convex-mirror"), { eflMm: -60, bflMm: -60 });
  assertNear(reportOn("spherical-mirror").sphericalMm, 30 - 30 / Math.cos(Math.asin(1 / 3)), 1e-3);
  assertNear(reportOn("parabolic-mirror").sphericalMm, 0, 1e-3);
});

test("reflecting telescopes have the focal length of their mirrors together", () => {
  const together = (f1, f2, gap) => ({
    eflMm: (f1 * f2) / (f1 + f2 - gap),
    bflMm: (f2 * (f1 - gap)) / (f1 + f2 - gap),
  });
  assertFocus(lensReport(exampleElements("newtonian")), { eflMm: 750, bflMm: 750 });
  assertFocus(lensReport(exampleElements("cassegrain")), together(200, -64, 152));
  assertFocus(lensReport(exampleElements("gregorian")), together(200, 45, 260));
});

test("a lens before a plane mirror acts twice, and a ball has f = nR / 2(n − 1)", () => {
  const twice = lensReport([laser(), ideal("lens", 100), mirror("flat", { x: 10 })]);
  assertNear(twice.eflMm, 1 / (2 / 100 - 20 / 100 ** 2), 1e-6);
  const ball = medium("ball", { shape: "disc", glass: indexOf(1.5) });
  assertFocus(lensReport([laser({ y: 3 }), ball]), { eflMm: 30, bflMm: 10 });
});

test("with an iris, a prism and a lens in any order, every figure is finite or there is none", () => {
  const ids = ["iris", "wedge", "equilateral", "right-angle", "biconvex", "plane-mirror"];
  for (const order of ids.flatMap((a) => ids.flatMap((b) => ids.map((c) => [a, b, c])))) {
    const parts = order.map((id, i) => preset(id, 45 * i, { id: `part ${i}` }));
    const report = lensReport([preset("beam", -40), ...parts]);
    const figures = Object.values(report).filter((value) => typeof value === "number");
    assert.ok(figures.every(Number.isFinite), order.join());
    assert.equal(figures.length === 0, report.reason !== null);
  }
});

test("a concave grating focuses its order 0 at R/2, as a mirror does", () => {
  const grating = mirror("grating", { curvatureMm: -80, linesPerMm: 300 });
  assertFocus(lensReport([laser(), grating]), { eflMm: 40, bflMm: 40 });
});
