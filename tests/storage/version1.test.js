import assert from "node:assert/strict";
import { test } from "node:test";

import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { parseScheme } from "../../modules/scheme/index.js";
import { readFixture } from "../support/fixtures.js";
import { launchStore } from "../support/launchStore.js";
import { schemeContent } from "../support/schemeContent.js";

const SCHEME = JSON.parse(readFixture("version-1-scheme.json"));

/** Everything that was written is still there. A later release may add to it. */
function assertKeeps(read, written, path = "") {
  if (typeof written !== "object" || written === null) return assert.equal(read, written, path);
  for (const key in written) assertKeeps(read?.[key], written[key], `${path}/${key}`);
}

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
  assert.deepEqual(app.getState().storageProblems, []);
  assert.deepEqual(Object.fromEntries(disk.records), dump);
});
