import { originOf, plus, times } from "../basics/index.js";
import {
  axisShapes,
  circle,
  lightColor,
  polygon,
  polyline,
  polylines,
  text,
  toScreen,
  wavelengthRgb,
} from "../drawing/index.js";
import { shapeOf, worldOutlineOf } from "../engine/index.js";
import { cornersOfBox } from "./geometry.js";
import { readingSpots } from "./readingSpots.js";
import { isLit } from "./shot.js";

const HATCH_PITCH_MM = 5;
// prettier-ignore
const TICK = [[-0.42, 0.02], [-0.12, 0.32], [0.44, -0.3]];

const onScreen = (frame, points) => points.map((point) => toScreen(frame, point));

function closedArea(box, frame) {
  const width = box.right - box.left;
  const height = box.top - box.bottom;
  const hatching = [];
  for (let start = HATCH_PITCH_MM - height; start < width; start += HATCH_PITCH_MM) {
    const rises = [Math.max(0, -start), Math.min(height, width - start)];
    hatching.push(
      rises.map((rise) => toScreen(frame, [box.left + start + rise, box.bottom + rise])),
    );
  }
  const { muted } = frame.colors;
  return [
    polygon(onScreen(frame, cornersOfBox(box)), { fill: muted, fillOpacity: 0.05 }),
    polylines(hatching, { stroke: muted, strokeOpacity: 0.2, cap: "butt" }),
  ];
}

// Rounded down, so that a target which falls just short never reads as 5%.
export function percentOf(share) {
  const tenths = Math.floor(share * 1000 + 1e-6);
  return `${tenths >= 100 ? Math.floor(tenths / 10) : tenths / 10}%`;
}

function targetMarks(target, share, spot, frame) {
  const centre = toScreen(frame, originOf(target));
  const radius = target.radiusMm * frame.zoom;
  const { ink, success, warning } = frame.colors;
  const ring = (color) =>
    circle(centre, radius, { fill: color, fillOpacity: 0.14, stroke: color, strokeWidth: 1.6 });
  const bullseye = (color) => [ring(color), circle(centre, radius * 0.3, { fill: color })];
  if (share === undefined) return bullseye(ink);

  const reading = (fill) => text(frame, toScreen(frame, spot), percentOf(share), { fill });
  if (!isLit(share)) return [...bullseye(warning), reading(warning)];
  const tick = TICK.map((point) => plus(centre, times(point, radius)));
  return [
    circle(centre, radius + 4, { fill: success, fillOpacity: 0.18 }),
    ring(success),
    polyline(tick, { stroke: ink, strokeWidth: 2.2 }),
    reading(success),
  ];
}

export function boardMarks(puzzle, shares, frame) {
  const { board, bounds, closed, showsFoci, targets } = puzzle;
  const spots = shares && readingSpots(puzzle);
  return [
    polygon(onScreen(frame, cornersOfBox(bounds)), {
      stroke: frame.colors.muted,
      strokeOpacity: 0.3,
    }),
    ...(showsFoci ? axisShapes(board, frame) : []),
    ...closed.flatMap((box) => closedArea(box, frame)),
    ...targets.flatMap((target, i) => targetMarks(target, shares?.[i], spots?.[i], frame)),
  ];
}

export const aimMarks = (lines, frame) =>
  lines.map(({ points, intensity }) =>
    polyline(onScreen(frame, points), {
      stroke: frame.colors.ink,
      strokeWidth: 1.4,
      strokeOpacity: 0.2 + 0.5 * Math.min(1, intensity),
      dash: [2, 4],
    }),
  );

export function refusedMarks(piece, frame) {
  const runs = worldOutlineOf(piece).map((points) => onScreen(frame, points));
  const style = { stroke: frame.colors.warning, strokeWidth: 5, dash: [6, 5], cap: "butt" };
  return [shapeOf(piece).isBody ? polygon(runs[0], style) : polylines(runs, style)];
}

export function predictionMarks({ shown, hidden, wavelengthNm }, guess, isRevealed, frame) {
  const { ink, ground, warning } = frame.colors;
  const color = lightColor(wavelengthRgb(wavelengthNm), frame.colors);
  const drawn = onScreen(frame, [hidden[0], ...guess]);
  const light = onScreen(frame, isRevealed ? [...shown, ...hidden] : shown);
  const gap = [...drawn, ...onScreen(frame, hidden).reverse()];
  return [
    ...(isRevealed ? [polygon(gap, { fill: warning, fillOpacity: 0.22 })] : []),
    polyline(light, { stroke: color, strokeWidth: 7, strokeOpacity: 0.18 }),
    polyline(light, { stroke: color, strokeWidth: 2.2 }),
    polyline(drawn, { stroke: ink, strokeWidth: 2.2, dash: [7, 6] }),
    circle(drawn.at(-1), 5, { fill: ground, stroke: ink, strokeWidth: 2 }),
  ];
}
