// Adds a subject's light to the film, a cell of the grid and a sample at a time.
import { clamp } from "../../basics/index.js";
import { lightBetween } from "./film.js";
import { PER_RAY } from "./grid.js";

const { floor, hypot, log2, max, min, PI, round, sqrt } = Math;

const GOLDEN = 0.6180339887;
/** Each sample reads the subject blurred by about the gap to its neighbours, so that none shows alone. */
const PRE_BLUR = 0.9;
/** A blur as wide as the subject is an even glow, in which any grain would show as a plaid. */
const MOST_EXTRA_BLUR = 1.6;
const SHARPENING = 0.75;
/** Samples that lie within this part of a pixel are read as one. */
const UNSEEN_BLUR = 0.25;

/** For each node, the middle of its lit rays on the subject and their RMS distance from it. */
function spotsOfNodes({ count, bands, samples, rays }) {
  const spots = new Float32Array(3 * count * count);
  for (let node = 0; node < count * count; node++) {
    let [sum, x, y, squares] = [0, 0, 0, 0];
    const first = (node * bands.length + (bands.length >> 1)) * samples * PER_RAY;
    for (let at = first; at < first + samples * PER_RAY; at += PER_RAY) {
      if (Number.isNaN(rays[at])) continue;
      const weight = rays[at + 2] + 1e-20;
      sum += weight;
      x += weight * rays[at];
      y += weight * rays[at + 1];
      squares += weight * (rays[at] * rays[at] + rays[at + 1] * rays[at + 1]);
    }
    spots[3 * node] = x / sum;
    spots[3 * node + 1] = y / sum;
    spots[3 * node + 2] = sqrt(max(0, squares / sum - (x * x + y * y) / (sum * sum)));
  }
  return spots;
}

/** How much of the subject a cell's side `spans`, and the `blur` there, in parts of its width. */
function measureCell(spots, node, count) {
  const nodes = [node, node + 1, node + count + 1, node + count];
  let [spans, sides, blur, corners] = [0, 0, 0, 0];
  nodes.forEach((from, i) => {
    const [a, b] = [3 * from, 3 * nodes[(i + 1) % 4]];
    const side = hypot(spots[a] - spots[b], spots[a + 1] - spots[b + 1]);
    if (side >= 0) [spans, sides] = [spans + side, sides + 1];
    if (spots[a + 2] >= 0) [blur, corners] = [blur + spots[a + 2], corners + 1];
  });
  return { spans: spans / sides || 0, blur: blur / corners };
}

/** Of the cells that see the subject: the least and the most blur, in cells, and the least span. */
export function detailOf(traced) {
  const { count } = traced;
  const spots = spotsOfNodes(traced);
  const detail = { leastBlur: Infinity, mostBlur: 0, leastSpan: Infinity };
  for (let node = 0; node < count * (count - 1); node++) {
    if (node % count === count - 1) continue;
    const { spans, blur } = measureCell(spots, node, count);
    const isNear = hypot(spots[3 * node], spots[3 * node + 1]) < 0.7 + spans + 2 * blur;
    if (!isNear || !(spans > 0)) continue;
    detail.leastBlur = min(detail.leastBlur, blur / spans);
    detail.mostBlur = max(detail.mostBlur, blur / spans);
    detail.leastSpan = min(detail.leastSpan, spans);
  }
  return detail;
}

const [X, Y, WEIGHT, MARGIN] = [0, 4, 8, 12];

const leastOf = (corners, at) =>
  min(corners[at], corners[at + 1], corners[at + 2], corners[at + 3]);
const mostOf = (corners, at) => max(corners[at], corners[at + 1], corners[at + 2], corners[at + 3]);

/** Reads one sample at a cell's top left, top right, bottom left and bottom right. False if it is dark. */
function readCorners(corners, rays, first, toRight, toBelow, steepness) {
  let found = -1;
  for (let corner = 0; corner < 4; corner++) {
    const at = first + (corner & 1) * toRight + (corner >> 1) * toBelow;
    corners[X + corner] = rays[at];
    corners[Y + corner] = rays[at + 1];
    corners[WEIGHT + corner] = rays[at + 2];
    corners[MARGIN + corner] = 0.5 + steepness * rays[at + 3];
    if (!Number.isNaN(rays[at])) found = corner;
  }
  if (mostOf(corners, WEIGHT) <= 0 || mostOf(corners, MARGIN) <= 0) return false;
  for (let corner = 0; corner < 4; corner++) {
    if (!Number.isNaN(corners[X + corner])) continue;
    corners[X + corner] = corners[X + found];
    corners[Y + corner] = corners[Y + found];
  }
  return true;
}

/** Adds a sample's corners to those of one that stands for many. Its places are sums until `settle`. */
function pool(pooled, corners) {
  for (let corner = 0; corner < 4; corner++) {
    const weight = corners[WEIGHT + corner] + 1e-30;
    pooled[X + corner] += weight * corners[X + corner];
    pooled[Y + corner] += weight * corners[Y + corner];
    pooled[WEIGHT + corner] += weight;
  }
}

