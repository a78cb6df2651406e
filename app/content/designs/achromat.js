// prettier-ignore
export default {
  id: "achromat",
  title: "Cemented achromat 100 mm f/4",
  source: "Edmund Optics part 32-327 (the maker's CODE V file)",
  readIn: "mjhoptics/ray-optics",
  checkedAgainstOriginal: false,
  publishedEflMm: 100,
  publishedFNumber: 4,
  eflMm: 100.03121,
  bflMm: 95.952335,
  exactRays: [
    { wavelengthNm: 486.13, heightMm: 8.75, crossingMm: 95.877926 },
    { wavelengthNm: 587.56, heightMm: 8.75, crossingMm: 95.883783 },
    { wavelengthNm: 656.27, heightMm: 8.75, crossingMm: 95.885943 },
  ],
  surfaces: [
    { radiusMm: 61.47, thicknessMm: 6, nd: 1.5168, vd: 64.17, semiDiameterMm: 12, glass: "N-BK7", stop: true },
    { radiusMm: -44.64, thicknessMm: 2.5, nd: 1.67271, vd: 32.25, semiDiameterMm: null, glass: "N-SF5" },
    { radiusMm: -129.94, thicknessMm: 95.951944, nd: null, vd: null, semiDiameterMm: 12 },
  ],
  lensWidthRangesMm: [[25, 34.675], [24.579, 89.28]],
};
