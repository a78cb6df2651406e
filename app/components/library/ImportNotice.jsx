import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { importNoted, selectImportNotes } from "../../store/library/importNotesSlice.js";
import Banner from "../Banner.jsx";
import Button from "../Button.jsx";
import Sheet from "../Sheet.jsx";
import useStyles from "./importing.styles.js";
import { NoteList } from "./ImportNotes.jsx";

/** Over the editor's board, says that an imported scheme differs from its original, and how. */
export default function ImportNotice() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const notes = useSelector(selectImportNotes);
  const [isListing, setListing] = useState(false);
  if (notes.length === 0) return null;

  const dismiss = () => dispatch(importNoted([]));
  const isLone = notes.length === 1;
  return (
    <>
      <Banner
        kind="note"
        text={isLone ? notes[0] : t("importing:noteCount", { count: notes.length })}
        action={!isLone && { label: t("importing:showNotes"), onPress: () => setListing(true) }}
        style={styles.notice}
        onDismiss={dismiss}
      />
      <Sheet visible={isListing} title={t("importing:notes")} onClose={() => setListing(false)}>
        <NoteList notes={notes} />
        <Button kind="primary" label={t("common:done")} onPress={dismiss} />
      </Sheet>
    </>
  );
}
