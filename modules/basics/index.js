// Numbers, lists and plane geometry, for every other module. Points are [x, y], and angles are
// degrees, counter-clockwise from +x.
export { asinDeg, atanDeg, cosDeg, RADIANS_PER_DEGREE, sinDeg, tanDeg, turnDeg } from "./angles.js";
export { deepFrozen, isRecord, sameData, withValueAt } from "./data.js";
export { evenlyPicked, groupBy, keyedBy, middleItem, nearest, spreadOf, sumOf } from "./lists.js";
export {
  clamp,
  midRange,
  MM_PER_METRE,
  powerOfTenUpTo,
  remainder,
  roundTo,
  roundToDecimals,
  roundToDigits,
  withoutNoise,
} from "./numbers.js";
export {
  axisOf,
  between,
  cornerDeg,
  directionOf,
  distance,
  dot,
  headingDeg,
  meanPoint,
  midpoint,
  minus,
  originOf,
  plus,
  stretched,
  times,
  toLocal,
  toWorld,
} from "./points.js";
export {
  encloses,
  gapToLine,
  gapToRun,
  legsOf,
  nearestFraction,
  nearestOnSegment,
  segmentsCross,
  triangleArea,
} from "./polylines.js";
export { seededRandom } from "./seededRandom.js";
export { createPacer, memoized, runToEnd, runWithPauses } from "./work.js";
