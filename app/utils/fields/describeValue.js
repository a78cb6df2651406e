import { roundToDigits } from "../../../modules/basics/index.js";
import { say } from "../../../modules/text/index.js";
import { formatAmount, shownUnitSize } from "./numbers.js";

const BRIEF_DIGITS = 5;

function briefAmount({ unit, nullLabel, integer }, value, angleUnit) {
  if (value === null) return nullLabel ? say(nullLabel) : "∞";
  const size = shownUnitSize(unit, angleUnit);
  const brief = integer ? value : roundToDigits(value / size, BRIEF_DIGITS) * size;
  return formatAmount(brief, unit, { angleUnit });
}

const BY_TYPE = {
  number: briefAmount,
  toggle: (field, isOn) => (isOn ? "On" : "Off"),
  choice: ({ choices }, value) => (value === null ? "Custom" : say(choices[value])),
  wavelengths: ({ item }, list) =>
    list.length === 1 ? briefAmount(item, list[0]) : `${list.length} lines`,
  vertices: (field, list) => String(list.length),
};

/** A field's value in a word or two. */
export const describeValue = (field, value, angleUnit) =>
  BY_TYPE[field.type](field, value, angleUnit);
