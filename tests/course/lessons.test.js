// Every lesson and problem. UNITS=lenses,mirrors keeps to some units.
import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { ALL_SYLLABI } from "../../app/content/course/parts.js";
import { lessons, practicals, units } from "../../app/content/index.js";
import { SETTING_CHOICES } from "../../app/store/settingsSlice.js";
import { seededRandom } from "../../modules/basics/index.js";
import { gripsOf, judge, rightAnswer, valuesOf } from "../../modules/steps/index.js";
import * as topics from "../../modules/text/en/course/index.js";
import { checkMessage, checkStep, keysIn, variantsOf } from "./support/checks.js";

const SEEDS = Number(process.env.SEEDS ?? 6);
const chosen = [...units, practicals].filter(
  ({ id }) => process.env.UNITS?.split(",").includes(id) ?? true,
);

const keysUnder = (prefix, messages) =>
  Object.entries(messages).flatMap(([name, it]) =>
    typeof it === "string" ? prefix + name : keysUnder(`${prefix}${name}.`, it),
  );

function checkShape(lesson) {
  const { title, question, syllabi, cover, steps, idea } = lesson;
  const phases = steps.map(({ phase }) => phase).join(" ");
  assert.ok(title.length <= 28 && question.length <= 64, "Its title or question is too long");
  assert.ok(syllabi.length > 0 && syllabi.every((id) => ALL_SYLLABI.includes(id)));
  assert.ok(cover.elements.length > 0);
  assert.equal(new Set(steps.map(({ id }) => id)).size, steps.length);
  assert.ok(steps.length <= 8, `It has ${steps.length} steps`);
  checkMessage(idea.key, steps.at(-1).figures, steps.at(-1).scheme.elements);
  if (!lessons.includes(lesson)) return;
  assert.ok(steps.length >= 4);
  assert.match(phases, /predict.*explain.*apply/);
}

for (const unit of chosen) {
  for (const lesson of unit.lessons) {
    describe(lesson.id, () => {
      test("predicts, explains and applies, in a few short steps", () => checkShape(lesson));
      for (const step of lesson.steps) {
        test(`${step.id} takes its right answer and refuses each wrong one`, async () => {
          await checkStep(step);
          assert.ok(step.result, "It has no result");
          if (step.kind === "reach")
            assert.equal((await judge(step, { values: valuesOf(step) })).isRight, false);
        });
      }
    });
  }

  for (const problem of unit.problems) {
    test(`practice ${unit.id} ${problem.id} has fresh numbers and a worked solution`, async () => {
      const answers = new Set();
      for (let seed = 1; seed <= SEEDS; seed++) {
        const step = problem.make(seededRandom(seed), seed);
        await checkStep(step).catch((error) => assert.fail(`Seed ${seed}: ${error.message}`));
        assert.ok(step.working.length > 0);
        answers.add(JSON.stringify(await rightAnswer(step)));
      }
      assert.ok(answers.size > 1);
    });
  }

  test(`${unit.id} uses every one of its messages`, () => {
    const steps = unit.problems.flatMap(({ make }) =>
      Array.from({ length: SEEDS }, (_, i) => make(seededRandom(i + 1), 1)),
    );
    const used = keysIn([steps, unit.lessons]).flatMap(variantsOf);
    const unused = keysUnder(`${unit.id}:`, { ...topics }[unit.id]).filter(
      (key) => !used.includes(key) && !/[:.](title|question)$/.test(key),
    );
    assert.deepEqual(unused, []);
  });
}

test("each lesson has an address of its own, and each syllabus can be chosen", () => {
  const ids = ["next", ...[...lessons, ...practicals.lessons].map(({ id }) => id)];
  assert.equal(new Set(ids).size, ids.length);
  assert.deepEqual(SETTING_CHOICES.syllabus, ["all", ...ALL_SYLLABI]);
});

test("the course opens on light that can be dragged", () => {
  const [{ light, controls, scheme }] = lessons[0].steps;
  assert.equal(light, "on");
  assert.ok(gripsOf(controls, scheme, { zoom: 1, stretch: 1 }).length > 0);
});

test("the right option does not keep to one place", { skip: Boolean(process.env.UNITS) }, () => {
  const choices = lessons.flatMap(({ steps }) => steps).filter(({ right }) => right);
  const places = choices.map(({ options, right }) => options.findIndex(({ id }) => id === right));
  for (const place of places)
    assert.ok(places.filter((other) => other === place).length <= places.length / 2);
});
