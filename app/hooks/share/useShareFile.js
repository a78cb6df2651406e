import { useCallback } from "react";

import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";

/** `shareFile({name, mimeType, text | base64})`: a download, or a phone's share sheet. */
export function useShareFile() {
  const { files } = useServices();
  const { warn } = useMessages();
  return useCallback(
    (file) =>
      files.share(file).catch(() => {
        warn("The file could not be handed over. Free some space on this device and try again.");
      }),
    [files, warn],
  );
}
