import assert from "node:assert/strict";
import { test } from "node:test";

import { preset } from "../../app/content/course/parts.js";
import { findExample } from "../../app/content/examples/index.js";
import { isScreen } from "../../modules/kinds/index.js";
import { quantitiesIn, readQuantities } from "../../modules/quantities/index.js";
import { dependsOnConvention, judge, sketchOf, valuesOf } from "../../modules/steps/index.js";
import { NAMED_BANDS } from "../../modules/studio/index.js";
import {
  composeTask,
  markAnswers,
  planTask,
  questionsOf,
  variantCount,
  variationOf,
} from "../../modules/tasks/index.js";
import { say } from "../../modules/text/index.js";
import {
  BLOCK,
  handIn,
  LENS,
  PERISCOPE,
  POLARIZERS,
  rightAnswers,
  SLITS,
  taskOn,
} from "./support/tasks.js";

const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const asin = (sine) => (Math.asin(sine) * 180) / Math.PI;
const REFRACTION = asin(sin(45) / 1.5);

const SHADOW = {
  name: "Shadow",
  elements: [
    preset("lamp", "lamp", { spreadDeg: 60 }),
    preset("obstacle", "card", { x: 50, lengthMm: 20 }),
    preset("screen", "screen", { x: 150, lengthMm: 140 }),
  ],
};

const filtered = (...tints) => ({
  name: `Filters, ${tints.join(" and ")}`,
  elements: [
    preset("white-light", "lamp"),
    ...tints.map((tint, i) => preset("red-filter", tint, { x: 40 + 40 * i, ...NAMED_BANDS[tint] })),
    preset("screen", "screen", { x: 150 }),
  ],
});

const BENCHES = [
  [filtered("yellow", "magenta"), { "choose-filtered": "Red" }],
  [filtered("red", "green"), { "choose-filtered": "None" }],
  [filtered("cyan"), { "choose-filtered": "Cyan" }],
  [findExample("leaf").scheme, { "choose-glow": "Longer than that of the absorbed light" }],
  [findExample("colour-fringes").scheme, { "choose-nearerFocus": "Violet" }],
  [
    BLOCK,
    {
      "choose-turn": "It refracts towards the normal",
      "number-refraction": REFRACTION,
      "number-displacement": (40 * sin(45 - REFRACTION)) / sin(90 - REFRACTION),
      "number-criticalAngle": asin(1 / 1.5),
      "number-speed": 2,
    },
  ],
  [
    LENS,
    {
      "choose-nature": "Real, inverted and diminished",
      "number-imageDistance": 100,
      "number-magnification": 100 / 150,
      "number-imageHeight": (20 * 100) / 150,
      "number-power": 1000 / 60,
    },
  ],
  [SHADOW, { "number-shadow": (20 * 150) / 50 }],
  [PERISCOPE, { "number-reflection": 45 }],
  [SLITS, { "number-fringeSpacing": (600e-6 * 500) / 0.1 }],
  [POLARIZERS, { "choose-share": "Some, but less than half", "number-transmitted": 0.125 }],
];

for (const [scheme, expected] of BENCHES) {
  test(`${scheme.name}: the proposed answers are the textbook’s`, async () => {
    const { proposals } = await planTask({ scheme });
    for (const [id, truth] of Object.entries(expected)) {
      const { text, value } = proposals.find(({ question }) => question.id === id).answer;
      if (text) assert.equal(say(text), truth);
      else assert.ok(Math.abs(value / truth - 1) < 0.01, `${id} is ${value}`);
    }
  });
}

