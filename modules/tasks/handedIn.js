// Tasks and answers, in whatever messages and files they came.
import { findDocuments, readAnswerOutline, readTaskOutline } from "../scheme/index.js";
import { phrase, PhrasedError } from "../text/index.js";

/**
 * One link or file, with a `task`, an `answer` or the phrase for its `problem`.
 * @typedef {{place: object, task?: object, answer?: object, problem?: object}} Found
 */

const LONGEST_LEAD = 48;
const LINES_BACK = 2;

function problemIn(error) {
  if (!(error instanceof PhrasedError)) throw error;
  const hasNoLink = error.phrase.key === "scheme:refusals.neitherJsonNorLink";
  return { problem: hasNoLink ? phrase("tasks:adding.noLink") : error.phrase };
}

function contentOf({ type, data, error }) {
  try {
    if (error) throw error;
    return type === "task" ? { task: readTaskOutline(data) } : { answer: readAnswerOutline(data) };
  } catch (reason) {
    return problemIn(reason);
  }
}

/** The words before a link, where a messenger or a mail names its sender. */
function leadOf(lines, line) {
  const isOfLink = (word) => word.includes("#") || word.length > LONGEST_LEAD;
  const wordsOn = (text) => text.split(/\s+/).filter(Boolean);
  const above = lines.slice(Math.max(0, line - 1 - LINES_BACK), line - 1).flatMap(wordsOn);
  const own = wordsOn(lines[line - 1] ?? "");
  const beside = own.slice(0, Math.max(0, own.findIndex(isOfLink)));
  const words = beside.length > 0 ? beside : above.slice(above.findLastIndex(isOfLink) + 1);
  return words.join(" ").slice(0, LONGEST_LEAD);
}

function findInText({ name, text }) {
  const lines = text.split("\n");
  const whole = name ? phrase("tasks:adding.inFile", { name }) : phrase("tasks:adding.inText");
  function placeOf({ line, error }) {
    const lead = error && leadOf(lines, line);
    if (lead) return phrase("tasks:adding.afterWords", { whole, line, lead });
    return line && lines.length > 1 ? phrase("tasks:adding.onLine", { whole, line }) : whole;
  }
  try {
    return findDocuments(text).map((found) => ({ place: placeOf(found), ...contentOf(found) }));
  } catch (error) {
    return [{ place: whole, ...problemIn(error) }];
  }
}

/**
 * @param {{name?: string, text: string}[]} texts  a file's has a name
 * @returns {Found[]}
 */
export const findClasswork = (texts) => texts.flatMap(findInText);

/**
 * Which of the `found` answers are to be `added` to a task's `known` ones, with `notes` on the rest.
 * Different answers under one name are all kept, since two pupils may share it.
 */
export function sortAnswers(found, taskId, { known = [], titleOf = () => null } = {}) {
  const seen = new Set(known.map((answer) => JSON.stringify(answer)));
  const names = new Set(known.map(({ name }) => name.toLowerCase()));
  const [added, notes] = [[], []];
  const note = (id, values) => notes.push(phrase(`tasks:adding.${id}`, values));

  function take(answer) {
    const [{ name, task }, content] = [answer, JSON.stringify(answer)];
    if (task !== taskId)
      return note(titleOf(task) ? "otherTask" : "unknownTask", { name, title: titleOf(task) });
    if (seen.has(content)) return note("repeat", { name });
    if (names.has(name.toLowerCase())) note("sameName", { name });
    seen.add(content);
    names.add(name.toLowerCase());
    added.push(answer);
  }

  for (const { place, answer, problem } of found) {
    if (answer) take(answer);
    else if (problem) note("problem", { place, problem });
    // Replies often quote the task's own link.
    else if (found.length === 1) note("notAnswer");
  }
  return { added, notes };
}
