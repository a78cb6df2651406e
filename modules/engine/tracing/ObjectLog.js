import { majorAxisDeg } from "../optics/polarization.js";

// Once V8 has seen a literal's objects outlive a collection, it allocates all later ones as
// long-lived. That halves the speed of a short trace and nearly doubles that of a long one. So the
// first segments come from a constructor, and only the rest from a literal. Both are plain objects.
const SHORT_TRACE = 20_000;

function Segment(ray, hit) {
  this.x1 = ray.x;
  this.y1 = ray.y;
  this.x2 = hit.x;
  this.y2 = hit.y;
  this.wavelengthNm = ray.wavelengthNm;
  this.intensity = ray.intensity;
  this.polAngleDeg = majorAxisDeg(ray.s1, ray.s2);
  this.share = ray.intensity * ray.weight;
}
Segment.prototype = Object.prototype;

function asLiteral({ x1, y1, x2, y2, wavelengthNm, intensity, polAngleDeg, share }) {
  return { x1, y1, x2, y2, wavelengthNm, intensity, polAngleDeg, share };
}

/** The segments of a trace, one object each. */
export class ObjectLog {
  constructor() {
    this.count = 0;
    this.segments = [];
  }

  add(ray, hit) {
    const segment = new Segment(ray, hit);
    this.segments[this.count] = this.count < SHORT_TRACE ? segment : asLiteral(segment);
    return this.count++;
  }

  close() {
    this.segments.length = this.count;
    return { segments: this.segments };
  }
}
