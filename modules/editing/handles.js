import {
  clamp,
  directionOf,
  dot,
  headingDeg,
  minus,
  nearest,
  originOf,
  plus,
  spreadOf,
  stretched,
  times,
  toWorld,
  withValueAt,
} from "../basics/index.js";
import {
  fromScreen,
  gapOnScreen,
  HANDLE_SIZE,
  isOnScreen,
  shownDeg,
  toScreen,
  zoomsOf,
  zoomToward,
} from "../drawing/index.js";
import { boxCornersOf, isLens, isObject, isSource, outlineOf } from "../kinds/index.js";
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
function widthOnScreen(element, frame) {
  const zooms = zoomsOf(frame, element);
  if (isLens(element)) return element.props.widthMm * zooms[1];
  const points = outlineOf(element).flat();
  return Math.max(
    ...zooms.map((zoom, axis) => zoom * spreadOf(points.map((point) => point[axis]))),
  );
}

const headingIn = ({ angleDeg }, direction) => angleDeg + headingDeg([0, 0], direction);

/** The nearest place to a `point` that is clear of the board's edges and of the controls along its top. */
function withinReach(point, frame) {
  const at = toScreen(frame, point);
  const x = clamp(at[0], STAND_OFF, frame.width - STAND_OFF);
  const y = clamp(at[1], frame.headroom + TOUCH_SIZE / 2, frame.height - STAND_OFF);
  return x === at[0] && y === at[1] ? point : fromScreen(frame, [x, y]);
}

/** Brings in each handle whose anchor is in sight, where it does not then meet another. */
const broughtIn = (handles, frame) =>
  handles.reduce((placed, handle, i) => {
    if (!handle.grip || !isOnScreen(frame, toScreen(frame, handle.anchor))) return placed;
    const point = withinReach(handle.point, frame);
    const isClear = placed.every(
      (other, k) => k === i || gapOnScreen(frame, other.point, point) >= HANDLE_SIZE,
    );
    return isClear ? withValueAt(placed, [i, "point"], point) : placed;
  }, handles);

/** A grip's handle stands just outside the outline, and further out if it would meet the centre's. */
function gripHandle(element, grip, frame) {
  const anchor = toWorld(element, grip.at);
  const outwardDeg = headingIn(element, grip.outward);
  const zoom = zoomToward(frame, outwardDeg);
  const at = times(stretched(minus(anchor, originOf(element)), frame.stretch), frame.zoom);
  const ahead = dot(at, directionOf(shownDeg(frame, outwardDeg)));
  const clearOfCentre = Math.sqrt(Math.max(0, SPACING ** 2 - dot(at, at) + ahead ** 2)) - ahead;
  const place = plus(grip.at, times(grip.outward, Math.max(STAND_OFF, clearOfCentre) / zoom));
  return {
    id: grip.id,
    type: grip.type,
    point: toWorld(element, place),
    anchor,
    headingDeg: shownDeg(frame, headingIn(element, grip.axis ?? [1, 0])),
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
function turnHandle(body, outline, usualSides, others, frame, mode) {
  // On a stretched board, a handle above would turn it by many degrees for each point.
  const sides = frame.stretch > 1 ? AHEAD_FIRST : usualSides;
  const isClear = (point) =>
    others.every((other) => gapOnScreen(frame, other.point, point) >= SPACING - 1e-6);
  const zoomOn = (side) => zoomToward(frame, headingIn(body, side));
  function placeOn(side, reach) {
    const point = toWorld(body, times(side, reach / zoomOn(side)));
    return isClear(point) ? point : placeOn(side, reach + 4);
  }
  const edgeOn = (side) => Math.max(0, ...outline.map((point) => dot(point, side))) * zoomOn(side);
  const isInReach = (at) =>
    isOnScreen(frame, at, -STAND_OFF) && at[1] >= frame.headroom + STAND_OFF;
  const shortest = () => SHORTEST_ARM[mode];
  const pastEdge = (side) => Math.max(shortest(), edgeOn(side) + SPACING);
  const handleOn = (side, armOn) =>
    plainHandle("rotate", placeOn(side, armOn(side)), originOf(body));
  for (const armOn of [pastEdge, shortest]) {
    for (const side of sides) {
      const handle = handleOn(side, armOn);
      if (isInReach(toScreen(frame, handle.point))) return handle;
    }
  }
  return handleOn(sides[0], pastEdge);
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
    mode === "all" && (isObject(element) || widthOnScreen(element, frame) >= RESHAPES_FROM);
  const handles = broughtIn(
    [
      ...(reshapes ? gripsOf(element) : []).map((grip) => gripHandle(element, grip, frame)),
      plainHandle("move", originOf(element)),
    ],
    frame,
  );
  if (mode === "move") return handles;
  const sides = turningSidesOf(element);
  return [turnHandle(element, outlineOf(element).flat(), sides, handles, frame, mode), ...handles];
}

function annotationHandles({ points }, frame) {
  if (points.length === 1) {
    return [
      plainHandle("move", plus(points[0], [0, -SPACING / frame.zoom / frame.stretch]), points[0]),
    ];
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
  const outline = [...anchorsOf(items), ...items.elements.flatMap(boxCornersOf)];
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
export function handleAt(handles, point, frame) {
  const isTouched = (handle) =>
    stretched(minus(handle.point, point), frame.stretch).every(
      (mm) => Math.abs(mm) * frame.zoom <= TOUCH_SIZE / 2,
    );
  return nearest(
    handles.filter(isTouched),
    (handle) => gapOnScreen(frame, handle.point, point),
    Infinity,
  );
}
