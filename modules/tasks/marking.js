import { createPacer, groupBy } from "../basics/index.js";
import { judge, rightAnswer } from "../steps/index.js";
import { alphabetically, phrase } from "../text/index.js";
import { answerTo, SHOWN } from "./answers.js";
import { PUZZLE_RULES } from "./puzzles.js";
import { questionsOf, variantCount } from "./questions.js";
import { createReader } from "./readers.js";

/**
 * A Verdict of modules/steps, with the `answer` and, for a number or a choice, the `truth`.
 * It is null for a question that was left out.
 * @typedef {?object} Mark
 *
 * @typedef {object} PupilRow
 * @property {number} index  its place among the answers that were marked
 * @property {string} name  with a `number` if others have the same
 * @property {number} variant
 * @property {Mark[]} marks
 * @property {number} score
 */

/** `work`, done once for arguments that are equal as JSON. */
function onceEach(work) {
  const results = new Map();
  return (...given) => {
    const key = JSON.stringify(given);
    if (!results.has(key)) results.set(key, work(...given));
    return results.get(key);
  };
}

async function markOne(question, data, read) {
  if (!data) return null;
  const answer = answerTo(question, data);
  const { kind, puzzle } = question;
  if (!answer) return { isRight: false, feedback: phrase("tasks:marks.unreadable") };
  if (answer === SHOWN) return { isRight: false, feedback: phrase("tasks:marks.shown") };
  if (puzzle) {
    const isRight = PUZZLE_RULES[kind].isSolved(puzzle, answer);
    return { answer, isRight, feedback: isRight ? null : phrase(`tasks:marks.${kind}`) };
  }
  const { signConvention } = answer;
  const truth =
    ["number", "choose"].includes(kind) && (await rightAnswer(question, { signConvention, read }));
  return { answer, truth, ...(await judge(question, answer, read)) };
}

/**
 * Marks what was handed in, which holds no marks of its own. A lesson or a puzzle comes with its
 * `bundled` questions.
 * @returns {Promise<PupilRow[]>} in the order of the names
 */
export async function markAnswers({ task, bundled, answers }) {
  // Readings are kept with their list of elements, so pupils who reach one layout share them.
  const shared = onceEach((elements) => elements);
  const pauseIfDue = createPacer();
  const reader = createReader(pauseIfDue);
  const read = (formulas, elements, options) => reader(formulas, shared(elements), options);
  const questionsFor = onceEach((variant) => bundled ?? questionsOf(task, variant));
  const mark = onceEach((variant, i, data) => markOne(questionsFor(variant)[i], data, read));
  const namesakes = groupBy(answers, ({ name }) => name.toLowerCase());
  const rows = [];
  for (const [index, handedIn] of answers.entries()) {
    const { name, answers: given } = handedIn;
    const variant = handedIn.variant % variantCount(task);
    const marks = [];
    for (const [i, { id }] of questionsFor(variant).entries()) {
      await pauseIfDue();
      marks.push(await mark(variant, i, given[id]));
    }
    const alike = namesakes.get(name.toLowerCase());
    const number = alike.length > 1 ? alike.indexOf(handedIn) + 1 : null;
    rows.push({
      index,
      name,
      number,
      variant,
      marks,
      score: marks.filter((it) => it?.isRight).length,
    });
  }
  return rows.sort((a, b) => alphabetically(a.name, b.name) || a.index - b.index);
}
