import { BEGAN, lieTogether, startsGlow } from "../../engine/index.js";

// How bright a segment is drawn. Its `level` is linear, 1 for a full ray, so that levels add;
// opacity follows it on a curve like the eye's, so that a 4% reflection can still be seen.

const GAMMA = 0.6;
const GAMMA_RANGE = 2.4;
const { EMITTED, TRANSMITTED, REFLECTED, DIFFRACTED, FLUORESCED, SCATTERED, DIFFUSED } = BEGAN;
const INK_IN_FULL_RAYS = {
  [EMITTED]: 24,
  [DIFFRACTED]: 36,
  [FLUORESCED]: 60,
  [SCATTERED]: 56,
  [DIFFUSED]: 36,
};
// A few sharp lines look brighter than a haze of the same ink, so a coarse glow gets a little less.
const COARSE_GLOW_GAIN = 0.72;
const FAINTEST_FAN_OPACITY = 0.04;

/** Opacity comes in steps, so that strokes can share paths. */
export const STEPS = 16;
const FAINTEST_STEP = 3;

export const FAINTEST_LEVEL = ((FAINTEST_STEP - 0.5) / STEPS) ** (2 / GAMMA);

export const stepOf = (level) => (level >= 1 ? STEPS : (STEPS * level ** (GAMMA / 2) + 0.5) | 0);

export const opacityOf = (step) => (step / STEPS) ** 2;

/**
 * Each segment's level. `brightness`, from −1 to 1, hides or lifts weak light.
 *
 * A source or a fan has a fixed amount of ink to share among its rays, so it looks the same however
 * finely it is traced. Where that leaves rays too faint to see, only some are drawn, each with the
 * ink of the skipped ones.
 */
export function levelsOf(rays, brightness) {
  const { count, intensity, share, source, parent, began, elements } = rays;
  const lift = GAMMA_RANGE ** -brightness;
  const dimming = new Float32Array(count);
  const levels = new Float32Array(count);
  let saved = 0.5;
  let lastGlow = -1;

  function dimmingAtBirth(i) {
    if (startsGlow(rays, i)) {
      if (lieTogether(rays, i, lastGlow)) return dimming[lastGlow];
      lastGlow = i;
    }
    const { wavelengthsNm, power = 1 } = elements[source[i]].props;
    const part = (share[i] / intensity[i] / power) * wavelengthsNm.length;
    const ink = part * INK_IN_FULL_RAYS[began[i]];
    const least = Math.min(1, FAINTEST_FAN_OPACITY / intensity[i] ** GAMMA);
    const gain = startsGlow(rays, i) ? (ink / least) ** COARSE_GLOW_GAIN : ink / least;
    if (gain >= 1) return Math.min(1, gain * least) ** (1 / GAMMA);
    saved += ink / least;
    if (saved < 1) return 0;
    saved -= 1;
    return least ** (1 / GAMMA);
  }

  for (let i = 0; i < count; i++) {
    const how = began[i];
    const own = how === TRANSMITTED || how === REFLECTED ? dimming[parent[i]] : dimmingAtBirth(i);
    dimming[i] = own;
    levels[i] = own * (lift === 1 ? intensity[i] : intensity[i] ** lift);
  }
  return levels;
}
