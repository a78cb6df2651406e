import { View } from "react-native";

import Text from "../Text.jsx";
import useStyles from "./BoardAdvice.styles.js";

/** Says what to do with an empty board, without taking a touch from it. */
export default function BoardAdvice() {
  const styles = useStyles();
  return (
    <View style={styles.advice}>
      <Text variant="heading">Start with a light</Text>
      <Text variant="detail" tone="muted" style={styles.words}>
        Pick a source from the palette. Whatever you add next lands on its beam.
      </Text>
    </View>
  );
}
