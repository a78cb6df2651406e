// Finds the ways that a source's light takes, with a few pilot rays. A pilot's `place` among the
// source's rays runs from −0.5 to 0.5.
import {
  distance,
  groupBy,
  originOf,
  RADIANS_PER_DEGREE,
  toLocal,
  toWorld,
  turnDeg,
} from "../../basics/index.js";
import { ENDED, isInBand, startOnSource } from "../../engine/index.js";
import {
  hasOpenings,
  hasOpticalAxis,
  isBlock,
  isLens,
  isMirror,
  isPrism,
} from "../../kinds/index.js";
import { LINE_NM } from "../../materials/index.js";
import { branchesAfter, crossAlike, crossingsAt, isBall, widthOf } from "./bench.js";

/**
 * Where one branch of a pilot ray ends.
 * @typedef {object} Route
 * @property {number} place
 * @property {import("./bench.js").Crossing[]} crossings  each with the `leg` that follows it
 * @property {Leg} leg  its last
 * @property {object} last  the tracer's last segment
 * @property {boolean} isCut  whether the search ran out of segments before the light came to its end
 *
 * The stretch after a crossing, shared by all the light that came the same way.
 * @typedef {{reachMm: number, branches: {crossing: object, leg: Leg}[]}} Leg
 */

const MOST_AIMED_AT = 8;
const NEAR_RIM = 0.475;
const AT_RIM = 0.4999;
const WIDEST_GAP_DEG = 45;
const EDGE_HALVINGS = 5;
const NARROWEST_GAP = 1e-7;
const FAINTEST_PART = 0.005;
// A ray that is trapped in a graded medium makes thousands.
const BENDS_PER_SEGMENT = 50;
// A coarse grating has hundreds, and each is traced whether or not it is followed.
const ORDERS_PER_SEGMENT = 5;

const newLeg = () => ({ reachMm: 0, branches: [] });

function legAfter({ branches }, crossing) {
  let branch = branches.find((known) => crossAlike(known.crossing, crossing));
  if (!branch) branches.push((branch = { crossing, leg: newLeg() }));
  crossing.leg = branch.leg;
  return branch.leg;
}

/** @returns {Route[]} the brightest first */
function launchPilot(search, place, wavelengthNm) {
  const { bench, source, root } = search;
  const routes = [];
  const payForOrders = (count) => (search.segmentsLeft -= Math.floor(count / ORDERS_PER_SEGMENT));
  function follow(segment, leg, crossings, runMm, share) {
    const reachMm = runMm + segment.lengthMm;
    const runsFree = segment.ended === ENDED.ESCAPED || segment.ended === ENDED.DETECTED;
    leg.reachMm = runsFree ? Infinity : Math.max(leg.reachMm, reachMm);
    search.segmentsLeft -= Math.floor((segment.bends?.length ?? 0) / BENDS_PER_SEGMENT);
    const isCut = search.segmentsLeft-- <= 0 && !runsFree;
    const branches = (isCut ? [] : branchesAfter(bench, segment, payForOrders)).filter(
      ({ part }) => share * part >= FAINTEST_PART,
    );
    if (branches.length === 0) routes.push({ place, crossings, leg, last: segment, isCut });
    for (const { next, part } of branches) {
      const added = crossingsAt(bench, segment, next);
      if (added.length === 0) follow(next, leg, crossings, reachMm, share * part);
      else follow(next, added.reduce(legAfter, leg), crossings.concat(added), 0, share * part);
    }
  }
  const start = { ...startOnSource(source, place), wavelengthNm };
  for (const first of bench.tracer.first(start, false)) follow(first, root, [], 0, 1);
  return routes;
}

function placeAimedAt(source, point) {
  const { beamWidthMm, spreadDeg } = source.props;
  const [u, v] = toLocal(source, point);
  const spread = spreadDeg * RADIANS_PER_DEGREE;
  return spread > 0 ? Math.atan2(v, u + beamWidthMm / spread) / spread : v / beamWidthMm;
}

/** A route is described by the first pilot to take it, so the most nearly paraxial go first. */
function firstPlaces({ source, targets, flank }) {
  const { beamWidthMm, spreadDeg } = source.props;
  if (beamWidthMm === 0 && spreadDeg === 0) return [0];
  const rangeOf = (target) => distance(originOf(source), originOf(target));
  const near = [...targets].sort((a, b) => rangeOf(a) - rangeOf(b)).slice(0, MOST_AIMED_AT);
  const aimedAt = (target, part) =>
    placeAimedAt(source, toWorld(target, [0, part * widthOf(target)]));
  const alongNormals = ({ angleDeg }) =>
    [0, 90, 180, 270].map((turn) => turnDeg(source.angleDeg, angleDeg + turn) / spreadDeg);
  const gaps = Math.max(1, Math.ceil(spreadDeg / WIDEST_GAP_DEG));
  // An eye may be reached only by way of a mirror's very edge, which no other two pilots flank.
  const rimmed = flank ? near.filter(isMirror) : [];
  const places = [
    ...near.filter((it) => hasOpticalAxis(it) || isBall(it)).map((optic) => aimedAt(optic, 0)),
    ...near.filter((it) => isBlock(it) && !isPrism(it)).flatMap(alongNormals),
    0,
    ...near.flatMap((target) => [0, NEAR_RIM, -NEAR_RIM].map((part) => aimedAt(target, part))),
    ...Array.from({ length: gaps + 1 }, (_, i) => i / gaps - 0.5),
    ...rimmed.flatMap((mirror) => [AT_RIM, -AT_RIM].map((part) => aimedAt(mirror, part))),
  ];
  return [...new Set(places.filter((place) => Math.abs(place) <= 0.5))];
}

