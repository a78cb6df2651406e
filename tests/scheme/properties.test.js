import assert from "node:assert/strict";
import { test } from "node:test";
import { deflateSync, inflateSync } from "node:zlib";

import * as fc from "fast-check";

import { examples } from "../../app/content/index.js";
import { traceRays } from "../../modules/engine/index.js";
import { findProblem } from "../../modules/kinds/index.js";
import {
  decodeFragment,
  encodeFragment,
  parseScheme,
  SchemeError,
  serializeScheme,
} from "../../modules/scheme/index.js";
import { arbitraryScheme } from "../support/arbitrarySchemes.js";
import { readFixture } from "../support/fixtures.js";
import { schemeContent } from "../support/schemeContent.js";

const FILE = readFixture("version-1-scheme.json");
const FRAGMENT = encodeFragment(JSON.parse(FILE));
const LINK_JSON = inflateSync(Buffer.from(FRAGMENT, "base64url")).toString();

test("any valid scheme survives a file and a link unchanged", () => {
  const survives = fc.property(arbitraryScheme, (scheme) => {
    assert.deepEqual(parseScheme(serializeScheme(scheme)), { scheme, skipped: 0, notes: [] });
    const linked = decodeFragment(encodeFragment(scheme)).scheme;
    assert.deepEqual(schemeContent(linked), schemeContent(scheme));
  });
  fc.assert(survives, { seed: 1, numRuns: 500 });
});

test("every example's link is whole, and short enough for a messenger", () => {
  for (const { id, scheme } of examples) {
    const link = `https://physics.school.example/lessons/sundog/#${encodeFragment(scheme)}`;
    assert.ok(link.length < 2000, `${id} takes ${link.length} characters`);
    const filed = JSON.parse(serializeScheme(scheme));
    assert.deepEqual(schemeContent(parseScheme(link).scheme), schemeContent(filed));
  }
});

const place = fc.noBias(fc.nat());

const oddValue = fc.oneof(
  fc.constantFrom(undefined, null, true, false, "", "polygon", "lens", "__proto__", [], {}, [[]]),
  fc.constantFrom(0, -1, 1, 0.001, 1e-5, 0.5, 64, 179, 360, 5000, 1e5, 1e15, 1e308, 5e-324),
  fc.jsonValue({ maxDepth: 2 }),
);

function slotsOf(parent) {
  if (typeof parent !== "object" || parent === null) return [];
  return Object.keys(parent).flatMap((key) => [[parent, key], ...slotsOf(parent[key])]);
}

const withOddValues = (json) =>
  fc.array(fc.tuple(place, oddValue), { minLength: 1, maxLength: 2 }).map((changes) => {
    const data = JSON.parse(json);
    const slots = slotsOf(data);
    for (const [at, value] of changes) {
      const [parent, key] = slots[at % slots.length];
      parent[key] = value;
    }
    return JSON.stringify(data);
  });

const withOddCharacters = (text) =>
  fc
    .tuple(place, fc.constantFrom(0, 1, 7, Infinity), fc.string({ maxLength: 2 }))
    .map(([at, removed, added]) => {
      const start = at % text.length;
      return text.slice(0, start) + added + text.slice(start + removed);
    });

const mutant = fc.oneof(
  withOddValues(FILE).map((text) => [parseScheme, text]),
  withOddCharacters(FILE).map((text) => [parseScheme, text]),
  withOddValues(LINK_JSON).map((json) => [decodeFragment, deflateSync(json).toString("base64url")]),
  withOddCharacters(FRAGMENT).map((fragment) => [decodeFragment, fragment]),
);

function assertTraceable({ elements }) {
  for (const element of elements) assert.equal(findProblem(element), null);
  assert.equal(new Set(elements.map(({ id }) => id)).size, elements.length);
  const { x2, y2, power } = traceRays(elements, { budget: 300 });
  assert.ok(x2.every(Number.isFinite) && y2.every(Number.isFinite));
  const { emitted, absorbed, escaped, dropped, truncated } = power;
  assert.ok(Math.abs(absorbed + escaped + dropped + truncated - emitted) < 1e-6);
}

test("10,000 mutated files and links each give a traceable scheme or a clear error", () => {
  const outcomes = { opened: 0, refused: 0 };
  const endsWell = fc.property(mutant, ([read, text]) => {
    try {
      assertTraceable(read(text).scheme);
      outcomes.opened += 1;
    } catch (error) {
      if (!(error instanceof SchemeError)) throw error;
      assert.match(error.message, /^.{15,250}\.$/s);
      assert.doesNotMatch(error.message, /undefined|\[object|Invalid \w+: Expected/);
      outcomes.refused += 1;
    }
  });
  fc.assert(endsWell, { seed: 2, numRuns: 10_000 });
  assert.ok(outcomes.opened > 1000 && outcomes.refused > 1000, JSON.stringify(outcomes));
});
