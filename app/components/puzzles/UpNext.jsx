import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Svg from "react-native-svg";
import { useSelector } from "react-redux";

import { sumOf } from "../../../modules/basics/index.js";
import {
  chapterProgress,
  MOST_STARS,
  nextPuzzle,
  puzzlePicture,
  puzzleToResume,
} from "../../../modules/puzzles/index.js";
import { t } from "../../../modules/text/index.js";
import { chapters, puzzles } from "../../content/puzzles/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import Shapes from "../board/Shapes.jsx";
import Button from "../Button.jsx";
import Metric from "../measure/Metric.jsx";
import Section from "../Section.jsx";
import Text from "../Text.jsx";
import useStyles from "./puzzles.styles.js";

/** The next puzzle to play, over the totals so far. */
export default function UpNext({ progress }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const side = Math.round(0.75 * useTheme().widths.card);
  const totals = chapters.map((chapter) => chapterProgress(chapter, progress));
  const sum = (name) => sumOf(totals, (chapter) => chapter[name]);
  const begun = useSelector(({ answers }) => puzzleToResume(chapters, progress, answers));
  const next = begun ?? nextPuzzle(chapters, progress);

  return (
    <Section title={t(next ? "puzzles:list.upNext" : "puzzles:list.allSolved")}>
      {next && (
        <View style={styles.next}>
          <Svg aria-hidden width={side} height={side}>
            <Shapes shapes={puzzlePicture(next, { width: side, height: side })} />
          </Svg>
          <View style={styles.nextWords}>
            <Text variant="heading">{next.title}</Text>
            <Text variant="detail" tone="muted">
              {next.goal}
            </Text>
            <Button
              compact
              kind="primary"
              icon="play"
              label={t(begun ? "puzzles:list.continue" : "puzzles:list.play")}
              onPress={() => navigation.navigate("puzzle", { id: next.id })}
              style={styles.play}
            />
          </View>
        </View>
      )}
      <View style={styles.totals}>
        <Metric
          large
          label={t("puzzles:list.ofSolved", { total: puzzles.length })}
          value={`${sum("solved")}`}
        />
        <Metric
          large
          label={t("puzzles:list.ofStars", { total: puzzles.length * MOST_STARS })}
          value={`${sum("stars")}`}
        />
      </View>
    </Section>
  );
}