test("every kind of question is proposed, and each pupil can get full marks", async () => {
  const kinds = new Set();
  for (const [scheme, varied] of [[BLOCK, "incidence"], [LENS, "objectDistance"], [PERISCOPE]]) {
    const task = await taskOn(scheme, { varied });
    task.questions.forEach(({ kind }) => kinds.add(kind));
    for (let variant = 0; variant < variantCount(task); variant += 4) {
      const answers = [
        handIn(task, "Ada", await rightAnswers(questionsOf(task, variant)), variant),
      ];
      const [{ score }] = await markAnswers({ task, answers });
      assert.equal(score, task.questions.length);
    }
  }
  assert.deepEqual([...kinds].sort(), ["choose", "draw", "number", "reach", "route", "table"]);
});

test("a mirror’s image distance follows the sign convention, and its question says so", async () => {
  const elements = [preset("object", "object", { x: -150 }), preset("concave-mirror", "mirror")];
  const scheme = { name: "Mirror", elements };
  for (const [signConvention, mm] of Object.entries({ realIsPositive: 100, cartesian: -100 })) {
    const { proposals } = await planTask({ scheme, signConvention });
    const { answer } = proposals.find(({ question }) => question.id === "number-imageDistance");
    assert.ok(Math.abs(answer.value - mm) < 1e-6, `${signConvention} gives ${answer.value}`);
  }
  const dependent = async (bench) =>
    questionsOf(await taskOn(bench))
      .filter((question) => !question.puzzle && dependsOnConvention(question))
      .map(({ id }) => id);
  assert.deepEqual(await dependent(scheme), ["number-imageDistance", "table-imageDistance"]);
  assert.deepEqual(await dependent(LENS), []);
});

test("a hidden index is asked for, follows from the readings, and is never shown", async () => {
  const task = await taskOn(BLOCK, { hidden: ["index"], varied: "index" });
  const { values } = variationOf(task);
  assert.equal(new Set(values).size, 9);
  for (const [variant, index] of values.entries()) {
    const { readouts, scheme } = questionsOf(task, variant).find(({ id }) => id === "number-index");
    const [i, r] = readQuantities(
      readouts.map(({ value }) => value),
      scheme.elements,
    );
    assert.ok(Math.abs(sin(i) / sin(r) - index) < 1e-6);
    const answers = [index, index + 0.05].map((value) =>
      handIn(task, "Ada", { "number-index": { value } }, variant),
    );
    assert.deepEqual(
      (await markAnswers({ task, answers })).map(({ score }) => score),
      [1, 0],
    );
  }
  const shown = task.questions.flatMap(({ readouts = [], columns = [] }) => [
    ...readouts,
    ...columns.filter(({ isAsked }) => !isAsked),
  ]);
  assert.ok(
    shown.flatMap(({ value }) => quantitiesIn(value)).every((it) => it[2] !== "refractiveIndex"),
  );
});

test("a hidden focal length has no F on the board and no equation", async () => {
  const steps = questionsOf(await taskOn(LENS, { hidden: ["focalLength"] })).filter(
    ({ scheme }) => scheme,
  );
  assert.ok(steps.some(({ id }) => id === "number-focalLength"));
  assert.ok(steps.every(({ scheme: { overlays } }) => !overlays.axis && !overlays.equation));
});

test("only what may move has a control, and a bench that works starts out of place", async () => {
  const { offers } = await planTask({ scheme: LENS });
  const screen = offers.movable.find(({ label }) => say(label) === "Screen").id;
  const questions = questionsOf(await taskOn(LENS, { movable: [screen] }));
  assert.deepEqual(
    [...new Set(questions.flatMap(({ controls = [] }) => controls.flatMap(({ of }) => of)))],
    [screen],
  );
  const focus = questions.find(({ id }) => id === "reach-focus");
  assert.equal((await judge(focus, { values: valuesOf(focus) })).isRight, false);
  assert.equal((await judge(focus, { values: [100] })).isRight, true);
  // No place of the screen makes the image virtual.
  assert.ok(!questions.some(({ id }) => id === "reach-virtual"));
});

