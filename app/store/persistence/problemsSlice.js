import { createSlice } from "@reduxjs/toolkit";

/**
 * What went wrong in the background. `unreadable` names the records that could not be read at
 * launch. `unstored` counts, by name, the changes that are still waiting to be written.
 */
export const problemsSlice = createSlice({
  name: "storageProblems",
  initialState: { unreadable: [], unstored: {} },
  reducers: {
    readsFailed: (problems, { payload: names }) => void (problems.unreadable = names),
    writeFailed({ unstored }, { payload: name }) {
      unstored[name] = (unstored[name] ?? 0) + 1;
    },
    writeSucceeded: ({ unstored }, { payload: name }) => void delete unstored[name],
  },
});

export const { readsFailed, writeFailed, writeSucceeded } = problemsSlice.actions;
