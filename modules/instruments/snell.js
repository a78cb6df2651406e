import { RADIANS_PER_DEGREE, sinDeg } from "../basics/index.js";
import { formatAngle, formatFixed } from "../text/index.js";

const AGREES_WITHIN = 5e-5;

/** Snell's law with the numbers of one face in it: the `sum`, and a `note` on what it says. */
export function snellsLaw({ n1, n2, incidenceDeg, refractionDeg }, units) {
  const term = (n, degrees) => `${formatFixed(n, 4)} sin ${formatAngle(degrees, units)}`;
  const before = n1 * sinDeg(incidenceDeg);
  if (refractionDeg === null) {
    const critical = formatAngle(Math.asin(Math.min(1, n2 / n1)) / RADIANS_PER_DEGREE, units);
    return {
      sum: `${term(n1, incidenceDeg)} = ${formatFixed(before, 4)} > ${formatFixed(n2, 4)}`,
      note: `No θ₂ solves Snell’s law past the critical angle of ${critical}, so all the light is reflected.`,
    };
  }
  const holds = Math.abs(before - n2 * sinDeg(refractionDeg)) < AGREES_WITHIN;
  return {
    sum: `${term(n1, incidenceDeg)} ${holds ? "=" : "≠"} ${term(n2, refractionDeg)}`,
    note: holds
      ? `Snell’s law: n₁ sin θ₁ = n₂ sin θ₂ = ${formatFixed(before, 4)}`
      : "An extraordinary ray walks off from its wave, and only the wave obeys Snell’s law.",
  };
}
