import { useCallback } from "react";
import { useStore } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { selectName } from "../../store/editorSlice.js";
import { forgetSaveFailure, useSaveScheme } from "./useSaveScheme.js";

/** The `mayLeave` of the open scheme's commands: true once the changes are saved or given up. */
export function useAskToSave() {
  const store = useStore();
  const { ask } = useMessages();
  const save = useSaveScheme();

  return useCallback(async () => {
    const choice = await ask({
      title: t("library:leaving.title"),
      message: t("library:leaving.message", { name: selectName(store.getState()) }),
      choices: [
        { label: t("common:save"), value: "save", kind: "primary" },
        { label: t("library:discard"), value: "discard", kind: "danger" },
        { label: t("common:cancel"), value: null },
      ],
    });
    if (choice === "save") return save();
    if (choice === "discard") forgetSaveFailure();
    return choice === "discard";
  }, [ask, save, store]);
}
