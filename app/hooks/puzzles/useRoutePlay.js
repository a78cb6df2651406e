import { useRef, useState } from "react";

import { originOf } from "../../../modules/basics/index.js";
import {
  fireBeam,
  nearestFreePlace,
  piecesFrom,
  placementProblem,
  posesOf,
} from "../../../modules/puzzles/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { useAnswer } from "./useAnswer.js";

const RULES = {
  load: (puzzle, { poses = [] }) => piecesFrom(puzzle, poses),
  keep: (pieces) => ({ poses: posesOf(pieces) }),
  judge: fireBeam,
};

const without = (pieces, { id }) => pieces.filter((piece) => piece.id !== id);
const withPiece = (pieces, piece) =>
  [...without(pieces, piece), piece].sort((a, b) => (a.id < b.id ? -1 : 1));

/** Placing, moving, turning and taking back the pieces of a route puzzle. */
export function useRoutePlay(puzzle) {
  const answer = useAnswer(puzzle, RULES);
  const { haptics } = useServices();
  const [refusal, setRefusal] = useState(null);
  const [selectedId, select] = useState(null);
  const carried = useRef(null);
  const pieces = answer.value;
  const selected = pieces.find(({ id }) => id === selectedId) ?? null;

  function put(piece, run) {
    answer.change((all) => withPiece(all, piece), run);
    select(piece.id);
    setRefusal(null);
  }

  const takeBack = (piece) => answer.change((all) => without(all, piece));

  /** At the legal place nearest to `point`, or to the middle of the board. */
  function place(piece, point) {
    const placed = nearestFreePlace(puzzle, pieces, piece, point);
    if (placed) return put(placed);
    takeBack(piece);
    setRefusal("There is no room for that piece.");
  }

  return {
    answer,
    pieces,
    selected,
    refusal,
    select(id) {
      select(id);
      setRefusal(null);
    },
    place,
    takeBack,
    selectNext: () => select(pieces[(pieces.indexOf(selected) + 1) % pieces.length]?.id),

    /** A carried piece may pass over anything; only where it is dropped must be legal. */
    carry(piece) {
      carried.current = piece;
      put(piece);
    },
    drop() {
      const piece = carried.current;
      const problem = piece && placementProblem(puzzle, pieces, piece);
      if (problem) {
        place(piece, originOf(piece));
        setRefusal(problem);
        haptics.failure();
      }
      answer.release();
    },
    pickUp() {
      carried.current = null;
      answer.hold();
    },

    /** Returns the reason, if the piece may not lie like that. */
    adjust(piece, run) {
      const problem = placementProblem(puzzle, pieces, piece);
      if (problem) setRefusal(problem);
      else put(piece, run);
      return problem;
    },
  };
}
