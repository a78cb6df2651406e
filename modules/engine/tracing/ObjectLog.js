import { majorAxisDeg } from "../optics/polarization.js";
import { Tally } from "./Tally.js";

// A long array that meets a collection while it is being filled keeps its objects long past their use.
const BATCH_BITS = 8;
const BATCH = 1 << BATCH_BITS;

/** The same number. V8 keeps it inside its object, and not in a box, if it is known to be whole. */
const unboxed = (number) => ((number | 0) === number ? number | 0 : number);

// These are plain objects, but no literal: after one long trace, V8 would allocate all of a
// literal's objects as long-lived, which halves the speed of every short trace.
function Segment(ray, hit) {
  const wavelengthNm = unboxed(ray.wavelengthNm);
  const polAngleDeg = unboxed(majorAxisDeg(ray.s1, ray.s2));
  this.x1 = ray.x;
  this.y1 = ray.y;
  this.x2 = hit.x;
  this.y2 = hit.y;
  this.wavelengthNm = wavelengthNm;
  this.intensity = ray.intensity;
  this.polAngleDeg = polAngleDeg;
  this.share = ray.intensity * ray.weight;
}
Segment.prototype = Object.prototype;

/** The segments of a trace, one object each. */
export class ObjectLog extends Tally {
  constructor() {
    super();
    this.batches = [];
  }

  add(ray, hit) {
    const i = this.count++;
    const { batches } = this;
    if (i >> BATCH_BITS === batches.length) batches.push(new Array(BATCH));
    batches[i >> BATCH_BITS][i & (BATCH - 1)] = new Segment(ray, hit);
    return i;
  }

  close() {
    const segments = [].concat(...this.batches);
    segments.length = this.count;
    // Even as garbage, an old list would carry its young objects through the next collection.
    this.batches.fill(null);
    return { segments };
  }
}
