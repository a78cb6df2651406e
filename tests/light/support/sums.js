// Diffraction by direct sums of wavelets, which share no code with the app.
import { WAVE_MM } from "./benches.js";

const { cos, hypot, PI, sin, sqrt } = Math;

const middles = (from, to, count) =>
  Array.from({ length: count }, (_, i) => from + ((i + 0.5) * (to - from)) / count);

/** The integral of a function, by the midpoint rule. */
export const integral = (valueAt, from, to, count = 400) =>
  (middles(from, to, count).reduce((sum, x) => sum + valueAt(x), 0) * (to - from)) / count;

export const sinc = (x) => (x === 0 ? 1 : sin(PI * x) / (PI * x));

/** A field of some power for each millimetre, whose path at height y is `pathAt(y)`. */
export const wave =
  (irradiance, pathAt = () => 0) =>
  (y) =>
    [cos, sin].map((part) => sqrt(irradiance) * part((2 * PI * pathAt(y)) / WAVE_MM));

export const openings = (widthMm, count = 1, pitchMm = 0) =>
  middles(-count / 2, count / 2, count).map((i) => [
    i * pitchMm - widthMm / 2,
    i * pitchMm + widthMm / 2,
  ]);

/** The way through free space, as `(from, to) => {path, size}`. */
export const across = (distanceMm) => (from, to) => {
  const path = hypot(distanceMm, to - from);
  return { path, size: distanceMm / path / sqrt(WAVE_MM * path) };
};

/** The way through a thin lens, by Collins' paraxial formula. */
export function throughLens(beforeMm, focalMm, afterMm) {
  const [a, d] = [1 - afterMm / focalMm, 1 - beforeMm / focalMm];
  const b = beforeMm + afterMm - (beforeMm * afterMm) / focalMm;
  const size = 1 / sqrt(WAVE_MM * Math.abs(b));
  return (from, to) => ({ path: (a * from * from - 2 * from * to + d * to * to) / (2 * b), size });
}

/** The field that some lit stretches make at the end of a way. */
export function behind(fieldAt, stretches, way, count = 200) {
  const wavelets = stretches.flatMap(([from, to]) =>
    middles(from, to, count).map((y) => ({ y, field: fieldAt(y), width: (to - from) / count })),
  );
  return (to) => {
    let [re, im] = [0, 0];
    for (const { y, field, width } of wavelets) {
      const { path, size } = way(y, to);
      const phase = (2 * PI * path) / WAVE_MM;
      re += width * size * (field[0] * cos(phase) - field[1] * sin(phase));
      im += width * size * (field[0] * sin(phase) + field[1] * cos(phase));
    }
    return [re, im];
  };
}

/** The power of a field between two heights. */
export const powerOf =
  (fieldAt, count = 60) =>
  (from, to) =>
    integral((y) => hypot(...fieldAt(y)) ** 2, from, to, count);
