import { findClasswork } from "./handedIn.js";
import { markAnswers } from "./marking.js";
import { classPicture } from "./picture.js";
import { planTask } from "./proposals/plan.js";

export const TASK_JOBS = {
  planTask,
  findClasswork: async (texts) => findClasswork(texts),
  markAnswers,
  classPicture: async (input) => classPicture(input),
};
