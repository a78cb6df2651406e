import { designElements } from "../../designElements.js";
import { aimedAt, screen, slit, source } from "../parts.js";

/**
 * A published camera lens with its stop and a sensor in its focal plane, lit by distant points.
 * Each of `bundles` is a source's id and props, with its field angle and the x at which it is
 * aimed across the axis; all of them start at `startX`.
 */
export function camera(design, { widthsMm, stop, sensorMm, startX, bundles }) {
  const { lenses, stopX, imageX } = designElements(design, { widthsMm });
  const sources = bundles.map(({ id, fieldDeg = 0, pupilX = 0, ...props }) =>
    source(id, { ...aimedAt([pupilX, 0], fieldDeg, pupilX - startX), rayCount: 5, ...props }),
  );
  return [
    ...sources,
    ...lenses,
    ...(stop ? [slit("stop", { x: stopX, ...stop })] : []),
    screen("sensor", { x: imageX, lengthMm: sensorMm }),
  ];
}
