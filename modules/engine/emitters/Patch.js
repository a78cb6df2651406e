import { BEGAN } from "../constants.js";
import { roughSine } from "../laws/sheets.js";

/** The point where a ray lands on a rough mirror, as an origin of light like a Streak. */
export class Patch {
  constructor(ray, { surface, nx, ny }) {
    const { x, y, dx, dy, s1, s2, s3, medium, bounces } = ray;
    this.cause = BEGAN.DIFFUSED;
    this.incident = { x, y, dx, dy, s1, s2, s3, medium, bounces };
    this.landing = { surface, nx, ny };
    this.part = surface.part;
    this.wavelengthNm = ray.wavelengthNm;
    this.source = ray.source;
    this.parent = ray.parent;
    this.intensity = ray.intensity;
    this.share = ray.intensity * ray.weight;
  }

  alongAt() {
    return 0;
  }

  powerAt() {
    return this.share;
  }

  /** Makes `ray` one of its rays. Equal steps of `turn`, 0 to 1, hold equal power. */
  emit(ray, _along, turn) {
    const { x, y, dx, dy, s1, s2, s3, medium, bounces } = this.incident;
    const { surface, nx, ny } = this.landing;
    const { roughness } = this.part.props;
    const sin = roughSine(dy * nx - dx * ny, roughness, turn);
    const cos = Math.sqrt(Math.max(0, 1 - sin * sin));
    ray.beginAs(this.cause, this.source, this.parent);
    ray.x = x;
    ray.y = y;
    ray.dx = -cos * nx - sin * ny;
    ray.dy = -cos * ny + sin * nx;
    ray.surface = surface;
    ray.medium = medium;
    ray.bounces = bounces + 1;
    ray.wavelengthNm = this.wavelengthNm;
    ray.intensity = this.intensity;
    // A smooth mirror's polarization, fading to none at a matt one.
    ray.s1 = (1 - roughness) * s1;
    ray.s2 = (roughness - 1) * s2;
    ray.s3 = (roughness - 1) * s3;
  }
}
