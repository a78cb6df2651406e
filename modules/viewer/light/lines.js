import { clamp, FAINTEST_LEVEL } from "../../drawing/index.js";
import { dimmed, whitened } from "../palette.js";
import { apparent, colorOf, stationOf, stepsOf, turned } from "./strokes.js";

const MOST_LINES = 3000;
const MOST_SCATTERED_LINES = 500;
const MOST_HALOS = 400;
const LINES_IN_A_CONE = 26;
const TURNED_BRIGHTNESS = 0.55;
const SPARK = { radiusPt: 6, strength: 0.9 };
const HALO = { radiusPt: 11, strength: 0.42, fromIntensity: 0.1 };

/** The angles about its source's axis at which a ray is drawn. Its twin supplies the other half. */
function turnsOf(ray, cones) {
  const count = cones.isTurned(ray)
    ? clamp(Math.round(LINES_IN_A_CONE / ray.source.props.rayCount), 2, 4)
    : 1;
  return Array.from({ length: count }, (_, i) => (Math.PI * i) / count);
}

function evenSample(items, most) {
  // A golden stride does not fall into step with the rays of a fan.
  return items.filter((_, i) => (i * 0.618034) % 1 < most / items.length);
}

/** Each ray as a fine bright line, and the brightest with a halo. */
export function paintLines({ rays, cones, box }, paint) {
  const visible = rays.filter((ray) => ray.level >= FAINTEST_LEVEL);
  const direct = visible.filter((ray) => !ray.isScattered).slice(0, MOST_LINES);
  const scattered = visible.filter((ray) => ray.isScattered);

  [...direct, ...evenSample(scattered, MOST_SCATTERED_LINES)].forEach((ray, rank) => {
    const { rayCount, wavelengthsNm } = ray.source.props;
    const color = dimmed(colorOf(ray.nm), apparent(ray.level));
    const stations = stepsOf(ray).map((t) => stationOf(ray, box, t));
    const stroke = (angle, strength) =>
      stations.map(({ point, left }) => ({
        point: turned(ray.source, point, angle),
        color: dimmed(color, left * strength),
      }));

    const radiusPt = ray.isScattered ? 1.1 : 1.15 + 1.1 / rayCount;
    for (const angle of turnsOf(ray, cones)) {
      if (angle === 0) paint.thread(stroke(0, 1), radiusPt);
      else paint.thread(stroke(angle, TURNED_BRIGHTNESS / Math.max(1, rayCount / 10) ** 0.5), 1);
    }
    if (rank < MOST_HALOS && !ray.isScattered && ray.intensity >= HALO.fromIntensity) {
      const crowd = rayCount ** 0.75 * wavelengthsNm.length ** 0.75;
      paint.glow(stroke(0, HALO.strength / crowd), { radiusPt: HALO.radiusPt });
      // Dust on a face sparkles where a ray crosses it.
      const { point, color: arriving } = stroke(0, SPARK.strength / crowd).at(-1);
      if (ray.target) paint.glint(point, whitened(arriving), { radiusPt: SPARK.radiusPt });
    }
  });
}
