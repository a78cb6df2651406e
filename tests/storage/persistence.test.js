import assert from "node:assert/strict";
import { test } from "node:test";

import {
  editorClosed,
  gestureEnded,
  gestureStarted,
  selectHasChanges,
  selectIsSaved,
  selectScheme,
} from "../../app/store/editorSlice.js";
import { createRecord } from "../../app/store/persistence/createRecord.js";
import { attempted } from "../../app/store/progressSlice.js";
import { settingsChanged, settingsSlice } from "../../app/store/settingsSlice.js";
import { createFailingStorage } from "../../dev/failingStorage.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { readFixture } from "../support/fixtures.js";
import { launchStore } from "../support/launchStore.js";

const SCHEME = JSON.parse(readFixture("version-1-scheme.json"));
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
    assert.match(app.getState().storageProblems.join(), /could not read your settings/);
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
  const fails = (operation) => unreadable && operation.startsWith("get");
  const app = await launchStore(t, createFailingStorage(disk, fails));
  assert.deepEqual([app.getState().settings, app.getState().library.status], [DEFAULTS, "failed"]);
  await change(app, { angleUnit: "rad" });
  assert.deepEqual([...disk.records.values()], ['{"textScale":"large"}']);

  unreadable = false;
  await change(app, { snapping: false });
  const expected = { ...DEFAULTS, textScale: "large", angleUnit: "rad", snapping: false };
  assert.deepEqual([stored(disk, "settings"), app.getState().settings], [expected, expected]);
});

test("a read that never answers gives defaults", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const storage = { getItem: () => new Promise(() => {}) };
  const loading = createRecord({ storage, key: "sundog:settings", defaults: DEFAULTS }).load();
  t.mock.timers.tick(5000);
  assert.deepEqual(await loading, { entries: DEFAULTS, damaged: true });
});

test("failing writes are reported once, and made up for later", async (t) => {
  const disk = createMemoryStorage();
  let full = true;
  const app = await launchStore(
    t,
    createFailingStorage(disk, (operation) => full && operation === "setItem"),
  );
  await change(app, { angleUnit: "rad" });
  await change(app, { textScale: "large" });
  assert.deepEqual(app.getState().storageProblems, [
    "Your settings could not be stored on this device.",
  ]);
  full = false;
  await change(app, { snapping: false });
  assert.deepEqual(stored(disk, "settings"), app.getState().settings);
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
