// The only ways to open, save and leave a scheme. Where unsaved work is in the way, they await
// `mayLeave()`, which asks the user and is true once the work has been saved or given up.
import {
  editorClosed,
  schemeOpened,
  schemeSaved,
  selectOpenings,
  selectScheme,
} from "../editorSlice.js";
import { asNewScheme, saveScheme } from "../library/changes.js";
import { draftDropped } from "./draftsSlice.js";
import { selectHasChanges } from "./selectors.js";

/** Saves the editor's scheme. If another tab has saved it meanwhile, this one `isCopy`. */
export const saveOpenScheme =
  () =>
  async (dispatch, getState, { persistence, underWay }) => {
    const asked = getState();
    const isStillOpen = () => selectOpenings(getState()) === selectOpenings(asked);
    const latest = () => (isStillOpen() && selectScheme(getState())) || selectScheme(asked);
    const outcome = await underWay.saves(async () => {
      const { scheme, isCopy } = await dispatch(saveScheme(latest));
      if (isStillOpen() && selectScheme(getState())) dispatch(schemeSaved(scheme));
      return { name: scheme.name, isCopy };
    });
    // Until the draft is written too, a launch would offer the older work that it holds.
    await persistence.writeRecords();
    return outcome;
  };

/**
 * Calls `next` once the open scheme may be left, and says whether it may. A request that comes
 * while the user is being asked shares the answer, and its `next` replaces the earlier one.
 */
export const leaveOpenScheme =
  (mayLeave, next) =>
  async (dispatch, getState, { underWay }) => {
    async function settle() {
      const isAllowed = await mayLeave().finally(() => (underWay.question = null));
      if (!isAllowed) return false;
      if (selectHasChanges(getState())) dispatch(editorClosed());
      underWay.next();
      return true;
    }

    if (!underWay.question && !selectHasChanges(getState())) {
      next();
      return true;
    }
    underWay.next = next;
    underWay.question ??= settle();
    return underWay.question;
  };

/** Opens a new, unsaved copy of a scheme, or the scheme itself if it is `saved`. */
export const openScheme =
  (scheme, { saved = false, mayLeave, onOpened }) =>
  (dispatch, _, { newId }) =>
    dispatch(
      leaveOpenScheme(mayLeave, () => {
        dispatch(schemeOpened({ scheme: saved ? scheme : asNewScheme(scheme, newId()), saved }));
        onOpened?.();
      }),
    );

/** Goes on with a draft's unsaved work in this window. */
export const resumeDraft =
  ({ windowId, ...draft }, { mayLeave, onOpened }) =>
  async (dispatch, _, { lifecycle }) => {
    if (windowId === lifecycle.windowId) return void onOpened?.();
    await dispatch(
      leaveOpenScheme(mayLeave, () => {
        dispatch(schemeOpened(draft));
        dispatch(draftDropped(windowId));
        onOpened?.();
      }),
    );
  };

export const discardDraft =
  ({ windowId }) =>
  (dispatch, _, { lifecycle }) =>
    dispatch(windowId === lifecycle.windowId ? editorClosed() : draftDropped(windowId));
