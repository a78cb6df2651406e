import assert from "node:assert/strict";
import { test } from "node:test";

import { runToEnd } from "../../modules/basics/index.js";
import { findBestFocus, lensReport } from "../../modules/instruments/index.js";
import { withDefaults } from "../../modules/kinds/index.js";
import { say } from "../../modules/text/index.js";
import { assertNear, laser, lens, mirror, screen } from "../support/optics.js";
import { assertAt, exampleElements, ideal, objectAt, preset } from "./support/bench.js";

const beam = (fields) => laser({ rayCount: 2, beamWidthMm: 20, ...fields });

/** For the last of the elements. */
function bestFocus(...elements) {
  const whole = elements.map(withDefaults);
  const { moved, problem } = runToEnd(findBestFocus(whole, whole.at(-1)));
  return moved ?? say(problem);
}

test("best focus is the image of a point, and the focal point for a single ray", () => {
  const optic = ideal("lens", 100);
  assert.equal(bestFocus(objectAt(-150, 10), optic, screen("screen", { x: -20 })).x, 300);
  assert.equal(bestFocus(laser(), optic, screen("screen", { x: 30 })).x, 100);
  assert.match(bestFocus(objectAt(-50, 10), optic, screen("screen", { x: 30 })), /no real focus/);
});

test("spherical aberration puts the least RMS spot of a flat beam 3/5 of the way to the marginal focus", () => {
  const optics = [beam({ beamWidthMm: 8 }), lens("lens", { r1Mm: null, r2Mm: -50, widthMm: 8 })];
  const { foci, sphericalMm } = lensReport(optics);
  const { x, y } = bestFocus(...optics, screen("screen", { x: 40, y: 3 }));
  assertNear(x, foci[1][0] + 0.6 * sphericalMm, 0.002);
  assert.equal(y, 3);
});

test("a screen that would miss a folded beam is set square across it", () => {
  const fold = mirror("fold", { x: 40, angleDeg: -45 });
  const { x, y, angleDeg } = bestFocus(
    beam(),
    ideal("lens", 100),
    fold,
    screen("screen", { x: 200 }),
  );
  assert.deepEqual([x, y, angleDeg], [40, 60, 90]);
});

test("each screen goes to the focus of the light that it catches", () => {
  const relay = [beam(), ideal("first", 50), ideal("second", 50, { x: 150 })];
  assert.equal(bestFocus(...relay, screen("screen", { x: 140 })).x, 50);
  assert.equal(bestFocus(...relay, screen("screen", { x: 160 })).x, 250);

  const arms = [
    beam(),
    preset("beam-splitter", 0),
    ideal("ahead", 100, { x: 40 }),
    ideal("aside", 70, { y: 40, angleDeg: 90 }),
  ];
  assert.equal(bestFocus(...arms, screen("screen", { x: 60 })).x, 140);
  assert.equal(bestFocus(...arms, screen("screen", { y: 60, angleDeg: 90 })).y, 110);
});

test("the screens of the reflecting telescopes stay where they are", () => {
  for (const id of ["newtonian", "cassegrain", "gregorian"]) {
    const elements = exampleElements(id);
    const { x, y } = bestFocus(...elements);
    assertAt([x, y], [elements.at(-1).x, elements.at(-1).y], 0.05);
  }
});

test("a screen that would shade the whole mirror is refused by name, and a small one is not", () => {
  const bench = [preset("beam", -100), preset("parabolic-mirror", 0)];
  const card = { ...preset("screen", -150), name: "Card" };
  assert.match(bestFocus(...bench, card), /Card would block the light/);
  assert.equal(bestFocus(...bench, preset("detector", -150, { lengthMm: 4 })).x, -30);
});
