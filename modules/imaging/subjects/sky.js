import { chance, disc, EVERYWHERE, fill, lengthOf, mix, noise, rgb, smooth } from "./paint.js";

const [BLUE_WHITE, WHITE, YELLOW, ORANGE] = [0xb4ccff, 0xf4f6ff, 0xffeec8, 0xffb478].map((hex) =>
  rgb(hex),
);

// Roughly Orion, as x, y, brightness and colour.
// prettier-ignore
const HUNTER = [
  [0.33, 0.22, 0.9, ORANGE], [0.6, 0.26, 0.4, BLUE_WHITE], [0.51, 0.13, 0.1, WHITE],
  [0.45, 0.53, 0.36, BLUE_WHITE], [0.5, 0.5, 0.4, BLUE_WHITE], [0.545, 0.465, 0.26, BLUE_WHITE],
  [0.49, 0.66, 0.12, WHITE], [0.38, 0.83, 0.3, BLUE_WHITE], [0.69, 0.78, 1, BLUE_WHITE],
  [0.1, 0.88, 0.6, WHITE], [0.89, 0.11, 0.55, ORANGE], [0.11, 0.12, 0.3, YELLOW], [0.9, 0.9, 0.25, YELLOW],
];

export const STARS = [
  ...HUNTER.map(([x, y, brightness, colour]) => ({ x, y, brightness, colour })),
  ...Array.from({ length: 56 }, (_, i) => ({
    x: 0.02 + 0.96 * chance(i, 1),
    y: 0.02 + 0.96 * chance(i, 2),
    brightness: 0.004 + 0.06 * chance(i, 3) ** 4,
    colour: [BLUE_WHITE, WHITE, YELLOW, ORANGE][i % 4],
  })),
];

const HAZE = rgb(0x1e2446);

function milkyWay(x, y) {
  const inBand = 1 - smooth(0, 0.42, Math.abs(x + 0.45 * y - 0.45));
  const inside = smooth(0.5, 0.36, Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)));
  return [
    HAZE[0],
    HAZE[1],
    HAZE[2],
    inside * (0.22 + inBand * (0.45 + 0.6 * noise(6 * x, 6 * y, 3))),
  ];
}

/** What lies behind the stars, which are traced one by one. */
export const nightSky = () => [fill(EVERYWHERE, milkyWay)];

export const stars = () => [
  ...nightSky(),
  ...STARS.map(({ x, y, brightness, colour }) =>
    fill(disc(x, y, 0.022 * brightness ** 0.35), colour, 0.008),
  ),
];

// The Moon's seas, roughly where they are seen from the north: x, y and radius, in its own radii.
// prettier-ignore
const SEAS = [
  [-0.26, -0.52, 0.27], [0.26, -0.44, 0.19], [0.46, -0.13, 0.21], [0.8, -0.29, 0.12], [0.73, 0.13, 0.15],
  [0.53, 0.28, 0.09], [-0.68, -0.3, 0.25], [-0.62, 0.03, 0.22], [-0.25, 0.33, 0.17], [-0.56, 0.4, 0.11],
  [0.02, -0.2, 0.09], [-0.3, 0.02, 0.12], [-0.1, -0.83, 0.07], [0.14, -0.8, 0.06],
];
// prettier-ignore
const RAYED_CRATERS = [[-0.13, 0.68, 0.6], [-0.33, -0.17, 0.2], [-0.6, -0.14, 0.11]];
const MOON_RADIUS = 0.4;
const [HIGHLAND, SEA, SHADOW] = [0xe2ded4, 0x7c8088, 0x000000].map((hex) => rgb(hex));

const onMoon = (colourAt) => (x, y) => colourAt((x - 0.5) / MOON_RADIUS, (y - 0.5) / MOON_RADIUS);

function ground(x, y) {
  const rough = noise(5 * x + 9, 5 * y + 9, 5);
  let depth = 0.5 * rough;
  for (const sea of SEAS) {
    const inside =
      1 - ((x - sea[0]) * (x - sea[0]) + (y - sea[1]) * (y - sea[1])) / (3 * sea[2] * sea[2]);
    if (inside > 0) depth += inside * inside;
  }
  let dark =
    0.8 * smooth(0.3, 0.56, depth) + 0.14 + 0.2 * rough + 0.16 * noise(40 * x + 50, 40 * y + 50, 2);
  for (const crater of RAYED_CRATERS) {
    const gap = lengthOf(x - crater[0], y - crater[1]);
    if (gap > crater[2]) continue;
    const streak = noise(20 + (6 * (x - crater[0])) / gap, 20 + (6 * (y - crater[1])) / gap, 1);
    dark -= (1 - gap / crater[2]) ** 2 * (0.3 + 0.55 * streak);
  }
  return mix(HIGHLAND, SEA, dark);
}

/** A bowl that is lit from the right, and is seen more nearly edge on toward the limb. */
function crater(i) {
  const [reach, angle] = [0.97 * Math.sqrt(chance(i, 11)), 2 * Math.PI * chance(i, 12)];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const radius = 0.012 + 0.06 * chance(i, 13) ** 5;
  const squash = Math.sqrt(1 - reach * reach);
  const strength = 0.2 + 0.3 * smooth(0.4, -0.8, reach * cos);
  function colour(x, y) {
    const [dx, dy] = [(x - reach * cos) / radius, (y - reach * sin) / radius];
    const out = lengthOf((dx * cos + dy * sin) / squash, dy * cos - dx * sin);
    const slope =
      smooth(0.3, 0.9, out) - 1.5 * smooth(0.88, 1.02, out) + 0.5 * smooth(1, 1.35, out);
    const light = (-slope * dx) / (lengthOf(dx, dy) + 1e-6);
    const grey = Number(light > 0);
    return [grey, grey, grey, lengthOf(x, y) < 0.995 ? strength * Math.abs(light) : 0];
  }
  return fill(
    disc(
      0.5 + MOON_RADIUS * reach * cos,
      0.5 + MOON_RADIUS * reach * sin,
      1.4 * radius * MOON_RADIUS,
    ),
    onMoon(colour),
  );
}

/** A few days short of full, so that its two sides differ. */
function night(x, y) {
  const height = 0.62 * x + 0.78 * Math.sqrt(Math.max(0, 1 - x * x - y * y));
  return [SHADOW[0], SHADOW[1], SHADOW[2], 0.94 * smooth(0.4, -0.04, height)];
}

export const moon = () => [
  fill(disc(0.5, 0.5, MOON_RADIUS), onMoon(ground)),
  ...Array.from({ length: 170 }, (_, i) => crater(i)),
  fill(disc(0.5, 0.5, MOON_RADIUS + 0.01), onMoon(night)),
];
