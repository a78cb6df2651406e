import { ShapeUtils, Vector2 } from "three";

import { clamp, distance, meanPoint, sumOf } from "../../basics/index.js";
import { FINISHES } from "../palette.js";
import { boxAround } from "../plan/extent.js";
import { around, band, block, extrude } from "./forms.js";

// Whatever holds an element grips it from below, where it hides no light.

const CRADLE_SWEEP = 1.9;
const ONE_LEG_UP_TO_GAUGES = 42;

const wallOf = (radius, gauge) => clamp(0.085 * radius, 0.35 * gauge, 0.95 * gauge);

/** An arc, or with a full `sweep` a ring, around a rim that lies between two values of u. */
export function cradle(kit, [front, back], radius, sweep = CRADLE_SWEEP) {
  const wall = wallOf(radius, kit.gauge);
  const middle = (front + back) / 2;
  const half = clamp(Math.abs(back - front) / 2, 0.7 * wall, 2 * wall);
  kit.mount(band([middle - half, middle + half], radius, radius + wall, sweep), FINISHES.anodized);
  kit.seat([middle, 0, -radius - wall / 2], radius);
}

/** A clamp on the lower edge of a plate, whose half sizes in v and z follow its depth. */
export function edgeClamp(kit, [front, back], ...halves) {
  const [halfWidth, halfHeight] = kit.grip === 0 ? halves : halves.reverse();
  const wall = wallOf(halfWidth, kit.gauge);
  const isLong = 2 * halfWidth > ONE_LEG_UP_TO_GAUGES * kit.gauge;
  const grip = Math.min(0.45 * halfWidth, 4 * kit.gauge);
  const depth = [Math.min(front, back) - wall, Math.max(front, back) + wall];
  for (const v of isLong ? around(0.62 * halfWidth) : [0]) {
    const height = [-halfHeight - 1.2 * wall, -halfHeight + Math.min(0.5 * wall, 0.1 * halfHeight)];
    kit.mount(block(depth, [v - grip, v + grip], height), FINISHES.anodized);
    kit.seat([(front + back) / 2, v, -halfHeight - wall], halfWidth);
  }
}

/** Points that lie inside an outline: its centre of mass, or two far apart under a long one. */
function legsUnder(outline, gauge) {
  const corners = outline.map(([u, v]) => new Vector2(u, v));
  const pieces = ShapeUtils.triangulateShape(corners, []).map((triangle) => ({
    area: Math.abs(ShapeUtils.area(triangle.map((i) => corners[i]))),
    middle: meanPoint(triangle.map((i) => outline[i])),
  }));
  const mean = (valueOf) =>
    sumOf(pieces, (piece) => piece.area * valueOf(piece)) / ShapeUtils.area(corners);
  const centre = [0, 1].map((axis) => mean(({ middle }) => middle[axis]));
  const { span } = boxAround(outline);
  const isSlender = ShapeUtils.area(corners) < 0.22 * span ** 2;
  if (!isSlender || span < ONE_LEG_UP_TO_GAUGES * gauge) return [centre];
  const furthestFrom = (point) =>
    pieces
      .map(({ middle }) => middle)
      .reduce((a, b) => (distance(b, point) > distance(a, point) ? b : a));
  const first = furthestFrom(centre);
  return [first, furthestFrom(first)];
}

/** A table cut to the shape of the block that stands on it. */
export function table(kit, outline, top) {
  const { gauge } = kit;
  kit.mount(extrude(outline, top - gauge, top - kit.skin, 0.25 * gauge), FINISHES.felt);
  const reach = boxAround(outline).span / 2;
  for (const leg of legsUnder(outline, gauge)) kit.seat([...leg, top - gauge], reach);
}
