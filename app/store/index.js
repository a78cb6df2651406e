import { combineSlices, configureStore } from "@reduxjs/toolkit";

import { editorSlice } from "./editorSlice.js";
import { settingsSlice } from "./settingsSlice.js";

export function createAppStore(services) {
  return configureStore({
    reducer: combineSlices(editorSlice, settingsSlice),
    // The development checks walk every scheme on every action, which would make drags stutter.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
