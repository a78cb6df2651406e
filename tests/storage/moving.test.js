// From a browser's localStorage into its durable storage.
import assert from "node:assert/strict";
import { test } from "node:test";

import { deleteScheme, renameScheme } from "../../app/store/library/changes.js";
import { resetProgress } from "../../app/store/persistence/allThings.js";
import { settingsChanged } from "../../app/store/settingsSlice.js";
import { createFailingStorage } from "../../dev/failingStorage.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { readFixture } from "../support/fixtures.js";
import { launchStore } from "../support/launchStore.js";

const DUMP = JSON.parse(readFixture("version-1-storage.json"));
const SCHEME_KEY = Object.keys(DUMP).find((key) => key.includes(":scheme:"));

const oldStorage = () => new Map(Object.entries(DUMP));
const namesOf = (app) => new Set(app.entries().map(({ name }) => name));
const rewrite = (local, key, changes) =>
  local.set(key, JSON.stringify({ ...JSON.parse(local.get(key)), ...changes }));

test("what 1.0.0 stored moves over to the letter, and other sites' keys stay", async (t) => {
  const [disk, local] = [createMemoryStorage(), oldStorage().set("another-app", "x")];
  await launchStore(t, disk, { local });
  for (const [key, text] of Object.entries(DUMP)) assert.equal(disk.records.get(key), text);
  assert.deepEqual([...local.keys()], ["another-app"]);
});

test("a move that fails at any key leaves the originals, says so, and is made later", async (t) => {
  for (let failing of Object.keys(DUMP)) {
    const [disk, local] = [createMemoryStorage(), oldStorage()];
    const fails = (operation, key) => operation === "write" && key === failing;
    const app = await launchStore(t, createFailingStorage(disk, fails), { local });
    assert.deepEqual([local, disk.records.size], [oldStorage(), 0]);
    assert.notDeepEqual(app.getState().storageProblems.unstored, {});

    failing = null;
    await app.hide();
    const { progress, storageProblems } = app.getState();
    assert.deepEqual([app.schemes().length, progress["first-light"].stars], [1, 3]);
    assert.deepEqual([local.size, storageProblems.unstored], [0, {}]);
  }
});

test("originals that a killed browser brings back do not undo a deletion or a reset", async (t) => {
  const disk = createMemoryStorage();
  const app = await launchStore(t, disk, { local: oldStorage() });
  await app.dispatch(deleteScheme(app.entries()[0]));
  await app.dispatch(resetProgress());
  app.kill();
  const next = await launchStore(t, disk, { local: oldStorage() });
  assert.deepEqual([next.entries(), next.getState().progress], [[], {}]);
});

test("a tab of 1.0.0 keeps its storage, and what it saves later arrives too", async (t) => {
  const local = oldStorage();
  const app = await launchStore(t, createMemoryStorage(), { local, isOldTabOpen: true });
  assert.deepEqual(local, oldStorage());

  app.dispatch(settingsChanged({ angleUnit: "deg" }));
  await app.settle();
  rewrite(local, "sundog:settings", { snapping: false });
  rewrite(local, SCHEME_KEY, { name: "Old tab" });
  await app.hearFromOldTab();
  const { angleUnit, snapping } = app.getState().settings;
  assert.deepEqual([angleUnit, snapping, namesOf(app)], ["deg", false, new Set(["Old tab"])]);

  await app.dispatch(renameScheme(app.entries()[0].id, "New tab"));
  rewrite(local, SCHEME_KEY, { name: "Old tab again" });
  await app.hearFromOldTab();
  assert.deepEqual(namesOf(app), new Set(["New tab", "Old tab again"]));
});

test("a change in a page's last moment counts, also one back to the default", async (t) => {
  const [disk, local] = [createMemoryStorage(), new Map()];
  let app = await launchStore(t, disk, { local });
  for (const angleUnit of ["rad", "deg", "rad"]) {
    app.dispatch(settingsChanged({ angleUnit }));
    app.close();
    app = await launchStore(t, disk, { local });
    assert.deepEqual([app.getState().settings.angleUnit, local.size], [angleUnit, 0]);
  }
});
