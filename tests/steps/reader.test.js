import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { findLesson } from "../../app/content/course/index.js";
import { withValueAt } from "../../modules/basics/index.js";
import { SUBJECTS } from "../../modules/imaging/index.js";
import {
  auditStep,
  boundsOf,
  readAnswer,
  readStep,
  sayPlainly,
  sayText,
} from "../../modules/steps/index.js";
import { addTopics, formatFigure, PhrasedError } from "../../modules/text/index.js";
import { sparseStep } from "./support/sparseStep.js";
import { blockAt, stepOf, SWING } from "./support/steps.js";

const NUMBER = { kind: "number", scheme: blockAt(30), value: ["refraction", "ray"] };

test("a step that is not sound is refused, with the place and the cause", () => {
  const many = Array.from({ length: 16 }, (_, i) => [
    `f${i}`,
    ["+", ...[1, 2, 3].map((n) => ["speed", "ray", { wavelengthNm: 400 + 3 * i + n }])],
  ]);
  const faults = [
    [{ value: ["eval", "1"] }, /“value”. It names an unknown quantity/],
    [{ value: ["refraction", "sun"] }, /not in the scheme/],
    [{ onAnswer: "run()" }, /“onAnswer”/],
    [{ prompt: "a".repeat(601) }, /too long/],
    [{ prompt: { key: "common:typed" } }, /does not have/],
    [{ marks: Array(1e6) }, /“marks”.* too long/],
    [{ figures: Object.fromEntries(many) }, /too many quantities/],
    [{ controls: [{ ...SWING, range: [40, 70] }] }, /start within its range/],
    [{ controls: [{ ...SWING, step: 1e-9 }] }, /A control/],
    [{ controls: [{ of: "block", set: "refractiveIndex", range: [0, 2] }] }, /A control/],
    [{ scheme: { elements: [...blockAt(30).elements, { kind: "hologram" }] } }, /hologram/],
  ];
  for (const [fault, message] of faults)
    assert.throws(() => stepOf({ ...NUMBER, ...fault }), message);
});

const pathsIn = (data) =>
  typeof data === "object" && data
    ? Object.keys(data).flatMap((key) => [
        [key],
        ...pathsIn(data[key]).map((rest) => [key, ...rest]),
      ])
    : [];

test("a step with any part damaged is refused in words, or can still be marked", async () => {
  const steps = ["law-of-reflection", "real-images"].flatMap((id) => findLesson(id).steps);
  const damaged = fc
    .constantFrom(...JSON.parse(JSON.stringify(steps.map(sparseStep))))
    .chain((step) =>
      fc
        .tuple(
          fc.constantFrom(...pathsIn(step)),
          fc.oneof(
            fc.jsonValue({ maxDepth: 2 }),
            fc.constantFrom(undefined, 0, -1, 1e300, "constructor", []),
          ),
        )
        .map(([path, value]) => withValueAt(step, path, value)),
    );
  const isSafe = async (data) => {
    try {
      const step = readStep(data);
      assert.ok(boundsOf(step).flat().every(Number.isFinite));
      await auditStep(step);
    } catch (error) {
      if (!(error instanceof PhrasedError)) throw error;
    }
  };
  await fc.assert(fc.asyncProperty(damaged, isSafe), { seed: 22, numRuns: 300 });
});

test("an answer from another device must fit its step", () => {
  const reach = stepOf({
    kind: "reach",
    scheme: blockAt(30),
    controls: [SWING],
    until: [">", ["refraction", "ray"], 35],
  });
  assert.deepEqual(readAnswer(reach, { values: [65] }), { values: [65] });
  for (const answer of [
    null,
    { values: [89] },
    { values: ["65"] },
    { values: [65], isRight: true },
  ]) {
    assert.throws(() => readAnswer(reach, answer), PhrasedError);
  }
});

test("a picture may show any of the subjects", () => {
  const [first] = findLesson("real-images").steps;
  for (const subject of SUBJECTS) {
    assert.equal(
      readStep({ ...first, instrument: { ...first.instrument, subject } }).instrument.subject,
      subject,
    );
  }
});

test("a teacher’s words stay as typed, but for their figures", () => {
  const typed = "<b>$t(common:back)</b> **x** {{constructor}} at {{u}}";
  assert.equal(sayText(typed, { u: "5 cm" }), typed.replace("{{u}}", "5 cm"));
  assert.equal(sayPlainly("Is it 2**3?", sayText), "Is it 2**3?");
});

test("figures follow the unit settings, and words the sign convention", () => {
  assert.equal(formatFigure(112.5, "mm", { lengthUnit: "cm" }), "11.25\u00a0cm");
  assert.equal(formatFigure(200 / 3, "mm", {}), "66.7\u00a0mm");
  assert.equal(formatFigure(90, "deg", { angleUnit: "rad" }), "1.571\u00a0rad");
  addTopics({ sample: { law: "1/v + 1/u = 1/{{f}}", law_cartesian: "1/v − 1/u = 1/{{f}}" } });
  assert.equal(sayText({ key: "sample:law" }, { f: 5 }, "realIsPositive"), "1/v + 1/u = 1/5");
  assert.equal(sayText({ key: "sample:law" }, { f: 5 }, "cartesian"), "1/v − 1/u = 1/5");
});
