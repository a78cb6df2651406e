import assert from "node:assert/strict";

import { ofIndex } from "../../../app/content/examples/parts.js";
import { distance, originOf } from "../../../modules/basics/index.js";
import { LAMP_LINES_NM, LINE_NM } from "../../../modules/materials/index.js";
import { assertNear } from "../../support/optics.js";
import { beamOf } from "../support/beam.js";
import { checkExample, isNear } from "../support/checkExample.js";

const VIOLET = { wavelengthNm: 410 };
const DEEP_RED = { wavelengthNm: 685 };

/** The light that leaves when a source shines with other wavelengths. */
const leaving = (bench, id, ...wavelengthsNm) => bench.with({ [id]: { wavelengthsNm } }).beam(id);

/** Real glass absorbs a little, so no screen reads all the light. */
const allLands = (bench) => bench.paths("lamp").every((path) => path.at(-1).onto === "screen");

checkExample("white-light", ({ bench, figure, says, tries, compares }) => {
  const fanDeg = (lit) => lit.beam("lamp").spreadDeg;
  figure(leaving(bench, "lamp", LINE_NM.F, LINE_NM.C).spreadDeg, "1.68");
  assert.ok(allLands(bench));
  assert.ok(bench.beam("lamp", VIOLET).headingDeg < bench.beam("lamp", DEEP_RED).headingDeg);
  const deviation = -leaving(bench, "lamp", LINE_NM.d).turnDeg;
  says({
    red: bench.index("prism", 685),
    violet: bench.index("prism", 410),
    deviation,
    fan: fanDeg(bench),
  });
  tries("green", (lit) => ({ spot: allLands(lit) && lit.landingOn("screen").spot.sizeMm === 0 }));
  compares("water", fanDeg);
});

checkExample("undoing-a-prism", ({ bench, figure, says, tries, compares }) => {
  const band = bench.beam("lamp", { from: "twin", onto: "screen" });
  assert.ok(allLands(bench));
  figure(band.turnDeg, "0.000000");
  figure(band.spreadDeg, "0.000000");
  says({ fan: bench.beam("lamp", { from: "first" }).spreadDeg, band: band.widthMm });
  compares("close", (lit) => lit.beam("lamp").widthMm);
  tries("unlike", (lit) => {
    const spread = lit.beam("lamp").spreadDeg;
    return { spread, no: spread > 1 };
  });
});

checkExample("spectrometer", ({ bench, figure, says, tries }) => {
  const lineOf = (lit, wavelengthNm) => lit.beam("lamp", { wavelengthNm });
  const [violet, blue, green, yellow, otherYellow] = LAMP_LINES_NM.mercury;
  const apartMm = (lit, ...lines) => distance(...lines.map((nm) => originOf(lineOf(lit, nm).spot)));
  assert.ok(allLands(bench));
  figure(lineOf(bench, green).spot.sizeMm, "0.00");
  assert.ok(apartMm(bench, yellow, otherYellow) > 10 * lineOf(bench, yellow).spot.sizeMm);
  says({ violet, blue, green, yellow, otherYellow });
  tries("hydrogen", (lit) => {
    const turns = LAMP_LINES_NM.hydrogen.map(
      (wavelengthNm) => lit.beam("lamp", { from: "prism", wavelengthNm }).turnDeg,
    );
    return { red: allLands(lit) && turns.at(-1) === Math.max(...turns) };
  });
  tries("unfocused", (lit) => ({
    bands: lineOf(lit, green).spot.sizeMm > apartMm(lit, green, yellow),
  }));
});

checkExample("direct-vision", ({ bench, figure, says, tries }) => {
  const yellowTurn = (lit, lamp) => leaving(lit, lamp, LINE_NM.d).turnDeg;
  figure(yellowTurn(bench, "upper-lamp"), "0.0");
  assertNear(yellowTurn(bench, "lower-lamp"), 0, 0.1);
  assert.ok(bench.paths("lower-lamp").every((path) => path.length === 5));
  says({
    turn: -bench.beam("upper-lamp", { from: "crown" }).turnDeg,
    thinFan: bench.beam("upper-lamp").spreadDeg,
    fan: bench.beam("lower-lamp").spreadDeg,
  });
  tries("thinner", (lit) => {
    const deviation = -yellowTurn(lit, "upper-lamp");
    // Two real glasses always leave a secondary spectrum.
    return { deviation, turned: deviation > 1 && lit.beam("upper-lamp").spreadDeg < 0.006 };
  });
  tries("lighter", (lit) => {
    const deviation = -yellowTurn(lit, "lower-lamp");
    return { deviation, crown: deviation > 1 };
  });
});

checkExample("ice-halo", ({ bench, figure, says, marks, compares }) => {
  const YELLOW = { wavelengthNm: 585 };
  const deviationOf = (sky, colour = YELLOW) =>
    -sky.beam("sun", { from: "ice-3", ...colour }).turnDeg;
  const least = deviationOf(bench);
  figure(least, "21.8");
  marks(least);
  const [inside] = bench.beam("sun", { inside: "ice-3", ...YELLOW }).segments;
  says({
    least,
    apex: bench.face(inside.parent).refractionDeg + bench.face(inside).incidenceDeg,
    range: bench.element("ice-1").angleDeg - bench.element("ice-5").angleDeg,
    spread: bench.beam("sun", YELLOW).spreadDeg,
    red: deviationOf(bench, DEEP_RED),
    violet: deviationOf(bench, VIOLET),
  });
  assert.ok(deviationOf(bench.with({ "ice-3": { angleDeg: -10 } })) > least);
  compares("spin", deviationOf);
  compares("glass", deviationOf);
});

checkExample("rainbow", ({ bench, figure, says, tries, compares }) => {
  const staysIn = ({ children }) => children.find(({ inside }) => inside);
  const getsOut = ({ children }) => children.find(({ inside }) => !inside);
  const returning = ([ray]) => getsOut(staysIn(staysIn(ray)));
  const widestDeg = (lit) =>
    Math.max(
      ...lit.paths("sunbeam").map((path) => 180 - Math.abs(beamOf([returning(path)]).turnDeg)),
    );
  const bowDeg = (lit, nm = 588) =>
    widestDeg(lit.with({ sunbeam: { wavelengthsNm: [nm], rayCount: 64, beamWidthMm: 11 } }));
  figure(bowDeg(bench.with({ drop: ofIndex(1.333) })), "42.08");
  figure(bowDeg(bench, 700), "42.4");
  assert.ok(bench.paths("sunbeam").every((path) => returning(path).onto === "ground"));
  says({ limit: bowDeg(bench), violet: bowDeg(bench, 400), red: bowDeg(bench, 700) });
  tries("red", (lit) => ({ red: isNear(widestDeg(lit), widestDeg(bench)) }));
  compares("glass", bowDeg);
});
