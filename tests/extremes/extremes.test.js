// Schemes at every limit, through everything that takes one. To try more, and others:
// SCHEMES=200 SEED=1000 node --test tests/extremes/extremes.test.js
import assert from "node:assert/strict";
import { test } from "node:test";

import { CONSUMERS, findNonFinite } from "./support/consumers.js";
import { extremeScheme, fullScheme } from "./support/schemes.js";

const SCHEMES = Number(process.env.SCHEMES ?? 7);
const SEED = Number(process.env.SEED ?? 14);
const MOST_SLICES = 5000;
// These are so quick that they can take many more schemes.
const QUICK = [
  "files and links",
  "rays",
  "images",
  "lens report",
  "workings",
  "eye",
  "drawing",
  "lens file",
];

function run(steps) {
  for (let slices = 0; slices < MOST_SLICES; slices++) {
    const { done, value } = steps.next();
    if (done) return value;
  }
  return assert.fail("The work does not end.");
}

function tryOn(what, schemeOf, count, names) {
  const schemes = Array.from({ length: count }, (_, i) => schemeOf(SEED + i));
  for (const name of names) {
    test(`${name}: ${what}`, async () => {
      for (const scheme of schemes) {
        try {
          assert.equal(findNonFinite(await CONSUMERS[name](scheme, run)), null);
        } catch (cause) {
          throw new Error(scheme.name, { cause });
        }
      }
    });
  }
}

const ALL = Object.keys(CONSUMERS);
const SLOW = ALL.filter((name) => !QUICK.includes(name));

tryOn("fields at their ends", extremeScheme, 10 * SCHEMES, QUICK);
tryOn("fields at their ends", extremeScheme, SCHEMES, SLOW);
tryOn("100 elements", (seed) => fullScheme(seed + 1), Math.ceil(SCHEMES / 10), ALL);
