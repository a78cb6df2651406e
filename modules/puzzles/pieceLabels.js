import { midRange } from "../basics/index.js";
import { isClearOf, text, textBox, textBoxesIn } from "../drawing/index.js";
import { worldOutlineOf } from "../kinds/index.js";
import { onScreen } from "./marks.js";
import { pieceName } from "./toolkit.js";

// Lines of text below a piece, or above it when negative, in order of preference.
const ROWS = [1, -1, 2, -2, 3];
const ROW_PT = 16;

/** Each piece's name, where pieces differ. It keeps clear of the text among the marks `drawn`. */
export function pieceLabels(puzzle, pieces, drawn, frame) {
  if (puzzle.toolkit.length < 2) return [];
  const taken = textBoxesIn(drawn);
  const isClear = (label) => isClearOf(taken, label);
  return pieces.map((piece) => {
    const outline = onScreen(frame, worldOutlineOf(piece).flat());
    const [xs, ys] = [0, 1].map((axis) => outline.map((point) => point[axis]));
    const x = midRange(xs);
    const labels = ROWS.map((row) => {
      const edge = row > 0 ? Math.max(...ys) : Math.min(...ys);
      const y = edge + (row - Math.sign(row) / 3) * ROW_PT * frame.textScale;
      return text(frame, [x, y], pieceName(puzzle, piece), { fill: frame.colors.muted });
    });
    const label = labels.find(isClear) ?? labels[0];
    taken.push(textBox(label));
    return label;
  });
}
