import { screenMatrix } from "../drawing/index.js";

/**
 * A ribbon's ray on a picture: from (x, y), in the unit direction (dx, dy), for a `length`.
 * @typedef {{x: number, y: number, dx: number, dy: number, length: number, perMm: number}} Edge
 */

// The chord across the far end of a wide tube must be out of sight too.
const BEYOND = 1.2;

/** A function from a Ribbon's rays to their Edges, in a picture of a frame that has the given size. */
export function edgesIn(frame, { width, height } = frame) {
  const scales = [width / frame.width, height / frame.height];
  const [perX, , , perY, left, top] = screenMatrix(frame).map((value, i) => value * scales[i % 2]);
  const [halfWidth, halfHeight] = [width / 2, height / 2];
  return (rays) => {
    let reach = 0;
    const edges = rays.map((ray) => {
      const [x, y] = [left + perX * ray.x, top + perY * ray.y];
      const perMm = Math.sqrt((perX * ray.dx) ** 2 + (perY * ray.dy) ** 2);
      const [dx, dy] = [(perX * ray.dx) / perMm, (perY * ray.dy) / perMm];
      reach = Math.max(reach, Math.abs(x - halfWidth) + Math.abs(y - halfHeight));
      return { x, y, dx, dy, length: ray.lengthMm * perMm, perMm };
    });
    for (const edge of edges) {
      if (edge.length === Infinity) edge.length = BEYOND * (reach + halfWidth + halfHeight);
    }
    return edges;
  };
}

/** More than the zoom, where heights are stretched. */
export const pointsPerMmUp = (frame) => -screenMatrix(frame)[3];
