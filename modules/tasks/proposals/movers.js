// The one way in which each element moves, if the teacher lets it.
import { directionOf, dot, minus, originOf, roundTo, times, turnDeg } from "../../basics/index.js";
import {
  hasOpticalAxis,
  hasOpenings,
  hasPolarizingAxis,
  isBlock,
  isMirror,
  isObject,
  isSource,
  takesReadings,
} from "../../kinds/index.js";
import { elementsMetBy, tidyPoint } from "./topics.js";

const LEAST_ROOM_MM = 10;

export const turnOfAxis = ({ id, props: { axisDeg } }) => ({
  of: [id],
  set: "axis",
  range: [Math.min(0, Math.floor(axisDeg)), Math.max(180, Math.ceil(axisDeg))],
});

/** The range is uneven, so that its middle is not the teacher's own setting. */
function turnOf({ id, angleDeg }) {
  const fromDeg = roundTo(angleDeg, 90);
  const now = Math.round(turnDeg(fromDeg, angleDeg));
  return { of: [id], set: "angle", fromDeg, range: [now - 30, now + 45] };
}

/** Along its own axis, measured from what the light met last. */
function slideOf(element, { source, ray }) {
  const met = [source, ...(ray ? elementsMetBy(ray) : [])];
  const before = met[met.findIndex(({ id }) => id === element.id) - 1] ?? met.at(-1);
  const axis = directionOf(element.angleDeg);
  const mm = dot(minus(originOf(element), originOf(before)), axis);
  if (Math.abs(mm) < LEAST_ROOM_MM) return null;
  return {
    of: [element.id],
    set: "distance",
    about: tidyPoint(minus(originOf(element), times(axis, mm))),
    range: [0.3, 2].map((part) => Math.round(part * Math.abs(mm))),
  };
}

function usualControl(element, bench) {
  if (hasPolarizingAxis(element)) return turnOfAxis(element);
  if ([hasOpticalAxis, takesReadings, hasOpenings].some((is) => is(element)))
    return slideOf(element, bench);
  const turns = [isSource, isMirror, isBlock].some((is) => is(element));
  return turns && !isObject(element) ? turnOf(element) : null;
}

/** A control for each element that can move, the likeliest first. */
export function moversOf(bench, topics) {
  const isTurned = (element) => isMirror(element) && !hasOpticalAxis(element);
  const likeliest = [hasPolarizingAxis, isTurned, takesReadings, () => true].flatMap((is) =>
    bench.elements.filter(is),
  );
  const controls = [
    ...topics.map(({ mover }) => mover),
    ...[...new Set(likeliest)].map((element) => usualControl(element, bench)),
  ].filter(Boolean);
  return controls.filter(({ of: [id] }, i) => controls.findIndex(({ of }) => of[0] === id) === i);
}
