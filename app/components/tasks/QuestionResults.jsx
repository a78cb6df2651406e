import { View } from "react-native";

import { groupBy } from "../../../modules/basics/index.js";
import { formatNumber, t } from "../../../modules/text/index.js";
import Section from "../Section.jsx";
import Text from "../Text.jsx";
import ClassPicture from "./ClassPicture.jsx";
import QuestionWords from "./QuestionWords.jsx";
import useStyles from "./tasks.styles.js";

const DRAWN = ["draw", "predict"];

/** How the class went wrong, the commonest way first. */
function missesIn(marks, { sayAnswer, sayFeedback }) {
  const alike = groupBy(
    marks.filter((mark) => !mark?.isRight),
    (mark) => JSON.stringify(mark?.answer?.choice ?? mark?.feedback),
  );
  function describe(mark) {
    if (!mark) return t("tasks:marks.none");
    return mark.answer?.choice ? sayAnswer(mark.answer) : sayFeedback(mark.feedback);
  }
  return Array.from(alike.values(), (group) => ({
    words: describe(group[0]),
    count: group.length,
  })).sort((a, b) => b.count - a.count);
}

/** How the whole class did on one question. */
export default function QuestionResults({ task, question, index, rows }) {
  const styles = useStyles();
  const marks = rows.map((row) => row.marks[index]);
  const score = marks.filter((mark) => mark?.isRight).length;
  const truth = !task.vary && marks.find((mark) => mark?.truth)?.truth;
  return (
    <Section>
      <QuestionWords question={question}>
        {(words) => (
          <View style={styles.padded}>
            <View style={styles.line}>
              <Text role="heading" aria-level={2} variant="strong" style={styles.fill}>
                {t("tasks:playing.question", { number: index + 1 })}
              </Text>
              <Text numeric variant="control" tone="muted">
                {t("tasks:class.scoreRight", { score, total: rows.length })}
              </Text>
            </View>
            <View style={styles.track}>
              <View style={[styles.share, { width: `${(100 * score) / rows.length}%` }]} />
            </View>
            <Text tone="prose">{words.prompt}</Text>
            {truth && (
              <Text variant="detail" tone="success">
                {t("tasks:marks.truth", { answer: words.sayAnswer(truth) })}
              </Text>
            )}
            {missesIn(marks, words).map((miss, i) => (
              <View key={i} style={styles.line}>
                <Text numeric variant="control" tone="danger" style={styles.count}>
                  {formatNumber(miss.count)}
                </Text>
                <Text variant="detail" tone="muted" style={styles.fill}>
                  {miss.words}
                </Text>
              </View>
            ))}
          </View>
        )}
      </QuestionWords>
      {DRAWN.includes(question.kind) && <ClassPicture {...{ task, index, rows }} />}
    </Section>
  );
}
