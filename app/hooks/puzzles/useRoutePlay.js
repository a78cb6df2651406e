import { useRef, useState } from "react";

import { originOf } from "../../../modules/basics/index.js";
import {
  fireBeam,
  nearestFreePlace,
  piecesFrom,
  placementProblem,
  posesOf,
  roomyPlace,
} from "../../../modules/puzzles/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { usePuzzleAnswer } from "./usePuzzleAnswer.js";
import { useBriefRefusal } from "./useBriefRefusal.js";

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
  const answer = usePuzzleAnswer(puzzle, RULES);
  const { haptics } = useServices();
  const [refusal, setRefusal] = useBriefRefusal();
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

  function putOrTakeBack(piece, placed, problem = null) {
    if (placed) put(placed);
    else takeBack(piece);
    setRefusal(placed ? problem : "noRoom");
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
    place: (piece) => putOrTakeBack(piece, roomyPlace(puzzle, pieces, piece)),
    takeBack,
    selectNext: () => select(pieces[(pieces.indexOf(selected) + 1) % pieces.length]?.id),

    /** A carried piece may pass over anything; only where it is dropped must be legal. */
    carry(piece) {
      carried.current = piece;
      put(piece);
    },
    drop({ isCarriedOff = false } = {}) {
      const piece = carried.current;
      const problem = piece && placementProblem(puzzle, pieces, piece);
      if (piece && isCarriedOff) takeBack(piece);
      else if (problem) {
        putOrTakeBack(piece, nearestFreePlace(puzzle, pieces, piece, originOf(piece)), problem);
        haptics.failure();
      }
      answer.release();
    },
    pickUp() {
      carried.current = null;
      answer.hold();
    },

    adjust(piece, run) {
      const problem = placementProblem(puzzle, pieces, piece);
      if (problem) setRefusal(problem);
      else put(piece, run);
    },
  };
}
