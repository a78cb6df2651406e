import { gradedIndex, gradedSlope } from "../../kinds/index.js";

const { abs, max, min, sqrt } = Math;

// Radians. A step that turns no more than this looks smooth, and is right to a part in 10⁸.
const MOST_TURN = 0.025;
const FEWEST_STEPS_ACROSS = 10;
const STEPS_PER_RADIAN_OF_SWING = 12;
const FINEST_NEAR_CENTRE = 1 / 200;

/**
 * One step along a ray's curve in a graded medium. With ds = n·dt the ray equation is r″ = n∇n,
 * which it solves by the Runge–Kutta–Nyström method.
 */
export class CurveStep {
  constructor() {
    this.body = null;
    this.baseIndex = NaN;
    this.start = { x: NaN, y: NaN, dx: NaN, dy: NaN };
    /** The point last sampled, with its index and n∇n. */
    this.point = { x: NaN, y: NaN, index: NaN, pullX: NaN, pullY: NaN };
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
    const { start } = this;
    start.x = x;
    start.y = y;
    start.dx = dx;
    start.dy = dy;
  }

  sample(shiftX, shiftY) {
    const { body, point, start } = this;
    point.x = start.x + shiftX;
    point.y = start.y + shiftY;
    const grade = body.gradeOf(point);
    point.index = gradedIndex(body.props, this.baseIndex, grade);
    const pull = point.index * gradedSlope(body.props, this.baseIndex, grade);
    point.pullX = pull * (body.hasCorners ? -body.sin : (point.x - body.x) / (grade || 1));
    point.pullY = pull * (body.hasCorners ? body.cos : (point.y - body.y) / (grade || 1));
    return point;
  }

  /** The longest step that is accurate, and turns the ray by no more than `turn` radians. */
  longestMm(turn) {
    const { body } = this;
    const { props } = body;
    const { index, pullX, pullY } = this.sample(0, 0);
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
    const { index: first, pullX: ax, pullY: ay } = this.sample(0, 0);
    const t = lengthMm / first;
    const rateX = first * this.start.dx;
    const rateY = first * this.start.dy;
    const {
      index: middle,
      pullX: bx,
      pullY: by,
    } = this.sample(t * (rateX / 2 + (t * ax) / 8), t * (rateY / 2 + (t * ay) / 8));
    const { pullX: cx, pullY: cy } = this.sample(
      t * (rateX + (t * bx) / 2),
      t * (rateY + (t * by) / 2),
    );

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
