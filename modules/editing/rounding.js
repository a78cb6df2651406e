import {
  powerOfTenUpTo,
  remainder,
  roundTo,
  roundToDecimals,
  roundToDigits,
} from "../basics/index.js";

/** Drops floating-point noise, far below the 0.0001 mm within which faces count as cemented. */
export const tidy = (value) => roundToDecimals(value, 8);

/** A dragged length keeps only the digits that a finger can choose at this zoom. */
export const roundMm = (value, zoom) => roundTo(value, powerOfTenUpTo(1.5 / zoom));

export const roundRadius = (value) => roundToDigits(value, 3);

/** The same direction, above −180° and up to 180°. */
export const wrapDeg = (degrees) => tidy(-remainder(-degrees, 360));
