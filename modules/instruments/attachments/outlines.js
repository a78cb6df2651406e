// A point of an element is a `part` of the way along one of its curves, so it follows reshaping too.
import { between, clamp, nearestFraction, toLocal, toWorld } from "../../basics/index.js";
import { depthAt, isStraight, shapeOf } from "../../kinds/index.js";

export function placeOnOutline({ index = 0, part = 0 }, _elements, [element]) {
  const curve = shapeOf(element).curves[index];
  if (!curve) return null;
  const [u, v] = between(curve.from, curve.to, part);
  return toWorld(element, [isStraight(curve) ? u : depthAt(curve, v), v]);
}

function landmarkOn(element, kind, index, part) {
  const attachment = { to: "outline", ids: [element.id], index, part };
  return { kind, point: placeOnOutline(attachment, null, [element]), attachment };
}

function partAt(curve, [u, v]) {
  const { from, to } = curve;
  if (isStraight(curve)) return nearestFraction(...from, ...to, u, v);
  return clamp((v - from[1]) / (to[1] - from[1]), 0, 1);
}

/** The ends of an element's curves, and the vertices of those that bend. */
export const cornersOf = (element) =>
  shapeOf(element).curves.flatMap((curve, index) =>
    [0, 1, ...(isStraight(curve) ? [] : [partAt(curve, [0, 0])])].map((part) =>
      landmarkOn(element, "corner", index, part),
    ),
  );

/** The Landmark for a point of the board that lies on one of an element's curves. */
export const onFace = (element, index, point) =>
  landmarkOn(
    element,
    "face",
    index,
    partAt(shapeOf(element).curves[index], toLocal(element, point)),
  );
