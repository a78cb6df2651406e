import { memo } from "react";
import { ScrollView, View } from "react-native";

import { useTheme } from "../../context/ThemeContext.jsx";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./ToolTabs.styles.js";

/** One row that scrolls on a phone, where height is scarce, and wraps anywhere else. */
export default memo(function ToolTabs({ tools, value, onChange }) {
  const styles = useStyles();
  const scrolls = useTheme().formFactor === "phone";
  const tabs = (
    <View role="tablist" aria-label="Instruments" style={[styles.tabs, !scrolls && styles.wrapped]}>
      {Object.entries(tools).map(([tool, { label, icon }]) => {
        const tone = tool === value ? "accent" : "muted";
        return (
          <Touchable
            key={tool}
            role="tab"
            aria-label={label}
            aria-selected={tool === value}
            onPress={() => onChange(tool)}
            style={[styles.tab, !scrolls && styles.even, tool === value && styles.selected]}
          >
            <Icon name={icon} tone={tone} small />
            <Text variant="caption" tone={tone}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (!scrolls) return tabs;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.track}
    >
      {tabs}
    </ScrollView>
  );
});
