import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { puzzles } from "../../app/content/puzzles/index.js";
import { seededRandom } from "../../modules/basics/index.js";
import { fireBeam, placementProblem, posesOf } from "../../modules/puzzles/index.js";
import { randomLayout, solutionByFinger, solutionSlightlyOff } from "./support/layouts.js";

function winRate(puzzle, layOut, tries) {
  const random = seededRandom(1);
  // Snapping brings most tries to the same few layouts, and each is fired only once.
  const outcomes = {};
  let wins = 0;
  for (let i = 0; i < tries; i++) {
    const pieces = layOut(puzzle, random);
    const isLegal = (piece) => !placementProblem(puzzle, pieces, piece);
    const layout = JSON.stringify(posesOf(pieces));
    outcomes[layout] ??= fireBeam(puzzle, pieces).solved && pieces.every(isLegal);
    if (outcomes[layout]) wins++;
  }
  return wins / tries;
}

for (const puzzle of puzzles.filter(({ type }) => type === "route")) {
  describe(puzzle.id, () => {
    const { solution } = puzzle;

    test("the stored solution is legal and earns three stars", () => {
      for (const piece of solution) assert.equal(placementProblem(puzzle, solution, piece), null);
      const { stars, shares } = fireBeam(puzzle, solution);
      assert.equal(stars, 3, `the targets get ${shares}`);
    });

    test("it loses without any one of its pieces", () => {
      for (const piece of solution) {
        const rest = solution.filter((other) => other !== piece);
        assert.equal(fireBeam(puzzle, rest).solved, false, `${piece.id} is not needed`);
      }
    });

    test("it wins 80% of the time with every touch up to 3 pt off", () => {
      const rate = winRate(puzzle, solutionByFinger, 100);
      assert.ok(rate >= 0.8, `it wins ${rate}`);
    });

    test("it wins 80% of the time unsnapped, up to 0.5 mm and 0.25° off", () => {
      const rate = winRate(puzzle, solutionSlightlyOff, 100);
      assert.ok(rate >= 0.8, `it wins ${rate}`);
    });

    test("random layouts win under 2% of the time", () => {
      const rate = winRate(puzzle, randomLayout, 500);
      assert.ok(rate < 0.02, `they win ${rate}`);
    });
  });
}
