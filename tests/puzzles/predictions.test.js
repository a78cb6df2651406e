import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { puzzles } from "../../app/content/puzzles/index.js";
import { plus } from "../../modules/basics/index.js";
import { evenSamples, judgeGuess, predictionOf } from "../../modules/puzzles/index.js";
import { seededRandom } from "../support/seededRandom.js";

for (const puzzle of puzzles.filter(({ type }) => type === "predict")) {
  describe(puzzle.id, () => {
    const { shown, hidden } = predictionOf(puzzle);

    function assertFails(guess) {
      const { solved, deviationMm } = judgeGuess(puzzle, guess);
      assert.equal(solved, false, `it is only ${deviationMm} mm off`);
    }

    test("the true path earns three stars, also drawn shakily from the source", () => {
      assert.ok(judgeGuess(puzzle, hidden).deviationMm < 1e-6);
      const random = seededRandom(1);
      const shake = (point) => plus(point, [random.between(-1.5, 1.5), random.between(-1.5, 1.5)]);
      assert.equal(judgeGuess(puzzle, evenSamples([...shown, ...hidden], 40).map(shake)).stars, 3);
    });

    test("the common misconception fails", () => assertFails(puzzle.misconception));

    test("a stub fails, though it sets off the right way", () => {
      assertFails([]);
      assertFails(evenSamples(hidden, 30).slice(0, 10));
    });

    test("a scribble fails, though it covers the true path", () => {
      const { left, right, bottom, top } = puzzle.bounds;
      const zigzag = Array.from({ length: 31 }, (_, i) => [
        i % 2 === 0 ? left : right,
        bottom + ((top - bottom) * i) / 30,
      ]);
      assertFails(zigzag);
      assertFails([...evenSamples(hidden, 30), ...zigzag]);
    });
  });
}
