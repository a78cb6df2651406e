// The power that spread light brings to one screen, from bands in more and more directions. It takes
// far less work than tubes do, but tells nothing else, and cannot find a screen that gets very little.
import { groupBy, sumOf } from "../../basics/index.js";
import { NARROW_MM } from "../diffraction/diffract.js";

const { abs, ceil, log2, max, min, sqrt } = Math;

/** The part of a reading by which it may be off. */
export const BANDS_ERROR = 0.02;

const SECTORS = 32;
const FIRST_BANDS = 4;
// As parts of the reading: its likely error, and the most light that can pass between two bands.
const WITHIN = { error: 0.3 * BANDS_ERROR, gap: BANDS_ERROR };
const LEAST_PART_LANDED = 0.003;
// A sector's error is judged by this part of each neighbour's too, as its own may be small by chance.
const NEIGHBOURS = 0.25;
// Sectors that promise this part of the best one's gain are doubled along with it.
const WORTH_DOUBLING = 0.25;
const LEGS_PER_SEGMENT = 6;
const MOST_SURFACES_WITH_CORNERS = 64;
// Keeps bands off the directions of a bench's own faces.
const OFFSET = 1 / 3e4;
const STEPS = { across: Math.SQRT2 - 1, along: (sqrt(5) - 1) / 2 };

/** What one of the rays that reach some origins gives off, at a part of the way through their power. */
function lightAt({ origins, power }, part) {
  let left = part * power;
  const origin = origins.find((each) => (left -= each.power) < 0) ?? origins.at(-1);
  return origin.lightAt(min(1, 1 + left / origin.power));
}

/** The bands that one element sends within a range of directions. */
class Sector {
  constructor(light, index, count) {
    this.light = light;
    this.index = index;
    this.power = light.power / SECTORS;
    this.count = count;
    /** The mean part of its bands that lands, once they are traced. */
    this.landed = null;
    this.legs = 0;
    this.error = 0;
  }

  /** The mean part that lands of some evenly spaced bands, or null if the budget ends first. */
  *meanOf(run, budget, count, shift) {
    let landed = 0;
    for (let i = 0; i < count; i++) {
      if (budget.isSpent()) return null;
      const k = this.index * count + i + shift;
      const light = lightAt(this.light, ((k + 0.5) * STEPS.across) % 1);
      const turn = (k / count / SECTORS + OFFSET) % 1;
      landed += run.landedFrom(light, ((k + 0.5) * STEPS.along) % 1, turn);
      this.legs += run.legs;
      budget.spent += run.legs / LEGS_PER_SEGMENT;
      if (budget.takesPause()) yield;
    }
    return landed / count;
  }

  /** Puts a new band between each two. How much they differ from those tells the error. */
  *double(run, budget) {
    this.landed ??= yield* this.meanOf(run, budget, this.count, 0);
    const between = yield* this.meanOf(run, budget, this.count, 0.5);
    if (between === null) return;
    this.error = (this.power * abs(between - this.landed)) / 2;
    this.landed = (this.landed + between) / 2;
    this.count *= 2;
  }
}

function varianceOf(own, i, sectors) {
  const beside = (step) => {
    const other = sectors[i - own.index + ((own.index + step) % SECTORS)];
    return other.error ** 2 * max(1, other.count / own.count);
  };
  return (own.error ** 2 + NEIGHBOURS * (beside(1) + beside(SECTORS - 1))) / (1 + 2 * NEIGHBOURS);
}

/** The sectors that need more bands, for a reading of this size. */
function roughestOf(sectors, reading) {
  const sparse = sectors.filter(({ power, count }) => power / count > WITHIN.gap * reading);
  if (sparse.length > 0) return sparse;
  const variances = sectors.map(varianceOf);
  if (sqrt(sumOf(variances)) <= WITHIN.error * reading) return [];
  const gains = sectors.map(({ legs }, i) => variances[i] / legs);
  const least = WORTH_DOUBLING * max(...gains);
  return sectors.filter((_, i) => gains[i] >= least);
}

/** The points at which the chords of two elements' surfaces cross. */
function crossingsOf(surfaces) {
  const crossings = [];
  surfaces.forEach(({ ends: [[ax, ay], [bx, by]], element }, i) => {
    for (const other of surfaces.slice(0, i)) {
      if (other.element === element) continue;
      const [[cx, cy], [dx, dy]] = other.ends;
      const cross = (bx - ax) * (dy - cy) - (by - ay) * (dx - cx);
      const own = ((cx - ax) * (dy - cy) - (cy - ay) * (dx - cx)) / cross;
      const its = ((cx - ax) * (by - ay) - (cy - ay) * (bx - ax)) / cross;
      if (min(own, its) > 0 && max(own, its) < 1)
        crossings.push({ x: ax + own * (bx - ax), y: ay + own * (by - ay) });
    }
  });
  return crossings;
}

const hasNarrowOpening = ({ plate }) =>
  plate !== null && [...plate.openings.values()].some(({ from, to }) => to - from <= NARROW_MM);

/**
 * `{power, isCut}` of what some Origins bring to one screen; or null if that is too little to find in
 * this way, or may be diffracted. Its error is judged against the whole reading, with the light that
 * is `known` to land, or against `scale` if that is more.
 */
export function* powerByBands(layout, origins, { elementId, known, scale }) {
  if (layout.surfaces.some(hasNarrowOpening)) return null;
  const { tracer, budget, corners } = layout;
  const hasFewSurfaces = tracer.surfaces.length <= MOST_SURFACES_WITH_CORNERS;
  const run = tracer.bands({
    element: layout.elements.findIndex(({ id }) => id === elementId),
    corners: hasFewSurfaces ? [...corners, ...crossingsOf(tracer.surfaces)] : [],
  });
  const all = sumOf(origins, ({ power }) => power);
  const sectors = [];
  for (const own of groupBy(origins, ({ element, cause }) => `${element} ${cause}`).values()) {
    const light = { origins: own, power: sumOf(own, ({ power }) => power) };
    const count = 2 ** max(0, ceil(log2(FIRST_BANDS * sqrt(light.power / all))));
    for (let i = 0; i < SECTORS; i++) sectors.push(new Sector(light, i, count));
  }
  for (let rough = sectors; ;) {
    for (const sector of rough) yield* sector.double(run, budget);
    if (sectors.at(-1).landed === null) return null;
    const power = sumOf(sectors, (sector) => sector.power * sector.landed);
    const reading = max(power + known, scale);
    if (reading < LEAST_PART_LANDED * all) return null;
    rough = roughestOf(sectors, reading);
    if (rough.length === 0 || budget.isSpent()) return { power, isCut: budget.isSpent() };
  }
}
