import { useEffect, useMemo, useState } from "react";

import { drawStepLight } from "../../../modules/editing/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { createStepLighter } from "../../utils/board/createStepLighter.js";
import { deriveSignal, joinSignals } from "../../utils/signals.js";
import { DEVICE, isCostly } from "./useTrace.js";

// Up to so many, rays must keep up with the finger. More may take a tenth of a second.
const MOST_PROMPT_SEGMENTS = 200;

const isHeavy = ({ elements, rays }) => rays.count > MOST_PROMPT_SEGMENTS || isCostly(elements);

/** Patterns change with the readings alone, and are many shapes, so they are drawn apart. */
const withoutPatterns = (readings) => readings && { ...readings, patterns: [] };

/**
 * During a drag, a signal of what drawStepLight gives for the `live` scheme; otherwise undefined. Unless it
 * `isShareable`, it is drawn on this thread however long that takes.
 */
export function useMovingLight({ lit, live, steps, readings, isEditable, isShareable, ...wanted }) {
  const { compute } = useServices();
  const { frame, hasRays, wording } = wanted;
  const isLit = Boolean(live && lit.rays);

  const needsThread = Boolean(isEditable && lit.rays && isHeavy(lit));
  useEffect(() => void (needsThread && compute.prepare()), [compute, needsThread]);

  const requests = useMemo(() => {
    if (!isLit) return null;
    const magnified = deriveSignal(steps, ({ drag }) => drag?.handle.point);
    const figures = deriveSignal(readings, withoutPatterns);
    return deriveSignal(joinSignals(live, magnified, figures), ([now, point, read]) => [
      now,
      { frame, hasRays, wording, magnified: point, readings: read },
    ]);
  }, [isLit, live, steps, readings, frame, hasRays, wording]);

  const [drag, setDrag] = useState({});
  if (requests && drag.steps !== steps) {
    const first = isShareable && needsThread ? drawStepLight(lit, requests.get()[1]) : null;
    const lighter = createStepLighter(compute, DEVICE, { first, isCostly: isCostly(lit.elements) });
    setDrag({ steps, lighter });
  }
  const lighter = requests && drag.steps === steps ? drag.lighter : null;

  useEffect(() => lighter?.stop, [lighter]);
  useEffect(
    () => (isShareable ? lighter?.share(requests) : undefined),
    [lighter, requests, isShareable],
  );
  return useMemo(() => lighter?.lightOf(requests), [lighter, requests]);
}
