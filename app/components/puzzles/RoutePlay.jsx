import { useMemo, useRef } from "react";

import { boardCorners, playScheme, routeMarks, SNAPPING } from "../../../modules/puzzles/index.js";
import { t } from "../../../modules/text/index.js";
import { useLightFlight } from "../../hooks/board/useLightFlight.js";
import { useRoutePlay } from "../../hooks/puzzles/useRoutePlay.js";
import { useRouteShortcuts } from "../../hooks/puzzles/useRouteShortcuts.js";
import { useVerdictFeedback } from "../../hooks/puzzles/useVerdictFeedback.js";
import { useWordedPuzzle } from "../../hooks/puzzles/useWordedPuzzle.js";
import { routeAdvice, shotWords } from "../../utils/puzzles/puzzleWording.js";
import Board from "../board/Board.jsx";
import IconButton from "../IconButton.jsx";
import DeckRow from "./DeckRow.jsx";
import PieceControls from "./PieceControls.jsx";
import PlayLayout from "./PlayLayout.jsx";
import SubmitButton from "./SubmitButton.jsx";
import Toolkit from "./Toolkit.jsx";
import Verdict from "./Verdict.jsx";

export default function RoutePlay(props) {
  const puzzle = useWordedPuzzle(props.puzzle);
  const play = useRoutePlay(puzzle);
  const { answer, pieces, selected } = play;
  const { rays, landed } = useLightFlight(answer.verdict);
  const shot = landed ? answer.verdict : null;
  const words = shot && shotWords(puzzle, pieces, shot);
  const board = useRef(null);
  useRouteShortcuts(puzzle, play);
  useVerdictFeedback(shot, words);

  const scheme = useMemo(() => playScheme(puzzle, pieces), [puzzle, pieces]);
  const marks = useMemo(
    () => routeMarks({ puzzle, heldId: selected?.id, shares: shot?.shares }),
    [puzzle, selected?.id, shot],
  );

  const fire = () => {
    if (answer.verdict && !landed) return;
    play.select(null);
    board.current.fit();
    answer.submit();
  };

  return (
    <PlayLayout
      puzzle={puzzle}
      answer={answer}
      keys={t("puzzles:route.keys")}
      warning={play.refusal ? t(`puzzles:refusals.${play.refusal}`) : words?.remark}
      verdict={
        shot?.solved && (
          <Verdict
            puzzle={puzzle}
            pieces={pieces}
            verdict={shot}
            words={words}
            onRetry={answer.dismissVerdict}
          />
        )
      }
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
      <DeckRow status={selected ? null : (words?.detail ?? routeAdvice(pieces))}>
        {selected && <PieceControls play={play} />}
        {pieces.length > (selected ? 1 : 0) && (
          <IconButton
            label={t("puzzles:route.selectNext")}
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
        <SubmitButton label={t("puzzles:route.fire")} icon="flash" onPress={fire} />
      </DeckRow>
    </PlayLayout>
  );
}
