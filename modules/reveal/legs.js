// A leg is a ray's way from one surface to the next. The first begins at its source.
import { memoized } from "../basics/index.js";
import { ENDED } from "../engine/index.js";

// Just above what glass reflects, so that ghosts add no legs.
const FAINTEST_COUNTED = 0.05;

/** For each segment, the leg that it lies on, from 1. A curve is one leg of many segments. */
const legNumbersOf = memoized(({ count, parent, ended }) => {
  const legs = new Uint32Array(count);
  for (let i = 0; i < count; i++) {
    const from = parent[i];
    legs[i] = from < 0 ? 1 : legs[from] + Number(ended[from] !== ENDED.BENT);
  }
  return legs;
});

/** The most legs that any bright ray has. */
export const legCountOf = (rays) =>
  legNumbersOf(rays).reduce(
    (most, leg, i) => (rays.intensity[i] >= FAINTEST_COUNTED ? Math.max(most, leg) : most),
    0,
  );

/** A trace of only the first `count` legs of each ray. It says that it `isPartial`. */
export function withFirstLegs(rays, count) {
  const places = new Int32Array(rays.count);
  const kept = [];
  legNumbersOf(rays).forEach((leg, i) => {
    places[i] = kept.length;
    if (leg <= count) kept.push(i);
  });
  const part = { ...rays, count: kept.length, isPartial: true };
  for (const [name, column] of Object.entries(rays)) {
    if (ArrayBuffer.isView(column)) part[name] = column.constructor.from(kept, (i) => column[i]);
  }
  part.parent = part.parent.map((i) => (i < 0 ? i : places[i]));
  return part;
}
