import { useEffect, useEffectEvent, useState } from "react";
import { Modal, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useTyping } from "../../context/TypingContext.jsx";
import { useImport } from "../../hooks/library/useImport.js";
import { preloadImporters } from "../../utils/library/readImport.js";
import GlassQuestion from "../glasses/GlassQuestion.jsx";
import Icon from "../Icon.jsx";
import Sheet from "../Sheet.jsx";
import Text from "../Text.jsx";
import useStyles from "./importing.styles.js";
import ImportNotes from "./ImportNotes.jsx";

/** Imports the files that are dropped on the window, whichever screen it shows. */
export default function FileDrop() {
  const styles = useStyles();
  const { files } = useServices();
  const { notify, warn } = useMessages();
  const typing = useTyping();
  const [isOver, setOver] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const { isBusy, glassQuestion, importFiles } = useImport(({ summary, notes }) => {
    if (notes.length > 0) setOutcome({ summary, notes });
    else if (summary) notify(summary);
  });

  const take = useEffectEvent(async (list) => {
    if (isBusy || list.length === 0) return;
    typing.settle();
    const reason = await importFiles(list);
    if (reason) warn(reason);
  });
  useEffect(() => files.onDrop({ onHover: setOver, onFiles: (list) => take(list) }), [files]);
  useEffect(() => {
    if (isOver) preloadImporters();
  }, [isOver]);

  const close = () => setOutcome(null);
  return (
    <>
      {isOver && (
        <Modal
          transparent
          aria-label={t("importing:dropHere")}
          onRequestClose={() => setOver(false)}
        >
          <View style={styles.dropZone}>
            <Icon name="enter-outline" tone="accent" />
            <Text variant="strong">{t("importing:dropHere")}</Text>
          </View>
        </Modal>
      )}
      {glassQuestion && <GlassQuestion {...glassQuestion} />}
      {outcome && (
        <Sheet title={t("importing:import")} onClose={close}>
          <ImportNotes {...outcome} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
