import { ScrollView, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import Button from "../Button.jsx";
import SectionLabel from "../SectionLabel.jsx";
import Text from "../Text.jsx";
import useStyles from "./editor.styles.js";
import ElementList from "./ElementList.jsx";

const SHORTCUTS = ["move", "moveBy", "turn", "next", "duplicate", "undo", "fit"];

/** What the inspector shows while nothing is selected. */
export default function Overview({ isDeck, multiSelect, commands }) {
  const styles = useStyles();
  const { hasMouse } = useServices().device;

  const prompt = multiSelect && (
    <View style={styles.prompt}>
      <Text variant="detail" tone="muted" style={styles.centred}>
        {t("editor:selectPrompt")}
      </Text>
      <Button compact label={t("editor:selectAll")} onPress={commands.selectAll} />
    </View>
  );
  if (isDeck) return prompt;

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.overview}>
      {prompt}
      <SectionLabel>{t("editor:list.title")}</SectionLabel>
      <ElementList onSelect={commands.select} />
      {hasMouse && (
        <View style={styles.shortcuts}>
          <SectionLabel>{t("editor:keysTitle")}</SectionLabel>
          {SHORTCUTS.map((id) => (
            <View key={id} style={styles.shortcut}>
              <Text variant="caption" tone="muted">
                {t(`editor:keys.${id}.action`)}
              </Text>
              <Text variant="caption">{t(`editor:keys.${id}.keys`)}</Text>
            </View>
          ))}
        </View>
      )}
    </ScrollView>
  );
}
