import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

import { readScheme } from "../../../modules/scheme/index.js";
import { sameWork, selectSavedScheme } from "../library/savedSchemes.js";
import { storedRecord } from "../persistence/storedRecord.js";

/**
 * The stored copy of what one window has, or last had, open in the editor.
 * @typedef {object} Draft
 * @property {object} scheme
 * @property {boolean} changed Whether it holds unsaved work, and not only a place for a reload.
 * @property {boolean} saved Whether the scheme came from the library.
 * @property {string | null} [savedName] Its name before any change, to tell who renamed it.
 * @property {number} keptAt
 * @property {boolean} [offered] Whether a launch has already asked about it.
 */

const DAY_MS = 24 * 60 * 60 * 1000;

// A draft that would lose an element counts as damaged, so that the user hears of it.
const wholeScheme = v.rawTransform(({ dataset, addIssue, NEVER }) => {
  try {
    const { scheme, skipped } = readScheme(dataset.value);
    if (skipped > 0) addIssue();
    return scheme;
  } catch ({ message }) {
    addIssue({ message });
    return NEVER;
  }
});

const DRAFT = v.object({
  scheme: v.pipe(v.unknown(), wholeScheme),
  saved: v.boolean(),
  savedName: v.nullish(v.string()),
  changed: v.boolean(),
  keptAt: v.pipe(
    v.number(),
    v.check((time) => !isNaN(new Date(time))),
  ),
  offered: v.optional(v.boolean()),
});

/** Each window's draft, by the window's id. */
const draftsSlice = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    draftKept(drafts, { payload: { windowId, ...draft } }) {
      for (const [id, other] of Object.entries(drafts)) {
        if (!other.changed && other.keptAt < draft.keptAt - DAY_MS) delete drafts[id];
      }
      drafts[windowId] = draft;
    },
    draftOffered(drafts, { payload: windowId }) {
      if (drafts[windowId]) drafts[windowId].offered = true;
    },
    draftSaved(drafts, { payload: windowId }) {
      Object.assign(drafts[windowId], { saved: true, changed: false });
    },
    draftDropped: (drafts, { payload: windowId }) => void delete drafts[windowId],
  },
});

export const { draftDropped, draftKept, draftOffered, draftSaved } = draftsSlice.actions;

/** The drafts that hold unsaved work, newest first, apart from those of the windows in `inUse`. */
export const unsavedWork = (drafts, inUse = []) =>
  Object.entries(drafts)
    .filter(([windowId, { changed }]) => changed && !inUse.includes(windowId))
    .map(([windowId, draft]) => ({ windowId, ...draft }))
    .sort((a, b) => b.keptAt - a.keptAt);

export function isInLibrary(state, { scheme }) {
  const saved = selectSavedScheme(state, scheme.id);
  return Boolean(saved) && sameWork(saved, scheme);
}

export const storedDrafts = storedRecord({
  slice: draftsSlice,
  schemaOf: () => DRAFT,
  merge: (ours, theirs) => (theirs.keptAt > ours.keptAt ? theirs : ours),
  toBackup: (drafts) =>
    Object.fromEntries(Object.entries(drafts).filter(([, { changed }]) => changed)),
  // A restored draft gets an id that no window has, since its own may hold other work by now.
  fromBackup(drafts, state) {
    const here = unsavedWork(state.drafts);
    const missing = unsavedWork(drafts).filter(
      (draft) =>
        !isInLibrary(state, draft) && !here.some(({ scheme }) => sameWork(scheme, draft.scheme)),
    );
    return Object.fromEntries(
      missing.map(({ windowId, ...draft }) => [
        `${windowId}-${draft.keptAt}`,
        { ...draft, offered: true },
      ]),
    );
  },
});
