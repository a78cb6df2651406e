import { clamp, directionOf } from "../../basics/index.js";
import { TINTS } from "../palette.js";

/** A picture's width lies across the board. It is cut off at a `halfHeight` from it, and shifted. */
function rowsOf([topLeft, topRight, bottomLeft], halfHeight, [dx, dy]) {
  const [left, right] = [topLeft[2], topRight[2]];
  return [topLeft, bottomLeft].map(([x, y], row) =>
    [left, right].map((edge) => {
      const z = clamp(edge, -halfHeight, halfHeight);
      return {
        point: [x + dx, y + dy, z],
        color: TINTS.white,
        uv: [(z - left) / (right - left), row],
      };
    }),
  );
}

/** Each subject where it stands, and each image on both sides of its screen. */
export function* paintPictures({ elements, pictures, sizes }, paint) {
  for (const { targetId, corners, pixelsOf } of pictures) {
    const pixels = yield* pixelsOf();
    const screen = elements.find(({ id }) => id === targetId);
    const onFace = (side) => {
      const shift = directionOf(screen.angleDeg).map((part) => side * sizes.skin * part);
      return rowsOf(corners, sizes.halfHeightOf(screen), shift);
    };
    paint.picture(screen ? [-1, 1].map(onFace) : [rowsOf(corners, Infinity, [0, 0])], pixels);
  }
}
