import { useCallback } from "react";
import { useStore } from "react-redux";

import { useMessages } from "../../context/MessagesContext.jsx";
import { selectHasChanges, selectName } from "../../store/editorSlice.js";
import { forgetSaveFailure, useSaveScheme } from "./useSaveScheme.js";

const CHOICES = [
  { label: "Save", value: "save", kind: "primary" },
  { label: "Discard", value: "discard", kind: "danger" },
  { label: "Cancel", value: null },
];

/** `await settle()` asks about unsaved changes, and is true once the open scheme may be left. */
export function useSettleChanges() {
  const store = useStore();
  const { ask } = useMessages();
  const save = useSaveScheme();

  return useCallback(async () => {
    if (!selectHasChanges(store.getState())) return true;
    const choice = await ask({
      title: "Save changes?",
      message: `“${selectName(store.getState())}” has unsaved changes.`,
      choices: CHOICES,
    });
    if (choice === "save") return save();
    if (choice === "discard") forgetSaveFailure();
    return choice === "discard";
  }, [ask, save, store]);
}
