import {
  directionOf,
  distance,
  dot,
  headingDeg,
  memoized,
  midpoint,
  minus,
  nearest,
  originOf,
  plus,
  remainder,
  sinDeg,
  times,
  toLocal,
  toWorld,
} from "../basics/index.js";
import {
  depthAt,
  isGlassLens,
  isSource,
  isStraight,
  sampleCurve,
  shapeOf,
} from "../kinds/index.js";
import { tidy, wrapDeg } from "./rounding.js";

// Face-to-face snapping. A contact is `{element, face, isJoint}`: the element laid exactly against
// its neighbour, the points of the face where they meet, and whether that is one cemented surface.

const SQUARES_UP_WITHIN_DEG = 6;
// In a heap of polygons no one face can be meant, and trying them all would hold the finger up.
const MOST_PAIRS = 20_000;

const turnedBy = (element, turn) =>
  tidy(turn) === 0 ? element : { ...element, angleDeg: wrapDeg(element.angleDeg + turn) };

const placedAt = (element, [x, y]) => ({ ...element, x: tidy(x), y: tidy(y) });

/** A lens's front face (`side` −1) or back face (+1). */
const lensFace = (lens, side) =>
  shapeOf(lens).curves.filter(({ role }) => role === "face")[side > 0 ? 1 : 0];

function lensContact(lens, other) {
  const turn = remainder(other.angleDeg - lens.angleDeg, 180);
  if (Math.abs(turn) > SQUARES_UP_WITHIN_DEG) return [];
  const apart = minus(originOf(lens), originOf(other));
  const otherSide = Math.sign(dot(apart, directionOf(other.angleDeg))) || 1;
  const ownSide = -otherSide * Math.sign(directionOf(lens.angleDeg - other.angleDeg)[0]);
  const [own, facing] = [lensFace(lens, ownSide), lensFace(other, otherSide)];

  // Faces that do not match touch at their vertices, or else at the rim of the smaller one.
  const height = Math.min(Math.abs(own.to[1]), Math.abs(facing.to[1]));
  const sagOf = (face) => depthAt(face, height) - face.vertexU;
  const rimOverlap = ownSide * sagOf(own) + otherSide * sagOf(facing);
  const reach = (lens.props.thicknessMm + other.props.thicknessMm) / 2 + Math.max(0, rimOverlap);
  return {
    element: placedAt(turnedBy(lens, turn), toWorld(other, [otherSide * reach, 0])),
    face: () => sampleCurve(facing).map((point) => toWorld(other, point)),
    isJoint: tidy(rimOverlap) === 0,
  };
}

/** The flat faces of an element on the board. A sheet is one face, which looks both ways. */
function flatFacesOf(element) {
  if (isSource(element)) return [];
  const { isBody, curves } = shapeOf(element);
  const flat = curves.filter((curve) => isStraight(curve) && curve.role !== "rim");
  const faces = isBody || flat.length < 2 ? flat : [{ from: flat[0].from, to: flat.at(-1).to }];
  return faces.map((curve) => {
    const ends = [toWorld(element, curve.from), toWorld(element, curve.to)];
    const [middle, half] = [midpoint(...ends), distance(...ends) / 2];
    const heading = headingDeg(...ends);
    return { element, isBody, ends, middle, half, heading, normal: directionOf(heading + 90) };
  });
}

function flatContact(own, facing, reachMm) {
  const isJoint = own.isBody && facing.isBody;
  const turn = remainder(facing.heading + 180 - own.heading, isJoint ? 360 : 180);
  if (Math.abs(turn) > SQUARES_UP_WITHIN_DEG) return [];
  const element = turnedBy(own.element, turn);
  const middle = toWorld(element, toLocal(own.element, own.middle));
  const along = directionOf(facing.heading);
  const slide = dot(minus(middle, facing.middle), along);
  if (Math.abs(slide) >= own.half + facing.half) return [];
  const flush = facing.half - own.half;
  const stop =
    nearest([-flush, flush, 0], (place) => Math.abs(place - slide), reachMm / 2) ?? slide;
  const shift = minus(plus(facing.middle, times(along, stop)), middle);
  return {
    element: placedAt(element, plus(originOf(element), shift)),
    face: () => facing.ends,
    isJoint,
  };
}

const keptFacesOf = memoized(flatFacesOf);

/** The faces that stay where they are during a drag. */
export const surveyFaces = (elements) => ({
  lenses: elements.filter(isGlassLens),
  flats: elements.flatMap(keptFacesOf),
});

/** A quick sieve, as polygons can make thousands of pairs of faces. */
function facesNear(own, flats, reachMm) {
  const [x, y] = own.middle;
  const swingMm = distance(own.middle, originOf(own.element)) * sinDeg(SQUARES_UP_WITHIN_DEG);
  return flats.filter(({ middle, half, normal }) => {
    const dx = middle[0] - x;
    const dy = middle[1] - y;
    const span = own.half + half;
    return (
      dx * dx + dy * dy < span * span &&
      Math.abs(dx * normal[0] + dy * normal[1]) <= reachMm + swingMm
    );
  });
}

const mayMeet = (own, facing) =>
  (own.isBody || facing.isBody) && !(isGlassLens(own.element) && isGlassLens(facing.element));

function flatContacts(element, flats, reachMm) {
  const origin = originOf(element);
  const faces = flatFacesOf(element);
  const extentMm = Math.max(...faces.map(({ middle, half }) => distance(middle, origin) + half));
  const around = flats.filter(({ middle, half }) => distance(middle, origin) < extentMm + half);
  if (faces.length * around.length > MOST_PAIRS) return [];
  return faces.flatMap((own) =>
    facesNear(own, around, reachMm)
      .filter((facing) => mayMeet(own, facing))
      .flatMap((facing) => flatContact(own, facing, reachMm)),
  );
}

/** The contact that moves the element least, if any is within reach. */
export function findContact(element, { lenses, flats }, reachMm) {
  const isNear = ({ x, y, props }) =>
    distance([x, y], originOf(element)) <
    props.thicknessMm + element.props.thicknessMm + props.widthMm + reachMm;
  const contacts = [
    ...(isGlassLens(element) ? lenses.filter(isNear) : []).flatMap((other) =>
      lensContact(element, other),
    ),
    ...flatContacts(element, flats, reachMm),
  ];
  const moveOf = (contact) => distance(originOf(contact.element), originOf(element));
  const best = nearest(contacts, moveOf, reachMm);
  return best && { ...best, face: best.face() };
}
