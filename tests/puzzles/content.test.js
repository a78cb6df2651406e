import assert from "node:assert/strict";
import { test } from "node:test";

import { chapters, puzzles } from "../../app/content/puzzles/index.js";
import { distance, originOf, toWorld } from "../../modules/basics/index.js";
import { worldOutlineOf } from "../../modules/kinds/index.js";
import {
  chapterProgress,
  fireBeam,
  isInBox,
  nextPuzzle,
  recordAttempt,
  roomyPlace,
  studioScheme,
  toolkitPieces,
} from "../../modules/puzzles/index.js";
import { parseScheme, serializeScheme } from "../../modules/scheme/index.js";
import { phoneFrame } from "./support/layouts.js";

const routes = puzzles.filter(({ type }) => type === "route");

const pointsOf = ({ board, targets }) => [
  ...board.flatMap(worldOutlineOf).flat(),
  ...targets.map(originOf),
];

test("each of the ten chapters has six routes and two predictions", () => {
  assert.equal(chapters.map(({ number }) => number).join(" "), "1 2 3 4 5 6 7 8 9 10");
  for (const chapter of chapters) {
    const count = (wanted) => chapter.puzzles.filter(({ type }) => type === wanted).length;
    assert.deepEqual([count("route"), count("predict")], [6, 2], chapter.id);
  }
});

test("someone who finished the first eight chapters keeps every star, and can begin both others", () => {
  const win = ({ id }) => recordAttempt(undefined, { puzzleId: id, solved: true, stars: 3 });
  const stored = Object.fromEntries(puzzles.slice(0, 64).map((it) => [it.id, win(it)]));
  const progress = chapters.map((chapter) => chapterProgress(chapter, stored));
  assert.deepEqual(
    progress.map(({ stars }) => stars),
    [...Array(8).fill(24), 0, 0],
  );
  for (const { records } of progress.slice(8)) {
    assert.deepEqual(
      records.map(({ state }) => state),
      ["open", ...Array(7).fill("locked")],
    );
  }
  assert.equal(nextPuzzle(chapters, stored), chapters[8].puzzles[0]);
});

test("no id or title is used twice", () => {
  for (const key of ["id", "title"]) {
    const values = [...chapters, ...puzzles].map((each) => each[key]);
    assert.deepEqual(values, [...new Set(values)]);
  }
});

test("each board has one source, is locked, and fits a 360-point phone", () => {
  for (const puzzle of puzzles) {
    const { id, board, bounds, targets } = puzzle;
    const { zoom } = phoneFrame(puzzle);
    const outside = pointsOf(puzzle).filter((point) => !isInBox(bounds, point.map(Math.round)));
    assert.equal(board.filter(({ kind }) => kind === "source").length, 1, id);
    for (const { locked } of board) assert.ok(locked, id);
    assert.deepEqual(outside, [], id);
    for (const { radiusMm } of targets) assert.ok(radiusMm * zoom >= 6, `${id}: a target is tiny`);
  }
});

test("a toolkit holds up to five pieces of three kinds, and none wins where a tap puts it", () => {
  for (const puzzle of routes) {
    const kit = toolkitPieces(puzzle);
    assert.ok(kit.length <= 3 && kit.flat().length <= 5, puzzle.id);
    for (const [piece] of kit) {
      assert.equal(fireBeam(puzzle, [roomyPlace(puzzle, [], piece)]).solved, false, puzzle.id);
    }
  }
});

test("each solved puzzle opens in Studio as a scheme that can be saved and read back", () => {
  for (const puzzle of puzzles) {
    const scheme = studioScheme(puzzle, puzzle.solution ?? []);
    const read = parseScheme(serializeScheme(scheme)).scheme;
    assert.deepEqual([read.elements, read.annotations], [scheme.elements, scheme.annotations]);
  }
});

/** Moving, turning and mirroring leave the distances between points as they are. */
const distancesAmong = (points) =>
  points.flatMap((a, i) => points.slice(0, i).map((b) => distance(a, b))).sort((a, b) => a - b);

const areAlike = (first, second) =>
  first.length === second.length && first.every((length, i) => Math.abs(length - second[i]) < 5);

test("a puzzle is recognised after it is mirrored, turned and moved", () => {
  const points = pointsOf(routes[1]);
  const copy = points.map(([x, y]) => toWorld({ x: 40, y: -15, angleDeg: 70 }, [-x, y])).reverse();
  assert.ok(areAlike(distancesAmong(points), distancesAmong(copy)));
});

test("no puzzle is another one moved, turned or mirrored", () => {
  const distances = puzzles.map(pointsOf).map(distancesAmong);
  puzzles.forEach(({ id }, i) => {
    const first = distances.findIndex((other) => areAlike(other, distances[i]));
    assert.equal(puzzles[first].id, id);
  });
});
