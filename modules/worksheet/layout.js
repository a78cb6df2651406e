// Where everything stands on a page. Both pages share one layout, so that one can be laid on the other.
import { withoutNoise } from "../basics/index.js";
import { linesOf } from "./lettering.js";
import { MM, SQUARE_MM } from "./scale.js";

const PAPERS_MM = { a4: [210, 297], letter: [215.9, 279.4] };

export const MOST_LINES = 10;

export const TYPE = {
  title: { fontSize: 20, height: 10 * MM },
  text: { fontSize: 14.5, height: 5.4 * MM },
  working: { fontSize: 12.5, height: 4.6 * MM },
  note: { fontSize: 11, height: 4.2 * MM },
};

export const KEY_COLUMN = 60 * MM;

const MARGIN = 11 * MM;
const GAP = 2 * MM;
const FOOTER = 8 * MM;
const LEAST_WORKING = 19 * MM;
const TALLEST_GRID = 170 * MM;

const timesIn = (length, part) => Math.floor(withoutNoise(length / part));
const inWholeSquares = (length) => timesIn(length, SQUARE_MM * MM) * SQUARE_MM * MM;

export const keyColumnsIn = (width) => timesIn(width, KEY_COLUMN);

/**
 * @typedef {object} Layout  In CSS pixels.
 * @property {number} width
 * @property {number} height
 * @property {string[]} lines  the teacher's text, as far as it fits
 * @property {boolean} isTextCut
 * @property {{x: number, y: number, width: number, height: number}} grid
 * @property {Object<string, number>} tops  of the title, text, scale, key, working and footer
 */

/** @returns {Layout} */
export function layOut({ paper, isLandscape, text, keyLength, isStretched }) {
  const [short, long] = PAPERS_MM[paper].map((mm) => mm * MM);
  const [width, height] = isLandscape ? [long, short] : [short, long];
  const gridWidth = inWholeSquares(width - 2 * MARGIN);
  const allLines = linesOf(text, TYPE.text.fontSize, gridWidth);
  const lines = allLines.slice(0, MOST_LINES);

  const textTop = MARGIN + TYPE.title.height;
  const y = textTop + lines.length * TYPE.text.height + GAP;
  const scaleHeight = (isStretched ? 2 : 1) * TYPE.note.height;
  const keyRows = Math.ceil(keyLength / keyColumnsIn(gridWidth));
  const notesHeight = GAP / 2 + scaleHeight + keyRows * TYPE.note.height + GAP;
  const footer = height - MARGIN - FOOTER;
  const gridHeight = inWholeSquares(
    Math.min(TALLEST_GRID, footer - LEAST_WORKING - notesHeight - y),
  );
  const scale = y + gridHeight + GAP / 2;
  return {
    width,
    height,
    lines,
    isTextCut: allLines.length > MOST_LINES,
    grid: { x: (width - gridWidth) / 2, y, width: gridWidth, height: gridHeight },
    tops: {
      title: MARGIN,
      text: textTop,
      scale,
      key: scale + scaleHeight,
      working: y + gridHeight + notesHeight,
      footer,
    },
  };
}
