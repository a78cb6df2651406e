import { clamp } from "../basics/index.js";
import { toScreen } from "./frame.js";
import { HANDLE_SIZE } from "./handles.js";
import { circle, polyline, text, textBox } from "./shapes.js";

const MAGNIFICATION = 2;
const FINGER_ROOM = 70;
const CAPTION = { height: 20, pitch: 22, width: 280, rows: 2 };

/** The side of the magnifier's square. */
export const magnifierSize = (frame) =>
  Math.round(clamp(0.32 * Math.min(frame.width, frame.height), 96, 168));

/** The top corner further from where the drag began, until the finger comes near it. */
export function magnifierSide({ from, finger: [x, y] }, frame) {
  const size = magnifierSize(frame);
  const prefersLeft = from[0] >= frame.width / 2;
  const reach = Math.min(size + FINGER_ROOM, frame.width / 2);
  const isCrowded = (prefersLeft ? x : frame.width - x) < reach && y < size + 2 * FINGER_ROOM;
  return prefersLeft === isCrowded ? "right" : "left";
}

/**
 * What the magnifier shows around a world point: the `part` of the board's frame, which lies in
 * `viewBox`, and the same `enlarged`, whose shapes `transform` lays over that box.
 */
export function magnifiedView([cx, cy], frame) {
  const size = magnifierSize(frame);
  const span = size / MAGNIFICATION;
  const [left, top] = toScreen(frame, [cx, cy]).map((middle) => middle - span / 2);
  const zoom = MAGNIFICATION * frame.zoom;
  return {
    part: { ...frame, cx, cy, width: span, height: span },
    enlarged: { ...frame, cx, cy, zoom, width: size, height: size, isCloseUp: true },
    viewBox: `${left} ${top} ${span} ${span}`,
    transform: `matrix(${1 / MAGNIFICATION} 0 0 ${1 / MAGNIFICATION} ${left} ${top})`,
  };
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
