// Flat elements as solids. Lenses, curved mirrors, discs and single openings are turned about their
// axes, and prisms and cards stand endlessly high. A flat mirror looks round to the light, and a
// screen is square.
import { axisOf, distance, midpoint, toWorld } from "../../basics/index.js";
import { halfWidthOf } from "../../engine/index.js";
import { isBall } from "../../instruments/index.js";
import {
  depthAt,
  hasOpenings,
  hasOpticalAxis,
  isEye,
  isLens,
  isMirror,
  isStraight,
  shapeOf,
  takesReadings,
  outlinePointsOf,
} from "../../kinds/index.js";

/** More openings than these are finer than the rays, and only dim them. */
export const MOST_BARS = 8;
const HINGED_WITHIN_MM = 1;
const LEAST_COS = 0.05;

export const isPinhole = (element) => hasOpenings(element) && element.props.count === 1;

export const facesOf = (element) => shapeOf(element).curves.filter(({ role }) => role === "face");

function movedAlongAxis(element, u) {
  const [x, y] = toWorld(element, [u, 0]);
  return { ...axisOf(element), x, y };
}

/** The flat strip between two points of the board. */
export function stripBetween(from, to) {
  const [[x, y], widthMm] = [midpoint(from, to), distance(from, to)];
  const [cos, sin] = [(to[1] - from[1]) / widthMm, (from[0] - to[0]) / widthMm];
  return { x, y, cos, sin, outerMm: widthMm / 2 };
}

function turned(element, curve) {
  const { vertexU, curvature, conic, asphere, to } = curve;
  return {
    ...movedAlongAxis(element, vertexU),
    curvature,
    conic,
    asphere: asphere && { ...curve, vertexU: 0 },
    outerMm: Math.abs(to[1]),
    zScale: 1,
  };
}

/** A ball has any axis. It gets the `heading` of the light, along which its edge is a circle. */
export function faceShape(element, faceNumber, heading) {
  const face = facesOf(element)[faceNumber];
  if (isLens(element)) return turned(element, face);
  if (isStraight(face)) return stripBetween(toWorld(element, face.from), toWorld(element, face.to));
  if (!isBall(element)) return { ...turned(element, face), zScale: 0 };
  const [outerMm, [cos, sin]] = [element.props.widthMm / 2, heading];
  const [x, y] = [element.x - outerMm * cos, element.y - outerMm * sin];
  return { x, y, cos, sin, curvature: 1 / outerMm, outerMm, zScale: 1, isBall: true };
}

/** Mirrors that meet along an edge, as in a kaleidoscope, leave no gap there. */
function isHinged(mirror, elements) {
  const ends = outlinePointsOf(mirror);
  const isAtAnEnd = (point) => ends.some((end) => distance(point, end) < HINGED_WITHIN_MM);
  const touches = (it) =>
    it.id !== mirror.id && isMirror(it) && outlinePointsOf(it).some(isAtAnEnd);
  return elements.some(touches);
}

/** A whole sheet, for light that meets it with the cosine `cos`. */
export function sheetShape(element, cos, elements) {
  const innerMm = (element.props.holeMm ?? 0) / 2;
  if (hasOpticalAxis(element))
    return { ...turned(element, shapeOf(element).curves.at(-1)), innerMm };
  const flat = { ...axisOf(element), outerMm: halfWidthOf(element), innerMm };
  if (takesReadings(element)) return { ...flat, zScale: 1, isSquare: !isEye(element) };
  const isOval = isMirror(element) && element.props.roughness === 0 && !isHinged(element, elements);
  return { ...flat, zScale: isOval ? 1 / Math.max(LEAST_COS, cos) : Number(isPinhole(element)) };
}

/** The same as a plane. A curved mirror stands in the light with its rim, or the edge of its hole. */
export function flattenedShape(element, cos, elements) {
  const shape = sheetShape(element, cos, elements);
  if (!shape.curvature) return shape;
  const depthMm = depthAt(shapeOf(element).curves.at(-1), shape.innerMm || shape.outerMm);
  return { ...shape, ...movedAlongAxis(element, depthMm), curvature: 0 };
}

/** The open part of a slit's plate. */
export function openingShape(element) {
  const { count, widthMm, pitchMm, lengthMm } = element.props;
  return {
    ...axisOf(element),
    outerMm: Math.min(lengthMm, (count - 1) * pitchMm + widthMm) / 2,
    zScale: Number(count === 1),
    bars: count > 1 && count <= MOST_BARS ? element.props : null,
  };
}
