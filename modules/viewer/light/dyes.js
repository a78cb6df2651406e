import { dimmed } from "../palette.js";
import { groupBy } from "../plan/rays.js";
import { apparent, colorOf } from "./strokes.js";

const MOST_CLOUDS = 40;

const shareOf = (rays) => rays.reduce((sum, ray) => sum + ray.share, 0);

const glowsOf = (rays) =>
  groupBy(
    rays.filter((ray) => ray.startsGlow && ray.medium),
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
    const radiusMm = 1.3 * sizes.halfHeightOf(medium);
    const cellOf = ({ from }) => from.map((value) => Math.round((4 * value) / radiusMm)).join();
    const clouds = groupBy(glow, cellOf)
      .map((cloud) => ({ point: [...cloud[0].from, 0], weight: Math.sqrt(shareOf(cloud)) }))
      .sort((a, b) => b.weight - a.weight)
      .slice(0, Math.ceil(MOST_CLOUDS / brightness.size));
    const total = clouds.reduce((sum, { weight }) => sum + weight, 0);
    for (const { point, weight } of clouds) {
      const strength = Math.min(0.9, (3.5 * weight) / total) * brightness.get(medium);
      paint.glint(point, dimmed(colorOf(nm), strength), { radiusMm });
    }
  }
}
