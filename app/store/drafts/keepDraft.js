import { sameData } from "../../../modules/basics/index.js";
import { selectHasChanges, selectInGesture, selectOpenings, selectScheme } from "../editorSlice.js";
import { draftDropped, draftKept } from "./draftsSlice.js";

const QUIET_MS = 400;

function draftOf(state) {
  const scheme = selectScheme(state);
  const [saved, changed] = [state.editor.isStored, selectHasChanges(state)];
  return scheme && { scheme: { ...scheme, previewPng: "" }, saved, changed };
}

/**
 * Copies the editor's scheme into the persisted drafts: once edits have paused, never during a
 * drag, and at once when the app leaves the screen. Returns the function that stops it.
 */
export function keepDraft(store, persistor, { windowId, onVisibilityChange }) {
  let seen = store.getState();
  let timer;

  function keep() {
    clearTimeout(timer);
    const draft = draftOf(seen);
    const kept = store.getState().drafts[windowId];
    if (!draft) store.dispatch(draftDropped(windowId));
    else if (!sameData(kept, { ...kept, ...draft })) {
      store.dispatch(draftKept({ windowId, ...draft, keptAt: Date.now() }));
    }
  }

  const stopFollowing = store.subscribe(() => {
    const [before, state] = [seen, store.getState()];
    if (state.editor === before.editor || selectInGesture(state)) return;
    seen = state;
    const wasOpenedOrSaved =
      selectOpenings(state) !== selectOpenings(before) ||
      selectScheme(state)?.updatedAt !== selectScheme(before)?.updatedAt;
    clearTimeout(timer);
    if (wasOpenedOrSaved) keep();
    else timer = setTimeout(keep, QUIET_MS);
  });

  const stopListening = onVisibilityChange(() => {
    keep();
    persistor.flush();
  });

  return () => {
    clearTimeout(timer);
    stopFollowing();
    stopListening();
  };
}
