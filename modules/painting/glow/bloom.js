// Light too bright for the screen spills a little around itself, as it does in an eye or a camera.
// Ordinary light does not, so a sharp shadow stays sharp.
import { addEnlarged } from "./addEnlarged.js";
import { CHANNELS } from "./wedges.js";

const { ceil, max, sqrt } = Math;

const CELL_POINTS = 5;
const SPILLS_FROM = 2.5;
// Each is a blur's reach in cells, its passes, and the part of the excess that it spreads.
const HALOS = [
  { reach: 1, passes: 1, part: 0.16 },
  { reach: 3, passes: 2, part: 0.14 },
];

function excessOf({ width, height, light }, gain, columns, rows) {
  const excess = new Float32Array(CHANNELS * columns * rows);
  const [perX, perY] = [columns / width, rows / height];
  for (let pixel = 0, i = 0; i < light.length; pixel++, i += CHANNELS) {
    const level = gain * (light[i] + light[i + 1] + light[i + 2]);
    if (!(level > SPILLS_FROM)) continue;
    const part = (perX * perY * (sqrt(level) - sqrt(SPILLS_FROM))) / level;
    const row = ((((pixel / width) | 0) + 0.5) * perY) | 0;
    const to = CHANNELS * (row * columns + ((((pixel % width) + 0.5) * perX) | 0));
    for (let channel = 0; channel < CHANNELS; channel++)
      excess[to + channel] += part * light[i + channel];
  }
  return excess;
}

/** Averages each row over a `reach`, and turns the rows into columns. */
function smear(from, to, columns, rows, reach) {
  const part = 1 / (2 * reach + 1);
  for (let line = 0; line < rows * CHANNELS; line++) {
    const start = ((line / CHANNELS) | 0) * columns * CHANNELS + (line % CHANNELS);
    for (let x = -reach, sum = 0; x < columns; x++) {
      if (x + reach < columns) sum += from[start + CHANNELS * (x + reach)];
      if (x >= 0) to[CHANNELS * x * rows + line] = sum * part;
      if (x >= reach) sum -= from[start + CHANNELS * (x - reach)];
    }
  }
}

function addPart(to, from, part) {
  for (let i = 0; i < to.length; i++) to[i] += part * from[i];
}

/** Adds halos to a picture that has `scale` pixels to a point, and will be shown `gain` times as bright. */
export function* addBloom(picture, gain, scale) {
  const cell = max(1, CELL_POINTS * scale);
  const [width, height] = [ceil(picture.width / cell), ceil(picture.height / cell)];
  const spread = excessOf(picture, gain, width, height);
  const [turned, light] = [new Float32Array(spread.length), new Float32Array(spread.length)];
  for (const { reach, passes, part } of HALOS) {
    for (let pass = 0; pass < passes; pass++) {
      smear(spread, turned, width, height, reach);
      smear(turned, spread, height, width, reach);
    }
    addPart(light, spread, part);
    yield;
  }
  yield* addEnlarged(picture, { width, height, light });
}
