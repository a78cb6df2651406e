import { clamp } from "../basics/index.js";
import { toScreen } from "./frame.js";
import { HANDLE_SIZE } from "./handles.js";
import { draftRayShapes } from "./rays/index.js";
import { circle, hundredths, polyline, text, textBox } from "./shapes.js";

const MAGNIFICATION = 2;
const FINGER_ROOM = 70;
const CAPTION = { height: 20, pitch: 22, width: 280, rows: 2 };

/** The side of the magnifier's square. */
export const magnifierSize = (frame) =>
  Math.round(clamp(0.32 * Math.min(frame.width, frame.height), 96, 168));

/** Its top corner: at first the one further from the finger, then the `last` until the finger comes near. */
export function magnifierSide([x, y], last, frame) {
  if (!last) return x < frame.width / 2 ? "right" : "left";
  const size = magnifierSize(frame);
  // Short of the middle, or a finger that trembles there would send it from side to side.
  const reach = Math.min(size + FINGER_ROOM, 0.4 * frame.width);
  const isCrowded = (last === "left" ? x : frame.width - x) < reach && y < size + 2 * FINGER_ROOM;
  return isCrowded === (last === "left") ? "right" : "left";
}

/** The part of the board's frame that the magnifier shows around a world point. */
export function magnifiedPart([cx, cy], frame) {
  const span = magnifierSize(frame) / MAGNIFICATION;
  return { ...frame, cx, cy, width: span, height: span };
}

const cornerOf = (centre, frame) =>
  toScreen(frame, centre).map((middle) => middle - magnifierSize(frame) / MAGNIFICATION / 2);

/** The transform that brings that part of the board's shapes into the magnifier. */
export function magnifierMatrix(centre, frame) {
  const [x, y] = cornerOf(centre, frame).map((edge) => hundredths(-MAGNIFICATION * edge));
  return `matrix(${MAGNIFICATION} 0 0 ${MAGNIFICATION} ${x} ${y})`;
}

/** The rays in that part, drawn afresh for the magnifier, and placed among the board's shapes. */
export function magnifiedRayShapes(lit, centre, frame) {
  const size = magnifierSize(frame);
  const [cx, cy] = centre;
  const zoom = MAGNIFICATION * frame.zoom;
  const enlarged = { ...frame, cx, cy, zoom, width: size, height: size, isCloseUp: true };
  const shapes = draftRayShapes(lit, enlarged);
  const scale = shapes[0]?.matrix[0] / MAGNIFICATION;
  const matrix = [scale, 0, 0, scale, ...cornerOf(centre, frame).map(hundredths)];
  return shapes.map((shape) => ({ ...shape, matrix }));
}

/** The dragged handle in the middle of the enlarged view: a ring that hides nothing. */
export function reticleShapes(size, { colors }) {
  const centre = [size / 2, size / 2];
  return [
    circle(centre, (MAGNIFICATION * HANDLE_SIZE) / 2, { stroke: colors.dragged, strokeWidth: 2.5 }),
    circle(centre, MAGNIFICATION, { fill: colors.dragged }),
  ];
}

export const captionsSize = ({ textScale }) => ({
  width: CAPTION.width * textScale,
  height: CAPTION.rows * CAPTION.pitch * textScale,
});

/** The value being set and what it has snapped to, each on a plate, flush with one `side`. */
export function captionShapes({ value, snap }, side, frame) {
  const { colors, textScale } = frame;
  const height = CAPTION.height * textScale;
  const rows = [[value, colors.ink], [snap, colors.guide]].filter(([words]) => words); // prettier-ignore
  return rows.flatMap(([words, fill], row) => {
    const y = height / 2 + row * CAPTION.pitch * textScale;
    const label = text(frame, [0, y], words, { fill, halo: null });
    const reach = Math.max(0, textBox(label).right - height / 4);
    const x = side === "left" ? reach + height / 2 : captionsSize(frame).width - reach - height / 2;
    const ends = [x - reach, x + reach].map((end) => [end, y]);
    return [polyline(ends, { stroke: colors.handle, strokeWidth: height }), { ...label, x }];
  });
}
