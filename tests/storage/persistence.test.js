import assert from "node:assert/strict";
import { test } from "node:test";

import { createKeyValueStorage } from "../../app/services/keyValueStorage.js";
import {
  editorClosed,
  gestureEnded,
  gestureStarted,
  selectScheme,
} from "../../app/store/editorSlice.js";
import { deleteScheme } from "../../app/store/library/changes.js";
import { selectHasChanges, selectIsSaved } from "../../app/store/openScheme/selectors.js";
import { attempted } from "../../app/store/progressSlice.js";
import { settingsChanged, settingsSlice } from "../../app/store/settingsSlice.js";
import { createFailingStorage, withRoomFor } from "../../dev/failingStorage.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { sampleScheme } from "../support/fixtures.js";
import { launchStore } from "../support/launchStore.js";

const SCHEME = sampleScheme();
const DEFAULTS = settingsSlice.getInitialState();

const withSettings = (text) => createMemoryStorage(new Map([["sundog:settings", text]]));
const stored = (disk, name) => JSON.parse(disk.records.get(`sundog:${name}`));

function change(app, settings) {
  app.dispatch(settingsChanged(settings));
  return app.settle();
}

test("a corrupt record gives defaults, says so, and is set aside only by a later change", async (t) => {
  for (const text of ['{"textScale": "lar', "", "null", "[1]", '{"textScale": 3}']) {
    const disk = withSettings(text);
    const app = await launchStore(t, disk);
    await app.hide();
    assert.deepEqual(app.getState().settings, DEFAULTS);
    assert.deepEqual(app.getState().storageProblems.unreadable, ["settings"]);
    assert.deepEqual([...disk.records], [["sundog:settings", text]]);

    await change(app, { angleUnit: "rad" });
    const asideKey = [...disk.records.keys()].find((key) => key.includes("set-aside:settings"));
    assert.equal(disk.records.get(asideKey), text);
    assert.equal(stored(disk, "settings").angleUnit, "rad");
  }
});

test("a corrupt record that cannot be set aside is not replaced", async (t) => {
  const disk = withSettings("{");
  const storage = createFailingStorage(disk, (_, key) => key?.includes("set-aside"));
  await change(await launchStore(t, storage), { angleUnit: "rad" });
  assert.equal(disk.records.get("sundog:settings"), "{");
});

test("a damaged setting hides no other, and a newer release's setting is kept", async (t) => {
  const disk = withSettings('{"textScale": "large", "angleUnit": 7, "sound": "on"}');
  await change(await launchStore(t, disk), { snapping: false });
  const expected = { ...DEFAULTS, textScale: "large", sound: "on", snapping: false };
  assert.deepEqual(stored(disk, "settings"), expected);
});

test("after a failed read nothing is written until a read succeeds, and then both are kept", async (t) => {
  const disk = withSettings('{"textScale":"large"}');
  let unreadable = true;
  const fails = (operation) => unreadable && operation === "read";
  const app = await launchStore(t, createFailingStorage(disk, fails));
  assert.deepEqual([app.getState().settings, app.getState().schemes.status], [DEFAULTS, "failed"]);
  await change(app, { angleUnit: "rad" });
  assert.deepEqual([...disk.records.values()], ['{"textScale":"large"}']);

  unreadable = false;
  await change(app, { snapping: false });
  const expected = { ...DEFAULTS, textScale: "large", angleUnit: "rad", snapping: false };
  assert.deepEqual([stored(disk, "settings"), app.getState().settings], [expected, expected]);
});

test("a slow read gives defaults, and then the work from before a reload", async (t) => {
  const disk = withSettings('{"textScale":"large"}');
  const before = await launchStore(t, disk);
  before.open(SCHEME);
  before.moveFirstElementTo(1);
  await before.hide();

  t.mock.timers.enable({ apis: ["setTimeout"] });
  const delay = new Promise((resolve) => setTimeout(resolve, 9000));
  const slow = { ...disk, getItems: (keys) => delay.then(() => disk.getItems(keys)) };
  const app = await launchStore(t, slow, { windowId: before.windowId });
  t.mock.timers.tick(5000);
  await app.settle();
  assert.deepEqual(app.getState().settings, DEFAULTS);
  assert.ok(app.getState().storageProblems.unreadable.includes("settings"));
  t.mock.timers.tick(4000);
  await app.settle();
  assert.equal(app.getState().settings.textScale, "large");
  assert.equal(selectScheme(app.getState()).elements[0].x, 1);
});

