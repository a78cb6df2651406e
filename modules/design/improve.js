import { roundToDecimals, roundToDigits } from "../basics/index.js";
import { isIris } from "../kinds/index.js";
import {
  freedomsOf,
  haveOverlap,
  USUALLY_HELD,
  USUALLY_VARIED,
  withSurfaces,
} from "../prescriptions/index.js";
import { descend, isAllowed, squaresOf } from "./descend.js";
import { lensUnderTest } from "./lens.js";
import { createLimits } from "./limits.js";
import { landingsBy, overallRadiusOf } from "./spots.js";
import { createRayTest } from "./testRays.js";
import { createRefitter, createVariation, rowOfEdge } from "./variation.js";

/**
 * @typedef {object} Goal
 * @property {Object<string, boolean>} [varied]  Where it differs from USUALLY_VARIED
 * @property {Object<string, number[]>} [except]  By the same kinds, the numbers of rows that stay
 * @property {Object<string, boolean>} [held]  Where it differs from USUALLY_HELD
 * @property {number} [focalMm]  The focal length to hold, if not the present one
 *
 * @typedef {object} Improvement
 * @property {number} beforeMm  The RMS spot radius of the lens as it was
 * @property {{elements: object[], rmsMm: number}[]} steps  Each is buildable, and sharper than the last
 */

/** A step is shown once the blur has shrunk to this part, or after so many rounds. */
const WORTH_SHOWING = { part: 0.85, rounds: 10 };
/** Anything less is within the error of counting rays. */
const LEAST_GAIN = { part: 0.005, mm: 2e-5 };
const SAME_FOCAL_LENGTH = 1e-5;

const ROUNDINGS = {
  radiusMm: (value) => value && roundToDigits(value, 7),
  conic: (value) => roundToDecimals(value, 5),
  thicknessMm: (value) => roundToDecimals(value, 5),
  widthMm: (value) => value && roundToDigits(value, 5),
};

/** Rounds what has changed, and leaves every digit of the rest. */
function rounded(surface, before) {
  const changed = Object.entries(ROUNDINGS)
    .filter(([name, round]) => round(surface[name]) !== round(before[name]))
    .map(([name, round]) => [name, round(surface[name])]);
  return { ...before, ...Object.fromEntries(changed) };
}

/** The Row of the stop, if that is an iris that may be opened and closed. */
function irisOf({ rows, field }) {
  const row = rowOfEdge(rows, field.path.edges[field.known.stop]);
  return row?.parts.every((part) => isIris(part) && !part.locked) ? row : null;
}

/**
 * Steps are measured along the old lens's route and stop, which a large change can move. So the
 * last one is judged afresh, as the report will judge it, and dropped unless it is the sharpest.
 */
function* confirmed(steps, conditions, worstMm) {
  for (let count = steps.length; count > 0; count--) {
    yield;
    const { elements } = steps[count - 1];
    const built = lensUnderTest(elements, conditions);
    const rmsMm = built.problem ? NaN : overallRadiusOf(landingsBy(built));
    const earlier = steps.slice(0, count - 1);
    if (rmsMm < (earlier.at(-1)?.rmsMm ?? worstMm)) return [...earlier, { elements, rmsMm }];
  }
  return [];
}

/**
 * Makes the spots as small as it can. `report` gets the Improvement whenever that gains a step.
 * @returns {Generator<undefined, Improvement | {problem: string}>}
 */
export function* improveLens({ elements, conditions, goal = {} }, report) {
  const lens = lensUnderTest(elements, conditions);
  if (lens.problem) return { problem: lens.problem };
  yield;
  const { prescription, rows } = lens;
  if (haveOverlap(rows, prescription.surfaces)) return { problem: "overlap" };
  const varied = { ...USUALLY_VARIED, ...goal.varied };
  const held = { ...USUALLY_HELD, ...goal.held };
  const freedoms = freedomsOf(rows, varied.focus).filter(
    ({ kind, row }) => varied[kind] && !goal.except?.[kind]?.includes(row.number),
  );
  if (freedoms.length === 0) return { problem: "nothingVaries" };

  const test = createRayTest(lens);
  const first = test(lens.field);
  if (!first) return { problem: "raysLost" };
  const focalMm =
    held.focalLength && Number.isFinite(lens.focalMm) && (goal.focalMm ?? lens.focalMm);
  // A lens of another focal length is what was asked for, even if it is less sharp.
  const isRefigured = focalMm && Math.abs(focalMm / lens.focalMm - 1) > SAME_FOCAL_LENGTH;
  const iris = irisOf(lens);
  const movesScreen = freedoms.some(({ kind }) => kind === "focus");
  const slacksOf = createLimits(lens, { held, movesScreen, isRefigured, iris }, first);
  const [vary, fieldWith] = [createVariation(lens, freedoms, focalMm), createRefitter(lens)];

  function tryAt(given) {
    const { point, surfaces } = vary(given) ?? {};
    const traced = surfaces && test(fieldWith(surfaces));
    if (!traced) return null;
    const { errors, stopMm } = traced;
    return { point, errors, slacks: slacksOf(surfaces, traced), surfaces, stopMm };
  }

  const found = { beforeMm: overallRadiusOf(landingsBy(lens)), steps: [] };
  const worstMm = isRefigured ? Infinity : found.beforeMm;
  let [best, shown, rounds] = [null, null, 0];

  /** Takes the best trial as a step, if all the light that really gets through bears it out. */
  function show() {
    [shown, rounds] = [best, 0];
    const surfaces = best.surfaces.map((surface, at) => {
      const opened = at === iris?.at && { widthMm: (iris.widthMm * best.stopMm) / first.stopMm };
      return rounded({ ...surface, ...opened }, prescription.surfaces[at]);
    });
    const rmsMm = overallRadiusOf(landingsBy({ ...lens, field: fieldWith(surfaces) }));
    const lastMm = found.steps.at(-1)?.rmsMm ?? worstMm;
    if (!(rmsMm < (1 - LEAST_GAIN.part) * lastMm - LEAST_GAIN.mm)) return;
    const built = withSurfaces(lens.elements, prescription, surfaces);
    if (built.problem) return;
    found.steps = [...found.steps, { elements: built.elements, rmsMm }];
    report?.({ ...found });
  }

  function consider(trial) {
    if (!isAllowed(trial) || (best && squaresOf(trial) >= squaresOf(best))) return;
    best = trial;
    const isNotable = !shown || squaresOf(best) < WORTH_SHOWING.part ** 2 * squaresOf(shown);
    if (isNotable || ++rounds >= WORTH_SHOWING.rounds) show();
  }

  const start = tryAt(freedoms.map(() => 0));
  if (start) {
    consider(start);
    yield* descend(start, tryAt, consider);
  }
  if (!best) return { problem: isRefigured ? "outOfReach" : "cannotBuild" };
  if (best !== shown) show();
  return { ...found, steps: yield* confirmed(found.steps, conditions, worstMm) };
}
