import { readFileSync } from "node:fs";

import { createScheme } from "../../modules/scheme/index.js";

/** Every test runner starts in the project's root. */
export const fixturePath = (name) => `tests/fixtures/${name}`;

export const readFixture = (name) => readFileSync(fixturePath(name), "utf8");

/** The scheme of the version-1 fixtures, with every later field at its default. */
export const sampleScheme = () => createScheme(JSON.parse(readFixture("version-1-scheme.json")));
