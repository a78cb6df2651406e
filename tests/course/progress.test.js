import assert from "node:assert/strict";
import { test } from "node:test";

import {
  roundDone,
  stepDone,
  storedLessons,
  storedPractice,
} from "../../app/store/courseSlices.js";
import { firstUndone, nextLesson } from "../../app/utils/course/progress.js";

const stepIds = ["one", "two"];
const LESSONS = ["a", "b", "c"].map((id) => ({
  id,
  steps: stepIds.map((stepId) => ({ id: stepId })),
}));

/** The records after steps such as "b one", a day apart. */
const after = (...done) =>
  done
    .map((name) => name.split(" "))
    .map(([lessonId, stepId], day) =>
      stepDone({ lessonId, stepId, stepIds, at: `2026-01-0${day + 1}` }),
    )
    .reduce(storedLessons.slice.reducer, {});

test("Continue leads to the lesson in hand, then onward, then round to what was passed over", () => {
  const next = (...done) => nextLesson(LESSONS, after(...done))?.id;
  assert.equal(next(), "a");
  assert.equal(next("b one"), "b");
  assert.equal(next("b one", "b two"), "c");
  assert.equal(next("c one", "c two"), "a");
  assert.equal(next("a one", "a two", "b one", "b two", "c one", "c two"), undefined);
});

test("a lesson is done only when every step is, and resumes at the first that is not", () => {
  const { a } = after("a two");
  assert.equal(a.isDone, false);
  assert.equal(firstUndone(LESSONS[0], a), 0);
});

test("progress from two devices adds up", () => {
  const merged = storedLessons.withEdits(
    after("a one", "a two"),
    {},
    after("b one", "b one", "a one"),
  );
  assert.deepEqual(merged.a, { doneSteps: stepIds, isDone: true, playedAt: "2026-01-03" });
  const best = [4, 2]
    .map((score) => roundDone({ unitId: "lenses", score }))
    .reduce(storedPractice.slice.reducer, {});
  assert.deepEqual(storedPractice.withEdits(best, {}, { lenses: 3 }), { lenses: 4 });
});
