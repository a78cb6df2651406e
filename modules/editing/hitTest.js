import { distance, encloses, gapToRun, nearest, toLocal } from "../basics/index.js";
import { annotationShapes, stackElements, textBox, toScreen } from "../drawing/index.js";
import { outlineOf, shapeOf } from "../engine/index.js";
import { TOUCH_SIZE } from "./handles.js";

// Gaps are in points on screen.
const REACH = TOUCH_SIZE / 2;
const HOUSING_LENGTH = 18;
const INSIDE_BONUS = 0.5;

function gapToElement(element, worldPoint, { zoom, width, height }, sparesBackdrops) {
  const point = toLocal(element, worldPoint);
  // One run through all its pieces, so that a slit or a holed mirror can be held by its opening.
  const outline = outlineOf(element).flat();
  if (!shapeOf(element).isBody) {
    const tail = element.kind === "source" ? -HOUSING_LENGTH / zoom : 0;
    // prettier-ignore
    return zoom * Math.min(gapToRun(point, outline), gapToRun(point, [[0, 0], [tail, 0]]));
  }
  const gap = zoom * gapToRun(point, [...outline, outline[0]]);
  const isBackdrop = outline.some(
    (corner) => distance(corner, [0, 0]) * zoom > Math.max(width, height) / 2,
  );
  if (!encloses(outline, point) || (sparesBackdrops && isBackdrop)) return gap;
  // Deep inside a body counts as barely within reach, so that what lies in it can be picked.
  return Math.min(gap, REACH) - INSIDE_BONUS;
}

function gapToAnnotation(annotation, point, frame) {
  const [x, y] = toScreen(frame, point);
  const gapsToText = annotationShapes(annotation, frame)
    .filter(({ type }) => type === "text")
    .map(textBox)
    .map(({ left, right, top, bottom }) => Math.max(0, left - x, x - right, top - y, y - bottom));
  return Math.min(frame.zoom * gapToRun(point, annotation.points), ...gapsToText);
}

/**
 * The element or annotation nearest to a touch, or null. `sparesBackdrops` passes over the inside
 * of a body that fills the view, where a drag should pan.
 */
export function itemAt({ elements, annotations }, point, frame, { sparesBackdrops } = {}) {
  const gapTo = (item) =>
    item.points
      ? gapToAnnotation(item, point, frame)
      : gapToElement(item, point, frame, sparesBackdrops);
  return nearest([...stackElements(elements), ...annotations], gapTo, REACH);
}

/** The ids of the items that lie in the box between two corners. */
export function idsInBox({ elements, annotations }, a, b) {
  const isInside = (point) =>
    point.every((value, axis) => (value - a[axis]) * (value - b[axis]) <= 0);
  return [
    ...elements.filter(({ x, y }) => isInside([x, y])),
    ...annotations.filter(({ points }) => points.every(isInside)),
  ].map(({ id }) => id);
}
