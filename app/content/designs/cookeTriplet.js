// prettier-ignore
export default {
  id: "cooke-triplet",
  title: "Cooke triplet 52 mm f/3.5",
  source: "Smith 1998",
  readIn: "nzhagen/LensLibrary",
  checkedAgainstOriginal: false,
  publishedEflMm: 52,
  publishedFNumber: 3.5,
  eflMm: 52.036545,
  bflMm: 41.610951,
  exactRays: [
    { wavelengthNm: 486.13, heightMm: 5.2037, crossingMm: 41.478675 },
    { wavelengthNm: 587.56, heightMm: 5.2037, crossingMm: 41.53783 },
    { wavelengthNm: 656.27, heightMm: 5.2037, crossingMm: 41.559005 },
  ],
  surfaces: [
    { radiusMm: 21.74267, thicknessMm: 3.5, nd: 1.788309, vd: 47.47, semiDiameterMm: 11.457, glass: "LAFN21" },
    { radiusMm: 400.8834, thicknessMm: 4.321867, nd: null, vd: null, semiDiameterMm: 11.26 },
    { radiusMm: -43.54159, thicknessMm: 1.5, nd: 1.728301, vd: 28.69, semiDiameterMm: 6.844, glass: "SF53" },
    { radiusMm: 20.87459, thicknessMm: 2, nd: null, vd: null, semiDiameterMm: 6.139 },
    { radiusMm: null, thicknessMm: 4.854339, nd: null, vd: null, semiDiameterMm: 5.937, stop: true },
    { radiusMm: 165.5048, thicknessMm: 3, nd: 1.788309, vd: 47.47, semiDiameterMm: 9.1, glass: "LAFN21" },
    { radiusMm: -30.5771, thicknessMm: 41.57679, nd: null, vd: null, semiDiameterMm: 9.477 },
  ],
  lensWidthRangesMm: [[14.868, 24.215], [12.048, 41.749], [12.195, 24.441]],
};
