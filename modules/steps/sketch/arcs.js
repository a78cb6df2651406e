import {
  between,
  directionOf,
  distance,
  headingDeg,
  plus,
  sinDeg,
  times,
  turnDeg,
} from "../../basics/index.js";

const STEPS = 48;

/** Points along the circle that passes through three places, from the first to the last. */
export function arcThrough([from, via, to]) {
  const halfDeg = turnDeg(headingDeg(from, via), headingDeg(via, to));
  function pointAt(part) {
    if (sinDeg(halfDeg) === 0) return between(from, to, part);
    const chordMm = (distance(from, to) * sinDeg(part * halfDeg)) / sinDeg(halfDeg);
    return plus(from, times(directionOf(headingDeg(from, to) - (1 - part) * halfDeg), chordMm));
  }
  return Array.from({ length: STEPS + 1 }, (_, i) => pointAt(i / STEPS));
}

/** The half circle about a centre that faces a point. */
export const halfCircle = (centre, facing, radiusMm) =>
  arcThrough(
    [-90, 0, 90].map((turn) =>
      plus(centre, times(directionOf(headingDeg(centre, facing) + turn), radiusMm)),
    ),
  );
