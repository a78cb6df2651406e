import { View } from "react-native";

import { extremesOf } from "../../../modules/sweep/index.js";
import { formatAmount, say, t } from "../../../modules/text/index.js";
import Button from "../Button.jsx";
import Text from "../Text.jsx";
import useStyles from "./measure.styles.js";
import SweepCurve from "./SweepCurve.jsx";
import ToolBody from "./ToolBody.jsx";

/** The `part` of a sweep that is done, and the `outline` of its curve so far. */
export default function SweepProgress({ plan, part = 0, outline = [], onCancel }) {
  const styles = useStyles();
  const percent = Math.floor(100 * part);
  return (
    <ToolBody
      actions={<Button compact label={t("common:cancel")} style={styles.grow} onPress={onCancel} />}
    >
      <Text numeric variant="control">
        {t("measure:sweep.progress", {
          name: say(plan.label),
          share: formatAmount(percent / 100, "share"),
        })}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={t("measure:tools.sweep")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progressTrack}
      >
        <View style={[styles.progress, { width: `${percent}%` }]} />
      </View>
      {plan.hasRange && extremesOf(outline) && <SweepCurve plan={plan} points={outline} />}
    </ToolBody>
  );
}
