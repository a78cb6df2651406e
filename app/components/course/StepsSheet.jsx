import { useNavigation } from "@react-navigation/native";

import { revealedSetup } from "../../../modules/steps/index.js";
import { t } from "../../../modules/text/index.js";
import { useOpenInStudio } from "../../hooks/library/useOpenInStudio.js";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Sheet from "../Sheet.jsx";

/** Any step of a lesson, in any order, and what else can be done with the one in hand. */
export default function StepsSheet({
  lesson: { id: lessonId, title, steps },
  index,
  done,
  onPick,
  onClose,
}) {
  const navigation = useNavigation();
  const openInStudio = useOpenInStudio();
  const { scheme } = revealedSetup(steps[index] ?? steps.at(-1));
  const thenClose = (action) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={t("course:lesson.steps")} onClose={onClose}>
      <Section>
        {steps.map(({ id, phase }, i) => {
          const name = t("course:lesson.step", {
            number: i + 1,
            phase: t(`steps:phases.${phase}`),
          });
          return (
            <Row
              key={id}
              title={name}
              aria-label={done[i] ? t("course:lesson.doneStep", { name }) : name}
              icon={done[i] ? "checkmark-circle" : "ellipse-outline"}
              tone={i === index ? "accent" : undefined}
              onPress={thenClose(() => onPick(i))}
            />
          );
        })}
      </Section>
      <Section>
        <Row
          icon="construct-outline"
          title={t("course:lesson.openInStudio")}
          onPress={thenClose(() => openInStudio({ ...scheme, name: title }))}
        />
        <Row
          icon="school-outline"
          title={t("shell:titles.newTask")}
          onPress={() => navigation.navigate("bundledTask", { kind: "lesson", id: lessonId })}
        />
      </Section>
    </Sheet>
  );
}
