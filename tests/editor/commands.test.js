import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { configureStore } from "@reduxjs/toolkit";

import * as command from "../../app/store/editorCommands.js";
import {
  editorSlice,
  schemeOpened,
  selected,
  selectScheme,
  undone,
} from "../../app/store/editorSlice.js";
import { settingsSlice } from "../../app/store/settingsSlice.js";
import { fineScalesOf, onFineScale } from "../../app/utils/fields/fineScales.js";
import { annotationValue } from "../../modules/instruments/index.js";
import { ELEMENT_FIELDS, elementName } from "../../modules/kinds/index.js";
import {
  createScheme,
  decodeFragment,
  encodeFragment,
  parseScheme,
  serializeScheme,
} from "../../modules/scheme/index.js";
import { lensBench, measured } from "../instruments/support/practicals.js";
import { HOME } from "../studio/support/bench.js";

function open(elements, annotations = []) {
  const store = configureStore({
    reducer: { editor: editorSlice.reducer, settings: settingsSlice.reducer },
    middleware: (usual) => usual({ thunk: { extraArgument: { newId: randomUUID } } }),
  });
  store.dispatch(schemeOpened({ scheme: createScheme({ elements, annotations }) }));
  return {
    scheme: () => selectScheme(store.getState()),
    run(ids, action) {
      store.dispatch(selected(ids));
      return store.dispatch(action);
    },
  };
}

const namesIn = ({ elements }) => elements.map((element) => elementName(element, elements));
const copiesOf = (scheme) => [
  decodeFragment(encodeFragment(scheme)).scheme,
  parseScheme(serializeScheme(scheme)).scheme,
];

test("deleting an element renames no other, here or in a file or link", () => {
  const { scheme, run } = open([..."abcd"].map((id) => ({ id, kind: "detector" })));
  run(["a", "c"], command.removeSelection());
  for (const copy of [scheme(), ...copiesOf(scheme())]) {
    assert.deepEqual(namesIn(copy), ["Detector 2", "Detector 4"]);
  }
  run(["b"], command.removeSelection());
  assert.deepEqual(namesIn(scheme()), ["Detector 4"]);
  run([], undone());
  assert.deepEqual(namesIn(scheme()), ["Detector 2", "Detector 4"]);
});

test("no edit changes a locked element, and each says that it passed one over", () => {
  const edits = [
    command.enableSelection(false),
    command.flipSelection(),
    command.nudgeSelection([1, 0]),
    command.removeSelection(),
    command.renameSelection("Mine"),
    command.turnSelection(15),
  ];
  for (const edit of edits) {
    const { scheme, run } = open([
      { id: "a", kind: "prism", locked: true },
      { id: "b", kind: "prism", x: 80 },
    ]);
    const [locked, free] = scheme().elements;
    assert.equal(run(["a"], edit), "Locked. Unlock it first");
    assert.equal(run(["a", "b"], edit), "1 locked element is unchanged");
    assert.deepEqual(scheme().elements[0], locked);
    assert.notDeepEqual(scheme().elements[1], free);
  }
});

test("a move of one nanometre is kept in files and links, ten metres out", () => {
  const { x } = ELEMENT_FIELDS;
  const scale = onFineScale(x, fineScalesOf(x).at(-1), 9999.5);
  const { scheme } = open([{ id: "a", kind: "mirror", x: scale.valueAt(1) }]);
  for (const { elements } of copiesOf(scheme())) {
    assert.equal(elements[0].x, 9999.500001);
    assert.equal(scale.offsetOf(elements[0].x), 1);
  }
});

test("an attached ruler follows edits and undo, and a copy of it follows the copies of its elements", () => {
  const { elements, annotations } = measured(lensBench(), [-90, 0], [0, 0]);
  const { scheme, run } = open(elements, annotations);
  const lengths = () => scheme().annotations.map(annotationValue);
  run(["lens"], command.nudgeSelection([10, 0]));
  assert.deepEqual(lengths(), [100]);
  run(["lens"], command.removeSelection());
  run([], undone());
  run(["object", "lens", annotations[0].id], command.duplicateSelection(HOME));
  run([annotations[0].id], command.duplicateSelection(HOME));
  run(["lens"], command.nudgeSelection([1, 0]));
  run([scheme().elements[3].id], command.nudgeSelection([2, 0]));
  assert.deepEqual(lengths(), [101, 102, 100]);
});
