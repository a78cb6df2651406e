import { BEGAN } from "../constants.js";
import { depthOfLoss, scatteringAngle, transmittanceOver } from "../laws/matter.js";
import { Response } from "../optics/polarization.js";

const NEAR_END = 1 - 1e-6;

/**
 * The segment that a ray has just traced in a dye or a haze, as an origin of light with this
 * `intensity`. Along its `way` it took the part `lost` of the ray, at `lossPerMm`.
 */
export class Streak {
  constructor(cause, ray, intensity, way) {
    const { x, y, dx, dy, s1, s2, s3, medium } = ray;
    const isGlow = cause === BEGAN.FLUORESCED;
    this.cause = cause;
    this.incident = { x, y, dx, dy, s1, s2, s3 };
    this.way = way;
    this.part = medium;
    this.wavelengthNm = isGlow ? medium.props.emissionNm : ray.wavelengthNm;
    this.source = ray.source;
    this.parent = ray.parent;
    // The cut-off must not judge a curve by one short step, so a step counts as the whole body.
    const isStep = medium.isGraded && way.points === null;
    const lost = isStep ? 1 - transmittanceOver(way.lossPerMm, Math.sqrt(medium.area)) : way.lost;
    this.intensity = intensity * (lost / way.lost);
    this.share = intensity * ray.weight;
    this.bounces = isGlow ? 0 : ray.bounces + 1;
  }

  /** Makes `ray` one of its rays. Equal steps of `along` and `turn`, 0 to 1, hold equal power. */
  emit(ray, along, turn) {
    const { lost, lossPerMm, lengthMm } = this.way;
    ray.beginAs(this.cause, this.source, this.parent);
    ray.bounces = this.bounces;
    ray.medium = this.part;
    ray.wavelengthNm = this.wavelengthNm;
    this.placeAt(ray, Math.min(lengthMm, depthOfLoss(lossPerMm, along * lost)));
    if (this.cause === BEGAN.FLUORESCED) this.aimEvenly(ray, turn);
    else this.aimAsScattered(ray, turn);
    ray.intensity = this.intensity;
  }

  depthOf(point) {
    const { x, y, dx, dy } = this.incident;
    return Math.max(0, (point.x - x) * dx + (point.y - y) * dy);
  }

  /** What it gives off for each millimetre beside a point. */
  powerAt(point) {
    const { lost, lossPerMm } = this.way;
    return (this.share * lossPerMm * transmittanceOver(lossPerMm, this.depthOf(point))) / lost;
  }

  /** The `along` at which it emits beside a point. */
  alongAt(point) {
    const { lost, lossPerMm } = this.way;
    return Math.min(NEAR_END, (1 - transmittanceOver(lossPerMm, this.depthOf(point))) / lost);
  }

  /** Gives the ray the place and direction that the incident light had at a depth. */
  placeAt(ray, depthMm) {
    let { x, y, dx, dy } = this.incident;
    let leftMm = depthMm;
    for (const [nextX, nextY] of this.way.points ?? []) {
      const stepMm = Math.hypot(nextX - x, nextY - y);
      if (stepMm > 0) [dx, dy] = [(nextX - x) / stepMm, (nextY - y) / stepMm];
      if (leftMm <= stepMm) break;
      [x, y, leftMm] = [nextX, nextY, leftMm - stepMm];
    }
    ray.x = x + leftMm * dx;
    ray.y = y + leftMm * dy;
    ray.dx = dx;
    ray.dy = dy;
  }

  aimEvenly(ray, turn) {
    aimFrom(ray, this.part.cos, this.part.sin, 2 * Math.PI * turn);
    ray.s1 = 0;
    ray.s2 = 0;
    ray.s3 = 0;
  }

  aimAsScattered(ray, turn) {
    const { s1, s2, s3 } = this.incident;
    const angle = scatteringAngle(s1, turn);
    aimFrom(ray, ray.dx, ray.dy, angle);
    ray.s1 = s1;
    ray.s2 = s2;
    ray.s3 = s3;
    new Response(Math.cos(angle), 0, 1, 0).applyTo(ray);
  }
}

function aimFrom(ray, dx, dy, angle) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  ray.dx = cos * dx - sin * dy;
  ray.dy = cos * dy + sin * dx;
}
