// Adds the defaults of new fields, and the ids of new content, to the records that tests hold later releases to.
import assert from "node:assert/strict";
import { existsSync, writeFileSync } from "node:fs";

import { SCHEMA_VERSION, serializeDocument } from "../modules/scheme/index.js";
import { assertKeeps } from "../tests/support/assertKeeps.js";
import { contentIds, lostIds, RELEASED_IDS } from "../tests/support/contentIds.js";
import { fixturePath, readFixture } from "../tests/support/fixtures.js";
import { linkDefaults } from "../tests/support/linkDefaults.js";

const name = `version-${SCHEMA_VERSION}-defaults.json`;
const defaults = linkDefaults(SCHEMA_VERSION);
if (existsSync(fixturePath(name))) assertKeeps(defaults, JSON.parse(readFixture(name)));
writeFileSync(fixturePath(name), serializeDocument(defaults));

assert.deepEqual(lostIds(), []);
writeFileSync(fixturePath(RELEASED_IDS), `${contentIds().join("\n")}\n`);
