import assert from "node:assert/strict";

import { assertNear } from "../../support/optics.js";
import { tanDeg } from "../support/beam.js";
import { checkExample, isNear, trend } from "../support/checkExample.js";

const NEAR_POINT_MM = 250;

const sizeOf = (bench) => Math.abs(bench.image().magnification);

checkExample("principal-focus", ({ bench, figure, says, tries, compares }) => {
  const focalMm = (lit) => lit.beam("beam").focus.x;
  figure(focalMm(bench), "80.000");
  says({ power: 1000 / focalMm(bench) });
  compares("stronger", focalMm);
  tries("tilt", (lit) => {
    const { x, y } = lit.beam("beam").focus;
    return { offset: -y, beside: isNear(x, 80) && y < -1 };
  });
});

checkExample("real-image", ({ bench, figure, says, tries }) => {
  figure(bench.beam("object").focus.x, "300.00");
  assertNear(bench.beam("object").spot.sizeMm, 0);
  says({ v: bench.image().x, m: -bench.image().magnification });
  tries("further", (lit) => ({ v: lit.image().x, less: isNear(sizeOf(lit), 1) }));
  tries("at-focus", (lit) => ({ parallel: isNear(lit.beam("object").spreadDeg, 0) }));
});

checkExample("magnifying-glass", ({ bench, figure, says, tries }) => {
  figure(bench.image().magnification, "4.00");
  assert.equal(bench.sight().focus, "sharp");
  says({ v: -bench.image().x, m: sizeOf(bench) });
  tries("nearer", (lit) => ({
    after: sizeOf(lit),
    less: sizeOf(lit) < 4 && lit.sight().focus === "behind",
  }));
  tries("outside", (lit) => ({
    realInverted: lit.image().isReal && lit.image().magnification < 0,
  }));
});

checkExample("diverging-lens", ({ bench, figure, says, tries, compares }) => {
  figure(bench.image().x, "-60.00");
  says({ v: -bench.image().x, m: bench.image().magnification });
  tries("close", (lit) => ({ m: sizeOf(lit), diminished: sizeOf(lit) < 1 }));
  compares("stronger", sizeOf);
});

checkExample("cover-half-the-lens", ({ bench, figure, says, tries }) => {
  const open = bench.with({ card: { enabled: false } });
  const ratio = bench.reading("screen") / open.reading("screen");
  figure(ratio, "0.50");
  says({ passed: 100 * ratio });
  const spotsOf = (lit) => lit.hit("screen").sources.filter(({ intensity }) => intensity > 0.1);
  const lampsSeen = (lit) =>
    spotsOf(lit)
      .map(({ sourceId }) => sourceId)
      .sort()
      .join();
  assert.equal(lampsSeen(bench), "bottom,middle,top");
  tries("middle", (lit) => ({ all: lampsSeen(lit) === "bottom,middle,top" }));
  tries("late", (lit) => ({ blue: lampsSeen(lit) === "middle,top" }));
});

checkExample("long-sight", ({ bench, figure, says, tries }) => {
  figure(bench.image().x, "-500.0");
  assert.equal(bench.sight().focus, "sharp");
  says({ v: -bench.image().x, power: 1000 / bench.element("glasses").props.idealFocalMm });
  tries("without", (lit) => ({ [lit.sight().focus]: true }));
  tries("far", (lit) => ({ [lit.sight().focus]: true }));
});

checkExample("microscope", ({ bench, figure, says, tries }) => {
  const speckMm = bench.element("right-speck").x;
  const innerImage = (scope) => scope.beam("right-speck", { from: "fold" }).focus;
  const totalOf = (scope) =>
    (NEAR_POINT_MM * Math.abs(tanDeg(scope.beam("right-speck").headingDeg))) / speckMm;
  figure(totalOf(bench), "100.0");
  const { x, y } = innerImage(bench);
  says({
    first: Math.abs(y - bench.element("fold").y) / speckMm,
    second: NEAR_POINT_MM / (bench.element("eyepiece").x - x),
    total: totalOf(bench),
    nearPoint: NEAR_POINT_MM,
  });
  tries("stronger", (lit) => ({ after: totalOf(lit), double: isNear(totalOf(lit), 200, 0.01) }));
  tries("raise", (lit) => {
    const shift = x - innerImage(lit).x;
    return { shift, ...trend(lit.element("objective").y, shift) };
  });
});

checkExample("concave-mirror", ({ bench, figure, says, tries }) => {
  figure(-bench.beam("object").focus.x, "150.00");
  says({ f: -bench.paraxial().focusX, v: -bench.image().x, m: -bench.image().magnification });
  tries("centre", (lit) => ({
    same: isNear(lit.image().magnification, -1) && isNear(lit.image().x, -200),
  }));
  tries("inside", (lit) => {
    const { magnification, isReal } = lit.image();
    return { larger: magnification, magnified: !isReal && magnification > 1 };
  });
});

checkExample("convex-mirror", ({ bench, figure, says, tries, compares }) => {
  figure(bench.beam("object").focus.x, "60.00");
  const f = bench.paraxial().focusX;
  says({ f, v: bench.image().x, m: bench.image().magnification });
  tries("far", (lit) => ({ newV: lit.image().x, inside: lit.image().x > 0 && lit.image().x < f }));
  compares("curved", sizeOf);
});
