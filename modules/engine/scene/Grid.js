const FEW_SURFACES = 8;
const MOST_SAMPLES = 128;

const ascending = (a, b) => a - b;

/**
 * Where to cut one axis, given the boxes' lower and upper edges on it: between boxes, but no closer
 * together than about the size of a box. So cells are small only where small surfaces crowd.
 */
function chooseCuts(lows, highs) {
  const middles = lows.map((low, i) => (low + highs[i]) / 2).sort(ascending);
  const sizes = lows.map((low, i) => highs[i] - low).sort(ascending);
  const narrowest = sizes[Math.floor(0.75 * sizes.length)] / 2;
  const cuts = [-Infinity];
  let last = middles[0];
  for (let i = 1; i < middles.length; i++) {
    if (middles[i] - last <= narrowest) continue;
    cuts.push((middles[i - 1] + middles[i]) / 2);
    last = middles[i];
  }
  cuts.push(Infinity);
  return cuts;
}

/** The strip between two cuts in which a coordinate lies, looking outward from strip `from`. */
export function stripAt(cuts, coordinate, from) {
  let strip = from;
  while (coordinate < cuts[strip]) strip -= 1;
  while (coordinate > cuts[strip + 1]) strip += 1;
  return strip;
}

/** The spatial index: unequal cells that cover the plane, each with its surfaces in order. */
export class Grid {
  constructor(surfaces) {
    const stride = Math.ceil(surfaces.length / MOST_SAMPLES) | 1;
    const sample = surfaces.filter((_, i) => i % stride === 0 && surfaces.length > FEW_SURFACES);
    const edges = (side) => sample.map(({ box }) => box[side]);
    this.cutsX = chooseCuts(edges("left"), edges("right"));
    this.cutsY = chooseCuts(edges("bottom"), edges("top"));
    this.columns = this.cutsX.length - 1;
    this.cells = new Array(this.columns * (this.cutsY.length - 1)).fill(null);
    // The cell last looked at. The next point is seldom far from it.
    this.column = 0;
    this.row = 0;
    for (let i = 0; i < surfaces.length; i++) this.add(surfaces[i]);
  }

  add(surface) {
    const { cutsX, cutsY, cells, columns } = this;
    const { left, right, bottom, top } = surface.box;
    this.column = stripAt(cutsX, left, this.column);
    this.row = stripAt(cutsY, bottom, this.row);
    for (let { row } = this; cutsY[row] <= top; row++) {
      for (let { column } = this; cutsX[column] <= right; column++) {
        const cell = cells[row * columns + column];
        if (cell === null) cells[row * columns + column] = [surface];
        else cell.push(surface);
      }
    }
  }

  /** The surfaces that may pass through a point, or null when none does. */
  surfacesAt({ x, y }) {
    this.column = stripAt(this.cutsX, x, this.column);
    this.row = stripAt(this.cutsY, y, this.row);
    return this.cells[this.row * this.columns + this.column];
  }
}
