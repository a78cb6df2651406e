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
import { useAnswer } from "../../hooks/puzzles/useAnswer.js";
import { arrowShortcuts, useShortcuts } from "../../hooks/useShortcuts.js";
import { useVerdictCue } from "../../hooks/puzzles/useVerdictCue.js";
import { guessAdvice, guessWords } from "../../utils/puzzles/puzzleWording.js";
import Board from "../board/Board.jsx";
import IconButton from "../IconButton.jsx";
import DeckRow from "./DeckRow.jsx";
import PlayLayout from "./PlayLayout.jsx";
import Trigger from "./Trigger.jsx";
import Verdict from "./Verdict.jsx";

const RULES = {
  load: (puzzle, { guess = [] }) => guess,
  keep: (guess) => ({ guess }),
  judge: judgeGuess,
};
const KEYS = "Arrows move the end of your line, N starts a new leg, and Backspace removes one.";
const STEPS_MM = { "": 5, "shift+": 25, "alt+": 1 };

export default function PredictionPlay({ puzzle }) {
  const answer = useAnswer(puzzle, RULES);
  const { value: guess, verdict } = answer;
  const words = verdict && guessWords(puzzle, verdict);
  const prediction = useMemo(() => predictionOf(puzzle), [puzzle]);
  const scheme = useMemo(() => playScheme(puzzle, []), [puzzle]);
  const board = useRef(null);
  const strokeTo = useRef(null);
  useVerdictCue(verdict, words);

  const marks = useCallback(
    (frame) => [
      ...boardMarks(puzzle, null, frame),
      ...predictionMarks(prediction, verdict?.guess ?? guess, Boolean(verdict), frame),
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
      keys={!verdict && KEYS}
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
      {verdict ? (
        <Verdict puzzle={puzzle} verdict={verdict} {...words} onRetry={clear} />
      ) : (
        <DeckRow status={guessAdvice(guess)}>
          <IconButton
            label="Clear guess"
            icon="trash-outline"
            disabled={guess.length === 0}
            onPress={clear}
          />
          <Trigger
            label="Reveal"
            icon="eye"
            disabled={guess.length === 0}
            onPress={answer.submit}
          />
        </DeckRow>
      )}
    </PlayLayout>
  );
}
