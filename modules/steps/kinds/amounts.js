// A number that is asked for, alone or in a table.
import * as v from "valibot";

import { RADIANS_PER_DEGREE } from "../../basics/index.js";
import { unitOf } from "../../quantities/index.js";
import { SIGN_CONVENTIONS } from "../../text/index.js";
import { mistakesOf, POSITIVE, TEXT } from "../format/terms.js";
import { advised, RIGHT, wrongBecause } from "../verdicts.js";

const USUAL_SHARE = 0.02;
// So that an angle may be rounded to a degree, and a share to a percent.
const LEAST_TOLERANCES = { deg: 0.51, share: 0.0051 };
const CLOSE_TOLERANCES = 3;
const POWERS_OF_TEN = [10, 100, 1000, 1e6];

export const SIGN_CONVENTION = v.optional(v.picklist(SIGN_CONVENTIONS));

export const amountFields = ({ formula }) => ({
  value: formula,
  label: v.optional(TEXT),
  within: v.optional(POSITIVE),
  mistakes: mistakesOf({ value: formula }),
});

/** The right value, and then that of each listed mistake. */
export const formulasOfAmount = ({ value, mistakes }) => [
  value,
  ...mistakes.map((mistake) => mistake.value),
];

/** The Verdict on a `given` number, from the values of formulasOfAmount. */
export function markAmount(given, amount, [truth, ...mistaken], elements) {
  if (truth === null) return advised("noReading");
  const unit = unitOf(amount.value, elements);
  const toleranceAt = (value) =>
    amount.within ?? Math.max(USUAL_SHARE * Math.abs(value), LEAST_TOLERANCES[unit] ?? 1e-9);
  const agrees = (a, b) => b !== null && Math.abs(a - b) <= toleranceAt(b);
  const isOutBy = (factor) => agrees(given * factor, truth) || agrees(given / factor, truth);
  if (agrees(given, truth)) return RIGHT;

  const mistake = amount.mistakes.find((_, i) => agrees(given, mistaken[i]));
  if (mistake) return wrongBecause(mistake.say);
  if (agrees(-given, truth)) return advised("sign");
  if (!agrees(0, truth)) {
    if (unit === "deg" && isOutBy(RADIANS_PER_DEGREE)) return advised("radians");
    if (unit !== "deg" && POWERS_OF_TEN.some(isOutBy)) return advised("powerOfTen");
  }
  if (Math.abs(given - truth) <= CLOSE_TOLERANCES * toleranceAt(truth)) return advised("close");
  return advised(Math.abs(given) > Math.abs(truth) ? "tooLarge" : "tooSmall");
}
