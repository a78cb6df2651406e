import { MOST_STARS, percentOf, REQUIRED_SHARE } from "../../../modules/puzzles/index.js";
import { counted } from "../wording.js";

const STATES = { locked: "Locked", open: "Open", solved: "Solved" };
const TYPES = { route: "Route", predict: "Prediction" };

// Rounded up, so that a guess just outside the tolerance never reads as equal to it.
const deviation = (mm) => `${(Math.ceil(mm * 10) / 10).toFixed(1)} mm`;

export function recordWords({ type }, { state, attempts, bestDeviationMm }) {
  return [
    TYPES[type],
    STATES[state],
    attempts > 0 && counted(attempts, "attempt"),
    bestDeviationMm !== null && `best ${deviation(bestDeviationMm)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

export const routeAdvice = (pieces) =>
  pieces.length === 0
    ? "Tap a piece, or drag it onto the board."
    : "Drag a piece to move it. Tap it to turn it.";

export function shotWords({ minPieces }, pieces, { solved, stars, shares }) {
  if (!solved) {
    const [who, each] = shares.length === 1 ? ["The target", "It"] : ["The targets", "Each"];
    const detail = `${who} got ${shares.map(percentOf).join(", ")}. ${each} needs ${percentOf(REQUIRED_SHARE)}.`;
    return { title: "Not yet", detail };
  }
  const used = counted(pieces.length, "piece");
  const detail =
    stars === MOST_STARS
      ? `${used}, the fewest needed.`
      : `${used}. It can be done with ${minPieces}.`;
  return { title: "Solved", detail };
}

export const guessAdvice = (guess) =>
  guess.length === 0
    ? "Draw on from the end of the beam, or tap each corner of its path."
    : "Tap to go on. Drag a corner or a line to mend it.";

export const guessWords = ({ predictTolerance }, { solved, deviationMm }) => ({
  title: solved ? "Pass" : "Fail",
  detail: `Mean deviation ${deviation(deviationMm)}; up to ${predictTolerance} mm passes.`,
});
