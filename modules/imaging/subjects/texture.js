import { decoded } from "../picture/film.js";

/**
 * A subject in linear light, at one level of detail.
 * @typedef {object} Level
 * @property {Float32Array} texels  red, green and blue, `side` by `side`, with a black border of one
 * @property {number} scale  texels to the subject's width
 */

/** Levels below one texel, for a blur that is wider than the whole subject. */
const WIDER_LEVELS = 10;

const LINEAR = Float32Array.from({ length: 256 }, (_, byte) => decoded(byte / 255));

const emptyLevel = (size, scale) => ({
  side: size + 2,
  scale,
  texels: new Float32Array(3 * (size + 2) ** 2),
});

/** White everywhere, with a little blue. */
export const EVEN_TEXTURE = [
  {
    side: 3,
    scale: 1e-9,
    texels: Float32Array.from({ length: 27 }, (_, i) => [0.7, 0.9, 1.3][i % 3]),
  },
];

/** Pixels in the middle of a square, whose side is the next power of two. */
function* firstLevel({ width, height, data }) {
  const scale = Math.max(width, height);
  const size = 2 ** Math.ceil(Math.log2(scale));
  const level = emptyLevel(size, scale);
  const [left, top] = [width, height].map((length) => 1 + ((size - length) >> 1));
  for (let row = 0; row < height; row++) {
    let to = 3 * ((top + row) * level.side + left);
    for (let from = 4 * row * width; from < 4 * (row + 1) * width; from++) {
      if (from % 4 < 3) level.texels[to++] = LINEAR[data[from]];
    }
    if (row % 128 === 0) yield;
  }
  return level;
}

function halved({ side, scale, texels }) {
  const level = emptyLevel(Math.ceil((side - 2) / 2), scale / 2);
  for (let row = 1; row < level.side - 1; row++) {
    let from = 3 * ((2 * row - 1) * side + 1);
    const start = 3 * (row * level.side + 1);
    for (let to = start; to < start + 3 * (level.side - 2); from += 3) {
      for (const end = to + 3; to < end; to++, from++) {
        const below = from + 3 * side;
        level.texels[to] =
          (texels[from] + texels[from + 3] + texels[below] + texels[below + 3]) / 4;
      }
    }
  }
  return level;
}

/** @returns {Generator<undefined, Level[]>} each with half the detail of the one before */
export function* levelsOf(pixels) {
  const levels = [yield* firstLevel(pixels)];
  while (levels.at(-1).scale > 2 ** -WIDER_LEVELS) levels.push(halved(levels.at(-1)));
  return levels;
}
