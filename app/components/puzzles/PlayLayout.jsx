import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { chapters } from "../../content/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useShortcuts } from "../../hooks/useShortcuts.js";
import AlertText from "../AlertText.jsx";
import IconButton from "../IconButton.jsx";
import Screen from "../Screen.jsx";
import ScreenBar from "../ScreenBar.jsx";
import SectionLabel from "../SectionLabel.jsx";
import Text from "../Text.jsx";
import Viewfinder from "../Viewfinder.jsx";
import HintSheet from "./HintSheet.jsx";
import useStyles from "./PlayLayout.styles.js";

/** What both types of puzzle share: the bar, the goal, the `board`, and a deck of `children`. */
export default function PlayLayout({ puzzle, answer, board, keys, refusal, onFit, children }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { hasMouse } = useServices().device;
  const [showsHints, setShowsHints] = useState(false);
  useShortcuts({ "mod+z": answer.undo, "mod+shift+z": answer.redo, f: onFit });

  const beside = width > height;
  const chapter = chapters.find(({ number }) => number === puzzle.chapter);
  const place = `${chapter.puzzles.indexOf(puzzle) + 1} of ${chapter.puzzles.length}`;
  const goal = (
    <View style={styles.goal}>
      <Text variant={beside ? "heading" : "body"} tone="prose" style={refusal && styles.covered}>
        {puzzle.goal}
      </Text>
      {refusal && <AlertText text={refusal} style={styles.refusal} />}
    </View>
  );
  return (
    <Screen>
      <ScreenBar title={puzzle.title}>
        <IconButton
          label="Undo"
          icon="arrow-undo-outline"
          disabled={!answer.canUndo}
          onPress={answer.undo}
        />
        <IconButton label="Fit the board" icon="scan-outline" onPress={onFit} />
        <IconButton label="Hint" icon="bulb-outline" onPress={() => setShowsHints(true)} />
      </ScreenBar>
      {!beside && goal}
      <View style={[styles.body, beside && styles.bodyBeside]}>
        <Viewfinder style={styles.board}>{board}</Viewfinder>
        <ScrollView
          style={beside ? styles.side : styles.below}
          contentContainerStyle={styles.deckContent}
          alwaysBounceVertical={false}
        >
          {beside && (
            <View>
              <SectionLabel style={styles.goal}>{`${chapter.title} · ${place}`}</SectionLabel>
              {goal}
            </View>
          )}
          <View style={styles.deck}>
            {children}
            {hasMouse && keys && (
              <Text variant="caption" tone="faint" style={styles.keys}>
                {keys}
              </Text>
            )}
          </View>
        </ScrollView>
      </View>
      <HintSheet hints={puzzle.hints} visible={showsHints} onClose={() => setShowsHints(false)} />
    </Screen>
  );
}
