import assert from "node:assert/strict";
import { test } from "node:test";

import * as command from "../../app/store/editorCommands.js";
import * as editor from "../../app/store/editorSlice.js";
import { selectHasChanges, selectIsSaved } from "../../app/store/openScheme/selectors.js";
import { seededRandom } from "../../modules/basics/index.js";
import { createFrame } from "../../modules/drawing/index.js";
import { findProblem } from "../../modules/kinds/index.js";
import { createScheme, itemsOf, LIMITS } from "../../modules/scheme/index.js";
import { parametersOf, PRESETS } from "../../modules/studio/index.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { launchStore } from "../support/launchStore.js";

const START = createScheme({
  id: "bench",
  elements: [
    { id: "source", kind: "source", x: -60.123456789 },
    { id: "lens", kind: "lens" },
  ],
  annotations: [{ id: "note", kind: "label", points: [[0, 30]], text: "Objective" }],
});
const FRAME = createFrame({ view: START.view, width: 374, height: 480 });

async function openEditor(t, scheme = START) {
  const records = new Map([[`sundog:scheme:${scheme.id}`, JSON.stringify(scheme)]]);
  const { dispatch, getState, open, save } = await launchStore(t, createMemoryStorage(records));
  open(scheme, true);
  dispatch(editor.selected(["lens"]));
  return { dispatch, save, read: (selector = editor.selectScheme) => selector(getState()) };
}

function drag(dispatch, shifts, finish = editor.gestureEnded) {
  dispatch(editor.gestureStarted());
  for (const shift of shifts) dispatch(command.nudgeSelection(shift));
  dispatch(finish());
}

function randomEdits(dispatch, read, { between, chance, pick }) {
  const shift = () => [between(-9, 9), between(-9, 9)];
  const add = () =>
    dispatch(command.addElement(pick(Object.values(PRESETS).flat()).element, FRAME));
  function setParameter() {
    const element = pick(read().elements);
    const parameter = pick(parametersOf(element));
    const { type, span, choices } = parameter.field;
    const now = parameter.get(element);
    const value = {
      number: () => between(...span),
      toggle: () => !now,
      choice: () => pick(Object.keys(choices)),
    }[type];
    dispatch(command.changeParameter([element.id], parameter, value ? value() : now.slice(1)));
  }
  return [
    add,
    add,
    setParameter,
    setParameter,
    () => drag(dispatch, [shift(), shift(), shift()]),
    () => drag(dispatch, [shift()], editor.gestureCancelled),
    () => dispatch(command.turnSelection(between(-180, 180))),
    () => dispatch(command.duplicateSelection(FRAME)),
    () => read().elements.length > 2 && dispatch(command.removeSelection()),
    () => dispatch(command.lockSelection(chance(0.3))),
    () => dispatch(command.enableSelection(chance(0.7))),
    () => dispatch(command.flipSelection()),
    () => dispatch(editor.overlaysChanged({ arrows: chance(0.5) })),
  ];
}

for (const seed of [1, 2, 3]) {
  test(`undoing 200 random edits returns exactly to the start (seed ${seed})`, async (t) => {
    const { dispatch, read } = await openEditor(t);
    const random = seededRandom(seed);
    const edits = randomEdits(dispatch, read, random);
    const states = [JSON.stringify(read())];
    while (states.length <= 200) {
      const ids = [0, 1].map(() => random.pick(itemsOf(read())).id);
      dispatch(editor.selected([]));
      dispatch(editor.selected([...new Set(ids)]));
      random.pick(edits)();
      if (JSON.stringify(read()) !== states.at(-1)) states.push(JSON.stringify(read()));
      assert.deepEqual(read().elements.filter(findProblem), []);
    }

    for (const state of states.slice(0, -1).reverse()) {
      dispatch(editor.undone());
      assert.equal(JSON.stringify(read()), state);
    }
    assert.deepEqual(read(), START);
    assert.deepEqual([read(editor.selectCanUndo), read(selectIsSaved)], [false, true]);

    for (let i = 0; i < 200; i++) dispatch(editor.redone());
    assert.equal(JSON.stringify(read()), states.at(-1));
  });
}

test("a cancelled gesture, one that ends where it began, and a pan are no edits", async (t) => {
  const { dispatch, read } = await openEditor(t);
  drag(dispatch, [[5, 0]]);
  dispatch(editor.undone());

  drag(dispatch, [[3, 3]], editor.gestureCancelled);
  // prettier-ignore
  drag(dispatch, [[3, 3], [-3, -3]]);
  dispatch(editor.viewChanged({ zoom: 9, cx: 1, cy: 2 }));
  assert.equal(read().elements, START.elements);
  assert.deepEqual([editor.selectCanUndo, editor.selectCanRedo, selectHasChanges].map(read), [
    false,
    true,
    false,
  ]);
});

test("a run of nudges is one step, which a save ends", async (t) => {
  const { dispatch, read, save } = await openEditor(t);
  const nudgeThrice = () => [1, 2, 3].forEach(() => dispatch(command.nudgeSelection([0.1, 0])));
  nudgeThrice();
  dispatch(editor.schemeRenamed("Untitled 4"));
  await save();
  nudgeThrice();

  dispatch(editor.undone());
  assert.deepEqual([read().elements[1].x, read(selectIsSaved)], [0.3, true]);
  dispatch(editor.undone());
  assert.deepEqual([read().elements[1].x, read(selectIsSaved)], [0, false]);
  assert.equal(read().name, "Untitled 4");
});

test("copies that would pass the limit are all refused", async (t) => {
  const elements = Array.from({ length: LIMITS.elements - 1 }, (_, i) => ({
    id: `${i}`,
    kind: "screen",
  }));
  const { dispatch, read } = await openEditor(t, createScheme({ elements }));
  dispatch(editor.selected(["1", "2"]));
  assert.match(dispatch(command.duplicateSelection(FRAME)), /at most 100 elements/);
  assert.equal(read().elements.length, 99);
});

test("a locked element is neither moved nor deleted with its group", async (t) => {
  const { dispatch, read } = await openEditor(t);
  dispatch(command.lockSelection(true));
  dispatch(command.selectEverything());
  dispatch(command.nudgeSelection([5, 5]));
  dispatch(command.removeSelection());
  assert.deepEqual(itemsOf(read()), [{ ...START.elements[1], locked: true }]);
  assert.match(dispatch(command.removeSelection()), /Locked/);
});
