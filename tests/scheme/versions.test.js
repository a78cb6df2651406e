import assert from "node:assert/strict";
import { test } from "node:test";

import { ELEMENT_FIELDS, KINDS } from "../../modules/kinds/index.js";
import {
  parseScheme,
  readScheme,
  SCHEMA_VERSION,
  serializeScheme,
} from "../../modules/scheme/index.js";
import { say } from "../../modules/text/index.js";
import { assertKeeps } from "../support/assertKeeps.js";
import { parseImport } from "../support/atOnce.js";
import { readFixture, sampleScheme } from "../support/fixtures.js";
import { linkDefaults } from "../support/linkDefaults.js";
import { schemeContent } from "../support/schemeContent.js";

const FILE = readFixture("version-1-scheme.json");

const releasedDefaults = (version) => JSON.parse(readFixture(`version-${version}-defaults.json`));

test("a version-1 file, link and backup open whole, with later fields at their defaults", () => {
  const backup = `{"schemaVersion":1,"schemes":[${FILE}]}`;
  for (const text of [FILE, readFixture("version-1-link.txt"), backup]) {
    const { schemes, notes } = parseImport(text);
    assertKeeps(schemes[0], schemeContent(JSON.parse(FILE)));
    assert.deepEqual([schemeContent(schemes[0]), notes], [schemeContent(sampleScheme()), []]);
  }
});

test("what was read as version 1 is written as the current version, with its type", () => {
  const { type, schemaVersion } = JSON.parse(serializeScheme(parseScheme(FILE).scheme));
  assert.deepEqual([type, schemaVersion], ["scheme", SCHEMA_VERSION]);
});

test("no default that a released link relies on has changed", () => {
  for (let version = 1; version <= SCHEMA_VERSION; version++) {
    assertKeeps(linkDefaults(version), releasedDefaults(version), `version ${version}`);
  }
});

test("every field that version 1 lacked is optional", () => {
  for (const { kind, props, ...placement } of releasedDefaults(1).elements) {
    for (const [fields, old] of [
      [ELEMENT_FIELDS, placement],
      [KINDS[kind].fields, props],
    ]) {
      const required = Object.keys(fields).filter(
        (name) => !(name in old || fields[name].optional),
      );
      assert.deepEqual(required, [], kind);
    }
  }
});

test("keys that version 1 ignored still change nothing in its files", () => {
  const data = { ...JSON.parse(FILE), type: "homework", upright: true };
  data.elements[0].name = { en: "Lamp" };
  const { scheme, notes } = readScheme(data);
  assert.deepEqual(scheme, sampleScheme());
  assert.match(say(notes[0]), /upright, name/);
});

test("a file with no version is version 1, and may use a later field properly", () => {
  const { schemaVersion, ...data } = JSON.parse(FILE);
  assert.equal(readScheme({ ...data, upright: true }).scheme.upright, true);
  assert.deepEqual(readScheme({ ...data, upright: "mostly" }).scheme, sampleScheme());
  assert.throws(() => readScheme({ ...data, schemaVersion: 2, upright: "mostly" }), /upright/);
  data.elements[5].props.material = "the glass of my telescope";
  assert.deepEqual(readScheme(data).scheme, sampleScheme());
  for (const odd of [0, 1.5, "1"]) {
    assert.throws(() => readScheme({ ...data, schemaVersion: odd }), /whole number from 1 to/);
  }
});
