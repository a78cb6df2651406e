import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";

import { isPrediction, sayPlainly } from "../../../modules/steps/index.js";
import { formatFigure, inTurn, t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import { useUnits } from "../../hooks/useUnits.js";
import SectionLabel from "../SectionLabel.jsx";
import Text from "../Text.jsx";
import { MarkIcon, partName } from "./DrawingParts.jsx";
import Prose from "./Prose.jsx";
import useStyles from "./steps.styles.js";

function headlineOf(step, { verdict, wasShown }) {
  if (wasShown) return "shown";
  if (isPrediction(step)) return verdict.isRight ? "foreseen" : "surprise";
  return verdict.isRight ? "right" : "missed";
}

/** A choice or a number, with what happened beside it after a wrong prediction. */
function Answers({ step, attempt: { answer, truth, verdict }, words }) {
  const styles = useStyles();
  const units = useUnits();
  const textOf = ({ choice, value }) =>
    choice
      ? step.options.find(({ id }) => id === choice).text
      : formatFigure(value, words.unitOf(step), units);
  if (!isPrediction(step) || verdict.isRight)
    return <Prose text={textOf(answer)} say={words.before} variant="control" />;
  return (
    <View style={styles.pair}>
      {Object.entries({ predicted: answer, happened: truth }).map(([id, it]) => (
        <View key={id} style={[styles.compared, id === "happened" && styles.truth]}>
          <Text variant="caption" tone={id === "happened" ? "success" : "muted"}>
            {t(`steps:verdicts.${id}`)}
          </Text>
          <Prose text={textOf(it)} say={words.before} variant={it.choice ? "detail" : "heading"} />
        </View>
      ))}
    </View>
  );
}

/** What needs mending comes first. */
function PartMarks({ step, marks, words }) {
  const styles = useStyles();
  const marked = step.parts
    .map((part, i) => ({ part, ...marks[i] }))
    .sort((a, b) => a.isRight - b.isRight);
  return marked.map(({ part, isRight, feedback }) => (
    <View key={part.id} style={styles.remark}>
      <MarkIcon small isRight={isRight} />
      <View style={styles.fill}>
        <Text variant="control">{partName(part, words)}</Text>
        {feedback && <Prose text={feedback} say={words.after} variant="detail" tone="prose" />}
      </View>
    </View>
  ));
}

function Working({ lines, words }) {
  const styles = useStyles();
  return (
    <View style={styles.working}>
      <SectionLabel>{t("steps:verdicts.working")}</SectionLabel>
      {lines.map((line, i) => (
        <View key={i} style={styles.remark}>
          <Text variant="control" tone="faint" numeric>
            {i + 1}
          </Text>
          <Prose text={line} say={words.after} variant="detail" tone="prose" style={styles.fill} />
        </View>
      ))}
    </View>
  );
}

/** How the last attempt fared, and once the step is done, what it showed. */
export default function Outcome({ play: { step, status, attempts }, words }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { announce } = useMessages();
  const attempt = attempts.at(-1);
  const { isRight, feedback, marks } = attempt.verdict;
  const isDone = status === "done";
  const headline = t(`steps:verdicts.${headlineOf(step, attempt)}`);
  const listsParts = !isRight && step.parts?.length > 1;
  const remarks = [feedback, isDone && step.result].filter(Boolean);

  const tell = useEffectEvent(() => {
    if (isRight) haptics.success();
    const spoken = remarks.map((text) => sayPlainly(text, words.after));
    announce(inTurn([headline, spoken.join(" ")]).trim());
  });
  useEffect(() => tell(), [attempt]);

  return (
    <View testID="outcome" style={[styles.outcome, isRight && styles.truth]}>
      <View style={styles.row}>
        <MarkIcon isRight={isRight} />
        <Text
          role="heading"
          aria-level={2}
          variant="strong"
          tone={isRight ? "success" : "accent"}
          style={styles.fill}
        >
          {headline}
        </Text>
      </View>
      {(step.kind === "choose" || step.kind === "number") && (
        <Answers {...{ step, attempt, words }} />
      )}
      {listsParts && <PartMarks {...{ step, marks, words }} />}
      {remarks.slice(listsParts ? 1 : 0).map((text, i) => (
        <Prose key={i} text={text} say={words.after} variant="detail" tone="prose" />
      ))}
      {isDone && step.working.length > 0 && <Working lines={step.working} words={words} />}
    </View>
  );
}
