// Indices are from the refractiveindex.info database (CC0), dye figures from PhotochemCAD.

/** The built-in materials, by the `name` that files use. A and B are Cauchy fits to nd and nF − nC. */
// prettier-ignore
export const GLASSES = [
  { id: "n-bk7", name: "N-BK7", nd: 1.5168, vd: 64.17, A: 1.5045834, B: 0.00421755 },
  { id: "fused-silica", name: "Fused silica", nd: 1.458464, vd: 67.82, A: 1.4482099, B: 0.00353989 },
  { id: "f2", name: "F2", nd: 1.62004, vd: 36.37, A: 1.594178, B: 0.00892835 },
  { id: "sf11", name: "SF11", nd: 1.78472, vd: 25.76, A: 1.7385061, B: 0.01595433 },
  { id: "n-sk16", name: "N-SK16", nd: 1.62041, vd: 60.32, A: 1.6048096, B: 0.00538571 },
  { id: "n-lak9", name: "N-LAK9", nd: 1.691002, vd: 54.71, A: 1.6718432, B: 0.0066142 },
  { id: "n-baf10", name: "N-BAF10", nd: 1.67003, vd: 47.11, A: 1.648457, B: 0.00744755 },
  { id: "sf2", name: "SF2", nd: 1.647689, vd: 33.85, A: 1.6186638, B: 0.01002036 },
  { id: "caf2", name: "Calcium fluoride", nd: 1.433849, vd: 94.99, A: 1.4269217, B: 0.00239159 },
  { id: "water", name: "Water", nd: 1.333403, vd: 55.76, A: 1.3243337, B: 0.00313111 },
  { id: "ice", name: "Ice", nd: 1.309773, vd: 53.24, A: 1.3009468, B: 0.0030471 },
  { id: "ethanol", name: "Ethanol", nd: 1.361401, vd: 60.98, A: 1.3524112, B: 0.00310336 },
  { id: "pmma", name: "PMMA (acrylic)", nd: 1.492528, vd: 59.37, A: 1.479943, B: 0.0043445 },
  { id: "polycarbonate", name: "Polycarbonate", nd: 1.584763, vd: 27.86, A: 1.5529228, B: 0.01099202 },
  { id: "sapphire", name: "Sapphire", nd: 1.768172, vd: 72.31, A: 1.7520577, B: 0.00556314 },
  { id: "diamond", name: "Diamond", nd: 2.417486, vd: 55.3, A: 2.3786052, B: 0.01342273 },
];

// prettier-ignore
export const CRYSTALS = [
  { id: "calcite", name: "Calcite", wavelengthNm: 589.3, no: 1.65834, ne: 1.48613, source: "Ghosh 1999" },
  { id: "quartz", name: "Crystal quartz", wavelengthNm: 589.3, no: 1.54421, ne: 1.55331, rotationDegPerMm: 21.7, source: "Ghosh 1999" },
  { id: "mgf2", name: "Magnesium fluoride", wavelengthNm: 589.3, no: 1.37771, ne: 1.38952, source: "Dodge 1984" },
  { id: "rutile", name: "Rutile", wavelengthNm: 589.3, no: 2.61291, ne: 2.90865, source: "Devore 1951" },
  { id: "yvo4", name: "Yttrium orthovanadate", wavelengthNm: 589.3, no: 2.00229, ne: 2.2291, source: "Shi 2001" },
];

// prettier-ignore
export const DYES = [
  { id: "quinine-sulfate", name: "Quinine sulfate", solvent: "0.5 M sulfuric acid", absorptionPeakNm: 347.5, emissionPeakNm: 451, quantumYield: 0.546, source: "PhotochemCAD compound E26; yield after Eaton 1988" },
  { id: "fluorescein", name: "Fluorescein", solvent: "basic ethanol", absorptionPeakNm: 500.25, emissionPeakNm: 540, quantumYield: 0.97, source: "PhotochemCAD compound N01; yield after Seybold 1969" },
  { id: "rhodamine-6g", name: "Rhodamine 6G", solvent: "ethanol", absorptionPeakNm: 529.75, emissionPeakNm: 552, quantumYield: 0.95, source: "PhotochemCAD compound N13; yield after Kubin 1982" },
  { id: "chlorophyll-a", name: "Chlorophyll a", solvent: "diethyl ether", absorptionPeakNm: 429, emissionPeakNm: 666, quantumYield: 0.32, source: "PhotochemCAD compound T01; yield after Weber 1957" },
];