test("each failed write is reported, and all are made once there is room", async (t) => {
  const text = JSON.stringify(SCHEME);
  const disk = createMemoryStorage(new Map([["sundog:scheme:a", text]]));
  const app = await launchStore(t, withRoomFor(disk, text.length));
  await change(app, { angleUnit: "rad" });
  await change(app, { textScale: "large" });
  assert.deepEqual(app.getState().storageProblems.unstored, { settings: 2 });

  await app.dispatch(deleteScheme(app.entries()[0]));
  await app.settle();
  assert.deepEqual(stored(disk, "settings"), app.getState().settings);
  assert.deepEqual(app.getState().storageProblems.unstored, {});
});

test("on a phone, a write that fails undoes those before it", async () => {
  const texts = { a: "old" };
  const storage = createKeyValueStorage({
    getItem: async (key) => texts[key] ?? null,
    setItem: async (key, text) => (key === "c" ? assert.fail("full") : (texts[key] = text)),
    removeItem: async (key) => delete texts[key],
  });
  await assert.rejects(
    storage.update([], () => ({ a: "new", b: "new", c: "new" })),
    /full/,
  );
  assert.deepEqual(texts, { a: "old" });
});

test("two tabs see and keep each other's settings", async (t) => {
  const disk = createMemoryStorage();
  const tabs = [await launchStore(t, disk), await launchStore(t, disk.inAnotherTab())];
  await change(tabs[0], { angleUnit: "rad" });
  await change(tabs[1], { textScale: "large" });
  const expected = { ...DEFAULTS, angleUnit: "rad", textScale: "large" };
  for (const tab of [...tabs, await launchStore(t, disk)]) {
    assert.deepEqual(tab.getState().settings, expected);
  }
});

test("tabs that have not heard from each other keep each other's stars", async (t) => {
  const records = new Map();
  const launchDeafTab = () => launchStore(t, createMemoryStorage(records));
  const [first, second] = [await launchDeafTab(), await launchDeafTab()];
  const play = (tab, puzzleId, stars) => {
    tab.dispatch(attempted({ puzzleId, stars, solved: stars > 0, at: SCHEME.createdAt }));
    return tab.settle();
  };
  await play(first, "a", 3);
  await play(first, "b", 2);
  await play(second, "a", 0);
  for (const { a, b } of [stored({ records }, "progress"), second.getState().progress]) {
    assert.deepEqual([a.stars, b.stars], [3, 2]);
  }
});

test("each tab finds its own draft after a reload", async (t) => {
  const disk = createMemoryStorage();
  const windows = Object.entries({ left: 1, right: 2 });
  for (const [windowId, x] of windows) {
    const tab = await launchStore(t, disk.inAnotherTab(), { windowId });
    tab.open(SCHEME);
    tab.moveFirstElementTo(x);
    await tab.hide();
  }
  for (const [windowId, x] of windows) {
    const state = (await launchStore(t, disk, { windowId })).getState();
    assert.deepEqual([selectScheme(state).elements[0].x, selectHasChanges(state)], [x, true]);
  }
});

test("a saved draft reloads as saved, and a discarded one is gone", async (t) => {
  const disk = createMemoryStorage();
  const app = await launchStore(t, disk, { windowId: "tab" });
  app.open(SCHEME);
  app.moveFirstElementTo(1);
  await app.save();
  await app.settle();
  assert.equal(selectIsSaved((await launchStore(t, disk, { windowId: "tab" })).getState()), true);
  app.dispatch(editorClosed());
  await app.settle();
  assert.deepEqual(stored(disk, "drafts"), {});
});

test("a drag touches the draft once, after it ends", async (t) => {
  const app = await launchStore(t, createMemoryStorage(), { windowId: "tab" });
  app.open(SCHEME);
  const { drafts } = app.getState();
  t.mock.timers.enable({ apis: ["setTimeout"] });
  app.dispatch(gestureStarted());
  for (let x = 1; x <= 100; x++) {
    app.moveFirstElementTo(x);
    t.mock.timers.tick(1000);
  }
  app.dispatch(gestureEnded());
  assert.equal(app.getState().drafts, drafts);
  t.mock.timers.tick(1000);
  assert.equal(app.getState().drafts.tab.scheme.elements[0].x, 100);
});
