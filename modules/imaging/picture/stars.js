// Stars are points, which gathering would miss or smear. They are traced forwards.
import { clamp } from "../../basics/index.js";
import { STARS } from "../subjects/sky.js";
import { bandsOf } from "./bands.js";
import { decoded } from "./film.js";
import { splat } from "./splat.js";

const { abs, ceil, hypot, log2, max } = Math;

/** The part of the picture that the brightest star would make white. */
const BRIGHTEST = 0.0009;
const LEAST_RADIUS = { pixels: 1.3, ofPicture: 0.0042 };
const RAYS = { fewest: 32, draft: 64, final: 1024 };

/** `area` is that of the pupil for which the exposure was set, and `zoom` the loupe's. */
export function* addStars(film, frame, { field, layout, partsColours }, { area, zoom, isDraft }) {
  const bands = bandsOf(field.known, partsColours);
  const leastRadius = max(LEAST_RADIUS.pixels, LEAST_RADIUS.ofPicture * film.size);
  const scale = -layout.up * layout.width;
  for (const { x, y, brightness, colour } of STARS) {
    const pupil = field.pupilAt(layout.middle + scale * (y - 0.5), scale * (x - 0.5));
    const { v, z } = pupil?.trace(0, 0, field.tuning) ?? {};
    const rim = pupil?.trace(0.7, 0.7, field.tuning);
    const radiusMm = rim ? hypot(rim.v - v, rim.z - z) : 0;
    if (!(max(abs(v - frame.v), abs(z - frame.z)) < frame.widthMm + 2 * radiusMm)) continue;
    const wanted = 2 ** ceil(log2(4 * ((radiusMm * film.size) / frame.widthMm) ** 2));
    const count = clamp(
      wanted,
      isDraft ? RAYS.fewest / 2 : RAYS.fewest,
      isDraft ? RAYS.draft : RAYS.final,
    );
    const energy = (BRIGHTEST * brightness * film.size ** 2 * zoom * pupil.area) / area;
    for (const band of bands) {
      const tint = band.tint.map((part, channel) => part * decoded(colour[channel]));
      yield* splat(film, frame, pupil, { band: { ...band, tint }, count, energy, leastRadius });
    }
  }
}
