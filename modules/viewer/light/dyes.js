import { sumOf } from "../../basics/index.js";
import { dimmed } from "../palette.js";
import { groupsOf } from "../plan/rays.js";
import { apparent, colorOf, shareOf } from "./strokes.js";

const MOST_CLOUDS = 40;

const glowsOf = (rays) =>
  groupsOf(
    rays.filter((ray) => ray.isGlow && ray.fanRoot === ray && ray.medium),
    (ray) => ray.medium,
  );

/** How brightly each lit dye glows, from 0 to 1. */
export const dyeBrightness = (rays) =>
  new Map(glowsOf(rays).map((glow) => [glow[0].medium, apparent(2 * shareOf(glow))]));

/** A cloud of light wherever a dye gives back what it has absorbed. */
export function paintDyes({ rays, sizes }, paint) {
  const brightness = dyeBrightness(rays);
  for (const glow of glowsOf(rays)) {
    const [{ medium, nm }] = glow;
    const radiusMm = Math.min(9 * sizes.gauge, 2 * sizes.halfHeightOf(medium));
    const cellOf = ({ from }) => from.map((value) => Math.round((4 * value) / radiusMm)).join();
    const clouds = groupsOf(glow, cellOf)
      .map((cloud) => ({ point: [...cloud[0].from, 0], weight: Math.sqrt(shareOf(cloud)) }))
      .sort((a, b) => b.weight - a.weight)
      .slice(0, Math.ceil(MOST_CLOUDS / brightness.size));
    const overlap = sumOf(clouds.slice(0, 3), ({ weight }) => weight);
    for (const { point, weight } of clouds) {
      const strength = Math.min(0.9, (1.9 * weight) / overlap) * brightness.get(medium);
      paint.glint(point, dimmed(colorOf(nm), strength), { radiusMm });
    }
  }
}
