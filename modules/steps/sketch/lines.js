import { directionOf, distance, headingDeg, plus, times } from "../../basics/index.js";
import {
  hasOpenings,
  isFilter,
  isSource,
  shapeOf,
  takesReadings,
  worldOutlineOf,
} from "../../kinds/index.js";
import { crossingsOf } from "../../puzzles/index.js";

const TOUCHING_MM = 0.5;
const SPANS_OUT_OF_SIGHT = 4;

/** What ends a leg, as `{runs, stops}`. No leg follows one that `stops` light. */
export const surfacesOf = (elements) =>
  elements
    .filter((element) => !isSource(element) && !isFilter(element))
    .map((element) => ({
      runs: worldOutlineOf(element).map((run) =>
        shapeOf(element).isBody ? [...run, run[0]] : run,
      ),
      stops: takesReadings(element) || hasOpenings(element),
    }));

/** A leg from `start` toward `aim`, as far as the first surface: its `end`, and whether light `goesOn`. */
export function legToward({ surfaces, spanMm }, start, aim) {
  const far = plus(start, times(directionOf(headingDeg(start, aim)), SPANS_OUT_OF_SIGHT * spanMm));
  const crossing = crossingsOf([start, far], surfaces).find(
    ({ point }) => distance(point, start) > TOUCHING_MM,
  );
  return { end: crossing?.point ?? far, goesOn: Boolean(crossing) && !crossing.barrier.stops };
}

/** The `corners` of the legs that some points aim, and whether the line `isWhole`. */
export function lineOf(target, aims) {
  const corners = [target.start];
  for (const aim of aims) {
    const { end, goesOn } = legToward(target, corners.at(-1), aim);
    corners.push(end);
    if (!goesOn || corners.length > target.headings.length) return { corners, isWhole: true };
  }
  return { corners, isWhole: false };
}

export const isDrawn = (target, points) =>
  target.form === "legs" ? lineOf(target, points).isWhole : points.length === target.right.length;
