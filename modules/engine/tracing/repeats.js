// Among flat surfaces, each ray of a parallel beam does just what the last one did, a step aside,
// until some part of its light comes to a corner. So between two corners only one ray is traced.
import { sumOf } from "../../basics/index.js";
import { actsAlikeEverywhere } from "../optics/meet.js";
import { follow, followBranch } from "./follow.js";
import { Strand } from "./Strand.js";

// Each segment is checked against every corner. Past these, that costs more than it saves.
const MOST_SURFACES = 128;
const MOST_SEGMENTS_OF_A_RAY = 100;

/**
 * One colour of a traced ray, which the rays after it repeat.
 * @typedef {object} Model
 * @property {number} first  its first segment, with a Strand for each in `strands`
 * @property {number} repeats  how many rays repeat it, of which `copies` are logged
 */

/** @returns {Model} of the segments from `first` on */
function modelOf({ scene: { surfaces }, log }, first, lampEnd, most) {
  const strands = [];
  let repeats = most;
  for (let i = first; i < log.count && repeats > 0; i++) {
    const parent = log.columns.parentOf[i];
    const before = parent < 0 ? lampEnd : strands[parent - first];
    const strand = new Strand(log.columns, i, surfaces, before);
    strands.push(strand);
    repeats = strand.repeatsAmong(surfaces, repeats);
  }
  return { first, strands, repeats, copies: 0 };
}

/** Follows the current ray and all its branches, and says whether they kept to their `ration`. */
function followWholly(run, ration) {
  const { log, queue } = run;
  const limit = log.count + ration;
  follow(run);
  while (queue.size > 0 && log.count < limit) followBranch(run);
  return queue.size === 0 && log.count <= limit && !run.pruned;
}

/** Logs a lamp's rays one by one, keeping a model for each colour. */
class Repeater {
  constructor(run, lamp, ration) {
    const [endShiftX, endShiftY] = lamp.stepBetweenRays();
    this.run = run;
    this.lamp = lamp;
    this.ration = ration;
    this.lampEnd = { endShiftX, endShiftY };
    this.models = [];
  }

  /** Returns false if the ray has too many segments. */
  add(ray) {
    const { run, lamp, models } = this;
    for (let colour = 0; colour < lamp.colourCount; colour++) {
      const isRepeated = ray > 0 && models[colour].copies < models[colour].repeats;
      if (isRepeated) run.log.addCopy(models[colour], ++models[colour].copies);
      else if (!this.trace(ray, colour)) return false;
    }
    return true;
  }

  trace(ray, colour) {
    const { run, lamp } = this;
    const first = run.log.count;
    const before = run.accounts();
    lamp.aim(run.scene, ray);
    lamp.launchColour(run, colour);
    if (!followWholly(run, this.ration)) return false;
    // A copy has no note of light that the bounce limit cut short.
    const most = run.power.truncated === before.power.truncated ? lamp.rayCount - 1 - ray : 0;
    this.models[colour] = modelOf(run, first, this.lampEnd, most);
    run.countAgainSince(before, this.models[colour].repeats);
    return true;
  }
}

/** Traces a whole run in this way and returns true, or leaves it as it was if that does not suit. */
export function* traceByRepeats(run, lamps) {
  const { scene, log } = run;
  if (scene.surfaces.length > MOST_SURFACES) return false;
  if (!scene.parts.every(actsAlikeEverywhere)) return false;
  if (!lamps.every((lamp) => lamp.isBeamClearOf(scene.parts))) return false;
  const launches = sumOf(lamps, (lamp) => lamp.prepare(1));
  const ration = Math.min(MOST_SEGMENTS_OF_A_RAY, Math.floor(run.budget / launches));
  const start = run.checkpoint();
  for (const lamp of lamps) {
    const repeater = new Repeater(run, lamp, ration);
    for (let ray = 0; ray < lamp.rayCount; ray++) {
      if (log.count >= run.pauseAt) yield;
      if (repeater.add(ray)) continue;
      run.restore(start);
      return false;
    }
  }
  return true;
}
