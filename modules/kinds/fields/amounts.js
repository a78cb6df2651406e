// Amounts as phrases. A limit is rounded toward what it allows, so that typing it is never refused.
import { roundToDigits } from "../../basics/index.js";
import { phrase } from "../../text/index.js";

const DIGITS = 6;
const FORM_BY_UNIT = { "": "plain", deg: "degrees" };

export const amount = (value, unit) =>
  phrase(`kinds:amounts.${FORM_BY_UNIT[unit] ?? "withUnit"}`, { value, unit });

function roundedToward(way, limit) {
  const rounded = roundToDigits(limit, DIGITS);
  if ((rounded - limit) * way >= 0) return rounded;
  const lastDigit = 10 ** (Math.floor(Math.log10(Math.abs(limit))) + 1 - DIGITS);
  return roundToDigits(rounded + way * lastDigit, DIGITS);
}

export const upperLimit = (limit, unit) => amount(roundedToward(-1, limit), unit);

export const lowerLimit = (limit, unit) => amount(roundedToward(1, limit), unit);
