import { between, memoized } from "../basics/index.js";
import { ENDED, endOf, startOf } from "../engine/index.js";
import { takesReadings } from "../kinds/index.js";
import { compareLine } from "./compareLine.js";
import { barriersOf } from "./completeLine.js";
import { untilOutside } from "./geometry.js";
import { traceBoard } from "./shot.js";

/** Of all the ways that the followed ray takes, the one that leaves or lands brightest. */
function brightestEnd(rays, { board, follow }) {
  const endsJourney = (i) =>
    rays.element[i] === -1
      ? rays.ended[i] === ENDED.ESCAPED
      : takesReadings(board[rays.element[i]]);
  const segments = [...rays.parent.keys()];
  const launched = segments.filter(
    (i) => rays.parent[i] === -1 && rays.wavelengthNm[i] === follow.wavelengthNm,
  );
  const followed = new Set([launched[follow.ray]]);
  for (const i of segments) if (followed.has(rays.parent[i])) followed.add(i);
  return [...followed]
    .filter(endsJourney)
    .reduce((best, i) => (rays.endShare[i] > rays.endShare[best] ? i : best));
}

export const predictionOf = memoized((puzzle) => {
  const rays = traceBoard(puzzle, []);
  const last = brightestEnd(rays, puzzle);
  const corners = [endOf(rays, last)];
  for (let i = last; i >= 0; i = rays.parent[i]) corners.unshift(startOf(rays, i));
  const path = untilOutside(puzzle.bounds, corners);

  const { shownLegs, wavelengthNm } = puzzle.follow;
  const leg = Math.floor(shownLegs);
  const split = between(path[leg], path[leg + 1], shownLegs - leg);
  return {
    rays,
    wavelengthNm,
    shown: [...path.slice(0, Math.ceil(shownLegs)), split],
    hidden: [split, ...path.slice(leg + 1)],
    bounds: puzzle.bounds,
    barriers: barriersOf(puzzle.board),
  };
});

function starsForDeviation(deviationMm, toleranceMm) {
  if (deviationMm > toleranceMm) return 0;
  if (deviationMm <= toleranceMm / 3) return 3;
  return deviationMm <= (2 * toleranceMm) / 3 ? 2 : 1;
}

/** A path that `wasRevealed` can be copied, so it is then worth one star at most. */
export function judgeGuess(puzzle, drawn, { wasRevealed = false } = {}) {
  const { line, deviationMm, departure } = compareLine(predictionOf(puzzle), drawn);
  const earned = starsForDeviation(deviationMm, puzzle.predictTolerance);
  const solved = earned > 0;
  return {
    guess: line,
    deviationMm,
    solved,
    stars: wasRevealed ? Math.min(earned, 1) : earned,
    wasRevealed,
    departure: solved ? null : departure,
  };
}
