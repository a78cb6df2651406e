import { useMemo } from "react";

import { draftRayShapes } from "../../../modules/drawing/index.js";
import { MOTION } from "../../theme.js";
import { useComputed } from "../compute/useComputed.js";

/**
 * The rays as `{shapes, frame}`. A light trace, or the draft of a heavy one, is drawn at once. The
 * full picture of a heavy one is computed on another thread, so its `frame` may lag; it
 * carries the `sketch` that it took over from.
 */
export function useRayPicture({ overlays }, rays, frame) {
  const wanted = useMemo(
    () => (rays?.draft ? { elements: rays.elements, count: rays.count, overlays, frame } : null),
    [rays, overlays, frame],
  );
  const { value: shapes, input } = useComputed("rayShapes", wanted, {
    restMs: MOTION.pictureRestMs,
  });
  const isFine =
    Boolean(wanted) && input?.elements === rays.elements && input.overlays === overlays;
  const shown = isFine ? input.frame : frame;

  return useMemo(() => {
    const sketch = {
      frame: shown,
      shapes: draftRayShapes({ overlays, rays }, shown),
    };
    return isFine ? { rays, frame: shown, shapes, sketch } : sketch;
  }, [isFine, overlays, rays, shapes, shown]);
}
