import {
  between,
  directionOf,
  distance,
  gapToRun,
  headingDeg,
  legsOf,
  meanPoint,
  plus,
  times,
  triangleArea,
} from "../basics/index.js";
import { isMirror, isWall, takesReadings, worldOutlineOf } from "../kinds/index.js";
import { cornersOf, evenSamples, untilOutside } from "./geometry.js";

/**
 * A ray for the player to draw.
 * @typedef {object} RayTask
 * @property {number[][]} shown   the part of the true path that is given
 * @property {number[][]} hidden  the rest of it, which a guess sets out to follow
 * @property {{left: number, right: number, bottom: number, top: number}} bounds  the board
 * @property {{runs: number[][][], reflects: boolean}[]} barriers  what light cannot pass through
 */

/** How far a finger may stray without meaning a corner. */
export const SLIP_MM = 6;
// A last leg this long was aimed. A shorter one may be the hook of a finger as it lifts.
const AIMED_LEG_MM = 18;
const FIT_SAMPLES = 20;
const TOUCHING_MM = 0.5;

const isFullMirror = (element) => isMirror(element) && element.props.reflectance === 1;

export const barriersOf = (elements) =>
  elements
    .filter((element) => isFullMirror(element) || isWall(element) || takesReadings(element))
    .map((element) => ({ runs: worldOutlineOf(element), reflects: isFullMirror(element) }));

/** Many people begin at the source. Going over what is shown neither helps nor harms. */
function withoutRetracing({ shown, hidden }, guess) {
  const isRetraced = (point) => gapToRun(point, shown) < SLIP_MM;
  const fresh = guess.findIndex((point) => !isRetraced(point));
  return [hidden[0], ...(fresh === -1 ? [] : guess.slice(fresh))];
}

function lastHeadingDeg(line) {
  const lastLeg = line.slice(-2);
  if (distance(...lastLeg) >= AIMED_LEG_MM) return headingDeg(...lastLeg);
  const corner = cornersOf(line, SLIP_MM).at(-2);
  const samples = evenSamples(line.slice(line.lastIndexOf(corner)), FIT_SAMPLES);
  const halves = [samples.slice(0, FIT_SAMPLES / 2), samples.slice(FIT_SAMPLES / 2)];
  return headingDeg(...halves.map(meanPoint));
}

/** How far along `leg`, from 0 to 1, it crosses `edge`. A point on a line counts as on its right. */
function crossingAlong(leg, edge) {
  const [before, after] = leg.map((point) => triangleArea(...edge, point));
  const [first, second] = edge.map((point) => triangleArea(...leg, point));
  return before > 0 !== after > 0 && first > 0 !== second > 0 ? [before / (before - after)] : [];
}

/** Where a line crosses barriers, in its own order, as `{barrier, legIndex, point}`. */
export const crossingsOf = (line, barriers) =>
  legsOf(line).flatMap((leg, legIndex) =>
    barriers
      .flatMap((barrier) =>
        barrier.runs
          .flatMap(legsOf)
          .flatMap((edge) => crossingAlong(leg, edge))
          .map((along) => ({ barrier, legIndex, along, point: between(...leg, along) })),
      )
      .sort((a, b) => a.along - b.along),
  );

/** A corner drawn just behind a mirror crosses it there and back, which is still a reflection. */
function untilBlocked(line, barriers) {
  const ahead = barriers.filter(({ runs }) =>
    runs.every((run) => gapToRun(line[0], run) > TOUCHING_MM),
  );
  const crossings = crossingsOf(line, ahead);
  const through = crossings.find(
    ({ barrier }, i) => i % 2 === 0 && !(barrier.reflects && crossings[i + 1]?.barrier === barrier),
  );
  return through ? [...line.slice(0, through.legIndex + 1), through.point] : line;
}

/**
 * A guess as light would travel it: from the end of the shown part, with its last leg carried on,
 * until it leaves the board or meets something that light cannot pass.
 * @param {RayTask} task
 */
export function completeLine(task, guess) {
  const { left, right, bottom, top } = task.bounds;
  const drawn = withoutRetracing(task, guess);
  if (drawn.length === 1) return drawn;
  const onward = times(directionOf(lastHeadingDeg(drawn)), right - left + (top - bottom));
  const carriedOn = [...drawn, plus(drawn.at(-1), onward)];
  return untilBlocked(untilOutside(task.bounds, carriedOn), task.barriers);
}
