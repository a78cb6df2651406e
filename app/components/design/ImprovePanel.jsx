import { useRef } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { formatSpot } from "../../utils/design/wording.js";
import AlertText from "../AlertText.jsx";
import Button from "../Button.jsx";
import Remark from "../measure/Remark.jsx";
import useStyles from "./design.styles.js";
import GoalForm from "./GoalForm.jsx";
import Panel from "./Panel.jsx";

const unbroken = (mm) => formatSpot(mm).replace(" ", "\u00a0");

function Outcome({ outcome: { problem, beforeMm, afterMm, isDone }, airyMm }) {
  if (problem) return <AlertText variant="detail" text={t(`design:problems.${problem}`)} />;
  const isPerfect = (afterMm ?? beforeMm) < airyMm;
  const limit = isPerfect && <Remark>{t("design:improve.diffractionLimited")}</Remark>;
  const unchanged = isDone ? "design:improve.noGain" : "design:improve.stopped";
  const text =
    afterMm === undefined
      ? t(unchanged)
      : t("design:improve.improved", { before: unbroken(beforeMm), after: unbroken(afterMm) });
  return (
    <>
      <AlertText variant="control" tone={afterMm < beforeMm ? "success" : "text"} text={text} />
      {limit}
    </>
  );
}

/** `improvement` comes from useImprovement, and `settings` are the controls for the conditions. */
export default function ImprovePanel({
  rows,
  judgement,
  goal,
  improvement,
  spots,
  settings,
  onGoal,
  onStart,
}) {
  const styles = useStyles();
  const scroller = useRef(null);
  const { isRunning, outcome, stop } = improvement;
  function start() {
    scroller.current.scrollTo({ y: 0, animated: false });
    onStart();
  }
  const button = isRunning ? (
    <Button icon="stop-outline" label={t("design:improve.stop")} onPress={stop} />
  ) : (
    <Button
      kind="primary"
      icon="sparkles-outline"
      label={t("design:improve.start")}
      onPress={start}
    />
  );
  return (
    <Panel ref={scroller} footer={button}>
      <View style={styles.stack}>
        {spots}
        {outcome ? (
          <Outcome outcome={outcome} airyMm={judgement.airyMm} />
        ) : (
          <Remark>{t(isRunning ? "design:improve.working" : "design:improve.invitation")}</Remark>
        )}
      </View>
      <GoalForm
        {...{ rows, goal }}
        focalMm={judgement.focalMm}
        disabled={isRunning}
        onChange={onGoal}
      />
      {settings}
    </Panel>
  );
}
