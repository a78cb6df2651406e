import { combineSlices } from "@reduxjs/toolkit";

import { editorSlice } from "./editorSlice.js";
import { importNotesSlice } from "./library/importNotesSlice.js";
import { baselineSlice } from "./openScheme/baselineSlice.js";
import { followingLibrary } from "./openScheme/followLibrary.js";
import { progressReset } from "./persistence/allThings.js";
import { entriesAdopted } from "./persistence/createRecordSync.js";
import { problemsSlice } from "./persistence/problemsSlice.js";
import { withChanges } from "./persistence/storedRecord.js";

const UNSTORED_SLICES = [editorSlice, baselineSlice, importNotesSlice, problemsSlice];

export function createRootReducer({ records, collections }) {
  const storedSlices = [...records, ...collections].map(({ slice }) => slice);
  const reducer = followingLibrary(combineSlices(...UNSTORED_SLICES, ...storedSlices));
  const noProgress = records
    .filter((each) => each.isProgress)
    .map((each) => [each.name, each.defaults]);

  return (state, action) => {
    if (progressReset.match(action)) return { ...state, ...Object.fromEntries(noProgress) };
    if (!entriesAdopted.match(action)) return reducer(state, action);
    const { name, changes } = action.payload;
    return { ...state, [name]: withChanges(state[name], changes) };
  };
}
