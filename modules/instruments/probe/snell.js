import { asinDeg, sinDeg } from "../../basics/index.js";
import { formatAngle, formatFixed, phrase, t } from "../../text/index.js";

const AGREES_WITHIN = 5e-5;

/** Snell's law with the numbers of one face in it: the `sum`, and a phrase as a `note` on it. */
export function snellsLaw({ n1, n2, incidenceDeg, refractionDeg }, units) {
  const term = (n, degrees) =>
    `${formatFixed(n, 4)} ${t("textbook:functions.sin")} ${formatAngle(degrees, units)}`;
  const before = n1 * sinDeg(incidenceDeg);
  if (refractionDeg === null) {
    const critical = formatAngle(asinDeg(Math.min(1, n2 / n1)), units);
    return {
      sum: `${term(n1, incidenceDeg)} = ${formatFixed(before, 4)} > ${formatFixed(n2, 4)}`,
      note: phrase("measure:probe.totalReflection", { critical }),
    };
  }
  const holds = Math.abs(before - n2 * sinDeg(refractionDeg)) < AGREES_WITHIN;
  return {
    sum: `${term(n1, incidenceDeg)} ${holds ? "=" : "≠"} ${term(n2, refractionDeg)}`,
    note: holds
      ? phrase("measure:probe.snellsLaw", { value: formatFixed(before, 4) })
      : phrase("measure:probe.walkOff"),
  };
}
