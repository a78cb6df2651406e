// What can be done to the selection, as thunks. One that is refused returns the reason.

import { createSelector } from "@reduxjs/toolkit";

import { movableItems, moveItems, turnItems } from "../../modules/editing/index.js";
import { elementName } from "../../modules/scheme/index.js";
import { placeCopies, placeElement } from "../../modules/studio/index.js";
import { say } from "../../modules/text/index.js";
import {
  itemsAdded,
  itemsChanged,
  itemsRemoved,
  limitProblem,
  selectContent,
  selected,
  selectScheme,
  selectSelection,
} from "./editorSlice.js";
import { selectUnits } from "./settingsSlice.js";

export const allOf = ({ elements, annotations }) => [...elements, ...annotations];
const idsOf = (items) => allOf(items).map(({ id }) => id);

export const selectChosenItems = createSelector(
  [selectContent, selectSelection],
  (content, ids) => ({
    elements: content?.elements.filter(({ id }) => ids.includes(id)) ?? [],
    annotations: content?.annotations.filter(({ id }) => ids.includes(id)) ?? [],
  }),
);

const selectMovable = (state) => movableItems(selectChosenItems(state), selectSelection(state));

/** "Lens 2" or "Ruler". */
export const itemName = (item, { elements }) =>
  item.points ? item.kind[0].toUpperCase() + item.kind.slice(1) : elementName(item, elements);

export function selectSelectionName(state) {
  const items = allOf(selectChosenItems(state));
  return items.length === 1 ? itemName(items[0], selectScheme(state)) : `${items.length} items`;
}

/** What the parameters of some ids act on: one element, or those of a group that may move. */
export function subjectOf(items, ids) {
  const element = ids.length === 1 && items.elements.find(({ id }) => id === ids[0]);
  return element || movableItems(items, ids);
}

const addAndSelect =
  (items, place) =>
  (dispatch, getState, { newId }) => {
    const scheme = selectScheme(getState());
    const problem = limitProblem(scheme, items);
    if (problem) return problem;
    const { elements, annotations = [] } = place(scheme.elements);
    const added = {
      elements: elements.map((element) => ({ ...element, id: newId(), locked: false })),
      annotations: annotations.map((annotation) => ({ ...annotation, id: newId() })),
    };
    dispatch(itemsAdded(added));
    dispatch(selected(idsOf(added)));
  };

export const addElement = (element, frame) =>
  addAndSelect({ elements: [element] }, (others) => ({
    elements: [placeElement(element, others, frame)],
  }));

export const duplicateSelection = (frame) => (dispatch, getState) => {
  const items = selectChosenItems(getState());
  return dispatch(addAndSelect(items, (others) => placeCopies(items, others, frame)));
};

/** Dispatches `act(items)` for what is selected and not locked. */
const withMovable = (act) => (dispatch, getState) => {
  const items = selectMovable(getState());
  if (idsOf(items).length === 0) return "Locked. Unlock it first";
  dispatch(act(items));
};

export const removeSelection = () => withMovable((items) => itemsRemoved(idsOf(items)));

export const nudgeSelection = (shift) =>
  withMovable((items) => itemsChanged({ ...moveItems(items, shift), run: "nudge" }));

export const turnSelection = (degrees) =>
  withMovable((items) => itemsChanged({ ...turnItems(items, degrees), run: "turn" }));

/** Sets `locked` or `enabled` on every selected element. */
export const flagSelection = (flags) => (dispatch, getState) => {
  const { elements } = selectChosenItems(getState());
  dispatch(itemsChanged({ elements: elements.map((element) => ({ ...element, ...flags })) }));
};

/** The `step` of an edit under way on the board takes the change in place of the store. */
export const changeParameter =
  (ids, parameter, value, { isNudge, step } = {}) =>
  (dispatch, getState) => {
    const scheme = selectScheme(getState());
    // A field hands over its text as it goes, by when its element may have gone too.
    if (!scheme || !ids.every((id) => allOf(scheme).some((item) => item.id === id)))
      return undefined;
    const { problem, ...changed } = parameter.set(subjectOf(scheme, ids), value);
    if (problem) return say(problem, selectUnits(getState()));
    if (step) step(changed);
    else dispatch(itemsChanged({ ...changed, run: isNudge ? parameter.id : null }));
  };

export const selectEverything = () => (dispatch, getState) =>
  void dispatch(selected(idsOf(selectScheme(getState()))));

/** Selects the item `step` places further down the list, going round at its ends. */
export const selectNeighbour = (step) => (dispatch, getState) => {
  const ids = idsOf(selectScheme(getState()));
  const place = ids.indexOf(selectSelection(getState()).at(-1));
  const next = place < 0 ? Math.min(step, 0) : (place + step) % ids.length;
  if (ids.length > 0) dispatch(selected([ids.at(next)]));
};
