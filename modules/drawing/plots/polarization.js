import { polarizationFigure } from "../../instruments/index.js";
import { polylines, text } from "../shapes.js";

/** A state of polarization seen end on: p lies in the board, and s stands out of it. */
export function polarizationPlot(stokes, frame) {
  const { steel, muted, measure } = frame.colors;
  const radius = 0.34 * frame.height;
  const at = ([out, up]) => [frame.width / 2 + radius * out, frame.height / 2 - radius * up];
  const name = (point, letter) => text(frame, at(point), letter, { fontSize: 11, fill: muted });
  // prettier-ignore
  const cross = [[[-1.3, 0], [1.3, 0]], [[0, -1.3], [0, 1.3]]];
  const drawn = (runs, style) =>
    polylines(
      runs.map((run) => run.map(at)),
      style,
    );
  return [
    drawn(cross, { stroke: steel, strokeOpacity: 0.6 }),
    name([-0.3, 1.22], "p"),
    name([1.22, -0.28], "s"),
    drawn(polarizationFigure(stokes), { stroke: measure, strokeWidth: 2 }),
  ];
}
