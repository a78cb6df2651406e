import { indexAt, LINE_NM } from "../materials/index.js";
import { curvatureOf } from "./geometry/curves.js";

const radius = (bend) => (bend === 0 ? null : 1 / bend);

/** An asphere's term in v² adds to the curvature at its vertex. */
const addedBends = ({ asphere1, asphere2 }) =>
  [asphere1, asphere2].map((terms) => 2 * (terms?.[0] ?? 0));

const bendsOf = (props) =>
  addedBends(props).map((added, i) => added + curvatureOf([props.r1Mm, props.r2Mm][i]));

// The lensmaker's equation: with both curvatures multiplied by k, the power is thin·k + thick·k².
function powerTerms(props, [front, back]) {
  const { thicknessMm } = props;
  const n = indexAt(props, LINE_NM.d);
  return { thin: (n - 1) * (front - back), thick: ((n - 1) ** 2 * thicknessMm * front * back) / n };
}

/** A lens's focal length in air at the d line, or null when it has no power. */
export function focalLengthOf(props) {
  if (props.idealFocalMm !== null) return props.idealFocalMm;
  const { thin, thick } = powerTerms(props, bendsOf(props));
  return radius(thin + thick);
}

/** The u of the front and back principal planes of a lens that has a focal length, in air. */
export function principalPlanesOf(props) {
  if (props.idealFocalMm !== null) return [0, 0];
  const { thicknessMm } = props;
  const n = indexAt(props, LINE_NM.d);
  const [front, back] = bendsOf(props);
  const depthPerBend = (focalLengthOf(props) * (n - 1) * thicknessMm) / n;
  return [-thicknessMm / 2 - depthPerBend * back, thicknessMm / 2 - depthPerBend * front];
}

/** The radii that give a glass lens this focal length and keep its shape, or null when none can. */
export function bentToFocalLength(props, focalMm) {
  const isPlate = bendsOf(props).every((bend) => bend === 0);
  const bends = isPlate ? [1e-6, -1e-6] : bendsOf(props);
  const { thin, thick } = powerTerms(props, bends);
  const root = Math.sqrt(thin ** 2 + (4 * thick) / focalMm);
  // Of the two solutions, this one is reached by bending the lens steadily from where it is.
  const scale = 2 / focalMm / (thin + (Math.sign(thin + 2 * thick) || 1) * root);
  const [r1Mm, r2Mm] = addedBends(props).map((added, i) => radius(scale * bends[i] - added));
  return Number.isFinite(scale) ? { r1Mm, r2Mm } : null;
}
