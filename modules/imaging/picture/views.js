// Where a subject stands in its scene, and how much of it each course lets through.
import { distance, originOf } from "../../basics/index.js";
import { isObject } from "../../kinds/index.js";
import { sunflower } from "../rays/starts.js";

const { abs, max, min, sign } = Math;

/**
 * A square subject on a Scene, in that scene's heights.
 * @typedef {object} Layout
 * @property {number} middle
 * @property {number} width
 * @property {number} up  1 if its top is toward +v, or −1
 * @property {boolean} isArrow  it stands on the axis, and reaches to its source
 *
 * The stretch of a subject that is seen along one Field.
 * @typedef {object} View
 * @property {import("../Field.js").Field} field
 * @property {Layout} layout
 * @property {number[]} ends  the lower and the upper height of that stretch, with its `middle`
 * @property {number[]} places  at which those two arrive
 */

/** A subject's figure fills this part of its height, as an Object's arrow would. */
const FIGURE = 0.8;
/** A lone lamp this far off the axis, for its distance, is taken for the tip of an arrow. */
const OFF_AXIS = 0.04;
const WIDEST = 0.9;
const STEPS = 6;
const HALVINGS = 8;
const PROBES = 12;

/** Up is the board's +y. A plane that lies nearer to level than upright has none of its own. */
export const ownUpOf = ({ cos }) => (abs(cos) > 0.5 ? sign(cos) : null);

/** Where a chief ray arrives: its height on a screen, or its angle at an eye. */
function placeOf(field, height) {
  const ray = field.pupilAt(height)?.trace(0, 0, field.tuning);
  if (!ray) return NaN;
  return field.course.end.isSquare ? ray.v : Math.atan2(ray.dv, ray.du);
}

/**
 * Sources that do not say how large the subject is get one whose image is `wanted` wide, or keep the
 * one that is `held`.
 * @returns {Layout}
 */
export function layoutOf(field, wanted, held) {
  const { scene, course, knownHeight } = field;
  const { heights, isFar, plane } = scene;
  const [low, high] = [min(...heights), max(...heights)];
  const range = isFar ? 1 : distance(originOf(plane), originOf(course.turns[0] ?? course.end));
  const up = ownUpOf(plane) ?? 1;
  const tip = heights.at(-1);
  const isLoneTip =
    heights.length === 1 &&
    scene.hasAxis &&
    !isFar &&
    (held?.isArrow ?? abs(tip) > OFF_AXIS * range);
  if ((isObject(scene.sources[0]) || isLoneTip) && tip !== 0) {
    return { middle: tip / 2, width: abs(tip) / FIGURE, up: sign(tip), isArrow: true };
  }
  if (high - low > 1e-4 * range) {
    const [middle, figure] = isFar ? [0, 2 * max(-low, high)] : [(low + high) / 2, high - low];
    return { middle, width: figure / FIGURE, up, isArrow: false };
  }
  const nudge = 1e-3 * range;
  const scale = abs(placeOf(field, knownHeight + nudge) - placeOf(field, knownHeight)) / nudge;
  const width = held?.width ?? min(wanted / scale || Infinity, WIDEST * range);
  return { middle: low, width, up, isArrow: false };
}

function isSeen(field, height) {
  const pupil = field.pupilAt(height);
  const points = sunflower(PROBES);
  for (let i = 0; pupil && i < points.length; i += 2) {
    if (pupil.trace(points[i], points[i + 1], field.tuning)?.isClear()) return true;
  }
  return false;
}

function lastSeenToward(field, end) {
  const from = field.knownHeight;
  const at = (part) => from + part * (end - from);
  let steps = 0;
  while (steps < STEPS && isSeen(field, at((steps + 1) / STEPS))) steps++;
  let part = steps / STEPS;
  for (let i = 0, step = 1 / STEPS; i < HALVINGS && steps < STEPS; i++) {
    if (isSeen(field, at(part + (step /= 2)))) part += step;
  }
  return at(part);
}

/** @returns {View} */
export function viewOf(field, layout) {
  const ends = [-1, 1].map((side) =>
    lastSeenToward(field, layout.middle + (side * layout.width) / 2),
  );
  return {
    field,
    layout,
    ends,
    middle: (ends[0] + ends[1]) / 2,
    places: ends.map((end) => placeOf(field, end)),
  };
}

/**
 * How a View's central bundle arrives, from pairs of rays in and out of the board: how far ahead it
 * is narrowest (`focusMm`), its `vergence` in 1/mm, and its full `angle`.
 */
export function bundleOf({ field, middle }) {
  const pupil = field.pupilAt(middle) ?? field.known;
  const rayAt = (x, y) => ({ ...pupil.trace(x, y, field.tuning) });
  let [products, squaredTurns, squaredGaps] = [0, 0, 0];
  // This zone of a pupil has half of the area inside it, and so the best focus.
  for (const [x, y] of [
    [0.7, 0],
    [0, 0.7],
  ]) {
    const [a, b] = [rayAt(x, y), rayAt(-x, -y)];
    const [turn, gap] = y
      ? [a.dz - b.dz, a.z - b.z]
      : [a.dv * b.du - a.du * b.dv, ((a.v - b.v) * (a.du + b.du)) / 2];
    if (Number.isNaN(turn)) continue;
    products += turn * gap;
    squaredTurns += turn * turn;
    squaredGaps += gap * gap;
  }
  return {
    focusMm: -products / squaredTurns,
    vergence: products / squaredGaps || 0,
    angle: Math.sqrt(squaredTurns),
  };
}
