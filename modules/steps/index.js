// Steps: one thing to do on a board, as plain data that the engine marks. Lessons, practice and tasks
// are made of them. docs/contributing/adding-a-lesson.md has the format.
//
//   const step = readStep(data);                 or a PhrasedError that is fit to show
//   const verdict = await judge(step, readAnswer(step, given));
import "./words.js";

export { auditStep } from "./audit.js";
export {
  areAllowed,
  controlField,
  controlledElements,
  isSoundControl,
  valuesOf,
  withValues,
} from "./controls/controls.js";
export { gripAt, gripShapes, gripsOf, pulledValues } from "./controls/grips.js";
export { readAnswer, readStep } from "./format/readStep.js";
export { ID, list, NUMBER, OWN_TEXT, POSITIVE, STEP_LIMITS } from "./format/terms.js";
export { answerFrom, blankDraft, judge, rightAnswer } from "./judge.js";
export { areSameValues } from "./kinds/table.js";
export { boundsOf, isPrediction, revealedSetup } from "./setup.js";
export { setupShapes } from "./setupShapes.js";
export { dependsOnConvention } from "./signs.js";
export { isDrawn } from "./sketch/lines.js";
export { sketchShapes } from "./sketch/shapes.js";
export { drawnAfter } from "./sketch/strokes.js";
export { sketchOf } from "./sketch/targets.js";
export { sayPlainly, sayText } from "./texts.js";
