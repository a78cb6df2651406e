import { clamp } from "../../basics/index.js";
import { box, disc, fill, lengthOf, line, mix, outline, oval, ramp, rgb, smooth } from "./paint.js";

const FLAME = { tip: 0.1, foot: 0.375, halfWidth: 0.062, lean: 0.045 };

const glow = ramp(
  [0, rgb(0xff9a30, 0.6)],
  [0.1, rgb(0xe86a18, 0.3)],
  [0.2, rgb(0xb04010, 0.1)],
  [0.27, rgb(0x802808, 0)],
);
const fire = ramp(
  [0, rgb(0xffffff)],
  [0.5, rgb(0xfff3b8)],
  [0.8, rgb(0xffc040)],
  [1.1, rgb(0xff7a1a)],
);
const wax = ramp(
  [0.39, rgb(0xffd9a0)],
  [0.47, rgb(0xff7d52)],
  [0.6, rgb(0xe23b32)],
  [0.82, rgb(0xb52028)],
);
const brass = ramp(
  [-1, rgb(0x7a5418)],
  [-0.35, rgb(0xffe6a0)],
  [0.2, rgb(0xd9a441)],
  [1, rgb(0x6b4612)],
);

/** A drop that leans to the right. `rise` runs from 0 at its foot to 1 at its tip. */
function flameAt(x, y) {
  const rise = clamp((FLAME.foot - y) / (FLAME.foot - FLAME.tip), 0, 1);
  const halfWidth = 2.6 * FLAME.halfWidth * Math.sqrt(rise) * (1 - rise);
  return { rise, halfWidth, aside: Math.abs(x - 0.5 - FLAME.lean * rise ** 2.4) };
}

const flame = {
  box: [0.42, FLAME.tip, 0.6, FLAME.foot],
  distance(x, y) {
    const { halfWidth, aside } = flameAt(x, y);
    return aside - halfWidth + 2 * Math.max(0, FLAME.tip - y, y - FLAME.foot);
  },
};

function flameColour(x, y) {
  const { rise, halfWidth, aside } = flameAt(x, y);
  const heat = fire(lengthOf(aside / (halfWidth + 0.004), 1.25 * (rise - 0.36)));
  return mix(rgb(0x3f63ff, 0.85), heat, smooth(0.02, 0.2, rise));
}

const rounded = (x, y) => mix(wax(y), rgb(0x40080c), 0.55 * ((x - 0.48) / 0.1) ** 2);

const turned = (halfWidth) => (x) => brass((x - 0.5) / halfWidth);

/** In a holder whose handle is on the right, so that left and right can be told apart. */
// prettier-ignore
export const candle = () => [
  fill(disc(0.505, 0.27, 0.27), (x, y) => glow(lengthOf(x - 0.505, y - 0.27))),
  fill(outline(disc(0.735, 0.795, 0.052), 0.02), turned(0.36)),
  fill(oval(0.5, 0.865, 0.235, 0.035), turned(0.235)),
  fill(oval(0.5, 0.856, 0.2, 0.02), rgb(0x5c3c10, 0.6)),
  fill(box(0.42, 0.405, 0.58, 0.8, 0.012), rounded),
  fill(line([[0.436, 0.42], [0.434, 0.52]], 0.026), rgb(0xffb088)),
  fill(line([[0.462, 0.42], [0.463, 0.465]], 0.022), rgb(0xffc096)),
  fill(oval(0.5, 0.41, 0.08, 0.017), rgb(0xffe7b8)),
  fill(box(0.405, 0.785, 0.595, 0.866, 0.02), turned(0.095)),
  fill(box(0.385, 0.768, 0.615, 0.795, 0.013), turned(0.125)),
  fill(flame, flameColour, 0.006),
  fill(line([[0.5, 0.408], [0.499, 0.365], [0.507, 0.338]], 0.009), rgb(0x2a160c)),
];
