import { memo } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./measure.styles.js";

export default memo(function ToolTabs({ tools, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={t("measure:instruments")} style={styles.head}>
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
            style={[styles.tab, tool === value && styles.selectedTab]}
          >
            <Icon name={icon} tone={tone} small />
            <Text variant="caption" tone={tone} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});
