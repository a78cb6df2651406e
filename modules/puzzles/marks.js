import { directionOf, headingDeg, originOf, plus, times } from "../basics/index.js";
import {
  axisShapes,
  circle,
  polygon,
  polyline,
  polylines,
  text,
  toScreen,
} from "../drawing/index.js";
import { shapeOf, worldOutlineOf } from "../kinds/index.js";
import { formatAmount } from "../text/index.js";
import { cornersOfBox } from "./geometry.js";
import { readingSpots } from "./readingSpots.js";
import { isLit } from "./shot.js";

const HATCH_PITCH_MM = 5;
const BARB_PT = 7;
// prettier-ignore
const TICK = [[-0.42, 0.02], [-0.12, 0.32], [0.44, -0.3]];

export const onScreen = (frame, points) => points.map((point) => toScreen(frame, point));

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
export const percentOf = (share) => formatAmount(Math.floor(share * 1000 + 1e-6) / 1000, "share");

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

/** Solid and with a head, so that it is not taken for a guide or a handle's stem. */
export const aimMarks = (lines, frame) =>
  lines.map(({ points, intensity }) => {
    const shaft = onScreen(frame, points);
    const [before, tip] = shaft.slice(-2);
    const barb = (turnDeg) =>
      plus(tip, times(directionOf(headingDeg(tip, before) + turnDeg), BARB_PT));
    return polylines([shaft, [barb(-25), tip, barb(25)]], {
      stroke: frame.colors.ink,
      strokeWidth: 1.4,
      strokeOpacity: 0.3 + (0.6 * Math.min(1, intensity)) / Math.sqrt(lines.length),
    });
  });

export function refusedMarks(piece, frame) {
  const runs = worldOutlineOf(piece).map((points) => onScreen(frame, points));
  const style = { stroke: frame.colors.warning, strokeWidth: 5, dash: [6, 5], cap: "butt" };
  return [shapeOf(piece).isBody ? polygon(runs[0], style) : polylines(runs, style)];
}
