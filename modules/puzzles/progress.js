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

const openPuzzles = (chapters, stored) =>
  chapters.flatMap((chapter) => {
    const { records } = chapterProgress(chapter, stored);
    return chapter.puzzles.filter((_, i) => records[i].state === "open");
  });

export function nextPuzzle(chapters, stored, afterId) {
  const puzzles = chapters.flatMap((chapter) => chapter.puzzles);
  const open = openPuzzles(chapters, stored).filter(({ id }) => id !== afterId);
  const after = puzzles.findIndex(({ id }) => id === afterId);
  return open.find((puzzle) => puzzles.indexOf(puzzle) > after) ?? open[0] ?? null;
}

export function puzzleToResume(chapters, stored, answers) {
  const playedAt = ({ id }) => answers[id]?.playedAt ?? "";
  return openPuzzles(chapters, stored)
    .filter(({ id }) => id in answers || stored[id]?.attempts > 0)
    .reduce((last, puzzle) => (last && playedAt(last) >= playedAt(puzzle) ? last : puzzle), null);
}
