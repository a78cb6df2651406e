// Turns what authors write into units, lessons and steps, each with the keys of its words.
// docs/contributing/adding-a-lesson.md shows them in use.
import { memoized } from "../../../modules/basics/index.js";
import { createScheme } from "../../../modules/scheme/index.js";
import { readStep } from "../../../modules/steps/index.js";
import { messageAt, t } from "../../../modules/text/index.js";

/** A step whose words lie under the key `at`. Its labels name entries of the unit's `labels`. */
function withWords({ reveal = {}, ...step }, topic, at) {
  const text = (path) => ({ key: `${at}.${path}` });
  const ifWritten = (path) => (messageAt(`${at}.${path}`) ? text(path) : undefined);
  const each = (item, list, change) => item[list] && { [list]: item[list].map(change) };
  const worded = (item) => ({
    ...item,
    ...(item.label && { label: { key: `${topic}:labels.${item.label}` } }),
    ...each(item, "mistakes", (mistake) => ({ ...mistake, say: text(`mistakes.${mistake.id}`) })),
    ...each(item, "controls", worded),
    ...each(item, "readouts", worded),
    ...each(item, "marks", worded),
    ...each(item, "columns", worded),
  });
  const named = (list) => (item) => ({
    ...worded(item),
    text: ifWritten(`${list}.${item.id}.text`),
    say: ifWritten(`${list}.${item.id}.say`),
  });
  const lines = Object.keys(messageAt(`${at}.working`) ?? {}).filter((line) => !line.includes("_"));
  return readStep({
    ...worded(step),
    ...each(step, "options", named("options")),
    ...each(step, "parts", named("parts")),
    reveal: worded(reveal),
    prompt: text("prompt"),
    hint: ifWritten("hint"),
    result: ifWritten("result"),
    working: lines.map((line) => text(`working.${line}`)),
  });
}

/** Its steps and cover are read when they are first used, and its words whenever they are. */
function defineLesson(topic, written) {
  const { id, syllabi, cover, everyStep = {} } = written;
  const at = `${topic}:lessons.${id}`;
  const whole = (step) => ({
    ...everyStep,
    ...step,
    figures: { ...everyStep.figures, ...step.figures },
  });
  const stepsOf = memoized((steps) =>
    steps.map((step) => withWords(whole(step), topic, `${at}.steps.${step.id}`)),
  );
  const schemeOf = memoized(createScheme);
  return {
    id,
    syllabi,
    idea: { key: `${at}.idea` },
    get title() {
      return t(`${at}.title`);
    },
    get question() {
      return t(`${at}.question`);
    },
    get cover() {
      return schemeOf(cover);
    },
    get steps() {
      return stepsOf(written.steps);
    },
  };
}

/** Those of the lesson that teaches a problem. Where all of a unit's lessons agree, none need be named. */
const syllabiOfProblem = (name, lessons, taughtIn) =>
  (taughtIn ? lessons.find(({ id }) => taughtIn[id]?.includes(name)) : lessons[0]).syllabi;

/**
 * A unit's id is also the topic of its words. `problems` maps ids to `(random) => step`, and
 * `taughtIn` maps the ids of lessons to those of their problems.
 */
export const defineUnit = ({ id, lessons, problems = {}, taughtIn }, number = null) => ({
  id,
  number,
  get title() {
    return t(`${id}:title`);
  },
  lessons: lessons.map((lesson) => defineLesson(id, lesson)),
  problems: Object.entries(problems).map(([name, write]) => ({
    id: name,
    syllabi: syllabiOfProblem(name, lessons, taughtIn),
    make: (random, place) =>
      withWords({ ...write(random), id: `${name}-${place}` }, id, `${id}:problems.${name}`),
  })),
});
