import { reachOf } from "../plan/extent.js";
import { colorOf, stationOf } from "./strokes.js";

export const SPILL_CELLS = 40;

const MOST_RAYS = 500;
const BLUR_PASSES = 4;
const FULL_AT = 0.34;

function blurred(cells, stride) {
  const soft = new Float32Array(cells.length);
  for (let i = stride; i < cells.length - stride; i++)
    soft[i] = (cells[i - stride] + cells[i] + cells[i + stride]) / 3;
  return soft;
}

/** The light that beams scatter onto a square of the bench, as RGBA bytes. */
export function spillOf({ rays, box, stance }, { corner, side }) {
  let cells = new Float32Array(4 * SPILL_CELLS ** 2);
  const cellMm = side / SPILL_CELLS;
  for (const ray of rays.slice(0, MOST_RAYS)) {
    const { length } = reachOf(ray, box);
    const steps = Math.ceil(length / cellMm / 2);
    const color = colorOf(ray.nm);
    for (let step = 0; step < steps; step++) {
      const { point, left } = stationOf(ray, box, (step + 0.5) / steps);
      const [column, row] = stance
        .toRoom([...point, 0])
        .map((value, axis) => Math.floor((value - corner[axis]) / cellMm));
      const light = (ray.share * left ** 2 * length) / steps / cellMm;
      const cell = 4 * (row * SPILL_CELLS + column);
      color.forEach((value, channel) => (cells[cell + channel] += light * value ** 2));
    }
  }
  for (let pass = 0; pass < BLUR_PASSES; pass++) {
    cells = blurred(blurred(cells, 4), 4 * SPILL_CELLS);
  }
  const full = cells.reduce((most, value) => Math.max(most, value), FULL_AT);
  // Square roots keep the faint fringe smooth in eight bits.
  return Uint8Array.from(cells, (value) => 255 * Math.sqrt(value / full));
}
