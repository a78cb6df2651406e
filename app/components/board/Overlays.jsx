import { useCallback, useMemo } from "react";

import { patternShapes } from "../../../modules/drawing/index.js";
import { boardOverlays } from "../../../modules/editing/index.js";
import { sightsOf } from "../../../modules/instruments/index.js";
import { takesReadings } from "../../../modules/kinds/index.js";
import { isCostly } from "../../hooks/board/useTrace.js";
import { useLaterIf } from "../../hooks/useLaterIf.js";
import { useSignal } from "../../hooks/useSignal.js";
import { deriveSignal, joinSignals } from "../../utils/signals.js";
import { Drawn } from "./Drawn.jsx";

/** Shows nothing. The search keeps its result for the drawing, and React can pause between the two. */
function SightSearch({ elements }) {
  sightsOf(elements);
  return null;
}

/** The overlays of a LitScheme at rest. Its `readings` arrive in their own time, in a signal. */
export function StillOverlays({ lit, readings, wording, frame }) {
  const read = useSignal(readings);
  const draw = useCallback(
    (scheme) => boardOverlays(scheme, frame, read, wording),
    [frame, read, wording],
  );
  const isSlow = isCostly(lit.elements);
  const scheme = useLaterIf(isSlow, lit);
  if (!scheme) return null;
  return (
    <>
      {isSlow && <SightSearch elements={scheme.elements} />}
      <Drawn draw={draw} item={scheme} />
    </>
  );
}

const overlaysIn = ({ overlays }) => overlays;

const drawPatterns = ([readings, screens, darkSides], frame) =>
  patternShapes(readings?.patterns ?? [], screens, darkSides, frame);

/** The same for the `live` scheme of a drag, and the signal of its `light`, from useMovingLight. */
export function MovingOverlays({ live, light, readings, frame }) {
  const litScreens = useMemo(() => {
    const screens = deriveSignal(live, ({ elements }) => elements.filter(takesReadings));
    const darkSides = deriveSignal(light, (drawn) => drawn.darkSides);
    return joinSignals(readings, screens, darkSides);
  }, [live, light, readings]);
  return (
    <>
      <Drawn draw={drawPatterns} live={litScreens} frame={frame} />
      <Drawn draw={overlaysIn} live={light} />
    </>
  );
}
