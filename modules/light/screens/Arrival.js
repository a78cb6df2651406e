import { endPowerOf, shareOf } from "../tubes/samples.js";
import { raysOf, wavesOf } from "../waves/phase.js";
import { fieldOf } from "../waves/TubeWave.js";
import { sheetsOf } from "./Sheet.js";

/**
 * A strip that ends on a screen or in an opening. Diffraction makes other arrivals, with `isDiffracted`
 * and with only `way`, `segment`, `from`, `to`, `intensity`, `waves()` and `pathsAt(v)`.
 */
export class Arrival {
  constructor(layout, strip, colour) {
    this.layout = layout;
    this.strip = strip;
    this.colour = colour;
    this.way = strip.way;
    this.isDiffracted = false;
    /** One of its rays. */
    this.segment = strip.samples[0].leg.segment;
    this.from = Infinity;
    this.to = -Infinity;
    for (const { leg } of strip.samples) {
      this.from = Math.min(this.from, leg.segment.v);
      this.to = Math.max(this.to, leg.segment.v);
    }
    this.power = endPowerOf(strip);
    /** The mean of its rays', of 1 at the source. */
    this.intensity = this.power / strip.gain / shareOf(strip);
    /** The part of it that diffraction has not thrown past the optics on its way. */
    this.kept = 1;
    this.ownSheets = null;
    this.ownRays = null;
    this.ownWaves = null;
  }

  sheets() {
    const { lengthMm } = this.layout.surfaces[this.way.surface].props;
    return (this.ownSheets ??= sheetsOf(this.strip, this, lengthMm));
  }

  rays() {
    const { layout, strip, colour, kept } = this;
    return (this.ownRays ??= raysOf(layout, { ...strip, gain: strip.gain * kept }, colour));
  }

  waves() {
    return (this.ownWaves ??= wavesOf(this.way, this.rays()));
  }

  dim(kept) {
    Object.assign(this, { kept: this.kept * kept, ownRays: null, ownWaves: null });
  }

  /** `{pathMm}` of its light at a place on it. */
  pathsAt(v) {
    const wave = this.waves().find(({ from, to }) => v >= from && v <= to);
    return { pathMm: wave ? fieldOf(wave, v).path : this.rays()[0].path };
  }
}
