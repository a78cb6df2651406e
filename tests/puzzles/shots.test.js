import assert from "node:assert/strict";
import { test } from "node:test";

import { routePuzzle } from "../../app/content/puzzles/define.js";
import {
  AIR,
  at,
  beam,
  block,
  darkGlass,
  laser,
  mirror,
  slab,
  target,
  tool,
  wall,
} from "../../app/content/puzzles/parts.js";
import { aimLines, fireBeam, toolkitPieces } from "../../modules/puzzles/index.js";

const MIRROR = mirror();
const LASER = laser([10, 50], 0);

const puzzleOf = (parts) => routePuzzle({ toolkit: [], solution: [], ...parts });
const sharesOf = (board, targets) =>
  fireBeam(puzzleOf({ board, targets }), []).shares.map((share) => Number(share.toFixed(9)));
const rounded = (points) => points.map((point) => point.map((value) => Math.round(value)));

test("a target lets light pass, and gets none from behind the source or a wall", () => {
  const targets = [2, 40, 80, 120].map((x) => target([x, 50]));
  assert.deepEqual(sharesOf([LASER, wall([100, 0], [100, 90])], targets), [0, 1, 1, 0]);
});

test("a target gets the part of a wide beam that it spans", () => {
  const board = [beam([10, 50], 0, 38, { rayCount: 20 })];
  assert.deepEqual(sharesOf(board, [target([80, 50], 4)]), [4 / 20]);
});

test("light that comes back is not counted again", () => {
  const board = [LASER, at(darkGlass(0.03), [30, 50]), at(MIRROR, [120, 50])];
  assert.deepEqual(sharesOf(board, [target([80, 50])]), [0.03]);
});

test("in an absorbing liquid, a target gets what is left at its edge", () => {
  const board = [LASER, slab([20, 0], [150, 90], { glass: AIR, absorptionPerMm: 0.05 })];
  const [share] = sharesOf(board, [target([66, 50], 6)]);
  assert.ok(Math.abs(share - Math.exp(-0.05 * 40)) < 1e-8);
});

test("every target must get 5%, and exactly 5% is enough", () => {
  const solves = (transmittance, targets) =>
    fireBeam(puzzleOf({ board: [LASER, at(darkGlass(transmittance), [30, 50])], targets }), [])
      .solved;
  assert.equal(solves(0.05, [target([80, 50])]), true);
  assert.equal(solves(0.0499, [target([80, 50])]), false);
  assert.equal(solves(1, [target([80, 50]), target([80, 90])]), false);
});

const corner = puzzleOf({
  board: [LASER],
  targets: [target([80, 150])],
  toolkit: [tool(MIRROR, 5)],
  solution: [at(MIRROR, [80, 50], -45)],
});

test("the fewest pieces earn three stars, up to two more earn two, and a miss none", () => {
  const idle = toolkitPieces(corner)[0]
    .slice(1)
    .map((piece, i) => ({ ...piece, x: 110 + 10 * i, y: 100 }));
  const starsWith = (extra) =>
    fireBeam(corner, [...corner.solution, ...idle.slice(0, extra)]).stars;
  assert.deepEqual([0, 1, 2, 3, 4].map(starsWith), [3, 2, 2, 1, 1]);
  assert.equal(fireBeam(corner, idle).stars, 0);
});

test("the aiming line turns at a held mirror and stops well short of the target", () => {
  const [held] = corner.solution;
  const lines = aimLines(corner, [held], held.id).map(({ points }) => rounded(points));
  assert.deepEqual(lines, [[[68, 50], [80, 50], [80, 78]]]); // prettier-ignore
  assert.deepEqual(aimLines(corner, [{ ...held, y: 100 }], held.id), []);
});

test("the aiming line runs through held glass, and leaves out reflections too faint to count", () => {
  const pane = block("Pane", 20, 40);
  const puzzle = puzzleOf({
    board: [LASER],
    toolkit: [tool(pane)],
    solution: [at(pane, [80, 50])],
  });
  const lines = aimLines(puzzle, puzzle.solution, puzzle.solution[0].id);
  // prettier-ignore
  assert.deepEqual(lines.map(({ points }) => rounded(points)), [[[58, 50], [70, 50], [90, 50], [118, 50]]]);
});
