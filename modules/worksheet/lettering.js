// Lines are broken here, so that the preview and every printer break them alike. No font can be
// measured, so the widths are a little more than those of Inter, Helvetica and Arial.
import { fillLines, unbrokenPieces } from "../drawing/index.js";

const WIDTHS_IN_EMS = [
  [/[\u2e80-\u{10ffff}]/u, 1.05],
  [/[mwMW@%—…]/, 0.98],
  [/[ijlI.,;:'’!|\s]/, 0.29],
  [/[frt()/]/, 0.39],
  [/[a-zß-ÿ]/, 0.6],
  [/\d/, 0.64],
  [/[^]/, 0.75],
];

export const widthOf = (words, fontSize) =>
  Array.from(words).reduce(
    (sum, letter) => sum + fontSize * WIDTHS_IN_EMS.find(([kind]) => kind.test(letter))[1],
    0,
  );

/** Text as lines of at most `width`. Its own line breaks stay. */
export function linesOf(words, fontSize, width) {
  const fits = (line) => widthOf(line.trimEnd(), fontSize) <= width;
  if (!words.trim()) return [];
  return words
    .trim()
    .split(/\r\n?|\n/)
    .flatMap((paragraph) => {
      const words = unbrokenPieces(paragraph.replace(/\t/g, " "));
      const pieces = words.flatMap((word) => (fits(word) ? word : Array.from(word)));
      return fillLines(pieces, fits);
    });
}
