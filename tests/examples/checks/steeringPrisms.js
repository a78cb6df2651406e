import assert from "node:assert/strict";

import { sinDeg } from "../../../modules/basics/index.js";
import { assertNear, degrees } from "../../support/optics.js";
import { beamOf } from "../support/beam.js";
import { checkExample } from "../support/checkExample.js";
import { threshold } from "../support/threshold.js";

const bendOf = (bench, ray) => -bench.beam(ray).turnDeg;
const criticalDeg = (index) => degrees(Math.asin(1 / index));

checkExample("minimum-deviation", ({ bench, figure, says, tries, marks }) => {
  const [least, top, bottom] = ["middle", "upper", "lower"].map((id) => bendOf(bench, `${id}-ray`));
  figure(least, "37.18");
  marks(least, top, bottom);
  says`bent by ${top}° and ${bottom}°, but the one between them by just ${least}°`;
  const { angleDeg, props } = bench.element("middle");
  assertNear(bench.beam("middle-ray", { inside: "middle" }).headingDeg, angleDeg, 0.01);
  says`the ${props.apexDeg}° of the apex`;
  says`the index: ${sinDeg((least + props.apexDeg) / 2) / sinDeg(props.apexDeg / 2)}`;

  const shaken = tries("Prism 1 to an **Angle** of −24°", { middle: { Angle: -24 } });
  says`creeps up to ${bendOf(shaken, "middle-ray")}°`;

  const tooFar = tries("an **Angle** of 5°", { middle: { Angle: 5 } });
  assert.equal(tooFar.paths("middle-ray")[0][2].inside, "middle");
});

checkExample("thin-wedge", ({ bench, figure, says, tries, marks }) => {
  const wedges = ["thin", "double", "thick"];
  const dropMm = (lit, id) => lit.element(id).y - lit.beam(`${id}-ray`).spot.y;
  const apexes = wedges.map((id) => bench.element(id).props.apexDeg);
  const bends = wedges.map((id) => bendOf(bench, `${id}-ray`));
  figure(bends[0], "2.0");
  says`(n − 1)`;
  says`an index of ${bench.index("thin")}`;
  says`are ${apexes[0]}°, ${apexes[1]}° and ${apexes[2]}°`;
  says`by ${bends[0]}°, ${bends[1]}° and ${bends[2]}°`;
  says`${(100 * dropMm(bench, "thin")) / bench.element("screen").x} *prism dioptres*`;
  marks(...wedges.map((id) => dropMm(bench, id)));

  const tilted = tries("Prism 1 to an **Angle** of 10°", { thin: { Angle: 10 } });
  says`moves only ${dropMm(tilted, "thin") - dropMm(bench, "thin")} mm`;

  const dense = tries("its **Refractive index** to 2", { thin: { "Refractive index": 2 } });
  says`doubles, to ${bendOf(dense, "thin-ray")}°`;
});

checkExample("binocular-prism", ({ bench, figure, says, tries }) => {
  const [, entered, , returning, left] = bench.paths("middle-ray")[0];
  figure(Math.abs(left.headingDeg), "180.000");
  figure(left.intensity, "0.922");
  assertNear(returning.intensity, entered.intensity);
  says`${criticalDeg(bench.index("prism"))}° for this glass`;
  says`arrive at ${bench.face(entered).incidenceDeg}°`;
  says`a turn of ${Math.abs(left.headingDeg)}°`;
  says`turns back ${100 * (1 - entered.intensity)}%`;
  says`leaves ${left.intensity} of the green ray`;
  assert.ok(bench.beam("top-ray").spot.y < bench.beam("bottom-ray").spot.y);

  const water = tries("**Material** to Water", { prism: { Material: "Water" } });
  says`Its limit is ${criticalDeg(water.index("prism"))}°`;
  assert.ok(water.reading("detector") < 0.05);

  const rocked = tries("an **Angle** of −87°", { prism: { Angle: -87 } });
  assertNear(Math.abs(bendOf(rocked, "middle-ray")), 180);
  assert.ok(rocked.reading("detector") > 0.92);
  const leaking = tries("an **Angle** of −82°", { prism: { Angle: -82 } });
  says`falls to ${leaking.percent("detector")}%`;
});

checkExample("pentaprism", ({ bench, figure, says, tries }) => {
  for (let angleDeg = -5; angleDeg <= 5; angleDeg++) {
    figure(bendOf(bench.with({ "level-ray": { angleDeg } }), "level-ray"), "90.00");
  }
  says`knocked ${bench.element("tilted").angleDeg}° out of true`;
  says`turned by ${bendOf(bench, "tilted-ray")}°`;
  const [far, top] = ["level-far-face", "level-top-face"].map(bench.element);
  says`between the two, ${180 - (top.angleDeg - far.angleDeg)}°`;

  const askew = tries("Source 1 askew, at an **Angle** of 5°", { "level-ray": { Angle: 5 } });
  assertNear(askew.beam("level-ray").headingDeg, -85);

  const bare = tries("**Switch off** Mirror 1", { "level-far-face": { "Switch off": true } });
  const [, inside, next] = bare.paths("level-ray")[0];
  says`at only ${bare.face(inside).incidenceDeg}°`;
  assert.equal(next.inside, undefined);
});

checkExample("diamond", ({ bench, figure, says, tries }) => {
  const indexOf = (lit) => lit.index("diamond");
  const escapesAt = (slantDeg) =>
    !bench
      .litBy({ angleDeg: 90 - slantDeg, wavelengthsNm: [588] })
      .paths("probe")[0][0]
      .children.every(({ inside }) => inside);
  figure(threshold(escapesAt, 10, 40), "24.4");
  says`is ${criticalDeg(bench.index("fake"))}°. Diamond has an index of ${indexOf(bench)}`;
  says`is just ${criticalDeg(indexOf(bench))}°`;
  says`meets them at ${bench.face(bench.paths("left-lamp")[0][1]).incidenceDeg}°`;

  function returnedPercent(lit, lamp) {
    const leavesUpwards = ({ source, onto, headingDeg }) =>
      source === lamp && !onto && headingDeg > 0;
    return 100 * beamOf(lit.segments.filter(leavesUpwards)).share;
  }
  says`sends ${returnedPercent(bench, "right-lamp")}% of the light`;
  says`against ${returnedPercent(bench, "left-lamp")}%`;

  function widestFlashDeg(lit) {
    const paths = lit.paths("right-lamp");
    const flashOf = ([{ x1 }]) =>
      paths.filter(([first]) => first.x1 === x1).map((path) => path.at(-1));
    return Math.max(...paths.map((path) => beamOf(flashOf(path)).spreadDeg));
  }
  const sapphire = tries("**Material** of Medium 1 to Sapphire", {
    diamond: { Material: "Sapphire" },
  });
  says`Its index of ${indexOf(sapphire)}`;
  assert.ok(returnedPercent(sapphire, "right-lamp") > 85);
  says`from ${widestFlashDeg(bench)}° to ${widestFlashDeg(sapphire)}°`;

  const tipped = tries("Medium 2, to an **Angle** of −6°", { fake: { Angle: -6 } });
  says`it returns ${returnedPercent(tipped, "left-lamp")}%`;
});
