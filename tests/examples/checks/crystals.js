import assert from "node:assert/strict";

import { WAVE } from "../../../modules/engine/index.js";
import { assertNear } from "../../support/optics.js";
import { beamOf, tanDeg } from "../support/beam.js";
import { checkExample } from "../support/checkExample.js";
import { threshold } from "../support/threshold.js";

const QUARTZ_WEDGES = {
  "front-wedge": { Crystal: "Crystal quartz" },
  "back-wedge": { Crystal: "Crystal quartz" },
};

/** The rays that the lamp's one ray becomes as it enters the first crystal. */
const entering = (bench) => bench.segments[0].children.filter(({ inside }) => inside);

checkExample("calcite", ({ bench, figure, says, tries }) => {
  const { spreadDeg, spot } = beamOf(entering(bench));
  figure(spreadDeg, "6.22");
  says`veers off by ${spreadDeg}°`;
  says`${spot.sizeMm} mm apart`;
  assertNear(bench.landingOn("screen").spreadDeg, 0);
  const { ordinaryN, extraordinaryN } = bench.element("calcite").props;
  says`an index of ${ordinaryN}, and light that vibrates along it finds ${extraordinaryN}`;

  const linear = tries("**Polarization** Linear", { lamp: { Polarization: "Linear" } });
  assert.deepEqual(
    entering(linear).map(({ wave }) => wave),
    [WAVE.EXTRAORDINARY],
  );

  const endOn = tries("**Optic axis** to 0°", { calcite: { "Optic axis": 0 } });
  assertNear(endOn.landingOn("screen").spot.sizeMm, 0);
});

checkExample("glan-prism", ({ bench, figure, says, tries }) => {
  const crossesCut = (lit, wanted) =>
    entering(lit)
      .find(({ wave }) => wave === wanted)
      .children.some(({ inside }) => !inside);
  function cutAt(cutDeg) {
    const half = 25 * tanDeg(cutDeg);
    // prettier-ignore
    return bench.with({ "front-wedge": { x: -8, vertices: [[-half, -25], [half, -25], [-half, 25]] } });
  }
  const waves = [WAVE.ORDINARY, WAVE.EXTRAORDINARY];
  const [least, most] = waves.map((wave) =>
    threshold((cutDeg) => crossesCut(cutAt(cutDeg), wave), 35, 45),
  );
  figure(least, "37.1");
  figure(most, "42.3");
  assertNear(bench.landingOn("ahead").polarization.degree, 1, 1e-6);
  assert.ok(bench.reading("aside") > 0.4);
  says`than ${least}°. The other holds out until ${most}°`;
  says`made at ${bench.face(entering(bench)[0]).incidenceDeg}°`;
  says`gets ${bench.percent("ahead")}%`;

  const tilted = tries("an **Angle** of 6°", { lamp: { Angle: 6 } });
  says`only ${100 * tilted.landingOn("ahead").polarization.degree}% polarized`;

  const quartz = tries("Crystal quartz as the **Crystal** of both wedges", QUARTZ_WEDGES);
  assert.ok(waves.every((wave) => crossesCut(quartz, wave)));
});

checkExample("wollaston", ({ bench, figure, says, tries }) => {
  const isProng = ({ from, inside, intensity }) =>
    from === "back-wedge" && !inside && intensity > 0.2;
  const forkDeg = (lit) => beamOf(lit.segments.filter(isProng)).spreadDeg;
  figure(forkDeg(bench), "7.2");
  says`leans by ${bench.face(entering(bench)[0]).incidenceDeg}°`;
  says`${forkDeg(bench)}° wide`;
  for (const prong of ["level", "upright"]) says`with ${bench.percent(prong)}% of the lamp's light`;
  assertNear(bench.landingOn("level").polarization.angleDeg, 0);
  assertNear(bench.landingOn("upright").polarization.angleDeg, 90);

  const slanted = tries("**Polarization** to Linear and its **Polarization angle** to 30°", {
    lamp: { Polarization: "Linear", "Polarization angle": 30 },
  });
  says`now ${slanted.reading("level") / slanted.reading("upright")} times as bright`;

  const quartz = tries("**Crystal** of both wedges Crystal quartz", QUARTZ_WEDGES);
  says`by only ${forkDeg(quartz)}°`;
});
