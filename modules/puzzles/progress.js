import { sumOf } from "../basics/index.js";

export const MOST_STARS = 3;

const untried = (puzzleId, state) => ({
  puzzleId,
  state,
  stars: 0,
  attempts: 0,
  bestDeviationMm: null,
  solvedAt: null,
});

/** A replay can only improve a record. */
export function recordAttempt(record, { puzzleId, solved, stars, deviationMm, at }) {
  const before = record ?? untried(puzzleId, "open");
  return {
    puzzleId,
    state: solved ? "solved" : before.state,
    stars: Math.max(before.stars, stars),
    attempts: before.attempts + 1,
    bestDeviationMm:
      deviationMm === undefined ? null : Math.min(deviationMm, before.bestDeviationMm ?? Infinity),
    solvedAt: before.solvedAt ?? (solved ? at : null),
  };
}

/** A chapter's first puzzle is open, and each other one opens when the one before it is solved. */
export function chapterProgress({ puzzles }, stored) {
  const records = puzzles.map(({ id }, i) => {
    const isOpen = i === 0 || stored[puzzles[i - 1].id]?.state === "solved";
    return stored[id] ?? untried(id, isOpen ? "open" : "locked");
  });
  return {
    records,
    solved: records.filter(({ state }) => state === "solved").length,
    stars: sumOf(records, ({ stars }) => stars),
  };
}

export function nextPuzzle(chapters, stored, afterId) {
  const puzzles = chapters.flatMap((chapter) => chapter.puzzles);
  const records = chapters.flatMap((chapter) => chapterProgress(chapter, stored).records);
  const open = puzzles.filter(({ id }, i) => records[i].state === "open" && id !== afterId);
  const after = puzzles.findIndex(({ id }) => id === afterId);
  return open.find((puzzle) => puzzles.indexOf(puzzle) > after) ?? open[0] ?? null;
}
