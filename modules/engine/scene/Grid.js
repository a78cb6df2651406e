const { abs, max, min } = Math;

const MOST_SAMPLES = 256;
const CROWD = 10;
const LONG_TRACE = 3000;
const NEVER = -1;
// Cells across a typical surface's box.
const COARSE = 1;
const FINE = 10;

/** Some of the boxes to cut between. A part that stands alone is best left whole. */
function sampleBoxes(surfaces) {
  const boxes = [];
  const stride = Math.ceil(surfaces.length / MOST_SAMPLES) | 1;
  for (let i = 0, last = null; i < surfaces.length; i += stride) {
    const { box } = surfaces[i].part.isAlone ? surfaces[i].part : surfaces[i];
    if (box !== last) boxes.push(box);
    last = box;
  }
  return boxes;
}

/**
 * Where to cut one axis, given the names of a box's two edges on it: between boxes, but no closer
 * together than a part of the size of a box. So cells are small only where small surfaces crowd.
 */
function chooseCuts(boxes, low, high, cellsPerBox) {
  const count = boxes.length;
  const middles = new Float64Array(count);
  const sizes = new Float64Array(count);
  for (let i = 0; i < count; i++) {
    const { [low]: from, [high]: to } = boxes[i];
    middles[i] = (from + to) / 2;
    sizes[i] = to - from;
  }
  middles.sort();
  sizes.sort();
  const narrowest = sizes[Math.floor(0.75 * count)] / cellsPerBox;
  const cuts = [-Infinity];
  let last = middles[0];
  for (let i = 1; i < count; i++) {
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
  while (coordinate >= cuts[strip + 1]) strip += 1;
  return strip;
}

/** The spatial index: unequal cells that cover the plane, each with its surfaces in order. */
export class Grid {
  constructor(surfaces) {
    this.surfaces = surfaces;
    this.cutsX = null;
    this.cutsY = null;
    this.columns = 0;
    this.cells = null;
    // The cell where the last surface began. The next one is seldom far from it.
    this.column = 0;
    this.row = 0;
    const entries = this.build(COARSE);
    // Finer cells help only where surfaces crowd, and repay their cost only in a long trace.
    const isCrowded = entries > CROWD * this.cells.length;
    this.walksUntilFine = isCrowded ? LONG_TRACE + (entries >> 1) : NEVER;
  }

  refine() {
    this.build(FINE);
  }

  /** Returns how many entries the cells hold in all. */
  build(cellsPerBox) {
    const { surfaces } = this;
    const boxes = sampleBoxes(surfaces);
    this.cutsX = chooseCuts(boxes, "left", "right", cellsPerBox);
    this.cutsY = chooseCuts(boxes, "bottom", "top", cellsPerBox);
    this.columns = this.cutsX.length - 1;
    this.cells = new Array(this.columns * (this.cutsY.length - 1)).fill(null);
    this.column = 0;
    this.row = 0;
    let entries = 0;
    for (let i = 0; i < surfaces.length; i++)
      entries += this.add(surfaces[i], cellsPerBox === FINE);
    return entries;
  }

  add(surface, isExact) {
    const { cutsX, cutsY, cells, columns } = this;
    const { left, right, bottom, top } = surface.box;
    this.column = stripAt(cutsX, left, this.column);
    this.row = stripAt(cutsY, bottom, this.row);
    surface.column = this.column;
    surface.row = this.row;
    let entries = 0;
    for (let { row } = this; cutsY[row] <= top; row++) {
      for (let { column } = this; cutsX[column] <= right; column++) {
        if (isExact && this.isBeside(surface, column, row)) continue;
        const cell = cells[row * columns + column];
        if (cell === null) cells[row * columns + column] = [surface];
        else cell.push(surface);
        entries += 1;
      }
    }
    return entries;
  }

  /** Whether a slanting surface misses a cell that its box overlaps. */
  isBeside({ box, middleX, middleY, ux, uy, halfDepth }, column, row) {
    const left = max(box.left, this.cutsX[column]);
    const right = min(box.right, this.cutsX[column + 1]);
    const bottom = max(box.bottom, this.cutsY[row]);
    const top = min(box.top, this.cutsY[row + 1]);
    const offset = ((left + right) / 2 - middleX) * ux + ((bottom + top) / 2 - middleY) * uy;
    return abs(offset) > halfDepth + ((right - left) * abs(ux) + (top - bottom) * abs(uy)) / 2;
  }

  /** The surfaces that may pass through a hit's point, or null when none does. */
  surfacesAt({ x, y, surface }) {
    const column = stripAt(this.cutsX, x, surface.column);
    return this.cells[stripAt(this.cutsY, y, surface.row) * this.columns + column];
  }
}
