// Tasks and answers, as far as they must be checked to be stored. modules/tasks, which loads later,
// reads each question and each answer to one.
import * as v from "valibot";

import { isRecord } from "../basics/index.js";
import { asDocument, expectType } from "./documents.js";
import { LIMITS } from "./limits.js";
import { readSparseScheme } from "./links.js";
import { refusal, shortened } from "./SchemeError.js";

const UNSEEN = /[\s\u0000-\u001f\u007f-\u009f\u200b\u202a-\u202e\u2066-\u2069]+/g;

/** A title or a pupil's name on one line, with nothing that could turn the text around it. */
export const tidyName = (typed) => typed.normalize().replace(UNSEEN, " ").trim();

export const isClasswork = ({ type }) => type === "task" || type === "answer";

const ID = v.pipe(
  v.string(),
  v.regex(/^[a-z\d-]{1,40}$/),
  v.check((id) => !(id in Object.prototype)),
);
const NAME = v.pipe(
  v.string(),
  v.transform(tidyName),
  v.nonEmpty(),
  v.maxLength(LIMITS.nameLength),
);
const RECORD = v.custom(isRecord);

const OWN_TASK = {
  scheme: RECORD,
  questions: v.pipe(v.array(RECORD), v.nonEmpty(), v.maxLength(LIMITS.taskQuestions)),
  vary: v.optional(RECORD),
};

const TASK = v.lazy((given) => {
  const bundled = ["lesson", "puzzle"].find((kind) => kind in given);
  return v.object({ id: ID, title: NAME, ...(bundled ? { [bundled]: ID } : OWN_TASK) });
});

export const VARIANT = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.ltValue(LIMITS.taskVariants),
);

const ANSWER = v.object({ task: ID, name: NAME, variant: v.optional(VARIANT, 0), answers: RECORD });

function lengthAsJson(data) {
  try {
    return JSON.stringify(data).length;
  } catch {
    // It is nested too deeply to be written again.
    return Infinity;
  }
}

function readOutline(type, schema, longest, data) {
  expectType(data, type);
  if (lengthAsJson(data) > longest) throw refusal(`${type}TooLarge`, { kilobytes: longest / 1000 });
  const { success, output, issues } = v.safeParse(schema, data, { abortEarly: true });
  if (success) return asDocument(type, output);
  throw refusal(`${type}Damaged`, { name: shortened(v.getDotPath(issues[0]) ?? type) });
}

export function readTaskOutline(data) {
  const task = readOutline("task", TASK, LIMITS.taskBytes, data);
  // A scheme with anything left out would be marked wrongly.
  if (task.scheme && readSparseScheme(task.scheme).notes.length > 0)
    throw refusal("taskDamaged", { name: "scheme" });
  return task;
}

export const readAnswerOutline = (data) => readOutline("answer", ANSWER, LIMITS.answerBytes, data);

export const fitsOneClass = (answers) =>
  answers.length <= LIMITS.classAnswers && lengthAsJson(answers) <= LIMITS.classBytes;

export function readClassAnswers(answers) {
  if (!Array.isArray(answers)) throw refusal("notList", { name: "answers" });
  if (fitsOneClass(answers)) return answers.map(readAnswerOutline);
  throw refusal("classTooLarge", { most: LIMITS.classAnswers, megabytes: LIMITS.classBytes / 1e6 });
}
