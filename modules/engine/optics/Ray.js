import { BEGAN } from "../constants.js";
import { LAST } from "../scene/Part.js";
import { AIR } from "../scene/Scene.js";

const { EMITTED, REFLECTED } = BEGAN;

/** Light about to travel. A trace changes a few of these in place and allocates no more. */
export class Ray {
  constructor() {
    this.x = NaN;
    this.y = NaN;
    /** The unit direction in which its energy flows. */
    this.dx = NaN;
    this.dy = NaN;
    this.wavelengthNm = NaN;
    this.intensity = NaN;
    /** Its share of its source's output for each unit of intensity. */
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
    return this;
  }

  /** Makes it new light, which starts on no surface and has not yet bounced. */
  beginAs(began, source, parent) {
    this.surface = null;
    this.passed = LAST;
    this.bounces = 0;
    this.began = began;
    this.source = source;
    this.parent = parent;
  }

  /** The law of reflection. */
  bounce({ nx, ny, cos }) {
    this.dx -= 2 * cos * nx;
    this.dy -= 2 * cos * ny;
    this.passed = LAST;
    this.bounces += 1;
    this.began = REFLECTED;
  }
}
