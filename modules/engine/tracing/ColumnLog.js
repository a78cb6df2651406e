import { sumOf } from "../../basics/index.js";

const FIRST_CAPACITY = 1024;
// Columns that began at the same place in a page of memory would push each other out of the cache.
const STAGGER_BYTES = 192;

// While it is written a column has its own key: Hermes is slow to read one key from two kinds of object.
const ofType = (Type, ...names) =>
  names.map((name) => ({ name, key: `${name}Of`, Type, size: Type.BYTES_PER_ELEMENT }));
const COLUMNS = [
  ...ofType(Float64Array, "x1", "y1", "x2", "y2", "s1", "s2", "s3"),
  ...ofType(Float64Array, "wavelengthNm", "intensity", "share", "endShare", "truncated"),
  ...ofType(Int32Array, "parent", "surface"),
  ...ofType(Int16Array, "source", "medium", "element"),
  ...ofType(Uint8Array, "began", "ended", "wave"),
];

const BYTES_PER_SEGMENT = sumOf(COLUMNS, ({ size }) => size);

/** Columns that share one buffer: in a small trace, a buffer each would cost more than the rays. */
function createColumns(capacity) {
  const bytes = new Uint8Array(capacity * BYTES_PER_SEGMENT + COLUMNS.length * STAGGER_BYTES);
  const starts = [];
  let end = 0;
  const entries = COLUMNS.map(({ key, Type, size }) => {
    starts.push(end);
    end += capacity * size + STAGGER_BYTES;
    return [key, new Type(bytes.buffer, starts.at(-1), capacity)];
  });
  return { capacity, bytes, starts, columns: Object.fromEntries(entries) };
}

// Copying a record that has every key is quicker than adding them one by one.
const BLANK_RAYS = Object.fromEntries(
  ["count", ...COLUMNS.map(({ name }) => name)].map((name) => [name, null]),
);

/** The segments of a trace, one typed array for each column. index.js says what they mean. */
export class ColumnLog {
  constructor() {
    Object.assign(this, createColumns(FIRST_CAPACITY));
    /** Pairs of a segment and a share that could not go on from it. */
    this.truncations = [];
    this.empty();
  }

  empty() {
    this.count = 0;
    this.truncationsUsed = 0;
    /** Until these are true, `endShare`, `s2` and `s3` are not written. */
    this.hasDimming = false;
    this.hasPhase = false;
  }

  add(ray, hit, ending) {
    const i = this.count++;
    if (i === this.capacity) this.grow();
    const { columns } = this;
    const { surface } = hit;
    const { medium, intensity } = ray;
    const share = intensity * ray.weight;
    columns.x1Of[i] = ray.x;
    columns.y1Of[i] = ray.y;
    columns.x2Of[i] = hit.x;
    columns.y2Of[i] = hit.y;
    columns.wavelengthNmOf[i] = ray.wavelengthNm;
    columns.intensityOf[i] = intensity;
    columns.shareOf[i] = share;
    if (this.hasDimming) columns.endShareOf[i] = share;
    columns.s1Of[i] = ray.s1;
    if (this.hasPhase || ray.s2 !== 0 || ray.s3 !== 0) this.notePhase(ray, i);
    columns.parentOf[i] = ray.parent;
    columns.surfaceOf[i] = surface === null ? -1 : surface.id;
    columns.sourceOf[i] = ray.source;
    columns.mediumOf[i] = medium.index;
    columns.elementOf[i] = surface === null ? -1 : surface.part.index;
    columns.beganOf[i] = ray.began;
    columns.endedOf[i] = ending;
    columns.waveOf[i] = ray.wave;
    return i;
  }

  notePhase({ s2, s3 }, i) {
    const { s2Of, s3Of } = this.columns;
    if (!this.hasPhase) [s2Of, s3Of].forEach((column) => column.fill(0, 0, i));
    this.hasPhase = true;
    s2Of[i] = s2;
    s3Of[i] = s3;
  }

  /** For a ray that its medium has dimmed along the segment just added. */
  noteEnd(ray) {
    if (!this.hasDimming) this.columns.endShareOf.set(this.columns.shareOf.subarray(0, this.count));
    this.hasDimming = true;
    this.columns.endShareOf[ray.parent] = ray.intensity * ray.weight;
  }

  grow() {
    const full = this.columns;
    Object.assign(this, createColumns(4 * this.capacity));
    for (const { key } of COLUMNS) this.columns[key].set(full[key]);
  }

  noteTruncation(segment, share) {
    this.truncations[this.truncationsUsed++] = segment;
    this.truncations[this.truncationsUsed++] = share;
  }

  checkpoint() {
    return { count: this.count, truncationsUsed: this.truncationsUsed };
  }

  restore(checkpoint) {
    Object.assign(this, checkpoint);
  }

  /** Returns a copy that later traces leave alone, and empties the buffers. */
  close() {
    const { count, bytes, starts, columns, truncations, truncationsUsed } = this;
    if (!this.hasPhase) columns.s2Of.fill(0, 0, count);
    if (this.hasPhase || truncationsUsed > 0) columns.truncatedOf.fill(0, 0, count);
    for (let i = 0; i < truncationsUsed; i += 2)
      columns.truncatedOf[truncations[i]] += truncations[i + 1];
    // Most traces have columns that are equal throughout, and those are one array.
    const twins = {
      endShare: this.hasDimming ? null : "share",
      s3: this.hasPhase ? null : "s2",
      truncated: this.hasPhase || truncationsUsed > 0 ? null : "s2",
    };
    this.empty();

    const spared =
      Number(twins.endShare !== null) +
      Number(twins.s3 !== null) +
      Number(twins.truncated !== null);
    const copy = new Uint8Array(
      count * (BYTES_PER_SEGMENT - spared * Float64Array.BYTES_PER_ELEMENT),
    );
    const { buffer } = copy;
    const rays = { ...BLANK_RAYS, count };
    for (let i = 0, at = 0; i < COLUMNS.length; i++) {
      const { name, Type, size } = COLUMNS[i];
      if (twins[name]) {
        rays[name] = rays[twins[name]];
      } else {
        copy.set(bytes.subarray(starts[i], starts[i] + count * size), at);
        rays[name] = new Type(buffer, at, count);
        at += count * size;
      }
    }
    return rays;
  }
}
