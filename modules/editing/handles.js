import {
  distance,
  dot,
  headingDeg,
  nearest,
  originOf,
  plus,
  spreadOf,
  times,
  toWorld,
} from "../basics/index.js";
import { HANDLE_SIZE, isOnScreen, toScreen } from "../drawing/index.js";
import { outlineOf, worldOutlineOf } from "../engine/index.js";
import { isLens, isObject, isSource } from "../kinds/index.js";
import { gripsOf } from "./grips.js";
import { anchorsOf, centreOf, movableItems } from "./moves.js";

/**
 * @typedef {object} Handle
 * @property {string} id
 * @property {"move" | "rotate" | "point" | "width" | "vertex" | "curvature" | "tip"} type
 * @property {number[]} point where it is drawn
 * @property {number[]} anchor what it acts on, to which a stem ties it
 * @property {number} headingDeg of its arrows
 */

// Sizes here are in points.
export const TOUCH_SIZE = 44;
const RESHAPES_FROM = 40;
const SPACING = HANDLE_SIZE + 8;
const STAND_OFF = HANDLE_SIZE / 2 + 2;
// Without other handles there is room for a longer arm, which turns more finely.
const SHORTEST_ARM = { all: 60, "move-turn": 76 };

/** The size that the 40 pt rule looks at: the aperture, or the longer side of a block or prism. */
function widthMmOf(element) {
  if (isLens(element)) return element.props.widthMm;
  const points = outlineOf(element).flat();
  return Math.max(spreadOf(points.map(([u]) => u)), spreadOf(points.map(([, v]) => v)));
}

/** A grip's handle stands just outside the outline, and further out if it would meet the centre's. */
function gripHandle(element, grip, zoom) {
  const at = times(grip.at, zoom);
  const ahead = dot(at, grip.outward);
  const clearOfCentre = Math.sqrt(Math.max(0, SPACING ** 2 - dot(at, at) + ahead ** 2)) - ahead;
  const place = plus(grip.at, times(grip.outward, Math.max(STAND_OFF, clearOfCentre) / zoom));
  return {
    id: grip.id,
    type: grip.type,
    point: toWorld(element, place),
    anchor: toWorld(element, grip.at),
    headingDeg: element.angleDeg + headingDeg([0, 0], grip.axis ?? [1, 0]),
    grip,
  };
}

export const plainHandle = (type, point, anchor = point) => ({
  id: type,
  type,
  point,
  anchor,
  headingDeg: 0,
});

/** The turning handle takes the first side of `body` where it is on screen and clear of `others`. */
function turnHandle(body, outline, sides, others, frame, mode) {
  const isClear = (point) =>
    others.every((other) => distance(other.point, point) * frame.zoom >= SPACING - 1e-6);
  function placeOn(side, reach) {
    const point = toWorld(body, times(side, reach / frame.zoom));
    return isClear(point) ? point : placeOn(side, reach + 4);
  }
  const edgeOn = (side) => Math.max(0, ...outline.map((point) => dot(point, side))) * frame.zoom;
  const places = [
    ...sides.map((side) => placeOn(side, Math.max(SHORTEST_ARM[mode], edgeOn(side) + SPACING))),
    ...sides.map((side) => placeOn(side, SHORTEST_ARM[mode])),
  ];
  const shown = places.find((point) => isOnScreen(frame, toScreen(frame, point), -STAND_OFF));
  return plainHandle("rotate", shown ?? places[0], originOf(body));
}

// prettier-ignore
const [ABOVE_FIRST, BELOW_FIRST, AHEAD_FIRST] = [
  [[0, 1], [0, -1], [1, 0], [-1, 0]],
  [[0, -1], [-1, 0], [0, 1], [1, 0]],
  [[1, 0], [-1, 0], [0, 1], [0, -1]],
];

function turningSidesOf(element) {
  if (isObject(element)) return element.props.heightMm < 0 ? ABOVE_FIRST : BELOW_FIRST;
  return isSource(element) ? AHEAD_FIRST : ABOVE_FIRST;
}

function elementHandles(element, frame, mode) {
  // An Object is moved by its tip as much as by its foot, so that handle never hides.
  const reshapes =
    mode === "all" && (isObject(element) || widthMmOf(element) * frame.zoom >= RESHAPES_FROM);
  const handles = [
    ...(reshapes ? gripsOf(element) : []).map((grip) => gripHandle(element, grip, frame.zoom)),
    plainHandle("move", originOf(element)),
  ];
  if (mode === "move") return handles;
  const sides = turningSidesOf(element);
  return [turnHandle(element, outlineOf(element).flat(), sides, handles, frame, mode), ...handles];
}

function annotationHandles({ points }, frame) {
  if (points.length === 1) {
    return [plainHandle("move", plus(points[0], [0, -SPACING / frame.zoom]), points[0])];
  }
  return points.map((point, index) => ({
    ...plainHandle("point", point),
    id: `point-${index}`,
    index,
  }));
}

function groupHandles(items, frame, mode) {
  const [x, y] = centreOf(items);
  const move = plainHandle("move", [x, y]);
  if (mode === "move") return [move];
  const outline = [...anchorsOf(items), ...items.elements.flatMap(worldOutlineOf).flat()];
  const around = outline.map((point) => plus(point, [-x, -y]));
  return [turnHandle({ x, y, angleDeg: 0 }, around, ABOVE_FIRST, [move], frame, mode), move];
}

/** The handles of a selection. `mode` is "all", "move-turn" or "move". */
export function handlesOf(scheme, selection, frame, mode = "all") {
  const items = movableItems(scheme, selection);
  const count = items.elements.length + items.annotations.length;
  if (count === 0) return [];
  if (count > 1) return groupHandles(items, frame, mode);
  const [element] = items.elements;
  return element
    ? elementHandles(element, frame, mode)
    : annotationHandles(items.annotations[0], frame);
}

/** The nearest handle whose touch square holds `point`. */
export function handleAt(handles, point, zoom) {
  const isTouched = (handle) =>
    handle.point.every((value, axis) => Math.abs(value - point[axis]) * zoom <= TOUCH_SIZE / 2);
  return nearest(handles.filter(isTouched), (handle) => distance(handle.point, point), Infinity);
}
