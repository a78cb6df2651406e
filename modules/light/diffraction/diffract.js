// Replaces or corrects the arrivals behind each opening that has a lit edge, in the light's order.
import { groupBy, nearest } from "../../basics/index.js";
import { Arrival } from "../screens/Arrival.js";
import { spansOf } from "../tubes/stretches.js";
import { FAINTEST, lightsEdge, NARROW_MM, Passage } from "./Passage.js";

export { NARROW_MM };

const { max } = Math;

// In lobes of an earlier slit's pattern: an opening diffracts it again if it holds only a few, or
// cuts it near its beam and holds not too many to add up.
const LOBES = { few: 16, near: 8, most: 100 };

const isPattern = ({ isDiffracted, pathsAt }) => isDiffracted && pathsAt !== null;

const cutsPattern = ({ lobes, lobesToEnd }) =>
  lobes < LOBES.few || (lobesToEnd < LOBES.near && lobes < LOBES.most);

class Diffraction {
  constructor(layout, tubes, landed, colour) {
    this.layout = layout;
    this.colour = colour;
    this.spans = spansOf(tubes);
    const inSlits = tubes.inOpenings.map((strip) => new Arrival(layout, strip, colour));
    this.arrivals = groupBy([...landed, ...inSlits], ({ way }) => way);
    this.asRays = new Map(this.arrivals);
    this.waiting = new Set(inSlits.map(({ way }) => way));
    this.references = new Map();
    this.brightest = new Map();
    inSlits.forEach((arrival) => this.noteBrightness(arrival));
    this.isCut = false;
  }

  noteBrightness({ way: { surface }, intensity }) {
    this.brightest.set(surface, max(this.brightest.get(surface) ?? 0, intensity));
  }

  /** Behind a fine slit, light too faint for fans of its own would stand out as a thin bright line. */
  dropBehind(opening, isDropped) {
    this.layout.budget.spent += this.arrivals.size / 8;
    for (const way of this.arrivals.keys()) {
      if (way.comesAfter((each) => each === opening) && isDropped(way)) this.arrivals.delete(way);
    }
  }

  *pass(way, widestMm) {
    const { layout, arrivals } = this;
    const { plate } = layout.surfaces[way.surface];
    const opening = plate.openings.get(way.opening);
    if (opening === undefined || opening.to - opening.from > widestMm) return;
    const all = arrivals.get(way) ?? [];
    const isNarrow = opening.to - opening.from <= NARROW_MM;
    const least = this.brightest.get(way.surface) * (isNarrow ? FAINTEST.narrow : FAINTEST.wide);
    const lit = all.filter(({ intensity, strip }) => intensity >= least && !strip?.isStandIn);
    const isFine = plate.isFine && !plate.isRuled;
    if (lit.length === 0 && isFine) this.dropBehind(way, () => true);
    const diffracts = (arrival) =>
      (!arrival.isDiffracted || cutsPattern(arrival)) &&
      [-1, 1].some((side) => lightsEdge(arrival, opening, side));
    if (!lit.some(diffracts)) return;

    const passage = layout.budget.isSpent() ? null : new Passage(this, way, lit);
    if (passage !== null) yield* passage.settle(opening);
    this.isCut ||= layout.budget.isSpent();
    if (this.isCut) return;
    const { changes } = passage;
    if (isFine && passage.sharpWays === 0) {
      this.dropBehind(way, (later) => !changes.has(later) && later.faces !== way.faces);
    }
    changes.forEach((change, later) => {
      // An opening that is lit by tubes corrects those, not the pattern of an opening before it.
      const isStale = !lit[0].isDiffracted && arrivals.get(later)?.some(isPattern);
      arrivals.set(later, change((isStale ? this.asRays : arrivals).get(later) ?? []));
      if (later.opening < 0) return;
      this.waiting.add(later);
      arrivals.get(later).forEach((arrival) => this.noteBrightness(arrival));
    });
  }
}

/**
 * What becomes of a family's `landed` Arrivals when openings up to `widestMm` diffract: the
 * `arrivals` on screens, and whether the budget cut it short.
 */
export function* diffract(layout, tubes, landed, colour, widestMm) {
  const diffraction = new Diffraction(layout, tubes, landed, colour);
  const { waiting } = diffraction;
  while (waiting.size > 0) {
    const { depth } = nearest(waiting, (way) => way.depth, Infinity);
    for (const way of Array.from(waiting).filter((each) => each.depth === depth)) {
      waiting.delete(way);
      yield* diffraction.pass(way, widestMm);
    }
  }
  const arrivals = Array.from(diffraction.arrivals.values())
    .flat()
    .filter(({ way }) => layout.surfaces[way.surface].isScreen);
  return { arrivals, isCut: diffraction.isCut };
}
