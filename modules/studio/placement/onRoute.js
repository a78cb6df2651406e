import {
  distance,
  headingDeg,
  minus,
  plus,
  roundTo,
  segmentsCross,
  sumOf,
  times,
  toWorld,
} from "../../basics/index.js";
import { gridStepMm } from "../../drawing/index.js";
import { moveItems, wrapDeg } from "../../editing/index.js";
import {
  hasOpticalAxis,
  isEye,
  isMirror,
  isObject,
  isScreen,
  outlineOf,
  takesReadings,
} from "../../kinds/index.js";
import { alone, gridOffsets, isInView } from "./room.js";
import { routesOf } from "./routes.js";
import { sizesOf, tidied } from "./sizes.js";

// A screen stands further off: about at the focus of the usual lens, with room for more before it.
const SPACING_MM = { usual: 40, screen: 60 };
const OVERRUN_SPACINGS = 5;
const ASIDE_DEG = -15;
const MOST_ROUTES = 8;

/** Places along a stretch, on grid lines, from the spacing outward. */
function placesAlong({ from, to }, { spacingMm, mayOverrun }, frame) {
  const length = distance(from, to);
  const unit = times(minus(to, from), 1 / length);
  const lead = Math.abs(unit[0]) >= Math.abs(unit[1]) ? 0 : 1;
  const step = gridStepMm(frame.zoom);
  const spacing = Math.min(Math.max(spacingMm, 2 * step), length / 2);
  const reach = mayOverrun ? OVERRUN_SPACINGS * spacing : 0;
  const offsets = gridOffsets(frame);
  const linesAround = (point) => offsets.map((offset) => Math.round((point[lead] + offset) / step));
  const pointAt = (along) => plus(from, times(unit, along));
  return [...new Set([from, [frame.cx, frame.cy]].flatMap(linesAround))]
    .map((line) => (line * step - from[lead]) / unit[lead])
    .filter((along) => along >= spacing / 2 && along < length)
    .filter((along) => along <= reach || isInView(frame, pointAt(along)))
    .sort((a, b) => Math.abs(a - spacing) - Math.abs(b - spacing))
    .map((along) => pointAt(along).map(tidied));
}

/** A screen ends a bench. So does a detector, but not for another reader, which would shade it. */
function stretchesFor(element, { stretches }) {
  const endsBench = takesReadings(element) ? isScreen : takesReadings;
  const last = stretches.findIndex(({ end }) => end && endsBench(end));
  return last < 0 ? stretches : stretches.slice(0, last + 1);
}

/** `(shift) =>` whether an element, so moved, would also stand in one of the `stretches`. */
function cutsInto(stretches, element) {
  const heights = outlineOf(element).flatMap((run) => run.map(([, v]) => v));
  const ends = [Math.min(...heights), Math.max(...heights)].map((v) => toWorld(element, [0, v]));
  return (shift) =>
    stretches.some(({ from, to }) =>
      segmentsCross(from, to, ...ends.map((end) => plus(end, shift))),
    );
}

/** A preset turned to a beam that runs through the origin. */
function turnedTo(heading, element) {
  const [x, y] = toWorld({ x: 0, y: 0, angleDeg: heading }, [0, element.y]).map(tidied);
  return { ...element, x, y, angleDeg: wrapDeg(element.angleDeg + heading) };
}

/** A mirror square to light that has already come back would trap it, so it is turned aside. */
const leavingWayOut = (element, route) =>
  route.returns && isMirror(element) && element.angleDeg === 0
    ? { ...element, angleDeg: ASIDE_DEG }
    : element;

/** An eye stands close behind a lens. Without one it stands back, to see an Object sharply. */
function spacingFor(element, earlier, elements) {
  if (isScreen(element)) return SPACING_MM.screen;
  const isAided = earlier.some(({ end }) => end && hasOpticalAxis(end));
  if (!isEye(element) || isAided || !elements.some(isObject)) return SPACING_MM.usual;
  const travelledMm = sumOf(earlier, ({ from, to }) => distance(from, to));
  return Math.max(0, element.props.nearPointMm - travelledMm) + SPACING_MM.usual;
}

/** The element on the last stretch of a route that has room for it, or null. */
export function onRoute(element, elements, isClear, frame) {
  for (const route of routesOf(elements).slice(0, MOST_ROUTES)) {
    const sizes = sizesOf(leavingWayOut(element, route), frame);
    const earlier = [...stretchesFor(element, route)];
    // A bench that has grown to the edge goes on in order, and the board then widens its view.
    const mayOverrun =
      elements.some(isObject) ||
      [earlier[0], earlier.at(-1)].some(({ from }) => isInView(frame, from));
    while (earlier.length > 0) {
      const stretch = earlier.pop();
      const heading = roundTo(headingDeg(stretch.from, stretch.to), 1e-4);
      const spacingMm = spacingFor(element, earlier, elements);
      const places = placesAlong(stretch, { spacingMm, mayOverrun }, frame);
      if (places.length === 0) continue;
      for (const turned of sizes.map((sized) => turnedTo(heading, sized))) {
        const [hasRoom, shades] = [isClear(alone(turned)), cutsInto(earlier, turned)];
        const place = places.find((point) => hasRoom(point) && !shades(point));
        if (place) return moveItems(alone(turned), place).elements[0];
      }
    }
  }
  return null;
}
