import { View } from "react-native";

import { isPrediction } from "../../../modules/steps/index.js";
import { t } from "../../../modules/text/index.js";
import Button from "../Button.jsx";
import IconButton from "../IconButton.jsx";
import useStyles from "./steps.styles.js";

const MISSES_BEFORE_HELP = 2;

function mainAction({ play: { step, status, answer, reopen }, table, handsIn, onSubmit, onNext }) {
  if (status === "done") return { label: t("steps:actions.continue"), onPress: onNext };
  if (status === "missed") return { label: t("steps:actions.retry"), onPress: reopen };
  if (table?.toRecord > 0) {
    const reading = { number: table.cells.length + 1, total: step.rows };
    const label = table.isRepeat ? t("steps:table.change") : t("steps:actions.record", reading);
    return { label, disabled: table.isRepeat, onPress: table.record };
  }
  if (handsIn && !answer)
    return { label: t("steps:actions.skip"), kind: "secondary", onPress: onNext };
  const id = isPrediction(step) ? "test" : "check";
  return {
    label: t(`steps:actions.${handsIn ? "handIn" : id}`),
    disabled: !answer,
    onPress: onSubmit,
  };
}

/** The one main button, which keeps its place, and the helps beside it. */
export default function StepActions({ drawing, hint, ...props }) {
  const styles = useStyles();
  const { step, status, attempts, showAnswer } = props.play;
  const { undo, canUndo } = drawing ?? props.table ?? {};
  const isOpen = status === "open" || status === "judging";
  return (
    <View style={styles.actions}>
      {isOpen && (step.hint || hint.canShowDrawing) && (
        <IconButton
          filled
          label={t(step.hint ? "steps:actions.hint" : "steps:actions.help")}
          icon={step.hint ? "bulb-outline" : "help-outline"}
          active={hint.isShown}
          style={styles.help}
          onPress={hint.toggle}
        />
      )}
      {isOpen && undo && (
        <IconButton
          filled
          label={t("common:undo")}
          icon="arrow-undo-outline"
          disabled={!canUndo}
          style={styles.help}
          onPress={undo}
        />
      )}
      {status === "missed" && attempts.length >= MISSES_BEFORE_HELP && (
        <Button label={t("steps:actions.show")} style={styles.fill} onPress={showAnswer} />
      )}
      <Button
        testID="step-action"
        kind="primary"
        aria-busy={status === "judging"}
        style={styles.fill}
        {...mainAction(props)}
      />
    </View>
  );
}