const goSameWay = (a, b) =>
  a.length === b.length && a.every(({ last }, i) => last.route === b[i].last.route);

const isLeftOf = ({ x1, y1, dx, dy }, { x, y }) => (y - y1) * dx > (x - x1) * dy;

function passes({ x1, y1, dx, dy, lengthMm }, { x, y }) {
  const aheadMm = (x - x1) * dx + (y - y1) * dy;
  return aheadMm > 0 && aheadMm < lengthMm;
}

/** Whether an opening, or an element that neither met, lies between two pilots that went one way. */
function straddle({ bench, targets }, route, other) {
  const end = bench.elements[route.last.element];
  const isOnPlate = route.last.ended === ENDED.ABSORBED && hasOpenings(end) && end.props.count > 0;
  if (isOnPlate && route.last.v > 0 !== other.last.v > 0) return true;
  const met = new Set();
  for (let a = route.last; a; a = a.parent) met.add(bench.elements[a.element]);
  const unmet = targets.filter((target) => !met.has(target));
  for (let a = route.last, b = other.last; a; a = a.parent, b = b.parent) {
    if (unmet.some((it) => passes(a, it) && isLeftOf(a, it) !== isLeftOf(b, it))) return true;
  }
  return false;
}

function searchAt(search, wavelengthNm) {
  const pilots = [];
  const launch = (place) => pilots[pilots.push(launchPilot(search, place, wavelengthNm)) - 1];
  for (const place of firstPlaces(search)) {
    if (search.segmentsLeft > 0) launch(place);
  }
  const ordered = [...pilots].sort(([a], [b]) => a.place - b.place);
  const gaps = ordered.slice(1).map((high, i) => ({ low: ordered[i], high, halvings: 0 }));
  for (let i = 0; i < gaps.length && search.segmentsLeft > 0; i++) {
    const { low, high, halvings } = gaps[i];
    const isEdge = !goSameWay(low, high);
    const mayHideRoute =
      (isEdge ? halvings < EDGE_HALVINGS : straddle(search, low[0], high[0])) ||
      search.flank?.(low, high);
    if (!mayHideRoute || high[0].place - low[0].place < NARROWEST_GAP) continue;
    const middle = launch((low[0].place + high[0].place) / 2);
    const depth = { halvings: halvings + Number(isEdge) };
    gaps.push({ low, high: middle, ...depth }, { low: middle, high, ...depth });
  }
  return pilots.flat();
}

/** One for each set of a source's colours that filters part: the nearest to the d line. */
function pilotWavelengths({ elements }, { props }) {
  const bands = elements.map((it) => it.props.passBandNm ?? it.props.reflectBandNm).filter(Boolean);
  const offCentre = (nm) => Math.abs(nm - LINE_NM.d);
  const sorted = [...props.wavelengthsNm].sort((a, b) => offCentre(a) - offCentre(b));
  const sets = groupBy(sorted, (nm) => bands.map((band) => isInBand(band, nm)).join());
  return Array.from(sets.values(), ([nm]) => nm);
}

/**
 * `flank(low, high)` may ask for a pilot between two others, each given as its routes.
 * @returns {Route[]} in the order in which they were found. Many share a `leg`. None is cut short,
 *   since its last optic would be taken for the last one that the light meets.
 */
export function findRoutes(bench, source, mostSegments = bench.mostSegments, flank) {
  const targets = bench.elements.filter((it) =>
    [isLens, isMirror, isBlock, hasOpenings].some((has) => has(it)),
  );
  const search = { bench, source, targets, root: newLeg(), segmentsLeft: mostSegments, flank };
  return pilotWavelengths(bench, source)
    .flatMap((nm) => searchAt(search, nm))
    .filter(({ isCut }) => !isCut);
}

/** The first of the routes that end on each leg. */
export const distinctRoutes = (routes) =>
  Array.from(groupBy(routes, ({ leg }) => leg).values(), ([route]) => route);

/** Crossings up to where the light comes back to a mirror, and would go round again. */
export function firstPass(crossings) {
  const mirrors = crossings.map(({ element }) => isMirror(element) && element);
  const again = mirrors.findIndex(
    (mirror, i) =>
      mirror &&
      mirrors.indexOf(mirror) < i &&
      crossings[i].reflects === crossings[mirrors.indexOf(mirror)].reflects,
  );
  return again < 0 ? crossings : crossings.slice(0, again);
}
