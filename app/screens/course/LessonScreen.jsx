import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { LessonShare } from "../../components/course/CourseShare.jsx";
import LessonEnd from "../../components/course/LessonEnd.jsx";
import StepMeter from "../../components/course/StepMeter.jsx";
import StepsSheet from "../../components/course/StepsSheet.jsx";
import DeadEnd from "../../components/DeadEnd.jsx";
import IconButton from "../../components/IconButton.jsx";
import Screen from "../../components/Screen.jsx";
import ScreenBar from "../../components/ScreenBar.jsx";
import StepPlayer from "../../components/steps/StepPlayer.jsx";
import { findLesson } from "../../content/course/index.js";
import { useCourse } from "../../hooks/course/useCourse.js";
import { useStepDone } from "../../hooks/course/useStepDone.js";
import { selectLessons } from "../../store/courseSlices.js";
import { firstUndone } from "../../utils/course/progress.js";

function Lesson({ lesson }) {
  const countStep = useStepDone();
  const record = useSelector(selectLessons)[lesson.id];
  const [index, setIndex] = useState(() => Math.max(0, firstUndone(lesson, record)));
  const [showsSteps, setShowsSteps] = useState(false);
  const { steps } = lesson;
  const step = steps[index];
  const done = steps.map(({ id }) => record?.doneSteps.includes(id));

  const onAttempt = ({ isDone }) => isDone && countStep(lesson, step);
  // A step that was passed over comes round again before the end.
  const goOn = () =>
    setIndex(index + 1 < steps.length || record?.isDone ? index + 1 : firstUndone(lesson, record));

  return (
    <Screen>
      <ScreenBar title={lesson.title}>
        <LessonShare lesson={lesson} index={step ? index : 0} />
        <IconButton
          label={t("course:lesson.steps")}
          icon="list-outline"
          onPress={() => setShowsSteps(true)}
        />
      </ScreenBar>
      <StepMeter index={index} done={done} />
      {step ? (
        <StepPlayer step={step} onAttempt={onAttempt} onNext={goOn} />
      ) : (
        <LessonEnd lesson={lesson} />
      )}
      {showsSteps && (
        <StepsSheet
          {...{ lesson, index, done }}
          onPick={setIndex}
          onClose={() => setShowsSteps(false)}
        />
      )}
    </Screen>
  );
}

/** The id "next" stands for the lesson that Continue leads to. */
export default function LessonScreen({ route, navigation }) {
  const { lessons, next } = useCourse();
  const { id } = route.params;
  const lesson = id === "next" ? (next ?? lessons[0]) : findLesson(id);
  useEffect(() => {
    if (lesson && lesson.id !== id) navigation.setParams({ id: lesson.id });
  }, [id, lesson, navigation]);
  return lesson ? (
    <Lesson key={lesson.id} lesson={lesson} />
  ) : (
    <DeadEnd title={t("course:lesson.missing")} />
  );
}
