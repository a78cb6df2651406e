import { withValueAt } from "../basics/index.js";
import { isExtendedSource, isNearlyParallel } from "../kinds/index.js";

/** The light of one point of an extended source: its middle, or the middle of a distant one's disc. */
export function onePointOf(source) {
  if (!isExtendedSource(source)) return source;
  return withValueAt(source, ["props", isNearlyParallel(source) ? "spreadDeg" : "beamWidthMm"], 0);
}
