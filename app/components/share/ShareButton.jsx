import { useState } from "react";

import { t } from "../../../modules/text/index.js";
import IconButton from "../IconButton.jsx";
import ShareSheet from "./ShareSheet.jsx";

/** For a screen's bar. Its props are those of the ShareSheet. */
export default function ShareButton(sheet) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton label={t("common:share")} icon="share-outline" onPress={() => setOpen(true)} />
      <ShareSheet {...sheet} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
