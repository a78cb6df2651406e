import { cauchyIndex, LINE_NM } from "../materials/index.js";
import { curvatureOf } from "./geometry/curves.js";

const radius = (bend) => (bend === 0 ? null : 1 / bend);

// The lensmaker's equation: with both curvatures multiplied by k, the power is thin·k + thick·k².
function powerTerms({ glass, thicknessMm }, front, back) {
  const n = cauchyIndex(glass, LINE_NM.d);
  return { thin: (n - 1) * (front - back), thick: ((n - 1) ** 2 * thicknessMm * front * back) / n };
}

/** A lens's focal length in air at the d line, or null when it has no power. */
export function focalLengthOf(props) {
  if (props.idealFocalMm !== null) return props.idealFocalMm;
  const { thin, thick } = powerTerms(props, curvatureOf(props.r1Mm), curvatureOf(props.r2Mm));
  return radius(thin + thick);
}

/** The radii that give a glass lens this focal length and keep its shape, or null when none can. */
export function bentToFocalLength(props, focalMm) {
  const isPlate = props.r1Mm === null && props.r2Mm === null;
  const [front, back] = isPlate ? [1e-6, -1e-6] : [props.r1Mm, props.r2Mm].map(curvatureOf);
  const { thin, thick } = powerTerms(props, front, back);
  const root = Math.sqrt(thin ** 2 + (4 * thick) / focalMm);
  // Of the two solutions, this one is reached by bending the lens steadily from where it is.
  const scale = 2 / focalMm / (thin + (Math.sign(thin + 2 * thick) || 1) * root);
  return Number.isFinite(scale)
    ? { r1Mm: radius(scale * front), r2Mm: radius(scale * back) }
    : null;
}
