import { BEGAN } from "../constants.js";
import { depthOfLoss } from "../laws/matter.js";

/**
 * The segment that a ray has just traced in a dye, as an origin of light. It took the part `lost`
 * of the ray, at `lossPerMm`, and gives back `intensity`.
 */
export class Streak {
  constructor(ray, intensity, lost, lossPerMm) {
    this.cause = BEGAN.FLUORESCED;
    this.x = ray.x;
    this.y = ray.y;
    this.dx = ray.dx;
    this.dy = ray.dy;
    this.part = ray.medium;
    this.wavelengthNm = ray.medium.props.emissionNm;
    this.source = ray.source;
    this.parent = ray.parent;
    this.lost = lost;
    this.lossPerMm = lossPerMm;
    this.intensity = intensity;
    this.share = intensity * ray.weight;
  }

  /** Makes `ray` one of its rays. Equal steps of `along` and `turn`, 0 to 1, hold equal power. */
  emit(ray, along, turn) {
    const { part } = this;
    const depthMm = depthOfLoss(this.lossPerMm, along * this.lost);
    const cos = Math.cos(2 * Math.PI * turn);
    const sin = Math.sin(2 * Math.PI * turn);
    ray.beginAs(this.cause, this.source, this.parent);
    ray.x = this.x + depthMm * this.dx;
    ray.y = this.y + depthMm * this.dy;
    ray.dx = cos * part.cos - sin * part.sin;
    ray.dy = cos * part.sin + sin * part.cos;
    ray.medium = part;
    ray.wavelengthNm = this.wavelengthNm;
    ray.intensity = this.intensity;
    ray.s1 = 0;
    ray.s2 = 0;
    ray.s3 = 0;
  }
}
