import { useCallback, useMemo, useRef } from "react";

import {
  addCorner,
  boardCorners,
  boardMarks,
  judgeGuess,
  moveCorner,
  playScheme,
  predictionMarks,
  predictionOf,
  startStroke,
} from "../../../modules/puzzles/index.js";
import { t } from "../../../modules/text/index.js";
import { usePuzzleAnswer } from "../../hooks/puzzles/usePuzzleAnswer.js";
import { useVerdictFeedback } from "../../hooks/puzzles/useVerdictFeedback.js";
import { useWordedPuzzle } from "../../hooks/puzzles/useWordedPuzzle.js";
import { arrowShortcuts, useShortcuts } from "../../hooks/useShortcuts.js";
import { useUnits } from "../../hooks/useUnits.js";
import { guessAdvice, guessWords } from "../../utils/puzzles/puzzleWording.js";
import Board from "../board/Board.jsx";
import IconButton from "../IconButton.jsx";
import DeckRow from "./DeckRow.jsx";
import PlayLayout from "./PlayLayout.jsx";
import SubmitButton from "./SubmitButton.jsx";
import Verdict from "./Verdict.jsx";

const RULES = {
  load: (puzzle, { guess = [] }) => guess,
  keep: (guess) => ({ guess }),
  judge: (puzzle, guess, wasTried) => judgeGuess(puzzle, guess, { wasRevealed: wasTried }),
};
const STEPS_MM = { "": 5, "shift+": 25, "alt+": 1 };

export default function PredictionPlay(props) {
  const puzzle = useWordedPuzzle(props.puzzle);
  const units = useUnits();
  const answer = usePuzzleAnswer(puzzle, RULES);
  const { value: guess, verdict } = answer;
  const words = verdict && guessWords(puzzle, verdict, units);
  const prediction = predictionOf(puzzle);
  const scheme = useMemo(() => playScheme(puzzle, []), [puzzle]);
  const board = useRef(null);
  const strokeTo = useRef(null);
  useVerdictFeedback(verdict, words);

  const marks = useCallback(
    (_, frame) => [
      ...boardMarks(puzzle, null, frame),
      ...predictionMarks(prediction, guess, verdict, frame),
    ],
    [puzzle, prediction, guess, verdict],
  );

  function stroke({ phase, point, zoom }) {
    if (phase === "cancel") return answer.cancel();
    if (phase === "end") return answer.release();
    if (phase === "start") {
      strokeTo.current = startStroke(prediction, guess, point, zoom);
      return answer.hold();
    }
    const drawn = strokeTo.current(point);
    answer.change(() => drawn);
  }

  function tap(point) {
    if (!verdict) answer.change((old) => addCorner(old, point));
    return true;
  }

  function reveal() {
    board.current.fit();
    answer.submit();
  }

  const clear = () => answer.change(() => []);
  const withNewLeg = (old) => addCorner(old, old.at(-1) ?? prediction.hidden[0]);
  const moveTip = (shift) =>
    answer.change((old) => {
      const begun = old.length > 0 ? old : withNewLeg(old);
      return moveCorner(begun, begun.length - 1, shift);
    }, "tip");
  useShortcuts({
    ...arrowShortcuts(STEPS_MM, moveTip),
    n: () => answer.change(withNewLeg),
    Backspace: () => answer.change((old) => old.slice(0, -1)),
  });

  return (
    <PlayLayout
      puzzle={puzzle}
      answer={answer}
      keys={t("puzzles:prediction.keys")}
      verdict={
        verdict && (
          <Verdict
            puzzle={puzzle}
            verdict={verdict}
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
          rays={verdict && prediction.rays}
          marks={marks}
          fitTo={boardCorners(puzzle)}
          onTap={tap}
          onStroke={verdict ? undefined : stroke}
        />
      }
    >
      <DeckRow status={guessAdvice(guess, answer.wasTried)}>
        <IconButton
          label={t("puzzles:prediction.clear")}
          icon="trash-outline"
          disabled={guess.length === 0}
          onPress={clear}
        />
        <SubmitButton
          label={t("puzzles:prediction.reveal")}
          icon="eye"
          disabled={guess.length === 0}
          onPress={reveal}
        />
      </DeckRow>
    </PlayLayout>
  );
}
