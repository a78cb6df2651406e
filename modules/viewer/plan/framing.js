import { clamp } from "../../drawing/index.js";
import { cosDeg, sinDeg, toLocal } from "../../engine/index.js";

const FIELD_OF_VIEW_DEG = 24;

const MARGIN_PT = 10;

// A yaw of 0 looks along +y, as the board is read; a positive one moves round toward −x.
const YAWS_DEG = Array.from({ length: 12 }, (_, i) => 14 + 6 * i).flatMap((yaw) => [yaw, -yaw]);
const PITCHES_DEG = [20, 26, 32, 38, 44, 50];
const BEST_PITCH_DEG = 26;
const BEST_BROADSIDE = 0.82;

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const greatest = (items, valueOf) =>
  items.reduce((most, item) => Math.max(most, valueOf(item)), -Infinity);
const range = (items, valueOf) => greatest(items, valueOf) + greatest(items, (x) => -valueOf(x));

/** The tangents of half the field of view, across and up. The longer side has the full field. */
export function halfFieldOf({ width, height }) {
  const perPoint = sinDeg(FIELD_OF_VIEW_DEG / 2) / cosDeg(FIELD_OF_VIEW_DEG / 2);
  return [width, height].map((side) => (perPoint * side) / Math.max(width, height));
}

/** The nearest camera that sees every point from one direction, and where the points then fall. */
function fit(points, yaw, pitch, size) {
  const right = [cosDeg(yaw), -sinDeg(yaw), 0];
  const up = [sinDeg(yaw) * sinDeg(pitch), cosDeg(yaw) * sinDeg(pitch), cosDeg(pitch)];
  const back = [-sinDeg(yaw) * cosDeg(pitch), -cosDeg(yaw) * cosDeg(pitch), sinDeg(pitch)];
  const seen = points.map((point) => [dot(point, right), dot(point, up), dot(point, back)]);
  const sides = [size.width, size.height];
  const slopes = halfFieldOf(size).map(
    (field, axis) => field * Math.max(0.5, 0.97 - (2 * MARGIN_PT) / sides[axis]),
  );
  const reaches = (axis, slope) =>
    [1, -1].map((side) => greatest(seen, (point) => side * point[axis] + slope * point[2]));
  const depth = Math.max(
    ...slopes.map((slope, axis) => reaches(axis, slope).reduce((a, b) => a + b) / (2 * slope)),
  );
  // Perspective shifts the middle of the side that has room to spare, so it is found in steps.
  const [across, upward] = slopes.map((slope, axis) => {
    let middle = 0;
    for (let step = 0, taken = slope; step < 3; step++) {
      middle = reaches(axis, taken).reduce((a, b) => a - b) / 2;
      taken = range(seen, (point) => (point[axis] - middle) / (depth - point[2])) / 2;
    }
    return middle;
  });
  const at = (c) => right.map((_, i) => across * right[i] + upward * up[i] + c * back[i]);
  const nearest = greatest(seen, (point) => point[2]);
  return {
    position: at(depth),
    target: at(nearest - range(seen, (point) => point[2]) / 2),
    picture: seen.map(([a, b, c]) => [(a - across) / (depth - c), (b - upward) / (depth - c)]),
  };
}

/** Grows with the box around a picture, and with the room that it takes along both diagonals. */
function fullness(picture) {
  const extent = (x, y) => range(picture, (point) => point[0] * x + point[1] * y);
  return extent(1, 0) * extent(0, 1) * Math.sqrt(extent(1, 1) * extent(1, -1));
}

function hides({ element, halfHeight }, point, position) {
  const [[u1, v1], [u2, v2]] = [toLocal(element, point), toLocal(element, position)];
  const t = u1 / (u1 - u2);
  const isWithin = Math.abs(v1 + t * (v2 - v1)) < 0.55 * element.props.lengthMm;
  return t > 0 && t < 1 && isWithin && t * position[2] < halfHeight;
}

/** From −1 to 1: how well the faces that the light falls on are turned to the camera. */
function exposure(faces, position) {
  const seen = faces.map(({ point, normal }) => {
    if (faces.some((other) => other.point !== point && hides(other, point, position))) return -1;
    const toCamera = position.map((value, i) => value - point[i]);
    return clamp((2.2 * dot(normal, toCamera)) / Math.hypot(...toCamera), -1, 1);
  });
  return seen.reduce((sum, value) => sum + value, 0) / Math.max(1, faces.length);
}

/** From 0 to 1: how far from end-on the light is seen. Bends and foci show only from the side. */
function broadside(runs, yaw) {
  const across = runs.reduce((sum, [x, y]) => sum + Math.abs(x * cosDeg(yaw) - y * sinDeg(yaw)), 0);
  return across / runs.reduce((sum, run) => sum + Math.hypot(...run), 0) || 1;
}

/** Of many points, those that stand furthest out. Only they can touch the frame. */
function outermost(points) {
  const kept = new Set();
  for (let pitch = -75; pitch <= 75; pitch += 25) {
    for (let yaw = 0; yaw < 360; yaw += 15) {
      const outward = [cosDeg(yaw) * cosDeg(pitch), sinDeg(yaw) * cosDeg(pitch), sinDeg(pitch)];
      kept.add(points.reduce((a, b) => (dot(b, outward) > dot(a, outward) ? b : a)));
    }
  }
  return [...kept];
}

/**
 * The camera's `position` and `target` at the angle from which `points` best fill a frame.
 * `faces` are the surfaces that the light falls on, and `runs` its paths, as [x, y].
 */
export function openingView({ points, faces, runs }, size) {
  const outline = outermost(points);
  const views = YAWS_DEG.flatMap((yaw) =>
    PITCHES_DEG.map((pitch) => {
      const { position, target, picture } = fit(outline, yaw, pitch, size);
      const ease = 1 / (1 + ((pitch - BEST_PITCH_DEG) / 30) ** 2);
      const angled = BEST_BROADSIDE - Math.abs(BEST_BROADSIDE - broadside(runs, yaw));
      const clarity = (1.4 + exposure(faces, position)) * angled ** 1.6;
      const merit = fullness(picture) * ease * clarity * (yaw > 0 ? 1.05 : 1);
      return { position, target, merit };
    }),
  );
  return views.reduce((best, view) => (view.merit > best.merit ? view : best));
}
