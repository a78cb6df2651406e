// prettier-ignore
export default {
  id: "petzval",
  title: "Petzval-type projection lens 100 mm f/1.9 (Richter, 1930)",
  source: "US 1,843,519 (R. Richter, Carl Zeiss; priority 1930, granted 1932)",
  readIn: "nzhagen/LensLibrary",
  checkedAgainstOriginal: true,
  publishedEflMm: 100,
  publishedFNumber: 1.9,
  eflMm: 99.939318,
  bflMm: 44.404858,
  exactRays: [
    { wavelengthNm: 486.13, heightMm: 18.4099, crossingMm: 44.208577 },
    { wavelengthNm: 587.56, heightMm: 18.4099, crossingMm: 44.202329 },
    { wavelengthNm: 656.27, heightMm: 18.4099, crossingMm: 44.199383 },
  ],
  surfaces: [
    { radiusMm: 73.65, thicknessMm: 12, nd: 1.5111, vd: 60.6, semiDiameterMm: 27.25, stop: true },
    { radiusMm: -73.65, thicknessMm: 3.5, nd: 1.6199, vd: 36.3, semiDiameterMm: 27.25 },
    { radiusMm: null, thicknessMm: 73.32, nd: null, vd: null, semiDiameterMm: 27.25 },
    { radiusMm: 67.37, thicknessMm: 11, nd: 1.5111, vd: 60.6, semiDiameterMm: 19.5 },
    { radiusMm: -38, thicknessMm: 2.5, nd: 1.6199, vd: 36.3, semiDiameterMm: 19.5 },
    { radiusMm: -155, thicknessMm: 44.5, nd: null, vd: null, semiDiameterMm: 19.5 },
  ],
  lensWidthRangesMm: [[52.6, 58.234], [51.988, 147.3], [28.134, 44.546], [25.643, 76]],
};
