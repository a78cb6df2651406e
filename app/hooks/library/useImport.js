import { useDispatch } from "react-redux";

import { parseImport } from "../../../modules/scheme/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { importScheme, restoreBackup } from "../../store/library/changes.js";
import { reasonFor } from "../../utils/library/storageFailure.js";
import { counted, skippedWarning } from "../../utils/wording.js";
import { useOpenInStudio } from "./useOpenInStudio.js";

/**
 * `await importText(text)` saves a scheme or a backup, or opens a link, and calls `onAccepted`.
 * It gives back why the text was refused, or null.
 */
export function useImport(onAccepted) {
  const dispatch = useDispatch();
  const { notify, warn } = useMessages();
  const open = useOpenInStudio();

  async function store(format, schemes) {
    if (format === "scheme") return `Imported “${(await dispatch(importScheme(schemes[0]))).name}”`;
    const added = await dispatch(restoreBackup(schemes));
    const known = schemes.length - added;
    return `Imported ${counted(added, "scheme")}${known > 0 ? `; ${known} already here` : ""}`;
  }

  return async function importText(text) {
    try {
      const { format, schemes, skipped } = parseImport(text);
      if (format !== "link") notify(await store(format, schemes));
      onAccepted();
      if (format === "link") await open(schemes[0]);
      if (skipped > 0) warn(skippedWarning(skipped));
      return null;
    } catch (error) {
      return reasonFor(error);
    }
  };
}
