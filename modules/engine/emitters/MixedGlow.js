import { sumOf } from "../../basics/index.js";
import { BEGAN, ONE_RAY } from "../constants.js";
import { Ray } from "../optics/Ray.js";
import { Glow } from "./Glow.js";

const LINES_OF_ONE_COLOUR = { [BEGAN.SCATTERED]: 610, [BEGAN.DIFFUSED]: 233 };
// The colours of a ray are traced one after another, so their origins lie close in the list.
const BUNDLES_SEARCHED = 4;

const isWithin = (x, y, radius) => x * x + y * y < radius * radius;

const areAlike = (a, b) =>
  isWithin(a.x - b.x, a.y - b.y, ONE_RAY.mm) && isWithin(a.dx - b.dx, a.dy - b.dy, ONE_RAY.radians);

const isAnotherColourOf = (bundle, { incident, wavelengthNm }) =>
  areAlike(bundle[0].incident, incident) &&
  bundle.every((other) => other.wavelengthNm !== wavelengthNm);

/**
 * The glow of a haze or a rough mirror, which keeps the wavelength of the light. Colours that come
 * as one ray leave along the same lines, so that a white card looks white and a haze blue.
 */
export class MixedGlow extends Glow {
  constructor(origins) {
    super(origins);
    this.bundleOf = new Map();
    this.mostColours = 1;
    /** The line that is being launched, with the origins of its colours and their intensities. */
    this.line = new Ray();
    this.turn = NaN;
    this.colours = [];
    this.intensities = [];
    const bundles = [];
    for (const origin of origins) {
      const bundle =
        bundles.slice(-BUNDLES_SEARCHED).findLast((other) => isAnotherColourOf(other, origin)) ??
        [];
      if (bundle.push(origin) === 1) bundles.push(bundle);
      this.bundleOf.set(origin, bundle);
      this.mostColours = Math.max(this.mostColours, bundle.length);
    }
  }

  plan(portion) {
    this.wanted =
      (portion * LINES_OF_ONE_COLOUR[this.streaks[0].cause]) / Math.cbrt(this.mostColours);
  }

  /** At its thinnest an emitter is a single ray. */
  raysOn(lines) {
    return lines === 1 ? 1 : lines * this.mostColours;
  }

  countAt(density) {
    return this.raysOn(super.countAt(density));
  }

  prepare(density) {
    return this.raysOn(super.prepare(density));
  }

  /** Takes the place and direction of a line, and shares its power among the colours there. */
  startLine(i) {
    const { line } = this;
    const bundle = this.bundleOf.get(super.launch({ ray: line }, i));
    const powers = bundle.map((origin) => origin.powerAt(line));
    const most = Math.max(...powers);
    const { intensity } = bundle[powers.indexOf(most)];
    line.weight *= (line.intensity * most) / sumOf(powers) / intensity;
    this.turn = this.turnOf(i);
    this.colours = bundle;
    this.intensities = powers.map((power) => (intensity * power) / most);
  }

  launch(run, i) {
    if (this.lattice.count === 1 || this.mostColours === 1) {
      super.launch(run, i);
      return;
    }
    const colour = i % this.mostColours;
    if (colour === 0) this.startLine(i / this.mostColours);
    const ray = run.ray.copy(this.line);
    const origin = this.colours[colour];
    origin?.emit(ray, origin.alongAt(this.line), this.turn);
    ray.intensity = this.intensities[colour] ?? 0;
  }
}
