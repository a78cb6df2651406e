// Where the crests of a ribbon lie at each phase. A crest joins the points of equal phase.
import { clamp } from "../../basics/index.js";

const { abs, ceil, floor, max, min, sqrt } = Math;

const MARGIN = 8;
/** In a plane, passing a focus puts a wave a quarter of a wavelength ahead. */
const WAVES_PER_FOCUS = 0.25;
const NO_FOCUS = { passed: 0, nextMm: Infinity };

/** An Edge with its `path` at its start, and the length of a step of path along it. */
const withPaths = (edge, { pathMm, index }, shiftSteps, stepMm) => ({
  ...edge,
  path: pathMm / stepMm + shiftSteps,
  stride: (stepMm * edge.perMm) / index,
});

/** The steps of path between which an edge is level with some part of the frame. */
function stepsInView({ x, y, dx, dy, length, path, stride }, { width, height }) {
  const middle = (width / 2 - x) * dx + (height / 2 - y) * dy;
  const reach = (abs(dx) * width + abs(dy) * height) / 2 + MARGIN;
  return [middle - reach, middle + reach].map((along) => path + clamp(along, 0, length) / stride);
}

/**
 * One tube of a ribbon. `crossAt(step)` finds the piece of a crest in it. Beyond its focus, which is
 * `nextMm` from its start, each crest is `gain` steps further on.
 */
class Tube {
  constructor(a, b, power, lossPerMm, frame, nextMm, gain) {
    const [ofA, ofB] = [stepsInView(a, frame), stepsInView(b, frame)];
    this.a = a;
    this.b = b;
    this.power = power;
    this.loss = lossPerMm / a.perMm;
    this.frame = frame;
    this.focusStep = a.path + (nextMm * a.perMm) / a.stride;
    this.gain = gain;
    this.firstStep = ceil(min(ofA[0], ofB[0]) - gain);
    this.lastStep = floor(max(ofA[1], ofB[1]));
    /** The piece runs from (x1, y1) to (x2, y2), and carries the power `level` for each point. */
    this.x1 = this.y1 = this.x2 = this.y2 = this.level = 0.5;
  }

  /** Whether the crest crosses the tube in view. A slanting face cuts it short. */
  crossAt(step) {
    if (step < this.firstStep || step > this.lastStep) return false;
    const { a, b, frame } = this;
    const path = step > this.focusStep ? step + this.gain : step;
    const onA = (path - a.path) * a.stride;
    const onB = (path - b.path) * b.stride;
    const leftOfA = a.length - onA;
    const leftOfB = b.length - onB;
    if ((onA < 0 && onB < 0) || (leftOfA <= 0 && leftOfB <= 0)) return false;
    const atStart = onA / (onA - onB);
    const atEnd = leftOfA / (leftOfA - leftOfB);
    const from = max(onA < 0 ? atStart : 0, leftOfA < 0 ? atEnd : 0);
    const to = min(onB < 0 ? atStart : 1, leftOfB < 0 ? atEnd : 1);
    const x = a.x + onA * a.dx;
    const y = a.y + onA * a.dy;
    const acrossX = b.x + onB * b.dx - x;
    const acrossY = b.y + onB * b.dy - y;
    const x1 = (this.x1 = x + from * acrossX);
    const y1 = (this.y1 = y + from * acrossY);
    const x2 = (this.x2 = x + to * acrossX);
    const y2 = (this.y2 = y + to * acrossY);
    const kept = this.loss === 0 ? 1 : Math.exp((-this.loss * max(0, onA + onB)) / 2);
    this.level = (this.power * kept) / (1e-9 + sqrt(acrossX * acrossX + acrossY * acrossY));
    return (
      to > from &&
      max(x1, x2) > -MARGIN &&
      max(y1, y2) > -MARGIN &&
      min(x1, x2) < frame.width + MARGIN &&
      min(y1, y2) < frame.height + MARGIN
    );
  }
}

/** A ribbon's tubes, in which crests are numbered by steps of `stepMm` of optical path, `phases` to a wave. */
export function tubesOf(
  { rays, powers, lossPerMm, earlierShift, foci },
  edges,
  { stepMm, phases },
  frame,
) {
  return powers
    .map((power, i) => {
      const { passed, nextMm } = foci?.[i] ?? NO_FOCUS;
      const shift = earlierShift - passed * WAVES_PER_FOCUS;
      const side = (k) => withPaths(edges[k], rays[k], (shift + rays[k].shift) * phases, stepMm);
      return new Tube(
        side(i),
        side(i + 1),
        power,
        lossPerMm,
        frame,
        nextMm,
        WAVES_PER_FOCUS * phases,
      );
    })
    .filter(({ firstStep, lastStep }) => lastStep >= firstStep);
}
