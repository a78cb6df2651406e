// A ray's own axes are p, in the board and to the left of its direction, and s, toward the viewer.
// With fields that go as exp(−iωt): s1 = |Ep|² − |Es|², and s2 + i·s3 = 2·conj(Ep)·Es.
// So s2 = 1 is linear at 45° from p toward s, and s3 = 1 turns from p toward s.
import { cosDeg, RADIANS_PER_DEGREE, sinDeg } from "../../basics/index.js";
import { jonesProduct, polarizerJones, respondedJones, retarderJones } from "../laws/jones.js";

const ROUNDING = 1e-9;

/** What a surface does to a field: it multiplies its p part and its s part by complex numbers. */
export class Response {
  constructor(pRe, pIm, sRe, sIm) {
    this.set(pRe, pIm, sRe, sIm);
  }

  set(pRe, pIm, sRe, sIm) {
    this.pRe = pRe;
    this.pIm = pIm;
    this.sRe = sRe;
    this.sIm = sIm;
    /** The parts of each polarization's power that it keeps. */
    this.p = pRe * pRe + pIm * pIm;
    this.s = sRe * sRe + sIm * sIm;
  }

  /** Puts both parts ahead by a phase in radians. */
  advance(phase) {
    const { pRe, pIm, sRe, sIm } = this;
    const cos = Math.cos(phase);
    const sin = Math.sin(phase);
    this.set(
      pRe * cos + pIm * sin,
      pIm * cos - pRe * sin,
      sRe * cos + sIm * sin,
      sIm * cos - sRe * sin,
    );
  }

  applyTo(ray) {
    const { s1, s2, s3 } = ray;
    const p = this.p * (1 + s1);
    const s = this.s * (1 - s1);
    const kept = (p + s) / 2;
    ray.intensity *= kept;
    if (kept === 0) return;
    ray.s1 = (p - s) / (p + s);
    if (s2 !== 0 || s3 !== 0 || ray.jones !== null) this.shiftPhases(ray, kept);
  }

  shiftPhases(ray, kept) {
    const { pRe, pIm, sRe, sIm } = this;
    const { s2, s3, jones } = ray;
    const re = pRe * sRe + pIm * sIm;
    const im = pRe * sIm - pIm * sRe;
    ray.s2 = (s2 * re - s3 * im) / kept;
    ray.s3 = (s2 * im + s3 * re) / kept;
    if (jones !== null && (pRe !== 1 || sRe !== 1)) ray.jones = respondedJones(jones, this);
  }
}

export const PERFECT_CONDUCTOR = new Response(1, 0, -1, 0);
export const ONLY_P = new Response(1, 0, 0, 0);
export const ONLY_S = new Response(0, 0, 1, 0);

export function stokesOfSource({ polarization, polAngleDeg }) {
  const isLinear = polarization === "linear";
  return {
    s1: isLinear ? cosDeg(2 * polAngleDeg) : 0,
    s2: isLinear ? sinDeg(2 * polAngleDeg) : 0,
    s3: polarization === "circular" ? 1 : 0,
  };
}

/** Keeps the part of the ray that is linear along the axis: Malus's law. */
export function polarize(ray, axisDeg) {
  const cos = cosDeg(2 * axisDeg);
  const sin = sinDeg(2 * axisDeg);
  const passed = (1 + ray.s1 * cos + ray.s2 * sin) / 2;
  ray.s1 = cos;
  ray.s2 = sin;
  ray.s3 = 0;
  ray.intensity *= Math.max(0, Math.min(1, passed));
  if (ray.jones !== null) ray.jones = jonesProduct(polarizerJones(cos, sin), ray.jones);
}

/** Delays the state opposite to (a1, a2, a3): a turn of the Poincaré sphere about that axis. */
export function turnPolarization(ray, a1, a2, a3, delayDeg) {
  const { s1, s2, s3, jones } = ray;
  const cos = cosDeg(delayDeg);
  const sin = sinDeg(delayDeg);
  const along = (a1 * s1 + a2 * s2 + a3 * s3) * (1 - cos);
  ray.s1 = Math.max(-1, Math.min(1, s1 * cos + (a2 * s3 - a3 * s2) * sin + a1 * along));
  ray.s2 = s2 * cos + (a3 * s1 - a1 * s3) * sin + a2 * along;
  ray.s3 = s3 * cos + (a1 * s2 - a2 * s1) * sin + a3 * along;
  if (jones === null) return;
  ray.jones = jonesProduct(retarderJones(a1, a2, a3, delayDeg * RADIANS_PER_DEGREE), jones);
}

/** A wave plate, which delays the field across its fast axis. */
export function retard(ray, fastAxisDeg, retardanceDeg) {
  turnPolarization(ray, cosDeg(2 * fastAxisDeg), sinDeg(2 * fastAxisDeg), 0, retardanceDeg);
  ray.delay((retardanceDeg / 2) * RADIANS_PER_DEGREE);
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
