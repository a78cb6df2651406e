import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

import { readScheme } from "../../../modules/scheme/index.js";

const DAY_MS = 24 * 60 * 60 * 1000;

const validScheme = v.rawTransform(({ dataset, addIssue, NEVER }) => {
  try {
    return readScheme(dataset.value).scheme;
  } catch ({ message }) {
    addIssue({ message });
    return NEVER;
  }
});

export const DRAFT = v.object({
  scheme: v.pipe(v.unknown(), validScheme),
  saved: v.boolean(),
  changed: v.boolean(),
  keptAt: v.number(),
  offered: v.optional(v.boolean()),
});

/** What each window has, or last had, open in the editor, by the window's id. */
export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    draftKept(drafts, { payload: { windowId, ...draft } }) {
      // A draft without changes only keeps a tab's place through a reload.
      for (const [id, other] of Object.entries(drafts)) {
        if (!other.changed && other.keptAt < draft.keptAt - DAY_MS) delete drafts[id];
      }
      drafts[windowId] = draft;
    },
    draftOffered(drafts, { payload: windowId }) {
      if (drafts[windowId]) drafts[windowId].offered = true;
    },
    draftDropped: (drafts, { payload: windowId }) => void delete drafts[windowId],
  },
});

export const { draftDropped, draftKept, draftOffered } = draftsSlice.actions;

/** The drafts with unsaved work, newest first, apart from those of the windows in `inUse`. */
export const strandedDrafts = (drafts, inUse) =>
  Object.entries(drafts)
    .filter(([windowId, { changed }]) => changed && !inUse.includes(windowId))
    .map(([windowId, draft]) => ({ windowId, ...draft }))
    .sort((a, b) => b.keptAt - a.keptAt);
