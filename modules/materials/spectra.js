/** An even sample of the visible spectrum, which the board draws as white where it is unsplit. */
export const WHITE_LIGHT_NM = [410, 435, 460, 485, 510, 535, 560, 585, 610, 635, 660, 685];

/** The same range in as many wavelengths as a source can have, so that a spectrum shows no gaps. */
export const SMOOTH_WHITE_NM = Array.from({ length: 32 }, (_, i) => 400 + 9.5 * i);

/** The strong visible lines of discharge lamps, as measured in air. */
export const LAMP_LINES_NM = {
  sodium: [588.995, 589.592],
  mercury: [404.66, 435.83, 546.07, 576.96, 579.07],
  hydrogen: [410.17, 434.05, 486.13, 656.28],
};

const BAND = { fewestLines: 7, widestGapNm: 50, unevenness: 2 };

/** The `[from, to]` of which some wavelengths are an even sample, or null if they are separate lines. */
export function continuousBandOf(wavelengthsNm) {
  if (wavelengthsNm.length < BAND.fewestLines) return null;
  const lines = [...wavelengthsNm].sort((a, b) => a - b);
  const gaps = lines.slice(1).map((nm, i) => nm - lines[i]);
  const least = Math.min(...gaps);
  const isEven = Math.max(...gaps) <= Math.min(BAND.widestGapNm, BAND.unevenness * least);
  return isEven ? [lines[0] - least / 2, lines.at(-1) + least / 2] : null;
}
