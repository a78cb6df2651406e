import { useEffect, useState } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useImport } from "../../hooks/library/useImport.js";
import { preloadImporters } from "../../utils/library/readImport.js";
import Banner from "../Banner.jsx";
import Button from "../Button.jsx";
import GlassFinder from "../glasses/GlassFinder.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Sheet from "../Sheet.jsx";
import TextField from "../TextField.jsx";
import useStyles from "./importing.styles.js";
import ImportNotes from "./ImportNotes.jsx";

export default function ImportSheet({ visible, onClose }) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const { notify } = useMessages();
  const [typed, setTyped] = useState("");
  const [problems, setProblems] = useState({});
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    if (visible) preloadImporters();
  }, [visible]);

  function type(text) {
    setTyped(text);
    setProblems({});
  }

  function close() {
    setProblems({});
    setOutcome(null);
    onClose();
  }

  const { isBusy, glassQuestion, importChosenFile, importText } = useImport(
    ({ summary, notes }) => {
      setTyped("");
      if (notes.length > 0) return setOutcome({ summary, notes });
      if (summary) notify(summary);
      close();
    },
  );

  async function paste() {
    const text = await clipboard.paste().catch(() => "");
    if (text) type(text);
    else setProblems({ typed: t("importing:noClipboard") });
  }

  const sheet = { title: t("importing:title"), visible, onClose: close };
  if (glassQuestion) {
    return (
      <Sheet {...sheet} title={glassQuestion.title} onClose={() => glassQuestion.answer(null)}>
        <GlassFinder reason={glassQuestion.message} onChoose={glassQuestion.answer} />
      </Sheet>
    );
  }
  if (outcome) {
    return (
      <Sheet {...sheet}>
        <ImportNotes {...outcome} onDone={close} />
      </Sheet>
    );
  }

  return (
    <Sheet {...sheet}>
      <Section>
        <Row
          icon="folder-open-outline"
          title={t("importing:choose.title")}
          detail={t("importing:choose.detail")}
          disabled={isBusy}
          onPress={async () => setProblems({ file: await importChosenFile() })}
        />
      </Section>
      {problems.file && (
        <Banner kind="problem" text={problems.file} onDismiss={() => setProblems({})} />
      )}
      <TextField
        verbatim
        label={t("importing:pasteHere")}
        value={typed}
        error={problems.typed}
        onChangeText={type}
        inputStyle={styles.text}
      />
      <View style={styles.buttons}>
        <Button
          label={t("importing:paste")}
          icon="clipboard-outline"
          onPress={paste}
          style={styles.fill}
        />
        <Button
          kind="primary"
          label={isBusy ? t("importing:importing") : t("importing:import")}
          disabled={isBusy}
          onPress={async () => setProblems({ typed: await importText(typed) })}
          style={styles.fill}
        />
      </View>
    </Sheet>
  );
}
