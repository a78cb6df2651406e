const NO_FACES = Object.freeze([]);
const SCRAMBLE = 0x9e3779b1 | 0;

/** Light that more faces than this have partly reflected has no steady phase. */
const MOST_ECHOING_FACES = 2;

/** One sequence of surfaces, and of choices at them. Ways form a tree, so equal ones are identical. */
export class Way {
  /** `step` is a Leg, or a Way of another tree. */
  constructor(before = null, step = null) {
    this.before = before;
    this.branch = step?.branch ?? 0;
    this.ending = step?.ending ?? 0;
    this.surface = step?.surface ?? -1;
    this.opening = step?.opening ?? -1;
    this.order = step?.order ?? 0;
    this.isGhost = step?.isGhost ?? false;
    this.isFocused = step?.isFocused ?? false;
    this.depth = before === null ? 0 : before.depth + 1;
    this.hasIdealLens = this.isFocused || (before !== null && before.hasIdealLens);
    /** The faces that have partly reflected it, as far as they matter. */
    this.faces = before === null ? NO_FACES : before.facesAfter(this.isGhost);
    /** The orders in which it has left gratings. */
    this.orders = before?.orders ?? "";
    if (this.order !== 0) this.orders += ` ${this.order}`;
    // The ways that follow it form a search tree, since a Map for each would cost more than its rays.
    this.onward = null;
    this.left = null;
    this.right = null;
  }

  facesAfter(isGhost) {
    const { faces, surface } = this;
    const isNew = isGhost && faces.length <= MOST_ECHOING_FACES && !faces.includes(surface);
    return isNew ? [...faces, surface] : faces;
  }

  next(step) {
    const { ending, branch } = step;
    let way = (this.onward ??= new Way(this, step));
    let turns = Math.imul(Math.imul(ending, SCRAMBLE) + branch, SCRAMBLE);
    for (; way.ending !== ending || way.branch !== branch; turns <<= 1)
      way = turns < 0 ? (way.left ??= new Way(this, step)) : (way.right ??= new Way(this, step));
    return way;
  }

  /** This way, and then the whole of one from another tree. */
  followedBy(other) {
    return other.stepsAfter(null).reduce((way, step) => way.next(step), this);
  }

  /** The ways that lead from an earlier one, or from the root, to this one. */
  stepsAfter(earlier) {
    const steps = [];
    for (let way = this; way !== earlier && way.before !== null; way = way.before) steps.push(way);
    return steps.reverse();
  }

  comesAfter(test) {
    for (let way = this.before; way !== null; way = way.before) if (test(way)) return true;
    return false;
  }

  /**
   * The echoes in one plate interfere. Those of two plates do not, as no real ones are equally thick
   * to a part of a wavelength.
   */
  interferesWith({ faces }) {
    let count = this.faces.length;
    for (let i = 0; i < faces.length; i++) if (!this.faces.includes(faces[i])) count++;
    return count <= MOST_ECHOING_FACES;
  }
}
