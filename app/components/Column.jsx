import { ScrollView } from "react-native";

import useStyles from "./layout.styles.js";

/** Scrolling content, kept to a width that is easy to read. */
export default function Column({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.column}
    >
      {children}
    </ScrollView>
  );
}
