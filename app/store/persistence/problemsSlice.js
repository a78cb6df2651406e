import { createSlice } from "@reduxjs/toolkit";

/** Storage failures that happened in the background, until a screen has shown them. */
export const problemsSlice = createSlice({
  name: "storageProblems",
  initialState: [],
  reducers: {
    problemFound: (problems, { payload }) => [...problems, payload],
    problemsShown: (problems, { payload }) => problems.filter((text) => !payload.includes(text)),
  },
});

export const { problemFound, problemsShown } = problemsSlice.actions;
