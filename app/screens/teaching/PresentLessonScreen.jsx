import { useRef, useState } from "react";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import StepMeter from "../../components/course/StepMeter.jsx";
import DeadEnd from "../../components/DeadEnd.jsx";
import LessonIdea from "../../components/present/LessonIdea.jsx";
import useStyles from "../../components/present/present.styles.js";
import Presenter from "../../components/present/Presenter.jsx";
import StepPlayer from "../../components/steps/StepPlayer.jsx";
import { findLesson } from "../../content/course/index.js";
import { useServices } from "../../context/ServicesContext.js";

/** The answers are the class's, so none of them counts as this device's progress. */
function PresentedLesson({ lesson, firstIndex = 0 }) {
  const styles = useStyles();
  const { siteUrl } = useServices().links;
  const player = useRef(null);
  const [index, setIndex] = useState(firstIndex);
  const step = lesson.steps[index];

  return (
    <Presenter
      hasProse
      title={lesson.title}
      slide={index}
      getLink={siteUrl && (() => `${siteUrl}?page=course/${lesson.id}`)}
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

export default function PresentLessonScreen({ route: { params } }) {
  const lesson = findLesson(params.id);
  if (!lesson) return <DeadEnd title={t("course:lesson.missing")} />;
  return <PresentedLesson lesson={lesson} firstIndex={params.firstIndex} />;
}
