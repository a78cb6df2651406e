import assert from "node:assert/strict";
import { test } from "node:test";

import {
  chapterProgress,
  nextPuzzle,
  puzzleToResume,
  recordAttempt,
} from "../../modules/puzzles/index.js";

const MONDAY = "2026-03-02T09:00:00.000Z";
const FRIDAY = "2026-03-06T09:00:00.000Z";

const chapters = ["abc", "de"].map((ids) => ({ puzzles: [...ids].map((id) => ({ id })) }));

const attempt = (puzzleId, stars, more) => ({
  puzzleId,
  stars,
  solved: stars > 0,
  at: MONDAY,
  ...more,
});
const played = (...attempts) =>
  attempts.reduce(
    (records, each) => ({
      ...records,
      [each.puzzleId]: recordAttempt(records[each.puzzleId], each),
    }),
    {},
  );
const statesOf = (records) =>
  chapters.flatMap((chapter) =>
    chapterProgress(chapter, records).records.map(({ state }) => state),
  );

test("each chapter's first puzzle is open, and only a win opens the next", () => {
  const fresh = ["open", "locked", "locked", "open", "locked"];
  assert.deepEqual(statesOf({}), fresh);
  assert.deepEqual(statesOf(played(attempt("a", 0))), fresh);
  assert.deepEqual(statesOf(played(attempt("a", 1))), ["solved", "open", ...fresh.slice(2)]);
});

test("a replay counts as an attempt, and never lowers stars or moves the first win", () => {
  const later = { at: FRIDAY };
  const { a } = played(
    attempt("a", 0),
    attempt("a", 3),
    attempt("a", 1, later),
    attempt("a", 0, later),
  );
  assert.deepEqual(a, {
    puzzleId: "a",
    state: "solved",
    stars: 3,
    attempts: 4,
    bestDeviationMm: null,
    solvedAt: MONDAY,
  });
});

test("a prediction keeps its smallest deviation, even from a failed guess", () => {
  const { a } = played(...[30, 12, 20].map((deviationMm) => attempt("a", 0, { deviationMm })));
  assert.deepEqual([a.bestDeviationMm, a.solvedAt], [12, null]);
});

test("a chapter adds up its wins and stars", () => {
  const records = played(attempt("a", 3), attempt("b", 2), attempt("c", 0), attempt("d", 3));
  const { solved, stars } = chapterProgress(chapters[0], records);
  assert.deepEqual([solved, stars], [2, 5]);
});

test("the next puzzle is the next open one, wrapping round until none is left", () => {
  const after = (solved, id) =>
    nextPuzzle(chapters, played(...[...solved].map((each) => attempt(each, 3))), id)?.id;
  assert.deepEqual([after(""), after("d", "d"), after("abc", "c"), after("de", "e")], [..."aeda"]);
  assert.equal(after("abcde", "e"), undefined);
});

test("the puzzle to resume is the unsolved one that was played last", () => {
  const resume = (records, answers) => puzzleToResume(chapters, records, answers)?.id;
  const answers = { a: { playedAt: MONDAY }, d: { playedAt: FRIDAY } };
  assert.equal(resume({}, {}), undefined);
  assert.equal(resume(played(attempt("d", 0)), {}), "d");
  assert.equal(resume({}, answers), "d");
  assert.equal(resume(played(attempt("d", 3)), answers), "a");
});
