// Schemes at every limit, through everything that takes one. Each gets only some of the consumers.
// `npm run bench -- extremes` takes many more, from any seed.
import assert from "node:assert/strict";
import { test } from "node:test";

import { runTrials } from "./support/runTrials.js";
import { FAMILIES } from "./support/schemes.js";

const SAMPLES = {
  "each end of each field": { family: "ends", seed: 0, every: 211 },
  "small schemes with many ends": { family: "small", seed: 0, every: 4 },
  "schemes of 100 elements": { family: "full", seed: 102, every: 10 },
};

for (const [what, sample] of Object.entries(SAMPLES)) {
  test(`${what}: only finite numbers, with bounded work and memory`, () => {
    const trials = runTrials({ ...sample, count: FAMILIES[sample.family].count });
    assert.ok(trials.length > 0);
    assert.deepEqual(
      trials.filter(({ fault }) => fault),
      [],
    );
  });
}
