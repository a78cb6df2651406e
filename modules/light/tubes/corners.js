// Anything that lies between two neighbouring rays has a corner there, at which a ray can be aimed.
import { bulgeOf, sampleBetween } from "./samples.js";

const { abs, max, min } = Math;

// The tracer moves a ray off a corner that it passes closer than this.
const ON_CORNER_MM = 2e-8;
const NARROWEST_GAP_MM = 3 * ON_CORNER_MM;
const MOST_TRIES = 8;
const FEW_CHECKS = 32;
const CHECKS_PER_SEGMENT = 100;

/** How far to the left of a segment's line a corner lies. */
const asideOf = ({ x2, y2, dx, dy }, { x, y }) => dx * (y - y2) - dy * (x - x2);

/** How far past its end. */
const beyondOf = ({ x2, y2, dx, dy }, { x, y }) => dx * (x - x2) + dy * (y - y2);

function boxAround(samples) {
  let left = Infinity;
  let right = -Infinity;
  let bottom = Infinity;
  let top = -Infinity;
  for (let i = 0; i < samples.length; i++) {
    if (samples[i].leg === null) continue;
    const { x1, y1, x2, y2 } = samples[i].leg.segment;
    left = min(left, x1, x2);
    right = max(right, x1, x2);
    bottom = min(bottom, y1, y2);
    top = max(top, y1, y2);
  }
  const margin = max(right - left, top - bottom) / 8 + NARROWEST_GAP_MM;
  return { left: left - margin, right: right + margin, bottom: bottom - margin, top: top + margin };
}

function mayBeAmong(samples, corner) {
  let least = Infinity;
  let most = -Infinity;
  for (let i = 0; i < samples.length; i++) {
    if (samples[i].leg === null) continue;
    const aside = asideOf(samples[i].leg.segment, corner);
    if (aside < least) least = aside;
    if (aside > most) most = aside;
  }
  const margin = (most - least) / 4 + ON_CORNER_MM;
  return most - least > 2 * NARROWEST_GAP_MM && least < margin && most > -margin;
}

/** The corners that some ray of a beam may touch. */
export function cornersNear({ corners, budget }, samples) {
  if (corners.length * (samples.length - 1) <= FEW_CHECKS) return corners;
  const { left, right, bottom, top } = boxAround(samples);
  const near = [];
  let checks = corners.length;
  for (let i = 0; i < corners.length; i++) {
    const corner = corners[i];
    if (corner.x < left || corner.x > right || corner.y < bottom || corner.y > top) continue;
    checks += samples.length;
    if (mayBeAmong(samples, corner)) near.push(corner);
  }
  budget.spent += checks / CHECKS_PER_SEGMENT;
  return near;
}

/** Whether a corner that lies at a `part` of the way across a tube is also between its ends. */
function isAlongTube(a, b, corner, part) {
  const beyond = (1 - part) * beyondOf(a, corner) + part * beyondOf(b, corner);
  const along = beyond + (1 - part) * a.lengthMm + part * b.lengthMm;
  // A curved surface bulges out of the tube's straight ends.
  const startBulge = (abs(b.x1 - a.x1) + abs(b.y1 - a.y1)) / 16;
  const endBulge = a.surface === b.surface ? (abs(b.x2 - a.x2) + abs(b.y2 - a.y2)) / 4 : 0;
  const isFlatEnd = a.nx === b.nx && a.ny === b.ny && a.surface === b.surface;
  const isShort = isFlatEnd
    ? (corner.x - a.x2) * a.nx + (corner.y - a.y2) * a.ny < NARROWEST_GAP_MM
    : a.surface !== b.surface || along < max(a.lengthMm, b.lengthMm) + endBulge;
  return isShort && along > -4 * part * (1 - part) * startBulge - NARROWEST_GAP_MM;
}

/** The nearest of some corners that lies between two segments, or null. */
export function cornerBetween({ budget }, corners, a, b) {
  let nearest = null;
  budget.spent += corners.length / CHECKS_PER_SEGMENT;
  for (let i = 0; i < corners.length; i++) {
    const corner = corners[i];
    const fromA = asideOf(a, corner);
    const fromB = asideOf(b, corner);
    if (
      fromA > ON_CORNER_MM ? fromB > ON_CORNER_MM : fromA < -ON_CORNER_MM && fromB < -ON_CORNER_MM
    )
      continue;
    if (abs(fromA - fromB) < 4 * NARROWEST_GAP_MM) continue;
    if (!isAlongTube(a, b, corner, fromA / (fromA - fromB))) continue;
    if (nearest === null || beyondOf(a, corner) < beyondOf(a, nearest)) nearest = corner;
  }
  return nearest;
}

/**
 * Two samples that pass a corner on either side, at the part `gap` of its size. They may be `a` and
 * `b` themselves. If the aim fails, they are twice the same ray, from somewhere between those.
 */
export function aimAt(layout, beam, corner, a, b, gap) {
  const fromA = asideOf(a.leg.segment, corner);
  const fromB = asideOf(b.leg.segment, corner);
  const gapMm = max(NARROWEST_GAP_MM, gap * min(corner.sizeMm, abs(fromA - fromB)));
  const side = fromA > fromB ? 1 : -1;
  let low = a.t;
  let high = b.t;
  let near = a;
  let miss = side * fromA - gapMm;
  let slope = (side * (fromB - fromA)) / (b.t - a.t);
  for (let tries = 0; miss > gapMm / 2 || (near !== a && miss < -gapMm / 2); tries++) {
    const guess = near.t - miss / slope;
    const t = guess > low && guess < high && tries < MOST_TRIES ? guess : (low + high) / 2;
    const probe = sampleBetween(layout, beam, a, b, t);
    if (probe.leg === null || tries === MOST_TRIES) return { near: probe, past: probe };
    const nextMiss = side * asideOf(probe.leg.segment, corner) - gapMm;
    slope = (nextMiss - miss) / (t - near.t);
    if (nextMiss > 0) low = t;
    else high = t;
    near = probe;
    miss = nextMiss;
  }
  const past = near.t + (miss + 2 * gapMm) / abs(slope);
  return { near, past: past < b.t ? sampleBetween(layout, beam, a, b, past) : b };
}

/**
 * Whether the rays of the tube before sample i may swing past a corner and back, as they do at a
 * rainbow's edge.
 */
export function mayFoldPast(corners, samples, i) {
  if (samples[i - 1].leg === null || samples[i].leg === null) return false;
  const a = samples[i - 1].leg.segment;
  const b = samples[i].leg.segment;
  const earlier = i > 1 ? samples[i - 2].leg : null;
  const later = i + 1 < samples.length ? samples[i + 1].leg : null;
  for (let k = 0; k < corners.length; k++) {
    const corner = corners[k];
    const fromA = asideOf(a, corner);
    const fromB = asideOf(b, corner);
    if (fromA * fromB <= 0) continue;
    const before = earlier === null ? NaN : asideOf(earlier.segment, corner);
    const after = later === null ? NaN : asideOf(later.segment, corner);
    const bulge = bulgeOf(samples, i, before, fromA, fromB, after);
    const isNear = abs(fromB - fromA) < 6 * bulge && min(abs(fromA), abs(fromB)) <= 2 * bulge;
    if (isNear && bulge >= NARROWEST_GAP_MM && isAlongTube(a, b, corner, 0.5)) return true;
  }
  return false;
}
