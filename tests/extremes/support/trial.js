// The child process of runTrials.js: node --expose-gc trial.js '{"family", "seed", "count", "every"}'
// It prints a line before each trial as well as after, since one that runs out of memory ends the process.
import assert from "node:assert/strict";
import { writeSync } from "node:fs";
import { getHeapStatistics } from "node:v8";

import { freeze } from "@reduxjs/toolkit";

import { sumOf } from "../../../modules/basics/index.js";
import { CONSUMERS } from "./consumers.js";
import { findNonFinite } from "./findNonFinite.js";
import { FAMILIES } from "./schemes.js";

const MOST_SLICES = 200_000;
const MOST_BUFFER_BYTES = 200 * 2 ** 20;

const { family, seed, count, every } = JSON.parse(process.argv[2]);

const print = (line) => writeSync(process.stdout.fd, `${JSON.stringify(line)}\n`);

/** Typed arrays lie outside the heap and its limit. Only those that outlast a collection count. */
function checkBuffers() {
  const areTooLarge = () => getHeapStatistics().external_memory > MOST_BUFFER_BYTES;
  // The first collection finds the dead ones, and the second waits until they are freed.
  for (let i = 0; i < 2 && areTooLarge(); i++) globalThis.gc();
  assert.ok(!areTooLarge(), "Its buffers take too much memory.");
}

/** Checks what some steps give, and times them apart from the checks. */
async function tryOut(steps) {
  const times = { wholeMs: 0, stretchMs: 0 };
  let since = performance.now();
  function notePause() {
    const ms = performance.now() - since;
    times.wholeMs += ms;
    times.stretchMs = Math.max(times.stretchMs, ms);
    since += ms;
  }
  // An async job pauses by letting timers run.
  const timer = setInterval(notePause);
  try {
    for (let slices = 0, step = {}; !step.done; slices++) {
      assert.ok(slices <= MOST_SLICES, "The work does not end.");
      step = await steps.next();
      notePause();
      assert.equal(findNonFinite(step.value), null);
      checkBuffers();
      since = performance.now();
    }
    return times;
  } catch (error) {
    return { ...times, fault: error.stack };
  } finally {
    clearInterval(timer);
  }
}

/** It depends on the name alone, so that a new consumer changes no sample of the others. */
const turnOf = (name) => sumOf([...name], (letter) => letter.codePointAt(0));

for (let i = 0; i < count; i++) {
  for (const name of Object.keys(CONSUMERS).filter((it) => (seed + i + turnOf(it)) % every === 0)) {
    // As the store holds it, and anew, so that no consumer finds what an earlier one worked out.
    const scheme = freeze(FAMILIES[family].schemeOf(seed + i), true);
    const trial = { name, id: scheme.id };
    print(trial);
    print({ ...trial, ...(await tryOut(CONSUMERS[name](scheme))) });
  }
}
