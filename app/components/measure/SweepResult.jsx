import { useMemo } from "react";
import { useDispatch } from "react-redux";

import { extremesOf, sweepNow, sweepToCsv } from "../../../modules/sweep/index.js";
import { formatAmount, formatInUnit, say, t } from "../../../modules/text/index.js";
import { useScrubGesture } from "../../hooks/editor/useScrubGesture.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import { useSignal } from "../../hooks/useSignal.js";
import { useUnits } from "../../hooks/useUnits.js";
import { itemsChanged } from "../../store/editorSlice.js";
import { csvFile } from "../../utils/files.js";
import Button from "../Button.jsx";
import RulerSlider from "../fields/RulerSlider.jsx";
import IconButton from "../IconButton.jsx";
import Guidance from "./Guidance.jsx";
import Metrics from "./Metrics.jsx";
import Remark from "./Remark.jsx";
import SweepCurve from "./SweepCurve.jsx";
import ToolBody from "./ToolBody.jsx";
import useStyles from "./measure.styles.js";

export default function SweepResult({ scheme, meter, result, onClose }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const shareFile = useShareFile();
  const scrubGesture = useScrubGesture();
  const units = useUnits();
  const { plan, points } = result;
  const { field } = plan.number;
  const extremes = useMemo(() => extremesOf(points), [points]);
  const readings = useSignal(meter.readings);
  const { elements: present } = scheme;
  const now = useMemo(() => sweepNow(result, present, readings), [result, present, readings]);

  if (!extremes || !plan.hasRange) {
    const message = plan.hasRange
      ? t("measure:sweep.noValues", { name: say(plan.reading.label) })
      : t("measure:sweep.noRange");
    const back = (
      <Button compact label={t("measure:sweep.change")} style={styles.grow} onPress={onClose} />
    );
    return <Guidance title={t("measure:sweep.noCurve")} message={message} actions={back} />;
  }

  const canScrub = now !== null && !now.element.locked;
  function scrubTo(value) {
    const { elements, problem } = plan.number.set({ ...plan.element, locked: false }, value);
    if (!problem) dispatch(itemsChanged({ elements, run: "sweep" }));
    return problem;
  }
  const exportCsv = () =>
    shareFile(
      csvFile(t("measure:sweep.fileName", { name: scheme.name }), sweepToCsv(plan, points, units)),
    );

  const actions = (
    <>
      <IconButton
        filled
        label={t("measure:sweep.change")}
        icon="options-outline"
        onPress={onClose}
      />
      {Object.keys(extremes).map((end) => (
        <Button
          key={end}
          compact
          label={t(`measure:sweep.${end}`)}
          disabled={!canScrub}
          style={styles.grow}
          onPress={() => scrubTo(extremes[end][0])}
        />
      ))}
      <Button
        compact
        kind="primary"
        label={t("measure:exportCsv")}
        style={styles.grow}
        onPress={exportCsv}
      />
    </>
  );
  return (
    <ToolBody hasPlot actions={actions}>
      {now && (
        <Metrics
          announced
          halves
          rough={Boolean(plan.reading.ofHit && readings.isRough)}
          labels={{ varied: say(plan.label), read: say(plan.reading.label) }}
          readings={{
            varied: formatAmount(now.value, field.unit, units),
            read: formatInUnit(now.reading, plan.reading.unit, units),
          }}
        />
      )}
      {!canScrub && <Remark>{t(now ? "measure:sweep.locked" : "measure:sweep.outdated")}</Remark>}
      <SweepCurve
        plan={plan}
        points={points}
        cursor={now}
        onScrub={canScrub ? scrubTo : undefined}
      />
      {result.isNarrowed && <Remark>{t("measure:sweep.narrowed")}</Remark>}
      {result.isCut && <Remark>{t("measure:cut")}</Remark>}
      {canScrub && (
        <RulerSlider
          {...scrubGesture}
          field={field}
          label={say(plan.label)}
          value={now.value}
          onChange={scrubTo}
        />
      )}
    </ToolBody>
  );
}
