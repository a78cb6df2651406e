import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { sameData } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { useServices } from "../../context/ServicesContext.js";
import Button from "../Button.jsx";
import Icon from "../Icon.jsx";
import IconButton from "../IconButton.jsx";
import Segmented from "../Segmented.jsx";
import useStepStyles from "../steps/steps.styles.js";
import Text from "../Text.jsx";
import Touchable from "../Touchable.jsx";
import useStyles from "./notes.styles.js";

/** It takes the place of the button that was pressed, and so takes the focus too. */
function Page({ heading, onClose, children }) {
  const styles = useStyles();
  const page = useRef(null);
  useEffect(() => page.current.focus?.({ preventScroll: true }), []);
  return (
    <ScrollView
      ref={page}
      tabIndex={0}
      testID="experiment"
      style={styles.page}
      contentContainerStyle={styles.pageContent}
    >
      <View style={styles.header}>
        <View style={styles.heading}>{heading}</View>
        <IconButton
          label={t("notes:experiments.close")}
          icon="close"
          tone="muted"
          onPress={onClose}
        />
      </View>
      {children}
    </ScrollView>
  );
}

function Question({ experiment: { question, options }, onChoose, onClose }) {
  const styles = useStepStyles();
  const heading = (
    <Text role="heading" aria-level={2} variant="strong" style={styles.fill}>
      {question}
    </Text>
  );
  return (
    <Page heading={heading} onClose={onClose}>
      <View role="group" aria-label={t("notes:experiments.options")} style={styles.options}>
        {Object.entries(options).map(([id, text]) => (
          <Touchable key={id} style={styles.option} onPress={() => onChoose(id)}>
            <Icon name="radio-button-off" tone="faint" small />
            <Text variant="detail" style={styles.fill}>
              {text}
            </Text>
          </Touchable>
        ))}
      </View>
    </Page>
  );
}

const verdictOn = (isRight) =>
  t(isRight ? "notes:experiments.foreseen" : "notes:experiments.surprise");

function Result({ experiment: { options, answer, result }, choice, onClose }) {
  const styles = useStepStyles();
  const isRight = choice === answer;
  const tone = isRight ? "success" : "accent";
  const heading = (
    <>
      <Icon name={isRight ? "checkmark-circle" : "alert-circle"} tone={tone} />
      <Text role="heading" aria-level={2} variant="strong" tone={tone} style={styles.fill}>
        {verdictOn(isRight)}
      </Text>
    </>
  );
  return (
    <Page heading={heading} onClose={onClose}>
      <View>
        {!isRight && (
          <Text variant="detail" tone="muted">
            {t("notes:experiments.predicted", { option: options[choice] })}
          </Text>
        )}
        <Text variant="control">
          {t("notes:experiments.happened", { option: options[answer] })}
        </Text>
      </View>
      <Text tone="prose">{result}</Text>
    </Page>
  );
}

/** Asks what a change will do, and only then makes it. */
export default function Experiment({ experiment, nextId, original, scheme, onTry, onShow }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { announce } = useMessages();
  const [choice, setChoice] = useState(null);
  const close = () => onTry(null);

  function choose(id) {
    const isRight = id === experiment.answer;
    setChoice(id);
    onShow(experiment.scheme);
    if (isRight) haptics.success();
    announce(t("common:labelled", { label: verdictOn(isRight), value: experiment.result }));
  }

  if (!choice) return <Question experiment={experiment} onChoose={choose} onClose={close} />;

  const stages = { before: original, after: experiment.scheme };
  return (
    <>
      <Result experiment={experiment} choice={choice} onClose={close} />
      <View style={styles.actions}>
        <Segmented
          label={t("notes:experiments.compare")}
          choices={{ before: t("notes:experiments.before"), after: t("notes:experiments.after") }}
          value={Object.keys(stages).find((id) => sameData(stages[id].elements, scheme.elements))}
          onChange={(id) => onShow(stages[id])}
        />
        <Button
          compact
          kind="primary"
          label={t(nextId ? "notes:experiments.next" : "common:done")}
          style={styles.next}
          onPress={() => onTry(nextId)}
        />
      </View>
    </>
  );
}
