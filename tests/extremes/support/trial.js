// node --expose-gc trial.js family seed count every
// Takes schemes through the consumers, and names each trial before it begins, since one that runs out
// of memory ends the process. With `every` at 3, each scheme gets a third of the consumers, in turn.
import assert from "node:assert/strict";
import { writeSync } from "node:fs";
import { getHeapStatistics } from "node:v8";

import { CONSUMERS } from "./consumers.js";
import { findNonFinite } from "./findNonFinite.js";
import { FAMILIES } from "./schemes.js";

const MOST_SLICES = 200_000;
const MOST_BUFFER_BYTES = 200 * 2 ** 20;

const [family, ...numbers] = process.argv.slice(2);
const [seed, count, every] = numbers.map(Number);

/** Typed arrays lie outside the heap and its limit. Only those that outlast a collection count. */
function checkBuffers() {
  const areTooLarge = () => getHeapStatistics().external_memory > MOST_BUFFER_BYTES;
  // The first collection finds the dead ones, and the second waits until they are freed.
  for (let i = 0; i < 2 && areTooLarge(); i++) globalThis.gc();
  assert.ok(!areTooLarge(), "Its buffers take too much memory.");
}

async function tryOut(steps) {
  let slices = 0;
  for await (const shown of steps) {
    assert.ok(++slices <= MOST_SLICES, "The work does not end.");
    assert.equal(findNonFinite(shown), null);
    checkBuffers();
  }
}

for (let i = 0; i < count; i++) {
  const scheme = FAMILIES[family].schemeOf(seed + i);
  for (const name of Object.keys(CONSUMERS).filter((_, k) => (i + k) % every === 0)) {
    writeSync(process.stdout.fd, `${name}: ${scheme.id}\n`);
    await tryOut(CONSUMERS[name](scheme));
  }
}
