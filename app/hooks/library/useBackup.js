import { useState } from "react";
import { useDispatch } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { gatherBackup } from "../../store/persistence/allThings.js";
import { settingsChanged } from "../../store/settingsSlice.js";
import { backupFiles } from "../../utils/library/backupFiles.js";
import { reasonFor } from "../../utils/reasonFor.js";

/** `backUp()` hands over a file of everything that is stored. */
export function useBackup() {
  const dispatch = useDispatch();
  const { files } = useServices();
  const { warn } = useMessages();
  const [isBusy, setBusy] = useState(false);

  async function backUp() {
    if (isBusy) return;
    setBusy(true);
    try {
      const { contents, unreadable } = await dispatch(gatherBackup());
      for (const file of await backupFiles(contents, new Date())) await files.share(file);
      dispatch(settingsChanged({ backupDecidedAt: Date.now() }));
      if (unreadable > 0) warn(t("library:backup.leftOut", { count: unreadable }));
    } catch (error) {
      warn(t("library:backup.failed", { reason: reasonFor(error) }));
    }
    setBusy(false);
  }

  return { backUp, isBusy };
}
