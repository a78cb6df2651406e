import { ScrollView, useWindowDimensions, View } from "react-native";

import useStyles from "./StepLayout.styles.js";

/** The board keeps its share of the room however long the words are: only they scroll. */
export default function StepLayout({ prompt, board, actions, isTall, deckKey, children }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const beside = width > height;
  const scrolling = { tabIndex: 0, persistentScrollbar: true, alwaysBounceVertical: false };
  return (
    <View style={[styles.player, beside && styles.playerBeside]}>
      {!beside && (
        <ScrollView
          style={[styles.column, styles.above]}
          contentContainerStyle={styles.prompt}
          {...scrolling}
        >
          {prompt}
        </ScrollView>
      )}
      <View style={[styles.board, isTall && styles.tallBoard]}>{board}</View>
      <View style={beside ? styles.side : [styles.column, styles.below]}>
        <ScrollView
          key={deckKey}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.deck}
          {...scrolling}
        >
          {beside && <View style={styles.promptBeside}>{prompt}</View>}
          {children}
        </ScrollView>
        {actions}
      </View>
    </View>
  );
}
