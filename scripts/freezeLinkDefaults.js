// Adds the defaults of new fields to the record that tests/scheme/versions.test.js holds links to.
import { existsSync, writeFileSync } from "node:fs";

import { SCHEMA_VERSION, serializeDocument } from "../modules/scheme/index.js";
import { assertKeeps } from "../tests/support/assertKeeps.js";
import { fixturePath, readFixture } from "../tests/support/fixtures.js";
import { linkDefaults } from "../tests/support/linkDefaults.js";

const name = `version-${SCHEMA_VERSION}-defaults.json`;
const defaults = linkDefaults(SCHEMA_VERSION);
if (existsSync(fixturePath(name))) assertKeeps(defaults, JSON.parse(readFixture(name)));
writeFileSync(fixturePath(name), serializeDocument(defaults));
