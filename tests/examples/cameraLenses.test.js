import assert from "node:assert/strict";

import { assertNear, checkExample } from "./support/checkExample.js";

const BUNDLES = ["centre", "rising", "falling"];

const onSensor = (bench, bundle) => bench.beam(bundle, { onto: "sensor" });

function assertInFocus(bench, blurMm, bundles = BUNDLES) {
  for (const bundle of bundles) {
    const { share, spot } = onSensor(bench, bundle);
    assertNear(share, 1);
    assertNear(spot.sizeMm, 0, blurMm);
  }
}

/** Focal length over the width of the parallel beam that gets through. */
function fNumber(bench) {
  const beamWidthMm = 51;
  const lit = bench.litBy({ x: -10, rayCount: 64, beamWidthMm });
  return bench.paraxial().focalMm / (beamWidthMm * lit.reading("sensor"));
}

checkExample("cooke-triplet", ({ bench, figure, says, tries }) => {
  const { focalMm } = bench.paraxial();
  figure(focalMm, "52.04");
  assertInFocus(bench, 0.2);
  says`${bench.element("rising").angleDeg}° to either side`;
  says`a focal length of ${focalMm} mm`;

  const pair = tries("Select Lens 2 and turn off **Switched on**", {
    "lens-2": { enabled: false },
  });
  says`collapses to ${pair.paraxial().focalMm} mm`;

  const stopped = tries("the slit's **Opening** to 6 mm", { stop: { widthMm: 6 } });
  for (const bundle of BUNDLES) {
    assert.ok(onSensor(stopped, bundle).share < 0.6);
    assertNear(onSensor(stopped, bundle).spot.y, onSensor(bench, bundle).spot.y, 0.05);
  }
});

checkExample("tessar", ({ bench, figure, says, tries }) => {
  const { focalMm } = bench.paraxial();
  figure(focalMm, "52.03");
  assertInFocus(bench, 0.2);
  says`here at ${bench.element("rising").angleDeg}°`;
  says`the index is ${bench.index("lens-3")} and on the other ${bench.index("lens-4")}`;
  const depthMm = Math.max(...onSensor(bench, "centre").segments.map(({ x1 }) => x1));
  says`${depthMm} mm deep, for a focal length of ${focalMm} mm`;

  const flat = tries("the **Back radius** of Lens 3 and the **Front radius** of Lens 4 flat", {
    "lens-3": { r2Mm: null },
    "lens-4": { r1Mm: null },
  });
  says`focuses ${flat.beam("rising").focus.x - flat.beam("centre").focus.x} mm further back`;

  const moved = tries("the screen's **X** to 66 mm", { sensor: { x: 66 } });
  says`a patch ${moved.beam("centre").spot.sizeMm} mm wide`;
});

checkExample("sonnar", ({ bench, figure, says, tries }) => {
  const { focalMm } = bench.paraxial();
  figure(focalMm, "100.03");
  figure(fNumber(bench), "2.0");
  assertInFocus(bench, 0.2);
  says`a focal length of ${focalMm} mm`;
  says`what f/${fNumber(bench)} means`;
  const crossesAirFace = ({ inside, parent }) => parent && !inside !== !parent.inside;
  assert.equal(bench.paths("centre")[0].filter(crossesAirFace).length, 6);

  const lenses = bench.elements.filter(({ kind }) => kind === "lens");
  const uncoated = Object.fromEntries(lenses.map(({ id }) => [id, { coated: false }]));
  const bare = tries("Turn off **Coated** on all six", uncoated);
  says`Only ${100 * bare.paths("centre")[5].at(-1).intensity}% of the central ray`;

  const stopped = tries("the slit's **Opening** to 15 mm", { stop: { widthMm: 15 } });
  says`about f/${fNumber(stopped)}`;
  assert.ok(stopped.beam("centre", { onto: "stop" }).share > 0.4);
});
