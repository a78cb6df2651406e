import {
  axisOf,
  directionOf,
  distance,
  memoized,
  nearest,
  originOf,
  RADIANS_PER_DEGREE,
  times,
  toWorld,
} from "../../basics/index.js";
import { distantHeadingDeg, footLightOf, tipOf } from "../../engine/index.js";
import {
  hasOpenings,
  isLens,
  isMirror,
  isObject,
  isSource,
  withDefaults,
} from "../../kinds/index.js";
import { footOn } from "../axes.js";
import { createBench } from "../paraxial/bench.js";
import { distinctRoutes, findRoutes } from "../paraxial/routes.js";
import { axisAfter, axisOver, hasAxis, reversed, stepsOf } from "../paraxial/steps.js";
import { stagesAlong } from "./stages.js";

/**
 * All that becomes of one object.
 * @typedef {object} Imaging
 * @property {string} sourceId
 * @property {boolean} isObject  whether the source is an Object, which draws its own arrow
 * @property {{point: ?number[], foot: ?number[]}} object  both null for light from infinity
 * @property {import("./stages.js").Stage[][]} chains  one for each way that its light takes, the
 *   one through most optics first
 * @property {import("./stages.js").Stage[]} formed  those that make an image, in the light's order
 */

const SAME_PLACE_MM = 0.01;
const FEWEST_SEGMENTS = 40;
const MOST_STAGES_SHOWN = 12;

const isPoint = ({ props }) => props.spreadDeg > 0 && props.beamWidthMm === 0;

const isParallelBeam = ({ props }) => props.beamWidthMm > 0 && props.spreadDeg === 0;

/** Where a source's rays come from, or seem to, as steps take a point. */
export function originOfLight(source) {
  const { beamWidthMm, spreadDeg } = source.props;
  if (spreadDeg === 0) return [...times(directionOf(source.angleDeg), -1), 0];
  return [...toWorld(source, [-beamWidthMm / (spreadDeg * RADIANS_PER_DEGREE), 0]), 1];
}

/** The axis of the first optic on a route, as it is seen from the source. */
function axisAtSource(crossings) {
  const first = crossings.findIndex(hasAxis);
  if (first < 0) return null;
  const [optic, ...flats] = reversed(stepsOf(crossings.slice(0, first + 1)));
  return flats.reduce((axis, step) => axisOver(axis, step).axis, axisAfter(optic));
}

/** The axis of the nearest lens or mirror, or else of the nearest pinhole. */
function axisNear(source, elements) {
  const nearestOf = (isWanted) =>
    nearest(elements.filter(isWanted), (it) => distance(originOf(it), originOf(source)), Infinity);
  const element = nearestOf((it) => isLens(it) || isMirror(it)) ?? nearestOf(hasOpenings);
  return element && axisOf(element);
}

function formedStages(chains, objectPoint) {
  const formed = [];
  const places = objectPoint ? [objectPoint] : [];
  for (const stage of chains.flat()) {
    const isThere = (place) => distance(place, stage.image.point) < SAME_PLACE_MM;
    if (!stage.isFormed || formed.some(({ leg }) => leg === stage.leg) || places.some(isThere))
      continue;
    formed.push(stage);
    places.push(stage.image.point);
  }
  return formed;
}

const opticsOn = ({ crossings }) => new Set(crossings.filter(hasAxis).map((it) => it.element)).size;

/** The `tip` and `foot` of an Object, as steps take points. */
function endsOfObject(object) {
  if (!object.props.atInfinity)
    return { tip: [...tipOf(object), 1], foot: [...originOf(object), 1] };
  const toward = (degrees) => [...times(directionOf(degrees), -1), 0];
  return { tip: toward(distantHeadingDeg(object)), foot: toward(object.angleDeg) };
}

const placeOf = (end) => (end?.[2] ? end.slice(0, 2) : null);

/** A lone point stands on the principal axis. */
function footUnder(point, source, crossings, elements) {
  const axis = point && (axisAtSource(crossings) ?? axisNear(source, elements));
  return axis ? [...footOn(axis, point), 1] : null;
}

function imagingBy(bench, source, ends, mostSegments = bench.mostSegments) {
  const { elements } = bench;
  const routes = distinctRoutes(findRoutes(bench, footLightOf(source, elements), mostSegments))
    .filter(({ crossings, leg }) => crossings.length > 0 && leg.branches.length === 0)
    .sort((a, b) => opticsOn(b) - opticsOn(a));
  const point = placeOf(ends.tip);
  const foot = ends.foot ?? footUnder(point, source, routes[0]?.crossings ?? [], elements);
  // Routes share their first crossings, so together they can have far more than were traced.
  let crossingsLeft = mostSegments;
  const chains = routes
    .filter(({ crossings }, i) => (crossingsLeft -= crossings.length) > 0 || i === 0)
    .map(({ crossings }) => stagesAlong(crossings, { ...ends, foot }));
  return {
    sourceId: source.id,
    isObject: isObject(source),
    object: { point, foot: placeOf(foot) },
    chains,
    formed: formedStages(chains, point),
  };
}

/** The Imaging of each Object, point source and parallel beam among whole elements. */
export const imagingOf = memoized((elements) => {
  const sources = elements.filter(
    (it) => it.enabled && isSource(it) && (isObject(it) || isPoint(it) || isParallelBeam(it)),
  );
  if (sources.length === 0) return [];
  const bench = createBench(elements);
  const mostSegments = Math.max(FEWEST_SEGMENTS, bench.mostSegments / sources.length);
  const endsOf = (it) => (isObject(it) ? endsOfObject(it) : { tip: originOfLight(it) });
  return sources.map((source) => imagingBy(bench, source, endsOf(source), mostSegments));
});

/**
 * The paraxial images of each Object and point source, in the light's order. Those at infinity are
 * left out, and those of an Object at infinity have a magnification of 0.
 */
export const imagesOf = (elements) =>
  imagingOf(elements.map(withDefaults))
    .filter((imaging) => imaging.isObject || imaging.object.point)
    .flatMap(({ sourceId, formed }) =>
      formed.map(({ image: { point, isReal }, totalMagnification }) => ({
        sourceId,
        x: point[0],
        y: point[1],
        magnification: totalMagnification ?? 0,
        isReal,
      })),
    );

/** The stages of the main way. Flat surfaces make nothing of parallel light. */
export const mainStagesOf = ({ chains: [chain = []] }) =>
  chain.filter(({ object, image }) => object.point || image.point);

/** Those that a pupil would work through: the first few, and the one that makes the final image. */
export const stagesToShow = (imaging) =>
  mainStagesOf(imaging).filter((_, i, all) => i < MOST_STAGES_SHOWN - 1 || i === all.length - 1);
