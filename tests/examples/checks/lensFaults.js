import assert from "node:assert/strict";

import { LINE_NM, WHITE_LIGHT_NM } from "../../../modules/materials/index.js";
import { assertNear } from "../../support/optics.js";
import { checkExample } from "../support/checkExample.js";

const OFF = { enabled: false };

checkExample("lens-under-water", ({ bench, figure, says, tries }) => {
  const dryMm = bench.paraxial({ y: bench.element("dry-lens").y }).focalMm;
  const wetMm = bench.paraxial().focalMm;
  figure(dryMm, "100.8");
  figure(wetMm, "400.2");
  says`a focal length of ${dryMm} mm`;
  says`only ${wetMm} mm`;
  says`Glass of index ${bench.index("wet-lens")}`;
  says`water, at ${bench.index("tank")}`;

  const matched = tries("**Refractive index** to 1.5", {
    tank: { "Refractive index": 1.5 },
  });
  assertNear(matched.beam("wet-beam").spreadDeg, 0);

  const bubble = tries("Lens 1 a **Refractive index** of 1", {
    "wet-lens": { "Refractive index": 1 },
  });
  assert.ok(bubble.paraxial().focalMm < 0);
});

checkExample("which-way-round", ({ bench, figure, says, tries }) => {
  const heightMm = 10;
  function shortfallMm(id) {
    const { y } = bench.element(id);
    const { focalMm, focusX } = bench.paraxial({ y });
    says`focal length is ${focalMm} mm both times`;
    const pair = bench.litBy({ x: -20, y, rayCount: 2, beamWidthMm: 2 * heightMm });
    return focusX - pair.beam("probe").focus.x;
  }
  const [shared, unshared] = ["curve-first", "flat-first"].map(shortfallMm);
  figure(shared, "1.17");
  figure(unshared, "4.58");
  says`A ray ${heightMm} mm from the axis falls ${unshared} mm short`;
  says`just ${shared} mm short`;

  const blurMm = (lit) => lit.beam("lower-beam").spot.sizeMm;
  const spun = tries("Lens 2 round to an **Angle** of 180°", { "flat-first": { Angle: 180 } });
  says`from ${blurMm(bench)} mm to ${blurMm(spun)} mm`;

  const narrow = tries("**Beam width** of Source 2 to 18 mm", {
    "lower-beam": { "Beam width": 18 },
  });
  says`the blur to ${blurMm(narrow)} mm`;
});

checkExample("colour-fringes", ({ bench, figure, says, tries }) => {
  const { y } = bench.element("singlet");
  const unmagnified = (lit) => lit.with({ "lower-magnifier": OFF, "upper-magnifier": OFF });
  function colourShiftMm(lit, axisY) {
    const focalMm = (wavelengthNm) => unmagnified(lit).paraxial({ y: axisY, wavelengthNm }).focalMm;
    return focalMm(LINE_NM.C) - focalMm(LINE_NM.F);
  }
  figure(colourShiftMm(bench, y), "1.55");
  figure(colourShiftMm(bench, 0), "0.1");
  for (const axisY of [0, y]) {
    says`a focal length of ${unmagnified(bench).paraxial({ y: axisY }).focalMm} mm`;
  }
  says`${colourShiftMm(bench, y)} mm less for blue`;
  says`closes to ${colourShiftMm(bench, 0)} mm`;
  assertNear(bench.reading("screen"), 2);

  const crown = tries("**Material** of Lens 2, the flint, to N-BK7", {
    "lens-2": { Material: "N-BK7" },
  });
  assert.ok(unmagnified(crown).paraxial().focalMm < 90);
  says`are ${colourShiftMm(crown, 0)} mm apart again`;

  const bare = tries("**Switch off** Lens 5", { "upper-magnifier": { "Switch off": true } });
  const foci = WHITE_LIGHT_NM.map(
    (wavelengthNm) => bare.beam("upper-rays", { wavelengthNm }).focus,
  );
  assert.ok(foci.slice(1).every(({ x }, i) => x > foci[i].x));
});

checkExample("short-sight", ({ bench, figure, says, tries }) => {
  const farPointMm = 500;
  const { y, x: retinaX } = bench.element("bare-retina");
  const blurMm = (lit, id) => lit.beam(id).spot.sizeMm;
  const nearby = bench.litBy({ x: -farPointMm, y, rayCount: 7, spreadDeg: 3.5 });
  assertNear(nearby.beam("probe").focus.x, retinaX, 0.2);
  assertNear(bench.beam("aided-light").focus.x, retinaX, 0.2);
  assert.ok(bench.beam("bare-light").focus.x < retinaX - 5);
  says`at ${farPointMm} mm they come out sharp`;

  const { focalMm, focusX } = bench.with({ "aided-eye": OFF, "aided-lens": OFF }).paraxial();
  figure(1000 / focalMm, "−2.05");
  figure(-focusX, "500.0");
  says`sits ${focalMm - focusX} mm in front, so it needs a focal length of ${focalMm} mm`;
  says`${1000 / focalMm} *dioptres*`;

  const wrong = tries("the **Back radius** of Lens 1 to 120 mm", {
    glasses: { "Back radius": 120 },
  });
  assert.ok(wrong.beam("aided-light").focus.x > retinaX + 5);

  const squint = tries("**Beam width** of Source 2 to 8 mm", { "bare-light": { "Beam width": 8 } });
  says`from ${blurMm(bench, "bare-light")} mm to ${blurMm(squint, "bare-light")} mm`;
});
