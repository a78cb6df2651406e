import { MOST_STARS, percentOf, REQUIRED_SHARE } from "../../../modules/puzzles/index.js";
import { formatAmount, t } from "../../../modules/text/index.js";

/**
 * What is said about an answer.
 * @typedef {{title: string, detail: string, remark?: string}} VerdictWords
 */

// So that a guess just outside the tolerance never reads as equal to it.
const formatDeviation = (mm, units) => formatAmount(Math.ceil(mm * 10) / 10, "mm", units);

export function recordWords({ type }, { state, attempts, bestDeviationMm }, units) {
  return [
    t(`puzzles:list.types.${type}`),
    t(`puzzles:list.states.${state}`),
    attempts > 0 && t("puzzles:list.attempts", { count: attempts }),
    bestDeviationMm !== null &&
      t("puzzles:list.best", { deviation: formatDeviation(bestDeviationMm, units) }),
  ]
    .filter(Boolean)
    .join(" · ");
}

export const routeAdvice = (pieces) =>
  t(pieces.length === 0 ? "puzzles:route.howToPlace" : "puzzles:route.howToMove");

/** @returns {VerdictWords} */
export function shotWords({ minPieces }, pieces, { solved, stars, shares, isCutShort }) {
  if (solved) {
    const key = stars === MOST_STARS ? "puzzles:route.fewest" : "puzzles:route.spare";
    const detail = t(key, { count: pieces.length, fewest: minPieces });
    return { title: t("puzzles:route.solved"), detail };
  }
  return {
    title: t("puzzles:route.missed"),
    detail: t("puzzles:route.shares", {
      count: shares.length,
      // A comma could be taken for a decimal mark.
      shares: shares.map(percentOf).join("; "),
      needed: percentOf(REQUIRED_SHARE),
    }),
    remark: isCutShort ? t("puzzles:route.cutShort") : undefined,
  };
}

export function guessAdvice(guess, wasRevealed) {
  if (guess.length === 0) return t("puzzles:prediction.howToStart");
  return t(wasRevealed ? "puzzles:prediction.howToMend" : "puzzles:prediction.howToGoOn");
}

function guessRemark({ departure, wasRevealed }) {
  if (departure) return t(`puzzles:prediction.departures.${departure.cause}`);
  return wasRevealed ? t("puzzles:prediction.wasRevealed") : undefined;
}

/** @returns {VerdictWords} */
export const guessWords = ({ predictTolerance }, verdict, units) => ({
  title: t(verdict.solved ? "puzzles:prediction.pass" : "puzzles:prediction.fail"),
  detail: t("puzzles:prediction.deviation", {
    deviation: formatDeviation(verdict.deviationMm, units),
    tolerance: formatAmount(predictTolerance, "mm", units),
  }),
  remark: guessRemark(verdict),
});
