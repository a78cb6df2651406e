import { useMemo, useState } from "react";

import { encodeFragment } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import { useSchemeFile } from "../../hooks/library/useSchemeFile.js";
import Button from "../Button.jsx";
import Section from "../Section.jsx";
import Sheet from "../Sheet.jsx";
import ClassTiles from "./ClassTiles.jsx";
import CopyRow from "./CopyRow.jsx";
import EmbedRows from "./EmbedRows.jsx";
import FileTiles from "./FileTiles.jsx";
import LinkRows from "./LinkRows.jsx";
import QrCode from "./QrCode.jsx";

/** The sheet's sections, which a saved scheme's own sheet shows too. `onQrCode` gets the link. */
export function ShareRows({ scheme, onQrCode }) {
  const fragment = useMemo(() => encodeFragment(scheme), [scheme]);
  const fileOf = useSchemeFile();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <>
      <LinkRows scheme={scheme} fragment={fragment} />
      <ClassTiles scheme={scheme} fragment={fragment} onQrCode={onQrCode} />
      <FileTiles scheme={scheme} />
      <EmbedRows scheme={scheme} fragment={fragment} showsAll={showsAll} />
      {showsAll && (
        <Section>
          <CopyRow
            id="json"
            icon="code-outline"
            getText={async () => (await fileOf(scheme)).text}
          />
        </Section>
      )}
      <Button
        compact
        kind="quiet"
        icon={showsAll ? "chevron-up" : "chevron-down"}
        label={t(showsAll ? "share:fewer" : "share:more")}
        aria-expanded={showsAll}
        onPress={() => setShowsAll(!showsAll)}
      />
    </>
  );
}

/** What is not a `scheme` has a `name`, and its own rows as `children(onQrCode)`. */
export default function ShareSheet({ scheme, name, visible, onClose, children }) {
  const [link, setLink] = useState(null);
  function close() {
    setLink(null);
    onClose();
  }
  return (
    <Sheet
      title={link ? (name ?? scheme.name) : t("common:share")}
      fills={Boolean(link)}
      visible={visible}
      onClose={close}
    >
      {link ? (
        <QrCode link={link} />
      ) : (
        (children?.(setLink) ?? <ShareRows scheme={scheme} onQrCode={setLink} />)
      )}
    </Sheet>
  );
}
