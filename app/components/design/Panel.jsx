import { ScrollView, View } from "react-native";

import useStyles from "./design.styles.js";

/** What a tab holds, scrolling over a `footer` that stays in reach. `ref` is the scroller's. */
export default function Panel({ ref, footer, children }) {
  const styles = useStyles();
  return (
    <>
      <ScrollView
        ref={ref}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}
