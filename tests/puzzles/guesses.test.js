import assert from "node:assert/strict";
import { test } from "node:test";

import { predictPuzzle } from "../../app/content/puzzles/define.js";
import { at, beam, darkGlass, laser, mirror, part, wall } from "../../app/content/puzzles/parts.js";
import { judgeGuess, predictionOf } from "../../modules/puzzles/index.js";

// Shown as far as x = 60, and hidden for the 100 mm from there to the edge.
const straight = predictPuzzle({ board: [laser([10, 90], 0), at(darkGlass(0.5), [60, 90])] });

const deviationOf = (...guess) => Number(judgeGuess(straight, guess).deviationMm.toFixed(2));
const flat = (points) => points.flat().map(Math.round);

test("the path is shown up to what it first meets, and ends at the edge of the board", () => {
  const { shown, hidden } = predictionOf(straight);
  assert.deepEqual(flat(shown), [10, 90, 60, 90]);
  assert.deepEqual(flat(hidden), [60, 90, 160, 90]);
});

test("the path follows the named ray along its brightest branch", () => {
  const endOf = (reflectance) => {
    const board = [
      beam([10, 90], 0, 10, { rayCount: 3 }),
      at(part("mirror", "Splitter", { reflectance }), [60, 90], -45),
    ];
    return flat(predictionOf(predictPuzzle({ board, follow: { ray: 2 } })).hidden.slice(-1));
  };
  assert.deepEqual(endOf(0.6), [65, 180]);
  assert.deepEqual(endOf(0.4), [160, 95]);
});

test("the last leg is carried on to the edge, past the hook of a lifting finger", () => {
  assert.equal(deviationOf(), 50);
  assert.equal(deviationOf([100, 90]), 0);
  assert.ok(deviationOf([120, 90], [120, 93]) < 3);
});

test("points are matched in order, so going to and fro along the path fails", () => {
  assert.ok(deviationOf([150, 90], [70, 90], [160, 90]) > straight.predictTolerance);
});

test("a miss tells where the line left the path, and how", () => {
  // The beam turns up at (110, 90), and passes 3 mm from the end of a wall.
  const board = [...straight.board, at(mirror(), [110, 90], -45), wall([113, 130], [150, 130])];
  const turned = predictPuzzle({ board });
  function departure(...guess) {
    const { point, cause } = judgeGuess(turned, guess).departure;
    return [...flat([point]), cause];
  }
  assert.deepEqual(departure([110, 90], [70, 180]), [110, 90, "wrongDirection"]);
  assert.deepEqual(departure([85, 90], [85, 180]), [85, 90, "falseTurn"]);
  assert.deepEqual(departure([110, 90], [119, 180]), [114, 130, "lineStops"]);
  assert.equal(
    judgeGuess(turned, [
      [112, 89],
      [109, 180],
    ]).departure,
    null,
  );
});

test("a path that has been revealed is worth one star", () => {
  const starsFor = (end) => judgeGuess(straight, [end], { wasRevealed: true }).stars;
  assert.deepEqual([starsFor([160, 90]), starsFor([160, 0])], [1, 0]);
});

test("going over the shown part, or beyond the edge, changes nothing", () => {
  assert.equal(deviationOf([10, 92], [35, 88], [160, 90]), 0);
  assert.equal(deviationOf([300, 90], [300, 0]), 0);
});

test("stars go by thirds of the tolerance", () => {
  const resultAt = (meanMm) => judgeGuess(straight, [[160, 90 + 2 * meanMm]]);
  const results = [2.9, 3.1, 5.9, 6.1, 8.9, 9.1].map(resultAt);
  assert.deepEqual(
    results.map(({ stars }) => stars),
    [3, 2, 2, 1, 1, 0],
  );
  assert.deepEqual(
    results.slice(-2).map(({ solved }) => solved),
    [true, false],
  );
});
