import { useState } from "react";

import { say, t } from "../../../modules/text/index.js";
import { useLibraryActions } from "../../hooks/library/useLibraryActions.js";
import { savedSchemes } from "../../store/library/savedSchemes.js";
import { entryName } from "../../utils/library/listing.js";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import QrCode from "../share/QrCode.jsx";
import { ShareRows } from "../share/ShareSheet.jsx";
import Sheet from "../Sheet.jsx";
import Text from "../Text.jsx";
import RenameForm from "./RenameForm.jsx";

const PAGE_TITLES = { rename: "library:actions.rename", share: "common:share" };

/** What can be done with a saved scheme. Its pages swap in place: iOS shows one sheet at a time. */
export default function SchemeActions({ entry, onClose }) {
  const [page, setPage] = useState(null);
  const [link, setLink] = useState(null);
  const { rename, duplicate, exportOne, remove } = useLibraryActions();
  const { item: scheme, problem } = savedSchemes.contentOf(entry);
  const closeAfter = async (change) => (await change) && onClose();

  if (link) {
    return (
      <Sheet fills title={entryName(entry)} onClose={onClose}>
        <QrCode link={link} />
      </Sheet>
    );
  }
  return (
    <Sheet title={page ? t(PAGE_TITLES[page]) : entryName(entry)} onClose={onClose}>
      {page === "rename" && (
        <RenameForm name={entry.name} onRename={(name) => closeAfter(rename(entry, name))} />
      )}
      {page === "share" && <ShareRows scheme={scheme} onQrCode={setLink} />}
      {!page && (
        <>
          {problem && (
            <Text tone="muted">{t("library:actions.cannotOpen", { reason: say(problem) })}</Text>
          )}
          <Section>
            {scheme && (
              <Row
                icon="pencil-outline"
                title={t("library:actions.rename")}
                onPress={() => setPage("rename")}
              />
            )}
            {scheme && (
              <Row
                icon="duplicate-outline"
                title={t("common:duplicate")}
                onPress={() => closeAfter(duplicate(scheme))}
              />
            )}
            <Row
              icon="download-outline"
              title={t("library:actions.export")}
              onPress={() => exportOne(entry)}
            />
            {scheme && (
              <Row
                icon="share-outline"
                title={t("common:share")}
                onPress={() => setPage("share")}
              />
            )}
          </Section>
          <Section>
            <Row
              icon="trash-outline"
              tone="danger"
              title={t("common:delete")}
              onPress={() => closeAfter(remove(entry))}
            />
          </Section>
        </>
      )}
    </Sheet>
  );
}
