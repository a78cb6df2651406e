import { useCallback, useMemo } from "react";

import { sightsOf } from "../../../modules/instruments/index.js";
import { isCostly } from "../../hooks/board/useTrace.js";
import { useLaterIf } from "../../hooks/useLaterIf.js";
import { useSignal } from "../../hooks/useSignal.js";
import { joinSignals } from "../../utils/signals.js";
import { Drawn } from "./Drawn.jsx";

/** Shows nothing. The search keeps its result for the drawing, and React can pause between the two. */
function SightSearch({ elements }) {
  sightsOf(elements);
  return null;
}

function StillOverlays({ draw, item, readings, frame }) {
  const read = useSignal(readings);
  const drawRead = useCallback((scheme) => draw(scheme, read), [draw, read]);
  const isSlow = isCostly(item.elements);
  const scheme = useLaterIf(isSlow, item);
  if (!scheme) return null;
  return (
    <>
      {isSlow && <SightSearch elements={scheme.elements} />}
      <Drawn draw={drawRead} item={scheme} frame={frame} />
    </>
  );
}

function MovingOverlays({ draw, live, readings, frame }) {
  const both = useMemo(() => joinSignals(live, readings), [live, readings]);
  return (
    <Drawn draw={useCallback((values) => draw(...values), [draw])} live={both} frame={frame} />
  );
}

/** As Drawn, for `draw(scheme, readings)`. Readings arrive in their own time, in a signal. */
export default function Overlays(props) {
  const followsDrag = props.live && !isCostly(props.item.elements);
  return followsDrag ? <MovingOverlays {...props} /> : <StillOverlays {...props} />;
}
