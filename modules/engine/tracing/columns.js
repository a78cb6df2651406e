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
