import { sumOf } from "../../basics/index.js";
import { BEGAN } from "../constants.js";
import { Glow } from "./Glow.js";

const LINES_OF_ONE_COLOUR = { [BEGAN.SCATTERED]: 610, [BEGAN.DIFFUSED]: 233 };
// The colours of a ray are traced one after another, so their origins lie close in the list.
const BUNDLES_SEARCHED = 4;
const ALIKE_WITHIN = Object.entries({
  x: 1e-6,
  y: 1e-6,
  dx: 1e-8,
  dy: 1e-8,
  s1: 0.001,
  s2: 0.001,
  s3: 0.001,
});

const areColoursOfOneRay = (a, b) =>
  a.wavelengthNm !== b.wavelengthNm &&
  ALIKE_WITHIN.every(
    ([name, tolerance]) => Math.abs(a.incident[name] - b.incident[name]) < tolerance,
  );

/**
 * The glow of a haze or a rough mirror, which keeps the wavelength of the light. Colours that come
 * as one ray leave along the same lines, so that a white card looks white and a haze blue.
 */
export class MixedGlow extends Glow {
  constructor(origins) {
    super(origins);
    this.bundleOf = new Map();
    this.mostColours = 1;
    const bundles = [];
    for (const origin of origins) {
      const bundle =
        bundles.slice(-BUNDLES_SEARCHED).find(([first]) => areColoursOfOneRay(first, origin)) ?? [];
      if (bundle.push(origin) === 1) bundles.push(bundle);
      this.bundleOf.set(origin, bundle);
      this.mostColours = Math.max(this.mostColours, bundle.length);
    }
  }

  plan(_scene, portion) {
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

  launch(run, i) {
    const { ray } = run;
    const bundle = this.bundleOf.get(super.launch(run, Math.floor(i / this.mostColours)));
    if (this.lattice.count === 1 || this.mostColours === 1) return;
    const colour = i % this.mostColours;
    if (colour >= bundle.length) {
      ray.intensity = 0;
      return;
    }
    const powers = bundle.map((origin) => origin.powerAt(ray));
    const [share, most] = [ray.intensity * ray.weight, Math.max(...powers)];
    const { intensity } = bundle[powers.indexOf(most)];
    ray.wavelengthNm = bundle[colour].wavelengthNm;
    ray.parent = bundle[colour].parent;
    ray.intensity = (intensity * powers[colour]) / most;
    ray.weight = (share * most) / sumOf(powers) / intensity;
  }
}
