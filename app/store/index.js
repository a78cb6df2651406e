import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import { ANSWER, answersSlice } from "./answersSlice.js";
import { DRAFT, draftsSlice } from "./drafts/draftsSlice.js";
import { keepDraft } from "./drafts/keepDraft.js";
import { editorSlice, schemeOpened } from "./editorSlice.js";
import { createShelf } from "./library/createShelf.js";
import { followLibrary, librarySlice } from "./library/librarySlice.js";
import { createPersistence } from "./persistence/createPersistence.js";
import { problemsSlice } from "./persistence/problemsSlice.js";
import { mergeRecords, PROGRESS_RECORD, progressSlice } from "./progressSlice.js";
import { settingSchema, settingsSlice } from "./settingsSlice.js";

const SLICES = [editorSlice, librarySlice, problemsSlice];

// Slices that outlast the app. Each is an object of independent entries, checked one at a time by
// the Valibot schema from `schemaOf(name)`. When one entry was changed both here and in storage,
// ours wins, unless the slice has a `merge(ours, theirs)`.
const KEPT_SLICES = [
  {
    slice: progressSlice,
    label: "puzzle progress",
    schemaOf: () => PROGRESS_RECORD,
    merge: mergeRecords,
  },
  { slice: answersSlice, label: "puzzle boards", schemaOf: () => ANSWER },
  { slice: settingsSlice, label: "settings", schemaOf: settingSchema },
  { slice: draftsSlice, label: "unsaved work", schemaOf: () => DRAFT },
];

/** `watch` starts the store's background work, and returns the function that stops it. */
export function createAppStore(services) {
  const persistence = createPersistence({
    reducer: combineSlices(...SLICES, ...KEPT_SLICES.map(({ slice }) => slice)),
    kept: KEPT_SLICES,
    storage: services.storage,
    dispatch: (action) => store.dispatch(action),
  });
  const store = configureStore({
    reducer: persistence.reducer,
    // The development checks walk every scheme on every action, which would make drags stutter.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...services, shelf: createShelf(services) } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = persistStore(store, null, () => {
    const draftBeforeReload = store.getState().drafts[services.lifecycle.windowId];
    if (draftBeforeReload) store.dispatch(schemeOpened(draftBeforeReload));
  });

  function watch() {
    const stops = [
      persistence.followOtherTabs(),
      store.dispatch(followLibrary()),
      keepDraft(store, persistor, services.lifecycle),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return { store, persistor, watch };
}
