// The controls that move elements, and so can be dragged on the board.
import {
  directionOf,
  distance,
  dot,
  headingDeg,
  minus,
  originOf,
  times,
  turnDeg,
} from "../../basics/index.js";
import { moveItems, turnItems } from "../../editing/index.js";

const anchorOf = ({ about = [0, 0] }) => about;

/** `wayOf(element, control)` is the direction in which its value grows. */
const sliding = (get, wayOf) => ({
  unit: "mm",
  get,
  move: (items, by, control) => moveItems(items, times(wayOf(items.elements[0], control), by)),
  pull: (element, control, from, to) => dot(minus(to, from), wayOf(element, control)),
  wayOf,
});

const turning = (get, pivotOf) => ({
  unit: "deg",
  get,
  move: (items, by, control) => turnItems(items, by, pivotOf(items.elements[0], control)),
  pull: (element, control, ...ends) =>
    turnDeg(...ends.map((end) => headingDeg(pivotOf(element, control), end))),
});

const bearingOf = (element, control) => headingDeg(anchorOf(control), originOf(element));

const PLACINGS = {
  x: sliding(
    ({ x }) => x,
    () => [1, 0],
  ),
  y: sliding(
    ({ y }) => y,
    () => [0, 1],
  ),
  distance: sliding(
    (element, control) => distance(anchorOf(control), originOf(element)),
    (element, control) => directionOf(bearingOf(element, control)),
  ),
  angle: turning(({ angleDeg }, { fromDeg = 0 }) => turnDeg(fromDeg, angleDeg), originOf),
  swing: {
    ...turning(
      (element, control) => turnDeg(control.fromDeg ?? 0, bearingOf(element, control)),
      (_, control) => anchorOf(control),
    ),
    wayOf: (element, control) => directionOf(bearingOf(element, control) + 90),
  },
};

export const placingOf = ({ set }) => (Object.hasOwn(PLACINGS, set) ? PLACINGS[set] : null);
