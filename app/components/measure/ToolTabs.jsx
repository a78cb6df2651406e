import { memo } from "react";
import { ScrollView, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useEditorLayout } from "../../hooks/editor/useEditorLayout.js";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./measure.styles.js";

/** One row that scrolls, since height is scarce. In a tall side panel it wraps instead. */
export default memo(function ToolTabs({ tools, value, onChange }) {
  const styles = useStyles();
  const scrolls = useEditorLayout().layout !== "flanked";
  const tabs = (
    <View
      role="tablist"
      aria-label={t("measure:instruments")}
      style={[styles.tabs, !scrolls && styles.wrappedTabs]}
    >
      {Object.entries(tools).map(([tool, { icon }]) => {
        const label = t(`measure:tools.${tool}`);
        const tone = tool === value ? "accent" : "muted";
        return (
          <Touchable
            key={tool}
            role="tab"
            aria-label={label}
            aria-selected={tool === value}
            onPress={() => onChange(tool)}
            style={[styles.tab, !scrolls && styles.evenTab, tool === value && styles.selectedTab]}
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
      style={styles.tabScroller}
      contentContainerStyle={styles.tabTrack}
    >
      {tabs}
    </ScrollView>
  );
});
