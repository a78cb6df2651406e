import { middleItem, sumOf } from "../../basics/index.js";
import { mixedRgb } from "../../drawing/index.js";
import { BEGAN, scatteringAt } from "../../engine/index.js";
import { dimmed, fromBytes } from "../palette.js";
import { groupsOf } from "../plan/rays.js";
import { apparent, evenSteps, shareOf, stationOf } from "./strokes.js";

const MOST_CLOUDS = 40;
const HAZE = {
  strength: 1.1,
  saturation: 4,
  radiusGauges: 10,
  mostBeams: 12,
  leastKept: 1e-9,
  steps: evenSteps(8),
};

const glowsOf = (rays) =>
  groupsOf(
    rays.filter((ray) => ray.began === BEGAN.FLUORESCED || ray.began === BEGAN.SCATTERED),
    (ray) => ray.medium,
  );

/** How brightly each lit dye glows, from 0 to 1. */
export const dyeBrightness = (rays) =>
  new Map(glowsOf(rays).map((glow) => [glow[0].medium, apparent(2 * shareOf(glow))]));

/** A beam in a haze wears a halo of the colours that it loses: blue at first, and redder later. */
export function paintHazes({ beams, box, sizes }, paint) {
  const hazy = beams.filter(([[ray]]) => ray.medium?.props.scatterPerMm > 0 && !ray.isStray);
  for (const beam of hazy.slice(0, HAZE.mostBeams)) {
    const colours = beam.map(middleItem);
    const lostAt = (t) =>
      colours.map(
        ({ nm, share, kept, medium }) =>
          share * Math.max(kept, HAZE.leastKept) ** t * scatteringAt(medium.props, nm),
      );
    const strengthAt = (t) => sumOf(lostAt(t)) / sumOf(lostAt(0));
    const lost = sumOf(colours, ({ intensity, kept }) => intensity * (1 - kept)) / colours.length;
    const stations = HAZE.steps.map((t) => {
      const hue = fromBytes(
        mixedRgb(
          colours.map(({ nm }) => nm),
          lostAt(t),
        ),
      );
      return {
        point: [...stationOf(colours[0], box, t).point, 0],
        color: dimmed(
          hue.map((value) => value ** HAZE.saturation),
          HAZE.strength * apparent(lost * strengthAt(t)),
        ),
      };
    });
    paint.glow(stations, { radiusMm: HAZE.radiusGauges * sizes.gauge });
  }
}

/** A cloud of light wherever a dye gives back what it has absorbed. */
export function paintDyes({ rays, sizes }, paint) {
  const brightness = dyeBrightness(rays);
  for (const glow of glowsOf(rays).filter(([{ medium }]) => medium.props.fluorescent)) {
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
