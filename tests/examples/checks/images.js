import assert from "node:assert/strict";

import { assertNear } from "../../support/optics.js";
import { tanDeg } from "../support/beam.js";
import { checkExample } from "../support/checkExample.js";

const NEAR_POINT_MM = 250;

const imageOf = (bench, id = "tip") => bench.beam(id, { from: "lens" }).focus;
const magnificationOf = (bench) => imageOf(bench).y / bench.element("tip").y;

checkExample("real-image", ({ bench, figure, says, tries }) => {
  const [u, v, f] = [-bench.element("tip").x, imageOf(bench).x, bench.paraxial().focalMm];
  figure(v, "300.00");
  assertNear(bench.beam("tip").spot.sizeMm, 0);
  assertNear(magnificationOf(bench), -2);
  says`1/u + 1/v = 1/f`;
  says`u is ${u} mm and the focal length f is ${f} mm, which leaves ${v} mm`;
  says`m = v/u, so this image is ${-magnificationOf(bench)} times as tall`;
  assertNear(bench.paths("tip").at(-1)[0].headingDeg, 0, 0.001);

  const further = tries("the source's **X** to −200 mm", { tip: { X: -200 } });
  says`comes in to ${imageOf(further).x} mm`;
  assertNear(magnificationOf(further), -1);

  const atFocus = tries("its **X** to −100 mm", { tip: { X: -100 } });
  assertNear(atFocus.beam("tip").spreadDeg, 0);
});

checkExample("magnifying-glass", ({ bench, figure, says, tries, marks }) => {
  figure(magnificationOf(bench), "6.00");
  says`about ${NEAR_POINT_MM} mm, the customary`;
  says`stands ${-bench.element("tip").x} mm from a lens`;
  says`focal length is ${bench.paraxial().focalMm} mm`;
  says`arrow ${-imageOf(bench).x} mm from the lens`;
  says`${magnificationOf(bench)} times the size`;
  marks(-imageOf(bench).x);

  const nearer = tries("an **X** of −25 mm", { tip: { X: -25 } });
  says`drops to ${magnificationOf(nearer)}`;

  const outside = tries("an **X** of −75 mm", { tip: { X: -75 } });
  assert.ok(imageOf(outside).x > 0 && magnificationOf(outside) < 0);
});

checkExample("diverging-lens", ({ bench, figure, says, tries }) => {
  figure(imageOf(bench).x, "−66.7");
  assertNear(magnificationOf(bench), 1 / 3);
  says`focal length of ${bench.paraxial().focalMm} mm and an object ${-bench.element("tip").x} mm`;
  says`image ${-imageOf(bench).x} mm from the lens`;

  const nearer = tries("its **X** is −150 mm", { lens: { X: -150 } });
  says`only to ${magnificationOf(nearer)} of life size`;

  const stronger = tries("a **Focal length** of −25 mm", { lens: { "Focal length": -25 } });
  says`shrinks to ${magnificationOf(stronger)}`;
});

checkExample("cover-half-the-lens", ({ bench, figure, says, tries }) => {
  const open = bench.with({ card: { enabled: false } });
  const ratio = bench.reading("screen") / open.reading("screen");
  figure(ratio, "0.50");
  says`receives ${ratio} of the light`;

  const ring = tries("the card's **Y** to 0 mm", { card: { Y: 0 } });
  const landing = (covered, lamp) => covered.beam(lamp, { onto: "screen" });
  for (const lamp of ["top", "middle", "bottom"]) {
    assertNear(landing(bench, lamp).share, 0.5);
    assertNear(landing(bench, lamp).spot.y, landing(open, lamp).spot.y);
    assert.equal(landing(ring, lamp).segments.length, 2);
  }

  const late = tries("an **X** of 95 mm", { card: { X: 95 } });
  assertNear(late.beam("bottom", { onto: "card" }).share, 1);
  assertNear(landing(late, "top").share, 1);
});

checkExample("microscope", ({ bench, figure, says, tries }) => {
  const speckMm = bench.element("right-speck").x;
  const fold = bench.element("fold");
  const innerImage = (scope) => scope.beam("right-speck", { from: "fold" }).focus;
  const power = (scope) =>
    (NEAR_POINT_MM * Math.abs(tanDeg(scope.beam("right-speck").headingDeg))) / speckMm;

  figure(power(bench), "100.0");
  const { x, y } = innerImage(bench);
  const objectiveMm = bench.element("objective").props.idealFocalMm;
  const viewingMm = bench.element("eyepiece").x - x;
  says`${speckMm - bench.element("left-speck").x} mm apart`;
  says`focal length of only ${objectiveMm} mm`;
  says`${fold.y + x - objectiveMm} mm beyond`;
  says`there are ${Math.abs(y - fold.y) / speckMm} times further apart`;
  says`from ${viewingMm} mm away instead of the usual ${NEAR_POINT_MM} mm`;
  says`another factor of ${NEAR_POINT_MM / viewingMm}`;
  says`were ${power(bench)} times further apart`;

  const stronger = tries(
    "Lens 2 a **Focal length** of 12.5 mm, then refocus by setting its **X** to 112.5 mm",
    { eyepiece: { "Focal length": 12.5, X: 112.5 } },
  );
  assertNear(stronger.beam("right-speck").spreadDeg, 0);
  says`now have ${power(stronger)} times`;

  const raised = tries("Lens 1 by a hair, to a **Y** of 0.2 mm", { objective: { Y: 0.2 } });
  says`leaps ${x - innerImage(raised).x} mm`;
});
