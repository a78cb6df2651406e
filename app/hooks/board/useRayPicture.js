import { useEffect, useMemo, useState } from "react";

import { paintRays, rayShapes } from "../../../modules/drawing/index.js";
import { MOTION } from "../../theme.js";
import { runInSlices } from "../../utils/runInSlices.js";

/**
 * The rays as `{shapes, frame}`. A light trace, or the draft of a heavy one, is drawn at once. The
 * full picture of a heavy one is drawn in slices once nothing `isHeld`, so its `frame` may lag; it
 * carries the `sketch` that it took over from.
 */
export function useRayPicture({ overlays }, rays, frame, isHeld) {
  const [fine, setFine] = useState(null);
  const isFine = fine !== null && fine.rays === rays && fine.overlays === overlays;
  const sketched = rays?.draft ?? rays;

  const sketch = useMemo(() => {
    if (isFine) return null;
    return { frame, shapes: sketched ? rayShapes({ overlays }, sketched, frame) : [] };
  }, [isFine, overlays, sketched, frame]);

  const isCurrent = isFine && fine.frame === frame;
  useEffect(() => {
    if (!rays?.draft || isHeld || isCurrent) return undefined;
    const finish = (shapes) => setFine({ rays, overlays, frame, shapes, sketch });
    return runInSlices(paintRays({ overlays }, rays, frame), finish, MOTION.pictureRestMs);
  }, [overlays, rays, frame, isHeld, isCurrent, sketch]);

  return isFine ? fine : sketch;
}
