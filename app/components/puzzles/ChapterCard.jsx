import { useNavigation } from "@react-navigation/native";

import { chapterProgress, MOST_STARS } from "../../../modules/puzzles/index.js";
import { t } from "../../../modules/text/index.js";
import { useUnits } from "../../hooks/useUnits.js";
import { recordWords } from "../../utils/puzzles/puzzleWording.js";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Text from "../Text.jsx";
import Stars from "./Stars.jsx";

const TYPE_ICONS = { route: "flash-outline", predict: "pencil-outline" };
const STATE_ICONS = { locked: "lock-closed-outline", solved: "checkmark-circle" };

export default function ChapterCard({ chapter, progress, style }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { records, solved } = chapterProgress(chapter, progress);
  return (
    <Section
      title={t("puzzles:list.chapter", { number: chapter.number, title: chapter.title })}
      style={style}
    >
      <Row
        title={chapter.idea}
        tone="muted"
        trailing={
          <Text numeric variant="detail" tone="muted">
            {t("puzzles:list.chapterSolved", { solved, total: records.length })}
          </Text>
        }
      />
      {chapter.puzzles.map((puzzle, i) => {
        const { state, stars } = records[i];
        return (
          <Row
            key={puzzle.id}
            aria-label={t(`puzzles:list.spoken.${state}`, {
              title: puzzle.title,
              stars,
              most: MOST_STARS,
            })}
            icon={STATE_ICONS[state] ?? TYPE_ICONS[puzzle.type]}
            title={puzzle.title}
            detail={recordWords(puzzle, records[i], units)}
            trailing={<Stars small count={stars} />}
            disabled={state === "locked"}
            onPress={() => navigation.navigate("puzzle", { id: puzzle.id })}
          />
        );
      })}
    </Section>
  );
}
