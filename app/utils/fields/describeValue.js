import { formatAmount, formatFixed, say, shownUnit, t } from "../../../modules/text/index.js";

const BRIEF_DIGITS = 5;

function briefAmount({ unit, nullLabel, integer }, value, units) {
  if (value === null && nullLabel) return say(nullLabel);
  return formatAmount(value, unit, units, { digits: integer ? undefined : BRIEF_DIGITS });
}

const BY_TYPE = {
  number: briefAmount,
  toggle: (field, isOn) => t(isOn ? "common:on" : "common:off"),
  choice: ({ choices }, value) =>
    choices[value]?.key ? say(choices[value]) : (value ?? t("editor:field.custom")),
  wavelengths: ({ item }, list) =>
    list.length === 1
      ? briefAmount(item, list[0])
      : t("editor:field.lines", { count: list.length }),
  vertices: (field, list) => String(list.length),
};

/** A field's value in a word or two. */
export const describeValue = (field, value, units) => BY_TYPE[field.type](field, value, units);

/** A point's coordinates to the nearest millimetre, without their unit. */
export function describePoint(point, units) {
  const { size } = shownUnit("mm", units);
  const [x, y] = point.map((mm) => formatFixed(mm / size, Math.log10(size)));
  return t("common:point", { x, y });
}
