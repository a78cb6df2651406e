import assert from "node:assert/strict";

import { assertNear, degrees } from "../../support/optics.js";
import { beamOf, tanDeg } from "../support/beam.js";
import { checkExample, isNear, trend } from "../support/checkExample.js";
import { minimaOf, peakOf, powerAt } from "../support/patterns.js";

/** The slope with which a star's light leaves, over that with which it came. It must leave parallel. */
function magnificationOf(bench, star = "high-star") {
  const { headingDeg, spreadDeg } = bench.beam(star);
  assertNear(spreadDeg, 0);
  return tanDeg(headingDeg) / tanDeg(bench.element(star).angleDeg);
}

const firstImage = (bench, star) => bench.beam(star, { from: "objective" }).focus;

checkExample("kepler", ({ bench, figure, says, compares }) => {
  figure(magnificationOf(bench), "-8.00");
  says({ gap: -firstImage(bench, "high-star").y, m: magnificationOf(bench) });
  assertNear(bench.beam("centre-star").widthMm, bench.element("centre-star").props.beamWidthMm / 8);
  compares("longer", (lit) => -magnificationOf(lit));
  compares("wider", (lit) => -magnificationOf(lit));
});

checkExample("galileo", ({ bench, figure, says, tries }) => {
  figure(magnificationOf(bench), "4.00");
  says({ m: magnificationOf(bench) });
  tries("stronger", (lit) => {
    assertNear(magnificationOf(lit), 8);
    const [green, red] = ["centre-star", "high-star"].map(
      (star) => lit.beam(star, { onto: "eyepiece" }).spot,
    );
    assert.ok(green.y - red.y > (green.sizeMm + red.sizeMm) / 2);
    return { after: green.x, ...trend(bench.element("eyepiece").x, green.x) };
  });
  tries("open", (lit) => ({ below: firstImage(lit, "high-star").y < -1 }));
});

checkExample("barlow", ({ bench, figure, says, marks, tries, compares }) => {
  const gapMm = (lit, row = "long") =>
    lit.beam(`${row}-edge`).spot.y - lit.beam(`${row}-centre`).spot.y;
  function gainOf(lit) {
    assertNear(lit.beam("long-edge").spot.sizeMm, 0, 0.01);
    return gapMm(lit) / gapMm(lit, "plain");
  }
  figure(gainOf(bench), "2.00");
  marks(gapMm(bench, "plain"), gapMm(bench));
  const [early, late] = ["plain", "long"].map(
    (row) => bench.beam(`${row}-edge`).focus.x - bench.element("barlow").x,
  );
  says({ plain: gapMm(bench, "plain"), long: gapMm(bench), early, late });
  compares("forward", gainOf);
  tries("converging", (lit) => ({ after: gapMm(lit), ...trend(1, gainOf(lit)) }));
});

checkExample("plossl", ({ bench, figure, says, tries }) => {
  const { focalMm } = bench.paraxial();
  figure(focalMm, "25.40");
  const stars = ["centre-star", "upper-star", "lower-star"];
  const beams = stars.map((star) => bench.beam(star));
  beams.forEach(({ spreadDeg }) => assertNear(spreadDeg, 0, 0.2));
  const leaving = beams.flatMap(({ segments }) => segments);
  const relief = beamOf(leaving).focus.x - Math.max(...leaving.map(({ x1 }) => x1));
  says({ f: focalMm, angle: Math.abs(beams[1].turnDeg), relief });

  const raysSeen = (lit) =>
    stars.map((star) => lit.beam(star).segments.filter(({ onto }) => !onto).length).join();
  assert.equal(raysSeen(bench), "5,5,5");
  tries("back", (lit) => ({ middle: raysSeen(lit) === "5,0,0" }));
  tries("small", (lit) => ({ all: raysSeen(lit) === "3,3,3" }));
});

checkExample("beam-expander", ({ bench, figure, says, tries }) => {
  const wide = bench.beam("laser").widthMm;
  figure(wide / bench.beam("laser", { onto: "small-lens" }).widthMm, "4.00");
  says({ wide });
  tries("tilt", (lit) => ({
    after: -lit.beam("laser").headingDeg,
    less: isNear(magnificationOf(lit, "laser"), -1 / 4),
  }));
  tries("diverging", (lit) => {
    const { widthMm, spreadDeg } = lit.beam("laser");
    return { same: isNear(widthMm, wide) && isNear(spreadDeg, 0) };
  });
});

checkExample("two-stars", ({ bench, figure, says, tries, compares }) => {
  function limitDeg(lit) {
    const alone = lit.litBy({
      x: -60,
      wavelengthsNm: lit.element("first-star").props.wavelengthsNm,
    });
    const [darkMm] = minimaOf(alone.pattern("sensor", { fromMm: 10, toMm: 20, cells: 1000 }));
    return degrees(Math.atan(darkMm / lit.element("sensor").x));
  }
  function dipOf(lit) {
    const cells = lit.pattern("sensor");
    return powerAt(cells, 0) / peakOf(cells);
  }
  figure(limitDeg(bench), "8.45");
  assert.ok(dipOf(bench) < 0.1);
  says({ limit: limitDeg(bench), separation: 2 * bench.element("first-star").angleDeg });
  tries("narrow", (lit) => ({ merged: dipOf(lit) > 0.99 }));
  compares("blue", limitDeg);
});
