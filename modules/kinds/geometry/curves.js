// A curve is a straight line, or a piece of the conic u = vertexU + sag(v − vertexV), in its
// element's frame. Its `asphere` is null, or the factors of v², v⁴, v⁶… that are added to u.
import { distance } from "../../basics/index.js";

const LARGEST_TURN_PER_STEP = Math.PI / 60;
const FEWEST_STEPS = 8;
const ASPHERE_STEPS = 64;
const MOST_STEPS_OF_OUTLINE = 512;

export const curvatureOf = (radiusMm) => (radiusMm ? 1 / radiusMm : 0);

/** How far along u a conic stands from its vertex at height v. This form holds as it goes flat. */
export function sag(curvature, conic, v) {
  const bend = curvature * v;
  return (bend * v) / (1 + Math.sqrt(Math.max(0, 1 - (1 + conic) * bend * bend)));
}

export const line = (role, from, to) => ({
  role,
  from,
  to,
  curvature: 0,
  conic: 0,
  asphere: null,
  vertexU: 0,
  vertexV: 0,
});

export const isStraight = ({ curvature, asphere }) => curvature === 0 && asphere === null;

export const isCircular = ({ conic, asphere }) => conic === 0 && asphere === null;

/** The u of an arc at height v. */
export function depthAt({ vertexU, vertexV = 0, curvature, conic, asphere }, v) {
  let added = 0;
  for (let i = asphere?.length ?? 0; i > 0; i--) added = (added + asphere[i - 1]) * v * v;
  return vertexU + sag(curvature, conic, v - vertexV) + added;
}

export function arc(role, vertexU, curvature, conic, fromV, toV, asphere = null) {
  const curve = { role, from: null, to: null, curvature, conic, asphere, vertexU, vertexV: 0 };
  curve.from = [depthAt(curve, fromV), fromV];
  curve.to = [depthAt(curve, toV), toV];
  return curve;
}

/** The angle whose tangent is du/dv at height v of an arc, by which its normal leans from u. */
export function normalAngleAt({ vertexV = 0, curvature, conic, asphere }, v) {
  const bend = curvature * (v - vertexV);
  const root = Math.sqrt(Math.max(0, 1 - (1 + conic) * bend * bend));
  let added = 0;
  for (let i = asphere?.length ?? 0; i > 0; i--) added = added * v * v + 2 * i * asphere[i - 1];
  return Math.atan2(bend + root * added * v, root);
}

function pointsAlong(curve, mostSteps) {
  const { from, to, curvature, conic, vertexU, vertexV = 0 } = curve;
  if (isStraight(curve)) return [from, to];
  if (curve.asphere !== null) {
    return Array.from({ length: ASPHERE_STEPS + 1 }, (_, step) => {
      const v = from[1] + ((to[1] - from[1]) * step) / ASPHERE_STEPS;
      return [depthAt(curve, v), v];
    });
  }
  const start = normalAngleAt(curve, from[1]);
  const turn = normalAngleAt(curve, to[1]) - start;
  const wanted = Math.max(FEWEST_STEPS, Math.abs(turn) / LARGEST_TURN_PER_STEP);
  const steps = 2 * Math.ceil(Math.min(wanted, mostSteps) / 2);
  const points = [from];
  for (let step = 1; step < steps; step++) {
    const sine = Math.sin(start + (turn * step) / steps);
    const v = sine / (curvature * Math.sqrt(1 + conic * sine * sine));
    points.push([vertexU + sag(curvature, conic, v), vertexV + v]);
  }
  points.push(to);
  return points;
}

/** Points along a curve, ends included, spaced so that it turns equally between them. */
export const sampleCurve = (curve) => pointsAlong(curve, Infinity);

/** The same for each curve of one outline. Where it has very many arcs, each gets fewer points. */
export function sampleCurves(curves) {
  const arcs = curves.filter((curve) => !isStraight(curve));
  return curves.map((curve) => pointsAlong(curve, MOST_STEPS_OF_OUTLINE / arcs.length));
}

const sweptArea = (from, to) => (from[0] * to[1] - to[0] * from[1]) / 2;

/** The area inside a closed run of curves; negative when it runs clockwise. */
export function enclosedArea(curves) {
  let area = 0;
  for (let i = 0; i < curves.length; i++) {
    const { from, to, curvature } = curves[i];
    if (isCircular(curves[i])) {
      area += sweptArea(from, to);
      if (curvature === 0) continue;
      area -= circularSegmentArea(curvature, Math.sign(to[1] - from[1]) * distance(from, to));
    } else {
      const points = sampleCurve(curves[i]);
      for (let j = 1; j < points.length; j++) area += sweptArea(points[j - 1], points[j]);
    }
  }
  return area;
}

function circularSegmentArea(curvature, chord) {
  const angle = 2 * Math.asin(Math.max(-1, Math.min(1, (curvature * chord) / 2)));
  // θ − sin θ loses every digit on a nearly flat arc, where the parabola's area is as good.
  if (Math.abs(angle) < 1e-3) return (curvature * chord ** 3) / 12;
  return (angle - Math.sin(angle)) / (2 * curvature * curvature);
}

/** Those of the curves that reach between two heights. */
export const curvesBetween = (curves, low, high) =>
  curves.filter(
    ({ from, to }) => (from[1] >= low || to[1] >= low) && (from[1] <= high || to[1] <= high),
  );

/**
 * Whether a closed run of curves surrounds a point: a line from it along +u crosses an odd number.
 * Curves that do not reach its height may be left out.
 */
export function encloses(curves, u, v) {
  let inside = false;
  for (let i = 0; i < curves.length; i++) {
    const curve = curves[i];
    const { from, to } = curve;
    if (from[1] > v === to[1] > v) continue;
    const crossing = isStraight(curve)
      ? from[0] + ((to[0] - from[0]) * (v - from[1])) / (to[1] - from[1])
      : depthAt(curve, v);
    if (crossing > u) inside = !inside;
  }
  return inside;
}
