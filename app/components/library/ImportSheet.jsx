import { useState } from "react";
import { View } from "react-native";

import { checkFileSize, SchemeError } from "../../../modules/scheme/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useImport } from "../../hooks/library/useImport.js";
import Banner from "../Banner.jsx";
import Button from "../Button.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Sheet from "../Sheet.jsx";
import TextField from "../TextField.jsx";
import useStyles from "./ImportSheet.styles.js";

const UNREADABLE = "This file could not be read. Save a copy on this device and choose that.";
const NO_CLIPBOARD = "Nothing came from the clipboard. Paste into this box instead.";

export default function ImportSheet({ visible, onClose }) {
  const styles = useStyles();
  const { clipboard, files } = useServices();
  const [typed, setTyped] = useState("");
  const [problems, setProblems] = useState({});
  const [busy, setBusy] = useState(false);

  function type(text) {
    setTyped(text);
    setProblems({});
  }

  function close() {
    setProblems({});
    onClose();
  }

  const importText = useImport(() => {
    setTyped("");
    close();
  });

  async function submit(source, text) {
    setBusy(true);
    setProblems({ [source]: await importText(text) });
    setBusy(false);
  }

  async function chooseFile() {
    try {
      const file = await files.pick();
      if (!file) return;
      checkFileSize(file.size);
      await submit("file", await file.text());
    } catch (error) {
      setProblems({ file: error instanceof SchemeError ? error.message : UNREADABLE });
    }
  }

  async function paste() {
    const text = await clipboard.paste().catch(() => "");
    if (text) type(text);
    else setProblems({ typed: NO_CLIPBOARD });
  }

  return (
    <Sheet title="Import JSON" visible={visible} onClose={close}>
      <Section>
        <Row
          icon="folder-open-outline"
          title="Choose a file"
          detail="One scheme, or a backup of many"
          disabled={busy}
          onPress={chooseFile}
        />
      </Section>
      {problems.file && (
        <Banner kind="problem" text={problems.file} onDismiss={() => setProblems({})} />
      )}
      <TextField
        multiline
        label="Or paste JSON or a share link"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        value={typed}
        error={problems.typed}
        onChangeText={type}
        inputStyle={styles.text}
      />
      <View style={styles.buttons}>
        <Button label="Paste" icon="clipboard-outline" onPress={paste} style={styles.button} />
        <Button
          kind="primary"
          label={busy ? "Importing…" : "Import"}
          disabled={busy}
          onPress={() => submit("typed", typed)}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}
