// The typed arrays in which a ColumnLog keeps its segments.
import { sumOf } from "../../basics/index.js";

// Columns that began at the same place in a page of memory would push each other out of the cache.
const STAGGER_BYTES = 192;

// While it is written a column has its own key: Hermes is slow to read one key from two kinds of object.
const ofType = (Type, ...names) => names.map((name) => ({ key: `${name}Of`, Type }));
const COLUMNS = [
  ...ofType(Float64Array, "x1", "y1", "x2", "y2", "s1", "s2", "s3"),
  ...ofType(Float64Array, "wavelengthNm", "intensity", "share", "endShare"),
  ...ofType(Int32Array, "parent", "surface"),
  ...ofType(Int16Array, "source", "medium", "element"),
  ...ofType(Uint8Array, "began", "ended", "wave"),
];

const SAME_IN_A_REPEAT = [
  ...["wavelengthNmOf", "intensityOf", "shareOf", "s1Of", "sourceOf", "mediumOf"],
  ...["elementOf", "surfaceOf", "beganOf", "endedOf", "waveOf"],
];

export const BYTES_PER_SEGMENT = sumOf(COLUMNS, ({ Type }) => Type.BYTES_PER_ELEMENT);

/**
 * Hands out columns of one length from one buffer, the widest types first. In a small trace, a
 * buffer each would cost more than the rays.
 */
export class ColumnBuffer {
  constructor(length, bytesPerSegment, gapBytes = 0) {
    this.length = length;
    this.gapBytes = gapBytes;
    this.buffer = new ArrayBuffer(length * bytesPerSegment + COLUMNS.length * gapBytes);
    this.used = 0;
  }

  zeros(Type) {
    const column = new Type(this.buffer, this.used, this.length);
    this.used += this.length * Type.BYTES_PER_ELEMENT + this.gapBytes;
    return column;
  }

  copyOf(column) {
    const copy = this.zeros(column.constructor);
    copy.set(column.subarray(0, this.length));
    return copy;
  }
}

export function allocateColumns(capacity) {
  const buffer = new ColumnBuffer(capacity, BYTES_PER_SEGMENT, STAGGER_BYTES);
  return Object.fromEntries(COLUMNS.map(({ key, Type }) => [key, buffer.zeros(Type)]));
}

function repeatValues(column, first, period, end) {
  for (let done = period; first + done < end; done *= 2)
    column.copyWithin(first + done, first, Math.min(first + done, end - done));
}

function repeatShifted(column, first, shifts, end) {
  const period = shifts.length;
  for (let start = first + period, steps = 1; start < end; start += period, steps++) {
    for (let i = 0; i < period; i++) column[start + i] = column[first + i] + steps * shifts[i];
  }
}

/** Fills the columns up to `end` with copies of the segments from `first` that `shifts` lists. */
export function repeatSegments(columns, first, shifts, end, hasPhase) {
  const { parentOf } = columns;
  const period = shifts.x1.length;
  repeatShifted(columns.x1Of, first, shifts.x1, end);
  repeatShifted(columns.y1Of, first, shifts.y1, end);
  repeatShifted(columns.x2Of, first, shifts.x2, end);
  repeatShifted(columns.y2Of, first, shifts.y2, end);
  for (let i = first + period; i < end; i++) {
    const parent = parentOf[i - period];
    parentOf[i] = parent < 0 ? parent : parent + period;
  }
  for (const key of SAME_IN_A_REPEAT) repeatValues(columns[key], first, period, end);
  if (!hasPhase) return;
  repeatValues(columns.s2Of, first, period, end);
  repeatValues(columns.s3Of, first, period, end);
}
