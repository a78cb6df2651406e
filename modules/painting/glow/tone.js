// From linear light to the colours of a screen.
import { LightMeter, liftOf } from "../metering.js";
import { CHANNELS } from "./wedges.js";

const { floor, max, min, sqrt } = Math;

const METERED_PIXELS = 20_000;
const GOLDEN = (sqrt(5) - 1) / 2;
// Light that fills the picture is shown at this level, and a thin beam far brighter.
const FULL_FIELD_LEVEL = 0.2;
const SPARSE_GAIN = 0.68;
const LEAST_LIT_PART = 0.004;
// Even light has no highlights to leave room for. It is this bright, until it fills this part.
const EVEN = { level: 1.5, litPart: 0.4, highlightRoom: 1.8 };

// The curve follows the light up to about the shoulder. Far above it, colours fade to white.
const SHOULDER = 1.25;
const GAMMA = 0.55;
const TOE = 0.0006;
const WHITE = { from: 2, halfAt: 22, most: 0.92 };
// Dim colours look washed out, and dim yellow looks green, unless they are made this much deeper.
const DEEPENING = 2;
const ROWS_PER_PAUSE = 128;
const CURVE_STEPS = 2048;

/** What a picture's light must be multiplied by, as a camera would choose. 0 in the dark. */
export function gainFor({ light }) {
  const pixels = light.length / CHANNELS;
  const count = min(pixels, METERED_PIXELS);
  const meter = new LightMeter();
  for (let k = 0; k < count; k++) {
    const i = CHANNELS * floor(((k + ((k * GOLDEN) % 1)) * pixels) / count);
    meter.add(light[i] + light[i + 1] + light[i + 2]);
  }
  const litPart = max(LEAST_LIT_PART, meter.litSize() / count);
  const ifEven =
    (EVEN.level * min(1, EVEN.litPart / litPart)) / meter.contrast() ** EVEN.highlightRoom;
  const level = max(FULL_FIELD_LEVEL * litPart ** -SPARSE_GAIN, ifEven);
  return level / meter.typical() || 0;
}

/** Opacity and whiteness by turns, for even steps of √(level / (level + 1)). */
function curveFor(brightness) {
  const curve = new Float32Array(2 * CURVE_STEPS + 4);
  for (let step = 0; step <= CURVE_STEPS + 1; step++) {
    const part = min(1 - 1e-9, (step / CURVE_STEPS) ** 2);
    const level = part / (1 - part);
    const shown = (level / Math.hypot(level, SHOULDER)) ** (GAMMA * liftOf(brightness));
    const excess = max(0, level - WHITE.from) ** 2 / (level + WHITE.from);
    curve[2 * step] = 255 * shown * sqrt(level / (level + TOE));
    curve[2 * step + 1] = (WHITE.most * excess) / (excess + WHITE.halfAt);
  }
  return curve;
}

const shadeOf = (part, deep, white) =>
  255.5 * sqrt(white + (1 - white) * part * (1 - deep + deep * part));

function toneRow({ width, light }, y, gain, curve, rgba) {
  for (
    let x = 0, i = CHANNELS * width * y, to = 4 * width * y;
    x < width;
    x++, i += CHANNELS, to += 4
  ) {
    const red = light[i] > 0 ? light[i] : 0;
    const green = light[i + 1] > 0 ? light[i + 1] : 0;
    const blue = light[i + 2] > 0 ? light[i + 2] : 0;
    const level = gain * (red + green + blue);
    if (!(level > 1e-6)) continue;
    const place = CURVE_STEPS * sqrt(level / (level + 1));
    const step = 2 * (place | 0);
    const further = place - (place | 0);
    const opacity = curve[step] + further * (curve[step + 2] - curve[step]);
    const white = curve[step + 1] + further * (curve[step + 3] - curve[step + 1]);
    const perPeak = 1 / max(red, green, blue);
    const purity = 1 - min(red, green, blue) * perPeak;
    const deep = min(1, DEEPENING * purity * (1 - (opacity * opacity) / (255 * 255)));
    rgba[to] = shadeOf(red * perPeak, deep, white);
    rgba[to + 1] = shadeOf(green * perPeak, deep, white);
    rgba[to + 2] = shadeOf(blue * perPeak, deep, white);
    // Rounding differently in each of four pixels hides the steps of a slow fade.
    rgba[to + 3] = opacity + (2 * ((x ^ y) & 1) + (y & 1) + 0.5) / 4;
  }
}

/** A picture's light as pixels for a dark ground: each has its hue, and is as opaque as it is bright. */
export function* toned(picture, gain, brightness) {
  const { width, height } = picture;
  const curve = curveFor(brightness);
  const rgba = new Uint8Array(4 * width * height);
  for (let y = 0; y < height; y++) {
    toneRow(picture, y, gain, curve, rgba);
    if (y % ROWS_PER_PAUSE === 0) yield;
  }
  return { width, height, data: new Uint8ClampedArray(rgba.buffer) };
}
