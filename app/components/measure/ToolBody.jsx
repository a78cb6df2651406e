import { ScrollView, View } from "react-native";

import useStyles from "./ToolBody.styles.js";

/** An instrument's scrolling content, over the `actions` that always stay in reach. */
export default function ToolBody({ actions, children }) {
  const styles = useStyles();
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {actions && <View style={styles.actions}>{actions}</View>}
    </>
  );
}
