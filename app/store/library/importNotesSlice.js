import { createSlice } from "@reduxjs/toolkit";

import { schemeOpened } from "../editorSlice.js";

const NONE = [];

/** How the scheme that has just been imported and opened differs from its original. */
export const importNotesSlice = createSlice({
  name: "importNotes",
  initialState: NONE,
  reducers: { importNoted: (_, { payload: notes }) => notes },
  extraReducers: (builder) => builder.addCase(schemeOpened, () => NONE),
});

export const { importNoted } = importNotesSlice.actions;

export const selectImportNotes = importNotesSlice.selectSlice;
