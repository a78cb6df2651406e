import { goesAsP } from "./crystals.js";

const { sqrt } = Math;

export const ONWARD = 1;
export const BACK = -1;

/**
 * The wave vectors k, in units of the vacuum's, that a medium allows one polarization: the ellipse
 * k·Mk = 1, a circle for all but a crystal's extraordinary wave. Energy flows along its normal Mk.
 * M is held in the frame of a surface: n is the onward normal, and t is n turned counter-clockwise.
 * Every wave that leaves a surface shares the tangential part of k, which in glass is n·sin θ.
 */
export class IndexSurface {
  constructor() {
    this.isP = false;
    this.nx = NaN;
    this.ny = NaN;
    this.nn = NaN;
    this.nt = NaN;
    this.tt = NaN;
    this.determinant = NaN;
  }

  set(medium, isP, ray, { nx, ny }) {
    const { crystal } = medium;
    this.isP = isP;
    this.nx = nx;
    this.ny = ny;
    if (crystal !== null && isP) {
      const along = 1 / (crystal.pIndexAlongAxis * crystal.pIndexAlongAxis);
      const across = 1 / (crystal.pIndexAcrossAxis * crystal.pIndexAcrossAxis);
      const axisN = crystal.axisX * nx + crystal.axisY * ny;
      const axisT = crystal.axisY * nx - crystal.axisX * ny;
      this.nn = across + (along - across) * axisN * axisN;
      this.nt = (along - across) * axisN * axisT;
      this.tt = across + (along - across) * axisT * axisT;
    } else {
      const index = crystal === null ? medium.indexFor(ray) : crystal.sIndex;
      this.nn = 1 / (index * index);
      this.nt = 0;
      this.tt = this.nn;
    }
    this.determinant = this.nn * this.tt - this.nt * this.nt;
    return this;
  }

  /** Outside crystals p and s share one surface. */
  setFor(ray, normal) {
    const { medium } = ray;
    return this.set(medium, medium.crystal === null ? ray.s1 > 0 : goesAsP(ray), ray, normal);
  }

  /** The tangential part of the wave vector whose energy flows along a ray. */
  tangentialOf({ dx, dy }) {
    const dn = dx * this.nx + dy * this.ny;
    const dt = dy * this.nx - dx * this.ny;
    const kn = this.tt * dn - this.nt * dt;
    const kt = this.nn * dt - this.nt * dn;
    return kt / sqrt(this.determinant * (kn * dn + kt * dt));
  }

  /** The largest tangential part that a travelling wave can have. */
  grazingTangential() {
    return sqrt(this.nn / this.determinant);
  }

  /** The square of Mk's normal part, (cos θ / n)² in glass; negative for an evanescent wave. */
  flowSquared(tangential) {
    return this.nn - this.determinant * tangential * tangential;
  }

  /** The ratio of the tangential fields, squared: E over H for p, and H over E for s. */
  fieldRatioSquared(tangential) {
    return this.flowSquared(tangential) / (this.isP ? 1 : this.determinant);
  }

  /** The refractive index of the onward wave, or of the grazing one when none goes onward. */
  indexAt(tangential) {
    const limit = this.grazingTangential();
    const kt = Math.max(-limit, Math.min(limit, tangential));
    const flow = sqrt(Math.max(0, this.flowSquared(kt)));
    return Math.hypot(kt, (flow - this.nt * kt) / this.nn);
  }

  /** Points a ray ONWARD or BACK along the wave's flow of energy. False if it is evanescent. */
  aim(ray, tangential, side) {
    const flowSquared = this.flowSquared(tangential);
    if (flowSquared <= 0) return false;
    const flowN = side * sqrt(flowSquared);
    const flowT = (this.nt * flowN + this.determinant * tangential) / this.nn;
    const scale = 1 / sqrt(flowSquared + flowT * flowT);
    ray.dx = (flowN * this.nx - flowT * this.ny) * scale;
    ray.dy = (flowN * this.ny + flowT * this.nx) * scale;
    return true;
  }
}
