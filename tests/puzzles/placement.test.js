import assert from "node:assert/strict";
import { test } from "node:test";

import { routePuzzle } from "../../app/content/puzzles/define.js";
import {
  area,
  at,
  block,
  laser,
  liquid,
  mirror,
  slab,
  target,
  tool,
  wall,
} from "../../app/content/puzzles/parts.js";
import {
  nearestFreePlace,
  piecesFrom,
  placementProblem,
  posesOf,
  sparePieces,
  toolkitPieces,
} from "../../modules/puzzles/index.js";

const puzzle = routePuzzle({
  board: [
    laser([20, 90], 0),
    wall([80, 0], [80, 85]),
    wall([80, 95], [80, 180]),
    slab([90, 5], [150, 45]),
    liquid(slab([90, 130], [150, 170])),
    at(block("Chip", 4, 4), [50, 30]),
  ],
  closed: [area([0, 140], [60, 180])],
  targets: [target([140, 90])],
  toolkit: [tool(mirror(20), 2), tool(block("Block", 20, 20)), tool(liquid(block("Tray", 20, 20)))],
  solution: [],
});

const [[first, second], [glass], [tray]] = toolkitPieces(puzzle);
const placed = (piece, x, y, angleDeg = 0) => ({ ...piece, x, y, angleDeg });
const problemOf = (piece, others = []) => placementProblem(puzzle, others, piece);

test("a piece must lie wholly on the board and outside hatched areas", () => {
  assert.equal(problemOf(placed(first, 20, 10)), null);
  assert.equal(problemOf(placed(first, 20, 5)), "offBoard");
  assert.equal(problemOf(placed(first, 30, 135)), "closedArea");
  assert.equal(problemOf(placed(first, 30, 160)), "closedArea");
});

test("no piece, even a liquid, may cover the source or a target", () => {
  for (const piece of [first, glass, tray]) {
    assert.equal(problemOf(placed(piece, 25, 90)), "nearSource");
    assert.equal(problemOf(placed(piece, 15, 90)), "nearSource");
    assert.equal(problemOf(placed(piece, 140, 90)), "onTarget");
  }
  assert.equal(problemOf(placed(first, 30, 90)), null);
});

test("a piece may reach through a gap, but not cross a wall or lie along it", () => {
  assert.equal(problemOf(placed(first, 80, 90, 90)), null);
  assert.equal(problemOf(placed(first, 80, 60, 90)), "occupied");
  assert.equal(problemOf(placed(first, 80, 60)), "occupied");
});

test("solids may not lie in or around each other, and liquids may", () => {
  assert.equal(problemOf(placed(first, 120, 25)), "occupied");
  assert.equal(problemOf(placed(glass, 50, 30)), "occupied");
  assert.equal(problemOf(placed(first, 120, 150)), null);
  assert.equal(problemOf(placed(tray, 50, 30)), null);
});

test("pieces keep clear of each other, but a piece is not in its own way", () => {
  const lying = placed(first, 50, 90);
  assert.equal(problemOf(placed(second, 50, 90), [lying]), "occupied");
  assert.equal(problemOf(placed(second, 55, 90, 90), [lying]), "occupied");
  assert.equal(problemOf(placed(first, 50, 95), [lying]), null);
});

test("a piece dropped on a wall goes to the nearest free grid point", () => {
  assert.deepEqual(nearestFreePlace(puzzle, [], first, [79, 61]), placed(first, 75, 60));
});

test("the toolkit offers only the pieces that are not on the board", () => {
  assert.deepEqual(sparePieces(puzzle, [placed(first, 50, 90), glass]), [[second], [], [tray]]);
});

test("a stored placement comes back, without pieces that no longer exist or fit", () => {
  const kept = placed(first, 50, 90, 22.5);
  const poses = posesOf([kept, placed(second, 500, 90), { ...kept, id: "gone", x: 60 }]);
  assert.deepEqual(piecesFrom(puzzle, poses), [kept]);
});
