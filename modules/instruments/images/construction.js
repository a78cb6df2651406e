// The lines of a ray diagram that are not light.
import {
  distance,
  dot,
  memoized,
  minus,
  toLocal,
  toWorld,
  triangleArea,
} from "../../basics/index.js";
import { endOf, endsOf, halfWidthOf } from "../../engine/index.js";
import { hasPrincipalRays, isIdealOptic, isLens } from "../../kinds/index.js";

const MOST_SEGMENTS_READ = 5000;
const IN_LINE_MM = 1e-6;

function landmarksOf(optic) {
  const { idealFocalMm, curvatureMm } = optic.props;
  const places = isLens(optic) ? [-idealFocalMm, idealFocalMm] : [curvatureMm / 2, curvatureMm];
  return places.map((u) => toWorld(optic, [u, 0]));
}

/** From a ray to the one focus that lies in line with it, if it does not get there itself. */
function linesToFoci([from, to], optic) {
  const isInLine = (point) =>
    Math.abs(triangleArea(from, to, point)) < IN_LINE_MM * distance(from, to);
  const [focus, another] = landmarksOf(optic).filter(isInLine);
  if (!focus || another || dot(minus(focus, from), minus(focus, to)) <= 0) return [];
  return [[distance(from, focus) < distance(to, focus) ? from : to, focus]];
}

/** From each rim to the furthest of the rays that land beyond it. */
function planeLines(optic, heights) {
  const halfMm = halfWidthOf(optic);
  return [1, -1].flatMap((side) => {
    const reachMm = Math.max(...heights.map((height) => side * height));
    return reachMm > halfMm ? [[halfMm, reachMm].map((v) => toWorld(optic, [0, side * v]))] : [];
  });
}

/**
 * For principal rays, as pairs of points: the `planes` of ideal optics where they are extended, and
 * the lines `toFoci` that a ray only heads for, or seems to come from.
 */
export const findConstruction = memoized((rays) => {
  const { elements, element, parent, source } = rays;
  const landings = new Map();
  const toFoci = [];
  const count = elements.some(hasPrincipalRays) ? Math.min(rays.count, MOST_SEGMENTS_READ) : 0;
  const idealAt = (i) =>
    element[i] >= 0 && isIdealOptic(elements[element[i]]) && elements[element[i]];
  for (let i = 0; i < count; i++) {
    if (!hasPrincipalRays(elements[source[i]])) continue;
    const optic = idealAt(i);
    if (optic)
      landings.set(optic, [...(landings.get(optic) ?? []), toLocal(optic, endOf(rays, i))[1]]);
    const firstOptic = parent[i] < 0 ? optic : parent[parent[i]] < 0 && idealAt(parent[i]);
    if (firstOptic) toFoci.push(...linesToFoci(endsOf(rays, i), firstOptic));
  }
  return { planes: [...landings].flatMap((entry) => planeLines(...entry)), toFoci };
});
