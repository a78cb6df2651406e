import { ScrollView, useWindowDimensions, View } from "react-native";

import useStyles from "./measure.styles.js";

const TALL_WINDOW = 780;

/**
 * An instrument's scrolling content, over `actions` that stay in reach. Where that would leave too
 * little height for a plot, they scroll with it.
 */
export default function ToolBody({ actions, hasPlot, children }) {
  const styles = useStyles();
  const isPinned = useWindowDimensions().height >= TALL_WINDOW || !hasPlot;
  const bar = actions && (
    <View style={[styles.actions, isPinned && styles.pinnedActions]}>{actions}</View>
  );
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.bodyScroller}
        contentContainerStyle={styles.body}
      >
        {children}
        {!isPinned && bar}
      </ScrollView>
      {isPinned && bar}
    </>
  );
}
