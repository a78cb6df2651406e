import assert from "node:assert/strict";

import { assertNear, degrees } from "../../support/optics.js";
import { checkExample } from "../support/checkExample.js";

const AXES_DEG = [0, 20, 45, 70, 90, 135];

const axisOf = (bench, id) => bench.element(id).props.axisDeg;

const readingsAtEveryAxis = (bench) =>
  AXES_DEG.map((axisDeg) => bench.with({ analyzer: { axisDeg } }).reading("detector"));

checkExample("crossed-polarizers", ({ bench, figure, says, tries }) => {
  const passed = (row) =>
    bench.reading(`${row}-detector`) / bench.landingOn(`${row}-analyzer`).share;
  figure(passed("slanted"), "0.2500");
  figure(passed("crossed"), "0.0000");
  says`its detector reads ${bench.percent("parallel-detector")}%`;
  says`The crossed one, at ${axisOf(bench, "crossed-analyzer")}°`;
  says`and reads ${bench.percent("crossed-detector")}%`;
  says`at ${axisOf(bench, "slanted-analyzer")}°, passes a half times a half: ${passed("slanted")}`;
  says`reaches it, and its detector reads ${bench.percent("slanted-detector")}%`;

  const eased = tries("**Axis** of Filter 2 from crossed to 80°", {
    "crossed-analyzer": { Axis: 80 },
  });
  says`Just ${eased.percent("crossed-detector")}%`;

  const turned = tries(
    "**Axis** of Filter 1, in front of it, to 80°",
    { "crossed-polarizer": { Axis: 80 } },
    eased,
  );
  assertNear(turned.reading("crossed-detector"), 0.5);
});

checkExample("third-polarizer", ({ bench, figure, says, tries }) => {
  figure(bench.reading("detector"), "0.1250");
  says`reads ${bench.percent("detector")}%`;
  says`is at ${axisOf(bench, "middle")}° to it`;
  says`of a half is ${bench.reading("detector")}`;

  const two = tries("**Switch off** Filter 2", { middle: { "Switch off": true } });
  assertNear(two.reading("detector"), 0);

  const uneven = tries("its **Axis** to 20°", { middle: { Axis: 20 } });
  says`give only ${uneven.percent("detector")}%`;
});

checkExample("brewster", ({ bench, figure, says, tries, marks }) => {
  const { incidenceDeg, refractionDeg, Rp } = bench.face(bench.paths("in-plane")[0][0]);
  figure(incidenceDeg, "56.31");
  figure(Rp, "0.000000000");
  assertNear(incidenceDeg + refractionDeg, 90, 0.001);
  assertNear(bench.reading("in-plane-detector"), 0);
  marks(incidenceDeg);
  says`${bench.percent("out-of-plane-detector")}% of it glances off`;
  says`makes it ${incidenceDeg}°`;

  const turned = tries("**Polarization angle** of Source 1 to 90°", {
    "in-plane": { "Polarization angle": 90 },
  });
  assertNear(turned.reading("in-plane-detector"), bench.reading("out-of-plane-detector"));

  const diamond = tries("**Material** to Diamond", { "smoked-glass": { Material: "Diamond" } });
  says`special angle is ${degrees(Math.atan(diamond.index("smoked-glass", 640)))}°`;
  says`${diamond.percent("in-plane-detector")}% of the red returns`;
});

checkExample("quarter-wave-plate", ({ bench, figure, says, tries }) => {
  readingsAtEveryAxis(bench).forEach((reading) => figure(reading, "0.5000"));
  assertNear(Math.abs(bench.landingOn("analyzer").polarization.ellipticityDeg), 45, 1e-4);
  says`arrives at ${axisOf(bench, "plate")}° to both`;
  says`passes ${bench.reading("detector")} of the light`;

  const swept = tries("**Axis** of Filter 2 through its whole range, ending at 180°", {
    analyzer: { Axis: 180 },
  });
  assertNear(swept.reading("detector"), 0.5);

  const aligned = tries("**Axis** of Filter 1, the plate, to 0°", { plate: { Axis: 0 } });
  assertNear(aligned.reading("detector"), 0);
});

