import { cosDeg, distance, originOf, sameData, toWorld } from "../basics/index.js";
import { JOINT_MM } from "../engine/index.js";
import { indexAt } from "../materials/index.js";

/**
 * One row of a prescription. Signs are those of lens design programs: lengths and radii are measured
 * along an axis that does not turn at a mirror, so after an odd number of mirrors thicknesses are
 * negative.
 * @typedef {object} Surface
 * @property {string} role  One of SURFACE
 * @property {string} label  What its file calls it
 * @property {?number} radiusMm  Null is flat. With `conic`, and `asphere` as [A2, A4…] or null
 * @property {number} thicknessMm  To the next surface
 * @property {?import("../materials/materials.js").Substance} substance  After it. Null is air
 * @property {?number} widthMm  Null where it is as wide as the light needs
 * @property {boolean} clips  Whether that width was chosen, and so may cut the light
 * @property {number} offsetMm  How far the middle of that width lies from the axis
 * @property {number} holeMm  A mirror's hole; on any other surface, an obstruction
 * @property {boolean} isStop
 * @property {?number} focalMm  Of an ideal lens
 * @property {number} linesPerMm  Of a grating, whose `order` is followed
 * @property {number} shiftMm  A break moves the axis sideways, and then turns it by `turnDeg`
 *
 * A Surface with its vertex's place on the board, the substance `before` it, and the `way`, 1 or −1,
 * in which light arrives along its axis.
 * @typedef {Surface & {x: number, y: number, angleDeg: number, way: number}} PlacedSurface
 *
 * @typedef {object} Prescription
 * @property {Surface[]} surfaces  The last is the IMAGE, if there is one
 * @property {number} objectMm  From the object to the first surface; it may be Infinity
 * @property {?object} objectSubstance
 * @property {{kind: "pupil" | "fNumber" | "workingFNumber" | "objectNa" | "stop", value: number}} aperture
 * @property {{kind: "angle" | "objectHeight" | "imageHeight", values: number[]}} fields
 * @property {number[]} wavelengthsNm  The primary one first
 */

/** A FACE with the same substance on both sides is only a plane, such as that of a stop. */
export const SURFACE = Object.freeze({
  FACE: "face",
  MIRROR: "mirror",
  IDEAL: "ideal",
  BREAK: "break",
  IMAGE: "image",
});

const ORIGIN = Object.freeze({ x: 0, y: 0, angleDeg: 0 });

/** @returns {Surface} */
export const createSurface = (parts) => ({
  role: SURFACE.FACE,
  label: "",
  radiusMm: null,
  conic: 0,
  asphere: null,
  thicknessMm: 0,
  substance: null,
  widthMm: null,
  clips: false,
  offsetMm: 0,
  holeMm: 0,
  isStop: false,
  focalMm: null,
  linesPerMm: 0,
  order: 0,
  shiftMm: 0,
  turnDeg: 0,
  ...parts,
});

export function movedFrame(frame, point, turnDeg = 0) {
  const [x, y] = toWorld(frame, point);
  return { x, y, angleDeg: frame.angleDeg + turnDeg };
}

/**
 * The surfaces, less the breaks, laid out from the first one's place.
 * @returns {PlacedSurface[]}
 */
export function placeSurfaces({ surfaces, objectSubstance = null, start = ORIGIN }) {
  let [frame, way, before] = [start, 1, objectSubstance];
  return surfaces.flatMap((surface) => {
    const own = movedFrame(frame, [0, surface.shiftMm], surface.turnDeg);
    frame = movedFrame(own, [surface.thicknessMm, 0]);
    if (surface.role === SURFACE.BREAK) return [];
    const keepsSubstance = surface.role === SURFACE.MIRROR || surface.role === SURFACE.IMAGE;
    const substance = keepsSubstance ? before : surface.substance;
    const placed = { ...surface, ...own, way, before, substance };
    before = substance;
    if (surface.role === SURFACE.MIRROR) way = -way;
    return placed;
  });
}

/** A surface as a curve of modules/kinds, in its own frame. */
export const curveOf = ({ radiusMm, conic, asphere }) => ({
  vertexU: 0,
  curvature: radiusMm ? 1 / radiusMm : 0,
  conic,
  asphere,
});

export const isFlat = ({ radiusMm, asphere }) => radiusMm === null && asphere === null;

export const indexOf = (substance, nm) => (substance ? indexAt(substance, nm) : 1);

/** A surface's shape along an axis that points the same way as its own (`side` 1), or against it. */
export const shapeAlong = ({ radiusMm, conic, asphere }, side) => ({
  radiusMm: radiusMm && side * radiusMm,
  conic,
  asphere: asphere && asphere.map((term) => side * term + 0),
});

export const sideOf = (surface, frame) => Math.sign(cosDeg(surface.angleDeg - frame.angleDeg));

/** Whether two placed surfaces are the same one, as in a joint or where light comes back. */
export const areOneFace = (a, b) =>
  distance(originOf(a), originOf(b)) < JOINT_MM &&
  sameData(shapeAlong(a, 1), shapeAlong(b, sideOf(b, a)));
