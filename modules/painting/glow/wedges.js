// A wedge of light is laid by its two edges alone: each column that it crosses gets a step up at one
// edge and a step down at the other, and one running sum then fills every wedge at once. So a wedge
// costs its length and not its area, and neighbours meet without a seam.

const { abs, ceil, exp, floor, max, min } = Math;

export const CHANNELS = 3;

/**
 * Light between two straight lines. It runs mostly along u, and v is across that. Whatever changes
 * with u is given by its value at u = 0 and its slope.
 * @typedef {object} Wedge
 * @property {number} from  with `to`, its range of u
 * @property {number} middle  the v half way between its lines, which are `lit` apart
 * @property {number} whole  the width of its tube, more than `lit` where a face cuts across that
 * @property {number} narrowest  the tube is no brighter than it would be at this width
 * @property {number} thinnest  its light is spread over at least this width
 * @property {number} flux  the tube's light in one column, which falls by `fade` for each from `fadeFrom`
 * @property {number[]} rgb
 */

// A band of this many columns fits in a processor's cache.
const BAND = 24;
const ROW = CHANNELS * BAND;
// Before the middle of a slanting face, a fading tube is brighter than at its start, up to this much.
const MOST_UNFADED = 1.5;

function addSteps(steps, wedge, offset, from, to, rows) {
  const {
    middle,
    middleSlope,
    lit,
    litSlope,
    whole,
    wholeSlope,
    narrowest,
    thinnest,
    flux,
    fade,
    rgb,
  } = wedge;
  const red = flux * rgb[0];
  const green = flux * rgb[1];
  const blue = flux * rgb[2];
  const first = floor(from) | 0;
  const last = (ceil(to) - 1) | 0;
  const keptPerColumn = fade === 0 ? 1 : exp(-fade);
  let kept = fade === 0 ? 1 : exp(fade * (wedge.fadeFrom - first - 0.5));

  for (let column = first; column <= last; column++, kept *= keptPerColumn) {
    const left = column === first ? from : column;
    const right = column === last ? to : column + 1;
    const u = (left + right) / 2;
    const width = abs(lit + litSlope * u);
    const drawn = width > thinnest ? width : thinnest;
    let low = middle + middleSlope * u - drawn / 2;
    let high = low + drawn;
    if (!(high > 0 && low < rows)) continue;
    if (low < 0) low = 0;
    if (high > rows) high = rows;
    let full = abs(whole + wholeSlope * u);
    if (full < narrowest) full = narrowest;
    const share = (right - left) * (kept < MOST_UNFADED ? kept : MOST_UNFADED);
    const level = width < full ? (share * width) / (full * drawn) : share / drawn;

    let cell = low | 0;
    let i = cell * ROW + CHANNELS * (column - offset);
    let beyond = level * (low - cell);
    let within = level - beyond;
    steps[i] += within * red;
    steps[i + 1] += within * green;
    steps[i + 2] += within * blue;
    steps[i + ROW] += beyond * red;
    steps[i + ROW + 1] += beyond * green;
    steps[i + ROW + 2] += beyond * blue;

    cell = high | 0;
    i = cell * ROW + CHANNELS * (column - offset);
    beyond = level * (high - cell);
    within = level - beyond;
    steps[i] -= within * red;
    steps[i + 1] -= within * green;
    steps[i + 2] -= within * blue;
    steps[i + ROW] -= beyond * red;
    steps[i + ROW + 1] -= beyond * green;
    steps[i + ROW + 2] -= beyond * blue;
  }
}

function addBand(steps, wedges, offset, end, rows) {
  for (let i = 0; i < wedges.length; i++) {
    const wedge = wedges[i];
    if (wedge.from >= end || wedge.to <= offset) continue;
    const from = max(offset, wedge.from);
    const to = min(end, wedge.to);
    const u = (from + to) / 2;
    const reach =
      abs(wedge.lit + wedge.litSlope * u) + BAND * (abs(wedge.middleSlope) + abs(wedge.litSlope));
    if (abs(2 * (wedge.middle + wedge.middleSlope * u) - rows) < rows + reach + 1)
      addSteps(steps, wedge, offset, from, to, rows);
  }
}

function sumBand(steps, light, start, columns, rows, uStride, vStride) {
  for (let v = 0; v < rows; v++) {
    const end = v * ROW + CHANNELS * columns;
    for (let i = v * ROW, to = start + v * vStride; i < end; i += CHANNELS, to += uStride) {
      light[to] += steps[i];
      light[to + 1] += steps[i + 1];
      light[to + 2] += steps[i + 2];
      steps[i + ROW] += steps[i];
      steps[i + ROW + 1] += steps[i + 1];
      steps[i + ROW + 2] += steps[i + 2];
    }
  }
}

/** Adds wedges to `light`, which has `columns` along their u and `rows` along their v, at these strides. */
export function* layWedges(wedges, light, { columns, rows, uStride, vStride }) {
  // Single precision would leave a trace of each bright wedge in the dark beyond it.
  const steps = new Float64Array(ROW * (rows + 2));
  for (let offset = 0; offset < columns && wedges.length > 0; offset += BAND) {
    const end = min(columns, offset + BAND);
    addBand(steps.fill(0), wedges, offset, end, rows);
    sumBand(steps, light, offset * uStride, end - offset, rows, uStride, vStride);
    yield;
  }
}
