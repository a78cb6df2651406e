import { useMemo, useRef } from "react";

import { boardCorners, playScheme, routeMarks, SNAPPING } from "../../../modules/puzzles/index.js";
import { useFlight } from "../../hooks/puzzles/useFlight.js";
import { useRoutePlay } from "../../hooks/puzzles/useRoutePlay.js";
import { useRouteShortcuts } from "../../hooks/puzzles/useRouteShortcuts.js";
import { useVerdictCue } from "../../hooks/puzzles/useVerdictCue.js";
import { routeAdvice, shotWords } from "../../utils/puzzles/puzzleWording.js";
import Board from "../board/Board.jsx";
import IconButton from "../IconButton.jsx";
import DeckRow from "./DeckRow.jsx";
import PieceControls from "./PieceControls.jsx";
import PlayLayout from "./PlayLayout.jsx";
import Toolkit from "./Toolkit.jsx";
import Trigger from "./Trigger.jsx";
import Verdict from "./Verdict.jsx";

const KEYS =
  "Arrows move a piece, R and Shift+R turn it, N picks the next, and Delete takes it back.";

export default function RoutePlay({ puzzle }) {
  const play = useRoutePlay(puzzle);
  const { answer, pieces, selected } = play;
  const { rays, landed } = useFlight(answer.verdict);
  const shot = landed ? answer.verdict : null;
  const words = shot && shotWords(puzzle, pieces, shot);
  const board = useRef(null);
  useRouteShortcuts(puzzle, play);
  useVerdictCue(shot, words);

  const scheme = useMemo(() => playScheme(puzzle, pieces), [puzzle, pieces]);
  const marks = useMemo(
    () => routeMarks({ puzzle, pieces, held: selected, shares: shot?.shares }),
    [puzzle, pieces, selected, shot],
  );

  const fire = () => {
    if (answer.verdict && !landed) return;
    play.select(null);
    answer.submit();
  };

  return (
    <PlayLayout
      puzzle={puzzle}
      answer={answer}
      keys={!shot?.solved && KEYS}
      refusal={play.refusal}
      onFit={() => board.current.fit()}
      board={
        <Board
          ref={board}
          scheme={scheme}
          rays={rays}
          marks={marks}
          fitTo={boardCorners(puzzle)}
          handles="move-turn"
          snapping={SNAPPING}
          selection={selected ? [selected.id] : undefined}
          onSelect={(ids) => play.select(ids.at(-1))}
          onDragStart={play.pickUp}
          onDrag={({ elements }) => elements.forEach(play.carry)}
          onDragEnd={play.drop}
          onDragCancel={answer.cancel}
        />
      }
    >
      {shot?.solved ? (
        <Verdict
          puzzle={puzzle}
          pieces={pieces}
          verdict={shot}
          {...words}
          onRetry={answer.dismissVerdict}
        />
      ) : (
        <>
          <DeckRow status={selected ? null : (words?.detail ?? routeAdvice(pieces))}>
            {selected && <PieceControls play={play} />}
            {pieces.length > (selected ? 1 : 0) && (
              <IconButton
                label="Select next piece"
                icon="swap-horizontal-outline"
                onPress={play.selectNext}
              />
            )}
          </DeckRow>
          <DeckRow>
            <Toolkit
              puzzle={puzzle}
              play={play}
              pointOnBoard={(point) => board.current.pointAt(point)}
            />
            <Trigger label="Fire beam" icon="flash" onPress={fire} />
          </DeckRow>
        </>
      )}
    </PlayLayout>
  );
}
