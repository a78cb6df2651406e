import assert from "node:assert/strict";
import { test } from "node:test";

import { findExample } from "../../app/content/examples/index.js";
import { runToEnd } from "../../modules/basics/index.js";
import { createFrame, isDrawable, isOnScreen, toScreen } from "../../modules/drawing/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { makeWorksheet, printableOf } from "../../modules/worksheet/index.js";
import { lens, object } from "../textbook/support/diagram.js";
import { LONG_TELESCOPE, RAY_DIAGRAM } from "./support/schemes.js";

const MM = 96 / 25.4;

const sheetOf = (scheme, choices) => runToEnd(makeWorksheet({ scheme, ...choices }));
const exampleSheet = (id, choices) => sheetOf(findExample(id).scheme, choices);
const wordsIn = (shapes) => shapes.flatMap(({ text }) => text?.replace(/\s/g, " ") ?? []);
const raysIn = ({ diagram }) => diagram.filter(({ isHairline }) => isHairline !== undefined);
const frameOf = ({ grid, view }) => createFrame({ ...grid, view });
const onGrid = (sheet, point) =>
  toScreen(frameOf(sheet), point).map((px) => Number((px / MM).toFixed(6)));

test("a ray diagram is at the scale that it states, with its lens on a crossing of the grid", () => {
  for (const paper of ["a4", "letter"]) {
    for (const scaleStep of [0, 3]) {
      const sheet = sheetOf(RAY_DIAGRAM, { paper, scaleStep });
      const [, reduction, square] = wordsIn(sheet.pages.question.shapes)
        .join(" ")
        .match(/Scale 1:(\d+)\..* represents (\d+) mm/);
      const [[lensX, axisY], [tipX, tipY]] = [onGrid(sheet, [0, 0]), onGrid(sheet, [-150, 30])];
      assert.deepEqual([lensX - tipX, axisY - tipY], [150 / reduction, 30 / reduction]);
      assert.deepEqual([lensX % 10, axisY % 10, Number(square)], [0, 0, 10 * reduction]);
    }
  }
});

test("its question page has the data and no answer, and its answer page has the working", () => {
  const { question, answer } = sheetOf(RAY_DIAGRAM).pages;
  assert.deepEqual(wordsIn(question.diagram).sort(), ["2F", "2F", "F", "F", "f = 60 mm"]);
  assert.deepEqual(raysIn(question), []);
  assert.doesNotMatch(wordsIn(question.shapes).join(" "), /inverted/);
  assert.match(wordsIn(answer.shapes).join(" "), /1\/\(100 mm\).*Real, inverted, diminished/);
});

test("a block’s index is not written on the point of incidence", () => {
  const sheet = exampleSheet("snells-law");
  const label = sheet.pages.question.diagram.find(({ text }) => text?.startsWith("n"));
  const [x, y] = toScreen(frameOf(sheet), [0, 0]);
  assert.ok(Math.hypot(label.x - x, label.y - y) > 10 * MM);
});

test("each thing that is hidden can be shown, and each that is shown hidden", () => {
  const shown = { rays: "all", images: true, foci: false, values: false };
  const { question, answer } = sheetOf(RAY_DIAGRAM, { shown }).pages;
  assert.deepEqual(raysIn(question), raysIn(answer));
  assert.deepEqual(wordsIn(question.diagram).sort(), ["Object", "Real image, 0.67×", "u", "v"]);
});

test("a name, a screen at the image, a shadow, a pattern, a reading and a label are not given away", () => {
  const { title, shown } = exampleSheet("real-image").choices;
  assert.deepEqual([title, shown.screens], ["Where is the image?", false]);
  assert.deepEqual(raysIn(exampleSheet("eclipse").pages.question), []);
  const slits = exampleSheet("double-slit").pages;
  const hasPattern = ({ diagram }) => diagram.some(({ isPattern }) => isPattern);
  assert.deepEqual([slits.question, slits.answer].map(hasPattern), [false, true]);
  assert.deepEqual(wordsIn(slits.question.diagram), ["λ = 633 nm", "s = 0.01 mm"]);
  const polarizers = exampleSheet("crossed-polarizers").pages;
  assert.deepEqual(wordsIn(polarizers.question.diagram), []);
  assert.ok(wordsIn(polarizers.answer.diagram).includes("50.0%"));
});

test("the grid has room for a virtual image that lies outside the bench", () => {
  // u = 45 mm and f = 60 mm, so v = −180 mm and m = 4.
  const sheet = sheetOf({ ...RAY_DIAGRAM, elements: [object(-45, { heightMm: 20 }), lens(0, 60)] });
  assert.ok(isOnScreen(frameOf(sheet), toScreen(frameOf(sheet), [-180, 80]), -2 * MM));
});

test("a long telescope states both of its scales, and can be printed at one", () => {
  const sheet = sheetOf(LONG_TELESCOPE);
  const [, along, up] = wordsIn(sheet.pages.answer.shapes)
    .join(" ")
    .match(/Horizontal scale 1:(\d+), vertical scale 1:(\d+)/);
  const [[x, y], [farX, farY]] = [onGrid(sheet, [0, 0]), onGrid(sheet, [1200, 24])];
  assert.deepEqual([farX - x, y - farY], [1200 / along, 24 / up]);
  assert.ok(along / up >= 3);
  assert.equal(sheetOf(LONG_TELESCOPE, { isStretched: false }).view.stretch, 1);
});

test("each colour of a spectrum has its own kind of line, which only the answer names", () => {
  const { question, answer } = exampleSheet("white-light").pages;
  const coloursOn = ({ shapes }) =>
    wordsIn(shapes).flatMap((words) => words.match(/^(\w+), .* nm$/)?.[1] ?? []);
  assert.deepEqual(coloursOn(answer), ["Red", "Orange", "Yellow", "Green", "Blue", "Violet"]);
  assert.equal(new Set(raysIn(answer).map(({ dash }) => String(dash))).size, 6);
  assert.deepEqual(wordsIn(answer.diagram), ["Violet", "Red", "n = 1.613 to 1.649"]);
  assert.deepEqual([coloursOn(question), wordsIn(question.diagram)], [[], ["n = 1.613 to 1.649"]]);
});

test("the teacher's words stay text, wrap in any script, and are refused past ten lines", () => {
  const markup = `</title><script>alert("$&")</script>`;
  const { html } = printableOf(sheetOf(RAY_DIAGRAM, { title: markup, text: markup }), ["question"]);
  assert.doesNotMatch(html, /<script|Answers/);
  assert.equal(html.match(/&#60;script&#62;alert\(&#34;\$&#38;/g).length, 3);

  for (const text of ["光".repeat(200), "W".repeat(200)]) {
    const lines = wordsIn(sheetOf(RAY_DIAGRAM, { text }).pages.question.shapes).filter((line) =>
      text.includes(line),
    );
    assert.equal(lines.join(""), text);
    assert.ok(lines.length >= 3);
  }
  const cutAt = (count) => sheetOf(RAY_DIAGRAM, { text: "a\r\n".repeat(count) }).cutAtLines;
  assert.deepEqual([cutAt(10), cutAt(11)], [null, 10]);
});

test("an empty scheme, a tiny one and a vast one all make pages", () => {
  for (const elements of [
    [],
    [lens(0, 1, { widthMm: 0.5 })],
    [object(-90_000), lens(90_000, 60)],
  ]) {
    const { pages } = sheetOf(createScheme({ elements }), {
      paper: "letter",
      text: "a\n".repeat(10),
    });
    assert.ok([...pages.answer.shapes, ...pages.answer.diagram].every(isDrawable));
  }
});
