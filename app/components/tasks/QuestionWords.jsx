import { sayPlainly, sayText } from "../../../modules/steps/index.js";
import { letterOf } from "../../../modules/tasks/index.js";
import { formatFigure, t } from "../../../modules/text/index.js";
import { useStepWords } from "../../hooks/steps/useStepWords.js";
import { useUnits } from "../../hooks/useUnits.js";

function StepWords({ question: step, answer, children }) {
  const units = useUnits();
  const words = useStepWords(step, answer);
  const optionOf = (choice) =>
    sayPlainly(step.options.find(({ id }) => id === choice).text, words.before);
  return children({
    prompt: sayPlainly(step.prompt, words.before),
    sayFeedback: (text) => sayPlainly(text, words.after),
    sayAnswer: ({ choice, value }) =>
      choice
        ? t("tasks:class.option", { letter: letterOf(step, choice), text: optionOf(choice) })
        : formatFigure(value, words.unitOf(step), units),
  });
}

/** Gives `children` the `{prompt, sayFeedback, sayAnswer}` of any question, with its figures in them. */
export default function QuestionWords(props) {
  const { puzzle, prompt } = props.question;
  return puzzle ? props.children({ prompt, sayFeedback: sayText }) : <StepWords {...props} />;
}
