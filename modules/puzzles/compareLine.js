import { distance, nearest, sumOf } from "../basics/index.js";
import { completeLine, SLIP_MM } from "./completeLine.js";
import { cornersOf, evenSamples, lengthOf, pointAlong } from "./geometry.js";

const SAMPLES = 200;
const STRAIGHT_MM = 0.1;

/** Each point is matched with the one that is the same fraction of the way along the other line. */
function meanDistance(line, path) {
  const [drawn, traced] = [line, path].map((points) => evenSamples(points, SAMPLES));
  return sumOf(drawn.map((point, i) => distance(point, traced[i]))) / SAMPLES;
}

/** How far two walkers, one on each line, go before they part. */
function sharedLength(line, path) {
  const longest = Math.max(lengthOf(line), lengthOf(path));
  let mm = 0;
  while (mm < longest && distance(pointAlong(line, mm), pointAlong(path, mm)) <= SLIP_MM) mm++;
  return mm;
}

function lastCornerWithin(corners, mm) {
  return corners
    .map((point, i) => ({ point, mm: lengthOf(corners.slice(0, i + 1)) }))
    .slice(0, -1)
    .findLast((corner) => corner.mm <= mm);
}

function departureOf(line, path) {
  const sharedMm = sharedLength(line, path);
  if (sharedMm > lengthOf(line)) return { point: line.at(-1), cause: "lineStops" };
  const turns = cornersOf(path, STRAIGHT_MM);
  const traced = lastCornerWithin(turns, sharedMm);
  const drawn = lastCornerWithin(cornersOf(line, SLIP_MM), sharedMm);
  const turn =
    drawn.mm > traced.mm
      ? nearest(turns.slice(0, -1), (point) => distance(point, drawn.point), 2 * SLIP_MM)
      : traced.point;
  return turn
    ? { point: turn, cause: "wrongDirection" }
    : { point: drawn.point, cause: "falseTurn" };
}

/**
 * A guess against the true path: its completed `line`, their mean distance, and the `departure`,
 * which is the `point` where it first goes wrong and the `cause`.
 * @param {import("./completeLine.js").RayTask} task
 */
export function compareLine(task, guess) {
  const line = completeLine(task, guess);
  return {
    line,
    deviationMm: meanDistance(line, task.hidden),
    departure: departureOf(line, task.hidden),
  };
}
