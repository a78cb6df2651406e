import { distance, gapToRun, minus, nearest, plus, roundTo } from "../basics/index.js";
import { completeLine, SLIP_MM } from "./completeLine.js";
import { cornersOf, cornersOfBox, isInBox } from "./geometry.js";

const CORNER_REACH_PT = 22;
const LEG_REACH_PT = 12;
const WOBBLE_PT = 5;

const rounded = (point) => point.map((value) => roundTo(value, 0.1));

export const addCorner = (guess, point) => [...guess, rounded(point)];

export const moveCorner = (guess, index, shift) =>
  guess.map((corner, i) => (i === index ? rounded(plus(corner, shift)) : corner));

/** At the board's edge or on a screen, light has nowhere further to go. */
function endsLight({ bounds, barriers }, point) {
  const corners = cornersOfBox(bounds);
  const absorbers = barriers.filter(({ reflects }) => !reflects).flatMap(({ runs }) => runs);
  const ends = [[...corners, corners[0]], ...absorbers];
  return !isInBox(bounds, point) || ends.some((run) => gapToRun(point, run) < SLIP_MM);
}

/**
 * What a finger put down at `start` does to a guess, as `(point) => guess`:
 *   on the line's end     adds a leg, if there is room for one
 *   on another corner     moves it
 *   on the light          draws afresh
 *   on a leg              pulls out a new corner
 *   on the continuation   aims the last leg
 *   elsewhere             draws on
 * @param {import("./completeLine.js").RayTask} task
 */
export function startStroke(task, guess, start, zoom) {
  const { shown, hidden } = task;
  const [cornerReach, legReach] = [CORNER_REACH_PT / zoom, LEG_REACH_PT / zoom];

  function drawAfter(kept) {
    const isJoined = distance(start, kept.at(-1) ?? hidden[0]) <= cornerReach;
    const stroke = [start];
    return (point) => {
      stroke.push(point);
      const corners = cornersOf(stroke, WOBBLE_PT / zoom).slice(isJoined ? 1 : 0);
      return corners.reduce(addCorner, kept);
    };
  }

  const indices = [...guess.keys()];
  const corner = nearest(indices, (i) => distance(guess[i], start), cornerReach);
  if (corner === guess.length - 1 && !endsLight(task, guess[corner])) return drawAfter(guess);
  if (corner !== null) return (point) => moveCorner(guess, corner, minus(point, start));
  if (gapToRun(start, shown) < cornerReach) return drawAfter([]);

  const gapToLeg = (i) => gapToRun(start, [guess[i - 1] ?? hidden[0], guess[i]]);
  const leg = nearest(indices, gapToLeg, legReach);
  if (leg !== null) {
    return (point) => [...addCorner(guess.slice(0, leg), point), ...guess.slice(leg)];
  }
  if (gapToRun(start, completeLine(task, guess).slice(-2)) < legReach) {
    return (point) => addCorner(guess.slice(0, -1), point);
  }
  return drawAfter(guess);
}
