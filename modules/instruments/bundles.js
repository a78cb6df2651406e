import { BEGAN, ENDED } from "../engine/index.js";
import { pointOn } from "./axes.js";

const FAINTEST = 0.02;
const PARALLEL_BELOW = 1e-7;
const LEAST_COSINE = 0.05;

function isDirect({ began, ended, parent, share, endShare }, i) {
  if (ended[i] === ENDED.BENT || ended[parent[i]] === ENDED.BENT) return false;
  if (began[i] !== BEGAN.REFLECTED) return began[i] === BEGAN.TRANSMITTED;
  return ended[parent[i]] !== ENDED.FACE || share[i] > 0.999 * endShare[parent[i]];
}

/**
 * The rays of each wanted source, sorted into bundles that have met the same faces in the same way:
 * `{source, parent, element, reflected, segments}`, parents first. `element` is what the bundle has
 * just left. Stray reflections off glass, glows, fringes and curves are left out.
 */
export function findBundles(rays, isWanted, count = rays.count) {
  const { intensity, parent, source, surface, element, began, wave } = rays;
  const bundles = [];
  const bundleOf = new Array(count);
  const roots = new Map();
  for (let i = 0; i < count; i++) {
    if (intensity[i] < FAINTEST) continue;
    const from = parent[i];
    const before = from < 0 ? null : bundleOf[from];
    if (from < 0 ? !isWanted(source[i]) : !before || !isDirect(rays, i)) continue;
    const siblings = before ? before.branches : roots;
    const key = before ? (surface[from] * 8 + began[i]) * 4 + wave[i] : source[i];
    let bundle = siblings.get(key);
    if (!bundle) {
      bundle = {
        source: source[i],
        parent: before,
        element: before ? element[from] : source[i],
        reflected: began[i] === BEGAN.REFLECTED,
        segments: [],
        branches: new Map(),
      };
      siblings.set(key, bundle);
      bundles.push(bundle);
    }
    bundle.segments.push(i);
    bundleOf[i] = bundle;
  }
  return bundles;
}

/** The mean line of some segments. */
export function meanAxis({ x1, y1, x2, y2, share }, segments) {
  let cos = 0;
  let sin = 0;
  for (let k = 0; k < segments.length; k++) {
    const i = segments[k];
    const dx = x2[i] - x1[i];
    const dy = y2[i] - y1[i];
    const weight = share[i] / (Math.sqrt(dx * dx + dy * dy) || 1);
    cos += weight * dx;
    sin += weight * dy;
  }
  const size = Math.sqrt(cos * cos + sin * sin);
  return { x: x1[segments[0]], y: y1[segments[0]], cos: cos / size, sin: sin / size };
}

/**
 * Where the lines of some segments pass closest together, or null when they are parallel:
 * `{point, axis, blurMm, spread, fromStartMm, toEndMm}`. The blur is the RMS radius there and the
 * spread the RMS slope; the last two are negative when the point lies before or beyond the segments.
 */
export function waistOf(rays, segments) {
  const { x1, y1, x2, y2, share } = rays;
  const axis = meanAxis(rays, segments);
  const { x, y, cos, sin } = axis;
  const sum = { weight: 0, height: 0, slope: 0, hh: 0, hs: 0, ss: 0, start: 0, end: 0 };
  for (let k = 0; k < segments.length; k++) {
    const i = segments[k];
    const run = (x2[i] - x1[i]) * cos + (y2[i] - y1[i]) * sin;
    const slope = ((y2[i] - y1[i]) * cos - (x2[i] - x1[i]) * sin) / run;
    if (!(run > 0 && Math.abs(slope) < 1 / LEAST_COSINE)) continue;
    const start = (x1[i] - x) * cos + (y1[i] - y) * sin;
    const height = (y1[i] - y) * cos - (x1[i] - x) * sin - slope * start;
    const weight = share[i];
    sum.weight += weight;
    sum.height += weight * height;
    sum.slope += weight * slope;
    sum.hh += weight * height * height;
    sum.hs += weight * height * slope;
    sum.ss += weight * slope * slope;
    sum.start += weight * start;
    sum.end += weight * (start + run);
  }
  const height = sum.height / sum.weight;
  const slope = sum.slope / sum.weight;
  const spread = Math.sqrt(sum.ss / sum.weight - slope * slope);
  if (!(spread > PARALLEL_BELOW)) return null;
  const covariance = sum.hs / sum.weight - height * slope;
  const place = -covariance / (spread * spread);
  return {
    point: pointOn(axis, place, height + slope * place),
    axis,
    blurMm: Math.sqrt(Math.max(0, sum.hh / sum.weight - height * height + covariance * place)),
    spread,
    fromStartMm: place - sum.start / sum.weight,
    toEndMm: sum.end / sum.weight - place,
  };
}
