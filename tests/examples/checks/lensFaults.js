import assert from "node:assert/strict";

import { LINE_NM, WHITE_LIGHT_NM } from "../../../modules/materials/index.js";
import { assertNear } from "../../support/optics.js";
import { checkExample, isNear, trend } from "../support/checkExample.js";

const OFF = { enabled: false };

checkExample("lens-under-water", ({ bench, figure, says, tries }) => {
  const dry = bench.paraxial({ y: bench.element("dry-lens").y }).focalMm;
  const wet = bench.paraxial().focalMm;
  figure(dry, "100.8");
  figure(wet, "400.2");
  says({ dry, wet });
  tries("matched", (lit) => ({ straight: isNear(lit.beam("wet-beam").spreadDeg, 0) }));
  tries("bubble", (lit) => ({ diverge: lit.paraxial().focalMm < 0 }));
});

checkExample("which-way-round", ({ bench, figure, says, tries, compares }) => {
  const height = 10;
  function shortfallMm(id) {
    const { y } = bench.element(id);
    const { focalMm, focusX } = bench.paraxial({ y });
    figure(focalMm, "100.0");
    const pair = bench.litBy({ x: -20, y, rayCount: 2, beamWidthMm: 2 * height });
    return focusX - pair.beam("probe").focus.x;
  }
  const [curveFirst, flatFirst] = ["curve-first", "flat-first"].map(shortfallMm);
  figure(curveFirst, "1.17");
  figure(flatFirst, "4.58");
  says({ f: bench.paraxial().focalMm, height, curveFirst, flatFirst });

  const blurMm = (lit) => lit.beam("lower-beam").spot.sizeMm;
  compares("turn", blurMm);
  tries("narrow", (lit) => ({
    before: blurMm(bench),
    after: blurMm(lit),
    tiny: blurMm(lit) < blurMm(bench) / 4,
  }));
});

checkExample("aspheric-lens", ({ bench, figure, says, tries, compares }) => {
  figure(bench.beam("asphere-beam").spot.sizeMm, "0.000000");
  says({ sphere: bench.shown("sphere-detector"), asphere: bench.shown("asphere-detector") });
  tries("turn", (lit) => {
    const focusOf = (beamWidthMm) =>
      lit.litBy({ x: -30, rayCount: 2, beamWidthMm }).beam("probe").focus.x;
    return { no: Math.abs(focusOf(34) - focusOf(2)) > 1 };
  });
  compares("narrow", (lit) => lit.shown("sphere-detector"));
});

checkExample("colour-fringes", ({ bench, figure, says, tries, compares }) => {
  const { y } = bench.element("singlet");
  const unmagnified = (lit) => lit.with({ "lower-magnifier": OFF, "upper-magnifier": OFF });
  function colourShiftMm(lit, axisY = 0) {
    const focalMm = (wavelengthNm) => unmagnified(lit).paraxial({ y: axisY, wavelengthNm }).focalMm;
    return focalMm(LINE_NM.C) - focalMm(LINE_NM.F);
  }
  figure(colourShiftMm(bench, y), "1.55");
  figure(colourShiftMm(bench), "0.1");
  says({
    f: unmagnified(bench).paraxial({ y }).focalMm,
    single: colourShiftMm(bench, y),
    doublet: colourShiftMm(bench),
  });
  compares("crown", colourShiftMm);
  tries("bare", (lit) => {
    const foci = WHITE_LIGHT_NM.map(
      (wavelengthNm) => lit.beam("upper-rays", { wavelengthNm }).focus,
    );
    return { violet: foci.slice(1).every(({ x }, i) => x > foci[i].x) };
  });
});

checkExample("short-sight", ({ bench, figure, says, tries, compares }) => {
  const farPoint = 500;
  const { y, x: retinaX } = bench.element("bare-retina");
  const blurMm = (lit, id = "bare-light") => lit.beam(id).spot.sizeMm;
  const nearby = bench.litBy({ x: -farPoint, y, rayCount: 7, spreadDeg: 3.5 });
  assertNear(nearby.beam("probe").focus.x, retinaX, 0.2);
  assertNear(bench.beam("aided-light").focus.x, retinaX, 0.2);
  assert.ok(bench.beam("bare-light").focus.x < retinaX - 5);

  const { focalMm, focusX } = bench.with({ "aided-eye": OFF, "aided-lens": OFF }).paraxial();
  figure(1000 / focalMm, "-2.05");
  figure(-focusX, "500.0");
  says({ farPoint, gap: focalMm - focusX, f: focalMm, power: 1000 / focalMm });
  tries("converging", (lit) => trend(blurMm(lit), blurMm(lit, "aided-light")));
  compares("narrow", blurMm);
});
