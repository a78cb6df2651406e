import assert from "node:assert/strict";
import { test } from "node:test";

import { unsavedWork } from "../../app/store/openScheme/draftsSlice.js";
import * as all from "../../app/store/persistence/allThings.js";
import { storedCollection } from "../../app/store/persistence/storedCollection.js";
import { attempted } from "../../app/store/progressSlice.js";
import { settingsChanged } from "../../app/store/settingsSlice.js";
import { COLLECTIONS, RECORDS } from "../../app/store/storedThings.js";
import { backupFiles } from "../../app/utils/library/backupFiles.js";
import { withRoomFor } from "../../dev/failingStorage.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { createScheme, LIMITS } from "../../modules/scheme/index.js";
import { parseImport } from "../support/atOnce.js";
import { readFixture, sampleScheme } from "../support/fixtures.js";
import { launchStore } from "../support/launchStore.js";

const DUMP = JSON.parse(readFixture("version-1-storage.json"));
const SCHEME = sampleScheme();

const usedStorage = () => createMemoryStorage(new Map(Object.entries(DUMP)));
const unsavedSchemes = (app) => unsavedWork(app.getState().drafts).map(({ scheme }) => scheme);
const play = (app, puzzleId, stars) =>
  app.dispatch(attempted({ puzzleId, stars, solved: true, at: SCHEME.createdAt }));

async function backUp(app) {
  const { contents } = await app.dispatch(all.gatherBackup());
  return (await backupFiles(contents, new Date()))[0].text;
}

function restore(app, text) {
  const { schemes, records } = parseImport(text);
  return app.dispatch(all.restoreBackup({ ...records, schemes }));
}

test("unsaved work that would lose an element in a restore is reported", async (t) => {
  const text = await backUp(await launchStore(t, usedStorage()));
  const fresh = await launchStore(t, createMemoryStorage());
  const { drafts } = await restore(fresh, text.replace('"kind":"lens"', '"kind":"lense"'));
  assert.deepEqual([drafts, unsavedSchemes(fresh)], [{ damaged: true }, []]);
});

test("a backup carries everything to a new device, and restoring it again adds nothing", async (t) => {
  const [old, disk] = [await launchStore(t, usedStorage()), createMemoryStorage()];
  const [text, fresh] = [await backUp(old), await launchStore(t, disk)];
  await restore(fresh, text);
  await restore(fresh, text);

  for (const app of [fresh, await launchStore(t, disk)]) {
    assert.deepEqual(app.schemes(), [SCHEME]);
    assert.equal(unsavedSchemes(app).length, 1);
    assert.deepEqual(unsavedSchemes(app), unsavedSchemes(old));
    const [here, there] = [app.getState(), old.getState()];
    assert.deepEqual([here.progress, here.answers], [there.progress, there.answers]);
    assert.deepEqual(here.settings, { ...there.settings, lastTab: "examples" });
  }
});

test("restoring raises stars but never lowers one, and keeps the choices made here", async (t) => {
  const there = await launchStore(t, createMemoryStorage());
  const here = await launchStore(t, createMemoryStorage());
  Object.entries({ a: 1, b: 3, c: 2 }).forEach((result) => play(there, ...result));
  Object.entries({ a: 3, b: 1, d: 2 }).forEach((result) => play(here, ...result));
  here.dispatch(settingsChanged({ textScale: "large" }));
  await restore(here, await backUp(there));
  const { progress, settings } = here.getState();
  assert.deepEqual(
    [..."abcd"].map((id) => progress[id].stars),
    [3, 3, 2, 2],
  );
  assert.equal(settings.textScale, "large");
});

test("saving with no edit, then restoring an older backup, adds no twin", async (t) => {
  const app = await launchStore(t, usedStorage());
  const text = await backUp(app);
  app.open(SCHEME, true);
  await app.save();
  assert.equal((await restore(app, text)).schemes.added, 0);
});

test("a backup adds only what is missing, with its dates", async (t) => {
  const app = await launchStore(t, usedStorage());
  const schemes = [SCHEME, { ...SCHEME, elements: SCHEME.elements.slice(1) }];
  for (const added of [1, 0]) {
    assert.equal((await app.dispatch(all.restoreBackup({ schemes }))).schemes.added, added);
  }
  assert.deepEqual(
    app.entries().map(({ updatedAt }) => updatedAt),
    Array(2).fill(SCHEME.updatedAt),
  );
});

test("a backup that does not fit, or has a damaged scheme, changes nothing", async (t) => {
  const text = await backUp(await launchStore(t, usedStorage()));
  const disk = createMemoryStorage();
  const app = await launchStore(t, withRoomFor(disk, text.length / 2));
  await assert.rejects(restore(app, text), /full/);
  const schemes = [createScheme({}), { elements: 7 }];
  await assert.rejects(app.dispatch(all.restoreBackup({ schemes })), /Item 2 of this backup/);
  assert.deepEqual([disk.records.size, app.schemes(), app.getState().progress], [0, [], {}]);
});

test("a backup is named by the local date", async () => {
  process.env.TZ = "Asia/Tokyo";
  const [{ name }] = await backupFiles({ schemes: [] }, new Date("2027-01-04T20:00Z"));
  assert.equal(name, "Sundog backup 2027-01-05.json");
});

test("a library past the importer's limit is backed up in parts", async () => {
  const half = LIMITS.backupSchemes / 2 + 1;
  const files = await backupFiles({ schemes: Array(2 * half).fill(createScheme({})) }, new Date());
  assert.match(files[1].name, /, part 2 of 2\.json$/);
  assert.deepEqual(
    files.map(({ text }) => JSON.parse(text).schemes.length),
    [half, half],
  );
});

test("one declaration has a new thing stored, shared, backed up and merged", async (t) => {
  const marks = storedCollection({
    name: "marks",
    key: "mark",
    read: (item) => ({ item }),
    merge: (ours, theirs) => (theirs.score > ours.score ? theirs : ours),
  });
  const things = { records: RECORDS, collections: [...COLLECTIONS, marks] };
  const disk = createMemoryStorage();
  const launch = () => launchStore(t, disk.inAnotherTab(), { things });
  const scoresIn = (app) =>
    Object.values(marks.selectEntries(app.getState())).map((e) => marks.contentOf(e).item.score);
  const [app, other] = [await launch(), await launch()];

  await app.dispatch(marks.put([{ id: "a", score: 7 }]));
  const text = await backUp(await launch());
  await app.dispatch(marks.put([{ id: "a", score: 2 }]));
  await restore(app, text);
  await other.settle();
  assert.deepEqual(scoresIn(other), [7]);
});
