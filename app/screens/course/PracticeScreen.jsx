import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { PracticeShare } from "../../components/course/CourseShare.jsx";
import PracticeEnd from "../../components/course/PracticeEnd.jsx";
import StepMeter from "../../components/course/StepMeter.jsx";
import DeadEnd from "../../components/DeadEnd.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenBar from "../../components/ScreenBar.jsx";
import StepPlayer from "../../components/steps/StepPlayer.jsx";
import { units } from "../../content/course/index.js";
import { useSetting } from "../../hooks/useSetting.js";
import { roundDone, roundKept, selectRounds } from "../../store/courseSlices.js";
import { practiceRound, roundToPlay } from "../../utils/course/practice.js";

const scoreOf = (firstTries) => firstTries.filter(Boolean).length;

function Practice({ unit, address }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [ownSyllabus] = useSetting("syllabus");
  const kept = useSelector(selectRounds)[unit.id];
  const [round, setRound] = useState(() => roundToPlay(address, ownSyllabus, kept));
  const { seed, syllabus, index } = round;
  const steps = useMemo(() => practiceRound(unit, seed, syllabus), [unit, seed, syllabus]);

  function onAttempt({ verdict, isDone, wasShown }) {
    const firstTries = [...round.firstTries];
    firstTries[index] ??= verdict.isRight && !wasShown;
    setRound({ ...round, firstTries });
    const next = isDone ? index + 1 : index;
    dispatch(
      next < steps.length
        ? roundKept({ unitId: unit.id, ...round, firstTries, index: next })
        : roundDone({ unitId: unit.id, score: scoreOf(firstTries) }),
    );
  }

  function playAgain() {
    const fresh = roundToPlay({ syllabus: address.syllabus }, ownSyllabus);
    // The old seed would bring the old round back at a reload.
    if (address.seed) navigation.setParams({ seed: fresh.seed, syllabus: fresh.syllabus });
    setRound(fresh);
  }

  return (
    <Screen>
      <ScreenBar title={unit.title}>
        <PracticeShare {...{ unit, seed, syllabus }} />
      </ScreenBar>
      <StepMeter index={index} done={steps.map((_, i) => i < index)} right={round.firstTries} />
      {index < steps.length ? (
        <StepPlayer
          step={steps[index]}
          heading={t("course:practice.place", { number: index + 1, total: steps.length })}
          onAttempt={onAttempt}
          onNext={() => setRound({ ...round, index: index + 1 })}
        />
      ) : (
        <PracticeEnd unit={unit} score={scoreOf(round.firstTries)} onAgain={playAgain} />
      )}
    </Screen>
  );
}

export default function PracticeScreen({ route: { params } }) {
  const unit = units.find(({ id, problems }) => id === params.id && problems.length > 0);
  if (!unit) return <DeadEnd title={t("course:practice.missing")} />;
  return <Practice key={unit.id} unit={unit} address={params} />;
}
