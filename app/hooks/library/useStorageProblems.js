import { useEffect, useRef } from "react";
import { useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";

/** Shows the reads and writes that failed in the background. */
export function useStorageProblems() {
  const { warn } = useMessages();
  const { unreadable, unstored } = useSelector((state) => state.storageProblems);

  useEffect(() => {
    if (unreadable.length > 0) warn(t("library:storage.unreadable"));
  }, [unreadable, warn]);

  // The warning comes back with each change that fails, and goes once all have been stored.
  const dismiss = useRef(null);
  useEffect(() => {
    if (Object.keys(unstored).length > 0) dismiss.current = warn(t("library:storage.unstored"));
    else dismiss.current?.();
  }, [unstored, warn]);
}
