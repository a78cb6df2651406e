import { useWindowDimensions, View } from "react-native";

import { useTheme } from "../../context/ThemeContext.jsx";
import Scroller from "./Scroller.jsx";
import useStyles from "./StepLayout.styles.js";

const SHORT_UNDER = 700;

/**
 * The board keeps its share of the room however long the words are: only they scroll. One that
 * `isTall` has an instrument too, so on a short phone the prompt goes once the step `isDone`. One that
 * `hasReadings` under it gets the same larger share.
 */
export default function StepLayout({
  prompt,
  board,
  actions,
  isTall,
  hasReadings,
  isDone,
  deckKey,
  children,
}) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_UNDER * useTheme().textScale;
  const beside = width > height;
  return (
    <View style={[styles.player, beside && styles.playerBeside]}>
      {!beside && !(isShort && isTall && isDone) && (
        <Scroller style={[styles.column, styles.above]} contentStyle={styles.prompt}>
          {prompt}
        </Scroller>
      )}
      <View style={[styles.board, (isTall || hasReadings) && styles.tallBoard]}>{board}</View>
      <View style={beside ? styles.side : [styles.column, styles.shrinking]}>
        <Scroller key={deckKey} contentStyle={styles.deck}>
          {beside && <View style={styles.promptBeside}>{prompt}</View>}
          {children}
        </Scroller>
        {actions}
      </View>
    </View>
  );
}
