import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { trace } from "../../modules/engine/index.js";
import { ELEMENT_FIELDS, KINDS } from "../../modules/kinds/index.js";
import { OVERLAY_FIELDS, parseScheme } from "../../modules/scheme/index.js";

const PAGE = readFileSync("docs/reference/scheme-format.md", "utf8");

test("the format's page names every field", () => {
  const tables = [ELEMENT_FIELDS, OVERLAY_FIELDS, ...Object.values(KINDS).map((k) => k.fields)];
  const missing = tables.flatMap(Object.keys).filter((name) => !PAGE.includes(`\`${name}\``));
  assert.deepEqual(missing, []);
});

test("its example loses 4% at each face of the lens", () => {
  const { scheme } = parseScheme(/```json[^]*?```/.exec(PAGE)[0]);
  assert.ok(Math.abs(trace(scheme.elements).hits[0].intensity - 0.96 ** 2) < 0.002);
});
