import { useCallback, useContext } from "react";

import { polylines, toScreen } from "../../../modules/drawing/index.js";
import { PenContext } from "../../hooks/present/usePen.js";
import { useSignal } from "../../hooks/useSignal.js";
import Board from "../board/Board.jsx";

const NIB = 2.4;

function BoardWithPen({ pen, marks, ...board }) {
  const strokes = useSignal(pen.strokes);
  const withInk = useCallback(
    (lit, frame) => [
      ...(marks?.(lit, frame) ?? []),
      polylines(
        strokes.map((stroke) => stroke.map((point) => toScreen(frame, point))),
        { stroke: frame.colors.pen, strokeWidth: NIB * frame.symbolScale },
      ),
    ],
    [marks, strokes],
  );
  return <Board {...board} {...(pen.isInHand && pen.board)} marks={withInk} leavesArrowKeys />;
}

/** A Board that, inside a Presenter, can be written on and leaves the arrow keys to a clicker. */
export default function PresentedBoard(props) {
  const pen = useContext(PenContext);
  return pen ? <BoardWithPen pen={pen} {...props} /> : <Board {...props} />;
}
