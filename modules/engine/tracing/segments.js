import { BEGAN } from "../constants.js";

export const startOf = (rays, i) => [rays.x1[i], rays.y1[i]];
export const endOf = (rays, i) => [rays.x2[i], rays.y2[i]];
export const endsOf = (rays, i) => [startOf(rays, i), endOf(rays, i)];

/** A grating's order carries the share that its intensity implies. A ray of a fan carries less. */
export const startsFringes = ({ began, share, intensity, parent }, i) =>
  began[i] === BEGAN.DIFFRACTED &&
  share[i] / intensity[i] < (0.99 * share[parent[i]]) / intensity[parent[i]];

export const startsGlow = ({ began }, i) =>
  began[i] === BEGAN.FLUORESCED || began[i] === BEGAN.SCATTERED || began[i] === BEGAN.DIFFUSED;
