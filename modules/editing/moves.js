import { meanPoint, minus, originOf, plus, toWorld } from "../basics/index.js";
import { followAttachments } from "../instruments/index.js";
import { LIMITS, withAttachments } from "../scheme/index.js";
import { tidy, wrapDeg } from "./rounding.js";

/**
 * Some of a scheme's elements and annotations, or changed copies of them.
 * @typedef {{elements: object[], annotations: object[]}} Items
 */

/** A list with `changed` items in the places of those with their ids; itself, if it has them all. */
export const replaceById = (list, changed = []) =>
  changed.every((item) => list.includes(item))
    ? list
    : list.map((item) => changed.find(({ id }) => id === item.id) ?? item);

/** A scheme with some changed items. */
export const withItems = (scheme, { elements, annotations }) => ({
  ...scheme,
  elements: replaceById(scheme.elements, elements),
  annotations: replaceById(scheme.annotations, annotations),
});

/** The same, with whatever is attached brought along. */
export const withChanges = (scheme, changes) => followAttachments(withItems(scheme, changes));

/** The items among `ids` that may move: everything but locked elements. */
export const movableItems = (scheme, ids) => ({
  elements: scheme.elements.filter(({ id, locked }) => !locked && ids.includes(id)),
  annotations: scheme.annotations.filter(({ id }) => ids.includes(id)),
});

export const anchorsOf = ({ elements, annotations }) => [
  ...elements.map(originOf),
  ...annotations.flatMap(({ points }) => points),
];

export const centreOf = (items) => meanPoint(anchorsOf(items));

const isOnBoard = (point) => point.every((value) => Math.abs(value) <= LIMITS.distanceMm);

/** Maps every anchor. A move that would take any of them off the board changes nothing. */
function transformed(items, map, turnDeg) {
  // A coordinate that does not change may have been typed, so it keeps every digit.
  const place = (point) =>
    map(point).map((value, axis) => (value === point[axis] ? value : tidy(value)));
  const isMoved = (id) => items.elements.some((element) => element.id === id);
  // An annotation that is moved without any of its elements lets go of them.
  const carried = (note) =>
    note.attachments?.some((it) => it?.ids.some(isMoved))
      ? note
      : withAttachments(note, () => null);
  const changed = {
    elements: items.elements.map((element) => {
      const [x, y] = place(originOf(element));
      const angleDeg = turnDeg === 0 ? element.angleDeg : wrapDeg(element.angleDeg + turnDeg);
      return { ...element, x, y, angleDeg };
    }),
    annotations: items.annotations.map((note) => ({
      ...carried(note),
      points: note.points.map(place),
    })),
  };
  return anchorsOf(changed).every(isOnBoard) ? changed : items;
}

export const moveItems = (items, shift) => transformed(items, (point) => plus(point, shift), 0);

export const turnPoint = (point, angleDeg, [x, y]) =>
  toWorld({ x, y, angleDeg }, minus(point, [x, y]));

export const turnItems = (items, angleDeg, pivot = centreOf(items)) =>
  transformed(items, (point) => turnPoint(point, angleDeg, pivot), angleDeg);
