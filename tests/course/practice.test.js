import assert from "node:assert/strict";
import { test } from "node:test";

import { units } from "../../app/content/course/index.js";
import { ALL_SYLLABI } from "../../app/content/course/parts.js";
import { practiceRound, roundToPlay } from "../../app/utils/course/practice.js";
import { inSyllabus } from "../../app/utils/course/progress.js";

function problemsIn(unitId, syllabus) {
  const round = practiceRound(
    units.find(({ id }) => id === unitId),
    7,
    syllabus,
  );
  return new Set(round.map(({ id }) => id.replace(/-\d+$/, "")));
}

test("practice asks only what the lessons of a syllabus have taught", () => {
  assert.deepEqual(
    problemsIn("eyes", "gcse"),
    new Set(["short-sight", "which-spectacles", "long-sight"]),
  );
  assert.deepEqual(
    problemsIn("eyes", "cbse12"),
    new Set(["microscope-magnification", "telescope-magnification", "telescope-length"]),
  );
});

test("a unit outside the syllabus still has a full round", () => {
  assert.equal(problemsIn("diffraction", "gcse").size, 5);
});

test("each syllabus has at least three different problems in each of its units", () => {
  for (const { id, lessons, problems } of units) {
    for (const syllabus of ALL_SYLLABI.filter((it) => inSyllabus(lessons, it).length > 0))
      assert.ok(inSyllabus(problems, syllabus).length >= 3, `${id} for ${syllabus}`);
  }
});

test("an unfinished round is resumed, unless the address or the syllabus asks for another", () => {
  const kept = { seed: 7, syllabus: "gcse", firstTries: [true], index: 1 };
  assert.equal(roundToPlay({}, "gcse", kept), kept);
  assert.equal(roundToPlay({ seed: "7", syllabus: "gcse" }, "ib", kept), kept);
  assert.equal(roundToPlay({}, "ib", kept).index, 0);
  assert.deepEqual(roundToPlay({ seed: "8" }, "gcse", kept), {
    seed: 8,
    syllabus: "all",
    firstTries: [],
    index: 0,
  });
  assert.ok(Number.isInteger(roundToPlay({ seed: "1e999" }, "all").seed));
});
