// Named glasses, crystals and dyes, their indices and absorption, and the spectra of lamps.
export { CRYSTALS, DYES, GLASSES } from "./catalog.js";
export { abbeOfGlass, cauchyIndex, glassFromAbbe, LINE_NM } from "./cauchy.js";
export {
  abbeOf,
  groupIndexAt,
  indexAt,
  madeOf,
  materialAbsorptionAt,
  materialNamed,
} from "./materials.js";
export { continuousBandOf, LAMP_LINES_NM, SMOOTH_WHITE_NM, WHITE_LIGHT_NM } from "./spectra.js";
