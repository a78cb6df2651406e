import { ActivityIndicator, View } from "react-native";

import { useTheme } from "../../context/ThemeContext.jsx";
import Icon from "../Icon.jsx";
import SectionLabel from "../SectionLabel.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./share.styles.js";

/** A section of the Share sheet whose entries stand two abreast. */
export function Tiles({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.tileSection}>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.tiles}>{children}</View>
    </View>
  );
}

/** While it has a `busyLabel`, a spinner stands in place of its icon. */
export function Tile({ icon, title, detail, busyLabel, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable style={styles.tile} onPress={onPress}>
      <View style={styles.tileIcon}>
        {busyLabel ? (
          <ActivityIndicator aria-label={busyLabel} color={colors.muted} />
        ) : (
          <Icon name={icon} tone="muted" />
        )}
      </View>
      <View style={styles.tileWords}>
        <Text variant="control">{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}
