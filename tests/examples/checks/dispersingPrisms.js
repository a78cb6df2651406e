import assert from "node:assert/strict";

import { LINE_NM } from "../../../modules/materials/index.js";
import { assertNear } from "../../support/optics.js";
import { checkExample } from "../support/checkExample.js";

const VIOLET = { wavelengthNm: 410 };
const DEEP_RED = { wavelengthNm: 685 };

/** The light that leaves when a source shines with other wavelengths. */
const leaving = (bench, id, ...wavelengthsNm) => bench.with({ [id]: { wavelengthsNm } }).beam(id);

/** Real glass absorbs a little, so no screen reads all the light. */
const assertAllLands = (bench) =>
  assert.ok(bench.paths("lamp").every((path) => path.at(-1).onto === "screen"));

checkExample("white-light", ({ bench, figure, says, tries }) => {
  const { spreadDeg } = leaving(bench, "lamp", LINE_NM.F, LINE_NM.C);
  figure(spreadDeg, "1.68");
  assertAllLands(bench);
  assert.ok(bench.beam("lamp", VIOLET).headingDeg < bench.beam("lamp", DEEP_RED).headingDeg);
  says`${bench.index("prism", 685)} for the deepest red here and ${bench.index("prism", 410)}`;
  says`turns through ${-leaving(bench, "lamp", LINE_NM.d).turnDeg}°`;
  says`${LINE_NM.F} and ${LINE_NM.C} nm, leave just ${spreadDeg}° apart`;

  const wide = tries("**Rays** to 9 and its **Beam width** to 10 mm", {
    lamp: { Rays: 9, "Beam width": 10 },
  });
  const [violet, red] = [VIOLET, DEEP_RED].map((colour) => wide.beam("lamp", colour).spot);
  assert.ok(red.x - violet.x < violet.sizeMm);
  assertAllLands(wide);

  const water = tries("**Material** to Water", { prism: { Material: "Water" } });
  says`from ${bench.beam("lamp").spreadDeg}° to ${water.beam("lamp").spreadDeg}°`;

  const even = tries("**Cauchy B** to 0", { prism: { "Cauchy B": 0 } });
  assertNear(even.beam("lamp").spreadDeg, 0);
});

checkExample("undoing-a-prism", ({ bench, figure, says, tries }) => {
  const ribbon = bench.beam("lamp", { from: "twin", onto: "screen" });
  assertAllLands(bench);
  figure(ribbon.turnDeg, "0.000000");
  figure(ribbon.spreadDeg, "0.000000");
  says`out over ${bench.beam("lamp", { from: "first" }).spreadDeg}°`;
  says`a total bend of ${ribbon.turnDeg}°`;
  says`a ribbon ${ribbon.widthMm} mm wide`;

  const close = tries("Prism 2 up close, to an **X** of 38 mm and a **Y** of −8 mm", {
    twin: { X: 38, Y: -8 },
  });
  assertNear(close.beam("lamp").spreadDeg, 0);
  says`narrows to ${close.beam("lamp").widthMm} mm`;

  const unlike = tries("**Material** of Prism 2 to F2", { twin: { Material: "F2" } });
  says`leave ${unlike.beam("lamp").spreadDeg}° apart`;
});

checkExample("direct-vision", ({ bench, figure, says, tries }) => {
  const yellowTurn = (lit, lamp) => leaving(lit, lamp, LINE_NM.d).turnDeg;
  const apexOf = (id) => bench.element(id).props.apexDeg;
  figure(yellowTurn(bench, "upper-lamp"), "0.0");
  const crownTurn = bench.beam("upper-lamp", { from: "crown" }).turnDeg;
  says`a ${apexOf("crown")}° wedge of crown bends the ray by ${-crownTurn}°`;
  says`An ${apexOf("flint")}° wedge`;
  says`within ${Math.abs(yellowTurn(bench, "upper-lamp"))}°`;
  says`A fan of ${bench.beam("upper-lamp").spreadDeg}°`;
  assertNear(yellowTurn(bench, "lower-lamp"), 0, 0.1);
  assert.ok(bench.paths("lower-lamp").every((path) => path.length === 5));
  says`now ${bench.beam("lower-lamp").spreadDeg}° wide`;

  const thinned = tries("Prism 2, to an **Apex angle** of 4.6°", { flint: { "Apex angle": 4.6 } });
  // Two real glasses always leave a secondary spectrum.
  assertNear(thinned.beam("upper-lamp").spreadDeg, 0, 0.006);
  says`${-yellowTurn(thinned, "upper-lamp")}° of bend survives`;

  const lighter = tries("**Material** of Prism 4, the dense flint, to SF2", {
    "fat-flint": { Material: "SF2" },
  });
  says`swings aside by ${-yellowTurn(lighter, "lower-lamp")}°`;
});

checkExample("ice-halo", ({ bench, figure, says, tries, marks }) => {
  const YELLOW = { wavelengthNm: 585 };
  const bendOf = (sky, colour = YELLOW) => -sky.beam("sun", { from: "ice-3", ...colour }).turnDeg;
  const least = bendOf(bench);
  figure(least, "21.8");
  marks(least);
  says`a 60° prism`;
  says`a range of ${bench.element("ice-1").angleDeg - bench.element("ice-5").angleDeg}°`;
  says`only ${bench.beam("sun", YELLOW).spreadDeg}° between them`;
  says`less than ${least}°, the minimum for an index of ${bench.index("ice-3")}`;
  says`${bendOf(bench, DEEP_RED)}° against ${bendOf(bench, VIOLET)}° for violet`;

  const spun = tries("Medium 3, either way. At an **Angle** of −20°", {
    "ice-3": { Angle: -20 },
  });
  says`is bent by ${bendOf(spun)}°`;
  for (const angleDeg of [-25, -15, -12, -10, -5, 0]) {
    assert.ok(bendOf(bench.with({ "ice-3": { angleDeg } })) > least);
  }

  const silica = tries("**Material** of Medium 3 to Fused silica", {
    "ice-3": { Material: "Fused silica" },
  });
  says`stand ${bendOf(silica)}° from the Sun`;
});
