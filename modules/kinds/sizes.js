// How much room an element takes, and how much work.
import { memoized, sumOf } from "../basics/index.js";
import { outlinePointsOf } from "./element.js";

const USUAL_FACES = 4;

function facesOf({ props: { shape, vertices, path, arcsDeg } }) {
  const corners = shape === "polygon" ? vertices : path;
  // An arc is cut at the top and the bottom of its circle.
  return corners ? corners.length + sumOf(arcsDeg ?? [], Math.abs) / 180 : USUAL_FACES;
}

/** About how many faces some whole elements have. Where they overlap, each ray must try them all. */
export const faceCountOf = (elements) => sumOf(elements, facesOf);

/** The bottom left and the top right of an element's outline on the board; nothing if it has none. */
export const boxCornersOf = memoized((element) => {
  const points = outlinePointsOf(element);
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  return points.length > 0 ? [Math.min, Math.max].map((end) => [end(...xs), end(...ys)]) : [];
});
