import { isBounded } from "./surface.js";

const { abs, PI, SQRT2 } = Math;

const NUDGE = 1e-6;
const MOST_ROUNDS = 12;
const FIT_WITHIN = 0.02;
// Where rim rays are lost, or will not settle, rays nearer the middle stand in for them.
const RETREAT = { factor: 0.6, least: 0.1, afterRound: 4 };

const radiusOf = ({ outerMm, isSquare }) => (isSquare ? SQRT2 * outerMm : outerMm);

/**
 * Those rays of a Start that fill one edge of a Path, the stop. They are an ellipse among the Start's
 * (a, b), which a point (x, y) of the unit disc maps to: (a + ax·x + ay·y, b + bx·x + by·y).
 */
export class Pupil {
  constructor(path, start, stop = -1, a = 0, b = 0, ax = 1, ay = 0, bx = 0, by = 1) {
    this.path = path;
    this.start = start;
    this.stop = stop;
    this.a = a;
    this.b = b;
    this.ax = ax;
    this.ay = ay;
    this.bx = bx;
    this.by = by;
  }

  get area() {
    return PI * abs(this.ax * this.by - this.ay * this.bx);
  }

  /** Sets the path's ray going. */
  launch(x, y) {
    const { ray } = this.path;
    this.start(ray, this.a + this.ax * x + this.ay * y, this.b + this.bx * x + this.by * y);
    return ray;
  }

  /** The path's ray at its end, clear of the edges or not; null if it is lost on the way. */
  trace(x, y, tuning, lastEdge) {
    const ray = this.launch(x, y);
    return this.path.trace(tuning, lastEdge) ? ray : null;
  }

  /** The same ellipse for another Start, moved by (da, db). */
  moved(start, da = 0, db = 0, path = this.path) {
    const { stop, a, b, ax, ay, bx, by } = this;
    return new Pupil(path, start, stop, a + da, b + db, ax, ay, bx, by);
  }

  /** The same stop as another Start fills it, solved from that guess; or null. */
  aimedFrom(start, tuning, da, db) {
    return this.moved(start, da, db).fit(tuning);
  }

  /** Solves four rim rays onto the real stop. Returns itself, or null if they cannot get there. */
  fit(tuning, within = FIT_WITHIN) {
    let reach = 1;
    for (let round = 0; round < MOST_ROUNDS && reach > RETREAT.least; round++) {
      const error = this.correct(tuning, reach);
      if (error < within) return this;
      if (Number.isNaN(error) || (round >= RETREAT.afterRound && error > 0.1))
        reach *= RETREAT.factor;
    }
    return null;
  }

  /** One step of Newton's method, whose Jacobian the rim rays give. Returns how far out they were. */
  correct(tuning, reach) {
    const { stop } = this;
    const edge = this.path.edges[stop];
    let [v, z, vx, zx, vy, zy] = [0, 0, 0, 0, 0, 0];
    for (let i = 0; i < 4; i++) {
      const side = i % 2 === 0 ? 1 : -1;
      const x = i < 2 ? side : 0;
      const y = side - x;
      const ray = this.trace(x * reach, y * reach, tuning, stop);
      if (ray === null) return NaN;
      const hitV = ray.edgeV[stop] / radiusOf(edge);
      const hitZ = (ray.edgeZ[stop] * edge.zScale) / radiusOf(edge);
      v += hitV / 4;
      z += hitZ / 4;
      vx += (x * hitV) / (2 * reach);
      zx += (x * hitZ) / (2 * reach);
      vy += (y * hitV) / (2 * reach);
      zy += (y * hitZ) / (2 * reach);
    }
    const determinant = vx * zy - vy * zx;
    if (!(abs(determinant) > 0)) return NaN;
    const { ax, ay, bx, by } = this;
    this.ax = (ax * zy - ay * zx) / determinant;
    this.ay = (ay * vx - ax * vy) / determinant;
    this.bx = (bx * zy - by * zx) / determinant;
    this.by = (by * vx - bx * vy) / determinant;
    this.a -= this.ax * v + this.ay * z;
    this.b -= this.bx * v + this.by * z;
    return abs(v) + abs(z) + abs(vx - 1) + abs(zy - 1) + abs(vy) + abs(zx);
  }
}

/**
 * The Pupil of the edge that most limits the rays around one that is known to pass, at (a, 0). Null
 * if no edge closes round the light. Only edges that `mayStop` are considered.
 */
export function findPupil(path, tuning, start, a, mayStop = () => true) {
  const probe = new Pupil(path, start, -1, a, 0, NUDGE, 0, 0, NUDGE);
  const heights = probe.trace(0, 0, tuning)?.edgeV.slice();
  const ray = heights && probe.trace(1, 1, tuning);
  if (!ray) return null;
  let least = Infinity;
  path.edges.forEach((edge, i) => {
    const swept = abs((ray.edgeV[i] - heights[i]) * ray.edgeZ[i] * edge.zScale);
    const area = radiusOf(edge) ** 2 / swept;
    if (isBounded(edge) && mayStop(edge) && area < least) [least, probe.stop] = [area, i];
  });
  return probe.stop < 0 ? null : probe.fit(tuning);
}

const WALK = { longestStride: 1 / 4, mostFalls: 8 };

/**
 * Carries a pupil through `startAt(part)`, from 0 to 1. Each stride is aimed along the last, and is
 * halved where it loses the pupil, as it may in a wide-angle lens. Null if it stays lost.
 */
export function walkPupil(pupil, tuning, startAt) {
  let [here, done, stride, falls, slopeA, slopeB] = [pupil, 0, WALK.longestStride, 0, 0, 0];
  while (done < 1) {
    stride = Math.min(stride, WALK.longestStride, 1 - done);
    const next = here.aimedFrom(startAt(done + stride), tuning, slopeA * stride, slopeB * stride);
    if (next) {
      [slopeA, slopeB] = [(next.a - here.a) / stride, (next.b - here.b) / stride];
      [here, done, stride] = [next, done + stride, 2 * stride];
    } else if (++falls > WALK.mostFalls) return null;
    else stride /= 2;
  }
  return here;
}
