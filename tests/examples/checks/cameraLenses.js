import assert from "node:assert/strict";

import { assertNear } from "../../support/optics.js";
import { tanDeg } from "../support/beam.js";
import { checkExample } from "../support/checkExample.js";

const idsOf = (bench, wanted) =>
  bench.elements.filter(({ kind }) => kind === wanted).map(({ id }) => id);

const each = (ids, change) => Object.fromEntries(ids.map((id) => [id, change]));

const onSensor = (bench, bundle) => bench.beam(bundle, { onto: "sensor" });

function assertInFocus(bench, blurMm) {
  for (const bundle of idsOf(bench, "source")) {
    const { segments, spot } = bench.beam(bundle);
    assert.ok(segments.every(({ onto }) => onto.endsWith("sensor")));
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

  const pair = tries("**Switch off** Lens 2", {
    "lens-2": { "Switch off": true },
  });
  says`collapses to ${pair.paraxial().focalMm} mm`;

  const stopped = tries("the **Slit width** to 6 mm", { stop: { "Slit width": 6 } });
  for (const bundle of idsOf(bench, "source")) {
    assert.ok(onSensor(stopped, bundle).share < 0.7);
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
    "lens-3": { "Back radius": null },
    "lens-4": { "Front radius": null },
  });
  says`focuses ${flat.beam("rising").focus.x - flat.beam("centre").focus.x} mm further back`;

  const moved = tries("the screen's **X** to 66 mm", { sensor: { X: 66 } });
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

  const uncoated = each(idsOf(bench, "lens"), { Coated: false });
  const bare = tries("Turn off **Coated** on all six", uncoated);
  says`Only ${100 * bare.paths("centre")[3].at(-1).intensity}% of the central ray`;

  const stopped = tries("the **Slit width** to 15 mm", { stop: { "Slit width": 15 } });
  says`about f/${fNumber(stopped)}`;
  assert.ok(stopped.beam("centre", { onto: "stop" }).share > 0.4);
});

checkExample("double-gauss", ({ bench, figure, says, tries }) => {
  const { focalMm } = bench.paraxial();
  figure(focalMm, "100.59");
  assertInFocus(bench, 0.35);
  const { angleDeg } = bench.element("falling");
  says`a point ${-angleDeg}° off the axis`;
  const heightAt = (onto) => bench.beam("falling", { onto }).spot.y;
  assert.ok(heightAt("lens-1") > 5 && heightAt("lens-6") < -5);
  says`a focal length of ${focalMm} mm, an aperture of f/${fNumber(bench)}`;
  says`only ${100 * (1 - heightAt("sensor") / (focalMm * tanDeg(angleDeg)))}% from where`;

  function colourGapMm(lit) {
    const landing = (wavelengthNm) => lit.beam("falling", { onto: "sensor", wavelengthNm }).spot.y;
    return Math.abs(landing(410) - landing(685));
  }
  const balanced = tries("the **Colour** of Source 2 to White", { falling: { Colour: "White" } });
  says`within ${colourGapMm(balanced)} mm`;

  const lopsided = tries(
    "Lens 6 with a **Cauchy B** of 0",
    { "lens-6": { "Cauchy B": 0 } },
    balanced,
  );
  says`grows to ${colourGapMm(lopsided)} mm`;
});

checkExample("petzval", ({ bench, figure, says, tries }) => {
  const { focalMm } = bench.paraxial();
  figure(focalMm, "99.94");
  assertInFocus(bench, 0.4);
  says`The focal length is ${focalMm} mm`;
  const { beamWidthMm } = bench.element("centre").props;
  says`${beamWidthMm} mm across, shrinks to a spot of ${bench.beam("centre").spot.sizeMm} mm`;
  says`${bench.element("rising").angleDeg}° off the axis`;

  const moved = tries("an **X** of 148.8 mm", { sensor: { X: 148.8 } });
  says`swells to ${moved.beam("centre").spot.sizeMm} mm`;
  for (const bundle of ["rising", "falling"]) {
    says`about ${bench.beam(bundle).focus.x - bench.element("sensor").x} mm before`;
    assert.ok(moved.beam(bundle).spot.sizeMm < bench.beam(bundle).spot.sizeMm / 2);
  }

  const rearOff = each(["lens-3", "lens-4"], { "Switch off": true });
  const front = tries("**Switch off** Lens 3 and Lens 4", rearOff);
  says`with a focal length of ${front.paraxial().focalMm} mm`;
});

checkExample("telephoto", ({ bench, figure, says, tries, marks }) => {
  const { focalMm, focusX } = bench.paraxial();
  figure(focalMm, "127.02");
  assertInFocus(bench, 0.1);
  for (const row of ["", "plain-"]) {
    says`land ${bench.beam(`${row}rising`).spot.y - bench.beam(`${row}centre`).spot.y} mm apart`;
  }
  says`the same focal length, ${focalMm} mm`;
  says`is only ${bench.element("sensor").x} mm`;
  marks(bench.element("sensor").x, focalMm);
  assertNear(focusX - focalMm, bench.element("plain-lens").x, 0.5);

  const rearOff = each(["lens-3", "lens-4", "lens-5"], { "Switch off": true });
  const front = tries("**Switch off** Lens 3, Lens 4 and Lens 5", rearOff);
  says`a focal length of just ${front.paraxial().focalMm} mm`;

  const short = tries("Lens 6 to an **X** of 0 mm", { "plain-lens": { X: 0 } });
  says`a blur ${short.beam("plain-centre").spot.sizeMm} mm wide`;
});
