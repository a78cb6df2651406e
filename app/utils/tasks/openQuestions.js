import { memoized } from "../../../modules/basics/index.js";
import { puzzleQuestion, questionsOf } from "../../../modules/tasks/index.js";
import { phrase, PhrasedError } from "../../../modules/text/index.js";
import { findLesson } from "../../content/course/index.js";
import { findPuzzle } from "../../content/puzzles/index.js";

/** The questions of the lesson or puzzle that a task names, if this version has it. */
export const bundledQuestions = memoized((task) => {
  const puzzle = findPuzzle(task.puzzle);
  return puzzle ? [puzzleQuestion(puzzle)] : findLesson(task.lesson)?.steps;
});

/** The `questions` that one pupil gets, or the phrase for the `problem` with them. */
export function openQuestions(task, variant = 0) {
  try {
    const questions = task.scheme ? questionsOf(task, variant) : bundledQuestions(task);
    return questions ? { questions } : { problem: phrase("tasks:opening.noContent") };
  } catch (error) {
    if (error instanceof PhrasedError) return { problem: error.phrase };
    throw error;
  }
}

export const anyVariant = ({ vary }) =>
  Array.isArray(vary?.values) ? Math.floor(Math.random() * vary.values.length) : 0;
