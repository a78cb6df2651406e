import { readFileSync } from "node:fs";

/** Every test runner starts in the project's root. */
export const fixturePath = (name) => `tests/fixtures/${name}`;

export const readFixture = (name) => readFileSync(fixturePath(name), "utf8");
