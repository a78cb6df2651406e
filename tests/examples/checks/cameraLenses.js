import assert from "node:assert/strict";

import { assertNear } from "../../support/optics.js";
import { tanDeg } from "../support/beam.js";
import { checkExample, isNear } from "../support/checkExample.js";

const idsOf = (bench, wanted) =>
  bench.elements.filter(({ kind }) => kind === wanted).map(({ id }) => id);

const onSensor = (bench, bundle) => bench.beam(bundle, { onto: "sensor" });
const focalMmOf = (bench) => bench.paraxial().focalMm;
const centralSpotMm = (bench) => bench.beam("centre").spot.sizeMm;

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
  return focalMmOf(bench) / (beamWidthMm * lit.landingOn("sensor").share);
}

checkExample("cooke-triplet", ({ bench, figure, says, tries, compares }) => {
  figure(focalMmOf(bench), "52.04");
  assertInFocus(bench, 0.2);
  says({ f: focalMmOf(bench) });
  compares("remove", focalMmOf);
  tries("stop", (lit) => ({
    dimmer: idsOf(bench, "source").every(
      (id) =>
        onSensor(lit, id).share < 0.7 &&
        isNear(onSensor(lit, id).spot.y, onSensor(bench, id).spot.y, 0.05),
    ),
  }));
});

checkExample("tessar", ({ bench, figure, says, tries, compares }) => {
  figure(focalMmOf(bench), "52.03");
  assertInFocus(bench, 0.2);
  const depth = Math.max(...onSensor(bench, "centre").segments.map(({ x1 }) => x1));
  says({ f: focalMmOf(bench), depth });
  tries("flat", (lit) => {
    const gap = lit.beam("rising").focus.x - lit.beam("centre").focus.x;
    return { gap, no: gap > 1 };
  });
  compares("sensor", centralSpotMm);
});

checkExample("sonnar", ({ bench, figure, says, tries, compares }) => {
  figure(focalMmOf(bench), "100.03");
  figure(fNumber(bench), "2.0");
  assertInFocus(bench, 0.2);
  says({ f: focalMmOf(bench), number: fNumber(bench) });
  const crossesAirFace = ({ inside, parent }) => parent && !inside !== !parent.inside;
  assert.equal(bench.paths("centre")[0].filter(crossesAirFace).length, 6);
  tries("bare", (lit) => {
    const { intensity } = lit.paths("centre")[3].at(-1);
    return { passed: 100 * intensity, twoThirds: isNear(intensity, 2 / 3, 0.05) };
  });
  compares("stop", fNumber);
});

checkExample("double-gauss", ({ bench, figure, says, tries }) => {
  const f = focalMmOf(bench);
  figure(f, "100.59");
  assertInFocus(bench, 0.35);
  const heightAt = (onto) => bench.beam("falling", { onto }).spot.y;
  assert.ok(heightAt("lens-1") > 5 && heightAt("lens-6") < -5);
  const idealMm = f * tanDeg(bench.element("falling").angleDeg);
  says({ f, distortion: 100 * (1 - heightAt("sensor") / idealMm) });

  function colourGapMm(lit) {
    const landing = (wavelengthNm) => lit.beam("falling", { onto: "sensor", wavelengthNm }).spot.y;
    return Math.abs(landing(410) - landing(685));
  }
  tries("white", (lit) => ({ gap: colourGapMm(lit), point: colourGapMm(lit) < 0.25 }));
  tries("unbalance", (lit) => ({ after: colourGapMm(lit), more: colourGapMm(lit) > 0.25 }));
});

checkExample("petzval", ({ bench, figure, says, compares }) => {
  const f = focalMmOf(bench);
  figure(f, "99.94");
  assertInFocus(bench, 0.4);
  const shift = bench.beam("rising").focus.x - bench.element("sensor").x;
  says({
    f,
    shift,
    spot: centralSpotMm(bench),
    number: f / bench.element("centre").props.beamWidthMm,
  });
  compares("sensor", centralSpotMm);
  compares("front", focalMmOf);
});

checkExample("telephoto", ({ bench, figure, says, marks, tries, compares }) => {
  const { focalMm, focusX } = bench.paraxial();
  figure(focalMm, "127.02");
  assertInFocus(bench, 0.1);
  const heightOf = (row) => bench.beam(`${row}rising`).spot.y - bench.beam(`${row}centre`).spot.y;
  assertNear(heightOf(""), heightOf("plain-"), 0.05);
  says({ f: focalMm, height: heightOf(""), length: bench.element("sensor").x });
  marks(bench.element("sensor").x, focalMm);
  assertNear(focusX - focalMm, bench.element("plain-lens").x, 0.5);
  compares("front", focalMmOf);
  tries("short", (lit) => {
    const blur = lit.beam("plain-centre").spot.sizeMm;
    return { blur, blurred: blur > 1 };
  });
});
