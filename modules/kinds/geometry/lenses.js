import { arc, curvatureOf, depthAt, isCircular, line } from "./curves.js";
import { body } from "./shapes.js";

const HEIGHTS_SEARCHED = 64;
const HALVINGS = 52;

/** A circle or an ellipse turns back on itself at this width. */
export const widestConicMm = (radiusMm, conic) =>
  radiusMm && conic > -1 ? (2 * Math.abs(radiusMm)) / Math.sqrt(1 + conic) : Infinity;

function faceOf(vertexU, radiusMm, conic, terms, ownWidthMm) {
  const widestMm = widestConicMm(radiusMm, conic);
  const clearMm = ownWidthMm ?? Infinity;
  return {
    vertexU,
    curvature: curvatureOf(radiusMm),
    conic,
    asphere: terms?.some((term) => term !== 0) ? terms : null,
    clearHeight: clearMm / 2,
    widestLensMm: clearMm <= widestMm ? Infinity : widestMm,
  };
}

/** A glass lens's front and back faces. Beyond its `clearHeight` a face is a flat, ground rim. */
export const lensFacesOf = (props) => [
  faceOf(-props.thicknessMm / 2, props.r1Mm, props.conic1, props.asphere1, props.width1Mm),
  faceOf(props.thicknessMm / 2, props.r2Mm, props.conic2, props.asphere2, props.width2Mm),
];

/** The width at which a face would turn back on itself: twice the radius of a spherical one. */
export const widestLensMm = (props) =>
  Math.min(...lensFacesOf(props).map((face) => face.widestLensMm));

const outlineU = (face, v) => depthAt(face, Math.min(v, face.clearHeight));

/** The least height, up to `rimHeight`, at which two faces meet, or null when they do not. */
function knifeEdgeHeight(front, back, rimHeight) {
  const thicknessAt = (v) => outlineU(back, v) - outlineU(front, v);
  // Two circles can cross only once, so their rims tell.
  const steps = isCircular(front) && isCircular(back) ? 1 : HEIGHTS_SEARCHED;
  let step = 1;
  while (step <= steps && thicknessAt((rimHeight * step) / steps) > 0) step++;
  if (step > steps) return null;
  let [solid, crossed] = [step - 1, step].map((i) => (rimHeight * i) / steps);
  for (let i = 0; i < HALVINGS && thicknessAt(crossed) < 0; i++) {
    const middle = (solid + crossed) / 2;
    if (thicknessAt(middle) > 0) solid = middle;
    else crossed = middle;
  }
  return crossed;
}

function rimsThrough(...points) {
  const rims = [];
  for (let i = 1; i < points.length; i++) {
    const from = points[i - 1];
    const to = points[i];
    if (from[0] !== to[0] || from[1] !== to[1]) rims.push(line("rim", from, to));
  }
  return rims;
}

function arcOf({ vertexU, curvature, conic, asphere, clearHeight }, height, way) {
  const end = way * Math.min(height, clearHeight);
  return arc("face", vertexU, curvature, conic, -end, end, asphere);
}

/** The front face from +v to −v, rims, the back face and rims. A knife edge has no rim of its own. */
export function glassLensShape(props) {
  const [front, back] = lensFacesOf(props);
  const rimHeight = Math.min(props.widthMm, front.widestLensMm, back.widestLensMm) / 2;
  const knifeEdge = knifeEdgeHeight(front, back, rimHeight);
  const height = knifeEdge ?? rimHeight;
  const frontArc = arcOf(front, height, -1);
  const backArc = arcOf(back, height, 1);
  function rimsBetween(from, to, v) {
    const [first, second] = [[from[0], v], [to[0], v]]; // prettier-ignore
    if (knifeEdge === null) return rimsThrough(from, first, second, to);
    return [...rimsThrough(from, first), ...rimsThrough(second, to)];
  }
  return body([
    frontArc,
    ...rimsBetween(frontArc.to, backArc.from, -height),
    backArc,
    ...rimsBetween(backArc.to, frontArc.from, height),
  ]);
}
