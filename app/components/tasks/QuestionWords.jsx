import { sayText } from "../../../modules/steps/index.js";
import { letterOf } from "../../../modules/tasks/index.js";
import { formatFigure, t } from "../../../modules/text/index.js";
import { useStepWords } from "../../hooks/steps/useStepWords.js";
import { useUnits } from "../../hooks/useUnits.js";

const plain = (words) => words.replaceAll("**", "");

function StepWords({ question: step, answer, children }) {
  const units = useUnits();
  const words = useStepWords(step, answer);
  const optionOf = (choice) =>
    plain(words.before(step.options.find(({ id }) => id === choice).text));
  return children({
    prompt: plain(words.before(step.prompt)),
    sayFeedback: (text) => plain(words.after(text)),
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
