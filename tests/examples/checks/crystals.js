import { WAVE } from "../../../modules/engine/index.js";
import { assertNear } from "../../support/optics.js";
import { beamOf, tanDeg } from "../support/beam.js";
import { checkExample, isNear } from "../support/checkExample.js";
import { threshold } from "../support/threshold.js";

/** The rays that the lamp's one ray becomes as it enters the first crystal. */
const entering = (bench) => bench.segments[0].children.filter(({ inside }) => inside);

checkExample("calcite", ({ bench, figure, says, tries }) => {
  const { spreadDeg, spot } = beamOf(entering(bench));
  figure(spreadDeg, "6.22");
  assertNear(bench.landingOn("screen").spreadDeg, 0);
  says({ angle: spreadDeg, gap: spot.sizeMm });
  tries("linear", (lit) => ({
    extraordinary: entering(lit).every(({ wave }) => wave === WAVE.EXTRAORDINARY),
  }));
  tries("along", (lit) => ({ one: isNear(lit.landingOn("screen").spot.sizeMm, 0) }));
});

checkExample("glan-prism", ({ bench, figure, says, tries, compares }) => {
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
  const [ordinary, extraordinary] = waves.map((wave) =>
    threshold((cutDeg) => crossesCut(cutAt(cutDeg), wave), 35, 45),
  );
  figure(ordinary, "37.1");
  figure(extraordinary, "42.3");
  const polarizedPercent = (lit) => 100 * lit.landingOn("ahead").polarization.degree;
  assertNear(polarizedPercent(bench), 100, 1e-4);
  says({
    ordinary,
    extraordinary,
    cut: bench.face(entering(bench)[0]).incidenceDeg,
    reading: bench.shown("ahead"),
  });
  compares("tilt", polarizedPercent);
  tries("quartz", (lit) => ({ both: waves.every((wave) => crossesCut(lit, wave)) }));
});

checkExample("wollaston", ({ bench, figure, says, tries, compares }) => {
  const isProng = ({ from, inside, intensity }) =>
    from === "back-wedge" && !inside && intensity > 0.2;
  const forkDeg = (lit) => beamOf(lit.segments.filter(isProng)).spreadDeg;
  figure(forkDeg(bench), "7.2");
  assertNear(bench.landingOn("level").polarization.angleDeg, 0);
  assertNear(bench.landingOn("upright").polarization.angleDeg, 90);
  assertNear(bench.percent("level"), bench.percent("upright"), 0.5);
  says({
    wedge: bench.face(entering(bench)[0]).incidenceDeg,
    fork: forkDeg(bench),
    reading: bench.percent("level"),
  });
  tries("linear", (lit) => {
    const ratio = lit.reading("level") / lit.reading("upright");
    return { ratio, level: ratio > 1 };
  });
  compares("quartz", forkDeg);
});
