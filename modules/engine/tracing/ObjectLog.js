import { majorAxisDeg } from "../optics/polarization.js";

/** The segments of a trace, one object each. */
export class ObjectLog {
  constructor() {
    this.count = 0;
    this.segments = [];
  }

  add(ray, hit) {
    this.segments[this.count] = {
      x1: ray.x,
      y1: ray.y,
      x2: hit.x,
      y2: hit.y,
      wavelengthNm: ray.wavelengthNm,
      intensity: ray.intensity,
      polAngleDeg: majorAxisDeg(ray.s1, ray.s2),
      share: ray.intensity * ray.weight,
    };
    return this.count++;
  }

  close() {
    this.segments.length = this.count;
    return { segments: this.segments };
  }
}
