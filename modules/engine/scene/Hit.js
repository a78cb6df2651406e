import { JOINT_MM, TIE_MM } from "../constants.js";
import { joinNeighbours } from "./joints.js";
import { findNearest } from "./nearest.js";
import { AIR } from "./Scene.js";
import { Foot } from "./Surface.js";

const { sqrt } = Math;

const SIDESTEPS_MM = [20 * TIE_MM, JOINT_MM / 10, 3 * JOINT_MM];

/** Where a ray's segment ends. One is reused for a whole trace. */
export class Hit {
  constructor(skipsOpenings) {
    /** Whether a ray passes a slit's wide opening as if nothing were there. */
    this.skipsOpenings = skipsOpenings;
    /** The surface that acts on the ray, or null when it escapes. */
    this.surface = null;
    this.leastDistance = NaN;
    this.greatestDistance = NaN;
    this.distance = NaN;
    this.x = NaN;
    this.y = NaN;
    /** The height on the surface. */
    this.v = NaN;
    /** The unit normal that points onward, and the cosine of the angle of incidence. */
    this.nx = NaN;
    this.ny = NaN;
    this.cos = NaN;
    /** Whether the light comes from the surface's +u side. */
    this.isFromBehind = false;
    /** The medium on the far side of a face. */
    this.beyond = AIR;
    this.isCoated = false;
    /** The props of the thin film that lies on a face, if one does. */
    this.film = null;
    this.isCorner = false;
    /** Whether the ray has only gone from one layer of a joint to the next. */
    this.isInSameJoint = false;
    // Room for joints.js to work in.
    this.foot = new Foot();
    this.startFoot = new Foot();
    this.bodiesLeft = [];
  }

  find(scene, ray) {
    findNearest(scene, ray, this);
    if (this.surface === null && ray.medium !== AIR) this.findAfresh(scene, ray);
    const { surface } = this;
    const distance = surface === null ? scene.escapeMm : this.distance;
    this.x = ray.x + distance * ray.dx;
    this.y = ray.y + distance * ray.dy;
    if (surface === null) return;
    this.survey(scene, ray);
    if (this.isCorner) this.leaveCorner(scene, ray);
  }

  /** For a ray that crossed the very end of a joint, and missed the body that it was handed to. */
  findAfresh(scene, ray) {
    ray.medium = scene.mediumAhead(ray, ray.medium);
    findNearest(scene, ray, this);
  }

  /** Of surfaces at the same distance the earliest wins, so that rounding decides nothing. */
  propose(surface, distance) {
    const nearest = this.distance;
    const tied = distance + TIE_MM;
    if (tied < nearest || surface.id < this.surface.id) this.surface = surface;
    if (distance > nearest) return;
    this.distance = distance;
    this.greatestDistance = tied;
  }

  /** Works out the rest from `surface`, `distance`, `x` and `y`. */
  survey(scene, ray) {
    const { surface } = this;
    const { part } = surface;
    this.moveTo(surface, ray);
    this.beyond = part === ray.medium ? AIR : part;
    this.isCoated = part.coated;
    this.film = null;
    this.isCorner = this.v * this.v > surface.cornerVSquared;
    this.isInSameJoint = part.order > ray.passed && this.distance * this.cos < JOINT_MM;
    if (!part.isAlone) joinNeighbours(scene, ray, this);
  }

  /** Makes `surface`, which passes through the hit's point, the one that acts. */
  moveTo(surface, ray) {
    const { ux, uy, curvature } = surface;
    const x = this.x - surface.vertexX;
    const y = this.y - surface.vertexY;
    const v = y * ux - x * uy;
    let nx = ux;
    let ny = uy;
    if (surface.asphere !== null) {
      surface.asphere.writeNormal(surface, v, this);
      ({ nx, ny } = this);
    } else if (curvature !== 0) {
      const normalU = 1 - surface.squash * (x * ux + y * uy);
      const normalV = -curvature * v;
      const squared = normalU * normalU + normalV * normalV;
      // A circle's is of unit length but for rounding, which one step of Newton's method removes.
      const scale = surface.conic === 0 ? 1.5 - 0.5 * squared : 1 / sqrt(squared);
      nx = (normalU * ux - normalV * uy) * scale;
      ny = (normalU * uy + normalV * ux) * scale;
    }
    const cos = ray.dx * nx + ray.dy * ny;
    const onward = cos < 0 ? -1 : 1;
    this.surface = surface;
    this.v = v;
    this.nx = onward * nx;
    this.ny = onward * ny;
    this.cos = onward * cos;
    this.isFromBehind = cos < 0;
  }

  leaveCorner(scene, ray) {
    for (let i = 0; this.isCorner && !this.isInSameJoint && i < SIDESTEPS_MM.length; i++) {
      this.sidestep(scene, ray, SIDESTEPS_MM[i]);
    }
  }

  /**
   * A corner has no normal, so the ray lands a hair nearer the middle of the surface instead. The
   * path to that point is searched afresh, because the corner's other surface may hide it.
   */
  sidestep(scene, ray, stepMm) {
    const { surface, distance, x, y } = this;
    const { dx, dy } = ray;
    const isAboveMiddle = this.v > (surface.minV + surface.maxV) / 2 + JOINT_MM;
    const inward = isAboveMiddle === this.isFromBehind ? stepMm : -stepMm;
    // A ray that runs along a face of its own body must not be moved out of it.
    const halfway = {
      x: (ray.x + this.x - inward * this.ny) / 2,
      y: (ray.y + this.y + inward * this.nx) / 2,
    };
    const step = ray.medium === AIR || ray.medium.contains(halfway) ? inward : -inward;
    const toX = this.x - step * this.ny - ray.x;
    const toY = this.y + step * this.nx - ray.y;
    const length = sqrt(toX * toX + toY * toY);
    const stepDx = toX / length;
    const stepDy = toY / length;
    ray.dx = stepDx;
    ray.dy = stepDy;
    findNearest(scene, ray, this);
    ray.dx = dx;
    ray.dy = dy;
    if (this.distance < length + JOINT_MM) {
      this.x = ray.x + this.distance * stepDx;
      this.y = ray.y + this.distance * stepDy;
      this.survey(scene, ray);
      // From a start in the corner itself, the step may lead back through the face just crossed.
      if (this.surface.isSheet || this.isFromBehind !== (this.surface.part === ray.medium)) return;
    }
    this.surface = surface;
    this.distance = distance;
    this.x = x;
    this.y = y;
    this.survey(scene, ray);
  }
}
