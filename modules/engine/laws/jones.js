// A Jones matrix takes a field's (p, s) parts to new ones. It is a list of four complex numbers,
// [ppRe, ppIm, psRe, psIm, spRe, spIm, ssRe, ssIm], and is never changed once made.

export const diagonalJones = (pRe, pIm, sRe, sIm) => [pRe, pIm, 0, 0, 0, 0, sRe, sIm];

/** The matrix of `b` followed by `a`. */
export const jonesProduct = (a, b) => [
  a[0] * b[0] - a[1] * b[1] + a[2] * b[4] - a[3] * b[5],
  a[0] * b[1] + a[1] * b[0] + a[2] * b[5] + a[3] * b[4],
  a[0] * b[2] - a[1] * b[3] + a[2] * b[6] - a[3] * b[7],
  a[0] * b[3] + a[1] * b[2] + a[2] * b[7] + a[3] * b[6],
  a[4] * b[0] - a[5] * b[1] + a[6] * b[4] - a[7] * b[5],
  a[4] * b[1] + a[5] * b[0] + a[6] * b[5] + a[7] * b[4],
  a[4] * b[2] - a[5] * b[3] + a[6] * b[6] - a[7] * b[7],
  a[4] * b[3] + a[5] * b[2] + a[6] * b[7] + a[7] * b[6],
];

/** The matrix of `b` followed by a diagonal one, which is what most surfaces are. */
export const respondedJones = (b, { pRe, pIm, sRe, sIm }) => [
  pRe * b[0] - pIm * b[1],
  pRe * b[1] + pIm * b[0],
  pRe * b[2] - pIm * b[3],
  pRe * b[3] + pIm * b[2],
  sRe * b[4] - sIm * b[5],
  sRe * b[5] + sIm * b[4],
  sRe * b[6] - sIm * b[7],
  sRe * b[7] + sIm * b[6],
];

export const scaledJones = (jones, re, im) =>
  respondedJones(jones, { pRe: re, pIm: im, sRe: re, sIm: im });

/** A polarizer that passes the linear state whose Stokes parameters are (s1, s2). */
// prettier-ignore
export const polarizerJones = (s1, s2) => [(1 + s1) / 2, 0, s2 / 2, 0, s2 / 2, 0, (1 - s1) / 2, 0];

/** Puts the state (s1, s2, s3) ahead by half of `delay`, in radians, and its opposite behind. */
export function retarderJones(s1, s2, s3, delay) {
  const cos = Math.cos(delay / 2);
  const sin = Math.sin(delay / 2);
  return [cos, -sin * s1, -sin * s3, -sin * s2, sin * s3, -sin * s2, cos, sin * s1];
}
