// prettier-ignore
export default {
  id: "plossl",
  title: "Plossl eyepiece 25.4 mm",
  source: "MIL-HDBK-141, Optical Design (1962), table 14.5",
  readIn: "jfblanchard/MIL-HDBK-141",
  checkedAgainstOriginal: true,
  publishedEflMm: 25.4,
  publishedFNumber: 5.08,
  eflMm: 25.399271,
  bflMm: 18.811289,
  exactRays: [
    { wavelengthNm: 486.13, heightMm: 1.75, crossingMm: 18.685823 },
    { wavelengthNm: 587.56, heightMm: 1.75, crossingMm: 18.742897 },
    { wavelengthNm: 656.27, heightMm: 1.75, crossingMm: 18.767488 },
  ],
  surfaces: [
    { radiusMm: null, thicknessMm: 21.35, nd: null, vd: null, semiDiameterMm: 2.5, stop: true },
    { radiusMm: 46.838407, thicknessMm: 1.478, nd: 1.649, vd: 33.8, semiDiameterMm: null },
    { radiusMm: 20.542317, thicknessMm: 8.026, nd: 1.517, vd: 64.5, semiDiameterMm: null },
    { radiusMm: -36.927622, thicknessMm: 0.051, nd: null, vd: null, semiDiameterMm: null },
    { radiusMm: 36.927622, thicknessMm: 8.026, nd: 1.517, vd: 64.5, semiDiameterMm: null },
    { radiusMm: -20.542317, thicknessMm: 1.478, nd: 1.649, vd: 33.8, semiDiameterMm: null },
    { radiusMm: -46.838407, thicknessMm: 18.81, nd: null, vd: null, semiDiameterMm: null },
  ],
  lensWidthRangesMm: [[5, 41.085], [4.934, 27.638], [4.721, 27.638], [3.837, 41.085]],
};
