import { View } from "react-native";

import Text from "../Text.jsx";
import useStyles from "./puzzles.styles.js";

/** One line of a puzzle's deck: a `status` that takes the spare room, then controls. */
export default function DeckRow({ status, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {status && (
        <Text variant="detail" tone="muted" style={styles.status}>
          {status}
        </Text>
      )}
      {children}
    </View>
  );
}