checkExample("half-wave-plate", ({ bench, figure, says, tries }) => {
  const turnOf = (lit, id = "after-plate") => lit.landingOn(id).polarization.angleDeg;
  figure(turnOf(bench), "45.000");
  says`turned by ${turnOf(bench, "after-polarizer")}°`;
  says`its detector reads ${bench.percent("after-polarizer")}%`;
  says`the axis at ${axisOf(bench, "plate")}°`;
  says`this detector reads ${bench.percent("after-plate")}%`;

  const crossed = tries("**Axis** of Filter 2 to 90°", { polarizer: { Axis: 90 } });
  assertNear(crossed.reading("after-polarizer"), 0);

  const further = tries("**Axis** of Filter 1 to 45°", { plate: { Axis: 45 } });
  says`vibration through ${turnOf(further)}°`;
  assertNear(further.reading("after-plate"), 1);
});

checkExample("fresnel-rhomb", ({ bench, figure, says, tries }) => {
  const [, entered, once, twice] = bench.paths("laser")[0];
  const slipDeg = ({ s2, s3 }) => degrees(Math.atan(Math.abs(s3 / s2)));
  figure(slipDeg(once), "45.0");
  figure(slipDeg(twice), "90.0");
  says`index ${bench.index("rhomb")}, at a slant of ${bench.face(entered).incidenceDeg}°`;
  says`the slip is ${slipDeg(once)}°`;
  readingsAtEveryAxis(bench).forEach((reading) => says`The detector reads ${100 * reading}%`);

  const turned = tries("the filter's **Axis** to 90°", { analyzer: { Axis: 90 } });
  assertNear(turned.reading("detector"), bench.reading("detector"));

  const single = tries("**Polarization angle** to 0°", { laser: { "Polarization angle": 0 } });
  assertNear(single.landingOn("analyzer").polarization.ellipticityDeg, 0);
  says`jumps to ${single.percent("detector")}%`;
});

checkExample("pile-of-plates", ({ bench, figure, says, tries }) => {
  const polarizedPercent = (lit) => 100 * Math.hypot(...lit.hit("detector").stokes);
  const { incidenceDeg, Rs } = bench.face(bench.paths("lamp")[0][0]);
  const percentWhenPassing = (s) => (100 * (1 - s)) / (1 + s);
  // Stokes's sum over every path through eight faces that absorb nothing.
  const theory = percentWhenPassing((1 - Rs) / (1 + 7 * Rs));
  figure(theory, "41");
  says`over to ${incidenceDeg}°`;
  says`loses ${100 * Rs}% at every face`;
  says`leave it ${percentWhenPassing((1 - Rs) ** 8)}% polarized`;
  says`only ${theory}%. At this detector it is ${polarizedPercent(bench)}%`;
  says`detector reads ${bench.percent("detector")}%`;

  const off = { "Switch off": true };
  const lone = tries("**Switch off** Medium 2, Medium 3 and Medium 4", {
    "plate-2": off,
    "plate-3": off,
    "plate-4": off,
  });
  says`manages ${polarizedPercent(lone)}%`;

  const linear = tries("**Polarization** Linear", { lamp: { Polarization: "Linear" } });
  says`and ${linear.percent("detector")}% of the light crosses`;
  assert.equal(linear.segments.length, 9);
});

checkExample("glare-trap", ({ bench, figure, says, tries }) => {
  figure(bench.reading("plain-detector"), "0.5000");
  figure(bench.reading("trap-detector"), "0.0000");
  says`and ${bench.percent("plain-detector")}% returns`;
  says`yet ${bench.percent("trap-detector")}% comes back`;
  const [arriving, leaving] = bench.paths("trap-lamp")[0].slice(2);
  assertNear(arriving.s3 * leaving.s3, -1, 1e-6);

  const twisted = tries("Filter 2, to an **Axis** of 20°", { plate: { Axis: 20 } });
  says`${twisted.percent("trap-detector")}% escapes`;

  const doubled = tries("its **Retardance** to 180°", { plate: { Retardance: 180 } });
  assertNear(doubled.reading("trap-detector"), 0.5);
});
