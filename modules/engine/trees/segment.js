import { linePitchMm, ROLE } from "../../kinds/index.js";
import { BEGAN, ENDED } from "../constants.js";
import { idealLensPathMm, mirrorFocalMm } from "../laws/sheets.js";
import { orderSpacing } from "../laws/waves.js";
import { goesAsP, indexAlong, waveVectorAside } from "../optics/crystals.js";
import { AIR } from "../scene/Scene.js";

const { DIFFRACTED, REFLECTED } = BEGAN;
const NOTHING = [];
const NEARLY_ALL = 1 - 1e-9;

/**
 * One straight piece of a launched ray. Each surface that acts ends one, so in a joint some have no
 * length. `began`, `ended`, `wave`, `medium`, `element` and `surface` are as in `traceRays`.
 * @typedef {object} TreeSegment
 * @property {?TreeSegment} parent
 * @property {number} intensity  its power at its start, of 1 launched; `endIntensity` at its end
 * @property {?number[][]} bends  in a graded medium it is one whole curve through these points, and
 *   its direction and index are those at its end. It ends as BENT only if it never comes out
 * @property {number} route  equal for segments of one tracer that came the same way to the same
 *   surface: by the same surfaces, reflections, waves, orders and openings
 * @property {number} branch  tells it from its siblings, and is the same for neighbouring rays
 * @property {number} v  the height at which it ends on its surface; (nx, ny) is the onward normal
 *   there, and `cos` the cosine of the angle of incidence
 * @property {number} index  its optical path for each millimetre; (kx, ky) is its wave vector, in
 *   units of the vacuum's
 * @property {number} pathMm  the optical path from the launch to its end; `groupMm` the group path
 * @property {?number[]} jones  from the launch to its end, less the phase of `pathMm`; (s1, s2, s3)
 *   is the polarization there. `startJones` is the same to its start
 * @property {number} glassReflections  how many of its `bounces` were partial, at a bare face
 * @property {number} order  in which it leaves a grating, or 0
 * @property {number} focalMm  of the ideal lens or mirror that it leaves, or 0
 * @property {number} opening  in which it lands on a slit's plate, or −1
 * @property {{cause: number, power: number, wavelengthNm: number, start: Function}[]} spread  light
 *   that leaves it in many directions. `start(along, turn)`, each 0 to 1, is a ray of it to launch
 * @property {boolean} isStopped
 */

/** The path that a grating adds, which is a whole number of waves at the middle of each opening. */
function gratingPathMm(ray) {
  const { part } = ray.surface;
  const pitchMm = linePitchMm(part.props);
  const fromOpening = part.heightOf(ray) - (part.props.count % 2 === 0 ? pitchMm / 2 : 0);
  return ray.gratingOrder * orderSpacing(ray.wavelengthNm, pitchMm) * fromOpening;
}

function focalMmOf({ surface: { part }, began }, before) {
  if (part.role === ROLE.IDEAL_LENS) return part.props.idealFocalMm;
  const isFocused = part.mode === "ideal" && began === REFLECTED;
  return isFocused ? mirrorFocalMm(part.props.curvatureMm, before.isFromBehind) : 0;
}

/** The path that an ideal lens or mirror adds to a ray that is about to leave it. */
export function focusingPathMm(ray, before) {
  const focalMm = focalMmOf(ray, before);
  if (focalMm === 0) return 0;
  const { ux, uy, part } = ray.surface;
  const sinBefore = before.dy * ux - before.dx * uy;
  const cosAfter = Math.abs(ray.dx * ux + ray.dy * uy);
  return (
    before.index * idealLensPathMm(focalMm, part.heightOf(ray), sinBefore, before.cos, cosAfter)
  );
}

export const branchOf = ({ wave, began }, order = 0) => (order * 4 + wave) * 8 + began;

/**
 * The segment from the run's ray to its hit, but for what the medium does on the way. It is a class
 * for speed: once one heavy measurement has kept many objects of a literal, V8 makes all later ones
 * in its old heap, which slows every light measurement threefold.
 */
