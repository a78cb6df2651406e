const { abs, cos, cosh, max, min, sin, sinh, sqrt } = Math;

// No light tunnels this far, and the hyperbolic functions are still finite.
const DEEPEST_DECAY = 100;

/**
 * Airy's sum of all the reflections in one thin layer, for one polarization. Each medium's term is
 * as in `reflectedAmplitude`; two are given squared, and are negative past their critical angles.
 * `depth` times the layer's term is the phase of one crossing.
 * Returns r and t as `{rRe, rIm, tRe, tIm}`, scaled so that |r|² + |t|² = 1.
 */
export function filmAmplitudes(near, layerSquared, farSquared, depth) {
  const layer = sqrt(abs(layerSquared));
  const decays = layerSquared < 0;
  const phase = decays ? min(depth * layer, DEEPEST_DECAY) : depth * layer;
  const even = decays ? cosh(phase) : cos(phase);
  const odd = layer === 0 ? depth : (decays ? sinh(phase) : sin(phase)) / layer;
  const farRe = sqrt(max(0, farSquared));
  const farIm = sqrt(max(0, -farSquared));

  // The two tangential fields at the front of the layer, for a unit field behind it.
  const firstRe = near * (even + farIm * odd);
  const firstIm = -near * farRe * odd;
  const secondRe = farRe * even;
  const secondIm = farIm * even - layerSquared * odd;

  const [inRe, inIm] = [firstRe + secondRe, firstIm + secondIm];
  const [outRe, outIm] = [firstRe - secondRe, firstIm - secondIm];
  const incident = inRe * inRe + inIm * inIm;
  if (incident === 0) return { rRe: -1, rIm: 0, tRe: 0, tIm: 0 };
  const passed = (2 * sqrt(near * farRe)) / incident;
  return {
    rRe: (outRe * inRe + outIm * inIm) / incident,
    rIm: (outIm * inRe - outRe * inIm) / incident,
    tRe: passed * inRe,
    tIm: -passed * inIm,
  };
}
