import { isStraight, sag } from "../../kinds/index.js";
import { GRAZING, JOINT_MM, TIE_MM } from "../constants.js";
import { Asphere } from "./Asphere.js";
import { Box } from "./Box.js";

const { abs, sqrt } = Math;

// A ray that slipped unnoticed through a face would be in the wrong medium, so faces are stricter.
const ALONG_FACE = GRAZING * GRAZING;
const MARGIN_MM = 2 * JOINT_MM;

const steepestSine = (bend, conic) =>
  abs(bend) / sqrt(Math.max(bend * bend, 1 - conic * bend * bend));

/** Where a point lies relative to a surface: its height, its distance, and the unit normal there. */
export class Foot {
  constructor() {
    this.v = NaN;
    this.distance = NaN;
    this.nx = NaN;
    this.ny = NaN;
  }
}

/**
 * The one shape that light meets: the conic c·(v² + (1 + k)·u²) = 2u from minV to maxV, which is a
 * straight line when c is 0, or an Asphere. Its frame is at its vertex, and on a body (ux, uy)
 * points outward.
 */
export class Surface {
  constructor(part, curve) {
    const { from, to, curvature } = curve;
    const isFlat = isStraight(curve);
    const alongU = isFlat ? to[0] - from[0] : 0;
    const alongV = to[1] - from[1];
    const chord = sqrt(alongU * alongU + alongV * alongV);
    const axisU = alongV / chord;
    const axisV = -alongU / chord;
    const originU = isFlat ? (from[0] + to[0]) / 2 : curve.vertexU;
    const originV = isFlat ? (from[1] + to[1]) / 2 : curve.vertexV;
    const { cos, sin } = part;
    // Every surface overhangs its ends, so that no ray slips between two that meet.
    const overhang = part.isBody ? TIE_MM : JOINT_MM;
    const x = part.x + originU * cos - originV * sin;
    const y = part.y + originU * sin + originV * cos;
    const ux = axisU * cos - axisV * sin;
    const uy = axisU * sin + axisV * cos;
    const minV = (isFlat ? -chord / 2 : (from[1] - originV) * axisU) - overhang;
    const maxV = (isFlat ? chord / 2 : (to[1] - originV) * axisU) + overhang;
    const farthestV = maxV > -minV ? maxV : -minV;

    const asphere = curve.asphere === null ? null : new Asphere(curve, axisU, farthestV);

    // The rectangle around it, along its own axes.
    const nearestU = sag(curvature * axisU, curve.conic, Math.max(0, minV, -maxV));
    const middleU =
      asphere?.middleU ?? (nearestU + sag(curvature * axisU, curve.conic, farthestV)) / 2;
    const middleV = (minV + maxV) / 2;
    const middleX = x + middleU * ux - middleV * uy;
    const middleY = y + middleU * uy + middleV * ux;

    // A ray can cross toward +u only if its cosine with u is at least this, and likewise for −u.
    const flatCos = part.isBody ? ALONG_FACE : GRAZING;
    const steepest = asphere === null ? steepestSine(curvature * farthestV, curve.conic) : 1;
    const leastCos = isFlat ? flatCos : -steepest;

    // What a search reads of every surface comes first, to lie together in memory.
    this.order = part.order;
    this.ux = ux;
    this.uy = uy;
    this.middleX = middleX;
    this.middleY = middleY;
    this.halfLength = maxV - middleV + MARGIN_MM;
    this.halfDepth = (asphere?.halfDepth ?? abs(middleU - nearestU)) + MARGIN_MM;
    /** The most that its depth adds to the square of its reach, in any direction. */
    this.bulge = this.halfDepth * (2 * this.halfLength + this.halfDepth);
    // A body's face is met from one side only, and a sheet from both.
    this.leastFacing = part.isBody ? leastCos : -Infinity;
    this.leastCos = leastCos;
    this.isSheet = !part.isBody;
    this.isFlat = isFlat;
    this.asphere = asphere;

    this.curvature = curvature * axisU;
    this.squash = this.curvature * (1 + curve.conic);
    this.vertexX = x;
    this.vertexY = y;
    this.minV = minV;
    this.maxV = maxV;
    /** Past this, the ends of a body's face count as corners. Most faces are even about v = 0. */
    this.cornerVSquared = part.hasCorners ? Math.max(0, farthestV - 2 * TIE_MM) ** 2 : Infinity;
    this.id = -1;
    /** The grid's cell in which it was last met, from which to look for the next ray's. */
    this.column = 0;
    this.row = 0;
    this.part = part;
    this.isRim = curve.role === "rim";
    this.conic = curve.conic;
    // An ellipse's far half, where the normal's u is negative, is no part of the surface.
    this.leastNormalU = -overhang * abs(curvature);
    const halfWidth = this.reachAlong(1, 0);
    const halfHeight = this.reachAlong(0, 1);
    this.box = new Box(
      middleX - halfWidth,
      middleX + halfWidth,
      middleY - halfHeight,
      middleY + halfHeight,
    );
  }

  /** How far it reaches from its middle, either way along a unit direction. */
  reachAlong(x, y) {
    const { ux, uy } = this;
    return this.halfDepth * abs(x * ux + y * uy) + this.halfLength * abs(y * ux - x * uy);
  }

  isNearEnd(v, withinMm) {
    return v < this.minV + withinMm || v > this.maxV - withinMm;
  }

  /** Whether a point is within a joint's width of the surface. If so, `foot` says where. */
  isAt(point, foot) {
    const { ux, uy, curvature } = this;
    const x = point.x - this.vertexX;
    const y = point.y - this.vertexY;
    const v = y * ux - x * uy;
    if (v < this.minV || v > this.maxV) return false;
    const u = x * ux + y * uy;
    if (this.asphere !== null) {
      foot.v = v;
      foot.distance = this.asphere.distanceTo(u, v);
      this.asphere.writeNormal(this, v, foot);
      return foot.distance < JOINT_MM;
    }
    const normalU = 1 - this.squash * u;
    const normalV = -curvature * v;
    const slopeSquared = normalU * normalU + normalV * normalV;
    const excess = (u * (1 + normalU) + v * normalV) / 2;
    if (excess * excess >= JOINT_MM * JOINT_MM * slopeSquared) return false;
    if (normalU < this.leastNormalU) return false;
    const slope = sqrt(slopeSquared);
    foot.v = v;
    foot.distance = abs(excess) / slope;
    foot.nx = (normalU * ux - normalV * uy) / slope;
    foot.ny = (normalU * uy + normalV * ux) / slope;
    return true;
  }
}