export class Segment {
  constructor({ ray, hit, scene, isLoneRay }, ended, parent, focusMm, curve) {
    const { surface } = hit;
    const straightMm = surface === null ? scene.escapeMm : hit.distance;
    const lengthMm = curve === null ? straightMm : curve.lengthMm;
    const { began, medium } = ray;
    const intensity = ray.intensity * ray.weight;
    const { crystal } = medium;
    const isP = crystal !== null && goesAsP(ray);
    const startIndex = crystal === null ? medium.indexFor(ray) : indexAlong(crystal, isP, ray);
    const index = curve === null ? startIndex : medium.indexAtPoint(hit, ray.wavelengthNm);
    const aside = isP ? waveVectorAside(crystal, ray) : 0;
    const isFirst = parent === null;
    const order = !isFirst && began === DIFFRACTED ? ray.gratingOrder : 0;
    const isPartlyReflected =
      began === REFLECTED &&
      parent.ended === ENDED.FACE &&
      intensity < parent.endIntensity * NEARLY_ALL;
    const ruledMm = order === 0 ? 0 : gratingPathMm(ray);
    const pathMm = focusMm + (curve === null ? index * lengthMm : curve.pathMm);
    const groupExcess = medium === AIR ? 0 : medium.matter.at(ray.wavelengthNm).groupExcess;
    this.parent = parent;
    this.x1 = ray.x;
    this.y1 = ray.y;
    this.x2 = hit.x;
    this.y2 = hit.y;
    this.dx = ray.dx;
    this.dy = ray.dy;
    this.kx = index * ray.dx - aside * ray.dy;
    this.ky = index * ray.dy + aside * ray.dx;
    this.lengthMm = lengthMm;
    this.bends = curve === null ? null : curve.bends;
    this.wavelengthNm = ray.wavelengthNm;
    this.intensity = intensity;
    this.endIntensity = intensity;
    this.s1 = ray.s1;
    this.s2 = ray.s2;
    this.s3 = ray.s3;
    this.began = began;
    this.ended = ended;
    this.wave = ray.wave;
    this.medium = medium.index;
    this.element = surface === null ? -1 : surface.part.index;
    this.surface = surface === null ? -1 : surface.id;
    this.branch = branchOf(ray, order);
    this.route = 0;
    this.v = surface === null ? NaN : hit.v;
    this.nx = surface === null ? NaN : hit.nx;
    this.ny = surface === null ? NaN : hit.ny;
    this.cos = surface === null ? NaN : hit.cos;
    this.index = index;
    this.pathMm = (isFirst ? 0 : parent.pathMm) + ruledMm + pathMm;
    this.groupMm = (isFirst ? 0 : parent.groupMm) + pathMm + groupExcess * lengthMm;
    this.startJones = ray.jones;
    this.jones = ray.jones;
    this.bounces = ray.bounces;
    this.glassReflections = isFirst ? 0 : parent.glassReflections + Number(isPartlyReflected);
    this.order = order;
    this.focalMm = isFirst ? 0 : focalMmOf(ray, parent);
    this.opening = -1;
    this.spread = NOTHING;
    this.isStopped = false;
    this.isFromBehind = hit.isFromBehind;
    // What it takes to go on from its end.
    this.beyond = hit.beyond.index;
    this.isCoated = hit.isCoated;
    this.film = hit.film;
    this.weight = ray.weight;
    this.isLoneRay = isLoneRay;
  }
}

/** Takes down what a medium has made of the ray by the segment's end. */
export function noteEnd(segment, ray) {
  segment.endIntensity = ray.intensity * ray.weight;
  segment.s1 = ray.s1;
  segment.s2 = ray.s2;
  segment.s3 = ray.s3;
  segment.jones = ray.jones;
}

/** Makes a ray and its hit what they were at the end of a segment. */
export function resumeAtEnd(segment, ray, hit, scene) {
  ray.beginAs(BEGAN.TRANSMITTED, -1, -1);
  ray.dx = segment.dx;
  ray.dy = segment.dy;
  ray.wavelengthNm = segment.wavelengthNm;
  ray.weight = segment.weight;
  ray.intensity = segment.endIntensity / segment.weight;
  ray.s1 = segment.s1;
  ray.s2 = segment.s2;
  ray.s3 = segment.s3;
  ray.medium = scene.mediumOf(segment.medium);
  ray.bounces = segment.bounces;
  ray.wave = segment.wave;
  ray.jones = segment.jones;
  hit.surface = scene.surfaces[segment.surface];
  hit.x = segment.x2;
  hit.y = segment.y2;
  hit.v = segment.v;
  hit.nx = segment.nx;
  hit.ny = segment.ny;
  hit.cos = segment.cos;
  hit.isFromBehind = segment.isFromBehind;
  hit.beyond = scene.mediumOf(segment.beyond);
  hit.isCoated = segment.isCoated;
  hit.film = segment.film;
}
