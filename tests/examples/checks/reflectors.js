import assert from "node:assert/strict";

import { aimedAt } from "../../../app/content/examples/parts.js";
import { cosDeg, sinDeg } from "../../../modules/basics/index.js";
import { assertNear } from "../../support/optics.js";
import { beamOf, tanDeg } from "../support/beam.js";
import { checkExample, isNear, trend } from "../support/checkExample.js";

const imageOf = (bench, star = "star") => bench.beam(star, { from: "secondary", onto: "sensor" });
const primeFocusOf = (bench, star = "star") => bench.beam(star, { from: "primary" }).focus;

/** From how far the image moves when the star does. The axis itself is in the secondary's shadow. */
function focalMmOf(bench) {
  const [angleDeg, x] = [0.001, bench.element("secondary").x + 1];
  const solid = bench.with({ primary: { holeMm: 0 }, sensor: { enabled: false } });
  const pencil = solid.litBy({ x, angleDeg, rayCount: 2, beamWidthMm: 0.1 });
  const [upper, lower] = pencil.paths("probe").map((path) => path[2]);
  return Math.abs(beamOf([upper, lower]).focus.y) / tanDeg(angleDeg);
}

/** How far from their common focus the worst of some rays passes. */
const worstMissMm = ({ segments, focus }) =>
  Math.max(
    ...segments.map(({ x1, y1, headingDeg }) =>
      Math.abs((focus.y - y1) * cosDeg(headingDeg) - (focus.x - x1) * sinDeg(headingDeg)),
    ),
  );

checkExample("sphere-or-parabola", ({ bench, figure, says, tries, compares }) => {
  const { focus, spot } = bench.beam("right-star");
  figure(spot.sizeMm, "0.000000");
  says({
    f: -focus.y,
    sphere: bench.shown("left-detector"),
    parabola: bench.shown("right-detector"),
  });
  compares("middle", (lit) => lit.shown("left-detector"));
  tries("aside", (lit) => ({ no: worstMissMm(lit.beam("right-star", { from: "parabola" })) > 5 }));
});

checkExample("cup-caustic", ({ bench, figure, says, tries, compares }) => {
  function cuspMm(lit) {
    const { wavelengthsNm } = lit.element("sunlight").props;
    return -lit.paraxial({ wavelengthNm: wavelengthsNm[0] }).focusX;
  }
  const firstReflections = (lit) => beamOf(lit.paths("sunlight").map((path) => path[1]));
  figure(cuspMm(bench), "25.000");
  assert.ok(worstMissMm(firstReflections(bench)) > 10);
  says({ f: cuspMm(bench) });
  tries("parabola", (lit) => ({ point: isNear(worstMissMm(firstReflections(lit)), 0) }));
  compares("blue", cuspMm);
});

checkExample("newtonian", ({ bench, figure, says, tries }) => {
  const edges = ["moon-top", "moon-bottom"];
  const beamsOf = (scope) => edges.map((edge) => scope.beam(edge, { onto: "sensor" }));
  const [top, bottom] = beamsOf(bench).map(({ spot }) => spot);
  const centralRay = (lit, edge) =>
    lit.litBy(aimedAt([0, 0], bench.element(edge).angleDeg, 100)).beam("probe");
  const moon = Math.abs(
    centralRay(bench, "moon-top").spot.x - centralRay(bench, "moon-bottom").spot.x,
  );
  figure(moon, "6.5");
  assertNear(bench.power.escaped, 0);
  const [out, up] = [-(top.x + bottom.x) / 2, top.y];
  const [tilt, angle] = [
    bench.element("flat").angleDeg + 180,
    2 * bench.element("moon-bottom").angleDeg,
  ];
  says({ tilt, out, up, f: out + up, angle, moon });

  tries("remove", (lit) => {
    const [low, high] = edges.map((edge) => primeFocusOf(lit, edge));
    return { same: isNear(high.y - low.y, Math.abs(top.x - bottom.x), 0.05) };
  });
  tries("knock", (lit) => {
    const turn = lit.element("flat").angleDeg - bench.element("flat").angleDeg;
    const [before, after] = [bench, lit].map((it) => centralRay(it, "moon-top").headingDeg);
    return {
      turn,
      shift: Math.abs(beamsOf(lit)[0].spot.x - top.x),
      double: isNear(after - before, 2 * turn),
    };
  });
});

checkExample("cassegrain", ({ bench, figure, says, tries }) => {
  const [f, prime] = [focalMmOf(bench), primeFocusOf(bench)];
  figure(f, "800.0");
  assertNear(imageOf(bench).spot.sizeMm, 0, 0.001);
  assertNear(bench.power.escaped, 0);
  says({ f, primary: -prime.x, early: bench.element("secondary").x - prime.x, m: f / -prime.x });
  tries("nudge", (lit) => {
    const step = lit.element("secondary").x - bench.element("secondary").x;
    const shift = imageOf(lit).focus.x - imageOf(bench).focus.x;
    return { step, shift, ...trend(step, shift) };
  });
  tries("sphere", (lit) => {
    const blur = imageOf(lit).spot.sizeMm;
    return { blur, patch: blur > 1 };
  });
});

checkExample("gregorian", ({ bench, figure, says, tries }) => {
  const [f, prime] = [focalMmOf(bench), primeFocusOf(bench)];
  figure(f, "600.0");
  assertNear(imageOf(bench).spot.sizeMm, 0);
  assertNear(bench.power.escaped, 0);
  says({ f, primary: -prime.x, near: prime.x - bench.element("secondary").x });
  tries("higher", (lit) => {
    const shift = imageOf(lit).spot.y;
    return { shift, starSide: shift > 0 && primeFocusOf(lit).y < 0 };
  });
  tries("circle", (lit) => {
    const blur = imageOf(lit).spot.sizeMm;
    return {
      blur,
      second: blur > 1 && isNear(worstMissMm(lit.beam("star", { from: "primary" })), 0),
    };
  });
});
