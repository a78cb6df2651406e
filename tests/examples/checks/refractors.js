import assert from "node:assert/strict";

import { assertNear } from "../../support/optics.js";
import { beamOf, tanDeg } from "../support/beam.js";
import { checkExample } from "../support/checkExample.js";

/** How much steeper a star's light leaves than it came; it must leave parallel. */
function powerOf(bench, star = "high-star") {
  const { headingDeg, spreadDeg } = bench.beam(star);
  assertNear(spreadDeg, 0);
  return tanDeg(headingDeg) / tanDeg(bench.element(star).angleDeg);
}

const firstImage = (bench, star) => bench.beam(star, { from: "objective" }).focus;

checkExample("kepler", ({ bench, figure, says, tries }) => {
  figure(powerOf(bench), "−8.00");
  const { x, y } = firstImage(bench, "high-star");
  says`is ${-bench.element("high-star").angleDeg}° above`;
  says`are ${-y} mm apart. From the objective, ${x} mm away`;
  says`from ${bench.element("eyepiece").x - x} mm`;
  says`a slope ${-powerOf(bench)} times as steep`;
  says`written ${powerOf(bench)}`;
  assertNear(bench.beam("centre-star").widthMm, bench.element("centre-star").props.beamWidthMm / 8);

  const weaker = tries("Lens 2 a **Focal length** of 50 mm and an **X** of 250 mm", {
    eyepiece: { "Focal length": 50, X: 250 },
  });
  says`a weaker one: ${powerOf(weaker)}`;

  const drawnOut = tries("Lens 2 alone to an **X** of 235 mm", { eyepiece: { X: 235 } });
  says`image ${drawnOut.beam("centre-star").focus.x - 235} mm behind it`;
});

checkExample("galileo", ({ bench, figure, says, tries }) => {
  figure(powerOf(bench), "4.00");
  const eyepiece = bench.element("eyepiece");
  const { x } = firstImage(bench, "centre-star");
  says`${x} mm away, but a diverging eyepiece steps in ${x - eyepiece.x} mm early`;
  says`focal length is ${eyepiece.props.idealFocalMm} mm`;
  says`${powerOf(bench)} times as steeply`;
  says`only ${eyepiece.x} mm long`;

  const stronger = tries("**Focal length** of Lens 2 to −25 mm and its **X** to 175 mm", {
    eyepiece: { "Focal length": -25, X: 175 },
  });
  assertNear(powerOf(stronger), 8);
  const [green, red] = ["centre-star", "high-star"].map(
    (star) => stronger.beam(star, { onto: "eyepiece" }).spot,
  );
  assert.ok(green.y - red.y > (green.sizeMm + red.sizeMm) / 2);

  const open = tries("**Switch off** Lens 2", { eyepiece: { "Switch off": true } });
  says`meet ${open.beam("centre-star").focus.x} mm from the objective`;
});

checkExample("barlow", ({ bench, figure, says, tries, marks }) => {
  const plain = bench.beam("plain-edge").focus;
  const stretched = (scope) => scope.beam("long-edge").focus;
  const gainOf = (scope) => stretched(scope).y / (plain.y - bench.element("plain-objective").y);
  const throwMm = (scope) => stretched(scope).x - scope.element("barlow").x;
  const gapMm = (row) => bench.beam(`${row}-edge`).spot.y - bench.beam(`${row}-centre`).spot.y;

  figure(gainOf(bench), "2.00");
  assertNear(bench.beam("long-edge").spot.sizeMm, 0);
  says`land ${gapMm("plain")} mm apart. On the other they land ${gapMm("long")} mm apart`;
  marks(gapMm("plain"), gapMm("long"));
  const { x, props } = bench.element("barlow");
  says`${plain.x - x} mm short of its focus`;
  says`a focal length of ${props.idealFocalMm} mm`;
  says`take ${throwMm(bench)} mm to meet`;

  const forward = tries("Lens 2 forward to an **X** of 90 mm", { barlow: { X: 90 } });
  says`${throwMm(forward)} mm behind it, and the gain rises to ${gainOf(forward)}`;
  says`the gain is ${gainOf(tries("an **X** of 130 mm", { barlow: { X: 130 } }))}`;
});

checkExample("plossl", ({ bench, figure, says, tries }) => {
  const { focalMm } = bench.paraxial();
  figure(focalMm, "25.40");
  says`a focal length of ${focalMm} mm`;
  const stars = ["centre-star", "upper-star", "lower-star"];
  const beams = stars.map((star) => bench.beam(star));
  beams.forEach(({ spreadDeg }) => assertNear(spreadDeg, 0, 0.2));
  beams.slice(1).forEach(({ turnDeg }) => says`each turn through ${Math.abs(turnDeg)}°`);
  const leaving = beams.flatMap(({ segments }) => segments);
  says`cross ${beamOf(leaving).focus.x - Math.max(...leaving.map(({ x1 }) => x1))} mm behind`;

  const seen = (eye) =>
    stars.map((star) => eye.beam(star).segments.filter(({ onto }) => !onto).length);
  assert.deepEqual(seen(bench), [5, 5, 5]);
  assert.deepEqual(seen(tries("its **X** to 78 mm", { pupil: { X: 78 } })), [5, 0, 0]);
  assert.deepEqual(
    seen(tries("its **Slit width** to 3 mm", { pupil: { "Slit width": 3 } })),
    [3, 3, 3],
  );
});

checkExample("beam-expander", ({ bench, figure, says, tries }) => {
  const narrow = bench.beam("laser", { onto: "small-lens" });
  const wide = bench.beam("laser");
  figure(wide.widthMm / narrow.widthMm, "4.00");
  const { x } = bench.beam("laser", { from: "small-lens" }).focus;
  says`a point in ${x} mm`;
  says`it gets ${bench.element("large-lens").x - x} mm`;
  says`A beam ${narrow.widthMm} mm wide leaves ${wide.widthMm} mm wide`;

  const wobbled = tries("an **Angle** of 2°", { laser: { Angle: 2 } });
  assertNear(powerOf(wobbled, "laser"), -1 / 4);
  says`by only ${-wobbled.beam("laser").headingDeg}°`;

  const short = tries("**Focal length** of Lens 1 to −25 mm and its **X** to 50 mm", {
    "small-lens": { "Focal length": -25, X: 50 },
  });
  assertNear(short.beam("laser").widthMm, wide.widthMm);
  assertNear(short.beam("laser").spreadDeg, 0);
});
