// Among flat surfaces, each ray of a parallel beam does just what the last one did, a step aside,
// until some part of its light comes to a corner. So between two corners only one ray is traced.
import { sumOf } from "../../basics/index.js";
import { JOINT_MM } from "../constants.js";
import { actsAlikeEverywhere } from "../optics/meet.js";
import { follow, followBranch } from "./follow.js";

const { abs, ceil, max, min, sqrt } = Math;

const CLEAR_MM = 10 * JOINT_MM;
// Each segment is checked against every corner, and a longer way is seldom repeated.
const MOST_SEGMENTS_OF_A_COLOUR = 100;

/**
 * How many of up to `most` copies of a line, each a step further aside, come before a corner.
 * The line's start and end move `startGain` and `endGain` along it for each step of width `gap`.
 */
function copiesBeforeCorner(surfaces, line, most) {
  const { x, y, dx, dy, length, gap, startGain, endGain } = line;
  if (!(abs(gap) > CLEAR_MM)) return 0;
  const margin = CLEAR_MM / abs(gap);
  let copies = most;
  for (let i = 0; i < surfaces.length; i++) {
    const { middleX, middleY, ux, uy, maxV } = surfaces[i];
    for (let side = -1; side <= 1; side += 2) {
      const toX = middleX - side * maxV * uy - x;
      const toY = middleY + side * maxV * ux - y;
      const steps = (toY * dx - toX * dy) / gap;
      if (steps < -margin || steps > copies + margin) continue;
      const ahead = toX * dx + toY * dy;
      if (ahead > steps * startGain - CLEAR_MM && ahead < length + steps * endGain + CLEAR_MM)
        copies = max(0, ceil(steps - margin) - 1);
    }
  }
  return copies;
}

/**
 * How many `times`, up to `most`, the segments logged since `first` repeat, and the `shifts` of
 * their ends from one copy to the next.
 */
function repeatsOf({ scene: { surfaces }, log }, first, [stepX, stepY], most) {
  const { x1Of, y1Of, x2Of, y2Of, parentOf, surfaceOf } = log.columns;
  const shifts = { x1: [], y1: [], x2: [], y2: [] };
  let times = most;
  for (let i = first; i < log.count && times > 0; i++) {
    const shiftX = parentOf[i] < 0 ? stepX : shifts.x2[parentOf[i] - first];
    const shiftY = parentOf[i] < 0 ? stepY : shifts.y2[parentOf[i] - first];
    const length = sqrt((x2Of[i] - x1Of[i]) ** 2 + (y2Of[i] - y1Of[i]) ** 2);
    const dx = (x2Of[i] - x1Of[i]) / length;
    const dy = (y2Of[i] - y1Of[i]) / length;
    const end = surfaceOf[i] < 0 ? null : surfaces[surfaceOf[i]];
    const longer = end ? -(shiftX * end.ux + shiftY * end.uy) / (dx * end.ux + dy * end.uy) : 0;
    shifts.x1.push(shiftX);
    shifts.y1.push(shiftY);
    shifts.x2.push(shiftX + longer * dx);
    shifts.y2.push(shiftY + longer * dy);
    const startGain = shiftX * dx + shiftY * dy;
    const line = {
      x: x1Of[i],
      y: y1Of[i],
      dx,
      dy,
      length: end ? length : Infinity,
      gap: shiftY * dx - shiftX * dy,
      startGain,
      endGain: startGain + longer,
    };
    times = copiesBeforeCorner(surfaces, line, times);
  }
  return { times, shifts };
}

/** Traces all the light of one of a lamp's rays, and says whether each colour kept to its `ration`. */
function followWholly(run, lamp, ray, ration) {
  const { log, queue } = run;
  for (let colour = 0; colour < lamp.colourCount; colour++) {
    const limit = log.count + ration;
    lamp.launch(run, ray * lamp.colourCount + colour);
    follow(run);
    while (queue.size > 0 && log.count < limit) followBranch(run);
    if (queue.size > 0 || log.count > limit || run.pruned) return false;
  }
  return true;
}

/** Traces a whole run in this way and returns true, or leaves it as it was if that does not suit. */
export function* traceByRepeats(run, lamps) {
  const { scene, log } = run;
  if (!scene.parts.every(actsAlikeEverywhere)) return false;
  if (!lamps.every((lamp) => lamp.isBeamClearOf(scene.parts))) return false;
  const launches = sumOf(lamps, (lamp) => lamp.prepare(1));
  const ration = min(MOST_SEGMENTS_OF_A_COLOUR, Math.floor(run.budget / launches));
  const start = run.checkpoint();
  for (const lamp of lamps) {
    const step = lamp.stepBetweenRays();
    for (let ray = 0; ray < lamp.rayCount; ray++) {
      if (log.count >= run.pauseAt) yield;
      const before = run.checkpoint();
      if (!followWholly(run, lamp, ray, ration)) {
        run.restore(start);
        return false;
      }
      const { times, shifts } = repeatsOf(run, before.log.count, step, lamp.rayCount - 1 - ray);
      if (times > 0) run.repeatSince(before, times, shifts);
      ray += times;
    }
  }
  return true;
}
