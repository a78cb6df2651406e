import assert from "node:assert/strict";

/** The value at which something that holds at `low` stops holding, on the way to `high`. */
export function threshold(holds, low, high) {
  assert.deepEqual([holds(low), holds(high)], [true, false]);
  while (Math.abs(high - low) > 1e-4) {
    const middle = (low + high) / 2;
    if (holds(middle)) low = middle;
    else high = middle;
  }
  return low;
}
