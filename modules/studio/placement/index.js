// Where new things land. `frame` is the board as it is seen; see modules/drawing.

import { midpoint, originOf, plus } from "../../basics/index.js";
import { fromScreen, gridStepMm } from "../../drawing/index.js";
import { centreOf } from "../../editing/index.js";
import { findProblem, isPrism, isSource, withDefaults, worldOutlineOf } from "../../kinds/index.js";
import { inDiagram } from "./inDiagram.js";
import { onRoute } from "./onRoute.js";
import { alone, boundsOf, clearOf, EDGE_POINTS, isInView, nearestClear } from "./room.js";

export { isInView };

/** The height at which light should meet an element. At its centre, a prism has a corner. */
function levelOf(element) {
  if (!isPrism(element)) return element.y;
  const [[apex, corner]] = worldOutlineOf(element);
  return midpoint(apex, corner)[1];
}

function underSources({ props }, elements, { zoom }) {
  const sources = elements.filter(isSource);
  if (sources.length === 0) return null;
  const [, [bottom]] = boundsOf({ elements: sources, annotations: [] });
  return bottom - props.beamWidthMm / 2 - gridStepMm(zoom);
}

/**
 * A preset's element behind the last part along the way that the light would go, and square to it;
 * or else in a clear place in view.
 */
export function placeElement(element, elements, frame) {
  const [left] = fromScreen(frame, [Math.max(EDGE_POINTS, frame.width / 8), 0]);
  const seen = elements.filter((other) => isInView(frame, originOf(other)));
  const level = seen.length > 0 ? levelOf(seen[0]) : frame.cy;
  const isClear = clearOf(elements, frame);
  const drawn = inDiagram(element, elements, frame);
  if (drawn && isClear(alone(drawn))([0, 0]) && !findProblem(drawn)) return drawn;

  const near = (wanted) => nearestClear(alone(element), wanted, isClear, frame).elements[0];
  // A source starts at the left: level with what it is to shine on, or under the other sources.
  if (isSource(element)) return near([left, underSources(element, seen, frame) ?? level]);

  // A bench that is built before its source lines up for the source to come.
  const awaitsSource = seen.length > 0 && !elements.some(isSource);
  const awaited = awaitsSource ? [withDefaults({ id: "", kind: "source", x: left, y: level })] : [];
  return onRoute(element, [...awaited, ...elements], isClear, frame) ?? near([frame.cx, level]);
}

/** Copies of some items, moved to a clear place beside them. */
export function placeCopies(items, elements, frame) {
  const [[left, right]] = boundsOf(items);
  const gap = 2 * gridStepMm(frame.zoom);
  const aside = items.elements.length > 0 ? [right - left + gap, 0] : [0, -gap];
  return nearestClear(items, plus(centreOf(items), aside), clearOf(elements, frame), frame);
}
