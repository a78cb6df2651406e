import { useState } from "react";

import { say, t } from "../../../modules/text/index.js";
import { useMessages } from "../../context/MessagesContext.jsx";

/**
 * `withAnswers(read, input)` reads, and puts each of the importer's questions to the user until it
 * has no more. It gives null if they decline. A `glassQuestion` is `{title, message, answer}`.
 */
export function useImportQuestions() {
  const { ask } = useMessages();
  const [glassQuestion, setGlassQuestion] = useState(null);

  async function answerTo({ question: { id, name }, phrase }, { glasses }) {
    const words = { title: t(`importing:questions.${id}.title`, { name }), message: say(phrase) };
    if (id !== "glasses") {
      const agree = { label: t(`importing:questions.${id}.agree`), value: true, kind: "primary" };
      return ask({ ...words, choices: [{ label: t("common:cancel") }, agree] });
    }
    const substance = await new Promise((answer) => setGlassQuestion({ ...words, answer }));
    setGlassQuestion(null);
    return substance && new Map(glasses).set(name, substance);
  }

  async function withAnswers(read, input, answers = {}) {
    try {
      return await read(input, answers);
    } catch (error) {
      if (!error.question) throw error;
      const answer = await answerTo(error, answers);
      return answer ? withAnswers(read, input, { ...answers, [error.question.id]: answer }) : null;
    }
  }

  return { glassQuestion, withAnswers };
}
