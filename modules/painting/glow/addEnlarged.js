import { clamp } from "../../basics/index.js";
import { CHANNELS } from "./wedges.js";

const ROWS_PER_PAUSE = 128;

/** Where the middle of each of `count` pixels lies among `fewer`. */
const placesAmong = (count, fewer) =>
  Float32Array.from({ length: count }, (_, i) =>
    clamp(((i + 0.5) * fewer) / count - 0.5, 0, fewer - 1),
  );

/** Fills `row` with the light between two rows, and says whether there is any. */
function blendRows({ width, light }, place, row) {
  const [above, below] = [Math.floor(place), Math.ceil(place)].map((y) => y * width * CHANNELS);
  const lower = place - Math.floor(place);
  let sum = 0;
  for (let i = 0; i < width * CHANNELS; i++) {
    sum += row[i] = light[above + i] + lower * (light[below + i] - light[above + i]);
  }
  return sum > 0;
}

function addRow(light, start, places, row) {
  for (let x = 0, i = start; x < places.length; x++, i += CHANNELS) {
    const cell = places[x] | 0;
    const further = places[x] - cell;
    const j = CHANNELS * cell;
    light[i] += row[j] + further * (row[j + 3] - row[j]);
    light[i + 1] += row[j + 1] + further * (row[j + 4] - row[j + 1]);
    light[i + 2] += row[j + 2] + further * (row[j + 5] - row[j + 2]);
  }
}

/** Adds the light of a `coarse` picture, stretched smoothly over a finer one. */
export function* addEnlarged({ width, height, light }, coarse) {
  const [across, down] = [placesAmong(width, coarse.width), placesAmong(height, coarse.height)];
  const row = new Float32Array(CHANNELS * (coarse.width + 1));
  for (let y = 0; y < height; y++) {
    if (blendRows(coarse, down[y], row)) addRow(light, CHANNELS * width * y, across, row);
    if (y % ROWS_PER_PAUSE === 0) yield;
  }
}
