import { BAND, hueOfSum, isWhite, lightColor } from "../colour.js";
import { clamp } from "../frame.js";
import { FAINTEST_LEVEL, opacityOf, stepOf, STEPS } from "./exposure.js";

// Paths are written in whole eighths of a point, as Hermes prints integers far faster than decimals.
const UNITS = 8;
const HUE_STEPS = 15;
const WHITE = 0xfff;

const RAY_WIDTH = 1.4;
const GLOW = { width: 5, opacity: 0.14, fromStep: STEPS - 4, mostStrokes: 160 };
// Wide lines cost several times more to paint than hairlines, and in a crowd they only smear.
const MOST_WIDE_STROKES = 700;
const DASHES = { [BAND.ULTRAVIOLET]: [3, 3], [BAND.INFRARED]: [10, 4] };

const { max, sqrt } = Math;

function hueCode(r, g, b) {
  if (isWhite(r, g, b)) return WHITE;
  const scale = (HUE_STEPS * HUE_STEPS) / max(r, g, b);
  return ((sqrt(r * scale) + 0.5) << 8) | ((sqrt(g * scale) + 0.5) << 4) | (sqrt(b * scale) + 0.5);
}

const rgbOfCode = (code) => hueOfSum((code >> 8) ** 2, ((code >> 4) & 15) ** 2, (code & 15) ** 2);

/** Sorts strokes into one path for each colour and opacity. */
export function createBatches(frame) {
  const batches = new Map();

  function paint(x1, y1, x2, y2, r, g, b, level, band, isVeil) {
    if (!(level >= FAINTEST_LEVEL)) return;
    const step = stepOf(level);
    const hue = hueCode(r, g, b);
    // Keys sort into painting order: faint before bright, colours before white, and veils last.
    const key = (isVeil ? 1 << 20 : 0) | (step << 14) | (band << 12) | hue;
    let batch = batches.get(key);
    if (!batch) batches.set(key, (batch = { key, step, band, hue, count: 0, words: [] }));
    batch.count++;
    batch.words.push("M", (x1 * UNITS) | 0, (y1 * UNITS) | 0, (x2 * UNITS) | 0, (y2 * UNITS) | 0);
  }

  function shapes() {
    const sorted = Array.from(batches.values()).sort((a, b) => a.key - b.key);
    const strokesFrom = (least) =>
      sorted.reduce((sum, { step, count }) => (opacityOf(step) >= least ? sum + count : sum), 0);
    const fullWidth = RAY_WIDTH * max(0.75, frame.symbolScale);
    const hairline = Math.min(fullWidth, 1 / frame.pixelRatio);
    const isCrowded = strokesFrom(hairline / fullWidth) > MOST_WIDE_STROKES;
    const glowing = strokesFrom(opacityOf(GLOW.fromStep)) / GLOW.mostStrokes;
    const glow = frame.colors.isDark ? GLOW.opacity * clamp(1.5 * (1 - glowing), 0, 1) : 0;

    const glows = [];
    const lines = sorted.map(({ step, band, hue, words }) => {
      const opacity = opacityOf(step);
      // A faint line is drawn as a hairline with the same amount of ink.
      const width = isCrowded || opacity * fullWidth < hairline ? hairline : fullWidth;
      const line = {
        type: "path",
        d: words.join(" "),
        transform: `scale(${1 / UNITS})`,
        stroke: lightColor(rgbOfCode(hue), frame.colors),
        strokeWidth: width * UNITS,
        strokeOpacity: Math.min(1, (opacity * fullWidth) / width),
        dash: DASHES[band]?.map((length) => length * UNITS),
        cap: "butt",
      };
      if (glow > 0 && step >= GLOW.fromStep && band === BAND.VISIBLE) {
        const strokeWidth = GLOW.width * frame.symbolScale * UNITS;
        glows.push({ ...line, strokeWidth, strokeOpacity: glow * opacity });
      }
      return line;
    });
    return glows.concat(lines);
  }

  return { paint, shapes };
}
