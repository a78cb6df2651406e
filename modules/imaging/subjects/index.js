import { candle } from "./candle.js";
import { eyeChart, letter, testChart } from "./charts.js";
import { landscape } from "./landscape.js";
import { paint } from "./paint.js";
import { moon, nightSky, stars } from "./sky.js";
import { levelsOf } from "./texture.js";

const DRAWINGS = { letter, candle, eyeChart, testChart, stars, moon, landscape };

export const SUBJECTS = Object.keys(DRAWINGS);

/** One of the SUBJECTS as square Pixels. It yields as it works. */
export const subjectPixels = (id, size) => paint(DRAWINGS[id](size), size);

const SIZES = [256, 512, 1024];
const MOST_ENLARGEMENT = 1.2;
const MOST_KEPT = 4;

const kept = new Map();

function* prepare(subject, size) {
  if (typeof subject !== "string") return yield* levelsOf(subject);
  return yield* levelsOf(
    yield* subject === "stars" ? paint(nightSky(), SIZES[0]) : subjectPixels(subject, size),
  );
}

/**
 * The levels of a drawing with about so many `texels` across, or of Pixels. The last few are kept,
 * also half done, so that a job that is cancelled leaves its work to the next.
 */
export function* textureOf(subject, texels) {
  const size = SIZES.find((it) => it * MOST_ENLARGEMENT >= texels) ?? SIZES.at(-1);
  const key = typeof subject === "string" ? `${subject} ${size}` : subject;
  const work = kept.get(key) ?? { steps: prepare(subject, size), levels: null };
  kept.delete(key);
  kept.set(key, work);
  if (kept.size > MOST_KEPT) kept.delete(kept.keys().next().value);
  while (!work.levels) {
    const { done, value } = work.steps.next();
    if (done) work.levels = value;
    else yield;
  }
  return work.levels;
}
