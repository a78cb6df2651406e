/**
 * A family of rays. It sets one going from two numbers: `a` in the board and `b` out of it.
 * @typedef {(ray: object, a: number, b: number) => void} Start
 */

/** Rays from one point. `a` and `b` are the tangents of their angles from a heading. */
export const fromPoint =
  (x, y, z, { cos, sin }) =>
  (ray, a, b) =>
    ray.set(x, y, z, cos - a * sin, sin + a * cos, b);

/** Parallel rays. `a` and `b` are millimetres along the v and z of a plane. */
export const alongDirection =
  (dx, dy, dz, { x, y, cos, sin }) =>
  (ray, a, b) =>
    ray.set(x - a * sin, y + a * cos, b, dx, dy, dz);

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const sunflowers = new Map();

/** Points that fill the unit disc evenly, as x₀, y₀, x₁, y₁… */
export function sunflower(count) {
  if (!sunflowers.has(count)) {
    const points = new Float64Array(2 * count);
    for (let i = 0; i < count && count > 1; i++) {
      const radius = Math.sqrt((i + 0.5) / count);
      points[2 * i] = radius * Math.cos(i * GOLDEN_ANGLE);
      points[2 * i + 1] = radius * Math.sin(i * GOLDEN_ANGLE);
    }
    sunflowers.set(count, points);
  }
  return sunflowers.get(count);
}
