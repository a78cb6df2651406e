import { distance, directionOf } from "../../basics/index.js";
import { depthAt, isCircular, isObject, isSource, sampleCurve } from "../../kinds/index.js";
import { shownDeg, toScreen, zoomsOf } from "../frame.js";
import { pair } from "../shapes.js";

const FLAT_BELOW_PT = 0.02;

/** Draws in an element's own frame: places in millimetres, and offsets from them in points. */
export function createPen(element, frame) {
  const [originX, originY] = toScreen(frame, [element.x, element.y]);
  const { angleDeg } = element;
  const [cos, sin] = directionOf(angleDeg);
  const { zoom, stretch, symbolScale } = frame;
  // A stretch skews u and v, but symbols stay square: a housing to its beam, and the rest to their sheet.
  const isHousing = isSource(element) && !isObject(element);
  const [shownCos, shownSin] = directionOf(
    isHousing ? shownDeg(frame, angleDeg) : shownDeg(frame, angleDeg + 90) - 90,
  );

  function at(point, offsetU = 0, offsetV = 0) {
    const x = (point[0] * cos - point[1] * sin) * zoom;
    const y = (point[0] * sin + point[1] * cos) * zoom * stretch;
    return [
      originX + x + (offsetU * shownCos - offsetV * shownSin) * symbolScale,
      originY - y - (offsetU * shownSin + offsetV * shownCos) * symbolScale,
    ];
  }

  function follow(curve) {
    const { from, to, curvature } = curve;
    if (!isCircular(curve))
      return sampleCurve(curve).reduce((d, point) => `${d}L${pair(at(point))}`, "");
    const bulge = (Math.abs(curvature) * distance(from, to) ** 2 * zoom * stretch) / 8;
    if (bulge < FLAT_BELOW_PT) return `L${pair(at(to))}`;
    // In two halves, as rounding the ends of one half circle would move its centre visibly.
    const v = (from[1] + to[1]) / 2;
    const radius = zoom / Math.abs(curvature);
    const turn = `A${pair([radius, radius * stretch])} 0 0 ${curvature * (to[1] - from[1]) > 0 ? 1 : 0} `;
    return turn + pair(at([depthAt(curve, v), v])) + turn + pair(at(to));
  }

  const start = (curve) => `M${pair(at(curve.from))}`;

  return {
    at,
    /** Points per millimetre along u and along v. */
    zooms: zoomsOf(frame, element),
    /** A line width or another length in points, at the frame's symbol size. */
    size: (points) => points * symbolScale,
    /** Each curve by itself. */
    strokes: (curves, style) => ({
      type: "path",
      d: curves.map((curve) => start(curve) + follow(curve)).join(""),
      ...style,
    }),
    /** The area inside curves that join end to end. */
    area: (curves, style) => ({
      type: "path",
      d: `${start(curves[0])}${curves.map(follow).join("")}Z`,
      ...style,
    }),
    /** The corners of a bar along a straight sheet, between two offsets from it. */
    bar: ({ from, to }, near, far, overhang = 0) => [
      at(from, near, -overhang),
      at(from, far, -overhang),
      at(to, far, overhang),
      at(to, near, overhang),
    ],
  };
}

const MOST_TICKS = 60;

/** Points along a sheet's curve, about `spacing` points apart on screen. */
export function pointsAlong(curve, pen, spacing) {
  const { from, to } = curve;
  const height = to[1] - from[1];
  const count = Math.min(MOST_TICKS, Math.ceil((height * pen.zooms[1]) / spacing));
  return Array.from({ length: count }, (_, i) => {
    const v = from[1] + (height * (i + 0.5)) / count;
    return [depthAt(curve, v), v];
  });
}
