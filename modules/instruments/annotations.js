import { cornerDeg, distance } from "../basics/index.js";
import { formatAngle, formatLength } from "../text/index.js";

/** What a ruler or a protractor measures, as text. A label measures nothing. */
export function annotationReading({ kind, points }, units) {
  if (kind === "ruler") return formatLength(distance(...points), units);
  return kind === "protractor" ? formatAngle(Math.abs(cornerDeg(points)), units) : "";
}
