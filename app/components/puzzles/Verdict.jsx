import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { nextPuzzle, studioScheme } from "../../../modules/puzzles/index.js";
import { chapters } from "../../content/index.js";
import { useOpenInStudio } from "../../hooks/library/useOpenInStudio.js";
import { selectProgress } from "../../store/progressSlice.js";
import Button from "../Button.jsx";
import Text from "../Text.jsx";
import Stars from "./Stars.jsx";
import useStyles from "./Verdict.styles.js";

/** How an answer fared, why light goes that way, and where to go from here. */
export default function Verdict({ puzzle, pieces = [], verdict, title, detail, onRetry }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openInStudio = useOpenInStudio();
  const next = nextPuzzle(chapters, useSelector(selectProgress), puzzle.id);

  const retry = { label: "Try again", onPress: onRetry };
  const onward = next
    ? { label: "Next puzzle", onPress: () => navigation.setParams({ id: next.id }) }
    : { label: "All puzzles", onPress: () => navigation.goBack() };

  return (
    <View style={styles.card}>
      <View style={styles.headline}>
        <View style={styles.outcome}>
          <View style={styles.headline}>
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              tone={verdict.solved ? "success" : "danger"}
            >
              {title}
            </Text>
            {verdict.solved && <Stars count={verdict.stars} />}
          </View>
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        </View>
        {verdict.solved && <Button compact kind="quiet" {...retry} />}
      </View>
      <Text variant="detail" tone="prose">
        {puzzle.lesson}
      </Text>
      <View style={styles.actions}>
        <Button
          compact
          label="Open in Studio"
          onPress={() => openInStudio(studioScheme(puzzle, pieces))}
          style={styles.action}
        />
        <Button
          compact
          kind="primary"
          {...(verdict.solved ? onward : retry)}
          style={styles.action}
        />
      </View>
    </View>
  );
}
