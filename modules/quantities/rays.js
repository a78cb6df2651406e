// One ray of a source, and what can be measured along it.
import {
  between,
  distance,
  dot,
  gapToLine,
  headingDeg,
  minus,
  originOf,
  plus,
  sumOf,
  toLocal,
  toWorld,
  turnDeg,
  withValueAt,
} from "../basics/index.js";
import { BEGAN, describeFace, ENDED, endOf, endsOf, lightOf, startOf } from "../engine/index.js";
import {
  branchesOf,
  describeWave,
  headingOf,
  imagingOf,
  pathFrom,
  pathTo,
  traceOneRay,
} from "../instruments/index.js";
import { isIdealOptic, isLens, isMirror } from "../kinds/index.js";

/**
 * @typedef {object} FollowedRay
 * @property {object} rays  a trace of this ray alone
 * @property {number[]} path  its segments, along the brightest way
 * @property {number[]} landings  those of them that end on an element
 */

const PAPER_WIDTH_MM = 10_000;
const ABREAST_MM = 1e-6;
const ALONG_NORMAL_DEG = 1e-3;

/** On paper, an ideal lens or mirror reaches as far as a principal ray needs. */
export const asOnPaper = (element) =>
  isIdealOptic(element)
    ? withValueAt(element, ["props", isLens(element) ? "widthMm" : "lengthMm"], PAPER_WIDTH_MM)
    : element;

/** Null if there is no such ray, as through F from an object that stands at F. */
function principalHeading(aim, source, elements) {
  const stage = imagingOf(elements).find(({ sourceId }) => sourceId === source.id)?.chains[0]?.[0];
  const tip = stage?.object.point;
  if (!tip || !stage.foci) return null;
  const { frontAxis, foci } = stage;
  const [centre, onward] = [originOf(frontAxis), [frontAxis.cos, frontAxis.sin]];
  const radial = between(centre, foci[0], 2);
  const target = { parallel: plus(tip, onward), centre, focal: foci[0], radial }[aim];
  const aheadMm = dot(minus(target, tip), onward);
  if (Math.abs(aheadMm) < ABREAST_MM) return null;
  return aheadMm > 0 ? headingDeg(tip, target) : headingDeg(target, tip);
}

function launchOf(light, elements, { aim, from, through }) {
  const start = from ?? originOf(light);
  if (aim) return { start, angleDeg: principalHeading(aim, light, elements) };
  if (!through) return { start, angleDeg: light.angleDeg };
  if (from || light.props.spreadDeg > 0) return { start, angleDeg: headingDeg(start, through) };
  return { start: toWorld(light, [0, toLocal(light, through)[1]]), angleDeg: light.angleDeg };
}

const reflectionOf = (rays, i) =>
  branchesOf(rays, i).find((branch) => rays.began[branch] === BEGAN.REFLECTED);

/**
 * A source's middle ray, or the one that RAY_OPTIONS pick.
 * @returns {?FollowedRay}
 */
export function rayOf(source, elements, options) {
  const light = lightOf(source, elements);
  const { start, angleDeg } = launchOf(light, elements, options);
  if (angleDeg === null) return null;
  const props = { ...light.props, mode: "beam", spreadDeg: 0, beamWidthMm: 0 };
  const rays = traceOneRay(
    { ...light, x: start[0], y: start[1], angleDeg, props },
    options.aim ? elements.map(asOnPaper) : elements,
    options.wavelengthNm,
  );
  if (rays.count === 0) return null;
  const along = (path) => ({ rays, path, landings: path.filter((i) => rays.element[i] >= 0) });
  const brightest = along(pathFrom(rays, 0));
  if (!options.reflectsAt) return brightest;
  const landing = brightest.landings[options.reflectsAt - 1];
  const reflected = reflectionOf(rays, landing);
  return reflected ? along([...pathTo(rays, landing), ...pathFrom(rays, reflected)]) : null;
}

export const ofRay = (read) => (source, options, bench) => {
  const ray = rayOf(source, bench.elements, options);
  return ray && read(ray, options);
};

/** The first face or mirror that is met obliquely; or if none is, the first that is met at all. */
function turningLanding({ rays, landings }) {
  const surfaces = landings.filter(
    (i) => rays.ended[i] === ENDED.FACE || isMirror(rays.elements[rays.element[i]]),
  );
  return surfaces.find((i) => describeFace(rays, i).incidenceDeg > ALONG_NORMAL_DEG) ?? surfaces[0];
}

/** An ideal lens or mirror is drawn flat, so it has no true normal to measure from. */
export function atSurface(read) {
  const reader = ofRay(({ rays, landings }, { surface = 1 }) => {
    const i =
      typeof surface === "number" ? landings[surface - 1] : turningLanding({ rays, landings });
    if (i === undefined || isIdealOptic(rays.elements[rays.element[i]])) return null;
    return read(describeFace(rays, i), rays, i);
  });
  return Object.assign(reader, { isAtSurface: true });
}

export function reflectionDeg({ normal }, rays, i) {
  const reflected = reflectionOf(rays, i);
  return reflected && Math.abs(turnDeg(headingDeg([0, 0], normal), headingOf(rays, reflected)));
}

/** Of the segment that arrives at a surface, which is the last one unless another is asked for. */
export const onArrival = (read) =>
  ofRay(({ rays, landings }, { surface = landings.length }) =>
    surface > 0 && surface <= landings.length ? read(rays, landings[surface - 1]) : null,
  );

export const landingPlace = (axis) => onArrival((rays, i) => endOf(rays, i)[axis]);

export const ofWave = (read) => onArrival((rays, i) => read(describeWave(rays, i)));

export const pathLengthMm = (rays, i) =>
  sumOf(pathTo(rays, i), (segment) => distance(...endsOf(rays, segment)));

export const displacementMm = ({ rays, path }) =>
  gapToLine(startOf(rays, path.at(-1)), endsOf(rays, 0));

export const reflectionCount = ({ rays, path }) =>
  path.filter((i) => rays.began[i] === BEGAN.REFLECTED).length;

export const meets = ({ rays, landings }, { element }) =>
  landings.some((i) => rays.elements[rays.element[i]].id === element);
