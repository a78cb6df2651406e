import { BEGAN, ONE_RAY } from "../constants.js";

export const startOf = (rays, i) => [rays.x1[i], rays.y1[i]];
export const endOf = (rays, i) => [rays.x2[i], rays.y2[i]];
export const endsOf = (rays, i) => [startOf(rays, i), endOf(rays, i)];

/** A grating's order carries the share that its intensity implies. A ray of a fan carries less. */
export const startsFringes = ({ began, share, intensity, parent }, i) =>
  began[i] === BEGAN.DIFFRACTED &&
  share[i] / intensity[i] < (0.99 * share[parent[i]]) / intensity[parent[i]];

export const startsGlow = ({ began }, i) =>
  began[i] === BEGAN.FLUORESCED || began[i] === BEGAN.SCATTERED || began[i] === BEGAN.DIFFUSED;

/** Whether two first segments, of a source or of a glow, are colours of one ray. */
export function lieTogether(rays, i, j) {
  const { source, wavelengthNm, x1, y1, x2, y2 } = rays;
  if (source[i] !== source[j]) return false;
  if (!startsGlow(rays, i))
    return x2[i] === x2[j] && y2[i] === y2[j] && x1[i] === x1[j] && y1[i] === y1[j];
  if (wavelengthNm[i] === wavelengthNm[j] || Math.hypot(x1[i] - x1[j], y1[i] - y1[j]) > ONE_RAY.mm)
    return false;
  const [first, second] = [i, j].map((k) => Math.atan2(y2[k] - y1[k], x2[k] - x1[k]));
  return Math.cos(first - second) > Math.cos(ONE_RAY.radians);
}
