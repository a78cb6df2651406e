// A ray's own axes are p, in the board and to the left of its direction, and s, toward the viewer.
// With fields that go as exp(−iωt): s1 = |Ep|² − |Es|², and s2 + i·s3 = 2·conj(Ep)·Es.
// So s2 = 1 is linear at 45° from p toward s, and s3 = 1 turns from p toward s.
import { cosDeg, RADIANS_PER_DEGREE, sinDeg } from "../../basics/index.js";

const ROUNDING = 1e-9;

/**
 * What a surface does to the two polarizations: it keeps the parts `p` and `s` of their power, and
 * multiplies s2 + i·s3 by `re` + i·`im`, which for amplitudes ap and as is conj(ap)·as.
 */
export class Response {
  constructor(p, s, re, im) {
    this.p = p;
    this.s = s;
    this.re = re;
    this.im = im;
  }

  applyTo(ray) {
    const { s1, s2, s3 } = ray;
    const p = this.p * (1 + s1);
    const s = this.s * (1 - s1);
    const kept = (p + s) / 2;
    ray.intensity *= kept;
    if (kept === 0) return;
    ray.s1 = (p - s) / (p + s);
    if (s2 === 0 && s3 === 0) return;
    ray.s2 = (s2 * this.re - s3 * this.im) / kept;
    ray.s3 = (s2 * this.im + s3 * this.re) / kept;
  }
}

export const PERFECT_CONDUCTOR = new Response(1, 1, -1, 0);
export const BOTH = new Response(1, 1, 1, 0);
export const ONLY_P = new Response(1, 0, 0, 0);
export const ONLY_S = new Response(0, 1, 0, 0);

export function stokesOfSource({ polarization, polAngleDeg }) {
  const isLinear = polarization === "linear";
  return {
    s1: isLinear ? cosDeg(2 * polAngleDeg) : 0,
    s2: isLinear ? sinDeg(2 * polAngleDeg) : 0,
    s3: polarization === "circular" ? 1 : 0,
  };
}

/** Leaves the ray linear along the axis, and returns the part that passes: Malus's law. */
export function polarize(ray, axisDeg) {
  const cos = cosDeg(2 * axisDeg);
  const sin = sinDeg(2 * axisDeg);
  const passed = (1 + ray.s1 * cos + ray.s2 * sin) / 2;
  ray.s1 = cos;
  ray.s2 = sin;
  ray.s3 = 0;
  return Math.max(0, Math.min(1, passed));
}

/** Delays the field across the fast axis: a turn of the Poincaré sphere about that axis. */
export function retard(ray, fastAxisDeg, retardanceDeg) {
  const cos = cosDeg(2 * fastAxisDeg);
  const sin = sinDeg(2 * fastAxisDeg);
  const cosDelay = cosDeg(retardanceDeg);
  const sinDelay = sinDeg(retardanceDeg);
  const along = ray.s1 * cos + ray.s2 * sin;
  const across = ray.s2 * cos - ray.s1 * sin;
  const turned = across * cosDelay - ray.s3 * sinDelay;
  ray.s3 = across * sinDelay + ray.s3 * cosDelay;
  ray.s1 = Math.max(-1, Math.min(1, along * cos - turned * sin));
  ray.s2 = along * sin + turned * cos;
}

/** The major axis of the ellipse, from 0° up to 180°; 0 when there is none. */
export function majorAxisDeg(s1, s2) {
  if (s2 < ROUNDING && s2 > -ROUNDING) return s1 < -ROUNDING ? 90 : 0;
  const degrees = Math.atan2(s2, s1) / 2 / RADIANS_PER_DEGREE;
  return degrees < 0 ? degrees + 180 : degrees;
}

export function polarizationOf(s1, s2, s3) {
  const degree = Math.min(1, Math.hypot(s1, s2, s3));
  const latitude = degree < ROUNDING ? 0 : Math.atan2(s3, Math.hypot(s1, s2));
  return {
    angleDeg: majorAxisDeg(s1, s2),
    ellipticityDeg: latitude / 2 / RADIANS_PER_DEGREE,
    degree,
  };
}
