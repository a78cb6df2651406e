import {
  box,
  disc,
  fill,
  lengthOf,
  line,
  mix,
  noise,
  polygon,
  ramp,
  rgb,
  smooth,
} from "./paint.js";

const SHORE = 0.66;
const SUN = { x: 0.6, y: 0.33, halo: 0.23 };

const sky = ramp(
  [0, rgb(0x1d4f9e)],
  [0.3, rgb(0x5e9fdc)],
  [0.48, rgb(0xd5cdd0)],
  [0.6, rgb(0xffc68c)],
);
const water = ramp([SHORE, rgb(0xe9b890)], [0.74, rgb(0x5f93c4)], [1, rgb(0x173a70)]);
const glare = ramp(
  [0.034, rgb(0xffffff)],
  [0.042, rgb(0xfff4d0, 0.8)],
  [0.1, rgb(0xffecc0, 0.3)],
  [0.2, rgb(0xffecc0, 0)],
);
// Ice crystals refract red least, so a halo is red on its inside.
const halo = ramp(
  [-0.014, rgb(0xff6a40, 0)],
  [-0.003, rgb(0xff9a60)],
  [0.006, rgb(0xfffbe0)],
  [0.018, rgb(0xdcf0ff, 0.6)],
  [0.05, rgb(0xdcf0ff, 0)],
);
const [SNOW, GLINT] = [rgb(0xfff6ee), rgb(0xfff2cc)];

function sunlight(x, y) {
  const gap = lengthOf(x - SUN.x, y - SUN.y);
  if (gap < 0.2) return glare(gap);
  const colour = halo(gap - SUN.halo);
  colour[3] *= 0.2 + 0.8 * smooth(0.055, 0, Math.abs(y - SUN.y));
  return colour;
}

function lake(x, y) {
  const ripple = noise(14 * x, 150 * y, 1);
  const inPath = smooth(0.04 + 0.35 * (y - SHORE), 0, Math.abs(x - SUN.x));
  return mix(water(y + 0.03 * ripple), GLINT, inPath * smooth(-0.15, 0.25, ripple));
}

/** The ground below a skyline, between `top` and `bottom`. */
function land(heightAt, top, bottom) {
  const heights = new Map();
  function distance(x, y) {
    if (!heights.has(x)) heights.set(x, heightAt(x));
    return Math.max(0.7 * (heights.get(x) - y), y - bottom);
  }
  return { box: [0, top, 1, bottom], distance };
}

const peak = (x, at, height, slope) => height + slope * Math.abs(x - at);

const mountains = (x) =>
  Math.min(peak(x, 0.22, 0.37, 0.85), peak(x, 0.5, 0.5, 0.55), peak(x, 0.92, 0.45, 0.6)) +
  0.022 * noise(16 * x, 3, 3);

const rock = ramp([0.38, rgb(0x4c5590)], [SHORE, rgb(0xa793b0)]);

function mountainside(x, y) {
  const crag = noise(34 * x, 16 * y, 2);
  const snowy = mix(rock(y), SNOW, smooth(0.47, 0.462, y + 0.05 * crag));
  return mix(
    snowy,
    rgb(0x2c3668),
    0.35 * smooth(0.002, -0.002, x - 0.22 - 0.2 * (y - 0.37) + 0.03 * crag),
  );
}

function pine([x, foot, height], colour) {
  const tier = (i) => {
    const [top, half] = [foot - height * (1 - 0.19 * i), height * (0.1 + 0.045 * i)];
    return polygon([[x, top], [x + half, top + 0.34 * height], [x - half, top + 0.34 * height]]); // prettier-ignore
  };
  return [
    box(x - 0.02 * height, foot - 0.2 * height, x + 0.02 * height, foot),
    ...[0, 1, 2, 3].map(tier),
  ].map((shape) => fill(shape, colour));
}

// prettier-ignore
const cabin = () => [
  fill(box(0.345, 0.715, 0.362, 0.76), rgb(0x3a2c2c)),
  fill(polygon([[0.24, 0.85], [0.24, 0.775], [0.31, 0.72], [0.38, 0.775], [0.38, 0.85]]), rgb(0xd4382c)),
  fill(line([[0.228, 0.783], [0.31, 0.718], [0.392, 0.783]], 0.012), SNOW),
  fill(box(0.258, 0.788, 0.3, 0.824), SNOW),
  ...[0.262, 0.281].map((left) => fill(box(left, 0.792, left + 0.015, 0.82), rgb(0xffc83c))),
  fill(box(0.325, 0.79, 0.357, 0.85), rgb(0x54201c)),
];

// prettier-ignore
const PINES = [[0.075, 0.87, 0.34], [0.165, 0.85, 0.22], [0.44, 0.89, 0.13]];

/** A lake under a low Sun, with its halo and two sundogs. */
// prettier-ignore
export const landscape = () => [
  fill(box(-1, -1, 2, SHORE), (x, y) => sky(y)),
  fill(disc(SUN.x, SUN.y, SUN.halo + 0.05), sunlight),
  fill(land(mountains, 0.33, SHORE), mountainside),
  fill(box(-1, SHORE - 0.002, 2, 2), lake),
  fill(land((x) => 0.635 + 0.035 * noise(4 * x, 7, 2) + 0.008 * noise(120 * x, 1, 1), 0.58, SHORE + 0.006), rgb(0x2a4f5c)),
  fill(polygon([[0.81, 0.68], [0.81, 0.765], [0.765, 0.765]]), SNOW),
  fill(polygon([[0.816, 0.7], [0.846, 0.765], [0.816, 0.765]]), rgb(0xffd23c)),
  fill(polygon([[0.76, 0.771], [0.852, 0.771], [0.838, 0.786], [0.772, 0.786]]), rgb(0x1c2438)),
  fill(land((x) => 0.81 + 0.75 * Math.max(0, x - 0.2) ** 2 + 0.008 * noise(12 * x, 5, 2), 0.78, 2), (x, y) => mix(rgb(0x62a848), rgb(0x1e5430), smooth(0.8, 1.02, y))),
  ...cabin(),
  ...PINES.flatMap((place) => pine(place, rgb(0x123828))),
];
