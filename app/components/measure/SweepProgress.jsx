import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { View } from "react-native";

import { extremesOf, planSweep } from "../../../modules/sweep/index.js";
import { useJob } from "../../hooks/compute/useJob.js";
import Button from "../Button.jsx";
import Text from "../Text.jsx";
import SweepCurve from "./SweepCurve.jsx";
import useStyles from "./SweepProgress.styles.js";
import ToolBody from "./ToolBody.jsx";

/**
 * Sweeps the elements as they were when it appeared, for as long as it is shown.
 * `onStop` gets `{elements, plan, points}`, or null on Cancel.
 */
export default function SweepProgress({ choices, onStop, ...props }) {
  const styles = useStyles();
  const [elements] = useState(props.elements);
  const { start, progress: { part = 0, outline = [] } = {} } = useJob("sweep");
  const percent = Math.floor(100 * part);
  // A number that was still being typed arrives in `choices` just after the start.
  const plan = useMemo(() => planSweep(elements, choices), [elements, choices]);

  const finish = useEffectEvent((points) => onStop({ elements, plan, points }));
  useEffect(() => {
    start({ elements, choices }).then((points) => finish(points));
  }, [start, elements, choices]);

  const hasCurve = plan.from !== plan.to && extremesOf(outline) !== null;
  return (
    <ToolBody
      actions={<Button compact label="Cancel" style={styles.cancel} onPress={() => onStop(null)} />}
    >
      <Text numeric variant="control">{`Sweeping ${plan.name}: ${percent}%`}</Text>
      <View
        accessible
        role="progressbar"
        aria-label="Sweep"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      {hasCurve && <SweepCurve plan={plan} points={outline} />}
    </ToolBody>
  );
}
