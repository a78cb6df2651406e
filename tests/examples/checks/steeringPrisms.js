import assert from "node:assert/strict";

import { sinDeg } from "../../../modules/basics/index.js";
import { assertNear, degrees } from "../../support/optics.js";
import { beamOf } from "../support/beam.js";
import { checkExample, isNear } from "../support/checkExample.js";
import { threshold } from "../support/threshold.js";

const deviationOf = (bench, ray) => -bench.beam(ray).turnDeg;
const criticalDeg = (index) => degrees(Math.asin(1 / index));

checkExample("minimum-deviation", ({ bench, figure, says, marks, tries, compares }) => {
  const [least, first, last] = ["middle", "upper", "lower"].map((id) =>
    deviationOf(bench, `${id}-ray`),
  );
  figure(least, "37.18");
  marks(least, first, last);
  const { angleDeg, props } = bench.element("middle");
  assertNear(bench.beam("middle-ray", { inside: "middle" }).headingDeg, angleDeg, 0.01);
  says({
    least,
    first,
    last,
    index: sinDeg((least + props.apexDeg) / 2) / sinDeg(props.apexDeg / 2),
  });
  compares("turn", (lit) => deviationOf(lit, "middle-ray"));
  tries("far", (lit) => ({
    reflects: lit.face(lit.paths("middle-ray")[0][1]).refractionDeg === null,
  }));
});

checkExample("thin-wedge", ({ bench, figure, says, marks, tries }) => {
  const wedges = ["thin", "double", "thick"];
  const dropMm = (lit, id) => lit.element(id).y - lit.beam(`${id}-ray`).spot.y;
  const [first, second, third] = wedges.map((id) => deviationOf(bench, `${id}-ray`));
  figure(first, "2.0");
  says({ first, second, third });
  marks(...wedges.map((id) => dropMm(bench, id)));
  tries("tilt", (lit) => ({
    shift: dropMm(lit, "thin") - dropMm(bench, "thin"),
    none: isNear(deviationOf(lit, "thin-ray"), first, 0.1),
  }));
  tries("dense", (lit) => {
    const after = deviationOf(lit, "thin-ray");
    return { after, double: isNear(after / first, 2, 0.01) };
  });
});

checkExample("binocular-prism", ({ bench, figure, says, tries }) => {
  const [, entered, , returning, left] = bench.paths("middle-ray")[0];
  figure(Math.abs(left.headingDeg), "180.000");
  figure(left.intensity, "0.922");
  assertNear(returning.intensity, entered.intensity);
  assert.ok(bench.beam("top-ray").spot.y < bench.beam("bottom-ray").spot.y);
  says({
    critical: criticalDeg(bench.index("prism")),
    incidence: bench.face(entered).incidenceDeg,
    loss: 100 * (1 - entered.intensity),
    reading: bench.shown("detector"),
  });
  tries("water", (lit) => ({
    waterCritical: criticalDeg(lit.index("prism")),
    leaves: !lit.paths("middle-ray")[0][2].inside,
  }));
  tries("rock", (lit) => ({ same: isNear(Math.abs(deviationOf(lit, "middle-ray")), 180) }));
});

checkExample("pentaprism", ({ bench, figure, says, tries, compares }) => {
  figure(deviationOf(bench, "level-ray"), "90.00");
  const [far, top] = ["level-far-face", "level-top-face"].map(bench.element);
  says({ turn: deviationOf(bench, "tilted-ray"), between: 180 - (top.angleDeg - far.angleDeg) });
  compares("aim", (lit) => deviationOf(lit, "level-ray"));
  tries("bare", (lit) => {
    const [, inside, next] = lit.paths("level-ray")[0];
    return { incidence: lit.face(inside).incidenceDeg, leaves: !next.inside };
  });
});

checkExample("diamond", ({ bench, figure, says, tries, compares }) => {
  const escapesAt = (slantDeg) =>
    !bench
      .litBy({ angleDeg: 90 - slantDeg, wavelengthsNm: [588] })
      .paths("probe")[0][0]
      .children.every(({ inside }) => inside);
  const critical = threshold(escapesAt, 10, 40);
  figure(critical, "24.4");
  function returnedPercent(lit, lamp) {
    const leavesUpwards = ({ source, onto, headingDeg }) =>
      source === lamp && !onto && headingDeg > 0;
    return 100 * beamOf(lit.segments.filter(leavesUpwards)).share;
  }
  says({
    critical,
    glassCritical: criticalDeg(bench.index("fake")),
    incidence: bench.face(bench.paths("left-lamp")[0][1]).incidenceDeg,
    diamond: returnedPercent(bench, "right-lamp"),
    glass: returnedPercent(bench, "left-lamp"),
  });
  tries("sapphire", (lit) => ({
    newCritical: criticalDeg(lit.index("diamond")),
    top: returnedPercent(lit, "right-lamp") > 85,
  }));
  compares("tip", (lit) => returnedPercent(lit, "left-lamp"));
});
