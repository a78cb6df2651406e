import { useMemo } from "react";
import { GestureDetector } from "react-native-gesture-handler";

import { sweepPlot } from "../../../modules/drawing/index.js";
import { nearestPoint } from "../../../modules/sweep/index.js";
import { say, shownUnit, t } from "../../../modules/text/index.js";
import { useFigureFrame } from "../../hooks/measure/useFigureFrame.js";
import { usePlotGesture } from "../../hooks/measure/usePlotGesture.js";
import { useUnits } from "../../hooks/useUnits.js";
import Shapes from "../board/Shapes.jsx";
import { FigureWindow } from "./Figure.jsx";

/** Degrees and percentages are written on the ticks; any other unit goes in the title. */
function axisUnit(name, unit, units) {
  const { symbol, size } = shownUnit(unit, units);
  if (symbol === "°" || symbol === "%") return { name, size, suffix: symbol };
  return { name: symbol ? t("measure:plots.inUnit", { name, unit: symbol }) : name, size };
}

export default function SweepCurve({ plan, points, cursor, onScrub }) {
  const units = useUnits();
  const { frame, onLayout } = useFigureFrame();

  const plot = useMemo(() => {
    const valueUnit = axisUnit(say(plan.label), plan.number.field.unit, units);
    const readingUnit = axisUnit(say(plan.reading.label), plan.reading.unit, units);
    return frame && sweepPlot({ points, title: readingUnit.name, valueUnit, readingUnit }, frame);
  }, [plan, points, units, frame]);

  const { gesture, surface } = usePlotGesture("sweep-scrub", {
    onScrub: (x) => onScrub?.(nearestPoint(points, plot.valueAt(x))[0]),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <FigureWindow
        ref={surface}
        label={t("measure:sweep.figure", {
          reading: say(plan.reading.label),
          varied: say(plan.label),
        })}
        frame={frame}
        onLayout={onLayout}
      >
        <Shapes shapes={plot?.shapes} />
        {plot && cursor && <Shapes shapes={plot.cursorShapes(cursor.value, cursor.reading)} />}
      </FigureWindow>
    </GestureDetector>
  );
}
