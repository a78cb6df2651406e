import { sumOf } from "../basics/index.js";
import { ENDED } from "../engine/index.js";
import { across, along, axisOf } from "./axes.js";

/** Rays under this part of the brightest are stray light, which would swamp the size of a focus. */
const STRAY_BELOW = 0.02;

/** The light that lands on the element at `index`: `{segment, positionMm, share}` for each ray. */
export function landingsOn(rays, index) {
  const { elements, count, element, ended, endShare, x2, y2 } = rays;
  const axis = axisOf(elements[index]);
  const landings = [];
  for (let i = 0; i < count; i++) {
    if (element[i] !== index || ended[i] !== ENDED.DETECTED || endShare[i] === 0) continue;
    landings.push({ segment: i, positionMm: across(axis, x2[i], y2[i]), share: endShare[i] });
  }
  return landings;
}

const total = (landings, valueOf) => sumOf(landings, (landing) => landing.share * valueOf(landing));

const mean = (landings, valueOf) => total(landings, valueOf) / total(landings, () => 1);

/**
 * `{share, centroidMm, spotMm, spanMm, stokes}` of what lands on a target, or null when it is dark.
 * Positions run along its v. `spotMm` is the RMS radius, and `spanMm` the lowest and highest ray.
 */
export function measureSpot(target, rays, landings) {
  if (landings.length === 0) return null;
  const intensityOf = ({ segment, share }) =>
    (rays.intensity[segment] * share) / rays.share[segment];
  const brightest = landings.reduce((most, landing) => Math.max(most, intensityOf(landing)), 0);
  const direct = landings.filter((landing) => intensityOf(landing) >= STRAY_BELOW * brightest);
  const centroidMm = mean(direct, ({ positionMm }) => positionMm);

  const axis = axisOf(target);
  // Seen from behind, a slanted polarization leans the other way.
  const side = (i) => (along(axis, rays.x1[i], rays.y1[i]) > 0 ? -1 : 1);
  return {
    share: total(landings, () => 1),
    centroidMm,
    spotMm: Math.sqrt(mean(direct, ({ positionMm }) => (positionMm - centroidMm) ** 2)),
    spanMm: [Math.min, Math.max].map((pick) =>
      direct.reduce((end, { positionMm }) => pick(end, positionMm), centroidMm),
    ),
    stokes: [
      mean(landings, ({ segment }) => rays.s1[segment]),
      mean(landings, ({ segment }) => rays.s2[segment] * side(segment)),
      mean(landings, ({ segment }) => rays.s3[segment]),
    ],
  };
}
