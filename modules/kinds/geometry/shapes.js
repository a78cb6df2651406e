import { enclosedArea, line } from "./curves.js";

/**
 * An element's geometry in its own frame, where points are [u, v].
 *
 * A curve is `{role, from, to, curvature, conic, vertexU}`: straight when `curvature` is 0, else
 * u = vertexU + sag(curvature, conic, v), a circle of radius 1/curvature when `conic` is 0.
 *
 * A body's curves join end to end, counter-clockwise, with the roles "face" and "rim". A sheet's
 * are its solid parts, from −v to +v, with the role "sheet", or "grating" for fine openings.
 * @typedef {{isBody: boolean, curves: object[]}} Shape
 */

export const sheet = (curves) => ({ isBody: false, curves });

export const body = (curves) => ({ isBody: true, curves });

export const flatSheet = (lengthMm) =>
  sheet([line("sheet", [0, -lengthMm / 2], [0, lengthMm / 2])]);

export const plate = ({ lengthMm }) => flatSheet(lengthMm);

export function polygon(corners) {
  const edgesOf = (points) =>
    points
      .map((point, i) => line("face", point, points[(i + 1) % points.length]))
      .filter(({ from, to }) => from[0] !== to[0] || from[1] !== to[1]);
  const edges = edgesOf(corners);
  return body(enclosedArea(edges) >= 0 ? edges : edgesOf([...corners].reverse()));
}
