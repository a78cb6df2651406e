import { turnItems } from "../../../modules/editing/index.js";
import { pieceName, SNAPPING, stepPiece } from "../../../modules/puzzles/index.js";
import { formatAmount, t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";
import { arrowShortcuts, useShortcuts } from "../useShortcuts.js";
import { useUnits } from "../useUnits.js";

const STEPS_MM = { "": SNAPPING.gridMm, "alt+": 0.5 };

export function useRouteShortcuts(puzzle, { pieces, selected, ...play }) {
  const { announce } = useMessages();
  const units = useUnits();
  const ifSelected = (act) => (amount) => selected && act(amount);

  const move = ifSelected((shift) => {
    const piece = stepPiece(puzzle, pieces, selected, shift);
    play.adjust(piece, `move ${piece.id}`);
    const [x, y] = [piece.x, piece.y].map((mm) => formatAmount(mm, "mm", units));
    announce(t("puzzles:route.position", { name: pieceName(puzzle, piece), x, y }));
  });
  const turn = ifSelected((degrees) => {
    const [piece] = turnItems({ elements: [selected], annotations: [] }, degrees).elements;
    play.adjust(piece, `turn ${piece.id}`);
  });
  const takeBack = ifSelected(() => play.takeBack(selected));

  useShortcuts({
    ...arrowShortcuts(STEPS_MM, move),
    r: () => turn(SNAPPING.angleStepDeg),
    "shift+r": () => turn(-SNAPPING.angleStepDeg),
    n: play.selectNext,
    Delete: takeBack,
    Backspace: takeBack,
    Escape: () => play.select(null),
  });
}
