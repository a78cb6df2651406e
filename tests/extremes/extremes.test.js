// Schemes at every limit, through everything that takes one. Each gets only some of the consumers.
// To take other schemes through all of them, which takes minutes:
// SEED=1000 node --test tests/extremes/extremes.test.js
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import { FAMILIES } from "./support/schemes.js";

const TRIAL = fileURLToPath(new URL("support/trial.js", import.meta.url));
const MOST_HEAP_MB = 300;
const WIDE = process.env.SEED && { seed: process.env.SEED, every: 1 };

const QUICK = {
  ends: { what: "each end of each field", seed: 0, every: 120 },
  small: { what: "small schemes with many ends", seed: 0, every: 3 },
  full: { what: "schemes of 100 elements", seed: 18, every: 6 },
};

for (const [family, quick] of Object.entries(QUICK)) {
  test(`${quick.what} give only finite numbers, with bounded work and memory`, () => {
    const { seed, every } = WIDE || quick;
    const limits = [`--max-old-space-size=${MOST_HEAP_MB}`, "--expose-gc"];
    const { status, stdout, stderr } = spawnSync(
      process.execPath,
      [...limits, TRIAL, family, seed, FAMILIES[family].count, every],
      { encoding: "utf8", maxBuffer: Infinity },
    );
    assert.equal(status, 0, `${stdout.trim().split("\n").at(-1)}\n${stderr}`);
  });
}
