import { originOf } from "../basics/index.js";
import { createScheme } from "../scheme/index.js";
import { t } from "../text/index.js";
import { cornersOfBox } from "./geometry.js";

export const boardCorners = ({ bounds }) => cornersOfBox(bounds);

// The elements keep their identity, so that the board redraws only the piece that moves.
export const playScheme = ({ id, title, board, annotations, overlays }, pieces) => ({
  ...createScheme({ id, name: title, annotations, overlays }),
  elements: [...board, ...pieces],
});

export function studioScheme({ title, board, annotations, overlays, showsFoci, targets }, pieces) {
  const labels = targets.map((target, i) => ({
    id: `target-${i + 1}`,
    kind: "label",
    points: [originOf(target)],
    text: t("puzzles:target"),
  }));
  return createScheme({
    name: title,
    overlays: { ...overlays, axis: showsFoci },
    elements: [...board, ...pieces].map((element) => ({ ...element, locked: false })),
    annotations: [...annotations, ...labels],
  });
}
