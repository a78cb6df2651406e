import assert from "node:assert/strict";

import { cosDeg } from "../../../modules/basics/index.js";
import { BEGAN } from "../../../modules/engine/index.js";
import { degrees, totalShare } from "../../support/optics.js";
import { beamOf } from "../support/beam.js";
import { checkExample } from "../support/checkExample.js";

const ELECTRONVOLT_NM = 1239.84;
const FAN_ACCURACY = 0.02;

const glowOf = (bench) => bench.segments.filter(({ began }) => began === BEGAN.FLUORESCED);
const glowFrom = (bench, id) => totalShare(glowOf(bench).filter(({ source }) => source === id));
const wavelengthOf = (bench, id) => bench.element(id).props.wavelengthsNm[0];

/** The power of the glow over the power that the dye took from a source. */
function returnOn(bench, id) {
  const nm = wavelengthOf(bench, id);
  const own = bench.segments.filter(({ wavelengthNm }) => wavelengthNm === nm);
  return glowFrom(bench, id) / (totalShare(own) - beamOf(own).share);
}

checkExample("quinine", ({ bench, figure, says, tries }) => {
  figure(returnOn(bench, "ultraviolet"), "0.43");
  says`a wavelength of ${wavelengthOf(bench, "ultraviolet")} nm`;
  says`coming out, at ${glowOf(bench)[0].wavelengthNm} nm`;
  says`*quantum yield*, is ${bench.element("tonic").props.quantumYield}`;
  says`carries ${returnOn(bench, "ultraviolet")} of the power`;

  const strong = tries("an **Absorption** of 0.3 per mm", { tonic: { Absorption: 0.3 } });
  const nearTheSide = glowOf(strong).filter(({ x1 }) => x1 < -18);
  assert.ok(totalShare(nearTheSide) > 0.9 * glowFrom(strong, "ultraviolet"));

  const shorter = tries("**Wavelengths** to 300 nm", { ultraviolet: { Wavelengths: [300] } });
  assert.equal(glowOf(shorter)[0].wavelengthNm, 450);
  says`falls to ${returnOn(shorter, "ultraviolet")}`;
});

checkExample("red-cannot-make-green", ({ bench, figure, says, tries }) => {
  figure(glowFrom(bench, "red-laser"), "0.000000");
  assert.ok(glowFrom(bench, "blue-laser") > 0.7);
  const [blue, red] = ["blue-laser", "red-laser"].map((id) => wavelengthOf(bench, id));
  const green = glowOf(bench)[0].wavelengthNm;
  says`At ${blue} nm, a blue one holds ${ELECTRONVOLT_NM / blue}`;
  says`at ${green} nm, costs ${ELECTRONVOLT_NM / green}`;
  says`at ${red} nm, brings just ${ELECTRONVOLT_NM / red}`;
  says`the red beam is ${glowFrom(bench, "red-laser")}`;

  const forced = tries("**Absorption to** on Medium 2 to 700 nm", {
    "red-tank": { "Absorption to": 700 },
  });
  assert.ok(forced.beam("red-laser").share < 0.05);
  assert.equal(glowFrom(forced, "red-laser"), 0);

  const recoloured = tries("**Colour** of Source 2 to Blue", { "red-laser": { Colour: "Blue" } });
  assert.ok(glowFrom(recoloured, "red-laser") > 0.7);
});

checkExample("fluorescence-microscope", ({ bench, figure, says, tries }) => {
  const caughtPercent = (lit) => lit.percent("camera") / glowFrom(lit, "lamp");
  figure(caughtPercent(bench), "16.7", FAN_ACCURACY);
  assert.ok(bench.landingOn("camera").segments.every(({ wavelengthNm }) => wavelengthNm === 520));
  const { x, props } = bench.element("objective");
  const halfAngleDeg = degrees(Math.atan(props.widthMm / 2 / x));
  says`within ${halfAngleDeg}° of its axis`;
  says`that is one in ${100 / caughtPercent(bench)}`;
  says`carries ${100 * glowFrom(bench, "lamp")}% of the lamp`;
  says`the camera reads ${bench.percent("camera")}%`;
  says`catch only ${50 * (1 - cosDeg(halfAngleDeg))}%`;

  const narrow = tries("a **Width** of 24 mm for Lens 1", { objective: { Width: 24 } });
  says`falls to about ${narrow.percent("camera")}%`;

  const plain = tries("Turn off **Dichroic**", { dichroic: { Dichroic: false } });
  assert.equal(glowOf(plain).length, 0);
});

checkExample("glowing-edges", ({ bench, figure, says, tries }) => {
  const reachesEdgeWhole = ({ onto, children, share }) =>
    onto?.endsWith("edge") ||
    children.some((next) => next.share > 0.9999 * share && reachesEdgeWhole(next));
  const heldPercent = (lit) =>
    (100 * totalShare(glowOf(lit).filter(reachesEdgeWhole))) / glowFrom(lit, "daylight");
  figure(heldPercent(bench), "53.5", FAN_ACCURACY);
  const criticalDeg = degrees(Math.asin(1 / bench.index("sheet")));
  says`more than ${criticalDeg}° from square`;
  says`${100 * (1 - criticalDeg / 90)}% of the glow is caught`;
  says`and ${100 * cosDeg(criticalDeg)}% of the glow is trapped`;
  says`carries ${100 * glowFrom(bench, "daylight")}% of the beam`;

  const loose = tries("**Refractive index** to 1.1", { sheet: { "Refractive index": 1.1 } });
  for (const edge of ["left-edge", "right-edge"]) {
    says`each detector reads ${bench.percent(edge)}%`;
    says`each detector falls to ${loose.percent(edge)}%`;
  }

  const moved = tries("an **X** of 45 mm", { daylight: { X: 45 } });
  says`gets about ${moved.reading("left-edge") / moved.reading("right-edge")} times as much`;
});

checkExample("leaf", ({ bench, figure, says, tries }) => {
  figure(returnOn(bench, "violet-blue"), "0.21");
  assert.equal(glowFrom(bench, "green"), 0);
  says`Light at ${wavelengthOf(bench, "violet-blue")} nm`;
  says`as light, at ${glowOf(bench)[0].wavelengthNm} nm`;
  says`comes to ${returnOn(bench, "violet-blue")} of the absorbed`;

  const blue = tries("**Colour** of Source 2 to Blue", { green: { Colour: "Blue" } });
  assert.ok(glowFrom(blue, "green") > 0.15);

  const living = tries("a **Quantum yield** of 0.02", { extract: { "Quantum yield": 0.02 } });
  says`sinks to ${100 * returnOn(living, "violet-blue")}%`;
});
