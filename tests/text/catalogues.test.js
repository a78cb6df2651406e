import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { test } from "node:test";

import { SIGN_CONVENTIONS } from "../../modules/text/index.js";
import { readCatalogue, translationCodes } from "../../scripts/text/catalogues.js";
import { findFaults } from "../../scripts/text/findFaults.js";
import { compareWithCode, readCode } from "../../scripts/text/keysInCode.js";

const MOST_SHOWN = 20;

const english = readCatalogue("en");

test("English has every message that the code asks for, and no other", () => {
  const code = readCode(["app", "modules", "scripts"]);
  assert.deepEqual(compareWithCode(english, code), { missing: [], unused: [] });
});

test("no two files share a topic", () => {
  const topics = english.files.map(({ topic }) => topic);
  assert.deepEqual(topics, [...new Set(topics)]);
});

for (const code of translationCodes()) {
  test(`${code} is whole and up to date (npm run translations -- ${code})`, () => {
    const translation = readCatalogue(code);
    const faults = findFaults(english, translation).map(({ key, fault }) => `${key} ${fault}`);
    assert.deepEqual(faults.slice(0, MOST_SHOWN), []);
    assert.ok(translation.settings.name);
    assert.ok(SIGN_CONVENTIONS.includes(translation.settings.signConvention));
    assert.ok(existsSync(`${translation.folder}/glossary.md`));
  });
}
