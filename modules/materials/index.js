// Named glasses, crystals and dyes, and Cauchy's equation for an index.
export { CRYSTALS, DYES, GLASSES } from "./catalog.js";
export { abbeOfGlass, cauchyIndex, glassFromAbbe, LINE_NM } from "./cauchy.js";

/** An even sample of the visible spectrum, which the board draws as white where it is unsplit. */
export const WHITE_LIGHT_NM = [410, 435, 460, 485, 510, 535, 560, 585, 610, 635, 660, 685];
