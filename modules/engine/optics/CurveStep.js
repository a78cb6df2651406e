import { gradedIndex, gradedSlope } from "../../kinds/index.js";

const { abs, max, min, sqrt } = Math;

// Radians. A step that turns no more than this looks smooth, and is right to a part in 10⁸.
const MOST_TURN = 0.025;
const FEWEST_STEPS_ACROSS = 10;
const STEPS_PER_RADIAN_OF_SWING = 12;
const FINEST_NEAR_CENTRE = 1 / 200;

/** A point, with its index and n∇n. */
const blankSample = () => ({ x: NaN, y: NaN, index: NaN, pullX: NaN, pullY: NaN });

/**
 * One step along a ray's curve in a graded medium. With ds = n·dt the ray equation is r″ = n∇n,
 * which it solves by the Runge–Kutta–Nyström method.
 */
export class CurveStep {
  constructor() {
    this.body = null;
    this.baseIndex = NaN;
    this.start = blankSample();
    this.startDx = NaN;
    this.startDy = NaN;
    this.ahead = blankSample();
    /** The straight line to the step's end, the direction there, and the optical path on the way. */
    this.chordX = NaN;
    this.chordY = NaN;
    this.chordMm = NaN;
    this.endDx = NaN;
    this.endDy = NaN;
    this.pathMm = NaN;
  }

  beginAt({ x, y, dx, dy, medium, wavelengthNm }) {
    this.body = medium;
    this.baseIndex = medium.matter.at(wavelengthNm).index;
    this.startDx = dx;
    this.startDy = dy;
    this.sample(this.start, x, y);
  }

  sample(point, x, y) {
    const { body } = this;
    const { props, hasCorners } = body;
    point.x = x;
    point.y = y;
    const grade = body.gradeOf(point);
    const index = gradedIndex(props, this.baseIndex, grade);
    const pull = index * gradedSlope(props, index, grade);
    point.index = index;
    point.pullX = pull * (hasCorners ? -body.sin : (x - body.x) / (grade || 1));
    point.pullY = pull * (hasCorners ? body.cos : (y - body.y) / (grade || 1));
    return point;
  }

  /** The longest step that is accurate, and turns the ray by no more than `turn` radians. */
  longestMm(turn) {
    const { body } = this;
    const { props } = body;
    const { index, pullX, pullY } = this.start;
    const acrossMm = sqrt(body.area) / FEWEST_STEPS_ACROSS;
    // A slope in a disc makes a cone, whose gradient turns about at the centre.
    const hasApex = !body.hasCorners && props.indexSlopePerMm !== 0;
    return min(
      acrossMm,
      (min(turn, MOST_TURN) * index * index) / sqrt(pullX * pullX + pullY * pullY),
      sqrt(index / abs(2 * props.indexFallPerMm2)) / STEPS_PER_RADIAN_OF_SWING,
      hasApex ? max(body.gradeOf(this.start) / 4, acrossMm * FINEST_NEAR_CENTRE) : Infinity,
    );
  }

  take(lengthMm) {
    const { x, y, index: first, pullX: ax, pullY: ay } = this.start;
    const { ahead } = this;
    const t = lengthMm / first;
    const rateX = first * this.startDx;
    const rateY = first * this.startDy;
    this.sample(ahead, x + t * (rateX / 2 + (t * ax) / 8), y + t * (rateY / 2 + (t * ay) / 8));
    const { index: middle, pullX: bx, pullY: by } = ahead;
    this.sample(ahead, x + t * (rateX + (t * bx) / 2), y + t * (rateY + (t * by) / 2));
    const { pullX: cx, pullY: cy } = ahead;

    const meanX = rateX + (t * (ax + 2 * bx)) / 6;
    const meanY = rateY + (t * (ay + 2 * by)) / 6;
    const mean = sqrt(meanX * meanX + meanY * meanY);
    this.chordX = meanX / mean;
    this.chordY = meanY / mean;
    this.chordMm = t * mean;

    const endX = rateX + (t * (ax + 4 * bx + cx)) / 6;
    const endY = rateY + (t * (ay + 4 * by + cy)) / 6;
    const last = sqrt(endX * endX + endY * endY);
    this.endDx = endX / last;
    this.endDy = endY / last;
    this.pathMm = (t * (first * first + 4 * middle * middle + last * last)) / 6;
  }
}
