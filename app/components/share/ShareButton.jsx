import { useState } from "react";

import { t } from "../../../modules/text/index.js";
import IconButton from "../IconButton.jsx";
import ShareSheet from "./ShareSheet.jsx";

/** For a screen's bar. */
export default function ShareButton({ scheme }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton label={t("common:share")} icon="share-outline" onPress={() => setOpen(true)} />
      <ShareSheet scheme={scheme} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
