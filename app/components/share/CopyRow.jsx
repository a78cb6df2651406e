import { useState } from "react";
import { View } from "react-native";

import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import TextField from "../TextField.jsx";
import useStyles from "./CopyRow.styles.js";

/**
 * A Row that copies `getText()`, then shows it, since a browser can refuse the clipboard in silence.
 * `noun` names the text: "Link" gives the notice "Link copied".
 */
export default function CopyRow({ noun, getText, ...row }) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const { notify } = useMessages();
  const [outcome, setOutcome] = useState(null);

  async function copy() {
    const text = await getText();
    const copied = await clipboard.copy(text).catch(() => false);
    setOutcome({ text, copied });
    if (copied) notify(`${noun} copied`);
  }

  const mark = outcome?.copied ? (
    <Icon name="checkmark" tone="success" small />
  ) : (
    <Icon name="copy-outline" tone="faint" small />
  );

  return (
    <View>
      <Row onPress={copy} trailing={mark} {...row} />
      {outcome && (
        <TextField
          hideLabel
          label={noun}
          value={outcome.text}
          selectTextOnFocus
          showSoftInputOnFocus={false}
          spellCheck={false}
          error={outcome.copied ? null : "It may not have been copied. Select it here and copy it."}
          style={styles.copy}
        />
      )}
    </View>
  );
}
