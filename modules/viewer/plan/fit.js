import { cosDeg, sinDeg } from "../../basics/index.js";

const FIELD_OF_VIEW_DEG = 24;
const MARGIN_PT = 10;

export const dot3 = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** How points spread along a direction. */
export function extremes(points, direction) {
  let [least, most, furthest] = [Infinity, -Infinity, null];
  for (let i = 0; i < points.length; i++) {
    const value = dot3(points[i], direction);
    if (value < least) least = value;
    if (value > most) {
      most = value;
      furthest = points[i];
    }
  }
  return { most, furthest, middle: (least + most) / 2, size: most - least };
}

/** The tangents of half the field of view, across and up. The longer side has the full field. */
export function halfFieldOf({ width, height }) {
  const perPoint = sinDeg(FIELD_OF_VIEW_DEG / 2) / cosDeg(FIELD_OF_VIEW_DEG / 2);
  return [width, height].map((side) => (perPoint * side) / Math.max(width, height));
}

/** The nearest camera that sees every point from one direction. */
export function fit(points, yaw, pitch, size) {
  const right = [cosDeg(yaw), -sinDeg(yaw), 0];
  const up = [sinDeg(yaw) * sinDeg(pitch), cosDeg(yaw) * sinDeg(pitch), cosDeg(pitch)];
  const back = [-sinDeg(yaw) * cosDeg(pitch), -cosDeg(yaw) * cosDeg(pitch), sinDeg(pitch)];
  const toView = (point) => [dot3(point, right), dot3(point, up), dot3(point, back)];
  const seen = points.map(toView);
  const sides = [size.width, size.height];
  const slopes = halfFieldOf(size).map(
    (field, axis) => field * Math.max(0.5, 0.97 - (2 * MARGIN_PT) / sides[axis]),
  );
  const reaches = (axis, slope) =>
    [1, -1].map((side) => extremes(seen, axis === 0 ? [side, 0, slope] : [0, side, slope]).most);
  const depth = Math.max(
    ...slopes.map((slope, axis) => reaches(axis, slope).reduce((a, b) => a + b) / (2 * slope)),
  );
  const centreFor = (taken) =>
    taken.map((slope, axis) => reaches(axis, slope).reduce((a, b) => a - b) / 2);
  const bearingFrom = (centre) => (point) => {
    const away = depth - point[2];
    return [
      (point[0] - centre[0]) / away / slopes[0],
      (point[1] - centre[1]) / away / slopes[1],
      0,
    ];
  };
  // Perspective shifts the middle of the side that has room to spare, so it is found twice.
  const draft = seen.map(bearingFrom(centreFor(slopes)));
  const centre = centreFor(
    slopes.map((slope, axis) => (slope * extremes(draft, [1 - axis, axis, 0]).size) / 2),
  );

  const at = (c) => right.map((_, i) => centre[0] * right[i] + centre[1] * up[i] + c * back[i]);
  return {
    position: at(depth),
    target: at(extremes(seen, [0, 0, 1]).middle),
    pictureOf: (some) => some.map(toView).map(bearingFrom(centre)),
  };
}

/** Of many points, those that stand furthest out. */
export function outermost(points) {
  const kept = new Set();
  for (let pitch = -75; pitch <= 75; pitch += 25) {
    for (let yaw = 0; yaw < 360; yaw += 15) {
      const outward = [cosDeg(yaw) * cosDeg(pitch), sinDeg(yaw) * cosDeg(pitch), sinDeg(pitch)];
      kept.add(extremes(points, outward).furthest);
    }
  }
  return [...kept];
}
