import { createSelector } from "@reduxjs/toolkit";

import { sameData } from "../../../modules/basics/index.js";
import { selectContent, selectName, selectScheme } from "../editorSlice.js";
import { savedSchemes } from "../library/savedSchemes.js";

export const selectIsContentChanged = createSelector(
  [(state) => state.baseline.content, selectContent],
  (baseline, content) => !sameData(baseline, content),
);

/** Whether leaving the open scheme would lose work. */
export const selectHasChanges = (state) =>
  selectIsContentChanged(state) || (selectName(state) ?? null) !== state.baseline.name;

/** Whether the library holds the open scheme just as it stands. */
export function selectIsSaved(state) {
  if (!state.baseline.saved || selectHasChanges(state)) return false;
  if (savedSchemes.selectStatus(state) === "loading") return true;
  const { id, updatedAt } = selectScheme(state);
  return savedSchemes.selectEntries(state)[id]?.updatedAt === updatedAt;
}
