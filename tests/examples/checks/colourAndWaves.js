import assert from "node:assert/strict";

import { sinDeg } from "../../../modules/basics/index.js";
import { assertNear, totalShare } from "../../support/optics.js";
import { beamOf } from "../support/beam.js";
import { checkExample } from "../support/checkExample.js";

checkExample("rainbow", ({ bench, figure, says, tries }) => {
  const staysIn = ({ children }) => children.find(({ inside }) => inside);
  const getsOut = ({ children }) => children.find(({ inside }) => !inside);
  const returning = ([ray]) => getsOut(staysIn(staysIn(ray)));
  const raysOf = (lit, nm, light) =>
    lit.with({ sunbeam: { wavelengthsNm: [nm], ...light } }).paths("sunbeam");
  function bowDeg(lit, nm = 588) {
    const rays = raysOf(lit, nm, { rayCount: 64, beamWidthMm: 11 }).map(returning);
    return Math.max(...rays.map((ray) => 180 - Math.abs(beamOf([ray]).turnDeg)));
  }
  figure(bowDeg(bench.with({ drop: { material: null, glass: { A: 1.333, B: 0 } } })), "42.08");
  figure(bowDeg(bench, 400), "40.5", 0.002);
  figure(bowDeg(bench, 700), "42.4");
  assert.ok(bench.paths("sunbeam").every((path) => returning(path).onto === "ground"));
  says`a limit of ${bowDeg(bench)}°`;
  const yellow = raysOf(bench, 588);
  says`scatter over ${beamOf(yellow.map((path) => path.at(-1))).spreadDeg}°`;
  says`within ${beamOf(yellow.map(returning)).spreadDeg}°`;
  says`${bowDeg(bench, 400)}° for violet and ${bowDeg(bench, 700)}° for red`;

  const salty = tries("**Refractive index** to 1.34", { drop: { "Refractive index": 1.34 } });
  says`shrinks by ${bowDeg(bench) - bowDeg(salty)}°`;

  const bead = tries("**Material** N-BK7", { drop: { Material: "N-BK7" } });
  says`only ${bowDeg(bead)}° in radius`;
});

checkExample("grating", ({ bench, figure, says, tries }) => {
  function firstOrderDeg(lit, nm) {
    const fan = lit.segments.filter(
      ({ wavelengthNm, headingDeg }) => wavelengthNm === nm && headingDeg > 0,
    );
    return Math.min(...fan.map(({ headingDeg }) => headingDeg));
  }
  const { pitchMm } = bench.element("grating").props;
  says`${1 / pitchMm} slits to the millimetre`;
  says`out at ${firstOrderDeg(bench, 410)}° and deep red at ${firstOrderDeg(bench, 685)}°`;

  const green = tries("**Colour** to Green", { lamp: { Colour: "Green" } });
  const greenDeg = firstOrderDeg(green, 532);
  figure(greenDeg, "18.61");
  says`leave at ${greenDeg}°`;
  says`${1e6 * pitchMm} nm, and you have the wavelength: ${1e6 * pitchMm * sinDeg(greenDeg)} nm`;

  const coarse = tries(
    "a **Slit separation** of 0.003 mm",
    { grating: { "Slit separation": 0.003 } },
    green,
  );
  says`close in to ${firstOrderDeg(coarse, 532)}°`;
});

checkExample("tinted-liquid", ({ bench, figure, says, tries }) => {
  const depthOf = (id) => bench.element(id).x;
  figure(bench.reading("middle"), "0.135");
  says`After ${depthOf("near")} mm, ${bench.percent("near")}% of the green`;
  says`After ${depthOf("middle")} mm there is ${bench.percent("middle")}%`;
  says`after ${depthOf("far")} mm there is ${bench.percent("far")}%`;
  says`with ${bench.percent("red")}% of its strength`;

  const halfWay = tries("Detector 1 to an **X** of 6.9 mm", { near: { X: 6.9 } });
  says`It reads ${halfWay.percent("near")}%`;

  const strong = tries("**Absorption** to 0.2 per mm", { cordial: { Absorption: 0.2 } });
  says`ends on ${strong.percent("middle")}%`;
  assertNear(strong.reading("middle"), bench.reading("middle") ** 2);
});

checkExample("double-slit", ({ bench, figure, says, tries }) => {
  /** The period at which the light on the screen repeats most strongly, to a micron. */
  function stripeMm(lit, screenId, aboutMm) {
    const { y } = lit.element(screenId);
    const segments = lit
      .landingOn(screenId)
      .segments.filter(({ y2 }) => Math.abs(y2 - y) < 4 * aboutMm);
    const strengthOf = (periodMm) =>
      segments.reduce(
        (sum, ray) => sum + ray.share * Math.cos((2 * Math.PI * (ray.y2 - y)) / periodMm),
        0,
      );
    const periods = Array.from({ length: 1500 }, (_, i) => aboutMm * (0.7 + i / 2500));
    const strengths = periods.map(strengthOf);
    return periods[strengths.indexOf(Math.max(...strengths))];
  }
  const fineMm = stripeMm(bench, "first-screen", 2.5);
  figure(fineMm, "2.53");
  assertNear(stripeMm(bench, "second-screen", 12) / fineMm, 5, 0.15);
  says`is ${bench.element("wide-pair").props.pitchMm} mm apart`;
  says`light of ${bench.segments[0].wavelengthNm} nm and a screen ${bench.element("first-screen").x} mm`;
  says`every ${fineMm} mm`;

  const single = tries("**Number of slits** of Slit 2 to 1", {
    "close-pair": { "Number of slits": 1 },
  });
  const darkY = bench.element("second-screen").y + 2.5 * fineMm;
  const inTheDark = (lit) =>
    totalShare(
      lit.landingOn("second-screen").segments.filter(({ y2 }) => Math.abs(y2 - darkY) < 2),
    );
  assert.ok(inTheDark(single) > 5 * inTheDark(bench));

  const blue = tries("**Colour** of Source 1 to Blue", { "first-laser": { Colour: "Blue" } });
  says`closes to ${stripeMm(blue, "first-screen", 2)} mm`;
});
