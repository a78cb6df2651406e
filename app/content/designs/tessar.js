// prettier-ignore
export default {
  id: "tessar",
  title: "Tessar 52 mm f/3.5",
  source: "Smith 1998",
  readIn: "nzhagen/LensLibrary",
  checkedAgainstOriginal: false,
  publishedEflMm: 52,
  publishedFNumber: 3.5,
  eflMm: 52.031967,
  bflMm: 42.613158,
  exactRays: [
    { wavelengthNm: 486.13, heightMm: 5.2032, crossingMm: 42.524193 },
    { wavelengthNm: 587.56, heightMm: 5.2032, crossingMm: 42.564559 },
    { wavelengthNm: 656.27, heightMm: 5.2032, crossingMm: 42.577996 },
  ],
  surfaces: [
    { radiusMm: 22.5851, thicknessMm: 3.5, nd: 1.788309, vd: 47.47, semiDiameterMm: 11.277, glass: "LAFN21" },
    { radiusMm: 3174.661, thicknessMm: 4.005808, nd: null, vd: null, semiDiameterMm: 11.034 },
    { radiusMm: -39.77737, thicknessMm: 1.5, nd: 1.698951, vd: 30.07, semiDiameterMm: 6.92, glass: "SF15" },
    { radiusMm: 20.74764, thicknessMm: 2, nd: null, vd: null, semiDiameterMm: 6.204 },
    { radiusMm: null, thicknessMm: 4.06086, nd: null, vd: null, semiDiameterMm: 6.014, stop: true },
    { radiusMm: -502.9552, thicknessMm: 1.5, nd: 1.60342, vd: 38.03, semiDiameterMm: 8.327, glass: "F5" },
    { radiusMm: 47.47455, thicknessMm: 3.5, nd: 1.788309, vd: 47.47, semiDiameterMm: 9.271, glass: "LAFN21" },
    { radiusMm: -28.85977, thicknessMm: 42.58433, nd: null, vd: null, semiDiameterMm: 9.566 },
  ],
  lensWidthRangesMm: [[14.866, 24.226], [12.241, 41.495], [12.413, 94.949], [12.507, 22.09]],
};
