import assert from "node:assert/strict";
import { test } from "node:test";

import { selectScheme } from "../../app/store/editorSlice.js";
import {
  deleteScheme,
  duplicateScheme,
  importScheme,
  renameScheme,
} from "../../app/store/library/changes.js";
import { savedSchemes } from "../../app/store/library/savedSchemes.js";
import { resumeDraft } from "../../app/store/openScheme/commands.js";
import { unsavedWork } from "../../app/store/openScheme/draftsSlice.js";
import { selectHasChanges, selectIsSaved } from "../../app/store/openScheme/selectors.js";
import { createFailingStorage } from "../../dev/failingStorage.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { SCHEMA_VERSION } from "../../modules/scheme/index.js";
import { say } from "../../modules/text/index.js";
import { sampleScheme } from "../support/fixtures.js";
import { launchStore } from "../support/launchStore.js";
import { schemeContent } from "../support/schemeContent.js";

const SCHEME = sampleScheme();
const KEY = `sundog:scheme:${SCHEME.id}`;
const FIRST_X = SCHEME.elements[0].x;

const storageWithScheme = () => createMemoryStorage(new Map([[KEY, JSON.stringify(SCHEME)]]));
const namesOf = (app) =>
  app
    .entries()
    .map(({ name }) => name)
    .sort();
const firstXs = (schemes) => schemes.map(({ elements }) => elements[0].x).sort();

async function editing(t, storage, x) {
  const app = await launchStore(t, storage);
  app.open(SCHEME, true);
  app.moveFirstElementTo(x);
  await app.hide();
  return app;
}

const RECORDS_TO_SAVE_OVER = {
  nothing: null,
  "its earlier version": JSON.stringify(SCHEME),
  "another tab's version": JSON.stringify({ ...SCHEME, updatedAt: "2027-02-01T00:00:00.000Z" }),
  "a damaged record": JSON.stringify(SCHEME).slice(0, 500),
};

for (const [situation, oldText] of Object.entries(RECORDS_TO_SAVE_OVER)) {
  test(`failing each read and write of a save over ${situation} loses nothing`, async (t) => {
    let refusals = 0;
    for (let failAt = 1, calls = Infinity; failAt <= calls; failAt++) {
      const disk = storageWithScheme();
      calls = Infinity;
      const app = await editing(
        t,
        createFailingStorage(disk, () => ++calls === failAt),
        7,
      );

      if (oldText) disk.records.set(KEY, oldText);
      else disk.records.delete(KEY);
      calls = 0;
      const saved = await app.save().then(
        () => true,
        () => false,
      );
      await app.settle();

      assert.equal(selectIsSaved(app.getState()), saved);
      assert.deepEqual(firstXs([selectScheme(app.getState())]), [7]);
      if (!saved) {
        refusals += 1;
        assert.equal(disk.records.get(KEY) ?? null, oldText);
        const { drafts } = (await launchStore(t, disk)).getState();
        assert.deepEqual(firstXs(Object.values(drafts).map(({ scheme }) => scheme)), [7]);
        await app.save();
      }
      assert.ok(firstXs((await launchStore(t, disk)).schemes()).includes(7));
      if (oldText && situation !== "its earlier version") {
        assert.ok([...disk.records.values()].includes(oldText));
      }
    }
    // One read and one write; a damaged record is set aside first.
    assert.equal(refusals, situation === "a damaged record" ? 3 : 2);
  });
}

test("two tabs that save the same scheme keep both versions, and both list them", async (t) => {
  const disk = storageWithScheme();
  const tabs = [await editing(t, disk, 1), await editing(t, disk.inAnotherTab(), 2)];
  assert.equal((await tabs[0].save()).isCopy, false);
  assert.deepEqual(await tabs[1].save(), { isCopy: true, name: `${SCHEME.name} (copy)` });
  tabs[1].moveFirstElementTo(3);
  assert.equal((await tabs[1].save()).isCopy, false);
  await tabs[0].settle();
  for (const tab of tabs) assert.deepEqual(firstXs(tab.schemes()), [1, 3]);
});

test("edits count as unsaved work once another tab deletes their scheme", async (t) => {
  const disk = storageWithScheme();
  const [editor, other] = [await editing(t, disk, 1), await launchStore(t, disk.inAnotherTab())];
  await other.dispatch(deleteScheme(other.entries()[0]));
  await editor.settle();
  editor.moveFirstElementTo(FIRST_X);
  assert.equal(selectIsSaved(editor.getState()), false);
  assert.equal(selectHasChanges(editor.getState()), true);
});

test("a scheme that was opened, left and deleted does not return as unsaved work", async (t) => {
  const app = await launchStore(t, storageWithScheme());
  app.open(SCHEME, true);
  await app.dispatch(deleteScheme(app.entries()[0]));
  assert.deepEqual([selectHasChanges(app.getState()), app.getState().drafts], [false, {}]);
});

