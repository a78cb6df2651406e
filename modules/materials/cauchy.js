/** The Fraunhofer lines at which glass catalogues quote index and Abbe number. */
export const LINE_NM = Object.freeze({ F: 486.13, d: 587.56, C: 656.27 });

const inverseSquareMicrons = (wavelengthNm) => 1e6 / (wavelengthNm * wavelengthNm);
const F_TO_C = inverseSquareMicrons(LINE_NM.F) - inverseSquareMicrons(LINE_NM.C);

/** n = A + B/λ², with λ in µm. */
export const cauchyIndex = (glass, wavelengthNm) =>
  glass.A + glass.B * inverseSquareMicrons(wavelengthNm);

/** The glass with index `nd` and Abbe number `vd`. An infinite `vd` has no dispersion. */
export function glassFromAbbe(nd, vd) {
  const B = (nd - 1) / vd / F_TO_C;
  return { A: nd - B * inverseSquareMicrons(LINE_NM.d), B };
}

export function abbeOfGlass(glass) {
  const nd = cauchyIndex(glass, LINE_NM.d);
  return { nd, vd: glass.B === 0 ? Infinity : (nd - 1) / (glass.B * F_TO_C) };
}