function settle(pooled) {
  for (let at = 0; at < WEIGHT; at++) pooled[at] /= pooled[WEIGHT + (at % 4)];
  return pooled.fill(1, MARGIN);
}

const downSide = (corners, at, part) => corners[at] + part * (corners[at + 2] - corners[at]);

function addSample({ size, light }, { left, top, width, height }, corners, level, channel, tint) {
  const { texels, scale, side } = level;
  const last = side - 1;
  const reach = last / 2 / scale;
  if (leastOf(corners, X) >= reach || mostOf(corners, X) <= -reach) return;
  if (leastOf(corners, Y) >= reach || mostOf(corners, Y) <= -reach) return;
  const below = 3 * side;
  const step = 1 / width;

  for (let row = 0; row < height; row++) {
    const part = (row + 0.5) / height;
    let x = scale * downSide(corners, X, part);
    let y = scale * downSide(corners, Y, part);
    let weight = downSide(corners, WEIGHT, part);
    let cover = downSide(corners, MARGIN, part);
    const stepX = step * (scale * downSide(corners, X + 1, part) - x);
    const stepY = step * (scale * downSide(corners, Y + 1, part) - y);
    const stepWeight = step * (downSide(corners, WEIGHT + 1, part) - weight);
    const stepCover = step * (downSide(corners, MARGIN + 1, part) - cover);
    x += (last - stepX) / 2;
    y += (last - stepY) / 2;
    weight -= stepWeight / 2;
    cover -= stepCover / 2;
    const start = 3 * ((top + row) * size + left);
    for (let pixel = start, end = start + 3 * width; pixel < end; pixel += 3) {
      x += stepX;
      y += stepY;
      weight += stepWeight;
      cover += stepCover;
      if (!(cover > 0 && x > 0 && y > 0 && x < last && y < last)) continue;
      const at = 3 * ((y | 0) * side + (x | 0));
      const right = x - (x | 0);
      const down = y - (y | 0);
      const share = cover < 1 ? cover * weight : weight;
      if (channel >= 0) {
        light[pixel + channel] +=
          share * tint[channel] * lightBetween(texels, at + channel, below, right, down);
      } else {
        light[pixel] += share * tint[0] * lightBetween(texels, at, below, right, down);
        light[pixel + 1] += share * tint[1] * lightBetween(texels, at + 1, below, right, down);
        light[pixel + 2] += share * tint[2] * lightBetween(texels, at + 2, below, right, down);
      }
    }
  }
}

/** Adds what the `traced` rays see of a texture, whose `levels` each have half the detail of the last. */
export function* gather(film, traced, levels, gain) {
  const { count, bands, samples, rays } = traced;
  const spots = spotsOfNodes(traced);
  const cellPixels = film.size / (count - 1);
  const steepness = min(traced.steepness, cellPixels);
  const toRight = bands.length * samples * PER_RAY;
  const tints = bands.map(({ tint }) => Float64Array.from(tint, (part) => part * gain));
  const [corners, pooled] = [new Float64Array(16), new Float64Array(16)];
  const edges = Int32Array.from({ length: count }, (_, i) => round(i * cellPixels));
  const levelAt = (depth) => levels[clamp(floor(depth) || 0, 0, levels.length - 1)];

  function addCell(column, row) {
    const [left, top] = [edges[column], edges[row]];
    const cell = { left, top, width: edges[column + 1] - left, height: edges[row + 1] - top };
    const node = row * count + column;
    const { spans, blur } = measureCell(spots, node, count);
    const gap = (PRE_BLUR + min(MOST_EXTRA_BLUR, 4 * blur)) * blur * sqrt((2 * PI) / samples);
    const depth = log2(max((SHARPENING * spans) / cellPixels, gap) * levels[0].scale);
    const isSharp = blur < UNSEEN_BLUR * max(spans / cellPixels, 1 / levels[0].scale);
    for (let band = 0, at = node * toRight; band < bands.length; band++) {
      const { channel } = bands[band];
      pooled.fill(0);
      for (let i = 0; i < samples; i++, at += PER_RAY) {
        if (!readCorners(corners, rays, at, toRight, count * toRight, steepness)) continue;
        if (isSharp && leastOf(corners, MARGIN) >= 1) pool(pooled, corners);
        // Samples share out the step from one level to the next, so that no seam shows between cells.
        else
          addSample(film, cell, corners, levelAt(depth + ((i * GOLDEN) % 1)), channel, tints[band]);
      }
      if (pooled[WEIGHT] > 0)
        addSample(film, cell, settle(pooled), levelAt(depth + 0.7), channel, tints[band]);
    }
  }
  for (let row = 0; row < count - 1; row++) {
    for (let column = 0; column < count - 1; column++) {
      addCell(column, row);
      if (column % 8 === 7) yield;
    }
  }
}
