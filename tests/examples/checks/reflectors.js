import assert from "node:assert/strict";

import { aimedAt } from "../../../app/content/examples/parts.js";
import { assertNear } from "../../support/optics.js";
import { beamOf, tanDeg } from "../support/beam.js";
import { checkExample } from "../support/checkExample.js";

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

checkExample("sphere-or-parabola", ({ bench, figure, says, tries }) => {
  const { focus, spot } = bench.beam("right-star");
  figure(spot.sizeMm, "0.000000");
  says`a radius of ${-bench.element("sphere").props.curvatureMm} mm`;
  says`a focal length of ${-focus.y} mm`;
  says`only ${bench.percent("left-detector")}% of the light`;
  assertNear(bench.reading("right-detector"), 1, 1e-6);

  const small = tries("**Beam width** of Source 1 to 150 mm", {
    "left-star": { "Beam width": 150 },
  });
  const edgeRays = small.with({ "left-star": { rayCount: 2 } }).beam("left-star");
  figure(edgeRays.focus.y - focus.y, "0.94");
  says`focus ${edgeRays.focus.y - focus.y} mm short`;

  const figured = tries("**Conic constant** of Mirror 1 down to −1", {
    sphere: { "Conic constant": -1 },
  });
  assertNear(figured.beam("left-star").spot.sizeMm, 0);
});

checkExample("newtonian", ({ bench, figure, says, tries }) => {
  const edges = ["moon-top", "moon-bottom"];
  const spotsOf = (scope) => edges.map((edge) => scope.beam(edge, { onto: "sensor" }).spot);
  const [top, bottom] = spotsOf(bench);
  const centralRayX = (edge) =>
    bench.litBy(aimedAt([0, 0], bench.element(edge).angleDeg, 100)).beam("probe").spot.x;
  const moonMm = Math.abs(centralRayX("moon-top") - centralRayX("moon-bottom"));
  figure(moonMm, "6.5");
  assertNear(bench.power.escaped, 0);
  says`set at ${bench.element("flat").angleDeg + 180}°`;
  const [out, up] = [-(top.x + bottom.x) / 2, top.y];
  says`${out} mm from the big mirror to the flat and ${up} mm`;
  says`the focal length, ${out + up} mm`;
  says`${bench.element("moon-bottom").angleDeg - bench.element("moon-top").angleDeg}° apart`;
  says`its image ${moonMm} mm wide`;
  says`measure ${Math.abs(top.x - bottom.x)} mm`;

  const unfolded = tries("**Switch off** Mirror 2", { flat: { "Switch off": true } });
  const [low, high] = edges.map((edge) => primeFocusOf(unfolded, edge));
  assertNear(low.x, -(out + up), 0.1);
  says`it is ${high.y - low.y} mm wide as before`;

  const knocked = tries("its **Angle** to −133°", { flat: { Angle: -133 } });
  says`the Moon by ${Math.abs(spotsOf(knocked)[0].x - top.x)} mm`;
});

checkExample("cassegrain", ({ bench, figure, says, tries }) => {
  const [focalMm, prime, { focus, spot }] = [focalMmOf(bench), primeFocusOf(bench), imageOf(bench)];
  const { x } = bench.element("secondary");
  figure(focalMm, "800.0");
  assertNear(spot.sizeMm, 0, 0.001);
  assertNear(bench.power.escaped, 0);
  says`a focal length of ${focalMm} mm`;
  says`it measures ${focus.x - x} mm`;
  says`a focus ${-prime.x} mm in front`;
  says`With ${x - prime.x} mm to go`;
  says`${focalMm / -prime.x} times slimmer`;

  const nudged = tries("Mirror 2 by one millimetre, to an **X** of −151 mm", {
    secondary: { X: -151 },
  });
  says`leaps back ${imageOf(nudged).focus.x - focus.x} mm`;

  const sphere = tries("Mirror 2 a plain sphere, with a **Conic constant** of 0", {
    secondary: { "Conic constant": 0 },
  });
  says`a blob ${imageOf(sphere).spot.sizeMm} mm across`;
});

checkExample("gregorian", ({ bench, figure, says, tries }) => {
  const [focalMm, prime, { focus, spot }] = [focalMmOf(bench), primeFocusOf(bench), imageOf(bench)];
  const { x } = bench.element("secondary");
  figure(focalMm, "600.0");
  assertNear(spot.sizeMm, 0);
  assertNear(bench.power.escaped, 0);
  says`a point ${-prime.x} mm in front`;
  says`run on for ${prime.x - x} mm`;
  says`${focus.x - x} mm from the small mirror`;
  says`a focal length of ${focalMm} mm`;

  const higher = tries("the source's **Angle** to −0.5°", { star: { Angle: -0.5 } });
  says`*up* by ${imageOf(higher).spot.y} mm`;
  assert.ok(primeFocusOf(higher).y < 0);

  const circle = tries("Mirror 2 a **Conic constant** of 0", {
    secondary: { "Conic constant": 0 },
  });
  says`the second is ${imageOf(circle).spot.sizeMm} mm wide`;
});
