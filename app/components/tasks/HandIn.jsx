import { useMemo } from "react";
import { View } from "react-native";

import { asDocument, LIMITS, tidyName } from "../../../modules/scheme/index.js";
import { t } from "../../../modules/text/index.js";
import SectionLabel from "../SectionLabel.jsx";
import Text from "../Text.jsx";
import TextField from "../TextField.jsx";
import SendRows from "./SendRows.jsx";
import useStyles from "./tasks.styles.js";

export default function HandIn({
  task: { id, title },
  work: { name: typed, variant, answers },
  onName,
}) {
  const styles = useStyles();
  const name = tidyName(typed);
  const document = useMemo(
    () => asDocument("answer", { task: id, name, variant, answers }),
    [id, name, variant, answers],
  );
  return (
    <View style={styles.stack}>
      <SectionLabel>{t("tasks:handIn.title")}</SectionLabel>
      <TextField
        label={t("tasks:handIn.name")}
        value={typed}
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={onName}
      />
      <Text variant="detail" tone="muted">
        {t(name ? "tasks:handIn.holds" : "tasks:handIn.needsName")}
      </Text>
      <SendRows
        document={document}
        name={t("tasks:handIn.fileName", { title, name })}
        topic="handIn"
        disabled={!name}
      />
    </View>
  );
}
