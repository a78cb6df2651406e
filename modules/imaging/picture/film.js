import { clamp } from "../../basics/index.js";

const { min, sqrt } = Math;

/**
 * The square of a screen or a retina that a picture shows.
 * @typedef {object} Frame
 * @property {number} v  with `z`, its middle on that surface
 * @property {number} widthMm
 * @property {number} up  1 if the picture's top is toward +v, or −1; `right` the same for z
 */

/** The part of a frame under a loupe, whose `x`, `y` and `width` are parts of the picture's width. */
export const underLoupe = (frame, loupe) =>
  loupe
    ? { ...frame, ...placeIn(frame, loupe.x, loupe.y), widthMm: frame.widthMm * loupe.width }
    : frame;

/** The (v, z) of a place in a picture, given from its top left in parts of its width. */
export const placeIn = ({ v, z, widthMm, up, right }, x, y) => ({
  v: v + up * (0.5 - y) * widthMm,
  z: z + right * (x - 0.5) * widthMm,
});

/** The board's [x, y, z] of a frame's top left, top right and bottom left, on a plane. */
export function cornersOf(frame, { x, y, cos, sin }) {
  const corner = ({ v, z }) => [x - v * sin, y + v * cos, z];
  return [placeIn(frame, 0, 0), placeIn(frame, 1, 0), placeIn(frame, 0, 1)].map(corner);
}

/** Red, green and blue for each pixel, in linear light, where they add. */
export const createFilm = (size) => ({ size, light: new Float32Array(3 * size * size) });

/** One channel, some way `right` and `down` from the pixel `at` an index. */
export function lightBetween(light, at, below, right, down) {
  const upper = light[at] + right * (light[at + 3] - light[at]);
  const lower = light[at + below] + right * (light[at + below + 3] - light[at + below]);
  return upper + down * (lower - upper);
}

/** A film stretched to a larger size. */
export function enlarged(small, size) {
  if (small.size === size) return small;
  const film = createFilm(size);
  const places = Float32Array.from({ length: size }, (_, i) =>
    clamp(((i + 0.5) * small.size) / size - 0.5, 0, small.size - 1.001),
  );
  for (let row = 0, to = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const from = 3 * ((places[row] | 0) * small.size + (places[column] | 0));
      for (let channel = 0; channel < 3; channel++) {
        film.light[to++] = lightBetween(
          small.light,
          from + channel,
          3 * small.size,
          places[column] - (places[column] | 0),
          places[row] - (places[row] | 0),
        );
      }
    }
  }
  return film;
}

/** White is kept short of the top, so that a little more light still shows. */
const WHITE = 0.86;
const STEPS = 2047;

const encoded = (linear) =>
  linear < 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;

export const decoded = (value) =>
  value < 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;

// By the square root of the light, which spends the table's steps evenly for the eye.
const BYTES = Uint8ClampedArray.from(
  { length: STEPS + 1 },
  (_, i) => 255 * encoded((i / STEPS) ** 2),
);

/** @returns {import("../../pixels/index.js").Pixels} in which so much light is `white` */
export function develop({ size, light }, white = 1) {
  const data = new Uint8ClampedArray(4 * size * size).fill(255);
  const gain = WHITE / white;
  for (let from = 0, to = 0; from < light.length; to++) {
    for (let channel = 0; channel < 3; channel++) {
      data[to++] = BYTES[(sqrt(min(1, gain * light[from++])) * STEPS + 0.5) | 0];
    }
  }
  return { width: size, height: size, data };
}
