import { clamp, directionOf, distance, headingDeg, sinDeg, stretched } from "../basics/index.js";
import { PALETTES } from "./palette.js";

const ZOOM_RANGE = [0.001, 5000];

export const clampZoom = (zoom, stretch) => clamp(zoom, ZOOM_RANGE[0] / stretch, ZOOM_RANGE[1]);

const symbolScaleOf = (size) => clamp(size / 320, 0.55, 1) * clamp(size / 700, 1, 1.25);

/**
 * All that drawing needs to know about a picture: its view (`zoom` in points per millimetre, the
 * `stretch` by which heights are drawn larger than that, and the world point at its centre), its size in points, its colours and the reader's settings.
 * `symbolScale` suits what has no true size, such as a lamp's housing, to the picture's size.
 * For a room, `weight` enlarges those symbols and all lines, and `rayWeight` thickens rays again.
 * Marks can be seen in perspective: `project(point)` then places them, and the view is only near it.
 * Controls cover the `headroom` at its top.
 */
export function createFrame({
  view,
  width,
  height,
  palette = "dark",
  light = "rays",
  textScale = 1,
  weight = 1,
  rayWeight = 1,
  pixelRatio = 1,
  angleUnit = "deg",
  lengthUnit = "mm",
  project = null,
  headroom = 0,
}) {
  return {
    zoom: view.zoom,
    stretch: view.stretch ?? 1,
    cx: view.cx,
    cy: view.cy,
    width,
    height,
    colors: PALETTES[palette],
    light,
    symbolScale: weight * symbolScaleOf(Math.max(width, height)),
    weight,
    rayWeight,
    textScale,
    pixelRatio,
    angleUnit,
    lengthUnit,
    project,
    headroom,
  };
}

export const toScreen = (frame, point) =>
  frame.project?.(point) ?? [
    frame.width / 2 + (point[0] - frame.cx) * frame.zoom,
    frame.height / 2 - (point[1] - frame.cy) * frame.zoom * frame.stretch,
  ];

/** `toScreen` as the six numbers of an SVG matrix. */
export const screenMatrix = (frame) => [
  frame.zoom,
  0,
  0,
  -frame.zoom * frame.stretch,
  ...toScreen(frame, [0, 0]),
];

export const fromScreen = (frame, point) => [
  frame.cx + (point[0] - frame.width / 2) / frame.zoom,
  frame.cy - (point[1] - frame.height / 2) / frame.zoom / frame.stretch,
];

/** The distance in points between two points of the board. */
export const gapOnScreen = ({ zoom, stretch }, a, b) =>
  zoom * distance(stretched(a, stretch), stretched(b, stretch));

/** The points per millimetre along one of the board's headings. */
export const zoomToward = ({ zoom, stretch }, degrees) =>
  stretch === 1 ? zoom : zoom * Math.sqrt(1 + (stretch ** 2 - 1) * sinDeg(degrees) ** 2);

/** The same along an element's own u and v. */
export const zoomsOf = (frame, { angleDeg }) => [
  zoomToward(frame, angleDeg),
  zoomToward(frame, angleDeg + 90),
];

/** The same across an axis, as modules/instruments gives one. */
export const zoomAcross = ({ zoom, stretch }, { cos, sin }) =>
  zoom * Math.hypot(sin, cos * stretch);

/** The heading that one of the board's headings seems to have in the picture. */
export const shownDeg = ({ stretch }, degrees) =>
  stretch === 1 ? degrees : headingDeg([0, 0], stretched(directionOf(degrees), stretch));

export const isOnScreen = (frame, [x, y], margin = 0) =>
  x >= -margin && x <= frame.width + margin && y >= -margin && y <= frame.height + margin;

/** The view, `factor` times closer, in which what was at screen point `from` lies at `to`. */
export function movedView(frame, from, to, factor = 1) {
  const [x, y] = fromScreen(frame, from);
  const zoom = clampZoom(frame.zoom * factor, frame.stretch);
  return {
    zoom,
    stretch: frame.stretch,
    cx: x - (to[0] - frame.width / 2) / zoom,
    cy: y + (to[1] - frame.height / 2) / zoom / frame.stretch,
  };
}

/** `draw(item, frame)`, which keeps each item's shapes for as long as the frame is the same. */
export function keptForFrame(draw) {
  const drawings = new WeakMap();
  return (item, frame) => {
    if (drawings.get(item)?.frame !== frame)
      drawings.set(item, { frame, shapes: draw(item, frame) });
    return drawings.get(item).shapes;
  };
}
