import { setTimeout as sleep } from "node:timers/promises";

import { itemsChanged, schemeOpened, selectScheme } from "../../app/store/editorSlice.js";
import { createAppStore } from "../../app/store/index.js";
import { saveOpenScheme } from "../../app/store/library/changes.js";
import { contentOf } from "../../app/store/library/entries.js";
import { selectEntries } from "../../app/store/library/librarySlice.js";

let lastId = 0;
const newId = () => `id${++lastId}`;

/** The app's store on `storage`, as one launch or one tab has it. It stops when test `t` ends. */
export async function launchStore(t, storage, { windowId = newId() } = {}) {
  let onHidden;
  const onVisibilityChange = (listener) => {
    onHidden = listener;
    return () => {};
  };
  const lifecycle = { windowId, onVisibilityChange };
  const { store, persistor, watch } = createAppStore({ storage, lifecycle, newId, previews: null });
  const { dispatch, getState } = store;
  t.after(watch());

  // In-memory storage answers within the turn, so one turn of the event loop lets it finish.
  async function settle() {
    await sleep(0);
    await persistor.flush();
    await sleep(0);
  }
  await settle();

  return {
    dispatch,
    getState,
    settle,
    hide() {
      onHidden();
      return sleep(0);
    },
    entries: () => selectEntries(getState()),
    schemes: () => selectEntries(getState()).flatMap((entry) => contentOf(entry).scheme ?? []),
    open: (scheme, saved = false) => dispatch(schemeOpened({ scheme, saved })),
    save: () => dispatch(saveOpenScheme()),
    moveFirstElementTo(x) {
      const [first] = selectScheme(getState()).elements;
      dispatch(itemsChanged({ elements: [{ ...first, x }] }));
    },
  };
}
