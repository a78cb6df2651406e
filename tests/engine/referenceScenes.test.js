import assert from "node:assert/strict";
import { test } from "node:test";

import { KIND_NAMES } from "../../modules/kinds/index.js";
import { assertNear } from "../support/optics.js";
import { referenceScenes, summaryOf } from "../support/referenceScenes.js";

function assertSame(actual, expected, where) {
  if (typeof expected === "number") return assertNear(actual, expected, 1e-6, where);
  assert.deepEqual(Object.keys(actual), Object.keys(expected), where);
  for (const key in expected) assertSame(actual[key], expected[key], `${where}.${key}`);
}

const scenes = referenceScenes();

for (const { name, elements, expected } of scenes) {
  test(`reference scene ${name}`, () => assertSame(summaryOf(elements), expected, "expected"));
}

test("the reference scenes use every kind", () => {
  const kinds = scenes.flatMap(({ elements }) => elements.map(({ kind }) => kind));
  assert.deepEqual(new Set(kinds), new Set(KIND_NAMES));
});
