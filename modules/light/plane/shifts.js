// What reflections and foci do to the phase of a wave, beside its optical path.
import { remainder } from "../../basics/index.js";
import { isMirror } from "../../kinds/index.js";

const ROW = { p: 0, s: 4, length: 4 };
const ON_SURFACE_MM = 1e-4;

/** The turns by which one row of a Jones matrix is behind the same row of another; null if it is dark. */
function delayOf(after, before, row) {
  let [re, im] = [0, 0];
  for (let j = row; j < row + ROW.length; j += 2) {
    re += after[j] * before[j] + after[j + 1] * before[j + 1];
    im += after[j + 1] * before[j] - after[j] * before[j + 1];
  }
  return re === 0 && im === 0 ? null : Math.atan2(im, re) / (2 * Math.PI);
}

/**
 * The waves by which reflections and splitters have delayed a segment. It follows the s field, or the
 * p field where there is no other. The p axis turns round with a reflected ray, which is half a wave.
 */
export function shiftOf({ surfaces }, segment) {
  let waves = 0;
  for (let ray = segment; ray.parent !== null && ray.jones !== null; ray = ray.parent) {
    const { parent, startJones } = ray;
    const isReflected = ray.bounces > parent.bounces;
    if (!isReflected && !isMirror(surfaces[parent.surface].origin)) continue;
    waves +=
      delayOf(startJones, parent.jones, ROW.s) ??
      delayOf(startJones, parent.jones, ROW.p) + (isReflected ? 0.5 : 0);
  }
  return waves;
}

/** The same for segments side by side, with no jump of a whole wave from one to the next. */
export function shiftsOf(layout, segments) {
  let waves = 0;
  return segments.map((segment) => (waves += remainder(shiftOf(layout, segment) - waves, 1)));
}

/** How far along a straight segment its neighbour would cross it; Infinity if they do not converge. */
function crossingMm(a, b) {
  if (a.bends !== null) return Infinity;
  const mm = ((b.x1 - a.x1) * b.dy - (b.y1 - a.y1) * b.dx) / (a.dx * b.dy - a.dy * b.dx);
  return mm > ON_SURFACE_MM ? mm : Infinity;
}

/** For each tube between segments, how many foci it has `passed`, and how far on it has its next. */
export const fociOf = (segments) =>
  segments.slice(1).map((second, i) => {
    let passed = 0;
    for (let a = segments[i].parent, b = second.parent; a && b; a = a.parent, b = b.parent) {
      if (crossingMm(a, b) <= a.lengthMm + ON_SURFACE_MM) passed++;
    }
    return { passed, nextMm: crossingMm(segments[i], second) };
  });
