// The modulation transfer function: the contrast that is left of stripes, by their frequency.

/** The size of the Fourier transform of some places, at 0 and `steps` more frequencies up to `most`. */
export function contrastsOf(places, most, steps) {
  const [real, imaginary] = [new Float64Array(steps + 1), new Float64Array(steps + 1)];
  for (const place of places) {
    const turn = (2 * Math.PI * place * most) / steps;
    const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
    for (let i = 0, x = 1, y = 0; i <= steps; i++) {
      real[i] += x;
      imaginary[i] += y;
      const turned = x * cos - y * sin;
      y = x * sin + y * cos;
      x = turned;
    }
  }
  return Array.from(real, (x, i) => Math.hypot(x, imaginary[i]) / places.length);
}

/** What diffraction leaves behind a perfect round lens, at a part of its cut-off frequency. */
export function diffractionLimitAt(part) {
  const angle = Math.acos(Math.min(1, part));
  return (2 * angle - Math.sin(2 * angle)) / Math.PI;
}
