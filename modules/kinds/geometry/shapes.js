import { enclosedArea, line } from "./curves.js";
import { arcsBackward, curvesOfEdge, edgesThrough } from "./edges.js";

/**
 * An element's geometry in its own frame, where points are [u, v].
 *
 * A curve is `{role, from, to, curvature, conic, vertexU, vertexV}`: straight when `curvature` is 0, else
 * u = vertexU + sag(curvature, conic, v − vertexV), a circle of radius 1/curvature when `conic` is 0.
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

function curvesOf(corners, arcsDeg) {
  const curves = [];
  for (const edge of edgesThrough([...corners, corners[0]], arcsDeg))
    curves.push(...curvesOfEdge("face", edge));
  return curves;
}

export function polygon(vertices, arcsDeg = null) {
  const curves = curvesOf(vertices, arcsDeg);
  if (enclosedArea(curves) >= 0) return body(curves);
  const backward = arcsBackward({ vertices, arcsDeg })?.map((turnDeg) => -turnDeg);
  return body(curvesOf([...vertices].reverse(), backward));
}
