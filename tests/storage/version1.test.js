import assert from "node:assert/strict";
import { test } from "node:test";

import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { parseScheme } from "../../modules/scheme/index.js";
import { assertKeeps } from "../support/assertKeeps.js";
import { readFixture } from "../support/fixtures.js";
import { launchStore } from "../support/launchStore.js";
import { schemeContent } from "../support/schemeContent.js";

const SCHEME = JSON.parse(readFixture("version-1-scheme.json"));

test("a version-1 file and link open", () => {
  assertKeeps(parseScheme(readFixture("version-1-scheme.json")).scheme, SCHEME);
  assertKeeps(parseScheme(readFixture("version-1-link.txt")).scheme, schemeContent(SCHEME));
});

test("version-1 storage opens whole, and is not rewritten", async (t) => {
  const dump = JSON.parse(readFixture("version-1-storage.json"));
  const disk = createMemoryStorage(new Map(Object.entries(dump)));
  const app = await launchStore(t, disk);
  await app.hide();

  assertKeeps(app.schemes(), [SCHEME]);
  const stored = (name) => JSON.parse(dump[`sundog:${name}`]);
  assertKeeps(app.getState().settings, { ...stored("settings"), lastTab: "studio" });
  for (const name of ["progress", "answers", "drafts"]) {
    assertKeeps(app.getState()[name], stored(name), name);
  }
  assert.deepEqual(app.getState().storageProblems, { unreadable: [], unstored: {} });
  assert.deepEqual(Object.fromEntries(disk.records), dump);
});
