import { sameData } from "../../../modules/basics/index.js";
import { schemeOpened, selectInGesture, selectScheme } from "../editorSlice.js";
import { draftDropped, draftKept } from "./draftsSlice.js";
import { selectHasChanges } from "./selectors.js";

const QUIET_MS = 400;

function draftOf(state) {
  const scheme = selectScheme(state);
  const { saved, name: savedName } = state.baseline;
  const changed = selectHasChanges(state);
  return scheme && { scheme: { ...scheme, previewPng: "" }, saved, savedName, changed };
}

/**
 * Copies the editor's scheme into this window's draft: once edits have paused, never during a
 * drag, and at once when the app leaves the screen. Returns the function that stops it.
 */
export function keepDraft(store, { windowId, onVisibilityChange }) {
  let seen = store.getState();
  let timer;

  function keep() {
    clearTimeout(timer);
    const draft = draftOf(seen);
    const kept = store.getState().drafts[windowId];
    if (!draft) store.dispatch(draftDropped(windowId));
    else if (!sameData(kept, { ...kept, ...draft })) {
      const keptAt = Math.max(Date.now(), (kept?.keptAt ?? 0) + 1);
      store.dispatch(draftKept({ windowId, ...draft, keptAt }));
    }
  }

  const stopFollowing = store.subscribe(() => {
    const [before, state] = [seen, store.getState()];
    if (selectInGesture(state)) return;
    seen = state;
    const [wasKept, kept] = [before.drafts[windowId], state.drafts[windowId]];
    // Another tab may have taken this one for closed, and discarded its draft.
    const wasErased = wasKept && !kept && selectHasChanges(state);
    const wasClosed = selectScheme(before) && !selectScheme(state);
    // Storage was too slow for the launch, and only now gives the work from before a reload.
    if (!wasKept && kept?.changed && !selectScheme(state)) store.dispatch(schemeOpened(kept));
    else if (state.baseline !== before.baseline || wasErased || wasClosed) keep();
    else if (state.editor !== before.editor) {
      clearTimeout(timer);
      timer = setTimeout(keep, QUIET_MS);
    }
  });
  const stopListening = onVisibilityChange(keep);

  return () => {
    clearTimeout(timer);
    stopFollowing();
    stopListening();
  };
}
