import { formatAmount, inTurn, say, t } from "../text/index.js";
import { TIMES } from "./working.js";

/** One more than books give, so that their last digit can be checked. */
export const SHOWN_DIGITS = 4;
const FUNCTIONS = ["sin", "tan"];

export const formatQuantity = ({ value, unit }, units) =>
  formatAmount(value, unit, units, { digits: SHOWN_DIGITS });

/** "v = 100 mm" */
export const quantityText = (quantity, units) =>
  `${say(quantity.symbol)} = ${formatQuantity(quantity, units)}`;

function writeRun(terms, { isFilled, units }) {
  const words = terms.map((term, i) => {
    if (FUNCTIONS.includes(term)) return t(`textbook:functions.${term}`);
    if (typeof term === "string") return term === TIMES && !isFilled ? "" : term;
    if (!isFilled) return say(term.symbol);
    const followsSign = i > 0 && terms[i - 1] !== "=";
    const number = formatQuantity(term, units);
    return followsSign && term.value < 0 ? `(${number})` : number;
  });
  return words
    .filter(Boolean)
    .join(" ")
    .replace(/(\(|= −) | (\))/g, "$1$2");
}

/** A formula for one quantity keeps that symbol, and ends with its value: "m = 3 × 2 = 6". */
function solvedFor(terms, options) {
  const [subject, sign, ...formula] = terms;
  if (!subject.symbol || sign !== "=") return terms;
  const isPlain =
    !formula.some(({ top }) => top) &&
    writeRun([sign, ...formula], options) === writeRun([sign, subject], options);
  return [say(subject.symbol), sign, ...(isPlain ? [] : [...formula, sign]), subject];
}

/**
 * An equation as `{text}` and `{top, bottom}` pieces to set side by side: in symbols, or if it
 * `isFilled` in numbers with the reader's `units`.
 */
export function writeEquation({ terms }, options = {}) {
  const runs = [];
  for (const term of options.isFilled ? solvedFor(terms, options) : terms) {
    if (term.top) runs.push(term);
    else if (Array.isArray(runs.at(-1))) runs.at(-1).push(term);
    else runs.push([term]);
  }
  return runs.map((run) =>
    run.top
      ? { top: writeRun(run.top, options), bottom: writeRun(run.bottom, options) }
      : { text: writeRun(run, options) },
  );
}

const grouped = (text) => (/[ −]/.test(text) ? `(${text})` : text);

/** Those pieces on one line: "1/u + 1/v = 1/f". */
export const piecesText = (pieces) =>
  pieces
    .map(({ text, top, bottom }) => text ?? `${grouped(top)}/${grouped(bottom)}`)
    .join(" ")
    .replace("= − ", "= −");

export const equationText = (equation, options) => piecesText(writeEquation(equation, options));

export const highlightsOf = ({ highlights, quantities }, units) =>
  highlights.map((id) => quantityText(quantities[id], units));

/** A Working's main equation in symbols and in numbers, and what follows from it, on one line. */
export const summaryText = (working, units) =>
  inTurn([
    equationText(working.equations[0]),
    equationText(working.equations[0], { isFilled: true, units }),
    say(working.verdict),
    ...highlightsOf(working, units),
  ]);
