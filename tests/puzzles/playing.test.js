import assert from "node:assert/strict";
import { test } from "node:test";

import { puzzles } from "../../app/content/index.js";
import { area } from "../../app/content/puzzles/parts.js";
import { mergeRecords } from "../../app/store/progressSlice.js";
import { distance, originOf } from "../../modules/basics/index.js";
import { truncationShapes } from "../../modules/drawing/index.js";
import { handlesOf } from "../../modules/editing/index.js";
import {
  fireBeam,
  flightOf,
  placementProblem,
  playScheme,
  recordAttempt,
  roomyPlace,
  startStroke,
  stepPiece,
  toolkitPieces,
} from "../../modules/puzzles/index.js";
import { assertNear } from "../support/optics.js";
import { phoneFrame } from "./support/layouts.js";

const firstLight = puzzles.find(({ id }) => id === "first-light");

const ZOOM = 2;
// prettier-ignore
const PREDICTION = { shown: [[0, 0], [40, 0]], hidden: [[40, 0], [140, 0]], bounds: area([0, -90], [140, 90]), barriers: [] };
const line = (...points) => points;

function drag(guess, start, ...points) {
  const strokeTo = startStroke(PREDICTION, guess, start, ZOOM);
  return points.map((point) => strokeTo(point)).at(-1);
}

test("a wobbly stroke becomes its corners", () => {
  const drawn = drag([], [41, 1], [55, -1], [70, 1], [80, 0], [81, 20], [79, 40], [80, 60]);
  assert.deepEqual(drawn, line([80, 0], [80, 60]));
});

test("a guess is mended by its corners and legs, and drawn afresh from the light", () => {
  const guess = line([80, 0], [80, 60]);
  assert.deepEqual(drag(guess, [82, 2], [92, 7]), line([90, 5], [80, 60]));
  assert.deepEqual(drag(guess, [81, 30], [100, 30]), line([80, 0], [100, 30], [80, 60]));
  assert.deepEqual(drag(guess, [40, 0], [120, -30]), line([120, -30]));
});

test("a second stroke from the line's end adds a leg, unless that end is at the edge", () => {
  assert.deepEqual(drag(line([80, 0]), [82, 2], [80, 60]), line([80, 0], [80, 60]));
  assert.deepEqual(drag(line([139, 0]), [139, 0], [139, 30]), line([139, 30]));
});

test("a drag on the line's continuation aims its last leg", () => {
  assert.deepEqual(drag(line([80, 0]), [120, 1], [120, 40]), line([120, 40]));
});

test("tapped pieces land clear of each other's handles", () => {
  for (const puzzle of puzzles.filter(({ type }) => type === "route")) {
    const placed = toolkitPieces(puzzle)
      .flat()
      .reduce((pieces, piece) => [...pieces, roomyPlace(puzzle, pieces, piece)], []);
    const frame = phoneFrame(puzzle);
    for (const piece of placed) {
      const handles = handlesOf(playScheme(puzzle, placed), [piece.id], frame, "move-turn");
      for (const other of placed.filter((each) => each !== piece)) {
        for (const { point } of handles) {
          assert.ok(distance(point, originOf(other)) * frame.zoom > 22, puzzle.id);
        }
      }
    }
  }
});

test("light that is still bouncing at the limit is not marked as a fault", () => {
  const gallery = puzzles.find(({ id }) => id === "whispering-gallery");
  const { rays, isCutShort } = fireBeam(gallery, gallery.solution);
  assert.ok(isCutShort);
  assert.deepEqual(truncationShapes(rays, phoneFrame(gallery)), []);
});

test("fired light reaches the mirror before any leaves it", () => {
  const { rays } = fireBeam(firstLight, firstLight.solution);
  const raysAt = flightOf(rays);
  const flown = (progress) => raysAt(progress).x2[0] - rays.x1[0];
  assertNear(flown(0.2), 2 * flown(0.1));
  assert.equal(raysAt(0.2).intensity[1], 0);
  assert.equal(raysAt(0.6).intensity[1], 1);
  assertNear(rays.x2[0], firstLight.solution[0].x);
  assert.equal(raysAt(1), rays);
});

test("a key hops a piece over a target, and stops it at the edge", () => {
  const [target] = firstLight.targets;
  let piece = { ...firstLight.solution[0], x: target.x - 20, y: target.y, angleDeg: 0 };
  for (let press = 0; press < 40; press++) {
    piece = stepPiece(firstLight, [piece], piece, [5, 0]);
    assert.equal(placementProblem(firstLight, [piece], piece), null);
  }
  assert.ok(piece.x > target.x + target.radiusMm);
});

test("a puzzle played in two tabs keeps the better of each figure", () => {
  const attempt = { puzzleId: "a", solved: false, stars: 0, deviationMm: 30, at: "2027-01-01" };
  const failedTwice = recordAttempt(recordAttempt(undefined, attempt), attempt);
  const solved = recordAttempt(undefined, { ...attempt, solved: true, stars: 2, deviationMm: 3 });
  assert.deepEqual(mergeRecords(failedTwice, solved), { ...solved, attempts: 2 });
  assert.deepEqual(mergeRecords(solved, failedTwice), { ...solved, attempts: 2 });
});
