import { clamp, memoized, midpoint, MM_PER_METRE } from "../../basics/index.js";
import { startOnSource } from "../../engine/index.js";
import { focusOfEye, isEye, isObject, isSource } from "../../kinds/index.js";
import { onePointOf } from "../onePoint.js";
import { followRoute } from "../paraxial/bench.js";
import { distinctRoutes } from "../paraxial/routes.js";
import { createArrivalBench, findArrivals, landsOn, lightFrom, segmentsOf } from "./arrivals.js";

/**
 * One way in which an eye sees one point.
 * @typedef {object} Sightline
 * @property {string} sourceId  with the `wavelengthsNm` that set out
 * @property {boolean} isFoot  whether the point is an Object's foot, and not its tip or a lamp
 * @property {string[]} elementIds  what turns its light, in order; none when it is seen directly
 * @property {number[][][]} rays  the two outermost that enter the pupil, as points from the source on
 * @property {number[]} direction  in which the light arrives
 * @property {?number[]} point  where it seems to come from; null if it is parallel or converges
 * @property {number} distanceMm  to there: Infinity if it is parallel, and negative if it converges
 * @property {number} vergenceD  with `accommodationD`, `blurD` and `focus`, as in `focusOfEye`
 */

const PUPIL_FILL = 0.96;
const NUDGE = 1e-8;
const EDGE_HALVINGS = 6;
const FEWEST_SEGMENTS = 12;
const MOST_EYES = 4;
const SIGHTLINES = { most: 24, segmentsEach: 50 };
/** Light from beyond 100 m counts as parallel. */
const PARALLEL_WITHIN_D = 0.01;

/** The routes of the outermost rays that come the same way as one that lands. */
function edgeRays(bench, light, eye, route) {
  const { place, crossings, last } = route;
  function rayAt(at) {
    const start = { ...startOnSource(light, at), wavelengthNm: last.wavelengthNm };
    const ray = followRoute(bench, start, crossings);
    return ray && landsOn(bench, eye, ray) ? ray : null;
  }
  const slope = (rayAt(place + NUDGE)?.last.v - last.v) / NUDGE;
  const reach = light.props.spreadDeg === 360 ? 1 : 0.5;
  return [-1, 1].map((side) => {
    if (!slope) return route;
    const edgeV = (side * PUPIL_FILL * eye.props.lengthMm) / 2;
    let [lit, dark] = [place, clamp(place + (edgeV - last.v) / slope, -reach, reach)];
    let outermost = rayAt(dark);
    if (outermost) return outermost;
    for (let i = 0; i < EDGE_HALVINGS; i++) {
      const ray = rayAt((lit + dark) / 2);
      if (ray) [lit, outermost] = [(lit + dark) / 2, ray];
      else dark = (lit + dark) / 2;
    }
    return outermost ?? route;
  });
}

/** By how much two rays diverge where they land. */
function vergenceOf(a, b) {
  const apartMm = (b.y2 - a.y2) * (a.dx + b.dx) - (b.x2 - a.x2) * (a.dy + b.dy);
  const vergenceD = (2000 * (a.dx * b.dy - a.dy * b.dx)) / apartMm;
  return Math.abs(vergenceD) > PARALLEL_WITHIN_D ? vergenceD : 0;
}

/** Where two rays cross when they are extended. */
function meetingOf(a, b) {
  const along = ((b.x2 - a.x2) * b.dy - (b.y2 - a.y2) * b.dx) / (a.dx * b.dy - a.dy * b.dx);
  return [a.x2 + along * a.dx, a.y2 + along * a.dy];
}

function pointsOf(route) {
  const segments = segmentsOf(route);
  const onward = segments.flatMap(({ bends, x2, y2 }) => [...(bends ?? []), [x2, y2]]);
  return [[segments[0].x1, segments[0].y1], ...onward];
}

function sightlineOf(bench, light, eye, route) {
  const rays = edgeRays(bench, light, eye, route);
  const [a, b] = rays.map(({ last }) => last);
  const vergenceD = vergenceOf(a, b);
  const [first] = segmentsOf(route);
  const curvedIn = first.bends ? [bench.elements[first.medium]] : [];
  const ids = [...curvedIn, ...route.crossings.map(({ element }) => element)].map(({ id }) => id);
  return {
    sourceId: light.id,
    wavelengthsNm: light.props.wavelengthsNm,
    elementIds: ids.filter((id, i) => id !== ids[i - 1]),
    rays: rays.map(pointsOf),
    direction: midpoint([a.dx, a.dy], [b.dx, b.dy]),
    point: vergenceD > 0 ? meetingOf(a, b) : null,
    distanceMm: MM_PER_METRE / vergenceD,
    vergenceD,
    ...focusOfEye(eye.props, vergenceD),
  };
}

/** The points of a source that an eye may see, each as a plain source. */
const pointsOn = (source, eye, elements) =>
  (isObject(source) ? [1, 0] : [1]).map((part) => ({
    light: onePointOf(lightFrom(source, part, eye, elements)),
    isFoot: part === 0,
  }));

/**
 * For each eye among whole elements, `{eyeId, sightlines}`, those nearest to its axis first.
 * @type {(elements: object[]) => {eyeId: string, sightlines: Sightline[]}[]}
 */
export const sightsOf = memoized((elements) => {
  const eyes = elements.filter((it) => it.enabled && isEye(it)).slice(0, MOST_EYES);
  if (eyes.length === 0) return [];
  const bench = createArrivalBench(elements);
  const sources = bench.elements.filter(isSource);
  const segmentsForEach = ({ length }) =>
    Math.max(FEWEST_SEGMENTS, bench.mostSegments / eyes.length / length);
  return eyes.map((eye) => {
    const points = sources.flatMap((source) => pointsOn(source, eye, elements));
    const found = points.flatMap((point) =>
      distinctRoutes(findArrivals(bench, point.light, eye, segmentsForEach(points))).map(
        (route) => ({ ...point, route }),
      ),
    );
    const sightlines = found
      .sort((a, b) => b.route.last.cos - a.route.last.cos)
      .slice(0, clamp(bench.mostSegments / SIGHTLINES.segmentsEach, 1, SIGHTLINES.most))
      .map(({ light, route, ...point }) => ({
        ...sightlineOf(bench, light, eye, route),
        ...point,
      }));
    return { eyeId: eye.id, sightlines };
  });
});
