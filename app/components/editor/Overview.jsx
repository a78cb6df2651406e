import { ScrollView, View } from "react-native";

import { useServices } from "../../context/ServicesContext.js";
import Button from "../Button.jsx";
import SectionLabel from "../SectionLabel.jsx";
import Text from "../Text.jsx";
import ElementList from "./ElementList.jsx";
import useStyles from "./Overview.styles.js";

const SHORTCUTS = {
  "Move 1 mm": "Arrows",
  "Move 10 or 0.1 mm": "Shift or Alt + arrows",
  "Turn left, right": "R, Shift R",
  "Next, previous element": "N, Shift N",
  Duplicate: "Ctrl/⌘ D",
  "Undo, redo": "Ctrl/⌘ Z, Ctrl/⌘ Y",
  "Fit all": "F",
};

/** What the inspector shows while nothing is selected. */
export default function Overview({ isDeck, multiSelect, commands }) {
  const styles = useStyles();
  const { hasMouse } = useServices().device;

  const prompt = multiSelect && (
    <View style={styles.prompt}>
      <Text variant="detail" tone="muted" style={styles.centred}>
        Tap elements, or drag a box around them, to move and turn them together.
      </Text>
      <Button compact label="Select all" onPress={commands.selectAll} />
    </View>
  );
  if (isDeck) return prompt;

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.panel}>
      {prompt}
      <SectionLabel>Elements</SectionLabel>
      <ElementList onSelect={commands.select} />
      {hasMouse && (
        <View style={styles.shortcuts}>
          <SectionLabel>Keys</SectionLabel>
          {Object.entries(SHORTCUTS).map(([action, keys]) => (
            <View key={action} style={styles.shortcut}>
              <Text variant="caption" tone="muted">
                {action}
              </Text>
              <Text variant="caption">{keys}</Text>
            </View>
          ))}
        </View>
      )}
    </ScrollView>
  );
}
