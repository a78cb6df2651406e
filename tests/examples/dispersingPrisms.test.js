import assert from "node:assert/strict";

import { glass } from "../../app/content/examples/parts.js";
import { LINE_NM } from "../../modules/materials/index.js";
import { assertNear, checkExample } from "./support/checkExample.js";

const VIOLET = { wavelengthNm: 410 };
const DEEP_RED = { wavelengthNm: 685 };

/** The light that leaves when a source shines with other wavelengths. */
const leaving = (bench, id, ...wavelengthsNm) => bench.with({ [id]: { wavelengthsNm } }).beam(id);

checkExample("white-light", ({ bench, figure, says, tries }) => {
  const { spreadDeg } = leaving(bench, "lamp", LINE_NM.F, LINE_NM.C);
  figure(spreadDeg, "1.68");
  assertNear(bench.reading("screen"), 1);
  assert.ok(bench.beam("lamp", VIOLET).headingDeg < bench.beam("lamp", DEEP_RED).headingDeg);
  says`${bench.index("prism", 685)} for the deepest red here and ${bench.index("prism", 410)}`;
  says`turns through ${-leaving(bench, "lamp", LINE_NM.d).turnDeg}°`;
  says`${LINE_NM.F} and ${LINE_NM.C} nm, leave just ${spreadDeg}° apart`;

  const wide = tries("**Rays** to 9 and its **Beam width** to 10 mm", {
    lamp: { rayCount: 9, beamWidthMm: 10 },
  });
  const [violet, red] = [VIOLET, DEEP_RED].map((colour) => wide.beam("lamp", colour).spot);
  assert.ok(red.x - violet.x < violet.sizeMm);
  assertNear(wide.reading("screen"), 1);

  const water = tries("**Material** to Water", { prism: { glass: glass("water") } });
  says`from ${bench.beam("lamp").spreadDeg}° to ${water.beam("lamp").spreadDeg}°`;

  const even = tries("**Cauchy B** to 0", { prism: { glass: { ...glass("f2"), B: 0 } } });
  assertNear(even.beam("lamp").spreadDeg, 0);
});
