// The flat tracer finds which surfaces the light meets, and in what order.
import { groupBy, middleItem, sameData, toWorld } from "../../basics/index.js";
import { ENDED } from "../../engine/index.js";
import {
  createArrivalBench,
  findArrivals,
  isBall,
  lightFrom,
  segmentsOf,
} from "../../instruments/index.js";
import {
  isBlock,
  isDiffractor,
  isExtendedSource,
  isObject,
  isSource,
  withDefaults,
} from "../../kinds/index.js";
import { facesOf } from "./shapes.js";

/**
 * One source's light along one route.
 * @typedef {object} Way
 * @property {object} source
 * @property {string} key  equal for light that meets the same things in the same way
 * @property {object[]} pilots  routes of the flat tracer; `pilot` is one from their middle
 */

const FEWEST_SEGMENTS = 60;
const ALONG_OBJECT = [0, 0.25, 0.5, 0.75, 1];

/** The whole `elements` that are switched on, and the `bench` that traces them in the same order. */
export function stageOf(given) {
  const elements = given.map(withDefaults).filter(({ enabled }) => enabled);
  return { elements, bench: createArrivalBench(elements) };
}

export function faceNumberOf({ element, face }) {
  if (!face) return -1;
  return isBall(element) ? 0 : facesOf(element).findIndex(({ from }) => sameData(from, face.from));
}

const keysOfLegs = new WeakMap();

function keyOf(route) {
  const turnKey = (it) => [
    it.element.id,
    faceNumberOf(it),
    it.reflects,
    it.next.wave,
    it.next.order,
  ];
  if (!keysOfLegs.has(route.leg)) keysOfLegs.set(route.leg, route.crossings.map(turnKey).join(";"));
  // A stop that dips into a lens is met before its face by some rays, and after it by others.
  const sheets = segmentsOf(route).flatMap(({ ended, element }) =>
    ended === ENDED.SHEET ? [element] : [],
  );
  return `${keysOfLegs.get(route.leg)} ${sheets.sort().join()}`;
}

/** @returns {Way[]} */
export const waysAmong = (routes, source) =>
  Array.from(groupBy(routes, keyOf), ([key, pilots]) => ({
    source,
    key,
    pilots,
    pilot: middleItem(pilots),
  }));

/** Points across a wide lamp, and beams across the Sun, so that a penumbra is found too. */
function partsOfWide(source) {
  const { beamWidthMm, spreadDeg } = source.props;
  return [-0.5, 0, 0.5].flatMap((part) => {
    const [x, y] = toWorld(source, [0, part * beamWidthMm]);
    const angleDeg = source.angleDeg + part * spreadDeg;
    return [
      { ...source, x, y, props: { ...source.props, beamWidthMm: 0 } },
      { ...source, angleDeg, props: { ...source.props, spreadDeg: 0 } },
    ];
  });
}

const partsColours = (it) => isBlock(it) || isDiffractor(it) || it.props.linesPerMm > 0;

function pilotLights(source, target, elements, alongObject) {
  if (isObject(source)) return alongObject.map((part) => lightFrom(source, part, target, elements));
  if (isExtendedSource(source)) return partsOfWide(source);
  if (!elements.some(partsColours)) return [source];
  return source.props.wavelengthsNm.map((nm) => ({
    ...source,
    props: { ...source.props, wavelengthsNm: [nm] },
  }));
}

/** @returns {Way[]} every way to a screen, detector or eye. An Object is searched at some `parts` of its height */
export function* waysTo(target, { bench, elements }, parts = ALONG_OBJECT) {
  const sources = elements.filter(isSource);
  const ways = [];
  for (const source of sources) {
    const lights = pilotLights(source, target, elements, parts);
    const mostSegments = Math.max(
      FEWEST_SEGMENTS,
      bench.mostSegments / sources.length / lights.length,
    );
    const routes = lights.flatMap((light) =>
      findArrivals(bench, light, target, mostSegments).sort((a, b) => a.place - b.place),
    );
    ways.push(...waysAmong(routes, source));
    yield;
  }
  return ways;
}

/** Skew rays go straight between surfaces. */
export const isCurved = ({ pilot }) => segmentsOf(pilot).some(({ bends }) => bends !== null);
