import { createSelector } from "@reduxjs/toolkit";

import { sameData } from "../../../modules/basics/index.js";
import { readScheme } from "../../../modules/scheme/index.js";
import { contentIn } from "../editorSlice.js";
import { storedCollection } from "../persistence/storedCollection.js";

const textOf = (value) => (typeof value === "string" ? value : "");

export const sameContent = (a, b) => sameData(contentIn(a), contentIn(b));

export const sameWork = (a, b) => a.name === b.name && sameContent(a, b);

export const savedSchemes = storedCollection({
  name: "schemes",
  key: "scheme",
  read(data) {
    const { scheme, skipped } = readScheme(data);
    return { item: scheme, skipped };
  },
  summarize: (data) => ({
    name: textOf(data.name),
    createdAt: textOf(data.createdAt),
    updatedAt: textOf(data.updatedAt),
    previewPng: textOf(data.previewPng),
  }),
  prepare: (scheme, { previews }) => ({
    ...scheme,
    previewPng: previews ? `previews/${scheme.id}-${Date.parse(scheme.updatedAt)}.png` : "",
  }),
  // Not the id: a restore gives a new one to a scheme that is kept beside another version.
  identity: ({ createdAt }) => createdAt,
  merge: (ours, theirs) =>
    (ours.id === theirs.id || ours.name === theirs.name) && sameContent(ours, theirs) ? ours : null,
});

/** The saved scheme with this id, if there is one and it can be opened. */
export function selectSavedScheme(state, id) {
  const entry = savedSchemes.selectEntries(state)[id];
  return entry && savedSchemes.contentOf(entry).item;
}

// An entry too damaged to have a date comes first, where it is seen.
const dateOf = (entry) => entry.updatedAt || "9999";
const newestFirst = (a, b) => Number(dateOf(a) < dateOf(b)) - Number(dateOf(a) > dateOf(b));

/** The library's entries, newest first. */
export const selectLibrary = createSelector(savedSchemes.selectEntries, (entries) =>
  Object.values(entries).sort(newestFirst),
);
