// How much room words take. No font can be measured here, so these are estimates.

// A Chinese character, like an emoji, is square.
const SQUARE = /[\u2e80-\u{10ffff}]/gu;
const LETTER_EMS = 0.58;

// A word with the spaces after it, or one Chinese character with its punctuation.
const UNBROKEN =
  /[（“《]*(?:[\u3040-\ud7ff]|[^ （“《\u3000-\ud7ff，？！：；）]+)[，。、？！：；）”》]* *|[^] */gu;

/** A line's width, in font sizes. */
export function widthInEms(line) {
  const squares = line.match(SQUARE) ?? [];
  return (line.length - squares.join("").length) * LETTER_EMS + squares.length;
}

/** A paragraph in the pieces between which a line may break. */
export const unbrokenPieces = (paragraph) => paragraph.match(UNBROKEN) ?? [];

/** Pieces as lines, each as long as still `fits`. */
export function fillLines(pieces, fits) {
  const lines = [""];
  for (const piece of pieces) {
    const hasRoom = lines.at(-1) === "" || fits((lines.at(-1) + piece).trimEnd());
    lines.push(hasRoom ? lines.pop() + piece : piece);
  }
  return lines.map((line) => line.trimEnd());
}

/** A line, cut short with an ellipsis if it is wider than so many `ems`. */
export function cutToWidth(line, ems) {
  if (widthInEms(line) <= ems) return line;
  const letters = [...line].slice(0, Math.ceil(ems / LETTER_EMS));
  while (letters.length > 1 && widthInEms(`${letters.join("")}…`) > ems) letters.pop();
  return `${letters.join("").trimEnd()}…`;
}
