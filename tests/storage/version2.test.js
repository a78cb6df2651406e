import assert from "node:assert/strict";
import { test } from "node:test";

import { restoreBackup } from "../../app/store/persistence/allThings.js";
import { COLLECTIONS, RECORDS } from "../../app/store/storedThings.js";
import { savedClasses, savedTasks } from "../../app/store/taskStores.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { withChanges } from "../../modules/editing/index.js";
import { annotationValue } from "../../modules/instruments/index.js";
import { recordRow } from "../../modules/results/index.js";
import { parseScheme } from "../../modules/scheme/index.js";
import { findClasswork } from "../../modules/tasks/index.js";
import { assertKeeps } from "../support/assertKeeps.js";
import { parseImport } from "../support/atOnce.js";
import { lostIds } from "../support/contentIds.js";
import { readFixture } from "../support/fixtures.js";
import { launchStore } from "../support/launchStore.js";
import { assertNear } from "../support/optics.js";

const [FILE, LINK] = ["version-2-scheme.json", "version-2-link.txt"].map(readFixture);
const SCHEME = JSON.parse(FILE);
const [DUMP, MORE] = ["storage", "storage-more"].map((name) =>
  JSON.parse(readFixture(`version-2-${name}.json`)),
);

/** A link has ids of its own, so each is replaced by its element's place in the list. */
function withPlacesForIds({ name, upright, overlays, elements, annotations, results }) {
  const placeOf = (id) => [...elements, ...annotations].findIndex((item) => item.id === id);
  const replace = {
    id: placeOf,
    ids: (ids) => ids.map(placeOf),
    quantity: ([what, id, ...options]) => [what, placeOf(id), ...options],
  };
  const content = { name, upright, overlays, elements, annotations, results };
  return JSON.parse(JSON.stringify(content, (key, value) => replace[key]?.(value) ?? value));
}

test("a version-2 file and link open whole", () => {
  const [file, link] = [FILE, LINK].map((text) => parseScheme(text));
  assertKeeps({ ...file.scheme, type: "scheme" }, SCHEME);
  assertKeeps(withPlacesForIds(link.scheme), withPlacesForIds(SCHEME));
  assert.deepEqual([file.notes, link.notes], [[], []]);
});

test("their ruler still follows the image, and their table takes another row", () => {
  for (const text of [FILE, LINK]) {
    const { scheme } = parseScheme(text);
    const moved = withChanges(scheme, { elements: [{ ...scheme.elements[0], x: -100 }] });
    const imageMm = 1 / (1 / 60 - 1 / 100);
    assertNear(annotationValue(moved.annotations.at(-1)), imageMm);
    assertNear(recordRow(moved).results.rows[3][1], imageMm);
  }
});

const [{ task }, { answer }] = findClasswork(
  ["version-2-task.json", "version-2-answer-link.txt"].map((name) => ({ text: readFixture(name) })),
);

function assertHoldsCollections(app) {
  const savedIn = (collection) =>
    collection.contentOf(collection.selectEntries(app.getState())[task.id]).item;
  assertKeeps({ ...app.schemes()[0], type: "scheme" }, SCHEME);
  assertKeeps(savedIn(savedTasks), { task, isOwn: true });
  assertKeeps(savedIn(savedClasses).answers, [answer]);
}

for (const [content, dump] of Object.entries({
  "without forms": DUMP,
  "with everything": { ...DUMP, ...MORE },
})) {
  test(`version-2 storage ${content} opens whole, and is not rewritten`, async (t) => {
    const disk = createMemoryStorage(new Map(Object.entries(dump)));
    const app = await launchStore(t, disk);
    await app.hide();

    assertHoldsCollections(app);
    for (const { name, key } of RECORDS.filter(({ key }) => key in dump))
      assertKeeps(app.getState()[name], JSON.parse(dump[key]), name);
    assert.deepEqual(app.getState().storageProblems, { unreadable: [], unstored: {} });
    assert.deepEqual(Object.fromEntries(disk.records), dump);
  });
}

test("every stored thing is in those dumps, and every key of theirs is still read", () => {
  const [things, keys] = [[...RECORDS, ...COLLECTIONS], Object.keys({ ...DUMP, ...MORE })];
  assert.deepEqual(
    things.filter(({ owns }) => !keys.some(owns)).map(({ name }) => name),
    [],
  );
  assert.deepEqual(
    keys.filter((key) => !things.some(({ owns }) => owns(key))),
    [],
  );
});

test("a version-2 backup is restored whole", async (t) => {
  const { schemes, records, notes } = parseImport(readFixture("version-2-backup.json"));
  const app = await launchStore(t, createMemoryStorage());
  await app.dispatch(restoreBackup({ ...records, schemes }));

  assertHoldsCollections(app);
  const { tasks, classes, drafts, ...others } = records;
  assertKeeps(app.getState(), others);
  const schemesIn = (kept) => Object.values(kept).map(({ scheme }) => scheme);
  assertKeeps(schemesIn(app.getState().drafts), schemesIn(drafts));
  assert.deepEqual(notes, []);
});

test("no released example, preset, puzzle, unit or step has lost its id", () => {
  assert.deepEqual(lostIds(), []);
});
