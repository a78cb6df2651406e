import assert from "node:assert/strict";

import { aimedAt } from "../../../app/content/examples/parts.js";
import { distance } from "../../../modules/basics/index.js";
import { checkExample, isNear } from "../support/checkExample.js";
import { widthBelow } from "../support/patterns.js";

const DARK = 1e-6;

checkExample("shadow", ({ bench, figure, says, compares }) => {
  const shadowMm = (lit) => widthBelow(lit.pattern("screen", { fromMm: -62.5, toMm: 62.5 }), DARK);
  figure(shadowMm(bench), "50.0");
  says({ shadow: shadowMm(bench) });
  compares("nearer", shadowMm);
  compares("brighter", shadowMm);
});

checkExample("eclipse", ({ bench, figure, says, tries }) => {
  const onEarth = (lit) => lit.pattern("earth", { fromMm: -50, toMm: 50 });
  const { x, props } = bench.element("moon");
  const length = (x * props.widthMm) / (bench.element("sun").props.beamWidthMm - props.widthMm);
  // 36 mm × (1 − 70/98.2). The Sun is read in slices, and its outermost lie a little inside its edges.
  figure(widthBelow(onEarth(bench), DARK), "10.3", 0.25);
  says({ length });
  tries("further", (lit) => ({ gone: widthBelow(onEarth(lit), 0.01) === 0 }));
  tries("point", (lit) => {
    const cells = onEarth(lit);
    return {
      umbra: widthBelow(cells, DARK) > 50 && widthBelow(cells, 0.8) - widthBelow(cells, DARK) < 1,
    };
  });
});

checkExample("pinhole-camera", ({ bench, figure, says, tries, compares }) => {
  const spotOf = (lit) => lit.beam("yellow", { onto: "screen" }).spot;
  figure(spotOf(bench).y, "-10.00");
  assert.equal(bench.landingOn("screen").segments.length, 5);
  says({ image: -spotOf(bench).y });
  compares("longer", (lit) => -spotOf(lit).y);
  tries("wide", (lit) => ({
    gain: lit.reading("screen") / bench.reading("screen"),
    blurred: spotOf(lit).sizeMm > 20,
  }));
});

checkExample("law-of-reflection", ({ bench, figure, says, tries }) => {
  const leavingDeg = (lit) => lit.beam("ray").headingDeg;
  figure(90 - leavingDeg(bench), "40.000");
  says({ incidence: bench.face(bench.segments[0]).incidenceDeg });
  tries("lower", (lit) => {
    const reflection = 90 - leavingDeg(lit);
    return {
      fromMirror: -lit.element("ray").angleDeg,
      reflection,
      fromNormal: isNear(reflection, 70),
    };
  });
  tries("turn", (lit) => {
    const turn = lit.element("mirror").angleDeg - bench.element("mirror").angleDeg;
    const swing = leavingDeg(lit) - leavingDeg(bench);
    return { turn, swing, double: isNear(swing, 2 * turn) };
  });
});

checkExample("plane-mirror", ({ bench, figure, tries, compares }) => {
  figure(bench.sight().point[0], "150.00");
  assert.equal(bench.sight().focus, "sharp");
  assert.equal(bench.image().isReal, false);
  tries("eye", (lit) => ({ stays: distance(lit.sight().point, bench.sight().point) < 1e-3 }));
  compares("further", (lit) => lit.image().y);
});

checkExample("diffuse-reflection", ({ bench, figure, says, tries }) => {
  // Lambert's law gives a flat detector the sine of its half angle, which is 15/√(15² + 76²).
  figure(bench.reading("paper-detector"), "0.1936", 0.02);
  says({ mirror: bench.shown("mirror-detector"), paper: bench.shown("paper-detector") });
  tries("rough", (lit) => ({
    after: lit.shown("mirror-detector"),
    some: isNear(lit.reading("mirror-detector"), 0.5, 0.45),
  }));
  tries("red", (lit) => ({ black: lit.reading("paper-detector") === 0 }));
});

checkExample("periscope", ({ bench, figure, says, tries }) => {
  const heightAtEye = (lit, ray) => lit.beam(ray, { onto: "eye" }).spot.y;
  const isUpright = (lit) => heightAtEye(lit, "top") > heightAtEye(lit, "bottom");
  figure(bench.beam("top").turnDeg, "0.000000");
  assert.ok(isUpright(bench));
  says({ incidence: bench.face(bench.segments[0]).incidenceDeg });
  tries("behind", (lit) => ({ inverted: !isUpright(lit) }));
  tries("tilt", (lit) => ({
    level: isNear(lit.beam("top", { from: "lower-mirror" }).headingDeg, 0),
  }));
});

checkExample("two-mirrors", ({ bench, figure, says, tries, compares }) => {
  /** A reflected ray seems to come from as far straight behind it as it has really travelled. */
  function imageCount(lit) {
    const travelled = (segment) => (segment ? segment.lengthMm + travelled(segment.parent) : 0);
    const points = lit.segments
      .filter(({ parent }) => parent)
      .map((ray) => aimedAt([ray.x1, ray.y1], ray.headingDeg, travelled(ray.parent)));
    const firstAt = ({ x, y }) =>
      points.find((other) => Math.hypot(other.x - x, other.y - y) < 0.1);
    return new Set(points.map(firstAt)).size;
  }
  figure(imageCount(bench), "5");
  assert.equal(Math.max(...bench.paths("candle").map((path) => path.length - 1)), 3);
  const [right, left] = ["right-mirror", "left-mirror"].map(bench.element);
  says({ angle: 180 - (right.angleDeg - left.angleDeg), images: imageCount(bench) });
  tries("square", (lit) => ({ three: imageCount(lit) === 3 }));
  compares("aside", imageCount);
});
