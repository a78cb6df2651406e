import assert from "node:assert/strict";
import { test } from "node:test";

import { examples } from "../../app/content/index.js";
import { withValueAt } from "../../modules/basics/index.js";
import { lensReport } from "../../modules/instruments/index.js";
import { isLens, isScreen } from "../../modules/kinds/index.js";
import {
  firstOrderOf,
  prescriptionOf,
  trainOf,
  withSurfaces,
} from "../../modules/prescriptions/index.js";
import { say } from "../../modules/text/index.js";
import { assertNear } from "../support/optics.js";
import { elementsIn, OPTICAL_BENCH } from "./support/lenses.js";

test("a joint is one surface, which stays cemented while later parts move along", async () => {
  const elements = await elementsIn(OPTICAL_BENCH);
  const train = trainOf(elements);
  const rows = train.surfaces.map(({ radiusMm, thicknessMm, isStop }) => [
    radiusMm,
    thicknessMm,
    isStop,
  ]);
  // prettier-ignore
  assert.deepEqual(rows, [[50, 4, false], [-60, 2, false], [null, 5, false], [null, 91, true], [null, 0, false]]);

  const surfaces = withValueAt(
    withValueAt(train.surfaces, [1, "radiusMm"], -40),
    [0, "thicknessMm"],
    7,
  );
  const edited = withSurfaces(elements, train, surfaces).elements;
  const [first, second] = edited.filter(isLens);
  assert.deepEqual([first.props.r2Mm, second.props.r1Mm, first.x, second.x], [-40, -40, 3.5, 8]);
  assert.equal(edited.find(isScreen).x, 105);
  assert.equal(trainOf(edited).surfaces.length, 5);

  const { problem } = withSurfaces(elements, train, withValueAt(surfaces, [0, "thicknessMm"], -1));
  assert.match(say(problem), /Thickness/);
});

test("every example's train gives its lens report's focal length, and its elements back", () => {
  const trains = examples
    .map(({ id, scheme }) => [id, scheme.elements, prescriptionOf(scheme.elements)])
    .filter((entry) => entry[2]);
  assert.ok(trains.length >= 20);
  for (const [id, elements, lens] of trains) {
    const { eflMm, wavelengthNm } = lensReport(elements);
    const endsInAir = !lens.surfaces.at(-2)?.substance && !lens.surfaces.at(-1).substance;
    if (Number.isFinite(eflMm) && endsInAir)
      assertNear(Math.abs(firstOrderOf(lens, wavelengthNm).focalMm / eflMm), 1, 1e-5, id);
    withSurfaces(elements, lens, lens.surfaces).elements.forEach(({ x, y, angleDeg }, i) => {
      assertNear(
        Math.hypot(x - elements[i].x, y - elements[i].y, angleDeg - elements[i].angleDeg),
        0,
        1e-5,
        id,
      );
    });
  }
});
