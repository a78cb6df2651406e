import { createSlice, original } from "@reduxjs/toolkit";

import { withChanges } from "./storedRecord.js";

/** A collection's entries by id, as they are in storage. It is "loading", "ready" or "failed". */
export const createCollectionSlice = (name) =>
  createSlice({
    name,
    initialState: { status: "loading", entries: {} },
    reducers: {
      loaded: (_, { payload }) => ({ status: "ready", entries: withChanges({}, payload) }),
      failed: (collection) => void (collection.status = "failed"),
      changed(collection, { payload }) {
        const { status, entries } = original(collection);
        return { status, entries: withChanges(entries, payload) };
      },
    },
  });
