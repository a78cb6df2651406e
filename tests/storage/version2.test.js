import assert from "node:assert/strict";
import { test } from "node:test";

import { lessons } from "../../app/content/index.js";
import { savedClasses, savedTasks } from "../../app/store/taskStores.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { withChanges } from "../../modules/editing/index.js";
import { annotationValue } from "../../modules/instruments/index.js";
import { recordRow } from "../../modules/results/index.js";
import { parseScheme } from "../../modules/scheme/index.js";
import { findClasswork } from "../../modules/tasks/index.js";
import { assertKeeps } from "../support/assertKeeps.js";
import { readFixture } from "../support/fixtures.js";
import { launchStore } from "../support/launchStore.js";
import { assertNear } from "../support/optics.js";

const [FILE, LINK] = ["version-2-scheme.json", "version-2-link.txt"].map(readFixture);
const SCHEME = JSON.parse(FILE);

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

test("version-2 storage opens whole, and is not rewritten", async (t) => {
  const dump = JSON.parse(readFixture("version-2-storage.json"));
  const disk = createMemoryStorage(new Map(Object.entries(dump)));
  const app = await launchStore(t, disk);
  await app.hide();
  const state = app.getState();

  assertKeeps({ ...app.schemes()[0], type: "scheme" }, SCHEME);
  const progress = ["progress", "answers", "lessons", "practice", "taskWork"];
  for (const name of [...progress, "settings", "worksheets", "drafts"]) {
    assertKeeps(state[name], JSON.parse(dump[`sundog:${name}`]), name);
  }
  for (const [lessonId, { doneSteps }] of Object.entries(state.lessons)) {
    const { steps } = lessons.find(({ id }) => id === lessonId);
    for (const done of doneSteps)
      assert.ok(
        steps.some(({ id }) => id === done),
        done,
      );
  }

  const [{ task }, { answer }] = findClasswork(
    ["version-2-task.json", "version-2-answer-link.txt"].map((name) => ({
      text: readFixture(name),
    })),
  );
  const savedIn = (collection) =>
    collection.contentOf(collection.selectEntries(state)[task.id]).item;
  assertKeeps(savedIn(savedTasks), { task, isOwn: true });
  assertKeeps(savedIn(savedClasses).answers, [answer]);

  assert.deepEqual(state.storageProblems, { unreadable: [], unstored: {} });
  assert.deepEqual(Object.fromEntries(disk.records), dump);
});
