import { distance, encloses, gapToRun, nearest, originOf, toWorld } from "../basics/index.js";
import {
  annotationShapes,
  gapOnScreen,
  HANDLE_SIZE,
  stackElements,
  textBoxesIn,
  toScreen,
  zoomToward,
} from "../drawing/index.js";
import { isSource, outlinePointsOf, shapeOf } from "../kinds/index.js";
import { TOUCH_SIZE } from "./handles.js";

// Gaps are in points on screen.
const REACH = TOUCH_SIZE / 2;
const HOUSING_LENGTH = 18;
const INSIDE_BONUS = 0.5;
const ON_OUTLINE_WITHIN = 6;

const onScreen = (frame, points) => points.map((point) => toScreen(frame, point));

function gapToElement(element, worldPoint, frame, sparesBackdrops) {
  const [point, centre] = onScreen(frame, [worldPoint, originOf(element)]);
  // One run through all its pieces, so that a slit or a holed mirror can be held by its opening.
  const outline = onScreen(frame, outlinePointsOf(element));
  if (!shapeOf(element).isBody) {
    const tailMm = isSource(element) ? HOUSING_LENGTH / zoomToward(frame, element.angleDeg) : 0;
    const tail = toScreen(frame, toWorld(element, [-tailMm, 0]));
    return Math.min(gapToRun(point, outline), gapToRun(point, [centre, tail]));
  }
  const gap = gapToRun(point, [...outline, outline[0]]);
  const isBackdrop = outline.some(
    (corner) => distance(corner, centre) > Math.max(frame.width, frame.height) / 2,
  );
  if (!encloses(outline, point) || (sparesBackdrops && isBackdrop)) return gap;
  // Deep inside a body counts as barely within reach, so that what lies in it can be picked.
  return Math.min(gap, REACH) - INSIDE_BONUS;
}

function gapToWords(annotation, point, frame) {
  const [x, y] = toScreen(frame, point);
  const gaps = textBoxesIn(annotationShapes(annotation, frame)).map(
    ({ left, right, top, bottom }) => Math.max(0, left - x, x - right, top - y, y - bottom),
  );
  return Math.min(...gaps);
}

const gapToItem = (item, point, frame, sparesBackdrops) =>
  item.points
    ? Math.min(
        gapToRun(toScreen(frame, point), onScreen(frame, item.points)),
        gapToWords(item, point, frame),
      )
    : gapToElement(item, point, frame, sparesBackdrops);

/** Whether a touch is where one takes hold of an element: at its centre, or on its outline. */
const takesHoldOf = (element, point, frame) =>
  gapOnScreen(frame, originOf(element), point) <= HANDLE_SIZE / 2 ||
  gapToElement(element, point, frame) <= ON_OUTLINE_WITHIN;

/**
 * The element or annotation nearest to a touch, or null. `sparesBackdrops` passes over the inside
 * of a body that fills the view, where a drag should pan.
 */
export function itemAt({ elements, annotations }, point, frame, { sparesBackdrops } = {}) {
  const gapTo = (item) => gapToItem(item, point, frame, sparesBackdrops);
  const element = nearest(stackElements(elements), gapTo, REACH);
  // Rulers and protractors are laid on the very elements that they measure, and can be held elsewhere.
  const rivals =
    element && takesHoldOf(element, point, frame)
      ? annotations.filter(({ points }) => points.length === 1)
      : annotations;
  return nearest([element, ...rivals].filter(Boolean), gapTo, REACH);
}

/** A handle's touch square reaches past its disc, and there the nearer of it and an item is meant. */
export const isNearerThanHandle = (item, handle, point, frame) =>
  Math.max(0, gapToItem(item, point, frame)) <
  gapOnScreen(frame, handle.point, point) - HANDLE_SIZE / 2;

/** The ids of the items that lie in the box between two corners. */
export function idsInBox({ elements, annotations }, a, b) {
  const isInside = (point) =>
    point.every((value, axis) => (value - a[axis]) * (value - b[axis]) <= 0);
  return [
    ...elements.filter(({ x, y }) => isInside([x, y])),
    ...annotations.filter(({ points }) => points.every(isInside)),
  ].map(({ id }) => id);
}
