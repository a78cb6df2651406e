import { useCallback, useMemo, useState } from "react";

import { withValueAt } from "../../../modules/basics/index.js";
import {
  answerFrom,
  blankDraft,
  isPrediction,
  judge,
  revealedSetup,
  rightAnswer,
  valuesOf,
  withValues,
} from "../../../modules/steps/index.js";
import { useQuantityReader } from "../compute/useQuantities.js";
import { useSetting } from "../useSetting.js";

/**
 * A step as it is being played.
 * @typedef {object} Play
 * @property {object} step
 * @property {"open" | "judging" | "missed" | "done"} status
 * @property {object} setup  what is on show, and its `scheme` with the controls at their `values`
 * @property {object} draft  the answer so far, and whatever else its controls keep
 * @property {?object} answer  the draft as an answer, once it is whole
 * @property {{answer: object, verdict: object, truth: ?object, wasShown: boolean}[]} attempts
 */

const begun = (step, answer) => ({
  step,
  status: "open",
  draft: answer ?? blankDraft(step),
  values: answer?.values ?? valuesOf(step),
  attempts: [],
});

function afterAttempt({ step, draft, values, attempts }, attempt) {
  const { answer, verdict } = attempt;
  const isDone = verdict.isRight || isPrediction(step);
  const startsAfresh = isDone && (step.reveal.controls || (step.reveal.scheme && !answer.values));
  return {
    status: isDone ? "done" : "missed",
    draft: answer.choice && !isDone ? {} : { symbol: draft.symbol, ...answer },
    values: startsAfresh ? valuesOf(setupAfter(step, answer)) : (answer.values ?? values),
    attempts: [...attempts, attempt],
  };
}

/** What the learner has moved as an answer stays where it is. */
function setupAfter(step, { values }) {
  const setup = revealedSetup(step);
  return values
    ? { ...setup, scheme: withValues({ ...setup, controls: step.controls }, values) }
    : setup;
}

/** @returns {Play} with the functions that move it on. It begins anew whenever `step` changes. */
export function useStep(step, { firstAnswer, onAttempt }) {
  const read = useQuantityReader();
  const [signConvention] = useSetting("signConvention");
  const [kept, setKept] = useState(() => begun(step, firstAnswer));
  const state = kept.step === step ? kept : begun(step, firstAnswer);
  if (state !== kept) setKept(state);
  if (state.error) throw state.error;

  const update = useCallback(
    (changesTo) => setKept((old) => (old.step === step ? { ...old, ...changesTo(old) } : old)),
    [step],
  );
  const { status, draft, values, attempts } = state;
  const final = status === "done" ? attempts.at(-1).answer : null;
  const setup = useMemo(() => (final ? setupAfter(step, final) : step), [step, final]);
  const scheme = useMemo(() => withValues(setup, values), [setup, values]);
  const answer = answerFrom(step, draft, { values, signConvention });

  async function attemptWith(given) {
    const needsTruth = !given || isPrediction(step);
    const truth = needsTruth ? await rightAnswer(step, { signConvention, read }) : null;
    const judged = given ?? truth ?? attempts.at(-1).answer;
    const attempt = {
      answer: judged,
      verdict: await judge(step, judged, read),
      truth,
      wasShown: judged === truth,
    };
    const after = afterAttempt(state, attempt);
    update(() => after);
    onAttempt?.({ ...attempt, number: after.attempts.length, isDone: after.status === "done" });
  }

  function submit(given) {
    if (status === "judging") return;
    update(() => ({ status: "judging" }));
    attemptWith(given).catch((error) => update(() => ({ error })));
  }

  return {
    ...state,
    setup,
    scheme,
    answer,
    setValues: (next) => update(() => ({ values: next })),
    changeDraft: (changes) => update((old) => ({ draft: { ...old.draft, ...changes } })),
    setInDraft: (path, value) => update((old) => ({ draft: withValueAt(old.draft, path, value) })),
    reopen: () => update((old) => (old.status === "missed" ? { status: "open" } : {})),
    check: () => answer && submit(answer),
    showAnswer: () => submit(null),
  };
}
