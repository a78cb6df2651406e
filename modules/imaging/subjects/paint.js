// A small painter that needs no canvas, so that it runs in a Worker, in Hermes and in Node alike.
// Places run from 0 to 1, from the top left. Colours are sRGB [r, g, b] from 0 to 1.
import { clamp, encloses, nearestFraction } from "../../basics/index.js";

const { abs, ceil, floor, imul, max, min, sqrt } = Math;

/**
 * @typedef {object} Shape
 * @property {number[]} box  left, top, right and bottom
 * @property {(x: number, y: number) => number} distance  from its edge; negative inside
 *
 * A drawing is a list of these.
 * @typedef {object} Stroke
 * @property {Shape} shape
 * @property {number[] | Function} colour  or `(x, y) => colour`, which may add an opacity as a fourth
 * @property {number} [blur]  the width of its edge
 */

export const rgb = (hex, opacity = 1) => [
  ...[16, 8, 0].map((shift) => ((hex >> shift) & 255) / 255),
  opacity,
];

export const fill = (shape, colour, blur = 0) => ({ shape, colour, blur });

export const smooth = (from, to, value) => {
  const part = clamp((value - from) / (to - from), 0, 1);
  return part * part * (3 - 2 * part);
};

export const mix = (a, b, part) => [
  a[0] + (b[0] - a[0]) * part,
  a[1] + (b[1] - a[1]) * part,
  a[2] + (b[2] - a[2]) * part,
  a[3] + (b[3] - a[3]) * part,
];

/** A function from a number to the colour between some `[number, colour]` stops. */
export const ramp =
  (...stops) =>
  (value) => {
    let i = 1;
    while (i < stops.length - 1 && stops[i][0] < value) i++;
    const [low, high] = [stops[i - 1], stops[i]];
    return mix(low[1], high[1], clamp((value - low[0]) / (high[0] - low[0]), 0, 1));
  };

export const lengthOf = (x, y) => sqrt(x * x + y * y);

export const disc = (cx, cy, radius) => oval(cx, cy, radius, radius);

export const oval = (cx, cy, rx, ry) => ({
  box: [cx - rx, cy - ry, cx + rx, cy + ry],
  distance(x, y) {
    const reach = lengthOf((x - cx) / rx, (y - cy) / ry);
    return reach < 1e-6
      ? -min(rx, ry)
      : (reach * (reach - 1)) / lengthOf((x - cx) / rx / rx, (y - cy) / ry / ry);
  },
});

export const box = (left, top, right, bottom, corner = 0) => ({
  box: [left, top, right, bottom],
  distance(x, y) {
    const dx = max(left - x, x - right) + corner;
    const dy = max(top - y, y - bottom) + corner;
    return (dx > 0 && dy > 0 ? lengthOf(dx, dy) : max(dx, dy)) - corner;
  },
});

export const EVERYWHERE = { box: [0, 0, 1, 1], distance: () => -1 };

export const outline = (shape, width) => ({
  box: shape.box.map((edge, i) => edge + (i < 2 ? -width : width)),
  distance: (x, y) => abs(shape.distance(x, y)) - width / 2,
});

/** A line through some points, with round ends. */
export function line(points, width) {
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  return {
    box: [min(...xs) - width, min(...ys) - width, max(...xs) + width, max(...ys) + width],
    distance(x, y) {
      let least = Infinity;
      for (let i = 1; i < xs.length; i++) {
        const part = nearestFraction(xs[i - 1], ys[i - 1], xs[i], ys[i], x, y);
        const dx = xs[i - 1] + part * (xs[i] - xs[i - 1]) - x;
        const dy = ys[i - 1] + part * (ys[i] - ys[i - 1]) - y;
        least = min(least, dx * dx + dy * dy);
      }
      return sqrt(least) - width / 2;
    },
  };
}

export function polygon(points) {
  const edge = line([...points, points[0]], 0);
  return { ...edge, distance: (x, y) => (encloses(points, [x, y]) ? -1 : 1) * edge.distance(x, y) };
}

/** A number from 0 to 1 that is always the same for the same whole numbers. */
export function chance(a, b = 0) {
  let bits = imul(a, 374761393) + imul(b, 668265263);
  bits = imul(bits ^ (bits >>> 13), 1274126177);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/** Smooth hills and hollows about 0, with finer ones on them. */
export function noise(x, y, octaves) {
  let sum = 0;
  for (let octave = 0, size = 1; octave < octaves; octave++, size *= 2) {
    const column = floor(x * size);
    const row = floor(y * size) + 57 * octave;
    const right = smooth(0, 1, x * size - column);
    const down = smooth(0, 1, y * size - floor(y * size));
    const upper = chance(column, row) * (1 - right) + chance(column + 1, row) * right;
    const lower = chance(column, row + 1) * (1 - right) + chance(column + 1, row + 1) * right;
    sum += (upper + (lower - upper) * down - 0.5) / size;
  }
  return sum;
}

function paintRow(data, size, row, { shape, colour, blur }) {
  const edge = max(blur, 1 / size);
  const y = (row + 0.5) / size;
  const [from, to] = [
    max(0, floor((shape.box[0] - edge) * size)),
    min(size, ceil((shape.box[2] + edge) * size)),
  ];
  for (let column = from; column < to; column++) {
    const x = (column + 0.5) / size;
    const gap = shape.distance(x, y) - edge / 2;
    if (gap >= 0) {
      column += floor((gap * size) / 2);
      continue;
    }
    const here = typeof colour === "function" ? colour(x, y) : colour;
    const cover = min(1, -gap / edge) * here[3];
    for (let channel = 0, at = 4 * (row * size + column); channel < 3; channel++, at++) {
      data[at] += cover * (255 * here[channel] - data[at]);
    }
  }
}

/** Paints Strokes in order on black. It yields as it works, and returns Pixels. */
export function* paint(strokes, size) {
  const data = new Uint8ClampedArray(4 * size * size);
  for (let at = 3; at < data.length; at += 4) data[at] = 255;
  for (const stroke of strokes) {
    const [, top, , bottom] = stroke.shape.box;
    const end = min(size, ceil((bottom + stroke.blur) * size) + 1);
    for (let row = max(0, floor((top - stroke.blur) * size) - 1); row < end; row++) {
      paintRow(data, size, row, stroke);
      if (row % 16 === 0) yield;
    }
  }
  return { width: size, height: size, data };
}
