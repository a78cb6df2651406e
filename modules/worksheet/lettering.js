// Lines are broken here, so that the preview and every printer break them alike. No font can be
// measured, so the widths are a little more than those of Inter, Helvetica and Arial.

const WIDTHS_IN_EMS = [
  [/[\u2e80-\u{10ffff}]/u, 1.05],
  [/[mwMW@%—…]/, 0.98],
  [/[ijlI.,;:'’!|\s]/, 0.29],
  [/[frt()/]/, 0.39],
  [/[a-zß-ÿ]/, 0.6],
  [/\d/, 0.64],
  [/[^]/, 0.75],
];

// A word with the spaces after it, or one Chinese character with its punctuation.
const UNBROKEN = /[\u2e80-\ud7ff][，。、？！：；）]* *|[^ \u2e80-\ud7ff]+ *| +/gu;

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
      const pieces = paragraph.replace(/\t/g, " ").match(UNBROKEN) ?? [];
      const lines = [""];
      for (const piece of pieces.flatMap((word) => (fits(word) ? word : Array.from(word)))) {
        lines.push(fits(lines.at(-1) + piece) ? lines.pop() + piece : piece);
      }
      return lines.map((line) => line.trimEnd());
    });
}
