// What can be done to the selection, as thunks. One that is refused, wholly or in part, returns
// the reason.

import { createSelector } from "@reduxjs/toolkit";

import { movableItems, moveItems, turnItems } from "../../modules/editing/index.js";
import { elementName, flipped } from "../../modules/kinds/index.js";
import { itemsOf, reattached } from "../../modules/scheme/index.js";
import { placeCopies, placeElement, shownWith } from "../../modules/studio/index.js";
import { say, t } from "../../modules/text/index.js";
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

const idsOf = (items) => itemsOf(items).map(({ id }) => id);

export const itemsAmong = (content, ids) => ({
  elements: content?.elements.filter(({ id }) => ids.includes(id)) ?? [],
  annotations: content?.annotations.filter(({ id }) => ids.includes(id)) ?? [],
});

export const selectChosenItems = createSelector([selectContent, selectSelection], itemsAmong);

const selectMovable = (state) => movableItems(selectChosenItems(state), selectSelection(state));

/** "Lens 2" or "Ruler". */
export const itemName = (item, { elements }) =>
  item.points ? t(`editor:annotations.${item.kind}`) : elementName(item, elements);

export function selectSelectionName(state) {
  const items = itemsOf(selectChosenItems(state));
  return items.length === 1
    ? itemName(items[0], selectScheme(state))
    : t("editor:itemCount", { count: items.length });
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
    const { elements, annotations = [], ...shown } = place(scheme.elements);
    const newIds = new Map(elements.map(({ id }) => [id, newId()]));
    const added = {
      elements: elements.map((element) => ({
        ...element,
        id: newIds.get(element.id),
        name: "",
        locked: false,
      })),
      annotations: annotations.map((annotation) => ({
        ...reattached(annotation, newIds),
        id: newId(),
      })),
    };
    dispatch(itemsAdded({ ...added, ...shown }));
    dispatch(selected(idsOf(added)));
  };

export const addElement = (element, frame) =>
  addAndSelect({ elements: [element] }, (others) => ({
    elements: [placeElement(element, others, frame)],
    ...shownWith(element),
  }));

export const duplicateSelection = (frame) => (dispatch, getState) => {
  const items = selectChosenItems(getState());
  return dispatch(addAndSelect(items, (others) => placeCopies(items, others, frame)));
};

/** What to say when an edit of the selection passes over locked elements. */
export function selectLockNotice(state) {
  const items = itemsOf(selectChosenItems(state));
  const count = items.filter(({ locked }) => locked).length;
  if (count === 0) return undefined;
  return count === items.length
    ? t("editor:notices.locked")
    : t("editor:notices.someLocked", { count });
}

/** Dispatches `act(items)` for what is selected and not locked. */
const withMovable = (act) => (dispatch, getState) => {
  const items = selectMovable(getState());
  const notice = selectLockNotice(getState());
  if (idsOf(items).length > 0) dispatch(act(items));
  return notice;
};

export const removeSelection = () => withMovable((items) => itemsRemoved(idsOf(items)));

export const nudgeSelection = (shift) =>
  withMovable((items) => itemsChanged({ ...moveItems(items, shift), run: "nudge" }));

export const turnSelection = (degrees) =>
  withMovable((items) => itemsChanged({ ...turnItems(items, degrees), run: "turn" }));

/** One element flips as its kind says, and a group by half a turn. */
export const flipSelection = () =>
  withMovable((items) =>
    itemsChanged(
      idsOf(items).length > 1 ? turnItems(items, 180) : { elements: items.elements.map(flipped) },
    ),
  );

const eachSetTo = (values, { elements }) =>
  itemsChanged({ elements: elements.map((element) => ({ ...element, ...values })) });

export const enableSelection = (enabled) => withMovable((items) => eachSetTo({ enabled }, items));

export const renameSelection = (name) => withMovable((items) => eachSetTo({ name }, items));

export const lockSelection = (locked) => (dispatch, getState) =>
  void dispatch(eachSetTo({ locked }, selectChosenItems(getState())));

/** The `step` of an edit under way on the board takes the change in place of the store. */
export const changeParameter =
  (ids, parameter, value, { run = null, step } = {}) =>
  (dispatch, getState) => {
    const scheme = selectScheme(getState());
    // A field hands over its text as it goes, by when its element may have gone too.
    if (!scheme || !ids.every((id) => itemsOf(scheme).some((item) => item.id === id)))
      return undefined;
    const { problem, ...changed } = parameter.set(subjectOf(scheme, ids), value);
    if (problem) return say(problem, selectUnits(getState()));
    if (step) step(changed);
    else dispatch(itemsChanged({ ...changed, run }));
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
