import { setImmediate as nextTurn } from "node:timers/promises";

import { itemsChanged, schemeOpened, selectScheme } from "../../app/store/editorSlice.js";
import { createAppStore } from "../../app/store/index.js";
import { savedSchemes, selectLibrary } from "../../app/store/library/savedSchemes.js";
import { saveOpenScheme } from "../../app/store/openScheme/commands.js";

let lastId = 0;
const newId = () => `id${++lastId}`;

function createEvent() {
  const listeners = new Set();
  return {
    emit: () => listeners.forEach((listener) => listener()),
    on(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * The app's store on `disk`, as one launch or one tab has it. It stops when test `t` ends. `local`
 * is a Map that stands for a browser's localStorage.
 */
export async function launchStore(t, disk, options = {}) {
  const { windowId = newId(), local, isOldTabOpen = false, things } = options;
  const [hidden, lastMoment, localChange] = [createEvent(), createEvent(), createEvent()];
  let isGone = false;
  const storage = {
    ...disk,
    update: (keys, decide) => (isGone ? new Promise(() => {}) : disk.update(keys, decide)),
    local: local && {
      getAllKeys: () => [...local.keys()],
      getItem: (key) => local.get(key) ?? null,
      setItem: (key, text) => local.set(key, text),
      removeItem: (key) => local.delete(key),
      isInUse: async () => isOldTabOpen,
      onOutsideChange: localChange.on,
      onLastMoment: lastMoment.on,
    },
  };
  const lifecycle = { windowId, onVisibilityChange: hidden.on };
  const services = { storage, lifecycle, newId, previews: null };
  const { store, persistor, watch } = createAppStore(services, things);
  const { dispatch, getState } = store;
  const stop = watch();
  t.after(stop);

  // In-memory storage answers within the turn, so one turn of the event loop lets it finish.
  async function settle() {
    await nextTurn();
    persistor.flush();
    await nextTurn();
  }
  await settle();

  function kill() {
    isGone = true;
    stop();
  }

  return {
    windowId,
    dispatch,
    getState,
    settle,
    kill,
    hide() {
      hidden.emit();
      return nextTurn();
    },
    /** As a browser closes a page: it is told, but no write that it begins is finished. */
    close() {
      isGone = true;
      hidden.emit();
      lastMoment.emit();
      stop();
    },
    hearFromOldTab() {
      localChange.emit();
      return settle();
    },
    entries: () => selectLibrary(getState()),
    schemes: () =>
      selectLibrary(getState()).flatMap((entry) => savedSchemes.contentOf(entry).item ?? []),
    open: (scheme, saved = false) => dispatch(schemeOpened({ scheme, saved })),
    save: () => dispatch(saveOpenScheme()),
    moveFirstElementTo(x) {
      const [first] = selectScheme(getState()).elements;
      dispatch(itemsChanged({ elements: [{ ...first, x }] }));
    },
  };
}
