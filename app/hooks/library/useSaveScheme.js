import { useCallback } from "react";
import { useStore } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { selectScheme } from "../../store/editorSlice.js";
import { saveOpenScheme } from "../../store/openScheme/commands.js";
import { reasonFor } from "../../utils/reasonFor.js";
import { useShareFile } from "../share/useShareFile.js";
import { useSchemeFile } from "./useSchemeFile.js";

// The toolbar and the leaving prompt both save, and either one's success clears the last failure.
let dismissFailure;

export const forgetSaveFailure = () => dismissFailure?.();

/** `await save()` stores the editor's scheme, tells the user how it went, and is true if it did. */
export function useSaveScheme() {
  const store = useStore();
  const { haptics } = useServices();
  const { notify, warn } = useMessages();
  const shareFile = useShareFile();
  const fileOf = useSchemeFile();

  return useCallback(async () => {
    forgetSaveFailure();
    const attempted = selectScheme(store.getState());
    const exportIt = async () =>
      shareFile(await fileOf(selectScheme(store.getState()) ?? attempted));
    try {
      const { name, isCopy } = await store.dispatch(saveOpenScheme());
      if (isCopy) warn(t("library:saving.asCopy", { name }));
      notify(t("library:saving.done"));
      haptics.success();
      return true;
    } catch (error) {
      const problem = t("library:saving.failed", { reason: reasonFor(error) });
      dismissFailure = warn(problem, { label: t("library:actions.export"), onPress: exportIt });
      haptics.failure();
      return false;
    }
  }, [fileOf, haptics, notify, shareFile, store, warn]);
}
