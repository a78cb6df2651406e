// Damped least squares with limits.
import { sumOf } from "../basics/index.js";

/**
 * @typedef {object} Trial
 * @property {number[]} point  Scaled so that a change of 1 in any of its values is a large one
 * @property {number[]} errors  The sum of their squares is to be made small
 * @property {number[]} slacks  One for each limit: broken below 0, and pushed away from below 1
 */

const NUDGE = 1e-6;
const MOST_ROUNDS = 80;
const DAMPING = { first: 30, least: 1e-4, most: 1e7, factor: 5 };
/** At a limit, the penalty is this part of the sum of squares. It grows while one is broken. */
const PENALTY = { first: 0.01, most: 10, factor: 2 };
const LIMIT_PASSES = 6;
const SETTLED = { gain: 0.002, rounds: 2, squares: 1e-9 };

function dot(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

/** The dot product of each two of some lists. Half of them mirror the others. */
function productsOf(lists) {
  const rows = [];
  for (const [i, a] of lists.entries())
    rows.push(lists.map((b, k) => (k < i ? rows[k][i] : dot(a, b))));
  return rows;
}

export const squaresOf = ({ errors }) => dot(errors, errors);

export const isAllowed = ({ slacks }) => slacks.every((slack) => slack >= 0);

/** Gauss's elimination, in place. The matrix is positive definite, so it needs no pivots. */
function solve(matrix, values) {
  const size = values.length;
  for (let i = 0; i < size; i++) {
    for (let row = i + 1; row < size; row++) {
      const factor = matrix[row][i] / matrix[i][i];
      for (let k = i; k < size; k++) matrix[row][k] -= factor * matrix[i][k];
      values[row] -= factor * values[i];
    }
  }
  for (let i = size - 1; i >= 0; i--) {
    for (let k = i + 1; k < size; k++) values[i] -= matrix[i][k] * values[k];
    values[i] /= matrix[i][i];
  }
  return values;
}

/** For each value of the point, how fast the errors and the slacks change with it. */
function* slopesAt(here, tryAt) {
  const slopes = [];
  for (let i = 0; i < here.point.length; i++) {
    const near = tryAt(here.point.map((value, k) => (k === i ? value + NUDGE : value))) ?? here;
    const slopeOf = (name) => near[name].map((value, k) => (value - here[name][k]) / NUDGE);
    slopes.push({ errors: slopeOf("errors"), slacks: slopeOf("slacks") });
    yield;
  }
  return slopes;
}

function foreseen(trial, slopes, name, step, sign = 1) {
  const values = [...trial[name]];
  slopes.forEach(({ [name]: slope }, i) => {
    for (let k = 0; k < values.length; k++) values[k] += sign * step[i] * slope[k];
  });
  return values;
}

/** The best step if all were linear. It is solved again with each limit that it would run into. */
function stepFrom(trial, { slopes, products, penalty }, damping) {
  const downhill = slopes.map(({ errors }) => -dot(errors, trial.errors));
  const pressedAmong = (slacks) => [...slacks.keys()].filter((k) => slacks[k] < 1);
  let [pressed, step] = [pressedAmong(trial.slacks), null];
  for (let pass = 0; pass < LIMIT_PASSES; pass++) {
    const pushes = slopes.map(({ slacks }) => pressed.map((k) => slacks[k]));
    const lacks = pressed.map((k) => 1 - trial.slacks[k]);
    const stiffnesses = productsOf(pushes);
    step = solve(
      products.map((row, i) =>
        row.map((value, k) => value + penalty * stiffnesses[i][k] + (i === k ? damping : 0)),
      ),
      downhill.map((value, i) => value + penalty * dot(pushes[i], lacks)),
    );
    const next = pressedAmong(foreseen(trial, slopes, "slacks", step));
    if (String(next) === String(pressed)) break;
    pressed = next;
  }
  return step;
}

/** A step, and the same step solved again for the bend that it met. A lens's valleys are curved. */
function trialsFrom(here, model, damping, tryAt) {
  const take = (step) => tryAt(here.point.map((value, i) => value + step[i]));
  const step = stepFrom(here, model, damping);
  const first = take(step);
  if (!first) return [];
  const [errors, slacks] = ["errors", "slacks"].map((name) =>
    foreseen(first, model.slopes, name, step, -1),
  );
  return [first, take(stepFrom({ errors, slacks }, model, damping))].filter(Boolean);
}

/**
 * Goes downhill from a Trial, and hands each better one to `onBetter`. `tryAt(point)` gives a Trial,
 * or null where there is none.
 */
export function* descend(start, tryAt, onBetter) {
  let [here, damping, stiffness, idleRounds] = [start, DAMPING.first, PENALTY.first, 0];
  for (let round = 0; round < MOST_ROUNDS && idleRounds < SETTLED.rounds; round++) {
    const squares = Math.max(squaresOf(here), SETTLED.squares);
    const penalty = stiffness * squares;
    const costOf = (trial) =>
      squaresOf(trial) + penalty * sumOf(trial.slacks, (slack) => Math.max(0, 1 - slack) ** 2);
    const slopes = yield* slopesAt(here, tryAt);
    const products = productsOf(slopes.map(({ errors }) => errors));
    const cost = costOf(here);
    let better;
    while (!better) {
      if (damping > DAMPING.most) return;
      [better] = trialsFrom(here, { slopes, products, penalty }, damping * squares, tryAt)
        .filter((trial) => costOf(trial) < cost)
        .sort((a, b) => costOf(a) - costOf(b));
      damping = better
        ? Math.max(DAMPING.least, damping / DAMPING.factor)
        : damping * DAMPING.factor;
      yield;
    }
    idleRounds = cost - costOf(better) < SETTLED.gain * squares ? idleRounds + 1 : 0;
    if (!isAllowed(better) && stiffness < PENALTY.most)
      [stiffness, idleRounds] = [stiffness * PENALTY.factor, 0];
    here = better;
    onBetter(here);
  }
}
