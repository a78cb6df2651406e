import { remainder } from "./numbers.js";

export const RADIANS_PER_DEGREE = Math.PI / 180;

const QUARTER_TURN_COSINES = [1, 0, -1, 0];

/** Exact at right angles, so that a square bench stays square and crossed polarizers pass nothing. */
export function cosDeg(degrees) {
  const turned = degrees % 360;
  return turned % 90 === 0
    ? QUARTER_TURN_COSINES[Math.abs(turned) / 90]
    : Math.cos(turned * RADIANS_PER_DEGREE);
}

export function sinDeg(degrees) {
  const turned = degrees % 360;
  return turned % 90 === 0 ? cosDeg(turned - 90) : Math.sin(turned * RADIANS_PER_DEGREE);
}

export const tanDeg = (degrees) => Math.tan(degrees * RADIANS_PER_DEGREE);

export const asinDeg = (sine) => Math.asin(sine) / RADIANS_PER_DEGREE;

export const atanDeg = (slope) => Math.atan(slope) / RADIANS_PER_DEGREE;

/** The shorter turn from one heading to another, from −180° to 180°. */
export const turnDeg = (from, to) => remainder(to - from, 360);
