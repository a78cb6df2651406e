// The ways that the middle of each beam goes, or would go if nothing stopped it.

import {
  between,
  distance,
  gapToRun,
  headingDeg,
  middleItem,
  nearestOnSegment,
  originOf,
  sumOf,
  turnDeg,
  withValueAt,
} from "../../basics/index.js";
import { affordableSegments } from "../../drawing/index.js";
import { BEGAN, ENDED, endsOf, traceRays } from "../../engine/index.js";
import {
  ELEMENT_LIMITS,
  hasOpenings,
  isDetector,
  isFilter,
  isSource,
  takesReadings,
  withDefaults,
} from "../../kinds/index.js";

/**
 * @typedef {object} Route
 * @property {{from: number[], to: number[], end: ?object}[]} stretches From the source on, each
 *   with the element that it ends on
 * @property {number} newest The highest index among its source and the elements that it meets
 * @property {number} share Of its source's light, at its end; 0 where a filter stops it
 * @property {boolean} isOpen It runs on for ever, and nothing reads it
 * @property {boolean} returns It goes back through its source, where its last stretch then starts
 */

const BUDGET = 600;
const THROUGH_SOURCE_MM = 2;
// A branch is as bright as another while their shares round to the same step.
const SHARE_STEP = 0.125;

const standIn = (element, kind, props) => withDefaults({ ...element, kind, props });

const clearPlate = (element) => standIn(element, "filter", { lengthMm: element.props.lengthMm });

/** An element that steers one ray as this one does, but neither spreads nor swallows it. */
function forOneRay(element) {
  const { props } = element;
  if (isSource(element)) {
    const { wavelengthsNm, polarization, polAngleDeg } = props;
    return standIn(element, "source", {
      wavelengthsNm: [middleItem(wavelengthsNm)],
      polarization,
      polAngleDeg,
    });
  }
  if (hasOpenings(element) || isDetector(element)) return clearPlate(element);
  // The tracer has the faces of an unchanged element ready.
  if (!props.absorptionPerMm && !props.scatterPerMm && !props.roughness) return element;
  return { ...element, props: { ...props, absorptionPerMm: 0, scatterPerMm: 0, roughness: 0 } };
}

function withoutFiltering(element) {
  if (element.props.reflectBandNm) return withValueAt(element, ["props", "reflectBandNm"], null);
  if (!isFilter(element)) return element;
  const { dichroic, lengthMm } = element.props;
  return dichroic
    ? standIn(element, "mirror", { lengthMm, reflectance: 0.5 })
    : clearPlate(element);
}

/** Each path from a source to an end, as segment indices, with its number of stray reflections. */
function pathsOf({ count, parent, began, ended }) {
  const goesOn = new Set(parent);
  const isCrossed = new Set(parent.filter((_, i) => began[i] === BEGAN.TRANSMITTED));
  const isStray = (i) =>
    began[i] === BEGAN.REFLECTED && ended[parent[i]] === ENDED.FACE && isCrossed.has(parent[i]);
  const paths = [];
  for (let last = 0; last < count; last++) {
    if (goesOn.has(last)) continue;
    const segments = [];
    for (let i = last; i >= 0; i = parent[i]) segments.unshift(i);
    paths.push({ segments, strays: segments.filter(isStray).length });
  }
  return paths;
}

/** A faint reflection from glass counts only when something has been put there to meet it. */
function meantPathsOf(rays) {
  const paths = pathsOf(rays);
  const metBy = ({ segments }) => segments.map((i) => rays.element[i]);
  const met = new Set([-1, ...paths.filter(({ strays }) => strays === 0).flatMap(metBy)]);
  const isMeant = (path) =>
    path.strays === 0 || (path.strays === 1 && metBy(path).some((index) => !met.has(index)));
  return paths.filter(isMeant).map(({ segments }) => segments);
}

const isRead = (stretches) => stretches.some(({ end }) => end && takesReadings(end));

/** @returns {Route} */
function routeOf(rays, segments, elements) {
  const tip = segments.at(-1);
  const escapes = (i) => rays.ended[i] === ENDED.ESCAPED;
  // The steps of a curve in a graded medium are no place for anything.
  const isStraight = (i) => i === tip || rays.ended[i] !== ENDED.BENT;
  const stretches = segments.filter(isStraight).map((i) => {
    const [from, to] = endsOf(rays, i);
    const reach = escapes(i) ? ELEMENT_LIMITS.distanceMm / distance(from, to) : 1;
    return { from, to: between(from, to, reach), end: elements[rays.element[i]] ?? null };
  });
  const last = stretches.at(-1);
  const home = originOf(elements[rays.source[tip]]);
  const returns = stretches.length > 1 && gapToRun(home, [last.from, last.to]) < THROUGH_SOURCE_MM;
  if (returns) last.from = nearestOnSegment(home, last.from, last.to);
  return {
    stretches,
    newest: Math.max(rays.source[tip], ...segments.map((i) => rays.element[i])),
    share: rays.share[tip],
    isOpen: escapes(tip) && !isRead(stretches),
    returns,
  };
}

function routesThrough(standIns, elements) {
  const budget = Math.min(BUDGET, affordableSegments(standIns, "browser"));
  const rays = traceRays(standIns, { budget });
  return meantPathsOf(rays).map((segments) => routeOf(rays, segments, elements));
}

function turningDeg({ stretches }) {
  const headings = stretches.map(({ from, to }) => headingDeg(from, to));
  return sumOf(headings.slice(1).map((heading, i) => Math.abs(turnDeg(headings[i], heading))));
}

/** Every route, first the one that the next element is most likely meant for. */
export function routesOf(elements) {
  const standIns = elements.map(forOneRay);
  const getsThrough = ({ isOpen, stretches }) => isOpen || isRead(stretches);
  const unfiltered = standIns.map(withoutFiltering);
  const lit = routesThrough(standIns, elements);
  const isFiltered = unfiltered.some((element, i) => element !== standIns[i]);
  const dark = isFiltered ? routesThrough(unfiltered, elements) : lit;
  const routes = [...lit.filter(getsThrough), ...dark.map((route) => ({ ...route, share: 0 }))];

  const newest = Math.max(...routes.map((route) => route.newest));
  const merits = [
    // An arm that runs back into its source is no free arm, unless it is the one being built.
    (route) => route.isOpen && (!route.returns || route.newest === newest),
    (route) => route.newest,
    (route) => route.share > 0,
    (route) => Math.round(route.share / SHARE_STEP),
    (route) => !route.returns,
    (route) => -turningDeg(route),
  ];
  return routes.sort((a, b) => merits.reduce((lead, merit) => lead || merit(b) - merit(a), 0));
}
