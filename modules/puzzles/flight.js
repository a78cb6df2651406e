import { ENDED } from "../engine/index.js";
import { REQUIRED_SHARE } from "./shot.js";

// About a board's width: light that has flown this far past the last thing it met is out of sight.
const ESCAPE_MM = 150;

/** Returns `(progress) => rays`: a shot as far as its light has come, for a progress of 0 to 1. */
export function flightOf(rays) {
  const starts = new Float64Array(rays.count);
  const lengths = new Float64Array(rays.count);
  let journeyMm = 0;
  for (let i = 0; i < rays.count; i++) {
    const parent = rays.parent[i];
    lengths[i] = Math.hypot(rays.x2[i] - rays.x1[i], rays.y2[i] - rays.y1[i]);
    if (parent >= 0) starts[i] = starts[parent] + lengths[parent];
    if (rays.intensity[i] < REQUIRED_SHARE) continue;
    journeyMm = Math.max(journeyMm, starts[i] + Math.min(lengths[i], ESCAPE_MM));
  }

  return (progress) => {
    if (progress >= 1) return rays;
    const flown = { ...rays };
    for (const name of ["x2", "y2", "ended", "intensity", "share", "truncated"]) {
      flown[name] = rays[name].slice();
    }
    for (let i = 0; i < rays.count; i++) {
      const part = (progress * journeyMm - starts[i]) / lengths[i];
      if (part >= 1) continue;
      flown.ended[i] = ENDED.FACE;
      flown.truncated[i] = 0;
      if (part > 0) {
        flown.x2[i] = rays.x1[i] + part * (rays.x2[i] - rays.x1[i]);
        flown.y2[i] = rays.y1[i] + part * (rays.y2[i] - rays.y1[i]);
      } else {
        flown.intensity[i] = flown.share[i] = 0;
      }
    }
    return flown;
  };
}
