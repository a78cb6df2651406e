const { sqrt } = Math;

const TOP_LEVEL = 63;
const NONE = -1;
const STRIDE = 18;

// Branches from about a tenth up, such as a beam splitter's, are direct light: the top level. The
// figure is not round, so that no common intensity lies where rounding would choose its level.
const DIRECT_INTENSITY = 0.0987;
const LEVEL_SCALE = TOP_LEVEL / sqrt(sqrt(DIRECT_INTENSITY));

const levelOf = (intensity) =>
  intensity >= DIRECT_INTENSITY ? TOP_LEVEL : (LEVEL_SCALE * sqrt(sqrt(intensity))) | 0;

/** Rays that wait to be traced, brightest first: one linked stack for each level of intensity. */
export class BranchQueue {
  constructor() {
    this.records = new Float64Array(256 * STRIDE);
    this.heads = new Int32Array(TOP_LEVEL + 1);
    this.counts = new Int32Array(TOP_LEVEL + 1);
    this.clear();
  }

  clear() {
    this.heads.fill(NONE);
    this.counts.fill(0);
    this.end = 0;
    this.size = 0;
    /** The brightest level that holds a ray. */
    this.level = NONE;
  }

  hasDirectLight() {
    return this.level === TOP_LEVEL;
  }

  hasBrighterThan(intensity) {
    return this.level > levelOf(intensity);
  }

  /** Whether `room` rays would be traced before one of this intensity had its turn. */
  isFullFor(intensity, room) {
    let ahead = 0;
    for (let level = levelOf(intensity); level <= this.level; level++) ahead += this.counts[level];
    return ahead >= room && intensity < DIRECT_INTENSITY;
  }

  push(ray) {
    if (this.end === this.records.length) this.grow();
    const { records, end: at } = this;
    const level = levelOf(ray.intensity);
    records[at] = this.heads[level];
    records[at + 1] = ray.intensity;
    records[at + 2] = ray.weight;
    records[at + 3] = ray.x;
    records[at + 4] = ray.y;
    records[at + 5] = ray.dx;
    records[at + 6] = ray.dy;
    records[at + 7] = ray.wavelengthNm;
    records[at + 8] = ray.s1;
    records[at + 9] = ray.s2;
    records[at + 10] = ray.s3;
    records[at + 11] = ray.medium.order;
    records[at + 12] = ray.surface === null ? NONE : ray.surface.id;
    records[at + 13] = ray.passed;
    records[at + 14] = ray.bounces;
    records[at + 15] = ray.began;
    records[at + 16] = ray.parent;
    records[at + 17] = ray.source;
    this.heads[level] = at;
    this.counts[level] += 1;
    this.end += STRIDE;
    this.size += 1;
    if (level > this.level) this.level = level;
  }

  popInto(ray, scene) {
    const { records, heads } = this;
    let { level } = this;
    const at = heads[level];
    ray.intensity = records[at + 1];
    ray.weight = records[at + 2];
    ray.x = records[at + 3];
    ray.y = records[at + 4];
    ray.dx = records[at + 5];
    ray.dy = records[at + 6];
    ray.wavelengthNm = records[at + 7];
    ray.s1 = records[at + 8];
    ray.s2 = records[at + 9];
    ray.s3 = records[at + 10];
    ray.medium = scene.mediumOfOrder(records[at + 11] | 0);
    const surface = records[at + 12] | 0;
    ray.surface = surface === NONE ? null : scene.surfaces[surface];
    ray.passed = records[at + 13] | 0;
    ray.bounces = records[at + 14] | 0;
    ray.began = records[at + 15] | 0;
    ray.parent = records[at + 16] | 0;
    ray.source = records[at + 17] | 0;
    heads[level] = records[at];
    this.counts[level] -= 1;
    this.size -= 1;
    if (this.size === 0) level = NONE;
    else while (heads[level] === NONE) level -= 1;
    this.level = level;
  }

  grow() {
    const records = new Float64Array(4 * this.records.length);
    records.set(this.records);
    this.records = records;
  }

  /** Calls `visit(share, parent)` for each ray that waits. */
  forEach(visit) {
    const { records, heads } = this;
    for (let level = 0; level <= this.level; level++) {
      for (let at = heads[level]; at !== NONE; at = records[at] | 0) {
        visit(records[at + 1] * records[at + 2], records[at + 16] | 0);
      }
    }
  }

  /** Records are never overwritten while they wait, so this is all that going back needs. */
  checkpoint() {
    const { heads, counts, end, size, level } = this;
    return { heads: heads.slice(), counts: counts.slice(), end, size, level };
  }

  restore({ heads, counts, end, size, level }) {
    this.heads.set(heads);
    this.counts.set(counts);
    this.end = end;
    this.size = size;
    this.level = level;
  }
}
