import { View } from "react-native";

import Icon from "./Icon.jsx";
import useStyles from "./messages.styles.js";
import Text from "./Text.jsx";

/** Says why there is nothing here. `children` are the buttons for what to do next. */
export default function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} tone="accent" />
      </View>
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      <Text tone="muted" style={styles.centred}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}
