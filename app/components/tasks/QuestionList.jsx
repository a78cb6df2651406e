import { t } from "../../../modules/text/index.js";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import QuestionWords from "./QuestionWords.jsx";

// No tick, which would be taken for a mark.
const ICONS = { done: "ellipse", begun: "contrast", none: "ellipse-outline" };

/**
 * Which questions are `done`, or only have something `given`. Each leads back to its question. A lesson's
 * later prompts are hidden, since they may tell the result of an earlier prediction.
 */
export default function QuestionList({ questions, isLesson, given, done, onPick }) {
  const states = done.map((isDone, i) => (isDone && "done") || (given[i] ? "begun" : "none"));
  return (
    <Section
      title={t("tasks:playing.answered", { done: done.filter(Boolean).length, total: done.length })}
    >
      {questions.map((question, i) => (
        <QuestionWords key={question.id} question={question}>
          {({ prompt }) => (
            <Row
              leading={<Icon small name={ICONS[states[i]]} tone={done[i] ? "accent" : "faint"} />}
              title={t("tasks:playing.questionState", {
                number: i + 1,
                state: t(`tasks:playing.states.${states[i]}`),
              })}
              detail={isLesson && !done[i] ? undefined : prompt}
              onPress={() => onPick(i)}
            />
          )}
        </QuestionWords>
      ))}
    </Section>
  );
}
