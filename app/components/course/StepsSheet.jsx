import { revealedSetup } from "../../../modules/steps/index.js";
import { t } from "../../../modules/text/index.js";
import { useOpenInStudio } from "../../hooks/library/useOpenInStudio.js";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Sheet from "../Sheet.jsx";
import QuestionWords from "../tasks/QuestionWords.jsx";

/** A step that is still to come hides its prompt, which may tell the result of an earlier prediction. */
function StepRow({ step, number, isDone, isInHand, onPress }) {
  const name = t("course:lesson.step", { number, phase: t(`steps:phases.${step.phase}`) });
  const row = (prompt) => (
    <Row
      title={name}
      detail={prompt}
      aria-label={isDone ? t("course:lesson.doneStep", { name }) : name}
      icon={isDone ? "checkmark-circle" : "ellipse-outline"}
      tone={isInHand ? "accent" : undefined}
      onPress={onPress}
    />
  );
  if (!isDone) return row();
  return <QuestionWords question={step}>{({ prompt }) => row(prompt)}</QuestionWords>;
}

/** Any step of a lesson, in any order, and the way to Studio for the one in hand. */
export default function StepsSheet({ lesson: { title, steps }, index, done, onPick, onClose }) {
  const openInStudio = useOpenInStudio();
  const { scheme } = revealedSetup(steps[index] ?? steps.at(-1));
  const thenClose = (action) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={t("course:lesson.steps")} onClose={onClose}>
      <Section>
        {steps.map((step, i) => (
          <StepRow
            key={step.id}
            step={step}
            number={i + 1}
            isDone={done[i]}
            isInHand={i === index}
            onPress={thenClose(() => onPick(i))}
          />
        ))}
      </Section>
      <Section>
        <Row
          icon="prism-outline"
          title={t("course:lesson.openInStudio")}
          onPress={thenClose(() => openInStudio({ ...scheme, name: title }))}
        />
      </Section>
    </Sheet>
  );
}
