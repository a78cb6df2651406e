import { useMemo, useState } from "react";

import { sameData } from "../../../modules/basics/index.js";
import { answerSoFar, answerTo, isFinished, SHOWN } from "../../../modules/tasks/index.js";
import { t } from "../../../modules/text/index.js";
import { PuzzleTaskContext } from "../../context/PuzzleTaskContext.js";
import { useSetting } from "../../hooks/useSetting.js";
import Column from "../Column.jsx";
import StepMeter from "../course/StepMeter.jsx";
import IconButton from "../IconButton.jsx";
import PredictionPlay from "../puzzles/PredictionPlay.jsx";
import RoutePlay from "../puzzles/RoutePlay.jsx";
import Screen from "../Screen.jsx";
import ScreenBar from "../ScreenBar.jsx";
import StepPlayer from "../steps/StepPlayer.jsx";

/** Once a prediction has been revealed it could be copied, so only the first counts. */
function PuzzleQuestion({ question: { kind, puzzle }, answer, place, tools, onAnswer, onNext }) {
  const isRoute = kind === "route";
  const task = {
    ...{ place, tools },
    stored: () => answer ?? {},
    wasTried: Boolean(answer),
    keep: (kept) => isRoute && onAnswer(kept.poses.length > 0 ? kept : null),
    record: (_verdict, kept) => !isRoute && !answer && onAnswer(kept),
    onward: { label: t("steps:actions.continue"), onPress: onNext },
  };
  return (
    <PuzzleTaskContext value={task}>
      {isRoute ? <RoutePlay puzzle={puzzle} /> : <PredictionPlay puzzle={puzzle} />}
    </PuzzleTaskContext>
  );
}

/**
 * A lesson teaches by its feedback, so it plays as usual and the first try counts. Asking to see the
 * answer is a first try too, or it could be copied afterwards.
 */
function StepQuestion({ question: step, isLesson, answer, place, onAnswer, onStepDone, onNext }) {
  const [signConvention] = useSetting("signConvention");
  function onAttempt(attempt) {
    if (!answer) onAnswer(attempt.wasShown ? SHOWN : attempt.answer);
    if (attempt.isDone) onStepDone?.(step);
  }
  if (isLesson) return <StepPlayer step={step} onAttempt={onAttempt} onNext={onNext} />;
  return (
    <StepPlayer
      step={step}
      heading={place}
      firstAnswer={answer === SHOWN ? null : answer}
      onNext={onNext}
      onChange={(draft, values) => onAnswer(answerSoFar(step, draft, { values, signConvention }))}
      onHandIn={(whole) => {
        onAnswer(whole);
        onNext();
      }}
    />
  );
}

/**
 * Plays a task from its first unfinished question. `answers` are by the question's id, and change
 * by `onAnswer(id, answer)`. `onStepDone(step)` hears of each finished step of a lesson. The last page
 * is `children({given, done, onPick})`.
 */
export default function TaskPlayer({ task, questions, answers, onAnswer, onStepDone, children }) {
  const given = useMemo(
    () => questions.map((it) => answerTo(it, answers[it.id])),
    [questions, answers],
  );
  const done = useMemo(
    () => questions.map((it, i) => isFinished(it, given[i])),
    [questions, given],
  );
  const [index, setIndex] = useState(() => [...done, false].indexOf(false));
  const question = questions[index];

  if (!question) {
    return (
      <Screen key="overview">
        <ScreenBar title={task.title} />
        <Column>{children({ given, done, onPick: setIndex })}</Column>
      </Screen>
    );
  }

  const tools = (
    <IconButton
      label={t("tasks:playing.overview")}
      icon="list-outline"
      onPress={() => setIndex(questions.length)}
    />
  );
  const playing = {
    question,
    answer: given[index],
    place: t("tasks:playing.place", { number: index + 1, total: questions.length }),
    onAnswer: (answer) => sameData(answer, given[index]) || onAnswer(question.id, answer),
    onNext: () => setIndex(index + 1),
  };
  if (question.puzzle) return <PuzzleQuestion key={index} tools={tools} {...playing} />;
  return (
    <Screen>
      <ScreenBar title={task.title}>{tools}</ScreenBar>
      <StepMeter index={index} done={done} right={[]} />
      <StepQuestion
        key={index}
        isLesson={Boolean(task.lesson)}
        onStepDone={onStepDone}
        {...playing}
      />
    </Screen>
  );
}
