import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { chapters } from "../../content/puzzles/index.js";
import { usePuzzleTask } from "../../context/PuzzleTaskContext.js";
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

function placeInChapter(puzzle) {
  const chapter = chapters.find(({ number }) => number === puzzle.chapter);
  return t("puzzles:play.place", {
    chapter: chapter.title,
    place: chapter.puzzles.findIndex(({ id }) => id === puzzle.id) + 1,
    total: chapter.puzzles.length,
  });
}

/** The bar, the goal, the `board`, and a deck of `children` that gives way to a `verdict`. */
export default function PlayLayout({
  puzzle,
  answer,
  board,
  keys,
  warning,
  verdict,
  onFit,
  children,
}) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { hasMouse } = useServices().device;
  const task = usePuzzleTask();
  const [showsHints, setShowsHints] = useState(false);
  useShortcuts({ "mod+z": answer.undo, "mod+shift+z": answer.redo, f: onFit });

  const beside = width > height;
  const place = task?.place ?? placeInChapter(puzzle);
  const goal = (
    <Text variant={beside ? "heading" : "body"} tone="prose" style={styles.goal}>
      {puzzle.goal}
    </Text>
  );
  return (
    <Screen>
      <ScreenBar title={puzzle.title}>
        <IconButton
          label={t("common:undo")}
          icon="arrow-undo-outline"
          disabled={!answer.canUndo}
          onPress={answer.undo}
        />
        <IconButton label={t("puzzles:play.fit")} icon="scan-outline" onPress={onFit} />
        {puzzle.hints.length > 0 && (
          <IconButton
            label={t("puzzles:play.hint")}
            icon="bulb-outline"
            onPress={() => setShowsHints(true)}
          />
        )}
        {task?.tools}
      </ScreenBar>
      {!beside && goal}
      <View style={[styles.body, beside && styles.bodyBeside]}>
        <Viewfinder style={styles.board}>
          {board}
          {warning && <AlertText variant="detail" text={warning} style={styles.warning} />}
        </Viewfinder>
        <View style={beside ? styles.side : styles.below}>
          {beside && <SectionLabel style={styles.goal}>{place}</SectionLabel>}
          {beside && goal}
          {verdict || (
            <ScrollView
              style={styles.scroller}
              contentContainerStyle={styles.deck}
              alwaysBounceVertical={false}
            >
              {children}
              {hasMouse && (
                <Text variant="caption" tone="faint" style={styles.keys}>
                  {keys}
                </Text>
              )}
            </ScrollView>
          )}
        </View>
      </View>
      <HintSheet puzzle={puzzle} visible={showsHints} onClose={() => setShowsHints(false)} />
    </Screen>
  );
}
