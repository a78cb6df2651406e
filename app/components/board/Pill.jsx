import { View } from "react-native";

import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./board.styles.js";

/** Buttons of full size on a slim plate, which hides little of the board. */
export function Pill({ style, children, ...group }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, style]} {...group}>
      <View style={styles.plate} />
      {children}
    </View>
  );
}

/** It shows its `label`, unless it has an `icon`. */
export function PillButton({ label, icon, isOn, ...press }) {
  const styles = useStyles();
  const tone = isOn === false ? "muted" : "text";
  return (
    <Touchable aria-label={label} ticks style={styles.pillButton} {...press}>
      <View style={[styles.pillFace, isOn && styles.chosen]}>
        {icon ? (
          <Icon name={icon} tone={tone} small />
        ) : (
          <Text variant="caption" tone={tone}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
