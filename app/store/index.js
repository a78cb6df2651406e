import { configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";

import { createQueue } from "../utils/createQueue.js";
import { schemeOpened } from "./editorSlice.js";
import { keepDraft } from "./openScheme/keepDraft.js";
import { createPersistence } from "./persistence/createPersistence.js";
import { createRootReducer } from "./rootReducer.js";
import { COLLECTIONS, RECORDS } from "./storedThings.js";

// On its own, redux-persist writes defaults over a record that it failed to read, and one tab's
// state over another's. So its storage engine is ours, which guards each record under its own key.
const persistConfig = (records, { readRecords, writeRecords }) => ({
  key: "root",
  // It may call from within its reducer, where the store cannot be read.
  storage: { getItem: readRecords, setItem: () => Promise.resolve().then(writeRecords) },
  whitelist: records.map(({ name }) => name),
  serialize: false,
  deserialize: false,
  timeout: 0,
});

/** `watch` starts the store's background work, and returns the function that stops it. */
export function createAppStore(services, things = { records: RECORDS, collections: COLLECTIONS }) {
  const persistence = createPersistence(things, {
    services,
    dispatch: (action) => store.dispatch(action),
    getState: () => store.getState(),
  });
  const underWay = { saves: createQueue(), question: null };
  const store = configureStore({
    reducer: persistReducer(persistConfig(things.records, persistence), createRootReducer(things)),
    // The development checks walk every scheme on every action, which would make drags stutter.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...services, things, persistence, underWay } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let persistor;
  const launched = new Promise((resolve) => {
    persistor = persistStore(store, null, () => {
      const draftBeforeReload = store.getState().drafts[services.lifecycle.windowId];
      if (draftBeforeReload) store.dispatch(schemeOpened(draftBeforeReload));
      resolve();
    });
  });

  function watch() {
    // The draft comes first, so that it is in the store when a closing page writes the records.
    const started = launched.then(() => [
      keepDraft(store, services.lifecycle),
      persistence.watch(),
    ]);
    return () => void started.then((stops) => stops.forEach((stop) => stop()));
  }

  return { store, persistor, watch };
}
