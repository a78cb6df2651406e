// Light that is traced forwards lands as soft dots, each as wide as the gap to its neighbours.
import { sunflower } from "../rays/starts.js";

const { ceil, floor, hypot, max, min, PI, sqrt } = Math;

const OVERLAP = 2;

function addDot({ size, light }, x, y, radius, energy, tint) {
  const peak = (3 * energy) / (PI * radius * radius);
  const [red, green, blue] = tint;
  const [left, right] = [max(0, ceil(x - radius)), min(size - 1, floor(x + radius))];
  for (let row = max(0, ceil(y - radius)); row <= min(size - 1, y + radius); row++) {
    for (let column = left, at = 3 * (row * size + left); column <= right; column++, at += 3) {
      const inside = 1 - ((column - x) * (column - x) + (row - y) * (row - y)) / (radius * radius);
      if (inside <= 0) continue;
      const added = peak * inside * inside;
      light[at] += added * red;
      light[at + 1] += added * green;
      light[at + 2] += added * blue;
    }
  }
}

/**
 * Sends `count` rays of a Band through a Pupil onto the film. Together they carry `energy`, in white
 * pixels. Only those that `isSent(x, y)` count, and no dot is narrower than `leastRadius` pixels.
 */
export function* splat(film, frame, pupil, { band, count, energy, leastRadius, isSent }) {
  const points = sunflower(count);
  const gap = sqrt(PI / count);
  const scale = film.size / frame.widthMm;
  const middle = (film.size - 1) / 2;

  function addRay(a, b, tuning) {
    const ray = pupil.trace(a, b, tuning);
    if (!ray?.isClear()) return;
    const { v, z, weight } = ray;
    const gapTo = (other) => (other ? scale * hypot(other.v - v, other.z - z) : 0);
    const apart = max(
      gapTo(pupil.trace(a - Math.sign(a) * gap, b, tuning)),
      gapTo(pupil.trace(a, b - Math.sign(b) * gap, tuning)),
    );
    const radius = min(film.size / 4, max(leastRadius, OVERLAP * apart));
    const [x, y] = [
      middle + scale * frame.right * (z - frame.z),
      middle - scale * frame.up * (v - frame.v),
    ];
    addDot(film, x, y, radius, (energy * weight) / count, band.tint);
  }
  for (let i = 0; i < count; i++) {
    const [a, b] = [points[2 * i], points[2 * i + 1]];
    if (isSent?.(a, b) ?? true) addRay(a, b, band.tuningOf(i));
    if (i % 128 === 0) yield;
  }
}
