import {
  between,
  meanPoint,
  minus,
  originOf,
  roundToDecimals,
  sameData,
  segmentsCross,
  sinDeg,
  toLocal,
  toWorld,
} from "../basics/index.js";
import { depthAt, findProblem, KINDS, widestConicMm } from "../kinds/index.js";
import { elementAt, SchemeError } from "../scheme/index.js";
import { phrase } from "../text/index.js";
import {
  areOneFace,
  curveOf,
  isFlat,
  movedFrame,
  shapeAlong,
  sideOf,
  SURFACE,
} from "./surfaces.js";

const SAME_WITHIN = { mm: 1e-6, sine: 1e-8 };
const THINNEST_MM = KINDS.lens.fields.thicknessMm.min;
const PLATE_PER_OPENING = 1.4;
// A face that is hardly wider than the stop that lies on it needs no iris.
const STOPS_ITSELF = 1.1;

export const tidy = (value) => roundToDecimals(value, 9);

export const cannotBuild = (id, { label }, values) =>
  new SchemeError(phrase(`prescriptions:problems.${id}`, { surface: label, ...values }));

/** The frame of a surface, turned to face the light that arrives. */
const facing = (surface, point = [0, 0]) => movedFrame(surface, point, surface.way > 0 ? 0 : 180);

/** The place and props of the lens between two surfaces on one axis, of which `front` is its first. */
export function lensBetween(front, back, substance) {
  const [depth] = toLocal(front, originOf(back));
  const frame = movedFrame(front, [depth / 2, 0], depth < 0 ? 180 : 0);
  const widthMm = Math.max(front.widthMm, back.widthMm);
  const props = { widthMm, thicknessMm: tidy(Math.abs(depth)), ...substance };
  [front, back].forEach((surface, i) => {
    const { radiusMm, conic, asphere } = shapeAlong(surface, sideOf(surface, frame));
    Object.assign(props, {
      [`r${i + 1}Mm`]: radiusMm,
      [`conic${i + 1}`]: conic,
      [`asphere${i + 1}`]: asphere,
      [`width${i + 1}Mm`]: surface.widthMm < widthMm ? surface.widthMm : null,
    });
  });
  return { frame, props };
}

const endsOf = (surface) =>
  [-0.5, 0.5].map((part) => toWorld(surface, [0, surface.offsetMm + part * surface.widthMm]));

/** The glass between two flat faces that are not parallel. Where they cross, it ends in an apex. */
function wedgeBetween(front, back, { substance, way }) {
  const [a, b] = endsOf(front);
  const [c, d] = endsOf(back);
  let corners = segmentsCross(b, c, d, a) ? [a, b, d, c] : [a, b, c, d];
  if (segmentsCross(a, b, c, d)) {
    const [depthC, depthD] = [c, d].map((end) => toLocal(front, end)[0]);
    const apex = between(c, d, depthC / (depthC - depthD));
    corners = [apex, way * toLocal(back, a)[0] < 0 ? a : b, way * depthC > 0 ? c : d];
  }
  const [x, y] = meanPoint(corners);
  const vertices = corners.map((corner) => minus(corner, [x, y]).map(tidy));
  const props = { shape: "polygon", vertices, ...substance, coated: true };
  return elementAt({ x, y, angleDeg: 0 }, "medium", props);
}

function bodyBetween(front, back) {
  const { before: substance, way } = back;
  const [depth, aside] = toLocal(front, originOf(back));
  const isSquare = Math.abs(sinDeg(back.angleDeg - front.angleDeg)) < SAME_WITHIN.sine;
  if (!isSquare || Math.abs(aside) > SAME_WITHIN.mm) {
    if (isFlat(front) && isFlat(back)) return wedgeBetween(front, back, { substance, way });
    throw cannotBuild("askew", back);
  }
  if (way * depth < THINNEST_MM) throw cannotBuild("noThickness", front);
  const wholeOf = (it) => ({ ...it, widthMm: it.widthMm + 2 * Math.abs(it.offsetMm) });
  const { frame, props } = lensBetween(wholeOf(front), wholeOf(back), substance);
  return elementAt(frame, "lens", { ...props, coated: true });
}

