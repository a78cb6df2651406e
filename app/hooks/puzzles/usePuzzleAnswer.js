import { useEffect, useMemo, useRef, useState } from "react";
import { useSelector, useStore } from "react-redux";

import { usePuzzleTask } from "../../context/PuzzleTaskContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { answerKept } from "../../store/answersSlice.js";
import * as history from "../../store/history.js";
import { attempted, selectProgress } from "../../store/progressSlice.js";

/**
 * Where a puzzle's answer and its attempts are kept.
 * @typedef {object} Keeper
 * @property {() => object} stored
 * @property {(answer: object) => void} keep  after each change
 * @property {(verdict: object, answer: object) => void} record  after each attempt
 * @property {boolean} wasTried
 */

/** @returns {Keeper} */
function useOwnProgress({ id: puzzleId }) {
  const store = useStore();
  return {
    stored: () => store.getState().answers[puzzleId] ?? {},
    keep: (answer) =>
      store.dispatch(
        answerKept({ puzzleId, answer: { ...answer, playedAt: new Date().toISOString() } }),
      ),
    record: ({ solved, stars, deviationMm }) =>
      store.dispatch(
        attempted({ puzzleId, solved, stars, deviationMm, at: new Date().toISOString() }),
      ),
    wasTried: useSelector((state) => selectProgress(state)[puzzleId]?.attempts > 0),
  };
}

/**
 * The player's answer to a puzzle: undoable, kept between visits, and judged on `submit`.
 * `rules` are `{load(puzzle, stored), keep(value), judge(puzzle, value, wasTried)}`. The `verdict`
 * stands only until the answer changes.
 */
export function usePuzzleAnswer(puzzle, rules) {
  const ownProgress = useOwnProgress(puzzle);
  const { stored, keep, record, wasTried } = usePuzzleTask() ?? ownProgress;
  const { haptics } = useServices();
  const [steps, setSteps] = useState(() => history.createHistory(rules.load(puzzle, stored())));
  const [judged, setJudged] = useState(null);
  const value = steps.present;
  const isHeld = history.inGesture(steps);

  const kept = useRef(value);
  useEffect(() => {
    if (isHeld || kept.current === value) return;
    kept.current = value;
    keep(rules.keep(value));
  }, [keep, isHeld, rules, value]);

  const edits = useMemo(
    () => ({
      change: (update, run) => setSteps((old) => history.record(old, update(old.present), run)),
      hold: () => setSteps(history.beginGesture),
      release: () => setSteps(history.endGesture),
      cancel: () => setSteps(history.cancelGesture),
      undo: () => setSteps(history.undo),
      redo: () => setSteps(history.redo),
    }),
    [],
  );

  function submit() {
    const verdict = rules.judge(puzzle, value, wasTried);
    haptics.thud();
    record(verdict, rules.keep(value));
    setJudged({ value, verdict });
  }

  return {
    ...edits,
    value,
    isHeld,
    wasTried,
    canUndo: history.canUndo(steps),
    verdict: judged?.value === value ? judged.verdict : null,
    submit,
    dismissVerdict: () => setJudged(null),
  };
}
