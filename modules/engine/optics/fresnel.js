import { reflectedAmplitude } from "../laws/faces.js";
import { filmAmplitudes } from "../laws/films.js";
import { Response } from "./polarization.js";

const { sqrt } = Math;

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
    this.transmission = new Response(NaN, NaN, NaN, NaN);
  }

  solve(isCoated) {
    const { s, p, reflection, transmission } = this;
    s.solve(isCoated);
    p.solve(isCoated);
    reflection.set(p.re, p.im, s.re, s.im);
    transmission.set(sqrt(1 - p.reflectance), 0, sqrt(1 - s.reflectance), 0);
  }

  /** The same with a thin film between the two sides, for light with this n·sin θ. */
  solveFilm({ filmNm, filmIndex }, tangential, wavelengthNm) {
    const { s, p, reflection, transmission } = this;
    const depth = (2 * Math.PI * filmNm) / wavelengthNm;
    const square = filmIndex * filmIndex;
    const layerSquared = square - tangential * tangential;
    const ofS = filmAmplitudes(s.near, layerSquared, s.farSquared, depth);
    const ofP = filmAmplitudes(p.near, layerSquared / square ** 2, p.farSquared, depth * square);
    reflection.set(ofP.rRe, ofP.rIm, ofS.rRe, ofS.rIm);
    transmission.set(ofP.tRe, ofP.tIm, ofS.tRe, ofS.tIm);
    // Rays run to the middle of the film, so their paths already count the room that it takes.
    reflection.advance(depth * s.near);
    transmission.advance((depth * (s.near + sqrt(Math.max(0, s.farSquared)))) / 2);
  }
}
