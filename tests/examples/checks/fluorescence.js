import assert from "node:assert/strict";

import { cosDeg } from "../../../modules/basics/index.js";
import { BEGAN } from "../../../modules/engine/index.js";
import { degrees, totalShare } from "../../support/optics.js";
import { beamOf } from "../support/beam.js";
import { checkExample } from "../support/checkExample.js";

const ELECTRONVOLT_NM = 1239.84;
const FAN_ACCURACY = 0.02;

const glowOf = (bench, id) =>
  bench.segments.filter(({ began, source }) => began === BEGAN.FLUORESCED && source === id);
const glowFrom = (bench, id) => totalShare(glowOf(bench, id));
const wavelengthOf = (bench, id) => bench.element(id).props.wavelengthsNm[0];

/** The power of the glow, as a percentage of what the dye took from a source. */
function returnOn(bench, id) {
  const nm = wavelengthOf(bench, id);
  const own = bench.segments.filter(({ wavelengthNm }) => wavelengthNm === nm);
  return (100 * glowFrom(bench, id)) / (totalShare(own) - beamOf(own).share);
}

checkExample("quinine", ({ bench, figure, says, tries, compares }) => {
  figure(returnOn(bench, "ultraviolet"), "43");
  says({ returned: returnOn(bench, "ultraviolet") });
  compares("shorter", (lit) => glowOf(lit, "ultraviolet")[0].wavelengthNm);
  tries("strong", (lit) => {
    const nearTheSide = glowOf(lit, "ultraviolet").filter(({ x1 }) => x1 < -18);
    return { entry: totalShare(nearTheSide) > 0.9 * glowFrom(lit, "ultraviolet") };
  });
});

checkExample("red-cannot-make-green", ({ bench, figure, says, tries }) => {
  figure(glowFrom(bench, "red-laser"), "0.000000");
  assert.ok(glowFrom(bench, "blue-laser") > 0.7);
  says({
    blueEnergy: ELECTRONVOLT_NM / wavelengthOf(bench, "blue-laser"),
    greenEnergy: ELECTRONVOLT_NM / glowOf(bench, "blue-laser")[0].wavelengthNm,
    redEnergy: ELECTRONVOLT_NM / wavelengthOf(bench, "red-laser"),
  });
  const absorbsInVain = (lit) => ({
    no: lit.beam("red-laser").segments[0].intensity < 0.05 && glowFrom(lit, "red-laser") === 0,
  });
  tries("absorb", absorbsInVain);
  tries("bright", absorbsInVain);
});

checkExample("fluorescence-microscope", ({ bench, figure, says, tries, compares }) => {
  figure(bench.percent("camera") / glowFrom(bench, "lamp"), "16.7", FAN_ACCURACY);
  assert.ok(bench.landingOn("camera").segments.every(({ wavelengthNm }) => wavelengthNm === 520));
  const { x, props } = bench.element("objective");
  const angle = degrees(Math.atan(props.widthMm / 2 / x));
  says({
    angle,
    glow: 100 * glowFrom(bench, "lamp"),
    reading: bench.shown("camera"),
    solid: 50 * (1 - cosDeg(angle)),
  });
  compares("narrow", (lit) => lit.percent("camera"));
  tries("filter", (lit) => ({ nothing: lit.reading("camera") === 0 }));
});

checkExample("glowing-edges", ({ bench, figure, says, tries, compares }) => {
  const reachesEdgeWhole = ({ onto, children, share }) =>
    onto?.endsWith("edge") ||
    children.some((next) => next.share > 0.9999 * share && reachesEdgeWhole(next));
  const glow = glowFrom(bench, "daylight");
  figure(
    (100 * totalShare(glowOf(bench, "daylight").filter(reachesEdgeWhole))) / glow,
    "53.5",
    FAN_ACCURACY,
  );
  const critical = degrees(Math.asin(1 / bench.index("sheet")));
  assert.equal(bench.shown("left-edge"), bench.shown("right-edge"));
  says({
    critical,
    flat: 100 * (1 - critical / 90),
    solid: 100 * cosDeg(critical),
    glow: 100 * glow,
    reading: bench.shown("left-edge"),
  });
  compares("lower", (lit) => lit.percent("left-edge"));
  tries("aside", (lit) => {
    const ratio = lit.percent("left-edge") / lit.reading("right-edge");
    return { ratio, same: ratio > 90 };
  });
});

checkExample("leaf", ({ bench, figure, says, tries, compares }) => {
  figure(returnOn(bench, "violet-blue"), "21");
  assert.equal(glowFrom(bench, "green"), 0);
  says({ returned: returnOn(bench, "violet-blue") });
  tries("blue", (lit) => ({ red: glowOf(lit, "green")[0].wavelengthNm === 666 }));
  compares("living", (lit) => returnOn(lit, "violet-blue"));
});
