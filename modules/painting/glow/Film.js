import { CHANNELS, layWedges } from "./wedges.js";

const { abs, max, min, sign, sqrt } = Math;

const SHORTEST = 1e-4;
// Light that fades faster than this in one pixel is gone in the first.
const MOST_FADE = 20;

function lineOf(u, v, du, dv, length) {
  const slope = dv / du;
  const end = u + du * length;
  return { start: u, way: du, from: min(u, end), to: max(u, end), v: v - slope * u, slope };
}

const levelLine = ({ x, y, dx, dy, length }) => lineOf(x, y, dx, dy, length);
const steepLine = ({ x, y, dx, dy, length }) => lineOf(y, x, dy, dx, length);

function chordOf(a, aU, b, bU) {
  const [aV, bV] = [a.v + a.slope * aU, b.v + b.slope * bU];
  return lineOf(aU, aV, bU - aU, bV - aV, 1);
}

/** What bounds a tube at u on the side of one of its lines: the line itself, or else an end face. */
function sideAt(u, line, a, b) {
  if (u < line.from) return chordOf(a, a.from, b, b.from);
  return u > line.to ? chordOf(a, a.to, b, b.to) : line;
}

/** Gathers tubes of light, and then gives what has crossed each pixel in linear red, green and blue. */
export class Film {
  constructor(width, height) {
    const row = CHANNELS * width;
    this.width = width;
    this.height = height;
    this.level = { wedges: [], columns: width, rows: height, uStride: CHANNELS, vStride: row };
    this.steep = { wedges: [], columns: height, rows: width, uStride: row, vStride: CHANNELS };
  }

  /**
   * Adds the light between two Edges. `loss` is for each pixel of the way. Within `core` pixels of
   * the point that it leaves, a fan is no brighter than it is there.
   */
  addTube(edgeA, edgeB, power, { rgb, loss, core, thinnest }) {
    const isSteep = abs(edgeA.dy + edgeB.dy) > abs(edgeA.dx + edgeB.dx);
    const { wedges, columns } = isSteep ? this.steep : this.level;
    const a = isSteep ? steepLine(edgeA) : levelLine(edgeA);
    const b = isSteep ? steepLine(edgeB) : levelLine(edgeB);
    // Only a tube that the budget left far too wide has edges that run opposite ways.
    if (!(a.way * b.way > 0.01)) return;
    const secant = sqrt(1 + ((a.slope + b.slope) / 2) ** 2);
    const addWedge = (from, to) => {
      if (to - from < SHORTEST || to < 0 || from > columns) return;
      const one = sideAt((from + to) / 2, a, a, b);
      const other = sideAt((from + to) / 2, b, a, b);
      wedges.push({
        from,
        to,
        middle: (one.v + other.v) / 2,
        middleSlope: (one.slope + other.slope) / 2,
        lit: other.v - one.v,
        litSlope: other.slope - one.slope,
        whole: b.v - a.v,
        wholeSlope: b.slope - a.slope,
        narrowest: (core * abs(b.slope - a.slope)) / secant,
        thinnest,
        flux: power * secant,
        fade: min(MOST_FADE, loss * secant) * sign(a.way),
        fadeFrom: (a.start + b.start) / 2,
        rgb,
      });
    };
    const bothBegun = max(a.from, b.from);
    const oneEnded = min(a.to, b.to);
    addWedge(min(a.from, b.from), min(bothBegun, oneEnded));
    addWedge(min(bothBegun, oneEnded), max(bothBegun, oneEnded));
    addWedge(max(bothBegun, oneEnded), max(a.to, b.to));
  }

  /** Returns `{width, height, light}`: row by row, the power that crosses each pixel's width. */
  *develop() {
    const { width, height } = this;
    const light = new Float32Array(CHANNELS * width * height);
    for (const way of [this.level, this.steep]) yield* layWedges(way.wedges, light, way);
    return { width, height, light };
  }
}
