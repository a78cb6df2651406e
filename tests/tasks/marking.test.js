import assert from "node:assert/strict";
import { test } from "node:test";

import { puzzles } from "../../app/content/index.js";
import { bundledQuestions } from "../../app/utils/tasks/openQuestions.js";
import { createCompute } from "../../modules/compute/index.js";
import { PALETTES } from "../../modules/drawing/index.js";
import { posesOf, predictionOf } from "../../modules/puzzles/index.js";
import { serializeDocument, sparseScheme } from "../../modules/scheme/index.js";
import {
  classToCsv,
  findClasswork,
  markAnswers,
  pupilName,
  questionsOf,
  sortAnswers,
  TASK_JOBS,
} from "../../modules/tasks/index.js";
import { say } from "../../modules/text/index.js";
import { BLOCK, chatOf, classOf, handIn, linkTo, rightAnswers, taskOn } from "./support/tasks.js";

const task = await taskOn(BLOCK, {
  ids: ["choose-turn", "draw-refractedRay", "number-refraction"],
});
const questions = questionsOf(task);
const answering = (name, value) =>
  handIn(task, name, {
    "choose-turn": { choice: "towardsNormal" },
    "number-refraction": { value },
  });

const compute = createCompute({ loadJobs: async () => TASK_JOBS });
const run = async (name, input) => structuredClone(await compute.run(name, structuredClone(input)));

test("a chat with 200 answers is found and marked as jobs", async () => {
  const answers = await classOf(task, 200);
  const { added, notes } = sortAnswers(
    await run("findClasswork", [{ text: chatOf(answers) }]),
    task.id,
  );
  assert.deepEqual([added, notes], [answers, []]);
  const rows = await run("markAnswers", { task, answers: added });
  const truth = (Math.asin(Math.SQRT1_2 / 1.5) * 180) / Math.PI;
  assert.deepEqual(
    rows.map(({ name, marks }) => [name, marks[2].isRight]),
    answers.map((it) => [
      it.name,
      Math.abs(it.answers["number-refraction"].value / truth - 1) <= 0.02,
    ]),
  );

  const shapes = await run("classPicture", {
    question: questions[1],
    marks: rows.map(({ marks }) => marks[1]),
    width: 400,
    height: 300,
  });
  const linesIn = (colour) =>
    shapes.filter(({ stroke }) => stroke === colour).flatMap(({ d }) => d.match(/M/g)).length;
  const right = rows.flatMap(({ marks }) => marks[1].marks).filter(({ isRight }) => isRight).length;
  assert.deepEqual([PALETTES.dark.success, PALETTES.dark.warning].map(linesIn), [
    right,
    400 - right,
  ]);
});

test("a job that fails says why", () =>
  assert.rejects(
    run("markAnswers", { task: { ...task, vary: {} }, answers: [answering("Ada", 28)] }),
    /damaged, at “vary”/,
  ));

test("repeats, damaged links and answers to other tasks are named", () => {
  const [ada, ben] = [answering("Ada", 28), answering("Ben", 30)];
  const text = [
    `> ${linkTo(task)}`,
    `Ada: ${linkTo(ada)}`,
    `Ben: (${linkTo(ben)}).`,
    `Cleo: ${linkTo(answering("Cleo", 28)).slice(0, -20)}`,
    `[10:02] ${linkTo({ ...answering("Dev", 28), task: "lenses" })}`,
    linkTo({ ...answering("Eli", 28), task: "elsewhere" }),
    linkTo(sparseScheme(BLOCK)),
  ].join("\n");
  const files = [
    { name: "ben.json", text: serializeDocument(answering("ben", 28)) },
    { name: "note.txt", text: "Sorry, I forgot" },
  ];
  const { added, notes } = sortAnswers(findClasswork([{ text }, ...files]), task.id, {
    known: [ada],
    titleOf: (id) => id === "lenses" && "Lenses",
  });
  assert.deepEqual(
    added.map(({ name }) => name),
    ["Ben", "ben"],
  );
  const expected = [
    /Ada is here already/,
    /line 4, after “Cleo:”: This link is damaged/,
    /Dev answered another task: “Lenses”/,
    /Eli answered a task that was not set/,
    /line 7: This is a scheme/,
    /different answers under the name ben/,
    /“note.txt”: There is no Sundog link/,
  ];
  assert.equal(notes.length, expected.length);
  notes.forEach((note, i) => assert.match(say(note), expected[i]));
});

test("a mark that a pupil writes into an answer counts for nothing", async () => {
  const forged = {
    ...handIn(task, "Ada", { "number-refraction": { value: 5, isRight: true } }),
    score: 3,
  };
  const [{ answer }] = findClasswork([{ text: linkTo(forged) }]);
  const [{ score, marks }] = await markAnswers({ task, answers: [answer] });
  assert.deepEqual(
    [score, marks[0], say(marks[2].feedback)],
    [0, null, "This answer does not fit the question."],
  );
});

test("names stay text in the CSV", async () => {
  const names = ['=HYPERLINK("x")', "3-4", "Li, 娜", "Sam", "Sam"];
  const rows = await markAnswers({
    task,
    answers: names.map((name, i) => answering(name, 28 + i)),
  });
  assert.deepEqual(rows.slice(-2).map(pupilName), ["Sam (1)", "Sam (2)"]);
  const [header, ...lines] = classToCsv({ task, questions, rows }, {}).split("\r\n");
  assert.match(
    header,
    /^\ufeffName,Score,Out of,Q1 mark,.*Q3 answer \(deg\),Q3 right answer \(deg\)$/,
  );
  assert.match(lines[0], /^"'=HYPERLINK\(""x""\)",2,3,1,A,A,,1,28,28\.125/);
  assert.match(lines[1], /^'3-4,1,3,/);
  assert.match(lines[2], /^"Li, 娜",/);
});

test("a lesson and every puzzle can be marked", async () => {
  const scoresOf = async (source, ...tries) => {
    const own = { id: "a", ...source };
    const answers = tries.map((given, i) => handIn(own, String(i), given));
    return (await run("markAnswers", { task: own, bundled: bundledQuestions(own), answers })).map(
      ({ score }) => score,
    );
  };
  const steps = bundledQuestions({ lesson: "law-of-reflection" });
  assert.deepEqual(await scoresOf({ lesson: "law-of-reflection" }, await rightAnswers(steps), {}), [
    steps.length,
    0,
  ]);
  for (const puzzle of puzzles) {
    const tries = puzzle.solution
      ? [
          { poses: posesOf(puzzle.solution) },
          { poses: [{ id: "piece-1-1", x: -500, y: 0, angleDeg: 0 }] },
        ]
      : [{ guess: predictionOf(puzzle).hidden.slice(1) }, { guess: [[-500, -333]] }];
    assert.deepEqual(
      await scoresOf({ puzzle: puzzle.id }, ...tries.map((it) => ({ [puzzle.id]: it }))),
      [1, 0],
      puzzle.id,
    );
  }
});
