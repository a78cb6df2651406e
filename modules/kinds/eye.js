// The eye: a pupil, an ideal lens that accommodates, and a retina. It looks along its −u.
import { clamp, MM_PER_METRE } from "../basics/index.js";
import { arc, line } from "./geometry/curves.js";
import { sheet } from "./geometry/shapes.js";

/** From the lens to the retina, as a length of air. */
export const RETINA_MM = 17;

const EYEBALL_RADIUS_MM = 12;

/** The step in which opticians prescribe. A smaller error goes unnoticed. */
const SHARP_WITHIN_D = 0.25;

/** The `radius` of the eyeball, which grows with a pupil larger than life, and the u of its centre. */
export function eyeballOf({ lengthMm }) {
  const radius = Math.max(EYEBALL_RADIUS_MM, lengthMm);
  return { radius, centreU: Math.sqrt(radius ** 2 - (lengthMm / 2) ** 2) };
}

/** The pupil, in the ring of rims that keeps other light out. */
export function eyeShape(props) {
  const { radius, centreU } = eyeballOf(props);
  const edge = props.lengthMm / 2;
  const front = (fromV, toV) => arc("rim", centreU - radius, 1 / radius, 0, fromV, toV);
  return sheet([
    front(-radius, -edge),
    line("sheet", [0, -edge], [0, edge]),
    front(edge, radius),
    arc("rim", centreU + radius, -1 / radius, 0, radius, -radius),
  ]);
}

/** The vergence, in dioptres, of light from a point so far in front. Null is infinity. */
export const vergenceFrom = (distanceMm) => (distanceMm === null ? 0 : MM_PER_METRE / distanceMm);

/**
 * What an eye makes of light that diverges by `vergenceD`.
 * @returns {{accommodationD: number, blurD: number, focus: "sharp" | "behind" | "inFront"}} the power
 *   that its lens adds, the power that it still lacks, and where the image lies against the retina
 */
export function focusOfEye({ nearPointMm, farPointMm, spectaclesD }, vergenceD) {
  const neededD = vergenceD - spectaclesD - vergenceFrom(farPointMm);
  const accommodationD = clamp(neededD, 0, vergenceFrom(nearPointMm) - vergenceFrom(farPointMm));
  const blurD = neededD - accommodationD;
  const side = blurD > 0 ? "behind" : "inFront";
  return { accommodationD, blurD, focus: Math.abs(blurD) < SHARP_WITHIN_D ? "sharp" : side };
}
