import { Cubic } from "../Cubic.js";

/**
 * Light with a phase, along a stretch of a screen or plate.
 * @typedef {object} Wave
 * @property {number} from  with `to`, its stretch
 * @property {import("../tubes/Way.js").Way} way
 * @property {object} beam  with `fold`: different folds of one beam add in power
 * @property {(v: number, out: Field) => void} fieldAt
 * @property {(v: number, isRough: boolean) => number} knotAfter  how far on its amplitude is a parabola
 *
 * A wave at one point is (re + i·im)·exp(2πi·path/λ)·jones, and its power in a millimetre is the
 * sum of the squared sizes of that matrix.
 * @typedef {object} Field
 * @property {number} group  its group path
 * @property {number} drift  see Family
 */

/** Room for a Field. It starts with fractions, so that the runtime lays it out for them once. */
export const createField = () => ({
  re: 0.5,
  im: 0.5,
  path: 0.5,
  group: 0.5,
  drift: 0.5,
  jones: [0.5, 0, 0, 0, 0, 0, 0, 0],
});

export function fieldOf(wave, v) {
  const field = createField();
  wave.fieldAt(v, field);
  return field;
}

export function squaredSize(jones) {
  let sum = 0;
  for (let i = 0; i < jones.length; i++) sum += jones[i] * jones[i];
  return sum;
}

const QUARTER_TURNS = [1, 0, -1, 0];
const EVEN_WITHIN = 0.005;
const ROUGH_STEP = 0.75;

/** The wave that some neighbouring rays stand for. */
export class TubeWave {
  /**
   * `rays` are `{place, amount, path, slope, lag, drift, jones, t}` in order of place. The light
   * between two of them is in proportion to the difference of their amounts. Each of the `caustics`
   * that they have touched puts the wave a quarter of a turn ahead.
   */
  constructor(way, rays, caustics) {
    const places = rays.map(({ place }) => place);
    this.way = way;
    this.beam = way;
    this.fold = this;
    this.from = places[0];
    this.to = places[places.length - 1];
    this.rays = rays;
    this.sizes = rays.map(({ jones }) => squaredSize(jones));
    this.amounts = new Cubic(
      places,
      rays.map(({ amount }) => amount),
    );
    this.paths = new Cubic(
      places,
      rays.map(({ path }) => path),
      rays.map(({ slope }) => slope),
    );
    const { slopes } = this.amounts;
    const isLikeFirst = ({ jones }, i) =>
      Math.abs(slopes[i] / slopes[0] - 1) < EVEN_WITHIN &&
      jones.every((part, j) => (part - rays[0].jones[j]) ** 2 <= EVEN_WITHIN ** 2 * this.sizes[0]);
    this.isEven = rays.every(isLikeFirst);
    this.re = QUARTER_TURNS[caustics % 4];
    this.im = QUARTER_TURNS[(caustics + 1) % 4];
  }

  slopeAt(v) {
    return this.paths.slopeAt(v);
  }

  partAt(v, i) {
    const { xs } = this.paths;
    return Math.max(0, Math.min(1, (v - xs[i]) / (xs[i + 1] - xs[i])));
  }

  fieldAt(v, out) {
    const { paths, sizes } = this;
    const i = paths.intervalAt(v);
    const part = this.partAt(v, i);
    const a = this.rays[i];
    const b = this.rays[i + 1];
    const { jones } = out;
    for (let j = 0; j < jones.length; j++) jones[j] = a.jones[j] + part * (b.jones[j] - a.jones[j]);
    // A phase that turns between two rays must not dim the light between them.
    const kept = (sizes[i] + part * (sizes[i + 1] - sizes[i])) / squaredSize(jones);
    const size = kept < Infinity ? Math.sqrt(kept * Math.abs(this.amounts.slopeAt(v, i))) : 0;
    out.re = size * this.re;
    out.im = size * this.im;
    out.path = paths.valueAt(v, i);
    out.group = out.path + a.lag + part * (b.lag - a.lag);
    out.drift = a.drift + part * (b.drift - a.drift);
  }

  /** Among many waves, rough knots keep each one's rays from cutting up all the others. */
  knotAfter(v, isRough) {
    if (this.isEven) return this.to;
    const { xs } = this.paths;
    const i = this.paths.intervalAt(v);
    const beyond = this.partAt(v, i) + ROUGH_STEP - 1;
    if (!isRough || beyond <= 0 || i + 2 === xs.length) return xs[i + 1];
    return xs[i + 1] + beyond * (xs[i + 2] - xs[i + 1]);
  }
}
