// The handles by which controls are dragged.
import {
  clamp,
  gapToRun,
  groupBy,
  headingDeg,
  nearest,
  originOf,
  plus,
  toWorld,
} from "../../basics/index.js";
import {
  fromScreen,
  gapOnScreen,
  HANDLE_SIZE,
  handleShapes,
  isOnScreen,
  stemShapes,
  toScreen,
  zoomsOf,
} from "../../drawing/index.js";
import { isBlock, isObject, isSource, outlineOf, worldOutlineOf } from "../../kinds/index.js";
import { elementsOf, onStep } from "./controls.js";
import { placingOf } from "./placings.js";

/**
 * A Handle of modules/editing, with the `element` that it holds and the `indices` of its controls.
 * @typedef {object} Grip
 */

// In points.
const STAND_OFF = HANDLE_SIZE / 2 + 5;
const SOURCE_ARM = { behind: -44, ahead: 60 };
const REACH = 44;

/** In the element's frame, and clear of the light. `side` is −1 to slide it and 1 to turn it. */
function placeOn(element, side, frame) {
  const [zoomAlong, zoomAcross] = zoomsOf(frame, element);
  if (isSource(element) && !isObject(element))
    return [SOURCE_ARM[side < 0 ? "behind" : "ahead"] / zoomAlong, 0];
  if (isBlock(element) && side < 0) return [0, 0];
  const edge = Math.max(
    0,
    ...outlineOf(element)
      .flat()
      .map(([, v]) => side * v),
  );
  return [0, side * (edge + STAND_OFF / zoomAcross)];
}

/** One grip slides each element, in one way or two, and another turns it. */
export function gripsOf(controls, scheme, frame) {
  const dragged = [...controls.keys()].filter((i) => placingOf(controls[i])?.pull);
  const groups = groupBy(dragged, (i) => `${controls[i].set === "angle"} ${controls[i].of[0]}`);
  return Array.from(groups, ([id, indices]) => {
    const control = controls[indices[0]];
    const [element] = elementsOf(control, scheme);
    const way = placingOf(control).wayOf?.(element, control);
    const point = toWorld(element, placeOn(element, way ? -1 : 1, frame));
    const grip = { id, indices, element, point, anchor: point, headingDeg: 0 };
    if (!way)
      return { ...grip, type: "rotate", anchor: isSource(element) ? originOf(element) : point };
    return indices.length > 1
      ? { ...grip, type: "move" }
      : { ...grip, type: "width", headingDeg: headingDeg([0, 0], way) };
  });
}

/** The grip that a touch means: by its handle, or by its element. A lone one needs no aim. */
export function gripAt(grips, point, frame) {
  if (grips.length === 1) return grips[0];
  const shown = (place) => toScreen(frame, place);
  const toHandle = (grip) => gapOnScreen(frame, grip.point, point);
  const toElement = ({ element, type }) =>
    gapToRun(shown(point), worldOutlineOf(element).flat().map(shown)) + (type === "rotate" ? 1 : 0);
  return nearest(grips, toHandle, REACH / 2) ?? nearest(grips, toElement, REACH);
}

/** The `values` that a grip was taken at, once it has been dragged by `shift`. */
export const pulledValues = (controls, values, { indices, element, point }, shift) =>
  controls.map((control, i) =>
    indices.includes(i)
      ? onStep(
          control,
          values[i] + placingOf(control).pull(element, control, point, plus(point, shift)),
        )
      : values[i],
  );

/** A handle that the board's edge would cut is drawn just inside it. */
function keptInView(grip, frame) {
  const shown = toScreen(frame, grip.point);
  if (!isOnScreen(frame, shown, STAND_OFF)) return grip;
  const inset = HANDLE_SIZE / 2 + 2;
  const point = fromScreen(
    frame,
    [frame.width, frame.height].map((size, axis) => clamp(shown[axis], inset, size - inset)),
  );
  return { ...grip, point, anchor: grip.anchor === grip.point ? point : grip.anchor };
}

export function gripShapes(grips, heldId, frame) {
  if (grips.length === 0) return [];
  const shown = grips.map((grip) => keptInView(grip, frame));
  return [
    ...stemShapes(shown, frame),
    ...shown.flatMap((grip) => handleShapes(grip, frame, grip.id === heldId)),
  ];
}
