import { sinDeg } from "../../../modules/basics/index.js";
import { degrees, totalShare } from "../../support/optics.js";
import { checkExample, isNear } from "../support/checkExample.js";
import { minimaOf, powerAt } from "../support/patterns.js";

/** The places of the dark bands on one side of a screen's middle. */
const darkBandsMm = (bench, fromMm, toMm) =>
  minimaOf(bench.pattern("screen", { fromMm, toMm, cells: 2000 }));

checkExample("single-slit", ({ bench, figure, says, compares }) => {
  const centralMm = (lit) => 2 * darkBandsMm(lit, 14, 34)[0];
  const central = centralMm(bench);
  const angle = degrees(Math.atan(central / 2 / bench.element("screen").x));
  figure(angle, "6.11");
  says({ angle, central });
  compares("narrow", centralMm);
  compares("red", centralMm);
});

checkExample("double-slit", ({ bench, figure, says, tries, compares }) => {
  const spacingMm = (lit) => 2 * darkBandsMm(lit, 4, 14)[0];
  const spacing = spacingMm(bench);
  figure(spacing, "12.66", 0.002);
  says({ spacing });
  compares("closer", spacingMm);
  const inTheDark = (lit) => powerAt(lit.pattern("screen"), spacing / 2);
  tries("cover", (lit) => ({ brighter: inTheDark(lit) > 20 * inTheDark(bench) }));
});

checkExample("grating", ({ bench, figure, says, compares }) => {
  function firstOrderDeg(lit, nm = 685) {
    const fan = lit.segments.filter(
      ({ wavelengthNm, headingDeg }) => wavelengthNm === nm && headingDeg > 0,
    );
    return Math.min(...fan.map(({ headingDeg }) => headingDeg));
  }
  figure(firstOrderDeg(bench.with({ lamp: { wavelengthsNm: [532] } }), 532), "18.61");
  says({
    lines: 1 / bench.element("grating").props.pitchMm,
    violet: firstOrderDeg(bench, 410),
    red: firstOrderDeg(bench),
  });
  compares("coarse", firstOrderDeg);
  compares("more", firstOrderDeg);
});

checkExample("soap-film", ({ bench, figure, tries }) => {
  const reflectances = (lit, aboveY = -Infinity) =>
    lit
      .paths("lamp")
      .filter(([ray]) => ray.y1 > aboveY)
      .map(([ray]) => totalShare(ray.children.filter(({ onto }) => onto === "screen")) / ray.share);
  // 2nt cos r for the thickest strip, at 65°.
  const { filmNm, filmIndex } = bench.element("film-8").props;
  const cancelledNm = 2 * filmNm * Math.sqrt(filmIndex ** 2 - sinDeg(65) ** 2);
  figure(reflectances(bench.with({ lamp: { wavelengthsNm: [cancelledNm] } }))[0], "0.000000");
  tries("thin", (lit) => ({
    black: Math.max(...reflectances(lit, -29)) < 0.05 * Math.max(...reflectances(bench)),
  }));
  tries("green", (lit) => ({
    bands: Math.min(...reflectances(lit).slice(0, -2)) < 0.05 * Math.max(...reflectances(lit)),
  }));
});

checkExample("newtons-rings", ({ bench, figure, says, compares }) => {
  const darkRingsMm = (lit) => darkBandsMm(lit, 5, 17);
  const [first, , , fourth] = darkRingsMm(bench);
  figure(first, "7.675", 0.005);
  says({ first, fourth });
  compares("blue", (lit) => darkRingsMm(lit)[0]);
  compares("flatter", (lit) => darkRingsMm(lit)[0]);
});

checkExample("michelson", ({ bench, figure, says, tries }) => {
  figure(bench.reading("detector"), "1.000");
  says({ reading: bench.shown("detector") });
  tries("quarter", (lit) => ({
    step: 1e6 * (lit.element("moving-mirror").x - bench.element("moving-mirror").x),
    none: isNear(lit.reading("detector"), 0),
  }));
  tries("one-arm", (lit) => ({
    after: lit.shown("detector"),
    quarter: isNear(lit.reading("detector"), 0.25),
  }));
});
