import { roundToDecimals, roundToDigits } from "../basics/index.js";
import { formatAmount, t } from "../text/index.js";

/**
 * A teacher's own words, or a message of the catalogue. Both may name figures, as in `{{focal}}`.
 * @typedef {string | {key: string, values?: object}} Text
 */

/** A value as a sentence gives it: a round one whole, and any other to three digits. */
export function formatFigure(value, unit, units) {
  if (value === null) return "–";
  const tidy = roundToDigits(roundToDecimals(value, 9), 9);
  const digits = roundToDigits(tidy, 4) === tidy ? 4 : 3;
  return formatAmount(tidy, unit, units, { digits }).replaceAll(" ", "\u00a0");
}

/** A message that differs by sign convention has a twin whose key ends in `_cartesian`. */
export function sayText(text, figures = {}, signConvention = undefined) {
  if (text.key)
    return t(text.key, { replace: { ...figures, ...text.values }, context: signConvention });
  return text.replace(/{{(\w+)}}/g, (typed, name) =>
    Object.hasOwn(figures, name) ? figures[name] : typed,
  );
}
