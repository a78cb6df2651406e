import { clamp, directionOf, distance, plus, times } from "../../basics/index.js";
import { toScreen, zoomToward } from "../frame.js";
import { clip } from "../rays/clip.js";
import { textBox } from "../shapes.js";

const CAPTIONS_FROM_WIDTH = 280;
const TEXT_MARGIN = 4;

/** A card has no room for the words that go with a mark. */
export const hasRoomForCaptions = (frame) => frame.width >= CAPTIONS_FROM_WIDTH;

/** The squares that something covers at the foot of a picture, given their side at the `left` or `right`. */
export const cornerBoxes = ({ left, right }, { width, height }) => [
  ...(left ? [{ left: 0, right: left, top: height - left, bottom: height }] : []),
  ...(right ? [{ left: width - right, right: width, top: height - right, bottom: height }] : []),
];

/** The style of a fine broken line. */
export const dashed = ({ weight }, dash) => ({
  strokeWidth: weight,
  dash: dash.map((length) => length * weight),
  cap: "butt",
});

/** The screen points of as much of a line on the board as shows: two, or none. */
export function visiblePart(frame, from, to) {
  const [x, y] = toScreen(frame, from);
  const [endX, endY] = toScreen(frame, to);
  const [dx, dy] = [endX - x, endY - y];
  const shown = clip(frame, 0, x, y, dx, dy);
  return shown ? [shown.from, shown.to].map((part) => [x + part * dx, y + part * dy]) : [];
}

export const visibleParts = (frame, lines) =>
  lines.map(([from, to]) => visiblePart(frame, from, to)).filter((part) => part.length > 0);

/** Places points `ahead` of a screen point and to its `left`, facing from `from` to `to`. */
export function facing(from, to) {
  const length = distance(from, to);
  const dx = length > 0 ? (to[0] - from[0]) / length : 1;
  const dy = length > 0 ? (to[1] - from[1]) / length : 0;
  const at = (point, ahead, left = 0) => [
    point[0] + ahead * dx + left * dy,
    point[1] + ahead * dy - left * dx,
  ];
  return { at, length };
}

/** The screen point that is `reach` points from a point of the board, along one of its headings. */
export const around = (frame, point, reach, degrees) =>
  toScreen(frame, plus(point, times(directionOf(degrees), reach / zoomToward(frame, degrees))));

/** The anchor that keeps text clear of a point from which it lies `dx` to the right, of 1 at most. */
export const anchorToward = (dx) => (dx > 0.4 ? "start" : dx < -0.4 ? "end" : "middle");

/** A text shape, slid sideways where it would run off the picture. */
export function keptInside(frame, shape) {
  const { left, right } = textBox(shape);
  return { ...shape, x: shape.x + clamp(0, TEXT_MARGIN - left, frame.width - TEXT_MARGIN - right) };
}
