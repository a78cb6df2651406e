import { WAVE } from "../constants.js";
import { waveOf } from "../optics/faces.js";
import { endingOf } from "../optics/meet.js";

const FIRST_CAPACITY = 1024;
const { ISOTROPIC } = WAVE;

let spareLog = null;

/** The segments of a trace, one typed array for each column. index.js says what they mean. */
class ColumnLog {
  constructor() {
    this.count = 0;
    this.capacity = FIRST_CAPACITY;
    this.x1 = new Float64Array(FIRST_CAPACITY);
    this.y1 = new Float64Array(FIRST_CAPACITY);
    this.x2 = new Float64Array(FIRST_CAPACITY);
    this.y2 = new Float64Array(FIRST_CAPACITY);
    this.wavelengthNm = new Float64Array(FIRST_CAPACITY);
    this.intensity = new Float64Array(FIRST_CAPACITY);
    this.share = new Float64Array(FIRST_CAPACITY);
    this.endShare = new Float64Array(FIRST_CAPACITY);
    this.s1 = new Float64Array(FIRST_CAPACITY);
    this.s2 = new Float64Array(FIRST_CAPACITY);
    this.s3 = new Float64Array(FIRST_CAPACITY);
    this.parent = new Int32Array(FIRST_CAPACITY);
    this.surface = new Int32Array(FIRST_CAPACITY);
    this.source = new Int16Array(FIRST_CAPACITY);
    this.medium = new Int16Array(FIRST_CAPACITY);
    this.element = new Int16Array(FIRST_CAPACITY);
    this.began = new Uint8Array(FIRST_CAPACITY);
    this.ended = new Uint8Array(FIRST_CAPACITY);
    this.wave = new Uint8Array(FIRST_CAPACITY);
  }

  add(ray, hit, transmittance) {
    if (this.count === this.capacity) this.grow();
    const i = this.count++;
    const { surface } = hit;
    const { medium, intensity } = ray;
    const share = intensity * ray.weight;
    this.x1[i] = ray.x;
    this.y1[i] = ray.y;
    this.x2[i] = hit.x;
    this.y2[i] = hit.y;
    this.wavelengthNm[i] = ray.wavelengthNm;
    this.intensity[i] = intensity;
    this.share[i] = share;
    this.endShare[i] = share * transmittance;
    this.s1[i] = ray.s1;
    this.s2[i] = ray.s2;
    this.s3[i] = ray.s3;
    this.parent[i] = ray.parent;
    this.surface[i] = surface === null ? -1 : surface.id;
    this.source[i] = ray.source;
    this.medium[i] = medium.index;
    this.element[i] = surface === null ? -1 : surface.part.index;
    this.began[i] = ray.began;
    this.ended[i] = endingOf(hit);
    this.wave[i] = medium.crystal === null ? ISOTROPIC : waveOf(ray);
    return i;
  }

  grow() {
    this.capacity *= 4;
    for (const name of COLUMNS) {
      const column = new this[name].constructor(this.capacity);
      column.set(this[name]);
      this[name] = column;
    }
  }

  /** Returns a copy that later traces leave alone, and leaves the buffers to the next of them. */
  close({ truncations }) {
    const truncated = new Float64Array(this.count);
    for (let i = 0; i < truncations.length; i += 2) truncated[truncations[i]] += truncations[i + 1];
    const columns = { count: this.count, truncated };
    for (const name of COLUMNS) columns[name] = this[name].slice(0, this.count);
    this.count = 0;
    spareLog = this;
    return columns;
  }
}

export function openColumnLog() {
  const log = spareLog ?? new ColumnLog();
  spareLog = null;
  return log;
}

const COLUMNS = Object.entries(new ColumnLog())
  .filter(([, value]) => ArrayBuffer.isView(value))
  .map(([name]) => name);
