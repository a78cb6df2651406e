import { BEGAN, WAVE } from "../constants.js";
import { scaledJones } from "../laws/jones.js";
import { LAST } from "../scene/Part.js";
import { AIR } from "../scene/Scene.js";

const { EMITTED, REFLECTED } = BEGAN;
const { ISOTROPIC } = WAVE;

/** How many numbers `writeTo` writes. */
export const RAY_SIZE = 19;

/**
 * Light about to travel. A trace changes a few of these in place and allocates no more.
 * No other file lists its fields. A loop over their names would halve a trace's speed, so `copy`,
 * `writeTo` and `readFrom` spell them out, and a test fails when one of them misses a field.
 */
export class Ray {
  constructor() {
    this.x = NaN;
    this.y = NaN;
    /** The unit direction in which its energy flows. */
    this.dx = NaN;
    this.dy = NaN;
    this.wavelengthNm = NaN;
    this.intensity = NaN;
    /** The power that it carries for each unit of intensity. */
    this.weight = NaN;
    /** Stokes parameters over intensity; polarization.js has the conventions. */
    this.s1 = NaN;
    this.s2 = NaN;
    this.s3 = NaN;
    this.medium = AIR;
    /** The surface that it starts on, and the order up to which the sheets there have acted. */
    this.surface = null;
    this.passed = LAST;
    this.bounces = 0;
    this.began = EMITTED;
    this.parent = -1;
    this.source = -1;
    /** In a crystal, ISOTROPIC means that its two waves travel as one ray. */
    this.wave = ISOTROPIC;
    /** In which order it last left a grating, counted toward the grating's +v. */
    this.gratingOrder = 0;
    /** What its way has done to its field. Drawn rays, the only ones to be written, have none. */
    this.jones = null;
  }

  copy(other) {
    this.x = other.x;
    this.y = other.y;
    this.dx = other.dx;
    this.dy = other.dy;
    this.wavelengthNm = other.wavelengthNm;
    this.intensity = other.intensity;
    this.weight = other.weight;
    this.s1 = other.s1;
    this.s2 = other.s2;
    this.s3 = other.s3;
    this.medium = other.medium;
    this.surface = other.surface;
    this.passed = other.passed;
    this.bounces = other.bounces;
    this.began = other.began;
    this.parent = other.parent;
    this.source = other.source;
    this.wave = other.wave;
    this.gratingOrder = other.gratingOrder;
    this.jones = other.jones;
    return this;
  }

  writeTo(numbers, at) {
    numbers[at] = this.x;
    numbers[at + 1] = this.y;
    numbers[at + 2] = this.dx;
    numbers[at + 3] = this.dy;
    numbers[at + 4] = this.wavelengthNm;
    numbers[at + 5] = this.intensity;
    numbers[at + 6] = this.weight;
    numbers[at + 7] = this.s1;
    numbers[at + 8] = this.s2;
    numbers[at + 9] = this.s3;
    numbers[at + 10] = this.medium.order;
    numbers[at + 11] = this.surface === null ? -1 : this.surface.id;
    numbers[at + 12] = this.passed;
    numbers[at + 13] = this.bounces;
    numbers[at + 14] = this.began;
    numbers[at + 15] = this.parent;
    numbers[at + 16] = this.source;
    numbers[at + 17] = this.wave;
    numbers[at + 18] = this.gratingOrder;
  }

  readFrom(numbers, at, { parts, surfaces }) {
    this.x = numbers[at];
    this.y = numbers[at + 1];
    this.dx = numbers[at + 2];
    this.dy = numbers[at + 3];
    this.wavelengthNm = numbers[at + 4];
    this.intensity = numbers[at + 5];
    this.weight = numbers[at + 6];
    this.s1 = numbers[at + 7];
    this.s2 = numbers[at + 8];
    this.s3 = numbers[at + 9];
    const order = numbers[at + 10] | 0;
    const surface = numbers[at + 11] | 0;
    this.medium = order < parts.length ? parts[order] : AIR;
    this.surface = surface < 0 ? null : surfaces[surface];
    this.passed = numbers[at + 12] | 0;
    this.bounces = numbers[at + 13] | 0;
    this.began = numbers[at + 14] | 0;
    this.parent = numbers[at + 15] | 0;
    this.source = numbers[at + 16] | 0;
    this.wave = numbers[at + 17] | 0;
    this.gratingOrder = numbers[at + 18] | 0;
  }

  /** Makes it new light, which starts on no surface and has not yet bounced. */
  beginAs(began, source, parent) {
    this.surface = null;
    this.passed = LAST;
    this.bounces = 0;
    this.began = began;
    this.source = source;
    this.parent = parent;
    this.wave = ISOTROPIC;
    this.gratingOrder = 0;
  }

  /** The law of reflection. */
  bounce({ nx, ny, cos }) {
    this.dx -= 2 * cos * nx;
    this.dy -= 2 * cos * ny;
    this.passed = LAST;
    this.bounces += 1;
    this.began = REFLECTED;
  }

  /** Keeps a part of its power, whatever its polarization. */
  dim(kept) {
    this.intensity *= kept;
    if (this.jones !== null) this.jones = scaledJones(this.jones, Math.sqrt(kept), 0);
  }

  /** Delays its field by a phase in radians. */
  delay(phase) {
    if (this.jones !== null) this.jones = scaledJones(this.jones, Math.cos(phase), Math.sin(phase));
  }
}
