import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import { useSelector } from "react-redux";

import { nextPuzzle, studioScheme } from "../../../modules/puzzles/index.js";
import { t } from "../../../modules/text/index.js";
import { chapters } from "../../content/puzzles/index.js";
import { usePuzzleTask } from "../../context/PuzzleTaskContext.js";
import { useOpenInStudio } from "../../hooks/library/useOpenInStudio.js";
import { selectProgress } from "../../store/progressSlice.js";
import Button from "../Button.jsx";
import Text from "../Text.jsx";
import Stars from "./Stars.jsx";
import useStyles from "./puzzles.styles.js";

/** How an answer fared, why light goes that way, and where to go. Only the words scroll. */
export default function Verdict({ puzzle, pieces = [], verdict, words, onRetry }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openInStudio = useOpenInStudio();
  const task = usePuzzleTask();
  const next = nextPuzzle(chapters, useSelector(selectProgress), puzzle.id);

  const retry = { label: t("puzzles:verdict.retry"), onPress: onRetry };
  const onward = next
    ? { label: t("puzzles:verdict.next"), onPress: () => navigation.setParams({ id: next.id }) }
    : { label: t("puzzles:verdict.all"), onPress: () => navigation.goBack() };

  return (
    <View style={styles.verdict}>
      <View style={styles.headline}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          tone={verdict.solved ? "success" : "danger"}
        >
          {words.title}
        </Text>
        {verdict.solved && <Stars count={verdict.stars} />}
        {verdict.solved && <Button compact kind="quiet" {...retry} style={styles.retry} />}
      </View>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        alwaysBounceVertical={false}
        style={styles.explanation}
        contentContainerStyle={styles.paragraphs}
      >
        <Text variant="detail" tone="muted">
          {words.detail}
        </Text>
        {words.remark && <Text variant="detail">{words.remark}</Text>}
        {puzzle.lesson && (
          <Text variant="detail" tone="prose">
            {puzzle.lesson}
          </Text>
        )}
      </ScrollView>
      <View style={styles.actions}>
        {!task && (
          <Button
            compact
            label={t("puzzles:verdict.openInStudio")}
            onPress={() => openInStudio(studioScheme(puzzle, pieces))}
            style={styles.action}
          />
        )}
        <Button
          compact
          kind="primary"
          {...(task?.onward ?? (verdict.solved ? onward : retry))}
          style={styles.action}
        />
      </View>
    </View>
  );
}
