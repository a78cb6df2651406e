import { useEffect, useMemo, useRef, useState } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";

import { useServices } from "../../context/ServicesContext.js";
import { answerKept } from "../../store/answersSlice.js";
import * as history from "../../store/history.js";
import { attempted, selectProgress } from "../../store/progressSlice.js";

/**
 * The player's answer to a puzzle: undoable, kept between visits, and judged on `submit`.
 * `rules` are `{load(puzzle, stored), keep(value), judge(puzzle, value, wasTried)}`. The `verdict`
 * stands only until the answer changes.
 */
export function useAnswer(puzzle, rules) {
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics } = useServices();
  const [steps, setSteps] = useState(() =>
    history.createHistory(rules.load(puzzle, store.getState().answers[puzzle.id] ?? {})),
  );
  const [judged, setJudged] = useState(null);
  const wasTried = useSelector((state) => selectProgress(state)[puzzle.id]?.attempts > 0);
  const value = steps.present;
  const isHeld = history.inGesture(steps);

  const kept = useRef(value);
  useEffect(() => {
    if (isHeld || kept.current === value) return;
    kept.current = value;
    const answer = { ...rules.keep(value), playedAt: new Date().toISOString() };
    dispatch(answerKept({ puzzleId: puzzle.id, answer }));
  }, [dispatch, isHeld, puzzle, rules, value]);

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
    const { solved, stars, deviationMm } = verdict;
    const at = new Date().toISOString();
    haptics.thud();
    dispatch(attempted({ puzzleId: puzzle.id, solved, stars, deviationMm, at }));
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
