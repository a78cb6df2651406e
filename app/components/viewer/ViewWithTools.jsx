import { View } from "react-native";

import useStyles from "./viewer.styles.js";

/** One view of a SchemeStage. Its `tools` stand in a bar below it, where they cover no reading. */
export default function ViewWithTools({ tools, children }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.stage}>{children}</View>
      <View style={styles.bar}>{tools}</View>
    </>
  );
}
