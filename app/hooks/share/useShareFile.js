import { useCallback } from "react";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";

/** `shareFile({name, mimeType, text | base64})`: a download, or a phone's share sheet. */
export function useShareFile() {
  const { files } = useServices();
  const { warn } = useMessages();
  return useCallback(
    (file) => files.share(file).catch(() => void warn(t("share:notHandedOver"))),
    [files, warn],
  );
}
