import { useMemo } from "react";

import { encodeFragment } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import Sheet from "../Sheet.jsx";
import EmbedRows from "./EmbedRows.jsx";
import FileTiles from "./FileTiles.jsx";
import LinkRows from "./LinkRows.jsx";

/** The sheet's sections, which a saved scheme's own sheet shows too. */
export function ShareRows({ scheme }) {
  const fragment = useMemo(() => encodeFragment(scheme), [scheme]);
  return (
    <>
      <LinkRows scheme={scheme} fragment={fragment} />
      <FileTiles scheme={scheme} />
      <EmbedRows scheme={scheme} fragment={fragment} />
    </>
  );
}

export default function ShareSheet({ scheme, visible, onClose }) {
  return (
    <Sheet title={t("common:share")} visible={visible} onClose={onClose}>
      <ShareRows scheme={scheme} />
    </Sheet>
  );
}