/** A curved mirror is whole about its own axis, so an off-axis piece becomes the ring that holds it. */
function mirrorAt(surface) {
  const { widthMm, offsetMm, linesPerMm } = surface;
  const { radiusMm, conic, asphere } = shapeAlong(surface, surface.way);
  if (asphere) throw cannotBuild("asphericMirror", surface);
  const asideMm = radiusMm ? 2 * Math.abs(offsetMm) : 0;
  return elementAt(facing(surface, [0, radiusMm ? 0 : offsetMm]), "mirror", {
    lengthMm: Math.min(asideMm + widthMm, widestConicMm(radiusMm, conic)),
    holeMm: Math.max(surface.holeMm, asideMm - widthMm),
    curvatureMm: radiusMm,
    conic,
    linesPerMm,
    opaqueBack: true,
  });
}

/** On a curved face, it stands where the face is as wide as its opening. */
function irisAt(surface, widthMm, leastPlateMm = 0) {
  const point = [depthAt(curveOf(surface), widthMm / 2), surface.offsetMm];
  const lengthMm = Math.max(PLATE_PER_OPENING * widthMm, leastPlateMm);
  return elementAt(facing(surface, point), "slit", { widthMm, count: 1, lengthMm });
}

function gratingAt(surface) {
  if (!isFlat(surface)) throw cannotBuild("curvedGrating", surface);
  const pitchMm = 1 / surface.linesPerMm;
  const count = Math.ceil(surface.widthMm / pitchMm);
  const props = { pitchMm, widthMm: pitchMm / 2, count, lengthMm: surface.widthMm };
  return elementAt(facing(surface), "slit", props);
}

function sheetsAt(surface, stopMm) {
  const { role, widthMm, holeMm, isStop, focalMm } = surface;
  if (role === SURFACE.MIRROR) return [mirrorAt(surface)];
  if (role === SURFACE.IMAGE) return [elementAt(facing(surface), "screen", { lengthMm: widthMm })];
  const isPlane = role === SURFACE.FACE && sameData(surface.before, surface.substance);
  const middle = facing(surface, [0, surface.offsetMm]);
  return [
    focalMm && elementAt(facing(surface), "lens", { widthMm, idealFocalMm: focalMm }),
    surface.linesPerMm > 0 && gratingAt(surface),
    holeMm > 0 && elementAt(middle, "slit", { count: 0, lengthMm: holeMm }),
    isPlane && (isStop || surface.clips) && irisAt(surface, widthMm),
    !isPlane && isStop && STOPS_ITSELF * stopMm < widthMm && irisAt(surface, stopMm, widthMm),
  ].filter(Boolean);
}

const bounds = (surface) =>
  surface.role !== SURFACE.FACE || !isFlat(surface) || !sameData(surface.before, surface.substance);

/** Pairs of surfaces with glass between them. Glass that the light crosses twice is listed once. */
function glassesAmong(placed) {
  const faces = placed.filter(bounds);
  const widest = (face) => {
    const widths = faces.filter((other) => areOneFace(face, other)).map(({ widthMm }) => widthMm);
    return { ...face, widthMm: Math.max(...widths) };
  };
  const glasses = [];
  faces.slice(1).forEach((back, i) => {
    const front = faces[i];
    const isCrossedAgain = (known) =>
      known.back.way !== back.way &&
      (areOneFace(known.back, front) || areOneFace(known.front, back));
    if (!back.before || glasses.some(isCrossedAgain)) return;
    const isSquare = Math.abs(sinDeg(back.angleDeg - front.angleDeg)) < SAME_WITHIN.sine;
    if (!(isSquare && areOneFace(front, back))) glasses.push({ front, back });
  });
  return new Map(glasses.map(({ front, back }) => [front, [widest(front), widest(back)]]));
}

/** Gives each element an id from its kind and its turn: "lens-1", "lens-2". */
export function numbered(elements) {
  const counts = {};
  return elements.map((element) => {
    counts[element.kind] = (counts[element.kind] ?? 0) + 1;
    return { ...element, id: `${element.kind}-${counts[element.kind]}` };
  });
}

/**
 * New elements for surfaces that are placed and each have a width, in the light's order. `stopMm` is
 * the width of a stop that lies on a lens. It throws a SchemeError that names what cannot be built.
 */
export function elementsOf(placed, stopMm = Infinity) {
  const glasses = glassesAmong(placed);
  const elements = placed.flatMap((surface) => {
    const made = sheetsAt(surface, stopMm);
    if (glasses.has(surface)) made.push(bodyBetween(...glasses.get(surface)));
    const problem = made.map(findProblem).find(Boolean);
    if (problem) throw cannotBuild("invalid", surface, { problem: problem.phrase });
    return made;
  });
  return numbered(elements);
}