test("a tab that reloads shows what another saved while it was away", async (t) => {
  const disk = storageWithScheme();
  const away = await launchStore(t, disk);
  away.open(SCHEME, true);
  await away.hide();
  away.kill();
  await (await editing(t, disk, 1)).save();
  const state = (await launchStore(t, disk, { windowId: away.windowId })).getState();
  assert.deepEqual([firstXs([selectScheme(state)]), selectIsSaved(state)], [[1], true]);
});

test("a kept draft of a scheme that was renamed since saves into that scheme", async (t) => {
  const disk = storageWithScheme();
  (await editing(t, disk, 1)).kill();
  const app = await launchStore(t, disk);
  await app.dispatch(renameScheme(SCHEME.id, "Renamed"));
  await app.dispatch(resumeDraft(unsavedWork(app.getState().drafts)[0], {}));
  await app.save();
  assert.deepEqual([namesOf(app), firstXs(app.schemes())], [["Renamed"], [1]]);
});

test("saving brings back a scheme that another tab deleted", async (t) => {
  const disk = storageWithScheme();
  const [editor, other] = [await editing(t, disk, 1), await launchStore(t, disk.inAnotherTab())];
  await other.dispatch(deleteScheme(other.entries()[0]));
  await editor.save();
  await other.settle();
  assert.deepEqual(firstXs(other.schemes()), [1]);
});

test("saving twice at once makes one scheme, and an edit made meanwhile stays unsaved", async (t) => {
  let onWrite;
  const watched = createFailingStorage(storageWithScheme(), (operation) => {
    if (operation === "write") onWrite?.();
  });
  const app = await editing(t, watched, 1);
  await Promise.all([app.save(), app.save()]);
  onWrite = () => app.moveFirstElementTo(2);
  await app.save();
  assert.deepEqual(firstXs(app.schemes()), [1]);
  assert.equal(selectHasChanges(app.getState()), true);
});

test("a scheme that could not be read back is refused, and the saved one stays", async (t) => {
  const app = await editing(t, storageWithScheme(), 1e9);
  await assert.rejects(app.save(), /Element 1 .* x: X must be at most/);
  assert.deepEqual(firstXs(app.schemes()), [FIRST_X]);
});

test("schemes that were never named become Untitled 1, 2 and 3", async (t) => {
  const app = await launchStore(t, createMemoryStorage());
  for (const [id, name] of ["Untitled", "Untitled", "Untitled 2"].entries()) {
    app.open({ ...SCHEME, id: `new${id}`, name });
    await app.save();
    await app.save();
  }
  assert.deepEqual(namesOf(app), ["Untitled 1", "Untitled 2", "Untitled 3"]);
});

test("damaged, unreadable and newer schemes hide no other, and stay as they are", async (t) => {
  const disk = storageWithScheme();
  disk.records.set("sundog:scheme:cut", '{"name": "Pri');
  disk.records.set("sundog:scheme:locked", JSON.stringify(SCHEME));
  disk.records.set(
    "sundog:scheme:newer",
    JSON.stringify({ ...SCHEME, schemaVersion: SCHEMA_VERSION + 1 }),
  );
  const before = new Map(disk.records);
  const app = await launchStore(
    t,
    createFailingStorage(disk, (_, key) => key?.endsWith("locked")),
  );

  const { cut, locked, newer } = app.getState().schemes.entries;
  assert.deepEqual(app.schemes(), [SCHEME]);
  assert.match(say(savedSchemes.contentOf(cut).problem), /not valid JSON/);
  assert.match(say(savedSchemes.contentOf(locked).problem), /could not read/);
  assert.match(say(savedSchemes.contentOf(newer).problem), /newer version/);
  assert.deepEqual(disk.records, before);
});

test("rename, duplicate and delete outlast the app, and copies' names fit the limit", async (t) => {
  const disk = storageWithScheme();
  const app = await launchStore(t, disk);
  await app.dispatch(renameScheme(SCHEME.id, "🌈".repeat(60)));
  const [original] = app.entries();
  await app.dispatch(duplicateScheme(savedSchemes.contentOf(original).item));
  await app.dispatch(duplicateScheme(savedSchemes.contentOf(original).item));
  await app.dispatch(deleteScheme(original));
  assert.deepEqual(namesOf(await launchStore(t, disk)), [
    `${"🌈".repeat(51)} (copy 2)`,
    `${"🌈".repeat(53)} (copy)`,
  ]);
});

test("an import never replaces the scheme whose id it bears", async (t) => {
  const app = await launchStore(t, storageWithScheme());
  await app.dispatch(importScheme(SCHEME));
  assert.deepEqual(app.schemes().map(schemeContent), [SCHEME, SCHEME].map(schemeContent));
});
