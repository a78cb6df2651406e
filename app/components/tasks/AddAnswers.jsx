import { useState } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useHandedIn } from "../../hooks/tasks/useHandedIn.js";
import { chooseTexts } from "../../utils/library/readImport.js";
import { reasonFor } from "../../utils/reasonFor.js";
import Button from "../Button.jsx";
import Sheet from "../Sheet.jsx";
import TextField from "../TextField.jsx";
import Footer from "./Footer.jsx";
import useStyles from "./tasks.styles.js";

/** The two ways to bring in a class's answers. `onAdded` gets `{count, notes}`. */
export default function AddAnswers({ taskId, onAdded }) {
  const styles = useStyles();
  const { clipboard, files } = useServices();
  const { warn } = useMessages();
  const { find, add } = useHandedIn();
  const [isPasting, setPasting] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [text, setText] = useState("");
  const reportFailure = (error) => warn(t("tasks:adding.failed", { reason: reasonFor(error) }));

  async function take({ texts, notes = [] }) {
    setBusy(true);
    try {
      const report = await add(taskId, await find(texts));
      onAdded({ ...report, notes: [...notes, ...report.notes] });
    } finally {
      setBusy(false);
    }
  }

  async function takePasted() {
    await take({ texts: [{ text }] });
    setText("");
    setPasting(false);
  }

  // It adds to what is there, so that messages can be gathered one at a time.
  async function paste() {
    const pasted = await clipboard.paste().catch(() => "");
    if (pasted) setText((before) => (before ? `${before}\n${pasted}` : pasted));
    else warn(t("importing:noClipboard"));
  }

  const choose = () =>
    chooseTexts(files)
      .then((chosen) => chosen && take(chosen))
      .catch(reportFailure);
  return (
    <>
      <Footer
        disabled={isBusy}
        other={{ label: t("tasks:adding.choose"), onPress: choose }}
        main={{ label: t("tasks:adding.paste"), onPress: () => setPasting(true) }}
      />
      <Sheet title={t("tasks:adding.paste")} visible={isPasting} onClose={() => setPasting(false)}>
        <TextField
          verbatim
          label={t("tasks:adding.pasteHere")}
          value={text}
          inputStyle={styles.lines}
          onChangeText={setText}
        />
        <View style={styles.line}>
          <Button
            icon="clipboard-outline"
            label={t("importing:paste")}
            style={styles.fill}
            onPress={paste}
          />
          <Button
            kind="primary"
            label={t("tasks:adding.confirm")}
            disabled={isBusy || text === ""}
            style={styles.fill}
            onPress={() => takePasted().catch(reportFailure)}
          />
        </View>
      </Sheet>
    </>
  );
}
