import assert from "node:assert/strict";
import { test } from "node:test";

import { auditStep, judge, rightAnswer } from "../../modules/steps/index.js";
import { sayInEnglish } from "../../modules/text/index.js";
import { blockAt, diagram, said, stepOf, SWING } from "./support/steps.js";

const findings = async (step) => (await auditStep(step)).map(sayInEnglish).join(" ");

test("a number is marked in the convention that it was given in, and each slip is named", async () => {
  // 1/90 + 1/180 = 1/60
  const step = stepOf({
    kind: "number",
    scheme: diagram("concave-mirror", 90),
    value: ["imageDistance", "optic"],
    mistakes: [{ id: "atFocus", value: ["focalLength", "optic"], say: "That is f." }],
  });
  const expected = [
    [181, /right/],
    [60, /That is f/],
    [-180, /sign/],
    [18, /power of ten/],
    [187, /close/],
    [300, /too large/],
  ];
  for (const [value, feedback] of expected) assert.match(await said(step, { value }), feedback);
  assert.equal(await said(step, { value: -180, signConvention: "cartesian" }), "right");
});

test("the engine picks the right option, and finds out a stated one that is untrue", async () => {
  const options = ["isReal", "isVirtual"].map((id) => ({ id, text: id, holds: [id, "optic"] }));
  const at = (objectMm, right) =>
    stepOf({ kind: "choose", scheme: diagram("converging-lens", objectMm), options, right });
  assert.deepEqual(await rightAnswer(at(90)), { choice: "isReal" });
  assert.deepEqual(await rightAnswer(at(40)), { choice: "isVirtual" });
  assert.match(await findings(at(40, "isReal")), /does not agree .*isReal/);
});

test("a setting that solves a step is found, or the step is known to have none", async () => {
  const refractedAt = (degrees) =>
    stepOf({
      kind: "reach",
      scheme: blockAt(20),
      controls: [SWING],
      until: ["near", ["refraction", "ray"], degrees, 0.1],
    });
  // sin 60° = 1.5 sin 35.26°, and no ray is refracted past 41.8°.
  assert.deepEqual(await rightAnswer(refractedAt(35.26)), { values: [60] });
  assert.match(await findings(refractedAt(45)), /no right answer/);
});

test("a table is marked cell by cell, each row on its own setting", async () => {
  const columns = [
    { value: ["incidence", "ray"] },
    { value: ["refraction", "ray"], isAsked: true },
  ];
  const [free, fixed] = [2, [[30], [60]]].map((rows) =>
    stepOf({ kind: "table", scheme: blockAt(20), controls: [SWING], columns, rows }),
  );
  const filled = (...pairs) => ({
    rows: pairs.map(([i, r]) => ({ values: [i], cells: [null, r] })),
  });

  assert.equal(await said(free, filled([45, 28], [60, 35])), "right");
  assert.match(await said(free, filled([60, 35], [60, 35])), /setting of its own/);
  assert.match(await said(fixed, filled([45, 28], [60, 35])), /setting of its own/);
  assert.match(await said(fixed, filled([30, null], [60, 35])), /no number/);
  const { marks } = await judge(fixed, filled([30, 19.5], [60, 39]));
  assert.deepEqual(
    marks.map(([, { isRight }]) => isRight),
    [true, false],
  );
});
