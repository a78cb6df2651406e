import { clamp } from "../../basics/index.js";
import { whitened } from "../palette.js";
import { apparent, strokeOf } from "./strokes.js";

const MOST_LINES = 3000;
const BRIGHT_FROM = 0.1;
const MOST_HALOS = 400;
const LINES_IN_A_CONE = 26;
const TURNED_BRIGHTNESS = 0.55;
const SPARK = { radiusPt: 6, strength: 0.9 };
const HALO = { radiusPt: 11, strength: 0.42 };

/** The angles by which a ray is turned out of the board. Its twin supplies the other half. */
function turnsOf(ray, cones) {
  if (!cones.isTurned(ray) || ray.isStray) return [];
  const count = clamp(Math.round(LINES_IN_A_CONE / ray.source.props.rayCount), 2, 4);
  return Array.from({ length: count - 1 }, (_, i) => (Math.PI * (i + 1)) / count);
}

/** In a crowd, whole rays are left out evenly, so that none stops in mid-air. */
function thinned(rays) {
  const stride =
    Math.ceil(rays.filter(({ intensity }) => intensity >= BRIGHT_FROM).length / MOST_LINES) || 1;
  const isKept = ({ launch, source }) =>
    Math.min(launch, source.props.rayCount - 1 - launch) % stride === 0;
  return rays
    .filter(isKept)
    .filter(({ intensity }, rank) => rank < MOST_LINES || intensity >= BRIGHT_FROM);
}

/** Each ray as a fine bright line, and the brightest with a halo. */
export function paintLines({ rays, cones, box }, paint) {
  thinned(rays.filter((ray) => !ray.fanRoot)).forEach((ray, rank) => {
    const { rayCount, wavelengthsNm } = ray.source.props;
    const stroke = (strength, angle) => strokeOf(ray, box, strength * apparent(ray.level), angle);

    paint.thread(stroke(1), 1.15 + 1.4 / rayCount);
    for (const angle of turnsOf(ray, cones)) {
      paint.thread(stroke(TURNED_BRIGHTNESS / Math.max(1, rayCount / 10) ** 0.5, angle), 1);
    }
    if (rank >= MOST_HALOS || ray.intensity < BRIGHT_FROM) return;

    const crowd = (rayCount * wavelengthsNm.length) ** 0.75;
    paint.glow(stroke(HALO.strength / crowd), HALO);
    // Dust on a face sparkles where a ray crosses it.
    const { point, color } = stroke(SPARK.strength / crowd).at(-1);
    if (ray.target) paint.glint(point, whitened(color), SPARK);
  });
}
