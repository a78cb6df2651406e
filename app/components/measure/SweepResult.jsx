import { useMemo } from "react";
import { useDispatch } from "react-redux";

import { extremesOf, sweepNow, sweepToCsv } from "../../../modules/sweep/index.js";
import { formatAmount, formatInUnit } from "../../../modules/text/index.js";
import { useScrubGesture } from "../../hooks/editor/useScrubGesture.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import { useUnits } from "../../hooks/useUnits.js";
import { itemsChanged } from "../../store/editorSlice.js";
import Button from "../Button.jsx";
import RulerSlider from "../fields/RulerSlider.jsx";
import IconButton from "../IconButton.jsx";
import Text from "../Text.jsx";
import Guidance from "./Guidance.jsx";
import Metrics from "./Metrics.jsx";
import SweepCurve from "./SweepCurve.jsx";
import ToolBody from "./ToolBody.jsx";
import useStyles from "./tools.styles.js";

const EXTREMES = { lowest: "Lowest", highest: "Highest" };

export default function SweepResult({ scheme, rays, settled, result, onClose }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const shareFile = useShareFile();
  const scrubGesture = useScrubGesture();
  const units = useUnits();
  const { plan, points } = result;
  const { field } = plan.number;
  const extremes = useMemo(() => extremesOf(points), [points]);
  const now = useMemo(() => sweepNow(result, rays), [result, rays]);

  if (!extremes || plan.from === plan.to) {
    const message = extremes
      ? "From and To are the same. Give the sweep a range."
      : `${plan.reading.name} has no value anywhere in this range. Check that light gets there.`;
    const back = <Button compact label="Change the sweep" style={styles.grow} onPress={onClose} />;
    return <Guidance title="No curve" message={message} actions={back} />;
  }

  const canScrub = now !== null && !now.element.locked;
  function scrubTo(value) {
    const { elements, problem } = plan.number.set({ ...plan.element, locked: false }, value);
    if (!problem) dispatch(itemsChanged({ elements, run: "sweep" }));
    return problem;
  }
  const exportCsv = () =>
    shareFile({
      name: `${scheme.name} sweep.csv`,
      mimeType: "text/csv",
      text: sweepToCsv(plan, points, units),
    });

  const actions = (
    <>
      <IconButton filled label="Change the sweep" icon="options-outline" onPress={onClose} />
      {Object.entries(EXTREMES).map(([end, label]) => (
        <Button
          key={end}
          compact
          label={label}
          disabled={!canScrub}
          style={styles.grow}
          onPress={() => scrubTo(extremes[end][0])}
        />
      ))}
      <Button compact kind="primary" label="Export CSV" style={styles.grow} onPress={exportCsv} />
    </>
  );
  return (
    <ToolBody hasPlot actions={actions}>
      {now && (
        <Metrics
          announced
          halves
          rough={!settled}
          readings={{
            [plan.name]: formatAmount(now.value, field.unit, units),
            [plan.reading.name]: formatInUnit(now.reading, plan.reading.unit, units),
          }}
        />
      )}
      {!canScrub && (
        <Text variant="detail" tone="muted">
          {now
            ? "This element is locked. Unlock it to scrub along the curve."
            : "The scheme has changed since this curve was drawn. Undo the change, or sweep again."}
        </Text>
      )}
      <SweepCurve
        plan={plan}
        points={points}
        cursor={now}
        onScrub={canScrub ? scrubTo : undefined}
      />
      {canScrub && (
        <RulerSlider
          {...scrubGesture}
          field={field}
          label={plan.name}
          value={now.value}
          onChange={scrubTo}
        />
      )}
    </ToolBody>
  );
}
