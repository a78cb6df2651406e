import { Response } from "./polarization.js";

const { sqrt } = Math;

/** From the continuity of the tangential fields. A side's term is n·cos θ for s, cos θ / n for p. */
export const reflectedAmplitude = (near, far) => (near - far) / (near + far);

/** One polarization at a face. Past the critical angle `far` is imaginary, and r is a pure phase. */
class Amplitude {
  constructor() {
    this.near = NaN;
    this.farSquared = NaN;
    this.re = NaN;
    this.im = NaN;
    this.reflectance = NaN;
  }

  solve(isCoated) {
    const { near, farSquared } = this;
    if (farSquared > 0) {
      const far = sqrt(farSquared);
      const r = isCoated ? 0 : reflectedAmplitude(near, far);
      this.re = r;
      this.im = 0;
      this.reflectance = r * r;
    } else {
      const size = near * near - farSquared;
      this.re = size > 0 ? (near * near + farSquared) / size : 1;
      this.im = size > 0 ? (-2 * near * sqrt(-farSquared)) / size : 0;
      this.reflectance = 1;
    }
  }
}

/** Fresnel's equations. Set `near` and `farSquared` of `s` and `p`, then `solve`. */
export class Fresnel {
  constructor() {
    this.s = new Amplitude();
    this.p = new Amplitude();
    this.reflection = new Response(NaN, NaN, NaN, NaN);
    this.transmission = new Response(NaN, NaN, NaN, 0);
  }

  solve(isCoated) {
    const { s, p, reflection, transmission } = this;
    s.solve(isCoated);
    p.solve(isCoated);
    reflection.p = p.reflectance;
    reflection.s = s.reflectance;
    reflection.re = p.re * s.re + p.im * s.im;
    reflection.im = p.re * s.im - p.im * s.re;
    transmission.p = 1 - p.reflectance;
    transmission.s = 1 - s.reflectance;
    transmission.re = sqrt(transmission.p * transmission.s);
  }
}
