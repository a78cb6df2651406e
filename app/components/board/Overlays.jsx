import { useCallback, useMemo } from "react";

import { isCostly } from "../../hooks/board/useTrace.js";
import { useLaterIf } from "../../hooks/useLaterIf.js";
import { useSignal } from "../../hooks/useSignal.js";
import { joinSignals } from "../../utils/signals.js";
import { Drawn } from "./Drawn.jsx";

function StillOverlays({ draw, item, readings, frame }) {
  const read = useSignal(readings);
  const drawRead = useCallback((scheme) => draw(scheme, read), [draw, read]);
  const scheme = useLaterIf(isCostly(item.elements), item);
  return scheme && <Drawn draw={drawRead} item={scheme} frame={frame} />;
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
