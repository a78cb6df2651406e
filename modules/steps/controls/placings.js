// The controls that move elements. Those with a `pull` can be dragged on the board.
import {
  directionOf,
  distance,
  dot,
  headingDeg,
  minus,
  originOf,
  roundToDecimals,
  times,
  toLocal,
  toWorld,
  turnDeg,
} from "../../basics/index.js";
import { moveItems, turnItems } from "../../editing/index.js";
import { MM_PER_NM } from "../../engine/index.js";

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
  // As a micrometer moves an interferometer's mirror: along its own u, by too little to drag.
  shift: {
    unit: "nm",
    get: (element, control) =>
      roundToDecimals(-toLocal(element, anchorOf(control))[0] / MM_PER_NM, 3),
    move: ({ elements }, by) => ({
      elements: elements.map((element) => {
        const [x, y] = toWorld(element, [by * MM_PER_NM, 0]);
        return { ...element, x, y };
      }),
    }),
  },
};

export const placingOf = ({ set }) => (Object.hasOwn(PLACINGS, set) ? PLACINGS[set] : null);
