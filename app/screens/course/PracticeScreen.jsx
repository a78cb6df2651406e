import { useMemo, useState } from "react";
import { useDispatch } from "react-redux";

import { t } from "../../../modules/text/index.js";
import PracticeEnd from "../../components/course/PracticeEnd.jsx";
import StepMeter from "../../components/course/StepMeter.jsx";
import DeadEnd from "../../components/DeadEnd.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenBar from "../../components/ScreenBar.jsx";
import StepPlayer from "../../components/steps/StepPlayer.jsx";
import { units } from "../../content/course/index.js";
import { useSetting } from "../../hooks/useSetting.js";
import { roundDone } from "../../store/courseSlices.js";
import { practiceRound } from "../../utils/course/practice.js";

const freshSeed = () => 1 + Math.floor(1e6 * Math.random());

function Round({ unit, seed, syllabus, onAgain }) {
  const dispatch = useDispatch();
  const steps = useMemo(() => practiceRound(unit, seed, syllabus), [unit, seed, syllabus]);
  const [index, setIndex] = useState(0);
  const [score, setScore] = useState(0);

  function onAttempt({ number, verdict, isDone, wasShown }) {
    const reached = score + (number === 1 && verdict.isRight && !wasShown ? 1 : 0);
    setScore(reached);
    if (isDone && index === steps.length - 1)
      dispatch(roundDone({ unitId: unit.id, score: reached }));
  }

  return (
    <Screen>
      <ScreenBar title={t("shell:titles.practice")} />
      <StepMeter index={index} done={steps.map((_, i) => i < index)} />
      {index < steps.length ? (
        <StepPlayer step={steps[index]} onAttempt={onAttempt} onNext={() => setIndex(index + 1)} />
      ) : (
        <PracticeEnd {...{ unit, score, onAgain }} />
      )}
    </Screen>
  );
}

/** An address with a seed gives everyone the same round, so its own syllabus counts, not the reader's. */
export default function PracticeScreen({ route: { params } }) {
  const [seed, setSeed] = useState(() => Number(params.seed) || freshSeed());
  const [ownSyllabus] = useSetting("syllabus");
  const syllabus = params.syllabus ?? (seed === Number(params.seed) ? "all" : ownSyllabus);
  const unit = units.find(({ id, problems }) => id === params.id && problems.length > 0);
  if (!unit) return <DeadEnd title={t("course:practice.missing")} />;
  return (
    <Round
      key={`${unit.id} ${seed} ${syllabus}`}
      {...{ unit, seed, syllabus }}
      onAgain={() => setSeed(freshSeed())}
    />
  );
}
