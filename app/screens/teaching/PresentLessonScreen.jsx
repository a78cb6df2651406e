import { useRef } from "react";
import { View } from "react-native";

import { clamp } from "../../../modules/basics/index.js";
import { t } from "../../../modules/text/index.js";
import { usePageLink } from "../../components/course/CourseShare.jsx";
import StepMeter from "../../components/course/StepMeter.jsx";
import DeadEnd from "../../components/DeadEnd.jsx";
import LessonIdea from "../../components/present/LessonIdea.jsx";
import useStyles from "../../components/present/present.styles.js";
import Presenter from "../../components/present/Presenter.jsx";
import StepPlayer from "../../components/steps/StepPlayer.jsx";
import { findLesson } from "../../content/course/index.js";

/** The answers are the class's, so none of them counts as this device's progress. */
function PresentedLesson({ lesson, index, setIndex }) {
  const styles = useStyles();
  const link = usePageLink(`course/${lesson.id}`);
  const player = useRef(null);
  const step = lesson.steps[index];

  return (
    <Presenter
      hasProse
      title={lesson.title}
      slide={index}
      getLink={link && (() => link)}
      back={{ label: t("present:lesson.back"), onPress: () => setIndex(Math.max(0, index - 1)) }}
      forward={{ label: t("present:lesson.forward"), onPress: () => player.current?.advance() }}
    >
      <View style={styles.meter}>
        <StepMeter index={index} done={lesson.steps.map((_, i) => i < index)} />
      </View>
      {step ? (
        <StepPlayer ref={player} step={step} onNext={() => setIndex(index + 1)} />
      ) : (
        <LessonIdea lesson={lesson} />
      )}
    </Presenter>
  );
}

/** The number of the step is in the address, so that a reload keeps the class's place. */
export default function PresentLessonScreen({ route: { params }, navigation }) {
  const lesson = findLesson(params.id);
  if (!lesson) return <DeadEnd title={t("course:lesson.missing")} />;
  return (
    <PresentedLesson
      lesson={lesson}
      index={clamp(parseInt(params.step, 10) - 1 || 0, 0, lesson.steps.length)}
      setIndex={(index) => navigation.setParams({ step: index + 1 })}
    />
  );
}
