// The names of objects and images, each set where it hides the least.
import { nearest, originOf, segmentsCross } from "../../basics/index.js";
import { endsOf, tipOf } from "../../engine/index.js";
import { isObject } from "../../kinds/index.js";
import { formatReading, t, withoutTrailingZeros } from "../../text/index.js";
import { fromScreen, isOnScreen, toScreen } from "../frame.js";
import { boxesOverlap, text, textBox } from "../shapes.js";
import { keptInside } from "./pen.js";
import { POINTER_RADIUS } from "./pointers.js";

const GAP = 15;
const PAST_HANDLE = 22;
const MOST_SEGMENTS_READ = 40;

function imageName({ isReal, magnification }, withSize) {
  if (!withSize || !magnification) return t(isReal ? "board:images.real" : "board:images.virtual");
  return t(isReal ? "board:images.realMagnified" : "board:images.virtualMagnified", {
    magnification: withoutTrailingZeros(formatReading(magnification, 1, 2)),
  });
}

/** Beyond the tip, or over the foot of an arrow that hangs; the foci are named under the axis. */
function placesBy({ point, foot }, frame) {
  const [x, y] = toScreen(frame, point);
  if (!isOnScreen(frame, [x, y])) return [];
  const gap = GAP * frame.textScale;
  const hangs = foot && foot[1] > point[1] + 1 / frame.zoom / frame.stretch;
  const beyond = (extra) => [x, y + (hangs ? 1 : -1) * (gap + extra)];
  const [footX, footY] = toScreen(frame, foot ?? point);
  return hangs ? [beyond(0), [footX, footY - gap]] : [beyond(0), beyond(PAST_HANDLE)];
}

function placesByPointer({ at: [x, y] }, frame) {
  const gap = GAP * frame.textScale + POINTER_RADIUS / 2;
  return (y > frame.height / 2 ? [-gap, gap] : [gap]).map((drop) => [x, y + drop]);
}

function isCrossed({ left, right, top, bottom }, rays, frame) {
  // prettier-ignore
  const diagonals = [[[left, top], [right, bottom]], [[left, bottom], [right, top]]];
  return diagonals.some((ends) => {
    const [from, to] = ends.map((end) => fromScreen(frame, end));
    const read = rays.intensity.subarray(0, MOST_SEGMENTS_READ);
    return read.some(
      (intensity, i) => intensity > 0.5 && segmentsCross(from, to, ...endsOf(rays, i)),
    );
  });
}

/** Text shapes for the `images`, for the `pointers` to them and for each Object, clear of `covered` boxes. */
export function arrowCaptions({ images, pointers, rays, withSize, covered }, frame) {
  const captions = [
    ...images.map((image) => [imageName(image, withSize), placesBy(image, frame)]),
    ...pointers.map((it) => [imageName(it.image, withSize), placesByPointer(it, frame)]),
    ...rays.elements
      .filter((it) => it.enabled && isObject(it) && !it.props.atInfinity)
      .map((it) => [
        it.name.trim() || t("textbook:object"),
        placesBy({ point: tipOf(it), foot: originOf(it) }, frame),
      ]),
  ];
  const shapes = [];
  const overlapsAny = (boxes, shape) => boxes.some((box) => boxesOverlap(box, textBox(shape)));
  const costOf = (shape) =>
    2 * overlapsAny(covered, shape) + isCrossed(textBox(shape), rays, frame);
  for (const [name, places] of captions) {
    const choices = places
      .map((place) => keptInside(frame, text(frame, place, name, { fontSize: 11 })))
      .filter((shape) => !overlapsAny(shapes.map(textBox), shape));
    const best = nearest(choices.reverse(), costOf, Infinity);
    if (best) shapes.push(best);
  }
  return shapes;
}
