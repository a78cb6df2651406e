import { cosDeg, directionOf, memoized, sinDeg } from "../basics/index.js";
import { isObject, isSource, shapeOf } from "../kinds/index.js";
import { createPen } from "./elements/pen.js";
import { toScreen } from "./frame.js";
import { facing, visibleParts } from "./marks/pen.js";
import { circle, hundredths, polygon, polyline, polylines } from "./shapes.js";

/** In points, at any zoom. */
export const HANDLE_SIZE = 24;

const RIM = 1.25;
const RADIUS = (HANDLE_SIZE - RIM) / 2;

// Glyphs are polylines about the handle's centre, with x along its heading and y up.
// prettier-ignore
const doubleArrow = (reach, barb) => [
  [[-reach, 0], [reach, 0]],
  [[barb - reach, barb], [-reach, 0], [barb - reach, -barb]],
  [[reach - barb, barb], [reach, 0], [reach - barb, -barb]],
];
const swapped = (runs) => runs.map((run) => run.map(([x, y]) => [y, x]));
const bow = (radius, centreX, fromDeg, toDeg) =>
  Array.from({ length: 13 }, (_, i) => {
    const angle = fromDeg + ((toDeg - fromDeg) * i) / 12;
    return [centreX + radius * cosDeg(angle), radius * sinDeg(angle)];
  });

// prettier-ignore
const GLYPHS = {
  move: [...doubleArrow(7, 2), ...swapped(doubleArrow(7, 2))],
  rotate: [bow(5.5, 0, 35, 330), [[5, 6.8], [5, 2.8], [1, 2.8]]],
  width: doubleArrow(6.5, 3),
  tip: swapped(doubleArrow(6.5, 3)),
  vertex: [[[-4.5, 0], [0, 4.5], [4.5, 0], [0, -4.5], [-4.5, 0]]],
  curvature: [bow(8, -5.8, -52, 52)],
  point: [[[3, 0], [7, 0]], [[-3, 0], [-7, 0]], [[0, 3], [0, 7]], [[0, -3], [0, -7]]],
};

const DISC = circle([0, 0], HANDLE_SIZE / 2);
const RING = circle([0, 0], RADIUS, { strokeWidth: RIM });
const glyphOf = memoized((runs) => polylines(runs, { strokeWidth: 1.4 }));

/** A handle's disc and glyph. One that marks an exact point is see-through. */
export function handleShapes({ type, point, headingDeg }, frame, isDragged) {
  const { colors } = frame;
  const [cos, sin] = directionOf(headingDeg);
  const matrix = [cos, -sin, -sin, -cos, ...toScreen(frame, point).map(hundredths)];
  return [
    {
      ...DISC,
      matrix,
      fill: isDragged ? colors.dragged : colors.handle,
      fillOpacity: isDragged ? 1 : type === "point" ? 0.35 : 0.86,
    },
    { ...RING, matrix, stroke: isDragged ? colors.onHandle : colors.selection },
    { ...glyphOf(GLYPHS[type]), matrix, stroke: colors.onHandle },
  ];
}

const boxAround = ([x, y], reach) => ({
  left: x - reach,
  right: x + reach,
  top: y - reach,
  bottom: y + reach,
});

/** What handles cover, for words to keep clear of: each disc, and the last stretch of its stem. */
export const handleBoxes = (handles, frame) =>
  handles.flatMap(({ anchor, point }) => {
    const disc = toScreen(frame, point);
    const { at, length } = facing(disc, toScreen(frame, anchor));
    return [
      boxAround(disc, HANDLE_SIZE / 2),
      boxAround(at(disc, Math.min(length, HANDLE_SIZE)), RIM),
    ];
  });

/** The lines that tie handles to what they act on. */
export const stemShapes = (handles, frame) => [
  polylines(
    handles.map(({ anchor, point }) => [toScreen(frame, anchor), toScreen(frame, point)]),
    { stroke: frame.colors.selection, strokeOpacity: 0.55 },
  ),
];

/** A halo around a selected element, or along a selected annotation. */
export function selectionShapes(item, frame) {
  const halo = { stroke: frame.colors.selection, strokeOpacity: 0.2 };
  if (item.points) {
    const points = item.points.map((point) => toScreen(frame, point));
    return [polyline([points[0], ...points], { ...halo, strokeWidth: 14 })];
  }
  const pen = createPen(item, frame);
  const { isBody, curves } = shapeOf(item);
  if (isBody) {
    const outline = pen.area(curves, { ...halo, strokeWidth: 7 });
    return [outline, { ...outline, strokeWidth: 1.5, strokeOpacity: 1 }];
  }
  return [
    pen.strokes(curves, { ...halo, strokeWidth: isSource(item) && !isObject(item) ? 30 : 16 }),
  ];
}

/** What a drag has snapped to, if anything. */
export function guideShapes(snap, frame) {
  const { guides = [], isFace } = snap ?? {};
  const stroke = frame.colors.guide;
  if (!isFace)
    return [polylines(visibleParts(frame, guides), { stroke, dash: [5, 4], cap: "butt" })];
  const faces = guides.map((run) => run.map((point) => toScreen(frame, point)));
  return [polylines(faces, { stroke, strokeWidth: 2 })];
}

export function marqueeShapes(corners, frame) {
  const [[left, top], [right, bottom]] = corners.map((corner) => toScreen(frame, corner));
  const { selection } = frame.colors;
  // prettier-ignore
  const box = [[left, top], [right, top], [right, bottom], [left, bottom]];
  return [polygon(box, { fill: selection, fillOpacity: 0.1, stroke: selection })];
}
