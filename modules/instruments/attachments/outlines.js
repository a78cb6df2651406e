// A point of an element is a `part` of the way along one of its curves, so it follows reshaping too.
import {
  between,
  clamp,
  distance,
  midpoint,
  nearestFraction,
  toLocal,
  toWorld,
} from "../../basics/index.js";
import { depthAt, isCircular, isStraight } from "../../kinds/index.js";
import { curvesOf } from "../paraxial/bench.js";

function placeOn(element, curve, part) {
  const [u, v] = between(curve.from, curve.to, part);
  return toWorld(element, [isStraight(curve) ? u : depthAt(curve, v), v]);
}

export function placeOnOutline({ index = 0, part = 0 }, _elements, [element]) {
  const curve = curvesOf(element)[index];
  return curve ? placeOn(element, curve, part) : null;
}

/** @typedef {{element: object, curve: object, index: number}} Face */

const landmarkOn = ({ element, curve, index }, kind, part) => ({
  kind,
  point: placeOn(element, curve, part),
  attachment: { to: "outline", ids: [element.id], index, part },
});

function partAt(curve, [u, v]) {
  const { from, to } = curve;
  if (isStraight(curve)) return nearestFraction(...from, ...to, u, v);
  return clamp((v - from[1]) / (to[1] - from[1]), 0, 1);
}

/** The Faces that may come within reach of a point. No arc is more than half of its circle. */
export const facesNear = (elements, point, reachMm) =>
  elements.flatMap((element) => {
    const place = toLocal(element, point);
    const isNear = ({ from, to }) =>
      distance(place, midpoint(from, to)) <= distance(from, to) / 2 + reachMm;
    return curvesOf(element)
      .map((curve, index) => ({ element, curve, index }))
      .filter(({ curve }) => !isCircular(curve) || isNear(curve));
  });

/** The ends of a Face, and its vertex if it bends. */
export const cornersOf = (face) =>
  [0, 1, ...(isStraight(face.curve) ? [] : [partAt(face.curve, [0, 0])])].map((part) =>
    landmarkOn(face, "corner", part),
  );

/** The Landmark for a point of the board that lies on a Face. */
export const onFace = (face, point) =>
  landmarkOn(face, "face", partAt(face.curve, toLocal(face.element, point)));
