import { createSlice } from "@reduxjs/toolkit";

import { contentIn, editorClosed, schemeOpened, schemeSaved } from "../editorSlice.js";

const NONE = { name: null, content: null, saved: false };

/**
 * What the open scheme's changes are counted from: its name and content as opened or last saved,
 * and whether the library holds it. The content is null when all of it counts as a change.
 */
export const baselineSlice = createSlice({
  name: "baseline",
  initialState: NONE,
  reducers: {
    savedSchemeDeleted: () => NONE,
    savedSchemeRenamed: (baseline, { payload: name }) => void (baseline.name = name),
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        schemeOpened,
        (_, { payload: { scheme, saved = false, changed, savedName = null } }) =>
          changed
            ? { name: savedName, content: null, saved }
            : { name: scheme.name, content: contentIn(scheme), saved },
      )
      .addCase(schemeSaved, (_, { payload: scheme }) => ({
        name: scheme.name,
        content: contentIn(scheme),
        saved: true,
      }))
      .addCase(editorClosed, () => NONE),
});

export const { savedSchemeDeleted, savedSchemeRenamed } = baselineSlice.actions;
