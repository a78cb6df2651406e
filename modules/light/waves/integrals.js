// Integrals of waves. A complex result is written into `out`, which is `{re, im}`.
const { abs, cos, PI, sin, sqrt } = Math;

const SERIES_BELOW = 2.5;
const NEARLY_FLAT = 0.1;

/** Fresnel's integral from x ≥ 0 to infinity, less its phase at x. It is g(x) + i·f(x). */
function fresnelTail(x, out) {
  const z = PI * x * x;
  if (x > SERIES_BELOW) {
    const w = 1 / (z * z);
    out.re = (1 - w * (15 - w * 945)) / (PI * x * z);
    out.im = (1 - w * (3 - w * (105 - w * 5000))) / (PI * x);
    return;
  }
  // The integral from 0 to x, less the same phase, is x·Σ (−iz)ⁿ/(2n + 1)!!.
  let [re, im] = [0, 0];
  for (let n = 1, term = x; abs(term) > 1e-9; n += 4) {
    re += term;
    term *= -z / (n + 2);
    im += term;
    term *= z / (n + 4);
  }
  out.re = (cos(z / 2) + sin(z / 2)) / 2 - re;
  out.im = (cos(z / 2) - sin(z / 2)) / 2 - im;
}

/** ∫ exp(i·(a·x + b·x²)) from 0 to infinity, less what a stationary point adds: an edge's own wave. */
export function edgeIntegral(a, b, out) {
  const bend = Math.max(abs(b), 1e-30);
  fresnelTail(abs(a) / sqrt(2 * PI * bend), out);
  const size = (a < 0 ? -1 : 1) * sqrt(PI / 2 / bend);
  out.re *= b < 0 ? -size : size;
  out.im *= size;
}

/** The means of 1, x/i and x², each times exp(i·θ·x), for x from −1 to 1. */
export function waveMoments(theta, out) {
  if (abs(theta) < 0.02) {
    const square = theta * theta;
    out.even = 1 - square / 6 + (square * square) / 120;
    out.odd = theta * (1 / 3 - square / 30);
    out.square = 1 / 3 - square / 10;
  } else {
    out.even = sin(theta) / theta;
    out.odd = (out.even - cos(theta)) / theta;
    out.square = out.even - (2 * out.odd) / theta;
  }
}

/** Room for the results of this file. */
export const createScratch = () => ({ re: 0.5, im: 0.5, even: 0.5, odd: 0.5, square: 0.5 });

/** ∫ exp(i·(a·x + b·x²)) from −1 to 1. */
export function chirpIntegral(a, b, out) {
  if (abs(b) < NEARLY_FLAT) {
    waveMoments(a, out);
    const rest = b * (out.square - out.even / 3);
    out.re = 2 * (out.even * cos(b / 3) - rest * sin(b / 3));
    out.im = 2 * (out.even * sin(b / 3) + rest * cos(b / 3));
    return;
  }
  let [re, im] = [0, 0];
  for (let side = -1; side <= 1; side += 2) {
    const phase = b + side * a;
    edgeIntegral(a + 2 * side * b, b, out);
    re -= side * (out.re * cos(phase) - out.im * sin(phase));
    im -= side * (out.re * sin(phase) + out.im * cos(phase));
  }
  if (a - 2 * b < 0 !== a + 2 * b < 0) {
    const phase = (Math.sign(b) * PI) / 4 - (a * a) / (4 * b);
    re += sqrt(PI / abs(b)) * cos(phase);
    im += sqrt(PI / abs(b)) * sin(phase);
  }
  out.re = re;
  out.im = im;
}
