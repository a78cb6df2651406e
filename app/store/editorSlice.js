import { createSelector, createSlice, original } from "@reduxjs/toolkit";

import { sameData } from "../../modules/basics/index.js";
import { replaceById } from "../../modules/editing/index.js";
import { followAttachments } from "../../modules/instruments/index.js";
import { keepingNumbers } from "../../modules/kinds/index.js";
import { LIMITS } from "../../modules/scheme/index.js";
import { t } from "../../modules/text/index.js";
import * as History from "./history.js";

// The open scheme is kept in two parts. Its elements, annotations, overlays and results are the
// present of an undo history. Its `details` (id, name, view, dates) stay as they are through any undo.
const CLOSED = {
  details: null,
  history: History.createHistory(null),
  selection: [],
  openings: 0,
};

function split({ elements, annotations, overlays, upright, results, ...details }) {
  return { details, content: { elements, annotations, overlays, upright, results } };
}

/** What editing changes and undo restores. A scheme's `updatedAt` is the version of this. */
export const contentIn = (scheme) => split(scheme).content;

/** Why `added`, as `{elements, annotations}`, does not fit in the scheme, or null when it does. */
export function limitProblem(scheme, added) {
  const full = ["elements", "annotations"].find(
    (list) => scheme[list].length + (added[list]?.length ?? 0) > LIMITS[list],
  );
  return full ? t(`editor:full.${full}`, { limit: LIMITS[full] }) : null;
}

/** A reducer from a change to the history. Whatever the change removes leaves the selection too. */
const throughHistory = (change) => (draft, action) => {
  const editor = original(draft);
  if (!editor.details) return editor;
  const history = change(editor.history, action.payload);
  if (history === editor.history) return editor;
  const { elements, annotations } = history.present;
  const ids = new Set([...elements, ...annotations].map((item) => item.id));
  return { ...editor, history, selection: without(editor.selection, (id) => !ids.has(id)) };
};

/** A reducer that edits the elements and the annotations alike. */
const throughLists = (change) =>
  throughHistory((history, payload) => {
    const { present } = history;
    const elements = change(present.elements, payload, "elements");
    const annotations = change(present.annotations, payload, "annotations");
    return History.record(
      history,
      followAttachments({ ...present, elements, annotations }),
      payload.run,
    );
  });

// These return the very list when it does not change, so that moving a label traces nothing.
const without = (list, goes) => (list.some(goes) ? list.filter((item) => !goes(item)) : list);
const extended = (list, added = []) => (added.length > 0 ? [...list, ...added] : list);

export const editorSlice = createSlice({
  name: "editor",
  initialState: CLOSED,
  reducers: {
    schemeOpened(editor, { payload: { scheme } }) {
      const { details, content } = split(scheme);
      return {
        ...CLOSED,
        details,
        history: History.createHistory(content),
        openings: editor.openings + 1,
      };
    },
    schemeSaved(editor, { payload: scheme }) {
      if (!editor.details) return;
      editor.details = { ...split(scheme).details, view: editor.details.view };
      editor.history = History.endRun(original(editor).history);
    },
    editorClosed: (editor) => ({ ...CLOSED, openings: editor.openings }),
    schemeRenamed(editor, { payload: name }) {
      if (editor.details) editor.details.name = name;
    },
    viewChanged(editor, { payload: { zoom, cx, cy } }) {
      if (editor.details) editor.details.view = { zoom, cx, cy };
    },
    selected(editor, { payload: ids }) {
      const { selection, history } = original(editor);
      if (sameData(selection, ids)) return;
      editor.selection = ids;
      editor.history = History.endRun(history);
    },
    itemsAdded: throughHistory((history, added) => {
      const { present } = history;
      if (limitProblem(present, added)) return history;
      const elements = extended(present.elements, added.elements);
      const annotations = extended(present.annotations, added.annotations);
      const overlays = added.overlays
        ? { ...present.overlays, ...added.overlays }
        : present.overlays;
      const upright = added.upright ?? present.upright;
      return History.record(history, { ...present, elements, annotations, overlays, upright });
    }),
    itemsChanged: throughLists((list, changed, name) => replaceById(list, changed[name])),
    itemsReplaced: throughLists((_list, items, name) => items[name]),
    itemsRemoved: throughLists((list, ids, name) => {
      const staying = without(list, ({ id }) => ids.includes(id));
      return name === "elements" && staying !== list ? keepingNumbers(staying, list) : staying;
    }),
    overlaysChanged: throughHistory((history, { run, ...changed }) => {
      const overlays = { ...history.present.overlays, ...changed };
      return History.record(history, { ...history.present, overlays }, run);
    }),
    uprightChanged: throughHistory((history, upright) =>
      History.record(history, { ...history.present, upright }),
    ),
    resultsChanged: throughHistory((history, results) =>
      History.record(history, { ...history.present, results }),
    ),
    gestureStarted: throughHistory(History.beginGesture),
    gestureEnded: throughHistory(History.endGesture),
    gestureCancelled: throughHistory(History.cancelGesture),
    undone: throughHistory(History.undo),
    redone: throughHistory(History.redo),
  },
});

export const {
  editorClosed,
  gestureCancelled,
  gestureEnded,
  gestureStarted,
  itemsAdded,
  itemsChanged,
  itemsRemoved,
  itemsReplaced,
  overlaysChanged,
  redone,
  resultsChanged,
  schemeOpened,
  schemeRenamed,
  schemeSaved,
  selected,
  undone,
  uprightChanged,
  viewChanged,
} = editorSlice.actions;

/** The elements, annotations and overlays, which a pan or a zoom leaves as they are. */
export const selectContent = (state) => state.editor.history.present;

/** The open scheme, or null. */
export const selectScheme = createSelector(
  [(state) => state.editor.details, selectContent],
  (details, content) => details && { ...details, ...content },
);

export const selectName = (state) => state.editor.details?.name;
export const selectSelection = (state) => state.editor.selection;
export const selectCanUndo = (state) => History.canUndo(state.editor.history);
export const selectCanRedo = (state) => History.canRedo(state.editor.history);
export const selectInGesture = (state) => History.inGesture(state.editor.history);

/** Goes up with each scheme that is opened. An id would not do, since saving may change it. */
export const selectOpenings = (state) => state.editor.openings;