test("a ray that is drawn straight through the glass never passes", async () => {
  const task = await taskOn(BLOCK, { ids: ["draw-refractedRay"], varied: "incidence" });
  for (let variant = 0; variant < variantCount(task); variant++) {
    const [step] = questionsOf(task, variant);
    const [
      normal,
      {
        start: [x, y],
        arrivalDeg,
      },
    ] = sketchOf(step).targets;
    const straightOn = [20, 300].map((mm) => [
      x + mm * sin(90 - arrivalDeg),
      y + mm * sin(arrivalDeg),
    ]);
    assert.equal((await judge(step, { parts: [normal.right, straightOn] })).isRight, false);
  }
});

test("no pupil gets a number at which a question has no answer", async () => {
  const elements = [
    preset("ray-box", "ray", { x: -90 }),
    preset("semicircular-block", "block", { angleDeg: 39 }),
  ];
  const task = await taskOn(
    { name: "Near the critical angle", elements },
    { ids: ["number-refraction"], varied: "incidence" },
  );
  assert.deepEqual(
    variationOf(task).values.sort((a, b) => a - b),
    [27, 30, 33, 36, 39],
  );
});

test("what cannot be answered cannot be set", async () => {
  const problemWith = (plan, edits) =>
    say(composeTask(plan, { id: "a", title: "T", ...edits }).problem);
  assert.match(problemWith(await planTask({ scheme: { elements: [] } })), /at least one question/);
  const plan = await planTask({ scheme: BLOCK, varied: "incidence" });
  assert.match(problemWith(plan, { title: " " }), /title/);
  assert.match(problemWith(plan, { prompts: { "choose-turn": " " } }), /no words/);
  const proposals = plan.proposals.map((it, i) => ({ ...it, worksFor: [plan.vary.values[i]] }));
  assert.match(problemWith({ ...plan, proposals }), /no solution/);
});

test("any scheme can have questions of the teacher’s own", async () => {
  const plan = await planTask({ scheme: { elements: [preset("white-light", "lamp")] } });
  const own = { isOn: true, prompt: "Which colour?", right: "White ", wrong: "Yellow\n\nBlack\n" };
  const { task } = composeTask(plan, {
    id: "a",
    title: "T",
    own: [own, { ...own, isOn: false }, { ...own, prompt: "And now?" }],
  });
  assert.deepEqual(
    task.questions.map(({ prompt }) => prompt),
    ["Which colour?", "And now?"],
  );
  const [{ options }] = questionsOf(task);
  const answers = options.map(({ id, text }) =>
    handIn(task, text, { "choose-own-1": { choice: id } }),
  );
  assert.deepEqual(
    (await markAnswers({ task, answers })).map(({ name, score }) => `${name} ${score}`),
    ["Black 0", "White 1", "Yellow 0"],
  );
  const { problem } = composeTask(plan, { id: "a", title: "T", own: [{ ...own, right: "" }] });
  assert.match(say(problem), /needs a right answer/);
});

test("a hidden number that the scheme no longer has holds no question back", async () => {
  assert.deepEqual(
    await planTask({ scheme: LENS, hidden: ["index"] }),
    await planTask({ scheme: LENS }),
  );
});

test("a ruler does not give the displacement away", async () => {
  const plan = await planTask({ scheme: findExample("glass-block").scheme });
  const own = [{ isOn: true, prompt: "What does the ruler show?", right: "A shift", wrong: "No" }];
  const rulersWith = (edits) =>
    questionsOf(composeTask(plan, { id: "a", title: "T", ...edits }).task)[0].scheme.annotations;
  assert.deepEqual([rulersWith({}).length, rulersWith({ own }).length], [0, 1]);
});

test("the screen does not give an image away", async () => {
  const task = await taskOn(LENS, {
    ids: ["draw-rayDiagram", "number-imageDistance", "reach-focus"],
  });
  assert.deepEqual(
    questionsOf(task).map(({ scheme }) => scheme.elements.some(isScreen)),
    [false, false, true],
  );
});
