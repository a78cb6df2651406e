import {
  editorClosed,
  schemeOpened,
  schemeRenamed,
  schemeSaved,
  selectOpenings,
  selectScheme,
} from "../editorSlice.js";
import { sameContent, savedSchemes, selectSavedScheme } from "../library/savedSchemes.js";
import { savedSchemeDeleted, savedSchemeRenamed } from "./baselineSlice.js";
import { draftSaved, isInLibrary } from "./draftsSlice.js";
import { selectHasChanges, selectIsContentChanged } from "./selectors.js";

const isLoaded = (state) => savedSchemes.selectStatus(state) === "ready";

/** The actions that bring the open scheme in line with its saved one. No edit is ever dropped. */
function catchUp(state) {
  const scheme = selectScheme(state);
  if (!savedSchemes.selectEntries(state)[scheme.id]) {
    if (!state.baseline.saved) return [];
    return [selectHasChanges(state) ? savedSchemeDeleted() : editorClosed()];
  }
  const saved = selectSavedScheme(state, scheme.id);
  if (!saved) return [];
  const named = schemeRenamed(scheme.name === state.baseline.name ? saved.name : scheme.name);
  if (sameContent(scheme, saved)) return [schemeSaved(saved), named];
  if (selectIsContentChanged(state) || saved.updatedAt === scheme.updatedAt) {
    return [savedSchemeRenamed(saved.name), named];
  }
  return [schemeOpened({ scheme: { ...saved, view: scheme.view }, saved: true }), named];
}

function mayBeBehind(before, state) {
  const id = selectScheme(state)?.id;
  const entryIn = (at) => savedSchemes.selectEntries(at)[id];
  const isNew = !isLoaded(before) || selectOpenings(state) !== selectOpenings(before);
  return id !== undefined && (isNew || entryIn(state) !== entryIn(before));
}

const draftsNowSaved = (state) =>
  Object.entries(state.drafts)
    .filter(([, draft]) => draft.changed && isInLibrary(state, draft))
    .map(([windowId]) => draftSaved(windowId));

/**
 * Makes the editor and the drafts follow the library within the very action that changes it, so
 * that no state exists in which they disagree, whichever tab saved, renamed or deleted.
 */
export const followingLibrary = (reducer) => (before, action) => {
  const state = reducer(before, action);
  if (!isLoaded(state)) return state;
  const hasLibraryChanged =
    savedSchemes.selectEntries(state) !== savedSchemes.selectEntries(before);
  const actions = [
    ...(mayBeBehind(before, state) ? catchUp(state) : []),
    ...(hasLibraryChanged ? draftsNowSaved(state) : []),
  ];
  return actions.reduce((next, each) => reducer(next, each), state);
};
