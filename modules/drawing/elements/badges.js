import { worldOutlineOf } from "../../kinds/index.js";
import { toScreen } from "../frame.js";
import { arc, circle, polygon, polyline } from "../shapes.js";

const RADIUS = 8;

/** A small disc under the element's lowest point, `shift` discs to the side. */
function badge(element, frame, shift, glyph) {
  const lowest = worldOutlineOf(element)
    .flat()
    .reduce((low, point) => (point[1] < low[1] ? point : low), [element.x, element.y]);
  const [x, y] = toScreen(frame, lowest);
  const centre = [x + shift * RADIUS, y + 2.2 * RADIUS];
  const { ground, muted } = frame.colors;
  return [
    circle(centre, RADIUS, { fill: ground, fillOpacity: 0.85 }),
    ...glyph(centre, { stroke: muted, strokeWidth: 1.4 }),
  ];
}

export const offBadge = (element, frame) =>
  badge(element, frame, element.locked ? 1 : 0, ([x, y], line) => [
    arc([x, y + 0.5], 4.5, 0.72 * Math.PI, 1.56 * Math.PI, line),
    // prettier-ignore
    polyline([[x, y - 5], [x, y]], line),
  ]);

export const lockBadge = (element, frame) =>
  badge(element, frame, element.enabled ? 0 : -1, ([x, y], line) => [
    arc([x, y - 2], 2.7, -0.3, Math.PI + 0.6, line),
    // prettier-ignore
    polygon([[x - 4.2, y - 1], [x + 4.2, y - 1], [x + 4.2, y + 5], [x - 4.2, y + 5]], { fill: line.stroke }),
  ]);
