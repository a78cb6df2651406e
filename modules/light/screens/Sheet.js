import { clamp } from "../../basics/index.js";
import { Cubic, foldsOf } from "../Cubic.js";
import { atEnd, runningPowers } from "../tubes/samples.js";

/** Light that is narrower than this is a point. */
export const POINT_MM = 1e-7;

// Gauss's three-point rule on 0 to 1.
const GAUSS = [-1, 0, 1].map((i) => ({
  at: 0.5 + i * Math.sqrt(0.15),
  weight: (8 - 3 * i * i) / 18,
}));

/** Light that lies along a screen without folding, as the power below each place. */
class Sheet {
  constructor(places, powers) {
    this.curve = new Cubic(places, powers);
    this.from = places[0];
    this.to = places[places.length - 1];
    this.power = powers[powers.length - 1];
    this.areas = null;
  }

  powerBelow(v) {
    if (v <= this.from) return 0;
    return v >= this.to ? this.power : this.curve.valueAt(v);
  }

  areaBelow(v) {
    const { curve } = this;
    let area = 0;
    this.areas ??= curve.xs.map((x, i) => (i === 0 ? 0 : (area += curve.areaTo(x, i - 1))));
    const inside = clamp(v, this.from, this.to);
    const i = curve.intervalAt(inside);
    return this.areas[i] + curve.areaTo(inside, i) + this.power * Math.max(0, v - this.to);
  }

  /** The mean of `powerBelow` between two places. */
  meanPowerBelow(a, b) {
    if (Math.abs(b - a) < POINT_MM) return this.powerBelow(a);
    return (this.areaBelow(b) - this.areaBelow(a)) / (b - a);
  }

  /** Its mean place, and the mean square of the distance from that. */
  moments() {
    const { curve, from } = this;
    let first = 0;
    let second = 0;
    for (let i = 0; i + 1 < curve.xs.length; i++) {
      const width = curve.xs[i + 1] - curve.xs[i];
      for (let g = 0; g < GAUSS.length; g++) {
        const v = curve.xs[i] + GAUSS[g].at * width;
        const part = (GAUSS[g].weight * width * curve.slopeAt(v, i)) / this.power;
        first += part * (v - from);
        second += part * (v - from) ** 2;
      }
    }
    return { mean: from + first, variance: Math.max(0, second - first * first) };
  }
}

/** The sheets of a strip that lands from `from` to `to` on a screen. */
export function sheetsOf(strip, { from, to }, lengthMm) {
  const powers = runningPowers(strip, atEnd);
  if (to - from < POINT_MM) {
    // A point on the very end of a screen is all on it.
    const reach = POINT_MM / 1000;
    const v = clamp((from + to) / 2, reach - lengthMm / 2, lengthMm / 2 - reach);
    return powers.at(-1) > 0 ? [new Sheet([v - reach, v + reach], [0, powers.at(-1)])] : [];
  }
  const places = strip.samples.map(({ leg }) => leg.segment.v);
  const sheetOf = (fold) =>
    new Sheet(
      fold.map((i) => places[i]),
      fold.map((i) => Math.abs(powers[i] - powers[fold[0]])),
    );
  return foldsOf(places)
    .map(sheetOf)
    .filter(({ power }) => power > 0);
}
