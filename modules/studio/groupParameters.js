import { roundToDecimals } from "../basics/index.js";
import { centreOf, moveItems, turnItems } from "../editing/index.js";
import { ELEMENT_FIELDS } from "../kinds/index.js";
import { phrase } from "../text/index.js";

const CENTRE = ["x", "y"].map((name, axis) => ({
  id: name,
  field: ELEMENT_FIELDS[name],
  get: (items) => roundToDecimals(centreOf(items)[axis], 6),
  set(items, value) {
    const shift = centreOf(items).map((now, i) => (i === axis ? value - now : 0));
    return onBoard(moveItems(items, shift), items);
  },
}));

const ANGLE = {
  id: "angle",
  field: ELEMENT_FIELDS.angleDeg,
  get: (items) => items.elements[0].angleDeg,
  set: (items, value) => onBoard(turnItems(items, value - ANGLE.get(items)), items),
};

const onBoard = (changed, items) =>
  changed === items ? { problem: phrase("studio:problems.offBoard") } : changed;

/** Several items move by their centre, and turn about it by the angle of their first element. */
export function groupParametersOf({ elements, annotations }) {
  if (elements.length > 0) return [...CENTRE, ANGLE];
  return annotations.length > 0 ? CENTRE : [];
}
