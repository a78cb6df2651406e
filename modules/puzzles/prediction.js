import { between, gapToRun, sumOf } from "../basics/index.js";
import { endOf, startOf } from "../engine/index.js";
import { takesReadings } from "../scheme/index.js";
import { evenSamples, untilOutside } from "./geometry.js";
import { traceBoard } from "./shot.js";

const SAMPLES = 200;

/** Of all the ways that the followed ray takes, the one that leaves or lands brightest. */
function brightestEnd(rays, { board, follow }) {
  const endsJourney = (i) => rays.element[i] === -1 || takesReadings(board[rays.element[i]]);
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

export function predictionOf(puzzle) {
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
  };
}

function meanDistance(from, to) {
  const samples = evenSamples(from, SAMPLES);
  return sumOf(samples, (point) => gapToRun(point, to)) / samples.length;
}

function starsForDeviation(deviationMm, toleranceMm) {
  if (deviationMm > toleranceMm) return 0;
  if (deviationMm <= toleranceMm / 3) return 3;
  return deviationMm <= (2 * toleranceMm) / 3 ? 2 : 1;
}

export function judgeGuess(puzzle, drawn) {
  const { bounds, predictTolerance } = puzzle;
  const { shown, hidden } = predictionOf(puzzle);
  // Many people begin at the source. Going over what is already shown neither helps nor harms.
  const isRetraced = (point) =>
    gapToRun(point, shown) < Math.min(predictTolerance, gapToRun(point, hidden) + 1e-9);
  const fresh = drawn.findIndex((point) => !isRetraced(point));
  const guess = untilOutside(bounds, [hidden[0], ...(fresh === -1 ? [] : drawn.slice(fresh))]);
  // A stub lies close to the path, and the path lies close to a scribble; neither holds both ways.
  const deviationMm = Math.max(meanDistance(guess, hidden), meanDistance(hidden, guess));
  const stars = starsForDeviation(deviationMm, predictTolerance);
  return { guess, deviationMm, solved: stars > 0, stars };
}
