import { aimedAt, preset } from "../../../app/content/course/parts.js";
import { clamp, roundTo, seededRandom } from "../../../modules/basics/index.js";
import { posesOf } from "../../../modules/puzzles/index.js";
import { asDocument, createScheme, packDocument } from "../../../modules/scheme/index.js";
import { controlField, rightAnswer } from "../../../modules/steps/index.js";
import { composeTask, planTask, questionsOf, variantCount } from "../../../modules/tasks/index.js";

const bench = (name, ...elements) => createScheme({ name, elements });

/** A ray meets a block of index 1.5, 40 mm thick, at 45°. */
export const BLOCK = bench(
  "Glass block",
  preset("ray-box", "ray", aimedAt([-20, -10], 45, 70)),
  preset("block", "block", {
    thicknessMm: 40,
    widthMm: 120,
    material: null,
    glass: { A: 1.5, B: 0 },
  }),
);

/** u = 150 mm and f = 60 mm, so the screen is at the image. */
export const LENS = bench(
  "Lens",
  preset("object", "object", { x: -150, heightMm: 20 }),
  preset("converging-lens", "lens"),
  preset("screen", "screen", { x: 100 }),
);

export const PERISCOPE = bench(
  "Periscope",
  preset("laser", "laser", { x: -60 }),
  preset("plane-mirror", "low", { angleDeg: -45 }),
  preset("plane-mirror", "high", { y: 80, angleDeg: -45 }),
  preset("detector", "meter", { x: 70, y: 80 }),
);

export const SLITS = bench(
  "Double slit",
  preset("laser", "laser", { x: -40, wavelengthsNm: [600] }),
  preset("double-slit", "slits", { widthMm: 0.01, pitchMm: 0.1 }),
  preset("screen", "screen", { x: 500 }),
);

export const POLARIZERS = bench(
  "Polarizers",
  preset("laser", "laser", { x: -60 }),
  preset("polarizer", "first"),
  preset("polarizer", "second", { x: 40, axisDeg: 60 }),
  preset("detector", "meter", { x: 90 }),
);

/** The task with those of the proposed questions whose ids are listed, or with all of them. */
export async function taskOn(scheme, { ids, id = "task-1", ...choices } = {}) {
  const plan = await planTask({ scheme, ...choices });
  const ticks = Object.fromEntries(
    plan.proposals.map(({ question }) => [question.id, ids?.includes(question.id) ?? true]),
  );
  const { task, problem } = composeTask(plan, { id, title: scheme.name, ticks });
  if (problem) throw new Error(problem.key);
  return task;
}

export async function rightAnswers(questions) {
  const rightTo = async (it) =>
    it.puzzle ? { poses: posesOf(it.puzzle.solution) } : rightAnswer(it);
  return Object.fromEntries(
    await Promise.all(questions.map(async (it) => [it.id, await rightTo(it)])),
  );
}

export const handIn = (task, name, answers, variant = 0) =>
  JSON.parse(JSON.stringify(asDocument("answer", { task: task.id, name, variant, answers })));

export const linkTo = (document) => `https://school.example/sundog/#${packDocument(document)}`;

/** A class in which no two pupils give the same numbers or draw the same lines, and goals are left anywhere. */
export async function classOf(task, size, { seed = 1, bundled } = {}) {
  const random = seededRandom(seed);
  const variants = [...Array(variantCount(task)).keys()];
  const questions = variants.map((it) => bundled ?? questionsOf(task, it));
  const rights = await Promise.all(questions.map(rightAnswers));
  const anySetting = ({ controls, scheme }) => ({
    values: controls.map((control) => {
      const { range, among = [false, true] } = control;
      if (!range) return random.pick(among);
      const { step } = controlField(control, scheme);
      return clamp(roundTo(random.between(...range), step), ...range);
    }),
  });
  return Array.from({ length: size }, (_, i) => {
    const variant = random.pick(variants);
    const slip = random.chance(0.6) ? 0.005 : 0.4;
    const shaken = (data) =>
      Array.isArray(data)
        ? data.map(shaken)
        : data && Number((data * (1 + random.between(-slip, slip))).toFixed(3));
    const answers = JSON.stringify(rights[variant], (key, data) =>
      ["value", "cells", "parts"].includes(key) ? shaken(data) : data,
    );
    const goals = questions[variant].filter(({ kind }) => kind === "reach");
    const left = Object.fromEntries(goals.map((goal) => [goal.id, anySetting(goal)]));
    return handIn(task, `Pupil ${i + 1}`, { ...JSON.parse(answers), ...left }, variant);
  });
}

export const chatOf = (answers) =>
  answers.map((it) => `[08/01, 10:15] ${it.name}: Here is mine ${linkTo(it)}`).join("\n");
