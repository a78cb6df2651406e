import { between, distance, middleItem, originOf, toWorld } from "../basics/index.js";
import { affordableSegments } from "../drawing/index.js";
import { ENDED, endsOf, startsGlow, traceRays } from "../engine/index.js";
import { hasOpticalAxis, isSource } from "../kinds/index.js";
import { LIMITS } from "../scheme/index.js";

const CHIEF_RAY_BUDGET = 400;
const ATTRACTING_AXES = 4;
// Just above a reflection from plain glass, which is no beam to build on.
const FAINTEST_BEAM = 0.05;

function chiefRayOnly(element) {
  if (!isSource(element)) return element;
  const { wavelengthsNm } = element.props;
  const sampled = wavelengthsNm.length > 3 ? [middleItem(wavelengthsNm)] : wavelengthsNm;
  return {
    ...element,
    props: { ...element.props, mode: "beam", rayCount: 1, spreadDeg: 0, wavelengthsNm: sampled },
  };
}

/** The path of the middle of every beam, as `{from, to}` stretches. */
export function beamAxes(elements) {
  const budget = Math.min(CHIEF_RAY_BUDGET, affordableSegments(elements, "phone"));
  const rays = traceRays(elements.map(chiefRayOnly), { budget });
  const axes = [];
  for (let i = 0; i < rays.count; i++) {
    const isBeam = rays.intensity[i] >= FAINTEST_BEAM && rays.share[i] >= FAINTEST_BEAM / 3;
    const [from, end] = endsOf(rays, i);
    const length = distance(from, end);
    if (!isBeam || length === 0 || startsGlow(rays, i)) continue;
    const stretch = rays.ended[i] === ENDED.ESCAPED ? LIMITS.distanceMm / length : 1;
    axes.push({ from, to: between(from, end, stretch) });
  }
  return axes;
}

const hasAxis = (element) => isSource(element) || hasOpticalAxis(element);

/** The axes of lenses and curved mirrors, and the line ahead of each source, lit or not. */
export const elementAxes = (elements) =>
  elements.filter(hasAxis).map((element) => ({
    from: isSource(element) ? originOf(element) : toWorld(element, [-LIMITS.distanceMm, 0]),
    to: toWorld(element, [LIMITS.distanceMm, 0]),
    origin: originOf(element),
  }));

/** Only the axes of the nearest few elements attract, or a crowded board would have no free place. */
export const nearestAxes = (axes, point) =>
  axes
    .map((axis) => ({ axis, gap: distance(axis.origin, point) }))
    .sort((a, b) => a.gap - b.gap)
    .slice(0, ATTRACTING_AXES)
    .map(({ axis }) => axis);
