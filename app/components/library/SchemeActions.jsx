import { useState } from "react";

import { useLibraryActions } from "../../hooks/library/useLibraryActions.js";
import { contentOf } from "../../store/library/entries.js";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import { ShareRows } from "../share/ShareSheet.jsx";
import Sheet from "../Sheet.jsx";
import Text from "../Text.jsx";
import RenameForm from "./RenameForm.jsx";

/** What can be done with a saved scheme. Its pages swap in place: iOS shows one sheet at a time. */
export default function SchemeActions({ entry, onClose }) {
  const [page, setPage] = useState(null);
  const { rename, duplicate, exportOne, remove } = useLibraryActions();
  const { scheme, problem } = contentOf(entry);
  const closeAfter = async (change) => (await change) && onClose();

  return (
    <Sheet title={page ?? entry.name} onClose={onClose}>
      {page === "Rename" && (
        <RenameForm name={entry.name} onRename={(name) => closeAfter(rename(entry, name))} />
      )}
      {page === "Share" && <ShareRows scheme={scheme} />}
      {!page && (
        <>
          {problem && <Text tone="muted">This scheme cannot be opened. {problem}</Text>}
          <Section>
            {scheme && (
              <Row icon="pencil-outline" title="Rename" onPress={() => setPage("Rename")} />
            )}
            {scheme && (
              <Row
                icon="duplicate-outline"
                title="Duplicate"
                onPress={() => closeAfter(duplicate(scheme))}
              />
            )}
            <Row icon="download-outline" title="Export" onPress={() => exportOne(entry)} />
            {scheme && <Row icon="share-outline" title="Share" onPress={() => setPage("Share")} />}
          </Section>
          <Section>
            <Row
              icon="trash-outline"
              tone="danger"
              title="Delete"
              onPress={() => closeAfter(remove(entry))}
            />
          </Section>
        </>
      )}
    </Sheet>
  );
}
