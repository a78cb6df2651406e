import { createExposure, FAINTEST_LEVEL } from "../../drawing/index.js";
import { BEGAN, cosDeg, sinDeg } from "../../engine/index.js";

const MM_PER_NM = 1e-6;

function headingOf({ x1, y1, x2, y2 }, i) {
  const length = Math.hypot(x2[i] - x1[i], y2[i] - y1[i]) || 1;
  return [(x2[i] - x1[i]) / length, (y2[i] - y1[i]) / length];
}

/** Which order of its grating a diffracted segment belongs to. */
function orderOf(elements, trace, i) {
  const { angleDeg, props } = elements[trace.element[trace.parent[i]]];
  const sine = ([x, y]) => y * cosDeg(angleDeg) - x * sinDeg(angleDeg);
  const turn = sine(headingOf(trace, i)) - sine(headingOf(trace, trace.parent[i]));
  return Math.round((turn * props.pitchMm) / (trace.wavelengthNm[i] * MM_PER_NM));
}

/**
 * The segments of a trace that are bright enough to see, brightest first. Those with one `route`
 * left one source and met the same faces in the same way. A ray `isScattered` when it is one of
 * the many in a glow or a fringe pattern.
 */
export function visibleRays(trace, brightness) {
  const { elements } = trace;
  const levelOf = createExposure(elements, trace, brightness);
  const routes = new Map();
  const routeOf = new Int32Array(trace.count);
  const glows = new Uint8Array(trace.count);
  const launchOf = new Uint8Array(trace.count);
  const launched = elements.map(() => 0);
  const rays = [];

  for (let i = 0; i < trace.count; i++) {
    const parent = trace.parent[i];
    const began = trace.began[i];
    glows[i] = began === BEGAN.FLUORESCED || glows[parent];
    const source = elements[trace.source[i]];
    const { rayCount, wavelengthsNm } = source.props;
    // A source launches all the wavelengths of one ray before the next ray.
    launchOf[i] =
      parent < 0 ? launched[trace.source[i]]++ / wavelengthsNm.length : launchOf[parent];
    const launches = rayCount * wavelengthsNm.length;
    const isScattered = glows[i] === 1 || trace.share[i] * launches < 0.9 * trace.intensity[i];
    const level = levelOf(i);
    if (level < FAINTEST_LEVEL && !isScattered) continue;

    const order = began === BEGAN.DIFFRACTED && !isScattered ? orderOf(elements, trace, i) : 0;
    const origin = parent < 0 ? -1 - trace.source[i] : routeOf[parent];
    const key = `${origin} ${trace.surface[i]} ${began} ${trace.wave[i]} ${order}`;
    if (!routes.has(key)) routes.set(key, routes.size);
    routeOf[i] = routes.get(key);

    rays.push({
      from: [trace.x1[i], trace.y1[i]],
      to: [trace.x2[i], trace.y2[i]],
      heading: headingOf(trace, i),
      nm: trace.wavelengthNm[i],
      level,
      intensity: trace.intensity[i],
      share: trace.share[i],
      kept: trace.endShare[i] / trace.share[i],
      source,
      launch: launchOf[i],
      route: routeOf[i],
      medium: elements[trace.medium[i]],
      target: elements[trace.element[i]],
      isScattered,
      isGlow: glows[i] === 1,
      startsGlow: began === BEGAN.FLUORESCED,
    });
  }
  return rays.sort((a, b) => b.level - a.level);
}

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** The beams among some rays. A beam is a list of colours, each a list of rays side by side. */
export function beamsOf(rays) {
  const direct = rays.filter((ray) => !ray.isScattered);
  return groupBy(direct, (ray) => ray.route).map((beam) =>
    groupBy(
      beam.sort((a, b) => a.nm - b.nm || a.launch - b.launch),
      (ray) => ray.nm,
    ),
  );
}
