import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

import { storedRecord } from "./persistence/storedRecord.js";

/** The user's own subject for Picture, as JPEGs in base64. */
const ownPictureSlice = createSlice({
  name: "ownPicture",
  initialState: { jpegs: null },
  reducers: { ownPictureChanged: (_, { payload }) => ({ jpegs: payload }) },
});

export const { ownPictureChanged } = ownPictureSlice.actions;

export const selectOwnPicture = (state) => state.ownPicture.jpegs;

export const storedOwnPicture = storedRecord({
  slice: ownPictureSlice,
  schemaOf: () => v.nullable(v.object({ small: v.string(), large: v.string() })),
  // It stays on the device, and a backup is a file that may be passed on.
  toBackup: () => ({}),
  fromBackup: () => ({}),
});
