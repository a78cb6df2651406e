import { TRACE_LIMITS } from "../constants.js";
import { majorAxisDeg } from "../optics/polarization.js";

const STRIDE = 8;
// A long array that meets a collection while it is being filled keeps its objects long past their use.
const BATCH = 8192;
// Once V8 has seen a literal's objects outlive a collection, it allocates all later ones as
// long-lived. That halves the speed of a short trace and nearly doubles that of a long one. So a
// short trace's segments come from a constructor, and a long one's from a literal. Both are plain.
const SHORT_TRACE = 45_000;

// `trace` never pauses, so one buffer serves every call.
let records = null;

/** The same number. V8 keeps it inside its object, and not in a box, if it is known to be whole. */
const unboxed = (number) => ((number | 0) === number ? number | 0 : number);

function Segment(i) {
  const at = STRIDE * i;
  this.x1 = records[at];
  this.y1 = records[at + 1];
  this.x2 = records[at + 2];
  this.y2 = records[at + 3];
  this.wavelengthNm = unboxed(records[at + 4]);
  this.intensity = records[at + 5];
  this.polAngleDeg = unboxed(records[at + 6]);
  this.share = records[at + 7];
}
Segment.prototype = Object.prototype;

function asLiteral({ x1, y1, x2, y2, wavelengthNm, intensity, polAngleDeg, share }) {
  return { x1, y1, x2, y2, wavelengthNm, intensity, polAngleDeg, share };
}

function batchOfSegments(first, total) {
  const batch = new Array(Math.min(BATCH, total - first));
  for (let i = 0; i < batch.length; i++) {
    batch[i] = total > SHORT_TRACE ? asLiteral(new Segment(first + i)) : new Segment(first + i);
  }
  return batch;
}

/** The segments of a trace, which become one object each when it ends. */
export class ObjectLog {
  constructor() {
    records ??= new Float64Array(STRIDE * TRACE_LIMITS.segments);
    this.count = 0;
  }

  add(ray, hit) {
    const at = STRIDE * this.count;
    records[at] = ray.x;
    records[at + 1] = ray.y;
    records[at + 2] = hit.x;
    records[at + 3] = hit.y;
    records[at + 4] = ray.wavelengthNm;
    records[at + 5] = ray.intensity;
    records[at + 6] = majorAxisDeg(ray.s1, ray.s2);
    records[at + 7] = ray.intensity * ray.weight;
    return this.count++;
  }

  close() {
    const batches = [];
    for (let first = 0; first < this.count; first += BATCH) {
      batches.push(batchOfSegments(first, this.count));
    }
    return { segments: batches.length === 1 ? batches[0] : [].concat(...batches) };
  }
}
