// Tasks: questions on a scheme, which travel as a link and whose answers come back the same way.
// docs/reference/scheme-format.md has the format.
//
//   const { task } = composeTask(await planTask({ scheme }), { id, title });
//   const { added } = sortAnswers(findClasswork([{ text }]), task.id);
//   const rows = await markAnswers({ task, answers: added });
import "./words.js";

export { answerSoFar, answerTo, isFinished, SHOWN } from "./answers.js";
export { composeTask, isTicked } from "./compose.js";
export { classToCsv, letterOf, pupilName } from "./csv.js";
export { findClasswork, sortAnswers } from "./handedIn.js";
export { TASK_JOBS } from "./jobs.js";
export { markAnswers } from "./marking.js";
export { planTask } from "./proposals/plan.js";
export { puzzleQuestion } from "./puzzles.js";
export { questionsOf, variantCount, variationOf } from "./questions.js";
