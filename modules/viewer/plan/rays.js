import { cosDeg, groupBy, sinDeg } from "../../basics/index.js";
import { FAINTEST_LEVEL, levelsOf } from "../../drawing/index.js";
import {
  BEGAN,
  ENDED,
  lieTogether,
  MM_PER_NM,
  startsFringes,
  startsGlow,
} from "../../engine/index.js";
import { isGraded, linePitchMm } from "../../kinds/index.js";

const STRAY_BELOW = 0.11;

function headingOf({ x1, y1, x2, y2 }, i) {
  const length = Math.hypot(x2[i] - x1[i], y2[i] - y1[i]) || 1;
  return [(x2[i] - x1[i]) / length, (y2[i] - y1[i]) / length];
}

/** Which order of its grating a diffracted segment belongs to. */
function orderOf(elements, trace, i) {
  const { angleDeg, props } = elements[trace.element[trace.parent[i]]];
  const sine = ([x, y]) => y * cosDeg(angleDeg) - x * sinDeg(angleDeg);
  const turn = sine(headingOf(trace, i)) - sine(headingOf(trace, trace.parent[i]));
  return Math.round((turn * linePitchMm(props)) / (trace.wavelengthNm[i] * MM_PER_NM));
}

function rayOf(trace, i, level) {
  const { elements } = trace;
  return {
    index: i,
    from: [trace.x1[i], trace.y1[i]],
    to: [trace.x2[i], trace.y2[i]],
    heading: headingOf(trace, i),
    nm: trace.wavelengthNm[i],
    level,
    intensity: trace.intensity[i],
    share: trace.share[i] / (elements[trace.source[i]].props.power ?? 1),
    kept: trace.endShare[i] / trace.share[i] || 0,
    source: elements[trace.source[i]],
    medium: elements[trace.medium[i]],
    target: elements[trace.element[i]],
    escapes: trace.ended[i] === ENDED.ESCAPED,
  };
}

/** For each segment, the greatest share that any one of its children carries on. */
function greatestOnward({ count, parent, share }) {
  const shares = new Float64Array(count);
  for (let i = 0; i < count; i++) {
    if (parent[i] >= 0) shares[parent[i]] = Math.max(shares[parent[i]], share[i]);
  }
  return shares;
}

/**
 * The segments of a trace that can be seen, brightest first. Each also has:
 *   parent   the ray that it came from
 *   isStray  it comes of a weak reflection, where most of the light went on
 *   launch   which of its source's rays it began as
 *   route    the same for rays that left one source and met the same faces in the same way
 *   line     at the start of a glow, the same for colours that leave together
 *   fanRoot  in a glow (`isGlow`) or a fringe pattern, the ray of the fan that it began as
 */
export function visibleRays(trace, brightness) {
  const { elements } = trace;
  const levels = levelsOf(trace, brightness);
  const onward = greatestOnward(trace);
  const routes = new Map();
  const launched = elements.map(() => 0);
  const rays = Array(trace.count).fill(null);
  let line = -1;

  for (let i = 0; i < trace.count; i++) {
    const parent = rays[trace.parent[i]];
    const began = trace.began[i];
    const level = levels[i];
    if (parent === null) continue;
    const isGlow = startsGlow(trace, i) || Boolean(parent?.isGlow);
    const isFringe = startsFringes(trace, i);
    const startsFan = isFringe || startsGlow(trace, i);
    if (parent && level < FAINTEST_LEVEL && !startsFan && !parent.fanRoot) continue;

    const order = began === BEGAN.DIFFRACTED && !isFringe ? orderOf(elements, trace, i) : 0;
    const origin = parent?.route ?? -1 - trace.source[i];
    const key = `${origin} ${trace.surface[i]} ${began} ${trace.wave[i]} ${order}`;
    if (!routes.has(key)) routes.set(key, routes.size);

    const ray = (rays[i] = rayOf(trace, i, level));
    // A source launches all the wavelengths of one ray before the next ray.
    const colours = ray.source.props.wavelengthsNm.length;
    ray.launch = parent?.launch ?? Math.floor(launched[trace.source[i]]++ / colours);
    ray.route = trace.ended[i] === ENDED.BENT ? origin : routes.get(key);
    ray.fanRoot = startsFan ? ray : parent?.fanRoot;
    ray.isGlow = isGlow;
    ray.began = began;
    ray.parent = parent;
    const isWeak = trace.share[i] < STRAY_BELOW * onward[trace.parent[i]];
    ray.isStray = Boolean(parent?.isStray) || (began === BEGAN.REFLECTED && isWeak);
    if (startsGlow(trace, i) && !lieTogether(trace, i, line)) line = i;
    ray.line = line;
  }
  return rays.filter(Boolean).sort((a, b) => b.level - a.level);
}

export const groupsOf = (items, keyOf) => [...groupBy(items, keyOf).values()];

/** The beams among some rays. A beam is a list of colours, each a list of rays side by side. */
export function beamsOf(rays) {
  const direct = rays.filter((ray) => !ray.fanRoot && !(ray.medium && isGraded(ray.medium)));
  return groupsOf(direct, (ray) => ray.route).map((beam) =>
    groupsOf(
      beam.sort((a, b) => a.nm - b.nm || a.launch - b.launch),
      (ray) => ray.nm,
    ),
  );
}
