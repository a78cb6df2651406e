import { useState } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import TextField from "../TextField.jsx";
import useStyles from "./share.styles.js";

/**
 * A Row that copies `getText()`, then shows it, since a browser can refuse the clipboard in silence.
 * `id` picks its words from the catalogue.
 */
export default function CopyRow({ id, getText, onCopy, ...row }) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const { notify } = useMessages();
  const [outcome, setOutcome] = useState(null);

  async function copy() {
    const text = await getText();
    const copied = await clipboard.copy(text).catch(() => false);
    setOutcome({ text, copied });
    if (copied) notify(t(`share:${id}.copied`));
    onCopy?.();
  }

  const mark = outcome?.copied ? (
    <Icon name="checkmark" tone="success" small />
  ) : (
    <Icon name="copy-outline" tone="faint" small />
  );

  return (
    <View>
      <Row title={t(`share:${id}.title`)} onPress={copy} trailing={mark} {...row} />
      {outcome && (
        <TextField
          hideLabel
          label={t(`share:${id}.name`)}
          value={outcome.text}
          selectTextOnFocus
          showSoftInputOnFocus={false}
          spellCheck={false}
          error={outcome.copied ? null : t("share:mayNotBeCopied")}
          style={styles.copy}
        />
      )}
    </View>
  );
}
