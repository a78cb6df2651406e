import assert from "node:assert/strict";
import { test } from "node:test";

import { withValueAt } from "../../modules/basics/index.js";
import { isSource, withDefaults } from "../../modules/kinds/index.js";
import { LAMP_LINES_NM, WHITE_LIGHT_NM } from "../../modules/materials/index.js";
import { readScreens } from "../support/atOnce.js";
import { filter, laser, mirror, screen, slit } from "../support/optics.js";
import { exampleElements } from "./support/bench.js";

/** The `[from, to]` in millimetres of each lit stretch of the band behind the screen. */
function litStretches(parts) {
  const [{ fromMm, toMm, powers }] = readScreens(parts.map(withDefaults)).patterns;
  const placeOf = (cell) => fromMm + ((toMm - fromMm) * cell) / powers.length;
  const cells = Array.from(powers, (power) => Number(power > 0.001 * Math.max(...powers)));
  return Array.from(cells.join("").matchAll(/1+/g), ({ index, 0: run }) =>
    [index, index + run.length].map(placeOf),
  );
}

const white = laser({ wavelengthsNm: WHITE_LIGHT_NM });

test("a prism gives white light one whole spectrum, and a mercury lamp its lines", () => {
  const elements = exampleElements("white-light");
  assert.equal(litStretches(elements).length, 1);
  const mercury = elements.map((it) =>
    isSource(it) ? withValueAt(it, ["props", "wavelengthsNm"], LAMP_LINES_NM.mercury) : it,
  );
  // Violet, blue, green, and the two yellow lines, which this prism does not part.
  assert.equal(litStretches(mercury).length, 4);
});

test("a grating's orders lie at d sin θ = λ, with darkness between them", () => {
  const grating = slit("grating", { x: 0, widthMm: 0.0007, pitchMm: 0.002, count: 1000 });
  const stretches = litStretches([white, grating, screen("screen", { x: 100, lengthMm: 80 })]);
  assert.equal(stretches.length, 3);
  [410, 685].forEach((nm, end) => {
    assert.ok(Math.abs(stretches[2][end] - 100 * Math.tan(Math.asin(nm / 2000))) < 1);
  });
});

test("colours that reach a screen by two ways are not joined", () => {
  const dichroic = filter("dichroic", {
    x: 0,
    angleDeg: 45,
    dichroic: true,
    passBandNm: [100, 550],
  });
  const fold = mirror("fold", { x: 0, y: -30, angleDeg: 45 });
  const stretches = litStretches([
    white,
    dichroic,
    fold,
    screen("screen", { x: 100, lengthMm: 100 }),
  ]);
  assert.equal(stretches.length, 2);
});
