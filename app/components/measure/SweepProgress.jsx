import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

import { planSweep, sweep } from "../../../modules/instruments/index.js";
import { parametersOf } from "../../../modules/studio/index.js";
import { runInSlices } from "../../utils/runInSlices.js";
import Button from "../Button.jsx";
import Metric from "./Metric.jsx";
import useStyles from "./SweepProgress.styles.js";
import ToolBody from "./ToolBody.jsx";

/**
 * Sweeps the elements as they were when it appeared, between touches, for as long as it is shown.
 * `onStop` gets `{elements, plan, points}`, or null on Cancel.
 */
export default function SweepProgress({ choices, onStop, ...props }) {
  const styles = useStyles();
  const [elements] = useState(props.elements);
  const [percent, setPercent] = useState(0);
  const finish = useEffectEvent(onStop);

  // A number that was still being typed arrives in `choices` just after the start.
  useEffect(() => {
    const plan = planSweep(elements, choices, parametersOf);
    const steps = sweep(elements, plan, (part) => setPercent(Math.floor(100 * part)));
    return runInSlices(steps, (points) => finish({ elements, plan, points }));
  }, [elements, choices]);

  return (
    <ToolBody
      actions={<Button compact label="Cancel" style={styles.cancel} onPress={() => onStop(null)} />}
    >
      <Metric large label="Swept" value={`${percent}%`} />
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
    </ToolBody>
  );
}
