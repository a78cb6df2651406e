import { t } from "../../../modules/text/index.js";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Text from "../Text.jsx";
import QuestionWords from "./QuestionWords.jsx";

const LOOKS = {
  right: { name: "checkmark-circle", tone: "success" },
  wrong: { name: "close-circle-outline", tone: "danger" },
  none: { name: "remove-circle-outline", tone: "faint" },
};

export const stateOf = (mark) => (mark ? (mark.isRight && "right") || "wrong" : "none");

const remarksOn = ({ answer, truth, isRight, feedback }, { sayAnswer, sayFeedback }) =>
  [
    truth && t("tasks:marks.given", { answer: sayAnswer(answer) }),
    truth && !isRight && t("tasks:marks.truth", { answer: sayAnswer(truth) }),
    feedback && !answer?.choice && sayFeedback(feedback),
  ]
    .filter(Boolean)
    .join("\n");

/** One pupil's `marks`, question by question. */
export default function PupilMarks({ title, questions, marks, onPick }) {
  const rowOf = (mark, i, words) => {
    const remarks = mark && remarksOn(mark, words);
    return (
      <Row
        leading={<Icon {...LOOKS[stateOf(mark)]} />}
        title={t("tasks:playing.questionState", {
          number: i + 1,
          state: t(`tasks:marks.${stateOf(mark)}`),
        })}
        detail={words.prompt}
        onPress={onPick && (() => onPick(i))}
      >
        {remarks ? (
          <Text variant="detail" tone="prose">
            {remarks}
          </Text>
        ) : null}
      </Row>
    );
  };
  return (
    <Section title={title}>
      {questions.map((question, i) => (
        <QuestionWords key={question.id} question={question} answer={marks[i]?.answer}>
          {(words) => rowOf(marks[i], i, words)}
        </QuestionWords>
      ))}
    </Section>
  );
}
