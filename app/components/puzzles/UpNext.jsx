import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Svg from "react-native-svg";

import { sumOf } from "../../../modules/basics/index.js";
import {
  chapterProgress,
  MOST_STARS,
  nextPuzzle,
  puzzlePicture,
} from "../../../modules/puzzles/index.js";
import { chapters, puzzles } from "../../content/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import Shapes from "../board/Shapes.jsx";
import Button from "../Button.jsx";
import Metric from "../measure/Metric.jsx";
import Section from "../Section.jsx";
import Text from "../Text.jsx";
import useStyles from "./UpNext.styles.js";

/** The next puzzle to play, over the totals so far. */
export default function UpNext({ progress }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const side = Math.round(0.75 * useTheme().widths.card);
  const totals = chapters.map((chapter) => chapterProgress(chapter, progress));
  const sum = (name) => sumOf(totals, (chapter) => chapter[name]);
  const next = nextPuzzle(chapters, progress);

  return (
    <Section title={next ? "Up next" : "Every puzzle solved"}>
      {next && (
        <View style={styles.next}>
          <Svg aria-hidden width={side} height={side}>
            <Shapes shapes={puzzlePicture(next, { width: side, height: side })} />
          </Svg>
          <View style={styles.words}>
            <Text variant="heading">{next.title}</Text>
            <Text variant="detail" tone="muted">
              {next.goal}
            </Text>
            <Button
              compact
              kind="primary"
              icon="play"
              label="Play"
              onPress={() => navigation.navigate("puzzle", { id: next.id })}
              style={styles.play}
            />
          </View>
        </View>
      )}
      <View style={styles.totals}>
        <Metric large label={`of ${puzzles.length} solved`} value={`${sum("solved")}`} />
        <Metric large label={`of ${puzzles.length * MOST_STARS} stars`} value={`${sum("stars")}`} />
      </View>
    </Section>
  );
}
