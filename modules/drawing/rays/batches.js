import { clamp, roundTo } from "../../basics/index.js";
import { BAND, lightColor } from "../colour.js";
import { FAINTEST_LEVEL, opacityOf, stepOf, STEPS } from "./exposure.js";
import { coarseHue, rgbOfHue } from "./lights.js";

// Paths are written in whole eighths of a point, as Hermes prints integers far faster than decimals.
const UNITS = 8;
const FROM_UNITS = [1 / UNITS, 0, 0, 1 / UNITS, 0, 0];
const MOST_FINE_PATHS = { picture: 64, closeUp: 12 };
const COARSE_STEPS = [0, 3, 3, 3, 4, 5, 7, 7, 7, 10, 10, 10, 13, 13, 13, 16, 16];

// A lone laser is a bold line; the more rays there are, the finer each is drawn.
const RAY_WIDTH = { alone: 1.5, least: 0.8, halfwayAt: 90 };
const COUNTING_STEP = 20;
const GLOW = { width: 5, opacity: 0.14, fromStep: STEPS - 4, mostStrokes: 160 };
// Wide lines cost several times more to paint than hairlines, and in a crowd they only smear.
const MOST_WIDE_STROKES = 700;
const DASHES = { [BAND.ULTRAVIOLET]: [3, 3], [BAND.INFRARED]: [10, 4] };

const { max, min, sqrt } = Math;

// By hue, as they are first needed.
const INKS = { dark: {}, light: {} };

function inkOf(hue, colors) {
  const rgb = rgbOfHue(hue);
  return { rgb, stroke: lightColor(rgb, colors) };
}

function batchIn(batches, step, hue, band, isVeil) {
  // Keys sort into painting order: faint before bright, colours before white, and veils last.
  const key = (isVeil ? 1 << 20 : 0) | (step << 14) | (band << 12) | hue;
  let batch = batches.get(key);
  if (!batch) batches.set(key, (batch = { key, step, hue, band, isVeil, count: 0, d: "" }));
  return batch;
}

/** Each path has its price, so when there are many, those that look nearly alike are joined. */
function fewer(batches, most) {
  if (batches.size <= most) return batches;
  const joined = new Map();
  batches.forEach(({ step, hue, band, isVeil, count, d }) => {
    const batch = batchIn(joined, COARSE_STEPS[step], coarseHue(hue), band, isVeil);
    batch.count += count;
    batch.d += d;
  });
  return joined;
}

/** Sorts strokes into one path for each colour and opacity. A frame that `isCloseUp` gets few paths and no glow. */
export function createBatches(frame) {
  const batches = new Map();

  // Most strokes are in the same light as the one before.
  let batch, lastLight, lastLevel, wasVeil;

  function paint(x1, y1, x2, y2, light, level, isVeil) {
    if (!(level >= FAINTEST_LEVEL)) return;
    if (level !== lastLevel || light !== lastLight || isVeil !== wasVeil) {
      batch = batchIn(batches, stepOf(level), light.hue, light.band, isVeil);
      lastLight = light;
      lastLevel = level;
      wasVeil = isVeil;
    }
    batch.count++;
    batch.d += `M${(x1 * UNITS) | 0} ${(y1 * UNITS) | 0} ${(x2 * UNITS) | 0} ${(y2 * UNITS) | 0}`;
  }

  function shapes() {
    const most = frame.isCloseUp ? MOST_FINE_PATHS.closeUp : MOST_FINE_PATHS.picture;
    const sorted = Array.from(fewer(batches, most).values()).sort((a, b) => a.key - b.key);
    const strokesFrom = (least) =>
      sorted.reduce((sum, { step, count }) => (opacityOf(step) >= least ? sum + count : sum), 0);
    // Counted roughly, so that one ray more or less does not restyle every path.
    const bright = roundTo(strokesFrom(opacityOf(GLOW.fromStep)), COUNTING_STEP);
    const { alone, least, halfwayAt } = RAY_WIDTH;
    const fullWidth =
      (least + (alone - least) / (1 + (bright / halfwayAt) ** 2)) *
      max(0.7, frame.symbolScale) *
      frame.rayWeight;
    const hairline = min(fullWidth, 1 / frame.pixelRatio);
    const isCrowded = strokesFrom(hairline / fullWidth) > MOST_WIDE_STROKES;
    const glowing = bright / GLOW.mostStrokes;
    const glow =
      frame.colors.isDark && !frame.isCloseUp ? GLOW.opacity * clamp(1.5 * (1 - glowing), 0, 1) : 0;

    const inks = INKS[frame.colors.isDark ? "dark" : "light"];
    const glows = [];
    const lines = sorted.map(({ step, band, hue, d }) => {
      const opacity = opacityOf(step);
      // A weak ray is drawn thinner as well as paler, with the same amount of ink.
      const isFine = isCrowded || opacity * fullWidth < hairline;
      const width = isFine ? hairline : fullWidth * sqrt(opacity);
      const { rgb, stroke } = (inks[hue] ??= inkOf(hue, frame.colors));
      const line = {
        type: "path",
        d,
        matrix: FROM_UNITS,
        rgb,
        stroke,
        strokeWidth: width * UNITS,
        strokeOpacity: min(1, (opacity * fullWidth) / width),
        dash: DASHES[band]?.map((length) => length * UNITS),
        cap: "butt",
        isHairline: isFine,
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
