import { sumOf } from "../../basics/index.js";
import { mixedRgb } from "../../drawing/index.js";
import { BEGAN } from "../../engine/index.js";
import { dimmed, fromBytes } from "../palette.js";
import { groupsOf } from "../plan/rays.js";
import { apparent, shareOf } from "./strokes.js";

const MOST_CLOUDS = 40;

const glowsOf = (rays) =>
  groupsOf(
    rays.filter((ray) => ray.began === BEGAN.FLUORESCED || ray.began === BEGAN.SCATTERED),
    (ray) => ray.medium,
  );

/** How brightly each lit dye glows, from 0 to 1. */
export const dyeBrightness = (rays) =>
  new Map(glowsOf(rays).map((glow) => [glow[0].medium, apparent(2 * shareOf(glow))]));

/** A cloud of light wherever a dye gives back what it has absorbed, or a haze scatters. */
export function paintDyes({ rays, sizes }, paint) {
  const brightness = dyeBrightness(rays);
  for (const glow of glowsOf(rays)) {
    const [{ medium }] = glow;
    const radiusMm = Math.min(9 * sizes.gauge, 2 * sizes.halfHeightOf(medium));
    const cellOf = ({ from }) => from.map((value) => Math.round((4 * value) / radiusMm)).join();
    const clouds = groupsOf(glow, cellOf)
      .map((cloud) => ({ cloud, point: [...cloud[0].from, 0], weight: Math.sqrt(shareOf(cloud)) }))
      .sort((a, b) => b.weight - a.weight)
      .slice(0, Math.ceil(MOST_CLOUDS / brightness.size));
    const overlap = sumOf(clouds.slice(0, 3), ({ weight }) => weight);
    for (const { cloud, point, weight } of clouds) {
      const strength = Math.min(0.9, (1.9 * weight) / overlap) * brightness.get(medium);
      const rgb = mixedRgb(
        cloud.map(({ nm }) => nm),
        cloud.map(({ share }) => share),
      );
      paint.glint(point, dimmed(fromBytes(rgb), strength), { radiusMm });
    }
  }
}
