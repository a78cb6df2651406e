import { depthAt, normalAngleAt } from "../../kinds/index.js";
import { JOINT_MM, TIE_MM } from "../constants.js";

const { abs, ceil, cos, max, min, sin } = Math;

// Across its whole width. A ray that dips in and out again within one piece is taken to miss.
const PIECES = 48;
const MOST_REFINEMENTS = 60;
const ON_SURFACE_MM = 1e-13;
const CLEAR_MM = 100 * TIE_MM;
// Between samples the curve may reach a little further.
const DEPTH_MARGIN = 1.05;

/** The root of `gap` between a point where it is negative and one where it is not (Illinois). */
function rootBetween(gap, from, below, to, above) {
  let [kept, keptGap, last, lastGap] = [from, below, to, above];
  for (let i = 0; i < MOST_REFINEMENTS && abs(lastGap) > ON_SURFACE_MM; i++) {
    const next = last - (lastGap * (last - kept)) / (lastGap - keptGap);
    const nextGap = gap(next);
    if (nextGap * lastGap < 0) [kept, keptGap] = [last, lastGap];
    else keptGap /= 2;
    [last, lastGap] = [next, nextGap];
  }
  return last;
}

/** A face with even asphere terms, in its Surface's frame. No formula gives a ray's crossing. */
export class Asphere {
  /** `side` is 1 where that frame's u is the element's, and −1 where it is the opposite. */
  constructor({ curvature, conic, asphere }, side, edgeV) {
    this.curve = {
      vertexU: 0,
      curvature: side * curvature,
      conic,
      asphere: asphere.map((term) => side * term),
    };
    this.edgeV = edgeV;
    const depths = Array.from({ length: PIECES + 1 }, (_, i) =>
      depthAt(this.curve, (edgeV * i) / PIECES),
    );
    this.middleU = (max(...depths) + min(...depths)) / 2;
    this.halfDepth = (max(...depths) - this.middleU) * DEPTH_MARGIN + JOINT_MM;
  }

  /** Writes the unit normal at height v, as it lies on the board, to `out`. */
  writeNormal({ ux, uy }, v, out) {
    const angle = normalAngleAt(this.curve, v);
    out.nx = cos(angle) * ux + sin(angle) * uy;
    out.ny = cos(angle) * uy - sin(angle) * ux;
  }

  /** How far a point that is near it lies from it. */
  distanceTo(u, v) {
    return abs(u - depthAt(this.curve, v)) * cos(normalAngleAt(this.curve, v));
  }

  /** How far a ray goes to cross it outward (`way` 1) or inward (−1), within a hit's limits, or NaN. */
  crossing({ vertexX, vertexY, ux, uy }, ray, way, { leastDistance, greatestDistance }) {
    const { curve, edgeV, middleU, halfDepth } = this;
    const u = (ray.x - vertexX) * ux + (ray.y - vertexY) * uy;
    const v = (ray.y - vertexY) * ux - (ray.x - vertexX) * uy;
    const du = ray.dx * ux + ray.dy * uy;
    const dv = ray.dy * ux - ray.dx * uy;
    const gap = (t) => way * (u + t * du - depthAt(curve, v + t * dv));

    const [toFront, toBack] = [(middleU - halfDepth - u) / du, (middleU + halfDepth - u) / du];
    const [toBottom, toTop] = [(-edgeV - v) / dv, (edgeV - v) / dv];
    let from = max(leastDistance, min(toFront, toBack), min(toBottom, toTop));
    const end = min(greatestDistance, max(toFront, toBack), max(toBottom, toTop));
    // A ray that sets out from the face must be clear of it before it can come back.
    if (from < 0 && gap(from) >= 0) from = CLEAR_MM;
    if (!(from < end)) return NaN;

    const pieces = max(1, ceil((PIECES * abs(dv) * (end - from)) / (2 * edgeV)));
    const step = (end - from) / pieces;
    for (let i = 0, before = gap(from); i < pieces; i++, from += step) {
      const after = gap(from + step);
      if (before < 0 && after >= 0) return rootBetween(gap, from, before, from + step, after);
      before = after;
    }
    return NaN;
  }
}
