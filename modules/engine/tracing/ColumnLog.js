import { allocateColumns, BYTES_PER_SEGMENT, ColumnBuffer } from "./columns.js";

const FIRST_CAPACITY = 1024;

/** The segments of a trace, one typed array for each column. index.js says what they mean. */
export class ColumnLog {
  constructor() {
    this.capacity = FIRST_CAPACITY;
    this.columns = allocateColumns(this.capacity);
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
    this.capacity *= 4;
    this.columns = allocateColumns(this.capacity);
    for (const key in full) this.columns[key].set(full[key]);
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

  /** Adds a Model's segments again, so many `steps` aside (see repeats.js). */
  addCopy({ first, strands }, steps) {
    const offset = this.count - first;
    this.count += strands.length;
    if (this.count > this.capacity) this.grow();
    const { x1Of, y1Of, x2Of, y2Of, wavelengthNmOf, intensityOf, shareOf, s1Of } = this.columns;
    const { parentOf, surfaceOf, sourceOf, mediumOf, elementOf } = this.columns;
    const { beganOf, endedOf, waveOf, s2Of, s3Of } = this.columns;
    for (let k = 0; k < strands.length; k++) {
      const strand = strands[k];
      const from = first + k;
      const i = from + offset;
      x1Of[i] = x1Of[from] + steps * strand.startShiftX;
      y1Of[i] = y1Of[from] + steps * strand.startShiftY;
      x2Of[i] = x2Of[from] + steps * strand.endShiftX;
      y2Of[i] = y2Of[from] + steps * strand.endShiftY;
      wavelengthNmOf[i] = wavelengthNmOf[from];
      intensityOf[i] = intensityOf[from];
      shareOf[i] = shareOf[from];
      s1Of[i] = s1Of[from];
      if (this.hasPhase) {
        s2Of[i] = s2Of[from];
        s3Of[i] = s3Of[from];
      }
      parentOf[i] = parentOf[from] < 0 ? -1 : parentOf[from] + offset;
      surfaceOf[i] = surfaceOf[from];
      sourceOf[i] = sourceOf[from];
      mediumOf[i] = mediumOf[from];
      elementOf[i] = elementOf[from];
      beganOf[i] = beganOf[from];
      endedOf[i] = endedOf[from];
      waveOf[i] = waveOf[from];
    }
  }

  /** Returns its columns with a trace's summary, as a copy that later traces leave alone. */
  close({ hits, power, pruned, thinned, elements }) {
    const { count, columns, hasDimming, hasPhase, truncations, truncationsUsed } = this;
    this.empty();
    // Most traces have columns that are equal throughout, and those are one array.
    const isBlank = !hasPhase && truncationsUsed === 0;
    const spared = Number(!hasDimming) + Number(!hasPhase) + Number(isBlank);
    // It has room for `truncated` too.
    const buffer = new ColumnBuffer(
      count,
      BYTES_PER_SEGMENT + (1 - spared) * Float64Array.BYTES_PER_ELEMENT,
    );
    const share = buffer.copyOf(columns.shareOf);
    const truncated = buffer.zeros(Float64Array);
    for (let i = 0; i < truncationsUsed; i += 2) truncated[truncations[i]] += truncations[i + 1];
    const zeros = hasPhase || isBlank ? truncated : buffer.zeros(Float64Array);
    return {
      count,
      x1: buffer.copyOf(columns.x1Of),
      y1: buffer.copyOf(columns.y1Of),
      x2: buffer.copyOf(columns.x2Of),
      y2: buffer.copyOf(columns.y2Of),
      s1: buffer.copyOf(columns.s1Of),
      s2: hasPhase ? buffer.copyOf(columns.s2Of) : zeros,
      s3: hasPhase ? buffer.copyOf(columns.s3Of) : zeros,
      wavelengthNm: buffer.copyOf(columns.wavelengthNmOf),
      intensity: buffer.copyOf(columns.intensityOf),
      share,
      endShare: hasDimming ? buffer.copyOf(columns.endShareOf) : share,
      truncated,
      parent: buffer.copyOf(columns.parentOf),
      surface: buffer.copyOf(columns.surfaceOf),
      source: buffer.copyOf(columns.sourceOf),
      medium: buffer.copyOf(columns.mediumOf),
      element: buffer.copyOf(columns.elementOf),
      began: buffer.copyOf(columns.beganOf),
      ended: buffer.copyOf(columns.endedOf),
      wave: buffer.copyOf(columns.waveOf),
      hits,
      power,
      pruned,
      thinned,
      elements,
    };
  }
}
